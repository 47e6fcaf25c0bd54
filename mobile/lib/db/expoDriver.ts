import {
  openDatabaseAsync,
  type SQLiteBindValue,
  type SQLiteExecuteAsyncResult,
  type SQLiteStatement,
} from 'expo-sqlite';
import type { SqlDriver } from './connection';

// Each call that waits for another is a trip to SQLite's thread and back.

/** The reset ends the statement, which would otherwise keep the log from being emptied. */
async function firstRowOf(result: SQLiteExecuteAsyncResult<unknown>): Promise<unknown[]> {
  const [row] = await Promise.all([result.getFirstAsync(), result.resetAsync()]);
  return row ? [row] : [];
}

export async function openExpoDriver(): Promise<SqlDriver> {
  const sqlite = await openDatabaseAsync('cashflow.db');
  // Values are always parameters, so there are few distinct texts. A prepared statement serves one caller at a time.
  const unused = new Map<string, SQLiteStatement[]>();
  return {
    async query(text, params, onlyFirstRow) {
      const statements = unused.get(text) ?? [];
      unused.set(text, statements);
      const statement = statements.pop() ?? (await sqlite.prepareAsync(text));
      try {
        const result = await statement.executeForRawResultAsync(params as SQLiteBindValue[]);
        const rows = await (onlyFirstRow ? firstRowOf(result) : result.getAllAsync());
        statements.push(statement);
        return rows as unknown[][];
      } catch (error) {
        // Finalising a failed statement fails too, with a message that hides the first.
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
    },
    script: (statements) => sqlite.execAsync(statements),
  };
}
