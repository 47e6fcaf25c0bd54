import * as z from 'zod';
import {
  dayOfMonth,
  earlierOf,
  laterOf,
  monthEnd,
  monthsBetween,
  monthStart,
  plusDays,
  plusMonths,
  type CalendarDate,
  type DateRange,
} from '../calendar/dates';
import { CALENDAR_RHYTHM, ledgerMonth, ledgerYear, type Rhythm } from '../ledgers/rhythm';
import { dateField } from '../model/fields';
import { bucketAround, lengthInDays, type Timeline } from './buckets';

export type PeriodPreset = 'week' | 'month' | '3months' | '6months' | '12months' | 'year' | 'all';

/** What the period picker holds. It is relative to today, so it stays right past midnight. */
export type PeriodChoice =
  { kind: PeriodPreset; steps: number } | { kind: 'custom'; steps: number; range: DateRange };

export const customRangeSchema = z
  .object({ start: dateField, end: dateField })
  .refine(({ start, end }) => start <= end, { path: ['end'], error: 'Choose a day on or after the first' });

const MONTHS_IN = { '3months': 3, '6months': 6, '12months': 12 };

/** Today, or the last transaction's date when that is later. */
export function latestDate({ today, transactions }: Timeline): CalendarDate {
  return laterOf(today, transactions?.end ?? today);
}

/** What Insights opens on. */
export function firstPeriod({ rhythm }: Rhythm): PeriodChoice {
  return { kind: rhythm === 'whole' ? 'all' : 'month', steps: 0 };
}

function presetRange(preset: Exclude<PeriodPreset, 'month' | 'year'>, timeline: Timeline): DateRange {
  const { today, transactions, weekStartsOn } = timeline;
  if (preset === 'week') return bucketAround(preset, today, weekStartsOn);
  if (preset === 'all' && transactions && timeline.rhythm?.rhythm === 'whole')
    return { start: transactions.start, end: transactions.end };
  if (preset === 'all') {
    const start = monthStart(earlierOf(transactions?.start ?? today, today));
    return { start, end: monthEnd(latestDate(timeline)) };
  }
  return { start: plusMonths(today, 1 - MONTHS_IN[preset], 1), end: monthEnd(today) };
}

/** The months in a range such as 25 January to 24 March; null when it is no whole number of them. */
function wholeMonthsIn({ start, end }: DateRange): number | null {
  const next = plusDays(end, 1);
  // Some month lacks each later day, so such ranges would not tile.
  return dayOfMonth(start) <= 28 && dayOfMonth(next) === dayOfMonth(start)
    ? monthsBetween(start, next)
    : null;
}

/** The range that many of its own lengths later. One made of whole months moves by months. */
export function shiftRange(range: DateRange, steps: number): DateRange {
  const months = wholeMonthsIn(range);
  const startAfter = (count: number): CalendarDate =>
    months ? plusMonths(range.start, months * count) : plusDays(range.start, lengthInDays(range) * count);
  return { start: startAfter(steps), end: plusDays(startAfter(steps + 1), -1) };
}

export function rangeOfChoice(choice: PeriodChoice, timeline: Timeline): DateRange {
  const { today, rhythm = CALENDAR_RHYTHM } = timeline;
  if (choice.kind === 'custom') return shiftRange(choice.range, choice.steps);
  if (choice.kind === 'month') return ledgerMonth(rhythm, today, choice.steps);
  if (choice.kind === 'year') return ledgerYear(rhythm, today, choice.steps);
  return shiftRange(presetRange(choice.kind, timeline), choice.steps);
}

/** Up to `count` periods before the chosen one, nearest first. All time has none. */
export function rangesBefore(choice: PeriodChoice, timeline: Timeline, count: number): DateRange[] {
  const length = choice.kind === 'all' ? 0 : count;
  return Array.from({ length }, (_, index) =>
    rangeOfChoice({ ...choice, steps: choice.steps - index - 1 }, timeline),
  );
}

/** Whether there is anything to see before and after a range. */
export function roomAround(range: DateRange, timeline: Timeline): { earlier: boolean; later: boolean } {
  return {
    earlier: range.start > earlierOf(timeline.transactions?.start ?? timeline.today, timeline.today),
    later: range.end < latestDate(timeline),
  };
}
