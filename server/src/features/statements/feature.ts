import type { ErrorReply } from '@cashflow/core/api/replies';
import { idField } from '@cashflow/core/model/fields';
import { withRate } from '@cashflow/core/statements/rates';
import type { StatementQuestion } from '@cashflow/core/statements/reading';
import type { StatementResult } from '@cashflow/core/statements/replies';
import type { FastifyError, FastifyReply } from 'fastify';
import { createHash, randomUUID } from 'node:crypto';
import { PassThrough } from 'node:stream';
import * as z from 'zod';
import { requireLedger } from '../../platform/access/ledgerAccess';
import { readAsUser } from '../../platform/db/security';
import { refusalFor } from '../../platform/http/errorReplies';
import { idParams } from '../../platform/http/schemas';
import { acceptFiles } from '../../platform/http/uploads';
import type { Feature } from '../../platform/services';
import type { LedgerView } from '../imports/payments';
import { readWithRates } from './exchange';
import { importStatement } from './importStatement';
import { pastImports, undoStatement } from './pastImports';
import { withLedgerCategories } from './matchCategories';
import { previewOf } from './preview';
import { statementQuery, type StatementQuery } from './query';
import type { Statement } from './reader/types';
import { uploadGate } from './uploads';

const importQuery = statementQuery.extend({
  importId: idField
    .optional()
    .describe('Sending it again repeats the first reply, and imports nothing twice'),
  progress: z
    .stringbool()
    .optional()
    .describe('Reply with server-sent events: progress, then result or error'),
});

function askFirst(reply: FastifyReply, questions: StatementQuestion[]): object {
  const sentences = questions.map(({ message, choice, options, rate }) => {
    const typed = rate ? [{ value: withRate(rate.earlier, rate.currency, 'RATE'), label: 'your rate' }] : [];
    return `${message} Answer with ${[...typed, ...options].map(({ value, label }) => `${choice}=${value} (${label})`).join(' or ')}.`;
  });
  void reply.code(400);
  const code = questions[0]?.rate ? 'wrong_currency' : 'ambiguous_statement';
  return { error: { code, message: sentences.join(' '), questions } };
}

async function streamProgress(
  reply: FastifyReply,
  run: (onProgress: (written: number, total: number) => void) => Promise<StatementResult>,
): Promise<void> {
  const events = new PassThrough();
  const emit = (event: string, data: object): void =>
    void events.write(`event: ${event}\ndata: ${JSON.stringify(data)}\n\n`);
  void reply.type('text/event-stream').header('x-accel-buffering', 'no').send(events);
  try {
    emit('result', await run((written, total) => emit('progress', { written, total })));
  } catch (err) {
    const { status, code, message } = refusalFor(err as FastifyError);
    if (status >= 500) reply.log.error({ err }, 'An import failed');
    emit('error', { error: { code, message } } satisfies ErrorReply);
  }
  events.end();
}

export const statements: Feature = {
  routes(api, services) {
    acceptFiles(api);
    const gate = uploadGate(services);

    function withStatement<T>(
      { userId, params, body }: { userId: string; params: { id: string }; body: unknown },
      query: StatementQuery,
      use: (view: LedgerView, statement: Statement, fileHash: string) => Promise<T>,
    ): Promise<T> {
      const bytes = Buffer.isBuffer(body) ? body : Buffer.alloc(0);
      return gate.inTurn(bytes, async () => {
        const ledger = await requireLedger(services, services.db, {
          ledgerId: params.id,
          userId,
          need: 'write',
        });
        const view = { services, tx: services.db, ledger };
        const fileHash = createHash('sha256').update(bytes).digest('base64url');
        const read = await readWithRates(view, bytes, query);
        return use(view, await withLedgerCategories(view.tx, ledger, read, query.categories), fileHash);
      });
    }

    api.post(
      '/ledgers/:id/statements/preview',
      {
        ...gate.options,
        schema: {
          summary: 'Read the statement file in the body, without importing it',
          params: idParams,
          querystring: statementQuery,
        },
      },
      (request) =>
        withStatement(request, request.query, (view, statement, fileHash) =>
          previewOf(view, statement, request.query, fileHash),
        ),
    );

    api.post(
      '/ledgers/:id/statements',
      {
        ...gate.options,
        schema: {
          summary: 'Import the statement file in the body',
          params: idParams,
          querystring: importQuery,
        },
      },
      async (request, reply) => {
        const { importId: id = randomUUID(), progress, ...query } = request.query;
        const body = await withStatement<object | void>(request, query, async (view, statement, fileHash) => {
          if (statement.questions.length > 0) return askFirst(reply, statement.questions);
          const upload = { id, userId: request.userId, statement, query, fileHash };
          if (!progress) return importStatement(view, upload);
          return streamProgress(reply, (onProgress) => importStatement(view, { ...upload, onProgress }));
        });
        return body ?? reply;
      },
    );

    api.get(
      '/ledgers/:id/statements',
      { schema: { summary: "List a ledger's latest statement imports", params: idParams } },
      ({ userId, params }) =>
        readAsUser(services, userId, async (tx) => {
          await requireLedger(services, tx, { ledgerId: params.id, userId, need: 'read' });
          return { imports: await pastImports(tx, params.id) };
        }),
    );

    api.post(
      '/ledgers/:id/statements/:importId/undo',
      { schema: { summary: 'Remove what an import added', params: idParams.extend({ importId: idField }) } },
      async ({ userId, params }) => ({
        removed: await undoStatement(services, { ledgerId: params.id, userId }, params.importId),
      }),
    );
  },
};
