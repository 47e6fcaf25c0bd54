import type { Ledger, Transaction } from '../model/rows';

// A transfer between ledgers is a transaction in each, and each names the other. Both must agree, so only someone
// who may write both ledgers can link two rows. A side that the other does not name stands alone.

type Side = Pick<Transaction, 'id' | 'ledgerId' | 'type' | 'otherLedgerId' | 'otherSideId'>;
export type SharedFields = Partial<
  Pick<Transaction, 'amountMinor' | 'date' | 'note' | 'deletedAt' | 'otherLedgerId' | 'otherSideId'>
>;

/** An ordinary transaction again. */
export const UNLINKED = { otherLedgerId: null, otherSideId: null } as const;
/** Still money from or to another ledger, but no longer kept in step with a row there. */
export const STANDING_ALONE = { otherSideId: null } as const;

const names = (side: Side, other: Side): boolean =>
  side.otherSideId === other.id && side.otherLedgerId === other.ledgerId;

export function areTwoSides(a: Side, b: Side): boolean {
  return names(a, b) && names(b, a) && a.type !== b.type && a.ledgerId !== b.ledgerId;
}

export function mayChangeSideIn(ledger: Pick<Ledger, 'role' | 'locked' | 'deletedAt'> | undefined): boolean {
  return ledger !== undefined && ledger.role !== 'viewer' && !ledger.locked && !ledger.deletedAt;
}

/** Whether an edit makes a side something else: it turns round, leaves its ledger, or counts as spending. */
export function endsTransfer(before: Transaction | null, after: Transaction): boolean {
  if (after.otherLedgerId === null) return false;
  const turned =
    before?.otherLedgerId && before.otherSideId === after.otherSideId && before.type !== after.type;
  return Boolean(turned) || after.movedToId !== null || (after.type === 'expense' && !after.isTransfer);
}

/** What an edit changed of the fields that both sides share. Across currencies each has its own amount. */
export function sharedChanges(before: Transaction, after: Transaction, sameCurrency: boolean): SharedFields {
  return {
    ...(sameCurrency && before.amountMinor !== after.amountMinor && { amountMinor: after.amountMinor }),
    ...(before.date !== after.date && { date: after.date }),
    ...(before.note !== after.note && { note: after.note }),
    ...(!before.deletedAt !== !after.deletedAt && { deletedAt: after.deletedAt }),
  };
}

/** A note is not worth refusing an edit, or parting two sides, for. */
export function changesFigures({ amountMinor, date, deletedAt }: SharedFields): boolean {
  return amountMinor !== undefined || date !== undefined || deletedAt !== undefined;
}

/** What the other side must take, to be in step after this edit. It is empty when that is nothing. */
export function followingFields(
  { before, after }: { before: Transaction | null; after: Transaction },
  other: Transaction,
  sameCurrency: boolean,
): SharedFields {
  if (!before) return {};
  if (areTwoSides(after, other)) {
    const taken = { ...other, ...sharedChanges(before, after, sameCurrency) };
    return sharedChanges(other, taken, sameCurrency);
  }
  const standsAlone = after.otherSideId === null && after.otherLedgerId !== null;
  return areTwoSides(before, other) && !standsAlone ? UNLINKED : {};
}
