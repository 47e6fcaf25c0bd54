import { change } from '@cashflow/core/sync/operations';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { NEWER_DATA_MESSAGE } from '@/lib/db/migrations';
import { openNodeDriver } from '@/lib/db/testing/nodeDriver';
import { transactionsWithIds, sumMatching } from '@/lib/db/transactionQueries';
import { memoryStorage, offlineUser, openNodeDevice } from './testing/nodeDevice';
import { openOfflineLedger } from './testing/offlineLedger';

test('bad input is refused with its reason, and changes nothing', async () => {
  const { device, ledgerId, add, scope } = await openOfflineLedger();
  await expect(add({}, { amountMinor: 0 })).rejects.toThrow('Enter an amount greater than 0');
  await expect(add({ amountMinor: 1e15 })).rejects.toThrow('That amount is too large');
  await expect(add({ date: '2025-02-30' })).rejects.toThrow('Enter a real date');
  await expect(
    device.write([change('transaction', ledgerId, { id: offlineUser().id, note: 'x' })]),
  ).rejects.toThrow('no longer in this ledger');
  await expect(
    device.write([change('tag', randomUUID(), { id: randomUUID(), name: 'trip' })]),
  ).rejects.toThrow('That ledger is no longer available');
  expect((await sumMatching(scope(), {})).count).toBe(0);
  expect(device.store.getState().queue).toHaveLength(1);
});

test('a form that is saved unchanged queues nothing', async () => {
  const { device, ledgerId } = await openOfflineLedger();
  const { queue } = device.store.getState();
  await device.write([change('ledger', ledgerId, { id: ledgerId })]);
  expect(device.store.getState().queue).toEqual(queue);
});

test('a large action survives a restart, in values that Android can read', async () => {
  const storage = memoryStorage();
  const { ledgerId, add } = await openOfflineLedger({ storage });
  const note = '🍕'.repeat(50);
  const ids = await add(...Array.from({ length: 2500 }, () => ({ note })));
  expect(storage.values.size).toBeGreaterThan(2);
  expect(Math.max(...[...storage.values.values()].map((value) => Buffer.byteLength(value)))).toBeLessThan(
    2_000_000,
  );

  // A new, empty database: the queue alone must bring the transactions back.
  const reopened = await openNodeDevice({ user: offlineUser(), storage });
  const transactions = await transactionsWithIds(reopened.scope(ledgerId), ids);
  expect(transactions.filter((transaction) => transaction.note === note)).toHaveLength(ids.length);
  expect(reopened.store.getState().unsyncedTransactionIds.size).toBe(ids.length);
});

test('discarding a queued edit restores what was there', async () => {
  const { device, ledgerId, add, scope } = await openOfflineLedger();
  const [id] = await add({ amountMinor: 500 });
  await device.write([change('transaction', ledgerId, { id, amountMinor: 900 })]);
  await device.discard(device.store.getState().queue.at(-1));
  expect(await sumMatching(scope(), {})).toMatchObject({ expenseMinor: 500, count: 1 });
});

describe('storage that is full', () => {
  test('under the queue, a save fails clearly and leaves nothing', async () => {
    const storage = memoryStorage();
    const { add, scope } = await openOfflineLedger({ storage });
    storage.multiSet = () => Promise.reject(new Error('QuotaExceededError'));
    await expect(add({})).rejects.toThrow('could not store the change');
    expect((await sumMatching(scope(), {})).count).toBe(0);
  });

  test('under SQLite, the same, and the next save works once there is room', async () => {
    const driver = openNodeDriver();
    const { device, ledgerId, add } = await openOfflineLedger({ driver });
    await driver.script('pragma max_page_count = 1');
    await expect(add(...Array.from({ length: 200 }, () => ({})))).rejects.toThrow(
      'could not store the change',
    );
    await driver.script('pragma max_page_count = 100000');
    await add({});
    expect((await sumMatching((await device.restart()).scope(ledgerId), {})).count).toBe(1);
  });
});

test('another user sees nothing of the last one, whose queue waits for them', async () => {
  const [driver, storage] = [openNodeDriver(), memoryStorage()];
  const { ledgerId, add } = await openOfflineLedger({ driver, storage });
  await add({});
  const other = await openNodeDevice({ user: { ...offlineUser(), id: ledgerId }, driver, storage });
  expect(other.store.getState()).toMatchObject({ ledgers: [], queue: [] });
  expect((await sumMatching(other.scope(ledgerId), {})).count).toBe(0);

  const back = await openNodeDevice({ user: offlineUser(), driver, storage });
  expect((await sumMatching(back.scope(ledgerId), {})).count).toBe(1);
});

test('a database or a queue from a newer version is refused, untouched', async () => {
  const driver = openNodeDriver();
  await driver.script('pragma user_version = 999');
  await expect(openNodeDevice({ user: offlineUser(), driver })).rejects.toThrow(NEWER_DATA_MESSAGE);
  expect(await driver.query('select name from sqlite_master', [])).toEqual([]);

  const storage = memoryStorage(new Map([[`queue/${offlineUser().id}/1`, '{"format":999}']]));
  await expect(openNodeDevice({ user: offlineUser(), storage })).rejects.toThrow(NEWER_DATA_MESSAGE);
  expect(storage.values.size).toBe(1);
});

test.each(['{"format":1,"operation":{"id"', '', 'null', '{"format":1,"operation":{"changes":[{"rows":7}]}}'])(
  'a damaged queue value (%j) is set aside and reported, and the rest still open',
  async (damage) => {
    const storage = memoryStorage();
    const { device, ledgerId, add } = await openOfflineLedger({ storage });
    await add({ amountMinor: 100 });
    await add({ amountMinor: 2000 });
    const prefix = `queue/${offlineUser().id}`;
    storage.values.set(`${prefix}/2`, damage).set(`${prefix}/3/refusal`, damage);

    const reopened = await device.restart();
    expect((await sumMatching(reopened.scope(ledgerId), {})).expenseMinor).toBe(2000);
    expect(reopened.store.getState()).toMatchObject({
      queue: [{}, { refusal: null }],
      notices: [{ type: 'damaged', count: 1 }],
    });
    expect(storage.values.get(`damaged/${prefix}/2`)).toBe(damage);
    await reopened.dismiss(reopened.store.getState().notices[0]);
    expect((await reopened.restart()).store.getState().notices).toEqual([]);
  },
);
