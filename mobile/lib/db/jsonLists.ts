import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** `column in (values)` with one parameter, however long the list is. */
export function amongJson(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** A table with each row as its `value`. Held as JSONB, or SQLite would parse a row again for each column read. */
export function jsonRows(rows: readonly object[]): SQL {
  return sql`(with given as materialized (select jsonb(value) as value from json_each(${JSON.stringify(rows)}))
    select value from given)`;
}
