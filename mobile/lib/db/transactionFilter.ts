import { daysBetween, type CalendarDate } from '@cashflow/core/calendar/dates';
import type { Direction } from '@cashflow/core/model/rows';
import { and, eq, gte, lte, sql, type SQL } from 'drizzle-orm';
import { amongJson } from './jsonLists';
import { lineAmount, lineType } from './lineSql';
import { storedCategoryIds, storedTagIds, type LedgerScope } from './scope';
import { answersSearch, planSearch, searchCandidates, type SearchPlan } from './searchSql';
import { SPLIT, transactions, type Standing } from './tables';

export interface TransactionFilter {
  from?: CalendarDate;
  to?: CalendarDate;
  /** Null is Uncategorised. A split matches each category that has a share of it. */
  categoryId?: string | null;
  tagId?: string;
  accountId?: string;
  /** With the merchants that were merged into it. Null is the transactions that have no merchant. */
  merchantKey?: string | null;
  /** The total that it counts in, so a refund from a shop is among the expenses. */
  type?: Direction;
  /** Left out, posted and pending transactions and transfers match. */
  status?: Exclude<Standing, 'deleted'>;
  /** The member who added it. */
  createdBy?: string;
  /** Every word must be in the note, the merchant, the bank's text, a category or a tag, or be the amount. */
  search?: string;
  /** Set by `planned`. */
  searchPlan?: SearchPlan;
}

/** Within fewer days than this, walking the rows by date beats the search index, which knows no dates. */
const FEWEST_DAYS_FOR_INDEX = 100;

// The device gathers no statistics, so the narrowest index is named rather than left to the planner.
function indexFor({ status, merchantKey, tagId, categoryId }: TransactionFilter): string {
  if (merchantKey) return 'transactions_by_merchant';
  if (status && status !== 'posted') return 'transactions_uncounted';
  if (categoryId !== undefined) return 'transactions_by_category';
  return tagId === undefined ? 'transactions_by_date' : 'transactions_tagged';
}

function mayUseSearchIndex(filter: TransactionFilter): filter is TransactionFilter & { search: string } {
  const { search, from, to } = filter;
  const isBrief = from && to && daysBetween(from, to) < FEWEST_DAYS_FOR_INDEX;
  return Boolean(search) && !isBrief && indexFor(filter) === 'transactions_by_date';
}

/** Undefined unless the search index is the narrowest way to the rows. */
function candidatesFor(scope: LedgerScope, filter: TransactionFilter): SQL | undefined {
  return mayUseSearchIndex(filter) ? searchCandidates(scope, filter.search, filter.searchPlan) : undefined;
}

/** The same filter, with the quickest way to search worked out. It matches the same rows. */
export async function planned(
  scope: LedgerScope,
  filter: TransactionFilter,
  { isForOnePage = false } = {},
): Promise<TransactionFilter> {
  if (!mayUseSearchIndex(filter) || filter.searchPlan !== undefined) return filter;
  return { ...filter, searchPlan: await planSearch(scope, filter.search, isForOnePage) };
}

/** `from … where …`. `onOneDay` says that a further test names the rows' date. */
function rowsWhere(
  scope: LedgerScope,
  filter: TransactionFilter,
  test: SQL | undefined,
  onOneDay = false,
): SQL {
  const candidates = !onOneDay && candidatesFor(scope, filter);
  return candidates
    ? sql`from transactions not indexed where transactions.rowid in (${candidates}) and ${test}`
    : sql`from transactions indexed by ${sql.raw(indexFor(filter))} where ${test}`;
}

function standingCondition({ status }: TransactionFilter): SQL {
  if (!status) return sql`standing in ('posted', 'pending', 'transfer')`;
  // The second test repeats the partial index's own, which SQLite cannot infer from a parameter.
  return status === 'posted' ? sql`standing = 'posted'` : sql`standing = ${status} and standing <> 'posted'`;
}

function isAmong(column: SQL, ids: string[]): SQL {
  // Equality lets the index give the rows in date order.
  return ids.length === 1 ? sql`${column} = ${ids[0]}` : amongJson(column, ids);
}

const given = <T>(value: T | undefined, condition: (value: T) => SQL): SQL | undefined =>
  value === undefined ? undefined : condition(value);

const OWN_CATEGORY = sql`category_id`;
const SHARE_CATEGORY = sql`share.key`;
const WENT = sql`transactions.type`;
const IS_SPLIT = sql.raw(`category_id = '${SPLIT}'`);

/** The tests that all of a transaction passes or fails. */
function rowCondition(scope: LedgerScope, filter: TransactionFilter): SQL | undefined {
  const anyTag = (ids: string[]): SQL =>
    sql`tag_ids <> '[]' and (${sql.join([sql`false`, ...ids.map((id) => sql`instr(tag_ids, ${id})`)], sql` or `)})`;
  return and(
    eq(transactions.ledgerId, scope.ledgerId),
    answersSearch(scope, filter.search ?? ''),
    standingCondition(filter),
    given(filter.from, (from) => gte(transactions.date, from)),
    given(filter.to, (to) => lte(transactions.date, to)),
    given(filter.tagId, (id) => anyTag(storedTagIds(scope, id))),
    given(filter.accountId, (id) => eq(transactions.accountId, id)),
    given(filter.createdBy, (id) => sql`rest ->> 'createdBy' = ${id}`),
    given(filter.merchantKey, (key) =>
      key === null ? sql`merchant_key is null` : isAmong(sql`merchant_key`, scope.book.merchants.keysOf(key)),
    ),
  );
}

