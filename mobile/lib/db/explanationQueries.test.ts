import { newBudgetChanges } from '@cashflow/core/budgets/edits';
import { plusDays, type DateRange } from '@cashflow/core/calendar/dates';
import { change, changeAll } from '@cashflow/core/sync/operations';
import { anyDay, anyShape, withCategoryIds } from '@cashflow/core/transactions/testing/shapes';
import * as fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { openOfflineLedger } from '@/lib/sync/testing/offlineLedger';
import { loadForecasts } from './budgetOutlook';
import { loadExplanation } from './explanationQueries';
import { topMerchants } from './merchantTotals';
import type { TransactionFilter } from './transactionFilter';
import { sumMatching } from './transactionQueries';

const anyRange = fc.tuple(anyDay, fc.nat(90)).map(([start, days]) => ({ start, end: plusDays(start, days) }));
const anyTransaction = fc.tuple(anyShape, fc.constantFrom(null, ...'abcdefg'));

test('each explanation adds up to the change in the totals, and each cause to its own transactions', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(anyTransaction, { minLength: 40, maxLength: 60 }),
      anyRange,
      anyRange,
      fc.constantFrom('expense', 'income'),
      fc.boolean(),
      async (shapes, now, before, type, oneCategory) => {
        const { device, ledgerId, add, scope, categoryId } = await openOfflineLedger();
        const rows = shapes.map(([shape, merchantKey]) => ({
          ...withCategoryIds(shape, categoryId),
          merchantKey,
        }));
        const ids = await add(...rows.slice(10));
        const edits = rows.slice(0, 10).map((row, index) => ({ ...row, id: ids[index]! }));
        await device.write([changeAll('transaction', ledgerId, edits)]);

        const own = categoryId(type === 'expense' ? 'Groceries' : 'Salary');
        const subject = { type, ...(oneCategory && { categoryId: own }) };
        const listed = async ({ start, end }: DateRange, filter: TransactionFilter) =>
          (await sumMatching(scope(), { ...subject, ...filter, from: start, to: end }))[`${type}Minor`];
        const differenceOf = async (filter: TransactionFilter) =>
          (await listed(now, filter)) - (await listed(before, filter));

        const { causes, restMinor } = await loadExplanation(scope(), subject, {
          basis: 'previous',
          now,
          earlier: [before],
          isPart: false,
        });
        expect(causes.reduce((sum, cause) => sum + cause.differenceMinor, restMinor)).toBe(
          await differenceOf({}),
        );
        for (const { source, purchase, differenceMinor } of causes) {
          if (purchase) expect(ids).toContain(purchase.id);
          else expect(differenceMinor).toBe(await differenceOf(source));
        }
      },
    ),
    { numRuns: 25 },
  );
});

test('a split is one purchase, for its merchant and in all', async () => {
  const { add, scope, categoryId } = await openOfflineLedger();
  const split = {
    amountMinor: 5_000,
    categoryId: categoryId('Groceries'),
    parts: [{ categoryId: categoryId('Health'), amountMinor: 1_000 }],
  };
  await add(
    { ...split, merchantKey: 'lidl', date: '2025-03-05' },
    { ...split, merchantKey: 'lidl', date: '2025-04-02' },
    { ...split, merchantKey: 'lidl', date: '2025-03-09', type: 'income', amountMinor: 2_000 },
    { ...split, date: '2025-03-06' },
  );
  // A whole month from the stored sums, and some days from the transactions.
  const now = { start: '2025-03-01', end: '2025-04-10' };
  const earlier = [{ start: '2025-01-01', end: '2025-02-10' }];
  const explain = (subject) =>
    loadExplanation(scope(), subject, { basis: 'previous', now, earlier, isPart: false });

  const all = await explain({ type: 'expense' });
  expect(all.now).toEqual({ amountMinor: 13_000, count: 3 });
  expect(all.causes.map((cause) => cause.now)).toEqual([
    { amountMinor: 8_000, count: 2 },
    { amountMinor: 4_000, count: 1 },
    { amountMinor: 1_000, count: 1 },
  ]);
  expect((await explain({ type: 'expense', categoryId: categoryId('Health') })).now.count).toBe(3);
  expect(await topMerchants(scope(), now, { type: 'expense' }, 1)).toMatchObject([
    { amountMinor: 8_000, count: 3 },
  ]);
});

test('a forecast allows for a schedule, whose payment sets no pace', async () => {
  const { device, ledgerId, add, scope, categoryId } = await openOfflineLedger();
  const [id, housing] = [randomUUID(), categoryId('Housing')];
  const budget = {
    id,
    ledgerId,
    categoryId: housing,
    limitMinor: 120_000,
    period: 'monthly',
    anchorDate: '2025-03-01',
  } as const;
  const monthly = { type: 'expense', categoryId: housing, frequency: 'monthly' } as const;
  await device.write([
    ...newBudgetChanges(budget, { today: '2025-03-01', now: '2025-03-01T00:00:00.000Z' }),
    change(
      'rule',
      ledgerId,
      { ...monthly, id: randomUUID(), amountMinor: 90_000, nextRun: '2025-04-01', anchorDay: 1 },
      { ...monthly, id: randomUUID(), amountMinor: 7_000, nextRun: '2025-03-20', anchorDay: 20 },
    ),
  ]);
  await add(
    ...[90_000, 400, 300, 300].map((amountMinor, day) => ({
      categoryId: housing,
      amountMinor,
      date: `2025-03-0${day + 1}`,
    })),
  );
  expect((await loadForecasts(scope(), '2025-03-10'))[id]).toMatchObject({
    dueMinor: 7_000,
    perDayMinor: 1_000,
    runsOutOn: null,
  });
});
