import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { logAs } from '../feedback/errorLog';
import { migrate, storedVersion } from './migrations';
import { indexNextBatch } from './searchIndex';
import { createTaskLine } from './taskLine';

/** The little that is asked of SQLite, so that expo-sqlite and better-sqlite3 run the same queries. */
export interface SqlDriver {
  /** Runs one statement and returns its rows as arrays. */
  query(statement: string, params: unknown[]): Promise<unknown[][]>;
  script(statements: string): Promise<void>;
}

export type Db = SqliteRemoteDatabase;

export interface Connection {
  db: Db;
  /** A `Db` that skips its waiting statements once the signal fires, so that outdated reads hold nothing up. */
  until(signal: AbortSignal): Db;
  /** Inside, use only the `Db` that is passed: the outer one waits for the transaction to end. */
  transaction<T>(work: (tx: Db) => Promise<T>): Promise<T>;
  /** Indexes new rows for search, and empties the log. It also runs by itself, shortly after the last write. */
  tidy(): Promise<void>;
}

function drizzleOver(query: SqlDriver['query']): Db {
  return drizzle(async (statement, params, method) => {
    const rows = await query(statement, params);
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
}

// The queue is the durable record of a write, so a commit here need not wait for the disk.
const SETTINGS = `
  pragma page_size = 16384; pragma journal_mode = wal; pragma synchronous = normal; pragma wal_autocheckpoint = 8000;
  pragma cache_size = -48000; pragma temp_store = memory; pragma secure_delete = fast;`;

const IDLE_MS = 2_000;

export async function connect(driver: SqlDriver): Promise<Connection> {
  // Exclusive locking lets the browser's SQLite use the write-ahead log without shared memory.
  await driver.script('pragma locking_mode = exclusive');
  const version = await storedVersion(driver);
  await driver.script(SETTINGS);
  await migrate(driver, version);
  // One connection serves everything, so a read must not slip into another caller's transaction.
  const inTurn = createTaskLine();
  const tx = drizzleOver(driver.query);
  async function atomically<T>(work: (tx: Db) => Promise<T>): Promise<T> {
    await driver.script('begin');
    try {
      const result = await work(tx);
      await driver.script('commit');
      return result;
    } catch (error) {
      // On a full disk SQLite has already rolled back, and says so with a second error.
      await driver.script('rollback').catch(() => undefined);
      throw error;
    }
  }

  let idle: ReturnType<typeof setTimeout> | undefined;
  let writes = 0;
  async function tidy(): Promise<void> {
    const writesBefore = writes;
    // Each batch is a turn of its own, so that reads get in between. A write ends the tidying until the next rest.
    while (await inTurn(() => atomically(indexNextBatch))) if (writes !== writesBefore) return;
    // SQLite would read all of the log at the next start.
    await inTurn(() => driver.script('pragma wal_checkpoint(truncate)'));
  }
  function tidyWhenIdle(): void {
    clearTimeout(idle);
    // The rows are safe, and can be found, either way.
    idle = setTimeout(() => void tidy().catch(logAs('Tidy the database')), IDLE_MS);
  }
  tidyWhenIdle();
  const until = (signal?: AbortSignal): Db =>
    drizzleOver((statement, params) =>
      inTurn(() =>
        signal?.aborted ? Promise.reject(new Error('No longer needed')) : driver.query(statement, params),
      ),
    );
  return {
    db: until(),
    until,
    tidy,
    transaction: (work) =>
      inTurn(() => {
        clearTimeout(idle);
        writes++;
        return atomically(work).finally(tidyWhenIdle);
      }),
  };
}
