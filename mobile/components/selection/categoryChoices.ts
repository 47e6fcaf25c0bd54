import type { Category, Transaction } from '@cashflow/core/model/rows';
import type { Option } from '@/components/ui/OptionSheet';

const AS_REFUND = {
  expense: 'As a refund, which lowers this spending',
  income: 'As paid back, which lowers this income',
};
const ONLY_OWN = { expense: 'Only the selected expenses and refunds', income: 'Only the selected income' };

/** The categories that a selection can take. Those that would turn it into refunds come last, and say so. */
export function categoryChoices(
  categories: readonly Category[],
  transactions: readonly Transaction[],
): Option<string>[] {
  const types = new Set(transactions.map(({ type }) => type));
  const noteFor = (kind: Category['kind']): string | undefined =>
    types.size > 1 ? ONLY_OWN[kind] : types.has(kind) ? undefined : AS_REFUND[kind];
  return categories
    .filter(({ archived }) => !archived)
    .sort((a, b) => Number(types.has(b.kind)) - Number(types.has(a.kind)))
    .map(({ id, name, kind, icon, color }) => ({
      value: id,
      label: name,
      icon,
      iconColor: color,
      subtitle: noteFor(kind),
    }));
}
