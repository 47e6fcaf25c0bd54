import type { Transaction } from '../model/rows';

export type TransactionStatus = 'posted' | 'pending' | 'needs_review' | 'dismissed';
type States = Pick<Transaction, 'bankState' | 'reviewState'>;

/** A pending row enters the review tray only once it posts. */
export function statusOf({ bankState, reviewState }: States): TransactionStatus {
  if (reviewState === 'dismissed') return 'dismissed';
  if (bankState === 'pending') return 'pending';
  return reviewState === 'needs_review' ? 'needs_review' : 'posted';
}

/** The states behind the only status that counts toward totals, budgets, trends and alerts. */
export const COUNTED_STATES = { bankState: 'posted', reviewState: 'accepted' } as const satisfies States;

export function countsTowardTotals(transaction: States & Pick<Transaction, 'deletedAt'>): boolean {
  return (
    transaction.deletedAt === null &&
    transaction.bankState === COUNTED_STATES.bankState &&
    transaction.reviewState === COUNTED_STATES.reviewState
  );
}

/** A transfer is set aside like a dismissed row, which is what keeps it out of every total. */
export const TRANSFER_STATES = { isTransfer: true, reviewState: 'dismissed' } as const;
export const NOT_TRANSFER_STATES = { isTransfer: false, reviewState: 'accepted' } as const;
