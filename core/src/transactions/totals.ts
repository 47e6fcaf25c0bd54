import type { Line } from './counting';

/** The sum of one category's lines within a date range. Refunds can take it below zero. */
export interface CategoryTotal extends Line {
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
