import { setImmediate } from 'node:timers/promises';
import { statusOf, type EntryStatus } from '@cashflow/core/entries/status';
import type { Transaction } from '@cashflow/core/model/rows';
import { sql } from 'drizzle-orm';
import { readAsUser } from '../db/security';
import { isAnyOf } from '../db/sql';
import type { Services } from '../services';
import { transactions } from '../transactions/tables';
import { readRows } from '../writes/readRows';
import type { Snapshot } from './snapshot';

export type ExportedEntry = Omit<Transaction, 'stamps' | 'deletedAt'> & {
  status: EntryStatus;
  /** Names, beside the ids. */
  category: string | null;
  tags: string[];
  account: string | null;
};

const BATCH_ROWS = 2_000;

/**
 * Each batch is a short transaction of its own, so neither a large export nor a slow download holds up others.
 * The ids are fixed in advance, so an entry edited meanwhile still comes exactly once.
 */
export async function* entryBatches(
  services: Services,
  { userId, transactionIds, records }: Snapshot,
): AsyncGenerator<ExportedEntry[]> {
  const names = new Map(
    [...records.category, ...records.tag, ...records.account].map(({ id, name }) => [id, name]),
  );
  const { id, ledgerId, date } = transactions;
  for (let start = 0; start < transactionIds.length; start += BATCH_ROWS) {
    await setImmediate();
    const wanted = isAnyOf(id, transactionIds.slice(start, start + BATCH_ROWS));
    const rows = await readAsUser(services, userId, (tx) =>
      readRows(tx, 'transaction', wanted, sql`${ledgerId}, ${date}, ${id}`),
    );
    yield rows.map(({ stamps, deletedAt, ...entry }) =>
      Object.assign(entry, {
        status: statusOf(entry),
        category: names.get(entry.categoryId ?? '') ?? null,
        tags: entry.tagIds.flatMap((tagId) => names.get(tagId) ?? []),
        account: names.get(entry.accountId ?? '') ?? null,
      }),
    );
  }
}
