import type { Db } from '../platform/db/database';

/** What one database transaction has done to one ledger. */
export interface LedgerLog {
  epoch: string;
  /** The ledger's sequence number before and after. */
  fromSeq: number;
  toSeq: number;
  /** The rows that it stored. Null where they are not all known. */
  ids: Set<string> | null;
}

interface Write {
  tx: Db;
  ledger: { id: string; epoch: string; seq: number };
}

const logs = new WeakMap<Db, Map<string, LedgerLog>>();

/** From now on, the map that this returns follows the transaction's writes, by ledger. */
export function logWrites(tx: Db): ReadonlyMap<string, LedgerLog> {
  const byLedger = new Map<string, LedgerLog>();
  logs.set(tx, byLedger);
  return byLedger;
}

export function logLock({ tx, ledger: { id, epoch, seq } }: Write): void {
  const byLedger = logs.get(tx);
  const log = byLedger?.get(id) ?? { epoch, fromSeq: seq - 1, toSeq: seq - 1, ids: new Set() };
  byLedger?.set(id, { ...log, toSeq: seq, ids: log.toSeq === seq - 1 ? log.ids : null });
}

/** Without `rows`, the write has changed some that it cannot name. */
export function logRows({ tx, ledger }: Write, rows?: readonly { id: string }[]): void {
  const log = logs.get(tx)?.get(ledger.id);
  if (!log) return;
  if (!rows) log.ids = null;
  for (const { id } of rows ?? []) log.ids?.add(id);
}
