import { sumOfAmounts } from '@cashflow/core/budgets/commitments';
import type { PeriodFigures } from '@cashflow/core/budgets/history';
import { rangeContains, type DateRange } from '@cashflow/core/calendar/dates';
import { change, changeAll } from '@cashflow/core/sync/operations';
import { linesOf } from '@cashflow/core/transactions/counting';
import { anyShape, withCategoryIds } from '@cashflow/core/transactions/testing/shapes';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { serverForFile } from '../../testing/serverForFile';
import { writeLedger } from '../../writes/ledgerWrite';
import { checkBudgetAlerts } from './alerts';

const NOW = '2025-02-10T12:00:00Z';
const server = await serverForFile({ now: NOW });
beforeEach(() => server.setNow(NOW));

/** A monthly Groceries budget of 100.00 from January. */
async function setUp(fields: object = {}, { timeZone = 'UTC' } = {}) {
  const user = await server.signIn({ pro: true });
  const home = await user.createLedger({ timeZone });
  const categoryId = home.category('Groceries');
  const path = `/budgets/${randomUUID()}`;
  const body = {
    ledgerId: home.id,
    categoryId,
    limitMinor: 10000,
    period: 'monthly',
    anchorDate: '2025-01-01',
  };
  return {
    user,
    home,
    path,
    body,
    budget: await user.put(path, { ...body, ...fields }),
    spend: (amountMinor: number, more: object = {}) =>
      user.addTransaction(home.id, { categoryId, amountMinor, ...more }),
    history: async (query = '') => (await user.get(`${path}/history${query}`)).periods,
    alerts: () => user.rows(home.id, 'budgetAlert'),
  };
}

