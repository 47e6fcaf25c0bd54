import { EARLIEST_DATE, earlierOf, LATEST_DATE, laterOf } from '@cashflow/core/calendar/dates';
import { categoryPlacer } from '@cashflow/core/merchants/placing';
import type { Category, Direction, Transaction } from '@cashflow/core/model/rows';
import { belongingIn, purposesPlacedIn } from '@cashflow/core/sorting/belonging';
import type { MerchantRows } from '@cashflow/core/sorting/filing';
import type { Unsorted } from '@cashflow/core/sorting/likely';
import { MAX_TRANSACTIONS_PER_ACTION } from '@cashflow/core/sync/operations';
import { foldText } from '@cashflow/core/text/fold';
import type { CategoryTotal } from '@cashflow/core/transactions/totals';
import { sql } from 'drizzle-orm';
import { amongJson } from './jsonLists';
import { liveCategoryId, requireAllSince, storedCategoryIds, type LedgerScope } from './scope';
import { transactions } from './tables';
import { totalsIn } from './totalsQueries';
import { matchingLines } from './transactionFilter';
import { withLiveIds } from './transactionQueries';
import { readTransactions, readTransactionsAt } from './transactionRows';

export const allTimeTotals = (scope: LedgerScope): Promise<CategoryTotal[]> =>
  totalsIn(scope, { start: EARLIEST_DATE, end: LATEST_DATE });

/** Whether any uncategorised transaction of this type has a merchant. It stops at the first. */
export async function hasUnsortedMerchant(scope: LedgerScope, type: Direction): Promise<boolean> {
  const [found] = await scope.db.get<[number]>(
    sql`select exists (select 1 ${matchingLines(scope, { categoryId: null, type })} and merchant_key is not null)`,
  );
  return found === 1;
}

export interface UnsortedMerchant extends Unsorted {
  /** One of them, for the name, the logo and the bank's own words. */
  sample: Transaction;
}

export interface SortingQueue {
  totals: CategoryTotal[];
  /** Of each type: the first merchants, largest sum first, and how many there are in all. */
  merchants: Record<Direction, { first: UnsortedMerchant[]; count: number }>;
}

type Sums = Omit<Unsorted, 'purpose' | 'ownCategoryIds'> & { rowid: number };
type StoredSums = [string, Direction, number, number, number, string, string, number];

async function unsortedSums(scope: LedgerScope): Promise<Sums[]> {
  const [text] = await scope.db.get<[string]>(sql`select json_group_array(json(sums)) from (
    select json_array(merchant_key, type, sum(amount_minor), count(*), count(distinct amount_minor),
      min(date), max(date), max(rowid)) sums
    ${matchingLines(scope, { categoryId: null })} and merchant_key is not null group by merchant_key, type)`);
  const byMerchant = new Map<string, Sums>();
  for (const stored of JSON.parse(text) as StoredSums[]) {
    const [storedKey, type, amountMinor, count, distinctAmounts, start, end, rowid] = stored;
    const key = scope.book.merchants.mainKey(storedKey);
    const merged = byMerchant.get(type + key);
    byMerchant.set(type + key, {
      key,
      type,
      rowid,
      amountMinor: amountMinor + (merged?.amountMinor ?? 0),
      count: count + (merged?.count ?? 0),
      distinctAmounts: distinctAmounts + (merged?.distinctAmounts ?? 0),
      dates: {
        start: earlierOf(start, merged?.dates.start ?? start),
        end: laterOf(end, merged?.dates.end ?? end),
      },
    });
  }
  return [...byMerchant.values()].sort((a, b) => b.amountMinor - a.amountMinor || (a.key < b.key ? -1 : 1));
}

/** Enough of a merchant's newest transactions to tell where it is usually filed. */
const TELLING_TRANSACTIONS = 500;

