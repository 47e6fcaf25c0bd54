import type { ColumnRole, StatementChoices } from '@cashflow/core/statements/choices';
import { MAX_CATEGORY_NAME } from '@cashflow/core/model/kinds/category';
import { splitNames } from '../../export/csvText';
import { namedAccount } from './accounts';
import { hasValue, isBlank, magnitudeOf, readAmountCell, type AmountCell } from './amountCells';
import type { Outcome } from './collector';
import type { Columns } from './columns';
import type { Evidence } from './conventions';
import { isForeign } from './currencySigns';
import { dateColumnReadings, dateRefusal, type DateReadings } from './dateCells';
import { exportedState, type OwnColumns } from './ownExport';
import { bareText, textOf, type TextColumns } from './rowText';
import type { Table, TableRow } from './table';
import { oneLine, quoted, storableText } from './text';
import type { Refusal } from './types';
import {
  BALANCE_TEXT,
  directionOf,
  FAILED_STATUS,
  HOLD_TYPE,
  NO_CATEGORY,
  PENDING_STATUS,
  TOTAL_TEXT,
  TRANSFER_TEXT,
} from './vocabulary';

export interface CsvRow extends Evidence {
  cells: string[];
}

/** All that is known about a file once its questions are answered. */
export interface CsvFormat {
  table: Table;
  columns: Columns;
  texts: TextColumns;
  /** Any of them can say that a row is pending or failed. */
  statusColumns: number[];
  choices: StatementChoices;
  currency: string;
  followsLabels: boolean;
  /** The usual sign in each of these columns. An amount with the other sign is a reversal. */
  outIsNegative: boolean;
  inIsNegative: boolean;
  feeIsNegative: boolean;
  /** The amount is what arrived, so the fee adds to money out and is already off money in. */
  isAfterFees: boolean;
  own: OwnColumns | null;
}

const MONEY_ROLES = ['amount', 'moneyOut', 'moneyIn', 'fee'] as const;
const cellAt = (cells: readonly string[], index?: number): string =>
  index === undefined ? '' : (cells[index] ?? '');

export function evidenceReader(
  columns: Columns,
  texts: TextColumns,
  timeZone: string,
): (row: TableRow) => CsvRow {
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
      text: textOf(cells, texts),
    };
  };
}

/** An unquoted delimiter shifts every later cell, which could turn 1,234.50 into 1. */
function isShifted(cells: readonly string[], { table, columns, texts }: CsvFormat): boolean {
  const width = table.headings?.length ?? table.usualWidth;
  if (cells.length <= width) return false;
  if (table.headings && !texts.runsOn && cells.slice(width).some(Boolean)) return true;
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

const SIGN_OF = { in: 1, out: -1 };
const written = (cell: AmountCell | null): number => (cell?.sign === '-' ? -1 : 1);

function signOfAmount(
  { amount, direction }: CsvRow,
  { choices, followsLabels }: CsvFormat,
): number | undefined {
  if (amount?.direction) return SIGN_OF[amount.direction];
  if (direction && followsLabels) return SIGN_OF[direction] * written(amount);
  if (!choices.spending) return undefined;
  return choices.spending === 'negative' ? written(amount) : -written(amount);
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

  const terms = [
    [row.amount, sign],
    [row.moneyOut, written(row.moneyOut) * (format.outIsNegative ? 1 : -1)],
    [row.moneyIn, written(row.moneyIn) * (format.inIsNegative ? -1 : 1)],
    [format.isAfterFees && sign > 0 ? null : row.fee, written(row.fee) * (format.feeIsNegative ? 1 : -1)],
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

/** Why a row is no transaction at all, or not yet one. */
function refusalOf({ row, cells, dateText, text }: CsvRow, format: CsvFormat): string | undefined {
  const { table, statusColumns, own } = format;
  if (isShifted(cells, format)) return 'It has more cells than the file has columns';
  const states = [dateText, ...statusColumns.map((index) => oneLine(cellAt(cells, index)))];
  if (states.some((state) => PENDING_STATUS.test(state)))
    return 'It is pending; import it once it has posted';
  const failure = states.find((state) => FAILED_STATUS.test(state));
  if (failure) return `Its status is ${quoted(failure)}`;
  if (states.some((state) => HOLD_TYPE.test(state))) return 'It is only a hold; the payment has its own row';
  if (own) return undefined;
  if (swallowsRows(cells, format)) return 'A stray quotation mark joins it to the rows below';
  // Among dated rows, "Total" is the petrol station.
  const isTotal =
    TOTAL_TEXT.test(dateText) || (TOTAL_TEXT.test(text) && (!dateText || row === table.rows.at(-1)?.number));
  if (isTotal || BALANCE_TEXT.test(dateText) || BALANCE_TEXT.test(text)) return 'It is a total or a balance';
  return undefined;
}

/** Some banks write `EATING_OUT`, and some a path that is too long for a name. */
function categoryNameOf(cell: string): string {
  if (NO_CATEGORY.test(cell)) return '';
  if (cell.length > MAX_CATEGORY_NAME) return cell.replace(/^[^-:>]+[-:>]\s*(?=\p{Lu})/u, '');
  return /^[A-Z_]{5,}$/.test(cell) ? cell[0] + cell.slice(1).toLowerCase().replaceAll('_', ' ') : cell;
}

export function readCsvRow(row: CsvRow, format: CsvFormat): Outcome {
  const { cells, dates, dateText } = row;
  const { columns, texts, choices, currency, own } = format;
  const cell = (role: ColumnRole): string => oneLine(cellAt(cells, columns[role]));
  const reason = refusalOf(row, format);
  if (reason) return { reason };
  const date = dates.certain ?? (choices.dateOrder && dates[choices.dateOrder]);
  if (!date) return dateRefusal(dateText);
  const signs = [cell('currency'), ...MONEY_ROLES.map((role) => row[role]?.currencySign ?? '')];
  const foreignSign = signs.find((sign) => isForeign(sign, currency));
  if (foreignSign) return { foreignSign };
  const amount = amountOf(row, format);
  if ('reason' in amount) return amount;

  const category = cell('category');
  const text = (amount.amountMinor > 0 && bareText(cellAt(cells, texts.payer))) || row.text;
  const note = storableText(cellAt(cells, columns.note));
  return {
    row: row.row,
    date,
    amountMinor: amount.amountMinor,
    rounded: amount.rounded,
    text,
    note: note === text ? '' : note,
    categoryName: own ? category : categoryNameOf(category),
    tagNames: cell('tags') ? splitNames(cell('tags')) : [],
    account: namedAccount(bareText(cellAt(cells, columns.account))),
    externalId: null,
    transferHint: !own && TRANSFER_TEXT.test(category),
    exported: own ? exportedState(cells, own) : undefined,
  };
}
