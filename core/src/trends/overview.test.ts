import { describe, expect, it } from 'vitest';
import { daysOf } from './buckets';
import { changeBetween, comparableDays } from './comparison';
import { recentRanges } from './limitAdvice';
import { aheadIn, changeBeside, changeIn, planOverview } from './overview';
import type { PeriodChoice } from './periods';
import { averageOf, trendOf } from './points';
import { recountAll, spend, timelineOf, type SampleTransaction } from './testing/recount';

function change(
  transactions: SampleTransaction[],
  today: string,
  choice: PeriodChoice = { kind: 'month', steps: 0 },
) {
  const { ranges } = planOverview(choice, timelineOf(transactions, today));
  return changeIn(recountAll(transactions, ranges), { type: 'expense' });
}

describe('the change from the previous period', () => {
  const transactions = [spend('2025-02-10', 5_000), spend('2025-02-20', 25_000), spend('2025-03-04', 4_000)];

  it('compares an unfinished month with the same days of the last', () => {
    expect(change(transactions, '2025-03-10')).toEqual({
      beforeMinor: 5_000,
      differenceMinor: -1_000,
      percent: -20,
    });
  });

  it('compares whole months once the month has finished', () => {
    expect(change(transactions, '2025-04-01', { kind: 'month', steps: -1 })?.percent).toBe(-87);
  });

  it('leaves out transactions dated after today', () => {
    expect(change([...transactions, spend('2025-03-28', 90_000)], '2025-03-10')?.percent).toBe(-20);
  });

  it('is absent beside a month that the ledger covers only in part, as are its average and advice', () => {
    const daily = daysOf({ start: '2024-11-28', end: '2024-12-31' }).map(({ start }) => spend(start, 1_000));
    const timeline = timelineOf(daily, '2025-01-02');
    const december = { kind: 'month', steps: -1 } as const;
    expect(change(daily, timeline.today, december)).toBeNull();
    const points = trendOf(
      recountAll(daily, planOverview(december, timeline).ranges).trend,
      { type: 'expense' },
      timeline,
    );
    expect(points.slice(-2).map(({ phase }) => phase)).toEqual(['clipped', 'finished']);
    expect(averageOf(points)).toEqual({ amountMinor: 31_000, periods: 1 });
    const monthly = { period: 'monthly', customDays: null, anchorDate: '2025-01-01' } as const;
    expect(recentRanges(monthly, timeline)).toEqual([{ start: '2024-12-01', end: '2024-12-31' }]);
  });

  it('has no percentage from zero', () => {
    expect(changeBetween(0, 500)).toEqual({ beforeMinor: 0, differenceMinor: 500, percent: null });
    expect(changeBetween(0, 0).percent).toBe(0);
  });

  it('is absent where the ledger has too little history, and for all time', () => {
    expect(change(transactions, '2025-02-21')).toBeNull();
    expect(change(transactions, '2025-03-05')).toBeNull();
    expect(change(transactions, '2026-12-01', { kind: 'year', steps: 0 })).toBeNull();
    expect(change(transactions, '2025-03-10', { kind: 'all', steps: 0 })).toBeNull();
  });
});

describe('the change beside a figure', () => {
  const progress = (transactions: SampleTransaction[]) =>
    recountAll(
      transactions,
      planOverview({ kind: 'month', steps: 0 }, timelineOf(transactions, '2025-01-10')).ranges,
    );
  const rent = [spend('2024-12-03', 90_000), spend('2025-01-03', 90_000)];

  it('gives way to what is dated ahead, so that 1,400 never reads as no change from 900', () => {
    expect(changeBeside(progress(rent), { type: 'expense' })).toMatchObject({ differenceMinor: 0 });
    const withMore = progress([...rent, spend('2025-01-28', 50_000)]);
    expect([changeBeside(withMore, { type: 'expense' }), aheadIn(withMore, { type: 'expense' })]).toEqual([
      null,
      50_000,
    ]);
  });

  it('is absent on the 10th for a salary that comes on the 25th', () => {
    const salary = { ...spend('2024-12-25', 250_000, 'salary'), type: 'income' } as const;
    expect(changeBeside(progress([...rent, salary]), { type: 'income' })).toBeNull();
  });
});

describe('the comparisons on offer', () => {
  const daily = daysOf({ start: '2023-06-20', end: '2023-06-30' }).map(({ start }) => spend(start, 1));
  const offered = (choice: PeriodChoice, today: string) =>
    planOverview(choice, timelineOf(daily, today)).comparisons;

  it('are the previous period, the same one last year, and the usual', () => {
    const comparisons = offered({ kind: 'month', steps: 0 }, '2025-03-10');
    expect(comparisons.map(({ basis, earlier }) => [basis, earlier.length, earlier[0].end])).toEqual([
      ['previous', 1, '2025-02-10'],
      ['lastYear', 1, '2024-03-10'],
      ['usual', 6, '2025-02-10'],
    ]);
  });

  it('set a part year against the months that both have', () => {
    expect(offered({ kind: 'year', steps: 0 }, '2024-10-10')).toEqual([
      {
        basis: 'previous',
        isPart: true,
        now: { start: '2024-07-01', end: '2024-10-10' },
        earlier: [{ start: '2023-07-01', end: '2023-10-10' }],
      },
    ]);
    expect(offered({ kind: 'year', steps: 0 }, '2024-06-10')).toEqual([]);
  });
});

describe('the same days', () => {
  const lastOf = (earlier: [string, string], current: [string, string], today: string) =>
    comparableDays(
      { start: earlier[0], end: earlier[1] },
      { start: current[0], end: current[1] },
      timelineOf([spend('2020-01-01', 1)], today),
    )?.end;

  it('stop at the end of a shorter month', () => {
    expect(lastOf(['2025-02-01', '2025-02-28'], ['2025-03-01', '2025-03-31'], '2025-03-30')).toBe(
      '2025-02-28',
    );
  });

  it('follow the calendar across a leap year', () => {
    expect(lastOf(['2024-01-01', '2024-12-31'], ['2025-01-01', '2025-12-31'], '2025-03-10')).toBe(
      '2024-03-10',
    );
  });

  it('count days from payday', () => {
    expect(lastOf(['2025-02-25', '2025-03-24'], ['2025-03-25', '2025-04-24'], '2025-04-03')).toBe(
      '2025-03-06',
    );
  });
});
