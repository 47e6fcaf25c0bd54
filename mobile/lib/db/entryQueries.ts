import { EARLIEST_DATE, LATEST_DATE, type CalendarDate } from '@cashflow/core/calendar/dates';
import { cashflowOf, type Cashflow, type CategoryTotal } from '@cashflow/core/entries/totals';
import { forwardIds } from '@cashflow/core/model/forwarding';
import type { EntryType, Transaction } from '@cashflow/core/model/rows';
import { sql, type SQL } from 'drizzle-orm';
import { matchingEntries, searchWords, type EntryFilter } from './entryFilter';
import { PACKED_ENTRIES, readEntries, readEntriesById, unpackEntries } from './entryRows';
import { liveCategoryId, requireAllSince, type LedgerScope } from './scope';
import { totalsIn } from './totalsQueries';

export type EntryPosition = Pick<Transaction, 'date' | 'createdAt' | 'id'>;

export interface PageRequest {
  limit: number;
  olderThan?: EntryPosition;
  newerThan?: EntryPosition;
}

export interface EntryPage {
  /** Newest first. */
  entries: Transaction[];
  hasOlder: boolean;
  hasNewer: boolean;
  /** For each day on the page, the net of all its matching counted entries, also those on other pages. */
  netByDay: Record<CalendarDate, number>;
}

function withLiveIds(scope: LedgerScope, entry: Transaction): Transaction {
  return {
    ...entry,
    categoryId: liveCategoryId(scope, entry.categoryId),
    tagIds: forwardIds(scope.book.tagsById, entry.tagIds),
  };
}

/** Starts at the request's edge, so it runs oldest first when it asks for newer entries. */
function pageSelection(
  scope: LedgerScope,
  filter: EntryFilter,
  { limit, olderThan, newerThan }: PageRequest,
): SQL {
  const edge = olderThan ?? newerThan;
  const [beyond, order] = (newerThan ? ['>', 'asc'] : ['<', 'desc']).map((text) => sql.raw(text));
  const pastEdge =
    edge &&
    sql`and date ${beyond}= ${edge.date} and (date, created_at, id) ${beyond} (${edge.date}, ${edge.createdAt}, ${edge.id})`;
  return sql`select * ${matchingEntries(scope, filter)} ${pastEdge} order by date ${order}, created_at ${order}, id ${order} limit ${limit}`;
}

/** The matching entries, newest first. */
export async function findEntries(
  scope: LedgerScope,
  filter: EntryFilter,
  { limit }: Pick<PageRequest, 'limit'>,
): Promise<Transaction[]> {
  const found = await readEntries(scope.db, pageSelection(scope, filter, { limit }));
  return found.map((entry) => withLiveIds(scope, entry));
}

const countsAnything = ({ status }: EntryFilter): boolean => !status || status === 'posted';

export async function entryPage(
  scope: LedgerScope,
  filter: EntryFilter,
  request: PageRequest,
): Promise<EntryPage> {
  const { limit, olderThan, newerThan } = request;
  const counted = matchingEntries(scope, { ...filter, status: 'posted', from: undefined, to: undefined });
  // One statement, so that no write comes between the rows and their days' totals.
  const [rowsText, daysText] = await scope.db.get<[string, string]>(sql`
    with page as materialized (${pageSelection(scope, filter, { ...request, limit: limit + 1 })})
    select (select ${PACKED_ENTRIES} from page), json_group_object(day, (
      select coalesce(sum(iif(entries.type = 'income', amount_minor, -amount_minor)), 0) ${counted} and date = day
    )) from (select distinct date as day from page)`);
  const found = unpackEntries(rowsText);
  const page = found.slice(0, limit).map((entry) => withLiveIds(scope, entry));
  const nets = JSON.parse(daysText) as EntryPage['netByDay'];
  const wholeDays = countsAnything(filter) ? page.map(({ date }) => date).filter(scope.holdsAllSince) : [];
  const hasMore = found.length > limit;
  return {
    entries: newerThan ? page.reverse() : page,
    hasOlder: newerThan ? true : hasMore,
    hasNewer: newerThan ? hasMore : olderThan !== undefined,
    netByDay: Object.fromEntries(wholeDays.map((day) => [day, nets[day] ?? 0])),
  };
}

/** The entries of this ledger among these ids, deleted ones left out. */
export async function entriesWithIds(scope: LedgerScope, ids: readonly string[]): Promise<Transaction[]> {
  const found = await readEntriesById(scope.db, ids);
  return found
    .filter(({ ledgerId, deletedAt }) => ledgerId === scope.ledgerId && !deletedAt)
    .map((entry) => withLiveIds(scope, entry));
}

export async function matchingIds(scope: LedgerScope, filter: EntryFilter, limit: number): Promise<string[]> {
  const [text] = await scope.db.get<[string]>(
    sql`select json_group_array(id) from (select id ${matchingEntries(scope, filter)} order by date desc limit ${limit})`,
  );
  return JSON.parse(text) as string[];
}

export async function countMatching(scope: LedgerScope, filter: EntryFilter): Promise<number> {
  return (await scope.db.get<[number]>(sql`select count(*) ${matchingEntries(scope, filter)}`))[0];
}

type TypeTotal = Omit<CategoryTotal, 'categoryId'>;

async function typeTotals(scope: LedgerScope, filter: EntryFilter): Promise<TypeTotal[]> {
  const { from: start = EARLIEST_DATE, to: end = LATEST_DATE, type, categoryId } = filter;
  if (!countsAnything(filter)) return [];
  if (!filter.tagId && !filter.accountId && !filter.merchantKey && searchWords(filter).length === 0) {
    return totalsIn(
      scope,
      { start, end },
      { type, categoryIds: categoryId === undefined ? undefined : [categoryId] },
    );
  }
  requireAllSince(scope, start);
  const rows = await scope.db.values<[EntryType, number, number]>(
    sql`select type, sum(amount_minor), count(*) ${matchingEntries(scope, { ...filter, status: 'posted' })} group by type`,
  );
  return rows.map(([rowType, amountMinor, count]) => ({ type: rowType, amountMinor, count }));
}

/** Income, expense, net and number of the counted entries among those that match. */
export async function sumMatching(
  scope: LedgerScope,
  filter: EntryFilter,
): Promise<Cashflow & { count: number }> {
  const totals = await typeTotals(scope, filter);
  return { ...cashflowOf(totals), count: totals.reduce((count, total) => count + total.count, 0) };
}
