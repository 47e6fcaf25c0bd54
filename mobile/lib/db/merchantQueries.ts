import { EARLIEST_DATE, type CalendarDate, type DateRange } from '@cashflow/core/calendar/dates';
import type { Cashflow } from '@cashflow/core/transactions/totals';
import type { Direction, Transaction } from '@cashflow/core/model/rows';
import { sql } from 'drizzle-orm';
import { requireAllSince, type LedgerScope } from './scope';
import { matchingTransactions } from './transactionFilter';
import { findTransactions, sumMatching } from './transactionQueries';
import { readTransactions } from './transactionRows';

const RECENT_TRANSACTIONS = 100;

/** The newest transaction of each of the last few merchants that have a logo. */
export async function recentLogoTransactions(scope: LedgerScope, count: number): Promise<Transaction[]> {
  const byMerchant = new Map<string | null, Transaction>();
  for (const transaction of await findTransactions(scope, {}, { limit: RECENT_TRANSACTIONS })) {
    if (transaction.merchantLogoUrl && !byMerchant.has(transaction.merchantKey))
      byMerchant.set(transaction.merchantKey, transaction);
  }
  return [...byMerchant.values()].slice(0, count);
}

/** The transaction that stands for a merchant: its newest expense, else its newest income, counted or not. */
export async function typicalTransaction(
  scope: LedgerScope,
  merchantKey: string,
): Promise<Transaction | null> {
  const [transaction] = await readTransactions(
    scope.db,
    sql`select * from transactions where rowid = (select rowid from transactions indexed by transactions_by_merchant
      where ledger_id = ${scope.ledgerId} and merchant_key = ${merchantKey} and standing <> 'deleted'
      order by type = 'expense' desc, date desc limit 1)`,
  );
  if (!transaction) requireAllSince(scope, EARLIEST_DATE);
  return transaction ?? null;
}

/** Of the counted transactions of one type. */
interface MerchantFigures {
  /** Net of refunds. */
  totalMinor: number;
  count: number;
  firstDate: CalendarDate | null;
  monthMinor: number;
  /** The money that went the other way: refunds from a shop, or money sent back to a payer. */
  returnedMinor: number;
}

export async function merchantFigures(
  scope: LedgerScope,
  { merchantKey, type }: { merchantKey: string; type: Direction },
  month: DateRange,
): Promise<MerchantFigures> {
  const ofType = (flow: Cashflow): number => flow[`${type}Minor`];
  const all = await sumMatching(scope, { merchantKey });
  const inMonth = await sumMatching(scope, { merchantKey, from: month.start, to: month.end });
  const [count, firstDate, returnedMinor] = await scope.db.get<[number, CalendarDate | null, number]>(sql`
    select count(*) filter (where type = ${type}), min(date) filter (where type = ${type}),
      coalesce(sum(amount_minor) filter (where type <> ${type}), 0)
    ${matchingTransactions(scope, { merchantKey, status: 'posted' })}`);
  return { totalMinor: ofType(all), count, firstDate, monthMinor: ofType(inMonth), returnedMinor };
}
