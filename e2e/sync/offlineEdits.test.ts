import { randomUUID } from 'node:crypto';
import { plusDays } from '@cashflow/core/calendar/dates';
import { newLedgerChanges } from '@cashflow/core/ledgers/newLedger';
import { change } from '@cashflow/core/sync/operations';
import { serverForFile } from '@cashflow/server/testing/serverForFile';
import { expect, test } from 'vitest';
import { StillSyncing } from '@/lib/db/scope';
import { openNodeDriver } from '@/lib/db/testing/nodeDriver';
import { sumMatching } from '@/lib/db/transactionQueries';
import {
  addTransaction,
  amountsOn,
  editTransaction,
  transactionsOn,
  newDevice,
  reconnect,
  syncedDevice,
} from './devices';

const server = await serverForFile();

async function twoDevices(clockOfA = Date.now) {
  const user = await server.signIn({ pro: true });
  const ledger = await user.createLedger();
  const { id } = await user.addTransaction(ledger.id, { amountMinor: 1000 });
  return { user, ledger, id, a: await syncedDevice(user, { now: clockOfA }), b: await syncedDevice(user) };
}

test.each(['a', 'b'])(
  'offline edits of different fields both survive when %s reconnects first',
  async (first) => {
    const { ledger, id, a, b } = await twoDevices();
    a.network.online = b.network.online = false;
    await editTransaction(a, ledger.id, { id, note: 'from A' });
    await editTransaction(b, ledger.id, { id, amountMinor: 2400 });
    await (first === 'a' ? reconnect(a, b) : reconnect(b, a));
    for (const device of [a, b])
      expect(await transactionsOn(device, ledger.id)).toMatchObject([{ note: 'from A', amountMinor: 2400 }]);
  },
);

test('an edit made after seeing one from a fast clock wins, and both queues drain', async () => {
  const { ledger, id, a, b } = await twoDevices(() => Date.now() + 3_600_000);
  await editTransaction(a, ledger.id, { id, note: 'from A' });
  await reconnect(a, b);
  await editTransaction(b, ledger.id, { id, note: 'from B' });
  await reconnect(b, a);
  for (const device of [a, b]) {
    expect(await transactionsOn(device, ledger.id)).toMatchObject([{ note: 'from B' }]);
    expect(device.store.getState().queue).toEqual([]);
  }
});

test('a slow clock can still edit what it has seen', async () => {
  const { ledger, id, a, b } = await twoDevices(() => Date.now() - 3_600_000);
  await editTransaction(a, ledger.id, { id, amountMinor: 700 });
  await reconnect(a, b);
  expect(await transactionsOn(b, ledger.id)).toMatchObject([{ amountMinor: 700 }]);
});

test('an offline transaction lands after its category was deleted and its tag was made twice', async () => {
  const { ledger, a, b } = await twoDevices();
  const [cafe, food, tagOnA, tagOnB] = [
    ledger.category('Eating out'),
    ledger.category('Groceries'),
    randomUUID(),
    randomUUID(),
  ];
  a.network.online = false;
  await a.write([change('tag', ledger.id, { id: tagOnA, name: 'trip' })]);
  const id = await addTransaction(a, ledger.id, { categoryId: cafe, tagIds: [tagOnA] });
  await b.write([
    change('tag', ledger.id, { id: tagOnB, name: 'Trip' }),
    change('category', ledger.id, { id: cafe, deletedAt: new Date().toISOString(), replacedById: food }),
  ]);
  await reconnect(b, a);
  expect((await transactionsOn(a, ledger.id)).find((transaction) => transaction.id === id)).toMatchObject({
    categoryId: food,
    tagIds: [tagOnB],
  });
  expect(a.scope(ledger.id).book.rows.tag).toHaveLength(1);
});

test('a queued amount keeps its meaning when the currency changes', async () => {
  const { user, ledger, a } = await twoDevices();
  a.network.online = false;
  await addTransaction(a, ledger.id, { amountMinor: 1250 });
  await addTransaction(a, ledger.id, { amountMinor: 300 });
  await user.put(`/ledgers/${ledger.id}`, { currency: 'JPY' });
  await reconnect(a);
  expect(a.store.getState().currentLedger.currency).toBe('JPY');
  expect((await sumMatching(a.scope(ledger.id), {})).expenseMinor).toBe(10 + 3);
  expect(a.store.getState().queue).toMatchObject([{ refusal: { message: expect.stringContaining('JPY') } }]);
});

test('a refused write is taken back, keeps its reason, blocks nothing and can be retried', async () => {
  const user = await server.signIn();
  const home = await user.createLedger();
  let device = await syncedDevice(user);
  device.network.online = false;
  const workId = randomUUID();
  await device.write(newLedgerChanges({ id: workId, name: 'Work', currency: 'EUR' }, randomUUID));
  await addTransaction(device, workId);
  await addTransaction(device, home.id);
  await reconnect(device);
  device = await device.restart();

  expect(device.store.getState().ledgers.map(({ name }) => name)).toEqual(['Home']);
  expect(device.store.getState().queue.map(({ refusal }) => refusal.status)).toEqual([402, 404]);
  expect(await user.rows(home.id, 'transaction')).toHaveLength(1);

  await server.makePro(user);
  for (const refused of device.store.getState().queue) await device.retry(refused);
  expect(device.store.getState().queue).toEqual([]);
  expect(await transactionsOn(device, workId)).toHaveLength(1);
});

