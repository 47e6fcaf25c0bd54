import { EARLIEST_DATE, LATEST_DATE, type CalendarDate } from '@cashflow/core/calendar/dates';
import { cashflowOf, transactionCountOf, type Cashflow } from '@cashflow/core/transactions/totals';
import { forwardIds } from '@cashflow/core/model/forwarding';
import type { Transaction } from '@cashflow/core/model/rows';
import { sql, type SQL } from 'drizzle-orm';
import { amongJson } from './jsonLists';
import { liveCategoryId, requireAllSince, storedCategoryIds, type LedgerScope } from './scope';
import { totalsIn } from './totalsQueries';
import {
  countExtraLines,
  matchingLines,
  matchingSets,
  matchingTransactions,
  planned,
  type TransactionFilter,
} from './transactionFilter';
import { PACKED_TRANSACTIONS, readTransactions, unpackTransactions } from './transactionRows';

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
  const quickest = await planned(scope, filter, { isForOnePage: true });
  const selection = pageSelection(scope, quickest, { ...request, limit: limit + 1 });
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
  if (ids.length === 0) return [];
  const found = await readTransactions(
    scope.db,
    sql`select * from transactions
      where ${amongJson(sql`id`, ids)} and +ledger_id = ${scope.ledgerId} and +standing <> 'deleted'`,
  );
  return found.map((transaction) => withLiveIds(scope, transaction));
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

type Sum = Cashflow & { count: number };

const lineCountOf = (totals: readonly { count: number }[]): number =>
  totals.reduce((lines, { count }) => lines + count, 0);

/** For a filter of dates, type and category, which the stored sums can answer. */
async function sumStored(scope: LedgerScope, filter: TransactionFilter): Promise<Sum> {
  const { from: start = EARLIEST_DATE, to: end = LATEST_DATE, type, categoryId } = filter;
  const categoryIds = categoryId === undefined ? undefined : [categoryId];
  const loading = totalsIn(scope, { start, end }, { type, categoryIds });
  if (!type && !categoryIds) {
    const totals = await loading;
    return { ...cashflowOf(totals), count: transactionCountOf(totals) };
  }
  // A split has one line in each stored category.
  const hasOneLineEach = categoryIds && storedCategoryIds(scope, categoryIds).length === 1;
  const [totals, extraLines] = await Promise.all([
    loading,
    hasOneLineEach ? 0 : countExtraLines(scope, filter),
  ]);
  return { ...cashflowOf(totals), count: lineCountOf(totals) - extraLines };
}

async function sumLines(scope: LedgerScope, filter: TransactionFilter): Promise<Sum> {
  requireAllSince(scope, filter.from ?? EARLIEST_DATE);
  const [incomeMinor, expenseMinor, count] = await scope.db.get<[number, number, number]>(sql`
    select coalesce(sum(amount_minor) filter (where type = 'income'), 0),
      coalesce(sum(amount_minor) filter (where type = 'expense'), 0), count(distinct rowid)
    ${matchingLines(scope, await planned(scope, filter))}`);
  const cashflow = cashflowOf([
    { type: 'income', amountMinor: incomeMinor },
    { type: 'expense', amountMinor: expenseMinor },
  ]);
  return { ...cashflow, count };
}

/** Income, expense, net and number of the counted transactions among those that match. */
export async function sumMatching(scope: LedgerScope, filter: TransactionFilter): Promise<Sum> {
  if (!countsAnything(filter)) return { ...cashflowOf([]), count: 0 };
  const { tagId, accountId, merchantKey, createdBy, search } = filter;
  const readsRows = tagId || accountId || merchantKey !== undefined || createdBy || search?.trim();
  return readsRows ? sumLines(scope, filter) : sumStored(scope, filter);
}
