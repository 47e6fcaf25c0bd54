import {
  daysBetween,
  earlierOf,
  monthsBetween,
  plusDays,
  plusMonths,
  type CalendarDate,
  type DateRange,
} from '../calendar/dates';
import { isCalendarMonths, joinedLate, type Timeline } from './buckets';

export interface Change {
  beforeMinor: number;
  differenceMinor: number;
  /** Rounded. Null for a rise from zero, which has no percentage. */
  percent: number | null;
}

export function changeBetween(beforeMinor: number, nowMinor: number): Change {
  const differenceMinor = nowMinor - beforeMinor;
  if (differenceMinor === 0) return { beforeMinor, differenceMinor, percent: 0 };
  const size = Math.round(Math.abs(differenceMinor / beforeMinor) * 100);
  const percent = differenceMinor < 0 ? 0 - size : size;
  return { beforeMinor, differenceMinor, percent: beforeMinor > 0 ? percent : null };
}

/** The part of a range that has happened. Null when it has not begun. */
export function elapsedPart({ start, end }: DateRange, today: CalendarDate): DateRange | null {
  return today < start ? null : { start, end: earlierOf(end, today) };
}

function sameDaysIn(earlier: DateRange, current: DateRange, today: CalendarDate): DateRange {
  if (today > current.end) return { start: earlier.start, end: earlier.end };
  const sameDay =
    isCalendarMonths(earlier) && isCalendarMonths(current)
      ? plusMonths(today, monthsBetween(current.start, earlier.start))
      : plusDays(earlier.start, daysBetween(current.start, today));
  return { start: earlier.start, end: earlierOf(earlier.end, sameDay) };
}

/**
 * The days of an earlier period that are a fair match for the current one: all of them once it has
 * finished, else as many as have passed. Null when the ledger's history does not reach back to them.
 */
export function comparableDays(earlier: DateRange, current: DateRange, timeline: Timeline): DateRange | null {
  const { today } = timeline;
  if (today < current.start) return null;
  const days = sameDaysIn(earlier, current, today);
  return joinedLate(days, timeline) ? null : days;
}
