import { earlierOf, plusDays, type CalendarDate } from '@cashflow/core/calendar/dates';
import {
  LOOK_BACK_DAYS,
  noticeRegularPayments,
  type RegularPayment,
} from '@cashflow/core/merchants/regularPayments';
import type { TransactionMerchant } from '@cashflow/core/merchants/choices';
import { sql } from 'drizzle-orm';
import { amongJson } from './jsonLists';
import { liveCategoryId, requireAllSince, storedCategoryIds, type LedgerScope } from './scope';
import { SPLIT, transactions } from './tables';
import { countedSpan } from './totalsQueries';
import { readTransactions } from './transactionRows';

export interface MerchantPayment extends RegularPayment, TransactionMerchant {
  merchantKey: string;
  /** That of the merchant's newest payment. */
  categoryId: string | null;
}

interface Narrowing {
  merchantKey?: string;
  categoryIds?: readonly (string | null)[];
}

/** A merchant paid more often than this is a shop. Leaving those out bounds the cost in a huge ledger. */
const MOST_PAYMENTS = 600;

type StoredPayment = [date: CalendarDate, amountMinor: number, rowid: number];

/** Each merchant's counted payments since a date, oldest first. */
async function paymentsByMerchant(
  scope: LedgerScope,
  { start, end }: { start: CalendarDate; end: CalendarDate },
  { merchantKey, categoryIds }: Narrowing,
): Promise<Map<string, StoredPayment[]>> {
  const { merchants, categoriesById } = scope.book;
  const storedIds = categoryIds
    ? storedCategoryIds(scope, categoryIds)
    : [SPLIT, ...storedCategoryIds(scope, [null, ...categoriesById.keys()])];
  const narrowed = merchantKey
    ? sql`indexed by transactions_by_merchant where ${amongJson(transactions.merchantKey, merchants.keysOf(merchantKey))}`
    : sql`indexed by transactions_by_category where ${amongJson(transactions.categoryId, storedIds)}`;
  const [text] = await scope.db.get<[string]>(sql`
    select json_group_array(json_array(merchant_key, json(payments))) from (
      select merchant_key, json_group_array(json_array(date, amount_minor, rowid)) payments
      from transactions ${narrowed} and merchant_key is not null and date between ${start} and ${end}
        and ledger_id = ${scope.ledgerId} and standing = 'posted' and type = 'expense'
      group by merchant_key having count(*) <= ${MOST_PAYMENTS})`);
  const byMerchant = new Map<string, StoredPayment[]>();
  for (const [storedKey, payments] of JSON.parse(text) as [string, StoredPayment[]][]) {
    const key = merchants.mainKey(storedKey);
    byMerchant.set(key, [...(byMerchant.get(key) ?? []), ...payments]);
  }
  for (const payments of byMerchant.values()) payments.sort(([a], [b]) => Number(a > b) - Number(a < b));
  return byMerchant;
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
  const found = [...(await paymentsByMerchant(scope, { start, end: today }, narrowing))].flatMap(
    ([merchantKey, stored]) => {
      const payments = stored.map(([date, amountMinor, rowid]) => ({ date, amountMinor, rowid }));
      return noticeRegularPayments(payments, { today, latest }).map((payment) => ({
        payment,
        merchantKey,
        rowid: stored[payments.findLastIndex((one) => one === payment.payments.at(-1))]?.[2],
      }));
    },
  );

  const newest = await readTransactions(
    scope.db,
    sql`select transactions.* from json_each(${JSON.stringify(found.map(({ rowid }) => rowid))})
      cross join transactions on transactions.rowid = value order by key`,
  );
  return found
    .flatMap(({ payment, merchantKey }, place) => {
      const transaction = newest[place];
      if (!transaction) return [];
      const { merchantName, merchantLogoUrl, purpose } = transaction;
      const categoryId = liveCategoryId(scope, transaction.categoryId);
      const name = scope.book.merchants.correctionOf(transaction.merchantKey).name ?? merchantName;
      return { ...payment, merchantKey, merchantName: name, merchantLogoUrl, purpose, categoryId };
    })
    .filter(({ purpose }) => purpose !== 'cash')
    .sort((a, b) => b.yearlyMinor - a.yearlyMinor);
}
