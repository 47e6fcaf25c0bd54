import {
  daysBetween,
  EARLIEST_DATE,
  LATEST_DATE,
  plusDays,
  rangeContains,
  type CalendarDate,
  type DateRange,
} from '@cashflow/core/calendar/dates';
import { dateInZone } from '@cashflow/core/calendar/zones';
import type { DateOrder } from '@cashflow/core/statements/choices';
import { foldText } from '@cashflow/core/text/fold';
import { quoted } from './text';
import type { Refusal } from './types';

/** The days that a cell can mean: one for certain, or one for each order that gives a real date. */
export type DateReadings = Partial<Record<DateOrder | 'certain', CalendarDate>>;

/** Where two languages give one word to different months, the first wins. */
const LANGUAGES = 'en de fr es it nl pt sv da nb pl cs fi ro hu tr ru uk el id ar bg'.split(' ');

const MONTHS = new Map<string, number>([['mrz', 3]]);
for (const language of LANGUAGES.toReversed()) {
  for (const month of ['long', 'short'] as const) {
    const format = new Intl.DateTimeFormat(language, { day: 'numeric', month, timeZone: 'UTC' });
    for (let index = 0; index < 12; index++) {
      const name = format.formatToParts(Date.UTC(2001, index, 1)).find(({ type }) => type === 'month');
      MONTHS.set(foldText(name?.value ?? '').replace('.', ''), index + 1);
    }
  }
}

const ISO = /^\d{4}-\d\d-\d\d$/;
const ZONED = /^(\d{4}-\d\d-\d\d)[t ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(z|utc|[+-]\d\d:?\d\d)$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)(?:[t ]?\d{4}(?:\d\d(?:\.\d+)?)?)?\s*(?:\[.*\])?$/;
/** What a bank writes around a day: a time after or before it, a time with points, a weekday, a zone or a star. */
const BESIDE_DAY = new RegExp(
  [
    /(?:[\st,-]+|\s(?:at|as|um|[\p{sc=Han}\p{sc=Hangul}]+)\s)\d\d?[:h]\d\d(?:[:.,]\d+){0,2}(?: ?[ap]\. ?m\.| [a-z]+\/[a-z_]+| ?[a-z]{1,4})?(?: ?[+-][\d:]+)?(?: utc)?/u,
    /^\d\d?:\d\d(?::\d\d)?,? /u,
    /(?<=^\d+[-./]\d+[-./]\d+)[ -]\d\d(?:\.\d+){1,3}$/u,
    /\s?\(\p{L}{1,3}\)/u,
    /(?<=\d),? +(?:mon|tue|wed|thu|fri|sat|sun)(?:[a-z]{0,3}day)?$/u,
    /(?<=\d)(?:z|\*|\+\d\d:\d\d)$/u,
  ]
    .map(({ source }) => source)
    .join('|'),
  'gu',
);
/** Japan's eras, by the year before each began. */
const ERAS: Partial<Record<string, number>> = { r: 2018, 令和: 2018, h: 1988, 平成: 1988 };
const NUMERIC = /^(?:\p{L}+\.?,? )?(\d{1,4})([-/. ]|(?<=\d{4}):) ?(\d{1,2})\2 ?(\d{1,4})\.?$/u;
const EAST_ASIAN = /^(\d{4})\p{L}+ ?(\d\d?)\p{L}+ ?(\d\d?)\p{L}+$/u;
export const YEARLESS =
  /^'?(\d\d?[-/. ](\d\d?|\p{L}{3,9})\.?|\p{L}{3,9}\.? \d\d?|\d\d?[月월] ?\d\d?[日일])'?$/u;
const SERIAL = /^[2-7]\d{4}(?:[.,]\d+)?$/;

/** Thailand counts years from 543 BC, so 2568 and 68 are 2025. Taiwan counts from 1912, so 114 is too. */
function commonYear(written: string): number {
  const year = Number(written);
  if (written.length === 2) return year + (year < 55 ? 2000 : year < 80 ? 1957 : 1900);
  if (written.length === 3) return year >= 100 && year < 130 ? year + 1911 : 0;
  return year > 2500 && year < 2600 ? year - 543 : year;
}

