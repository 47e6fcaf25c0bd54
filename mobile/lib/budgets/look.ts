import type { Category } from '@cashflow/core/model/rows';
import type { LedgerBook } from '@/lib/db/book';

const ALL_SPENDING = { name: 'All spending', icon: 'wallet-outline', color: '#64748B' };

/** The name, icon and colour of what a budget covers. */
export function budgetLook(
  { categoriesById }: Pick<LedgerBook, 'categoriesById'>,
  categoryId: string | null,
): Pick<Category, 'name' | 'icon' | 'color'> {
  if (categoryId === null) return ALL_SPENDING;
  return categoriesById.get(categoryId) ?? { ...ALL_SPENDING, name: 'Deleted category' };
}
