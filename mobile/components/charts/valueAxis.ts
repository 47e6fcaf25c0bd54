import { decimalsOf } from '@cashflow/core/money/currencies';
import { scaleLinear } from 'victory-vendor/d3-scale';
import type { ChartModel } from '@/lib/charts/model';

export interface ValueAxis {
  low: number;
  high: number;
  ticks: number[];
  /** A value so large that it would flatten the rest. It runs off the top, with its figure. */
  outlier: { slot: number; value: number } | null;
}

const TICKS = 3;
const OUTLIER_RATIO = 4;
const FEWEST_BESIDE_AN_OUTLIER = 3;
/** Short labels keep about three digits, so a narrower axis would repeat them. */
const LEAST_FLOATING_SPAN = 0.05;

/** The largest value, unless it would flatten the rest: then a little above the next. */
export function ceilingOf(values: readonly number[]): number {
  const positive = values.filter((value) => value > 0).sort((a, b) => b - a);
  const [first = 0, second = 0] = positive;
  return positive.length > FEWEST_BESIDE_AN_OUTLIER && first > second * OUTLIER_RATIO ? second * 1.2 : first;
}

export function valueAxisOf({ series, currency, floating }: ChartModel): ValueAxis {
  const drawn = series
    .flatMap(({ mark, values }) =>
      values.flatMap((value, slot) =>
        value === null ? [] : { slot, mark, value: mark === 'limit' ? Math.max(0, value) : value },
      ),
    )
    .sort((a, b) => b.value - a.value);
  const [first] = drawn;
  const ceiling = ceilingOf(drawn.map(({ value }) => value));
  const standsOut = (first?.mark === 'bars' || first?.mark === 'line') && first.value > ceiling;

  const most = standsOut ? ceiling : (first?.value ?? 0);
  const least = drawn.at(-1)?.value ?? 0;
  const span = floating ? widened(least, most) : [Math.min(0, least), Math.max(0, most)];
  const flat = span[0] === span[1];
  const scale = scaleLinear()
    .domain(flat ? [0, 100 * 10 ** decimalsOf(currency)] : span)
    .nice(TICKS);
  const [low = 0, high = 0] = scale.domain();
  const ticks = scale.ticks(TICKS).filter(Number.isInteger);
  return { low, high, ticks, outlier: standsOut ? { slot: first.slot, value: first.value } : null };
}

function widened(least: number, most: number): number[] {
  const wanted = Math.max(Math.abs(least), Math.abs(most)) * LEAST_FLOATING_SPAN;
  const margin = Math.max(0, wanted - (most - least)) / 2;
  return [least - margin, most + margin];
}
