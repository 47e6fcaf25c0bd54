import Database from 'better-sqlite3';
import type { SqlDriver } from '../connection';

/** The app's database on better-sqlite3, for tests and the benchmark. */
export function openNodeDriver(file = ':memory:'): SqlDriver & { close(): void } {
  const sqlite = new Database(file);
  const prepared = new Map<string, Database.Statement>();
  return {
    async query(text, params) {
      const statement = prepared.get(text) ?? sqlite.prepare(text);
      prepared.set(text, statement);
      if (statement.reader) return statement.raw().all(params) as unknown[][];
      statement.run(params);
      return [];
    },
    async script(statements) {
      sqlite.exec(statements);
    },
    close: () => void sqlite.close(),
  };
}
