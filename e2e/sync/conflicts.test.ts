import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@cashflow/core/calendar/dates';
import { retagTransactions } from '@cashflow/core/ledgers/transactionEdits';
import { change } from '@cashflow/core/sync/operations';
import { serverForFile } from '@cashflow/server/testing/serverForFile';
import { describe, expect, test } from 'vitest';
import { recentlyDeleted } from '@/lib/db/recoveryQueries';
import { deleteAccountOnServer } from '@/lib/session/deleteAccount';
import { saveElsewhere, strandedIn, takeWayBack } from '@/lib/sync/rehome';
import { transactionChanges, valuesOf } from '@/lib/transactions/transactionDraft';
import {
  addTransaction,
  amountsOn,
  editTransaction,
  liveOnServer,
  newDevice,
  planMoveOn,
  reconnect,
  syncedDevice,
  transactionsOn,
} from './devices';

const server = await serverForFile();
const now = () => new Date().toISOString();
const noticesOn = (device) => device.store.getState().notices;

/** Two devices that have just gone offline, and three ledgers. Home has one transaction, tagged "old". */
async function twoDevices() {
  const user = await server.signIn({ pro: true });
  const [home, work, trip] = [
    await user.createLedger(),
    await user.createLedger({ name: 'Work' }),
    await user.createLedger({ name: 'Trip' }),
  ];
  const old = randomUUID();
  await user.write(change('tag', home.id, { id: old, name: 'old' }));
  const { id } = await user.addTransaction(home.id, { note: 'Lunch', tagIds: [old] });
  // Steps of the clock keep two edits from sharing a millisecond.
  let steps = 0;
  const options = { now: () => Date.now() + ++steps };
  const [a, b] = [await syncedDevice(user, options), await syncedDevice(user, options)];
  a.network.online = b.network.online = false;
  const places = async () =>
    Promise.all([home, work, trip].map(async (ledger) => (await liveOnServer(user, ledger.id)).length));
  return { user, home, work, trip, id, old, a, b, places };
}

async function tagsOn(device, ledgerId) {
  const [{ tagIds }] = await transactionsOn(device, ledgerId);
  return tagIds.map((id) => device.scope(ledgerId).book.tagsById.get(id).name).sort();
}

/** Opens the form, and gives the function that saves it with these tags. */
async function openForm(device, ledgerId) {
  const [transaction] = await transactionsOn(device, ledgerId);
  const before = valuesOf(transaction, device.scope(ledgerId).book);
  const target = () => ({ ...device.scope(ledgerId), id: transaction.id, newId: randomUUID, before });
  return (...tags) => device.write(transactionChanges({ ...before, tags }, target()));
}

describe.each(['a', 'b'])('when %s reconnects first', (first) => {
  const meet = (a, b) => (first === 'a' ? reconnect(a, b) : reconnect(b, a));

  test('tags that each added stay, and those that either removed go', async () => {
    const { home, old, a, b } = await twoDevices();
    await (
      await openForm(a, home.id)
    )('old', 'work', 'both');
    await (
      await openForm(a, home.id)
    )('old', 'work');
    await (
      await openForm(b, home.id)
    )('old', 'trip');
    await b.write(
      retagTransactions(home.id, await transactionsOn(b, home.id), { add: [], remove: [old] }).changes,
    );
    await b.write([change('tag', home.id, { id: randomUUID(), name: 'Both' })]);
    await meet(a, b);
    for (const device of [a, b]) expect(await tagsOn(device, home.id)).toEqual(['trip', 'work']);
  });

  test.each(['before', 'after'])(
    'an edit made %s a deletion is reported to its author, who can restore it',
    async (when) => {
      const { user, home, id, a, b } = await twoDevices();
      const steps = [
        () => editTransaction(a, home.id, { id, amountMinor: 2400 }),
        () => editTransaction(b, home.id, { id, deletedAt: now() }),
      ];
      for (const step of when === 'before' ? steps : steps.reverse()) await step();
      await meet(a, b);
      expect(noticesOn(b)).toEqual([]);
      const reopened = await a.restart();
      expect(noticesOn(reopened)).toMatchObject([
        { type: 'deleted', rows: [{ note: 'Lunch', amountMinor: 2400 }] },
      ]);

      await takeWayBack(reopened, noticesOn(reopened)[0], randomUUID);
      await reopened.sync();
      expect(await liveOnServer(user, home.id)).toMatchObject([{ id, amountMinor: 2400 }]);
      expect(noticesOn(reopened)).toEqual([]);
    },
  );

  test('an edit that a move missed is reported, and can be applied where it went', async () => {
    const { home, work, id, a, b, places } = await twoDevices();
    await editTransaction(a, home.id, { id, note: 'Dinner', categoryId: home.category('Eating out') });
    await b.write((await planMoveOn(b, id, home.id, work.id)).changes);
    await meet(a, b);
    expect(noticesOn(a)).toMatchObject([{ type: 'moved' }]);
    await takeWayBack(a, noticesOn(a)[0], randomUUID);
    await reconnect(a, b);
    expect(await transactionsOn(b, work.id)).toMatchObject([
      { note: 'Dinner', categoryId: work.category('Eating out') },
    ]);
    expect(await places()).toEqual([0, 1, 0]);
  });

  test('a transaction that was moved to two ledgers ends in one, and the other device is told', async () => {
    const { home, work, trip, id, a, b, places } = await twoDevices();
    await a.write((await planMoveOn(a, id, home.id, work.id)).changes);
    await b.write((await planMoveOn(b, id, home.id, trip.id)).changes);
    await meet(a, b);
    expect(await places()).toEqual(first === 'a' ? [0, 1, 0] : [0, 0, 1]);
    const second = first === 'a' ? b : a;
    expect(second.store.getState().queue).toMatchObject([
      { refusal: { message: expect.stringContaining('moved') } },
    ]);
    expect([...(await amountsOn(second, work.id)), ...(await amountsOn(second, trip.id))]).toEqual([1000]);
  });

  test('a transaction that is moved on one device and brought back on the other ends in one place', async () => {
    const { home, work, id, a, b, places } = await twoDevices();
    await a.write((await planMoveOn(a, id, home.id, work.id)).changes);
    await editTransaction(b, home.id, { id, deletedAt: now() });
    await editTransaction(b, home.id, { id, deletedAt: null });
    await meet(a, b);
    expect(await places()).toEqual([0, 1, 0]);
  });
});

