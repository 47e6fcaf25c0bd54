import { stampOf } from '@cashflow/core/sync/merge';
import { NOT_TRANSFER_STATES, TRANSFER_STATES } from '@cashflow/core/transactions/status';
import type { Edit } from '../../writes/types';

/** A write may name only one of the two fields that make a transfer. The other follows the one that changed. */
export function keepTransfersSetAside({ before, after }: Edit<'transaction'>): void {
  if (after.isTransfer && !before?.isTransfer) {
    after.reviewState = TRANSFER_STATES.reviewState;
  } else if (after.isTransfer) {
    after.isTransfer = after.reviewState === TRANSFER_STATES.reviewState;
  } else if (before?.isTransfer && after.reviewState === TRANSFER_STATES.reviewState) {
    const namesState = stampOf(after.stamps, 'reviewState') > stampOf(before.stamps, 'reviewState');
    if (!namesState) after.reviewState = NOT_TRANSFER_STATES.reviewState;
  }
}
