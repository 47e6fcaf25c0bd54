import type { ColumnRole, StatementChoices } from '@cashflow/core/statements/choices';
import { MAX_CATEGORY_NAME } from '@cashflow/core/model/kinds/category';
import { splitNames } from '../../export/csvText';
import { namedAccount } from './accounts';
import {
  hasValue,
  isBlank,
  magnitudeOf,
  readAmountCell,
  signedMinorOf,
  type AmountCell,
  type Direction,
} from './amountCells';
import type { Outcome } from './collector';
import type { Columns } from './columns';
import type { Evidence } from './conventions';
import { isForeign } from './currencySigns';
import { dateColumnReadings, dateRefusal, isDate, type DateReadings } from './dateCells';
import { eachInTurns } from './pacing';
import { bareText, detailsOf, textOf, type TextColumns } from './rowText';
import { cellAt, type Table } from './table';
import { oneLine, quoted, storableText } from './text';
import { PENDING_ROW, type Refusal } from './types';
import {
  directionOf,
  FAILED_STATUS,
  HOLD_TYPE,
  isBalanceText,
  mentionsBalance,
  NO_CATEGORY,
  PENDING_SECTION,
  PENDING_STATUS,
  TOTAL_TEXT,
  TRANSFER_TEXT,
} from './vocabulary';

/** All that is known about a table once its questions are answered. */
export interface TableFormat {
  table: Table;
  columns: Columns;
  texts: TextColumns;
  /** Any of them can say that a row is pending or failed. */
  statusColumns: number[];
  unbooked: Set<Evidence>;
  choices: StatementChoices;
  currency: string;
  signOf: (row: Evidence) => number;
  /** The usual sign in each of these columns. An amount with the other sign is a reversal. */
  isNegative: Record<'moneyOut' | 'moneyIn' | 'fee', boolean>;
  /** The amount is what arrived, so the fee adds to money out and is already off money in. */
  isAfterFees: boolean;
  /** A money app's rows are all transactions, whatever their text says. */
  fromApp: boolean;
}

export const SUMMARY_ROW: Refusal = { reason: 'It is a total or a balance', isRoutine: true };
const MONEY_ROLES = ['amount', 'moneyOut', 'moneyIn', 'fee'] as const;