test('neither an open form nor a script brings back a transaction that lives in another ledger', async () => {
  const { user, home, work, id, a, places } = await twoDevices();
  await user.write(...(await planMoveOn(a, id, home.id, work.id)).changes);
  await reconnect(a);
  await expect(editTransaction(a, home.id, { id, deletedAt: null })).rejects.toThrow(
    'moved to another ledger',
  );
  expect((await user.send('PUT', `/transactions/${id}`, { deletedAt: null })).status).toBe(409);
  expect(await places()).toEqual([0, 1, 0]);
});

test('a deleted copy cannot be restored once its original has been moved elsewhere', async () => {
  const { user, home, work, trip, id, a, b, places } = await twoDevices();
  await user.write(...(await planMoveOn(a, id, home.id, work.id)).changes);
  const [copy] = await liveOnServer(user, work.id);
  await user.delete(`/transactions/${copy.id}`);
  await user.write(...(await planMoveOn(b, id, home.id, trip.id)).changes);
  expect((await user.send('PUT', `/transactions/${copy.id}`, { deletedAt: null })).status).toBe(409);
  expect(await places()).toEqual([0, 0, 1]);
});

test('a tag that arrives while a form is open survives its save', async () => {
  const { home, a, b } = await twoDevices();
  const save = await openForm(a, home.id);
  await (
    await openForm(b, home.id)
  )('old', 'trip');
  await reconnect(b, a);
  await save('old', 'work');
  await reconnect(a, b);
  expect(await tagsOn(b, home.id)).toEqual(['old', 'trip', 'work']);
});

test('a deletion made after seeing the edit is reported to no one', async () => {
  const { home, id, a, b } = await twoDevices();
  await editTransaction(a, home.id, { id, note: 'Dinner' });
  await reconnect(a, b);
  await editTransaction(b, home.id, { id, deletedAt: now() });
  await reconnect(b, a);
  expect([...noticesOn(a), ...noticesOn(b)]).toEqual([]);
});

test('an edit of any other kind of row that was deleted meanwhile is reported too', async () => {
  const { user, home, a } = await twoDevices();
  const id = home.category('Fuel');
  await a.write([change('category', home.id, { id, name: 'Petrol' })]);
  await user.delete(`/categories/${id}`);
  await reconnect(a);
  await takeWayBack(a, noticesOn(a)[0], randomUUID);
  await a.sync();
  expect((await user.get(`/ledgers/${home.id}/categories`)).categories).toContainEqual(
    expect.objectContaining({ name: 'Petrol' }),
  );
});

