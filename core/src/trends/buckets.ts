import type { Day } from 'date-fns';
import { startOfWeek } from 'date-fns/startOfWeek';
import {
  daysBetween,
  earlierOf,
  fromUtcDate,
  laterOf,
  monthEnd,
  monthOf,
  monthsBetween,
  monthStart,
  plusDays,
  plusMonths,
  toUtcDate,
  type CalendarDate,
  type DateRange,
} from '../calendar/dates';
import type { Rhythm } from '../ledgers/rhythm';

/** The length of one point on a chart. */
export type Grain = 'day' | 'week' | 'month' | 'year';

/** From a ledger's first counted transaction to its last. */
export interface HistorySpan extends DateRange {
  /** The day from which nothing seems to be missing: see `knownFrom`. */
  knownFrom: CalendarDate;
}

/** What the figures of a ledger are read against. */
export interface Timeline {
  today: CalendarDate;
  /** Null when there is none. */
  transactions: HistorySpan | null;
  /** 0 is Sunday. */
  weekStartsOn: number;
  /** Where the period picker's month and year begin. By default, as the calendar's do. */
  rhythm?: Rhythm;
}

export interface Bucket extends DateRange {
  /** Cut short by the edge of a custom range. */
  clipped?: boolean;
}

const MOST_MONTHS_ON_A_CHART = 180;
const MOST_DAYS_ON_A_CHART = 93;

export function lengthInDays({ start, end }: DateRange): number {
  return daysBetween(start, end) + 1;
}

export function isCalendarMonths({ start, end }: DateRange): boolean {
  return start === monthStart(start) && end === monthEnd(end);
}

/** How many of a ledger's first days with transactions `knownFrom` needs. */
export const OPENING_DAYS = 8;
const LONGEST_QUIET_DAYS = 31;
const NEGLIGIBLE_SHARE = 0.05;

/**
 * History is taken to begin one usual gap before the first transaction. Someone who records every day and starts
 * on the 28th has missed most of that month; someone who records only the rent has missed nothing.
 */
export function knownFrom(openingDays: readonly [CalendarDate, ...CalendarDate[]]): CalendarDate {
  const [first] = openingDays;
  const gaps = openingDays.length - 1;
  const usualGap = gaps > 0 ? daysBetween(first, openingDays[gaps] ?? first) / gaps : LONGEST_QUIET_DAYS;
  return plusDays(first, 1 - Math.round(Math.min(usualGap, LONGEST_QUIET_DAYS)));
}

/** Whether the ledger's history covers a range only in part, or not at all. Such a range is no fair sample. */
export function joinedLate(range: DateRange, { transactions }: Pick<Timeline, 'transactions'>): boolean {
  if (transactions === null || transactions.start > range.end) return true;
  return daysBetween(range.start, transactions.knownFrom) > lengthInDays(range) * NEGLIGIBLE_SHARE;
}

export function bucketAround(grain: Grain, date: CalendarDate, weekStartsOn: number): DateRange {
  if (grain === 'day') return { start: date, end: date };
  if (grain === 'month') return monthOf(date);
  if (grain === 'year') return { start: `${date.slice(0, 4)}-01-01`, end: `${date.slice(0, 4)}-12-31` };
  const start = fromUtcDate(startOfWeek(toUtcDate(date), { weekStartsOn: weekStartsOn as Day }));
  return { start, end: plusDays(start, 6) };
}

export function plusGrains(date: CalendarDate, grain: Grain, count: number): CalendarDate {
  if (grain === 'day' || grain === 'week') return plusDays(date, grain === 'week' ? count * 7 : count);
  return plusMonths(date, grain === 'year' ? count * 12 : count);
}

/** The whole buckets that a range touches, oldest first. */
export function bucketsCovering(range: DateRange, grain: Grain, weekStartsOn: number): DateRange[] {
  const buckets: DateRange[] = [];
  for (let date = range.start; date <= range.end;) {
    const bucket = bucketAround(grain, date, weekStartsOn);
    buckets.push(bucket);
    date = plusDays(bucket.end, 1);
  }
  return buckets;
}

/** Buckets that hold exactly the days of a range, so that their amounts add up to its total. */
export function bucketsWithin(range: DateRange, grain: Grain, weekStartsOn: number): Bucket[] {
  return bucketsCovering(range, grain, weekStartsOn).map((bucket) =>
    bucket.start < range.start || bucket.end > range.end
      ? { start: laterOf(bucket.start, range.start), end: earlierOf(bucket.end, range.end), clipped: true }
      : bucket,
  );
}

export function daysOf(range: DateRange): DateRange[] {
  return bucketsCovering(range, 'day', 0);
}

/** The finest grain at which a range still reads well on a phone. */
export function grainFor(range: DateRange): Grain {
  if (lengthInDays(range) <= MOST_DAYS_ON_A_CHART) return 'day';
  return monthsBetween(range.start, range.end) < MOST_MONTHS_ON_A_CHART ? 'month' : 'year';
}

/** A chart with fewer slots than this has bars too wide to read as a trend. */
export const FEWEST_SLOTS = 6;

/** The last `count` buckets up to the one around `date`. Blank ones lead only to fill a sparse chart. */
export function bucketsUpTo(
  date: CalendarDate,
  grain: Grain,
  count: number,
  timeline: Timeline,
): DateRange[] {
  const back = (buckets: number): CalendarDate => plusGrains(date, grain, 1 - buckets);
  const firstTransaction = timeline.transactions?.start ?? date;
  const start = laterOf(back(count), earlierOf(firstTransaction, back(FEWEST_SLOTS)));
  return bucketsCovering({ start, end: date }, grain, timeline.weekStartsOn);
}
