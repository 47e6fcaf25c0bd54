import type { PreviewAccount, PreviewMatch, StatementPreview } from '@cashflow/core/statements/replies';
import { cashflowOf } from '@cashflow/core/transactions/totals';
import { randomUUID } from 'node:crypto';
import { spanOf } from '../imports/matching';
import type { LedgerView } from '../imports/payments';
import { countsOf } from '../imports/writePlan';
import { earlierImportOf } from './pastImports';
import { planStatement, type StatementPlan } from './planStatement';
import type { StatementQuery } from './query';
import { clip, oneLine } from './reader/text';
import type { Statement } from './reader/types';

const FIRST_ROWS = 5;
/** The most that a list of skipped, left-out or joined rows holds. */
const MAX_LISTED = 500;
const MAX_TEXT = 80;

function accountsOf({ placed }: StatementPlan): PreviewAccount[] {
  return placed.map(({ account: { name, kind }, isNew, twins, rows }) => ({
    ...{ name, kind, isNew },
    rowCount: rows.length,
    overlaps: twins.map((twin) => twin.name),
  }));
}

function leftOutOf({ plan, accounts }: StatementPlan): PreviewMatch[] {
  return [...plan.matched]
    .slice(0, MAX_LISTED)
    .map(([{ row = 0, date, amountMinor, text, note }, other]) => ({
      ...{ row, date, amountMinor },
      text: clip(text || oneLine(note ?? ''), MAX_TEXT),
      other: { date: other.date, text: accounts.get(other.accountId)?.name ?? '' },
    }));
}

function joinsOf({ plan }: StatementPlan): StatementPreview['joins'] {
  return [...plan.joins.values()]
    .sort((a, b) => Number(b.isUnsure) - Number(a.isUnsure))
    .slice(0, MAX_LISTED)
    .map(({ bank: { row, date, amountMinor, text, description }, typed, isUnsure }) => ({
      ...{ date, amountMinor, isUnsure },
      row: row.row ?? 0,
      text: clip(description.merchantName ?? text, MAX_TEXT),
      other: { date: typed.date, text: clip(typed.text, MAX_TEXT) },
      categoryId: typed.categoryId,
    }));
}

/** What importing the statement would do. It writes nothing. */
export async function previewOf(
  view: LedgerView,
  statement: Statement,
  query: StatementQuery,
  fileHash: string,
): Promise<StatementPreview> {
  const { columns, choices, questions, notices, reading, rows, skipped } = statement;
  const planned = await planStatement(view, statement, query, randomUUID());
  return {
    ...{ columns, choices, questions, notices, reading },
    accounts: accountsOf(planned),
    firstRows: rows.slice(0, FIRST_ROWS).map(({ row, date, amountMinor, text, note, categoryName }) => ({
      row,
      date,
      amountMinor,
      text: clip(text || oneLine(note), MAX_TEXT),
      categoryName: clip(categoryName, 30),
    })),
    rowCount: rows.length,
    ...countsOf(planned.plan, rows.length),
    leftOut: leftOutOf(planned),
    joins: joinsOf(planned),
    earlierImport: await earlierImportOf(view, fileHash),
    range: spanOf(rows),
    cashflow: cashflowOf(
      rows.map(({ amountMinor }) => ({
        type: amountMinor > 0 ? 'income' : 'expense',
        amountMinor: Math.abs(amountMinor),
      })),
    ),
    skipped: skipped.slice(0, MAX_LISTED),
    skippedCount: skipped.length,
  };
}
