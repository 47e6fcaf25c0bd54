import { MAX_BUDGETS_PER_LEDGER, MAX_REVISIONS_PER_LEDGER } from '@cashflow/core/budgets/timeline';
import { FREE_BUDGET_LIMIT, mayAddBudget } from '@cashflow/core/plans/limits';
import { and, eq, isNull } from 'drizzle-orm';
import { badInput, needsPro } from '../../platform/errors';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import { becameLive, type Edit } from '../../writes/types';
import { budgetRevisions, budgets } from './tables';

/** Counted under the ledger's lock, so racing requests cannot both take the last place. */
export async function holdBudgetLimit({ tx, ledger }: LedgerWrite, edits: Edit<'budget'>[]): Promise<void> {
  if (!edits.some(becameLive)) return;
  const held = await tx.$count(budgets, and(eq(budgets.ledgerId, ledger.id), isNull(budgets.deletedAt)));
  if (held > MAX_BUDGETS_PER_LEDGER) throw badInput(`A ledger can have ${MAX_BUDGETS_PER_LEDGER} budgets.`);
  if (!mayAddBudget(ledger.ownerIsPro, held - 1)) {
    throw needsPro(`The free plan has ${FREE_BUDGET_LIMIT} budgets. Pro has as many as you need.`);
  }
}

export async function holdRevisionLimit(
  { tx, ledger }: LedgerWrite,
  edits: Edit<'budgetRevision'>[],
): Promise<void> {
  if (!edits.some(becameLive)) return;
  const held = await tx.$count(
    budgetRevisions,
    and(eq(budgetRevisions.ledgerId, ledger.id), isNull(budgetRevisions.deletedAt)),
  );
  if (held > MAX_REVISIONS_PER_LEDGER) {
    throw badInput(
      `A ledger's budgets can have ${MAX_REVISIONS_PER_LEDGER.toLocaleString('en')} changes in all.`,
    );
  }
}