async function withDetails(scope: LedgerScope, merchants: Sums[]): Promise<UnsortedMerchant[]> {
  const { keysOf, mainKey } = scope.book.merchants;
  const keys = JSON.stringify(merchants.flatMap(({ key }) => keysOf(key)));
  const [samples, filed] = await Promise.all([
    readTransactionsAt(
      scope.db,
      merchants.map(({ rowid }) => rowid),
    ),
    scope.db.values<[string, Direction, string]>(sql`
      select merchant_key, transactions.type, category_id from json_each(${keys}) asked
      cross join transactions on transactions.rowid in (
        select rowid from transactions indexed by transactions_by_merchant
        where merchant_key = cast(asked.value as text) and ledger_id = ${scope.ledgerId} and standing = 'posted'
        order by date desc limit ${TELLING_TRANSACTIONS})
      group by 1, 2, 3 order by count(*) desc`),
  ]);
  return merchants.flatMap((merchant) => {
    const sample = samples.get(merchant.rowid);
    const ownCategoryIds = filed
      .filter(([key, type]) => mainKey(key) === merchant.key && type === merchant.type)
      .flatMap(([, , storedId]) => liveCategoryId(scope, storedId) ?? []);
    return sample ? { ...merchant, sample, ownCategoryIds, purpose: sample.purpose } : [];
  });
}

export async function sortingQueue(scope: LedgerScope, limit: number): Promise<SortingQueue> {
  const [totals, sums] = await Promise.all([allTimeTotals(scope), unsortedSums(scope)]);
  async function side(type: Direction): Promise<SortingQueue['merchants'][Direction]> {
    const all = sums.filter((merchant) => merchant.type === type);
    return { first: await withDetails(scope, all.slice(0, limit)), count: all.length };
  }
  const [expense, income] = await Promise.all([side('expense'), side('income')]);
  return { totals, merchants: { expense, income } };
}

/** Everything that filing a merchant can change. Uncategorised rows come first, in case there are too many. */
export async function merchantRows(scope: LedgerScope, merchantKey: string): Promise<MerchantRows> {
  const { ledgerId, book } = scope;
  const key = book.merchants.mainKey(merchantKey);
  const found = await readTransactions(
    scope.db,
    sql`select * from transactions indexed by transactions_by_merchant
      where merchant_key is not null and ${amongJson(transactions.merchantKey, book.merchants.keysOf(key))}
        and ledger_id = ${ledgerId} and standing not in ('deleted', 'dismissed')
      order by ${amongJson(transactions.categoryId, storedCategoryIds(scope, [null]))} desc, date desc
      limit ${MAX_TRANSACTIONS_PER_ACTION}`,
  );
  return {
    ledgerId,
    key,
    correction: book.merchants.correctionOf(key),
    place: categoryPlacer([...book.categoriesById.values()]),
    transactions: found.map((transaction) => withLiveIds(scope, transaction)),
  };
}

/** The transactions to offer a category that is new, or has a new purpose. It need not be stored yet. */
export async function transactionsBelongingIn(
  scope: LedgerScope,
  category: Category,
): Promise<Transaction[]> {
  requireAllSince(scope, EARLIEST_DATE);
  const others = [...scope.book.categoriesById.values()].filter(({ id }) => id !== category.id);
  const purposes = purposesPlacedIn(category.id, [...others, category]);
  const found = await readTransactions(
    scope.db,
    sql`select * from transactions
      where ledger_id = ${scope.ledgerId} and standing in ('posted', 'pending', 'needs_review') and merchant_key is not null
        and (${amongJson(sql`rest ->> 'purpose'`, [...purposes, 'refund'])}
          or (category_id = '' and instr(search_text, ${foldText(category.name)})))`,
  );
  const candidates = found.map((transaction) => withLiveIds(scope, transaction));
  const ledger = { merchants: scope.book.merchants, placeBefore: categoryPlacer(others) };
  return belongingIn(category, purposes, candidates, ledger).slice(0, MAX_TRANSACTIONS_PER_ACTION);
}