/** Unless they are asked for, transfers stay out of the list behind a category's figure, or a total's. */
export function listsTransfers({ status, categoryId, type }: TransactionFilter): boolean {
  return status ? status === 'transfer' : categoryId === undefined && type === undefined;
}

/** The tests that each share of a split takes on its own. */
function shareCondition(scope: LedgerScope, filter: TransactionFilter, category: SQL): SQL | undefined {
  return and(
    !filter.status && !listsTransfers(filter) ? sql`standing <> 'transfer'` : undefined,
    given(filter.categoryId, (id) => isAmong(category, storedCategoryIds(scope, [id]))),
    given(filter.type, (type) => sql`${lineType(scope, category, WENT)} = ${type}`),
  );
}

function unsplitRows(scope: LedgerScope, filter: TransactionFilter, onOneDay?: boolean): SQL {
  const isUnsplit = filter.categoryId === undefined ? sql`not ${IS_SPLIT}` : undefined;
  const test = and(rowCondition(scope, filter), isUnsplit, shareCondition(scope, filter, OWN_CATEGORY));
  return rowsWhere(scope, filter, test, onOneDay);
}

const SPLITS = sql`transactions indexed by transactions_by_category`;

/**
 * The matching transactions as one or two sets, each `from transactions where …` in date order.
 * Where categories matter, the splits are a set of their own.
 */
export function matchingSets(scope: LedgerScope, filter: TransactionFilter): SQL[] {
  const rows = rowCondition(scope, filter);
  const share = shareCondition(scope, filter, SHARE_CATEGORY);
  if (!share) return [rowsWhere(scope, filter, rows)];
  const hasShare = sql`exists (select 1 from json_each(shares) share where ${share})`;
  return [unsplitRows(scope, filter), sql`from ${SPLITS} where ${and(IS_SPLIT, rows, hasShare)}`];
}

/** `from … where …` over the matching transactions, ready for a further `and`, `group by` or `order by`. */
export function matchingTransactions(scope: LedgerScope, filter: TransactionFilter): SQL {
  const sets = matchingSets(scope, filter);
  if (sets.length === 1) return sets[0] as SQL;
  const selections = sets.map((set) => sql`select rowid as rowid, * ${set}`);
  return sql`from (${sql.join(selections, sql` union all `)}) transactions where true`;
}

function lineColumns(scope: LedgerScope, category: SQL, amount: SQL): SQL {
  const countsAs = lineType(scope, category, WENT);
  return sql`transactions.rowid as rowid, date, merchant_key, tag_ids, ${category} as category_id,
    ${countsAs} as type, ${lineAmount(countsAs, WENT, amount)} as amount_minor`;
}

function splitLines(scope: LedgerScope, filter: TransactionFilter, onOneDay = false): SQL {
  const candidates = !onOneDay && candidatesFor(scope, filter);
  const condition = and(
    IS_SPLIT,
    // The index alone answers this, so the other splits are not fetched.
    candidates ? sql`+transactions.rowid in (${candidates})` : undefined,
    rowCondition(scope, filter),
    shareCondition(scope, filter, SHARE_CATEGORY),
  );
  return sql`from ${SPLITS} cross join json_each(shares) share where ${condition}`;
}

export const counted = (filter: TransactionFilter): TransactionFilter => ({ ...filter, status: 'posted' });

/**
 * Like `matchingTransactions`, over the lines of the counted ones. Sums of money come from here.
 * A line has its transaction's `rowid`, `date`, `merchant_key` and `tag_ids`, and its own `category_id`,
 * `type` and `amount_minor`, which is below zero for a refund.
 */
export function matchingLines(scope: LedgerScope, filter: TransactionFilter, onDate?: SQL): SQL {
  // SQLite would not take a test against an outer query's column down to the indexes.
  const dated = onDate && sql`and date = ${onDate}`;
  return sql`from (
    select ${lineColumns(scope, OWN_CATEGORY, sql`amount_minor`)} ${unsplitRows(scope, counted(filter), Boolean(onDate))} ${dated}
    union all
    select ${lineColumns(scope, SHARE_CATEGORY, sql`share.value`)} ${splitLines(scope, counted(filter), Boolean(onDate))} ${dated}
  ) lines where true`;
}

/** By how many the matching lines outnumber their transactions. */
export async function countExtraLines(scope: LedgerScope, filter: TransactionFilter): Promise<number> {
  const [extra] = await scope.db.get<[number]>(
    sql`select count(*) - count(distinct transactions.rowid) ${splitLines(scope, counted(filter))}`,
  );
  return extra;
}

/** The same for each merchant, apart for the money that went out and the money that came in. */
export function extraLinesByMerchant(
  scope: LedgerScope,
  filter: TransactionFilter,
): Promise<[merchantKey: string | null, went: Direction, extra: number][]> {
  return scope.db.values(sql`select merchant_key, ${WENT}, count(*) - count(distinct transactions.rowid)
    ${splitLines(scope, counted(filter))} group by 1, 2`);
}
