import type { ColumnRole } from '@cashflow/core/statements/choices';
import { balanceMoves } from './balances';
import { currencySignsIn, isForeign } from './currencySigns';
import type { Profile } from './profiles';
import { directionOf, MONEY_IN_TEXT } from './vocabulary';

/** One way to find the money in a table: a signed column, or one for each side. */
export type MoneyColumns = Partial<Record<'amount' | 'moneyOut' | 'moneyIn' | 'balance', Profile>>;

/** The columns, or those that the user must choose between. */
export type MoneyFinding = MoneyColumns | { ask: ColumnRole; among: Profile[] };

/** A balance is tried against every column and pair, so a very wide table has only its first ones tried. */
const MOST_TRIED = 16;
/** So few figures in a column of their own can be balances and totals. */
const SUMMARY_LINES = 4;

export const amountsOf = ({ amount, moneyOut, moneyIn }: MoneyColumns): Profile[] =>
  [amount, moneyOut, moneyIn].filter((column) => column !== undefined);

/** Two columns of which each row fills one, but for an odd row such as the totals. */
function alternate(a: Profile, b: Profile): boolean {
  const inBoth = a.numbers.filter((number, row) => number && b.numbers[row]).length;
  return a !== b && inBoth * 5 <= Math.min(a.values, b.values);
}

const isCopy = (a: Profile, b: Profile): boolean =>
  a.numbers.every(
    (number, row) =>
      Object.is(Math.abs(number), Math.abs(b.numbers[row] ?? NaN)) && a.negatives >= b.negatives,
  );

/** For each row, whether it raises (1) or lowers (-1) the balance by just its amount, or neither (0). */
export function movesOf(balance: Profile, columns: Profile[]): number[] {
  const sizes = balance.numbers.map((_, row) =>
    columns.reduce((sum, { numbers }) => sum + Math.abs(numbers[row] || 0), 0),
  );
  return balanceMoves(balance.numbers, sizes);
}

/** Wherever it has a figure, that is a small part of the other column's, or the other is zero. */
export const isSmallBeside = (small: Profile, { numbers, distinct }: Profile): boolean =>
  // The end of a card's number, such as -51002, is large too.
  distinct.some((cell) => /[.,]/.test(cell)) &&
  small.looksPriced &&
  small.numbers.every(
    (number, row) => !number || numbers[row] === 0 || Math.abs(number) < Math.abs(numbers[row] || 0) / 10,
  );

/** The columns with the best heading for a role. One that is empty counts only when all are. */
export function bestNamed(profiles: Profile[], role: ColumnRole): Profile[] {
  const fitting = profiles.filter(({ ranks }) => role in ranks);
  const used = fitting.filter(({ filled }) => filled > 0);
  const candidates = used.length > 0 ? used : fitting;
  const best = Math.min(...candidates.map(({ ranks }) => ranks[role] ?? Infinity));
  return candidates.filter(({ ranks }) => ranks[role] === best);
}

/** Where several columns name currencies, each stands on the same side of the amount that it belongs to. */
export function currencyBeside(amount: Profile, profiles: Profile[]): Profile | undefined {
  const units = profiles.filter(({ currencies, filled }) => currencies > filled / 2);
  const side = [1, -1].find((step) => units.every(({ index }) => profiles[index - step]?.amounts));
  return side && units.length > 1 ? units.find(({ index }) => index === amount.index + side) : undefined;
}

