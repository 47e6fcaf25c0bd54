import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** `column = any(ids)`. One parameter, however long the list. */
export function isAnyOf(column: SQLWrapper, ids: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}

/**
 * Objects with the same keys as a set of rows of the table's type: much faster than a long VALUES list.
 * The fields that all of them share, which in an import is most, are sent and parsed once.
 * With `names`, only those fields are meant to be read.
 */
export function recordsOf(table: SQLWrapper, objects: readonly object[], names?: readonly string[]): SQL {
  const rows = objects as readonly Record<string, unknown>[];
  const [first = {}] = rows;
  const varying = (names ?? Object.keys(first)).filter((name) =>
    rows.some((row) => row[name] !== first[name]),
  );
  const slim = rows.map((row) => {
    const own: Record<string, unknown> = {};
    for (const name of varying) own[name] = row[name] ?? null;
    return own;
  });
  const base = sql`json_populate_record(null::${table}, ${JSON.stringify(first)}::text::json)`;
  return sql`json_populate_recordset(${base}, ${JSON.stringify(slim)}::text::json)`;
}

/** SQL text that reads a `timestamptz` column as ISO 8601 text. */
export function isoText(column: string): string {
  return `to_char("${column}" at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
