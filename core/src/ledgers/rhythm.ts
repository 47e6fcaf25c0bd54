import {
  EARLIEST_DATE,
  LATEST_DATE,
  plusDays,
  plusMonths,
  type CalendarDate,
  type DateRange,
} from '../calendar/dates';
import type { Ledger } from '../model/rows';

/** How a ledger cuts time into months and years. */
export type Rhythm = Pick<Ledger, 'rhythm' | 'payday' | 'yearStart'>;

export const CALENDAR_RHYTHM: Rhythm = { rhythm: 'month', payday: 1, yearStart: '01-01' };
export const ALL_TIME: DateRange = { start: EARLIEST_DATE, end: LATEST_DATE };

/** Only these fields, for a query's key. */
export function rhythmOf({ rhythm, payday, yearStart }: Rhythm): Rhythm {
  return { rhythm, payday, yearStart };
}

export function monthStartDay({ rhythm, payday }: Rhythm): number {
  return rhythm === 'payday' ? payday : 1;
}

/** The ledger's month that holds a date, or the one that many months later. */
export function ledgerMonth(ledger: Rhythm, date: CalendarDate, steps = 0): DateRange {
  const startOf = (months: number): CalendarDate => plusMonths(date, months, monthStartDay(ledger));
  const offset = (date < startOf(0) ? -1 : 0) + steps;
  return { start: startOf(offset), end: plusDays(startOf(offset + 1), -1) };
}

/** The ledger's year that holds a date, or the one that many years later. */
export function ledgerYear({ yearStart }: Rhythm, date: CalendarDate, steps = 0): DateRange {
  const year = Number(date.slice(0, 4)) - (date.slice(5) < yearStart ? 1 : 0) + steps;
  return { start: `${year}-${yearStart}`, end: plusDays(`${year + 1}-${yearStart}`, -1) };
}

/** "2026", or "2026–27" for a year that lies in two. */
export function yearName({ start, end }: DateRange): string {
  return start.slice(0, 4) === end.slice(0, 4)
    ? start.slice(0, 4)
    : `${start.slice(0, 4)}–${end.slice(2, 4)}`;
}

/** What Home and the widgets add up. For the whole of a trip that is all time, bookings made ahead included. */
export function currentPeriod(ledger: Rhythm, today: CalendarDate): DateRange {
  return ledger.rhythm === 'whole' ? ALL_TIME : ledgerMonth(ledger, today);
}

/** Where a new monthly budget starts, so that its periods are the ledger's months. */
export function monthlyAnchor(ledger: Rhythm, today: CalendarDate): CalendarDate {
  // A budget keeps its anchor's day, so a payday that February cut short is taken from the month before.
  const { start } = ledgerMonth(ledger, today);
  return Number(start.slice(8)) === monthStartDay(ledger) ? start : ledgerMonth(ledger, today, -1).start;
}
