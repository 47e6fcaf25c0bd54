import { countsTowardTotals, statusOf } from '@cashflow/core/transactions/status';
import { cashflowOf } from '@cashflow/core/transactions/totals';
import type { Transaction } from '@cashflow/core/model/rows';
import { change } from '@cashflow/core/sync/operations';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';
import { serverForFile } from '../../testing/serverForFile';
import { sandboxBank, simpleFinBank } from './testing/banks';
import { connectionOf } from './testing/linkPage';
import { startSimpleFinServer } from './testing/simpleFinServer';

const simpleFin = await startSimpleFinServer();
afterAll(() => simpleFin.close());
const server = await serverForFile({
  now: '2025-03-10T09:30:00Z',
  env: { SIMPLEFIN_URL: simpleFin.root, CASHFLOW_SECRET_KEY: 'k'.repeat(32) },
});

describe.each([
  ['the sandbox bank', sandboxBank],
  ['SimpleFIN', simpleFinBank(simpleFin, server.services.now)],
])('%s', (_, connect) => {
  async function connected(importMode: 'auto' | 'review' = 'auto') {
    const user = await server.signIn({ pro: true });
    const ledger = await user.createLedger({ importMode });
    const { run } = await connect(user, ledger.id);
    const transactions = async () =>
      (await user.rows(ledger.id, 'transaction')).filter((row) => !row.deletedAt);
    const connection = () => connectionOf(user, ledger.id);
    return {
      ...{ user, ledger, run, transactions, connection },
      only: async () => (await transactions())[0] as Transaction,
      totals: async () => cashflowOf((await transactions()).filter(countsTowardTotals)),
      sync: async () => user.post(`/connections/${(await connection()).id}/sync`),
    };
  }

  it('imports purchases once, with their merchant, category and account', async () => {
    const { user, ledger, run, transactions, sync } = await connected();
    await run('purchases', 'twins', 'refund');
    expect(await sync()).toEqual({ added: 0, status: 'active', statusMessage: null });

    const rows = await transactions();
    expect(rows).toHaveLength(5);
    expect(rows.find(({ bankText }) => bankText === 'ALDI 72031')).toMatchObject({
      ...{ source: 'import', status: 'posted', type: 'expense', amountMinor: 4210, date: '2025-03-10' },
      merchantLogoUrl: '/logos/aldi',
      categoryId: ledger.category('Groceries'),
      accountId: (await user.rows(ledger.id, 'account')).find(({ kind }) => kind === 'credit')?.id,
    });
    expect(rows.find(({ type }) => type === 'income')?.categoryId).toBe(ledger.category('Shopping'));
  });

  it('shows a hold at once, and sends it to review only when it posts', async () => {
    const { run, only } = await connected('review');
    await run('hold');
    const hold = await only();
    expect(statusOf(hold)).toBe('pending');
    await run('post');
    expect(await only()).toMatchObject({ id: hold.id, status: 'needs_review' });
  });

  it('keeps the row and the user’s edits when a hold posts with another id and amount', async () => {
    const { user, ledger, run, transactions, only } = await connected();
    await run('hold');
    const { id } = await only();
    const trip = { id: randomUUID(), name: 'trip' };
    const edits = { tagIds: [trip.id], categoryId: ledger.category('Travel'), date: '2025-01-01' };
    await user.write(change('tag', ledger.id, trip), change('transaction', ledger.id, { id, ...edits }));
    await run('postWithTip');
    expect(await transactions()).toMatchObject([{ id, amountMinor: 2400, status: 'posted', ...edits }]);
  });

  it('drops a withdrawn hold, which never counted', async () => {
    const { run, transactions, totals } = await connected();
    await run('hold');
    expect((await totals()).expenseMinor).toBe(0);
    await run('withdraw');
    expect(await transactions()).toEqual([]);
  });

  it.each(['dismissed', 'deleted', 'moved'])('never brings back what was %s', async (fate) => {
    const { user, ledger, run, transactions, only, sync } = await connected();
    await run('hold');
    const { id, amountMinor, type, date } = await only();
    const gone =
      fate === 'dismissed' ? { reviewState: 'dismissed' as const } : { deletedAt: '2025-03-10T09:29:00Z' };
    const elsewhere = fate === 'moved' ? [await user.createLedger({ name: 'Work' })] : [];
    await user.write(
      change('transaction', ledger.id, { id, ...gone }),
      ...elsewhere.map((work) =>
        change('transaction', work.id, { id: randomUUID(), amountMinor, type, date }),
      ),
    );
    await sync();
    await sync();
    await run('postWithTip', 'relink');
    expect((await transactions()).map(statusOf)).toEqual(fate === 'dismissed' ? ['dismissed'] : []);
  });

  it('keeps a deleted hold away when it vanishes first and posts a sync later', async () => {
    const { user, ledger, run, transactions, only } = await connected();
    await run('hold');
    const { id } = await only();
    await user.write(change('transaction', ledger.id, { id, deletedAt: '2025-03-10T09:29:00Z' }));
    await run('withdraw', 'postLate');
    expect(await transactions()).toEqual([]);
  });

  it('keeps a hold away that an offline device deleted while the bank had withdrawn it', async () => {
    const { user, ledger, run, transactions, only } = await connected();
    await run('hold');
    const { id } = await only();
    await run('withdraw');
    await user.write(change('transaction', ledger.id, { id, deletedAt: '2025-03-10T09:29:00Z' }));
    await run('postLate');
    expect(await transactions()).toEqual([]);
  });

  it('returns a hold, with its note, when it vanishes first and posts a sync later', async () => {
    const { user, run, transactions, only } = await connected();
    await run('hold');
    const { id } = await only();
    await user.put(`/transactions/${id}`, { note: 'Dinner' });
    await run('withdraw', 'postLate');
    expect(await transactions()).toMatchObject([{ id, note: 'Dinner', status: 'posted' }]);
  });

  it('counts a card purchase but not its repayment, until a side is restored', async () => {
    const { user, ledger, run, transactions, totals } = await connected();
    await run('repayment');
    expect(await totals()).toMatchObject({ expenseMinor: 10_000, incomeMinor: 0 });
    const sides = (await transactions()).filter(({ isTransfer }) => isTransfer);
    expect(sides.map(statusOf)).toEqual(['dismissed', 'dismissed']);

    const { id } = sides.find(({ type }) => type === 'income') as Transaction;
    await user.write(change('transaction', ledger.id, { id, isTransfer: false, reviewState: 'accepted' }));
    await run('relink');
    expect(await totals()).toMatchObject({ expenseMinor: 10_000, incomeMinor: 10_000 });
  });

  it('keeps its rows and accounts when a fresh link changes every id', async () => {
    const { user, ledger, run, transactions } = await connected();
    await run('twins', 'purchases', 'hold');
    const ids = async () =>
      [...(await transactions()), ...(await user.rows(ledger.id, 'account'))].map(({ id }) => id);
    const before = await ids();
    await run('relink', 'post');
    expect((await ids()).sort()).toEqual(before.sort());
    expect(await user.rows(ledger.id, 'connection')).toHaveLength(1);
  });

  it('lists an account in another currency, and keeps it out of transactions and net worth', async () => {
    const { user, ledger, run, transactions } = await connected();
    const [before] = await user.rows(ledger.id, 'netWorthSnapshot');
    expect(before?.liabilitiesMinor).toBe(90_000);
    await run('foreign');
    expect(await user.rows(ledger.id, 'account')).toContainEqual(
      expect.objectContaining({ currency: 'CHF', balanceMinor: 33_200 }),
    );
    expect(await transactions()).toEqual([]);
    expect(await user.rows(ledger.id, 'netWorthSnapshot')).toEqual([before]);
  });

  it.each([
    ['outage', 'error', 'recover'],
    ['signOut', 'needs_reauth', 'signIn'],
  ] as const)(
    'changes nothing while it fails (%s), and catches up afterwards',
    async (fault, status, cure) => {
      const { run, transactions, connection } = await connected();
      await run('hold');
      const before = await transactions();
      await run(fault, 'purchases');
      expect(await connection()).toMatchObject({ status, statusMessage: expect.any(String) });
      expect(await transactions()).toEqual(before);
      await run(cure);
      expect(await connection()).toMatchObject({ status: 'active', statusMessage: null });
      expect(await transactions()).toHaveLength(3);
    },
  );
});
