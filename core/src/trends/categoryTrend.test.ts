import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { BudgetTimeline } from '../budgets/timeline';
import { rangeContains } from '../calendar/dates';
import { planCategoryTrend, type TrendView } from './categoryTrend';
import { limitOver, overspendOf } from './limits';
import { anyDate, anyTransactions, spend, timelineOf } from './testing/recount';

const timeline = timelineOf([spend('2022-11-20', 1)], '2025-03-12');
const monthly: TrendView = { grain: 'month', size: 12, date: null };

const budgetFrom = (start: string) =>
  ({
    start,
    cycles: [{ from: start, value: { period: 'monthly', customDays: null, anchorDate: start } }],
    limits: [{ from: start, value: 100 }],
    exceptions: [],
    active: [],
    rollover: [],
    prorated: [],
  }) as unknown as BudgetTimeline;

describe("a category's trend", () => {
  it('ends with the current period, and compares its days with the last one', () => {
    const plan = planCategoryTrend(monthly, null, timeline);
    expect(plan).toMatchObject({ range: { start: '2024-04-01', end: '2025-03-31' }, focus: 11, later: null });
    expect(plan.ranges.earlier[0]).toEqual({ start: '2025-02-01', end: '2025-02-12' });
  });

  it("follows a budget's own periods, and cuts earlier spending the same way", () => {
    const plan = planCategoryTrend({ ...monthly, grain: 'budget' }, budgetFrom('2025-01-25'), timeline);
    expect(plan.periods).toBe(29);
    expect(plan.ranges.earlier[1]).toEqual({ start: '2024-12-25', end: '2025-01-09' });
    expect(plan.ranges.trend.slice(-3)).toEqual([
      { start: '2024-12-25', end: '2025-01-24' },
      { start: '2025-01-25', end: '2025-02-24' },
      { start: '2025-02-25', end: '2025-03-24' },
    ]);
  });

  it('opens on the custom period that was being looked at', () => {
    const open = (start: string, end: string) =>
      planCategoryTrend({ ...monthly, grain: 'custom', custom: { start, end }, date: end }, null, timeline);
    const payday = open('2024-11-25', '2024-12-24');
    expect(payday.ranges.whole).toEqual([{ start: '2024-11-25', end: '2024-12-24' }]);
    expect(payday.ranges.trend[payday.focus! - 1]).toEqual({ start: '2024-10-25', end: '2024-11-24' });
    const half = open('2024-07-01', '2024-12-31');
    expect([half.range, half.ranges.trend.length]).toEqual([{ start: '2024-07-01', end: '2024-12-31' }, 6]);
  });

  it('runs by month until the budget begins', () => {
    const plan = planCategoryTrend({ ...monthly, grain: 'budget' }, budgetFrom('2025-04-01'), timeline);
    expect(plan.grain).toBe('month');
  });

  it('reaches every transaction by stepping back and forth', () => {
    const grains = fc.constantFrom('week', 'month', 'year');
    fc.assert(
      fc.property(anyTransactions, anyDate, grains, (transactions, today, grain) => {
        const plan = (view: TrendView) => planCategoryTrend(view, null, timelineOf(transactions, today));
        const home = plan({ grain, size: 36, date: null });
        const seen = [home.range];
        for (const way of ['earlier', 'later'] as const) {
          for (let view = home[way]; view; view = plan(view)[way]) seen.push(plan(view).range);
        }
        expect(rangeContains(home.ranges.trend[home.focus!]!, today)).toBe(true);
        expect(transactions.filter(({ date }) => !seen.some((range) => rangeContains(range, date)))).toEqual(
          [],
        );
      }),
      { numRuns: 30 },
    );
  });
});

describe('the limit over a range', () => {
  const periods = [
    { start: '2025-01-01', end: '2025-01-31', limitMinor: 3100, carriedMinor: 0 },
    { start: '2025-02-01', end: '2025-02-28', limitMinor: 5600, carriedMinor: -400 },
  ];

  it('is the one that applied then, with what rollover carried in', () => {
    expect(limitOver(periods[0]!, periods)).toMatchObject({
      amountMinor: 3100,
      carriedMinor: 0,
      exact: true,
    });
    expect(limitOver(periods[1]!, periods)).toMatchObject({
      amountMinor: 5200,
      carriedMinor: -400,
      exact: true,
    });
    expect(overspendOf(5300, limitOver(periods[1]!, periods))).toBe(100);
  });

  it('counts a carry between its own periods once', () => {
    expect(limitOver({ start: '2025-01-01', end: '2025-02-28' }, periods)?.amountMinor).toBe(8700);
  });

  it('is spread by day over part of a period, and then nothing is overspent', () => {
    const limit = limitOver({ start: '2025-01-27', end: '2025-02-02' }, periods);
    expect(limit).toMatchObject({ amountMinor: 900, carriedMinor: 0, exact: false });
    expect(overspendOf(3000, limit)).toBe(0);
  });

  it('is absent where the budget did not run throughout', () => {
    expect(limitOver({ start: '2024-12-30', end: '2025-01-05' }, periods)).toBeNull();
  });
});
