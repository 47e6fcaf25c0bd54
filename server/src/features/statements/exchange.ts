import { MAX_AMOUNT_MINOR } from '@cashflow/core/money/amounts';
import { decimalsOf, isCurrency } from '@cashflow/core/money/currencies';
import { convertAmount, impliedRate } from '@cashflow/core/money/exchange';
import { LEAVE_OUT, parseRates, withRate } from '@cashflow/core/statements/rates';
import type { StatementQuestion } from '@cashflow/core/statements/reading';
import { countOf } from '@cashflow/core/text/plural';
import { and, desc, eq, isNotNull } from 'drizzle-orm';
import { badInput } from '../../platform/errors';
import type { LedgerView } from '../imports/payments';
import { transactions } from '../transactions/tables';
import type { StatementQuery } from './query';
import { currenciesOf, WrongCurrency } from './reader/currencySigns';
import { emptyStatement, type Statement, type StatementRow } from './reader/types';
import { readForAccount } from './readForAccount';

// A reader takes one currency, and skips the rows in any other. So a file is read once for each of its currencies.

const MAX_CURRENCIES = 12;

interface Rates {
  /** By `keyOf`, the rate at which a row was imported before. At any other it would not be known again. */
  ofRows: Map<string, string>;
  latest: string | undefined;
}

const keyOf = (date: string | null, amountMinor: number | null): string =>
  `${date} ${Math.abs(amountMinor ?? 0)}`;

async function storedRates({ tx, ledger }: LedgerView, currency: string): Promise<Rates> {
  const {
    ledgerId,
    foreignCurrency,
    foreignAmountMinor,
    exchangeRate,
    bankDate,
    deletedAt,
    date,
    createdAt,
  } = transactions;
  const rows = await tx
    .select({ foreignAmountMinor, exchangeRate, bankDate, deletedAt, bankAmount: transactions.bankAmount })
    .from(transactions)
    .where(and(eq(ledgerId, ledger.id), eq(foreignCurrency, currency), isNotNull(exchangeRate)))
    .orderBy(desc(date), desc(createdAt));
  const ofRows = new Map<string, string>();
  for (const row of rows) {
    if (row.bankAmount === null || !row.foreignAmountMinor || !row.exchangeRate) continue;
    // The user may have corrected the rate since, while duplicates are told by the amount that was imported.
    const importedMinor = Math.round(Math.abs(row.bankAmount) * 10 ** decimalsOf(ledger.currency));
    const holds =
      convertAmount(row.foreignAmountMinor, currency, ledger.currency, row.exchangeRate) === importedMinor;
    const rate = holds
      ? row.exchangeRate
      : impliedRate(row.foreignAmountMinor, currency, importedMinor, ledger.currency);
    ofRows.set(keyOf(row.bankDate, row.foreignAmountMinor), rate);
  }
  return { ofRows, latest: rows.find((row) => !row.deletedAt)?.exchangeRate ?? undefined };
}

function converted(row: StatementRow, from: string, to: string, rate: string): StatementRow {
  const convert = (amountMinor: number): number =>
    Math.sign(amountMinor) * Math.max(1, convertAmount(Math.abs(amountMinor), from, to, rate));
  const amountMinor = convert(row.amountMinor);
  if (Math.abs(amountMinor) > MAX_AMOUNT_MINOR)
    throw badInput(`At this rate, row ${row.row} would be too large.`);
  return {
    ...row,
    amountMinor,
    parts: row.parts?.map((part) => ({ ...part, amountMinor: convert(part.amountMinor) })),
    balanceMinor: undefined,
    foreign: { foreignCurrency: from, foreignAmountMinor: Math.abs(row.amountMinor), exchangeRate: rate },
  };
}

function rateQuestion(
  from: string,
  to: string,
  count: number,
  latest?: string,
  earlier?: string,
): StatementQuestion {
  const remembered = latest
    ? [{ value: withRate(earlier, from, latest), label: `Use ${latest}, as last time` }]
    : [];
  return {
    choice: 'rates',
    message: `${countOf(count, 'row')} of this file ${count === 1 ? 'is' : 'are'} in ${from}, and the ledger is in ${to}. What did 1 ${from} cost in ${to}?`,
    options: [
      ...remembered,
      { value: withRate(earlier, from, LEAVE_OUT), label: `Leave out what is in ${from}` },
    ],
    rate: { currency: from, earlier },
  };
}

