import { MAX_STATEMENT_BYTES, STATEMENT_TOO_LARGE } from '@cashflow/core/statements/choices';
import type { FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import { requireLedger } from '../../platform/access/ledgerAccess';
import { ApiError, notFound } from '../../platform/errors';
import { idParams } from '../../platform/http/schemas';
import type { Services } from '../../platform/services';
import { isZip } from './reader/readStatement';
import { tooLarge } from './reader/types';

const MAX_OPEN_PER_USER = 5;
const LARGE_BYTES = 1024 * 1024;

interface UploadGate {
  /** For a route that takes a file: refuses what it can before the file is received. */
  options: Pick<RouteShorthandOptions, 'bodyLimit' | 'config'> & {
    preParsing: (request: FastifyRequest, reply: FastifyReply) => Promise<void>;
  };
  /** Large files take turns, since reading one needs many times its size in memory. */
  inTurn: <T>(bytes: Buffer, work: () => Promise<T>) => Promise<T>;
}

export function uploadGate(services: Services): UploadGate {
  const open = new Map<string, number>();
  let lastTurn: Promise<unknown> = Promise.resolve();

  function count(userId: string, step: number): number {
    const total = (open.get(userId) ?? 0) + step;
    if (total > 0) open.set(userId, total);
    else open.delete(userId);
    return total;
  }

  return {
    options: {
      bodyLimit: MAX_STATEMENT_BYTES,
      config: { rateLimit: { max: 600, timeWindow: 60_000 } },
      async preParsing({ userId, params, headers }, reply) {
        if (Number(headers['content-length']) > MAX_STATEMENT_BYTES) throw tooLarge(STATEMENT_TOO_LARGE);
        if (reply.raw.closed) throw new ApiError(400, 'bad_input', 'The upload was cancelled.');
        reply.raw.once('close', () => count(userId, -1));
        if (count(userId, 1) > MAX_OPEN_PER_USER) {
          throw new ApiError(
            429,
            'too_fast',
            'Several of your files are being read. Try again when they are done.',
          );
        }
        const ledgerId = idParams.safeParse(params).data?.id;
        if (!ledgerId) throw notFound('ledger');
        await requireLedger(services, services.db, { ledgerId, userId, need: 'write' });
      },
    },
    inTurn(bytes, work) {
      if (bytes.length < LARGE_BYTES && !isZip(bytes)) return work();
      const turn = lastTurn.then(work);
      lastTurn = turn.then(
        () => {},
        () => {},
      );
      return turn;
    },
  };
}
