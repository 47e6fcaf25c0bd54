import {
  dayOfMonth,
  daysBetween,
  earlierOf,
  plusDays,
  plusMonths,
  type CalendarDate,
} from '../calendar/dates';
import type { Rule } from '../model/rows';

export type Schedule = Pick<Rule, 'frequency' | 'interval' | 'nextRun' | 'anchorDay' | 'endDate'>;

export const MAX_RULES_PER_LEDGER = 500;
/** The most runs that a rule may be behind when it is saved: over ten years of a daily one. */
const MAX_CATCH_UP = 4_000;

/** Months land on the anchor day, so that a short month does not pull later runs back. */
function runAfter(
  { frequency, interval, anchorDay }: Pick<Schedule, 'frequency' | 'interval' | 'anchorDay'>,
  run: CalendarDate,
): CalendarDate {
  switch (frequency) {
    case 'daily':
      return plusDays(run, interval);
    case 'weekly':
      return plusDays(run, 7 * interval);
    case 'monthly':
      return plusMonths(run, interval, anchorDay);
    case 'yearly':
      return plusMonths(run, 12 * interval, anchorDay);
  }
}

/** The anchor day for a next run: the one held while it explains that date, else the date's own day. */
export function anchorFor(nextRun: CalendarDate, held?: number): number {
  return held && plusMonths(nextRun, 0, held) === nextRun ? held : dayOfMonth(nextRun);
}

export interface DueRuns {
  dates: CalendarDate[];
  /** The run that follows them. */
  nextRun: CalendarDate;
}

/** The first `limit` runs up to today and the end date, both included. */
export function dueRuns(schedule: Schedule, today: CalendarDate, limit = Infinity): DueRuns {
  const last = earlierOf(today, schedule.endDate ?? today);
  const dates: CalendarDate[] = [];
  let { nextRun } = schedule;
  for (; nextRun <= last && dates.length < limit; nextRun = runAfter(schedule, nextRun)) dates.push(nextRun);
  return { dates, nextRun };
}

const A_MONDAY = '1970-01-05';

/** Names the day, week, month or year that a date is in. A schedule has at most one run in each. */
export function cycleOf({ frequency }: Pick<Schedule, 'frequency'>, date: CalendarDate): string {
  if (frequency === 'weekly') return String(Math.floor(daysBetween(A_MONDAY, date) / 7));
  return date.slice(0, { daily: 10, monthly: 7, yearly: 4 }[frequency]);
}

export function hasEnded({ nextRun, endDate }: Pick<Schedule, 'nextRun' | 'endDate'>): boolean {
  return endDate !== null && nextRun > endDate;
}

export function isDue(schedule: Pick<Schedule, 'nextRun' | 'endDate'>, today: CalendarDate): boolean {
  return schedule.nextRun <= today && !hasEnded(schedule);
}

/** Why a schedule cannot be saved today; null when it can. */
export function catchUpProblem(schedule: Schedule, today: CalendarDate): string | null {
  const { nextRun, endDate } = schedule;
  const daysBehind = daysBetween(nextRun, earlierOf(today, endDate ?? today));
  if (daysBehind < MAX_CATCH_UP * daysBetween(nextRun, runAfter(schedule, nextRun))) return null;
  return `That date would add more than ${MAX_CATCH_UP.toLocaleString('en')} transactions at once. Choose a later one`;
}

const UNITS = { daily: 'day', weekly: 'week', monthly: 'month', yearly: 'year' } as const;

/** "Every month", "Every 2 weeks". */
export function cadenceLabel({ frequency, interval }: Pick<Schedule, 'frequency' | 'interval'>): string {
  return interval === 1 ? `Every ${UNITS[frequency]}` : `Every ${interval} ${UNITS[frequency]}s`;
}
