import { describe, expect, it, vi } from 'vitest';
import { anchorForChange, limitAdvice, recentRanges, suggestedAnchor } from '../trends/limitAdvice';
import { spend, timelineOf } from '../trends/testing/recount';
import { budgetHistories, percentUsed, recentRecord } from './history';
import {
  budgetGroups,
  budgetState,
  combinedUsage,
  fullestFirst,
  outsideBudgets,
  progressOfGroup,
  progressOn,
} from './overview';
import { retireBudgetChanges } from './retiring';
import { BudgetBook, CAFE, clockOn, FOOD } from './testing/budgetBook';
import { reachesAlert, staysDismissed } from './threshold';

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

  it('takes over the last finished period’s balance as soon as it is turned on', async () => {
    const book = spender(false).edit('2025-03-15', { rollover: true });
    expect(await carried(book, '2025-04-01')).toEqual([0, 0, -80, 20]);
  });

  it('carries nothing from before the ledger’s first transaction', async () => {
    const book = new BudgetBook().add({ rollover: true, anchorDate: '2024-05-01' }).spend('2025-01-10', 70);
    expect((await carried(book, '2025-02-01')).slice(-3)).toEqual([0, 0, 30]);
  });

  it('gains no whole limit, and no kept period, when the start moves from the 1st to the 5th', async () => {
    const book = new BudgetBook().add({ rollover: true }).spend('2025-01-10', 50);
    expect((await book.history('2025-02-10')).at(-1)?.leftMinor).toBe(150);
    const periods = await book.edit('2025-02-10', { anchorDate: '2025-02-05' }).history('2025-02-10');
    // The period now runs four days longer, and those days bring their share.
    expect(periods.at(-1)?.leftMinor).toBe(164);
    expect(recentRecord(periods, '2025-02-10', '2025-01-10').periods).toHaveLength(1);
  });

  it('asks for two sums, however many periods have gone before', async () => {
    const book = new BudgetBook()
      .add({ rollover: true, period: 'custom', customDays: 1, anchorDate: '1970-01-01' })
      .spend('1970-01-01', 30);
    const read = vi.fn(book.source.read);
    const [history] = await budgetHistories(
      book.budgets,
      { start: '2025-01-01', end: '2025-01-01' },
      { ...book.source, read },
    );
    expect(history?.periods).toMatchObject([{ carriedMinor: 20_089 * 100 - 30 }]);
    expect(read.mock.calls[0]?.[0][0]?.ranges).toHaveLength(2);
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
  expect(record).toMatchObject({ kept: 2, total: { spentMinor: 201, availableMinor: 300 } });
});

it('advises from finished periods since the first transaction, empty ones included', () => {
  const cycle = { period: 'monthly', customDays: null, anchorDate: '2025-09-01' } as const;
  const starts = recentRanges(cycle, timelineOf([spend('2025-01-20', 1)], '2025-04-10')).map(
    ({ start }) => start,
  );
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

it('warns again after a mistyped amount is put right, and on going over', () => {
  const at = (spentMinor: number) => ({ spentMinor, availableMinor: 100 });
  expect([
    staysDismissed(at(85), at(90)),
    staysDismissed(at(85), at(101)),
    staysDismissed(at(850), at(120)),
  ]).toEqual([true, false, false]);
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
    expect(combinedUsage(progress)).toEqual({ spentMinor: 100, availableMinor: 200 });
  });

  it('its budget keeps what the finished periods cost', async () => {
    const book = withCafeBudget().spend('2025-02-05', 55, CAFE).spend('2025-03-01', 1, CAFE);
    const [before] = await book.histories('2025-03-10');
    book
      .apply(retireBudgetChanges(before!, clockOn('2025-03-10')))
      .add({ limitMinor: 200, anchorDate: '2025-01-02' })
      .deleteCategory(CAFE, FOOD);
    const after = (await book.histories('2025-06-01')).find(({ budget }) => budget.retired);
    expect(after?.periods).toEqual(before!.periods.slice(0, 2));
  });

  it('its budget retires when there is no replacement', async () => {
    expect(await withCafeBudget().deleteCategory(CAFE, null).history(JANUARY.end)).toEqual([]);
  });
});

it('counts a category’s spending once when it has two budgets', async () => {
  const book = new BudgetBook().add().add({ limitMinor: 50 }).spend('2025-01-05', 60);
  const progress = progressOn(await book.histories(JANUARY.end), JANUARY.end);
  expect(fullestFirst(progress).map(({ period }) => percentUsed(period))).toEqual([120, 60]);
  expect(combinedUsage(progress)).toEqual({ spentMinor: 60, availableMinor: 100 });
});

it('counts every category in a budget for all spending, and leaves that out of the total', async () => {
  const book = new BudgetBook()
    .add({ categoryId: null, limitMinor: 500 })
    .add()
    .spend('2025-01-05', 60)
    .spend('2025-01-06', 7, CAFE);
  const progress = progressOn(await book.histories(JANUARY.end), JANUARY.end);
  expect(progress.find(({ budget }) => budget.categoryId === null)?.period.spentMinor).toBe(67);
  expect(combinedUsage(progress)).toEqual({ spentMinor: 60, availableMinor: 100 });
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

it('keeps a budget in its old group’s past totals after a change of cycle, and says what none covers', async () => {
  const book = new BudgetBook()
    .add()
    .add({ categoryId: CAFE, anchorDate: '2025-02-01', limitMinor: 40 })
    .spend('2025-02-05', 60);
  book.edit('2025-03-10', { period: 'weekly', anchorDate: '2025-03-03' });
  const monthly = budgetGroups(book.budgets, '2025-03-10').find(
    ({ current }) => current.end === '2025-03-31',
  )!;
  const february = progressOn(await book.histories('2025-02-28'), '2025-02-28');
  const shown = progressOfGroup(february, monthly, { start: '2025-02-01', end: '2025-02-28' });
  expect(combinedUsage(shown)).toEqual({ spentMinor: 60, availableMinor: 140 });
  const spending = [FOOD, null, 'rent'].map((categoryId, index) => ({ categoryId, amountMinor: index + 1 }));
  expect(outsideBudgets(spending, shown).map(({ categoryId }) => categoryId)).toEqual(['rent', null]);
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
