import { MAX_STATEMENT_BYTES, MAX_STATEMENT_ROWS } from '@cashflow/core/statements/choices';
import { offThread } from './offThread';
import { checkCellCount, checkRowCount, eachInTurns } from './pacing';
import {
  commonest,
  headerScore,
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

type Sheet = { name: string; rows: TableRow[] };

const openingOf = ({ rows }: Sheet): string[][] =>
  rows.slice(0, OPENING_ROWS).map(({ cells }) => tidyCells(cells));
const hasHeader = (sheet: Sheet): boolean => openingOf(sheet).some(headerScore);
const widthOf = (sheet: Sheet): number | undefined =>
  commonest(
    openingOf(sheet)
      .filter(looksLikeData)
      .map(({ length }) => length),
  );

/** The sheets that hold transactions. One that starts with them, under no header, goes on with the table before it. */
function datedSheets(all: Sheet[]): Sheet[] {
  const sheets: Sheet[] = [];
  for (const sheet of all.filter(widthOf)) {
    const last = sheets.at(-1);
    const startsWithData = looksLikeData(openingOf(sheet).find((cells) => cells.some(Boolean)) ?? []);
    if (last && startsWithData && hasHeader(last) && !hasHeader(sheet) && widthOf(last) === widthOf(sheet)) {
      const offset = last.rows.at(-1)?.number ?? 0;
      for (const { number, cells } of sheet.rows) last.rows.push({ number: number + offset, cells });
    } else sheets.push(sheet);
  }
  return sheets;
}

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
  const all = await offThread<Sheet[]>({ format: 'workbook', ...file, ...limits }, DAMAGED);
  const choice = options.choices?.sheet;
  const dated = datedSheets(all.slice(0, MAX_SHEETS));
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
  if ((sheet.rows.at(-1)?.number ?? 0) >= limits.maxRows) checkRowCount(Infinity);
  checkCellCount(sheet.rows.reduce((count, { cells }) => count + cells.length, 0));
  await eachInTurns(sheet.rows, (row) => (row.cells = tidyCells(row.cells)));
  return readSheet(tableOf(sheet.rows.filter(({ cells }) => cells.some(Boolean))));
}
