import { earlierOf, plusDays, type CalendarDate, type DateRange } from '@cashflow/core/calendar/dates';
import {
  isCommitment,
  LOOK_BACK_DAYS,
  noticeRegularPayments,
  type Payment,
  type RegularPayment,
} from '@cashflow/core/merchants/regularPayments';
import { sql } from 'drizzle-orm';
import { amongJson, jsonListOf } from './jsonLists';
import { merchantOf, type KnownMerchant } from './merchantQueries';
import { requireAllSince, storedCategoryIds, type LedgerScope } from './scope';
import { forEachEntry, readMerchantSums } from './storedSums';
import { transactions } from './tables';
import { countedSpan } from './totalsQueries';
import { readTransactionsAt } from './transactionRows';

/** Its category is that of its newest payment. */
export type MerchantPayment = RegularPayment & KnownMerchant;

interface Narrowing {
  merchantKey?: string;
  /** Without a `merchantKey`: only the merchants that were paid under one of these. */
  categoryIds?: readonly (string | null)[];
}

/** A merchant paid more often than this is a shop. Leaving those out bounds the cost in a huge ledger. */
const MOST_PAYMENTS = 600;

type StoredPayment = Payment & { rowid: number };

async function candidateKeys(
  scope: LedgerScope,
  range: DateRange,
  { merchantKey, categoryIds }: Narrowing,
): Promise<string[]> {
  if (merchantKey) return scope.book.merchants.keysOf(merchantKey);
  const storedIds = categoryIds && new Set(storedCategoryIds(scope, categoryIds));
  const tallies = new Map<string, { payments: number; inCategories: number }>();
  for (const line of await readMerchantSums(scope.db, scope.ledgerId, range)) {
    if (line[1] !== 'expense') continue;
    const isInCategories = storedIds?.has(line[0]) ?? true;
    forEachEntry(line, (key, _amountMinor, count) => {
      let tally = tallies.get(key as string);
      if (!tally) tallies.set(key as string, (tally = { payments: 0, inCategories: 0 }));
      tally.payments += count;
      if (isInCategories) tally.inCategories += count;
    });
  }
  return [...tallies].flatMap(([key, { payments, inCategories }]) =>
    key && inCategories > 0 && payments <= MOST_PAYMENTS ? key : [],
  );
}

type PackedPayments = [merchantKey: string, dates: string, amounts: number[], rowids: number[]];

const DATE_LENGTH = 10;

/** Each merchant's counted payments, oldest first. */
async function paymentsByMerchant(
  scope: LedgerScope,
  range: DateRange,
  narrowing: Narrowing,
): Promise<StoredPayment[][]> {
  const keys = await candidateKeys(scope, range, narrowing);
  if (keys.length === 0) return [];
  const [text] = await scope.db.get<[string]>(sql`select ${jsonListOf(sql`payments`)} from (
    select concat('[', json_quote(merchant_key), ',"', group_concat(date, ''),
      '",[', group_concat(amount_minor), '],[', group_concat(rowid), ']]') payments
    from transactions indexed by transactions_by_merchant
    where merchant_key is not null and ${amongJson(transactions.merchantKey, keys)}
      and date between ${range.start} and ${range.end}
      and ledger_id = ${scope.ledgerId} and standing = 'posted' and type = 'expense'
    group by merchant_key having count(*) <= ${MOST_PAYMENTS})`);
  const byMerchant = new Map<string, StoredPayment[]>();
  for (const [storedKey, dates, amounts, rowids] of JSON.parse(text) as PackedPayments[]) {
    const key = scope.book.merchants.mainKey(storedKey);
    const payments = amounts.map((amountMinor, place) => ({
      date: dates.slice(place * DATE_LENGTH, (place + 1) * DATE_LENGTH),
      amountMinor,
      rowid: rowids[place] as number,
    }));
    byMerchant.set(key, byMerchant.get(key)?.concat(payments) ?? payments);
  }
  const byDate = (a: Payment, b: Payment): number => (a.date < b.date ? -1 : Number(a.date > b.date));
  return [...byMerchant.values()].map((payments) => payments.sort(byDate));
}

/** The regular payments that have not stopped, dearest first. A merchant can have several. */
export async function loadRegularPayments(
  scope: LedgerScope,
  today: CalendarDate,
  narrowing: Narrowing = {},
): Promise<MerchantPayment[]> {
  const start = plusDays(today, -LOOK_BACK_DAYS);
  requireAllSince(scope, start);
  const [span, byMerchant] = await Promise.all([
    countedSpan(scope),
    paymentsByMerchant(scope, { start, end: today }, narrowing),
  ]);
  const latest = earlierOf(today, span?.end ?? today);
  const found = byMerchant.flatMap((payments) => noticeRegularPayments(payments, { today, latest }));
  if (found.length === 0) return [];
  const newestOf = ({ payments }: RegularPayment): number => (payments.at(-1) as StoredPayment).rowid;
  const newest = await readTransactionsAt(scope.db, found.map(newestOf));
  return found
    .flatMap((payment) => {
      const transaction = newest.get(newestOf(payment));
      return transaction && isCommitment(payment, transaction.purpose)
        ? { ...payment, ...merchantOf(scope, transaction) }
        : [];
    })
    .sort((a, b) => b.yearlyMinor - a.yearlyMinor);
}
