import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

/** `column = any(ids)`. One parameter, however long the list. */
export function isAnyOf(column: SQLWrapper, ids: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}

type Values = Record<string, unknown>;

const quoted = (text: string): string => `"${/["\\]/.test(text) ? text.replace(/["\\]/g, '\\$&') : text}"`;

/** One item of an array literal. The only arrays in written columns are of ids, which need no quotes of their own. */
function arrayItem(value: unknown, isJson: boolean): string {
  if (value === null || value === undefined) return 'NULL';
  if (isJson) return quoted(JSON.stringify(value));
  return quoted(Array.isArray(value) ? `{${value.join()}}` : String(value));
}

/** A column's values as a set. The drivers can write the array too, but take three times as long. */
function unnested(values: readonly unknown[], type: string): SQL {
  const isJson = type.startsWith('json');
  const literal = `{${values.map((value) => arrayItem(value, isJson)).join()}}`;
  // An array of arrays would be flattened, so those go as text.
  return sql`unnest(${literal}::${sql.raw(type.endsWith('[]') ? 'text' : type)}[])::${sql.raw(type)}`;
}

function differingFields(rows: readonly Values[]): Set<string> {
  const [first = {}] = rows;
  const [names, values] = [Object.keys(first), Object.values(first)];
  const differing = new Set<string>();
  for (const row of rows) {
    // Going through a row's fields in order is many times quicker than looking each up by name.
    let place = 0;
    for (const name in row) {
      if (row[name] !== (name === names[place] ? values[place] : first[name])) differing.add(name);
      place++;
    }
  }
  return differing;
}

/**
 * Objects with the same keys, as a subquery that has the table's columns, or only those in `names`.
 * The fields that all of them share, which in an import is most, are sent and parsed once. The others go as one
 * array each, which PostgreSQL reads several times as fast as JSON rows or a long VALUES list.
 */
export function recordsOf(
  table: PgTable,
  objects: readonly object[],
  names = Object.keys(getTableColumns(table)),
): SQL {
  const rows = objects as readonly Values[];
  const columns = getTableColumns(table);
  const differing = differingFields(rows);
  const shared = sql`json_populate_record(null::${table}, ${JSON.stringify(rows[0] ?? {})}::text::json)`;
  const values = names.map((name, place) => {
    // The first column is always an array, so that there are as many rows as objects.
    if (place > 0 && !differing.has(name)) return sql.identifier(name);
    const own = rows.map((row) => row[name]);
    return sql`${unnested(own, columns[name]?.getSQLType() ?? 'text')} as ${sql.identifier(name)}`;
  });
  return sql`(select ${sql.join(values, sql`, `)} from ${shared})`;
}

const columnList = (names: readonly string[]): SQL => sql.raw(`"${names.join('", "')}"`);

/** The start of an insert that a select of `recordsOf` completes. Migrations leave columns in an order of their own. */
export const insertInto = (table: PgTable): SQL =>
  sql`insert into ${table} (${columnList(Object.keys(getTableColumns(table)))})`;

/** The same insert for any one row, which `json` holds whole. */
export function insertOneInto(table: PgTable, json: SQLWrapper): SQL {
  return sql`insert into ${table} select * from json_populate_record(null::${table}, ${json}::text::json)`;
}

/** SQL text that reads a `timestamptz` column as ISO 8601 text. */
export function isoText(column: string): string {
  return `to_char("${column}" at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
