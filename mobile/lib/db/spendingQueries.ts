import type { SpendingQuery } from '@cashflow/core/budgets/history';
import { tallyOf } from '@cashflow/core/trends/points';
import type { LedgerScope } from './scope';
import { totalsForEach } from './trendQueries';

/** The device's `SpendingReader`. Budgets that share a cycle share one reading of each period. */
export async function readSpending(
  scope: LedgerScope,
  queries: readonly SpendingQuery[],
): Promise<number[][]> {
  const asked = queries.filter(({ ranges }) => ranges.length > 0);
  if (asked.length === 0) return queries.map(() => []);
  const categoryIds = asked.map(({ categoryId }) => categoryId);
  const totals = await totalsForEach(
    scope,
    Object.fromEntries(queries.map(({ ranges }, place) => [place, [...ranges]])),
    { type: 'expense', categoryIds: categoryIds.includes(null) ? undefined : categoryIds },
  );
  return queries.map(({ categoryId }, place) =>
    (totals[place] ?? []).map(
      (bucket) =>
        tallyOf(bucket.totals, { type: 'expense', categoryId: categoryId ?? undefined }).amountMinor,
    ),
  );
}
