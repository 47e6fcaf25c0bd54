import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import type { LinkContext } from '../provider';
import { readFeed } from '../readFeed';
import { RANGE_NOTICE, startSimpleFinServer, type ServedAccount } from '../testing/simpleFinServer';
import type { SimpleFinState } from './accounts';
import { simpleFinProvider } from './provider';

const [server, stranger] = await Promise.all([startSimpleFinServer(), startSimpleFinServer()]);
afterAll(() => Promise.all([server.close(), stranger.close()]));

const provider = simpleFinProvider([new URL(server.root)], async () => {});
const context: LinkContext = {
  now: new Date('2025-11-10T03:00:00Z'),
  today: '2025-11-10',
  timeZone: 'Australia/Brisbane',
  ledgerId: 'ledger',
  currency: 'EUR',
  connected: false,
};
const at = (instant: string) => Date.parse(instant) / 1000;
const purchase = { id: '1', posted: at('2025-10-31T21:40:00Z'), amount: '-19.99', description: 'ALDI 72' };
let card: ServedAccount;

beforeEach(() => {
  server.reset();
  card = { id: 'c', name: 'Visa', currency: 'EUR', balance: '-120.50', transactions: [{ ...purchase }] };
  server.bank.accounts = [card];
  server.bank.now = () => context.now.getTime() / 1000;
});

const claim = (token = server.newToken()) => provider.submitLink(null, { token }, context);
async function link(answers: Record<string, string> = {}) {
  const { state } = await claim();
  return (await provider.submitLink(state, { action: 'confirm', ...answers }, context)).state!;
}
function read(state: SimpleFinState, cursor: string | null = null, now = context.now) {
  server.bank.now = () => now.getTime() / 1000;
  return readFeed(provider, state, cursor, { ...context, now });
}

describe('claiming a token', () => {
  it('accepts one pasted with line breaks, and warns when it is used again', async () => {
    const token = server.newToken();
    const first = await claim(` ${token.slice(0, 30)}\r\n${token.slice(30)}\n`);
    expect(first.state).toMatchObject({ institutionName: 'Harbour Bank', accounts: [{ kind: 'credit' }] });
    expect(await claim(token)).toMatchObject({
      state: null,
      message: { text: expect.stringMatching(/someone else may have/) },
    });
  });

  it('refuses what is no token', async () => {
    expect((await claim('hello')).message?.text).toMatch(/not a SimpleFIN setup token/);
  });

  it('refuses a token that points, redirects or leads to another server, without calling it', async () => {
    expect((await claim(stranger.newToken())).message?.text).toMatch(/for another server/);
    server.bank.claimOverride = { status: 307, location: `${stranger.root}/claim/x` };
    expect((await claim()).message?.text).toMatch(/not followed/);
    server.bank.claimOverride = { status: 200, body: stranger.root };
    expect(await claim()).toMatchObject({ state: null, message: { tone: 'error' } });
    expect(stranger.bank.hits).toBe(0);
  });

  it('keeps the access that a token bought when the accounts cannot be listed yet', async () => {
    server.bank.override = { status: 503 };
    const { state, message } = await claim();
    expect(message?.tone).toBe('error');
    server.bank.override = null;
    expect((await provider.submitLink(state, { action: 'list' }, context)).state?.accounts).toHaveLength(1);
  });

  it('shows names as text, and never the credentials', async () => {
    card.name = '<img src=x>';
    const { markup } = provider.renderLink((await claim()).state, context);
    expect(markup).toContain('&lt;img src=x&gt;');
    expect(markup).not.toMatch(/<img|%2Fword/);
  });
});

