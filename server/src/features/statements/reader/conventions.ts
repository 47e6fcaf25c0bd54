import { toUtcDate, type CalendarDate } from '@cashflow/core/calendar/dates';
import { decimalsOf } from '@cashflow/core/money/currencies';
import type { DateOrder, DecimalMark } from '@cashflow/core/statements/choices';
import { readAmountCell } from './amountCells';
import {
  dateColumnReadings,
  dateReadings,
  isDate,
  periodEndingIn,
  periodOf,
  YEARLESS,
  type Period,
  type DateReadings,
} from './dateCells';
import type { Evidence } from './evidence';
import { cellAt, commonest, hasDate, titleDatesOf, type Table } from './table';
import { quoted } from './text';
import type { Finding } from './types';
import { ranksOf } from './vocabulary';

const ORDER_LABELS: Record<DateOrder, string> = { dmy: 'Day first', mdy: 'Month first', ymd: 'Year first' };
const LONG_DATE = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
const spell = (date?: CalendarDate): string => (date ? `: ${LONG_DATE.format(toUtcDate(date))}` : '');

const YEARS_OFFERED = 8;

/** The days among which a date with no year lies: those of the title, or of the year that the user gives. */
export function findPeriod(table: Table, year?: string, today = new Date().toISOString()): Finding<Period> {
  const value = periodOf(titleDatesOf(table));
  const rows = table.rows.slice(0, 1000).map(({ cells }) => cells);
  const isDay = (cell: string): boolean => YEARLESS.test(cell) && !readAmountCell(cell);
  const headed = table.headings?.findIndex((heading) => 'date' in ranksOf(heading)) ?? -1;
  const index = headed >= 0 ? headed : commonest(rows.map((cells) => cells.findIndex(isDay)));
  // An instalment keeps the date of its purchase, which can be months old.
  const yearless = rows.filter((cells) => YEARLESS.test(cellAt(cells, index)));
  const recent = yearless.filter((cells) => !cells.some((cell) => /\p{L}.* \d\d?\/\d\d?$/u.test(cell)));
  const days = (recent.length > 0 ? recent : yearless).map((cells) => cellAt(cells, index));
  if (year) return { value: periodEndingIn(year, days) };
  if (value || yearless.length === 0 || yearless.length <= rows.filter(hasDate).length) return { value };
  const thisYear = periodEndingIn(today.slice(0, 4), days);
  const isAhead = (cell: string): boolean =>
    Object.values(dateColumnReadings(cell, 'UTC', thisYear)).every((day) => !day || day > today);
  const latest = parseInt(today, 10) - Number(days.some(isAhead));
  const options = Array.from({ length: YEARS_OFFERED }, (_, ago) => String(latest - ago));
  return {
    question: {
      choice: 'year',
      message: `The dates in this file, such as ${quoted(days[0] ?? '')}, have no year. In which year does it end?`,
      options: options.map((label) => ({ value: label, label })),
    },
  };
}

/** A short year is taken to come last, unless coming first puts the rows in fewer years, or as few with dashes. */
function mayStartWithYear(rows: readonly Evidence[]): boolean {
  const yearLast = rows.filter(({ dates }) => dates.dmy ?? dates.mdy);
  const yearsIn = (dayOf: (dates: DateReadings) => string | undefined): number =>
    new Set(yearLast.map(({ dates }) => dayOf(dates)?.slice(0, 4))).size;
  const [first, last] = [yearsIn(({ ymd }) => ymd), yearsIn(({ dmy, mdy }) => dmy ?? mdy)];
  // A few dates that only fit with the year first are slips, as 31/04/17 is.
  if (yearLast.length <= rows.length * 0.9) return true;
  return (
    yearLast.every(({ dates }) => dates.ymd) &&
    (first < last || (first === last && /^\d+-/.test(rows[0]?.dateText ?? '')))
  );
}

/** `otherDates` are those in the title and in other columns, which are written in the same order. */
export function findDateOrder(rows: readonly Evidence[], otherDates: readonly string[]): Finding<DateOrder> {
  const undecided = rows.filter(({ dates }) => !dates.certain);
  const orders: DateOrder[] = mayStartWithYear(undecided) ? ['dmy', 'mdy', 'ymd'] : ['dmy', 'mdy'];
  const open = undecided.filter(({ dates }) => orders.some((order) => dates[order]));
  if (open.length === 0) return {};
  const fitting = orders.filter((order) => open.every(({ dates }) => dates[order]));
  const more = otherDates
    .map((cell) => dateReadings(cell))
    .filter((dates) => !dates.certain && isDate(dates));
  const narrowed = fitting.filter((order) => more.every((dates) => dates[order]));
  // No country writes the month first with points, though a program can.
  const isDotted = fitting.includes('dmy') && /^\D*\d\d?\./.test(open[0]?.dateText ?? '');
  const possible = (narrowed.length > 0 ? narrowed : fitting).filter((order) => !isDotted || order !== 'mdy');

  const offered =
    possible.length > 0 ? possible : orders.filter((order) => open.some(({ dates }) => dates[order]));
  const example = open.find(({ dates }) => new Set(offered.map((order) => dates[order])).size > 1);
  if (!example) return { value: offered[0] };
  const cause =
    possible.length > 0
      ? `Row ${example.row} has the date ${quoted(example.dateText)}, and no date in the file shows whether the day or the month comes first.`
      : `The dates in this file are not all in one order; row ${example.row} has ${quoted(example.dateText)}. Rows that do not fit your choice are skipped.`;
  const options = offered.map((value) => ({
    value,
    label: ORDER_LABELS[value] + spell(example.dates[value]),
  }));
  return { question: { choice: 'dateOrder', message: cause, options }, reusable: possible };
}

export function findDecimalMark(rows: readonly Evidence[], currency: string): Finding<DecimalMark> {
  const proven = new Set<DecimalMark>();
  let example: { row: number; figure: string } | undefined;
  for (const { row, amount, moneyOut, moneyIn, fee, balance } of rows) {
    if (balance?.mark && balance.mark !== 'either') proven.add(balance.mark);
    for (const cell of [amount, moneyOut, moneyIn, fee]) {
      if (cell?.mark === 'either') example ??= { row, figure: cell.figure };
      else if (cell?.mark) proven.add(cell.mark);
    }
  }
  if (!example) return {};
  const { row, figure } = example;
  const asDecimal = figure.includes(',') ? 'comma' : 'point';
  const asThousands = asDecimal === 'comma' ? 'point' : 'comma';
  if (proven.size === 1) return { value: [...proven][0] };
  // These have cents in name only.
  if (decimalsOf(currency) === 0 || /^(IDR|COP|HUF|TWD)$/.test(currency)) return { value: asThousands };
  if (decimalsOf(currency) === 3 && asDecimal === 'point' && proven.size === 0) return { value: asDecimal };
  const [whole, rest] = figure.split(/[.,]/);
  return {
    question: {
      choice: 'decimalMark',
      message: `Row ${row} has the amount ${quoted(figure)}, and the file does not show whether the ${asDecimal} marks thousands or decimals.`,
      options: [
        { value: asThousands, label: `Thousands: ${whole}${rest}` },
        { value: asDecimal, label: `Decimals: ${whole} and a fraction` },
      ],
    },
  };
}
