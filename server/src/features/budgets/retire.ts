import { rangeToKeep, retireBudgetChanges } from '@cashflow/core/budgets/retiring';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import { becameDeleted, type Edit } from '../../writes/types';
import { readBudgets, readHistories } from './queries';

/** Runs before a category is deleted, while its transactions can still be told from its replacement's. */
export async function keepFinishedPeriods(write: LedgerWrite, edits: Edit<'category'>[]): Promise<void> {
  const ids = new Set<string | null>(
    edits.flatMap((edit) => (edit.before && becameDeleted(edit) ? edit.after.id : [])),
  );
  if (ids.size === 0) return;
  const { tx, ledger, today } = write;
  const ending = (await readBudgets(tx, ledger.id)).filter(
    ({ categoryId, retired }) => ids.has(categoryId) && !retired,
  );
  for (const history of await readHistories(tx, ledger.id, ending, (budget) => rangeToKeep(budget, today))) {
    for (const change of retireBudgetChanges(history, { today, now: write.now.toISOString() })) {
      if (change.kind === 'budgetRevision') await write.put(change.kind, change.rows);
    }
  }
}
