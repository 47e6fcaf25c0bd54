import type { Evidence } from './conventions';
import type { Profile } from './profiles';
import { cellAt, type Table } from './table';
import { MONEY_ROLES, type TableFormat } from './tableRows';
import { oneLine } from './text';
import { PENDING_ROW, type Refusal } from './types';
import { refusalOfState, unbookedRefuser } from './unbooked';
import * as words from './vocabulary';

export const SUMMARY_ROW: Refusal = { reason: 'It is a total or a balance', isRoutine: true };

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

/** A stray quotation mark swallows the cells, or the rows, up to the next one. */
function swallowsCells(cells: readonly string[], { delimiter, usualWidth }: Table): boolean {
  const holdsRow = (cell: string): boolean =>
    cell.includes('\n') &&
    cell.split(delimiter).length >= usualWidth &&
    /[\n,;\t|]\d{1,4}[-/.]\d\d?[-/.]\d{2,4}[,;\t|]/.test(cell);
  const isShort = cells.length < usualWidth;
  return !!delimiter && cells.some((cell) => holdsRow(cell) || (isShort && cell.includes(`"${delimiter}`)));
}

/** By its heading, or because one of its few labels is a word for pending. */
const tellsStatus = ({ ranks, distinct }: Profile): boolean =>
  'type' in ranks ||
  'status' in ranks ||
  (distinct.length < 8 && distinct.some((label) => words.PENDING_STATUS.exec(label)?.[0] === label));

/** Tells why a row is no transaction at all, or not yet one. A money app's rows all are, whatever their words. */
export function rowRefuser(
  format: TableFormat,
  dated: readonly Evidence[],
  unused: readonly Profile[],
  fromApp: boolean,
): (row: Evidence) => Refusal | undefined {
  const { table, profiles, columns } = format;
  const statusColumns = (fromApp ? [] : profiles).filter(
    (column) =>
      column.index === columns.status || (column.index !== columns.description && tellsStatus(column)),
  );
  const refusalAsUnbooked = unbookedRefuser(format, dated, unused);

  // With no header to count the cells by, unquoted decimal commas show as whole amounts beside a column of two digits.
  const [amounts, next] = profiles.slice(columns.amount ?? profiles.length);
  const areSplit =
    table.delimiter === ',' &&
    !table.headings &&
    amounts?.cells.every((cell) => /^-?\d+$/.test(cell)) &&
    next?.cells.every((cell) => /^\d\d$/.test(cell)) &&
    next.distinct.length > 1;

  return (evidence) => {
    const { row, cells, section, dateText, isDated, text } = evidence;
    if (areSplit || isShifted(cells, format))
      return { reason: 'It has more cells than the file has columns' };
    // A column of yes and no is named for its state: "Pending".
    const states = statusColumns.map(({ index, heading }) =>
      /^(true|yes|y|1)$/i.test(cellAt(cells, index)) ? heading : oneLine(cellAt(cells, index)),
    );
    if (!isDated) states.push(dateText);
    const refusal =
      section && words.PENDING_SECTION.test(section) ? PENDING_ROW : states.map(refusalOfState).find(Boolean);
    if (refusal) return refusal;
    if (!isDated && [dateText, text, cellAt(cells, 0)].some((cell) => words.TOTAL_TEXT.test(cell)))
      return SUMMARY_ROW;
    if (cells[0] === section && !/\d[.,]\d\d\b/.test(cells.join(' ')) && !isDated)
      return { reason: 'It is a title or a remark', isRoutine: true };
    if (fromApp) return undefined;
    if (cells.some((cell) => words.PENDING_TEXT.test(cell)) || words.PENDING_TEXT.test(text))
      return PENDING_ROW;
    if (swallowsCells(cells, table))
      return { reason: 'A stray quotation mark runs its cells or rows together' };
    // Among dated rows, "Total" is the petrol station.
    const isTotal = row === table.rows.at(-1)?.number && words.TOTAL_TEXT.test(text);
    const isBalance = words.isBalanceText(text) || states.some(words.isBalanceText);
    if (isTotal || words.SUMMARY_TEXT.test(text) || (isBalance && words.mentionsBalance(cells.join(' '))))
      return SUMMARY_ROW;
    return isDated ? refusalAsUnbooked(evidence) : undefined;
  };
}
