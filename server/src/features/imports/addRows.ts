import { and, eq } from 'drizzle-orm';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import { inBatches } from '../../writes/store';
import { accounts } from '../accounts/tables';
import type { Describer, Description } from '../merchants/describer';
import type { StoredTransaction } from './history';
import { prepareLabels, typeOf } from './labels';
import { AS_TRANSFER, describeRow, transactionMaker, type DescribedRow } from './transactions';
import { pairTransfers, type TransferLeg } from './transfers';
import type { ImportRequest, ImportResult, IncomingRow } from './types';

/** For each side of a transfer, the other side. */
async function findTransfers(
  { tx, ledger }: LedgerWrite,
  { origin }: ImportRequest,
  describe: Describer,
  fresh: readonly DescribedRow[],
  earlier: readonly StoredTransaction[],
): Promise<Map<string, string>> {
  const cards = await tx
    .select({ id: accounts.id })
    .from(accounts)
    .where(and(eq(accounts.ledgerId, ledger.id), eq(accounts.kind, 'credit')));
  const isPurchase = (
    { accountId, amountMinor }: IncomingRow | StoredTransaction,
    { isSeller }: Description,
  ): boolean => isSeller || (amountMinor < 0 && cards.some(({ id }) => id === accountId));
  const batchId = origin.kind === 'file' ? origin.batchId : null;
  const sides = new Set([
    ...fresh.map(({ row }) => row.amountMinor),
    ...earlier.map(({ amountMinor }) => amountMinor),
  ]);
  const legs = fresh
    .filter(({ row }) => sides.has(-row.amountMinor) && !row.pending && !row.setAside)
    .map(({ id, row, description }): TransferLeg => {
      const { accountId, date, amountMinor, text, transferHint = false } = row;
      return {
        id,
        batchId,
        accountId,
        date,
        amountMinor,
        text,
        transferHint,
        isPurchase: isPurchase(row, description),
      };
    });
  const amounts = new Set(legs.map(({ amountMinor }) => amountMinor));
  const pairs = await pairTransfers(
    legs,
    earlier
      .filter(
        (transaction) =>
          transaction.mayPair &&
          !transaction.pending &&
          !transaction.withdrawn &&
          amounts.has(-transaction.amountMinor),
      )
      .map((transaction) => ({
        ...transaction,
        isPurchase: isPurchase(transaction, describe(transaction.text, typeOf(transaction))),
      })),
  );
  return new Map(pairs.flatMap(([a, b]) => [[a.id, b.id] as const, [b.id, a.id] as const]));
}

/** Writes the new rows, and sets aside both sides of each transfer that they or `posted` complete. */
export async function addRows(
  write: LedgerWrite,
  request: ImportRequest,
  describe: Describer,
  {
    rows,
    posted = [],
    earlier,
  }: { rows: IncomingRow[]; posted?: DescribedRow[]; earlier: StoredTransaction[] },
): Promise<{ added: DescribedRow[]; result: ImportResult }> {
  const added: DescribedRow[] = [];
  for await (const batch of inBatches(rows)) added.push(...batch.map((row) => describeRow(describe, row)));
  const newTransaction = transactionMaker(write, request, await prepareLabels(write, rows));
  const partners = await findTransfers(write, request, describe, [...added, ...posted], earlier);

  const result = { added: 0, duplicates: request.rows.length - added.length, transfers: 0 };
  for await (const batch of inBatches(added)) {
    const transactions = batch.map((described) => {
      const transaction = newTransaction(described);
      const pairedWith = partners.get(transaction.id);
      return partners.delete(transaction.id) ? { ...transaction, ...AS_TRANSFER, pairedWith } : transaction;
    });
    await write.add('transaction', transactions, { at: 0 });
    result.added += transactions.length;
    result.transfers += transactions.filter(({ isTransfer }) => isTransfer).length;
    request.onProgress?.(result.added, added.length);
  }
  const updatedAt = write.now.toISOString();
  const storedSides = [...partners].map(([id, pairedWith]) => ({
    id,
    pairedWith,
    updatedAt,
    ...AS_TRANSFER,
  }));
  await write.last((final) => final.put('transaction', storedSides, { stamp: false }));
  return { added, result };
}
