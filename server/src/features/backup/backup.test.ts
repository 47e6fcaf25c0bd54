import { dayOfMonth, monthStart } from '@cashflow/core/calendar/dates';
import { PGlite } from '@electric-sql/pglite';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/pglite';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { brotliDecompressSync, gunzipSync, gzipSync } from 'node:zlib';
import { afterAll, describe, expect, test } from 'vitest';
import { shippedPath } from '../../paths';
import type { Db } from '../../platform/db/database';
import { clusterIn, openEmbedded } from '../../platform/db/embedded';
import { migrations, schemaVersion } from '../../platform/db/migrate';
import { TestUser } from '../../testing/client';
import { openEmptyInMemory } from '../../testing/databases';
import { dumpTables } from '../../testing/everyKind';
import { startTestServer, type TestServer } from '../../testing/server';
import { serverForFile } from '../../testing/serverForFile';
import { monthTotals } from '../transactions/totalsTables';
import { backUpBeforeUpgrade } from './automatic';
import { listTables } from './catalogue';
import { checkBackup, rowCountsOf } from './file';
import { restoreBackup } from './restore';
import { withSnapshot } from './snapshot';
import { HOUSEHOLD_TIME, seedHousehold } from './testing/household';
import { writeBackup } from './write';

const folder = mkdtempSync(join(tmpdir(), 'cashflow-backup-'));
afterAll(() => rmSync(folder, { recursive: true }));
const file = join(folder, 'all.backup');

// With TEST_DATABASE_URL the target is a real PostgreSQL, so these move data between the two databases.
const source = await serverForFile({ database: await openEmptyInMemory(), now: HOUSEHOLD_TIME });
const target = await serverForFile({ now: HOUSEHOLD_TIME });
const { owner, ledgerId } = await seedHousehold(source);
await owner.addTransactions(ledgerId, Array(1_000).fill({}));
await writeBackup(source.db, file);

const withoutEpochs = ({ last_restore, ...tables }: Awaited<ReturnType<typeof dumpTables>>) => ({
  ...tables,
  ledgers: tables.ledgers!.map(({ epoch, ...ledger }) => ledger),
});
const contentsOf = async (db: Db) => withoutEpochs(await dumpTables(db));

test('a backup holds every table, is private, and restores whole in both directions', async () => {
  expect(statSync(file).mode & 0o077).toBe(0);
  const original = await contentsOf(source.db);
  await restoreBackup(target.db, file, { replace: false });
  expect(await contentsOf(target.db)).toEqual(original);

  const again = join(folder, 'again.backup');
  await writeBackup(target.db, again);
  await restoreBackup(source.db, again, { replace: true });
  expect(await contentsOf(source.db)).toEqual(original);
});

test('after a restore a device keeps its session, starts its copy afresh, and can write', async () => {
  const device = new TestUser(target.url, owner.session);
  const lost = await device.addTransaction(ledgerId);
  const { cursor } = (await device.get('/ledgers')).ledgers[0];
  await expect(restoreBackup(target.db, file, { replace: false })).rejects.toThrow('--replace');
  await restoreBackup(target.db, file, { replace: true });

  // The ledger passes the device's sequence number again, so only the epoch can tell.
  await device.addTransaction(ledgerId);
  await device.addTransaction(ledgerId);
  expect(await device.get(`/ledgers/${ledgerId}/changes?since=${cursor}`)).toMatchObject({ reset: true });
  expect((await device.rows(ledgerId, 'transaction')).map(({ id }) => id)).not.toContain(lost.id);
  expect((await device.send('PUT', `/transactions/${lost.id}`, { ...lost, accountId: lost.id })).status).toBe(
    404,
  );
});

test("covers all of its own tables, and leaves another program's alone", async ({ onTestFinished }) => {
  const { run } = target.services.database;
  const own = await run(`select relname as name from pg_class
    where relnamespace = 'public'::regnamespace and relkind = 'r' and relpersistence = 'p' order by relname`);
  await run(`create table recipes as select 'soup' as name; alter table recipes enable row level security`);
  onTestFinished(async () => void (await run('drop table recipes')));

  expect(await listTables(target.db)).toMatchObject(own.rows);
  await restoreBackup(target.db, file, { replace: true });
  expect((await run('select name from recipes')).rows).toEqual([{ name: 'soup' }]);
});

test('a damaged, foreign or newer file changes nothing', async () => {
  const whole = readFileSync(file);
  const lines = gunzipSync(whole).toString().trimEnd().split('\n');
  const flipped = Buffer.from(whole);
  flipped[whole.length >> 1]! ^= 0x10;
  const cases: [Buffer | string, string][] = [
    [whole.subarray(0, -200), 'damaged'],
    [flipped, 'damaged'],
    [gzipSync(lines.slice(0, -1).join('\n')), 'damaged'],
    ['Date,Amount\n', 'not a Cashflow backup'],
    ['', 'not a Cashflow backup'],
    [gzipSync(lines.join('\n').replace(/"schemaVersion":/, '$&9')), 'newer version'],
  ];
  const before = await dumpTables(target.db);
  for (const [bytes, message] of cases) {
    writeFileSync(join(folder, 'bad'), bytes);
    await expect(restoreBackup(target.db, join(folder, 'bad'), { replace: true })).rejects.toThrow(message);
  }
  expect(await dumpTables(target.db)).toEqual(before);
});

