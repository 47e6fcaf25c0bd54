import { earlierOf, LATEST_DATE, type DateRange } from '@cashflow/core/calendar/dates';
import { piecesOf } from '@cashflow/core/calendar/pieces';
import { lineOf } from '@cashflow/core/transactions/counting';
import type { CategoryTotal } from '@cashflow/core/transactions/totals';
import type { Direction } from '@cashflow/core/model/rows';
import { sql } from 'drizzle-orm';
import { amongJson } from './jsonLists';
import { lineType } from './lineSql';
import { liveCategory, requireAllSince, storedCategoryIds, type LedgerScope } from './scope';
import { totals } from './tables';

export interface TotalsFilter {
  type?: Direction;
  /** Null is Uncategorised. */
  categoryIds?: readonly (string | null)[];
}

type StoredTotal = [
  place: number,
  categoryId: string,
  type: Direction,
  amountMinor: number,
  count: number,
  repeats: number,
];

/** For each range, its lines summed by category. The cost follows the ranges, not the number of transactions. */
export async function totalsByRange(
  scope: LedgerScope,
  ranges: readonly DateRange[],
  filter: TotalsFilter = {},
): Promise<CategoryTotal[][]> {
  requireAllSince(
    scope,
    ranges.reduce((first, { start }) => earlierOf(first, start), LATEST_DATE),
  );
  const pieces = ranges.flatMap((range, place) => piecesOf(range).map((piece) => [place, ...piece]));
  const countsAs = lineType(scope, sql`category_id`, sql`type`);
  const [text] = await scope.db.get<[string]>(sql`
    with pieces as materialized (select value ->> 0 place, value ->> 1 size, value ->> 2 first, value ->> 3 last
      from json_each(${JSON.stringify(pieces)}))
    select json_group_array(json_array(place, category_id, type, amount, transactions, repeats)) from (
      select place, category_id, type, sum(amount_minor) amount, sum(count) transactions, sum(repeats) repeats
      from pieces cross join totals
        on ledger_id = ${scope.ledgerId} and grain = size and period between first and last
      where count > 0
        ${filter.categoryIds && sql`and ${amongJson(sql`+${totals.categoryId}`, storedCategoryIds(scope, filter.categoryIds))}`}
      group by place, category_id, type ${filter.type && sql`having ${countsAs} = ${filter.type}`})`);

  const result = ranges.map((): CategoryTotal[] => []);
  const mayHaveTwin: [CategoryTotal[], CategoryTotal][] = [];
  // By index, since taking thousands of rows apart through iterators costs as much as the query.
  (JSON.parse(text) as StoredTotal[]).forEach(
    ({ 0: place, 1: storedId, 2: went, 3: sum, 4: count, 5: repeats }) => {
      const { categoryId, type, amountMinor } = lineOf(went, sum, liveCategory(scope, storedId));
      const list = result[place] ?? [];
      const total: CategoryTotal = { categoryId, type, amountMinor, count };
      if (repeats > 0) total.repeats = repeats;
      if (categoryId === (storedId || null) && type === went) list.push(total);
      else mayHaveTwin.push([list, total]);
    },
  );
  for (const [list, total] of mayHaveTwin) addTotal(list, total);
  return result;
}

function addTotal(list: CategoryTotal[], total: CategoryTotal): void {
  const twin = list.find(({ categoryId, type }) => categoryId === total.categoryId && type === total.type);
  if (!twin) {
    list.push(total);
    return;
  }
  twin.amountMinor += total.amountMinor;
  twin.count += total.count;
  if (total.repeats) twin.repeats = (twin.repeats ?? 0) + total.repeats;
}

export async function totalsIn(
  scope: LedgerScope,
  range: DateRange,
  filter?: TotalsFilter,
): Promise<CategoryTotal[]> {
  return (await totalsByRange(scope, [range], filter))[0] ?? [];
}

/** From the first counted transaction that the device holds to the last; null when there is none. */
export async function countedSpan({ db, ledgerId }: LedgerScope): Promise<DateRange | null> {
  const days = sql`select period from totals where ledger_id = ${ledgerId} and grain = 'day' and count > 0`;
  const [start, end] = await db.get<(string | null)[]>(
    sql`select (${days} order by period limit 1), (${days} order by period desc limit 1)`,
  );
  return start && end ? { start, end } : null;
}
