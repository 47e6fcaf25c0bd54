import type { ErrorReply } from '@cashflow/core/api/replies';
import { idField } from '@cashflow/core/model/fields';
import type { Ledger } from '@cashflow/core/model/rows';
import { statementChoicesSchema, type StatementChoices } from '@cashflow/core/statements/choices';
import type { StatementQuestion, StatementResult } from '@cashflow/core/statements/replies';
import { desc, eq } from 'drizzle-orm';
import type { FastifyError, FastifyReply } from 'fastify';
import { PassThrough } from 'node:stream';
import * as z from 'zod';
import { requireLedger } from '../../platform/access/ledgerAccess';
import { readAsUser } from '../../platform/db/security';
import { refusalFor } from '../../platform/http/errorReplies';
import { idParams } from '../../platform/http/schemas';
import { acceptFiles } from '../../platform/http/uploads';
import type { Feature } from '../../platform/services';
import { cleanText } from '../imports/cleanText';
import { importStatement, undoStatement } from './importStatement';
import { recallChoices } from './memory';
import { previewOf } from './preview';
import { readStatement } from './reader/readStatement';
import type { Statement } from './reader/types';
import { statementImports } from './tables';
import { uploadGate } from './uploads';

const LISTED_IMPORTS = 50;

const importQuery = statementChoicesSchema.extend({
  fileName: z.string().default('').describe('Shown in the list of past imports'),
  progress: z
    .stringbool()
    .optional()
    .describe('Reply with server-sent events: progress, then result or error'),
});

function askFirst(reply: FastifyReply, questions: StatementQuestion[]): object {
  const sentences = questions.map(({ message, choice, options }) => {
    return `${message} Answer with ${options.map(({ value, label }) => `${choice}=${value} (${label})`).join(' or ')}.`;
  });
  void reply.code(400);
  return { error: { code: 'ambiguous_statement', message: sentences.join(' '), questions } };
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
      choices: StatementChoices,
      use: (ledger: Ledger, statement: Statement) => Promise<T>,
    ): Promise<T> {
      const bytes = Buffer.isBuffer(body) ? body : Buffer.alloc(0);
      return gate.inTurn(bytes, async () => {
        const ledger = await requireLedger(services, services.db, {
          ledgerId: params.id,
          userId,
          need: 'write',
        });
        const recall = (shape: string): Promise<StatementChoices | undefined> =>
          recallChoices(services.db, ledger.id, shape);
        return use(ledger, await readStatement(bytes, { ...ledger, choices, recall }));
      });
    }

    api.post(
      '/ledgers/:id/statements/preview',
      {
        ...gate.options,
        schema: {
          summary: 'Read the statement file in the body, without importing it',
          params: idParams,
          querystring: statementChoicesSchema,
        },
      },
      (request) =>
        withStatement(request, request.query, (ledger, statement) =>
          previewOf(services.db, ledger, statement),
        ),
    );

    api.post(
      '/ledgers/:id/statements',
      {
        ...gate.options,
        schema: {
          summary: 'Import the CSV, OFX or QFX file in the body',
          params: idParams,
          querystring: importQuery,
        },
      },
      async (request, reply) => {
        const { fileName, progress, ...choices } = request.query;
        const body = await withStatement<object | void>(request, choices, async (ledger, statement) => {
          if (statement.questions.length > 0) return askFirst(reply, statement.questions);
          const upload = {
            userId: request.userId,
            ledger,
            statement,
            fileName: cleanText(fileName, 120) || 'Statement',
          };
          if (!progress) return importStatement(services, upload);
          return streamProgress(reply, (onProgress) => importStatement(services, { ...upload, onProgress }));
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
          const { id, ledgerId, fileName, added, createdAt } = statementImports;
          const query = tx
            .select({ id, fileName, added, createdAt })
            .from(statementImports)
            .where(eq(ledgerId, params.id));
          return { imports: await query.orderBy(desc(createdAt)).limit(LISTED_IMPORTS) };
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
