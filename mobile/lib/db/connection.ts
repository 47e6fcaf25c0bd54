import { Semaphore } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { logAs } from '../feedback/errorLog';
import { migrate, storedVersion } from './migrations';
import { PAGE_BYTES } from './pageSize';
import { indexNextBatch } from './searchIndex';
import { mergeNextMonths } from './storedSums';

/** The little that is asked of SQLite, so that expo-sqlite and better-sqlite3 run the same queries. */
export interface SqlDriver {
  /** Runs one statement and returns its rows as arrays. Several reads may be under way at once. */
  query(statement: string, params: unknown[], onlyFirstRow?: boolean): Promise<unknown[][]>;
  script(statements: string): Promise<void>;
}

export type Db = SqliteRemoteDatabase;

export interface Connection {
  db: Db;
  /** A `Db` that skips its waiting statements once the signal fires, so that outdated reads hold nothing up. */
  until(signal: AbortSignal): Db;
  /** Inside, use only the `Db` that is passed: the outer one waits for the transaction to end. */
  transaction<T>(work: (tx: Db) => Promise<T>): Promise<T>;
  /** Indexes new rows for search, merges the stored sums, and empties the log. It also runs by itself, shortly after the last write. */
  tidy(): Promise<void>;
}

type Query = SqlDriver['query'];

function drizzleOver(read: Query, write: Query): Db {
  return drizzle(async (statement, params, method) => {
    const rows = await (method === 'run' ? write : read)(statement, params, method === 'get');
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
}

/** The log is emptied when the device is idle. This limit is high, so that it seldom holds up a first sync. */
const MOST_LOG_BYTES = 384 * 2 ** 20;

// The queue is the durable record of a write, so a commit here need not wait for the disk.
const SETTINGS = `
  pragma page_size = ${PAGE_BYTES}; pragma journal_mode = wal; pragma synchronous = normal;
  pragma wal_autocheckpoint = ${MOST_LOG_BYTES / PAGE_BYTES};
  pragma cache_size = -48000; pragma temp_store = memory; pragma secure_delete = fast;`;

const IDLE_MS = 2_000;

/** Reads go to SQLite's thread together, so that a screen waits for one trip there and not for one each. */
const MOST_READS_AT_ONCE = 12;

/** Parts of one screen often ask the same thing at the same moment, and can share the answer. */
function sharingAnswers(read: Query): Query {
  const running = new Map<string, ReturnType<Query>>();
  return (statement, params, onlyFirstRow) => {
    const key = JSON.stringify([onlyFirstRow, params]) + statement;
    const answer =
      running.get(key) ?? read(statement, params, onlyFirstRow).finally(() => running.delete(key));
    running.set(key, answer);
    return answer;
  };
}

export async function connect(driver: SqlDriver): Promise<Connection> {
  // Exclusive locking lets the browser's SQLite use the write-ahead log without shared memory.
  await driver.script('pragma locking_mode = exclusive');
  const version = await storedVersion(driver);
  await driver.script(SETTINGS);
  await migrate(driver, version);
  // One connection serves everything, so a write runs alone, or a read would see half of it.
  const turns = new Semaphore(MOST_READS_AT_ONCE);
  const alone = <T>(write: () => Promise<T>): Promise<T> => turns.runExclusive(write, MOST_READS_AT_ONCE);
  const read = sharingAnswers(driver.query);
  const tx = drizzleOver(driver.query, driver.query);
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
    for (const chore of [indexNextBatch, mergeNextMonths])
      while (await alone(() => atomically(chore))) if (writes !== writesBefore) return;
    // SQLite would read all of the log at the next start.
    await alone(() => driver.script('pragma wal_checkpoint(truncate)'));
  }
  function tidyWhenIdle(): void {
    clearTimeout(idle);
    // The rows are safe, and can be found, either way.
    idle = setTimeout(() => void tidy().catch(logAs('Tidy the database')), IDLE_MS);
  }
  tidyWhenIdle();
  const until = (signal?: AbortSignal): Db =>
    drizzleOver(
      (...query) =>
        turns.runExclusive(() =>
          signal?.aborted ? Promise.reject(new Error('No longer needed')) : read(...query),
        ),
      (...query) => alone(() => driver.query(...query)),
    );
  return {
    db: until(),
    until,
    tidy,
    transaction: (work) =>
      alone(() => {
        clearTimeout(idle);
        writes++;
        return atomically(work).finally(tidyWhenIdle);
      }),
  };
}
