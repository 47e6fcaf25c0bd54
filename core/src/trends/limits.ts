import type { PeriodFigures } from '../budgets/history';
import { earlierOf, laterOf, type DateRange } from '../calendar/dates';
import { lengthInDays } from './buckets';

export interface RangeLimit {
  amountMinor: number;
  /** The part of the amount that rollover carried in. */
  carriedMinor: number;
  /** The range is made of whole budget periods. Otherwise the amount is spread by day, and binds nobody. */
  exact: boolean;
  /** Some of the range is from before the budget began. */
  isLookBack: boolean;
}

type Period = Pick<PeriodFigures, 'start' | 'end' | 'limitMinor' | 'carriedMinor' | 'isLookBack'>;

/** The limit that applied over a range. Null unless the budget ran on every day of it. */
export function limitOver(range: DateRange, periods: readonly Period[]): RangeLimit | null {
  const touched = periods.filter(({ start, end }) => start <= range.end && end >= range.start);
  let days = 0;
  let amountMinor = 0;
  for (const period of touched) {
    const shared = lengthInDays({
      start: laterOf(period.start, range.start),
      end: earlierOf(period.end, range.end),
    });
    days += shared;
    amountMinor += period.limitMinor * (shared / lengthInDays(period));
  }
  if (days < lengthInDays(range)) return null;
  const exact = touched[0]?.start === range.start && touched.at(-1)?.end === range.end;
  // Only the carry into the range is new money; later ones move it between the range's own periods.
  // A look back carries nothing on, so what each of its periods saves or draws for a bill counts.
  const carrying = exact ? touched.filter((period, index) => index === 0 || period.isLookBack) : [];
  const carriedMinor = carrying.reduce((sum, period) => sum + period.carriedMinor, 0);
  const isLookBack = touched.some((period) => period.isLookBack);
  return { amountMinor: Math.round(amountMinor) + carriedMinor, carriedMinor, exact, isLookBack };
}

/** How far an amount went past a limit that bound it; 0 when it did not. */
export function overspendOf(amountMinor: number | null, limit: RangeLimit | null): number {
  return amountMinor !== null && limit?.exact ? Math.max(0, amountMinor - limit.amountMinor) : 0;
}
