import type { Direction } from '../model/rows';
import { cashflowOf, type CategoryTotal } from '../transactions/totals';
import { breakdownOf } from './breakdown';

export type Stream = { amountMinor: number } & (
  | { kind: 'category'; type: Direction; categoryId: string | null }
  /** A category that ended below zero, so its money flows the other way. */
  | { kind: 'refunded'; type: Direction; categoryId: string | null }
  | { kind: 'folded'; type: Direction; categories: number }
  | { kind: 'saved' | 'overspent' }
);

/** Money in and money out. Each side adds up to `totalMinor`. */
export interface FlowGraph {
  inflows: Stream[];
  outflows: Stream[];
  totalMinor: number;
}

const sumOf = (streams: readonly Stream[]): number =>
  streams.reduce((sum, stream) => sum + stream.amountMinor, 0);

function streamsOf(totals: readonly CategoryTotal[], type: Direction, most: number): Stream[] {
  const other = type === 'income' ? 'expense' : 'income';
  const streams = [
    ...breakdownOf(totals, type).map(({ categoryId, amountMinor }): Stream => ({
      kind: 'category',
      type,
      categoryId,
      amountMinor,
    })),
    ...breakdownOf(totals, other).map(({ categoryId, amountMinor }): Stream => ({
      kind: 'refunded',
      type: other,
      categoryId,
      amountMinor: -amountMinor,
    })),
  ]
    .filter(({ amountMinor }) => amountMinor > 0)
    .sort((a, b) => b.amountMinor - a.amountMinor);
  if (streams.length <= most) return streams;
  const smallest = streams.splice(most - 1);
  return [...streams, { kind: 'folded', type, categories: smallest.length, amountMinor: sumOf(smallest) }];
}

/** Past `mostPerSide` categories, the smallest are folded into one stream. */
export function flowGraphOf(totals: readonly CategoryTotal[], mostPerSide: number): FlowGraph {
  const { netMinor } = cashflowOf(totals);
  const inflows = streamsOf(totals, 'income', mostPerSide);
  const outflows = streamsOf(totals, 'expense', mostPerSide);
  if (netMinor > 0) outflows.push({ kind: 'saved', amountMinor: netMinor });
  if (netMinor < 0) inflows.push({ kind: 'overspent', amountMinor: -netMinor });
  return { inflows, outflows, totalMinor: sumOf(inflows) };
}
