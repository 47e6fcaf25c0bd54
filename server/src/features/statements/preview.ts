import { cashflowOf } from '@cashflow/core/transactions/totals';
import type { Ledger } from '@cashflow/core/model/rows';
import type { StatementPreview } from '@cashflow/core/statements/replies';
import { randomUUID } from 'node:crypto';
import type { Db } from '../../platform/db/database';
import { findFileAccount } from '../imports/fileAccount';
import { countDuplicates } from '../imports/importRows';
import { spanOf } from '../imports/matching';
import { incomingRows } from './incoming';
import { clip, oneLine } from './reader/text';
import type { Statement } from './reader/types';

const FIRST_ROWS = 5;
const FIRST_SKIPPED = 500;

/** What importing the statement would do. It writes nothing. */
export async function previewOf(db: Db, ledger: Ledger, statement: Statement): Promise<StatementPreview> {
  const { columns, choices, questions, notices, rows, skipped } = statement;
  const incoming = await incomingRows(
    db,
    ledger.id,
    rows,
    async (account) => (await findFileAccount(db, ledger.id, account)) ?? randomUUID(),
  );
  return {
    columns,
    choices,
    questions,
    notices,
    firstRows: rows.slice(0, FIRST_ROWS).map(({ row, date, amountMinor, text, note, categoryName }) => ({
      row,
      date,
      amountMinor,
      text: clip(text || oneLine(note), 80),
      categoryName: clip(categoryName, 30),
    })),
    rowCount: rows.length,
    duplicates: rows.length - incoming.length + (await countDuplicates(db, ledger, incoming)),
    range: spanOf(rows),
    cashflow: cashflowOf(
      rows.map(({ amountMinor }) => ({
        type: amountMinor > 0 ? 'income' : 'expense',
        amountMinor: Math.abs(amountMinor),
      })),
    ),
    skipped: skipped.slice(0, FIRST_SKIPPED),
    skippedCount: skipped.length,
  };
}
