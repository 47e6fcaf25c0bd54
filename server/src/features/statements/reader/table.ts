import { COLUMN_ROLES } from '@cashflow/core/statements/choices';
import { unescapeFormula } from '../../export/csvText';
import { readAmountCell } from './amountCells';
import { dateReadings, isDate } from './dateCells';
import { checkRowCount } from './pacing';
import { oneLine } from './text';
import { unreadable } from './types';
import { mentionsBalance, ranksOf } from './vocabulary';

export interface TableRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

/** The rows of a CSV file, a workbook's sheet or a QIF file. */
export interface Table {
  /** Empty when the cells were not cut from lines of text. */
  delimiter: string;
  /** Null when the file has no header. */
  headings: string[] | null;
  /** Title rows. */
  above: TableRow[];
  rows: TableRow[];
  /** The number of cells in most rows. */
  usualWidth: number;
}

export const OPENING_ROWS = 60;
export const MAX_COLUMNS = 200;

/** Composes accents, and writes Arabic and Persian digits as ours. */
const inOneSpelling = (text: string): string =>
  text
    .normalize('NFC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/٬/g, ',');

/** Also unwraps `="0042"`, which keeps a spreadsheet from reformatting a cell. */
function tidy(cell: string): string {
  const text = /[٠-۹\p{Mn}]/u.test(cell) ? inOneSpelling(cell.trim()) : cell.trim();
  return text[0] === '=' && /^=".*"$/s.test(text) ? text.slice(2, -1).trim() : unescapeFormula(text);
}

export const tidyCells = (cells: string[]): string[] =>
  (cells.length > MAX_COLUMNS ? cells.slice(0, MAX_COLUMNS) : cells).map(tidy);
export const cellAt = (cells: readonly string[], index?: number): string =>
  index === undefined ? '' : (cells[index] ?? '');

/** Remembers what a cell reads as, since a file repeats its few accounts and categories in every row. */
export function columnReader<T>(
  index: number | undefined,
  read: (cell: string) => T,
): (cells: string[]) => T {
  const known = new Map<string, T>();
  return (cells) => {
    const cell = cellAt(cells, index);
    if (!known.has(cell)) known.set(cell, read(oneLine(cell)));
    return known.get(cell) as T;
  };
}

const filled = (cells: string[]): number => cells.filter(Boolean).length;
export const hasDate = (cells: string[]): boolean => cells.some((cell) => isDate(dateReadings(cell)));
const hasAmount = (cells: string[]): boolean => cells.some((cell) => readAmountCell(cell) !== null);
export const looksLikeData = (cells: string[]): boolean => hasDate(cells) && hasAmount(cells);
const isRecord = (cells: string[]): boolean => filled(cells) >= 2 && cells.some((cell) => /\d/.test(cell));

/** The number of known headings in a row. One alone is as likely a word of a description. */
export function headerScore(cells: string[]): number {
  if (hasDate(cells) || cells.some((cell) => /^-?\d+[.,]\d+$/.test(cell))) return 0;
  // "Date: 28/11/2020" is a title, and merged cells repeat theirs.
  const known = [...new Set(cells)]
    .filter((cell) => !/:.*\d/.test(cell))
    .map(ranksOf)
    .filter((ranks) => COLUMN_ROLES.some((role) => role in ranks));
  return known.length >= 2 ? known.length : 0;
}

/** Of several that are equally common, the first. */
export function commonest<T>(values: readonly T[]): T | undefined {
  const counts = new Map<T, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort(([, a], [, b]) => b - a)[0]?.[0];
}

/** The row that names the most known columns, else the widest row of plain text directly above data. */
function findHeader(opening: TableRow[]): number {
  const scores = opening.map(({ cells }) => headerScore(cells));
  const best = scores.indexOf(Math.max(...scores));
  // A card's summary can have a wider header, with more known words, than its transactions have.
  const width =
    commonest(opening.flatMap(({ cells }) => (looksLikeData(cells) ? cells.length : []))) ?? Infinity;
  const narrower = opening.findIndex(
    ({ cells }, at) =>
      at > best &&
      cells.length === width &&
      !/\d/.test(cells.join()) &&
      cells.some((cell) => 'date' in ranksOf(cell)),
  );
  if (scores[best]) return narrower >= 0 && filled(opening[best]?.cells ?? []) > width ? narrower : best;
  const dataWidths = opening.map(({ cells }) => (looksLikeData(cells) ? filled(cells) : 0));
  const firstData = dataWidths.findIndex((width) => width > Math.max(...dataWidths) / 2);
  const candidate = opening[firstData - 1]?.cells ?? [];
  const isText = !hasDate(candidate) && !hasAmount(candidate);
  return isText && filled(candidate) >= Math.max(2, (dataWidths[firstData] ?? 0) - 1) ? firstData - 1 : -1;
}

export const NO_TRANSACTIONS = 'No transactions were found in this file.';

/** It names a date and money, as the header of a further table in the same file does. */
function isFullHeader(cells: string[]): boolean {
  if (cells.some((cell) => /\d\d/.test(cell)) || headerScore(cells) < 3) return false;
  const ranks = Object.assign({}, ...cells.map(ranksOf));
  return 'date' in ranks && ('amount' in ranks || 'moneyOut' in ranks);
}

/** Rows among the titles that look like transactions, as those of a first table with no known header do. */
export function strayRows({ above }: Table): TableRow[] {
  const stray = above
    .slice(0, OPENING_ROWS)
    .filter(({ cells }) => filled(cells) > 2 && looksLikeData(cells) && !mentionsBalance(cells.join(' ')));
  return stray.length > 1 ? stray : [];
}

/** The dates that the title rows mention. */
export const titleDatesOf = ({ above }: Table): string[] =>
  above
    .slice(0, OPENING_ROWS)
    .flatMap(
      ({ cells }) =>
        cells
          .join('|')
          .match(/\b\d{1,4}[-/.]\d\d?[-/.]\d{2,4}\b|\b(\d\d? \p{L}{3,9}|\p{L}{3,9} \d\d?,) \d{4}\b/gu) ?? [],
    );

export function tableOf(all: TableRow[], delimiter = ''): Table {
  const opening = all.slice(0, OPENING_ROWS);
  const header = findHeader(opening);
  // "Debit" and "Credit" can stand in a second row, under one "Amount".
  const below = all[header + 1]?.cells ?? [];
  const lower = header >= 0 && headerScore(below) > 0 && !isRecord(below) ? below : [];
  const headings =
    all[header]?.cells.map((cell, at) =>
      oneLine(headerScore([cellAt(lower, at), 'Date']) ? cellAt(lower, at) : cell),
    ) ?? null;
  const firstHeader = opening.findIndex((row, index) => index === header || isFullHeader(row.cells));
  // Below a header can come a row of units, and a file with no header can still have a title.
  const start = all.findIndex(({ cells }, index) => index > firstHeader && isRecord(cells));
  if (start < 0) throw unreadable(NO_TRANSACTIONS);
  const [above, rows]: [TableRow[], TableRow[]] = [[], []];
  // Where each heading stands in a table that orders its columns in another way.
  let places: number[] | undefined;
  all.forEach((row, index) => {
    const { cells } = row;
    if (headings && cells.every((cell, at) => cell === all[header]?.cells[at])) places = undefined;
    else if (headings && isFullHeader(cells)) places = headings.map((own) => cells.map(oneLine).indexOf(own));
    else {
      if (places && index >= start) row.cells = places.map((at) => cellAt(cells, at));
      (index < start ? above : rows).push(row);
    }
  });
  checkRowCount(rows.length);
  const usualWidth =
    commonest(
      rows
        .slice(0, 1000)
        .map(({ cells }) => cells.length)
        .sort((a, b) => a - b),
    ) ?? 0;
  return { delimiter, headings, above, rows, usualWidth };
}

/** The same for every file with these columns. */
export function shapeOf({ headings, usualWidth, rows }: Table): string {
  if (headings) return headings.join('|').toLowerCase();
  return `${usualWidth} columns, dated in ${rows[0]?.cells.findIndex((cell) => hasDate([cell]))}`;
}
