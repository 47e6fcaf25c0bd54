import type { Db } from './database';

/** The embedded database has one connection, so a transaction cannot wait for a lock. It throws this instead. */
export class WaitAndRetry extends Error {
  constructor(readonly until: Promise<unknown>) {
    super('The transaction has to wait');
  }
}

/** Makes a transaction that throws `WaitAndRetry` roll back, wait, and run again. */
export function retryingWaits(db: Db): Db {
  const attempt = db.transaction.bind(db);
  db.transaction = (work, config) =>
    attempt(work, config).catch(async (error: unknown) => {
      if (!(error instanceof WaitAndRetry)) throw error;
      await error.until;
      return db.transaction(work, config);
    });
  return db;
}
