import type { ColumnRole } from '@cashflow/core/statements/choices';
import { balanceMoves } from './balances';
import { isForeign } from './currencySigns';
import { rankOf, type Profile } from './profiles';

/** One way to find the money in a table: a signed column, or one for each side. */
export type MoneyColumns = Partial<Record<'amount' | 'moneyOut' | 'moneyIn' | 'balance', Profile>>;

/** The columns, or those that the user must choose between. */
export type MoneyFinding = MoneyColumns | { ask: ColumnRole; among: Profile[] };

/** A balance is tried against every column and pair, so a very wide table has only its first ones tried. */
const MOST_TRIED = 16;

/** Two columns of which each row fills one. */
const alternate = (a: Profile, b: Profile): boolean =>
  a !== b && a.numbers.every((number, row) => !(number && b.numbers[row]));

const isCopy = (a: Profile, b: Profile): boolean =>
  a.numbers.every((number, row) => Object.is(number, b.numbers[row]));

/** For each row, whether it raises (1) or lowers (-1) the balance by just its amount, or neither (0). */
export function movesOf(balance: Profile, columns: Profile[]): number[] {
  const sizes = balance.numbers.map((_, row) =>
    columns.reduce((sum, { numbers }) => sum + Math.abs(numbers[row] || 0), 0),
  );
  return balanceMoves(balance.numbers, sizes);
}

/** The columns with the best heading for a role. One that is empty counts only when all are. */
export function bestNamed(profiles: Profile[], role: ColumnRole): Profile[] {
  const fitting = profiles.filter((column) => rankOf(column, role) < Infinity);
  const used = fitting.filter(({ filled }) => filled > 0);
  const candidates = used.length > 0 ? used : fitting;
  const best = Math.min(...candidates.map((column) => rankOf(column, role)));
  return candidates.filter((column) => rankOf(column, role) === best);
}

/** The amounts that explain most of the steps of another column, which is then the balance. `preferred` wins a tie. */
function findProven(
  free: Profile[],
  preferred: Profile[],
): { columns: Profile[]; balance: Profile } | undefined {
  const numeric = free.filter(({ isMoney }) => isMoney).slice(0, MOST_TRIED);
  const pairs = numeric.flatMap((a, at) =>
    numeric.slice(at + 1).flatMap((b) => (alternate(a, b) ? [[a, b]] : [])),
  );
  const tries = [preferred, ...pairs, ...numeric.map((column) => [column])].flatMap((columns) =>
    numeric
      // A row counter moves by 1 beside any column of ones.
      .filter(
        (balance) =>
          !columns.includes(balance) &&
          (balance.looksPriced || balance.isNamed || columns.some(({ distinct }) => distinct.length > 2)),
      )
      .map((balance) => ({ columns, balance, steps: movesOf(balance, columns).filter(Boolean).length })),
  );
  // With a balance before and after each row, any of the three columns can explain another's steps.
  const likelihoodOf = (columns: Profile[]): number =>
    columns === preferred ? Infinity : columns.length + (columns[0]?.negatives ?? 0);
  return tries
    .filter(({ balance, steps }) => steps > (balance.filled - 1) / 2 && steps > 0)
    .filter(({ columns, steps }) => columns === preferred || preferred.length === 0 || steps > 2)
    .sort((a, b) => b.steps - a.steps || likelihoodOf(b.columns) - likelihoodOf(a.columns))[0];
}

/** Which of two columns is money out: the one with minus signs, else what the order, the count and the balance agree on. */
function sidesOf([first, second]: [Profile, Profile], balance?: Profile): MoneyFinding {
  const signed = [first, second].filter(({ negatives, values }) => negatives > values / 2);
  const lowers = (column: Profile): boolean => !!balance && movesOf(balance, [column]).includes(-1);
  const busier = first.values > second.values ? first : second.values > first.values ? second : undefined;
  const lowering = [first, second].filter(lowers);
  const likely = balance
    ? lowering.find((column) => lowering.length === 1 && column === (busier ?? first))
    : busier === first
      ? first
      : undefined;
  const moneyOut = signed.length === 1 ? signed[0] : likely;
  if (!moneyOut) return { ask: 'moneyOut', among: [first, second] };
  return { moneyOut, moneyIn: moneyOut === first ? second : first, balance };
}

