import { EARLIEST_DATE, LATEST_DATE, plusDays, type CalendarDate } from '@cashflow/core/calendar/dates';
import type { Transaction } from '@cashflow/core/model/rows';
import { sql, type SQL } from 'drizzle-orm';
import { requireAllSince, type LedgerScope } from './scope';
import { matchingTransactions, type TransactionFilter } from './transactionFilter';
import { transactionsWithIds } from './transactionQueries';
import { readTransactions } from './transactionRows';

/** How long money may take from one account to the other. */
const DAYS_UNDER_WAY = 7;

/**
 * The money that the matching transfers moved. A ledger may hold one side of a transfer or both, so an arrival
 * counts only when the same amount did not leave another account around that day.
 */
export async function movedSum(scope: LedgerScope, filter: TransactionFilter): Promise<number> {
  const { from: start = EARLIEST_DATE, to: end = LATEST_DATE } = filter;
  requireAllSince(scope, start);
  const transfers = (from: CalendarDate, to: CalendarDate): SQL =>
    sql`select rowid as place, type, date, amount_minor, account_id ${matchingTransactions(scope, { ...filter, from, to, status: 'transfer' })}`;
  // As a join, so that SQLite indexes the amounts. A subquery for each arrival would read all that was sent again.
  const [sum] = await scope.db.get<[number]>(sql`
    with near as materialized (${transfers(plusDays(start, -DAYS_UNDER_WAY), plusDays(end, DAYS_UNDER_WAY))})
    select coalesce(sum(amount_minor), 0) from near where date between ${start} and ${end} and place not in (
      select arrived.place from near arrived cross join near sent on sent.amount_minor = arrived.amount_minor
      where arrived.type = 'income' and sent.type = 'expense'
        and abs(julianday(sent.date) - julianday(arrived.date)) <= ${DAYS_UNDER_WAY}
        and coalesce(sent.account_id <> arrived.account_id, true))`);
  return sum;
}

/** The other sides of these transfers, where those are still transfers and not among them. */
export async function otherSidesOf(
  scope: LedgerScope,
  transfers: readonly Transaction[],
): Promise<Transaction[]> {
  const given = new Set(transfers.map(({ id }) => id));
  const ids = transfers.flatMap(({ isTransfer, pairedWith }) =>
    isTransfer && pairedWith && !given.has(pairedWith) ? pairedWith : [],
  );
  return (await transactionsWithIds(scope, ids)).filter(({ isTransfer }) => isTransfer);
}

/** The merchant's transactions that marking, or unmarking, would change. Dismissed ones stay as they are. */
export async function merchantTransactionsToMark(
  scope: LedgerScope,
  merchantKey: string,
  isTransfer: boolean,
): Promise<Transaction[]> {
  requireAllSince(scope, EARLIEST_DATE);
  const standings = isTransfer ? ['posted', 'pending', 'needs_review'] : ['transfer'];
  return readTransactions(
    scope.db,
    sql`select * from transactions indexed by transactions_by_merchant
      where ledger_id = ${scope.ledgerId} and merchant_key in ${scope.book.merchants.keysOf(merchantKey)} and standing in ${standings}`,
  );
}
