import { FREE_BUDGET_LIMIT, mayAddBudget } from '@cashflow/core/plans/limits';
import { and, eq, isNull } from 'drizzle-orm';
import { needsPro } from '../../platform/errors';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import { becameLive, type Edit } from '../../writes/types';
import { budgets } from './tables';

/** Counted under the ledger's lock, so racing requests cannot both take the last place. */
export async function holdBudgetLimit({ tx, ledger }: LedgerWrite, edits: Edit<'budget'>[]): Promise<void> {
  if (ledger.ownerIsPro || !edits.some(becameLive)) return;
  const held = await tx.$count(budgets, and(eq(budgets.ledgerId, ledger.id), isNull(budgets.deletedAt)));
  if (!mayAddBudget(ledger.ownerIsPro, held - 1)) {
    throw needsPro(`The free plan has ${FREE_BUDGET_LIMIT} budgets. Pro has as many as you need.`);
  }
}
