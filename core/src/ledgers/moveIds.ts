import { v5 } from 'uuid';
import type { Transaction } from '../model/rows';

const NAMESPACE = '3c9a6e52-71d4-4b0f-8e26-d5f4a90b17c3';
const TAIL_DIGITS = 12;

const tailOf = (id: string): number => parseInt(id.slice(-TAIL_DIGITS), 16);

/**
 * Gives the id of a transaction's copy in a ledger. Two devices that make the same move write the same rows, so
 * nothing counts twice. An undo stamps `deletedAt`, so a move after it starts from fresh ones.
 */
export function copyIdsIn(ledgerId: string): (transaction: Pick<Transaction, 'id' | 'stamps'>) => string {
  // A hash for each transaction would slow a large move, so one hash shifts all of their ids.
  const shifts = new Map<number, number>();
  return ({ id, stamps: { deletedAt: stamp = 0 } }) => {
    const shift = shifts.get(stamp) ?? tailOf(v5(`${ledgerId} ${stamp}`, NAMESPACE));
    shifts.set(stamp, shift);
    // An odd factor keeps different ids apart, and makes the order of several moves matter.
    const tail = (3 * tailOf(id) + shift) % 16 ** TAIL_DIGITS;
    return id.slice(0, -TAIL_DIGITS) + tail.toString(16).padStart(TAIL_DIGITS, '0');
  };
}

/** The id of the category that a move adds to a ledger for this transaction, the first that needs it. */
export function addedCategoryId(ledgerId: string, transaction: Transaction): string {
  return v5(`${transaction.categoryId} ${copyIdsIn(ledgerId)(transaction)}`, NAMESPACE);
}
