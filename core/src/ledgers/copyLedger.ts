import { copyBudgetChanges, type EditClock } from '../budgets/edits';
import { budgetTimelines } from '../budgets/timeline';
import { carriedFields } from '../model/derived';
import type { Budget, BudgetRevision, Category, Tag } from '../model/rows';
import { FREE_BUDGET_LIMIT } from '../plans/limits';
import { change, changeAll, type Change } from '../sync/operations';
import type { LedgerDraft } from './newLedger';

/** The rows of the ledger to copy. Deleted categories must be among them, since budgets follow them. */
export interface CopySource {
  currency: string;
  categories: readonly Category[];
  tags: readonly Tag[];
  budgets: readonly Budget[];
  revisions: readonly BudgetRevision[];
}

export interface CopySettings {
  newId: () => string;
  clock: EditClock;
  ownerIsPro: boolean;
}

/**
 * Creates a ledger with another's categories, tags and running budgets, under new ids and with no history.
 * A limit means nothing in another currency, so budgets come along only when the currency is the same.
 */
export function copiedLedgerChanges(
  ledger: LedgerDraft,
  source: CopySource,
  { newId, clock, ownerIsPro }: CopySettings,
): Change[] {
  const categoryIds = new Map<string, string>();
  const categories = source.categories
    .filter(({ deletedAt }) => !deletedAt)
    .map((category) => {
      const id = newId();
      categoryIds.set(category.id, id);
      return { ...carriedFields('category', category), id };
    });
  const tags = source.tags
    .filter(({ deletedAt }) => !deletedAt)
    .map((tag) => ({ ...carriedFields('tag', tag), id: newId() }));
  const budgets = copyBudgetChanges(
    budgetTimelines(source),
    {
      ledgerId: ledger.id,
      categoryIds,
      newId,
      limitFor: (limitMinor) => (source.currency === ledger.currency ? limitMinor : null),
      atMost: ownerIsPro ? undefined : FREE_BUDGET_LIMIT,
    },
    clock,
  );
  return [
    change('ledger', ledger.id, ledger),
    changeAll('category', ledger.id, categories),
    changeAll('tag', ledger.id, tags),
    ...budgets,
  ];
}
