import type { CalendarDate } from './dates';

const formats = new Map<string, Intl.DateTimeFormat>();

function formatFor(timeZone: string): Intl.DateTimeFormat {
  let format = formats.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      // An old phone may not know a newer zone's name, such as Europe/Kyiv. It then goes by its own.
      timeZone: isTimeZone(timeZone) ? timeZone : undefined,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    formats.set(timeZone, format);
  }
  return format;
}

// Every row of a list asks for today, and formatting is slow.
let last = { second: NaN, timeZone: '', date: '' };

/** The calendar date that an instant falls on in an IANA time zone. */
export function dateInZone(instant: Date | number, timeZone: string): CalendarDate {
  const second = Math.floor(Number(instant) / 1000);
  if (second !== last.second || timeZone !== last.timeZone) {
    const [month, day, year] = formatFor(timeZone).format(instant).match(/\d+/g) ?? [];
    last = { second, timeZone, date: `${year}-${month}-${day}` };
  }
  return last.date;
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name });
    return /^[A-Za-z]/.test(name);
  } catch {
    return false;
  }
}
