import { sql } from 'drizzle-orm';
import type { FastifyError } from 'fastify';
import type { Db } from '../../../platform/db/database';
import type { ApiError } from '../../../platform/errors';
import { refusalFor } from '../../../platform/http/errorReplies';

/** Runs `work`. If that is refused, its changes are taken back and the transaction goes on. */
export async function attempt(tx: Db, work: () => Promise<unknown>): Promise<ApiError | undefined> {
  await tx.execute(sql`savepoint attempt`);
  let refusal: ApiError | undefined;
  try {
    await work();
  } catch (error) {
    refusal = refusalFor(error as FastifyError);
    if (refusal.status >= 500) throw error;
    await tx.execute(sql`rollback to savepoint attempt`);
  }
  await tx.execute(sql`release savepoint attempt`);
  return refusal;
}
