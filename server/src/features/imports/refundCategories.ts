import { categoryPlacer } from '@cashflow/core/merchants/placing';
import { eq } from 'drizzle-orm';
import { categories } from '../categories/tables';
import type { Describer } from '../merchants/describer';
import type { Labels } from './labels';
import type { LedgerView, Payment } from './payments';
import type { Plan } from './plan';
import type { Credit } from './refunds';
import { categoryOfNew } from './transactions';

export interface CreditFiler {
  /** The category for a shop's credit, or undefined to leave it where recognition put it. */
  categoryFor(payment: Payment, credit: Credit, purchaseCategoryId: string | null): string | null | undefined;
  isSpending(categoryId: string | null | undefined): boolean;
  /** The income category that recognition gives money back from a shop. */
  refundsId: string | null;
}

export async function creditFiler({ tx, ledger }: LedgerView, describe: Describer): Promise<CreditFiler> {
  const own = await tx.select().from(categories).where(eq(categories.ledgerId, ledger.id));
  const place = categoryPlacer(own);
  const spending = new Set(own.flatMap(({ id, kind }) => (kind === 'expense' ? id : [])));
  const isSpending = (categoryId: string | null | undefined): boolean => spending.has(categoryId ?? '');
  return {
    isSpending,
    refundsId: place('refund'),
    categoryFor({ text }, credit, purchaseCategoryId) {
      if (credit.kind === 'pay') return place('other_income');
      return [purchaseCategoryId, describe(text, 'expense').categoryId].find(isSpending) ?? undefined;
    },
  };
}

/** The categories of an import's credits, where neither the file nor the user has said where they go. */
export async function refundCategories(
  view: LedgerView,
  plan: Plan,
  labels: Labels,
): Promise<{ categoryIds: Map<string, string | null>; refundIds: Set<string> }> {
  const [categoryIds, refundIds] = [new Map<string, string | null>(), new Set<string>()];
  if (plan.credits.size === 0) return { categoryIds, refundIds };
  const filer = await creditFiler(view, plan.describe);
  const added = new Map(plan.added.map((described) => [described.id, described]));
  for (const [id, { payment, credit }] of plan.credits) {
    const { row, description } = payment;
    const isChosen =
      description.isUsualCategory || description.categoryId !== description.suggestedCategoryId;
    if (isChosen || row.isExported || (row.categoryName && row.fromApp)) continue;
    const purchase = credit.kind === 'refund' ? credit.purchase : null;
    const fresh = added.get(purchase?.id ?? '');
    const bought = fresh ? categoryOfNew(fresh, labels) : (purchase?.categoryId ?? null);
    const categoryId = filer.categoryFor(payment, credit, bought);
    if (categoryId === undefined || (row.categoryName && credit.kind === 'pay')) continue;
    categoryIds.set(id, categoryId);
    if (credit.kind === 'refund') refundIds.add(id);
  }
  return { categoryIds, refundIds };
}
