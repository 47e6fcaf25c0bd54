import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { bucketsWithin, daysOf } from './buckets';
import { averageOf, runningTotalOf, tallyOf, trendOf } from './points';
import {
  anyDate,
  anyTransactions,
  anyRange,
  recount,
  recountAll,
  spend,
  sumOf,
  timelineOf,
  type SampleTransaction,
} from './testing/recount';

const food = { type: 'expense', categoryId: 'food' } as const;

function monthly(transactions: SampleTransaction[], start: string, end: string, today: string) {
  const { months } = recountAll(transactions, { months: bucketsWithin({ start, end }, 'month', 1) });
  return trendOf(months, food, timelineOf(transactions, today));
}

describe('a trend', () => {
  const transactions = [spend('2025-01-15', 10_000), spend('2025-03-15', 20_000)];

  it('counts a month with no spending as zero, also in the average', () => {
    const points = monthly(transactions, '2025-01-01', '2025-03-31', '2025-04-02');
    expect(points.map(({ amountMinor }) => amountMinor)).toEqual([10_000, 0, 20_000]);
    expect(averageOf(points)).toEqual({ amountMinor: 10_000, periods: 3 });
  });

  it('leaves months before the first transaction and after today blank', () => {
    const points = monthly(transactions, '2024-11-01', '2025-05-31', '2025-04-02');
    expect(points.map(({ amountMinor }) => amountMinor)).toEqual([null, null, 10_000, 0, 20_000, 0, null]);
    expect(averageOf(points)?.periods).toBe(3);
  });

  it("is zero, not blank, between the ledger's first transaction and the category's", () => {
    const points = monthly(
      [spend('2024-12-05', 1, 'rent'), ...transactions],
      '2024-12-01',
      '2025-01-31',
      '2025-04-02',
    );
    expect(points.map(({ amountMinor }) => amountMinor)).toEqual([0, 10_000]);
  });

  it('keeps unfinished and clipped months out of the average', () => {
    const points = monthly(transactions, '2025-01-10', '2025-03-31', '2025-03-31');
    expect(points.map(({ phase }) => phase)).toEqual(['clipped', 'finished', 'unfinished']);
    expect(averageOf(points)).toEqual({ amountMinor: 0, periods: 1 });
    expect(averageOf(points.slice(2))).toBeNull();
  });

  it('keeps a year that the ledger joined late out of the average', () => {
    const late = [spend('2023-11-05', 100), spend('2024-06-01', 900)];
    const { years } = recountAll(late, {
      years: bucketsWithin({ start: '2023-01-01', end: '2025-12-31' }, 'year', 1),
    });
    expect(averageOf(trendOf(years, food, timelineOf(late, '2025-02-01')))).toEqual({
      amountMinor: 900,
      periods: 1,
    });
  });

  it('has points that add up to the total of the range', () => {
    fc.assert(
      fc.property(anyTransactions, anyRange, anyDate, (all, range, today) => {
        const { weeks } = recountAll(all, { weeks: bucketsWithin(range, 'week', 1) });
        const points = trendOf(weeks, { type: 'expense' }, timelineOf(all, today));
        expect(sumOf(points)).toBe(sumOf(recount(all, range).filter(({ type }) => type === 'expense')));
      }),
    );
  });
});

describe('a running total', () => {
  const running = (transactions: SampleTransaction[], today: string) => {
    const { days } = recountAll(transactions, { days: daysOf({ start: '2025-03-01', end: '2025-03-05' }) });
    return runningTotalOf(days, food, timelineOf(transactions, today)).map(({ amountMinor }) => amountMinor);
  };

  it('ends today, or at a transaction dated later', () => {
    expect(running([spend('2025-03-02', 5)], '2025-03-03')).toEqual([0, 5, 5, null, null]);
    expect(running([spend('2025-03-02', 5), spend('2025-03-04', 2)], '2025-03-02')).toEqual([
      0,
      5,
      5,
      7,
      null,
    ]);
  });

  it('is blank for a period before the first transaction', () => {
    expect(running([spend('2025-04-02', 5)], '2025-04-03')).toEqual([null, null, null, null, null]);
  });

  it('names, for each point, the range whose transactions add up to it', () => {
    fc.assert(
      fc.property(anyTransactions, anyRange, anyDate, (all, range, today) => {
        const { days } = recountAll(all, { days: daysOf(range) });
        const points = runningTotalOf(days, { type: 'income' }, timelineOf(all, today));
        const drawn = points.filter(({ amountMinor }) => amountMinor !== null);
        expect(drawn.map(({ amountMinor, count }) => ({ amountMinor, count }))).toEqual(
          drawn.map((point) => tallyOf(recount(all, point.range), { type: 'income' })),
        );
      }),
      { numRuns: 25 },
    );
  });
});
