import { runningProof, sumOf } from './balances';
import type { StatementRow } from './types';
import { mentionsBalance } from './vocabulary';

/** A closing balance can come with the totals of money in, of money out and of both. */
const LONGEST_FOOTER = 4;
/** With fewer rows, sums agree by chance. */
const FEWEST_SUMMED = 3;

/** The last rows, and perhaps the first, where they only restate the rows between them. */
function byArithmetic(rows: readonly StatementRow[]): StatementRow[] {
  const [opening] = rows;
  for (let length = Math.min(LONGEST_FOOTER, rows.length - FEWEST_SUMMED); opening && length > 0; length--) {
    const footer = rows.slice(-length);
    for (const header of [[opening], []]) {
      const body = rows.slice(header.length, -length);
      const closing = sumOf(header) + sumOf(body);
      const sides = [body.filter((row) => row.amountMinor > 0), body.filter((row) => row.amountMinor < 0)];
      const totals = [
        closing,
        ...sides.filter((side) => length > 1 || side.length > FEWEST_SUMMED).map(sumOf),
      ];
      const isRestated =
        body.length >= FEWEST_SUMMED &&
        new Set(body.map(({ amountMinor }) => amountMinor)).size > 1 &&
        footer.every(({ amountMinor }) => totals.includes(amountMinor)) &&
        (header.length === 0 ||
          (sumOf(body) !== 0 && footer.some(({ amountMinor }) => amountMinor === closing)));
      const found = [...header, ...footer];
      if (isRestated && !body.some(({ text }) => found.some((row) => row.text === text))) return found;
    }
  }
  return [];
}

/** An end row that holds the balance from which the others' running balance starts. */
function isOpening(end: StatementRow, rows: readonly StatementRow[]): boolean {
  const others = rows.filter((row) => row !== end);
  const balances = [others[0]?.balanceMinor, others.at(-1)?.balanceMinor];
  return (
    balances.includes(sumOf(rows)) &&
    end.balanceMinor !== end.amountMinor &&
    runningProof(others)?.gap === null
  );
}

/** The rows at the ends of a table that hold a balance or a total in the amount column, in any language. */
export function summaryRows(rows: readonly StatementRow[]): StatementRow[] {
  const ends = [...new Set([...rows.slice(0, 1), ...rows.slice(-1)])];
  if (rows.length < 2) return [];
  // A running balance that holds from end to end shows that those rows moved money.
  if (ends.every(({ balanceMinor }) => balanceMinor !== undefined) && runningProof(rows)?.gap === null)
    return [];
  const named = ends.filter(({ text, note }) => mentionsBalance(text || note));
  return [
    ...new Set([
      ...named,
      ...byArithmetic(rows),
      ...byArithmetic(rows.toReversed()),
      ...ends.filter((end) => isOpening(end, rows)),
    ]),
  ];
}
