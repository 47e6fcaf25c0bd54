import {
  billsAmong,
  commitmentsOf,
  dueIn,
  paidIn,
  savedForBills,
  shareOfBills,
  sumOfAmounts,
  type Commitment,
} from '../budgets/commitments';
import { cycleRangeAt, type Cycle } from '../budgets/cycles';
import type { CalendarDate } from '../calendar/dates';
import { decimalsOf } from '../money/currencies';
import { medianOf } from './breakdown';
import { tallyOf, type BucketTotals } from './points';

export interface Suggestion {
  /** Null is all spending. */
  categoryId: string | null;
  limitMinor: number;
  /** Those that the limit saves for. With any, the budget needs rollover. */
  bills: Commitment[];
  /** What the first period needs on top, for the savings to be complete when the bills come. */
  openingMinor: number;
  /** In each period of the history, oldest first. */
  spending: number[];
}

export interface SuggestionBasis {
  cycle: Cycle;
  today: CalendarDate;
  currency: string;
  /** The last finished periods of the cycle that the ledger covers whole, oldest first. */
  history: readonly BucketTotals[];
  commitments: readonly Commitment[];
}

export const FEWEST_PERIODS_TO_SUGGEST = 2;
const MOST_SUGGESTIONS = 8;
const LEAST_SHARE_OF_SPENDING = 0.015;
/** A limit at the average would fail every other period. This one covers three in four. */
const COVERED_SHARE = 0.75;
const RECENT_PERIODS = 3;
const STEADY_TOLERANCE = 0.03;

/** Up to a figure that someone would choose: 437.10 becomes 440, and 1,421 becomes 1,450. */
function roundedUp(amountMinor: number, currency: string): number {
  const digits = String(amountMinor);
  const step = Math.max(
    10 ** decimalsOf(currency),
    10 ** (digits.length - 2) / (digits.startsWith('1') ? 2 : 1),
  );
  return Math.ceil(amountMinor / step) * step;
}

function suggestionFor(categoryId: string | null, basis: SuggestionBasis): Suggestion {
  const { cycle, today, currency, history, commitments } = basis;
  const bills = billsAmong(commitmentsOf(commitments, categoryId), cycle);
  const subject = { type: 'expense', categoryId: categoryId ?? undefined } as const;
  const spending = history.map(({ totals }) => tallyOf(totals, subject).amountMinor);
  const everyday = history.map(
    ({ range }, index) => (spending[index] ?? 0) - sumOfAmounts(paidIn(bills, range)),
  );
  const covering = [...everyday].sort((a, b) => a - b)[Math.ceil(everyday.length * COVERED_SHARE) - 1] ?? 0;
  // After a rise in the rent, the older periods say too little.
  const everydayMinor = Math.max(0, covering, medianOf(everyday.slice(-RECENT_PERIODS)));
  const shareMinor = shareOfBills(bills, cycle);
  const current = cycleRangeAt(cycle, today);
  const neededMinor =
    savedForBills(bills, cycle, current.end) +
    sumOfAmounts([...paidIn(bills, current), ...dueIn(bills, current)]);
  return {
    categoryId,
    limitMinor: roundedUp(everydayMinor + shareMinor, currency),
    bills,
    openingMinor: Math.max(0, neededMinor - shareMinor),
    spending,
  };
}

/** Rent is large, but a limit will not change it. */
function isSettled({ spending, bills, limitMinor }: Suggestion, cycle: Cycle): boolean {
  const recent = spending.slice(-2 * RECENT_PERIODS);
  const usual = medianOf(recent);
  const stray = medianOf(recent.map((amountMinor) => Math.abs(amountMinor - usual)));
  return stray <= usual * STEADY_TOLERANCE || shareOfBills(bills, cycle) > limitMinor / 2;
}

/**
 * A limit for each main category among `candidates`, and for all spending if null is among them.
 * Those where a limit can change something come first, the largest leading, and all spending is last.
 */
export function suggestBudgets(candidates: readonly (string | null)[], basis: SuggestionBasis): Suggestion[] {
  if (basis.history.length < FEWEST_PERIODS_TO_SUGGEST) return [];
  const overall = suggestionFor(null, basis);
  const least = overall.limitMinor * LEAST_SHARE_OF_SPENDING;
  const main = candidates
    .flatMap((categoryId) => (categoryId === null ? [] : suggestionFor(categoryId, basis)))
    .filter(
      ({ limitMinor, bills }) =>
        limitMinor > least || bills.some(({ amountMinor }) => amountMinor > least * 3),
    )
    .map((suggestion) => ({ suggestion, settled: Number(isSettled(suggestion, basis.cycle)) }))
    .sort((a, b) => b.suggestion.limitMinor - a.suggestion.limitMinor)
    .filter(({ suggestion }, rank) => rank < MOST_SUGGESTIONS || suggestion.bills.length > 0)
    .sort((a, b) => a.settled - b.settled)
    .map(({ suggestion }) => suggestion);
  return overall.limitMinor > 0 && candidates.includes(null) ? [...main, overall] : main;
}
