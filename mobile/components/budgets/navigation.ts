import type { BudgetTimeline } from '@cashflow/core/budgets/timeline';
import type { CalendarDate, DateRange } from '@cashflow/core/calendar/dates';
import { router } from 'expo-router';
import { ALL_SPENDING_PARAM, openFigure } from '@/lib/trends/links';

export function openNewBudget(categoryId?: string): void {
  router.push({ pathname: '/budget/new', params: categoryId ? { categoryId } : {} });
}

export function openSuggestedBudgets(): void {
  router.push('/budget/suggested');
}

export function openBudgetGrid(): void {
  router.push('/budget/history');
}

/** With a period, the form corrects that period's limit and nothing else. */
export function openBudgetForm({ id }: BudgetTimeline, period?: DateRange): void {
  router.push({ pathname: '/budget/[id]', params: { id, ...(period && { period: period.start }) } });
}

/** With a date, the trend opens at that day's period. A retired budget has only its own page. */
export function openBudgetTrend(budget: BudgetTimeline, date?: CalendarDate): void {
  if (budget.retired) return openBudgetForm(budget);
  const { id, categoryId } = budget;
  router.push({
    pathname: '/category/[id]',
    params: { id: categoryId ?? ALL_SPENDING_PARAM, budgetId: id, ...(date && { date }) },
  });
}

export function openPeriodTransactions({ categoryId }: BudgetTimeline, period: DateRange): void {
  openFigure(period, { type: 'expense', ...(categoryId && { categoryId }) });
}
