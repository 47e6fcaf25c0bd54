import {
  EARLIEST_DATE,
  earlierOf,
  rangeContains,
  type CalendarDate,
  type DateRange,
} from '../calendar/dates';
import { periodsIn, startOfLast, type BudgetPeriod } from './periods';
import { carryingInto, handsOn } from './rollover';
import type { BudgetTimeline } from './timeline';

export interface PeriodFigures extends BudgetPeriod {
  spentMinor: number;
  /** What rollover brought from the previous period; negative after overspending. */
  carriedMinor: number;
  /** The limit plus what was carried. Spending is measured against this. */
  availableMinor: number;
  /** Negative when overspent. */
  leftMinor: number;
  /** It is from before the budget began, and shows how the first limit would have held. */
  isLookBack: boolean;
}

export interface BudgetHistory {
  budget: BudgetTimeline;
  /** Oldest first, without the periods when it was stopped. */
  periods: PeriodFigures[];
}

/** Asks for the counted expenses in each of some ranges, which follow one another without a gap. */
export interface SpendingQuery {
  /** Null is all spending. */
  categoryId: string | null;
  ranges: readonly DateRange[];
}

/** Answers each query with one sum for each of its ranges. The device and the server each have one. */
export type SpendingReader = (queries: readonly SpendingQuery[]) => Promise<number[][]>;

export interface SpendingSource {
  read: SpendingReader;
  /** Of the ledger's counted transactions. Only rollover depends on it. */
  firstTransactionDate: CalendarDate | null;
}

/** The most periods of one budget that are read at once: over 27 years of one-day periods. */
export const MAX_HISTORY_PERIODS = 10_000;

export type Usage = Pick<PeriodFigures, 'spentMinor' | 'availableMinor'>;

/** Each budget's figures for the periods that a range touches, with one read of the spending. */
export async function budgetHistories(
  budgets: readonly BudgetTimeline[],
  range: DateRange | ((budget: BudgetTimeline) => DateRange),
  { read, firstTransactionDate }: SpendingSource,
): Promise<BudgetHistory[]> {
  const plans = budgets.map((budget) => {
    const asked = typeof range === 'function' ? range(budget) : range;
    return { budget, from: asked.start, periods: periodsToCount(budget, asked, firstTransactionDate) };
  });
  const spending = await read(
    plans.map(({ budget, periods }) => ({
      categoryId: budget.categoryId,
      ranges: budget.retired ? [] : periods,
    })),
  );
  return plans.map(({ budget, from, periods }, index) => {
    const spent = budget.retired ? finalSpendingIn(budget, periods) : (spending[index] ?? []);
    const figures = addFigures(periods, spent, firstTransactionDate);
    return { budget, periods: figures.filter(({ active, end }) => active && end >= from) };
  });
}

/** The share that is spent: 1 is all of it. Infinite when rollover has left nothing to spend. */
export function shareUsed({ spentMinor, availableMinor }: Usage): number {
  if (availableMinor > 0) return spentMinor / availableMinor;
  return spentMinor > availableMinor ? Infinity : 1;
}

/** Rounded down, so that 100% is never shown while something is left. Null when there is nothing to divide. */
export function percentUsed({ spentMinor, availableMinor }: Usage): number | null {
  return availableMinor > 0 ? Math.floor((Math.max(0, spentMinor) * 100) / availableMinor) : null;
}

/** Periods that ended before the ledger's first transaction are blank: nothing is known of them. */
export function isBlank({ end }: DateRange, firstTransactionDate: CalendarDate | null): boolean {
  return firstTransactionDate === null || end < firstTransactionDate;
}

export interface BudgetRecord {
  /** The last finished periods, oldest first. */
  periods: PeriodFigures[];
  /** How many of them stayed within what was available. */
  kept: number;
  /** Their spending against their limits, without what rollover moved between them. */
  total: Usage;
  /** The periods of the look back, and how many of them the limit would have covered. */
  lookBack: PeriodFigures[];
  held: number;
}

export const RECORD_PERIODS = 12;

/** The range that holds the last `count` finished periods up to a date, and any look back that they leave room for. */
export function rangeOfLast(budget: BudgetTimeline, count: number, date: CalendarDate): DateRange {
  const start = budget.retired ? null : startOfLast(budget, count + 1, date);
  return { start: start ?? EARLIEST_DATE, end: date };
}

/** Nobody kept a limit that was not yet set, and a few days between two cycles are no period to be proud of. */
export function countsInRecord({ isLookBack, isCutShort }: PeriodFigures): boolean {
  return !isLookBack && !isCutShort;
}

/** "Kept 9 of 12". */
export function recentRecord(
  history: readonly PeriodFigures[],
  today: CalendarDate,
  firstTransactionDate: CalendarDate | null,
  most = RECORD_PERIODS,
): BudgetRecord {
  const periods = history
    .filter(
      (period) => period.end < today && countsInRecord(period) && !isBlank(period, firstTransactionDate),
    )
    .slice(-most);
  const lookBack = history.filter(({ isLookBack }) => isLookBack);
  return {
    periods,
    lookBack,
    held: lookBack.filter(({ leftMinor }) => leftMinor >= 0).length,
    kept: periods.filter(({ leftMinor }) => leftMinor >= 0).length,
    total: {
      spentMinor: periods.reduce((sum, { spentMinor }) => sum + spentMinor, 0),
      availableMinor: periods.reduce((sum, { limitMinor }) => sum + limitMinor, 0),
    },
  };
}

/** The periods of a range, led by one that stands for all those whose balance is carried into it. */
function periodsToCount(
  budget: BudgetTimeline,
  range: DateRange,
  firstTransactionDate: CalendarDate | null,
): BudgetPeriod[] {
  if (budget.retired) {
    const [first, last] = [budget.finalSpending[0], budget.finalSpending.at(-1)];
    return first && last
      ? periodsIn(budget, { start: first.from, end: earlierOf(last.from, range.end) })
      : [];
  }
  const periods = periodsIn(budget, range);
  const earlier = periods[0] && carryingInto(budget, periods[0], firstTransactionDate);
  return earlier ? [earlier, ...periods] : periods;
}

function finalSpendingIn({ finalSpending }: BudgetTimeline, periods: readonly DateRange[]): number[] {
  return periods.map((period) => finalSpending.find(({ from }) => rangeContains(period, from))?.value ?? 0);
}

function addFigures(
  periods: readonly BudgetPeriod[],
  spending: readonly number[],
  firstTransactionDate: CalendarDate | null,
): PeriodFigures[] {
  let before: PeriodFigures | undefined;
  return periods.map((period, index) => {
    const carriedMinor = before && handsOn(before, period, firstTransactionDate) ? before.leftMinor : 0;
    return (before = withFigures(period, spending[index] ?? 0, carriedMinor));
  });
}

export function withFigures(period: BudgetPeriod, spentMinor: number, carriedMinor: number): PeriodFigures {
  const availableMinor = period.limitMinor + carriedMinor;
  // Field by field, since a long history makes thousands of these and a spread is many times slower.
  return {
    start: period.start,
    end: period.end,
    limitMinor: period.limitMinor,
    isException: period.isException,
    isCutShort: period.isCutShort,
    active: period.active,
    rollover: period.rollover,
    carriesIn: period.carriesIn,
    spentMinor,
    carriedMinor,
    availableMinor,
    leftMinor: availableMinor - spentMinor,
    isLookBack: false,
  };
}