/** Of several ways to read the amounts, the one that explains most steps of a balance. `preferred` wins a tie. */
function findProven(
  numeric: Profile[],
  preferred: Profile[],
  rivals: Profile[][],
): { columns: Profile[]; balance: Profile } | undefined {
  const tries = [preferred, ...rivals].flatMap((columns) =>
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
    columns === preferred ? Infinity : columns.length * 1000 + (columns[0]?.negatives ?? 0);
  return tries
    .filter(({ balance, steps }) => steps > (balance.filled - 1) / 2 && steps > 0)
    .filter(({ columns, steps }) => columns === preferred || preferred.length === 0 || steps > 2)
    .sort((a, b) => b.steps - a.steps || likelihoodOf(b.columns) - likelihoodOf(a.columns))[0];
}

/**
 * The busier of two columns is money out, where the balance or its minus signs agree. With no header, so is a much
 * busier first one. Minus signs alone do not tell, since a card has them on its credits.
 */
function sidesOf([first, second]: [Profile, Profile], balance?: Profile): MoneyFinding {
  const [moneyOut, moneyIn] =
    second.values > first.values || (second.values === first.values && second.negatives > 0)
      ? [second, first]
      : [first, second];
  const isSigned = ({ negatives, values }: Profile): boolean => negatives > values / 2;
  const isLikely = balance
    ? !movesOf(balance, [moneyOut]).includes(1) && !movesOf(balance, [moneyIn]).includes(-1)
    : !first.heading && first.values >= 2 * second.values;
  if (isLikely || (isSigned(moneyOut) && !isSigned(moneyIn))) return { moneyOut, moneyIn, balance };
  return { ask: 'moneyOut', among: [first, second] };
}

/** Columns in the ledger's currency come first. `tied` are amounts with equally good headings. */
function byHeading(
  free: Profile[],
  profiles: Profile[],
  currency: string,
): MoneyColumns & { tied?: Profile[] } {
  const isOwn = (signs: string[] = []): boolean => !signs.some((sign) => isForeign(sign, currency));
  const rowsAbroad = (column: Profile): number =>
    currencyBeside(column, profiles)?.cells.filter((sign) => isForeign(sign, currency)).length ?? NaN;
  const inCurrency = free.filter(({ heading }) => currencySignsIn(heading).includes(currency));
  const notForeign = free.filter(({ heading }) => isOwn(currencySignsIn(heading)));
  for (const columns of [inCurrency, notForeign, free]) {
    const [[moneyOut], [moneyIn]] = [bestNamed(columns, 'moneyOut'), bestNamed(columns, 'moneyIn')];
    const mostAbroad = Math.max(...bestNamed(columns, 'amount').map(rowsAbroad));
    const billed = columns.filter((column) => 'amount' in column.ranks && rowsAbroad(column) < mostAbroad);
    const net = columns.some(({ ranks }) => 'fee' in ranks)
      ? columns.filter(({ heading }) => /^net/i.test(heading))
      : [];
    const charged = bestNamed(columns, 'amount').filter(({ ranks }) => ranks.charged);
    const [amount, ...rivals] = bestNamed(
      [billed, net, charged].find(({ length }) => length > 0) ?? columns,
      'amount',
    );
    if (moneyOut && moneyIn && moneyOut.values + moneyIn.values > 0) {
      // Two sides that are both filled in most rows are the statement's totals.
      const inBoth = moneyOut.numbers.filter((number, row) => number && moneyIn.numbers[row]).length;
      if (!amount || inBoth < moneyOut.cells.length / 2) return { moneyOut, moneyIn };
    }
    if (amount)
      return rivals.every((rival) => isCopy(amount, rival)) ? { amount } : { tied: [amount, ...rivals] };
  }
  return { moneyOut: bestNamed(free, 'moneyOut')[0], moneyIn: bestNamed(free, 'moneyIn')[0] };
}

/** Finds the other side of a lone one. Alone and with both signs or labels, it is a signed column whatever its heading says. */
function withOtherSide(found: MoneyColumns, free: Profile[]): MoneyColumns {
  const half = found.moneyOut ?? found.moneyIn;
  if (!half || (found.moneyOut && found.moneyIn)) return found;
  const role = found.moneyOut ? 'moneyIn' : 'moneyOut';
  const [named] = bestNamed(free, role);
  const beside = free.find((column) => column.isMoney && !('fee' in column.ranks) && alternate(half, column));
  const other = named?.values || (named && !beside?.looksPriced) ? named : beside;
  if (other) return { ...found, [role]: other };
  const isLabelled = free.some(({ cells }) => new Set(cells.map(directionOf).filter(Boolean)).size > 1);
  return isLabelled || (half.negatives > 0 && half.negatives < half.values) ? { amount: half } : found;
}

/** Other figures that are the amount or close to it in some rows and not in all, as a price before its fee is. */
function rivalsOf(amount: Profile, numeric: Profile[], profiles: Profile[], currency: string): Profile[] {
  const units = [...currencySignsIn(amount.heading), ...(currencyBeside(amount, profiles)?.distinct ?? [])];
  const hasFee = numeric.some(({ ranks }) => 'fee' in ranks);
  if (amount.ranks.charged || hasFee || units.some((sign) => !isForeign(sign, currency))) return [];
  const hasUnit = ({ index }: Profile): boolean => !!profiles[index + 1]?.currencies;
  return numeric.filter((other) => {
    const isConstant = other.distinct.length === 1 && amount.distinct.length > 1;
    const isPriceAbroad = hasUnit(other) && !hasUnit(amount) && other.index > amount.index;
    if (other === amount || other.ranks.balance || other.ranks.aside || isConstant || isPriceAbroad)
      return false;
    const ratios = other.numbers
      .map((number, row) => Math.abs(number / (amount.numbers[row] || 0)))
      .filter(Boolean);
    const close = ratios.filter((ratio) => Math.abs(ratio - 1) < 0.15).length;
    return (
      close >= Math.max(1, amount.values / 3) &&
      other.values > amount.values * 0.7 &&
      ratios.some((ratio) => ratio !== 1)
    );
  });
}

/** A cash book has pay under "Debit", which raises its balance. A card's debits raise a debt, but are its busier side and hold no pay. */
function seemsReversed({ moneyOut, moneyIn }: MoneyColumns, profiles: Profile[], balance?: Profile): boolean {
  if (!moneyOut || !moneyIn || !balance) return false;
  if (!movesOf(balance, [moneyOut]).includes(1) && !movesOf(balance, [moneyIn]).includes(-1)) return false;
  return (
    moneyIn.values > moneyOut.values ||
    moneyOut.numbers.some(
      (number, row) => number && profiles.some(({ cells }) => MONEY_IN_TEXT.test(cells[row] ?? '')),
    )
  );
}

function byContent(numeric: Profile[], free: Profile[]): MoneyFinding {
  // Cheque numbers and codes are whole and unsigned.
  const priced = numeric.filter(({ looksPriced }) => looksPriced);
  // So are counts, which have one digit.
  const long = numeric.filter(({ distinct }) => distinct.some(({ length }) => length > 1));
  const likely = [priced, long].find(({ length }) => length > 0) ?? numeric;
  const paired = likely.filter((column) => likely.some((other) => alternate(column, other)));
  if (paired.length > 2) return { ask: 'moneyOut', among: paired };
  const first = likely.find((column) => numeric.some((other) => alternate(column, other)));
  const second = first && [...likely, ...numeric].find((other) => alternate(first, other));
  if (first && second) return sidesOf(first.index < second.index ? [first, second] : [second, first]);
  const among = likely.filter(
    (column, at) =>
      !likely.some(
        (other, before) =>
          (before < at && isCopy(other, column)) ||
          (other.negatives > 0 && isSmallBeside(column, other)) ||
          column.values < other.values / 2,
      ),
  );
  if (among.length === 1) return { amount: among[0] };
  return { ask: 'amount', among: among.length > 0 ? among : free.filter(({ amounts }) => amounts > 0) };
}

/**
 * The columns that the user chose; else those that add up to a running balance; else those that the headings name;
 * else those that look like money.
 */
export function findMoney(
  chosen: MoneyColumns,
  free: Profile[],
  profiles: Profile[],
  currency: string,
): MoneyFinding {
  const numeric = free.filter(({ isMoney }) => isMoney).slice(0, MOST_TRIED);
  if (amountsOf(chosen).length > 0) {
    const { moneyOut, moneyIn } = withOtherSide(chosen, free);
    const columns = {
      amount: chosen.amount,
      moneyOut: chosen.moneyOut ?? moneyOut,
      moneyIn: chosen.moneyIn ?? moneyIn,
    };
    return { ...columns, balance: findProven(numeric, amountsOf(columns), [])?.balance };
  }
  const { tied, ...headed } = byHeading(free, profiles, currency);
  const named = withOtherSide(headed, free);
  const columns = amountsOf(named);
  // A side has one sign, but for a reversal or two. An amount and its fees are no pair.
  const sides = numeric.filter(
    ({ ranks, negatives, values }) =>
      !('fee' in ranks) && Math.min(negatives, values - negatives) <= Math.max(1, values / 10),
  );
  const pairs = sides.flatMap((a, at) =>
    sides.slice(at + 1).flatMap((b) => (alternate(a, b) ? [[a, b]] : [])),
  );
  const proven = findProven(numeric, columns, [...pairs, ...numeric.map((column) => [column])]);
  if (proven && proven.columns !== columns) {
    const [first, second] = proven.columns;
    return first && second
      ? sidesOf([first, second], proven.balance)
      : { amount: first, balance: proven.balance };
  }
  const isAbroad = ({ heading }: Profile): boolean =>
    currencySignsIn(heading).some((sign) => isForeign(sign, currency));
  const unnamed = numeric.filter(
    (column) => !column.isNamed && (!isAbroad(column) || numeric.every(isAbroad)),
  );
  // Money in the rows that the named columns leave empty shows that the headings mislead.
  const missed = unnamed.filter(
    (other) =>
      other.looksPriced &&
      (other.values > Math.min(SUMMARY_LINES, other.cells.length / 4) || !other.heading) &&
      columns.every((own) => alternate(own, other)),
  );
  const [used, otherUsed] = columns.filter(({ values }) => values > 0);
  if (used && !otherUsed && missed.length > 0) return { ask: 'moneyOut', among: [...missed, used] };
  if (seemsReversed(named, profiles, proven?.balance)) return { ask: 'moneyOut', among: columns };
  const rivals = named.amount && !proven ? rivalsOf(named.amount, numeric, profiles, currency) : [];
  if (rivals.length > 0) return { ask: 'amount', among: [...columns, ...rivals] };
  if (columns.length > 0) return { ...named, balance: proven?.balance };
  return tied && tied.length > 2 ? { ask: 'amount', among: tied } : byContent(tied ?? unnamed, free);
}
