import type { ColumnRole, StatementChoices } from '@cashflow/core/statements/choices';
import { foldText } from '@cashflow/core/text/fold';
import { splitNames } from '../../export/csvText';
import { hasValue, isBlank, magnitudeOf, readAmountCell, type AmountCell } from './amountCells';
import type { Outcome } from './collector';
import type { Columns } from './columns';
import type { Evidence } from './conventions';
import { isForeign } from './currencySigns';
import { dateColumnReadings, type DateReadings } from './dateCells';
import { exportedState, type OwnColumns } from './ownExport';
import type { Table, TableRow } from './table';
import { oneLine, quoted, storableText } from './text';
import type { FileAccount, Refusal } from './types';
import {
  directionOf,
  FAILED_STATUS,
  NO_CATEGORY,
  PENDING_STATUS,
  SUMMARY_TEXT,
  TRANSFER_TEXT,
} from './vocabulary';

export interface CsvRow extends Evidence {
  cells: string[];
}

/** All that is known about a file once its questions are answered. */
export interface CsvFormat {
  table: Table;
  columns: Columns;
  choices: StatementChoices;
  currency: string;
  usesMinus: boolean;
  /** The usual sign in each of two columns. An amount with the other sign is a reversal. */
  outIsNegative: boolean;
  inIsNegative: boolean;
  own: OwnColumns | null;
}

const MONEY_ROLES = ['amount', 'moneyOut', 'moneyIn', 'fee'] as const;
const cellAt = (cells: readonly string[], index?: number): string =>
  index === undefined ? '' : (cells[index] ?? '');

export function evidenceReader(columns: Columns, timeZone: string): (row: TableRow) => CsvRow {
  // Ten years have only 3,653 days.
  const known = new Map<string, DateReadings>();
  return ({ number, cells }) => {
    const cell = (role: ColumnRole): string => cellAt(cells, columns[role]);
    const money = (role: ColumnRole): AmountCell | null => (cell(role) ? readAmountCell(cell(role)) : null);
    const dateText = cell('date');
    const dates = known.get(dateText) ?? dateColumnReadings(dateText, timeZone);
    known.set(dateText, dates);
    return {
      row: number,
      cells,
      dateText,
      dates,
      amount: money('amount'),
      moneyOut: money('moneyOut'),
      moneyIn: money('moneyIn'),
      fee: money('fee'),
      direction: directionOf(cell('direction')),
      text: oneLine(cell('description')),
    };
  };
}

/** An unquoted delimiter shifts every later cell, which could turn 1,234.50 into 1. */
function isShifted(cells: readonly string[], { table, columns }: CsvFormat): boolean {
  const width = table.headings?.length ?? table.usualWidth;
  if (cells.length <= width) return false;
  if (table.headings && cells.slice(width).some(Boolean)) return true;
  const splitsFigure = (index?: number): boolean =>
    index !== undefined &&
    /^\d{1,3}(\.\d+)?$/.test(cellAt(cells, index + 1)) &&
    /^[^.]*\d$/.test(cellAt(cells, index));
  return table.delimiter === ',' && MONEY_ROLES.some((role) => splitsFigure(columns[role]));
}

/** A stray quotation mark swallows the rows up to the next one. */
function swallowsRows(cells: readonly string[], { table }: CsvFormat): boolean {
  return cells.some(
    (cell) =>
      cell.includes('\n') &&
      cell.split(table.delimiter).length >= table.usualWidth &&
      /[\n,;\t|]\d{1,4}[-/.]\d\d?[-/.]\d{2,4}[,;\t|]/.test(cell),
  );
}

function signOfAmount({ amount, direction }: CsvRow, { choices, usesMinus }: CsvFormat): number | undefined {
  const labelled = amount?.direction ?? (usesMinus ? undefined : direction);
  if (labelled) return labelled === 'in' ? 1 : -1;
  if (!choices.spending) return undefined;
  return (amount?.sign === '-') === (choices.spending === 'negative') ? -1 : 1;
}

function amountOf(row: CsvRow, format: CsvFormat): { amountMinor: number; rounded: boolean } | Refusal {
  const { columns, choices, currency } = format;
  for (const role of MONEY_ROLES) {
    const cell = cellAt(row.cells, columns[role]);
    if (!row[role] && !isBlank(cell)) return { reason: `${quoted(cell)} is not an amount` };
  }
  if (!row.amount && !row.moneyOut && !row.moneyIn) return { reason: 'It has no amount' };
  const sign = hasValue(row.amount) ? signOfAmount(row, format) : 1;
  if (!sign) return { reason: 'Nothing says whether it is money in or money out' };

  const written = (cell: AmountCell | null): number => (cell?.sign === '-' ? -1 : 1);
  const terms = [
    [row.amount, sign],
    [row.moneyOut, written(row.moneyOut) * (format.outIsNegative ? 1 : -1)],
    [row.moneyIn, written(row.moneyIn) * (format.inIsNegative ? -1 : 1)],
    [row.fee, -1],
  ] as const;
  const total = { amountMinor: 0, rounded: false };
  for (const [cell, factor] of terms) {
    if (!cell) continue;
    const size = magnitudeOf(cell, currency, choices.decimalMark);
    if ('reason' in size) return size;
    total.amountMinor += factor * size.minor;
    total.rounded ||= size.rounded;
  }
  return total;
}

export function namedAccount(name: string): FileAccount | null {
  return name ? { key: foldText(name), name, kind: 'depository' } : null;
}

export function readCsvRow(row: CsvRow, format: CsvFormat): Outcome {
  const { cells, dates, dateText, text } = row;
  const { columns, choices, currency, own } = format;
  const cell = (role: ColumnRole): string => oneLine(cellAt(cells, columns[role]));
  if (isShifted(cells, format)) return { reason: 'It has more cells than the file has columns' };
  if (!own && swallowsRows(cells, format))
    return { reason: 'A stray quotation mark joins it to the rows below' };
  if (!own && (SUMMARY_TEXT.test(dateText) || SUMMARY_TEXT.test(text)))
    return { reason: 'It is a total or a balance' };
  const date = dates.certain ?? (choices.dateOrder && dates[choices.dateOrder]);
  if (!date)
    return { reason: dateText ? `${quoted(dateText)} is not a date from 1970 to 2099` : 'It has no date' };
  if (PENDING_STATUS.test(cell('status'))) return { reason: 'It is pending; import it once it has posted' };
  if (FAILED_STATUS.test(cell('status'))) return { reason: `Its status is ${quoted(cell('status'))}` };
  const signs = [cell('currency'), ...MONEY_ROLES.map((role) => row[role]?.currencySign ?? '')];
  const foreignSign = signs.find((sign) => isForeign(sign, currency));
  if (foreignSign) return { foreignSign };
  const amount = amountOf(row, format);
  if ('reason' in amount) return amount;

  const category = cell('category');
  return {
    row: row.row,
    date,
    amountMinor: amount.amountMinor,
    rounded: amount.rounded,
    text,
    note: storableText(cellAt(cells, columns.note)),
    categoryName: !own && NO_CATEGORY.test(category) ? '' : category,
    tagNames: cell('tags') ? splitNames(cell('tags')) : [],
    account: namedAccount(cell('account')),
    externalId: null,
    transferHint: !own && TRANSFER_TEXT.test(category),
    exported: own ? exportedState(cells, own) : undefined,
  };
}
