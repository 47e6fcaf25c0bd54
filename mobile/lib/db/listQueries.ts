import { monthOf, type CalendarDate, type DateRange } from '@cashflow/core/calendar/dates';
import type { Transaction } from '@cashflow/core/model/rows';
import { sql } from 'drizzle-orm';
import type { LedgerScope } from './scope';
import { matchingTransactions, planned, type TransactionFilter } from './transactionFilter';
import {
  countMatching,
  findTransactions,
  sumMatching,
  transactionPage,
  transactionsWithIds,
  type TransactionPage,
} from './transactionQueries';

/** This month and those that have transactions to list, newest first. */
export async function listedMonths({ db, ledgerId }: LedgerScope, today: CalendarDate): Promise<DateRange[]> {
  // Each step looks at one transaction: the last before the month that was found before.
  const [text] = await db.get<[string]>(sql`
    with recursive months (start) as (
      select '9999' union all
      select (select substr(date, 1, 8) || '01' from transactions indexed by transactions_by_date
        where ledger_id = ${ledgerId} and date < start and +standing in ('posted', 'pending', 'transfer')
        order by date desc limit 1)
      from months where start is not null)
    select json_group_array(start) from months where start < '9999'`);
  const starts = new Set([...(JSON.parse(text) as CalendarDate[]), monthOf(today).start]);
  return [...starts].sort().reverse().map(monthOf);
}

/** The latest transactions up to today. Those dated ahead appear only in a ledger that has no others. */
export async function recentPage(
  scope: LedgerScope,
  today: CalendarDate,
  limit: number,
): Promise<TransactionPage> {
  const page = await transactionPage(scope, { to: today }, { limit });
  return page.transactions.length > 0 ? page : transactionPage(scope, {}, { limit });
}

export async function isListed(scope: LedgerScope, filter: TransactionFilter, id: string): Promise<boolean> {
  const [transaction] = await transactionsWithIds(scope, [id]);
  if (!transaction) return false;
  const [count] = await scope.db.get<[number]>(
    sql`select count(*) ${matchingTransactions(scope, filter)} and date = ${transaction.date} and id = ${id}`,
  );
  return count > 0;
}

export interface Matches {
  /** The newest few. */
  transactions: Transaction[];
  count: number;
  netMinor: number;
}

export async function firstMatches(
  scope: LedgerScope,
  filter: TransactionFilter,
  limit: number,
): Promise<Matches> {
  const quickest = await planned(scope, filter);
  const transactions = await findTransactions(scope, quickest, { limit });
  if (transactions.length === 0) return { transactions, count: 0, netMinor: 0 };
  const [{ netMinor }, count] = await Promise.all([
    sumMatching(scope, quickest),
    countMatching(scope, quickest),
  ]);
  return { transactions, count, netMinor };
}
