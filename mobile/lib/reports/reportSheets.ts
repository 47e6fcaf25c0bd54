import { EARLIEST_DATE, type CalendarDate } from '@cashflow/core/calendar/dates';
import type { Direction, Ledger, Transaction } from '@cashflow/core/model/rows';
import { buildReport, MAX_REPORT_TRANSACTIONS, type Report } from '@cashflow/core/reports/report';
import { isShared, memberName } from '@cashflow/core/sharing/members';
import { countOf } from '@cashflow/core/text/plural';
import { signedAmount } from '@cashflow/core/transactions/totals';
import type { LedgerBook } from '@/lib/db/book';
import { liveCategory, requireAllSince, type LedgerScope } from '@/lib/db/scope';
import type { TransactionFilter } from '@/lib/db/transactionFilter';
import { countMatching, findTransactions } from '@/lib/db/transactionQueries';
import { cashflowWords } from '@/lib/locale/ledgerWords';
import { stateLabel, UNCATEGORISED } from '@/lib/transactions/wording';
import type { Cell, Sheet } from './workbook';

export interface ReportRequest {
  ledger: Ledger;
  filter: TransactionFilter;
  /** The filter's parts in words, other than its dates. */
  conditions: string[];
  today: CalendarDate;
}

interface Column<Row> {
  title: string;
  width: number;
  cell: (row: Row) => Cell;
  /** It is left out when no row has a value. */
  optional?: boolean;
}

function tableOf<Row>(name: string, rows: readonly Row[], columns: Column<Row>[]): Sheet {
  const shown = columns.filter(({ optional, cell }) => !optional || rows.some((row) => cell(row)));
  return {
    name,
    isTable: true,
    widths: shown.map(({ width }) => width),
    rows: [shown.map(({ title }) => title), ...rows.map((row) => shown.map(({ cell }) => cell(row)))],
  };
}

const categoryName = (book: LedgerBook, id: string | null): string =>
  book.categoriesById.get(id ?? '')?.name ?? UNCATEGORISED;

function detailColumns(ledger: Ledger, book: LedgerBook): Column<{ transaction: Transaction }>[] {
  const accounts = new Map(book.rows.account.map(({ id, name }) => [id, name]));
  const details: [string, number, (transaction: Transaction) => Cell][] = [
    [
      'Paid abroad',
      12,
      ({ foreignAmountMinor: amountMinor, foreignCurrency: currency }) =>
        amountMinor && currency ? { amountMinor, currency } : null,
    ],
    ['Paid in', 8, ({ foreignCurrency }) => foreignCurrency],
    ['Between ledgers', 16, ({ otherLedgerId }) => otherLedgerId && 'Yes'],
    ['Merchant', 26, (row) => book.merchants.correctionOf(row.merchantKey).name ?? row.merchantName],
    ['Note', 36, ({ note }) => note],
    ['Tags', 18, ({ tagIds }) => tagIds.map((id) => book.tagsById.get(id)?.name).join(', ')],
    ['Account', 20, ({ accountId }) => accounts.get(accountId ?? '') ?? null],
    ['Added by', 16, ({ createdBy }) => (isShared(ledger) ? memberName(ledger, createdBy) : null)],
    ['Bank text', 48, ({ bankText }) => bankText],
  ];
  return details.map(([title, width, cell]) => ({
    title,
    width,
    optional: true,
    cell: ({ transaction }) => cell(transaction),
  }));
}

const DATE: Column<{ transaction: Transaction }> = {
  title: 'Date',
  width: 12,
  cell: ({ transaction }) => ({ date: transaction.date }),
};

