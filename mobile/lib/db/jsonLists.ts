import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** `column in (values)` with one parameter, however long the list is. */
export function amongJson(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/**
 * A table with each row as its `value`. It is JSONB, or SQLite would parse a row again for each column read.
 * The offset keeps SQLite from folding this query into the outer one, which would do the same.
 */
export function jsonRows(rows: readonly object[]): SQL {
  return sql`(select jsonb(value) as value from json_each(${JSON.stringify(rows)}) limit -1 offset 0)`;
}

/** Gathers the JSON text that `item` gives for each row into a list. `json_group_array` would parse each again. */
export function jsonListOf(item: SQL): SQL {
  return sql`'[' || coalesce(group_concat(${item}), '') || ']'`;
}
