import type { Category, Direction } from '@cashflow/core/model/rows';
import type { ReactNode } from 'react';
import { KIND_OPTIONS } from '@/components/categories/kinds';
import { CategoryGrid } from '@/components/ui/CategoryGrid';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';

interface Choice {
  type: Direction;
  categoryId: string | null;
}

interface Props extends Choice {
  categories: readonly Category[];
  onChange: (choice: Choice) => void;
}

/** The type toggle over that type's categories. A second tap on a category leaves the transaction without one. */
export function CategoryChoice({ categories, type, categoryId, onChange }: Props): ReactNode {
  const offered = categories.filter(
    ({ id, kind, archived }) => id === categoryId || (kind === type && !archived),
  );
  return (
    <>
      <Segmented
        label="Type"
        options={KIND_OPTIONS}
        value={type}
        onChange={(next) => next !== type && onChange({ type: next, categoryId: null })}
      />
      {offered.length > 0 ? (
        <CategoryGrid
          categories={offered}
          value={categoryId}
          onChange={(id) => onChange({ type, categoryId: id === categoryId ? null : id })}
        />
      ) : (
        <Text variant="caption" tone="muted" align="center">
          This ledger has no {type} categories. You can add some in Ledger settings.
        </Text>
      )}
    </>
  );
}
