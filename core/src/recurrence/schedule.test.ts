import fc from 'fast-check';
import { expect, it } from 'vitest';
import { dayOfMonth, plusDays } from '../calendar/dates';
import { catchUpProblem, dueRuns, hasEnded, type Schedule } from './schedule';

const from = (nextRun: string, terms: Partial<Schedule> = {}): Schedule => ({
  frequency: 'monthly',
  interval: 1,
  nextRun,
  anchorDay: dayOfMonth(nextRun),
  endDate: null,
  ...terms,
});

it('returns to the 31st after shorter months', () => {
  expect(dueRuns(from('2025-01-31'), '2025-04-30')).toEqual({
    dates: ['2025-01-31', '2025-02-28', '2025-03-31', '2025-04-30'],
    nextRun: '2025-05-31',
  });
});

it('returns to 29 February in leap years', () => {
  const { dates } = dueRuns(from('2024-02-29', { frequency: 'yearly', interval: 2 }), '2028-12-31');
  expect(dates).toEqual(['2024-02-29', '2026-02-28', '2028-02-29']);
});

it('runs on the end date and never after it', () => {
  const schedule = from('2025-03-03', { frequency: 'weekly', interval: 2, endDate: '2025-03-31' });
  const { dates, nextRun } = dueRuns(schedule, '2026-01-01');
  expect(dates).toEqual(['2025-03-03', '2025-03-17', '2025-03-31']);
  expect([hasEnded(schedule), hasEnded({ ...schedule, nextRun })]).toEqual([false, true]);
});

it('allows ten years of daily catch-up, and not a mistyped century', () => {
  expect(catchUpProblem(from('2015-01-01', { frequency: 'daily' }), '2025-01-01')).toBeNull();
  expect(catchUpProblem(from('1975-01-01', { frequency: 'daily' }), '2025-01-01')).toMatch(/more than 4,000/);
});

it('makes the same runs however the job is interrupted', () => {
  const frequency = fc.constantFrom('daily', 'weekly', 'monthly', 'yearly' as const);
  const pauses = fc.array(fc.nat(200), { minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(
      fc.nat(800),
      frequency,
      fc.integer({ min: 1, max: 12 }),
      pauses,
      (day, frequency, interval, pauses) => {
        const start = from(plusDays('2024-01-01', day), { frequency, interval });
        let [schedule, today] = [start, start.nextRun];
        const made = pauses.flatMap((pause) => {
          today = plusDays(today, pause);
          const { dates, nextRun } = dueRuns(schedule, today);
          schedule = { ...schedule, nextRun };
          return dates;
        });
        expect(made).toEqual(dueRuns(start, today).dates);
      },
    ),
  );
});
