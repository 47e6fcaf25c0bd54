import type { StatementChoices } from '@cashflow/core/statements/choices';
import { MAX_CATEGORY_NAME } from '@cashflow/core/model/kinds/category';
import { splitNames } from '../../export/csvText';
import { instalmentInWords, instalmentOf } from '../../imports/instalments';
import { namedAccount } from './accounts';
import { hasValue, isBlank, magnitudeOf, readAmountCell, signedMinorOf, type Direction } from './amountCells';
import type { Outcome } from './collector';
import type { Columns } from './columns';
import type { Evidence } from './conventions';
import { isForeign } from './currencySigns';
import {
  dateColumnReadings,
  dateReadings,
  dateRefusal,
  isDate,
  periodOf,
  type DateReadings,
} from './dateCells';
import { eachInTurns } from './pacing';
import { isWording, type Profile } from './profiles';
import { signReader } from './signs';
import { bareText, detailsOf, textOf, type TextColumns } from './rowText';
import { cellAt, OPENING_ROWS, titleDatesOf, type Table } from './table';
import { oneLine, quoted, storableText } from './text';
import type { Refusal } from './types';
import { directionOf, NO_CATEGORY, TRANSFER_TEXT } from './vocabulary';

/** All that is known about a table once its questions are answered. */
export interface TableFormat {
  table: Table;
  profiles: Profile[];
  columns: Columns;
  texts: TextColumns;
  choices: StatementChoices;
  currency: string;
}

export const MONEY_ROLES = ['amount', 'moneyOut', 'moneyIn', 'fee'] as const;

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
  const period = periodOf(titleDatesOf(table));
  const unmarked = unmarkedSide(table, columns);
  const figures = [columns.balance, ...MONEY_ROLES.map((role) => columns[role])];
  const rows: Evidence[] = [];
  const hasWrittenDates = table.rows
    .slice(0, OPENING_ROWS)
    .some(({ cells }) => isDate(dateReadings(cellAt(cells, columns.date))));
  let lastNumber = 0;
  await eachInTurns(table.rows, ({ number, cells, section }) => {
    const [dateText, above, isNext] = [cellAt(cells, columns.date), rows.at(-1), number === lastNumber + 1];
    lastNumber = number;
    const goesOn = !dateText && isNext && above?.isDated && above.sequels.length < 20;
    if (goesOn && !figures.some((index) => cellAt(cells, index))) return void above.sequels.push(cells);
    if (!known.has(dateText)) known.set(dateText, dateColumnReadings(dateText, timeZone, period));
    const text = textOf(cells, texts);
    // Among written dates, a number in a row with no words is a summary's figure and not a spreadsheet's day.
    const isFigure = hasWrittenDates && /^\d{5}([.,]\d+)?$/.test(dateText) && !isWording(text);
    const dates = (!isFigure && known.get(dateText)) || {};
    const label = cellAt(cells, columns.direction);
    rows.push({
      row: number,
      cells,
      section,
      sequels: [],
      dateText,
      dates,
      isDated: isDate(dates),
      amount: readAmountCell(cellAt(cells, columns.amount)),
      moneyOut: readAmountCell(cellAt(cells, columns.moneyOut)),
      moneyIn: readAmountCell(cellAt(cells, columns.moneyIn)),
      fee: readAmountCell(cellAt(cells, columns.fee)),
      balance: readAmountCell(cellAt(cells, columns.balance)),
      direction: label ? directionOf(label) : unmarked,
      text,
    });
  });
  return rows;
}

type Amount = { amountMinor: number; rounded: boolean };