test.each(['categoryId', 'parts'])(
  'a category that is deleted under an offline %s is reported, and can be brought back',
  async (field) => {
    const { user, home, a } = await twoDevices();
    const categoryId = home.category('Fuel');
    const filing = { [field]: field === 'parts' ? [{ categoryId, amountMinor: 40 }] : categoryId };
    await addTransaction(a, home.id, filing);
    await user.delete(`/categories/${categoryId}`);
    await reconnect(a);
    expect(noticesOn(a)).toMatchObject([{ type: 'categoryDeleted', rows: [{ amountMinor: 100 }] }]);
    await takeWayBack(a, noticesOn(a)[0], randomUUID);
    await a.sync();
    expect(await liveOnServer(user, home.id)).toMatchObject([filing, {}]);
  },
);

test('recently deleted lists what people deleted on any device, and nothing that was moved', async () => {
  const { user, home, work, id, a } = await twoDevices();
  const [first, second, undone] = await user.addTransactions(home.id, [
    { note: 'First' },
    { note: 'Second' },
    {},
  ]);
  await user.delete(`/transactions/${first.id}`);
  await reconnect(a);
  await editTransaction(a, home.id, { id: second.id, deletedAt: now() });
  await a.write((await planMoveOn(a, id, home.id, work.id)).changes);
  const { changes, undo } = await planMoveOn(a, undone.id, home.id, work.id);
  for (const step of [changes, undo]) await a.write(step);
  await a.sync();

  expect(await recentlyDeleted(a.scope(home.id), Date.now())).toMatchObject([
    { note: 'Second' },
    { note: 'First' },
  ]);
  expect(await recentlyDeleted(a.scope(work.id), Date.now())).toEqual([]);
  expect(await recentlyDeleted(a.scope(home.id), Date.now() + 31 * DAY_MS)).toEqual([]);
  const guest = await syncedDevice(await server.addMember(home.id, 'editor'));
  expect(await recentlyDeleted(guest.scope(home.id), Date.now())).toEqual([]);
});

test('what the owner and a member entered during a lapse is sent on renewal', async () => {
  const { user, work, a } = await twoDevices();
  const member = await syncedDevice(await server.addMember(work.id, 'editor'));
  await server.endPro(user);
  await addTransaction(a, work.id, { amountMinor: 1100 });
  await addTransaction(member, work.id, { amountMinor: 2200 });
  await reconnect(a, member);
  expect([a, member].map((device) => device.store.getState().queue[0].refusal.status)).toEqual([402, 404]);

  await server.makePro(user);
  await reconnect(a, member);
  expect(await amountsOn(member, work.id)).toEqual([1100, 2200]);
  expect([a, member].flatMap((device) => device.store.getState().queue)).toEqual([]);
});

test('a transaction whose ledger is gone can be saved to another, with its later edits, category and tags', async () => {
  const { user, work, trip, a } = await twoDevices();
  const id = await addTransaction(a, trip.id, { categoryId: trip.category('Fuel') });
  await (
    await openForm(a, trip.id)
  )('car');
  await editTransaction(a, trip.id, { id, amountMinor: 4000 });
  await user.delete(`/ledgers/${trip.id}`);
  await reconnect(a);
  const device = await a.restart();
  const { queue } = device.store.getState();
  expect(strandedIn(queue.at(-1), queue)).toBeUndefined();

  await saveElsewhere(device, strandedIn(queue[0], queue), work, randomUUID);
  await device.sync();
  expect(await liveOnServer(user, work.id)).toMatchObject([
    { amountMinor: 4000, categoryId: work.category('Fuel') },
  ]);
  expect(await tagsOn(device, work.id)).toEqual(['car']);
  expect(device.store.getState().queue).toEqual([]);
});

test('another device learns that the account was deleted, even if it had been signed out first', async () => {
  const user = await server.signIn();
  const [live, signedOut] = [
    await server.signIn({ email: user.email }),
    await server.signIn({ email: user.email }),
  ];
  await signedOut.post('/auth/sign-out');
  await user.post('/account/deletion', { confirm: 'delete my account' });
  for (const session of [live, signedOut])
    expect((await syncedDevice(session)).network.sessionEnded).toBe('accountDeleted');
});

test('deleting an account succeeds when its reply is lost, and fails when its request is', async () => {
  const user = await server.signIn();
  const losing = (what) =>
    newDevice(user, {
      async fetch(url, init) {
        if (init.method !== 'POST' && what !== 'everything') return fetch(url, init);
        if (what === 'reply') await (await fetch(url, init)).text();
        throw new TypeError('Lost');
      },
    });
  await expect(deleteAccountOnServer((await losing('everything')).api)).rejects.toThrow('may or may not');
  await expect(deleteAccountOnServer((await losing('request')).api)).rejects.toThrow('needs a connection');
  await deleteAccountOnServer((await losing('reply')).api);
  expect((await user.send('GET', '/ledgers')).status).toBe(401);
});
