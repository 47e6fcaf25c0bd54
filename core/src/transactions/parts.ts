import type { Transaction } from '../model/rows';

export type Part = Transaction['parts'][number];
type Split = Pick<Transaction, 'amountMinor' | 'parts'>;

/** What the parts leave for the transaction's own category. It is below zero when they ask for too much. */
export function restOf({ amountMinor, parts }: Split): number {
  return parts.reduce((rest, part) => rest - part.amountMinor, amountMinor);
}

export const PARTS_TOO_LARGE = 'The parts add up to more than the amount.';

/**
 * The parts as they count. One device can lower the amount while another adds a part, so each part in turn
 * gets what is left of the amount.
 */
export function fittedParts({ amountMinor, parts }: Split): Part[] {
  let left = amountMinor;
  return parts.flatMap((part) => {
    const fitted = Math.min(part.amountMinor, left);
    left -= fitted;
    return fitted > 0 ? { categoryId: part.categoryId, amountMinor: fitted } : [];
  });
}

/** How the amount falls on categories: one share for each, its own first. They add up to the amount. */
export function sharesOf(transaction: Split & Pick<Transaction, 'categoryId'>): Part[] {
  const parts = fittedParts(transaction);
  const shares = new Map([[transaction.categoryId, restOf({ amountMinor: transaction.amountMinor, parts })]]);
  for (const { categoryId, amountMinor } of parts)
    shares.set(categoryId, (shares.get(categoryId) ?? 0) + amountMinor);
  return [...shares].flatMap(([categoryId, amountMinor]) =>
    amountMinor > 0 ? { categoryId, amountMinor } : [],
  );
}
