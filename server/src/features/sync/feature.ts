import { rowsOfColumns } from '@cashflow/core/api/columns';
import { RECORD_KINDS } from '@cashflow/core/model/allKinds';
import { operationSchema } from '@cashflow/core/sync/operations';
import { unknownFieldIn } from '@cashflow/core/sync/unknownFields';
import sse from '@fastify/sse';
import * as z from 'zod';
import { requireLedger } from '../../platform/access/ledgerAccess';
import { badInput } from '../../platform/errors';
import { idParams, sendJsonText } from '../../platform/http/schemas';
import type { Api, Feature, Services } from '../../platform/services';
import { addBringBackRoute } from './bringBack';
import { changesQuery, readChanges, sinceQuery } from './changes';
import { layoutField, replyText } from './layout';
import { noteMoves, refuseSecondPlace } from './moves';
import { applyOperation } from './operations';
import { addRecoveryRoute } from './recovery/routes';
import { addSessionStateRoute } from './sessionState';
import { Streams } from './streams';
import { keepIfUsed } from './unlessUsed';
import { refuseUnnoticedRestore } from './unnoticedRestore';

const MAX_OPERATION_BYTES = 16 * 1024 * 1024;
const HEARTBEAT_MS = 15_000;

export const sync: Feature = {
  async routes(api, services) {
    api.addHook('preHandler', (request) => refuseUnnoticedRestore(services.db, request));

    api.post(
      '/operations',
      {
        bodyLimit: MAX_OPERATION_BYTES,
        async preValidation({ body }) {
          const unknown = unknownFieldIn(body);
          if (unknown) throw badInput(unknown);
        },
        schema: {
          summary: 'Apply a list of changes: all or nothing, and at most once',
          querystring: z.object({ layout: layoutField }),
          body: operationSchema,
        },
      },
      async ({ userId, body, query: { layout } }, reply) => {
        const { cursors, ...rows } = await applyOperation(services, userId, body, layout);
        return sendJsonText(reply, replyText(rows, layout, { cursors }));
      },
    );

    api.get(
      '/ledgers/:id/changes',
      {
        schema: {
          summary: "A page of a ledger's rows of every kind, or of those changed since a cursor",
          params: idParams,
          querystring: changesQuery,
        },
      },
      async ({ userId, params, query }, reply) => {
        const request = { userId, ledgerId: params.id, since: query.since };
        const changes = await readChanges(services, request, RECORD_KINDS);
        return sendJsonText(reply, replyText(changes, query.layout, changes.paging));
      },
    );

    api.get(
      '/ledgers/:id/transactions',
      {
        schema: {
          summary: "A page of a ledger's transactions, or of those changed since a cursor",
          params: idParams,
          querystring: sinceQuery,
        },
      },
      async ({ userId, params, query }) => {
        const request = { userId, ledgerId: params.id, since: query.since };
        const { transactions, paging } = await readChanges(services, request, []);
        return { transactions: rowsOfColumns(transactions), ...paging };
      },
    );

    addBringBackRoute(api, services);
    addRecoveryRoute(api, services);
    addSessionStateRoute(api, services);
    await addEventsRoute(api, services);
  },
  hooks: {
    transaction: { before: noteMoves },
    category: { before: keepIfUsed('category') },
    tag: { before: keepIfUsed('tag') },
    finish: refuseSecondPlace,
  },
};

async function addEventsRoute(api: Api, services: Services): Promise<void> {
  await api.register(sse, { heartbeatInterval: HEARTBEAT_MS });
  const streams = new Streams(services);
  await streams.start();
  api.addHook('preClose', async () => streams.stop());

  api.get(
    '/ledgers/:id/events',
    {
      sse: 'manual',
      exposeHeadRoute: false,
      schema: {
        summary: "Server-sent events with the ledger's cursor, each time it moves",
        params: idParams,
      },
    },
    async ({ userId, session, params: { id: ledgerId } }, { sse: connection }) => {
      const { ownerId } = await requireLedger(services, services.db, { ledgerId, userId, need: 'read' });
      if (!connection.isConnected) return;
      const forget = streams.add({
        ledgerId,
        ownerId,
        userId,
        tokenHash: session.tokenHash,
        send: (cursor) => void connection.send({ data: { cursor } }).catch(() => connection.close()),
        close: () => connection.close(),
      });
      connection.onClose(forget);
      connection.keepAlive();
      connection.sendHeaders();
    },
  );
}
