import {
  daysBetween,
  monthsBetween,
  plusDays,
  plusMonths,
  type CalendarDate,
  type DateRange,
} from '../calendar/dates';

export type PeriodKind = 'weekly' | 'monthly' | 'custom';

/** How time is cut into periods. The cuts run both ways from the anchor. */
export interface Cycle {
  period: PeriodKind;
  /** Set only for `custom`. */
  customDays: number | null;
  anchorDate: CalendarDate;
}

export function sameCycle(a: Cycle, b: Cycle): boolean {
  return a.period === b.period && a.customDays === b.customDays && a.anchorDate === b.anchorDate;
}

export function cycleRangeAt(cycle: Cycle, date: CalendarDate): DateRange {
  return rangesOf(cycle)(indexAt(cycle, date));
}

/** The whole periods that a range touches, oldest first. */
export function cycleRangesIn(cycle: Cycle, { start, end }: DateRange): DateRange[] {
  if (start > end) return [];
  const first = indexAt(cycle, start);
  return rangesFrom(cycle, first, indexAt(cycle, end) - first + 1);
}

/** The `count` periods before the one that holds `date`, oldest first. */
export function cycleRangesBefore(cycle: Cycle, date: CalendarDate, count: number): DateRange[] {
  return rangesFrom(cycle, indexAt(cycle, date) - count, count);
}

/** How many periods lie from the one that holds `start` to the one that holds `end`, both included. */
export function countCycleRanges(cycle: Cycle, { start, end }: DateRange): number {
  return indexAt(cycle, end) - indexAt(cycle, start) + 1;
}

export function sameLength(a: Cycle, b: Cycle): boolean {
  return meanDaysOf(a) === meanDaysOf(b);
}

export const DAYS_A_YEAR = 365.25;

export function meanDaysOf(cycle: Cycle): number {
  return cycle.period === 'monthly' ? DAYS_A_YEAR / 12 : lengthInDays(cycle);
}

/** The limit that allows as much a year on another cycle: 100.00 a month is 23.00 a week. */
export function convertLimit(limitMinor: number, from: Cycle, to: Cycle): number {
  return Math.max(1, Math.round((limitMinor * meanDaysOf(to)) / meanDaysOf(from)));
}

function lengthInDays({ customDays }: Cycle): number {
  return customDays ?? 7;
}

function indexAt(cycle: Cycle, date: CalendarDate): number {
  if (cycle.period !== 'monthly') {
    return Math.floor(daysBetween(cycle.anchorDate, date) / lengthInDays(cycle));
  }
  const index = monthsBetween(cycle.anchorDate, date);
  return date < rangesOf(cycle)(index).start ? index - 1 : index;
}

// Always from the anchor: stepping from the previous period would leave the 31st at the 28th after February.
function nthStart(cycle: Cycle, index: number): CalendarDate {
  return cycle.period === 'monthly'
    ? plusMonths(cycle.anchorDate, index)
    : plusDays(cycle.anchorDate, index * lengthInDays(cycle));
}

// A ledger's budgets mostly share a cycle, and date arithmetic would otherwise dominate loading their history.
const knownRanges = new Map<string, Map<number, DateRange>>();
const MAX_KNOWN_RANGES = 20_000;
let knownCount = 0;

/** Gives a cycle's periods by their distance from the one that starts on its anchor. */
function rangesOf(cycle: Cycle): (index: number) => DateRange {
  if (knownCount >= MAX_KNOWN_RANGES) {
    knownRanges.clear();
    knownCount = 0;
  }
  const key = `${cycle.anchorDate} ${cycle.customDays ?? cycle.period}`;
  const known = knownRanges.get(key) ?? new Map<number, DateRange>();
  knownRanges.set(key, known);
  return (index) => {
    let range = known.get(index);
    if (!range) {
      range = { start: nthStart(cycle, index), end: plusDays(nthStart(cycle, index + 1), -1) };
      known.set(index, range);
      knownCount++;
    }
    return range;
  };
}

function rangesFrom(cycle: Cycle, first: number, count: number): DateRange[] {
  const rangeAt = rangesOf(cycle);
  const ranges: DateRange[] = [];
  for (let step = 0; step < count; step++) ranges.push(rangeAt(first + step));
  return ranges;
}
