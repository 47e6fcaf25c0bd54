import type { Direction } from '@cashflow/core/model/rows';

export const SIDE_NAMES: Record<Direction, string> = { expense: 'spending', income: 'money in' };

/** "Boots", "Boots and Superdrug", or "Boots, Superdrug and 3 more". */
export function namesLabel(names: readonly string[]): string {
  if (names.length <= 2) return names.join(' and ');
  return `${names.slice(0, 2).join(', ')} and ${names.length === 3 ? names[2] : `${names.length - 2} more`}`;
}
