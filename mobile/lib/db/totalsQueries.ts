import {
  dayOfMonth,
  earlierOf,
  LATEST_DATE,
  monthEnd,
  type CalendarDate,
  type DateRange,
} from '@cashflow/core/calendar/dates';
import { piecesOf, type Piece } from '@cashflow/core/calendar/pieces';
import { lineOf, type Line } from '@cashflow/core/transactions/counting';
import type { CategoryTotal } from '@cashflow/core/transactions/totals';
import type { Direction } from '@cashflow/core/model/rows';
import { sql } from 'drizzle-orm';
import { liveCategory, requireAllSince, type LedgerScope } from './scope';
import { forEachEntry, readSums, type StoredMonth, type SumLine } from './storedSums';

export interface TotalsFilter {
  type?: Direction;
  /** Null is Uncategorised. */
  categoryIds?: readonly (string | null)[];
}

/** One category's total in each range. */
type Series = (CategoryTotal | undefined)[];

/** Where stored lines count. `unit` is the line that 1 of their money makes. */
interface Target {
  unit: Line;
  series: Series;
}

/** Finds each stored category's target once. It is null for those that the filter leaves out. */
function targetsIn(
  scope: LedgerScope,
  { type, categoryIds }: TotalsFilter,
  allSeries: Map<string, Series>,
): (line: SumLine) => Target | null {
  const known = { expense: new Map<string, Target | null>(), income: new Map<string, Target | null>() };
  function find(storedId: string, went: Direction): Target | null {
    const unit = lineOf(went, 1, liveCategory(scope, storedId));
    if ((type && unit.type !== type) || categoryIds?.includes(unit.categoryId) === false) return null;
    const key = `${unit.categoryId ?? ''} ${unit.type}`;
    const series = allSeries.get(key) ?? [];
    allSeries.set(key, series);
    return { unit, series };
  }
  return ({ 0: storedId, 1: went }) => {
    let target = known[went].get(storedId);
    if (target === undefined) known[went].set(storedId, (target = find(storedId, went)));
    return target;
  };
}

/** By the key of each of a stored month's entries, the places of the ranges that hold it. */
function placesByKey({ grain, month }: StoredMonth, pieces: readonly Piece[], places: number[]): number[][] {
  const byKey: number[][] = [];
  const last = grain === 'month' ? month : monthEnd(month);
  for (let at = 0; at < pieces.length; at++) {
    const piece = pieces[at] as Piece;
    if (piece[2] < month || piece[1] > last || piece[0] !== grain) continue;
    const from = grain === 'month' ? 0 : piece[1] < month ? 1 : dayOfMonth(piece[1]);
    const to = grain === 'month' ? 0 : dayOfMonth(earlierOf(piece[2], last));
    for (let key = from; key <= to; key++) (byKey[key] ??= []).push(places[at] as number);
  }
  return byKey;
}

/** For each range, its lines summed by category. The cost follows the months, not the number of transactions. */
export async function totalsByRange(
  scope: LedgerScope,
  ranges: readonly DateRange[],
  filter: TotalsFilter = {},
): Promise<CategoryTotal[][]> {
  requireAllSince(
    scope,
    ranges.reduce((first, { start }) => earlierOf(first, start), LATEST_DATE),
  );
  const piecesByRange = ranges.map(piecesOf);
  const pieces = piecesByRange.flat();
  const places = piecesByRange.flatMap((own, place) => own.map(() => place));
  const allSeries = new Map<string, Series>();
  const targetOf = targetsIn(scope, filter, allSeries);

  let target: Target | null;
  let placesOf: number[][];
  function add(key: number | string, amountMinor: number, count: number, repeats: number): void {
    const { unit, series } = target as Target;
    const holders = placesOf[key as number];
    for (let at = 0; holders && at < holders.length; at++) {
      const total = (series[holders[at] as number] ??= {
        categoryId: unit.categoryId,
        type: unit.type,
        amountMinor: 0,
        count: 0,
      });
      total.amountMinor += unit.amountMinor * amountMinor;
      total.count += count;
      if (repeats) total.repeats = (total.repeats ?? 0) + repeats;
      if (total.repeats === 0) delete total.repeats;
    }
  }
  for (const stored of await readSums(scope.db, scope.ledgerId, pieces)) {
    placesOf = placesByKey(stored, pieces, places);
    stored.lines.forEach((line) => {
      target = targetOf(line);
      if (target) forEachEntry(line, add);
    });
  }

  const result = ranges.map((): CategoryTotal[] => []);
  // Sorted, so that every device breaks a tie between categories in the same way.
  for (const key of [...allSeries.keys()].sort())
    allSeries.get(key)?.forEach((total, place) => total && total.count > 0 && result[place]?.push(total));
  return result;
}

export async function totalsIn(
  scope: LedgerScope,
  range: DateRange,
  filter?: TotalsFilter,
): Promise<CategoryTotal[]> {
  return (await totalsByRange(scope, [range], filter))[0] ?? [];
}

const COUNTED_DATES = sql.raw(
  `select date from transactions indexed by transactions_by_date where standing = 'posted' and ledger_id =`,
);

/** From the first counted transaction that the device holds to the last; null when there is none. */
export async function countedSpan({ db, ledgerId }: LedgerScope): Promise<DateRange | null> {
  const [start, end] = await db.get<(string | null)[]>(sql`select
    (${COUNTED_DATES} ${ledgerId} order by date limit 1), (${COUNTED_DATES} ${ledgerId} order by date desc limit 1)`);
  return start && end ? { start, end } : null;
}

/** The first days that have counted transactions, oldest first. It looks at one transaction of each. */
export async function firstCountedDays({ db, ledgerId }: LedgerScope, most: number): Promise<CalendarDate[]> {
  const [text] = await db.get<[string]>(sql`
    with recursive days (day, place) as (
      select '', 0 union all
      select (${COUNTED_DATES} ${ledgerId} and date > day order by date limit 1), place + 1
      from days where day is not null and place < ${most})
    select json_group_array(day) from days where day > ''`);
  return JSON.parse(text) as CalendarDate[];
}
