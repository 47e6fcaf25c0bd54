import type { Direction, Transaction } from '../model/rows';
import { sharesOf } from './parts';
import { countsTowardTotals } from './status';

/** What money adds to one category. Every figure in the product is a sum of lines. */
export interface Line {
  /** Null is Uncategorised. */
  categoryId: string | null;
  /** The total that it counts in: its category's kind, or without a category the way the money went. */
  type: Direction;
  /** Below zero for a refund. */
  amountMinor: number;
}

/** Money that runs against its category's kind is going back where it came from. */
export function isRefund(type: Direction, categoryKind: Direction | undefined): boolean {
  return categoryKind !== undefined && categoryKind !== type;
}

/** The line for an amount, or a sum of amounts, that went one way under one category. */
export function lineOf(
  type: Direction,
  amountMinor: number,
  category: { id: string; kind: Direction } | null | undefined,
): Line {
  return {
    categoryId: category?.id ?? null,
    type: category?.kind ?? type,
    amountMinor: isRefund(type, category?.kind) ? -amountMinor : amountMinor,
  };
}

export type Countable = Pick<
  Transaction,
  'type' | 'amountMinor' | 'categoryId' | 'parts' | 'bankState' | 'reviewState' | 'deletedAt'
>;

/** The counting rule. A transfer has no lines, and a split has one for each of its categories. */
export function linesOf(
  transaction: Countable,
  categoryOf: (id: string | null) => { id: string; kind: Direction } | null | undefined,
): Line[] {
  if (!countsTowardTotals(transaction)) return [];
  return sharesOf(transaction).map(({ categoryId, amountMinor }) =>
    lineOf(transaction.type, amountMinor, categoryOf(categoryId)),
  );
}
