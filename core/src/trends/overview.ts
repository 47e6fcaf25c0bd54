import { earlierOf, type DateRange } from '../calendar/dates';
import type { CategoryTotal } from '../transactions/totals';
import {
  bucketsCovering,
  bucketsUpTo,
  bucketsWithin,
  daysOf,
  grainFor,
  lengthInDays,
  type Bucket,
  type Grain,
  type Timeline,
} from './buckets';
import {
  changeBetween,
  comparableDays,
  comparisonsFor,
  elapsedPart,
  type Change,
  type Comparison,
} from './comparison';
import { latestDate, rangeOfChoice, rangesBefore, type PeriodChoice } from './periods';
import { tallyOf, type BucketTotals, type Subject } from './points';

/** The ranges behind "this period against the last", by what each is for. */
export type ProgressRanges = {
  whole: Bucket[];
  /** The days that have passed, if any. */
  elapsed: Bucket[];
  /** The same days of earlier periods, nearest first, as far back as the ledger goes. */
  earlier: Bucket[];
  /** All of the previous period, for what came after those same days. */
  previous: Bucket[];
  /** The period, cut into days, months or years. */
  course: Bucket[];
  /** The days of the previous period, when `course` is in days. */
  previousCourse: Bucket[];
};

/** How many earlier periods make up "the usual". */
export const USUAL_PERIODS = 6;

export type WithTotals<Ranges> = { [Purpose in keyof Ranges]: BucketTotals[] };
export type Progress = WithTotals<ProgressRanges>;

/** `before` lists the periods before `range`, nearest first. */
export function progressRanges(
  range: DateRange,
  before: readonly DateRange[],
  grain: Grain,
  timeline: Timeline,
): ProgressRanges {
  const elapsed = elapsedPart(range, timeline.today);
  return {
    whole: [range],
    elapsed: elapsed ? [elapsed] : [],
    earlier: before.flatMap((earlier) => comparableDays(earlier, range, timeline) ?? []),
    previous: before.slice(0, 1),
    course: bucketsWithin(range, grain, timeline.weekStartsOn),
    previousCourse: grain === 'day' && before[0] ? daysOf(before[0]) : [],
  };
}

/** The totals of a purpose that has one range at most. */
export function totalsOf([bucket]: readonly BucketTotals[]): readonly CategoryTotal[] {
  return bucket?.totals ?? [];
}

/** The change from the same days of the previous period. Null when there are none to compare with. */
export function changeIn({ elapsed, earlier }: Progress, subject: Subject): Change | null {
  if (earlier.length === 0) return null;
  const amountIn = (buckets: BucketTotals[]): number => tallyOf(totalsOf(buckets), subject).amountMinor;
  return changeBetween(amountIn(earlier), amountIn(elapsed));
}

/** How much of a period's figure is dated after today. */
export function aheadIn({ whole, elapsed }: Progress, subject: Subject): number {
  return tallyOf(totalsOf(whole), subject).amountMinor - tallyOf(totalsOf(elapsed), subject).amountMinor;
}

/**
 * The change to put beside a period's whole figure. There is none when part of the figure is dated ahead, since
 * a change covers only the days that have passed, and none when neither period has anything in those days.
 */
export function changeBeside(progress: Progress, subject: Subject): Change | null {
  const change = aheadIn(progress, subject) === 0 ? changeIn(progress, subject) : null;
  return change && (change.beforeMinor !== 0 || change.differenceMinor !== 0) ? change : null;
}

export interface OverviewPlan {
  range: DateRange;
  comparisons: Comparison[];
  courseGrain: Grain;
  trendGrain: Grain;
  /** `trend` is the run of periods up to the chosen one, for sparklines and comparisons. */
  ranges: ProgressRanges & { trend: Bucket[] };
}

const TREND_POINTS = 12;
const LONGEST_WEEKLY_TREND_DAYS = 14;

/** Everything that the Insights tab reads for a period, so that one query can fetch it. */
export function planOverview(choice: PeriodChoice, timeline: Timeline): OverviewPlan {
  const range = rangeOfChoice(choice, timeline);
  const courseGrain = grainFor(range);
  const shortGrain = lengthInDays(range) <= LONGEST_WEEKLY_TREND_DAYS ? 'week' : 'month';
  const trendGrain = courseGrain === 'day' ? shortGrain : courseGrain;
  const points = Math.max(TREND_POINTS, bucketsCovering(range, trendGrain, timeline.weekStartsOn).length);
  const before = rangesBefore(choice, timeline, USUAL_PERIODS);
  const ranges = {
    ...progressRanges(range, before, courseGrain, timeline),
    trend: bucketsUpTo(earlierOf(range.end, latestDate(timeline)), trendGrain, points, timeline),
  };
  return { range, comparisons: comparisonsFor(range, before, timeline), courseGrain, trendGrain, ranges };
}
