import type { DateRange } from '@cashflow/core/calendar/dates';
import { sql, type SQL } from 'drizzle-orm';

/** The bank's date for a row, or its own where it has none, is in the range. Each half is served by an index. */
export function hasBankDateIn({ start, end }: DateRange): SQL {
  return sql`(date between ${start} and ${end} and coalesce("bankDate" = date, true)
    or "bankDate" between ${start} and ${end} and "bankDate" <> date)`;
}
