import { paidIn, shareOfBills, sumOfAmounts, type Commitment } from '../budgets/commitments';
import { cycleRangesBefore, type Cycle } from '../budgets/cycles';
import { RECORD_PERIODS, withFigures, type PeriodFigures } from '../budgets/history';
import { countPeriodsIn } from '../budgets/periods';
import type { BudgetTimeline } from '../budgets/timeline';
import type { DateRange } from '../calendar/dates';
import { joinedLate, type Timeline } from './buckets';

/** A limit tried on periods that never had it. */
export interface Trial {
  cycle: Cycle;
  limitMinor: number;
  /** Each period saves its share of these, and the one that pays a bill draws on the savings. */
  bills: readonly Commitment[];
}

const PLAIN_TERMS = {
  isException: false,
  isCutShort: false,
  active: true,
  rollover: false,
  carriesIn: false,
};

/** The periods before a budget's first that fill its record up to twelve, as far as the ledger covers them whole. */
export function lookBackRanges(
  budget: BudgetTimeline,
  timeline: Pick<Timeline, 'today' | 'transactions'>,
): DateRange[] {
  if (budget.retired || budget.start > timeline.today) return [];
  const finished = countPeriodsIn(budget, { start: budget.start, end: timeline.today }) - 1;
  return cycleRangesBefore(
    budget.cycles[0].value,
    budget.start,
    Math.max(0, RECORD_PERIODS - finished),
  ).filter((range) => !joinedLate(range, timeline));
}

/** How a limit would have held. Nothing is carried from one period to the next, or into the budget's own. */
export function lookBackOver(
  ranges: readonly DateRange[],
  spending: readonly number[],
  { cycle, limitMinor, bills }: Trial,
): PeriodFigures[] {
  const savedMinor = Math.min(limitMinor, shareOfBills(bills, cycle));
  return ranges.map((range, index) => {
    const period = { ...PLAIN_TERMS, start: range.start, end: range.end, limitMinor };
    const drawnMinor = sumOfAmounts(paidIn(bills, range));
    return { ...withFigures(period, spending[index] ?? 0, drawnMinor - savedMinor), isLookBack: true };
  });
}
