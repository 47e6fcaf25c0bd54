import type { SpendingQuery } from '@cashflow/core/budgets/history';
import { earlierOf, laterOf, type DateRange } from '@cashflow/core/calendar/dates';
import { isCalendarMonths } from '@cashflow/core/trends/buckets';
import { sql } from 'drizzle-orm';
import { bisectRight } from 'victory-vendor/d3-array';
import { requireAllSince, storedCategoryIds, type LedgerScope } from './scope';

interface Tally extends SpendingQuery, DateRange {
  starts: string[];
  sums: number[];
}

/** The device's `SpendingReader`. Its cost follows the days covered, however many different cycles cut them. */
export async function readSpending(
  scope: LedgerScope,
  queries: readonly SpendingQuery[],
): Promise<number[][]> {
  const sums = queries.map(({ ranges }) => ranges.map(() => 0));
  const byGrain = { month: [] as Tally[], day: [] as Tally[] };
  queries.forEach((query, place) => {
    const starts = query.ranges.map(({ start }) => start);
    const [start, end] = [starts[0], query.ranges.at(-1)?.end];
    if (!start || !end) return;
    const grain = query.ranges.every(isCalendarMonths) ? 'month' : 'day';
    byGrain[grain].push({ ...query, start, end, starts, sums: sums[place] ?? [] });
  });
  await addUp(scope, 'month', byGrain.month);
  await addUp(scope, 'day', byGrain.day);
  return sums;
}

/** One pass over the stored totals, each of which goes to the range that holds it. */
async function addUp(scope: LedgerScope, grain: 'day' | 'month', tallies: readonly Tally[]): Promise<void> {
  if (tallies.length === 0) return;
  const from = tallies.map(({ start }) => start).reduce(earlierOf);
  const to = tallies.map(({ end }) => end).reduce(laterOf);
  requireAllSince(scope, from);
  const wanted = tallies.flatMap(({ categoryId, start, end }, place) =>
    storedCategoryIds(scope, [categoryId]).map((storedId) => [place, storedId, start, end]),
  );
  const [text] = await scope.db.get<[string]>(sql`
    with wanted as materialized (select value ->> 0 place, cast(value ->> 1 as text) id, value ->> 2 first, value ->> 3 last
      from json_each(${JSON.stringify(wanted)}))
    select json_group_array(json_array(place, period, amount_minor))
    from totals cross join wanted on id = category_id and period between first and last
    where ledger_id = ${scope.ledgerId} and grain = ${grain} and period between ${from} and ${to} and type = 'expense'`);
  for (const [place, period, amountMinor] of JSON.parse(text) as [number, string, number][]) {
    const { starts, sums } = tallies[place] as Tally;
    const index = bisectRight(starts, period) - 1;
    sums[index] = (sums[index] ?? 0) + amountMinor;
  }
}
