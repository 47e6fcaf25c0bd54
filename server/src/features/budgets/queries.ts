import { budgetHistories, type BudgetHistory, type SpendingQuery } from '@cashflow/core/budgets/history';
import { budgetTimelines, type BudgetRecords, type BudgetTimeline } from '@cashflow/core/budgets/timeline';
import { earlierOf, laterOf, type CalendarDate, type DateRange } from '@cashflow/core/calendar/dates';
import { COUNTED_STATES } from '@cashflow/core/transactions/status';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Db } from '../../platform/db/database';
import { rowsJson } from '../../writes/readRows';
import { categories } from '../categories/tables';
import { countedLines } from '../transactions/linesSql';
import { transactions } from '../transactions/tables';
import { budgetRevisions, budgets } from './tables';

/** A ledger's budgets that are not deleted, oldest first. */
export async function readBudgets(tx: Db, ledgerId: string): Promise<BudgetTimeline[]> {
  const live = (table: typeof budgets | typeof budgetRevisions): ReturnType<typeof and> =>
    and(eq(table.ledgerId, ledgerId), isNull(table.deletedAt));
  const { rows } = await tx.execute<Pick<BudgetRecords, keyof BudgetRecords>>(sql`select
    coalesce(${rowsJson('budget', live(budgets))}, '[]') as budgets,
    coalesce(${rowsJson('budgetRevision', live(budgetRevisions))}, '[]') as revisions,
    coalesce(${rowsJson('category', eq(categories.ledgerId, ledgerId))}, '[]') as categories`);
  return rows.flatMap((records) => budgetTimelines(records));
}

export async function readHistories(
  tx: Db,
  ledgerId: string,
  timelines: readonly BudgetTimeline[],
  range: DateRange,
): Promise<BudgetHistory[]> {
  const carries = timelines.some(({ rollover }) => rollover.some(({ value }) => value));
  return budgetHistories(timelines, range, {
    read: (queries) => readSpending(tx, ledgerId, queries),
    // Only rollover depends on where the ledger begins.
    firstTransactionDate: carries ? await readFirstTransactionDate(tx, ledgerId) : null,
  });
}

async function readFirstTransactionDate(tx: Db, ledgerId: string): Promise<CalendarDate | null> {
  const [first] = await tx
    .select({ date: transactions.date })
    .from(transactions)
    .where(
      and(
        eq(transactions.ledgerId, ledgerId),
        isNull(transactions.deletedAt),
        eq(transactions.bankState, COUNTED_STATES.bankState),
        eq(transactions.reviewState, COUNTED_STATES.reviewState),
      ),
    )
    .orderBy(transactions.date)
    .limit(1);
  return first?.date ?? null;
}

async function readSpending(
  tx: Db,
  ledgerId: string,
  queries: readonly SpendingQuery[],
): Promise<number[][]> {
  const spending = queries.map(({ ranges }) => ranges.map(() => 0));
  const asked = queries.flatMap(({ categoryId, ranges }, place) => {
    const [first, last] = [ranges[0]?.start, ranges.at(-1)?.end];
    return first && last ? { place, categoryId, first, last, starts: ranges.map(({ start }) => start) } : [];
  });
  if (asked.length === 0) return spending;
  const named = asked.flatMap(({ categoryId }) => categoryId ?? []);
  const categoryIds = named.length === asked.length ? named : undefined;

  const span = {
    start: asked.map(({ first }) => first).reduce(earlierOf),
    end: asked.map(({ last }) => last).reduce(laterOf),
  };
  const lines = countedLines(ledgerId, span, categoryIds);
  // width_bucket finds a transaction's period by binary search, so many short periods cost no more than a few.
  const { rows } = await tx.execute<{ place: number; bucket: number; spent: number }>(sql`
    with days as materialized (
      select "categoryId", date, sum("amountMinor") spent from ${lines} lines where type = 'expense'
      group by 1, 2)
    select place, width_bucket(date, starts) bucket, sum(spent)::float8 spent
    from json_to_recordset(${JSON.stringify(asked)}::text::json)
      as asked(place int, "categoryId" uuid, first date, last date, starts date[])
    join days on (asked."categoryId" is null or asked."categoryId" = days."categoryId") and date between first and last
    group by 1, 2`);
  for (const { place, bucket, spent } of rows) spending[place]?.splice(bucket - 1, 1, spent);
  return spending;
}
