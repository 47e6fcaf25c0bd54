import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { transactions } from '../transactions/tables';
import type { LedgerWrite } from '../writes/ledgerWrite';
import { reviewStateIn } from './entries';

/** Deletes the live entries that match. The other side of a transfer among them counts again. */
async function remove(write: LedgerWrite, where: SQL | undefined, values: object): Promise<number> {
  const matching = and(eq(transactions.ledgerId, write.ledger.id), isNull(transactions.deletedAt), where);
  const [found] = await write.tx
    .select({ count: sql<number>`count(*)`, paired: sql<number>`count("pairedWith")` })
    .from(transactions)
    .where(matching);
  if (!found?.count) return 0;

  const updatedAt = write.now.toISOString();
  if (found.paired > 0) {
    const reviewState = sql`case when "isTransfer" then ${reviewStateIn(write)} else "reviewState" end`;
    await write.update(
      'transaction',
      { isTransfer: false, pairedWith: null, reviewState, updatedAt },
      sql`"pairedWith" in (select id from ${transactions} where ${matching})`,
    );
  }
  await write.update('transaction', { ...values, deletedAt: updatedAt, updatedAt }, matching);
  return found.count;
}

/** The bank took these back. Each returns, with the user's edits, if the bank lists it again. */
export function withdrawEntries(write: LedgerWrite, where: SQL | undefined): Promise<number> {
  return remove(write, where, { withdrawnAt: write.now.toISOString() });
}

/** As if never imported, so the same rows can come in again. What the user deleted or moved stays away. */
export function forgetEntries(write: LedgerWrite, where: SQL | undefined): Promise<number> {
  return remove(write, where, { bankDate: null, bankAmount: null, linkId: null, batchId: null });
}
