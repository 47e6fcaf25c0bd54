import type { BudgetTimeline } from '@cashflow/core/budgets/timeline';
import { useCurrentLedger, useRecords } from '@/hooks/useLedgers';

/** Sorts budgets as their categories are sorted, after the one for all spending and before the retired ones. */
export function useInCategoryOrder(): <T extends { budget: BudgetTimeline }>(rows: readonly T[]) => T[] {
  const order = [null, ...useRecords(useCurrentLedger().id, 'category').map(({ id }) => id)];
  const place = ({ categoryId, retired }: BudgetTimeline): number =>
    retired ? order.length : order.indexOf(categoryId);
  return (rows) => [...rows].sort((a, b) => place(a.budget) - place(b.budget));
}
