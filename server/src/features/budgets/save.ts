import { suggestedAnchor } from '@cashflow/core/trends/limitAdvice';
import {
  BudgetEditError,
  editBudgetChanges,
  newBudgetChanges,
  type BudgetEdit,
} from '@cashflow/core/budgets/edits';
import type { BudgetTimeline } from '@cashflow/core/budgets/timeline';
import type { Change } from '@cashflow/core/sync/operations';
import { and, eq } from 'drizzle-orm';
import { badInput, notFound } from '../../platform/errors';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import { categories } from '../categories/tables';
import { readBudgets } from './queries';
import { budgets } from './tables';

const MONDAY = 1;

/** Creates or edits a budget through the same changes that the app would queue. */
export async function saveBudget(
  write: LedgerWrite,
  id: string,
  edit: BudgetEdit,
  at = Infinity,
): Promise<void> {
  const budget = (await readBudgets(write.tx, write.ledger.id)).find((each) => each.id === id);
  const row = and(eq(budgets.ledgerId, write.ledger.id), eq(budgets.id, id));
  if (!budget && (await write.tx.$count(budgets, row)) > 0) throw notFound('budget');
  if (edit.categoryId && edit.categoryId !== budget?.categoryId)
    await requireExpenses(write, edit.categoryId);

  for (const change of changesFor(write, id, budget, edit)) {
    if (change.kind === 'budget' || change.kind === 'budgetRevision') {
      await write.put(change.kind, change.rows, { at });
    }
  }
}

function changesFor(
  write: LedgerWrite,
  id: string,
  budget: BudgetTimeline | undefined,
  edit: BudgetEdit,
): Change[] {
  const clock = { today: write.today, now: write.now.toISOString() };
  try {
    if (budget) return editBudgetChanges(budget, edit, clock);
    const { categoryId, limitMinor, period } = edit;
    if (categoryId === undefined || !limitMinor || !period)
      throw badInput('A new budget needs categoryId, limitMinor and period.');
    const anchorDate = edit.anchorDate ?? suggestedAnchor(period, [], clock.today, MONDAY);
    const ledgerId = write.ledger.id;
    return newBudgetChanges({ ...edit, id, ledgerId, categoryId, limitMinor, period, anchorDate }, clock);
  } catch (error) {
    throw error instanceof BudgetEditError ? badInput(error.message) : error;
  }
}

async function requireExpenses({ tx, ledger }: LedgerWrite, categoryId: string): Promise<void> {
  const [category] = await tx
    .select({ kind: categories.kind, name: categories.name })
    .from(categories)
    .where(and(eq(categories.ledgerId, ledger.id), eq(categories.id, categoryId)));
  if (!category) throw notFound('category');
  if (category.kind !== 'expense')
    throw badInput(`${category.name} is an income category. Budgets limit spending.`);
}
