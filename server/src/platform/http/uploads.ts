import type { FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import { ApiError, badInput } from '../errors';
import type { Api } from '../services';
import { isZip } from '../unzip';

const MAX_OPEN_PER_USER = 5;
const LARGE_BYTES = 1024 * 1024;

interface UploadRules {
  maxBytes: number;
  tooLargeMessage: string;
  perMinute: number;
  /** Throws if the user may not send this file. */
  check?: (request: FastifyRequest) => Promise<unknown>;
}

export interface UploadGate {
  /** For a route that takes a file: refuses what it can before the file is received. */
  options: Pick<RouteShorthandOptions, 'bodyLimit' | 'config'> & {
    preParsing: (request: FastifyRequest, reply: FastifyReply) => Promise<void>;
  };
  /** Large files take turns, since reading one needs many times its size in memory. */
  inTurn: <T>(bytes: Buffer, work: () => Promise<T>) => Promise<T>;
}

/** Makes the body of each of the feature's routes the file's bytes, whatever type the client gives it. */
export function acceptFiles(api: Api): void {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
}

export function gateUploads({ maxBytes, tooLargeMessage, perMinute, check }: UploadRules): UploadGate {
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
      bodyLimit: maxBytes,
      config: { rateLimit: { max: perMinute, timeWindow: 60_000 } },
      async preParsing(request, reply) {
        const { userId, headers } = request;
        if (Number(headers['content-length']) > maxBytes)
          throw new ApiError(413, 'too_large', tooLargeMessage);
        if (reply.raw.closed) throw badInput('The upload was cancelled.');
        reply.raw.once('close', () => count(userId, -1));
        if (count(userId, 1) > MAX_OPEN_PER_USER) {
          throw new ApiError(
            429,
            'too_fast',
            'Several of your files are being read. Try again when they are done.',
          );
        }
        await check?.(request);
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
