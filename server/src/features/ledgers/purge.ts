import { DAY_MS } from '@cashflow/core/calendar/dates';
import { RESTORE_DAYS } from '@cashflow/core/ledgers/retention';
import { eq, getTableName, lt, sql } from 'drizzle-orm';
import { ledgers } from '../../platform/access/ledgerTables';
import type { Db } from '../../platform/db/database';
import { believedTime } from '../../platform/jobs/believedTime';
import type { Job } from '../../platform/services';
import { tables } from '../../writes/kinds';

const ROWS_PER_STEP = 5_000;

/** A ledger that was deleted before this time is gone for good. */
export function restorableSince(now: Date): string {
  return new Date(now.getTime() - RESTORE_DAYS * DAY_MS).toISOString();
}

/** For a ledger that no one can open or restore. It goes in steps, so that others are served in between. */
export async function eraseLedger(db: Db, ledgerId: string): Promise<void> {
  // These two can have a row for each transaction. The rest are small, and go with the ledger's own row.
  for (const table of ['external_ids', getTableName(tables.transaction)].map(sql.identifier)) {
    for (let erased = ROWS_PER_STEP; erased === ROWS_PER_STEP;) {
      const { rows } = await db.transaction((tx) =>
        tx.execute<{ count: number }>(sql`with erased as (
          delete from ${table} where ctid = any(array(
            select ctid from ${table} where "ledgerId" = ${ledgerId} limit ${ROWS_PER_STEP})) returning 1)
          select count(*) from erased`),
      );
      erased = rows[0]?.count ?? 0;
    }
  }
  await db.delete(ledgers).where(eq(ledgers.id, ledgerId));
}

export const purgeLedgers: Job = {
  name: 'purge-ledgers',
  cron: '23 * * * *',
  async run({ db, now }) {
    const isDue = lt(ledgers.deletedAt, restorableSince(await believedTime(db, now())));
    for (const { id } of await db.select({ id: ledgers.id }).from(ledgers).where(isDue))
      await eraseLedger(db, id);
  },
};
