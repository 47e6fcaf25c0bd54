import { sql, type Placeholder, type Query, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import { hash } from 'node:crypto';
import type { Db } from './database';

const dialect = new PgDialect();
const placeholders = new Proxy({}, { get: (_, name: string) => sql.placeholder(name) });

export type Planned<Values, Row> = (tx: Db, values: Values) => Promise<Row[]>;

/**
 * A statement that is built once, at its first use, and that PostgreSQL plans once a connection. Drizzle's own
 * prepared statements cannot be run in a transaction that began later, and building one costs as much as running it.
 * Only for what most requests run, and only for look-ups by key: one plan has to suit a ledger of any size.
 */
export function planned<Values extends Record<string, unknown>, Row = unknown>(
  build: (given: Record<keyof Values, Placeholder>) => SQL,
): Planned<Values, Row> {
  let built: { query: Query; name: string } | undefined;
  return async (tx, values) => {
    if (!built) {
      const query = dialect.sqlToQuery(build(placeholders as Record<keyof Values, Placeholder>));
      built = { query, name: hash('sha1', query.sql) };
    }
    const prepared = tx._.session.prepareQuery(built.query, undefined, built.name, false);
    return ((await prepared.execute(values)) as { rows: Row[] }).rows;
  };
}
