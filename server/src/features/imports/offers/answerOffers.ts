import type { Offer, OfferAnswer } from '@cashflow/core/statements/offers';
import { NOT_TRANSFER_STATES, TRANSFER_STATES } from '@cashflow/core/transactions/status';
import { isAnyOf } from '../../../platform/db/sql';
import { conflict } from '../../../platform/errors';
import type { LedgerWrite } from '../../../writes/ledgerWrite';
import { loadRows } from '../../../writes/store';
import { transactions } from '../../transactions/tables';
import type { TransactionPatch } from '../transactions';

function accepting({ kind, rows, categoryId }: Offer): TransactionPatch[] {
  const [first, second] = rows;
  if (kind === 'refund') return [{ id: first.id, categoryId }];
  if (kind === 'double') return second ? [{ id: second.id, joinedWith: first.id }] : [];
  return rows.map(({ id }, index) => ({
    ...{ id, ...TRANSFER_STATES },
    pairedWith: rows[1 - index]?.id ?? null,
    isTransferAlone: true,
  }));
}

function undoing({ kind, rows }: Offer): TransactionPatch[] {
  const [first, second] = rows;
  if (kind === 'refund') return [{ id: first.id, categoryId: first.categoryId }];
  if (kind === 'double') return second ? [{ id: second.id, joinedWith: null }] : [];
  return rows.map(({ id, isTransfer }) => ({
    id,
    pairedWith: null,
    ...(!isTransfer && NOT_TRANSFER_STATES),
  }));
}

/** A declined double's typed row may still match another of the bank's. */
const bankRowIds = ({ kind, rows }: Offer): string[] =>
  kind === 'double' ? [rows[0].id] : rows.map(({ id }) => id);

/** Nothing is stamped, so the rows end as an import would have made them, and an undo offers them again. */
export async function answerOffers(write: LedgerWrite, { answer, offers }: OfferAnswer): Promise<void> {
  const ids = offers.flatMap(({ rows }) => rows.map(({ id }) => id));
  const stored = await loadRows(write.tx, 'transaction', write.ledger.id, ids);
  const isGone = (id: string): boolean =>
    !stored.has(id) || (answer === 'accept' && stored.get(id)?.deletedAt !== null);
  if (ids.some(isGone)) throw conflict('Some of these transactions have changed. Open the list again.');

  const isBankRow = isAnyOf(transactions.id, offers.flatMap(bankRowIds));
  if (answer === 'decline') return write.update('transaction', { offerDeclined: true }, isBankRow);
  const updatedAt = write.now.toISOString();
  const patches = offers
    .flatMap(answer === 'accept' ? accepting : undoing)
    .map((patch) => ({ ...patch, updatedAt }));
  await write.put('transaction', patches, { stamp: false });
  if (answer === 'undo')
    await write.update('transaction', { offerDeclined: null, partedFrom: null }, isBankRow);
}
