import { EARLIEST_DATE, LATEST_DATE, type CalendarDate } from '@cashflow/core/calendar/dates';
import { cashflowOf, type Cashflow, type CategoryTotal } from '@cashflow/core/transactions/totals';
import { forwardIds } from '@cashflow/core/model/forwarding';
import type { Direction, Transaction } from '@cashflow/core/model/rows';
import { sql, type SQL } from 'drizzle-orm';
import { liveCategoryId, requireAllSince, type LedgerScope } from './scope';
import { totalsIn } from './totalsQueries';
import {
  countExtraLines,
  matchingLines,
  matchingSets,
  matchingTransactions,
  planned,
  type TransactionFilter,
} from './transactionFilter';
import {
  PACKED_TRANSACTIONS,
  readTransactions,
  readTransactionsById,
  unpackTransactions,
} from './transactionRows';

export type TransactionPosition = Pick<Transaction, 'date' | 'createdAt' | 'id'>;

export interface PageRequest {
  limit: number;
  olderThan?: TransactionPosition;
  newerThan?: TransactionPosition;
}

export interface TransactionPage {
  /** Newest first. */
  transactions: Transaction[];
  hasOlder: boolean;
  hasNewer: boolean;
  /** For each day on the page, the net of all its matching counted transactions, also those on other pages. */
  netByDay: Record<CalendarDate, number>;
}

export function withLiveIds(scope: LedgerScope, transaction: Transaction): Transaction {
  const categoryId = liveCategoryId(scope, transaction.categoryId);
  if (categoryId === transaction.categoryId && transaction.parts.length + transaction.tagIds.length === 0)
    return transaction;
  return {
    ...transaction,
    categoryId,
    parts: transaction.parts.map((part) => ({ ...part, categoryId: liveCategoryId(scope, part.categoryId) })),
    tagIds: forwardIds(scope.book.tagsById, transaction.tagIds),
  };
}

/** Starts at the request's edge, so it runs oldest first when it asks for newer transactions. */
function pageSelection(
  scope: LedgerScope,
  filter: TransactionFilter,
  { limit, olderThan, newerThan }: PageRequest,
): SQL {
  const edge = olderThan ?? newerThan;
  const [beyond, order] = (newerThan ? ['>', 'asc'] : ['<', 'desc']).map((text) => sql.raw(text));
  const pastEdge =
    edge &&
    sql`and date ${beyond}= ${edge.date} and (date, created_at, id) ${beyond} (${edge.date}, ${edge.createdAt}, ${edge.id})`;
  const firstRows = sql`order by date ${order}, created_at ${order}, id ${order} limit ${limit}`;
  const pages = matchingSets(scope, filter).map((set) => sql`select * ${set} ${pastEdge} ${firstRows}`);
  if (pages.length === 1) return pages[0] as SQL;
  const both = pages.map((page) => sql`select * from (${page})`);
  return sql`${sql.join(both, sql` union all `)} ${firstRows}`;
}

/** The matching transactions, newest first. */
export async function findTransactions(
  scope: LedgerScope,
  filter: TransactionFilter,
  { limit }: Pick<PageRequest, 'limit'>,
): Promise<Transaction[]> {
  const found = await readTransactions(scope.db, pageSelection(scope, filter, { limit }));
  return found.map((transaction) => withLiveIds(scope, transaction));
}

const countsAnything = ({ status }: TransactionFilter): boolean => !status || status === 'posted';

export async function transactionPage(
  scope: LedgerScope,
  filter: TransactionFilter,
  request: PageRequest,
): Promise<TransactionPage> {
  const { limit, olderThan, newerThan } = request;
  const selection = pageSelection(scope, await planned(scope, filter), { ...request, limit: limit + 1 });
  const lines = matchingLines(scope, { ...filter, from: undefined, to: undefined }, sql`day`);
  // One statement, so that no write comes between the rows and their days' totals.
  const [rowsText, daysText] = await scope.db.get<[string, string]>(sql`
    with page as materialized (${selection})
    select (select ${PACKED_TRANSACTIONS} from page), json_group_object(day, (
      select coalesce(sum(iif(type = 'income', amount_minor, -amount_minor)), 0) ${lines}
    )) from (select distinct date as day from page)`);
  const found = unpackTransactions(rowsText);
  const page = found.slice(0, limit).map((transaction) => withLiveIds(scope, transaction));
  const nets = JSON.parse(daysText) as TransactionPage['netByDay'];
  const wholeDays = countsAnything(filter) ? page.map(({ date }) => date).filter(scope.holdsAllSince) : [];
  const hasMore = found.length > limit;
  return {
    transactions: newerThan ? page.reverse() : page,
    hasOlder: newerThan ? true : hasMore,
    hasNewer: newerThan ? hasMore : olderThan !== undefined,
    netByDay: Object.fromEntries(wholeDays.map((day) => [day, nets[day] ?? 0])),
  };
}

/** The transactions of this ledger among these ids, deleted ones left out. */
export async function transactionsWithIds(
  scope: LedgerScope,
  ids: readonly string[],
): Promise<Transaction[]> {
  const found = await readTransactionsById(scope.db, ids);
  return found
    .filter(({ ledgerId, deletedAt }) => ledgerId === scope.ledgerId && !deletedAt)
    .map((transaction) => withLiveIds(scope, transaction));
}

export async function matchingIds(
  scope: LedgerScope,
  filter: TransactionFilter,
  limit: number,
): Promise<string[]> {
  const [text] = await scope.db.get<[string]>(
    sql`select json_group_array(id) from (select id ${matchingTransactions(scope, filter)} order by date desc limit ${limit})`,
  );
  return JSON.parse(text) as string[];
}

export async function countMatching(scope: LedgerScope, filter: TransactionFilter): Promise<number> {
  const rows = matchingTransactions(scope, await planned(scope, filter));
  return (await scope.db.get<[number]>(sql`select count(*) ${rows}`))[0];
}

type TypeTotal = Omit<CategoryTotal, 'categoryId'>;

async function typeTotals(scope: LedgerScope, filter: TransactionFilter): Promise<TypeTotal[]> {
  const { from: start = EARLIEST_DATE, to: end = LATEST_DATE, type, categoryId } = filter;
  if (!countsAnything(filter)) return [];
  if (
    !filter.tagId &&
    !filter.accountId &&
    filter.merchantKey === undefined &&
    !filter.createdBy &&
    !filter.search?.trim()
  ) {
    return totalsIn(
      scope,
      { start, end },
      { type, categoryIds: categoryId === undefined ? undefined : [categoryId] },
    );
  }
  requireAllSince(scope, start);
  const rows = await scope.db.values<[Direction, number, number]>(
    sql`select type, sum(amount_minor), count(*) ${matchingLines(scope, await planned(scope, filter))} group by type`,
  );
  return rows.map(([rowType, amountMinor, count]) => ({ type: rowType, amountMinor, count }));
}

/** Income, expense, net and number of the counted transactions among those that match. */
export async function sumMatching(
  scope: LedgerScope,
  filter: TransactionFilter,
): Promise<Cashflow & { count: number }> {
  const [totals, extraLines] = await Promise.all([typeTotals(scope, filter), countExtraLines(scope, filter)]);
  const lines = totals.reduce((count, total) => count + total.count, 0);
  return { ...cashflowOf(totals), count: lines && lines - extraLines };
}
