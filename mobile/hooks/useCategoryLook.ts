import type { Category } from '@cashflow/core/model/rows';
import { useCallback } from 'react';
import { UNCATEGORISED } from '@/lib/transactions/wording';
import { useBook } from './useLedgers';

export type CategoryLook = Pick<Category, 'name' | 'icon' | 'color'>;

const NO_CATEGORY: CategoryLook = { name: UNCATEGORISED, icon: 'help', color: '#8B95A1' };

/** The name, icon and colour for a category's id; null is Uncategorised. */
export function useCategoryLook(ledgerId: string): (categoryId: string | null) => CategoryLook {
  const { categoriesById } = useBook(ledgerId);
  return useCallback((id) => (id && categoriesById.get(id)) || NO_CATEGORY, [categoriesById]);
}
