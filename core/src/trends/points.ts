import { isBlank } from '../budgets/history';
import type { DateRange } from '../calendar/dates';
import type { Direction } from '../model/rows';
import type { CategoryTotal } from '../transactions/totals';
import { joinedLate, type Bucket, type Timeline } from './buckets';

/** The transactions that a figure counts: one type, and one category unless that is left out. */
export interface Subject {
  type: Direction;
  /** Null is Uncategorised. */
  categoryId?: string | null;
}

export interface Tally {
  amountMinor: number;
  count: number;
}

/** The totals of one bucket, as the device's query returns them. */
export interface BucketTotals {
  range: Bucket;
  totals: readonly CategoryTotal[];
}

export interface TrendPoint {
  range: DateRange;
  /** Null is blank: before the ledger's first transaction, or still to come. */
  amountMinor: number | null;
  count: number;
  phase: 'finished' | 'clipped' | 'unfinished' | 'upcoming';
}

export interface Average {
  amountMinor: number;
  periods: number;
}

export function tallyOf(totals: readonly CategoryTotal[], { type, categoryId }: Subject): Tally {
  const tally = { amountMinor: 0, count: 0 };
  for (const total of totals) {
    if (total.type !== type || (categoryId !== undefined && total.categoryId !== categoryId)) continue;
    tally.amountMinor += total.amountMinor;
    tally.count += categoryId === undefined ? total.count - (total.repeats ?? 0) : total.count;
  }
  return tally;
}

function phaseOf(bucket: Bucket, timeline: Timeline): TrendPoint['phase'] {
  const { today } = timeline;
  if (bucket.start > today) return 'upcoming';
  if (bucket.end >= today) return 'unfinished';
  const isPart =
    bucket.clipped ||
    (!isBlank(bucket, timeline.transactions?.start ?? null) && joinedLate(bucket, timeline));
  return isPart ? 'clipped' : 'finished';
}

export function trendOf(
  buckets: readonly BucketTotals[],
  subject: Subject,
  timeline: Timeline,
): TrendPoint[] {
  return buckets.map(({ range, totals }) => {
    const { amountMinor, count } = tallyOf(totals, subject);
    const phase = phaseOf(range, timeline);
    const beforeFirstTransaction = isBlank(range, timeline.transactions?.start ?? null);
    const blank = count === 0 && (beforeFirstTransaction || phase === 'upcoming');
    return { range, amountMinor: blank ? null : amountMinor, count, phase };
  });
}

/** The amounts of the periods that are over and whole, empty ones included. */
export function finishedAmounts(points: readonly TrendPoint[]): number[] {
  return points.flatMap(({ phase, amountMinor }) => (phase === 'finished' ? (amountMinor ?? []) : []));
}

/** Null when no period has finished. */
export function averageOf(points: readonly TrendPoint[]): Average | null {
  const amounts = finishedAmounts(points);
  if (amounts.length === 0) return null;
  const sum = amounts.reduce((total, amount) => total + amount, 0);
  return { amountMinor: Math.round(sum / amounts.length), periods: amounts.length };
}

/** For each day of a period, the total from its start. It ends today, or at a transaction dated later. */
export function runningTotalOf(
  days: readonly BucketTotals[],
  subject: Subject,
  timeline: Timeline,
): TrendPoint[] {
  const daily = trendOf(days, subject, timeline);
  const lastKnown = daily.findLastIndex(({ amountMinor }) => amountMinor !== null);
  const sum = { amountMinor: 0, count: 0 };
  return daily.map(({ range, amountMinor, count, phase }, index) => {
    sum.amountMinor += amountMinor ?? 0;
    sum.count += count;
    return {
      range: { start: days[0]?.range.start ?? range.start, end: range.end },
      amountMinor: index <= lastKnown ? sum.amountMinor : null,
      count: sum.count,
      phase,
    };
  });
}
