import { setImmediate } from 'node:timers/promises';
import { statusOf, type TransactionStatus } from '@cashflow/core/transactions/status';
import { exportedFields } from '@cashflow/core/model/derived';
import type { Transaction } from '@cashflow/core/model/rows';
import { sql } from 'drizzle-orm';
import type { Db } from '../../platform/db/database';
import { readAsUser } from '../../platform/db/security';
import { isAnyOf } from '../../platform/db/sql';
import type { Services } from '../../platform/services';
import { transactions } from '../transactions/tables';
import type { Snapshot } from './snapshot';

export type ExportedTransaction = Omit<Transaction, 'stamps' | 'deletedAt'> & {
  status: TransactionStatus;
  /** Names, beside the ids. */
  category: string | null;
  tags: string[];
  account: string | null;
};

const FIELDS = exportedFields('transaction') as Exclude<keyof Transaction, 'stamps' | 'deletedAt'>[];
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
 * The ids are fixed in advance, so a transaction edited meanwhile still comes exactly once.
 */
export async function* transactionBatches(
  services: Services,
  { userId, transactionIds, lists }: Snapshot,
): AsyncGenerator<ExportedTransaction[]> {
  const names = new Map(
    [...lists.categories, ...lists.tags, ...lists.accounts].map(({ id, name }) => [id, name]),
  );
  const blank = Object.fromEntries(
    [...FIELDS, 'status', 'category', 'tags', 'account'].map((field) => [field, null]),
  );

  // Neighbours from one import share their times, and so do the two times of an unedited transaction.
  let last = { stored: '', iso: '' };
  function isoTime(stored: string): string {
    if (stored !== last.stored) last = { stored, iso: new Date(stored).toISOString() };
    return last.iso;
  }

  function transactionOf(columns: unknown[][], row: number): ExportedTransaction {
    const fields: Record<string, unknown> = { ...blank };
    FIELDS.forEach((field, at) => (fields[field] = columns[at]?.[row]));
    const transaction = fields as ExportedTransaction;
    transaction.createdAt = isoTime(transaction.createdAt);
    transaction.updatedAt = isoTime(transaction.updatedAt);
    transaction.status = statusOf(transaction);
    transaction.category = names.get(transaction.categoryId ?? '') ?? null;
    transaction.tags = transaction.tagIds.flatMap((id) => names.get(id) ?? []);
    transaction.account = names.get(transaction.accountId ?? '') ?? null;
    return transaction;
  }

  for (let start = 0; start < transactionIds.length; start += BATCH_ROWS) {
    await setImmediate();
    const ids = transactionIds.slice(start, start + BATCH_ROWS);
    const columns = await readAsUser(services, userId, (tx) => readColumns(tx, ids));
    const byId = new Map(columns[0]?.map((id, row) => [id, transactionOf(columns, row)]));
    yield ids.flatMap((id) => byId.get(id) ?? []);
  }
}
