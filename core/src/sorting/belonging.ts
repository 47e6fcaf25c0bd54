import { isException } from '../merchants/choices';
import type { MerchantBook } from '../merchants/merchantBook';
import { categoryPlacer, type PlaceableCategory, type Placer } from '../merchants/placing';
import type { Category, Transaction } from '../model/rows';
import { PURPOSE_IDS, type Purpose } from '../purposes/purposes';
import { foldText } from '../text/fold';

/** The purposes for which this category is the ledger's best place. */
export function purposesPlacedIn(categoryId: string, categories: readonly PlaceableCategory[]): Purpose[] {
  const place = categoryPlacer(categories);
  return PURPOSE_IDS.filter((purpose) => place(purpose) === categoryId);
}

const wordsIn = (text: string): string =>
  ` ${foldText(text)
    .split(/[^\p{L}\d]+/u)
    .filter(Boolean)
    .join(' ')} `;

/**
 * The transactions that a new category should be offered: those for one of its purposes, uncategorised ones from
 * a merchant that bears its name, and the refunds of either. The user's exceptions stay where they are.
 */
export function belongingIn(
  category: Pick<Category, 'id' | 'name' | 'kind'>,
  purposes: readonly Purpose[],
  candidates: readonly Transaction[],
  { merchants, placeBefore }: { merchants: MerchantBook; placeBefore: Placer },
): Transaction[] {
  const name = wordsIn(category.name);
  const open = candidates.filter(
    (row) =>
      row.categoryId !== category.id &&
      !row.isTransfer &&
      merchants.correctionOf(row.merchantKey).categoryId === null,
  );
  const isNamesake = ({ categoryId, merchantName }: Transaction): boolean =>
    categoryId === null && name.trim() !== '' && wordsIn(merchantName ?? '').includes(name);
  const belonging = open.filter(
    (row) =>
      row.type === category.kind &&
      !isException(row, placeBefore) &&
      (purposes.some((one) => one === row.purpose) || isNamesake(row)),
  );
  const placeOf = ({ merchantKey, categoryId }: Transaction): string => `${merchantKey} ${categoryId}`;
  const left = new Set(belonging.filter((row) => row.merchantKey && row.categoryId).map(placeOf));
  return [...belonging, ...open.filter((row) => row.type !== category.kind && left.has(placeOf(row)))];
}
