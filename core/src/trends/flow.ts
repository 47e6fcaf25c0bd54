import type { Direction } from '../model/rows';
import { cashflowOf, type CategoryTotal } from '../transactions/totals';
import { sharesOf } from './breakdown';

export type Stream = { amountMinor: number } & (
  | { kind: 'category'; type: Direction; categoryId: string | null }
  | { kind: 'folded'; type: Direction; categories: number }
  | { kind: 'saved' | 'overspent' }
);

/** Money in and money out. Each side adds up to `totalMinor`. */
export interface FlowGraph {
  inflows: Stream[];
  outflows: Stream[];
  totalMinor: number;
}

function streamsOf(totals: readonly CategoryTotal[], type: Direction, most: number): Stream[] {
  const streams = sharesOf(totals, type).map(({ categoryId, amountMinor }): Stream => ({
    kind: 'category',
    type,
    categoryId,
    amountMinor,
  }));
  if (streams.length <= most) return streams;
  const smallest = streams.splice(most - 1);
  const amountMinor = smallest.reduce((sum, stream) => sum + stream.amountMinor, 0);
  return [...streams, { kind: 'folded', type, categories: smallest.length, amountMinor }];
}

/** Past `mostPerSide` categories, the smallest are folded into one stream. */
export function flowGraphOf(totals: readonly CategoryTotal[], mostPerSide: number): FlowGraph {
  const { incomeMinor, expenseMinor, netMinor } = cashflowOf(totals);
  const inflows = streamsOf(totals, 'income', mostPerSide);
  const outflows = streamsOf(totals, 'expense', mostPerSide);
  if (netMinor > 0) outflows.push({ kind: 'saved', amountMinor: netMinor });
  if (netMinor < 0) inflows.push({ kind: 'overspent', amountMinor: -netMinor });
  return { inflows, outflows, totalMinor: Math.max(incomeMinor, expenseMinor) };
}
