import { openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';
import type { SqlDriver } from './connection';

export async function openExpoDriver(): Promise<SqlDriver> {
  const sqlite = await openDatabaseAsync('cashflow.db');
  return {
    async query(text, params) {
      const statement = await sqlite.prepareAsync(text);
      try {
        const result = await statement.executeForRawResultAsync(params as SQLiteBindValue[]);
        return (await result.getAllAsync()) as unknown[][];
      } finally {
        // Finalising a failed statement fails too, with a message that hides the first.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
    script: (statements) => sqlite.execAsync(statements),
  };
}
