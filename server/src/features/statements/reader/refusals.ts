import { foldText } from '@cashflow/core/text/fold';
import { MONEY_ROLES, type Evidence } from './evidence';
import type { Profile } from './profiles';
import { cellAt, columnReader, type Table } from './table';
import type { TableFormat } from './tableRows';
import { quoted } from './text';
import { HOLD_ROW, PENDING_ROW, SUMMARY_ROW, type Refusal } from './types';
import * as words from './vocabulary';

// The rows that are certainly no transactions, or not yet. Those that may be none are in oddRows.ts.

/** An unquoted delimiter shifts every later cell, which could turn 1,234.50 into 1. */
function isShifted(cells: readonly string[], { table, columns, texts }: TableFormat): boolean {
  const width = table.headings?.length ?? table.usualWidth;
  // Some banks end every row with a delimiter.
  const isPadded = cells.length === table.usualWidth && !cells.slice(width).some(Boolean);
  if (cells.length <= width || isPadded || !table.delimiter) return false;
  if (table.headings && !texts.runsOn && !texts.followsMoney && cells.slice(width).some(Boolean)) return true;
  const splitsFigure = (index?: number): boolean =>
    index !== undefined &&
    /^\d{1,3}(\.\d+)?$/.test(cellAt(cells, index + 1)) &&
    /^[^.]*\d$/.test(cellAt(cells, index));
  return table.delimiter === ',' && MONEY_ROLES.some((role) => splitsFigure(columns[role]));
}

/** With no header to count the cells by, unquoted decimal commas show as whole amounts beside a column of two digits. */
function areAllSplit({ table, profiles, columns }: TableFormat): boolean {
  const [amounts, next] = profiles.slice(columns.amount ?? profiles.length);
  if (table.delimiter !== ',' || table.headings || !amounts || !next || next.distinct.length < 2)
    return false;
  return (
    amounts.cells.every((cell) => /^-?\d+$/.test(cell)) && next.cells.every((cell) => /^\d\d$/.test(cell))
  );
}

/** A stray quotation mark swallows the cells, or the rows, up to the next one. */
function swallowsCells(cells: readonly string[], { delimiter, usualWidth }: Table): boolean {
  const holdsRow = (cell: string): boolean =>
    cell.includes('\n') &&
    cell.split(delimiter).length >= usualWidth &&
    /[\n,;\t|]\d{1,4}[-/.]\d\d?[-/.]\d{2,4}[,;\t|]/.test(cell);
  const isShort = cells.length < usualWidth;
  return !!delimiter && cells.some((cell) => holdsRow(cell) || (isShort && cell.includes(`"${delimiter}`)));
}

/** In the status column itself, a word is enough: "Payment failed". */
function refusalOfState(state: string, isStatus = false): Refusal | undefined {
  if (words.PENDING_STATUS.test(state)) return PENDING_ROW;
  if (words.FAILED_STATUS.test(state) || (isStatus && words.UNBOOKED_WORD.test(foldText(state))))
    return { reason: `Its status is ${quoted(state)}` };
  if (words.isBalanceText(state)) return SUMMARY_ROW;
  return words.HOLD_TYPE.test(state) ? HOLD_ROW : undefined;
}

/** By its heading, or because one of its few labels is a word for pending. */
const tellsStatus = ({ ranks, distinct }: Profile): boolean =>
  'type' in ranks ||
  ('status' in ranks && 'direction' in ranks) ||
  (distinct.length < 8 && distinct.some((label) => words.PENDING_STATUS.exec(label)?.[0] === label));

/** For each column that can tell, what a cell of it says against its row. */
function cellChecks({ profiles, columns }: TableFormat): ((cells: string[]) => Refusal | undefined)[] {
  return profiles.flatMap((column) => {
    const { index, heading, dates, filled } = column;
    if (index === columns.description || index === columns.date) return [];
    if (dates > filled / 2 && words.BOOKING_HEADING.test(foldText(heading)))
      return (cells) =>
        /[1-9]/.test(cellAt(cells, index))
          ? undefined
          : { reason: 'It has no booking date yet; import it once it has posted' };
    if (index !== columns.status && !tellsStatus(column)) return [];
    // A column of yes and no is named for its state: "Pending".
    return columnReader(index, (cell) =>
      /^(true|yes|y|1)$/i.test(cell)
        ? refusalOfState(heading)
        : refusalOfState(cell, index === columns.status),
    );
  });
}

/** Tells why a row is left out. A money app's rows all count, whatever their words. */
export function rowRefuser(format: TableFormat, fromApp: boolean): (row: Evidence) => Refusal | undefined {
  const checks = fromApp ? [] : cellChecks(format);
  const areSplit = areAllSplit(format);
  return ({ row, cells, titles, isTitle, dateText, isDated, text }) => {
    if (isTitle && !refusalOfState(dateText)) return { reason: 'It is a title or a remark', isRoutine: true };
    if (areSplit || isShifted(cells, format))
      return { reason: 'It has more cells than the file has columns' };
    if (!isDated && [dateText, text, cellAt(cells, 0)].some((cell) => words.TOTAL_TEXT.test(cell)))
      return SUMMARY_ROW;
    if (fromApp) return undefined;
    if (titles.section && words.PENDING_SECTION.test(titles.section)) return PENDING_ROW;
    if (cells.some((cell) => words.PENDING_TEXT.test(cell)) || words.PENDING_TEXT.test(text))
      return PENDING_ROW;
    if (swallowsCells(cells, format.table))
      return { reason: 'A stray quotation mark runs its cells or rows together' };
    // Among dated rows, "Total" is the petrol station.
    const isTotal = row === format.table.rows.at(-1)?.number && words.TOTAL_TEXT.test(text);
    const isBalance = words.isBalanceText(text) && words.mentionsBalance(cells.join(' '));
    if (isTotal || isBalance || words.SUMMARY_TEXT.test(text)) return SUMMARY_ROW;
    const refusal = isDated ? undefined : refusalOfState(dateText);
    return checks.reduce((found, check) => found ?? check(cells), refusal);
  };
}
