import type { Direction } from '../model/rows';

/** The counted transactions of one category and type within a date range. */
export interface CategoryTotal {
  /** Null is Uncategorised. */
  categoryId: string | null;
  type: Direction;
  amountMinor: number;
  count: number;
}

export interface Cashflow {
  incomeMinor: number;
  expenseMinor: number;
  netMinor: number;
}

export function cashflowOf(totals: readonly Pick<CategoryTotal, 'type' | 'amountMinor'>[]): Cashflow {
  const sums = { income: 0, expense: 0 };
  for (const { type, amountMinor } of totals) sums[type] += amountMinor;
  return { incomeMinor: sums.income, expenseMinor: sums.expense, netMinor: sums.income - sums.expense };
}

export function signedAmount({ type, amountMinor }: Pick<CategoryTotal, 'type' | 'amountMinor'>): number {
  return type === 'income' ? amountMinor : -amountMinor;
}
