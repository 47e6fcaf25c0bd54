import { v5 } from 'uuid';
import type { Transaction } from '../model/rows';
import { change, type Change, type RowPatch } from '../sync/operations';
import { NOT_TRANSFER_STATES, TRANSFER_STATES } from '../transactions/status';
import type { UndoableEdit } from './transactionEdits';
import { UNLINKED } from './transferSides';

const NAMESPACE = 'b4f0c1de-5a37-4c89-9d12-6e8a0f3b7c54';

type Address = Pick<Transaction, 'id' | 'ledgerId'>;
type Fields = Omit<RowPatch<'transaction'>, 'id'>;

/** One side, with whatever else is to be written to it. A row that is new needs its amount and date here. */
export type SideDraft = Address & { fields?: Fields };

/** Two devices that link the same row to the same ledger make the same other side, so nothing arrives twice. */
export function newSideId(
  own: Pick<Transaction, 'id' | 'type'> & Partial<Pick<Transaction, 'stamps'>>,
  otherLedgerId: string,
): string {
  return v5(`${own.id} ${own.type} ${otherLedgerId} ${own.stamps?.otherSideId ?? 0}`, NAMESPACE);
}

/** What makes the receiving side count as income, or stop counting. */
export function arrivalStates(countsAsIncome: boolean): Fields {
  return countsAsIncome ? NOT_TRANSFER_STATES : TRANSFER_STATES;
}

/** Makes two rows the sides of one transfer. The sending side never counts. */
export function linkChanges(from: SideDraft, to: SideDraft, countsAsIncome: boolean): Change[] {
  const side = (own: SideDraft, other: Address, fields: Fields): Change =>
    change('transaction', own.ledgerId, {
      ...own.fields,
      ...fields,
      id: own.id,
      otherLedgerId: other.ledgerId,
      otherSideId: other.id,
    });
  return [
    side(from, to, { type: 'expense', ...TRANSFER_STATES }),
    side(to, from, { type: 'income', ...arrivalStates(countsAsIncome) }),
  ];
}

export interface MatchingRows {
  from: Transaction;
  to: Transaction;
}

/** Links rows that both ledgers hold already. Each keeps its own date, note and category. */
export function linkRows(pairs: readonly MatchingRows[], countsAsIncome: boolean): UndoableEdit {
  const restore = ({ id, ledgerId, isTransfer, reviewState }: Transaction): Change =>
    change('transaction', ledgerId, { id, isTransfer, reviewState, ...UNLINKED });
  return {
    changes: byLedger(pairs.flatMap(({ from, to }) => linkChanges(from, to, countsAsIncome))),
    undo: byLedger(pairs.flatMap(({ from, to }) => [restore(from), restore(to)])),
    count: pairs.length,
  };
}

/** The two are never offered again, on any device. */
export function declineLink({ to: { id, ledgerId } }: MatchingRows): UndoableEdit {
  const set = (linkDeclined: boolean): Change[] => [change('transaction', ledgerId, { id, linkDeclined })];
  return { changes: set(true), undo: set(false), count: 1 };
}

/** One change for each ledger, since an operation holds few changes and many rows. */
export function byLedger(changes: readonly Change[]): Change[] {
  const joined = new Map<string | null, Change>();
  for (const next of changes) {
    const held = joined.get(next.ledgerId);
    if (held) held.rows.push(...(next.rows as never[]));
    else joined.set(next.ledgerId, { ...next, rows: [...next.rows] } as Change);
  }
  return [...joined.values()];
}
