import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { plusDays } from '../calendar/dates';
import { CALENDAR_RHYTHM } from '../ledgers/rhythm';
import { bucketsUpTo, bucketsWithin, grainFor, type Timeline } from './buckets';
import { firstPeriod, rangeOfChoice, roomAround, type PeriodChoice } from './periods';
import { anyDate, anyRange } from './testing/recount';

const timeline: Timeline = {
  today: '2025-03-12',
  transactions: { start: '2023-06-20', end: '2025-03-11' },
  weekStartsOn: 1,
};

describe('the period picker', () => {
  it.each([
    ['week', 0, '2025-03-10', '2025-03-16'],
    ['month', -1, '2025-02-01', '2025-02-28'],
    ['3months', 0, '2025-01-01', '2025-03-31'],
    ['6months', -1, '2024-04-01', '2024-09-30'],
    ['12months', 0, '2024-04-01', '2025-03-31'],
    ['year', -1, '2024-01-01', '2024-12-31'],
    ['all', 0, '2023-06-01', '2025-03-31'],
  ] as const)('reads %s, %i steps on, as %s to %s', (kind, steps, start, end) => {
    expect(rangeOfChoice({ kind, steps }, timeline)).toEqual({ start, end });
  });

  it("starts a week on the device's first weekday", () => {
    const week = rangeOfChoice({ kind: 'week', steps: 0 }, { ...timeline, weekStartsOn: 0 });
    expect(week.start).toBe('2025-03-09');
  });

  it('steps a range from payday to payday by months', () => {
    const range = { start: '2025-02-25', end: '2025-03-24' };
    expect(rangeOfChoice({ kind: 'custom', range, steps: -1 }, timeline)).toEqual({
      start: '2025-01-25',
      end: '2025-02-24',
    });
  });

  it('stops at the first transaction, and at today unless a transaction is dated later', () => {
    expect(roomAround({ start: '2023-06-01', end: '2023-06-30' }, timeline).earlier).toBe(false);
    const march = { start: '2025-03-01', end: '2025-03-31' };
    expect(roomAround(march, timeline)).toEqual({ earlier: true, later: false });
    const planned = { ...timeline, transactions: { start: '2023-06-20', end: '2025-04-02' } };
    expect(roomAround(march, planned).later).toBe(true);
  });

  it('steps through time with no gap or overlap', () => {
    const kinds = fc.constantFrom('week', 'month', '3months', '6months', '12months', 'year', 'custom');
    fc.assert(
      fc.property(kinds, anyRange, anyDate, fc.integer({ min: -9, max: 9 }), (kind, range, today, steps) => {
        const at = (step: number) =>
          rangeOfChoice({ kind, range, steps: step } as PeriodChoice, { ...timeline, today });
        expect(at(steps + 1).start).toBe(plusDays(at(steps).end, 1));
        if (kind === 'custom') expect(at(0)).toEqual(range);
        else expect(at(0).start <= today && today <= at(0).end).toBe(true);
      }),
    );
  });
});

describe('buckets', () => {
  it('tile a range exactly', () => {
    const grains = fc.constantFrom('week', 'month', 'year');
    fc.assert(
      fc.property(anyRange, grains, fc.integer({ min: 0, max: 6 }), (range, grain, weekStartsOn) => {
        const buckets = bucketsWithin(range, grain, weekStartsOn);
        const starts = [range.start, ...buckets.map(({ end }) => plusDays(end, 1))];
        expect([...buckets.map(({ start }) => start), plusDays(range.end, 1)]).toEqual(starts);
      }),
    );
  });

  it('turn to years when a mistyped date would need a thousand months', () => {
    expect(grainFor({ start: '2015-04-01', end: '2025-03-31' })).toBe('month');
    expect(grainFor({ start: '1970-01-01', end: '2025-03-31' })).toBe('year');
  });

  it("go back to the ledger's first transaction, or far enough to fill a chart", () => {
    expect(bucketsUpTo('2025-03-12', 'month', 12, timeline)).toHaveLength(12);
    expect(bucketsUpTo('2025-03-12', 'month', 120, timeline)[0]?.start).toBe('2023-06-01');
    expect(bucketsUpTo('2023-07-01', 'month', 12, timeline)).toHaveLength(6);
  });
});

describe("a ledger's rhythm", () => {
  const rangeFor = (settings, choice?: PeriodChoice) => {
    const rhythm = { ...CALENDAR_RHYTHM, ...settings };
    return rangeOfChoice(choice ?? firstPeriod(rhythm), { ...timeline, rhythm });
  };

  it('sets the first view', () => {
    expect(rangeFor({ rhythm: 'payday', payday: 25 })).toEqual({ start: '2025-02-25', end: '2025-03-24' });
    expect(rangeFor({ rhythm: 'whole' })).toEqual({ start: '2023-06-20', end: '2025-03-11' });
  });

  it('sets earlier months and years', () => {
    const endOfMonth = { rhythm: 'payday', payday: 31 };
    expect(rangeFor(endOfMonth, { kind: 'month', steps: -1 })).toEqual({
      start: '2025-01-31',
      end: '2025-02-27',
    });
    expect(rangeFor({ yearStart: '04-06' }, { kind: 'year', steps: -1 })).toEqual({
      start: '2023-04-06',
      end: '2024-04-05',
    });
  });
});
