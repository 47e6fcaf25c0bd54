import type { BudgetTimeline } from '@cashflow/core/budgets/timeline';
import type { DateRange } from '@cashflow/core/calendar/dates';
import { router } from 'expo-router';
import { transactionsHref } from '@/lib/entries/filterParams';

export function openNewBudget(categoryId?: string): void {
  router.push({ pathname: '/budget/new', params: categoryId ? { categoryId } : {} });
}

/** With a period, the form corrects that period's limit and nothing else. */
export function openBudgetForm({ id }: BudgetTimeline, period?: DateRange): void {
  router.push({ pathname: '/budget/[id]', params: { id, ...(period && { period: period.start }) } });
}

export function openBudgetTrend({ id, categoryId }: BudgetTimeline): void {
  router.push({ pathname: '/category/[id]', params: { id: categoryId, budgetId: id } });
}

export function openPeriodEntries({ categoryId }: BudgetTimeline, { start, end }: DateRange): void {
  router.push(transactionsHref({ categoryId, from: start, to: end, type: 'expense', status: 'posted' }));
}
