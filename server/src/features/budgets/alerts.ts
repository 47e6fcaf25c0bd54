import { alertId } from '@cashflow/core/budgets/ids';
import { progressOn, type BudgetProgress } from '@cashflow/core/budgets/overview';
import { periodAt } from '@cashflow/core/budgets/periods';
import { reachesAlert } from '@cashflow/core/budgets/threshold';
import type { CalendarDate } from '@cashflow/core/calendar/dates';
import { dateInZone } from '@cashflow/core/calendar/zones';
import { and, eq, exists, isNotNull, isNull, sql } from 'drizzle-orm';
import { ledgers, memberships } from '../../platform/access/ledgerTables';
import { users } from '../../platform/access/userTables';
import type { Db } from '../../platform/db/database';
import { planned } from '../../platform/db/planned';
import { isAnyOf } from '../../platform/db/sql';
import type { Job } from '../../platform/services';
import { writeLedger, type LedgerWrite } from '../../writes/ledgerWrite';
import { readBudgets, readHistories } from './queries';
import { budgetAlerts, budgets } from './tables';

const hasAlert = and(isNull(budgets.deletedAt), isNotNull(budgets.alertPercent));

/** The budgets that have reached their alert in the current period, and have not had it yet. */
async function dueAlerts(tx: Db, ledgerId: string, today: CalendarDate): Promise<BudgetProgress[]> {
  const watched = (await readBudgets(tx, ledgerId)).flatMap((budget) => {
    const period = budget.alertPercent !== null && !budget.retired && periodAt(budget, today);
    return period ? { budget, id: alertId(budget.id, period.start) } : [];
  });
  const ids = watched.map(({ id }) => id);
  const raised = await tx
    .select({ id: budgetAlerts.id })
    .from(budgetAlerts)
    .where(isAnyOf(budgetAlerts.id, ids));
  const raisedIds = new Set(raised.map(({ id }) => id));
  const waiting = watched.filter(({ id }) => !raisedIds.has(id)).map(({ budget }) => budget);
  const histories = await readHistories(tx, ledgerId, waiting, { start: today, end: today });
  return progressOn(histories, today).filter(({ budget, period }) =>
    reachesAlert(period, budget.alertPercent),
  );
}

/** Runs under the ledger's lock, so that writes which race cannot both raise an alert. */
async function raiseAlerts(write: LedgerWrite): Promise<void> {
  const { tx, ledger } = write;
  const due = await dueAlerts(tx, ledger.id, write.today);
  if (due.length === 0) return;
  const recipients = await tx
    .select({ id: users.id })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.ledgerId, ledger.id), users.notificationsEnabled));
  await write.add(
    'budgetAlert',
    due.map(({ budget, period }) => ({
      id: alertId(budget.id, period.start),
      budgetId: budget.id,
      periodStart: period.start,
      periodEnd: period.end,
      spentMinor: period.spentMinor,
      limitMinor: period.availableMinor,
      recipientIds: recipients.map(({ id }) => id),
      sentAt: write.now.toISOString(),
    })),
  );
}

const findWatched = planned<{ ledgerId: string }>(
  ({ ledgerId }) => sql`select from ${budgets} where "ledgerId" = ${ledgerId} and ${hasAlert} limit 1`,
);

/** Every way that spending or a limit changes ends in a ledger write, and so here. */
export async function raiseAlertsAfter(write: LedgerWrite): Promise<void> {
  const { tx, ledger, kinds } = write;
  const relevant =
    write.countedTransactionsChanged ||
    kinds.has('budget') ||
    kinds.has('budgetRevision') ||
    kinds.has('category');
  if (!relevant || ledger.archivedAt) return;
  if ((await findWatched(tx, { ledgerId: ledger.id })).length > 0) await raiseAlerts(write);
}

/** A period can begin with its alert already reached, through transactions that were dated ahead. */
export const checkBudgetAlerts: Job = {
  name: 'check-budget-alerts',
  cron: '2 * * * *',
  async run(services) {
    const { db } = services;
    const alerting = db
      .select({ id: budgets.id })
      .from(budgets)
      .where(and(eq(budgets.ledgerId, ledgers.id), hasAlert));
    const watched = await db
      .select({ id: ledgers.id, timeZone: ledgers.timeZone })
      .from(ledgers)
      .where(and(isNull(ledgers.deletedAt), isNull(ledgers.archivedAt), exists(alerting)));
    for (const { id, timeZone } of watched) {
      const due = await dueAlerts(db, id, dateInZone(services.now(), timeZone));
      if (due.length > 0) await writeLedger(services, { ledgerId: id }, raiseAlerts);
    }
  },
};
