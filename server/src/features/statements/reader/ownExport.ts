import { sameName } from '@cashflow/core/text/fold';
import { splitParts } from '../../export/partsCell';
import type { App } from './apps';
import { readTable } from './readTable';
import { cellAt, type Table } from './table';
import { oneLine, quoted } from './text';
import { emptyStatement, unreadable, type ReadOptions, type Statement } from './types';

/** This app's own transactions.csv. */
export const cashflow: App = {
  name: 'Cashflow',
  headings: ['id', 'ledgerId', 'ledger', 'merchantName', 'reviewState', 'isTransfer'],
  // Fixed, because a column of hand-typed transactions can be empty in the rows that are sampled.
  choices: {
    date: 'date',
    amount: 'amount',
    description: 'bankText',
    note: 'note',
    balance: 'none',
    spending: 'negative',
  },
  isMoneyApp: false,
  adjust(row, cell, currency) {
    const parts = splitParts(cell('parts'), currency);
    if (!parts) return { reason: `${quoted(cell('parts'))} is not a list of parts` };
    const reason = cell('isTransfer').toLowerCase() === 'true' ? 'transfer' : 'dismissed';
    return {
      ...row,
      categoryName: oneLine(cell('category')),
      categoryKind: (['income', 'expense'] as const).find(
        (kind) => kind === (cell('categoryKind') || cell('type')),
      ),
      parts: parts.length > 0 ? parts : undefined,
      transferHint: false,
      exported: {
        id: cell('id'),
        merchantName: cell('merchantName'),
        setAside: cell('reviewState') === 'dismissed' ? reason : undefined,
      },
    };
  },
};

/** An export holds all of a user's ledgers, and an import takes one. */
export async function readOwnExport(table: Table, options: ReadOptions): Promise<Statement> {
  const [idColumn, nameColumn] = ['ledgerId', 'ledger'].map((heading) =>
    table.headings?.findIndex((own) => sameName(own, heading)),
  );
  const names = new Map(table.rows.map(({ cells }) => [cellAt(cells, idColumn), cellAt(cells, nameColumn)]));
  // A total below the rows belongs to no ledger.
  for (const [id, name] of names) if (!name) names.delete(id);
  const choice = options.choices?.fromLedger;
  const matches = [...names]
    .map(([value, label]) => ({ value, label }))
    .filter(({ value, label }) => !choice || value === choice || sameName(label, choice));
  const [match, other] = matches;
  if (!match) throw unreadable(`This export has no ledger ${quoted(choice ?? '')}.`);
  if (other) {
    const message = 'This export holds several ledgers. Which one goes into this ledger?';
    const questions = [{ choice: 'fromLedger' as const, message, options: matches.slice(0, 200) }];
    return { ...emptyStatement(cashflow.name, options.choices), questions };
  }
  const rows = table.rows.filter(
    ({ cells }) => cellAt(cells, idColumn) === match.value || !cellAt(cells, nameColumn),
  );
  const choices = { ...options.choices, fromLedger: match.value };
  return {
    ...(await readTable({ ...table, rows }, 'CSV', { ...options, choices, recall: undefined }, cashflow)),
    memory: null,
  };
}
