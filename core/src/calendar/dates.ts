import { UTCDate } from '@date-fns/utc';

/** A day as `YYYY-MM-DD`. It has no zone and never shifts; two of them compare as strings. */
export type CalendarDate = string;

/** Both ends are inclusive. */
export interface DateRange {
  start: CalendarDate;
  end: CalendarDate;
}

export const EARLIEST_DATE: CalendarDate = '1970-01-01';
export const LATEST_DATE: CalendarDate = '2099-12-31';
export const DAY_MS = 86_400_000;

export function toUtcDate(date: CalendarDate): UTCDate {
  return new UTCDate(Date.parse(date));
}

// Every chart and budget does thousands of these steps. Plain `Date` is ten times quicker at them than date-fns.

const twoDigits = (value: number): string => (value < 10 ? `0${value}` : `${value}`);
const yearNumber = (date: CalendarDate): number => Number(date.slice(0, 4));
const monthNumber = (date: CalendarDate): number => Number(date.slice(5, 7));

export function fromUtcDate(date: Date): CalendarDate {
  const year = date.getUTCFullYear();
  // The slower way pads a short year, and throws for a date that is not valid.
  if (!(year >= 1000 && year <= 9999)) return date.toISOString().slice(0, 10);
  return `${year}-${twoDigits(date.getUTCMonth() + 1)}-${twoDigits(date.getUTCDate())}`;
}

export function plusDays(date: CalendarDate, days: number): CalendarDate {
  return fromUtcDate(new Date(Date.parse(date) + Math.trunc(days) * DAY_MS));
}

/** The last day of the month that lies some months after a date's. */
function lastDayAfter(date: CalendarDate, months: number): Date {
  const last = new Date(0);
  // `Date` counts months from 0, and reads day 0 as the last of the month before.
  last.setUTCFullYear(yearNumber(date), monthNumber(date) + months, 0);
  return last;
}

/** Moves by whole months and lands on `day`, or on the month's last day when it is shorter. */
export function plusMonths(date: CalendarDate, months: number, day = dayOfMonth(date)): CalendarDate {
  const moved = lastDayAfter(date, months);
  if (day < moved.getUTCDate()) moved.setUTCDate(day);
  return fromUtcDate(moved);
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Calendar months from one date's month to the other's; the days are ignored. */
export function monthsBetween(from: CalendarDate, to: CalendarDate): number {
  return (yearNumber(to) - yearNumber(from)) * 12 + monthNumber(to) - monthNumber(from);
}

export function dayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8));
}

export function monthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 8)}01`;
}

export function monthEnd(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 8)}${lastDayAfter(date, 0).getUTCDate()}`;
}

export function monthOf(date: CalendarDate): DateRange {
  return { start: monthStart(date), end: monthEnd(date) };
}

/** The whole calendar months that a range touches, oldest first. */
export function monthsCovering({ start, end }: DateRange): DateRange[] {
  const length = Math.max(0, monthsBetween(start, end) + 1);
  return Array.from({ length }, (_, offset) => monthOf(plusMonths(start, offset, 1)));
}

export function rangeContains(range: DateRange, date: CalendarDate): boolean {
  return range.start <= date && date <= range.end;
}

export function earlierOf(a: CalendarDate, b: CalendarDate): CalendarDate {
  return a < b ? a : b;
}

export function laterOf(a: CalendarDate, b: CalendarDate): CalendarDate {
  return a > b ? a : b;
}
