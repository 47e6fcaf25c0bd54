// Stores this version's device database and queue, for storedDevices.test.ts: npm run fixture:device
import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';
import { change } from '@cashflow/core/sync/operations';
import { startTestServer } from '@cashflow/server/testing/server';
import { openNodeDriver } from '@/lib/db/testing/nodeDriver';
import { memoryStorage } from '@/lib/sync/testing/nodeDevice';
import { version } from '../../package.json';
import { addTransaction, editTransaction, syncedDevice } from './devices';

const folder = fileURLToPath(new URL(`fixtures/${version}/`, import.meta.url));
mkdirSync(folder, { recursive: true });
const file = `${folder}device.db`;

const server = await startTestServer({ now: '2025-03-20T12:00:00Z' });
const user = await server.signIn({ pro: true, email: 'ada@example.com' });
const home = await user.createLedger();
const trip = await user.createLedger({ name: 'Trip', currency: 'JPY' });
const categoryId = home.category('Groceries');
const tagId = randomUUID();
await user.write(change('tag', home.id, { id: tagId, name: 'party' }));
const [edited, deleted] = await user.addTransactions(home.id, [
  { date: '2025-03-03', amountMinor: 1250, note: 'Café', categoryId, tagIds: [tagId] },
  { date: '2025-03-02', amountMinor: 999 },
  { date: '2025-02-28', amountMinor: 250_000, type: 'income', note: 'Pay' },
]);
await user.addTransaction(trip.id, { date: '2025-03-05', amountMinor: 800, note: 'Ramen' });
await user.put(`/budgets/${randomUUID()}`, {
  ...{ ledgerId: home.id, categoryId },
  ...{ limitMinor: 10_000, period: 'monthly', anchorDate: '2025-02-01' },
});

const driver = openNodeDriver(file);
const storage = memoryStorage();
const device = await syncedDevice(user, { driver, storage, now: () => Date.parse('2025-03-20T13:00:00Z') });
await addTransaction(device, home.id, { note: 'Refused', categoryId: trip.category('Groceries') });
await device.sync();
device.network.online = false;
device.chooseLedger(trip.id);
await addTransaction(device, home.id, { date: '2025-03-19', amountMinor: 400, note: 'Offline', categoryId });
await editTransaction(device, home.id, { id: edited.id, amountMinor: 1300 });
await editTransaction(device, home.id, { id: deleted.id, deletedAt: '2025-03-20T13:00:00.000Z' });
await device.stop();
driver.close();
await server.close();

writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
rmSync(file);
const stored = { user: user.session.user, storage: Object.fromEntries(storage.values) };
writeFileSync(`${folder}storage.json`, `${JSON.stringify(stored, null, 2)}\n`);
