import { COLUMN_ROLES, type ColumnRole } from '@cashflow/core/statements/choices';
import { isAccountNumber } from './accounts';
import { hasValue, isBlank, readAmountCell } from './amountCells';
import { currenciesOf } from './currencySigns';
import { dateColumnReadings, dateReadings, isDate } from './dateCells';
import { hasDate, type Table } from './table';
import { directionOf, headingRank, isBalance } from './vocabulary';

/** What a column holds, counted over a sample of rows. */
export interface Profile {
  index: number;
  heading: string;
  /** The heading says what the column is. */
  isNamed: boolean;
  cells: string[];
  filled: number;
  dates: number;
  serials: number;
  amounts: number;
  negatives: number;
  /** Amounts other than zero: how many, and in which rows. */
  values: number;
  hasValues: boolean[];
  directions: number;
  currencies: number;
  /** The length of its different texts, references aside. A description has the most. */
  wording: number;
  /** Numbers that look like money rather than references. */
  isMoney: boolean;
  /** Some have decimals, a sign or a currency, as a cheque number never does. */
  looksPriced: boolean;
}

const SAMPLE_CELLS = 4_000;

const isWording = (cell: string): boolean => /\p{L}{2}/u.test(cell) && !/^\S*\d\S*$/.test(cell);

function profile(index: number, heading: string, cells: string[]): Profile {
  const filled = cells.filter((cell) => !isBlank(cell));
  const count = (test: (cell: string) => unknown): number => filled.filter(test).length;
  const read = cells.map(readAmountCell);
  const amounts = read.filter((amount) => amount !== null);
  const dates = count((cell) => isDate(dateReadings(cell)));
  const looksPriced = amounts.some(({ mark, sign, currencySign }) => mark ?? (sign || currencySign));
  const looksLikeReference = amounts.some(({ figure }) => /^0\d|^\d{8}/.test(figure));
  return {
    index,
    heading,
    isNamed: isBalance(heading) || COLUMN_ROLES.some((role) => headingRank(heading, role) !== undefined),
    cells,
    filled: filled.length,
    dates,
    serials: count((cell) => isDate(dateColumnReadings(cell))) - dates,
    amounts: amounts.length,
    negatives: amounts.filter(({ sign }) => sign === '-').length,
    values: amounts.filter(hasValue).length,
    hasValues: read.map(hasValue),
    directions: count(directionOf),
    currencies: count((cell) => currenciesOf(cell).length),
    wording: [...new Set(filled)].filter(isWording).join('').length,
    looksPriced,
    isMoney:
      amounts.some(hasValue) && amounts.length > filled.length / 2 && (looksPriced || !looksLikeReference),
  };
}

export function profileColumns({ headings, rows, usualWidth }: Table): Profile[] {
  const width =
    headings?.length ?? Math.max(usualWidth, ...rows.slice(0, 100).map(({ cells }) => cells.length));
  // A row of totals or a title would blur what the columns hold.
  const opening = rows.slice(0, SAMPLE_CELLS / width);
  const dated = opening.filter(({ cells }) => hasDate(cells));
  const sample = dated.length > opening.length / 2 ? dated : opening;
  return Array.from({ length: width }, (_, index) =>
    profile(
      index,
      headings?.[index] ?? '',
      sample.map(({ cells }) => cells[index]?.slice(0, 200) ?? ''),
    ),
  );
}

/** In thousandths, which no currency's minor unit is finer than. */
function valuesOf({ cells }: Profile): number[] {
  return cells.map(readAmountCell).map((amount) => {
    if (!amount) return NaN;
    const decimal = amount.figure.replace(amount.mark === 'comma' ? /\./g : /,/g, '').replace(',', '.');
    return Math.round(Number(amount.sign + decimal) * 1000);
  });
}

/** Whether one column moves by the other's amounts from row to row, in either order of dates. */
export function runsAsBalance(balance: Profile, amount: Profile): boolean {
  if (balance === amount) return false;
  const [totals, steps] = [valuesOf(balance), valuesOf(amount).map(Math.abs)];
  const matching = totals.slice(1).filter((total, above) => {
    const moved = Math.abs(total - (totals[above] ?? NaN));
    return moved === steps[above] || moved === steps[above + 1];
  });
  return matching.length > (totals.length - 1) / 2;
}

/** Two columns of which each row fills one. */
export function alternate(a: Profile, b: Profile): boolean {
  return a !== b && a.hasValues.every((has, row) => !(has && b.hasValues[row]));
}

const holdsMoney = ({ amounts, filled }: Profile): boolean => amounts >= filled / 2;

/** A heading counts only where the cells agree: "Valuta" is a date in Germany and a currency in Sweden. */
export const FITS: Partial<Record<ColumnRole, (column: Profile) => boolean>> = {
  date: ({ dates, serials, filled }) => filled > 0 && dates + serials >= filled / 2,
  description: ({ cells, filled }) => cells.filter(isAccountNumber).length <= filled * 0.9,
  amount: (column) => column.filled > 0 && holdsMoney(column),
  moneyOut: holdsMoney,
  moneyIn: holdsMoney,
  fee: holdsMoney,
  direction: ({ directions, filled }) => filled > 0 && directions >= filled / 2,
  currency: ({ currencies, filled }) => filled > 0 && currencies >= filled / 2,
};
