import type { Rows, LedgerKind } from '@cashflow/core/model/rows';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../platform/db/database';
import { rowJson, tables } from './kinds';

/** SQL for a JSON array of the matching rows, as clients see them. It is null when there are none. */
export function rowsJson(kind: LedgerKind, where: SQL | undefined, orderBy?: SQL): SQL {
  const order = orderBy && sql`order by ${orderBy}`;
  return sql`(select json_agg(${rowJson(kind)} ${order}) from ${tables[kind]} where ${where})`;
}

/** The matching rows as clients see them: without server-only columns. */
export async function readRows<K extends LedgerKind>(
  tx: Db,
  kind: K,
  where: SQL | undefined,
  orderBy?: SQL,
): Promise<Rows[K][]> {
  const { rows } = await tx.execute<{ found: Rows[K][] | null }>(
    sql`select ${rowsJson(kind, where, orderBy)} as found`,
  );
  return rows[0]?.found ?? [];
}

/** For each kind, its matching rows as JSON text, in one query. Kinds with no match are left out. */
export async function readRowsText(
  tx: Db,
  filters: readonly (readonly [LedgerKind, SQL | undefined])[],
): Promise<Record<string, string>> {
  if (filters.length === 0) return {};
  const lists = filters.map(
    ([kind, where]) => sql`${rowsJson(kind, where)}::text as ${sql.identifier(kind)}`,
  );
  const { rows } = await tx.execute<Record<string, string>>(sql`select ${sql.join(lists, sql`, `)}`);
  return Object.fromEntries(Object.entries<string>(rows[0] ?? {}).filter(([, text]) => text));
}

/** Joins values that are JSON text already into an object's. */
export function objectText(members: Record<string, string>): string {
  return `{${Object.entries(members).map(([name, text]) => `"${name}":${text}`)}}`;
}
