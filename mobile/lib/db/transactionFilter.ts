import type { CalendarDate } from '@cashflow/core/calendar/dates';
import type { Direction } from '@cashflow/core/model/rows';
import { foldText } from '@cashflow/core/text/fold';
import { and, eq, gte, lte, sql, type SQL } from 'drizzle-orm';
import { amongJson } from './jsonLists';
import { storedCategoryIds, storedTagIds, type LedgerScope } from './scope';
import { transactions, type Standing } from './tables';

export interface TransactionFilter {
  from?: CalendarDate;
  to?: CalendarDate;
  /** Null is Uncategorised. */
  categoryId?: string | null;
  tagId?: string;
  accountId?: string;
  merchantKey?: string;
  type?: Direction;
  /** Left out, posted and pending transactions match. */
  status?: Exclude<Standing, 'deleted'>;
  /** Every word must occur in the note, the merchant or the bank's text, whatever its case and accents. */
  search?: string;
}

const MAX_SEARCH_WORDS = 20;

export function searchWords({ search = '' }: TransactionFilter): string[] {
  return foldText(search).split(/\s+/).filter(Boolean).slice(0, MAX_SEARCH_WORDS);
}

// The device gathers no statistics, so the narrowest index is named rather than left to the planner.
function indexFor({ status, merchantKey, tagId, categoryId }: TransactionFilter): string {
  if (status && status !== 'posted') return 'entries_uncounted';
  if (merchantKey !== undefined) return 'entries_by_merchant';
  if (categoryId !== undefined) return 'entries_by_category';
  return tagId === undefined ? 'entries_by_date' : 'entries_tagged';
}

function standingCondition({ status }: TransactionFilter): SQL {
  if (!status) return sql`standing in ('posted', 'pending')`;
  // The second test repeats the partial index's own, which SQLite cannot infer from a parameter.
  return status === 'posted' ? sql`standing = 'posted'` : sql`standing = ${status} and standing <> 'posted'`;
}

function categoryCondition(storedIds: string[]): SQL {
  const [only] = storedIds;
  // Equality lets the index give the rows in date order.
  return only !== undefined && storedIds.length === 1
    ? eq(transactions.categoryId, only)
    : amongJson(transactions.categoryId, storedIds);
}

/** `from transactions where …`, ready for a further `and`, `group by` or `order by`. */
export function matchingTransactions(scope: LedgerScope, filter: TransactionFilter): SQL {
  const given = <T>(value: T | undefined, condition: (value: T) => SQL): SQL | undefined =>
    value === undefined ? undefined : condition(value);
  const anyTag = (ids: string[]): SQL =>
    sql`tag_ids <> '[]' and (${sql.join([sql`false`, ...ids.map((id) => sql`instr(tag_ids, ${id})`)], sql` or `)})`;
  return sql`from entries indexed by ${sql.raw(indexFor(filter))} where ${and(
    eq(transactions.ledgerId, scope.ledgerId),
    ...searchWords(filter).map((word) => sql`instr(search_text, ${word})`),
    standingCondition(filter),
    given(filter.from, (from) => gte(transactions.date, from)),
    given(filter.to, (to) => lte(transactions.date, to)),
    given(filter.type, (type) => eq(transactions.type, type)),
    given(filter.categoryId, (id) => categoryCondition(storedCategoryIds(scope, [id]))),
    given(filter.tagId, (id) => anyTag(storedTagIds(scope, id))),
    given(filter.accountId, (id) => eq(transactions.accountId, id)),
    given(filter.merchantKey, (key) => eq(transactions.merchantKey, key)),
  )}`;
}
