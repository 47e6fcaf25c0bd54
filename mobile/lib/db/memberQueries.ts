import { DAY_MS, EARLIEST_DATE } from '@cashflow/core/calendar/dates';
import type { Direction, Transaction } from '@cashflow/core/model/rows';
import { cashflowOf, type Cashflow } from '@cashflow/core/transactions/totals';
import { sql, type SQL } from 'drizzle-orm';
import { RECENT_DAYS } from './recoveryQueries';
import { requireAllSince, type LedgerScope } from './scope';
import { matchingLines, type TransactionFilter } from './transactionFilter';
import { readTransactionsById } from './transactionRows';

export interface MemberTotal extends Cashflow {
  /** Null for someone who has deleted their account. */
  userId: string | null;
}

/** What each member's matching transactions add up to, the largest spender first. */
export async function totalsByMember(scope: LedgerScope, filter: TransactionFilter): Promise<MemberTotal[]> {
  requireAllSince(scope, filter.from ?? EARLIEST_DATE);
  const rows = await scope.db.values<[string | null, Direction, number]>(sql`
    select (select rest ->> 'createdBy' from transactions whole where whole.rowid = lines.rowid), type, sum(amount_minor)
    ${matchingLines(scope, filter)} group by 1, 2`);
  return [...new Set(rows.map(([userId]) => userId))]
    .map((userId) => {
      const own = rows
        .filter(([id]) => id === userId)
        .map(([, type, amountMinor]) => ({ type, amountMinor }));
      return { userId, ...cashflowOf(own) };
    })
    .sort((a, b) => b.expenseMinor - a.expenseMinor);
}

/** The transactions that one member moved out of a ledger in one action. */
export interface MoveOut {
  movedBy: string;
  /** By the server's clock. */
  movedAt: string;
  ids: string[];
}

const movesOut = (ledgerId: string, since: string): SQL => sql`
  select rest ->> 'movedBy', rest ->> 'deletedAt', json_group_array(id) from transactions indexed by transactions_uncounted
  where ledger_id = ${ledgerId} and standing <> 'posted' and standing = 'deleted'
    and rest ->> 'movedBy' is not null and rest ->> 'deletedAt' > ${since} group by 1, 2 order by 2 desc`;

/** The last days' moves out of a ledger, the latest first. */
export async function recentMovesOut({ db, ledgerId }: LedgerScope, now: number): Promise<MoveOut[]> {
  const since = new Date(now - RECENT_DAYS * DAY_MS).toISOString();
  const rows = await db.values<[string, string, string]>(movesOut(ledgerId, since));
  return rows.map(([movedBy, movedAt, ids]) => ({ movedBy, movedAt, ids: JSON.parse(ids) as string[] }));
}

/** Newest first. */
export async function movedTransactions({ db }: LedgerScope, { ids }: MoveOut): Promise<Transaction[]> {
  return (await readTransactionsById(db, ids)).sort(
    (a, b) => Number(a.date < b.date) - Number(a.date > b.date),
  );
}
