import { expect, test } from 'vitest';
import { openOfflineLedger } from '@/lib/sync/testing/offlineLedger';
import { merchantFigures, rankedMerchants, typicalTransaction } from './merchantQueries';

const YEAR = { start: '2025-01-01', end: '2025-12-31' };
const MARCH = { start: '2025-03-01', end: '2025-03-31' };
const acme = { merchantKey: 'acme', merchantName: 'Acme' };

test('a merchant’s figures agree with its rankings, and keep refunds apart from income', async () => {
  const { add, scope, categoryId } = await openOfflineLedger();
  const [shopping, salary] = [categoryId('Shopping'), categoryId('Salary')];
  await add(
    { ...acme, amountMinor: 3000, categoryId: shopping, date: '2025-02-01' },
    { ...acme, amountMinor: 1000, categoryId: shopping },
    { ...acme, amountMinor: 400, categoryId: shopping, type: 'income' },
    { ...acme, amountMinor: 90_000, categoryId: salary, type: 'income' },
  );
  const figures = (type: 'expense' | 'income') =>
    merchantFigures(scope(), { merchantKey: 'acme', type }, MARCH);

  expect(await rankedMerchants(scope(), YEAR, 'expense')).toMatchObject([{ amountMinor: 3600, count: 3 }]);
  expect(await figures('expense')).toMatchObject({
    totalMinor: 3600,
    count: 3,
    monthMinor: 600,
    averageMinor: 2000,
    refundedMinor: 400,
    otherMinor: 90_000,
    firstDate: '2025-02-01',
  });
  expect(await rankedMerchants(scope(), YEAR, 'income')).toMatchObject([{ amountMinor: 90_000, count: 1 }]);
  expect(await figures('income')).toMatchObject({
    totalMinor: 90_000,
    count: 1,
    averageMinor: 90_000,
    otherMinor: 3600,
  });
});

test('a merchant’s page stands on a transaction that counts in the total asked for, if there is one', async () => {
  const { add, scope, categoryId } = await openOfflineLedger();
  const typical = async (type: 'expense' | 'income') => (await typicalTransaction(scope(), 'acme', type))?.id;
  const [dismissed] = await add({ ...acme, reviewState: 'dismissed', date: '2025-03-20' });
  expect(await typical('income')).toBe(dismissed);

  const [pay] = await add({ ...acme, type: 'income', categoryId: categoryId('Salary') });
  expect(await typical('expense')).toBe(pay);

  const [refund] = await add({
    ...acme,
    type: 'income',
    categoryId: categoryId('Shopping'),
    date: '2025-03-15',
  });
  expect([await typical('expense'), await typical('income')]).toEqual([refund, pay]);
});
