import type { Category, Direction } from '@cashflow/core/model/rows';
import type { ReactNode } from 'react';
import { CategoryGrid } from '@/components/forms/CategoryGrid';
import { Text } from '@/components/ui/Text';

interface Props {
  categories: readonly Category[];
  kind: Direction;
  value: string | null;
  onChange: (categoryId: string | null) => void;
}

/** The categories of one kind. A second tap on one leaves the transaction without a category. */
export function CategoryPicker({ categories, kind, value, onChange }: Props): ReactNode {
  const offered = categories.filter(
    (category) => category.id === value || (category.kind === kind && !category.archived),
  );
  return offered.length > 0 ? (
    <CategoryGrid categories={offered} value={value} onChange={(id) => onChange(id === value ? null : id)} />
  ) : (
    <Text variant="caption" tone="muted" align="center">
      This ledger has no {kind} categories. You can add some in Ledger settings.
    </Text>
  );
}
