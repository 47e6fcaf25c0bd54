import type { SpendingQuery } from '@cashflow/core/budgets/history';
import type { CalendarDate, DateRange } from '@cashflow/core/calendar/dates';
import type { LedgerScope } from './scope';
import { totalsByRange } from './totalsQueries';

/** The device's `SpendingReader`. Budgets that share a cycle share one reading of each period. */
export async function readSpending(
  scope: LedgerScope,
  queries: readonly SpendingQuery[],
): Promise<number[][]> {
  const distinct: DateRange[] = [];
  const placesByDates = new Map<CalendarDate, Map<CalendarDate, number>>();
  function placeOf(range: DateRange): number {
    let byEnd = placesByDates.get(range.start);
    if (!byEnd) placesByDates.set(range.start, (byEnd = new Map()));
    let place = byEnd.get(range.end);
    if (place === undefined) byEnd.set(range.end, (place = distinct.push(range) - 1));
    return place;
  }
  const places = queries.map(({ ranges }) => ranges.map(placeOf));
  if (distinct.length === 0) return queries.map(() => []);
  const asked = queries.filter(({ ranges }) => ranges.length > 0).map(({ categoryId }) => categoryId);
  const totals = await totalsByRange(scope, distinct, {
    type: 'expense',
    categoryIds: asked.includes(null) ? undefined : asked,
  });

  // A query's null is all spending, and a total's is Uncategorised.
  const spent = new Map(asked.map((categoryId) => [categoryId, distinct.map(() => 0)]));
  const allSpending = spent.get(null);
  totals.forEach((inRange, place) =>
    inRange.forEach(({ categoryId, amountMinor }) => {
      const own = categoryId && spent.get(categoryId);
      if (own) own[place] = amountMinor;
      if (allSpending) (allSpending[place] as number) += amountMinor;
    }),
  );
  return queries.map(({ categoryId }, query) => {
    const own = spent.get(categoryId);
    return (places[query] as number[]).map((place) => own?.[place] ?? 0);
  });
}
