import type { Transaction } from '@cashflow/core/model/rows';
import { bookingDays, isJoinable } from '@cashflow/core/transactions/joins';
import { sql } from 'drizzle-orm';
import type { LedgerScope } from './scope';
import { matchingTransactions } from './transactionFilter';
import { transactionsWithIds } from './transactionQueries';
import { readTransactions } from './transactionRows';

/** The rows in the review tray that wait to join a typed row, each with that row. */
export async function proposedJoins(
  scope: LedgerScope,
): Promise<{ bank: Transaction; typed: Transaction }[]> {
  const banks = await readTransactions(
    scope.db,
    sql`select * ${matchingTransactions(scope, { status: 'needs_review' })} and rest ->> 'mayJoin' is not null`,
  );
  const typedRows = await transactionsWithIds(
    scope,
    banks.flatMap(({ mayJoin }) => mayJoin ?? []),
  );
  const byId = new Map(typedRows.map((typed) => [typed.id, typed]));
  return banks.flatMap((bank) => {
    const typed = byId.get(bank.mayJoin ?? '');
    return typed && isJoinable(bank, typed) ? { bank, typed } : [];
  });
}

/** The bank's row nearest in date that a transaction being typed could be. */
export async function importedTwin(
  { db, ledgerId }: LedgerScope,
  { date, type, amountMinor }: Pick<Transaction, 'date' | 'type' | 'amountMinor'>,
): Promise<Transaction | null> {
  const { start, end } = bookingDays(date);
  const [twin] = await readTransactions(
    db,
    sql`select * from transactions indexed by transactions_by_date
      where ledger_id = ${ledgerId} and date between ${start} and ${end} and type = ${type}
        and amount_minor = ${amountMinor} and standing not in ('deleted', 'dismissed') and rest ->> 'source' = 'import'
      order by abs(julianday(date) - julianday(${date})) limit 1`,
  );
  return twin ?? null;
}
