import type { Direction } from '../model/rows';
import type { CategoryTotal } from '../transactions/totals';
import { changeBetween, FEWEST_USUAL_PERIODS, type Change } from './comparison';
import { tallyOf, type Subject, type Tally } from './points';

export interface CategoryShare extends Tally {
  categoryId: string | null;
  /** Whole percentages that add up to 100. Null where refunds leave nothing, or less. */
  percent: number | null;
}

export interface Mover {
  categoryId: string | null;
  amountMinor: number;
  /** Against the median of the earlier periods. */
  change: Change;
}

type Totals = readonly CategoryTotal[];

function categoriesIn(totals: Totals, type: Direction): (string | null)[] {
  return [...new Set(totals.filter((total) => total.type === type).map((total) => total.categoryId))];
}

/** Rounds down, then gives the points left over to the largest remainders. */
function wholePercentages(amounts: readonly number[]): number[] {
  const sum = amounts.reduce((total, amount) => total + amount, 0);
  const exact = amounts.map((amount) => (amount / sum) * 100);
  const spare = 100 - exact.reduce((total, share) => total + Math.floor(share), 0);
  const roundedUp = exact
    .map((share, index) => ({ index, remainder: share % 1 }))
    .sort((a, b) => b.remainder - a.remainder)
    .slice(0, spare)
    .map(({ index }) => index);
  return exact.map((share, index) => Math.floor(share) + (roundedUp.includes(index) ? 1 : 0));
}

/** The categories with transactions of one type, largest first. */
export function breakdownOf(totals: Totals, type: Direction): CategoryShare[] {
  const rows = categoriesIn(totals, type)
    .map((categoryId) => ({ categoryId, ...tallyOf(totals, { type, categoryId }) }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.amountMinor - a.amountMinor);
  const percentages = wholePercentages(
    rows.map(({ amountMinor }) => amountMinor).filter((amount) => amount > 0),
  );
  return rows.map((row, index) => ({ ...row, percent: percentages[index] ?? null }));
}

export function medianOf(amounts: readonly number[]): number {
  const sorted = [...amounts].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return Math.round(((sorted[Math.floor(middle)] ?? 0) + (sorted[Math.ceil(middle)] ?? 0)) / 2);
}

const MOST_MOVERS = 3;
const LEAST_SHARE_OF_USUAL = 0.15;
const LEAST_SHARE_OF_TOTAL = 0.02;

/**
 * A median, so that one holiday does not make every later month look thrifty.
 * Null when there are too few earlier periods to have a usual.
 */
export function usualOf(earlier: readonly Totals[], subject: Subject): number | null {
  if (earlier.length < FEWEST_USUAL_PERIODS) return null;
  return medianOf(earlier.map((totals) => tallyOf(totals, subject).amountMinor));
}

/** The categories furthest from their usual amount. Null when there is no usual yet. */
export function moversOf(now: Totals, earlier: readonly Totals[], type: Direction): Mover[] | null {
  const usualTotal = usualOf(earlier, { type });
  if (usualTotal === null) return null;
  const noticeable = Math.abs(usualTotal) * LEAST_SHARE_OF_TOTAL;
  const size = ({ change }: Mover): number => Math.abs(change.differenceMinor);
  return categoriesIn([now, ...earlier].flat(), type)
    .map((categoryId): Mover => {
      const { amountMinor } = tallyOf(now, { type, categoryId });
      const usualMinor = usualOf(earlier, { type, categoryId }) ?? 0;
      return { categoryId, amountMinor, change: changeBetween(usualMinor, amountMinor) };
    })
    .filter((mover) => size(mover) > Math.max(noticeable, mover.change.beforeMinor * LEAST_SHARE_OF_USUAL))
    .sort((a, b) => size(b) - size(a))
    .slice(0, MOST_MOVERS);
}
