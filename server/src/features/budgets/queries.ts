import { budgetHistories, type BudgetHistory, type SpendingQuery } from '@cashflow/core/budgets/history';
import { budgetTimelines, type BudgetRecords, type BudgetTimeline } from '@cashflow/core/budgets/timeline';
import type { CalendarDate, DateRange } from '@cashflow/core/calendar/dates';
import { followForwarding } from '@cashflow/core/model/forwarding';
import type { Category } from '@cashflow/core/model/rows';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { ledgers } from '../../platform/access/ledgerTables';
import type { Db } from '../../platform/db/database';
import { rowsJson } from '../../writes/readRows';
import { categories } from '../categories/tables';
import { firstCountedDate, spendingByRange } from '../transactions/spending';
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

type LedgerFacts = {
  firstTransactionDate: CalendarDate | null;
  hasDraft: boolean;
  categories: Pick<Category, 'id' | 'deletedAt' | 'replacedById'>[];
};

async function readFacts(tx: Db, ledgerId: string): Promise<LedgerFacts> {
  const { rows } = await tx.execute<LedgerFacts>(sql`select "hasDraft",
    ${firstCountedDate(ledgerId)}::text as "firstTransactionDate",
    (select coalesce(json_agg(own), '[]') from
      (select id, "deletedAt", "replacedById" from ${categories} where "ledgerId" = ${ledgerId}) own) as categories
    from ${ledgers} where id = ${ledgerId}`);
  return rows[0] as LedgerFacts;
}

export async function readHistories(
  tx: Db,
  ledgerId: string,
  timelines: readonly BudgetTimeline[],
  range: DateRange | ((budget: BudgetTimeline) => DateRange),
): Promise<BudgetHistory[]> {
  if (timelines.length === 0) return [];
  const facts = await readFacts(tx, ledgerId);
  return budgetHistories(timelines, range, {
    read: (queries) => readSpending(tx, ledgerId, queries, facts),
    firstTransactionDate: facts.firstTransactionDate,
  });
}

/** Budgets that share a cycle share one reading of each period. */
async function readSpending(
  tx: Db,
  ledgerId: string,
  queries: readonly SpendingQuery[],
  facts: LedgerFacts,
): Promise<number[][]> {
  const datesOf = ({ start, end }: DateRange): string => start + end;
  const ranges = [
    ...new Map(
      queries.flatMap((query) => query.ranges.map((range) => [datesOf(range), range] as const)),
    ).values(),
  ];
  if (ranges.length === 0) return queries.map(() => []);

  // Transactions keep a deleted category's id until they have been handed over.
  const byId = new Map(facts.categories.map((category) => [category.id, category]));
  const liveId = (id: string | null): string | null => followForwarding(byId, id)?.id ?? null;
  const covered = new Set(queries.map(({ categoryId }) => categoryId));
  const categoryIds = covered.has(null)
    ? undefined
    : [...byId.keys()].filter((id) => covered.has(liveId(id)));

  const sums = new Map<string, number>();
  const add = (key: string, amountMinor: number): unknown =>
    sums.set(key, (sums.get(key) ?? 0) + amountMinor);
  for (const { place, categoryId, amountMinor } of await spendingByRange(tx, ledgerId, {
    ranges,
    categoryIds,
    hasDraft: facts.hasDraft,
  })) {
    const dates = datesOf(ranges[place] as DateRange);
    add(`${dates} all`, amountMinor);
    add(`${dates} ${liveId(categoryId)}`, amountMinor);
  }
  return queries.map((query) =>
    query.ranges.map((range) => sums.get(`${datesOf(range)} ${query.categoryId ?? 'all'}`) ?? 0),
  );
}
