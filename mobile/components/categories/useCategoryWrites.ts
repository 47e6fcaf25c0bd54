import { nextPosition, reorderCategories } from '@cashflow/core/ledgers/categories';
import type { Category } from '@cashflow/core/model/rows';
import type { WritableFields } from '@cashflow/core/model/writable';
import { change } from '@cashflow/core/sync/operations';
import { randomUUID } from 'expo-crypto';
import { useDevice } from '@/hooks/useDevice';

type Fields = Partial<WritableFields['category']>;

interface CategoryWrites {
  /** Gives the new category's id. */
  create: (fields: Fields) => Promise<string>;
  update: (id: string, fields: Fields) => Promise<void>;
  reorder: (order: Category[]) => Promise<void>;
}

export function useCategoryWrites(ledgerId: string): CategoryWrites {
  const device = useDevice();
  // Read at each write, because an earlier one may have been saved since the screen last drew.
  const stored = (): Category[] => device.scope(ledgerId).book.rows.category;
  const update: CategoryWrites['update'] = (id, fields) =>
    device.write([change('category', ledgerId, { id, ...fields })]);
  return {
    update,
    async create(fields) {
      const id = randomUUID();
      await update(id, { position: nextPosition(stored()), ...fields });
      return id;
    },
    reorder: (order) => device.write([reorderCategories(ledgerId, stored(), order)]),
  };
}
