import { earlierOf, type CalendarDate, type DateRange } from '../calendar/dates';
import { periodsIn, type BudgetPeriod } from './periods';
import type { BudgetTimeline } from './timeline';

export interface PeriodFigures extends BudgetPeriod {
  spentMinor: number;
  /** What rollover brought from the previous period; negative after overspending. */
  carriedMinor: number;
  /** The limit plus what was carried. Spending is measured against this. */
  availableMinor: number;
  /** Negative when overspent. */
  leftMinor: number;
}

export interface BudgetHistory {
  budget: BudgetTimeline;
  /** Oldest first, without the periods when it was stopped. */
  periods: PeriodFigures[];
}

/** Asks for one category's counted expenses in each of some ranges, which follow one another without a gap. */
export interface SpendingQuery {
  categoryId: string;
  ranges: readonly DateRange[];
}

/** Answers each query with one sum for each of its ranges. The device and the server each have one. */
export type SpendingReader = (queries: readonly SpendingQuery[]) => Promise<number[][]>;

export type Usage = Pick<PeriodFigures, 'spentMinor' | 'availableMinor'>;

/** Each budget's figures for the periods that a range touches, with one read of the spending. */
export async function budgetHistories(
  budgets: readonly BudgetTimeline[],
  range: DateRange,
  readSpending: SpendingReader,
): Promise<BudgetHistory[]> {
  const plans = budgets.map((budget) => ({ budget, periods: periodsToCount(budget, range) }));
  const spending = await readSpending(
    plans.map(({ budget, periods }) => ({ categoryId: budget.categoryId, ranges: periods })),
  );
  return plans.map(({ budget, periods }, index) => ({
    budget,
    periods: addFigures(periods, spending[index] ?? []).filter(
      ({ active, end }) => active && end >= range.start,
    ),
  }));
}

/** The share that is spent: 1 is all of it. Infinite when rollover has left nothing to spend. */
export function shareUsed({ spentMinor, availableMinor }: Usage): number {
  if (availableMinor > 0) return spentMinor / availableMinor;
  return spentMinor > availableMinor ? Infinity : 1;
}

/** Rounded down, so that 100% is never shown while something is left. Null when there is nothing to divide. */
export function percentUsed({ spentMinor, availableMinor }: Usage): number | null {
  return availableMinor > 0 ? Math.floor((spentMinor * 100) / availableMinor) : null;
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
}

const RECORD_PERIODS = 12;

/** "Kept 9 of 12". */
export function recentRecord(
  history: readonly PeriodFigures[],
  today: CalendarDate,
  firstTransactionDate: CalendarDate | null,
): BudgetRecord {
  const periods = history
    .filter((period) => period.end < today && !isBlank(period, firstTransactionDate))
    .slice(-RECORD_PERIODS);
  return {
    periods,
    kept: periods.filter(({ leftMinor }) => leftMinor >= 0).length,
    total: {
      spentMinor: periods.reduce((sum, { spentMinor }) => sum + spentMinor, 0),
      availableMinor: periods.reduce((sum, { limitMinor }) => sum + limitMinor, 0),
    },
  };
}

// A carried amount depends on every period since rollover was turned on, however short the range.
function periodsToCount(budget: BudgetTimeline, { start, end }: DateRange): BudgetPeriod[] {
  if (budget.retired) return [];
  const rolloverFrom = budget.rollover.find(({ value }) => value)?.from ?? start;
  return periodsIn(budget, { start: earlierOf(start, rolloverFrom), end });
}

function addFigures(periods: readonly BudgetPeriod[], spending: readonly number[]): PeriodFigures[] {
  let carryMinor = 0;
  return periods.map(({ start, end, limitMinor, isException, active, rollover }, index) => {
    const spentMinor = spending[index] ?? 0;
    const carriedMinor = rollover ? carryMinor : 0;
    const availableMinor = limitMinor + carriedMinor;
    const leftMinor = availableMinor - spentMinor;
    carryMinor = rollover && active ? leftMinor : 0;
    const figures = { spentMinor, carriedMinor, availableMinor, leftMinor };
    return { start, end, limitMinor, isException, active, rollover, ...figures };
  });
}
