import { rangeContains, type CalendarDate, type DateRange } from '../calendar/dates';
import { shareUsed, type BudgetHistory, type PeriodFigures, type Usage } from './history';
import { periodAt, periodToEdit } from './periods';
import type { BudgetTimeline } from './timeline';

export type BudgetState = 'running' | 'upcoming' | 'stopped' | 'retired';

/** A budget in one of its periods. */
export interface BudgetProgress {
  budget: BudgetTimeline;
  period: PeriodFigures;
}

/** Budgets whose current periods have the same dates, so that they can be added up and stepped together. */
export interface BudgetGroup {
  current: DateRange;
  /** The one with the longest history comes first, and sets the dates of past periods. */
  budgets: [BudgetTimeline, ...BudgetTimeline[]];
}

export function budgetState(budget: BudgetTimeline, today: CalendarDate): BudgetState {
  if (budget.retired) return 'retired';
  if (!periodToEdit(budget, today).active) return 'stopped';
  return today < budget.start ? 'upcoming' : 'running';
}

/** The budgets that were running on a date, with that period's figures. */
export function progressOn(histories: readonly BudgetHistory[], date: CalendarDate): BudgetProgress[] {
  return histories.flatMap(({ budget, periods }) => {
    const period = periods.find((each) => rangeContains(each, date));
    return period ? { budget, period } : [];
  });
}

export function fullestFirst(progress: readonly BudgetProgress[]): BudgetProgress[] {
  const share = ({ period }: BudgetProgress): number => Math.min(shareUsed(period), Number.MAX_VALUE);
  return [...progress].sort((a, b) => share(b) - share(a));
}

/** Adds up the budgets of categories. Two on one category count its spending once. */
export function combinedUsage(progress: readonly BudgetProgress[]): Usage {
  const usage = { spentMinor: 0, availableMinor: 0 };
  for (const { period } of oneForEachCategory(progress)) {
    usage.spentMinor += period.spentMinor;
    usage.availableMinor += period.availableMinor;
  }
  return usage;
}

/** Without budgets for all spending, nor retired ones, whose spending another category now holds. */
export function oneForEachCategory<T extends BudgetProgress>(progress: readonly T[]): T[] {
  const seen = new Set<string | null>([null]);
  return progress.filter(
    ({ budget }) => !budget.retired && !seen.has(budget.categoryId) && seen.add(budget.categoryId),
  );
}

/** What a group shows for one of its periods: its own budgets, and those that had the same dates then. */
export function progressOfGroup(
  progress: readonly BudgetProgress[],
  { budgets }: BudgetGroup,
  { start, end }: DateRange,
): BudgetProgress[] {
  return progress.filter(
    ({ budget, period }) =>
      budgets.some(({ id }) => id === budget.id) || (period.start === start && period.end === end),
  );
}

const coversAll = ({ budgets }: BudgetGroup): boolean =>
  budgets.some(({ categoryId }) => categoryId === null);

/**
 * The groups with a running budget: the one that covers all spending, then the largest.
 * Stopped budgets stay in theirs, for past periods.
 */
export function budgetGroups(budgets: readonly BudgetTimeline[], today: CalendarDate): BudgetGroup[] {
  const groups = new Map<string, BudgetGroup>();
  for (const budget of budgets) {
    const period = budget.retired ? null : periodAt(budget, today);
    if (!period) continue;
    const key = period.start + period.end;
    const group = groups.get(key);
    if (!group) groups.set(key, { current: { start: period.start, end: period.end }, budgets: [budget] });
    else if (budget.start < group.budgets[0].start) group.budgets.unshift(budget);
    else group.budgets.push(budget);
  }
  return [...groups.values()]
    .filter((group) => group.budgets.some((budget) => budgetState(budget, today) === 'running'))
    .sort((a, b) => Number(coversAll(b)) - Number(coversAll(a)) || b.budgets.length - a.budgets.length);
}

/** The budget that speaks for a category: the one asked for, else a running one, else its oldest. */
export function budgetOfCategory(
  budgets: readonly BudgetTimeline[],
  categoryId: string | null,
  today: CalendarDate,
  askedId?: string,
): BudgetTimeline | null {
  const own = budgets.filter((budget) => budget.categoryId === categoryId && !budget.retired);
  const running = own.find((budget) => budgetState(budget, today) === 'running');
  return own.find(({ id }) => id === askedId) ?? running ?? own[0] ?? null;
}

/** The spending that no budget of a category covers, largest first. */
export function outsideBudgets<T extends { categoryId: string | null; amountMinor: number }>(
  spending: readonly T[],
  progress: readonly BudgetProgress[],
): T[] {
  const covered = new Set(oneForEachCategory(progress).map(({ budget }) => budget.categoryId));
  return spending
    .filter(({ categoryId, amountMinor }) => amountMinor !== 0 && !covered.has(categoryId))
    .sort((a, b) => b.amountMinor - a.amountMinor);
}
