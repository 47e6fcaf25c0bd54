import type { CalendarDate } from './dates';
import { dateInZone } from './zones';

// Every zone is a whole number of quarter hours from UTC, and less than 15 hours.
const QUARTER_HOUR_MS = 900_000;
const MOST_QUARTERS = 60;

/** The first instant of a date in a time zone, also where a clock change skips midnight. */
export function dayStartInZone(date: CalendarDate, timeZone: string): number {
  const instantAt = (quarters: number): number => Date.parse(date) + quarters * QUARTER_HOUR_MS;
  let before = -MOST_QUARTERS;
  let within = MOST_QUARTERS;
  while (within - before > 1) {
    const middle = Math.floor((before + within) / 2);
    if (dateInZone(instantAt(middle), timeZone) < date) before = middle;
    else within = middle;
  }
  return instantAt(within);
}
