import type { Line } from './counting';

/** The sum of one category's lines within a date range. Refunds can take it below zero. */
export interface CategoryTotal extends Line {
  count: number;
  /** How many of those are splits that another category's total counts first. */
  repeats?: number;
}

/** The number of transactions behind the totals of all categories, each split counted once. */
export function transactionCountOf(totals: readonly CategoryTotal[]): number {
  return totals.reduce((sum, { count, repeats = 0 }) => sum + count - repeats, 0);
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
