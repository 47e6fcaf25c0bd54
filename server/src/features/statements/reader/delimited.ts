import { Readable } from 'node:stream';
import { MAX_STATEMENT_ROWS } from '@cashflow/core/statements/choices';
import Papa from 'papaparse';
import { checkCellCount, checkLineCount, checkRowCount, nextTurn } from './pacing';
import {
  headerScore,
  looksLikeData,
  OPENING_ROWS,
  tableOf,
  tidyCells,
  type Table,
  type TableRow,
} from './table';
import { unreadable } from './types';

const DELIMITERS = ['\t', ';', '~|~', '|', ','];
const MAX_ROW_LENGTH = 64 * 1024;

/** Mends the quoting that banks get wrong, after which the parser would run cells together. */
function withPlainQuotes(text: string, delimiter: string): string {
  if (!text.includes('"')) return text;
  const [start, end, bare] = [`(^|[${delimiter}])`, `(?=[${delimiter}]|$)`, `[^"\n${delimiter}]`];
  // These are `, "Shop"`, `"Joe's" Pizza` and `"The "Crown" Inn"`.
  const spaceBefore = new RegExp(`${start} {1,200}"(?!${end}|"(?!${end}))`, 'gm');
  const quotedWord = new RegExp(`${start}(?="${bare}{1,200}"${bare}{1,200}(?<!\\s)${end})`, 'gm');
  const notDoubled = new RegExp(
    `${start}"(${bare}[^"\n]{0,500}"(?!"|\\s{0,200}${end}).{1,500}?)"${end}`,
    'gm',
  );
  return text
    .replace(spaceBefore, '$1"')
    .replace(quotedWord, '$1 ')
    .replace(notDoubled, (_, before, cell) => `${before}"${cell.replace(/\\?"/g, '""')}"`);
}

/** A spreadsheet that does not know the delimiter takes each line for one cell, and saves it in quotation marks. */
function unwrapped(text: string): string {
  const lines = text.slice(0, 4096).split('\n').slice(0, -1).filter(Boolean);
  const wrapped = lines.filter((line) => /^"([^"]|"")*[,;]([^"]|"")*"[,;]*$/.test(line));
  if (wrapped.length <= lines.length / 2) return text;
  return text.replace(/^"(.{1,5000})"[,;]{0,200}$/gm, (_, line: string) => line.replaceAll('""', '"'));
}

/** The delimiter under which the opening rows look most like a statement; a comma often is a decimal mark. */
function findDelimiter(opening: string): string {
  const scores = DELIMITERS.map((delimiter) => {
    const rows = Papa.parse<string[]>(withPlainQuotes(opening, delimiter), {
      delimiter,
      newline: '\n',
      preview: 2 * OPENING_ROWS,
    })
      .data.filter((cells) => cells.length > 1)
      .slice(0, OPENING_ROWS)
      .map(tidyCells);
    return rows.length / 100 + rows.filter(looksLikeData).length + Math.max(0, ...rows.map(headerScore)) * 10;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

export async function readDelimited(file: string): Promise<Table> {
  const text = unwrapped(`${file}\n`.replace(/\r\n?/g, '\n'));
  const delimiter = findDelimiter(text.slice(0, 32 * 1024));
  const rows: TableRow[] = [];
  let [number, recordCount, cellCount, rowStart] = [0, 0, 0, 0];
  const tooLong = (): Error =>
    unreadable(`Row ${number + 1} is too long, or opens a quotation mark that is never closed.`);

  async function* pieces(): AsyncGenerator<string> {
    for (let start = 0, given = 0; start < text.length; await nextTurn()) {
      const end = text.lastIndexOf('\n', start + MAX_ROW_LENGTH) + 1;
      if (end <= start || given - rowStart > MAX_ROW_LENGTH) throw tooLong();
      const piece = withPlainQuotes(text.slice(start, end), delimiter);
      [start, given] = [end, given + piece.length];
      yield piece;
    }
  }
  function keep({ data, errors, meta }: Papa.ParseResult<string[]>): void {
    if (errors.some(({ code }) => code === 'MissingQuotes')) throw tooLong();
    for (const record of data) {
      number++;
      if (record.length === 1 && record[0] === '') continue;
      [recordCount, cellCount] = [recordCount + 1, cellCount + record.length];
      const cells = tidyCells(record);
      if (cells.some(Boolean)) rows.push({ number, cells });
    }
    rowStart = meta.cursor;
    checkRowCount(Math.max(rows.length - OPENING_ROWS, recordCount - MAX_STATEMENT_ROWS));
    checkLineCount(number);
    checkCellCount(cellCount);
  }
  const source = Readable.from(pieces(), { highWaterMark: 1 });
  await new Promise((complete, error) =>
    Papa.parse<string[]>(source, { delimiter, newline: '\n', chunk: keep, complete, error }),
  ).finally(() => source.destroy());
  return tableOf(rows, delimiter);
}
