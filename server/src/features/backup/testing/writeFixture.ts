// Stores what this version writes, for every later version's tests to open: npm run fixture
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';
import manifest from '../../../../../package.json' with { type: 'json' };
import { shippedPath } from '../../../paths';
import { openEmptyInMemory } from '../../../testing/databases';
import { dumpTables } from '../../../testing/everyKind';
import { startTestServer } from '../../../testing/server';
import { writeBackup } from '../write';
import { HOUSEHOLD_TIME, seedHousehold } from './household';

const folder = shippedPath(`server/fixtures/${manifest.version}`);
mkdirSync(folder, { recursive: true });
const params = { [constants.BROTLI_PARAM_QUALITY]: 11, [constants.BROTLI_PARAM_LGWIN]: 24 };
const store = (name: string, bytes: string | ArrayBuffer) =>
  writeFileSync(join(folder, `${name}.br`), brotliCompressSync(bytes, { params }));

const database = await openEmptyInMemory();
const server = await startTestServer({ database, now: HOUSEHOLD_TIME });
const { owner, ledgerId } = await seedHousehold(server);

store(
  'expected.json',
  JSON.stringify({ session: owner.session, ledgerId, tables: await dumpTables(server.db) }),
);
// Drops the log of the database's creation, which would be most of the file.
for (const step of ['set wal_recycle = off', 'select pg_switch_wal()', 'checkpoint'])
  await database.run(step);
store('database.tar', await (await database.snapshot()).arrayBuffer());
await writeBackup(server.db, join(folder, 'all.backup'));
await server.close();
console.log(`Wrote ${folder}`);
