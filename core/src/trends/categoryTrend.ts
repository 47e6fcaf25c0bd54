import { cycleRangesIn } from '../budgets/cycles';
import { periodsIn } from '../budgets/periods';
import type { BudgetTimeline } from '../budgets/timeline';
import { earlierOf, plusDays, rangeContains, type CalendarDate, type DateRange } from '../calendar/dates';
import { bucketsCovering, FEWEST_SLOTS, plusGrains, type Timeline } from './buckets';
import { progressRanges, USUAL_PERIODS, type ProgressRanges } from './overview';
import { latestDate } from './periods';

/** `budget` follows the budget's own periods. */
export type TrendGrain = 'week' | 'month' | 'year' | 'budget';

export interface TrendView {
  grain: TrendGrain;
  /** How many periods are shown at once. */
  size: number;
  /** A day in the period of interest. Null follows today. */
  date: CalendarDate | null;
}

export interface CategoryPlan {
  grain: TrendGrain;
  /** From the first period shown to the last. */
  range: DateRange;
  /** The period of interest, as an index into `ranges.trend`. */
  focus: number;
  /** How many periods there are, shown or not. */
  periods: number;
  /** The views before and after this one. */
  earlier: TrendView | null;
  later: TrendView | null;
  ranges: ProgressRanges & { trend: DateRange[] };
}

function allPeriods(grain: TrendGrain, budget: BudgetTimeline | null, timeline: Timeline): DateRange[] {
  const { today, transactions, weekStartsOn } = timeline;
  const end = latestDate(timeline);
  if (grain !== 'budget') {
    const start = earlierOf(transactions?.start ?? today, plusGrains(today, grain, 1 - FEWEST_SLOTS));
    return bucketsCovering({ start, end }, grain, weekStartsOn);
  }
  if (!budget) return [];
  // An anchor years before the first transaction would otherwise lead with a long run of blanks.
  const start = earlierOf(transactions?.start ?? today, today);
  // Spending from before the budget is cut the same way, so that a new budget has something to compare with.
  const eve = plusDays(budget.start, -1);
  const before = cycleRangesIn(budget.cycles[0].value, { start, end: eve });
  return [
    ...before.map((range) => ({ start: range.start, end: earlierOf(range.end, eve) })),
    ...periodsIn(budget, { start, end }).map((period) => ({ start: period.start, end: period.end })),
  ];
}

/** Everything that a category's screen reads for a view. Without a budget that has begun, it runs by month. */
export function planCategoryTrend(
  view: TrendView,
  budget: BudgetTimeline | null,
  timeline: Timeline,
): CategoryPlan {
  const { today } = timeline;
  const grain = view.grain === 'budget' && !(budget && budget.start <= today) ? 'month' : view.grain;
  const all = allPeriods(grain, budget, timeline);
  const within = (index: number): number => Math.min(all.length - 1, Math.max(0, index));
  const at = (index: number): DateRange => all[within(index)] as DateRange;
  const indexOf = (date: CalendarDate): number => within(all.findLastIndex(({ start }) => start <= date));

  // Pages are counted from today's period, so that the first view ends with it.
  const now = indexOf(today);
  const pageEnd = (index: number): number =>
    within(Math.max(view.size - 1, now + Math.ceil((index - now) / view.size) * view.size));
  const viewOf = (index: number): TrendView => ({
    ...view,
    date: rangeContains(at(index), today) ? null : at(index).end,
  });

  const focus = indexOf(view.date ?? today);
  const last = pageEnd(focus);
  const first = within(last - view.size + 1);
  const before = all.slice(within(focus - USUAL_PERIODS), focus).reverse();
  return {
    grain,
    range: { start: at(first).start, end: at(last).end },
    focus: focus - first,
    periods: all.length,
    earlier: first > 0 ? viewOf(first - 1) : null,
    later: last < all.length - 1 ? viewOf(pageEnd(last + 1)) : null,
    ranges: { ...progressRanges(at(focus), before, 'day', timeline), trend: all.slice(first, last + 1) },
  };
}
