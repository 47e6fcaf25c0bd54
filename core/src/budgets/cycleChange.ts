import { laterOf, plusDays, type CalendarDate } from '../calendar/dates';
import { convertLimit, cycleRangeAt, sameLength, type Cycle } from './cycles';
import { hasFinishedPeriod, periodToEdit, standingTerms } from './periods';
import type { RevisionWriter } from './revisionWriter';
import type { BudgetTimeline } from './timeline';

interface CycleChange {
  cycle: Cycle;
  /** A day in the first period that may be re-cut. */
  date: CalendarDate;
  today: CalendarDate;
  /** The limit of the new cycle's periods. By default the standing one. */
  usualMinor?: number;
  /** A limit for today's period alone. */
  onceMinor?: number;
}

/** The day that a new cycle would take over: its anchor, but never inside a finished period. */
export function cycleChangeDate(budget: BudgetTimeline, cycle: Cycle, date: CalendarDate): CalendarDate {
  if (!hasFinishedPeriod(budget, date)) return cycle.anchorDate;
  return laterOf(cycle.anchorDate, periodToEdit(budget, date).start);
}

/** With nothing finished, a new start replaces the old. One that is still to come must not pause a running budget. */
export function beginsAgain(budget: BudgetTimeline, cycle: Cycle, date: CalendarDate): boolean {
  return !hasFinishedPeriod(budget, date) && (budget.start > date || cycle.anchorDate <= date);
}

/** Whether the start moves back before the first period, which adds periods in front of the finished ones. */
export function reachesBack(budget: BudgetTimeline, { anchorDate }: Cycle, date: CalendarDate): boolean {
  // A copied budget's anchor is older than its first period, and choosing it again asks for nothing.
  const isKnown = budget.cycles.some(({ value }) => value.anchorDate === anchorDate);
  return anchorDate < budget.start && !isKnown && hasFinishedPeriod(budget, date);
}

/** Writes a change of cycle. Returns the budget's new start if it begins again. */
export function changeCycle(
  writer: RevisionWriter,
  budget: BudgetTimeline,
  { cycle, date, today, usualMinor, onceMinor }: CycleChange,
): CalendarDate | null {
  const period = periodToEdit(budget, date);
  const changeDate = cycleChangeDate(budget, cycle, date);
  const again = beginsAgain(budget, cycle, date);
  const standing = standingTerms(budget, today);

  const dropped = new Set(budget.cycles.map(({ from }) => from).filter((from) => from > period.start));
  if (again) dropped.add(budget.start);
  writer.remove('limits', (from) => dropped.has(from));
  for (const term of ['cycles', 'exceptions'] as const) {
    writer.remove(term, (from) => dropped.has(from) || from >= changeDate);
  }
  writer.setCycle(changeDate, cycle);
  writer.setLimit(changeDate, usualMinor ?? standing.limitMinor);
  if (!again) writer.prorateFrom(period.start);
  if (reachesBack(budget, cycle, date)) {
    writer.prepend(cycle, convertLimit(budget.limits[0].value, budget.cycles[0].value, cycle), budget.start);
  }

  // A limit for this period only stays with the period that holds today, whichever that now is.
  if (date !== today) return again ? changeDate : null;
  if (!again && changeDate > today) {
    if (onceMinor) writer.setException({ start: period.start, end: plusDays(changeDate, -1) }, onceMinor);
    return null;
  }
  const stays = period.isException && usualMinor === undefined && sameLength(cycle, standing);
  const limitMinor = onceMinor ?? (stays ? period.limitMinor : null);
  const { start, end } = cycleRangeAt(cycle, laterOf(today, changeDate));
  writer.clearException(period);
  if (limitMinor) writer.setException({ start: laterOf(start, changeDate), end }, limitMinor);
  return again ? changeDate : null;
}