test('losing access clears the ledger from the device, but not an unsent transaction', async () => {
  const { user, ledger } = await twoDevices();
  const device = await syncedDevice(await server.addMember(ledger.id, 'editor'));
  device.network.online = false;
  await addTransaction(device, ledger.id, { note: 'mine' });
  await server.endPro(user);
  await reconnect(device);
  expect(device.store.getState().ledgers).toEqual([]);
  expect(await transactionsOn(device, ledger.id)).toEqual([]);
  expect(device.store.getState().queue).toMatchObject([
    { operation: { changes: [{ rows: [{ note: 'mine' }] }] } },
  ]);
});

test('a revoked session is reported, and the queue is kept', async () => {
  const { user, ledger, a } = await twoDevices();
  await user.post('/auth/sign-out');
  await addTransaction(a, ledger.id);
  await a.sync();
  expect(a.network.sessionEnded).toBe('ended');
  expect(a.store.getState().queue).toMatchObject([{ refusal: null }]);
});

test('a first sync gives recent totals first, and no total for months still on their way', async () => {
  const user = await server.signIn();
  const ledger = await user.createLedger();
  await user.addTransactions(
    ledger.id,
    Array.from({ length: 1500 }, (_, n) => ({
      date: plusDays('2025-03-31', -Math.floor(n / 10)),
      amountMinor: 1,
    })),
  );
  let pagesLeft = 1;
  const device = await newDevice(user, {
    fetch: (url, init) =>
      String(url).includes('/changes') && pagesLeft-- <= 0
        ? Promise.reject(new TypeError('Lost'))
        : fetch(url, init),
  });
  await device.sync();
  expect((await sumMatching(device.scope(ledger.id), { from: '2025-03-01' })).expenseMinor).toBe(310);
  await expect(sumMatching(device.scope(ledger.id), {})).rejects.toThrow(StillSyncing);

  pagesLeft = Infinity;
  const reopened = await device.restart();
  await reopened.sync();
  expect((await sumMatching(reopened.scope(ledger.id), {})).expenseMinor).toBe(1500);
});

test('a sync asked for while a request is failing gets a try of its own', async () => {
  const user = await server.signIn();
  await user.createLedger();
  let requests = 0;
  let second: Promise<void>;
  const device = await newDevice(user, {
    fetch: (url, init) => {
      if (requests++ > 0) return fetch(url, init);
      second = device.sync();
      return Promise.reject(new TypeError('Offline'));
    },
  });
  await device.sync();
  await second;
  expect(device.store.getState()).toMatchObject({ ledgers: [{ name: 'Home' }], syncProblem: null });
});

test('a new device gets all of this month before it turns to other ledgers', async () => {
  const user = await server.signIn({ pro: true });
  const [busy, other] = [await user.createLedger(), await user.createLedger({ name: 'Other' })];
  await user.addTransactions(busy.id, Array(1100).fill({}));
  const pulled = [];
  const device = await newDevice(user, {
    fetch: (url, init) => (pulled.push(/ledgers\/(.+)\/changes/.exec(String(url))?.[1]), fetch(url, init)),
  });
  device.chooseLedger(busy.id);
  await device.sync();
  expect(pulled.filter(Boolean)).toEqual([busy.id, busy.id, other.id]);
});

test('a page that cannot be stored takes those that were fetched ahead with it, and leaves no gap', async () => {
  const user = await server.signIn({ pro: true });
  const [busy, other] = [await user.createLedger(), await user.createLedger({ name: 'Other' })];
  const dated = (_, n) => ({ date: plusDays('2025-03-31', -Math.floor(n / 10)), amountMinor: 1 });
  await user.addTransactions(busy.id, Array.from({ length: 1200 }, dated));
  await user.addTransactions(other.id, [{ amountMinor: 7 }]);
  const driver = openNodeDriver();
  let fetched = 0;
  let hasFailed = false;
  const device = await newDevice(user, {
    fetch: (url, init) =>
      fetch(url, init).finally(() => (fetched += Number(String(url).includes('/changes')))),
    driver: {
      ...driver,
      async query(text, params) {
        if (hasFailed || !text.startsWith('insert into transactions')) return driver.query(text, params);
        await expect.poll(() => fetched).toBe(3);
        hasFailed = true;
        throw new Error('SQLITE_FULL');
      },
    },
  });
  device.chooseLedger(busy.id);
  await device.sync();
  expect(device.store.getState().syncProblem.message).toContain('Free some space');
  expect(await transactionsOn(device, busy.id)).toEqual([]);

  await device.sync();
  expect((await sumMatching(device.scope(busy.id), {})).expenseMinor).toBe(1200);
  expect((await sumMatching(device.scope(other.id), {})).expenseMinor).toBe(7);
});

test('a save needs no pull after it, unless another device wrote in between', async () => {
  const user = await server.signIn();
  const ledger = await user.createLedger();
  let pulls = 0;
  const device = await syncedDevice(user, {
    fetch: (url, init) => ((pulls += Number(String(url).includes('/changes'))), fetch(url, init)),
  });
  pulls = 0;
  await addTransaction(device, ledger.id, { amountMinor: 1 });
  await device.sync();
  expect(pulls).toBe(0);

  await user.addTransactions(ledger.id, [{ amountMinor: 2 }]);
  await addTransaction(device, ledger.id, { amountMinor: 3 });
  await device.sync();
  expect(await amountsOn(device, ledger.id)).toEqual([1, 2, 3]);
});
