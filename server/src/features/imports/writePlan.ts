import type { ImportCounts } from '@cashflow/core/statements/replies';
import { TRANSFER_STATES } from '@cashflow/core/transactions/status';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import { inBatches } from '../../writes/store';
import { prepareLabels } from './labels';
import { joinOf, type Plan } from './plan';
import { refundCategories } from './refundCategories';
import { transactionMaker, type TransactionPatch } from './transactions';
import type { ImportSource, ImportResult } from './types';

type Fields = Omit<TransactionPatch, 'id'>;

function joinFields(plan: Plan, id: string, now: string): Fields | undefined {
  const join = plan.joins.get(id);
  if (!join) return undefined;
  const { typed, waits, isUnsure } = join;
  if (!joinOf(plan, id)) return { partedFrom: typed.id };
  return waits
    ? { mayJoin: typed.id, joinIsUnsure: isUnsure, reviewState: 'needs_review' }
    : { mayJoin: typed.id, deletedAt: now };
}

/** Adds the plan's new rows, and changes the stored ones that they join or pair with. */
export async function writePlan(
  write: LedgerWrite,
  request: ImportSource,
  plan: Plan,
  rowCount: number,
): Promise<ImportResult> {
  const now = write.now.toISOString();
  const labels = await prepareLabels(
    write,
    plan.added.map(({ row }) => row),
  );
  const newTransaction = transactionMaker(write, request, labels);
  const { categoryIds, refundIds } = await refundCategories(write, plan, labels);

  const changes = new Map<string, Fields>();
  const change = (id: string, fields?: Fields): unknown => changes.set(id, { ...changes.get(id), ...fields });
  for (const [id, categoryId] of categoryIds) change(id, { categoryId });
  for (const [id, transfer] of plan.transfers) change(id, { ...TRANSFER_STATES, ...transfer });
  for (const id of plan.joins.keys()) {
    change(id, joinFields(plan, id, now));
    const join = joinOf(plan, id);
    if (join && !join.waits) change(join.typed.id, { joinedWith: id });
  }

  let written = 0;
  for await (const batch of inBatches(plan.added)) {
    const transactions = batch.map((described) => {
      const transaction = Object.assign(newTransaction(described), changes.get(described.id));
      changes.delete(described.id);
      return transaction;
    });
    await write.add('transaction', transactions, { at: 0 });
    written += batch.length;
    request.onProgress?.(written, plan.added.length);
  }
  const stored = [...changes].map(([id, fields]) => ({ id, ...fields, updatedAt: now }));
  await write.last((final) => final.put('transaction', stored, { stamp: false }));

  const refunds = plan.added.filter(({ id }) => refundIds.has(id)).length;
  return { ...countsOf(plan, rowCount), refunds };
}

/** `rowCount` includes the rows that were left out before the plan was made. */
export function countsOf(plan: Plan, rowCount: number): ImportCounts {
  const counts = { joined: 0, toJoin: 0, transfers: 0 };
  for (const { id } of plan.added) {
    const join = joinOf(plan, id);
    if (join) counts[join.waits ? 'toJoin' : 'joined']++;
    if (plan.transfers.has(id)) counts.transfers++;
  }
  const added = plan.added.length - counts.joined;
  return { added, duplicates: rowCount - added, ...counts };
}
