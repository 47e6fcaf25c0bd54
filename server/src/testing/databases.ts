import { readMigrationFiles } from 'drizzle-orm/migrator';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import pg from 'pg';
import { features } from '../features/all';
import { shippedPath } from '../paths';
import type { Database } from '../platform/db/database';
import { openInMemory } from '../platform/db/embedded';
import { migrations } from '../platform/db/migrate';
import { openPostgres } from '../platform/db/postgres';
import { readSettings } from '../platform/settings';
import { startServer } from '../server';

/** A PostgreSQL server on which tests may create databases. Without one they run on PGlite in memory. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

async function onPostgres(statement: string) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onPostgres(`create database ${name}`);
  const url = Object.assign(new URL(postgresUrl ?? ''), { pathname: name }).href;
  // Not `with (force)`, which is refused while autovacuum, a process of no role, is in the database.
  async function drop() {
    await onPostgres(`select pg_terminate_backend(pid, 60000) from pg_stat_activity
      where datname = '${name}' and usename = current_user`);
    await onPostgres(`drop database ${name}`);
  }
  return { url, drop };
}

export const openEmptyInMemory = async () => openInMemory(await preparedSnapshot());

export async function openTestDatabase(): Promise<Database> {
  if (!postgresUrl) return openEmptyInMemory();
  const { url, drop } = await createPostgresDatabase();
  const database = await openPostgres(url);
  return { ...database, close: () => database.close().then(drop) };
}

/** An empty database with its tables and job queues, built once for each schema. */
async function preparedSnapshot() {
  const jobNames = features.flatMap(({ jobs = [] }) => jobs.map(({ name }) => name));
  const key = createHash('sha256').update(JSON.stringify([readMigrationFiles(migrations), jobNames]));
  const file = shippedPath(`node_modules/.cache/cashflow/database-${key.digest('hex').slice(0, 16)}.tar`);
  if (!existsSync(file)) {
    const database = await openInMemory();
    const server = await startServer(readSettings({ PORT: '0' }), { database, workers: false });
    const draft = `${file}.${randomUUID()}`;
    await mkdir(dirname(file), { recursive: true });
    await writeFile(draft, Buffer.from(await (await database.snapshot()).arrayBuffer()));
    await rename(draft, file);
    await server.close();
  }
  return new Blob([await readFile(file)]);
}
