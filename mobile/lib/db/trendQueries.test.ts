import { randomUUID } from 'node:crypto';
import { cycleRangesIn } from '@cashflow/core/budgets/cycles';
import { plusMonths } from '@cashflow/core/calendar/dates';
import { change, changeAll } from '@cashflow/core/sync/operations';
import { planOverview } from '@cashflow/core/trends/overview';
import { trendOf } from '@cashflow/core/trends/points';
import { expect, test } from 'vitest';
import { openOfflineLedger } from '@/lib/sync/testing/offlineLedger';
import { topMerchants } from './merchantTotals';
import { readSpending } from './spendingQueries';
import { sumMatching } from './transactionQueries';
import { topTags, totalsForEach, wholeSpan } from './trendQueries';

const DELETED_AT = '2025-04-01T00:00:00.000Z';

test("a trend leaves out what does not count, and takes in a deleted category's spending at once", async () => {
  const { device, ledgerId, add, scope, categoryId } = await openOfflineLedger();
  const [food, cafe] = [categoryId('Groceries'), categoryId('Eating out')];
  await add(
    { categoryId: food, amountMinor: 10_000, date: '2025-01-15' },
    { categoryId: food, amountMinor: 7_000 },
    { categoryId: cafe, amountMinor: 3_000 },
    { categoryId: food, bankState: 'pending' },
    { categoryId: food, reviewState: 'needs_review', date: '2024-06-01' },
    { type: 'income' },
  );
  await device.write([change('category', ledgerId, { id: cafe, replacedById: food, deletedAt: DELETED_AT })]);

  const timeline = { today: '2025-03-12', transactions: await wholeSpan(scope()), weekStartsOn: 1 };
  const { trend } = await totalsForEach(scope(), planOverview({ kind: 'month', steps: 0 }, timeline).ranges);
  const points = trendOf(trend, { type: 'expense', categoryId: food }, timeline);
  expect(points.map(({ amountMinor }) => amountMinor)).toEqual([null, null, null, 10_000, 0, 10_000]);
});

test('top merchants are ranked, named after their newest transaction, and equal to their transactions', async () => {
  const { add, scope } = await openOfflineLedger();
  await add(
    { merchantKey: 'lidl', merchantName: 'Lidl', merchantLogoUrl: '/logos/lidl', amountMinor: 300 },
    { merchantKey: 'lidl', merchantName: 'LIDL 0412', amountMinor: 300, date: '2025-03-01' },
    { merchantKey: 'aldi', merchantName: 'Aldi', amountMinor: 500 },
    { merchantKey: 'aldi', merchantName: 'Aldi', amountMinor: 900, bankState: 'pending' },
    { merchantKey: 'spar', merchantName: 'Spar' },
    { amountMinor: 9_000 },
  );
  const top = await topMerchants(scope(), { start: '2025-01-20', end: '2025-12-31' }, { type: 'expense' }, 2);
  expect(top).toMatchObject([
    { merchantKey: 'lidl', merchantName: 'Lidl', merchantLogoUrl: '/logos/lidl', amountMinor: 600, count: 2 },
    { merchantKey: 'aldi', merchantName: 'Aldi', merchantLogoUrl: null, amountMinor: 500, count: 1 },
  ]);
  expect((await sumMatching(scope(), { merchantKey: 'aldi', status: 'posted' })).expenseMinor).toBe(500);
});

test('a transaction counts under each of its tags, and once under two that were merged', async () => {
  const { device, ledgerId, add, scope } = await openOfflineLedger();
  const [trip, holiday, work] = [randomUUID(), randomUUID(), randomUUID()];
  const tags = Object.entries({ trip, holiday, work }).map(([name, id]) => ({ id, name }));
  await device.write([changeAll('tag', ledgerId, tags)]);
  await add({ tagIds: [trip, holiday, work], amountMinor: 500 }, { tagIds: [holiday] }, {});
  await device.write([change('tag', ledgerId, { id: holiday, replacedById: trip, deletedAt: DELETED_AT })]);

  expect(await topTags(scope(), {}, 5)).toEqual([
    { tagId: trip, amountMinor: 600, count: 2 },
    { tagId: work, amountMinor: 500, count: 1 },
  ]);
  expect((await sumMatching(scope(), { tagId: trip, status: 'posted' })).expenseMinor).toBe(600);
});

test('budgets with different paydays each get their own periods from one reading', async () => {
  const { add, scope, categoryId } = await openOfflineLedger();
  const [food, fuel] = [categoryId('Groceries'), categoryId('Fuel')];
  const dates = ['2025-01-01', '2025-01-24', '2025-01-25', '2025-02-28', '2025-03-25'];
  await add(
    ...dates.flatMap((date, place) => [
      { date, categoryId: food, amountMinor: 10 ** place },
      { date, categoryId: fuel, amountMinor: 2 * 10 ** place },
      { date, type: 'income' as const },
    ]),
  );
  const twoMonthsFrom = (anchorDate: string) =>
    cycleRangesIn(
      { period: 'monthly', customDays: null, anchorDate },
      { start: anchorDate, end: plusMonths(anchorDate, 1) },
    );
  const sums = await readSpending(scope(), [
    { categoryId: food, ranges: twoMonthsFrom('2025-01-25') },
    { categoryId: fuel, ranges: twoMonthsFrom('2024-12-25') },
    { categoryId: food, ranges: twoMonthsFrom('2025-01-01') },
    { categoryId: food, ranges: twoMonthsFrom('2025-01-02') },
    { categoryId: fuel, ranges: [] },
  ]);
  expect(sums).toEqual([[100, 1000], [22, 200], [111, 1000], [110, 1000], []]);
});
