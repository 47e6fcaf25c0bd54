import { UTCDate } from '@date-fns/utc';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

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

export function fromUtcDate(date: Date): CalendarDate {
  return date.toISOString().slice(0, 10);
}

export function plusDays(date: CalendarDate, days: number): CalendarDate {
  return fromUtcDate(addDays(toUtcDate(date), days));
}

/** Moves by whole months and lands on `day`, or on the month's last day when it is shorter. */
export function plusMonths(date: CalendarDate, months: number, day = dayOfMonth(date)): CalendarDate {
  const first = addMonths(toUtcDate(monthStart(date)), months);
  return fromUtcDate(addDays(first, Math.min(day, getDaysInMonth(first)) - 1));
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Calendar months from one date's month to the other's; the days are ignored. */
export function monthsBetween(from: CalendarDate, to: CalendarDate): number {
  const ordinal = (date: CalendarDate): number => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
  return ordinal(to) - ordinal(from);
}

export function dayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8));
}

export function monthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 8)}01`;
}

export function monthEnd(date: CalendarDate): CalendarDate {
  // Day 0 of the next month. Every total asks for this, and it is many times quicker than date-fns.
  const last = new Date(Date.UTC(Number(date.slice(0, 4)), Number(date.slice(5, 7)), 0));
  return `${date.slice(0, 8)}${last.getUTCDate()}`;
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
