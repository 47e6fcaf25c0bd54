import { setImmediate } from 'node:timers/promises';
import { statusOf, type EntryStatus } from '@cashflow/core/entries/status';
import type { Transaction } from '@cashflow/core/model/rows';
import { sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { readAsUser } from '../db/security';
import { isAnyOf } from '../db/sql';
import type { Services } from '../services';
import { transactions } from '../transactions/tables';
import type { Snapshot } from './snapshot';

export type ExportedEntry = Omit<Transaction, 'stamps' | 'deletedAt'> & {
  status: EntryStatus;
  /** Names, beside the ids. */
  category: string | null;
  tags: string[];
  account: string | null;
};

const FIELDS = [
  'id',
  'ledgerId',
  'date',
  'amountMinor',
  'type',
  'categoryId',
  'note',
  'tagIds',
  'accountId',
  'source',
  'bankState',
  'reviewState',
  'isTransfer',
  'bankText',
  'merchantKey',
  'merchantName',
  'merchantLogoUrl',
  'externalId',
  'recurringId',
  'createdBy',
  'createdAt',
  'updatedAt',
] as const satisfies (keyof Transaction)[];
const BATCH_ROWS = 1_000;

/** Rows as lists of values, which the database builds twice as fast as objects. */
async function readValues(tx: Db, ids: readonly string[]): Promise<unknown[][]> {
  const values = sql.join(
    FIELDS.map((field) => transactions[field]),
    sql`, `,
  );
  const { rows } = await tx.execute<{ found: unknown[][] | null }>(
    sql`select json_agg(json_build_array(${values})) as found from ${transactions} where ${isAnyOf(transactions.id, ids)}`,
  );
  return rows[0]?.found ?? [];
}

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
  const blank = Object.fromEntries(
    [...FIELDS, 'status', 'category', 'tags', 'account'].map((field) => [field, null]),
  );

  // Neighbours from one import share their times, and so do the two times of an unedited entry.
  let last = { stored: '', iso: '' };
  function isoTime(stored: string): string {
    if (stored !== last.stored) last = { stored, iso: new Date(stored).toISOString() };
    return last.iso;
  }

  function entryOf(values: unknown[]): ExportedEntry {
    const fields: Record<string, unknown> = { ...blank };
    FIELDS.forEach((field, at) => (fields[field] = values[at]));
    const entry = fields as ExportedEntry;
    entry.createdAt = isoTime(entry.createdAt);
    entry.updatedAt = isoTime(entry.updatedAt);
    entry.status = statusOf(entry);
    entry.category = names.get(entry.categoryId ?? '') ?? null;
    entry.tags = entry.tagIds.flatMap((id) => names.get(id) ?? []);
    entry.account = names.get(entry.accountId ?? '') ?? null;
    return entry;
  }

  for (let start = 0; start < transactionIds.length; start += BATCH_ROWS) {
    await setImmediate();
    const ids = transactionIds.slice(start, start + BATCH_ROWS);
    const found = await readAsUser(services, userId, (tx) => readValues(tx, ids));
    const byId = new Map(found.map((values) => [values[0], entryOf(values)]));
    yield ids.flatMap((id) => byId.get(id) ?? []);
  }
}
