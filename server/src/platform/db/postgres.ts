import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';
import { SetupError } from '../errors';
import { withAfterCommit } from './afterCommit';
import type { BeforeUpgrade, Database, Db } from './database';
import { bringUpToDate, migrations } from './migrate';

pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

// A broken connection also fails the query that is using it, which is where it is reported.
const ignore = (): void => {};

export async function openPostgres(
  connectionString: string,
  beforeUpgrade?: BeforeUpgrade,
): Promise<Database> {
  const config = { connectionString, connectionTimeoutMillis: 10_000, keepAlive: true };
  await refusePooler(config);
  await withSetUpLock(config, (client) => prepare(client, beforeUpgrade));
  const pool = new pg.Pool({ ...config, max: 10 });
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const listeners = new Set<pg.Client>();

  const listen: Database['listen'] = async (byChannel, onGap) => {
    const client = new pg.Client(config).on('error', ignore);
    client.on('notification', ({ channel, payload }) => byChannel[channel]?.(payload ?? ''));
    await client.connect();
    for (const channel of Object.keys(byChannel)) await client.query(`listen ${channel}`);
    if (pool.ending) return client.end();
    listeners.add(client);
    client.once('end', async () => {
      listeners.delete(client);
      while (!pool.ending) {
        try {
          await listen(byChannel, onGap);
          return onGap();
        } catch {
          await delay(1000);
        }
      }
    });
  };

  return {
    db: withAfterCommit(drizzle(pool) as unknown as Db),
    embedded: false,
    run: (text, values) => pool.query(text, values),
    listen,
    inTurn: (work) => withSetUpLock(config, work),
    isReady: () => pool.query('select').then(Boolean, () => false),
    close: async () => {
      await Promise.all([pool.end(), ...[...listeners].map((client) => client.end())]);
    },
  };
}

/**
 * A pooler in transaction mode passes on no notifications, and keeps a lock after its holder has gone. The first
 * is the one that can be tried without harm.
 */
async function refusePooler(config: pg.ClientConfig): Promise<void> {
  const [listener, sender] = await Promise.all([connect(config), connect(config)]);
  try {
    const channel = `probe_${randomBytes(8).toString('hex')}`;
    await listener.query(`listen ${channel}`);
    const heard = once(listener, 'notification', { signal: AbortSignal.timeout(5_000) }).then(
      Boolean,
      () => false,
    );
    await sender.query(`notify ${channel}`);
    if (await heard) return;
    throw new SetupError(
      'DATABASE_URL leads to a pooler in transaction mode, which breaks live updates and the lock on upgrades. Connect directly, or in session mode.',
    );
  } finally {
    await Promise.all([listener.end(), sender.end()]);
  }
}

async function withSetUpLock(
  config: pg.ClientConfig,
  work: (client: pg.Client) => Promise<void>,
): Promise<void> {
  const client = await connect(config);
  try {
    const notice = setTimeout(
      () => console.error('Waiting for another instance to set up the database...'),
      5_000,
    );
    // The lock ends with the connection.
    await client
      .query(`select pg_advisory_lock(hashtext('cashflow set-up'))`)
      .finally(() => clearTimeout(notice));
    await work(client);
  } finally {
    await client.end();
  }
}

async function prepare(client: pg.Client, beforeUpgrade?: BeforeUpgrade): Promise<void> {
  const owns = await client.query(
    `select from pg_roles where rolname = 'pg_database_owner' and pg_has_role(oid, 'member')`,
  );
  if (owns.rowCount === 0) {
    throw new SetupError(
      'DATABASE_URL must name PostgreSQL 14 or later, and the user that owns the database.',
    );
  }
  await checkFormats(client);
  const db = drizzle(client);
  await bringUpToDate(db as unknown as Db, () => migrate(db, migrations), beforeUpgrade);
}

/** Otherwise the server would start, and fail later at a date or at a note in another script. */
async function checkFormats(client: pg.Client): Promise<void> {
  const settingOf = async (name: string): Promise<string> =>
    (await client.query<{ value: string }>('select current_setting($1) as value', [name])).rows[0]?.value ??
    '';
  const encoding = await settingOf('server_encoding');
  // SQL_ASCII keeps whatever bytes it is given.
  if (!['UTF8', 'SQL_ASCII'].includes(encoding)) {
    throw new SetupError(`The database in DATABASE_URL is encoded as ${encoding}. Create one in UTF8.`);
  }
  if (!(await settingOf('DateStyle')).startsWith('ISO')) {
    throw new SetupError(
      `The database in DATABASE_URL must write ISO dates. Run: ALTER DATABASE "${client.database}" SET DateStyle = ISO`,
    );
  }
}

async function connect(config: pg.ClientConfig): Promise<pg.Client> {
  try {
    const client = new pg.Client(config).on('error', ignore);
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(`Cannot reach the database in DATABASE_URL: ${message || code}.`);
  }
}
