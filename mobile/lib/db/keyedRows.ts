import { eq, sql } from 'drizzle-orm';
import type { Db } from './connection';
import { jsonRows } from './jsonLists';
import { SEARCH_TABLES } from './searchIndex';
import { merchantTotals, transactions, records, shadows, totals } from './tables';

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

export async function readKeyed<T extends KeyedRow>(db: Db, table: KeyedTable): Promise<T[]> {
  const [text] = await db.get<[string]>(sql`select json_group_array(
    json_object('kind', kind, 'id', id, 'ledgerId', ledger_id, 'body', json(body))) from ${table}`);
  return JSON.parse(text) as T[];
}

export async function saveKeyed(db: Db, table: KeyedTable, rows: readonly KeyedRow[]): Promise<void> {
  if (rows.length === 0) return;
  await db.run(sql`insert or replace into ${table}
    select value ->> 'kind', value ->> 'id', value ->> 'ledgerId', value ->> 'body' from ${jsonRows(rows)}`);
}

export async function removeKeyed(db: Db, table: KeyedTable, rows: readonly RowAddress[]): Promise<void> {
  if (rows.length === 0) return;
  const keys = JSON.stringify(rows.map(({ kind, id }) => [kind, id]));
  await db.run(
    sql`delete from ${table} where (kind, id) in (select value ->> 0, value ->> 1 from json_each(${keys}))`,
  );
}

export async function clearLedger(db: Db, ledgerId: string): Promise<void> {
  for (const table of [transactions, totals, merchantTotals, records, shadows])
    await db.delete(table).where(eq(table.ledgerId, ledgerId));
  for (const table of SEARCH_TABLES)
    await db.run(sql`delete from ${sql.raw(table)} where ledger_id = ${ledgerId}`);
}

/** Leaves nothing readable behind, in the file's free pages or in its log. */
export async function eraseEverything(db: Db): Promise<void> {
  // The records go first: they name the user, so a copy that is half erased is never taken for theirs.
  for (const table of [records, shadows, transactions, totals, merchantTotals]) await db.delete(table);
  for (const table of SEARCH_TABLES) await db.run(sql`delete from ${sql.raw(table)}`);
  await db.run(sql`vacuum`);
  await db.run(sql`pragma wal_checkpoint(truncate)`);
}
