import { COUNTED_STATES, type TransactionStatus } from '@cashflow/core/transactions/status';
import type { Transaction } from '@cashflow/core/model/rows';
import * as z from 'zod';
import { idParams, sendJsonText } from '../../platform/http/schemas';
import type { Feature } from '../../services';
import { readChanges, sinceQuery } from '../sync/changes';
import { objectText } from '../../writes/readRows';
import { addRowRoutes } from '../../writes/rowRoutes';
import { guardDeletions } from './blanking';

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

    api.get(
      '/ledgers/:id/transactions',
      {
        schema: {
          summary: "A page of a ledger's transactions, or of those changed since a cursor",
          params: idParams,
          querystring: sinceQuery,
        },
      },
      async ({ userId, params, query }, reply) => {
        const request = { userId, ledgerId: params.id, since: query.since };
        const { rows, paging } = await readChanges(services, request, []);
        return sendJsonText(reply, objectText({ transactions: rows.transaction ?? '[]', ...paging }));
      },
    );
  },
  hooks: { transaction: { before: guardDeletions } },
};
