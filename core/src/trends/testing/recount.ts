import fc from 'fast-check';
import { plusDays, rangeContains, type DateRange } from '../../calendar/dates';
import type { CategoryTotal } from '../../transactions/totals';
import { knownFrom, OPENING_DAYS, type Bucket, type Timeline } from '../buckets';
import type { WithTotals } from '../overview';

export interface SampleTransaction extends Omit<CategoryTotal, 'count'> {
  date: string;
}

export const spend = (
  date: string,
  amountMinor: number,
  categoryId: string | null = 'food',
): SampleTransaction => ({
  date,
  amountMinor,
  categoryId,
  type: 'expense',
});

export const anyDate = fc.integer({ min: 0, max: 1500 }).map((days) => plusDays('2022-01-01', days));

export const anyRange = fc
  .tuple(anyDate, fc.integer({ min: 0, max: 500 }))
  .map(([start, days]) => ({ start, end: plusDays(start, days) }));

export const anyTransactions = fc.array(
  fc.record({
    date: anyDate,
    amountMinor: fc.integer({ min: 1, max: 5_000_000 }),
    categoryId: fc.constantFrom(null, ...'abcdefghijk'),
    type: fc.constantFrom('income' as const, 'expense' as const),
  }),
  { maxLength: 60, size: 'max' },
);

export function timelineOf(transactions: SampleTransaction[], today: string): Timeline {
  const dates = [...new Set(transactions.map(({ date }) => date))].sort();
  const [start, end] = [dates[0], dates.at(-1)];
  return {
    today,
    transactions:
      start && end ? { start, end, knownFrom: knownFrom([start, ...dates.slice(1, OPENING_DAYS)]) } : null,
    weekStartsOn: 1,
  };
}

export function recount(transactions: SampleTransaction[], range?: DateRange): CategoryTotal[] {
  return transactions
    .filter(({ date }) => !range || rangeContains(range, date))
    .map(({ date, ...transaction }) => ({ ...transaction, count: 1 }));
}

export function recountAll<Ranges extends Record<string, Bucket[]>>(
  transactions: SampleTransaction[],
  ranges: Ranges,
) {
  return Object.fromEntries(
    Object.entries(ranges).map(([purpose, buckets]) => [
      purpose,
      buckets.map((range) => ({ range, totals: recount(transactions, range) })),
    ]),
  ) as unknown as WithTotals<Ranges>;
}

export const sumOf = (rows: readonly { amountMinor: number | null }[]) =>
  rows.reduce((sum, { amountMinor }) => sum + (amountMinor ?? 0), 0);
