import { EARLIEST_DATE, type DateRange } from '@cashflow/core/calendar/dates';
import { knownFrom, OPENING_DAYS, type Bucket, type HistorySpan } from '@cashflow/core/trends/buckets';
import type { WithTotals } from '@cashflow/core/trends/overview';
import type { Tally } from '@cashflow/core/trends/points';
import { forwardIds } from '@cashflow/core/model/forwarding';
import { sql } from 'drizzle-orm';
import { requireAllSince, type LedgerScope } from './scope';
import { countedSpan, firstCountedDays, totalsByRange, type TotalsFilter } from './totalsQueries';
import { matchingLines, type TransactionFilter } from './transactionFilter';

export interface TagTally extends Tally {
  tagId: string;
}

/** Averages and blanks depend on where the ledger begins, so this waits for all of it. */
export async function wholeSpan(scope: LedgerScope): Promise<HistorySpan | null> {
  requireAllSince(scope, EARLIEST_DATE);
  const [span, days] = await Promise.all([countedSpan(scope), firstCountedDays(scope, OPENING_DAYS)]);
  return span && { ...span, knownFrom: knownFrom([span.start, ...days.slice(1)]) };
}

/** The totals of several lists of ranges, in one query that reads a range they share once. */
export async function totalsForEach<Ranges extends Record<string, Bucket[]>>(
  scope: LedgerScope,
  ranges: Ranges,
  filter?: TotalsFilter,
): Promise<WithTotals<Ranges>> {
  const datesOf = ({ start, end }: DateRange): string => start + end;
  const distinct = [
    ...new Map(
      Object.values(ranges)
        .flat()
        .map((range) => [datesOf(range), range]),
    ).values(),
  ];
  const totals = await totalsByRange(scope, distinct, filter);
  const byDates = new Map(distinct.map((range, place) => [datesOf(range), totals[place]]));
  const lists = Object.entries(ranges).map(([purpose, buckets]) => [
    purpose,
    buckets.map((range) => ({ range, totals: byDates.get(datesOf(range)) })),
  ]);
  return Object.fromEntries(lists) as WithTotals<Ranges>;
}

/** A transaction with two tags counts in full under each. */
export async function topTags(
  scope: LedgerScope,
  filter: TransactionFilter,
  limit: number,
): Promise<TagTally[]> {
  if (scope.book.rows.tag.length === 0) return [];
  const combinations = await scope.db.values<[string, number, number]>(sql`
    select tag_ids, sum(amount_minor), count(distinct rowid) ${matchingLines(scope, filter)} group by tag_ids`);
  const byTag = new Map<string, TagTally>();
  for (const [tagIds, amountMinor, count] of combinations) {
    for (const tagId of forwardIds(scope.book.tagsById, JSON.parse(tagIds) as string[])) {
      const sum = byTag.get(tagId) ?? { amountMinor: 0, count: 0 };
      byTag.set(tagId, { tagId, amountMinor: sum.amountMinor + amountMinor, count: sum.count + count });
    }
  }
  return [...byTag.values()].sort((a, b) => b.amountMinor - a.amountMinor).slice(0, limit);
}