describe('the budget routes', () => {
  it('create a budget, change just the fields named, and delete it', async () => {
    const { user, home, path, body, budget } = await setUp({ alertPercent: 80 });
    expect(budget).toEqual({
      ...body,
      id: budget.id,
      customDays: null,
      alertPercent: 80,
      active: true,
      rollover: false,
    });
    await user.put(path, { limitMinor: 500 });
    expect(await user.get(`/ledgers/${home.id}/budgets`)).toEqual({
      budgets: [{ ...budget, limitMinor: 500 }],
    });

    await user.delete(path);
    expect(await user.get(`/ledgers/${home.id}/budgets`)).toEqual({ budgets: [] });
    expect((await user.send('GET', `${path}/history`)).status).toBe(404);
    expect((await user.send('PUT', path, body)).status).toBe(404);
  });

  it('count only posted expenses, against the limit that applied at the time', async () => {
    const { user, home, path, spend, history } = await setUp();
    await spend(12000, { date: '2025-01-31' });
    await spend(700, { date: '2025-02-01' });
    for (const uncounted of [
      { bankState: 'pending' },
      { reviewState: 'needs_review' },
      { reviewState: 'dismissed' },
      { type: 'income', categoryId: null },
      { isTransfer: true },
      { deletedAt: NOW },
      { date: '2024-12-31' },
      { categoryId: home.category('Fuel') },
    ]) {
      await spend(1, uncounted);
    }
    await user.put(path, { limitMinor: 15000 });
    expect(await history()).toEqual([
      { start: '2025-01-01', end: '2025-01-31', limitMinor: 10000, spentMinor: 12000 },
      { start: '2025-02-01', end: '2025-02-28', limitMinor: 15000, spentMinor: 700 },
    ]);
  });

  it('revise from a chosen period on, or that period only', async () => {
    const { user, path, history } = await setUp({ anchorDate: '2024-10-29' });
    await user.put(path, { limitMinor: 200, effectiveFrom: '2024-12-01' });
    await user.put(path, { limitMinor: 300, effectiveFrom: '2025-01-01', scope: 'once' });
    expect(await history()).toMatchObject([
      { start: '2024-10-29', limitMinor: 10000 },
      { start: '2024-11-29', limitMinor: 200 },
      { start: '2024-12-29', limitMinor: 300 },
      { start: '2025-01-29', end: '2025-02-27', limitMinor: 200 },
    ]);
  });

  it('report what rollover carried, also for a range that starts later', async () => {
    const { spend, history } = await setUp({ rollover: true });
    await spend(7000, { date: '2025-01-05' });
    expect(await history('?from=2025-02-01')).toMatchObject([{ limitMinor: 10000, carriedMinor: 3000 }]);
  });

  it('let an older edit of the same period lose', async () => {
    const { user, path } = await setUp();
    await user.put(path, { limitMinor: 200 });
    expect(await user.put(path, { limitMinor: 300, updatedAt: '2025-02-09T00:00:00Z' })).toMatchObject({
      limitMinor: 200,
    });
  });

  it('give a deleted category’s spending to its replacement’s budget at once', async () => {
    const { user, home, spend, history } = await setUp();
    await spend(7000);
    await spend(3000, { categoryId: home.category('Eating out') });
    await user.delete(
      `/categories/${home.category('Eating out')}?replacedById=${home.category('Groceries')}`,
    );
    expect((await history()).at(-1).spentMinor).toBe(10000);
  });

  it('keep the finished periods of a budget whose category joins one that has its own', async () => {
    const { user, home, path, body, spend, history } = await setUp();
    const other = home.category('Eating out');
    await user.put(`/budgets/${randomUUID()}`, { ...body, categoryId: other });
    await spend(7000, { date: '2025-01-10' });
    await spend(3000, { date: '2025-01-10', categoryId: other });
    await user.delete(`/categories/${body.categoryId}?replacedById=${other}`);
    expect(await history()).toEqual([
      { start: '2025-01-01', end: '2025-01-31', limitMinor: 10000, spentMinor: 7000 },
    ]);
    expect((await user.send('PUT', path, { alertPercent: 1 })).status).toBe(200);
  });

  it('cover all spending, with the same history and alerts', async () => {
    const { home, budget, spend, history, alerts } = await setUp({ categoryId: null, alertPercent: 80 });
    await spend(5000);
    await spend(3500, { categoryId: null });
    await spend(500, { type: 'income' });
    await spend(9000, { type: 'income', categoryId: home.category('Salary') });
    await spend(9000, { isTransfer: true });
    expect([budget.categoryId, (await history()).at(-1).spentMinor]).toEqual([null, 8000]);
    expect(await alerts()).toMatchObject([{ spentMinor: 8500 }]);
  });

  it('give the spending that a recount gives, after edits, deletions and splits', async () => {
    const { user, home, body } = await setUp();
    const shapes = fc
      .sample(anyShape, { numRuns: 120, seed: 17 })
      .map((shape) => withCategoryIds(shape, home.category));
    await user.addTransactions(home.id, shapes.slice(0, 80));
    const ids = (await user.rows(home.id, 'transaction')).map(({ id }) => id);
    await user.write(
      changeAll(
        'transaction',
        home.id,
        shapes.slice(80).map((shape, index) => ({ ...shape, id: ids[index]! })),
      ),
    );
    await user.write(
      change('transaction', home.id, { id: ids[50]!, deletedAt: new Date(NOW).toISOString() }),
    );

    const categories = await user.rows(home.id, 'category');
    const transactions = await user.rows(home.id, 'transaction');
    for (const cycle of [
      { categoryId: null },
      { categoryId: null, period: 'custom', customDays: 45 },
      { period: 'weekly' },
    ]) {
      const { id, categoryId } = await user.put(`/budgets/${randomUUID()}`, { ...body, ...cycle });
      const { periods } = await user.get(`/budgets/${id}/history?to=2025-04-30`);
      const recount = (period: DateRange) =>
        sumOfAmounts(
          transactions
            .filter(({ date }) => rangeContains(period, date))
            .flatMap((row) => linesOf(row, (own) => categories.find((each) => each.id === own)))
            .filter(
              (line) => line.type === 'expense' && (categoryId === null || line.categoryId === categoryId),
            ),
        );
      expect(periods.some((period: PeriodFigures) => period.spentMinor !== 0)).toBe(true);
      expect(periods.map((period: PeriodFigures) => period.spentMinor)).toEqual(periods.map(recount));
    }
  });

  it('carry one-day periods from 1970, and refuse to list them all at once', async () => {
    const daily = {
      period: 'custom',
      customDays: 1,
      anchorDate: '1970-01-01',
      rollover: true,
      alertPercent: 80,
    };
    const { user, path, spend, history } = await setUp({ ...daily, limitMinor: 1 });
    await spend(100, { date: '1970-01-01' });
    expect(await history('?from=2025-02-10')).toMatchObject([{ carriedMinor: 20_129 - 100 }]);
    expect((await user.send('GET', `${path}/history`)).body.error.message).toContain(
      'at most 10,000 periods',
    );
  });

  it('refuse bad input, strangers, viewers and a fourth free budget', async () => {
    const { user, home, path, body } = await setUp();
    const create = async (fields: object, by = user) =>
      (await by.send('PUT', `/budgets/${randomUUID()}`, { ...body, ...fields })).status;
    for (const bad of [
      { limitMinor: 0 },
      { limitMinor: undefined },
      { period: 'custom' },
      { period: 'custom', customDays: 366 },
      { alertPercent: 101 },
      { anchorDate: '2025-02-30' },
      { categoryId: home.category('Salary') },
    ]) {
      expect(await create(bad), JSON.stringify(bad)).toBe(400);
    }
    expect(await create({ categoryId: (await user.createLedger()).category('Groceries') })).toBe(404);

    const [viewer, stranger] = [await server.addMember(home.id, 'viewer'), await server.signIn()];
    expect((await viewer.send('PUT', path, { limitMinor: 1 })).status).toBe(403);
    expect((await viewer.send('GET', `${path}/history`)).status).toBe(200);
    expect((await stranger.send('GET', `${path}/history`)).status).toBe(404);

    await server.endPro(user);
    expect([await create({}), await create({}), await create({})]).toEqual([200, 200, 402]);
  });
});

