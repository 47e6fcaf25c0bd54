import type { Category, Direction } from '@cashflow/core/model/rows';
import type { ReactNode } from 'react';
import { KIND_OPTIONS } from '@/components/categories/kinds';
import { Segmented } from '@/components/ui/Segmented';
import { CategoryPicker } from './CategoryPicker';
import { useKeptByKind } from './useKeptByKind';

interface Choice {
  type: Direction;
  categoryId: string | null;
}

interface Props extends Choice {
  categories: readonly Category[];
  onChange: (choice: Choice) => void;
}

/** The type toggle over that type's categories. */
export function CategoryChoice({ categories, type, categoryId, onChange }: Props): ReactNode {
  const swap = useKeptByKind<string | null>();
  return (
    <>
      <Segmented
        label="Type"
        options={KIND_OPTIONS}
        value={type}
        onChange={(next) => onChange({ type: next, categoryId: swap(type, categoryId, next) ?? null })}
      />
      <CategoryPicker
        categories={categories}
        kind={type}
        value={categoryId}
        onChange={(id) => onChange({ type, categoryId: id })}
      />
    </>
  );
}
