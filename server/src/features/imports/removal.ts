import { and, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../platform/db/sql';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import { inBatches } from '../../writes/store';
import { transactions } from '../transactions/tables';
import { reviewStateIn } from './transactions';

const NEEDS_OTHER_SIDE = sql`"isTransferAlone" is not true and not jsonb_exists(stamps::jsonb, 'isTransfer')`;
const IS_DISMISSED_BY_USER = sql`"reviewState" = 'dismissed' and not "isTransfer"
  and jsonb_exists(stamps::jsonb, 'reviewState')`;
const FORGOTTEN = { bankDate: null, bankAmount: null, linkId: null, batchId: null, mayJoin: null };

/** Deletes the live transactions that match. A row that was a transfer only through one of them counts again. */
async function remove(write: LedgerWrite, where: SQL | undefined, values: object): Promise<number> {
  const matching = and(eq(transactions.ledgerId, write.ledger.id), isNull(transactions.deletedAt), where);
  const { rows } = await write.tx.execute<{ ids: string[] | null; partners: string[] | null }>(sql`
    select json_agg(id) as ids, json_agg("pairedWith") filter (where "pairedWith" is not null) as partners
    from ${transactions} where ${matching}`);
  const ids = rows[0]?.ids ?? [];
  const updatedAt = write.now.toISOString();
  const reviewState = sql`case when "isTransfer" then ${reviewStateIn(write)} else "reviewState" end`;
  for await (const batch of inBatches(rows[0]?.partners ?? [])) {
    const released = { isTransfer: false, reviewState, updatedAt };
    await write.update('transaction', { pairedWith: null }, isAnyOf(transactions.id, batch));
    await write.update('transaction', released, and(isAnyOf(transactions.id, batch), NEEDS_OTHER_SIDE));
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

/** Forgets the banks' rows that are joined to typed ones, which then stand as they were typed. */
async function forgetJoined(write: LedgerWrite, where: SQL | undefined): Promise<void> {
  const { rows } = await write.tx.execute<{ bankId: string; typedId: string }>(sql`
    select bank.id as "bankId", typed.id as "typedId"
    from (select id, "mayJoin" from ${transactions}
      where ${and(eq(transactions.ledgerId, write.ledger.id), isNotNull(transactions.mayJoin), where)}) bank
    join ${transactions} typed on typed.id = bank."mayJoin" and typed."joinedWith" = bank.id
    where typed."deletedAt" is null`);
  if (rows.length === 0) return;
  await write.update(
    'transaction',
    FORGOTTEN,
    isAnyOf(
      transactions.id,
      rows.map(({ bankId }) => bankId),
    ),
  );
  const updatedAt = write.now.toISOString();
  const parted = rows.map(({ typedId }) => ({ id: typedId, joinedWith: null, updatedAt }));
  await write.put('transaction', parted, { stamp: false });
}

/**
 * As if never imported, so the same rows can come in again. What the user dismissed, deleted or moved is
 * remembered, and stays away. Resolves to the number of transactions removed.
 */
export async function forgetTransactions(write: LedgerWrite, where: SQL | undefined): Promise<number> {
  await forgetJoined(write, where);
  return (
    (await remove(write, and(where, IS_DISMISSED_BY_USER), {})) + (await remove(write, where, FORGOTTEN))
  );
}
