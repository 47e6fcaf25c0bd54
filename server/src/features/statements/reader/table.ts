import { pipeline } from 'node:stream/promises';
import { COLUMN_ROLES } from '@cashflow/core/statements/choices';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { unescapeFormula } from '../../export/csvText';
import { readAmountCell } from './amountCells';
import { dateReadings, isDate } from './dateCells';
import { checkRowCount, spansOf } from './pacing';
import { oneLine } from './text';
import { unreadable } from './types';
import { headingRank } from './vocabulary';

export interface TableRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

export interface Table {
  delimiter: string;
  /** Null when the file has no header. */
  headings: string[] | null;
  /** Title rows. */
  above: TableRow[];
  rows: TableRow[];
  /** The number of cells in most rows. */
  usualWidth: number;
}

const DELIMITERS = ['\t', ';', '|', ','];
const OPENING_ROWS = 60;
const MAX_COLUMNS = 200;

const parserOptions = (delimiter: string): Options => ({
  delimiter,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_quotes: true,
  relax_column_count: true,
  ltrim: true,
  max_record_size: 64 * 1024,
});

/** Also unwraps `="0042"`, which banks write to keep a spreadsheet from reformatting a cell. */
function tidy(cell: string): string {
  const text = cell.trim();
  return text.startsWith('="') && text.endsWith('"') ? text.slice(2, -1) : unescapeFormula(text);
}

const filled = (cells: string[]): number => cells.filter(Boolean).length;
export const hasDate = (cells: string[]): boolean => cells.some((cell) => isDate(dateReadings(cell)));
const hasAmount = (cells: string[]): boolean => cells.some((cell) => readAmountCell(cell) !== null);
const looksLikeData = (cells: string[]): boolean => hasDate(cells) && hasAmount(cells);

/** The number of known headings in a row. One alone is as likely a word of a description. */
function headerScore(cells: string[]): number {
  if (hasDate(cells) || cells.some((cell) => /^-?\d+[.,]\d+$/.test(cell))) return 0;
  const known = cells.filter((cell) => COLUMN_ROLES.some((role) => headingRank(cell, role) !== undefined));
  return known.length >= 2 ? known.length : 0;
}

/** The delimiter under which the opening rows look most like a statement; a comma often is a decimal mark. */
function findDelimiter(utf8: Buffer): string {
  const opening = utf8.subarray(0, 32 * 1024);
  const scores = DELIMITERS.map((delimiter) => {
    const options = { ...parserOptions(delimiter), to: OPENING_ROWS, skip_records_with_error: true };
    const records = parseAtOnce(opening, options).map((cells) => cells.slice(0, MAX_COLUMNS).map(tidy));
    const split = records.filter((cells) => cells.length > 1);
    return (
      split.length / 100 + split.filter(looksLikeData).length + Math.max(0, ...split.map(headerScore)) * 10
    );
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

async function parseRows(utf8: Buffer, delimiter: string): Promise<TableRow[]> {
  const rows: TableRow[] = [];
  let number = 0;
  const parser = parse(parserOptions(delimiter));
  parser.on('data', (record: string[]) => {
    number++;
    const cells = record.slice(0, MAX_COLUMNS).map(tidy);
    if (cells.some(Boolean)) rows.push({ number, cells });
  });
  async function* piecesWithinLimit(): AsyncGenerator<Buffer> {
    for await (const [start, end] of spansOf(utf8)) {
      checkRowCount(Math.max(rows.length - OPENING_ROWS, number / 10));
      yield utf8.subarray(start, end);
    }
  }
  try {
    await pipeline(piecesWithinLimit, parser);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw unreadable(`Row ${number + 1} is too long, or opens a quotation mark that is never closed.`);
  }
  return rows;
}

function commonest(values: number[]): number {
  const counts = new Map<number, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort(([a, countA], [b, countB]) => countB - countA || a - b)[0]?.[0] ?? 0;
}

/** The row that names the most known columns, else a row of plain text directly above the data. */
function findHeader(opening: TableRow[]): number {
  const scores = opening.map(({ cells }) => headerScore(cells));
  const best = Math.max(...scores);
  if (best > 0) return scores.indexOf(best);
  const firstData = opening.findIndex(({ cells }) => looksLikeData(cells));
  const [candidate = [], data = []] = [opening[firstData - 1]?.cells, opening[firstData]?.cells];
  const isText = !hasDate(candidate) && !hasAmount(candidate);
  return isText && filled(candidate) >= Math.max(2, filled(data) - 1) ? firstData - 1 : -1;
}

export async function readTable(utf8: Buffer): Promise<Table> {
  const delimiter = findDelimiter(utf8);
  const all = await parseRows(utf8, delimiter);
  const header = findHeader(all.slice(0, OPENING_ROWS));
  const headings = all[header]?.cells.map(oneLine) ?? null;
  // Below a header can come a row of units, and a file with no header can still have a title.
  const start = all.findIndex(({ cells }, index) => index > header && isRecord(cells));
  if (start < 0)
    throw unreadable('No transactions were found in this file. Choose a CSV, OFX or QFX statement.');
  const repeatsHeader = ({ cells }: TableRow): boolean => cells.every((cell, at) => cell === headings?.[at]);
  const rows = all.slice(start).filter((row) => !repeatsHeader(row));
  checkRowCount(rows.length);
  return {
    delimiter,
    headings,
    above: all.slice(0, start).filter((_, index) => index !== header),
    rows,
    usualWidth: commonest(rows.map(({ cells }) => cells.length)),
  };
}

function isRecord(cells: string[]): boolean {
  return filled(cells) >= 2 && cells.some((cell) => /\d/.test(cell));
}

/** The same for every file with these columns. */
export function shapeOf({ headings, usualWidth, rows }: Table): string {
  if (headings) return headings.join('|').toLowerCase();
  return `${usualWidth} columns, dated in ${rows[0]?.cells.findIndex((cell) => hasDate([cell]))}`;
}
