import { revisionId } from '@cashflow/core/budgets/ids';
import { monthStart, plusMonths, type CalendarDate } from '@cashflow/core/calendar/dates';
import { mayAddBudget } from '@cashflow/core/plans/limits';
import { foldText } from '@cashflow/core/text/fold';
import { and, eq, isNull } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Db } from '../../platform/db/database';
import { tables } from '../../writes/kinds';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import type { Patch } from '../../writes/types';
import { prepareLabels } from '../imports/labels';
import type { MonthlyAmount } from './reader/types';

const MAX_MONTHS = 240;
const MAX_BUDGETS = 200;

interface PlannedBudget {
  categoryName: string;
  totalMinor: number;
  months: Map<CalendarDate, number>;
}

/** A budget for each category that has amounts and no budget yet. Where the plan has room for only some, the largest. */
export async function planBudgets(
  db: Db,
  ledger: { id: string; ownerIsPro: boolean },
  amounts: readonly MonthlyAmount[],
): Promise<{ added: PlannedBudget[]; overPlan: number }> {
  if (amounts.length === 0) return { added: [], overPlan: 0 };
  const { budget, category } = tables;
  const held = await db
    .select({ name: category.name })
    .from(budget)
    .leftJoin(category, eq(category.id, budget.categoryId))
    .where(and(eq(budget.ledgerId, ledger.id), isNull(budget.deletedAt)));
  const planned = new Map<string, PlannedBudget>();
  for (const { categoryName, month, amountMinor } of amounts) {
    const one = planned.get(foldText(categoryName)) ?? { categoryName, totalMinor: 0, months: new Map() };
    one.months.set(month, (one.months.get(month) ?? 0) + amountMinor);
    one.totalMinor += Math.max(amountMinor, 0);
    planned.set(foldText(categoryName), one);
  }
  for (const { name } of held) planned.delete(foldText(name ?? ''));
  const wanted = [...planned.values()]
    .filter(({ months }) => [...months.values()].some((amountMinor) => amountMinor > 0))
    .sort((a, b) => b.totalMinor - a.totalMinor)
    .slice(0, MAX_BUDGETS);
  const added = wanted.filter((_, index) => mayAddBudget(ledger.ownerIsPro, held.length + index));
  return { added, overPlan: wanted.length - added.length };
}

/** Each month's amount is its limit, and a month that was given nothing has no budget. The last limit stays. */
function revisionsOf(
  budgetId: string,
  { months }: PlannedBudget,
  thisMonth: CalendarDate,
): Patch<'budgetRevision'>[] {
  // From this month on, nothing may just mean that it is not yet assigned.
  const dated = [...months]
    .filter(([month, amountMinor]) => amountMinor > 0 || month < thisMonth)
    .sort(([a], [b]) => (a < b ? -1 : 1));
  const revisions: Patch<'budgetRevision'>[] = [];
  let [limitMinor, active] = [0, true];
  for (const [effectiveFrom, amountMinor] of dated.filter(
    ([month]) => month > plusMonths(dated.at(-1)?.[0] ?? month, -MAX_MONTHS),
  )) {
    if (limitMinor === 0 && amountMinor <= 0) continue;
    const revise = (
      term: 'cycles' | 'limits' | 'active',
      values: Omit<Patch<'budgetRevision'>, 'id'>,
    ): number =>
      revisions.push({ id: revisionId(budgetId, term, effectiveFrom), budgetId, effectiveFrom, ...values });
    if (limitMinor === 0) revise('cycles', { period: 'monthly', anchorDate: effectiveFrom });
    if (active !== amountMinor > 0) revise('active', { active: (active = amountMinor > 0) });
    if (active && amountMinor !== limitMinor) revise('limits', { limitMinor: (limitMinor = amountMinor) });
  }
  return revisions;
}

/** Turns another app's monthly amounts into budgets with their history. */
export async function addBudgetHistory(write: LedgerWrite, amounts: readonly MonthlyAmount[]): Promise<void> {
  const { added } = await planBudgets(write.tx, write.ledger, amounts);
  if (added.length === 0) return;
  const named = added.map(({ categoryName }) => ({ categoryName, amountMinor: -1 }));
  const labels = await prepareLabels(write, named);
  const budgets = added
    .map((planned) => {
      const id = randomUUID();
      const categoryId = labels.categoryOf({ categoryName: planned.categoryName, amountMinor: -1 });
      return { id, categoryId, revisions: revisionsOf(id, planned, monthStart(write.today)) };
    })
    .filter(({ revisions }) => revisions.length > 0);
  await write.add(
    'budget',
    budgets.flatMap(({ id, categoryId }) => (categoryId ? { id, categoryId } : [])),
  );
  await write.add(
    'budgetRevision',
    budgets.flatMap(({ revisions }) => revisions),
  );
}
