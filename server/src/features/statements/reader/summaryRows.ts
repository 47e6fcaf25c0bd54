import { runningProof, sumOf } from './balances';
import type { StatementRow } from './types';
import { suggestsBalance, TOTAL_TEXT } from './vocabulary';

/** A closing balance can come with the totals of money in, of money out and of both. */
const LONGEST_FOOTER = 4;
/** With fewer different amounts, sums agree by chance. */
const FEWEST_SUMMED = 3;
/** Over more rows than this, a running sum meets some amount by chance. */
const LONGEST_PART = 500;

/** The sums of money in and of money out. */
function sidesOf(rows: readonly StatementRow[]): number[] {
  let [received, spent] = [0, 0];
  for (const { amountMinor } of rows) {
    if (amountMinor > 0) received += amountMinor;
    else spent += amountMinor;
  }
  return [received, spent];
}

/** The last rows, and perhaps the first, where they only restate the rows between them. */
function atEnds<Row extends StatementRow>(rows: readonly Row[]): Row[] {
  const whole = sidesOf(rows);
  for (let length = LONGEST_FOOTER; length > 0; length--) {
    for (const header of [rows.slice(0, 1), []]) {
      const footer = rows.slice(-length);
      const found = [...header, ...footer];
      const [received = 0, spent = 0] = sidesOf(found).map((sum, side) => (whole[side] ?? 0) - sum);
      const closing = sumOf(header) + received + spent;
      const amounts = footer.map(({ amountMinor }) => amountMinor);
      if (!amounts.every((amount) => [closing, received, spent].includes(amount))) continue;
      if (header.length > 0 && (received + spent === 0 || !amounts.includes(closing))) continue;
      // One side's total, standing alone, restates only that side's rows.
      const isOneSide = length === 1 && !amounts.includes(closing);
      const summed = rows
        .slice(header.length, -length)
        .filter((row) => !isOneSide || row.amountMinor * (amounts[0] ?? 0) > 0);
      const areFew = new Set(summed.map(({ amountMinor }) => amountMinor)).size < FEWEST_SUMMED;
      if (!areFew && !summed.some(({ text }) => found.some((row) => row.text === text))) return found;
    }
  }
  return [];
}

/** An end row that holds the balance from which the others' running balance starts. */
function isOpening(end: StatementRow, rows: readonly StatementRow[]): boolean {
  const [first, last] = end === rows[0] ? [rows[1], rows.at(-1)] : [rows[0], rows.at(-2)];
  if (
    ![first?.balanceMinor, last?.balanceMinor].includes(sumOf(rows)) ||
    end.balanceMinor === end.amountMinor
  )
    return false;
  return runningProof(rows.filter((row) => row !== end))?.gap === null;
}

const isRound = ({ amountMinor }: StatementRow): boolean => /^-?\d\d?0*$/.test(String(amountMinor));

/** Round amounts add up by chance, as do equal ones, and a name that other rows have is a payee's. */
function isChance(total: StatementRow, summed: readonly StatementRow[]): boolean {
  const side = summed.filter(({ amountMinor }) => amountMinor * total.amountMinor > 0);
  if ([total, ...side].every(isRound) && !TOTAL_TEXT.test(total.text)) return true;
  return summed.some(({ amountMinor, text }) => amountMinor === total.amountMinor || text === total.text);
}

/** The rows whose amount is the sum of the rows since the last such row, or of one side of them. */
function sumsAbove<Row extends StatementRow>(rows: readonly Row[]): Row[] {
  const found: Row[] = [];
  let [received, spent, start] = [0, 0, 0];
  rows.forEach((row, at) => {
    const [{ amountMinor, text }, last, net] = [row, found.at(-1), received + spent];
    // A balance goes on from the one before it, and a total can lack its sign.
    const isSum =
      amountMinor === (amountMinor > 0 ? received : spent) ||
      amountMinor === net ||
      amountMinor - net === last?.amountMinor ||
      (amountMinor === -spent && TOTAL_TEXT.test(text));
    if (
      isSum &&
      (text === last?.text || (at - start < LONGEST_PART && !isChance(row, rows.slice(start, at))))
    ) {
      found.push(row);
      [received, spent, start] = [0, 0, at + 1];
    } else if (amountMinor > 0) received += amountMinor;
    else spent += amountMinor;
  });
  const [only, second] = found;
  return only && !second && rows.filter(({ text }) => text === only.text).length > 2 ? [] : found;
}

/** The rows that restate others as a total or a balance, in any language. The rows can run either way in time. */
export function restatingRows<Row extends StatementRow>(rows: readonly Row[]): Row[] {
  const reversed = rows.toReversed();
  const found = [atEnds(rows), atEnds(reversed).reverse(), sumsAbove(rows), sumsAbove(reversed).reverse()];
  return found.sort((a, b) => b.length - a.length)[0] ?? [];
}

/** The rows that are surely a total or a balance: their words or the running balance say so too. */
export function summaryRows(rows: readonly StatementRow[]): StatementRow[] {
  const ends = rows.length > 1 ? [...rows.slice(0, 1), ...rows.slice(-1)] : [];
  const isTotal = ({ text }: StatementRow): boolean => TOTAL_TEXT.test(text);
  const found = [
    ...ends.filter((end) => suggestsBalance(end.text || end.note) || isOpening(end, rows)),
    ...(rows.some(isTotal) ? restatingRows(rows).filter(isTotal) : []),
  ];
  // A running balance that holds from end to end shows that those rows moved money.
  const hasBalances = found.length > 0 && ends.every(({ balanceMinor }) => balanceMinor !== undefined);
  return hasBalances && runningProof(rows)?.gap === null ? [] : found;
}
