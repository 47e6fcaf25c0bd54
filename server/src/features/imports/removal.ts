import { and, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../platform/db/sql';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import { inBatches } from '../../writes/store';
import { transactions } from '../transactions/tables';
import { reviewStateIn } from './transactions';

/** Deletes the live transactions that match. The other side of a transfer among them counts again. */
async function remove(write: LedgerWrite, where: SQL | undefined, values: object): Promise<number> {
  const matching = and(eq(transactions.ledgerId, write.ledger.id), isNull(transactions.deletedAt), where);
  const { rows } = await write.tx.execute<{ ids: string[] | null; partners: string[] | null }>(sql`
    select json_agg(id) as ids, json_agg("pairedWith") filter (where "pairedWith" is not null) as partners
    from ${transactions} where ${matching}`);
  const ids = rows[0]?.ids ?? [];
  const updatedAt = write.now.toISOString();
  const reviewState = sql`case when "isTransfer" then ${reviewStateIn(write)} else "reviewState" end`;
  for await (const batch of inBatches(rows[0]?.partners ?? [])) {
    const released = { isTransfer: false, pairedWith: null, reviewState, updatedAt };
    await write.update('transaction', released, isAnyOf(transactions.id, batch));
  }
  for await (const batch of inBatches(ids)) {
    const removed = { ...values, pairedWith: null, deletedAt: updatedAt, updatedAt };
    await write.update('transaction', removed, isAnyOf(transactions.id, batch));
  }
  return ids.length;
}

/** The bank took these back. Each returns, with the user's edits, if the bank lists it again. */
export async function withdrawTransactions(write: LedgerWrite, where: SQL | undefined): Promise<void> {
  const withdrawnAt = write.now.toISOString();
  // Those that the user deleted first are marked too, or they would go on passing for open holds.
  const deletedByUser = and(isNotNull(transactions.deletedAt), isNull(transactions.withdrawnAt));
  await write.update('transaction', { withdrawnAt }, and(where, deletedByUser));
  await remove(write, where, { withdrawnAt, deletedByBank: true });
}

/** As if never imported, so the same rows can come in again. What the user deleted or moved stays away. */
export function forgetTransactions(write: LedgerWrite, where: SQL | undefined): Promise<number> {
  return remove(write, where, { bankDate: null, bankAmount: null, linkId: null, batchId: null });
}
