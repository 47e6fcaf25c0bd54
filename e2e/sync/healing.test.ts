import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { newLedgerChanges } from '@cashflow/core/ledgers/newLedger';
import { LEDGER_KINDS } from '@cashflow/core/model/allKinds';
import { change } from '@cashflow/core/sync/operations';
import { restoreBackup } from '@cashflow/server/features/backup/restore';
import { writeBackup } from '@cashflow/server/features/backup/write';
import { connectSandbox } from '@cashflow/server/features/banks/testing/linkPage';
import { seedEveryKind } from '@cashflow/server/testing/everyKind';
import { serverForFile } from '@cashflow/server/testing/serverForFile';
import { expect, test } from 'vitest';
import {
  addTransaction,
  amountsOn,
  editTransaction,
  liveOnServer,
  planMoveOn,
  reconnect,
  syncedDevice,
  transactionsOn,
} from './devices';

const server = await serverForFile();
const now = () => new Date().toISOString();

/** Takes a backup, and gives the function that restores it. */
async function backUp() {
  const file = join(server.services.settings.dataDir, `${randomUUID()}.backup`);
  await writeBackup(server.db, file);
  return (options = {}) => restoreBackup(server.db, file, { replace: true, ...options });
}

async function household() {
  const user = await server.signIn({ pro: true });
  const ledger = await user.createLedger();
  const old = await user.addTransaction(ledger.id, { amountMinor: 500 });
  return { user, ledger, old, a: await syncedDevice(user), b: await syncedDevice(user) };
}

const amountsOf = async (user, ledgerId) =>
  (await liveOnServer(user, ledgerId)).map(({ amountMinor }) => amountMinor);

test('what two devices synced after the backup comes back, and each says what it put back', async () => {
  const { user, ledger, a, b } = await household();
  const restore = await backUp();
  await addTransaction(a, ledger.id, { amountMinor: 1100 });
  await a.sync();
  a.network.online = false;
  await addTransaction(b, ledger.id, { amountMinor: 2200 });
  await b.sync();
  await restore();
  await reconnect(a, b);

  expect(await amountsOf(user, ledger.id)).toEqual([500, 1100, 2200]);
  for (const device of [a, b]) {
    expect(await amountsOn(device, ledger.id)).toEqual([500, 1100, 2200]);
    expect((await device.restart()).store.getState()).toMatchObject({
      notices: [{ type: 'putBack', transactions: 1, others: 0 }],
      queue: [],
      syncProblem: null,
    });
  }
});

test('a restore made in order to undo stays undone, but for unsent changes, and the next one heals', async () => {
  const { user, ledger, a, b } = await household();
  const restore = await backUp();
  await addTransaction(a, ledger.id, { amountMinor: 1100 });
  await reconnect(a, b);
  a.network.online = false;
  await addTransaction(a, ledger.id, { amountMinor: 2200 });
  await restore({ undo: true });
  await reconnect(a);
  expect(await amountsOn(a, ledger.id)).toEqual([500, 2200]);
  expect(a.store.getState().notices).toEqual([]);

  // The other device slept through both restores, and still holds what was undone.
  await restore();
  await reconnect(b, a);
  expect(await amountsOf(user, ledger.id)).toEqual([500, 2200]);
});

test('a ledger made after the backup comes back with every kind of row, although its Pro was lost too', async () => {
  const user = await server.signIn();
  await user.createLedger();
  const restore = await backUp();
  await server.makePro(user);
  const { ledger } = await seedEveryKind(server, user, 'cottage');
  await user.write(change('user', null, { id: user.id, displayName: 'Sam' }));
  const device = await syncedDevice(user);
  async function contents() {
    const all = {};
    // A bank link cannot come back without its credentials, and its accounts lose it and their balance.
    for (const kind of LEDGER_KINDS.filter((kind) => kind !== 'connection')) {
      const rows = await user.rows(ledger.id, kind);
      all[kind] = rows
        .map(({ connectionId, balanceMinor, ...row }) => row)
        .sort((a, b) => a.id.localeCompare(b.id));
    }
    return all;
  }
  const before = await contents();
  await restore();
  await device.sync();

  expect(await contents()).toEqual(before);
  expect(await user.get('/ledgers')).toMatchObject({
    user: { displayName: 'Sam' },
    ledgers: [{ name: 'Home' }, { name: 'cottage', locked: true }],
  });
});

