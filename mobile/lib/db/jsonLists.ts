import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** `column in (values)` with one parameter, however long the list is. */
export function amongJson(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
