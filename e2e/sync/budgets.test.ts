import { editBudgetChanges, type BudgetEdit } from '@cashflow/core/budgets/edits';
import { plusDays, rangeContains } from '@cashflow/core/calendar/dates';
import { countsTowardTotals } from '@cashflow/core/transactions/status';
import { signedAmount } from '@cashflow/core/transactions/totals';
import { change, changeAll } from '@cashflow/core/sync/operations';
import { serverForFile } from '@cashflow/server/testing/serverForFile';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { deliverAlerts } from '@/lib/alerts/delivery';
import { budgetsOf, loadBudgetHistories } from '@/lib/db/budgetHistory';
import { loadMergeEffect, loadRestoringChanges } from '@/lib/db/categoryDeletion';
import type { PushAlert, PushPermission } from '@/lib/platform/pushTypes';
import type { Device } from '@/lib/sync/device';
import { memoryStorage } from '@/lib/sync/testing/nodeDevice';
import { addTransaction, syncedDevice } from './devices';

const TODAY = '2025-06-10';
const NOW = `${TODAY}T12:00:00.000Z`;
const server = await serverForFile({ now: NOW });

/** A monthly Groceries budget of 100.00 from May. */
async function setUp(fields: object = {}) {
  const user = await server.signIn();
  const home = await user.createLedger();
  const categoryId = home.category('Groceries');
  const monthly = { limitMinor: 10000, period: 'monthly', anchorDate: '2025-05-01' };
  const { id } = await user.put(`/budgets/${randomUUID()}`, {
    ledgerId: home.id,
    categoryId,
    ...monthly,
    ...fields,
  });
  return {
    user,
    home,
    id,
    categoryId,
    deviceAt: (secondsAgo = 0) => syncedDevice(user, { now: () => Date.parse(NOW) - secondsAgo * 1000 }),
    edit: (device: Device, edit: BudgetEdit, today = TODAY) =>
      device.write(editBudgetChanges(budgetsOf(device.scope(home.id).book)[0]!, edit, { today, now: NOW })),
    onDevice: async (device: Device) =>
      (await loadBudgetHistories(device.scope(home.id), { start: '1970-01-01', end: TODAY }))[0]!.periods,
    onServer: async () => (await user.get(`/budgets/${id}/history`)).periods,
  };
}

test.each(['earlier', 'later'])(
  'offline edits of one period merge when the %s syncs first',
  async (first) => {
    const { deviceAt, edit, onDevice, onServer } = await setUp();
    const [earlier, later] = [await deviceAt(20), await deviceAt(10)];
    earlier.network.online = later.network.online = false;
    await edit(earlier, { limitMinor: 15000, rollover: true });
    await edit(later, { limitMinor: 17000 });
    await edit(later, { limitMinor: 9000, scope: 'once', effectiveFrom: '2025-05-20' });
    await Promise.all([earlier.sync(), later.sync()]);

    for (const device of first === 'earlier' ? [earlier, later, earlier] : [later, earlier, later]) {
      device.network.online = true;
      await device.sync();
    }
    const merged = [{ limitMinor: 9000 }, { limitMinor: 17000, carriedMinor: 0 }];
    expect(await onServer()).toMatchObject(merged);
    expect(await onDevice(earlier)).toMatchObject(merged);
    expect(await onDevice(later)).toEqual(await onDevice(earlier));
  },
);

test('merging two budgeted categories shows its effect beforehand, and can be undone after it has synced', async () => {
  const { user, home, id, categoryId: food, deviceAt } = await setUp();
  const cafe = home.category('Eating out');
  const monthly = { limitMinor: 5000, period: 'monthly', anchorDate: '2025-05-01' };
  const ending = await user.put(`/budgets/${randomUUID()}`, {
    ledgerId: home.id,
    categoryId: cafe,
    ...monthly,
  });
  await user.addTransactions(home.id, [
    { categoryId: food, amountMinor: 8000, date: '2025-05-02' },
    { categoryId: cafe, amountMinor: 4000, date: '2025-05-03' },
    { categoryId: food, amountMinor: 9000, date: TODAY, parts: [{ categoryId: cafe, amountMinor: 2000 }] },
  ]);
  const spent = async (budgetId: string) =>
    (await user.get(`/budgets/${budgetId}/history`)).periods.map(
      (period: { spentMinor: number }) => period.spentMinor,
    );
  const device = await deviceAt();
  const scope = device.scope(home.id);
  expect(await loadMergeEffect(scope, scope.book.categoriesById.get(cafe)!, food, TODAY)).toMatchObject({
    before: { current: { leftMinor: 3000 }, record: { kept: 1 } },
    after: { current: { leftMinor: 1000 }, record: { kept: 0 } },
    addableMinor: 5000,
  });

  const undo = await loadRestoringChanges(scope, cafe);
  await device.write([change('category', home.id, { id: cafe, replacedById: food, deletedAt: NOW })]);
  await device.sync();
  expect([await spent(id), await spent(ending.id)]).toEqual([[12000, 9000], [4000]]);
  await device.write(undo!);
  await device.sync();
  expect([await spent(id), await spent(ending.id)]).toEqual([
    [8000, 7000],
    [4000, 2000],
  ]);
});