function realDate(year = '', month: string | number = '', day = ''): CalendarDate | undefined {
  if (year.length < 2 || year.length > 4 || day.length > 2) return undefined;
  const date = `${commonYear(year)}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  const exists = new Date(date).getUTCDate() === Number(day);
  return exists && date >= EARLIEST_DATE && date <= LATEST_DATE ? date : undefined;
}

function readNamedMonth(text: string): CalendarDate | undefined {
  const words = text.match(/\p{L}+/gu) ?? [];
  const [first = '', second = '', ...more] = text.match(/\d+/g) ?? [];
  // The last, since a weekday can look like a month: "mar 14 ene 2025".
  const month = words.map((word) => MONTHS.get(word)).findLast(Boolean);
  if (!month || more.length > 0 || words.length > 4) return undefined;
  return first.length === 4 ? realDate(first, month, second) : realDate(second, month, first);
}

function readInstant([, day = '', time = '', zone = '']: string[], timeZone: string): DateReadings {
  const written = realDate(...(day.split('-') as [string, string, string]));
  // Programs write a plain date as midnight, and that must not shift.
  if (!written || !/[1-9]/.test(time)) return { certain: written };
  const instant = Date.parse(`${day}T${time}${/\d/.test(zone) ? zone : 'Z'}`);
  return { certain: Number.isNaN(instant) ? written : dateInZone(instant, timeZone) };
}

export function dateReadings(cell: string, timeZone = 'UTC'): DateReadings {
  if (cell.length < 6 || cell.length > 50 || !/\d\d|^R\d/.test(cell)) return {};
  // Most other cells with digits are amounts.
  if (/^-?\d{1,7}\.\d\d$/.test(cell)) return {};
  if (ISO.test(cell)) return { certain: realDate(cell.slice(0, 4), cell.slice(5, 7), cell.slice(8)) };
  // Some banks put an apostrophe before a date, to keep a spreadsheet from changing it.
  const text = foldText(cell).replace(/^'|'$/g, '');
  const zoned = ZONED.exec(text);
  if (zoned) return readInstant(zoned, timeZone);
  const dayText = text
    .replace(BESIDE_DAY, '')
    .replace(/^(r|h|令和|平成)(\d\d?)(?=[./年])/, (_, era: string, year: string) =>
      String((ERAS[era] ?? 0) + Number(year)),
    )
    .replace(EAST_ASIAN, '$1-$2-$3');
  const compact = COMPACT.exec(text) ?? COMPACT.exec(dayText);
  if (compact) return { certain: realDate(compact[1], compact[2], compact[3]) };
  const [, a, , b, c] = NUMERIC.exec(dayText) ?? [];
  if (a === undefined) return { certain: readNamedMonth(dayText) };
  if (a.length > 2) return { certain: realDate(a, b, c) };
  return { dmy: realDate(c, b, a), mdy: realDate(c, a, b), ymd: realDate(a, b, c) };
}

/** How far from the dates in its title a statement's rows can lie. */
const NEAR_DAYS = 100;

/** The days among which a date with no year lies, which can depend on the order of its day and month. */
export type Period = (order: keyof DateReadings) => DateRange;

/** The days that a title's dates span, where that is short enough to give a row its year. */
export function periodOf(titleDates: readonly string[]): Period | undefined {
  const days = titleDates
    .map((cell) => dateReadings(cell))
    .flatMap(({ certain, dmy, mdy }) => [certain, dmy, mdy]);
  const [start, ...later] = days.filter((day) => day !== undefined).sort();
  const end = later.at(-1) ?? start;
  return start && end && end <= plusDays(start, 365) ? () => ({ start, end }) : undefined;
}

const inYear = (cell: string, year: string): DateReadings =>
  dateReadings(
    /[日일]$/.test(cell)
      ? `${year}年${cell}`
      : cell.replace(/\.?'?$/, '') + (/[-/.](?! )/.exec(cell)?.[0] ?? ' ') + year,
  );

/** The twelve months that end with the last of these dates in `year`. Those after a long pause are of the year before. */
export function periodEndingIn(year: string, cells: readonly string[]): Period {
  const readings = [...new Set(cells)].map((cell) => inYear(cell, year));
  function periodIn(order: keyof DateReadings): DateRange {
    const days = readings.flatMap((dates) => dates[order] ?? []).sort();
    const pauses = days.map((day, at) => daysBetween(day, days[at + 1] ?? plusDays(days[0] ?? day, 365)));
    const longest = Math.max(...pauses);
    const end = longest > NEAR_DAYS ? (days[pauses.lastIndexOf(longest)] ?? '') : `${year}-12-31`;
    return { start: plusDays(end, -364), end };
  }
  const known: Partial<Record<keyof DateReadings, DateRange>> = {};
  return (order) => (known[order] ??= periodIn(order));
}

/** A day and a month, in the year that puts them in the period or else near it. */
function inPeriod(cell: string, period: Period): DateReadings {
  function dayIn(order: keyof DateReadings): CalendarDate | undefined {
    const { start, end } = period(order);
    const near = { start: plusDays(start, -NEAR_DAYS), end: plusDays(end, NEAR_DAYS) };
    const days = [near.start, start, end, near.end].flatMap(
      (day) => inYear(cell, day.slice(0, 4))[order] ?? [],
    );
    return (
      days.find((day) => rangeContains({ start, end }, day)) ?? days.find((day) => rangeContains(near, day))
    );
  }
  return { certain: dayIn('certain'), dmy: dayIn('dmy'), mdy: dayIn('mdy') };
}

/** For a column known to hold dates, where a bare number is a spreadsheet's count of days. */
export function dateColumnReadings(cell: string, timeZone = 'UTC', period?: Period): DateReadings {
  if (period && YEARLESS.test(cell)) return inPeriod(cell, period);
  // Seconds or milliseconds since 1970.
  if (/^1\d{9}(\d{3})?$/.test(cell)) return { certain: dateInZone(Number(cell.padEnd(13, '0')), timeZone) };
  // 14032025 has its year last, and 140325 may have.
  if (/^\d{4}(20)?\d\d$/.test(cell)) return dateReadings(cell.replace(/^(..)(..)/, '$1/$2/'));
  if (!SERIAL.test(cell)) return dateReadings(cell, timeZone);
  const date = plusDays('1899-12-30', parseInt(cell, 10));
  return date >= EARLIEST_DATE && date <= LATEST_DATE ? { certain: date } : {};
}

export function isDate(readings: DateReadings): boolean {
  return !!(readings.certain ?? readings.dmy ?? readings.mdy ?? readings.ymd);
}

/** Why a row is skipped whose date cannot be read. */
export function dateRefusal(cell: string): Refusal {
  if (!cell) return { reason: 'It has no date' };
  const hasOddYear = /\b(?!19[7-9]|20)\d{4}\b/.test(cell);
  return { reason: `${quoted(cell)} is not a date${hasOddYear ? ' from 1970 to 2099' : ''}` };
}
