import { eq, sql } from 'drizzle-orm';
import type { Db } from './connection';
import { withDefaults, withoutDefaults } from './defaults';
import { jsonListOf, jsonRows } from './jsonLists';
import { SEARCH_TABLES } from './searchIndex';
import { transactions, records, shadows } from './tables';

/** What is worked out from the transactions. */
const DERIVED_TABLES = ['sums', ...SEARCH_TABLES];

type KeyedTable = typeof records | typeof shadows;

export interface RowAddress<Kind = string> {
  kind: Kind;
  id: string;
  /** Empty for rows that belong to no ledger. */
  ledgerId: string;
}

export interface KeyedRow<Kind = string, Body = unknown> extends RowAddress<Kind> {
  body: Body;
}

type PackedRow = [address: [kind: string, id: string, ledgerId: string], body: unknown];
const PACKED_ROW = sql`concat('[', json_array(kind, id, ledger_id), ',', coalesce(body, 'null'), ']')`;

export async function readKeyed<T extends KeyedRow>(db: Db, table: KeyedTable): Promise<T[]> {
  const [text] = await db.get<[string]>(sql`select ${jsonListOf(PACKED_ROW)} from ${table}`);
  return (JSON.parse(text) as PackedRow[]).map(
    ({ 0: { 0: kind, 1: id, 2: ledgerId }, 1: body }) =>
      ({ kind, id, ledgerId, body: withDefaults(kind, body) }) as T,
  );
}

export async function saveKeyed(db: Db, table: KeyedTable, rows: readonly KeyedRow[]): Promise<void> {
  if (rows.length === 0) return;
  const values = rows.map(({ kind, id, ledgerId, body }) => [
    kind,
    id,
    ledgerId,
    // A large action shadows thousands of transactions, and most of their fields are empty.
    kind === 'transaction' && body ? withoutDefaults(kind, body) : body,
  ]);
  await db.run(sql`insert or replace into ${table}
    select value ->> 0, value ->> 1, value ->> 2, nullif(value -> 3, 'null') from ${jsonRows(values)}`);
}

export async function removeKeyed(db: Db, table: KeyedTable, rows: readonly RowAddress[]): Promise<void> {
  if (rows.length === 0) return;
  const keys = JSON.stringify(rows.map(({ kind, id }) => [kind, id]));
  await db.run(
    sql`delete from ${table} where (kind, id) in (select value ->> 0, value ->> 1 from json_each(${keys}))`,
  );
}

export async function clearLedger(db: Db, ledgerId: string): Promise<void> {
  for (const table of [transactions, records, shadows])
    await db.delete(table).where(eq(table.ledgerId, ledgerId));
  for (const table of DERIVED_TABLES)
    await db.run(sql`delete from ${sql.raw(table)} where ledger_id = ${ledgerId}`);
}

/** Leaves nothing readable behind, in the file's free pages or in its log. */
export async function eraseEverything(db: Db): Promise<void> {
  // The records go first: they name the user, so a copy that is half erased is never taken for theirs.
  for (const table of [records, shadows, transactions]) await db.delete(table);
  for (const table of DERIVED_TABLES) await db.run(sql`delete from ${sql.raw(table)}`);
  await db.run(sql`vacuum`);
  await db.run(sql`pragma wal_checkpoint(truncate)`);
}
