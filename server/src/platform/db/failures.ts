import { DrizzleQueryError } from 'drizzle-orm';

export interface DatabaseFailure extends Error {
  /** A SQLSTATE, or a system error such as ECONNREFUSED. */
  code?: string;
  constraint?: string;
  severity?: string;
}

/** What the database or its driver threw, when that is where an error came from. */
export function databaseFailureOf(error: unknown): DatabaseFailure | undefined {
  if (error instanceof DrizzleQueryError) return error.cause;
  return error instanceof Error && 'severity' in error ? (error as DatabaseFailure) : undefined;
}
