import { sql } from 'drizzle-orm';
import { nounOf } from '@cashflow/core/model/allKinds';
import type { LedgerKind } from '@cashflow/core/model/rows';
import type { Db } from '../platform/db/database';
import { databaseFailureOf } from '../platform/db/failures';
import { executePlanned } from '../platform/db/planned';
import { insertInto, isAnyOf, recordsOf } from '../platform/db/sql';
import { forbidden, notFound } from '../platform/errors';
import { columnsOf, rowJson, tables, type Stored, type SyncedTable } from './kinds';
import type { Edit } from './types';

const BATCH_ROWS = 2_500;

/** Lets other requests in between batches, since the embedded database runs on this thread. */
export async function* inBatches<T>(items: readonly T[]): AsyncGenerator<T[]> {
  for (let start = 0; start < items.length; start += BATCH_ROWS) {
    if (start > 0) await new Promise(setImmediate);
    yield items.slice(start, start + BATCH_ROWS);
  }
}

/** The rows that exist among these ids. An id that another ledger holds is refused. */
export async function loadRows<K extends LedgerKind>(
  tx: Db,
  kind: K,
  ledgerId: string,
  ids: readonly string[],
): Promise<Map<string, Stored<K>>> {
  const table: SyncedTable = tables[kind];
  const found = new Map<string, Stored<K>>();
  for await (const batch of inBatches(ids)) {
    // By id alone: with stale statistics, naming the ledger too can make the planner scan all of it.
    const rows = await executePlanned<{ stored: Stored<K>[] | null }>(
      tx,
      sql`select json_agg(${rowJson(kind, 'server')}) as stored from ${table} where ${isAnyOf(table.id, batch)}`,
    );
    for (const row of rows[0]?.stored ?? []) {
      if (row.ledgerId !== ledgerId) throw notFound(nounOf(kind));
      found.set(row.id, row);
    }
  }
  return found;
}

export async function storeEdits<K extends LedgerKind>(tx: Db, kind: K, edits: Edit<K>[]): Promise<void> {
  const table: SyncedTable = tables[kind];
  for await (const batch of inBatches(edits.filter(({ before }) => !before))) {
    const rows = batch.map(({ after }) => after);
    const insert = sql`${insertInto(table)} ${recordsOf(table, rows)}`;
    // Only the statement for one row is always the same.
    await (rows.length === 1 ? executePlanned(tx, insert) : tx.execute(insert)).catch((error: unknown) => {
      throw databaseFailureOf(error)?.constraint?.endsWith('_pkey') ? notFound(nounOf(kind)) : error;
    });
  }
  for await (const batch of inBatches(edits.filter(({ before }) => before))) {
    const names = changedColumns(kind, batch);
    const assignments = names.map((name) => `"${name}" = given."${name}"`);
    const rows = batch.map(({ after }) => after);
    const updated = await tx.execute<{ count: number }>(sql`with updated as (
      update ${table} set ${sql.raw(assignments.join(', '))} from ${recordsOf(table, rows, ['id', ...names])} given
      where ${table.id} = given.id returning 1) select count(*) from updated`);
    // Row-level security skips the rows that a user may not update, without an error.
    if (updated.rows[0]?.count !== rows.length) throw forbidden('You may not change this ledger.');
  }
}

/** An edit of many rows seldom changes more than a field or two, and parsing the rest would be most of its time. */
function changedColumns<K extends LedgerKind>(kind: K, edits: Edit<K>[]): string[] {
  const names = Object.keys(columnsOf(kind)) as (keyof Stored<K> & string)[];
  return names.filter(
    (name) => name === 'seq' || edits.some(({ before, after }) => before?.[name] !== after[name]),
  );
}