function signQuestion(sign: string): StatementQuestion {
  const names = new Intl.DisplayNames('en', { type: 'currency' });
  return {
    choice: 'signCurrency',
    message: `This file has amounts in “${sign}”. Which currency is that?`,
    options: currenciesOf(sign).map((value) => ({ value, label: names.of(value) ?? value })),
  };
}

/** Reads a file, with its rows in other currencies converted at the user's rates. It asks for a rate that it lacks. */
export async function readWithRates(
  view: LedgerView,
  bytes: Buffer,
  { rates, ...query }: StatementQuery,
): Promise<Statement> {
  const own = view.ledger.currency;
  const readIn = (currency: string, choices = {}): Promise<Statement> =>
    readForAccount({ ...view, ledger: { ...view.ledger, currency } }, bytes, { ...choices, ...query });
  const { signCurrency = '' } = query;
  const meaningOf = (sign = ''): string => (currenciesOf(sign).includes(signCurrency) ? signCurrency : sign);
  let firstCurrency = own;
  const first = await readIn(own).catch((error: unknown) => {
    if (!(error instanceof WrongCurrency)) throw error;
    firstCurrency = meaningOf(error.currency);
    return isCurrency(firstCurrency) ? readIn(firstCurrency) : emptyStatement('CSV');
  });
  const currencies = new Set([
    firstCurrency,
    ...first.skipped.flatMap((row) => meaningOf(row.currency) || []),
  ]);
  const unclear = [...currencies].find((currency) => !isCurrency(currency));
  if (unclear && (!signCurrency || unclear === firstCurrency))
    return { ...first, rows: [], skipped: [], questions: [signQuestion(unclear)] };
  if (first.questions.length > 0 || (firstCurrency === own && currencies.size === 1)) return first;

  const answers = parseRates(rates);
  const result: Statement = { ...first, rows: [], notices: [...first.notices] };
  if (firstCurrency !== own)
    Object.assign(result, { budgets: [], reading: { ...first.reading, proof: null } });
  for (const currency of [...currencies].filter(isCurrency).slice(0, MAX_CURRENCIES)) {
    const answer = answers?.get(currency);
    if (answer === LEAVE_OUT && currency !== own) continue;
    const numbers = new Set(
      first.skipped.flatMap((row) => (meaningOf(row.currency) === currency ? row.row : [])),
    );
    const read = currency === firstCurrency ? first : await readIn(currency, first.choices);
    if (read.questions.length > 0) return read;
    let rows = read === first ? first.rows : read.rows.filter(({ row }) => numbers.has(row));
    if (currency !== own && rows.length > 0) {
      const { ofRows, latest } = await storedRates(view, currency);
      const rateOf = (row: StatementRow): string | undefined =>
        ofRows.get(keyOf(row.date, row.amountMinor)) ?? answer;
      const lacking = rows.filter((row) => !rateOf(row)).length;
      if (lacking > 0)
        return {
          ...first,
          rows: [],
          skipped: [],
          questions: [rateQuestion(currency, own, lacking, latest, rates)],
        };
      rows = rows.map((row) => converted(row, currency, own, rateOf(row) as string));
      if (answer)
        result.notices.push(
          `${countOf(rows.length, 'row')} in ${currency}, at 1 ${currency} = ${answer} ${own}.`,
        );
    }
    result.rows = result.rows.concat(rows);
    result.skipped = result.skipped
      .filter(({ row }) => !numbers.has(row))
      .concat(read.skipped.filter(({ row }) => numbers.has(row)));
  }
  const inFileOrder = (a: { row: number }, b: { row: number }): number => a.row - b.row;
  return { ...result, rows: result.rows.sort(inFileOrder), skipped: result.skipped.sort(inFileOrder) };
}
