import { describe, expect, it } from 'vitest';
import { anchorForChange, limitAdvice, recentRanges, suggestedAnchor } from '../trends/limitAdvice';
import { percentUsed, recentRecord } from './history';
import { budgetGroups, budgetState, combinedUsage, fullestFirst, progressOn } from './overview';
import { paceOf } from './pace';
import { BudgetBook, CAFE, FOOD } from './testing/budgetBook';
import { reachesAlert } from './threshold';

const JANUARY = { start: '2025-01-01', end: '2025-01-31' };
const carried = async (book: BudgetBook, end: string) => (await book.history(end)).map((p) => p.carriedMinor);

describe('rollover', () => {
  const spender = (rollover: boolean) =>
    new BudgetBook().add({ rollover }).spend('2025-01-10', 70).spend('2025-02-10', 180);

  it('is off unless asked for', async () => {
    expect(await carried(spender(false), '2025-04-01')).toEqual([0, 0, 0, 0]);
  });

  it('carries both surplus and overspend, also into a range that starts later', async () => {
    expect(await carried(spender(true), '2025-04-01')).toEqual([0, 30, -50, 50]);
    expect(await spender(true).history('2025-04-01', '2025-04-01')).toMatchObject([{ availableMinor: 150 }]);
  });

  it('starts with the period in which it is turned on', async () => {
    const book = spender(false).edit('2025-02-15', { rollover: true });
    expect(await carried(book, '2025-03-01')).toEqual([0, 0, -80]);
  });

  it('starts again from nothing after a stop', async () => {
    const book = spender(true).edit('2025-02-15', { active: false }).edit('2025-03-15', { active: true });
    expect(await carried(book, '2025-04-01')).toEqual([0, 0, 100]);
  });
});

it('counts kept periods among those that finished since the first transaction', async () => {
  const book = new BudgetBook().add().spend('2025-02-10', 100).spend('2025-04-10', 101);
  const { periods, ...record } = recentRecord(await book.history('2025-05-05'), '2025-05-05', '2025-02-10');
  expect(periods.map(({ spentMinor }) => spentMinor)).toEqual([100, 0, 101]);
  expect(record).toEqual({ kept: 2, total: { spentMinor: 201, availableMinor: 300 } });
});

it('spreads what is left over the remaining days, today included', () => {
  const period = { start: '2025-04-01', end: '2025-04-30', availableMinor: 30000, spentMinor: 20000 };
  expect(paceOf(period, '2025-04-15')).toEqual({
    daysLeft: 16,
    perDayMinor: 625,
    evenShare: 0.5,
    aheadMinor: 5000,
  });
  expect(paceOf({ ...period, spentMinor: 30001 }, '2025-04-30')).toMatchObject({
    daysLeft: 1,
    perDayMinor: 0,
  });
  expect(paceOf(period, '2025-05-01')).toBeNull();
});

it('advises from finished periods since the first transaction, empty ones included', () => {
  const cycle = { period: 'monthly', customDays: null, anchorDate: '2025-09-01' } as const;
  const starts = recentRanges(cycle, '2025-04-10', '2025-01-20').map(({ start }) => start);
  expect(starts).toEqual(['2025-01-01', '2025-02-01', '2025-03-01']);
  expect(limitAdvice([100, 0, 200], 100)).toEqual({ averageMinor: 100, held: 2 });
  expect(limitAdvice([0, 0], 100)).toBeNull();
});

it('reaches an alert exactly at its percentage', () => {
  expect(reachesAlert({ spentMinor: 29, availableMinor: 100 }, 29)).toBe(true);
  expect(percentUsed({ spentMinor: 29, availableMinor: 100 })).toBe(29);
  expect(reachesAlert({ spentMinor: 7999, availableMinor: 10000 }, 80)).toBe(false);
  expect(reachesAlert({ spentMinor: 0, availableMinor: -50 }, 80)).toBe(false);
  expect(reachesAlert({ spentMinor: 500, availableMinor: 100 }, null)).toBe(false);
});

describe('when a category is deleted', () => {
  const withCafeBudget = () =>
    new BudgetBook()
      .add({ categoryId: CAFE, limitMinor: 40 })
      .spend('2025-01-05', 30, CAFE)
      .spend('2025-01-06', 70);

  it('its budget follows it to a replacement that has none', async () => {
    const [history] = await withCafeBudget().deleteCategory(CAFE, FOOD).histories(JANUARY.end);
    expect(history).toMatchObject({ budget: { categoryId: FOOD }, periods: [{ spentMinor: 100 }] });
  });

  it('its budget gives way to the replacement’s own', async () => {
    const book = withCafeBudget().add({ limitMinor: 200 }).deleteCategory(CAFE, FOOD);
    expect(book.budgets.map((budget) => budgetState(budget, JANUARY.end))).toEqual(['retired', 'running']);
    const progress = progressOn(await book.histories(JANUARY.end), JANUARY.end);
    expect(combinedUsage(progress, JANUARY)).toEqual({ spentMinor: 100, availableMinor: 200 });
  });

  it('its budget retires when there is no replacement', async () => {
    expect(await withCafeBudget().deleteCategory(CAFE, null).history(JANUARY.end)).toEqual([]);
  });
});

it('counts a category’s spending once when it has two budgets', async () => {
  const book = new BudgetBook().add().add({ limitMinor: 50 }).spend('2025-01-05', 60);
  const progress = progressOn(await book.histories(JANUARY.end), JANUARY.end);
  expect(fullestFirst(progress).map(({ period }) => percentUsed(period))).toEqual([120, 60]);
  expect(combinedUsage(progress, JANUARY)).toEqual({ spentMinor: 60, availableMinor: 100 });
});

it('groups budgets by the dates of their current period, led by the longest history', () => {
  const book = new BudgetBook()
    .add({ period: 'weekly' })
    .add({ anchorDate: '2025-02-01' })
    .add({ categoryId: CAFE })
    .add({ period: 'custom', customDays: 3, active: false });
  const groups = budgetGroups(book.budgets, '2025-02-10');
  expect(groups.map(({ current, budgets }) => [current.end, ...budgets.map(({ start }) => start)])).toEqual([
    ['2025-02-28', '2025-01-01', '2025-02-01'],
    ['2025-02-11', '2025-01-01'],
  ]);
});

it('suggests a start that lines up with the other budgets', () => {
  const { budgets } = new BudgetBook().add({ anchorDate: '2024-10-31' });
  expect(suggestedAnchor('monthly', [], '2025-03-05', 1)).toBe('2025-03-01');
  expect(suggestedAnchor('weekly', budgets, '2025-03-05', 1)).toBe('2025-03-03');
  expect(suggestedAnchor('monthly', budgets, '2025-04-05', 1)).toBe('2025-03-31');
  expect(suggestedAnchor('monthly', budgets, '2025-03-05', 1)).toBe('2025-01-31');
});

it('suggests a start for another kind of period that can be taken back', async () => {
  const book = new BudgetBook().add({ rollover: true });
  const today = '2025-02-12';
  const before = await book.history('2025-03-01');
  const switchTo = (period: 'weekly' | 'monthly' | 'custom') => {
    const anchorDate = anchorForChange(book.budget, period, suggestedAnchor(period, [], today, 1), today);
    book.edit(today, { period, anchorDate, customDays: 14 });
    return anchorDate;
  };
  expect(switchTo('weekly')).toBe('2025-02-17');
  expect(switchTo('custom')).toBe('2025-02-13');
  expect(switchTo('monthly')).toBe('2025-01-01');
  expect(await book.history('2025-03-01')).toEqual(before);
});
