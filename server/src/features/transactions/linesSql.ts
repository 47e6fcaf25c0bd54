import type { DateRange } from '@cashflow/core/calendar/dates';
import { COUNTED_STATES } from '@cashflow/core/transactions/status';
import { sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../platform/db/sql';
import { categories } from '../categories/tables';
import { transactions } from './tables';

/**
 * A table of the lines in a range, summed by day: `categoryId`, `date`, `type` and `amountMinor`.
 * This is `linesOf` in SQL, and a test holds the two equal.
 */
export function countedLines(
  ledgerId: string,
  range: DateRange,
  categoryIds?: readonly string[],
  { splitsOnly = false } = {},
): SQL {
  const counted = sql`"ledgerId" = ${ledgerId} and date between ${range.start} and ${range.end}
    and "deletedAt" is null and "bankState" = ${COUNTED_STATES.bankState} and "reviewState" = ${COUNTED_STATES.reviewState}`;
  const wanted = (id: SQL): SQL => (categoryIds ? isAnyOf(id, categoryIds) : sql`true`);
  // The row's own category comes last and asks for everything, so it gets what the parts leave.
  const sharesOfSplit = sql`
    select (part ->> 'categoryId')::uuid as id,
      least(asked, "amountMinor" - (sum(asked) over (order by place) - asked)) as amount
    from jsonb_array_elements(parts || jsonb_build_object('categoryId', "categoryId", 'amountMinor', "amountMinor"))
      with ordinality items(part, place), cast(part ->> 'amountMinor' as bigint) asked`;
  return sql`(
    select "categoryId", date, coalesce(kind, type) as type,
      case when kind <> type then -amount else amount end as "amountMinor"
    from (
      select "categoryId", date, type, sum("amountMinor") as amount from ${transactions}
      where ${sql.raw(String(!splitsOnly))} and ${counted} and parts = '[]' and ${wanted(sql`"categoryId"`)} group by 1, 2, 3
      union all
      select share.id, date, type, amount from ${transactions} cross join lateral (${sharesOfSplit}) share
      where ${counted} and parts <> '[]' and amount > 0 and ${wanted(sql`share.id`)}
    ) shares left join ${categories} on ${categories.id} = "categoryId")`;
}
