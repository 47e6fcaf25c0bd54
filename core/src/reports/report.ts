import type { Direction, Transaction } from '../model/rows';
import { linesOf, type Line } from '../transactions/counting';
import { cashflowOf, type Cashflow, type CategoryTotal } from '../transactions/totals';

export const MAX_REPORT_TRANSACTIONS = 50_000;

export interface ReportLine extends Line {
  transaction: Transaction;
}

export interface Report extends Cashflow {
  /** The largest first. They are the sums of `lines`, so that a reader can check each one. */
  totals: CategoryTotal[];
  /** Oldest first. A split has one for each of its categories. */
  lines: ReportLine[];
  /** Transfers, and whatever else was listed and is in no total. */
  uncounted: Transaction[];
}

/** Narrows a split to the parts that a filtered list counts. Null is Uncategorised. */
export interface LineFilter {
  categoryId?: string | null;
  type?: Direction;
}

export function buildReport(
  oldestFirst: readonly Transaction[],
  categoryOf: Parameters<typeof linesOf>[1],
  { categoryId, type }: LineFilter = {},
): Report {
  const lines: ReportLine[] = [];
  const uncounted: Transaction[] = [];
  const totals = new Map<string, CategoryTotal>();
  for (const transaction of oldestFirst) {
    const own = linesOf(transaction, categoryOf);
    if (own.length === 0) uncounted.push(transaction);
    for (const line of own) {
      if ((categoryId !== undefined && line.categoryId !== categoryId) || (type && line.type !== type))
        continue;
      lines.push({ ...line, transaction });
      const key = `${line.type} ${line.categoryId}`;
      const { amountMinor = 0, count = 0 } = totals.get(key) ?? {};
      totals.set(key, { ...line, amountMinor: amountMinor + line.amountMinor, count: count + 1 });
    }
  }
  return { ...cashflowOf(lines), totals: largestFirst([...totals.values()]), lines, uncounted };
}

export function largestFirst(totals: readonly CategoryTotal[]): CategoryTotal[] {
  return [...totals].sort((a, b) => b.amountMinor - a.amountMinor);
}
