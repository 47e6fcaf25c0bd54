import { NEVER_RESTORED, type Restores } from '@cashflow/core/api/recovery';
import type { Db } from '../db/database';
import { lastRestore } from './recoveryTables';

export async function readRestores(tx: Db): Promise<Restores> {
  const [restores] = await tx.select().from(lastRestore).prepare('last restore').execute();
  return restores ?? NEVER_RESTORED;
}