/** Adds up a row's columns of money. */
function amountReader(
  { profiles, columns, choices, currency }: TableFormat,
  rows: readonly Evidence[],
): (row: Evidence) => Amount | Refusal | { foreignSign: string } {
  const signOf = signReader(rows, choices.spending);
  // Such an amount is what arrived, so the fee adds to money out and is already off money in.
  const isAfterFees = /after fees/i.test(profiles[columns.amount ?? -1]?.heading ?? '');
  // An amount without its column's usual sign is a reversal.
  const used = MONEY_ROLES.filter((role) => role in columns).map((role) => {
    const amounts = rows.filter((row) => row.isDated && hasValue(row[role]));
    const share = amounts.filter((row) => row[role]?.sign === '-').length / amounts.length;
    return { role, isUsuallyNegative: role === 'fee' ? share >= 0.5 : share > 0.5 };
  });
  return (row) => {
    const unit = cellAt(row.cells, columns.currency);
    if (isForeign(unit, currency)) return { foreignSign: unit };
    const sign = hasValue(row.amount) ? signOf(row) : 1;
    const total = { amountMinor: 0, rounded: false };
    for (const { role, isUsuallyNegative } of used) {
      const [cell, text] = [row[role], cellAt(row.cells, columns[role])];
      if (!cell && !isBlank(text)) return { reason: `${quoted(text)} is not an amount` };
      if (!cell || (role === 'fee' && isAfterFees && sign > 0)) continue;
      if (isForeign(cell.currencySign, currency)) return { foreignSign: cell.currencySign };
      const size = magnitudeOf(cell, currency, choices.decimalMark);
      if ('reason' in size) return size;
      const byColumn =
        role === 'amount' ? sign > 0 : ((cell.sign === '-') === isUsuallyNegative) === (role === 'moneyIn');
      // "Dr" or "Cr" beside a figure outranks its column.
      const isIn = cell.direction && role !== 'fee' ? cell.direction === 'in' : byColumn;
      total.amountMinor += isIn ? size.minor : -size.minor;
      total.rounded ||= size.rounded;
    }
    if (!row.amount && !row.moneyOut && !row.moneyIn) return { reason: 'It has no amount' };
    return sign ? total : { reason: 'Nothing says whether it is money in or money out' };
  };
}

/** Some banks write `EATING_OUT`, and some a path that is too long for a name. */
function categoryNameOf(cell: string): string {
  if (NO_CATEGORY.test(cell)) return '';
  if (cell.length > MAX_CATEGORY_NAME) return cell.replace(/^[^-:>]+[-:>]\s*(?=\p{Lu})/u, '');
  return /^[A-Z_]{5,}$/.test(cell) ? cell[0] + cell.slice(1).toLowerCase().replaceAll('_', ' ') : cell;
}

/** Remembers what a cell reads as, since a file repeats its few accounts and categories in every row. */
function columnReader<T>(index: number | undefined, read: (cell: string) => T): (cells: string[]) => T {
  const known = new Map<string, T>();
  return (cells) => {
    const cell = cellAt(cells, index);
    if (!known.has(cell)) known.set(cell, read(oneLine(cell)));
    return known.get(cell) as T;
  };
}

export function rowReader(format: TableFormat, rows: readonly Evidence[]): (row: Evidence) => Outcome {
  const { table, columns, texts, choices, currency } = format;
  const amountOf = amountReader(format, rows);
  const accountOf = columnReader(columns.account, (cell) => namedAccount(bareText(cell)));
  const categoryOf = columnReader(columns.category, (cell) => ({
    name: categoryNameOf(cell),
    isTransfer: TRANSFER_TEXT.test(cell),
  }));
  // Money Manager puts the other account of a transfer where the category would be.
  const isMoved = columnReader(columns.direction, (cell) => /^transfer.(in|out)$/i.test(cell));
  const detailColumns = [columns.description, ...texts.details];
  return (row) => {
    const { cells, sequels, dates } = row;
    const date = dates.certain ?? (choices.dateOrder && dates[choices.dateOrder]);
    if (!date) return dateRefusal(row.dateText);
    const amount = amountOf(row);
    if (!('amountMinor' in amount)) return amount;

    const payer = bareText(cellAt(cells, texts.payer));
    const isFromPayer =
      payer && payer !== texts.holder && (amount.amountMinor > 0 || row.text === texts.holder);
    let text = isFromPayer ? payer : row.text;
    for (const more of sequels) text = `${text} ${bareText(cellAt(more, columns.description))}`.trim();
    const others = detailColumns.map((index) => cellAt(cells, index));
    if (isFromPayer) others.unshift(row.text);
    if (texts.instalment !== undefined) others.unshift(instalmentInWords(cellAt(cells, texts.instalment)));
    others.push(...cells.slice(table.headings?.length ?? Infinity));
    for (const more of sequels) others.push(...more);
    const [note, tags] = [storableText(cellAt(cells, columns.note)), cellAt(cells, columns.tags)];
    // A note can be edited, so an instalment's number in it is kept with the bank's words too.
    if (instalmentOf({ text: note }) !== undefined) others.unshift(note);
    const [category, isTransfer] = [categoryOf(cells), isMoved(cells) || undefined];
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
      categoryName: isTransfer ? '' : category.name,
      tagNames: tags ? splitNames(oneLine(tags)) : [],
      account: accountOf(cells),
      externalId: null,
      transferHint: category.isTransfer,
      isTransfer,
    };
  };
}
