import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { Server } from 'node:net';
import type { Settings } from '../settings';

interface RowsResult extends PgQueryResultHKT {
  type: Record<'rows', this['row'][]>;
}

/** The database, or a transaction on it. */
export type Db = PgDatabase<RowsResult>;

/** PostgreSQL, embedded or on a server, with its migrations applied. */
export interface Database {
  db: Db;
  embedded: boolean;
  /** Plain SQL. Without `values` it may hold several statements. */
  run: (text: string, values?: unknown[]) => Promise<{ rows: unknown[] }>;
  /** `onGap` is called after a spell in which notifications may have been missed. */
  listen: (byChannel: Record<string, (payload: string) => void>, onGap: () => void) => Promise<void>;
  /** For set-up that instances which start together must do one at a time. */
  inTurn: (work: () => Promise<void>) => Promise<void>;
  isReady: () => Promise<boolean>;
  /** Settles if the embedded database stops for good, as it does when its log cannot be written. */
  halted?: Promise<Error>;
  /** Where commands reach the process that holds an embedded database. */
  socket?: Server;
  close: () => Promise<void>;
}

/** Where the data is kept, as the operator is told. */
export const placeOfData = ({ databaseUrl, dataDir }: Settings): string =>
  databaseUrl ? 'PostgreSQL' : dataDir;

/** Called when a database of an earlier version is about to be migrated. */
export type BeforeUpgrade = (db: Db) => Promise<void>;

export async function openDatabase(
  { databaseUrl, dataDir }: Settings,
  beforeUpgrade: BeforeUpgrade,
): Promise<Database> {
  if (databaseUrl) return (await import('./postgres')).openPostgres(databaseUrl, beforeUpgrade);
  return (await import('./embedded')).openEmbedded(dataDir, beforeUpgrade);
}
