import type { Direction } from '@cashflow/core/model/rows';
import type { Choice } from '@/components/ui/Segmented';

export const KIND_OPTIONS: readonly Choice<Direction>[] = [
  { value: 'expense', label: 'Expense' },
  { value: 'income', label: 'Income' },
];
