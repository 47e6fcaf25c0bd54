import type { Transaction } from '../model/rows';

export type EntryStatus = 'posted' | 'pending' | 'needs_review' | 'dismissed';
type States = Pick<Transaction, 'bankState' | 'reviewState'>;

/** A pending row enters the review tray only once it posts. */
export function statusOf({ bankState, reviewState }: States): EntryStatus {
  if (reviewState === 'dismissed') return 'dismissed';
  if (bankState === 'pending') return 'pending';
  return reviewState === 'needs_review' ? 'needs_review' : 'posted';
}

/** The states behind the only status that counts toward totals, budgets, trends and alerts. */
export const COUNTED_STATES = { bankState: 'posted', reviewState: 'accepted' } as const satisfies States;

export function countsTowardTotals(entry: States & Pick<Transaction, 'deletedAt'>): boolean {
  return (
    entry.deletedAt === null &&
    entry.bankState === COUNTED_STATES.bankState &&
    entry.reviewState === COUNTED_STATES.reviewState
  );
}
