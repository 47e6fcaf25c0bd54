import { netOf, netWorthOf } from '@cashflow/core/banks/netWorth';
import { eq } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { readSettings } from '../../platform/settings';
import { serverForFile } from '../../testing/serverForFile';
import { queueBankSyncs } from './jobs';
import { snapshotNetWorth } from './netWorth';
import { bankSettings } from './settings';
import { feeds, linkSessions } from './tables';
import { connectSimpleFin } from './testing/banks';
import { connectionOf, connectSandbox, openLinkPage } from './testing/linkPage';
import { PASSWORD, startSimpleFinServer } from './testing/simpleFinServer';

const simpleFin = await startSimpleFinServer();
afterAll(() => simpleFin.close());
const KEY = 'k'.repeat(32);
const server = await serverForFile({ env: { SIMPLEFIN_URL: simpleFin.root, CASHFLOW_SECRET_KEY: KEY } });

const START = Date.parse('2025-03-10T09:30:00Z');
const after = (minutes: number) => server.setNow(new Date(START + minutes * 60_000).toISOString());
const DAY = 24 * 60;

beforeEach(async () => {
  after(0);
  await server.db.delete(feeds);
  simpleFin.reset();
  simpleFin.bank.now = () => server.services.now().getTime() / 1000;
  simpleFin.bank.accounts = [{ id: '1', name: 'Checking', currency: 'EUR', balance: '10', transactions: [] }];
});

async function owner(timeZone = 'UTC') {
  const user = await server.signIn({ pro: true });
  const { id } = await user.createLedger({ timeZone });
  const transactions = async () => (await user.rows(id, 'transaction')).filter(({ deletedAt }) => !deletedAt);
  return { user, id, transactions, connection: () => connectionOf(user, id) };
}

async function runJobsAfter(minutes: number) {
  after(minutes);
  await server.runJob(queueBankSyncs);
  await server.drainJobs();
}

describe('linking', () => {
  it('is for the owner, with Pro', async () => {
    const { user, id } = await owner();
    const bank = await connectSandbox(user, id);
    const [editor, viewer] = [await server.addMember(id, 'editor'), await server.addMember(id, 'viewer')];
    const statuses = (who: typeof user) =>
      Promise.all(
        [
          who.send('POST', `/ledgers/${id}/bank/link`),
          who.send('POST', `/connections/${bank.id}/sync`),
          who.send('DELETE', `/connections/${bank.id}`),
        ].map(async (reply) => (await reply).status),
      );
    expect(await statuses(editor)).toEqual([403, 200, 403]);
    expect(await statuses(viewer)).toEqual([403, 403, 403]);
    expect(await statuses(await server.signIn())).toEqual([404, 404, 404]);
    await server.endPro(user);
    expect(await statuses(user)).toEqual([402, 402, 200]);
  });

  it('has a page that expires, and that is spent once it has connected', async () => {
    const { user, id } = await owner();
    const [used, idle] = [
      await openLinkPage(user, id, { provider: 'sandbox' }),
      await openLinkPage(user, id),
    ];
    expect(await used.submit({ history: 'none' })).toContain('Connected');
    expect((await fetch(used.url)).status).toBe(404);
    after(31);
    expect(await (await fetch(idle.url)).text()).toContain('This page has expired');
  });
});

