import { EARLIEST_DATE, LATEST_DATE } from '@cashflow/core/calendar/dates';
import { sql, type SQL } from 'drizzle-orm';
import { requireAllSince, type LedgerScope } from './scope';
import { matchingTransactions, type TransactionFilter } from './transactionFilter';

/** How long money may take from one account to the other. */
const DAYS_UNDER_WAY = 7;

/**
 * The money that the matching transfers moved. A ledger may hold one side of a transfer or both, so an arrival
 * counts only when the same amount did not leave another account around that day.
 */
export async function movedSum(scope: LedgerScope, filter: TransactionFilter): Promise<number> {
  requireAllSince(scope, filter.from ?? EARLIEST_DATE);
  const transfers = (from = EARLIEST_DATE, to = LATEST_DATE): SQL =>
    sql`select type, date, amount_minor, account_id ${matchingTransactions(scope, { ...filter, from, to, status: 'transfer' })}`;
  const [sum] = await scope.db.get<[number]>(sql`
    with sent as materialized (${transfers()} and transactions.type = 'expense')
    select coalesce(sum(amount_minor), 0) from (${transfers(filter.from, filter.to)}) moved
    where type = 'expense' or not exists (
      select 1 from sent where sent.amount_minor = moved.amount_minor
        and abs(julianday(sent.date) - julianday(moved.date)) <= ${DAYS_UNDER_WAY}
        and coalesce(sent.account_id <> moved.account_id, true))`);
  return sum;
}
