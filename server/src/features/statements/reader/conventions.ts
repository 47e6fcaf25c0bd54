import { toUtcDate, type CalendarDate } from '@cashflow/core/calendar/dates';
import { decimalsOf } from '@cashflow/core/money/currencies';
import type { DateOrder, DecimalMark } from '@cashflow/core/statements/choices';
import type { AmountCell, Direction } from './amountCells';
import { dateReadings, isDate, type DateReadings } from './dateCells';
import { quoted } from './text';
import type { Finding } from './types';

/** A row's cells, read as far as they can be without knowing the file's conventions. */
export interface Evidence {
  row: number;
  cells: string[];
  section?: string;
  /** The rows below that only go on with its text. */
  sequels: string[][];
  dateText: string;
  dates: DateReadings;
  isDated: boolean;
  /** The signed amount column. */
  amount: AmountCell | null;
  moneyOut: AmountCell | null;
  moneyIn: AmountCell | null;
  fee: AmountCell | null;
  balance: AmountCell | null;
  direction: Direction | undefined;
  text: string;
}

const ORDER_LABELS: Record<DateOrder, string> = { dmy: 'Day first', mdy: 'Month first', ymd: 'Year first' };
const LONG_DATE = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
const spell = (date?: CalendarDate): string => (date ? `: ${LONG_DATE.format(toUtcDate(date))}` : '');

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
  const possible = narrowed.length > 0 ? narrowed : fitting;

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
  if (decimalsOf(currency) === 0) return { value: asThousands };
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
