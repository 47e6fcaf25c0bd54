import { RESTORE_DAYS } from '@cashflow/core/ledgers/retention';
import { and, eq, lt } from 'drizzle-orm';
import { ledgers } from '../../platform/access/ledgerTables';
import type { Job } from '../../platform/services';

/** A ledger that was deleted before this time is gone for good. */
export function restorableSince(now: Date): string {
  return new Date(now.getTime() - RESTORE_DAYS * 86_400_000).toISOString();
}

export const purgeLedgers: Job = {
  name: 'purge-ledgers',
  cron: '23 * * * *',
  async run({ db, now }) {
    const isDue = lt(ledgers.deletedAt, restorableSince(now()));
    for (const { id } of await db.select({ id: ledgers.id }).from(ledgers).where(isDue)) {
      await db.delete(ledgers).where(and(eq(ledgers.id, id), isDue));
    }
  },
};