describe('the sync job', () => {
  it('posts yesterday’s holds, pauses on lapse and in an archived ledger, and catches up', async () => {
    const { user, id, transactions, connection } = await owner();
    await connectSandbox(user, id, 'everyday');
    const first = await transactions();
    expect(first.length).toBeGreaterThan(80);

    await server.endPro(user);
    await runJobsAfter(DAY);
    await server.makePro(user);
    await user.put(`/ledgers/${id}`, { archivedAt: new Date(START).toISOString() });
    await runJobsAfter(2 * DAY);
    expect((await connection()).lastSyncAt).toBe('2025-03-10T09:30:00.000Z');

    await user.put(`/ledgers/${id}`, { archivedAt: null });
    await runJobsAfter(3 * DAY);
    const posted = (await transactions())
      .filter(({ bankState }) => bankState === 'posted')
      .map((transaction) => transaction.id);
    expect(posted).toEqual(expect.arrayContaining(first.map((transaction) => transaction.id)));
    expect((await connection()).lastSyncAt).toBe('2025-03-13T09:30:00.000Z');
  });

  it('keeps none of a sync that fails midway, and reads all of it later', async () => {
    const { user, id, transactions, connection } = await owner();
    const bank = await connectSandbox(user, id);
    await bank.run('paging', 'purchases');
    expect([await transactions(), (await connection()).status]).toEqual([[], 'error']);
    await bank.run('recover');
    expect(await transactions()).toHaveLength(2);
  });

  it('waits twice as long after each failure', async () => {
    const { user, id } = await owner();
    await connectSimpleFin(simpleFin, user, id);
    simpleFin.bank.override = { status: 500 };
    const asked: number[] = [];
    for (const minutes of [355, 360, 370, 375, 400, 405, 460, 465]) {
      simpleFin.bank.requests = [];
      await runJobsAfter(minutes);
      if (simpleFin.bank.requests.length > 0) asked.push(minutes);
    }
    expect(asked).toEqual([360, 375, 405, 465]);
  });

  it('imports once when two syncs run together', async () => {
    const { user, id, transactions, connection } = await owner();
    await connectSimpleFin(simpleFin, user, id);
    simpleFin.bank.accounts[0]?.transactions.push({
      id: 't',
      posted: START / 1000,
      amount: '-1',
      description: 'A',
    });
    const path = `/connections/${(await connection()).id}/sync`;
    await Promise.all([user.post(path), user.post(path)]);
    expect(await transactions()).toHaveLength(1);
  });

  it('keeps the balances when a SimpleFIN server lists no accounts', async () => {
    const { user, id, connection } = await owner();
    await connectSimpleFin(simpleFin, user, id);
    simpleFin.bank.accounts = [];
    expect(await user.post(`/connections/${(await connection()).id}/sync`)).toMatchObject({
      status: 'error',
    });
    expect(await user.get(`/ledgers/${id}/snapshots`)).toMatchObject({ snapshots: [{ assetsMinor: 1000 }] });
  });

  it('opens on the token field when SimpleFIN access was revoked', async () => {
    const { user, id, connection } = await owner();
    await connectSimpleFin(simpleFin, user, id);
    const connectionId = (await connection()).id;
    simpleFin.bank.override = { status: 403 };
    await user.post(`/connections/${connectionId}/sync`);
    simpleFin.bank.override = null;
    const { url } = await user.post(`/ledgers/${id}/bank/link`, { connectionId });
    const markup = await (await fetch(url)).text();
    expect(markup).toMatch(/Access was revoked[^]*name="token"/);
    expect(markup).not.toContain('<details');

    const page = await openLinkPage(user, id, { connectionId });
    await page.submit({ action: 'claim', token: simpleFin.newToken() });
    await page.submit({ action: 'confirm' });
    expect((await connection()).status).toBe('active');
  });

  it('asks a SimpleFIN server at most 24 times a day', async () => {
    const { user, id, connection } = await owner();
    await connectSimpleFin(simpleFin, user, id);
    const path = `/connections/${(await connection()).id}/sync`;
    while (simpleFin.bank.requests.length < 24) await user.post(path);
    expect((await user.send('POST', path)).status).toBe(429);
    await runJobsAfter(360);
    expect([simpleFin.bank.requests.length, (await connection()).status]).toEqual([24, 'active']);
  });
});

it('takes one net worth snapshot for each day of the ledger’s own zone', async () => {
  const { user, id } = await owner('Australia/Brisbane');
  await connectSandbox(user, id);
  for (const minutes of [60, 5 * 60, 6 * 60]) {
    after(minutes);
    await server.runJob(snapshotNetWorth);
  }
  const { snapshots } = await user.get(`/ledgers/${id}/snapshots`);
  const worth = netWorthOf(await user.rows(id, 'account'), 'EUR');
  expect(netOf(worth)).toBe(970_000);
  expect(snapshots).toMatchObject(['2025-03-10', '2025-03-11'].map((date) => ({ date, ...worth })));
});

