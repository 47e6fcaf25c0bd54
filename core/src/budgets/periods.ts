import {
  earlierOf,
  laterOf,
  plusDays,
  rangeContains,
  type CalendarDate,
  type DateRange,
} from '../calendar/dates';
import { cycleRangesIn } from './cycles';
import { standingDate, valueOn, type BudgetTerms, type BudgetTimeline } from './timeline';

export interface BudgetPeriod extends DateRange {
  /** The limit that was set for this period, before any rollover. */
  limitMinor: number;
  /** The limit was set for this period only. */
  isException: boolean;
  /** False while the budget was stopped. */
  active: boolean;
  rollover: boolean;
}

/** The whole periods that a range touches, stopped ones too. They tile time from the budget's start. */
export function periodsIn(budget: BudgetTimeline, range: DateRange): BudgetPeriod[] {
  return budget.cycles.flatMap(({ from, value: cycle }, index) => {
    const next = budget.cycles[index + 1];
    const until = next && plusDays(next.from, -1);
    const clip = ({ start, end }: DateRange): DateRange => ({
      start: laterOf(start, from),
      end: earlierOf(end, until ?? end),
    });
    return cycleRangesIn(cycle, clip(range)).map((whole) => withTerms(budget, clip(whole)));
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
  const cycle = valueOn(budget.cycles, end, budget.cycles[0].value);
  return { ...cycle, limitMinor: usualLimitOn(budget, end), active, rollover };
}

export function hasFinishedPeriod(budget: BudgetTimeline, today: CalendarDate): boolean {
  return periodToEdit(budget, today).start > budget.start;
}

function usualLimitOn({ limits }: BudgetTimeline, date: CalendarDate): number {
  return valueOn(limits, date, limits[0].value);
}

// Terms are read on a period's last day, so a revision counts for the period it falls in, even when another
// device re-cut that period meanwhile.
function withTerms(budget: BudgetTimeline, range: DateRange): BudgetPeriod {
  const exception = budget.exceptions.filter(({ from }) => rangeContains(range, from)).pop();
  return {
    start: range.start,
    end: range.end,
    limitMinor: exception?.value ?? usualLimitOn(budget, range.end),
    isException: exception !== undefined,
    active: valueOn(budget.active, range.end, true),
    rollover: valueOn(budget.rollover, range.end, false),
  };
}
