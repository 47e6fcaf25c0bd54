import { daysBetween, type DateRange } from '../calendar/dates';
import { categoryPlacer, purposeOf } from '../merchants/placing';
import type { Category, Direction, MerchantChoice, Transaction } from '../model/rows';
import { PURPOSES, type Purpose } from '../purposes/purposes';
import type { CategoryTotal } from '../transactions/totals';
import { hunchesFor } from './hunches';

/** A merchant's uncategorised transactions of one type. */
export interface Unsorted {
  key: string;
  type: Direction;
  amountMinor: number;
  count: number;
  distinctAmounts: number;
  dates: DateRange;
  purpose: Purpose | null;
  /** Where its other transactions are, the fullest first. */
  ownCategoryIds: string[];
  sample?: Pick<Transaction, 'bankText'>;
}

export interface LedgerHabits {
  /** With the deleted ones. */
  categories: readonly Category[];
  choices: readonly Pick<MerchantChoice, 'merchantKey' | 'categoryId'>[];
  /** Over all time. */
  totals: readonly CategoryTotal[];
}

export interface Likely {
  /** The likeliest first. */
  categories: Category[];
  /** A category to add, when the ledger has no place for the merchant's purpose: Pets for a vet. */
  missing: Purpose | null;
  isTransfer: boolean;
}

const SHOWN = 3;
/** Keys are names without spaces, and two that share this much of their start are often one firm. */
const SHARED_START = 7;

/** What a payment that comes about once a month tends to be, by its size beside the ledger's typical one. */
function monthlyPurposes(
  { type, count, amountMinor, distinctAmounts, dates }: Unsorted,
  typical: number,
): Purpose[] {
  const gap = daysBetween(dates.start, dates.end) / (count - 1);
  if (count < 3 || gap < 20 || gap > 60) return [];
  if (type === 'income') return ['pay', 'client_work'];
  const size = amountMinor / count / typical;
  if (size > 6) return ['rent', 'loan', 'utilities'];
  if (distinctAmounts > count / 2) return [];
  return size > 0.5 ? ['utilities', 'insurance', 'subscriptions'] : ['subscriptions', 'utilities'];
}

/** Categories whose average transaction is near this merchant's come first, and those that the user sorts into. */
function bySize(
  average: number,
  totals: readonly CategoryTotal[],
  choices: LedgerHabits['choices'],
): (string | null)[] {
  const timesChosen = (id: string | null): number =>
    choices.filter(({ categoryId }) => categoryId === id).length;
  const score = ({ categoryId, amountMinor, count }: CategoryTotal): number =>
    Math.log(count) / 2 +
    Math.log(1 + timesChosen(categoryId)) -
    2 * Math.abs(Math.log(amountMinor / count / average));
  return [...totals].sort((a, b) => score(b) - score(a)).map(({ categoryId }) => categoryId);
}

/** Purposes that are too narrow to be worth a category of their own. */
const WIDENED: Partial<Record<Purpose, Purpose>> = {
  vet: 'pets',
  toys: 'children',
  childcare: 'children',
  doctor: 'health',
  pharmacy: 'health',
  bakery: 'groceries',
  restaurant: 'eating_out',
  cafe: 'eating_out',
  takeaway: 'eating_out',
  bar: 'eating_out',
  marketplace: 'shopping',
  energy: 'bills',
  water: 'bills',
  council_tax: 'bills',
  phone: 'bills',
  streaming: 'subscriptions',
  public_transport: 'transport',
  taxi: 'transport',
  parking: 'transport',
  flights: 'travel',
  car_hire: 'travel',
  entertainment: 'leisure',
  interest_charged: 'fees',
};

export function likelyFor(merchant: Unsorted, { categories, choices, totals }: LedgerHabits): Likely {
  const { key, type, purpose } = merchant;
  const place = categoryPlacer(categories);
  const ofType = totals.filter((total) => total.type === type && total.amountMinor > 0);
  const sum = (pick: (total: CategoryTotal) => number): number =>
    ofType.reduce((all, total) => all + pick(total), 0);
  const typical = sum(({ amountMinor }) => amountMinor) / sum(({ count }) => count);
  const offered = categories.filter(({ deletedAt, archived }) => !deletedAt && !archived);
  // An unknown shop is seldom one of these, since they are recognised by their wording or their chains.
  const guessable = new Set(
    offered.filter(
      (one) => one.kind === type && !['cash', 'fees', 'fuel', 'refund'].includes(purposeOf(one) ?? ''),
    ),
  );
  const find = (id: string | null): Category | never[] => offered.find((one) => one.id === id) ?? [];

  const known = [...merchant.ownCategoryIds, place(purpose)].flatMap(find);
  const guessed = [
    ...choices
      .filter(
        ({ merchantKey }) => key.length >= SHARED_START && merchantKey.startsWith(key.slice(0, SHARED_START)),
      )
      .map(({ categoryId }) => categoryId),
    ...monthlyPurposes(merchant, typical).map(place),
    ...(type === 'expense' ? hunchesFor(merchant.sample?.bankText ?? '') : []).map(place),
    ...bySize(merchant.amountMinor / merchant.count, ofType, choices),
    ...offered.map(({ id }) => id),
  ].flatMap(find);

  const kind = purpose && PURPOSES[purpose].kind;
  const isMissing = purpose !== null && purpose !== 'other' && kind === type && place(purpose) === null;
  return {
    categories: [...new Set([...known, ...guessed.filter((one) => guessable.has(one))])].slice(0, SHOWN),
    missing: isMissing ? (WIDENED[purpose] ?? purpose) : null,
    isTransfer: kind === 'transfer',
  };
}