test('the embedded database takes writes while a snapshot is read, and the snapshot has none of them', async () => {
  const note = 'written meanwhile';
  let text = '';
  await withSnapshot(source.db)(async (lines) => {
    for await (const line of lines) {
      if (!text) await owner.addTransaction(ledgerId, { note });
      text += line;
    }
  });
  expect(text).toContain('transactions\t[');
  expect(text).not.toContain(note);
});

test('a backup that cannot be written says so', async () => {
  for (const parent of [join(folder, 'missing'), file])
    await expect(writeBackup(source.db, join(parent, 'x'))).rejects.toThrow('No backup was made');
});

test('a backup replaces only an earlier backup, and never with nothing', async ({ onTestFinished }) => {
  const notes = join(folder, 'notes.txt');
  writeFileSync(notes, 'precious');
  await expect(writeBackup(source.db, notes)).rejects.toThrow('not a backup file');
  expect(readFileSync(notes, 'utf8')).toBe('precious');

  const counts = await writeBackup(source.db, file);
  const empty = await openEmptyInMemory();
  onTestFinished(empty.close);
  await expect(writeBackup(empty.db, file)).rejects.toThrow('the database has none');
  expect(rowCountsOf(await checkBackup(file))).toEqual(counts);
});

/** The last step of each migration is to record itself, and here that is made to fail. */
async function expectFailedUpgradeToChangeNothing(dataDir: string) {
  const journal = 'drizzle.__drizzle_migrations';
  const versionFile = join(dataDir, 'schema-version');
  writeFileSync(versionFile, '1');
  let tablesBefore;
  const upgrade = openEmbedded(dataDir, async (db) => {
    tablesBefore = await listTables(db);
    await db.execute(
      sql.raw(`alter table ${journal} add constraint jam check (created_at < ${schemaVersion()})`),
    );
  });
  await expect(upgrade).rejects.toThrow('the old version opens it');
  expect(readFileSync(versionFile, 'utf8')).toBe('1');
  const old = await PGlite.create(clusterIn(dataDir));
  expect(await listTables(drizzle(old) as never)).toEqual(tablesBefore);
  await old.exec(`alter table ${journal} drop constraint jam`);
  await old.close();
}

type FormerTotal = Record<'ledgerId' | 'grain' | 'period' | 'categoryId' | 'type', string> & {
  amountMinor: number;
};

/** 0.2.0 kept a row for each day and each month. */
async function expectSameTotals(db: Db, former: FormerTotal[]) {
  const stored = await db.select().from(monthTotals);
  for (const { grain, period, amountMinor, ...key } of former) {
    const { upToDay = Array(31).fill(0) } =
      stored.find(({ upToDay, ...own }) => isDeepStrictEqual(own, { ...key, month: monthStart(period) })) ??
      {};
    const day = dayOfMonth(period);
    expect(grain === 'month' ? upToDay[30] : upToDay[day - 1] - (upToDay[day - 2] ?? 0)).toBe(amountMinor);
  }
}

const fixtures = shippedPath('server/fixtures');

describe.each(readdirSync(fixtures).filter((name) => /^\d/.test(name)))(
  'what version %s stored',
  (version) => {
    const read = (name: string) => brotliDecompressSync(readFileSync(join(fixtures, version, `${name}.br`)));
    const expected = JSON.parse(read('expected.json').toString());

    async function expectWhole(server: TestServer) {
      const tables = await dumpTables(server.db);
      const { totals: formerTotals = [], ...kept } = withoutEpochs(expected.tables);
      await expectSameTotals(server.db, formerTotals as FormerTotal[]);
      for (const [name, rows] of Object.entries<object[]>(kept)) {
        expect(tables[name], name).toHaveLength(rows.length);
        expect(tables[name], name).toEqual(
          expect.arrayContaining(rows.map((row) => expect.objectContaining(row))),
        );
      }
      const user = new TestUser(server.url, expected.session);
      await user.addTransaction(expected.ledgerId);
      expect(await user.rows(expected.ledgerId, 'transaction')).toHaveLength(
        expected.tables.transactions.length + 1,
      );
    }

    test('in its database opens whole, and can be moved to another', async ({ onTestFinished }) => {
      const dataDir = mkdtempSync(join(folder, 'data-'));
      await (
        await PGlite.create(clusterIn(dataDir), { loadDataDir: new Blob([read('database.tar')]) })
      ).close();
      const backupDir = join(dataDir, 'backups');
      const backUp = backUpBeforeUpgrade({ ...target.services.settings, backupDir });
      const isEarlier =
        (await checkBackup(join(fixtures, version, 'all.backup'))).schemaVersion < schemaVersion();
      if (isEarlier) await expectFailedUpgradeToChangeNothing(dataDir);
      const database = await openEmbedded(dataDir, backUp);
      const server = await startTestServer({ database, now: HOUSEHOLD_TIME });
      onTestFinished(server.close);

      // A migration runs once, so an edit to a released one would never reach an installed database of either kind.
      const applied = await database.run('select hash from drizzle.__drizzle_migrations order by id');
      expect(applied.rows).toEqual(readMigrationFiles(migrations).map(({ hash }) => ({ hash })));
      if (isEarlier) {
        await restoreBackup(target.db, join(backupDir, readdirSync(backupDir)[0]!), { replace: true });
        await expectWhole(target);
      }

      const upgraded = join(dataDir, 'upgraded.backup');
      await writeBackup(server.db, upgraded);
      await expectWhole(server);
      await restoreBackup(target.db, upgraded, { replace: true });
      await expectWhole(target);
    });

    test('in its backup restores whole', async () => {
      await restoreBackup(target.db, join(fixtures, version, 'all.backup'), { replace: true });
      await expectWhole(target);
    });
  },
);