test('the device, the server and a plain recount agree', async () => {
  const date = fc.nat(200).map((days) => plusDays('2024-12-10', days));
  const cycle = fc.record({
    period: fc.constantFrom('monthly', 'weekly', 'custom'),
    customDays: fc.integer({ min: 1, max: 70 }),
    anchorDate: date,
  });
  const limitMinor = fc.integer({ min: 1, max: 50_000 });
  const revision = fc.oneof(
    cycle,
    fc.record({ limitMinor, scope: fc.constantFrom('onward', 'once') }),
    fc.record({ active: fc.boolean() }),
  );
  const transaction = fc.record({
    date,
    amountMinor: limitMinor,
    category: fc.constantFrom('Groceries', 'Groceries', 'Eating out', 'Fuel'),
    oddity: fc.constantFrom(
      ...([
        {},
        {},
        {},
        {},
        { type: 'income' },
        { bankState: 'pending' },
        { reviewState: 'dismissed' },
        { deletedAt: NOW },
      ] as const),
    ),
  });
  const revisions = fc.array(fc.tuple(revision, date), { maxLength: 4 });
  const transactions = fc.array(transaction, { minLength: 40, maxLength: 80 });

  await fc.assert(
    fc.asyncProperty(
      cycle,
      revisions,
      transactions,
      fc.boolean(),
      async (first, revisions, transactions, merge) => {
        const { home, categoryId, deviceAt, edit, onDevice, onServer } = await setUp({
          ...first,
          rollover: true,
        });
        const device = await deviceAt();
        device.network.online = false;
        const rows = transactions.map(({ category, oddity, ...fields }) => ({
          ...({ type: 'expense', bankState: 'posted', reviewState: 'accepted', deletedAt: null } as const),
          ...fields,
          ...oddity,
          id: randomUUID(),
          categoryId: home.category(category),
        }));
        await device.write([changeAll('transaction', home.id, rows)]);
        for (const [fields, today] of revisions) await edit(device, fields, today);
        const cafe = home.category('Eating out');
        if (merge)
          await device.write([
            change('category', home.id, { id: cafe, deletedAt: NOW, replacedById: categoryId }),
          ]);

        const offline = await onDevice(device);
        const counted = rows
          .filter((row) => countsTowardTotals(row))
          .filter((row) => row.categoryId === categoryId || (merge && row.categoryId === cafe));
        expect(offline.map(({ spentMinor }) => spentMinor)).toEqual(
          offline.map((period) =>
            counted.reduce((sum, row) => sum + (rangeContains(period, row.date) ? -signedAmount(row) : 0), 0),
          ),
        );

        device.network.online = true;
        await device.sync();
        expect(offline).toMatchObject(await onServer());
        expect(await onDevice(device)).toEqual(offline);
      },
    ),
    { numRuns: 10 },
  );
});

describe('an alert', () => {
  /** Spending was entered offline on one device; `deliver` runs on another, which was away. */
  async function raised(permission: PushPermission = 'granted', fields: object = {}) {
    const parts = await setUp({ alertPercent: 80, ...fields });
    const [spender, device] = [await parts.deviceAt(), await parts.deviceAt()];
    await addTransaction(spender, parts.home.id, {
      categoryId: parts.categoryId,
      amountMinor: 8500,
      date: TODAY,
    });
    await spender.sync();
    const shown: PushAlert[] = [];
    const push = {
      permission: async () => permission,
      show: async (alert: PushAlert) => void shown.push(alert),
    };
    const storage = memoryStorage();
    async function deliver(now = NOW) {
      await device.sync();
      return deliverAlerts({ device, push, storage, locale: 'en-GB', now: Date.parse(now) });
    }
    return { ...parts, shown, deliver };
  }

  test('reaches a device that was away, once', async () => {
    const { shown, deliver } = await raised();
    expect(await Promise.all([deliver(), deliver()])).toEqual([[], []]);
    expect(shown).toMatchObject([
      { title: 'Groceries budget at 85%', body: '€85.00 of €100.00 spent in Home.' },
    ]);
  });

  test('that arrives late gives the figures of now', async () => {
    const { user, home, categoryId, shown, deliver } = await raised();
    await user.addTransaction(home.id, { categoryId, amountMinor: 1000, date: TODAY });
    await deliver();
    expect(shown).toMatchObject([
      { title: 'Groceries budget at 95%', body: '€95.00 of €100.00 spent in Home.' },
    ]);
  });

  test('that a refund has made untrue waits until spending reaches it again', async () => {
    const { user, home, categoryId, shown, deliver } = await raised();
    await user.addTransaction(home.id, { categoryId, type: 'income', amountMinor: 3000, date: TODAY });
    await deliver();
    expect(shown).toEqual([]);
    await user.addTransaction(home.id, { categoryId, amountMinor: 2700, date: TODAY });
    await deliver();
    expect(shown).toMatchObject([{ title: 'Groceries budget at 82%' }]);
  });

  test('names no limit when rollover has used it up', async () => {
    const { user, home, id, categoryId, shown, deliver } = await raised('granted', {
      rollover: true,
      alertPercent: null,
    });
    await user.addTransaction(home.id, { categoryId, amountMinor: 25000, date: '2025-05-10' });
    await user.put(`/budgets/${id}`, { alertPercent: 80 });
    await deliver();
    expect(shown).toMatchObject([{ title: 'Groceries is over budget', body: '€85.00 spent in Home.' }]);
  });

  test('is handed to the app when permission was refused', async () => {
    const { shown, deliver } = await raised('denied');
    expect([(await deliver()).length, (await deliver()).length, shown.length]).toEqual([1, 0, 0]);
  });

  test('is dropped once its period has ended, or its budget is deleted', async () => {
    const { user, id, shown, deliver } = await raised();
    await deliver('2025-07-01T00:00:00Z');
    await user.delete(`/budgets/${id}`);
    await deliver();
    expect(shown).toEqual([]);
  });
});
