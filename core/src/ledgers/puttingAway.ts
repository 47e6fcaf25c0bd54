import { plusDays, type CalendarDate } from '../calendar/dates';
import type { Ledger, User } from '../model/rows';
import { defaultLedgerOf } from '../plans/access';
import { dueRuns, type Schedule } from '../recurrence/schedule';
import { change, changeAll, type Change } from '../sync/operations';

/** The default is the ledger that stays editable without Pro, so one that is archived or deleted hands that on. */
export function handOnDefault(
  leavingId: string,
  ledgers: readonly Pick<Ledger, 'id' | 'createdAt' | 'role' | 'archivedAt'>[],
  user: Pick<User, 'id' | 'defaultLedgerId'>,
): Change[] {
  const active = ledgers.filter(({ archivedAt }) => !archivedAt);
  const heir = active.find(({ id, role }) => id !== leavingId && role === 'owner');
  if (!heir || defaultLedgerOf(active, user)?.id !== leavingId) return [];
  return [change('user', null, { id: user.id, defaultLedgerId: heir.id })];
}

/** The runs before today that an archived ledger has not had, and the change that passes over them. */
export function missedRuns(
  ledgerId: string,
  rules: readonly (Schedule & { id: string })[],
  today: CalendarDate,
): { count: number; skip: Change } {
  const behind = rules
    .map((rule) => ({ id: rule.id, ...dueRuns(rule, plusDays(today, -1)) }))
    .filter(({ dates }) => dates.length > 0);
  return {
    count: behind.reduce((sum, { dates }) => sum + dates.length, 0),
    skip: changeAll(
      'rule',
      ledgerId,
      behind.map(({ id, nextRun }) => ({ id, nextRun })),
    ),
  };
}
