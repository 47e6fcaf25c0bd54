import { COLUMN_ROLES, NO_COLUMN, type StatementChoices } from '@cashflow/core/statements/choices';
import { formatOddRows, parseOddRows } from '@cashflow/core/statements/oddRows';
import { isAccountNumber, namedAccount } from './accounts';
import { appOf, joinSplits, type App } from './apps';
import { checkRows, type OtherRows } from './checkRows';
import { Collector } from './collector';
import { describeColumn, findColumns, type Columns } from './columns';
import { findDateOrder, findDecimalMark, findPeriod } from './conventions';
import { isForeign } from './currencySigns';
import { readEvidence, type Evidence } from './evidence';
import { eachInTurns, nextTurn } from './pacing';
import { profileColumns } from './profiles';
import { rowRefuser } from './refusals';
import { bareText, onlyDescription, textColumnsOf } from './rowText';
import { showRows } from './samples';
import { findSpending } from './signs';
import { cellAt, shapeOf, strayRows, titleDatesOf, type Table } from './table';
import { rowReader, type ReadRow, type TableFormat } from './tableRows';
import {
  emptyStatement,
  HOLD_ROW,
  PENDING_ROW,
  type FileAccount,
  type Finding,
  type ReadOptions,
  type Statement,
  type StatementRow,
} from './types';

const ROWS_SAMPLED = 100;

const columnChoices = (columns: Columns): StatementChoices =>
  Object.fromEntries(
    COLUMN_ROLES.map((role) => [role, columns[role] === undefined ? NO_COLUMN : String(columns[role] + 1)]),
  );

const columnsIn = (choices: StatementChoices): StatementChoices =>
  Object.fromEntries(COLUMN_ROLES.flatMap((role) => (choices[role] ? [[role, choices[role]]] : [])));

/** The account's number, from the title or from a column that repeats it in every row. */
function statedAccount(dated: readonly Evidence[], { profiles }: TableFormat): FileAccount | null {
  const [first, last] = [dated[0]?.titles.account, dated.at(-1)?.titles.account];
  if (first || last) return (first?.key === last?.key && first) || null;
  const [number = ''] =
    profiles.find(
      ({ ranks, distinct, filled, cells }) =>
        ranks.ownAccount && distinct.length === 1 && filled === cells.length && filled > 2,
    )?.distinct ?? [];
  return isAccountNumber(bareText(number)) ? namedAccount(bareText(number)) : null;
}

