import { randomUUID } from 'node:crypto';
import { cpSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { change } from '@cashflow/core/sync/operations';
import { runProgram, serveProgram } from '@cashflow/server/testing/program';
import { expect, onTestFinished, test } from 'vitest';
import { connect } from '@/lib/db/connection';
import { openNodeDriver } from '@/lib/db/testing/nodeDriver';
import { handOverCopy, keptCopyOf } from '@/lib/sync/handOver';
import { memoryStorage } from '@/lib/sync/testing/nodeDevice';
import { addTransaction, amountsOn, liveOnServer, reconnect, syncedDevice } from './devices';

const EMAIL = 'sam@example.com';
const KINDS = ['category', 'tag', 'budget', 'budgetRevision', 'rule', 'transaction'] as const;

/** The built program on a data folder of its own, with a user and their ledger. Devices follow it to each new port. */
async function household() {
  const root = mkdtempSync(join(tmpdir(), 'cashflow-lost-'));
  const env = { CASHFLOW_DATA_DIR: join(root, 'data'), CASHFLOW_BACKUP_DIR: join(root, 'backups') };
  const home = {
    env,
    program: await serveProgram(env),
    fetch: (url, init) => fetch(String(url).replace(/^http:\/\/[^/]+/, home.program.url), init),
    async restart(meanwhile = async () => {}) {
      await home.program.stop();
      await meanwhile();
      home.program = await serveProgram(env);
    },
    destroy: async () => rmSync(env.CASHFLOW_DATA_DIR, { recursive: true }),
  };
  onTestFinished(async () => (await home.program.stop(), rmSync(root, { recursive: true })));
  const user = await home.program.signIn(EMAIL);
  const ledger = await user.createLedger();
  await user.addTransaction(ledger.id, { amountMinor: 500 });
  return { home, user, ledger };
}

async function addPlans(user, ledger) {
  const [tagId, categoryId] = [randomUUID(), ledger.category('Groceries')];
  await user.write(change('tag', ledger.id, { id: tagId, name: 'trip' }));
  await user.addTransaction(ledger.id, { amountMinor: 700, categoryId, tagIds: [tagId] });
  const inLedger = { ledgerId: ledger.id, categoryId };
  await user.put(`/budgets/${randomUUID()}`, {
    ...inLedger,
    limitMinor: 9000,
    period: 'monthly',
    anchorDate: '2025-01-01',
  });
  const rule = {
    template: { amountMinor: 900, type: 'expense', categoryId },
    frequency: 'monthly',
    nextRun: '2099-01-01',
  };
  await user.put(`/rules/${randomUUID()}`, { ledgerId: ledger.id, ...rule });
}

async function contents(user, ledgerId) {
  const rows = (await Promise.all(KINDS.map((kind) => user.rows(ledgerId, kind)))).flat();
  const isOwn = ({ createdBy, ...row }) => ({ ...row, isOwn: createdBy === user.id });
  return rows.map(isOwn).sort((a, b) => a.id.localeCompare(b.id));
}

test('a destroyed data folder comes back whole from the automatic backup and two devices', async () => {
  const { home, user, ledger } = await household();
  const backups = () => readdirSync(home.env.CASHFLOW_BACKUP_DIR).filter((name) => name.endsWith('.backup'));
  await home.restart(async () => rmSync(home.env.CASHFLOW_BACKUP_DIR, { recursive: true, force: true }));
  await expect.poll(backups, { timeout: 60_000 }).toHaveLength(1);

  const [a, b] = [
    await syncedDevice(user, { fetch: home.fetch }),
    await syncedDevice(user, { fetch: home.fetch }),
  ];
  await addPlans(home.program.resume(user), ledger);
  await addTransaction(a, ledger.id, { amountMinor: 1100 });
  await a.sync();
  await addTransaction(b, ledger.id, { amountMinor: 2200 });
  await b.sync();
  const before = await contents(home.program.resume(user), ledger.id);

  await home.restart(async () => {
    await home.destroy();
    const { code, output } = await runProgram(
      ['restore', join(home.env.CASHFLOW_BACKUP_DIR, backups()[0])],
      home.env,
    );
    expect([code, output]).toEqual([0, expect.stringContaining('1 transaction')]);
  });
  await reconnect(a, b);
  expect(await contents(home.program.resume(user), ledger.id)).toEqual(before);
  expect(await amountsOn(a, ledger.id)).toEqual([500, 700, 1100, 2200]);
}, 300_000);

test('a destroyed data folder comes back whole from one device, with its queue', async () => {
  const { home, user, ledger } = await household();
  await addPlans(user, ledger);
  const parts = { driver: openNodeDriver(), storage: memoryStorage(), fetch: home.fetch };
  const device = await syncedDevice(user, parts);
  const before = await contents(user, ledger.id);

  await home.restart(home.destroy);
  const waiting = await addTransaction(device, ledger.id, { amountMinor: 1100 });
  await device.write([change('user', null, { id: user.id, displayName: 'Sam' })]);
  await device.sync();
  expect(device.network.sessionEnded).toBe(false);
  expect(await amountsOn(device, ledger.id)).toEqual([500, 700, 1100]);
  await device.stop();

  const again = await home.program.signIn(EMAIL);
  const stores = { connection: await connect(parts.driver), storage: parts.storage };
  expect(await keptCopyOf(stores, user.session.user)).toMatchObject({
    ledgers: [{ name: 'Home', isOwn: true, transactions: 3 }],
    waiting: 2,
  });
  // The second time stands for an app that was closed before it could record the first.
  for (let time = 0; time < 2; time++) await handOverCopy(stores, user.session.user, again.session.user);
  const { queue, notices, user: shown } = (await syncedDevice(again, parts)).store.getState();

  expect((await contents(again, ledger.id)).filter(({ id }) => id !== waiting)).toEqual(before);
  expect(await liveOnServer(again, ledger.id)).toHaveLength(3);
  expect({ queue, notices, shown }).toMatchObject({
    queue: [],
    notices: [{ type: 'putBack', transactions: 2 }],
    shown: { id: again.id, displayName: 'Sam' },
  });
}, 300_000);

test('a data folder that is put back from a copy of its files is healed too', async () => {
  const { home, user, ledger } = await household();
  const [data, copy] = [home.env.CASHFLOW_DATA_DIR, `${home.env.CASHFLOW_DATA_DIR}-copy`];
  await home.restart(async () => cpSync(data, copy, { recursive: true }));
  const device = await syncedDevice(user, { fetch: home.fetch });
  await addTransaction(device, ledger.id, { amountMinor: 1100 });
  await device.sync();
  await home.restart(async () => (await home.destroy(), cpSync(copy, data, { recursive: true })));
  await device.sync();
  expect(await liveOnServer(home.program.resume(user), ledger.id)).toHaveLength(2);
}, 300_000);
