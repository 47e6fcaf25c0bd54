import type { StatementChoices } from '@cashflow/core/statements/choices';
import { sameName } from '@cashflow/core/text/fold';
import type { Table, TableRow } from './table';
import { quoted } from './text';
import { unreadable, type Finding, type StatementRow } from './types';

const OWN_HEADINGS = ['id', 'ledgerId', 'ledger', 'merchantName', 'reviewState', 'isTransfer'] as const;

/** The columns that only this app's transactions.csv has. */
export type OwnColumns = Record<(typeof OWN_HEADINGS)[number], number>;

/** Fixed, because a column of hand-typed transactions can be empty in the rows that are sampled. */
export const OWN_CHOICES: StatementChoices = {
  amount: 'amount',
  description: 'bankText',
  note: 'note',
  spending: 'negative',
  decimalMark: 'point',
};

export function ownColumnsOf({ headings }: Table): OwnColumns | null {
  if (!headings || !OWN_HEADINGS.every((heading) => headings.includes(heading))) return null;
  return Object.fromEntries(
    OWN_HEADINGS.map((heading) => [heading, headings.indexOf(heading)]),
  ) as OwnColumns;
}

/** An export holds all of a user's ledgers, and an import takes one. */
export function findSourceLedger(
  rows: readonly TableRow[],
  own: OwnColumns,
  choice?: string,
): Finding<string> {
  const names = new Map<string, string>();
  for (const { cells } of rows) names.set(cells[own.ledgerId] ?? '', cells[own.ledger] ?? '');
  const options = [...names].map(([value, label]) => ({ value, label }));
  const matches = options.filter(
    ({ value, label }) => !choice || value === choice || sameName(label, choice),
  );
  if (choice && matches.length === 0) throw unreadable(`This export has no ledger ${quoted(choice)}.`);
  if (matches.length === 1) return { value: matches[0]?.value };
  const message = 'This export holds several ledgers. Which one goes into this ledger?';
  return { question: { choice: 'fromLedger', message, options: matches.slice(0, 200) } };
}

export function exportedState(cells: readonly string[], own: OwnColumns): StatementRow['exported'] {
  const reason = cells[own.isTransfer]?.toLowerCase() === 'true' ? 'transfer' : 'dismissed';
  return {
    id: cells[own.id] ?? '',
    merchantName: cells[own.merchantName] ?? '',
    setAside: cells[own.reviewState] === 'dismissed' ? reason : undefined,
  };
}
