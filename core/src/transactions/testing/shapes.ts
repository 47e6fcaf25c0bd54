import * as fc from 'fast-check';
import { plusDays } from '../../calendar/dates';
import type { Direction, Transaction } from '../../model/rows';
import type { Countable } from '../counting';

/** Default categories, by the kind that they have. */
export const KINDS: Record<string, Direction> = { Groceries: 'expense', Fuel: 'expense', Salary: 'income' };

export const anyDay = fc.integer({ min: 0, max: 130 }).map((offset) => plusDays('2024-12-20', offset));

const category = fc.constantFrom(null, ...Object.keys(KINDS));
const amount = fc.oneof(fc.integer({ min: 1, max: 100 }), fc.integer({ min: 1, max: 999_999_999_999 }));

export type Shape = Countable & Pick<Transaction, 'date' | 'isTransfer' | 'merchantKey'>;

/** Every shape that a transaction can take, parts past the amount included. It names categories by name. */
export const anyShape: fc.Arbitrary<Shape> = fc
  .record({
    amountMinor: amount,
    type: fc.constantFrom('income', 'expense'),
    date: anyDay,
    categoryId: category,
    parts: fc.oneof(
      fc.constant([]),
      fc.array(fc.record({ categoryId: category, amountMinor: amount }), { maxLength: 3 }),
    ),
    merchantKey: fc.constantFrom(null, 'shell'),
    state: fc.constantFrom(
      ...Array.from({ length: 6 }, () => ({})),
      { bankState: 'pending' },
      { reviewState: 'needs_review' },
      { reviewState: 'dismissed' },
      { reviewState: 'dismissed', isTransfer: true },
      { deletedAt: '2025-04-01T00:00:00.000Z' },
    ),
  })
  .map(({ state, ...fields }) => {
    const counted = { bankState: 'posted', reviewState: 'accepted', isTransfer: false, deletedAt: null };
    return { ...fields, ...counted, ...state } as Shape;
  });

export function withCategoryIds(shape: Shape, idOf: (name: string) => string): Shape {
  const named = <T extends { categoryId: string | null }>(row: T): T => ({
    ...row,
    categoryId: row.categoryId && idOf(row.categoryId),
  });
  return { ...named(shape), parts: shape.parts.map(named) };
}

/** Stands in for a ledger's categories, with each name as its id. */
export const categoryNamed = (name: string | null): { id: string; kind: Direction } | null =>
  name === null ? null : { id: name, kind: KINDS[name] as Direction };
