import { COUNTED_STATES, type TransactionStatus } from '@cashflow/core/transactions/status';
import type { Transaction } from '@cashflow/core/model/rows';
import { stampOf } from '@cashflow/core/sync/merge';
import { PARTS_TOO_LARGE, restOf } from '@cashflow/core/transactions/parts';
import * as z from 'zod';
import { badInput } from '../../platform/errors';
import type { Feature } from '../../platform/services';
import { addRowRoutes } from '../../writes/rowRoutes';
import { forgetBankDeletions } from './bankDeletions';
import { requireWholeForeignAmount } from './foreignAmounts';
import { keepTransfersSetAside } from './transfers';

const STATES_OF: Record<TransactionStatus, Partial<Transaction>> = {
  posted: COUNTED_STATES,
  pending: { bankState: 'pending', reviewState: 'accepted' },
  needs_review: { bankState: 'posted', reviewState: 'needs_review' },
  dismissed: { reviewState: 'dismissed' },
};

/** Parts that were written before the amount was lowered are no mistake. They count as far as they fit. */
function refuseExcessParts(saved: Transaction, named: Record<string, unknown>): void {
  const knewAmount = stampOf(saved.stamps, 'parts') >= stampOf(saved.stamps, 'amountMinor');
  if (named.parts && knewAmount && restOf(saved) < 0) throw badInput(PARTS_TOO_LARGE);
}

export const transactions: Feature = {
  routes(api, services) {
    addRowRoutes(api, services, {
      kind: 'transaction',
      plural: 'transactions',
      extra: {
        shape: {
          status: z.enum(Object.keys(STATES_OF)).optional().describe('Sets bankState and reviewState.'),
        },
        toFields: ({ status, ...fields }) => ({ ...fields, ...STATES_OF[status as TransactionStatus] }),
      },
      check: refuseExcessParts,
    });
  },
  hooks: {
    transaction: {
      before(write, edits) {
        edits.forEach(keepTransfersSetAside);
        edits.forEach(requireWholeForeignAmount);
        forgetBankDeletions(edits);
      },
    },
  },
};