/** Works out the columns and conventions, or asks about them, and then reads the rows. */
async function readRows(
  table: Table,
  app: App | undefined,
  format: string,
  options: ReadOptions,
): Promise<Statement> {
  const { currency, timeZone, today } = options;
  const shape = shapeOf(table);
  const remembered = (await options.recall?.(shape)) ?? {};
  const given = { ...app?.choices, ...options.choices };
  const period = findPeriod(table, given.year, today);
  if (period.question) return { ...emptyStatement(format, given), questions: [period.question] };
  const profiles = profileColumns(table, period.value);
  // Columns are chosen as a set, so a remembered one never clashes with a new choice.
  const rememberedColumns = Object.keys(columnsIn(given)).length > 0 ? {} : columnsIn(remembered);
  const { dateOrder, decimalMark, spending } = { ...remembered, ...given };
  const oddRows = formatOddRows([remembered.oddRows, given.oddRows].flatMap(parseOddRows)) || undefined;
  const chosenColumns = { ...rememberedColumns, ...columnsIn(given) };
  const { columns, questions } = findColumns(profiles, chosenColumns, currency);
  const choices = { ...given, ...(questions.length > 0 ? chosenColumns : columnChoices(columns)) };
  const statement: Statement = {
    ...emptyStatement(app?.name ?? format, choices),
    memory: { shape, choices: { ...chosenColumns, dateOrder, decimalMark, spending, oddRows } },
    columns: profiles.filter(({ heading, filled }) => heading !== '' || filled > 0).map(describeColumn),
    questions,
    fromApp: app?.isMoneyApp ?? false,
  };
  statement.reading.reused = COLUMN_ROLES.filter((role) => rememberedColumns[role]);
  if (questions.length > 0) return statement;

  const texts = app ? onlyDescription(columns) : textColumnsOf(profiles, columns);
  const tableFormat: TableFormat = { table, profiles, columns, texts, choices, currency };
  const rows = await readEvidence(table, columns, texts, timeZone, period.value);
  const dated = rows.filter(({ isDated }) => isDated);
  statement.account = statedAccount(dated, tableFormat);
  const unused = profiles.filter(
    ({ index }) => index === columns.status || !Object.values(columns).includes(index),
  );
  function settle<K extends keyof StatementChoices>(key: K, find: () => Finding<StatementChoices[K]>): void {
    const { value, question, reusable }: Finding<StatementChoices[K]> = given[key] ? {} : find();
    const earlier = (reusable ?? question?.options.map((option) => option.value))?.includes(
      remembered[key] ?? '',
    );
    if (earlier) statement.reading.reused.push(key);
    else if (question) questions.push(question);
    if (earlier || value) choices[key] = earlier ? remembered[key] : value;
  }
  const otherDates = [
    ...unused.flatMap(({ dates, filled, distinct }) => (dates === filled ? distinct : [])),
    ...titleDatesOf(table),
  ];
  settle('dateOrder', () => findDateOrder(dated, otherDates));
  settle('decimalMark', () => findDecimalMark(dated, currency));
  const own = rows.filter(({ unit }) => !isForeign(unit, currency));
  settle('spending', () => findSpending(own, unused, remembered.spending));
  if (questions.length > 0) return statement;

  await nextTurn();
  const [refusalOf, readRow] = [rowRefuser(tableFormat, !!app), rowReader(tableFormat, rows)];
  const collector = new Collector(currency);
  const headings = new Map(table.headings?.map((heading, index) => [heading.toLowerCase(), index]));
  const others: OtherRows = { cells: table.above.map(({ cells }) => cells), held: [] };
  for (const { number, cells } of strayRows(table))
    collector.add(number, cells, { reason: 'It stands above the header of the table' });
  await eachInTurns(rows, (row) => {
    const read = refusalOf(row) ?? readRow(row);
    if ('reason' in read) others.cells.push(row.cells);
    const held = (read === HOLD_ROW || read === PENDING_ROW) && readRow(row);
    if (held && 'date' in held) others.held.push(held);
    const adjusted =
      app &&
      'date' in read &&
      app.adjust(read, (heading) => cellAt(row.cells, headings.get(heading.toLowerCase())), currency);
    collector.add(row.row, row.cells, adjusted || read);
  });
  if (!app) await checkRows(statement, collector, tableFormat, others, today);
  if (questions.length > 0) return statement;
  const read = collector.finish();
  // A row's cells are no longer needed, and a long file's take much memory.
  for (const row of read.rows) (row as Partial<ReadRow>).source = undefined;
  markOwnAccounts(read.rows, statement.fromApp);
  if (statement.reading.oddRows) read.notices.push(statement.reading.oddRows.message);
  return { ...statement, ...read, rows: app ? joinSplits(read.rows) : read.rows };
}

/** Money apps name the other account as the payee of a transfer. */
function markOwnAccounts(rows: readonly StatementRow[], fromApp: boolean): void {
  const names = new Set(rows.map(({ account }) => account?.name));
  for (const row of rows.filter(({ text, exported }) => !exported && names.has(text))) {
    row.transferHint = true;
    if (fromApp && !row.categoryName) row.isTransfer = true;
  }
}

/** Reads the rows of a table, or asks about them. Each answer to the first question shows the rows that it leads to. */
export async function readTable(
  table: Table,
  format: string,
  options: ReadOptions,
  app = appOf(table),
): Promise<Statement> {
  const statement = await readRows(table, app, format, options);
  const [question] = statement.questions;
  const opening = { ...table, rows: table.rows.slice(0, ROWS_SAMPLED) };
  if (question)
    await showRows(question, statement.choices, (choices) =>
      readRows(opening, app, '', { ...options, recall: undefined, choices }),
    );
  return statement;
}
