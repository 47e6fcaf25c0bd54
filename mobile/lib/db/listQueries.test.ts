import { expect, test } from 'vitest';
import { openOfflineLedger } from '@/lib/sync/testing/offlineLedger';
import { transactionsInCategory } from './ledgerQueries';
import { isListed, listedMonths, recentPage } from './listQueries';
import { movedSum } from './transferQueries';

const TODAY = '2025-03-12';
const TRANSFER = { isTransfer: true, reviewState: 'dismissed' } as const;

test('a transaction dated 2072 adds one month to choose from', async () => {
  const { add, scope } = await openOfflineLedger();
  await add({ date: '2072-05-01' }, { date: '2025-01-31' }, { date: '2024-06-02', ...TRANSFER });
  const months = await listedMonths(scope(), TODAY);
  expect(months.map(({ start }) => start)).toEqual(['2072-05-01', '2025-03-01', '2025-01-01', '2024-06-01']);
});

test('transactions dated ahead are not recent, unless there are no others', async () => {
  const { add, scope } = await openOfflineLedger();
  const recentIds = async () => (await recentPage(scope(), TODAY, 8)).transactions.map(({ id }) => id);
  const ahead = await add({ date: '2072-05-01' });
  expect(await recentIds()).toEqual(ahead);
  const todays = await add({ date: TODAY });
  expect(await recentIds()).toEqual(todays);
});

test('a split is listed under each of its categories, and keeps each from being deleted unasked', async () => {
  const { add, scope, categoryId } = await openOfflineLedger();
  const [food, fuel, travel] = ['Groceries', 'Fuel', 'Travel'].map(categoryId);
  const [id] = await add({
    categoryId: food,
    amountMinor: 120,
    parts: [{ categoryId: fuel, amountMinor: 50 }],
  });
  for (const [category, uses] of [
    [food, 1],
    [fuel, 1],
    [travel, 0],
  ] as const) {
    expect(await isListed(scope(), { categoryId: category }, id)).toBe(uses === 1);
    expect(await transactionsInCategory(scope(), category)).toBe(uses);
  }
});

test('the sum that was moved counts a transfer once, with one side in the ledger or both', async () => {
  const { add, scope } = await openOfflineLedger();
  const [giro, card] = [crypto.randomUUID(), crypto.randomUUID()];
  const side = (type, amountMinor, date, accountId) => ({ ...TRANSFER, type, amountMinor, date, accountId });
  await add(
    side('expense', 300, '2025-02-28', giro),
    side('income', 300, '2025-03-02', card),
    side('expense', 20, '2025-03-05', giro),
    side('income', 20, '2025-03-06', giro),
    side('income', 1000, '2025-03-20', card),
    { amountMinor: 7 },
  );
  expect(await movedSum(scope(), {})).toBe(1340);
  expect(await movedSum(scope(), { from: '2025-03-01', to: '2025-03-31' })).toBe(1040);
  expect(await movedSum(scope(), { accountId: card })).toBe(1300);
});
