import { RESTORED_AT_HEADER } from '@cashflow/core/api/versions';
import type { FastifyRequest } from 'fastify';
import { readRestores } from '../../platform/access/restores';
import { ApiError } from '../../platform/errors';
import type { Db } from '../../platform/db/database';

/** A device that has not noticed a restore must not take rows from the server: they may be older than its own. */
export async function refuseUnnoticedRestore(db: Db, { headers }: FastifyRequest): Promise<void> {
  const known = headers[RESTORED_AT_HEADER];
  if (known !== undefined && known !== ((await readRestores(db)).restoredAt ?? 'never'))
    throw new ApiError(409, 'restored', 'The server was restored from a backup. List the ledgers again.');
}
