import type { CalendarDate } from '@cashflow/core/calendar/dates';
import { verdictOn } from '@cashflow/core/statements/oddRows';
import type { BalanceProof } from '@cashflow/core/statements/reading';
import { groupedBy } from '../../imports/payments';
import { readAmountCell, signedMinorOf } from './amountCells';
import { endsProof, firstFailing, runningProof, sumOf } from './balances';
import type { Collector } from './collector';
import { byColumns, findOddRows, oddOpening, unmoved } from './oddRows';
import { oddRowsQuestion, oddRowsWarning } from './oddRowsQuestion';
import { nextTurn } from './pacing';
import { summaryRows } from './summaryRows';
import type { ReadRow, TableFormat } from './tableRows';
import { labelled } from './titles';
import { SUMMARY_ROW, type Statement, type StatementRow } from './types';
import { balanceEndOf } from './vocabulary';

/** Opening and closing balances are looked for in this many other rows, and this many of each are paired. */
const ROWS_SEARCHED = 1000;
const BALANCES_PAIRED = 10;

/** The rows of a table that are not transactions. */
export interface OtherRows {
  cells: string[][];
  /** Holds and pending rows, which some balances count. */
  held: StatementRow[];
}

/** Checks rows against a running balance, else against opening and closing balances among the `others`. */
function prover(
  { cells, held }: OtherRows,
  { columns, currency, choices }: TableFormat,
): (rows: readonly StatementRow[]) => BalanceProof | null {
  const ends = { opening: [] as number[], closing: [] as number[] };
  for (const pieces of cells.slice(0, ROWS_SEARCHED).map(labelled)) {
    const end = pieces.map(balanceEndOf).find(Boolean);
    const amounts = pieces.map(readAmountCell).filter((amount) => amount?.mark ?? amount?.currencySign);
    if (end)
      ends[end].push(
        ...amounts.flatMap((amount) => signedMinorOf(amount, currency, choices.decimalMark) ?? []),
      );
  }
  function prove(rows: readonly StatementRow[]): BalanceProof | null {
    const byAccount = groupedBy(columns.balance === undefined ? [] : rows, ({ account }) => account?.key);
    const running = firstFailing([...byAccount.values()].map(runningProof));
    if (running) return running;
    // A card states what is owed, so its balances count the other way.
    const sum = sumOf(rows);
    const proofs = ends.opening
      .slice(0, BALANCES_PAIRED)
      .flatMap((opening) =>
        ends.closing
          .slice(-BALANCES_PAIRED)
          .flatMap((closing) => [endsProof(opening, closing, sum), endsProof(opening, closing, -sum)]),
      );
    return proofs.find(({ gap }) => !gap) ?? proofs[0] ?? null;
  }
  return (rows) => {
    const proof = prove(rows);
    const withHeld = proof?.gap && held.length > 0 && prove([...rows, ...held].sort((a, b) => a.row - b.row));
    return withHeld && !withHeld.gap ? withHeld : proof;
  };
}

/** A running balance says nothing of an account's rows before its first figure and after its last. */
function betweenBalances(rows: readonly StatementRow[]): (row: StatementRow) => boolean {
  const spans = new Map<string | undefined, { first: number; last: number }>();
  for (const { row, account, balanceMinor } of rows) {
    if (balanceMinor !== undefined)
      spans.set(account?.key, { first: spans.get(account?.key)?.first ?? row, last: row });
  }
  return ({ row, account }) => {
    const span = spans.get(account?.key);
    return !!span && row >= span.first && row <= span.last;
  };
}

/** Takes out totals and proves the rest by the balances. Rows that stand apart, and that no balance proves, are asked or warned about. */
export async function checkRows(
  statement: Statement,
  collector: Collector,
  format: TableFormat,
  others: OtherRows,
  today?: CalendarDate,
): Promise<void> {
  const { choices, reading, memory } = statement;
  const prove = prover(others, format);
  collector.withdraw(summaryRows(collector.added), SUMMARY_ROW);
  const rows = collector.added as ReadRow[];
  await nextTurn();
  reading.proof = prove(rows);
  const holds = reading.proof?.gap === null;
  if (holds && reading.proof?.kind === 'ends') return;
  const isProven = holds ? betweenBalances(rows) : () => false;
  // An available balance counts holds too, so what speaks against a row that it counts is still worth a warning.
  const groups = (rows.every(isProven) ? byColumns(rows, format) : findOddRows(rows, format, today))
    .filter((odd) => !odd.isSlight || !odd.rows.some(isProven))
    .map((odd) => (odd.rows.some(isProven) ? { ...odd, isSlight: true } : odd));

  const open = [];
  for (const group of [...groups, ...oddOpening(rows), ...unmoved(rows, prove)]) {
    const verdict = verdictOn(group.key, choices.oddRows) ?? verdictOn(group.key, memory?.choices.oddRows);
    if (!verdict) open.push(group);
    else if (!verdictOn(group.key, choices.oddRows)) reading.reused.push('oddRows');
    if (verdict === 'skip') collector.withdraw(group.rows, { reason: `You left out rows ${group.sign}` });
  }
  if (reading.reused.includes('oddRows')) choices.oddRows = memory?.choices.oddRows;
  const asked = open.filter(({ isSlight }) => !isSlight);
  const kept = new Set(open.length > 0 ? collector.added : []);
  const slight = open.filter((group) => group.rows.some((row) => kept.has(row)));
  if (asked.length > 0) statement.questions.push(oddRowsQuestion(asked, collector.added, choices.oddRows));
  else if (slight.length > 0) reading.oddRows = oddRowsWarning(slight, choices.oddRows);
  if (collector.added !== rows) reading.proof = prove(collector.added);
}
