import { randomUUID } from 'node:crypto';
import { reorderCategories } from '@cashflow/core/ledgers/categories';
import { CALENDAR_RHYTHM } from '@cashflow/core/ledgers/rhythm';
import { recategoriseTransactions, retagTransactions } from '@cashflow/core/ledgers/transactionEdits';
import { change } from '@cashflow/core/sync/operations';
import { expect, test } from 'vitest';
import { openOfflineLedger } from '@/lib/sync/testing/offlineLedger';
import { costOverTime, transactionsInCategory, ledgerHistory, tagUse } from './ledgerQueries';
import { transactionsWithIds } from './transactionQueries';

const MONTHLY = { ...CALENDAR_RHYTHM, isBusiness: false };
const DELETED_AT = '2025-04-01T00:00:00.000Z';

test('history runs to this month, keeps empty months, and skips empty years and uncounted transactions', async () => {
  const { add, scope } = await openOfflineLedger();
  await add(
    { date: '1975-12-31', amountMinor: 1 },
    { date: '2025-01-31', amountMinor: 300 },
    { date: '2025-03-01', amountMinor: 1000, type: 'income' },
    { date: '2025-03-02', amountMinor: 250 },
    { date: '2025-03-03', amountMinor: 999, bankState: 'pending' },
  );

  const years = await ledgerHistory(scope(), MONTHLY, '2025-04-10');
  expect(years.map(({ year, netMinor }) => [year, netMinor])).toEqual([
    ['2025', 450],
    ['1975', -1],
  ]);
  expect(years[0]!.months.map((month) => [month.start, month.incomeMinor, month.expenseMinor])).toEqual([
    ['2025-04-01', 0, 0],
    ['2025-03-01', 1000, 250],
    ['2025-02-01', 0, 0],
    ['2025-01-01', 0, 300],
  ]);
  expect((await ledgerHistory(scope(), MONTHLY, null))[0]!.months[0]!.start).toBe('2025-03-01');
});

test('a category is in use by uncounted transactions, and by those of a category that it replaced', async () => {
  const { add, scope, device, ledgerId, categoryId } = await openOfflineLedger();
  const [fuel, transport] = [categoryId('Fuel'), categoryId('Transport')];
  await add(
    { categoryId: fuel },
    { categoryId: transport, reviewState: 'needs_review' },
    { categoryId: transport, deletedAt: DELETED_AT },
  );
  await device.write([
    change('category', ledgerId, { id: fuel, replacedById: transport, deletedAt: DELETED_AT }),
  ]);
  expect(await transactionsInCategory(scope(), transport)).toBe(2);
});

test('a transaction that carried two merged tags counts once', async () => {
  const { add, scope, device, ledgerId } = await openOfflineLedger();
  const [trip, travel] = [randomUUID(), randomUUID()];
  await device.write([change('tag', ledgerId, { id: trip, name: 'trip' }, { id: travel, name: 'travel' })]);
  await add({ tagIds: [trip, travel] }, { tagIds: [travel] }, {});
  await device.write([change('tag', ledgerId, { id: travel, replacedById: trip, deletedAt: DELETED_AT })]);
  expect(await tagUse(scope())).toEqual({ [trip]: 2 });
});

test('reordering income categories leaves the expense ones in place', async () => {
  const { scope, device, ledgerId } = await openOfflineLedger();
  const before = scope().book.rows.category;
  const income = before.filter(({ kind }) => kind === 'income').reverse();
  await device.write([reorderCategories(ledgerId, before, income)]);
  expect(scope().book.rows.category.map(({ name }) => name)).toEqual([
    ...before.filter(({ kind }) => kind === 'expense').map(({ name }) => name),
    'Other income',
    'Refunds',
    'Salary',
  ]);
});

test('bulk edits skip what they do not suit, and their undo gives each transaction its own values back', async () => {
  const { add, scope, device, ledgerId, categoryId } = await openOfflineLedger();
  const [old, fresh] = [randomUUID(), randomUUID()];
  await device.write([change('tag', ledgerId, { id: old, name: 'old' }, { id: fresh, name: 'fresh' })]);
  const ids = await add(
    { amountMinor: 1, categoryId: categoryId('Fuel'), tagIds: [old] },
    { amountMinor: 2 },
    { amountMinor: 3, type: 'income', categoryId: categoryId('Salary'), tagIds: [fresh] },
  );
  const read = async () =>
    (await transactionsWithIds(scope(), ids)).sort((a, b) => a.amountMinor - b.amountMinor);
  const filing = async () =>
    (await read()).map((transaction) => [transaction.categoryId, transaction.tagIds]);
  const before = await filing();
  const travel = categoryId('Travel');

  const edits = [
    recategoriseTransactions(await read(), { id: travel, ledgerId, kind: 'expense' }),
    retagTransactions(ledgerId, await read(), { add: [fresh], remove: [old] }),
  ];
  for (const { changes } of edits) await device.write(changes);
  expect(edits.map(({ count }) => count)).toEqual([2, 2]);
  expect(await filing()).toEqual([
    [travel, [fresh]],
    [travel, [fresh]],
    [categoryId('Salary'), [fresh]],
  ]);

  for (const { undo } of edits) await device.write(undo);
  expect(await filing()).toEqual(before);
});

test('history follows payday, a business year to the day, and the days of a trip', async () => {
  const { add, scope } = await openOfflineLedger();
  await add(
    { date: '2025-03-24', amountMinor: 1 },
    { date: '2025-04-05', amountMinor: 20 },
    { date: '2025-04-06', amountMinor: 300 },
    { date: '2025-04-07', amountMinor: 5000, type: 'income' },
  );
  const told = async (settings) =>
    (await ledgerHistory(scope(), { ...MONTHLY, ...settings }, null)).flatMap(({ year, months }) =>
      months.map(({ start, expenseMinor }) => `${year} ${start} ${expenseMinor}`),
    );
  expect(await told({ rhythm: 'payday', payday: 25 })).toEqual(['2025 2025-03-25 320', '2025 2025-02-25 1']);
  expect(await told({ isBusiness: true, yearStart: '04-06' })).toEqual([
    '2025–26 2025-04-06 300',
    '2024–25 2025-04-01 20',
    '2024–25 2025-03-01 1',
  ]);
  expect((await costOverTime(scope())).map(({ end }) => end)).toEqual([
    '2025-03-24',
    '2025-04-05',
    '2025-04-06',
  ]);
});
