import { COLUMN_ROLES, type ColumnRole } from '@cashflow/core/statements/choices';
import { isAccountNumber } from './accounts';
import { hasValue, isBlank, readAmountCell, roughValueOf } from './amountCells';
import { currenciesOf } from './currencySigns';
import { dateColumnReadings, dateReadings, isDate, YEARLESS, type Period } from './dateCells';
import { hasDate, type Table, type TableRow } from './table';
import { directionOf, ranksOf, type Ranks } from './vocabulary';

/** What a column holds, counted over a sample of rows. */
export interface Profile {
  index: number;
  heading: string;
  /** What the heading says that the column is, where the cells agree. */
  ranks: Ranks;
  /** One of those is a role. */
  isNamed: boolean;
  cells: string[];
  /** The different cells that are not blank. */
  distinct: string[];
  filled: number;
  dates: number;
  /** Dates that only a column of dates would be taken for: a spreadsheet's day numbers, or days with no year. */
  serials: number;
  amounts: number;
  negatives: number;
  /** Each row's number, or NaN. */
  numbers: number[];
  /** How many of them are not zero. */
  values: number;
  directions: number;
  currencies: number;
  /** The length of the words that tell its rows apart. A description has the most. */
  wording: number;
  /** Numbers that look like money rather than references. */
  isMoney: boolean;
  /** Some have decimals, a sign or a currency, as a cheque number never does. */
  looksPriced: boolean;
}

const SAMPLE = { rows: 300, cells: 4_000, labels: 4 };

/** Words, rather than a number or a reference. */
export const isWording = (cell: string): boolean =>
  /\p{L}{2}/u.test(cell) && !(/\d/.test(cell) && (/^[!-~]+$/.test(cell) || isAccountNumber(cell)));

/** A few texts in many rows are kinds of payment, and not names. */
export const isKind = ({ distinct, filled }: Profile): boolean => distinct.length <= Math.min(15, filled / 3);

function wordingOf(texts: string[]): number {
  const counts = new Map<string, number>();
  for (const text of texts)
    for (const word of new Set(text.match(/\p{L}{2,}/gu))) counts.set(word, (counts.get(word) ?? 0) + 1);
  // A word in most rows, such as "Card", is the bank's and not a name.
  return [...counts].reduce(
    (sum, [word, count]) => sum + word.length / (count > Math.max(1, texts.length / 2) ? 100 : 1),
    0,
  );
}

const holdsMoney = ({ amounts, filled }: Profile): boolean => amounts >= filled / 2;

/** A heading counts only where the cells agree: "Valuta" is a date in Germany and a currency in Sweden. */
const FITS: Partial<Record<ColumnRole, (column: Profile) => boolean>> = {
  date: ({ dates, serials, filled }) => filled > 0 && dates + serials >= filled / 2,
  description: ({ cells, filled, amounts }) =>
    amounts <= filled * 0.9 && cells.filter(isAccountNumber).length <= filled * 0.6,
  amount: (column) => column.filled > 0 && holdsMoney(column),
  moneyOut: holdsMoney,
  moneyIn: holdsMoney,
  fee: holdsMoney,
  balance: (column) => column.filled > 0 && holdsMoney(column),
  direction: ({ directions, filled }) => filled > 0 && directions >= filled / 2,
  currency: ({ currencies, filled }) => filled > 0 && currencies >= filled / 2,
};

function profile(index: number, heading: string, cells: string[], period?: Period): Profile {
  const filled = cells.filter((cell) => !isBlank(cell));
  const ranks = ranksOf(heading);
  const distinct = [...new Set(filled)];
  function count(test: (cell: string) => unknown): number {
    const passing = new Set(distinct.filter(test));
    return filled.filter((cell) => passing.has(cell)).length;
  }
  const read = cells.map(readAmountCell);
  const amounts = read.filter((amount) => amount !== null);
  const dates = count((cell) => isDate(dateReadings(cell)));
  const currencies = count((cell) => currenciesOf(cell).length);
  const isSerial = (cell: string): boolean =>
    (/^\d{5}/.test(cell) || YEARLESS.test(cell)) &&
    !isDate(dateReadings(cell)) &&
    isDate(
      dateColumnReadings(cell, 'UTC', ranks.date === undefined && readAmountCell(cell) ? undefined : period),
    );
  const looksPriced = amounts.some(({ mark, sign, currencySign }) => mark ?? (sign || currencySign));
  const looksLikeReference = amounts.some(({ figure }) => /^0\d|^\d{8}/.test(figure));
  const mark = amounts.find(({ mark }) => mark && mark !== 'either')?.mark;
  const column: Profile = {
    index,
    heading,
    ranks,
    isNamed: false,
    cells,
    distinct,
    filled: filled.length,
    dates,
    serials: dates === filled.length ? 0 : count(isSerial),
    amounts: amounts.length,
    negatives: amounts.filter(({ sign }) => sign === '-').length,
    numbers: read.map((amount) => roughValueOf(amount, mark)),
    values: amounts.filter(hasValue).length,
    // Beside a letter that we do not know, C is as likely "cargo" and D "deposit".
    directions: distinct.some((cell) => /^\p{L}$/u.test(cell) && !directionOf(cell))
      ? 0
      : cells.filter(directionOf).length,
    currencies,
    wording:
      Math.max(dates, amounts.length, currencies) > filled.length / 2
        ? 0
        : wordingOf(filled.filter(isWording)),
    looksPriced,
    isMoney:
      amounts.some(hasValue) && amounts.length > filled.length / 2 && (looksPriced || !looksLikeReference),
  };
  for (const role of COLUMN_ROLES)
    if (role in column.ranks && FITS[role]?.(column) === false) delete column.ranks[role];
  return { ...column, isNamed: COLUMN_ROLES.some((role) => role in column.ranks) };
}

/** The rows after the first `count` that bring a new label to a column of few, as the first purchase abroad does. */
function novelRows(rows: readonly TableRow[], count: number, width: number): TableRow[] {
  const opening = rows.slice(0, count);
  const columns = Array.from({ length: width }, (_, index) => ({
    index,
    labels: new Set(opening.map(({ cells }) => cells[index])),
  })).filter(({ labels }) => labels.size < SAMPLE.labels);
  const found: TableRow[] = [];
  for (const row of rows.slice(count)) {
    const novel = columns.filter(
      ({ index, labels }) => labels.size < SAMPLE.labels && !labels.has(row.cells[index]),
    );
    for (const { index, labels } of novel) labels.add(row.cells[index]);
    if (novel.length > 0 && hasDate(row.cells) && found.push(row) >= count / 10) break;
  }
  return found;
}

export function profileColumns(table: Table, period?: Period): Profile[] {
  const { headings, rows, usualWidth } = table;
  const width =
    headings?.length ?? Math.max(usualWidth, ...rows.slice(0, 100).map(({ cells }) => cells.length));
  // A row of totals, a title or a row with shifted cells would blur what the columns hold.
  const opening = rows.slice(0, Math.min(SAMPLE.rows, SAMPLE.cells / width));
  const dated = opening.filter(
    ({ cells }) =>
      (hasDate(cells) || (period && cells.some((cell) => YEARLESS.test(cell) && !readAmountCell(cell)))) &&
      (headings ?? cells.length <= usualWidth),
  );
  const sample =
    dated.length > opening.length / 10 ? [...dated, ...novelRows(rows, opening.length, width)] : opening;
  return Array.from({ length: width }, (_, index) =>
    profile(
      index,
      headings?.[index] ?? '',
      sample.map(({ cells }) => cells[index]?.slice(0, 200) ?? ''),
      period,
    ),
  );
}
