import { plusDays, type CalendarDate, type DateRange } from '../calendar/dates';
import type { Transaction } from '../model/rows';
import type { RowPatch } from '../sync/operations';

// One payment is one row. When a bank's row joins a typed or scheduled one, the typed row stays and gains the
// bank's text and merchant. The bank's row is kept as a deleted one, so that it is never imported again and
// can come back if the two are parted.

type Patch = RowPatch<'transaction'>;

/** How many days a typed row's date may lie after its bank's, likeliest first. Banks mostly book late. */
export const JOIN_OFFSETS = [0, -1, -2, 1, -3, -4, -5, 2, 3];

/** The days on which a bank may have booked what was typed for this date. */
export function bookingDays(typedDate: CalendarDate): DateRange {
  return {
    start: plusDays(typedDate, -Math.max(...JOIN_OFFSETS)),
    end: plusDays(typedDate, -Math.min(...JOIN_OFFSETS)),
  };
}

export function joinPatches(bankId: string, typedId: string, now: string): Patch[] {
  return [
    { id: bankId, mayJoin: typedId, deletedAt: now },
    { id: typedId, joinedWith: bankId },
  ];
}

/** The bank's row comes back as a payment of its own, or with `waits` to the review tray as it was. */
export function partPatches(bankId: string, typedId: string, { waits = false } = {}): Patch[] {
  return [
    { id: bankId, deletedAt: null, ...(!waits && KEPT_APART) },
    { id: typedId, joinedWith: null },
  ];
}

/** What a bank's row holds once the user has said that it is another payment. */
export const KEPT_APART = { mayJoin: null, reviewState: 'accepted' } as const;

/** Whether a typed row is still there for the bank's row that waits to join it. */
export function isJoinable(
  bank: Pick<Transaction, 'type' | 'amountMinor'>,
  typed: Pick<Transaction, 'type' | 'amountMinor' | 'joinedWith' | 'deletedAt'>,
): boolean {
  const isFree = typed.deletedAt === null && typed.joinedWith === null;
  return isFree && typed.type === bank.type && typed.amountMinor === bank.amountMinor;
}