describe('alerts', () => {
  it('are raised once a period, for the members with notifications on', async () => {
    const { user, home, spend, alerts } = await setUp({ alertPercent: 80 });
    const [viewer, quiet] = [
      await server.addMember(home.id, 'viewer'),
      await server.addMember(home.id, 'editor'),
    ];
    await quiet.write(change('user', null, { id: quiet.id, notificationsEnabled: false }));

    await spend(7000);
    expect(await alerts()).toEqual([]);
    const crossing = await spend(1500);
    await user.delete(`/transactions/${crossing.id}`);
    await Promise.all([spend(1500), spend(500), server.runJob(checkBudgetAlerts)]);
    const [alert, ...others] = await alerts();
    expect(alert).toMatchObject({ periodStart: '2025-02-01', spentMinor: 8500, limitMinor: 10000 });
    expect(new Set(alert!.recipientIds)).toEqual(new Set([user.id, viewer.id]));
    expect(others).toEqual([]);

    server.setNow('2025-03-02T12:00:00Z');
    await spend(8000);
    expect(await alerts()).toHaveLength(2);
  });

  it('follow a lower limit, and a pending import that posts', async () => {
    const lowered = await setUp({ alertPercent: 80 });
    await lowered.spend(5000);
    await lowered.user.put(lowered.path, { limitMinor: 6000 });
    expect(await lowered.alerts()).toMatchObject([{ limitMinor: 6000 }]);

    const { home, spend, alerts } = await setUp({ alertPercent: 80 });
    const { id } = await spend(9000, { bankState: 'pending' });
    expect(await alerts()).toEqual([]);
    await writeLedger(server.services, { ledgerId: home.id }, (write) =>
      write.put('transaction', [{ id, bankState: 'posted' }]),
    );
    expect(await alerts()).toHaveLength(1);
  });

  it('are never raised for an old period or a stopped budget', async () => {
    const { user, path, spend, alerts } = await setUp({ alertPercent: 80 });
    await spend(20000, { date: '2025-01-31' });
    await user.put(path, { active: false });
    await spend(20000);
    expect(await alerts()).toEqual([]);
  });

  it('wait for the budget to start in the ledger’s time zone', async () => {
    server.setNow('2025-09-01T03:00:00Z');
    const fields = { alertPercent: 80, anchorDate: '2025-09-01' };
    const { spend, history, alerts } = await setUp(fields, { timeZone: 'America/New_York' });
    await spend(9000, { date: '2025-08-31' });
    await spend(9500, { date: '2025-09-01' });
    await server.runJob(checkBudgetAlerts);
    expect([await history(), await alerts()]).toEqual([[], []]);

    server.setNow('2025-09-01T04:02:00Z');
    await server.runJob(checkBudgetAlerts);
    expect(await alerts()).toMatchObject([{ periodStart: '2025-09-01', spentMinor: 9500 }]);
  });
});
