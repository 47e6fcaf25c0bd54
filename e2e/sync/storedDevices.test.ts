import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { RECORD_KINDS, fieldNames } from '@cashflow/core/model/allKinds';
import { operationSchema } from '@cashflow/core/sync/operations';
import { expect, onTestFinished, test } from 'vitest';
import { loadCurrentProgress } from '@/lib/db/budgetHistory';
import { openNodeDriver } from '@/lib/db/testing/nodeDriver';
import { findTransactions, sumMatching } from '@/lib/db/transactionQueries';
import { memoryStorage, openNodeDevice } from '@/lib/sync/testing/nodeDevice';
import { transactionsOn } from './devices';

const fixtures = fileURLToPath(new URL('fixtures', import.meta.url));

async function openStored(version: string) {
  const folder = mkdtempSync(join(tmpdir(), 'cashflow-device-'));
  const file = join(folder, 'device.db');
  writeFileSync(file, gunzipSync(readFileSync(join(fixtures, version, 'device.db.gz'))));
  const driver = openNodeDriver(file);
  onTestFinished(() => (driver.close(), rmSync(folder, { recursive: true })));
  const { user, storage } = JSON.parse(readFileSync(join(fixtures, version, 'storage.json'), 'utf8'));
  return openNodeDevice({ user, driver, storage: memoryStorage(new Map(Object.entries(storage))) });
}

test.each(readdirSync(fixtures))('the device database and queue of %s open whole', async (version) => {
  const device = await openStored(version);
  const { ledgers, currentLedger, queue } = device.store.getState();
  const [home, trip] = ['Home', 'Trip'].map((name) => ledgers.find((ledger) => ledger.name === name));
  const scope = device.scope(home.id);
  const [tag] = scope.book.rows.tag;

  expect(currentLedger).toMatchObject({ name: 'Trip', currency: 'JPY' });
  expect(await transactionsOn(device, trip.id)).toMatchObject([{ note: 'Ramen', amountMinor: 800 }]);
  expect(await transactionsOn(device, home.id)).toMatchObject([
    { note: 'Offline', date: '2025-03-19', amountMinor: 400 },
    { note: 'Café', date: '2025-03-03', amountMinor: 1300, tagIds: [tag.id] },
    { note: 'Pay', date: '2025-02-28', amountMinor: 250_000, type: 'income' },
  ]);
  expect(await sumMatching(scope, {})).toMatchObject({ incomeMinor: 250_000, expenseMinor: 1700 });
  expect(await findTransactions(scope, { search: 'cafe', tagId: tag.id }, { limit: 9 })).toHaveLength(1);
  expect(await loadCurrentProgress(scope, '2025-03-20')).toMatchObject([
    { period: { limitMinor: 10_000, spentMinor: 1700 } },
  ]);

  expect(queue.map(({ refusal }) => refusal?.status)).toEqual([404, undefined, undefined, undefined]);
  for (const { operation } of queue) expect(operationSchema.parse(operation)).toEqual(operation);
  // Taking the queued writes back needs the server's versions, which are stored beside them.
  for (const queued of queue) await device.discard(queued);
  expect(await sumMatching(scope, { type: 'expense' })).toMatchObject({ expenseMinor: 2249, count: 2 });
});

test.each(readdirSync(fixtures))('every row that %s stored has all of its fields', async (version) => {
  const device = await openStored(version);
  async function expectWhole() {
    const { user, ledgers } = device.store.getState();
    const rows = [['user', user], ...ledgers.map((ledger) => ['ledger', ledger])];
    for (const { id } of ledgers) {
      const { book } = device.scope(id);
      for (const kind of RECORD_KINDS) rows.push(...book.rows[kind].map((row) => [kind, row]));
      rows.push(...(await transactionsOn(device, id)).map((row) => ['transaction', row]));
    }
    for (const [kind, row] of rows)
      expect(fieldNames(kind).filter((field) => row[field] === undefined)).toEqual([]);
  }
  await expectWhole();
  // This brings out the shadows.
  for (const queued of device.store.getState().queue) await device.discard(queued);
  await expectWhole();
});