test('edits, deletions, moves and their undoing come back, and a stale device takes none of them away', async () => {
  const { user, ledger, old, a, b: stale } = await household();
  const work = await user.createLedger({ name: 'Work' });
  const fuel = ledger.category('Fuel');
  const [deleted, moved, returned, refiled] = await user.addTransactions(ledger.id, [
    { amountMinor: 1 },
    { amountMinor: 2 },
    { amountMinor: 3 },
    { amountMinor: 4, categoryId: fuel },
  ]);
  await reconnect(a, stale);
  const earlierMove = await planMoveOn(a, returned.id, ledger.id, work.id);
  await a.write(earlierMove.changes);
  await a.sync();
  const restore = await backUp();

  await editTransaction(a, ledger.id, { id: old.id, note: 'Edited' });
  await editTransaction(a, ledger.id, { id: deleted.id, deletedAt: now() });
  await editTransaction(a, ledger.id, { id: refiled.id, categoryId: null });
  await a.write([change('category', ledger.id, { id: fuel, deletedAt: now() })]);
  await a.write((await planMoveOn(a, moved.id, ledger.id, work.id)).changes);
  await a.write(earlierMove.undo);
  await a.write([change('ledger', ledger.id, { id: ledger.id, name: 'House', currency: 'JOD' })]);
  await a.sync();
  await restore();
  await user.put(`/transactions/${old.id}`, { date: '2025-01-02' });
  await reconnect(a, stale);

  expect(await amountsOf(user, ledger.id)).toEqual([30, 40, 5000]);
  expect(await amountsOf(user, work.id)).toEqual([2]);
  expect((await liveOnServer(user, ledger.id)).at(-1)).toMatchObject({ note: 'Edited', date: '2025-01-02' });
  expect(stale.store.getState()).toMatchObject({ currentLedger: { name: 'House' }, queue: [], notices: [] });
  expect(stale.scope(ledger.id).book.categoriesById.get(fuel).deletedAt).not.toBeNull();
});

test('a write that is the first to meet the restored server waits for the row that it edits', async () => {
  const { user, ledger, a } = await household();
  const restore = await backUp();
  const id = await addTransaction(a, ledger.id, { amountMinor: 1100 });
  await a.sync();
  await restore();
  await editTransaction(a, ledger.id, { id, note: 'Lunch' });
  await a.sync();
  expect(await liveOnServer(user, ledger.id)).toMatchObject([{}, { id, note: 'Lunch' }]);
  expect(a.store.getState().queue).toEqual([]);
});

test('healing that is cut off at any request goes on after a restart', async () => {
  const user = await server.signIn();
  const ledger = await user.createLedger();
  const restore = await backUp();
  await user.addTransactions(ledger.id, Array(1200).fill({}));
  let left = Infinity;
  let device = await syncedDevice(user, {
    async fetch(url, init) {
      const reply = await fetch(url, init);
      return left-- > 0 ? reply : reply.text().then(() => Promise.reject(new TypeError('Lost')));
    },
  });
  await restore();
  for (let allowed = 0; allowed === 0 || device.store.getState().syncProblem; allowed++) {
    left = allowed;
    device = await device.restart();
    await device.sync();
  }
  expect(await liveOnServer(user, ledger.id)).toHaveLength(1200);
  expect(await transactionsOn(device, ledger.id)).toHaveLength(1200);
});

test('an editor puts back their own entries, and neither a viewer nor a stranger can put anything in', async () => {
  const { user, ledger, old } = await household();
  const [editor, viewer] = [
    await server.addMember(ledger.id, 'editor'),
    await server.addMember(ledger.id, 'viewer'),
  ];
  const restore = await backUp();
  const device = await syncedDevice(editor);
  await addTransaction(device, ledger.id, { amountMinor: 1100 });
  await device.sync();
  await restore();
  await device.sync();
  expect(await liveOnServer(user, ledger.id)).toMatchObject([
    {},
    { amountMinor: 1100, createdBy: editor.id },
  ]);

  const stamps = { '*': 0, name: Date.now() + 1e9 };
  const body = {
    ledger: { ...ledger, name: 'Mine', stamps },
    kind: 'transaction',
    rows: [{ ...old, id: randomUUID() }],
  };
  const statusFor = async (who) => (await who.send('POST', `/ledgers/${ledger.id}/recovery`, body)).status;
  expect([await statusFor(viewer), await statusFor(await server.signIn())]).toEqual([403, 404]);
  expect(await amountsOf(user, ledger.id)).toEqual([500, 1100]);
  expect((await user.get('/ledgers')).ledgers).toMatchObject([{ name: 'Home' }]);
});

test('a ledger that the server will not take back is kept, and holds up nothing else', async () => {
  const { user, ledger, a } = await household();
  const other = await server.signIn();
  const restore = await backUp();
  const id = randomUUID();
  await a.write(newLedgerChanges({ id, name: 'Trip', currency: 'EUR' }, randomUUID));
  await addTransaction(a, id, { amountMinor: 1100 });
  await a.sync();
  await restore();
  await other.put(`/ledgers/${id}`, { name: 'Taken', currency: 'EUR' });
  await addTransaction(a, ledger.id, { amountMinor: 2200 });
  await reconnect(a);

  expect(await amountsOn(a, id)).toEqual([1100]);
  expect(a.store.getState().syncProblem).toMatchObject({
    holdsOnlyCopy: true,
    message: expect.stringContaining('Trip'),
  });
  expect(await amountsOf(user, ledger.id)).toEqual([500, 2200]);
  expect(await amountsOf(other, id)).toEqual([]);
});