function byHeading(free: Profile[], currency: string): MoneyColumns & { tied?: Profile[] } {
  const signsIn = ({ heading }: Profile): string[] => heading.match(/\b[A-Z]{3}\b|\p{Sc}/gu) ?? [];
  const inCurrency = free.filter((column) => signsIn(column).includes(currency));
  const notForeign = free.filter((column) => !signsIn(column).some((sign) => isForeign(sign, currency)));
  for (const columns of [inCurrency, notForeign, free]) {
    const [[moneyOut], [moneyIn]] = [bestNamed(columns, 'moneyOut'), bestNamed(columns, 'moneyIn')];
    const [amount, ...rivals] = bestNamed(columns, 'amount');
    // Two sides that are both filled in most rows are the statement's totals.
    const areSides =
      moneyOut &&
      moneyIn &&
      moneyOut.numbers.filter((number, row) => number && moneyIn.numbers[row]).length <
        moneyOut.cells.length / 2;
    if (moneyOut && moneyIn && moneyOut.values + moneyIn.values > 0 && (!amount || areSides))
      return { moneyOut, moneyIn };
    if (amount)
      return rivals.every((rival) => isCopy(amount, rival)) ? { amount } : { tied: [amount, ...rivals] };
  }
  return { moneyOut: bestNamed(free, 'moneyOut')[0], moneyIn: bestNamed(free, 'moneyIn')[0] };
}

/** Finds the other side of a lone one. Alone and with both signs, it is a signed column whatever its heading says. */
export function withOtherSide(found: MoneyColumns, free: Profile[]): MoneyColumns {
  const half = found.moneyOut ?? found.moneyIn;
  if (!half || (found.moneyOut && found.moneyIn)) return found;
  const role = found.moneyOut ? 'moneyIn' : 'moneyOut';
  const other =
    bestNamed(free, role)[0] ??
    free.find((column) => column.isMoney && !column.isNamed && alternate(half, column));
  if (other) return { ...found, [role]: other };
  return half.negatives > 0 && half.negatives < half.values ? { amount: half } : found;
}

function byContent(numeric: Profile[], free: Profile[]): MoneyFinding {
  // Cheque numbers and codes are whole and unsigned.
  const priced = numeric.filter(({ looksPriced }) => looksPriced);
  const likely = priced.length > 0 ? priced : numeric;
  const first = likely.find((column) => numeric.some((other) => alternate(column, other)));
  const second = first && [...likely, ...numeric].find((other) => alternate(first, other));
  const isFull = ({ values, cells }: Profile): boolean => values >= cells.length * 0.9;
  const paired = likely.filter((column) => likely.some((other) => alternate(column, other)));
  if (paired.length > 2) return { ask: 'moneyOut', among: paired };
  if (first && second) return sidesOf(first.index < second.index ? [first, second] : [second, first]);
  const among = likely.filter(
    (column, at) =>
      !likely.slice(0, at).some((other) => isCopy(column, other)) &&
      (column.looksPriced || isFull(column) || !likely.some(isFull)),
  );
  if (among.length === 1) return { amount: among[0] };
  return { ask: 'amount', among: among.length > 0 ? among : free.filter(({ amounts }) => amounts > 0) };
}

/** The columns that add up to a running balance; else those that the headings name; else those that look like money. */
export function findMoney(free: Profile[], currency: string): MoneyFinding {
  const { tied, ...headed } = byHeading(free, currency);
  const named = withOtherSide(headed, free);
  const columns = [named.amount, named.moneyOut, named.moneyIn].filter((column) => column !== undefined);
  const proven = findProven(free, columns);
  if (proven && proven.columns !== columns) {
    const [first, second] = proven.columns;
    return first && second
      ? sidesOf([first, second], proven.balance)
      : { amount: first, balance: proven.balance };
  }
  if (columns.length > 0) return { ...named, balance: proven?.balance };
  if (tied && tied.length > 2) return { ask: 'amount', among: tied };
  return byContent(tied ?? free.filter(({ isMoney, isNamed }) => isMoney && !isNamed), free);
}

/** The balance beside amounts that the user chose. */
export function findBalance(free: Profile[], columns: Profile[]): Profile | undefined {
  return free.find(
    (balance) =>
      balance.isMoney &&
      movesOf(balance, columns).filter(Boolean).length > Math.max(0, (balance.filled - 1) / 2),
  );
}
