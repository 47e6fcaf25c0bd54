import type { BalanceProof } from '@cashflow/core/statements/reading';
import { readAmountCell, signedMinorOf } from './amountCells';
import { endsProof, firstFailing, runningProof, sumOf } from './balances';
import type { TableFormat } from './tableRows';
import { labelled } from './titles';
import type { StatementRow } from './types';
import { balanceEndOf } from './vocabulary';

/** Checks rows against a running balance, else against opening and closing balances among the `others`. */
export function prover(
  others: readonly string[][],
  { columns, currency, choices }: TableFormat,
): (rows: readonly StatementRow[]) => BalanceProof | null {
  const ends = { opening: [] as number[], closing: [] as number[] };
  for (const pieces of others.slice(0, 1000).map(labelled)) {
    const end = pieces.map(balanceEndOf).find(Boolean);
    const amounts = pieces.map(readAmountCell).filter((amount) => amount?.mark ?? amount?.currencySign);
    if (end)
      ends[end].push(
        ...amounts.flatMap((amount) => signedMinorOf(amount, currency, choices.decimalMark) ?? []),
      );
  }
  return (rows) => {
    const byAccount = new Map<string | undefined, StatementRow[]>();
    for (const row of columns.balance === undefined ? [] : rows) {
      if (!byAccount.get(row.account?.key)?.push(row)) byAccount.set(row.account?.key, [row]);
    }
    const running = firstFailing([...byAccount.values()].map(runningProof));
    if (running) return running;
    // A card states what is owed, so its balances count the other way.
    const sum = sumOf(rows);
    const proofs = ends.opening
      .slice(0, 10)
      .flatMap((opening) =>
        ends.closing
          .slice(-10)
          .flatMap((closing) => [endsProof(opening, closing, sum), endsProof(opening, closing, -sum)]),
      );
    return proofs.find(({ gap }) => !gap) ?? proofs[0] ?? null;
  };
}
