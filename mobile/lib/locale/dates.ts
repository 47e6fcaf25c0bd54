import {
  daysBetween,
  monthEnd,
  monthStart,
  type CalendarDate,
  type DateRange,
} from '@cashflow/core/calendar/dates';
import { DEVICE_LOCALE } from './device';

const STYLES = {
  day: { day: 'numeric', month: 'short' },
  dayYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDay: { weekday: 'short', day: 'numeric', month: 'short' },
  weekdayDayYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  weekday: { weekday: 'short' },
  weekdayInitial: { weekday: 'narrow' },
  weekdayName: { weekday: 'long' },
  month: { month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
  shortMonth: { month: 'short' },
  shortMonthYear: { month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof STYLES;

// Months and budget periods are Gregorian. Some locales would name them in another calendar, and
// Hermes on iOS ignores the `calendar` option.
const LOCALE = `${DEVICE_LOCALE}${DEVICE_LOCALE.includes('-u-') ? '' : '-u'}-ca-gregory`;

const formats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
const SHORT_RANGE_DAYS = 100;
const NEARBY_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

const sameYear = (a: CalendarDate, b: CalendarDate): boolean => a.slice(0, 4) === b.slice(0, 4);

export function dateLabel(date: CalendarDate, style: DateStyle = 'dayYear'): string {
  formats[style] ??= new Intl.DateTimeFormat(LOCALE, { ...STYLES[style], timeZone: 'UTC' });
  return formats[style].format(Date.parse(date));
}

/** "Today", "Yesterday" or "Mon, Mar 3", with the year when it is not this one. */
export function dayLabel(date: CalendarDate, today: CalendarDate): string {
  const style = sameYear(date, today) ? 'weekdayDay' : 'weekdayDayYear';
  return NEARBY_DAYS[daysBetween(today, date)] ?? dateLabel(date, style);
}

/** "March 2025" for a whole month, else "Mar 3 – Mar 9", with years unless it is plain which are meant. */
export function rangeLabel({ start, end }: DateRange, today: CalendarDate): string {
  if (start === monthStart(start) && end === monthEnd(start)) return dateLabel(start, 'monthYear');
  const recent =
    daysBetween(start, end) < SHORT_RANGE_DAYS && (sameYear(end, today) || (start <= today && today <= end));
  const plain = recent || (sameYear(start, today) && sameYear(end, today));
  const last = dateLabel(end, plain ? 'day' : 'dayYear');
  return start === end
    ? last
    : `${dateLabel(start, plain || sameYear(start, end) ? 'day' : 'dayYear')} – ${last}`;
}

/** An ISO 8601 time, in the device's zone. */
export function instantLabel(instant: string): string {
  return new Date(instant).toLocaleString(LOCALE, {
    ...STYLES.dayYear,
    hour: 'numeric',
    minute: '2-digit',
  });
}
