import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** `column = any(ids)`. One parameter, however long the list. */
export function isAnyOf(column: SQLWrapper, ids: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}

/** Objects as a set of rows of the table's type: much faster than a long VALUES list. */
export function recordsOf(table: SQLWrapper, rows: readonly object[]): SQL {
  return sql`json_populate_recordset(null::${table}, ${JSON.stringify(rows)}::text::json)`;
}

export function isoText(instant: SQLWrapper): SQL<string> {
  return sql`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
