import type { CalendarDate } from '@cashflow/core/calendar/dates';
import type { Transaction } from '@cashflow/core/model/rows';
import type { TransactionPage } from '@/lib/db/transactionQueries';

export type DayItem =
  | { kind: 'day'; key: string; date: CalendarDate; netMinor: number | undefined }
  | { kind: 'transaction'; key: string; transaction: Transaction; first: boolean; last: boolean };

/** Pages of transactions as one flat list, with a heading before each day. */
export function dayItems(pages: readonly Pick<TransactionPage, 'transactions' | 'netByDay'>[]): DayItem[] {
  const transactions = pages.flatMap((page) => page.transactions);
  const netByDay: TransactionPage['netByDay'] = Object.assign({}, ...pages.map((page) => page.netByDay));
  return transactions.flatMap((transaction, index): DayItem[] => {
    const { id, date } = transaction;
    const first = transactions[index - 1]?.date !== date;
    const row: DayItem = {
      kind: 'transaction',
      key: id,
      transaction,
      first,
      last: transactions[index + 1]?.date !== date,
    };
    return first ? [{ kind: 'day', key: date, date, netMinor: netByDay[date] }, row] : [row];
  });
}