describe('disconnecting', () => {
  it('keeps what was posted, and a later link adds none of it again', async () => {
    const { user, id, transactions } = await owner();
    const bank = await connectSandbox(user, id, 'everyday');
    const before = await transactions();
    await bank.run('hold');
    await user.delete(`/connections/${bank.id}`);
    expect((await transactions()).filter(({ bankState }) => bankState === 'pending')).toEqual([]);
    expect(await server.db.$count(feeds)).toBe(0);

    await connectSandbox(user, id, 'everyday');
    expect((await transactions()).map((transaction) => transaction.id).sort()).toEqual(
      before.map((transaction) => transaction.id).sort(),
    );
    expect(await user.rows(id, 'account')).toHaveLength(3);
  });

  it('keeps dismissed rows away after its transactions were removed and it is linked again', async () => {
    const { user, id, transactions } = await owner();
    const bank = await connectSandbox(user, id, 'everyday');
    const before = await transactions();
    await user.put(
      `/transactions/${before.find(({ bankState, isTransfer }) => bankState === 'posted' && !isTransfer)?.id}`,
      { status: 'dismissed' },
    );
    await user.delete(`/connections/${bank.id}?removeTransactions=true`);
    expect(await transactions()).toEqual([]);
    await connectSandbox(user, id, 'everyday');
    expect(await transactions()).toHaveLength(before.length - 1);
  });

  it('can remove its transactions and leave the user’s own', async () => {
    const { user, id, transactions } = await owner();
    const bank = await connectSandbox(user, id);
    await bank.run('repayment');
    const typed = await user.addTransaction(id);
    await user.delete(`/connections/${bank.id}?removeTransactions=true`);
    expect(await transactions()).toMatchObject([{ id: typed.id }]);
    expect(await user.get(`/ledgers/${id}/snapshots`)).toEqual({ snapshots: [] });

    await (await connectSandbox(user, id)).run('repayment');
    expect(await transactions()).toHaveLength(4);
  });
});

describe('credentials', () => {
  it('are stored encrypted, and need the same key to be used again', async () => {
    const { user, id, connection } = await owner();
    const page = await openLinkPage(user, id);
    await page.submit({ token: simpleFin.newToken() });
    const drafts = await server.db.select().from(linkSessions).where(eq(linkSessions.ledgerId, id));
    await page.submit({ action: 'confirm' });
    const held = JSON.stringify([drafts, await server.db.select().from(feeds), await connection()]);
    expect(held).not.toContain(encodeURIComponent(PASSWORD));
    expect(held).not.toContain('127.0.0.1');

    const path = `/connections/${(await connection()).id}/sync`;
    const { env } = server.services.settings;
    env.CASHFLOW_SECRET_KEY = 'x'.repeat(32);
    expect(await user.post(path)).toMatchObject({ status: 'needs_reauth' });
    env.CASHFLOW_SECRET_KEY = KEY;
    expect(await user.post(path)).toMatchObject({ status: 'active' });
  });

  it('are never taken without a key, nor sent over plain HTTP', () => {
    const read = (env: Record<string, string>) => () => bankSettings(readSettings(env));
    expect(read({ SIMPLEFIN_URL: 'https://bank.example/simplefin' })).toThrow(/CASHFLOW_SECRET_KEY/);
    expect(read({ SIMPLEFIN_URL: 'http://bank.example', CASHFLOW_SECRET_KEY: KEY })).toThrow(/https/);
  });
});

it('offers no bank in hosted mode until the operator turns one on', () => {
  const hosted = { PUBLIC_URL: 'https://money.example', SMTP_URL: 'smtp://mail.example' };
  expect(bankSettings(readSettings(hosted))).toEqual({ sandbox: false });
  expect(bankSettings(readSettings({ ...hosted, CASHFLOW_SANDBOX_BANK: 'true' })).sandbox).toBe(true);
});
