import type { StatementChoices } from '@cashflow/core/statements/choices';
import { MAX_CATEGORY_NAME } from '@cashflow/core/model/kinds/category';
import { splitNames } from '../../export/csvText';
import { instalmentInWords, instalmentOf } from '../../imports/instalments';
import { namedAccount } from './accounts';
import { hasValue, isBlank, magnitudeOf, readAmountCell, signedMinorOf } from './amountCells';
import type { Outcome } from './collector';
import type { Columns } from './columns';
import { isForeign } from './currencySigns';
import { dateRefusal } from './dateCells';
import { MONEY_ROLES, type Evidence } from './evidence';
import type { Profile } from './profiles';
import { signReader } from './signs';
import { bareText, detailsOf, type TextColumns } from './rowText';
import { cellAt, columnReader, type Table } from './table';
import { oneLine, quoted, storableText } from './text';
import type { Refusal, StatementRow } from './types';
import { NO_CATEGORY, TRANSFER_TEXT } from './vocabulary';

/** All that is known about a table once its questions are answered. */
export interface TableFormat {
  table: Table;
  profiles: Profile[];
  columns: Columns;
  texts: TextColumns;
  choices: StatementChoices;
  currency: string;
}

export type ReadRow = StatementRow & { source: Evidence };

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
    if (isForeign(row.unit, currency)) return { foreignSign: row.unit };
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
    if (!row.amount && !row.moneyOut && !row.moneyIn && !hasValue(row.fee))
      return { reason: 'It has no amount' };
    return sign ? total : { reason: 'Nothing says whether it is money in or money out' };
  };
}

/** Some banks write `EATING_OUT`, and some a path that is too long for a name. */
function categoryNameOf(cell: string): string {
  if (NO_CATEGORY.test(cell)) return '';
  if (cell.length > MAX_CATEGORY_NAME) return cell.replace(/^[^-:>]+[-:>]\s*(?=\p{Lu})/u, '');
  return /^[A-Z_]{5,}$/.test(cell) ? cell[0] + cell.slice(1).toLowerCase().replaceAll('_', ' ') : cell;
}

export function rowReader(
  format: TableFormat,
  rows: readonly Evidence[],
): (row: Evidence) => ReadRow | Exclude<Outcome, StatementRow> {
  const { table, columns, texts, choices, currency } = format;
  const amountOf = amountReader(format, rows);
  const accountOf = columnReader(columns.account, (cell) => namedAccount(bareText(cell)));
  const hasParts = rows.some(
    ({ isDated, titles }) => isDated && titles.account?.key !== rows[0]?.titles.account?.key,
  );
  const categoryOf = columnReader(columns.category, (cell) => ({
    name: categoryNameOf(cell),
    isTransfer: TRANSFER_TEXT.test(cell),
  }));
  // Money Manager puts the other account of a transfer where the category would be.
  const isMoved = columnReader(columns.direction, (cell) => /^transfer.(in|out)$/i.test(cell));
  const otherFigures = format.profiles.filter(
    ({ index, looksPriced }) => looksPriced && index !== columns.balance,
  );
  const detailColumns = [columns.description, ...texts.details];
  return (row) => {
    const { cells, sequels, dates } = row;
    const date = dates.certain ?? (choices.dateOrder && dates[choices.dateOrder]);
    if (!date) return dateRefusal(row.dateText);
    const amount = amountOf(row);
    if (!('amountMinor' in amount)) return amount;
    if (
      amount.amountMinor === 0 &&
      otherFigures.some(({ index }) => hasValue(readAmountCell(cellAt(cells, index))))
    )
      return { reason: 'The amount is zero, but another column has a figure' };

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
    // A note can be edited, so the bank's remark and an instalment's number are kept with its other words too.
    if (instalmentOf({ text: note }) !== undefined) others.unshift(note);
    else if (texts.remark !== undefined) others.push(note);
    const isin = cellAt(cells, texts.isin);
    if (isin) others.unshift(`ISIN ${isin}`);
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
      account: accountOf(cells) ?? ((hasParts && row.titles.account) || null),
      externalId: null,
      transferHint: category.isTransfer,
      isTransfer,
      source: row,
    };
  };
}