/** Where a column marks only one side, as a card's "CR" does, its empty cells are the other side. */
function unmarkedSide({ rows }: Table, { direction, amount }: Columns): Direction | undefined {
  if (direction === undefined || rows.some(({ cells }) => /[-−(]/.test(cellAt(cells, amount))))
    return undefined;
  const marks = new Set(rows.map(({ cells }) => cellAt(cells, direction)).filter(Boolean));
  const [side, ...more] = new Set([...marks].map(directionOf));
  return side && more.length === 0 ? (side === 'in' ? 'out' : 'in') : undefined;
}

/** A row with words but no date or amount goes on with the text of the row above it. */
export async function readEvidence(
  table: Table,
  columns: Columns,
  texts: TextColumns,
  timeZone: string,
): Promise<Evidence[]> {
  // Ten years have only 3,653 days.
  const known = new Map<string, DateReadings>();
  const unmarked = unmarkedSide(table, columns);
  const rows: Evidence[] = [];
  let lastNumber = 0;
  await eachInTurns(table.rows, ({ number, cells, section }) => {
    const cell = (role: ColumnRole): string => cellAt(cells, columns[role]);
    const money = (role: ColumnRole): AmountCell | null => (cell(role) ? readAmountCell(cell(role)) : null);
    const [dateText, text, above] = [cell('date'), textOf(cells, texts), rows.at(-1)];
    const isNext = number === lastNumber + 1;
    lastNumber = number;
    if (
      !dateText &&
      isNext &&
      above?.isDated &&
      above.sequels.length < 20 &&
      !cell('balance') &&
      !MONEY_ROLES.some(cell)
    ) {
      above.sequels.push(cells);
      return;
    }
    const dates = known.get(dateText) ?? dateColumnReadings(dateText, timeZone);
    known.set(dateText, dates);
    rows.push({
      row: number,
      cells,
      section,
      sequels: [],
      dateText,
      dates,
      isDated: isDate(dates),
      amount: money('amount'),
      moneyOut: money('moneyOut'),
      moneyIn: money('moneyIn'),
      fee: money('fee'),
      balance: money('balance'),
      direction: cell('direction') ? directionOf(cell('direction')) : unmarked,
      text,
    });
  });
  return rows;
}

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

function amountOf(row: Evidence, format: TableFormat): { amountMinor: number; rounded: boolean } | Refusal {
  const { columns, choices, currency, isNegative } = format;
  for (const role of MONEY_ROLES) {
    const cell = cellAt(row.cells, columns[role]);
    if (!row[role] && !isBlank(cell)) return { reason: `${quoted(cell)} is not an amount` };
  }
  if (!row.amount && !row.moneyOut && !row.moneyIn) return { reason: 'It has no amount' };
  const sign = hasValue(row.amount) ? format.signOf(row) : 1;
  if (!sign) return { reason: 'Nothing says whether it is money in or money out' };

  const total = { amountMinor: 0, rounded: false };
  for (const role of MONEY_ROLES) {
    const cell = row[role];
    if (!cell || (role === 'fee' && format.isAfterFees && sign > 0)) continue;
    const size = magnitudeOf(cell, currency, choices.decimalMark);
    if ('reason' in size) return size;
    const isIn =
      role === 'amount' ? sign > 0 : ((cell.sign === '-') === isNegative[role]) === (role === 'moneyIn');
    // "Dr" or "Cr" beside a figure outranks its column.
    total.amountMinor += (cell.direction && role !== 'fee' ? cell.direction === 'in' : isIn)
      ? size.minor
      : -size.minor;
    total.rounded ||= size.rounded;
  }
  return total;
}

/** Why a row is no transaction at all, or not yet one. */
function refusalOf(evidence: Evidence, format: TableFormat): Refusal | undefined {
  const { row, cells, section, dateText, isDated, text } = evidence;
  const { table, statusColumns } = format;
  if (isShifted(cells, format)) return { reason: 'It has more cells than the file has columns' };
  // A column of yes and no is named for its state: "Pending".
  const states = statusColumns.map((index) =>
    oneLine(cellAt(/^(true|yes|y|1)$/i.test(cellAt(cells, index)) ? (table.headings ?? []) : cells, index)),
  );
  if (!isDated) states.push(dateText);
  if (states.some((state) => PENDING_STATUS.test(state)) || (section && PENDING_SECTION.test(section)))
    return PENDING_ROW;
  const failure = states.find((state) => FAILED_STATUS.test(state));
  if (failure) return { reason: `Its status is ${quoted(failure)}` };
  if (states.some((state) => HOLD_TYPE.test(state)))
    return { reason: 'It is only a hold; the payment has its own row', isRoutine: true };
  if (!isDated && [dateText, text, cellAt(cells, 0)].some((cell) => TOTAL_TEXT.test(cell)))
    return SUMMARY_ROW;
  if (format.fromApp) return undefined;
  if (cells[0] === section && !/\d/.test(cells.join(''))) return { reason: 'It is a title', isRoutine: true };
  if (swallowsCells(cells, table))
    return { reason: 'A stray quotation mark runs its cells or rows together' };
  // Among dated rows, "Total" is the petrol station.
  const isTotal = row === table.rows.at(-1)?.number && TOTAL_TEXT.test(text);
  if (isTotal || ((isBalanceText(text) || states.some(isBalanceText)) && mentionsBalance(cells.join(' '))))
    return SUMMARY_ROW;
  return format.unbooked.has(evidence)
    ? { reason: 'It has no booking date yet; import it once it has posted' }
    : undefined;
}

/** Some banks write `EATING_OUT`, and some a path that is too long for a name. */
function categoryNameOf(cell: string): string {
  if (NO_CATEGORY.test(cell)) return '';
  if (cell.length > MAX_CATEGORY_NAME) return cell.replace(/^[^-:>]+[-:>]\s*(?=\p{Lu})/u, '');
  return /^[A-Z_]{5,}$/.test(cell) ? cell[0] + cell.slice(1).toLowerCase().replaceAll('_', ' ') : cell;
}

export function readTableRow(row: Evidence, format: TableFormat): Outcome {
  const { cells, sequels, dates, dateText } = row;
  const { columns, texts, choices, currency } = format;
  const cell = (role: ColumnRole): string => oneLine(cellAt(cells, columns[role]));
  const refusal = refusalOf(row, format);
  if (refusal) return refusal;
  const date = dates.certain ?? (choices.dateOrder && dates[choices.dateOrder]);
  if (!date) return dateRefusal(dateText);
  const signs = [cell('currency'), ...MONEY_ROLES.map((role) => row[role]?.currencySign ?? '')];
  const foreignSign = signs.find((sign) => isForeign(sign, currency));
  if (foreignSign) return { foreignSign };
  const amount = amountOf(row, format);
  if ('reason' in amount) return amount;

  const payer = bareText(cellAt(cells, texts.payer));
  const namesHolder = texts.holder ? row.text === texts.holder && payer !== texts.holder : false;
  const lead = ((namesHolder || (amount.amountMinor > 0 && payer !== texts.holder)) && payer) || row.text;
  const text = sequels.reduce(
    (all, more) => `${all} ${bareText(cellAt(more, columns.description))}`.trim(),
    lead,
  );
  const note = storableText(cellAt(cells, columns.note));
  const others = [
    row.text,
    cell('description'),
    ...texts.details.map((index) => cellAt(cells, index)),
    ...cells.slice(format.table.headings?.length ?? Infinity),
    ...sequels.flat(),
  ];
  // Money Manager puts the other account of a transfer where the category would be.
  const isMoved = /^transfer.(in|out)$/i.test(cell('direction'));
  return {
    row: row.row,
    date,
    amountMinor: amount.amountMinor,
    rounded: amount.rounded,
    balanceMinor: signedMinorOf(row.balance, currency, choices.decimalMark),
    text,
    details: detailsOf(others, text),
    typeCode: oneLine(cellAt(cells, texts.type)) || undefined,
    mcc: /^\d{4}\b/.exec(cellAt(cells, texts.mcc))?.[0],
    note: note === text ? '' : note,
    categoryName: isMoved ? '' : categoryNameOf(cell('category')),
    tagNames: cell('tags') ? splitNames(cell('tags')) : [],
    account: namedAccount(bareText(cellAt(cells, columns.account))),
    externalId: null,
    transferHint: TRANSFER_TEXT.test(cell('category')),
    isTransfer: isMoved || undefined,
  };
}
