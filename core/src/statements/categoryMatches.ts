import * as z from 'zod';
import { purposeOf } from '../merchants/placing';
import type { Category, Direction } from '../model/rows';
import { inferPurpose, purposeOfName } from '../purposes/inferPurpose';
import { PURPOSES, type Purpose } from '../purposes/purposes';
import { foldText } from '../text/fold';

export const NEW_CATEGORY = 'new';
export const NO_CATEGORY = 'none';

/** How much of a file is under one category name. */
export interface CategoryUse {
  name: string;
  income: { count: number; totalMinor: number };
  expense: { count: number; totalMinor: number };
}

/** Where one of a file's categories goes. */
export interface CategoryMatch {
  /** Names it in a correction: "expense:Dining". */
  key: string;
  /** As the file has it. */
  name: string;
  kind: Direction;
  count: number;
  /** A category's id, "new" or "none". */
  target: string;
  /** The name and icon that it has, or would have, as a new category. */
  asNew: { name: string; icon: string };
}

type Known = Pick<Category, 'id' | 'name' | 'kind' | 'icon' | 'purpose' | 'archived'>;

/** The user's corrections, as they travel in the `categories` choice. */
export function parseCorrections(text = '{}'): Record<string, string> | null {
  try {
    return z.record(z.string(), z.string()).parse(JSON.parse(text));
  } catch {
    return null;
  }
}

const withoutEmoji = (name: string): string =>
  name
    .replace(/[\u2190-\u2bff\u200d\ufe0f\u{1f000}-\u{1faff}]/gu, '')
    .replace(/\s+/g, ' ')
    .trim();

/** "🛒 Bills & fees" and "bills and fee" are one name. */
const plainName = (name: string): string =>
  foldText(withoutEmoji(name))
    .replace(/&/g, ' and ')
    .replace(/s\b/g, '')
    .replace(/[\s_.,/-]+/g, '') || name;

/** The purpose and the icon that suit a new category's name. */
export function looksOf(name: string, kind: Direction): { purpose: Purpose | null; icon: string } {
  const purpose = inferPurpose({ name, kind });
  return { purpose, icon: purpose ? PURPOSES[purpose].icon : kind === 'income' ? 'cash-plus' : 'tag' };
}

/** These are, in most budgets, another word for the broader category rather than a part of it. */
const SAME_AS: Partial<Record<Purpose, Purpose>> = {
  rent: 'housing',
  public_transport: 'transport',
  restaurant: 'eating_out',
  utilities: 'bills',
};

/** The kind of category that a name's money in, and its money out, belong to. Money in under an expense is a refund. */
function kindsOf(
  { name, income, expense }: CategoryUse,
  namesakes: readonly Known[],
): Record<Direction, Direction> {
  const [asExpense, asIncome] = [purposeOfName(name, 'expense'), purposeOfName(name, 'income')];
  const has = (kind: Direction): boolean => namesakes.some((category) => category.kind === kind);
  if ((asIncome ?? has('income')) && !asExpense && !has('expense'))
    return { income: 'income', expense: 'income' };
  const couldBeRefunds = expense.count > 0 ? income.totalMinor <= expense.totalMinor : has('expense');
  const areRefunds = couldBeRefunds && !asIncome && asExpense !== 'other' && !has('income');
  return { income: areRefunds ? 'expense' : 'income', expense: 'expense' };
}

/**
 * Matches a file's categories to a ledger's: by name, else by what they are for. Two of the file's never
 * merge into one unless the user says so. `matchOf` gives the match of a row, by its direction.
 */
export function matchCategories(
  uses: readonly CategoryUse[],
  categories: readonly Known[],
  corrections: Record<string, string> = {},
): { matches: CategoryMatch[]; matchOf: (name: string, direction: Direction) => CategoryMatch | undefined } {
  const named = categories.map((category) => ({ ...category, plain: plainName(category.name) }));
  const byKey = new Map<string, CategoryMatch>();
  const kinds = new Map<string, Record<Direction, Direction>>();
  for (const use of uses) {
    const { name } = use;
    const plain = plainName(name);
    const namesakes = named.filter((category) => category.plain === plain);
    const kindOf = kindsOf(use, namesakes);
    kinds.set(name, kindOf);
    for (const direction of ['expense', 'income'] as const) {
      // A category with a budget and no rows has no direction, and is an expense.
      if (use[direction].count === 0 && (direction === 'income' || use.income.count > 0)) continue;
      const kind = kindOf[direction];
      const key = `${kind}:${name}`;
      // An emoji stays where it alone says what the category is.
      const newName = purposeOfName(name, kind) ? withoutEmoji(name) : name;
      const target = namesakes.find((category) => category.kind === kind)?.id ?? NEW_CATEGORY;
      const count = (byKey.get(key)?.count ?? 0) + use[direction].count;
      byKey.set(key, {
        key,
        name,
        kind,
        count,
        target,
        asNew: { name: newName, icon: looksOf(name, kind).icon },
      });
    }
  }

  const matches = [...byKey.values()].sort((a, b) => b.count - a.count);
  const taken = new Set(matches.map(({ target }) => target));
  const open = categories
    .filter(({ archived }) => !archived)
    .map((category) => ({ ...category, purpose: purposeOf(category) }));
  for (const match of matches.filter(({ target }) => target === NEW_CATEGORY)) {
    const purpose = purposeOfName(match.name, match.kind);
    const withPurpose = (wanted?: Purpose | null): Known | undefined =>
      open.find((category) => wanted && category.purpose === wanted && category.kind === match.kind);
    const alike = withPurpose(purpose) ?? withPurpose(purpose && SAME_AS[purpose]);
    // "Transfers" says how the money moved, and not what it was for.
    if (purposeOfName(match.name, 'expense') === 'own_account') match.target = NO_CATEGORY;
    else if (alike && !taken.has(alike.id)) taken.add((match.target = alike.id));
  }
  for (const match of matches) match.target = corrections[match.key] ?? match.target;
  return { matches, matchOf: (name, direction) => byKey.get(`${kinds.get(name)?.[direction]}:${name}`) };
}
