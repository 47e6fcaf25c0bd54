import { MAX_STATEMENT_BYTES, MAX_STATEMENT_ROWS } from '@cashflow/core/statements/choices';
import { offThread } from './offThread';
import { checkCellCount, checkRowCount, eachInTurns } from './pacing';
import {
  looksLikeData,
  MAX_COLUMNS,
  NO_TRANSACTIONS,
  OPENING_ROWS,
  tableOf,
  tidyCells,
  type Table,
  type TableRow,
} from './table';
import { quoted } from './text';
import { emptyStatement, unreadable, type ReadOptions, type Statement } from './types';

const DAMAGED =
  'This workbook is damaged or has a password. Open it, and save it again without one or as CSV.';
const MAX_SHEETS = 50;

/** Many banks' ".xls" files are really a web page, or the XML of Excel 2003. */
export const isTextWorkbook = (text: string): boolean =>
  /^\s*</.test(text.slice(0, 1024)) && /<table|office:spreadsheet/i.test(text.slice(0, 200_000));

/** Reads the sheet that holds transactions, and asks which when several do. */
export async function readWorkbook(
  file: { bytes: Buffer } | { text: string },
  options: ReadOptions,
  readSheet: (table: Table) => Promise<Statement>,
): Promise<Statement> {
  const limits = {
    maxRows: 2 * MAX_STATEMENT_ROWS,
    maxColumns: MAX_COLUMNS,
    maxLetters: MAX_STATEMENT_BYTES,
  };
  const all = await offThread<{ name: string; rows: TableRow[] }[]>(
    { format: 'workbook', ...file, ...limits },
    DAMAGED,
  );
  const choice = options.choices?.sheet;
  const dated = all
    .slice(0, MAX_SHEETS)
    .filter(({ rows }) => rows.slice(0, OPENING_ROWS).some(({ cells }) => looksLikeData(tidyCells(cells))));
  const [sheet, other] = choice
    ? all.filter(({ name }) => name === choice)
    : dated.length > 0
      ? dated
      : all.slice(0, 1);
  if (!sheet) throw unreadable(choice ? `This workbook has no sheet ${quoted(choice)}.` : NO_TRANSACTIONS);
  if (other) {
    const message =
      'Several sheets of this workbook hold dates and amounts. Which one do you want to import?';
    const sheets = dated.map(({ name }) => ({ value: name, label: name }));
    return {
      ...emptyStatement('Excel', options.choices),
      questions: [{ choice: 'sheet', message, options: sheets }],
    };
  }
  // The library stops at `maxRows` without a word.
  if (sheet.rows.at(-1)?.number === limits.maxRows) checkRowCount(Infinity);
  checkCellCount(sheet.rows.reduce((count, { cells }) => count + cells.length, 0));
  await eachInTurns(sheet.rows, (row) => (row.cells = tidyCells(row.cells)));
  return readSheet(tableOf(sheet.rows.filter(({ cells }) => cells.some(Boolean))));
}
