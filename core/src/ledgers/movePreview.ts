import { idsAt, referencesOf } from '../model/derived';
import type { Category, Ledger, Tag, Transaction } from '../model/rows';
import { sameName } from '../text/fold';
import { namesakeOf } from './categories';

/** A ledger with its live categories and tags. */
export interface MoveSide extends Pick<Ledger, 'id' | 'currency'> {
  categories: readonly Category[];
  tags: readonly Tag[];
}

/** A category or tag that the transactions use, and its namesake in the other ledger. */
export interface Pairing<T> {
  source: T;
  match: T | undefined;
  count: number;
}

export interface MovePreview {
  categories: Pairing<Category>[];
  tags: Pairing<Tag>[];
}

export const CANNOT_MOVE =
  'A transaction cannot move while it is pending, or part of a transfer between ledgers.';

/**
 * The bank can still change or withdraw a pending transaction, and would do so in the ledger that it left.
 * One side of a transfer between ledgers says which ledger the money left or reached, and a move would falsify that.
 */
export function canMove({
  bankState,
  otherLedgerId,
}: Pick<Transaction, 'bankState' | 'otherLedgerId'>): boolean {
  return bankState !== 'pending' && !otherLedgerId;
}

function pairUp<T extends { id: string }>(
  rows: readonly T[],
  usedIds: readonly string[],
  matchOf: (row: T) => T | undefined,
): Pairing<T>[] {
  const counts = new Map<string, number>();
  for (const id of usedIds) counts.set(id, (counts.get(id) ?? 0) + 1);
  return rows.flatMap((source) => {
    const count = counts.get(source.id);
    return count ? { source, match: matchOf(source), count } : [];
  });
}

export function previewMove(transactions: readonly Transaction[], from: MoveSide, to: MoveSide): MovePreview {
  const named = (target: 'category' | 'tag'): string[] => {
    const places = referencesOf('transaction', target);
    return transactions.flatMap((transaction) => idsAt(transaction, places));
  };
  return {
    categories: pairUp(from.categories, named('category'), (category) => namesakeOf(to.categories, category)),
    tags: pairUp(from.tags, named('tag'), (tag) => to.tags.find(({ name }) => sameName(name, tag.name))),
  };
}
