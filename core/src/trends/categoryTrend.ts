import { cycleRangesIn } from '../budgets/cycles';
import { periodsIn } from '../budgets/periods';
import type { BudgetTimeline } from '../budgets/timeline';
import { earlierOf, plusDays, rangeContains, type CalendarDate, type DateRange } from '../calendar/dates';
import {
  bucketsCovering,
  bucketsWithin,
  FEWEST_SLOTS,
  grainFor,
  lengthInDays,
  plusGrains,
  type Grain,
  type Timeline,
} from './buckets';
import { comparisonsFor, type Comparison } from './comparison';
import { progressRanges, USUAL_PERIODS, type ProgressRanges } from './overview';
import { latestDate, shiftRange } from './periods';

/** `budget` follows the budget's own periods, and `custom` repeats the view's range. */
export type TrendGrain = 'week' | 'month' | 'year' | 'budget' | 'custom';

export interface TrendView {
  grain: TrendGrain;
  /** How many periods are shown at once. */
  size: number;
  /** A day in the period of interest. Null follows today. */
  date: CalendarDate | null;
  /** The dates that were being looked at when they are no week, month or year. */
  custom?: DateRange;
}

export interface CategoryPlan {
  grain: TrendGrain;
  /** What one bar stands for. */
  barGrain: Grain | 'period';
  /** From the first period shown to the last. */
  range: DateRange;
  /** The period of interest, as an index into `ranges.trend`. A long custom one has many bars, and no index. */
  focus: number | undefined;
  /** How many periods there are, shown or not. */
  periods: number;
  /** The views before and after this one. */
  earlier: TrendView | null;
  later: TrendView | null;
  /** The views of the periods before and after the one of interest. */
  previous: TrendView | null;
  next: TrendView | null;
  comparisons: Comparison[];
  ranges: ProgressRanges & { trend: DateRange[] };
}

const MOST_DAYS_IN_A_RUNNING_TOTAL = 366;

/** A range and its repeats, as far as they reach into a span. */
function repeatsOf(range: DateRange, span: DateRange): DateRange[] {
  let steps = 0;
  while (shiftRange(range, steps).start > span.start) steps--;
  const repeats = [shiftRange(range, steps)];
  while (steps < 0 || shiftRange(range, steps).end < span.end) repeats.push(shiftRange(range, ++steps));
  return repeats;
}

function allPeriods(
  { grain, custom }: TrendView,
  budget: BudgetTimeline | null,
  timeline: Timeline,
): DateRange[] {
  const { today, transactions, weekStartsOn } = timeline;
  const end = latestDate(timeline);
  if (grain === 'custom')
    return custom ? repeatsOf(custom, { start: transactions?.start ?? today, end }) : [];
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
  const lacks =
    view.grain === 'budget' ? !(budget && budget.start <= today) : view.grain === 'custom' && !view.custom;
  const grain = lacks ? 'month' : view.grain;
  const all = allPeriods({ ...view, grain }, budget, timeline);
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
  const period = at(focus);
  const courseGrain = lengthInDays(period) <= MOST_DAYS_IN_A_RUNNING_TOTAL ? 'day' : grainFor(period);
  const progress = progressRanges(period, before, courseGrain, timeline);
  const aroundFocus = {
    grain,
    previous: focus > 0 ? viewOf(focus - 1) : null,
    next: focus < all.length - 1 ? viewOf(focus + 1) : null,
    comparisons: comparisonsFor(period, before, timeline),
  };
  // A long custom period is drawn by its own months, since it has too few repeats to make a trend.
  if (grain === 'custom' && grainFor(period) !== 'day') {
    const trend = bucketsWithin(period, grainFor(period), timeline.weekStartsOn);
    const bars = { barGrain: grainFor(period), range: period, focus: undefined, periods: 1 };
    const { previous: earlier, next: later } = aroundFocus;
    return { ...aroundFocus, ...bars, earlier, later, ranges: { ...progress, trend } };
  }
  return {
    ...aroundFocus,
    barGrain: grain === 'budget' || grain === 'custom' ? 'period' : grain,
    range: { start: at(first).start, end: at(last).end },
    focus: focus - first,
    periods: all.length,
    earlier: first > 0 ? viewOf(first - 1) : null,
    later: last < all.length - 1 ? viewOf(pageEnd(last + 1)) : null,
    ranges: { ...progress, trend: all.slice(first, last + 1) },
  };
}