function linesSheet({ lines }: Report, ledger: Ledger, book: LedgerBook): Sheet {
  const { currency } = ledger;
  const words = cashflowWords(ledger);
  return tableOf('Transactions', lines, [
    DATE,
    { title: 'Counts as', width: 11, cell: ({ type }) => words[type] },
    { title: 'Category', width: 24, cell: ({ categoryId }) => categoryName(book, categoryId) },
    { title: `Amount (${currency})`, width: 16, cell: ({ amountMinor }) => ({ amountMinor, currency }) },
    {
      title: 'Refund',
      width: 9,
      optional: true,
      cell: ({ amountMinor }) => (amountMinor < 0 ? 'Refund' : null),
    },
    {
      title: 'Part of',
      width: 13,
      optional: true,
      cell: ({ amountMinor, transaction }) =>
        Math.abs(amountMinor) < transaction.amountMinor
          ? { amountMinor: transaction.amountMinor, currency }
          : null,
    },
    ...detailColumns(ledger, book),
  ]);
}

function uncountedSheet({ uncounted }: Report, ledger: Ledger, book: LedgerBook): Sheet {
  const { currency } = ledger;
  return tableOf(
    'Not counted',
    uncounted.map((transaction) => ({ transaction })),
    [
      DATE,
      { title: 'Why', width: 12, cell: ({ transaction }) => stateLabel(transaction) },
      {
        title: `In or out (${currency})`,
        width: 18,
        cell: ({ transaction }) => ({ amountMinor: signedAmount(transaction), currency }),
      },
      ...detailColumns(ledger, book),
    ],
  );
}

function summarySheet(report: Report, request: ReportRequest, book: LedgerBook, waiting: number): Sheet {
  const { ledger, filter, conditions, today } = request;
  const words = cashflowWords(ledger);
  const money = (amountMinor: number): Cell => ({ amountMinor, currency: ledger.currency });
  const section = (type: Direction): Cell[][] => [
    [],
    [words[type].toUpperCase(), 'Amount', 'Transactions'],
    ...report.totals
      .filter((total) => total.type === type)
      .map(({ categoryId, amountMinor, count }) => [
        categoryName(book, categoryId),
        money(amountMinor),
        count,
      ]),
    [`Total ${words[type].toLowerCase()}`, money(report[`${type}Minor`])],
  ];
  const notes = [
    'A refund lowers its category. Each part of a split counts in its own category.',
    report.uncounted.length > 0 &&
      `In no total: ${countOf(report.uncounted.length, 'transaction')} on the sheet "Not counted".`,
    waiting > 0 && `Left out: ${countOf(waiting, 'imported transaction')} still waiting for review.`,
  ];
  return {
    name: 'Summary',
    widths: [34, 18, 14],
    rows: [
      ['Ledger', ledger.name],
      ['From', filter.from ? { date: filter.from } : 'The beginning'],
      ['To', filter.to ? { date: filter.to } : 'No end'],
      ...conditions.map((condition) => ['Only', condition]),
      ['Currency', ledger.currency],
      ['Made on', { date: today }],
      ...section('income'),
      ...section('expense'),
      [],
      [words.net.toUpperCase(), money(report.netMinor)],
      [],
      ...notes.flatMap((note) => (note ? [[note]] : [])),
    ],
  };
}

/** The totals by category of the matching transactions, and the transactions behind them. */
export async function reportSheets(scope: LedgerScope, request: ReportRequest): Promise<Sheet[]> {
  const { ledger, filter } = request;
  requireAllSince(scope, filter.from ?? EARLIEST_DATE);
  if ((await countMatching(scope, filter)) > MAX_REPORT_TRANSACTIONS) {
    const most = countOf(MAX_REPORT_TRANSACTIONS, 'transaction');
    throw new Error(`A report can hold ${most}. Choose a shorter period, or export the ledger.`);
  }
  const transactions = await findTransactions(scope, filter, { limit: Number.MAX_SAFE_INTEGER });
  const report = buildReport(transactions.reverse(), (id) => liveCategory(scope, id), filter);
  const waiting = filter.status ? 0 : await countMatching(scope, { ...filter, status: 'needs_review' });
  return [
    summarySheet(report, request, scope.book, waiting),
    linesSheet(report, ledger, scope.book),
    ...(report.uncounted.length > 0 ? [uncountedSheet(report, ledger, scope.book)] : []),
  ];
}
