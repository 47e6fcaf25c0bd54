import { toDecimalText } from '@cashflow/core/money/amounts';
import { sampleRow } from './samples';
import { spendingQuestion } from './signs';
import type { ReadOptions, Statement, StatementRow } from './types';

const SPENDING_TYPES = /^(DEBIT|DIRECTDEBIT|POS|ATM|CASH|CHECK|FEE|SRVCHG|PAYMENT|REPEATPMT)$/;
const UNSIGNED_NOTICE = 'This file has no minus signs, so money out is told by the type of each transaction.';

const isPositive = ({ amountMinor }: StatementRow): boolean => amountMinor > 0;
const reversed = (row: StatementRow): StatementRow => ({ ...row, amountMinor: -row.amountMinor });

/** OFX gives money out a minus, but some banks write none, or put it on money in. `types` is by row number. */
export function withTrueSigns(
  statement: Statement,
  types: readonly string[],
  { currency, choices }: ReadOptions,
): Statement {
  const { rows, notices } = statement;
  const debits = rows.filter(({ row }) => types[row] === 'DEBIT');
  const credits = rows.filter(isPositive);
  // On a card, nearly all rows are purchases.
  const isOddCard =
    credits.length > Math.max(2, rows.length * 0.7) &&
    rows.every(({ account }) => account?.kind === 'credit');
  const suspect = (debits.every(isPositive) ? debits[0] : undefined) ?? (isOddCard ? credits[0] : undefined);
  if (debits.length > 0 && credits.length === rows.length) {
    const signed = rows.map((row) => (SPENDING_TYPES.test(types[row.row] ?? '') ? reversed(row) : row));
    return { ...statement, rows: signed, notices: [...notices, UNSIGNED_NOTICE] };
  }
  if (!suspect || choices?.spending === 'negative') return statement;
  if (choices?.spending === 'positive') return { ...statement, rows: rows.map(reversed) };
  // Other banks have the signs right and the types reversed.
  const question = spendingQuestion(suspect.row, suspect.text, toDecimalText(suspect.amountMinor, currency));
  const shown = [suspect, ...rows.filter((row) => row !== suspect).slice(0, 2)];
  for (const option of question.options)
    option.rows = (option.value === 'positive' ? shown.map(reversed) : shown).map(sampleRow);
  return { ...statement, rows: [], skipped: [], notices: [], questions: [question] };
}
