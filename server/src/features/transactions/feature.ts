import { COUNTED_STATES, type TransactionStatus } from '@cashflow/core/transactions/status';
import type { Transaction } from '@cashflow/core/model/rows';
import * as z from 'zod';
import type { Feature } from '../../platform/services';
import { addRowRoutes } from '../../writes/rowRoutes';
import { guardDeletions } from './deletions';

const STATES_OF: Record<TransactionStatus, Partial<Transaction>> = {
  posted: COUNTED_STATES,
  pending: { bankState: 'pending', reviewState: 'accepted' },
  needs_review: { bankState: 'posted', reviewState: 'needs_review' },
  dismissed: { reviewState: 'dismissed' },
};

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
    });
  },
  hooks: { transaction: { before: guardDeletions } },
};
