import { COLUMN_ROLES, NO_COLUMN, type StatementChoices } from '@cashflow/core/statements/choices';
import { hasValue } from './amountCells';
import { Collector } from './collector';
import { findLayout, type Columns } from './columns';
import { findDateOrder, findDecimalMark, findSpendingSign, followsLabels } from './conventions';
import { evidenceReader, readCsvRow, type CsvFormat, type CsvRow } from './csvRows';
import { currenciesOf, isForeign, wrongCurrency } from './currencySigns';
import { isDate } from './dateCells';
import { findSourceLedger, OWN_CHOICES, ownColumnsOf } from './ownExport';
import { eachInTurns } from './pacing';
import { textColumnsOf } from './rowText';
import { readTable, shapeOf, type Table } from './table';
import { emptyStatement, type Finding, type ReadOptions, type Statement, type StatementRow } from './types';
import { headingRank, isType } from './vocabulary';

/** Refuses a file whose amount heading, such as "Amount (USD)", or title rows name another currency. */
function checkStatedCurrency({ headings, above }: Table, columns: Columns, currency: string): void {
  if (columns.currency !== undefined) return;
  const moneyColumn = columns.amount ?? columns.moneyOut ?? columns.moneyIn ?? -1;
  const inHeading = headings?.[moneyColumn]?.match(/\b[A-Z]{3}\b|\p{Sc}/gu) ?? [];
  const inTitle = above.flatMap(({ cells }) => {
    const [label = '', value = ''] = cells
      .filter(Boolean)
      .flatMap((cell) => cell.split(/:\s*/).filter(Boolean));
    return headingRank(label, 'currency') === undefined ? [] : value;
  });
  const stated = [...inHeading, ...inTitle].find((sign) => currenciesOf(sign).length > 0);
  if (stated && isForeign(stated, currency)) throw wrongCurrency(stated, currency);
}

function negativeShare(rows: readonly CsvRow[], side: 'moneyOut' | 'moneyIn' | 'fee'): number {
  const amounts = rows.map((row) => row[side]).filter(hasValue);
  return amounts.filter(({ sign }) => sign === '-').length / (amounts.length || 1);
}

function statusColumnsOf(headings: readonly string[], { status }: Columns): number[] {
  if (status === undefined) return [];
  const tellsStatus = (heading: string): boolean =>
    isType(heading) || headingRank(heading, 'status') !== undefined;
  return [status, ...headings.flatMap((heading, index) => (tellsStatus(heading) ? index : []))];
}

/** Budgeting apps name the other account as the payee of a transfer. */
function markOwnAccounts(rows: readonly StatementRow[]): void {
  const names = new Set(rows.map(({ account }) => account?.name));
  for (const row of rows) row.transferHint ||= names.has(row.text);
}

const columnChoices = (columns: Columns): StatementChoices =>
  Object.fromEntries(
    COLUMN_ROLES.map((role) => [role, columns[role] === undefined ? NO_COLUMN : String(columns[role] + 1)]),
  );

/** Columns are chosen as a set, so a remembered one never clashes with a new choice. */
function withRemembered(given: StatementChoices, remembered: StatementChoices): StatementChoices {
  const { dateOrder, decimalMark, spending } = remembered;
  const kept = COLUMN_ROLES.some((role) => given[role]) ? { dateOrder, decimalMark, spending } : remembered;
  return { ...kept, ...given };
}

export async function readCsv(utf8: Buffer, options: ReadOptions): Promise<Statement> {
  const { currency, timeZone } = options;
  const table = await readTable(utf8);
  const own = ownColumnsOf(table);
  const shape = shapeOf(table);
  const remembered = (await options.recall?.(shape, null)) ?? {};
  const given = { ...(own && OWN_CHOICES), ...options.choices };
  const { accountName, fromLedger, ...forNextTime } = withRemembered(given, remembered);
  const { columns, all, questions } = findLayout(table, forNextTime);
  const choices = { ...given, ...columnChoices(columns) };
  const memory = own ? null : { shape, choices: forNextTime };
  const unread: Statement = { ...emptyStatement('CSV', choices), memory, columns: all, questions };
  function settle<K extends keyof StatementChoices>(
    key: K,
    { value, question }: Finding<StatementChoices[K]>,
  ): void {
    if (question) questions.push(question);
    else if (value) choices[key] = value;
  }

  if (own) settle('fromLedger', findSourceLedger(table.rows, own, fromLedger));
  if (questions.length > 0) return unread;
  checkStatedCurrency(table, columns, currency);

  const rows: CsvRow[] = [];
  const headings = own ? [] : (table.headings ?? []);
  const texts = textColumnsOf(headings, columns);
  const readEvidence = evidenceReader(columns, texts, timeZone);
  await eachInTurns(table.rows, (row) => {
    if (!own || row.cells[own.ledgerId] === choices.fromLedger) rows.push(readEvidence(row));
  });
  const dated = rows.filter(({ dates }) => isDate(dates));
  if (!given.dateOrder) settle('dateOrder', findDateOrder(dated, remembered.dateOrder));
  if (!given.decimalMark) settle('decimalMark', findDecimalMark(dated, currency, remembered.decimalMark));
  if (!given.spending) settle('spending', findSpendingSign(dated, remembered.spending));
  if (questions.length > 0) return unread;

  const format: CsvFormat = {
    table,
    columns,
    texts,
    statusColumns: statusColumnsOf(headings, columns),
    choices,
    currency,
    own,
    followsLabels: followsLabels(dated),
    outIsNegative: negativeShare(dated, 'moneyOut') > 0.5,
    inIsNegative: negativeShare(dated, 'moneyIn') > 0.5,
    feeIsNegative: negativeShare(dated, 'fee') >= 0.5,
    isAfterFees: /after fees/i.test(headings[columns.amount ?? -1] ?? ''),
  };
  const collector = new Collector(currency);
  await eachInTurns(rows, (row) => collector.add(row.row, row.cells, readCsvRow(row, format)));
  const read = collector.finish();
  markOwnAccounts(read.rows);
  return { ...unread, ...read };
}
