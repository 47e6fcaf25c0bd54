import type { Db } from '../platform/db/database';

/** What one database transaction has done to one ledger. */
export interface LedgerLog {
  epoch: string;
  /** The ledger's sequence number before and after. */
  fromSeq: number;
  toSeq: number;
  /** The rows that it stored, as they now are, by id. Null where they are not all known. */
  rows: Map<string, object> | null;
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
  const log = byLedger?.get(id) ?? { epoch, fromSeq: seq - 1, toSeq: seq - 1, rows: new Map() };
  byLedger?.set(id, { ...log, toSeq: seq, rows: log.toSeq === seq - 1 ? log.rows : null });
}

/** Without `rows`, the write has changed some that it cannot name. */
export function logRows({ tx, ledger }: Write, rows?: readonly { id: string }[]): void {
  const log = logs.get(tx)?.get(ledger.id);
  if (!log) return;
  if (!rows) log.rows = null;
  for (const row of rows ?? []) log.rows?.set(row.id, row);
}
