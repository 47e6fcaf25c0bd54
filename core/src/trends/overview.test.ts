import { describe, expect, it } from 'vitest';
import { daysOf } from './buckets';
import { changeBetween, comparableDays } from './comparison';
import { recentRanges } from './limitAdvice';
import { changeIn, planOverview } from './overview';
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
