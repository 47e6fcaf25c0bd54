import { sql, type SQL } from 'drizzle-orm';
import { nounOf } from '@cashflow/core/model/allKinds';
import type { LedgerKind } from '@cashflow/core/model/rows';
import { jsonRowReader } from '../platform/db/columns';
import type { Db } from '../platform/db/database';
import { databaseFailureOf } from '../platform/db/failures';
import { planned } from '../platform/db/planned';
import { insertInto, insertOneInto, isAnyOf, recordsOf } from '../platform/db/sql';
import { forbidden, notFound } from '../platform/errors';
import { byKind, columnsOf, tables, type Stored, type SyncedTable } from './kinds';
import type { Edit } from './types';

const BATCH_ROWS = 2_500;

/** Lets other requests in between batches, since the embedded database runs on this thread. */
export async function* inBatches<T>(items: readonly T[]): AsyncGenerator<T[]> {
  for (let start = 0; start < items.length; start += BATCH_ROWS) {
    if (start > 0) await new Promise(setImmediate);
    yield items.slice(start, start + BATCH_ROWS);
  }
}

type Loaded = { stored: object[] | null };

/** Most writes are of one row, so those have statements that are planned once. */
const storeOf = byKind((kind) => {
  const table: SyncedTable = tables[kind];
  // By id alone: with stale statistics, naming the ledger too can make the planner scan all of it.
  const select = (where: SQL): SQL => sql`select json_agg(${table}) as stored from ${table} where ${where}`;
  const loadOne = planned<{ id: unknown }, Loaded>(({ id }) => select(sql`id = ${id}`));
  const insertOne = planned<{ json: string }>(({ json }) => insertOneInto(table, json));
  const readRow = jsonRowReader(table);
  return {
    async load(tx: Db, ids: readonly string[]): Promise<object[]> {
      const [found] =
        ids.length === 1
          ? await loadOne(tx, { id: ids[0] })
          : (await tx.execute<Loaded>(select(isAnyOf(table.id, ids)))).rows;
      return found?.stored?.map(readRow) ?? [];
    },
    async insert(tx: Db, rows: readonly object[]): Promise<void> {
      if (rows.length === 1) await insertOne(tx, { json: JSON.stringify(rows[0]) });
      else await tx.execute(sql`${insertInto(table)} ${recordsOf(table, rows)}`);
    },
  };
});

/** The rows that exist among these ids. An id that another ledger holds is refused. */
export async function loadRows<K extends LedgerKind>(
  tx: Db,
  kind: K,
  ledgerId: string,
  ids: readonly string[],
): Promise<Map<string, Stored<K>>> {
  const found = new Map<string, Stored<K>>();
  for await (const batch of inBatches(ids)) {
    for (const row of (await storeOf(kind).load(tx, batch)) as Stored<K>[]) {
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
    await storeOf(kind)
      .insert(tx, rows)
      .catch((error: unknown) => {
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
