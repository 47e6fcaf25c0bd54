import { laterOf, plusDays, type CalendarDate } from '../calendar/dates';
import { countPeriodsIn, periodToEdit, type BudgetPeriod } from './periods';
import { revisionsOf, type BudgetTimeline } from './timeline';

/** Whether what a period has left, or has overspent, passes to the next. */
export function handsOn(
  period: BudgetPeriod,
  next: BudgetPeriod,
  firstTransactionDate: CalendarDate | null,
): boolean {
  const hasData = firstTransactionDate !== null && period.end >= firstTransactionDate;
  return hasData && period.active && next.rollover && (period.rollover || next.carriesIn);
}

/**
 * All the earlier periods whose balance reaches `period`, as one long period with their limits added up.
 * It steps from revision to revision, so fifty years of one-day periods cost no more than two months.
 */
export function carryingInto(
  budget: BudgetTimeline,
  period: BudgetPeriod,
  firstTransactionDate: CalendarDate | null,
): BudgetPeriod | null {
  if (!period.rollover || firstTransactionDate === null) return null;
  const revised = revisionsOf(budget).map(({ from }) => from);
  let earliest = period;
  let limitMinor = 0;
  while (earliest.start > budget.start) {
    const before = periodToEdit(budget, plusDays(earliest.start, -1));
    if (!handsOn(before, earliest, firstTransactionDate)) break;
    while (revised.length > 0 && (revised.at(-1) as CalendarDate) > before.end) revised.pop();
    // The periods after the last revision are alike, unless the change that follows has cut this one short.
    const changed = periodToEdit(budget, laterOf(revised.at(-1) ?? budget.start, firstTransactionDate));
    const alike = changed.start < before.start && before.rollover && !before.isCutShort;
    earliest = alike ? periodToEdit(budget, plusDays(changed.end, 1)) : before;
    limitMinor +=
      before.limitMinor * (alike ? countPeriodsIn(budget, { start: earliest.start, end: before.end }) : 1);
  }
  if (earliest === period) return null;
  return { ...earliest, end: plusDays(period.start, -1), limitMinor, rollover: true };
}
