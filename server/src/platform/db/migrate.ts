import { sql } from 'drizzle-orm';
import { readMigrationFiles, type MigrationConfig } from 'drizzle-orm/migrator';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { shippedPath } from '../../paths';
import { SetupError } from '../errors';
import type { BeforeUpgrade, Db } from './database';
import { databaseFailureOf } from './failures';

export const migrations: MigrationConfig = { migrationsFolder: shippedPath('server/migrations') };

/** The time stamp of the newest migration that this program has. */
export function schemaVersion(): number {
  return Math.max(...readMigrationFiles(migrations).map(({ folderMillis }) => folderMillis));
}

/** The tables that the migrations make, from the snapshot that drizzle-kit writes with the newest one. */
export function migratedTables(): string[] {
  const folder = join(migrations.migrationsFolder, 'meta');
  const snapshots = readdirSync(folder).filter((name) => name.endsWith('_snapshot.json'));
  const newest = readFileSync(join(folder, snapshots.sort().at(-1) ?? ''), 'utf8');
  const { tables } = JSON.parse(newest) as { tables: Record<string, { name: string }> };
  return Object.values(tables).map(({ name }) => name);
}

export function refuseNewer(version: number, what: string): void {
  if (version > schemaVersion()) {
    throw new SetupError(
      `${what} is from a newer version of Cashflow, and was left as it is. Upgrade first.`,
    );
  }
}

/** The time stamp of the newest migration that the database has had. Zero for an empty one. */
export async function storedSchemaVersion(db: Db): Promise<number> {
  const journal = await db.execute(sql`select where to_regclass('drizzle.__drizzle_migrations') is not null`);
  if (journal.rows.length === 0) return 0;
  const { rows } = await db.execute<{ version: number | null }>(
    sql`select max(created_at) as version from drizzle.__drizzle_migrations`,
  );
  return Number(rows[0]?.version ?? 0);
}

/** `migrate` runs all that are due in one transaction, so a failure leaves what the old version still opens. */
export async function bringUpToDate(
  db: Db,
  migrate: () => Promise<void>,
  beforeUpgrade?: BeforeUpgrade,
): Promise<void> {
  const version = await storedSchemaVersion(db);
  refuseNewer(version, 'The database');
  if (version === schemaVersion()) return;
  if (version === 0) return migrate();
  await beforeUpgrade?.(db);
  await migrate().catch((error: unknown) => {
    const { message } = databaseFailureOf(error) ?? (error as Error);
    throw new SetupError(
      `The upgrade failed: ${message}. The data is as it was, and the old version opens it.`,
    );
  });
}
