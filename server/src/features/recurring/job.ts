import { fromUtcDate, plusDays, type CalendarDate } from '@cashflow/core/calendar/dates';
import { dateInZone } from '@cashflow/core/calendar/zones';
import { readOnlyReason } from '@cashflow/core/plans/access';
import { cycleOf, dueRuns } from '@cashflow/core/recurrence/schedule';
import { stampOf } from '@cashflow/core/sync/merge';
import { and, eq, gte, isNull, lte, min, or, type SQL } from 'drizzle-orm';
import { v5 as uuidFromName } from 'uuid';
import { ledgersOf } from '../../platform/access/ledgerAccess';
import { ledgers } from '../../platform/access/ledgerTables';
import { isAnyOf } from '../../platform/db/sql';
import type { Job } from '../../platform/services';
import type { Stored } from '../../writes/kinds';
import { writeLedger, type LedgerWrite } from '../../writes/ledgerWrite';
import type { Patch } from '../../writes/types';
import { transactions } from '../transactions/tables';
import { rules } from './tables';

const RUN_NAMESPACE = '6f0d2c1e-8b57-4a39-9c44-2e7a1d5b3f80';
/** A longer catch-up goes on in further turns, so that it never holds the ledger for long. */
const RUNS_PER_TURN = 1_000;

const dueBy = (date: string): SQL | undefined =>
  and(
    isNull(rules.deletedAt),
    lte(rules.nextRun, date),
    or(isNull(rules.endDate), lte(rules.nextRun, rules.endDate)),
  );

/**
 * Moving a rule's day to a date that has passed, from the 5th to the 8th on the 10th, must not charge that month
 * again. A coming date that the user picked is meant, and runs.
 */
async function withoutRepeats(
  { tx, ledger }: LedgerWrite,
  rule: Stored<'rule'>,
  dates: CalendarDate[],
): Promise<CalendarDate[]> {
  const editedOn = dateInZone(stampOf(rule.stamps, 'nextRun'), ledger.timeZone);
  if (!rule.advancedAt || !dates[0] || dates[0] > editedOn) return dates;
  const earlier = await tx
    .select({ date: transactions.date })
    .from(transactions)
    .where(
      and(
        eq(transactions.ledgerId, ledger.id),
        eq(transactions.recurringId, rule.id),
        gte(transactions.date, plusDays(dates[0], -366)),
      ),
    );
  const done = new Set(earlier.map(({ date }) => cycleOf(rule, date)));
  return dates.filter((date) => date > editedOn || !done.has(cycleOf(rule, date)));
}

/** Under the ledger's lock, so a second worker finds the rules already advanced. */
async function makeDueRuns(write: LedgerWrite): Promise<void> {
  const { tx, ledger, today } = write;
  const due = await tx
    .select()
    .from(rules)
    .where(and(eq(rules.ledgerId, ledger.id), dueBy(today)));
  const runs: Patch<'transaction'>[] = [];
  const advanced: Patch<'rule'>[] = [];
  let room = RUNS_PER_TURN;
  for (const rule of due) {
    const { id, amountMinor, type, categoryId, note, tagIds, createdBy } = rule;
    const template = { amountMinor, type, categoryId, note, tagIds, createdBy, recurringId: id };
    const { dates, nextRun } = dueRuns(rule, today, room);
    room -= dates.length;
    // A run's id follows from its rule and date, so a rewound rule repeats none, nor revives a deleted one.
    for (const date of await withoutRepeats(write, rule, dates)) {
      runs.push({
        ...template,
        id: uuidFromName(`${id} ${date}`, RUN_NAMESPACE),
        date,
        source: 'recurring',
      });
    }
    advanced.push({ id, nextRun, ...(dates.length > 0 && { advancedAt: write.now.toISOString() }) });
  }
  const ids = runs.map(({ id }) => id);
  const found = await tx
    .select({ id: transactions.id })
    .from(transactions)
    .where(isAnyOf(transactions.id, ids));
  const made = new Set(found.map(({ id }) => id));
  await write.add(
    'transaction',
    runs.filter(({ id }) => !made.has(id)),
  );
  await write.put('rule', advanced, { stamp: false });
}

/** A locked, archived or deleted ledger waits, and catches up when it can be written again. */
export const runRules: Job<{ ledgerId: string; ownerId: string }> = {
  name: 'recurring-run',
  async run(services, { ledgerId, ownerId }) {
    const [ledger] = await ledgersOf(services, services.db, ownerId, eq(ledgers.id, ledgerId));
    if (ledger && !ledger.deletedAt && !readOnlyReason(ledger))
      await writeLedger(services, { ledgerId }, makeDueRuns);
  },
};

/** Every zone's midnight falls on a quarter hour. */
export const findDueRules: Job = {
  name: 'recurring-sweep',
  cron: '*/15 * * * *',
  async run(services) {
    const { db, jobs, now } = services;
    const latestToday = plusDays(fromUtcDate(now()), 1);
    const waiting = await db
      .select({
        ledgerId: ledgers.id,
        ownerId: ledgers.ownerId,
        timeZone: ledgers.timeZone,
        firstDue: min(rules.nextRun),
      })
      .from(rules)
      .innerJoin(ledgers, eq(ledgers.id, rules.ledgerId))
      .where(and(dueBy(latestToday), isNull(ledgers.deletedAt), isNull(ledgers.archivedAt)))
      .groupBy(ledgers.id);
    for (const { timeZone, firstDue, ...ledger } of waiting) {
      if (!firstDue || firstDue > dateInZone(now(), timeZone)) continue;
      // Run in place, as workers take only ten jobs a second. A failure is left to the queue's retries.
      await runRules.run(services, ledger).catch(() => jobs.enqueue(runRules, ledger));
    }
  },
};
