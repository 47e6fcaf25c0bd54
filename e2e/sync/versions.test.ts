import { DATA_VERSION, DATA_VERSION_HEADER } from '@cashflow/core/api/versions';
import { WRITABLE_KINDS } from '@cashflow/core/model/writable';
import { change } from '@cashflow/core/sync/operations';
import { serverForFile } from '@cashflow/server/testing/serverForFile';
import { expect, test } from 'vitest';
import { openNodeDriver } from '@/lib/db/testing/nodeDriver';
import { addTransaction, amountsOn, liveOnServer, syncedDevice, transactionsOn } from './devices';

const server = await serverForFile();
const user = await server.signIn({ pro: true });

test('an operation with a field that the server does not know is refused whole, in every kind', async () => {
  const ledger = await user.createLedger();
  const row = await user.addTransaction(ledger.id, { note: 'Before' });
  const edit = change('transaction', ledger.id, { id: row.id, note: 'After' });
  const operations = [
    ...WRITABLE_KINDS.map((kind) => user.operation(edit, change(kind, ledger.id, { id: row.id, later: 1 }))),
    user.operation({ ...edit, later: 1 }),
    { ...user.operation(edit), later: 1 },
  ];
  for (const operation of operations) {
    const { status, body } = await user.send('POST', '/operations', operation);
    expect([status, body.error.message]).toEqual([400, expect.stringMatching(/^later: No such field/)]);
  }
  const inPart = { id: row.id, parts: [{ categoryId: null, amountMinor: 1, later: 1 }] };
  expect(
    (await user.send('POST', '/operations', user.operation(change('transaction', ledger.id, inPart)))).status,
  ).toBe(400);
  expect(await liveOnServer(user, ledger.id)).toMatchObject([{ note: 'Before' }]);

  const { transaction } = await user.write(
    change('transaction', ledger.id, { ...row, note: 'Sent back whole' }),
  );
  expect(transaction).toMatchObject([{ note: 'Sent back whole' }]);
});

/** Answers as 0.1.0 does: it names no version, and its rows lack the newer fields. */
function olderServer() {
  const network = {
    isOld: true,
    writes: 0,
    async fetch(url, init) {
      if (init.method === 'POST') network.writes++;
      const reply = await fetch(url, init);
      if (!network.isOld) return reply;
      const isNewer = (name) => ['dataVersion', 'restores', 'parts', 'purpose'].includes(name);
      return Response.json(
        JSON.parse(await reply.text(), (name, value) => (isNewer(name) ? undefined : value)),
      );
    },
  };
  return network;
}

test('a newer app sends nothing to an older server, and gets the new fields once it is upgraded', async () => {
  const owner = await server.signIn();
  const ledger = await owner.createLedger();
  const parts = [{ categoryId: ledger.category('Fuel'), amountMinor: 100 }];
  await owner.addTransaction(ledger.id, { amountMinor: 500, parts });
  const network = olderServer();
  let device = await syncedDevice(owner, network);
  expect(await transactionsOn(device, ledger.id)).toMatchObject([{ parts: [] }]);

  device = await device.restart();
  await addTransaction(device, ledger.id, { amountMinor: 1100 });
  await device.sync();
  expect(network.writes).toBe(0);
  expect(device.store.getState()).toMatchObject({
    queue: [{ refusal: null }],
    syncProblem: { message: expect.stringContaining('server needs upgrading') },
  });

  network.isOld = false;
  await device.sync();
  expect(device.store.getState()).toMatchObject({ queue: [], syncProblem: null });
  expect(await transactionsOn(device, ledger.id)).toMatchObject([{ parts }, { amountMinor: 1100 }]);
});

test('an app that is older than its server keeps its queue and its figures, and asks to be updated', async () => {
  const owner = await server.signIn();
  const ledger = await owner.createLedger();
  let version = DATA_VERSION;
  let device = await syncedDevice(owner, {
    fetch: (url, init) =>
      fetch(url, { ...init, headers: { ...init.headers, [DATA_VERSION_HEADER]: String(version) } }),
  });
  version--;
  await owner.addTransaction(ledger.id, { amountMinor: 500 });
  device = await device.restart();
  await addTransaction(device, ledger.id, { amountMinor: 1100 });
  await device.sync();
  expect(await amountsOn(device, ledger.id)).toEqual([1100]);
  expect(device.store.getState()).toMatchObject({
    queue: [{ refusal: null }],
    syncProblem: { message: expect.stringContaining('Update Cashflow') },
  });

  version++;
  await device.sync();
  expect(await amountsOn(device, ledger.id)).toEqual([500, 1100]);
});

test.each([
  ['the 0.1.0 web app', { 'sec-fetch-site': 'same-origin' }, [426, 426]],
  ['the 0.1.0 iOS app', { 'user-agent': 'Cashflow/1 CFNetwork/3826.400.120 Darwin/24.3.0' }, [426, 426]],
  ['the 0.1.0 Android app', { 'user-agent': 'okhttp/4.9.2' }, [200, 426]],
  ['a script', { 'user-agent': 'curl/8.5.0' }, [200, 200]],
])('%s can write, and gets rows only if it does not count them', async (_, headers, statuses) => {
  const ledger = await user.createLedger();
  const statusOf = async (url, payload?) =>
    (
      await server.api.inject({
        method: payload ? 'POST' : 'GET',
        url,
        payload,
        headers: { ...headers, authorization: `Bearer ${user.token}` },
      })
    ).statusCode;
  expect([await statusOf('/ledgers'), await statusOf(`/ledgers/${ledger.id}/changes`)]).toEqual(statuses);
  expect(
    await statusOf(
      '/operations',
      user.operation(change('ledger', ledger.id, { id: ledger.id, name: 'New' })),
    ),
  ).toBe(200);
});

test.each([
  ['database or disk is full', /Free some space/],
  ['no such column: later', /unexpected error/],
])('a sync that fails with "%s" says so', async (fault, message) => {
  const owner = await server.signIn();
  const ledger = await owner.createLedger();
  const driver = openNodeDriver();
  const device = await syncedDevice(owner, { driver });
  await owner.addTransaction(ledger.id);
  driver.script = () => Promise.reject(new Error(fault));
  await device.sync();
  expect(device.store.getState().syncProblem.message).toMatch(message);
});
