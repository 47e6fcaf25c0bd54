import { daysBetween, type CalendarDate } from '@cashflow/core/calendar/dates';
import { toDecimalText } from '@cashflow/core/money/amounts';
import { decimalsOf } from '@cashflow/core/money/currencies';
import type { CellObject, WorkSheet } from '@e965/xlsx';

export type Cell =
  string | number | null | { date: CalendarDate } | { amountMinor: number; currency: string };

export interface Sheet {
  name: string;
  rows: Cell[][];
  /** In letters. */
  widths: number[];
  /** Its first row names the columns, which can then be sorted and filtered. */
  isTable?: boolean;
}

export const WORKBOOK_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Spreadsheets count days from here. */
const DAY_ZERO = '1899-12-30';

/** Each cell states its type, so text such as "=1+1" or "007" is never run or reinterpreted. */
function typed(cell: Cell): CellObject | null {
  if (cell === null || cell === '') return null;
  if (typeof cell === 'string') return { t: 's', v: cell, z: '@' };
  if (typeof cell === 'number') return { t: 'n', v: cell };
  if ('date' in cell) return { t: 'n', v: daysBetween(DAY_ZERO, cell.date), z: 'yyyy-mm-dd' };
  const { amountMinor, currency } = cell;
  return {
    t: 'n',
    v: Number(toDecimalText(amountMinor, currency)),
    z: `#,##${(0).toFixed(decimalsOf(currency))}`,
  };
}

export async function workbookBytes(sheets: readonly Sheet[]): Promise<Uint8Array<ArrayBuffer>> {
  // It is large and seldom needed, so it is kept out of the app's start.
  const { utils, write } = await import('@e965/xlsx');
  const book = utils.book_new();
  for (const { name, rows, widths, isTable } of sheets) {
    const sheet: WorkSheet = utils.aoa_to_sheet(
      rows.map((row) => row.map(typed)),
      { dense: true },
    );
    sheet['!cols'] = widths.map((wch) => ({ wch }));
    if (isTable) sheet['!autofilter'] = { ref: sheet['!ref'] as string };
    utils.book_append_sheet(book, sheet, name);
  }
  return new Uint8Array(
    write(book, { type: 'array', bookType: 'xlsx', bookSST: true, compression: true }) as ArrayBuffer,
  );
}
