import type { SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import { hash } from 'node:crypto';
import type { Db } from './database';

const dialect = new PgDialect();

/**
 * `execute` under a name, as `.prepare(name)` is for a query builder, so that PostgreSQL plans it once a connection.
 * Only for what every write runs, and only for look-ups by key: one plan has to suit a ledger of any size.
 */
export async function executePlanned<Row>(tx: Db, statement: SQL): Promise<Row[]> {
  const query = dialect.sqlToQuery(statement);
  const prepared = tx._.session.prepareQuery(query, undefined, hash('sha1', query.sql), false);
  return ((await prepared.execute()) as { rows: Row[] }).rows;
}
