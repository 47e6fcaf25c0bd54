import { openDatabaseAsync, type SQLiteBindValue, type SQLiteStatement } from 'expo-sqlite';
import type { SqlDriver } from './connection';

export async function openExpoDriver(): Promise<SqlDriver> {
  const sqlite = await openDatabaseAsync('cashflow.db');
  // Values are always parameters, so there are few distinct statements. Each call saved is a trip to another thread.
  const prepared = new Map<string, SQLiteStatement>();
  return {
    async query(text, params) {
      const statement = prepared.get(text) ?? (await sqlite.prepareAsync(text));
      prepared.set(text, statement);
      try {
        const result = await statement.executeForRawResultAsync(params as SQLiteBindValue[]);
        return (await result.getAllAsync()) as unknown[][];
      } catch (error) {
        prepared.delete(text);
        // Finalising a failed statement fails too, with a message that hides the first.
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
    },
    script: (statements) => sqlite.execAsync(statements),
  };
}
