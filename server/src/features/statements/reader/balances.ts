import type { BalanceProof } from '@cashflow/core/statements/reading';
import type { StatementRow } from './types';

type Step = Pick<StatementRow, 'row' | 'date' | 'amountMinor' | 'balanceMinor'>;

export const sumOf = (rows: readonly Pick<Step, 'amountMinor'>[]): number =>
  rows.reduce((sum, { amountMinor }) => sum + amountMinor, 0);

/**
 * For each row, whether the balance rises (1) or falls (-1) by just its size, or neither (0).
 * The rows can run from oldest to newest or the other way: the order that explains more is taken.
 */
export function balanceMoves(balances: readonly number[], sizes: readonly number[]): number[] {
  const [forward = [], backward = []] = [-1, 1].map((toEarlier) =>
    balances.map((balance, row) => {
      const change = balance - (balances[row + toEarlier] ?? NaN);
      return Math.abs(change) === sizes[row] ? Math.sign(change) : 0;
    }),
  );
  return backward.filter(Boolean).length > forward.filter(Boolean).length ? backward : forward;
}

/** Follows rows from oldest to newest. Some banks give only a day's or the file's last balance, on one row or on each. */
function gapsIn(
  rows: readonly Step[],
  direction: number,
): { checked: number; gaps: NonNullable<BalanceProof['gap']>[] } {
  const gaps = [];
  let [computedMinor, checked] = [NaN, 0];
  for (const [at, { row, amountMinor, balanceMinor: statedMinor }] of rows.entries()) {
    computedMinor += direction * amountMinor;
    if (statedMinor === undefined || statedMinor === rows[at + 1]?.balanceMinor) continue;
    if (!Number.isNaN(computedMinor)) {
      checked++;
      if (computedMinor !== statedMinor) gaps.push({ row, statedMinor, computedMinor });
    }
    computedMinor = statedMinor;
  }
  return { checked, gaps };
}

const byDate = (a: Step, b: Step): number => (a.date < b.date ? -1 : Number(a.date > b.date));

/** Whether one account's rows follow its running balance. A card's balance can be what is owed, and rise with spending. */
export function runningProof(rows: readonly Step[]): BalanceProof | null {
  const reversed = rows.toReversed();
  let best: ReturnType<typeof gapsIn> | undefined;
  for (const inOrder of [
    () => rows,
    () => reversed,
    () => rows.toSorted(byDate),
    () => reversed.toSorted(byDate),
  ]) {
    const ordered = inOrder();
    for (const found of [gapsIn(ordered, 1), gapsIn(ordered, -1)]) {
      if (!best || found.gaps.length < best.gaps.length) best = found;
    }
    if (best?.gaps.length === 0) break;
  }
  return best?.checked ? { kind: 'running', gap: best.gaps[0] ?? null } : null;
}

export function endsProof(openingMinor: number, closingMinor: number, sum: number): BalanceProof {
  const computedMinor = openingMinor + sum;
  return {
    kind: 'ends',
    gap: computedMinor === closingMinor ? null : { row: null, statedMinor: closingMinor, computedMinor },
  };
}

/** One proof for a file of several accounts or statements: the first that fails, else the first. */
export const firstFailing = (proofs: readonly (BalanceProof | null)[]): BalanceProof | null =>
  proofs.find((proof) => proof?.gap) ?? proofs.find(Boolean) ?? null;
