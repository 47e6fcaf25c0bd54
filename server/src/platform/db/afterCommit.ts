import type { Db } from './database';

const waiting = new WeakMap<Db, (() => void)[]>();

/** Lets the database's transactions use `afterCommit`. */
export function withAfterCommit(db: Db): Db {
  const transaction = db.transaction.bind(db);
  db.transaction = async (work, config) => {
    const callbacks: (() => void)[] = [];
    const result = await transaction((tx) => {
      waiting.set(tx, callbacks);
      return work(tx);
    }, config);
    for (const callback of callbacks) callback();
    return result;
  };
  return db;
}

/** Never called if the transaction fails. Outside a transaction, it is called at once. */
export function afterCommit(tx: Db, callback: () => void): void {
  const callbacks = waiting.get(tx);
  if (callbacks) callbacks.push(callback);
  else callback();
}
