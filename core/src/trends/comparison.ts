import {
  daysBetween,
  earlierOf,
  laterOf,
  monthOf,
  monthsBetween,
  plusDays,
  plusMonths,
  type CalendarDate,
  type DateRange,
} from '../calendar/dates';
import { isCalendarMonths, joinedLate, lengthInDays, type Timeline } from './buckets';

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

export type Basis = 'previous' | 'lastYear' | 'usual';

export interface Comparison {
  basis: Basis;
  /** The days of the period in view that are compared. */
  now: DateRange;
  /** Nearest first. Only the usual has several. */
  earlier: [DateRange, ...DateRange[]];
  /** The ledger began inside the earlier period, so both are cut to the months that it has. */
  isPart: boolean;
}

export const FEWEST_USUAL_PERIODS = 2;
const DAYS_IN_52_WEEKS = 364;

/** A week keeps its weekdays, and anything else its dates. */
function yearBefore(range: DateRange): DateRange {
  const back = (date: CalendarDate): CalendarDate =>
    lengthInDays(range) === 7 ? plusDays(date, -DAYS_IN_52_WEEKS) : plusMonths(date, -12);
  const start = back(range.start);
  return { start, end: laterOf(start, plusDays(back(plusDays(range.end, 1)), -1)) };
}

function against(basis: Basis, range: DateRange, earlier: DateRange, timeline: Timeline): Comparison | null {
  const compare = (now: DateRange, then: DateRange, isPart: boolean): Comparison | null => {
    const [elapsed, days] = [elapsedPart(now, timeline.today), comparableDays(then, now, timeline)];
    return elapsed && days && { basis, now: elapsed, earlier: [days], isPart };
  };
  const whole = compare(range, earlier, false);
  if (whole || !timeline.transactions || !isCalendarMonths(range) || !isCalendarMonths(earlier)) return whole;
  const first = monthOf(timeline.transactions.start);
  const start = joinedLate(first, timeline) ? plusDays(first.end, 1) : first.start;
  if (start > earlier.end || start < earlier.start) return null;
  const now = { start: plusMonths(range.start, monthsBetween(earlier.start, start)), end: range.end };
  return compare(now, { start, end: earlier.end }, true);
}

/** The comparisons that the ledger's history allows. `before` lists the periods before `range`, nearest first. */
export function comparisonsFor(
  range: DateRange,
  before: readonly DateRange[],
  timeline: Timeline,
): Comparison[] {
  const [previous] = before;
  const now = elapsedPart(range, timeline.today);
  if (!previous || !now) return [];
  const lastYear = yearBefore(range);
  const [nearest, ...others] = before.flatMap((earlier) => comparableDays(earlier, range, timeline) ?? []);
  const usual: Comparison | undefined = nearest && {
    basis: 'usual',
    now,
    earlier: [nearest, ...others],
    isPart: false,
  };
  return [
    against('previous', range, previous, timeline),
    lastYear.start < previous.start ? against('lastYear', range, lastYear, timeline) : null,
    usual && usual.earlier.length >= FEWEST_USUAL_PERIODS ? usual : null,
  ].filter((comparison) => comparison !== null);
}
