import type { Category } from '@cashflow/core/model/rows';
import { useLedgerQuery, type LedgerResult } from '@/hooks/useLedgerQuery';
import { budgetsOf } from '@/lib/db/budgetHistory';
import { transactionsInCategory } from '@/lib/db/ledgerQueries';

export interface CategoryUse {
  transactions: number;
  rules: number;
  /** The ledger's categories that have a budget, this one perhaps among them. */
  budgetedIds: string[];
}

/** Everything that deleting the category would touch. */
export function useCategoryUse({ id, ledgerId }: Category): LedgerResult<CategoryUse> {
  return useLedgerQuery(ledgerId, ['categoryUse', id], async (scope) => {
    const { rows } = scope.book;
    const budgets = budgetsOf(scope.book);
    return {
      transactions: await transactionsInCategory(scope, id),
      rules: rows.rule.filter(({ categoryId }) => categoryId === id).length,
      budgetedIds: budgets.filter(({ retired }) => !retired).flatMap(({ categoryId }) => categoryId ?? []),
    };
  });
}
