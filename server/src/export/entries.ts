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

/** A list of values for each field, which the database builds several times as fast as a list of rows. */
async function readColumns(tx: Db, ids: readonly string[]): Promise<unknown[][]> {
  const lists = Object.fromEntries(
    FIELDS.map((field) => [field, sql<unknown[] | null>`json_agg(${transactions[field]})`]),
  );
  const [found] = await tx.select(lists).from(transactions).where(isAnyOf(transactions.id, ids));
  return FIELDS.map((field) => found?.[field] ?? []);
}

/**
 * Each batch is a short transaction of its own, so neither a large export nor a slow download holds up others.
 * The ids are fixed in advance, so an entry edited meanwhile still comes exactly once.
 */
export async function* entryBatches(
  services: Services,
  { userId, transactionIds, lists }: Snapshot,
): AsyncGenerator<ExportedEntry[]> {
  const names = new Map(
    [...lists.categories, ...lists.tags, ...lists.accounts].map(({ id, name }) => [id, name]),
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

  function entryOf(columns: unknown[][], row: number): ExportedEntry {
    const fields: Record<string, unknown> = { ...blank };
    FIELDS.forEach((field, at) => (fields[field] = columns[at]?.[row]));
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
    const columns = await readAsUser(services, userId, (tx) => readColumns(tx, ids));
    const byId = new Map(columns[0]?.map((id, row) => [id, entryOf(columns, row)]));
    yield ids.flatMap((id) => byId.get(id) ?? []);
  }
}
