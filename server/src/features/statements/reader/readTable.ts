import { COLUMN_ROLES, NO_COLUMN, type StatementChoices } from '@cashflow/core/statements/choices';
import type { SampleRow } from '@cashflow/core/statements/reading';
import { appOf, joinSplits, type App } from './apps';
import { Collector } from './collector';
import { describeColumn, findColumns, type Columns } from './columns';
import { findDateOrder, findDecimalMark } from './conventions';
import { isForeign } from './currencySigns';
import { eachInTurns, nextTurn } from './pacing';
import { profileColumns } from './profiles';
import { onlyDescription, textColumnsOf } from './rowText';
import { findSpending } from './signs';
import { summaryRows } from './summaryRows';
import { cellAt, shapeOf, titleDatesOf, type Table } from './table';
import { checkStatedCurrency, proofOf, statedAccount } from './tableFacts';
import { rowRefuser, SUMMARY_ROW } from './refusals';
import { readEvidence, rowReader, type TableFormat } from './tableRows';
import { clip } from './text';
import { emptyStatement, type Finding, type ReadOptions, type Statement, type StatementRow } from './types';

const SAMPLE = { rowsRead: 100, rowsShown: 3, options: 14 };

const columnChoices = (columns: Columns): StatementChoices =>
  Object.fromEntries(
    COLUMN_ROLES.map((role) => [role, columns[role] === undefined ? NO_COLUMN : String(columns[role] + 1)]),
  );

const columnsIn = (choices: StatementChoices): StatementChoices =>
  Object.fromEntries(COLUMN_ROLES.flatMap((role) => (choices[role] ? [[role, choices[role]]] : [])));

async function readRows(
  table: Table,
  app: App | undefined,
  format: string,
  options: ReadOptions,
): Promise<Statement> {
  const { currency, timeZone } = options;
  const profiles = profileColumns(table);
  const [shape, account] = [shapeOf(table), statedAccount(table, profiles)];
  const remembered = (await options.recall?.(shape, account)) ?? {};
  const given = { ...app?.choices, ...options.choices };
  // Columns are chosen as a set, so a remembered one never clashes with a new choice.
  const rememberedColumns = Object.keys(columnsIn(given)).length > 0 ? {} : columnsIn(remembered);
  const { dateOrder, decimalMark, spending } = { ...remembered, ...given };
  const chosenColumns = { ...rememberedColumns, ...columnsIn(given) };
  const { columns, questions } = findColumns(profiles, chosenColumns, currency);
  const choices = { ...given, ...(questions.length > 0 ? chosenColumns : columnChoices(columns)) };
  const statement: Statement = {
    ...emptyStatement(app?.name ?? format, choices),
    memory: { shape, choices: { ...chosenColumns, dateOrder, decimalMark, spending } },
    columns: profiles.filter(({ heading, filled }) => heading !== '' || filled > 0).map(describeColumn),
    questions,
    account,
    fromApp: app?.isMoneyApp ?? false,
  };
  statement.reading.reused = COLUMN_ROLES.filter((role) => rememberedColumns[role]);
  if (questions.length > 0) return statement;
  checkStatedCurrency(table, columns, currency);

  const texts = app ? onlyDescription(columns) : textColumnsOf(profiles, columns);
  const rows = await readEvidence(table, columns, texts, timeZone);
  const dated = rows.filter(({ isDated }) => isDated);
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
  const own = rows.filter(({ cells }) => !isForeign(cellAt(cells, columns.currency), currency));
  settle('spending', () => findSpending(own, unused, remembered.spending));
  if (questions.length > 0) return statement;

  await nextTurn();
  const tableFormat: TableFormat = { table, profiles, columns, texts, choices, currency };
  const [refusalOf, readRow] = [rowRefuser(tableFormat, dated, unused, !!app), rowReader(tableFormat, rows)];
  const collector = new Collector(currency);
  const headings = new Map(table.headings?.map((heading, index) => [heading.toLowerCase(), index]));
  const others = [...table.above];
  await eachInTurns(rows, (row) => {
    const read = refusalOf(row) ?? readRow(row);
    if ('reason' in read) others.push({ number: row.row, cells: row.cells });
    const adjusted =
      app &&
      'date' in read &&
      app.adjust(read, (heading) => cellAt(row.cells, headings.get(heading.toLowerCase())), currency);
    collector.add(row.row, row.cells, adjusted || read);
  });
  if (!app) collector.withdraw(summaryRows, SUMMARY_ROW);
  const read = collector.finish();
  await nextTurn();
  statement.reading.proof = app ? null : proofOf(read.rows, others.slice(0, 1000), tableFormat);
  markOwnAccounts(read.rows, statement.fromApp);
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

/** The first rows under some choices. Any further question gets its first answer. */
async function sampleOf(
  read: (choices: StatementChoices) => Promise<Statement>,
  given: StatementChoices,
  turns = 5,
): Promise<SampleRow[]> {
  const { rows, questions, choices } = await read(given).catch(() => emptyStatement(''));
  const [next] = questions;
  if (next && turns > 0)
    return sampleOf(read, { ...choices, [next.choice]: next.options[0]?.value }, turns - 1);
  return rows.map(({ row, date, amountMinor, text, note }) => ({
    row,
    date,
    amountMinor,
    text: clip(text || note, 60),
  }));
}

/** Rows that the answers treat alike would tell nothing, so first comes one row for each way in which they differ. */
function tellingRows(samples: SampleRow[][]): number[] {
  const numbers = samples.flat().map(({ row }) => row);
  const byKind = new Map<string, number>();
  for (const number of numbers) {
    const [first, ...rest] = samples.map((rows) => rows.find(({ row }) => row === number));
    const differences = rest.flatMap((row) => [
      row?.date !== first?.date,
      row?.amountMinor !== first?.amountMinor,
    ]);
    const kind = [Math.sign(first?.amountMinor ?? 0), ...differences].join();
    if (differences.includes(true) && !byKind.has(kind)) byKind.set(kind, number);
  }
  return [...new Set([...byKind.values(), ...numbers])].slice(0, SAMPLE.rowsShown);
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
  if (!question || question.options.length > SAMPLE.options) return statement;
  const opening = { ...table, rows: table.rows.slice(0, SAMPLE.rowsRead) };
  const read = (choices: StatementChoices): Promise<Statement> =>
    readRows(opening, app, '', { ...options, recall: undefined, choices });
  const samples = await Promise.all(
    question.options.map(({ value }) => sampleOf(read, { ...statement.choices, [question.choice]: value })),
  );
  const shown = tellingRows(samples);
  question.options.forEach(
    (option, at) => (option.rows = samples[at]?.filter(({ row }) => shown.includes(row))),
  );
  return statement;
}
