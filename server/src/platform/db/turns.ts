import { setImmediate } from 'node:timers/promises';
import type { Db } from './database';

/** The embedded database has one connection, so a transaction cannot wait for a lock. It throws this instead. */
export class WaitAndRetry extends Error {
  constructor(readonly until: Promise<unknown>) {
    super('The transaction has to wait');
  }
}

/** The longest that transactions follow one another before requests that have arrived meanwhile are let in. */
const TURN_MS = 50;

/**
 * The embedded database runs on this thread, so a job that makes one transaction after another would keep every
 * request waiting. This pauses between them. A transaction that throws `WaitAndRetry` rolls back, waits and runs again.
 */
export function takingTurns(db: Db): Db {
  const attempt = db.transaction.bind(db);
  db.transaction = async (work, config) => {
    const started = performance.now();
    try {
      return await attempt(work, config);
    } catch (error) {
      if (!(error instanceof WaitAndRetry)) throw error;
      await error.until;
      return await db.transaction(work, config);
    } finally {
      busyMs += performance.now() - started;
      if (busyMs > TURN_MS) await pause();
    }
  };
  let busyMs = 0;
  async function pause(): Promise<void> {
    busyMs = 0;
    // A new connection takes one turn of the event loop to be accepted, and another to be read.
    for (let turn = 0; turn < 3; turn++) await setImmediate();
  }
  return db;
}