test('a row that the server will not take back is kept among the refused changes', async () => {
  const { user, ledger, a } = await household();
  const other = await server.signIn();
  const theirs = await other.createLedger();
  const restore = await backUp();
  const id = await addTransaction(a, ledger.id, { amountMinor: 1100 });
  await addTransaction(a, ledger.id, { amountMinor: 2200 });
  await a.sync();
  await restore();
  await other.addTransaction(theirs.id, { id });
  await a.sync();
  expect(await amountsOf(user, ledger.id)).toEqual([500, 2200]);
  expect(a.store.getState().queue).toMatchObject([
    { refusal: { status: 404 }, operation: { changes: [{ rows: [{ id, amountMinor: 1100 }] }] } },
  ]);
});

const STATEMENT = `Date,Description,Amount
2025-03-01,CORNER CAFE,-3.20
2025-03-01,CORNER CAFE,-3.20
2025-03-02,HARDWARE STORE,-45.00
2025-03-03,FLOWER STALL,-9.00
`;

test.each(['after', 'before'])(
  'a file that is imported again %s the healing does not double',
  async (when) => {
    const { user, ledger, a } = await household();
    const importFile = async () =>
      expect(
        (await user.fetch(`/ledgers/${ledger.id}/statements`, { method: 'POST', body: STATEMENT })).status,
      ).toBe(200);
    const restore = await backUp();
    await importFile();
    await a.sync();
    const idOf = async (amount) =>
      (await transactionsOn(a, ledger.id)).find(({ amountMinor }) => amountMinor === amount).id;
    await editTransaction(a, ledger.id, {
      id: await idOf(4500),
      amountMinor: 4000,
      date: '2025-02-01',
      note: 'Paint',
    });
    await editTransaction(a, ledger.id, { id: await idOf(900), deletedAt: now() });
    await a.sync();
    await restore();
    if (when === 'before') await importFile();
    await a.sync();
    await importFile();
    await a.sync();

    expect(await amountsOn(a, ledger.id)).toEqual([320, 320, 500, 4000]);
    expect((await liveOnServer(user, ledger.id)).at(-1)).toMatchObject({ note: 'Paint', date: '2025-02-01' });
  },
);

test.each(['after', 'before'])(
  'a feed that lists its rows again %s the healing does not double',
  async (when) => {
    const { user, ledger, a } = await household();
    const bank = await connectSandbox(user, ledger.id);
    const restore = await backUp();
    await bank.run('purchases');
    await a.sync();
    const { id } = (await transactionsOn(a, ledger.id)).find(({ source }) => source === 'import');
    await editTransaction(a, ledger.id, { id, note: 'Mine' });
    await a.sync();
    const amounts = await amountsOn(a, ledger.id);
    expect(amounts).toHaveLength(3);

    await restore();
    if (when === 'after') await a.sync();
    await bank.run('purchases');
    await a.sync();
    expect(await amountsOn(a, ledger.id)).toEqual(amounts);
    expect((await liveOnServer(user, ledger.id)).filter(({ note }) => note === 'Mine')).toHaveLength(1);
  },
);

test.each([
  ['joined, and imported again after', true, false],
  ['joined, and imported again before', true, true],
  ['typed only, and imported before', false, true],
])('a payment that was %s the healing is one row', async (_, wasJoined, importsFirst) => {
  const { user, ledger, a } = await household();
  const importFile = async () =>
    (await user.fetch(`/ledgers/${ledger.id}/statements`, { method: 'POST', body: STATEMENT })).text();
  const restore = await backUp();
  const id = await addTransaction(a, ledger.id, {
    amountMinor: 4500,
    date: '2025-03-01',
    note: 'Hardware store',
  });
  await a.sync();
  if (wasJoined) await importFile();
  await a.sync();
  await restore();
  if (importsFirst) await importFile();
  await a.sync();
  await importFile();

  const rows = await user.rows(ledger.id, 'transaction');
  const live = await liveOnServer(user, ledger.id);
  expect(live).toMatchObject([{}, {}, {}, { amountMinor: 900 }, { id, bankText: 'HARDWARE STORE' }]);
  expect(rows.find((row) => row.id === live[4].joinedWith)).toMatchObject({
    mayJoin: id,
    bankDate: '2025-03-02',
  });
});

test('a session that began after the backup keeps its copy, and heals once the user signs in again', async () => {
  const { user, ledger } = await household();
  const restore = await backUp();
  const session = await server.signIn({ email: user.email });
  let token = session.token;
  const device = await syncedDevice(session, {
    fetch: (url, init) =>
      fetch(url, { ...init, headers: { ...init.headers, authorization: `Bearer ${token}` } }),
  });
  await addTransaction(device, ledger.id, { amountMinor: 1100 });
  await device.sync();
  await restore();
  await device.sync();
  expect(device.network.sessionEnded).toBe(false);
  expect(device.store.getState().syncProblem).toMatchObject({ needsSignIn: true });

  token = (await server.signIn({ email: user.email })).token;
  await device.sync();
  expect(await amountsOf(user, ledger.id)).toEqual([500, 1100]);
});
