import { editBudgetChanges, type EditClock } from '@cashflow/core/budgets/edits';
import { rangeToKeep, retireBudgetChanges } from '@cashflow/core/budgets/retiring';
import type { Category } from '@cashflow/core/model/rows';
import { change, type Change } from '@cashflow/core/sync/operations';
import { useBudgetWrite } from '@/hooks/useBudgets';
import { useDevice } from '@/hooks/useDevice';
import { useLedgerQuery } from '@/hooks/useLedgerQuery';
import { useCurrentLedger } from '@/hooks/useLedgers';
import { useToday } from '@/hooks/useToday';
import { budgetsOf, loadBudgetHistories } from '@/lib/db/budgetHistory';
import { loadMergeEffect, loadRestoringChanges, type MergeEffect } from '@/lib/db/categoryDeletion';
import { showToast, showUndo } from '@/lib/feedback/toast';

export function useMergeEffect(category: Category, replacement: Category | undefined): MergeEffect | null {
  const today = useToday(useCurrentLedger());
  const { data } = useLedgerQuery(
    category.ledgerId,
    ['mergeEffect', category.id, replacement?.id, today],
    async (scope) => (replacement ? loadMergeEffect(scope, category, replacement.id, today) : null),
  );
  return data ?? null;
}

/** Deletes a category and offers to take that back. With `raised`, the ending budget's limit joins the other's. */
export function useDeleteCategory({
  id,
  ledgerId,
  name,
}: Category): (replacement?: Category, raised?: MergeEffect | null) => Promise<void> {
  const device = useDevice();
  const today = useToday(useCurrentLedger());
  const write = useBudgetWrite();

  function limitChanges(
    raised: MergeEffect | null | undefined,
    extraMinor: number,
    clock: EditClock,
  ): Change[] {
    const budget = budgetsOf(device.scope(ledgerId).book).find((each) => each.id === raised?.budget.id);
    const current = raised?.before.current;
    return budget && current
      ? editBudgetChanges(budget, { limitMinor: current.limitMinor + extraMinor }, clock)
      : [];
  }

  return async (replacement, raised) => {
    const scope = device.scope(ledgerId);
    const restoring = await loadRestoringChanges(scope, id);
    // The server records these periods too. Doing it here keeps them on show while the deletion waits to be sent.
    const ending = budgetsOf(scope.book).flatMap((budget) =>
      budget.categoryId === id && !budget.retired ? budget.id : [],
    );
    const histories = await loadBudgetHistories(scope, (budget) => rangeToKeep(budget, today), ending);
    await write((clock) => [
      ...histories.flatMap((history) => retireBudgetChanges(history, clock)),
      ...limitChanges(raised, raised?.addableMinor ?? 0, clock),
      change('category', ledgerId, { id, replacedById: replacement?.id ?? null, deletedAt: clock.now }),
    ]);
    const message = replacement ? `${name} is now part of ${replacement.name}` : `${name} is deleted`;
    if (!restoring) return showToast(message);
    showUndo(message, () =>
      write((clock) => [...restoring, ...limitChanges(raised, 0, clock)]).then(() => showToast('Undone')),
    );
  };
}
