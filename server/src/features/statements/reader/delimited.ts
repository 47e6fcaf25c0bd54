import { pipeline } from 'node:stream/promises';
import { MAX_STATEMENT_ROWS } from '@cashflow/core/statements/choices';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { checkCellCount, checkLineCount, checkRowCount, nextTurn, spansOf } from './pacing';
import {
  commonest,
  headerScore,
  looksLikeData,
  OPENING_ROWS,
  tableOf,
  tidyCells,
  type Table,
  type TableRow,
} from './table';
import { unreadable } from './types';

const DELIMITERS = ['\t', ';', '|', ','];
const MAX_ROW_BYTES = 64 * 1024;
/** A row of an unusual width costs the parser many times a usual one, so a piece must be small. */
const BYTES_PER_TURN = 8 * 1024;

const parserOptions = (delimiter: string): Options => ({
  delimiter,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_quotes: true,
  relax_column_count: true,
  skip_empty_lines: true,
  ltrim: true,
});

/** The delimiter under which the opening rows look most like a statement; a comma often is a decimal mark. */
function findDelimiter(utf8: Buffer): { delimiter: string; width: number } {
  const opening = utf8.subarray(0, 32 * 1024);
  const tries = DELIMITERS.map((delimiter) => {
    const options = { ...parserOptions(delimiter), to: OPENING_ROWS, skip_records_with_error: true };
    const split = parseAtOnce(opening, options)
      .map(tidyCells)
      .filter((cells) => cells.length > 1);
    const data = split.filter(looksLikeData);
    const score = split.length / 100 + data.length + Math.max(0, ...split.map(headerScore)) * 10;
    return { delimiter, score, width: commonest(data.map(({ length }) => length)) ?? 2 };
  });
  return tries.reduce((best, next) => (next.score > best.score ? next : best));
}

const rowTooLong = (number: number): Error =>
  unreadable(`Row ${number} is too long, or opens a quotation mark that is never closed.`);

/** Without quotation marks a line is a row, and cutting it costs the same however uneven the rows are. */
async function splitRows(text: string, delimiter: string): Promise<TableRow[]> {
  const rows: TableRow[] = [];
  let [number, recordCount, cellCount, pauseAt] = [0, 0, 0, BYTES_PER_TURN];
  for (const { 1: line = '', index } of text.matchAll(/(?!$)([^\r\n]*)(?:\r\n?|\n|$)/g)) {
    checkLineCount(++number);
    if (line.length > MAX_ROW_BYTES) throw rowTooLong(number);
    if (index > pauseAt) {
      pauseAt = index + BYTES_PER_TURN;
      await nextTurn();
    }
    if (line === '') continue;
    const record = line.split(delimiter);
    const cells = tidyCells(record);
    if (cells.some(Boolean)) rows.push({ number, cells });
    checkRowCount(Math.max(rows.length - OPENING_ROWS, ++recordCount - MAX_STATEMENT_ROWS));
    checkCellCount((cellCount += record.length));
  }
  return rows;
}

async function parseRows(utf8: Buffer, delimiter: string, width: number): Promise<TableRow[]> {
  const rows: TableRow[] = [];
  let [cellCount, lastRow, lastRowStart] = [0, 0, 0];
  const parser = parse({
    ...parserOptions(delimiter),
    on_record(record: string[], { records, empty_lines }) {
      const cells = tidyCells(record);
      cellCount += record.length;
      if (cells.some(Boolean)) rows.push({ number: records + empty_lines - 1, cells });
      return null;
    },
  });
  const rowNumber = (): number => parser.info.records + parser.info.empty_lines;
  const tooLong = (): Error => rowTooLong(rowNumber());

  async function* piecesWithinLimits(): AsyncGenerator<Buffer | string> {
    // The parser takes the first row's width as the usual one, and a title would make every other row unusual.
    yield `${delimiter.repeat(width - 1)}\n`;
    for await (const [start, end] of spansOf(utf8, BYTES_PER_TURN)) {
      if (rowNumber() > lastRow) [lastRow, lastRowStart] = [rowNumber(), start];
      if (start - lastRowStart > MAX_ROW_BYTES) throw tooLong();
      checkRowCount(Math.max(rows.length - OPENING_ROWS, parser.info.records - MAX_STATEMENT_ROWS));
      checkLineCount(lastRow);
      checkCellCount(cellCount);
      yield utf8.subarray(start, end);
    }
  }
  try {
    await pipeline(piecesWithinLimits, parser.resume());
  } catch (error) {
    throw error instanceof CsvError ? tooLong() : error;
  }
  return rows;
}

export async function readDelimited(text: string): Promise<Table> {
  const utf8 = Buffer.from(text);
  const { delimiter, width } = findDelimiter(utf8);
  const rows = text.includes('"') ? parseRows(utf8, delimiter, width) : splitRows(text, delimiter);
  return tableOf(await rows, delimiter);
}
