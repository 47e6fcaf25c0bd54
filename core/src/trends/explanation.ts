import type { CalendarDate } from '../calendar/dates';
import { medianOf } from './breakdown';
import { changeBetween, type Change } from './comparison';
import type { Tally } from './points';

/** A merchant, whatever its categories, or the transactions of one category that have no merchant. */
export type Source = { merchantKey: string } | { merchantKey: null; categoryId: string | null };

/** Refunds lower the amount, and are left out of the count. `repeats` are splits that another tally counts too. */
export type SourceTally = Tally & { source: Source; repeats?: number };

/** One transaction without a merchant, or its share in a category. */
export interface Purchase {
  id: string;
  date: CalendarDate;
  note: string;
  categoryId: string | null;
  amountMinor: number;
  side: 'now' | 'before';
}

export interface Movement {
  now: Tally;
  before: Tally;
  differenceMinor: number;
}

export type Cause = Movement & { source: Source; purchase?: Purchase };

export interface Explanation extends Movement {
  change: Change;
  /** The largest first, and those that went the other way last. With `restMinor`, they add up to the difference. */
  causes: Cause[];
  restMinor: number;
}

const MOST_CAUSES = 5;
const LEAST_SHARE_OF_LARGEST = 0.1;
/** A purchase is named when it makes up this much of its category's difference, and is twice the usual size. */
const LEAST_SHARE_FOR_A_PURCHASE = 0.3;
const NOTHING: Tally = { amountMinor: 0, count: 0 };

const plus = (a: Tally, b: Tally): Tally => ({
  amountMinor: a.amountMinor + b.amountMinor,
  count: a.count + b.count,
});

const withoutRepeats = ({ amountMinor, count, repeats = 0 }: SourceTally): Tally => ({
  amountMinor,
  count: count - repeats,
});

/** Each source, with its sum in each of the periods. */
function bySource(periods: readonly (readonly SourceTally[])[]): { source: Source; sums: Tally[] }[] {
  const merchants = new Map<string | null, { source: Source; sums: Tally[] }>();
  const categories: typeof merchants = new Map();
  periods.forEach((tallies, place) =>
    tallies.forEach((tally) => {
      const { source } = tally;
      const known = source.merchantKey === null ? categories : merchants;
      const key = source.merchantKey === null ? source.categoryId : source.merchantKey;
      let own = known.get(key);
      if (!own) known.set(key, (own = { source, sums: periods.map(() => NOTHING) }));
      own.sums[place] = plus(own.sums[place] as Tally, known === merchants ? withoutRepeats(tally) : tally);
    }),
  );
  return [...categories.values(), ...merchants.values()];
}

/** Against one period, or against the median of several. */
function movementOf(now: Tally, earlier: readonly Tally[]): Movement {
  const before = {
    amountMinor: medianOf(earlier.map(({ amountMinor }) => amountMinor)),
    count: medianOf(earlier.map(({ count }) => count)),
  };
  return { now, before, differenceMinor: now.amountMinor - before.amountMinor };
}

/** The purchases that stand out, in place of their category. What else changed there is left to the rest. */
function singleOut(cause: Cause, purchases: readonly Purchase[]): Cause[] {
  const { source, differenceMinor } = cause;
  if (source.merchantKey !== null) return [cause];
  const all = plus(cause.now, cause.before);
  const standing = purchases.filter(
    ({ categoryId, side, amountMinor }) =>
      categoryId === source.categoryId &&
      side === (differenceMinor > 0 ? 'now' : 'before') &&
      amountMinor >= Math.abs(differenceMinor) * LEAST_SHARE_FOR_A_PURCHASE &&
      amountMinor * (all.count - 1) >= 2 * (all.amountMinor - amountMinor),
  );
  if (standing.length === 0) return [cause];
  return standing.map((purchase) => {
    const one = { amountMinor: purchase.amountMinor, count: 1 };
    const movement = purchase.side === 'now' ? movementOf(one, [NOTHING]) : movementOf(NOTHING, [one]);
    return { ...movement, source, purchase };
  });
}

/** What made a period differ from an earlier one, or from the usual of several. */
export function explainChange(
  now: readonly SourceTally[],
  earlier: readonly (readonly SourceTally[])[],
  purchases: readonly Purchase[] = [],
): Explanation {
  const total = (tallies: readonly SourceTally[]): Tally => tallies.map(withoutRepeats).reduce(plus, NOTHING);
  const whole = movementOf(total(now), earlier.map(total));
  const size = ({ differenceMinor }: Movement): number => Math.abs(differenceMinor);
  const ranked = bySource([now, ...earlier])
    .flatMap(({ source, sums }) => {
      const movement = movementOf(sums[0] as Tally, sums.slice(1));
      return movement.differenceMinor === 0 ? [] : singleOut({ ...movement, source }, purchases);
    })
    .sort((a, b) => size(b) - size(a));
  const least = ranked[0] ? size(ranked[0]) * LEAST_SHARE_OF_LARGEST : 0;
  const opposes = ({ differenceMinor }: Movement): number =>
    Number(differenceMinor * whole.differenceMinor < 0);
  const causes = ranked
    .slice(0, MOST_CAUSES)
    .filter((cause) => size(cause) >= least)
    .sort((a, b) => opposes(a) - opposes(b));
  return {
    ...whole,
    change: changeBetween(whole.before.amountMinor, whole.now.amountMinor),
    causes,
    restMinor: causes.reduce((rest, { differenceMinor }) => rest - differenceMinor, whole.differenceMinor),
  };
}

export interface VisitsAndPrices {
  /** What the change in their number would have cost at the old average. */
  visitsMinor: number;
  /** The rest of the difference, which comes from their size. */
  pricesMinor: number;
  leading: 'visits' | 'prices';
}

/** Was it more visits, or dearer ones? Null unless both sides have an average. */
export function visitsAndPrices({ now, before, differenceMinor }: Movement): VisitsAndPrices | null {
  if (Math.min(now.count, before.count, now.amountMinor, before.amountMinor) <= 0) return null;
  const visitsMinor = Math.round(((now.count - before.count) * before.amountMinor) / before.count);
  const pricesMinor = differenceMinor - visitsMinor;
  const leading = (visitsMinor - pricesMinor) * Math.sign(differenceMinor) > 0 ? 'visits' : 'prices';
  return { visitsMinor, pricesMinor, leading };
}
