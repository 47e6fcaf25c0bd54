import { earlierOf, laterOf, monthStart, type DateRange } from '@cashflow/core/calendar/dates';
import { COUNTED_STATES } from '@cashflow/core/transactions/status';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/db/database';
import { isAnyOf } from '../../platform/db/sql';
import { categories } from '../categories/tables';
import { countedLines } from './linesSql';
import { transactions } from './tables';
import { monthTotals } from './totalsTables';

/** The expenses of one range under one category. */
export type Spent = { place: number; categoryId: string | null; amountMinor: number };

interface Asked {
  ranges: readonly DateRange[];
  /** Left out, every category. */
  categoryIds?: readonly string[];
  /** An import under way is in the stored totals already, and must not show, so the transactions are read instead. */
  hasDraft: boolean;
}

/** The cost follows the ranges and the splits in them, and not the number of transactions. */
export async function spendingByRange(
  tx: Db,
  ledgerId: string,
  { ranges, categoryIds, hasDraft }: Asked,
): Promise<Spent[]> {
  const span = {
    start: ranges.map(({ start }) => start).reduce(earlierOf),
    end: ranges.map(({ end }) => end).reduce(laterOf),
  };
  // Under row-level security, an index cannot serve a bound that SQL works out, so the first month is given.
  const asked = ranges.map(({ start, end }, place) => ({
    place,
    first: start,
    last: end,
    opening: monthStart(start),
  }));
  // `offset 0` keeps the planner from joining the other way round, which would compare every total with every range.
  const { rows } = await tx.execute<Spent>(sql`
    with asked as materialized (
      select * from json_to_recordset(${JSON.stringify(asked)}::text::json) as given(place int, first date, last date, opening date))
    select place, "categoryId", sum(amount)::float8 as "amountMinor" from (
      select place, ${categories.id} as "categoryId", case when type = 'expense' then amount else -amount end as amount
      from asked cross join lateral (
        select "categoryId" as stored, type,
          "upToDay"[least(last - month + 1, 31)] - coalesce("upToDay"[first - month], 0) as amount
        from ${monthTotals}
        where "ledgerId" = ${ledgerId} and month between opening and last
          and ${categoryIds ? isAnyOf(monthTotals.categoryId, categoryIds) : sql`true`} offset 0
      ) own left join ${categories} on ${categories.id} = stored
      where ${sql.raw(String(!hasDraft))} and amount <> 0 and coalesce(kind, type) = 'expense'
      union all
      select place, "categoryId", "amountMinor" from ${countedLines(ledgerId, span, categoryIds, { splitsOnly: !hasDraft })} lines
      join asked on date between first and last where type = 'expense'
    ) spent group by 1, 2`);
  return rows;
}

/** Read from the totals, since a table that has no statistics yet would be sorted whole to find it. */
export function firstCountedDate(ledgerId: string): SQL {
  const used = sql`"ledgerId" = ${ledgerId} and "upToDay"[31] > 0`;
  const firstMonth = sql`(select min(month) from ${monthTotals} where ${used})`;
  return sql`least(
    (select min(month + day - 1) from ${monthTotals}, generate_series(1, 31) day
      where ${used} and month = ${firstMonth} and "upToDay"[day] > 0),
    (select min(date) from ${transactions} where "ledgerId" = ${ledgerId} and parts <> '[]' and "deletedAt" is null
      and "bankState" = ${COUNTED_STATES.bankState} and "reviewState" = ${COUNTED_STATES.reviewState}))`;
}
