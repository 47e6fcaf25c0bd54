import type { ErrorReply } from '@cashflow/core/api/replies';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { databaseFailureOf, type DatabaseFailure } from '../db/failures';
import { ApiError, badInput, conflict, forbidden, notFound } from '../errors';

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, retryAfterSeconds } = refusalFor(error);
  if (retryAfterSeconds) void reply.header('retry-after', retryAfterSeconds);
  if (status >= 500) request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  const body: ErrorReply = { error: { code, message } };
  void reply.code(status).type('application/json; charset=utf-8').send(body);
}

export function refusalFor(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    const problems = error.validation.slice(0, 3).map(({ instancePath, message }) => {
      return `${instancePath.slice(1).replaceAll('/', '.') || error.validationContext}: ${message}`;
    });
    return badInput(problems.join('; '));
  }
  if (error.statusCode === 413) return new ApiError(413, 'too_large', 'That request is too large.');
  if (error.statusCode === 415) return badInput('Send JSON, with the header Content-Type: application/json.');
  if (error.statusCode && error.statusCode < 500)
    return new ApiError(error.statusCode, 'bad_input', error.message);
  return (
    refusalForFailure(databaseFailureOf(error) ?? error) ??
    new ApiError(500, 'internal', 'Something went wrong on the server. Try again.')
  );
}

const STORAGE_FAILED = /^(53100|58|XX00[12]|ENOSPC|EDQUOT|EIO|EROFS)/;
const UNAVAILABLE = /^(08|40|53|57|ECONN|EPIPE|ETIMEDOUT)/;

function refusalForFailure({ code = '', message }: DatabaseFailure): ApiError | undefined {
  if (code === '42501') return forbidden('You may not change this ledger.');
  if (code === '23503') return notFound('category, tag, account or budget');
  if (code === '23505') return conflict('That already exists.');
  if (/^2[23]/.test(code)) return badInput('A value is missing or out of range.');
  if (STORAGE_FAILED.test(code)) {
    return new ApiError(
      507,
      'storage_failed',
      "The server's disk is full or failing. Try again once it has been fixed.",
    );
  }
  // The driver gives its own connection errors no code.
  if (UNAVAILABLE.test(code) || /connection (terminated|error)|timeout exceeded/i.test(message)) {
    return new ApiError(503, 'unavailable', 'The server cannot reach its database. Try again in a moment.');
  }
  return undefined;
}

/** An error for the log. Messages can quote a query's values, and so amounts and notes: they are left out. */
export function errorForLog(error: Error): { type: string; message: string; stack: string } {
  const failure = databaseFailureOf(error);
  const { name, code = '', constraint, message } = (failure ?? error.cause ?? error) as DatabaseFailure;
  const quotesNoData = /^(08|42|5|E[A-Z]+$)/.test(code) || error instanceof TypeError;
  const frames = error.stack?.replace(error.message, '').split('\n') ?? [];
  return {
    type: name,
    message: [code, constraint, quotesNoData && message].filter(Boolean).join(' '),
    stack: frames.filter((line) => line.startsWith('    at ')).join('\n'),
  };
}