describe('reading accounts', () => {
  it.each([1, 2] as const)('reads version %i exactly, dated in the ledger’s zone', async (version) => {
    server.bank.version = version;
    expect(await read(await link())).toMatchObject({
      accounts: [{ name: 'Visa', kind: 'credit', balanceMinor: 12050 }],
      rows: [{ date: '2025-11-01', amountMinor: -1999, text: 'ALDI 72', pending: false }],
    });
  });

  it('does not shift a day that the bank stamps at midnight UTC', async () => {
    card.transactions = [{ ...purchase, posted: at('2025-11-01T00:00:00Z') }];
    const feed = await readFeed(provider, await link(), null, { ...context, timeZone: 'America/New_York' });
    expect(feed.rows[0]?.date).toBe('2025-11-01');
  });

  it('follows the kind and signs that the user confirmed', async () => {
    Object.assign(card, { balance: '120.50', transactions: [{ ...purchase, amount: '19.99' }] });
    const state = await link({ kind0: 'loan', debtIsPositive0: 'on', spendingIsPositive0: 'on' });
    expect(await read(state)).toMatchObject({
      accounts: [{ kind: 'loan', balanceMinor: 12050 }],
      rows: [{ amountMinor: -1999 }],
    });
  });

  it('leaves out accounts that hold points', async () => {
    server.bank.accounts.push({ ...card, id: 'miles', currency: 'https://example.com/miles' });
    expect((await read(await link())).accounts).toHaveLength(1);
  });

  it('catches up after a long pause in requests that the server does not complain of', async () => {
    const state = await link();
    const { cursor } = await read(state);
    card.transactions = ['2025-12-20', '2026-03-15', '2026-06-01'].map((date) => ({
      ...purchase,
      id: date,
      posted: at(date),
    }));
    server.bank.requests = [];
    server.bank.version = 1;
    const feed = await read(state, cursor, new Date('2026-06-02'));
    expect([feed.rows.length, feed.problem, server.bank.requests.length]).toEqual([3, undefined, 6]);
  });

  it('takes a remark to the developer for no failure, and moves on', async () => {
    const state = await link();
    server.bank.errors = [RANGE_NOTICE];
    const feed = await read(state);
    expect(feed).toMatchObject({ problem: undefined, listings: [{}] });
    server.bank.requests = [];
    await read(state, feed.cursor);
    expect(server.bank.requests).toHaveLength(1);
  });

  it('dates a balance as the server does, and reads the rows that it was late with', async () => {
    const state = await link();
    card['balance-date'] = at('2025-09-20T08:00:00Z');
    const stale = await read(state);
    expect(stale.accounts).toMatchObject([{ updatedAt: '2025-09-20T08:00:00.000Z' }]);
    card.transactions = [{ ...purchase, id: 'late', posted: at('2025-09-22') }];
    expect((await read(state, stale.cursor)).rows).toMatchObject([{ externalId: 'late' }]);
  });

  it('takes what a partial reply has, infers no removals from it, and reads the gap again', async () => {
    server.bank.accounts.push({ ...card, id: 'other', name: 'Current' });
    const state = await link();
    server.bank.errors = [{ code: 'act.missingdata', msg: 'Visa is\n incomplete', account_id: 'c' }];
    const partial = await read(state);
    expect(partial.problem).toMatchObject({ status: 'error', message: 'Visa is incomplete' });
    expect(partial.rows).toHaveLength(2);
    expect(partial.listings.map(({ accountId }) => accountId)).toEqual([partial.accounts[1]?.id]);

    await read(state, partial.cursor);
    expect(server.bank.requests.slice(-2)).toEqual(server.bank.requests.slice(-4, -2));
  });

  it('reports an unreadable row and keeps the others', async () => {
    card.transactions.push({ ...purchase, id: '2', amount: 'twelve' });
    const feed = await read(await link());
    expect(feed).toMatchObject({ rows: [{ externalId: '1' }], listings: [], problem: { status: 'error' } });
  });

  it('asks for a new sign-in when one bank behind the server does', async () => {
    const state = await link();
    server.bank.errors = [{ code: 'con.auth', msg: 'Sign in to Harbour Bank', conn_id: 'harbour' }];
    expect((await read(state)).problem?.status).toBe('needs_reauth');
  });

  it.each([
    [{ status: 402 }, /payment/],
    [{ status: 200, body: '<html>' }, /could not be read/],
    [{ status: 302, location: `${stranger.root}/accounts` }, /not followed/],
  ])('fails clearly on %o', async (override, message) => {
    const state = await link();
    server.bank.override = override;
    await expect(read(state)).rejects.toThrow(message);
    expect(stranger.bank.hits).toBe(0);
  });
});
