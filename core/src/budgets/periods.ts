import {
  daysBetween,
  earlierOf,
  laterOf,
  plusDays,
  type CalendarDate,
  type DateRange,
} from '../calendar/dates';
import { countCycleRanges, cycleRangesIn, type Cycle } from './cycles';
import {
  cycleOn,
  datedOn,
  revisionsOf,
  standingDate,
  valueOn,
  type BudgetTerms,
  type BudgetTimeline,
} from './timeline';

export interface BudgetPeriod extends DateRange {
  /** The limit that was set for this period, before any rollover. */
  limitMinor: number;
  /** The limit was set for this period only. */
  isException: boolean;
  /** A change of cycle cut it short, so the usual limit is shared out by days. */
  isCutShort: boolean;
  /** False while the budget was stopped. */
  active: boolean;
  rollover: boolean;
  /** Rollover was turned on in this period, and takes over what the one before had left. */
  carriesIn: boolean;
}

/** The whole periods that a range touches, stopped ones too. They tile time from the budget's start. */
export function periodsIn(budget: BudgetTimeline, range: DateRange): BudgetPeriod[] {
  const revisions = revisionsOf(budget);
  const periods: BudgetPeriod[] = [];
  for (const { cycle, clip } of cyclesIn(budget, range)) {
    // A period without a revision has the terms of the one before, if that had none either.
    let unrevised: BudgetPeriod | null = null;
    cycleRangesIn(cycle, clip(range)).forEach((whole) => {
      const { start, end } = whole;
      const isRevised = (datedOn(revisions, end)?.from ?? '') >= start;
      const period =
        unrevised && !isRevised ? { ...unrevised, start, end } : withTerms(budget, clip(whole), whole);
      unrevised = isRevised ? null : (unrevised ?? period);
      periods.push(period);
    });
  }
  return periods;
}

/** The length of `periodsIn`, without making the periods. */
export function countPeriodsIn(budget: BudgetTimeline, range: DateRange): number {
  return cyclesIn(budget, range).reduce(
    (count, { cycle, clip }) => count + countCycleRanges(cycle, clip(range)),
    0,
  );
}

/**
 * How far back the last `count` whole periods in which the budget ran reach, from the one that holds `date`.
 * Null when it has fewer.
 */
export function startOfLast(budget: BudgetTimeline, count: number, date: CalendarDate): CalendarDate | null {
  let period = periodToEdit(budget, date);
  for (let found = 0; ; period = periodToEdit(budget, plusDays(period.start, -1))) {
    if (!period.active)
      period = periodToEdit(budget, datedOn(budget.active, period.end)?.from ?? budget.start);
    else if (!period.isCutShort) found++;
    if (found >= count) return period.start;
    if (period.start <= budget.start) return null;
  }
}

interface CycleInForce {
  cycle: Cycle;
  /** Keeps the days of a range on which this cycle was in force. */
  clip: (range: DateRange) => DateRange;
}

function cyclesIn({ cycles }: BudgetTimeline, range: DateRange): CycleInForce[] {
  return cycles.flatMap(({ from, value: cycle }, index) => {
    const next = cycles[index + 1]?.from;
    if (from > range.end || range.start > range.end || (next && next <= laterOf(range.start, from)))
      return [];
    const until = next && plusDays(next, -1);
    const clip = ({ start, end }: DateRange): DateRange => ({
      start: laterOf(start, from),
      end: earlierOf(end, until ?? end),
    });
    return { cycle, clip };
  });
}

/** Null before the budget starts. */
export function periodAt(budget: BudgetTimeline, date: CalendarDate): BudgetPeriod | null {
  return periodsIn(budget, { start: date, end: date })[0] ?? null;
}

/** The period that an edit dated `date` belongs to: the one that holds it, or the first. */
export function periodToEdit(budget: BudgetTimeline, date: CalendarDate): BudgetPeriod {
  return periodAt(budget, laterOf(date, budget.start)) as BudgetPeriod;
}

/** The terms that a budget goes forward with: what its form shows and the API reports. */
export function standingTerms(budget: BudgetTimeline, today: CalendarDate): BudgetTerms {
  const { end, active, rollover } = periodToEdit(budget, standingDate(budget, today));
  return { ...cycleOn(budget, end), limitMinor: usualLimitOn(budget, end), active, rollover };
}

export function hasFinishedPeriod(budget: BudgetTimeline, today: CalendarDate): boolean {
  return periodToEdit(budget, today).start > budget.start;
}

export function usualLimitOn({ limits }: BudgetTimeline, date: CalendarDate): number {
  return valueOn(limits, date, limits[0].value);
}

// Terms are read on a period's last day, so a revision counts for the period it falls in, even when another
// device re-cut that period meanwhile.
function withTerms(budget: BudgetTimeline, { start, end }: DateRange, whole: DateRange): BudgetPeriod {
  const exception = datedOn(budget.exceptions, end);
  const isException = exception !== undefined && exception.from >= start;
  const isCutShort = (start > whole.start || end < whole.end) && valueOn(budget.prorated, end, false);
  const share = isCutShort ? (daysBetween(start, end) + 1) / (daysBetween(whole.start, whole.end) + 1) : 1;
  const rollover = datedOn(budget.rollover, end);
  return {
    start,
    end,
    limitMinor: isException ? exception.value : Math.max(1, Math.round(usualLimitOn(budget, end) * share)),
    isException,
    isCutShort,
    active: valueOn(budget.active, end, true),
    rollover: rollover?.value ?? false,
    carriesIn: rollover !== undefined && rollover.carriesIn && rollover.from >= start,
  };
}
