import {
  earlierOf,
  monthStart,
  plusDays,
  type CalendarDate,
  type DateRange,
} from '@cashflow/core/calendar/dates';
import {
  LOOK_BACK_DAYS,
  noticeRegularPayments,
  type Payment,
  type RegularPayment,
} from '@cashflow/core/merchants/regularPayments';
import type { Purpose } from '@cashflow/core/purposes/purposes';
import { sql, type SQL } from 'drizzle-orm';
import { amongJson } from './jsonLists';
import { merchantOf, type KnownMerchant } from './merchantQueries';
import { requireAllSince, storedCategoryIds, type LedgerScope } from './scope';
import { transactions } from './tables';
import { countedSpan } from './totalsQueries';
import { readTransactionsAt } from './transactionRows';

/** Its category is that of its newest payment. */
export type MerchantPayment = RegularPayment & KnownMerchant;

interface Narrowing {
  merchantKey?: string;
  /** Only the merchants that were paid under one of these. */
  categoryIds?: readonly (string | null)[];
}

/** A merchant paid more often than this is a shop. Leaving those out bounds the cost in a huge ledger. */
const MOST_PAYMENTS = 600;

/** These can keep a rhythm, such as a holiday each July, without being a commitment. */
const HABITS = new Set<Purpose | null>(['cash', 'lodging', 'flights', 'travel']);

type StoredPayment = Payment & { rowid: number };

function candidateKeys(
  scope: LedgerScope,
  { start, end }: DateRange,
  { merchantKey, categoryIds }: Narrowing,
): SQL {
  const ofMerchant = merchantKey && amongJson(sql`merchant_key`, scope.book.merchants.keysOf(merchantKey));
  const inCategory = categoryIds && amongJson(sql`category_id`, storedCategoryIds(scope, categoryIds));
  return sql`select merchant_key from merchant_totals
    where ledger_id = ${scope.ledgerId} and period between ${monthStart(start)} and ${end}
      and type = 'expense' and count > 0 and merchant_key <> '' and ${ofMerchant || sql`true`}
    group by merchant_key having sum(count) <= ${MOST_PAYMENTS} and max(${inCategory ?? sql`true`})`;
}

/** Each merchant's counted payments, oldest first. */
async function paymentsByMerchant(
  scope: LedgerScope,
  range: DateRange,
  narrowing: Narrowing,
): Promise<StoredPayment[][]> {
  const [text] = await scope.db.get<[string]>(sql`
    select json_group_array(json_array(merchant_key, date, amount_minor, rowid))
    from transactions indexed by transactions_by_merchant
    where merchant_key is not null and ${transactions.merchantKey} in (${candidateKeys(scope, range, narrowing)})
      and date between ${range.start} and ${range.end}
      and ledger_id = ${scope.ledgerId} and standing = 'posted' and type = 'expense'`);
  const byMerchant = new Map<string, StoredPayment[]>();
  for (const [storedKey, date, amountMinor, rowid] of JSON.parse(text) as [
    string,
    string,
    number,
    number,
  ][]) {
    const key = scope.book.merchants.mainKey(storedKey);
    const payments = byMerchant.get(key) ?? [];
    payments.push({ date, amountMinor, rowid });
    byMerchant.set(key, payments);
  }
  const byDate = (a: Payment, b: Payment): number => Number(a.date > b.date) - Number(a.date < b.date);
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
  const latest = earlierOf(today, (await countedSpan(scope))?.end ?? today);
  const found = (await paymentsByMerchant(scope, { start, end: today }, narrowing)).flatMap((payments) =>
    noticeRegularPayments(payments, { today, latest }),
  );
  const newestOf = ({ payments }: RegularPayment): number => (payments.at(-1) as StoredPayment).rowid;
  const newest = await readTransactionsAt(scope.db, found.map(newestOf));
  return found
    .flatMap((payment) => {
      const transaction = newest.get(newestOf(payment));
      return transaction && !HABITS.has(transaction.purpose)
        ? { ...payment, ...merchantOf(scope, transaction) }
        : [];
    })
    .sort((a, b) => b.yearlyMinor - a.yearlyMinor);
}
