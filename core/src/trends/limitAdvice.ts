import { cycleRangeAt, cycleRangesBefore, type Cycle, type PeriodKind } from '../budgets/cycles';
import { hasFinishedPeriod, periodToEdit, standingTerms } from '../budgets/periods';
import { valueOn, type BudgetTimeline } from '../budgets/timeline';
import { dayOfMonth, plusDays, plusMonths, type CalendarDate, type DateRange } from '../calendar/dates';
import { CALENDAR_RHYTHM, monthlyAnchor } from '../ledgers/rhythm';
import { bucketAround, joinedLate, type Timeline } from './buckets';

const RECENT_PERIODS = 6;

export interface LimitAdvice {
  averageMinor: number;
  /** How many of the periods the limit would have covered; null without a limit. */
  held: number | null;
}

/** The last finished periods that a cycle would have cut, as far back as the ledger covers them whole. */
export function recentRanges(
  cycle: Cycle,
  timeline: Pick<Timeline, 'today' | 'transactions'>,
  count = RECENT_PERIODS,
): DateRange[] {
  return cycleRangesBefore(cycle, timeline.today, count).filter((range) => !joinedLate(range, timeline));
}

/** Null when nothing was spent, and so there is nothing to learn from. */
export function limitAdvice(spending: readonly number[], limitMinor: number | null): LimitAdvice | null {
  const totalMinor = spending.reduce((sum, spentMinor) => sum + spentMinor, 0);
  if (totalMinor <= 0) return null;
  return {
    averageMinor: Math.round(totalMinor / spending.length),
    held: limitMinor === null ? null : spending.filter((spentMinor) => spentMinor <= limitMinor).length,
  };
}

/** A start that lines up with the ledger's payday, else with its other budgets, else with the calendar. */
export function suggestedAnchor(
  period: PeriodKind,
  others: readonly BudgetTimeline[],
  today: CalendarDate,
  weekStartsOn: number,
  rhythm = CALENDAR_RHYTHM,
): CalendarDate {
  if (period === 'custom') return today;
  if (period === 'monthly' && rhythm.rhythm === 'payday') return monthlyAnchor(rhythm, today);
  const model = others
    .map((budget) => standingTerms(budget, today))
    .find((terms) => terms.active && terms.period === period);
  if (!model) return bucketAround(period === 'weekly' ? 'week' : 'month', today, weekStartsOn).start;
  return runningAnchor(model, today);
}

/** An anchor that cuts time as a cycle does, and has its first period running today. */
export function runningAnchor(cycle: Cycle, today: CalendarDate): CalendarDate {
  const { start } = cycleRangeAt(cycle, today);
  const payday = dayOfMonth(cycle.anchorDate);
  // A start that a short month has clamped would lose the 31st for good.
  return cycle.period === 'monthly' && dayOfMonth(start) !== payday ? plusMonths(start, -1, payday) : start;
}

/** The start to offer when a budget is given another kind of period. */
export function anchorForChange(
  budget: BudgetTimeline,
  period: PeriodKind,
  usualAnchor: CalendarDate,
  today: CalendarDate,
): CalendarDate {
  const known = [standingTerms(budget, today), valueOn(budget.cycles, today, null)];
  const own = known.find((cycle) => cycle?.period === period);
  if (own) return own.anchorDate;
  // Such a start would finish the current period at once, and for good. The next one leaves time to go back.
  const closesPeriod = hasFinishedPeriod(budget, today) && usualAnchor > periodToEdit(budget, today).start;
  if (!closesPeriod || period === 'monthly') return usualAnchor;
  return plusDays(usualAnchor, period === 'weekly' ? 7 : 1);
}
