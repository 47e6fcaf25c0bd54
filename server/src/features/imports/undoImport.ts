import { and, eq, isNull } from 'drizzle-orm';
import { isAnyOf } from '../../platform/db/sql';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import { transactionIdsWhere } from '../transactions/ids';
import { transactions } from '../transactions/tables';
import { forgetTransactions } from './removal';

export function idsAddedBy({ tx, ledger }: LedgerWrite, batchId: string): Promise<string[]> {
  return transactionIdsWhere(tx, ledger.id, eq(transactions.batchId, batchId));
}

/** Removes rows that a file import added, and says how many. Those that a bank feed has since listed stay. */
export function undoRows(write: LedgerWrite, ids: readonly string[]): Promise<number> {
  return forgetTransactions(write, and(isAnyOf(transactions.id, ids), isNull(transactions.linkId)));
}
