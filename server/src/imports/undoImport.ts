import { and, eq, isNull } from 'drizzle-orm';
import { transactions } from '../transactions/tables';
import type { LedgerWrite } from '../writes/ledgerWrite';
import { forgetEntries } from './removal';

/** Removes what a file import added, and says how many. Rows that a bank feed has since listed stay. */
export function undoImport(write: LedgerWrite, batchId: string): Promise<number> {
  return forgetEntries(write, and(eq(transactions.batchId, batchId), isNull(transactions.linkId)));
}
