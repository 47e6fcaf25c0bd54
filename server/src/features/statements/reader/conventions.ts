import { toUtcDate, type CalendarDate } from '@cashflow/core/calendar/dates';
import { decimalsOf } from '@cashflow/core/money/currencies';
import type { DateOrder, DecimalMark } from '@cashflow/core/statements/choices';
import type { StatementQuestion } from '@cashflow/core/statements/replies';
import { hasValue, type AmountCell, type Direction } from './amountCells';
import type { DateReadings } from './dateCells';
import { quoted } from './text';
import type { Finding } from './types';
import { MONEY_IN_TEXT } from './vocabulary';

/** A row's cells, read as far as they can be without knowing the file's conventions. */
export interface Evidence {
  row: number;
  dateText: string;
  dates: DateReadings;
  /** The signed amount column. */
  amount: AmountCell | null;
  moneyOut: AmountCell | null;
  moneyIn: AmountCell | null;
  fee: AmountCell | null;
  direction: Direction | undefined;
  text: string;
}

type SpendingSign = string;

const ORDER_LABELS: Record<DateOrder, string> = { dmy: 'Day first', mdy: 'Month first', ymd: 'Year first' };
const LONG_DATE = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
const spell = (date?: CalendarDate): string => (date ? `: ${LONG_DATE.format(toUtcDate(date))}` : '');

export function findDateOrder(rows: readonly Evidence[], remembered?: DateOrder): Finding<DateOrder> {
  const open = rows.filter(({ dates }) => dates.dmy ?? dates.mdy ?? dates.ymd);
  if (open.length === 0) return {};
  const orders = Object.keys(ORDER_LABELS) as DateOrder[];
  const possible = orders.filter((order) => open.every(({ dates }) => dates[order]));
  if (remembered && possible.includes(remembered)) return { value: remembered };

  const offered =
    possible.length > 0 ? possible : orders.filter((order) => open.some(({ dates }) => dates[order]));
  const example = open.find(({ dates }) => new Set(offered.map((order) => dates[order])).size > 1);
  if (!example) return { value: offered[0] };
  const cause =
    possible.length > 0
      ? `Row ${example.row} has the date ${quoted(example.dateText)}, and no date in the file shows whether the day or the month comes first.`
      : `The dates in this file are not all in one order; row ${example.row} has ${quoted(example.dateText)}. Rows that do not fit your choice are skipped.`;
  const options = offered.map((value) => ({
    value,
    label: ORDER_LABELS[value] + spell(example.dates[value]),
  }));
  return { question: { choice: 'dateOrder', message: cause, options } };
}

export function findDecimalMark(
  rows: readonly Evidence[],
  currency: string,
  remembered?: DecimalMark,
): Finding<DecimalMark> {
  const proven = new Set<DecimalMark>();
  let example: { row: number; figure: string } | undefined;
  for (const { row, amount, moneyOut, moneyIn, fee } of rows) {
    for (const cell of [amount, moneyOut, moneyIn, fee]) {
      if (cell?.mark === 'either') example ??= { row, figure: cell.figure };
      else if (cell?.mark) proven.add(cell.mark);
    }
  }
  if (!example) return {};
  const { row, figure } = example;
  const asDecimal = figure.includes(',') ? 'comma' : 'point';
  const asThousands = asDecimal === 'comma' ? 'point' : 'comma';
  if (proven.size === 1) return { value: [...proven][0] };
  if (decimalsOf(currency) === 0) return { value: asThousands };
  if (remembered) return { value: remembered };
  const [whole, rest] = figure.split(/[.,]/);
  return {
    question: {
      choice: 'decimalMark',
      message: `Row ${row} has the amount ${quoted(figure)}, and the file does not show whether the ${asDecimal} marks thousands or decimals.`,
      options: [
        { value: asThousands, label: `Thousands: ${whole}${rest}` },
        { value: asDecimal, label: `Decimals: ${whole} and a fraction` },
      ],
    },
  };
}

const isNegative = ({ amount }: Evidence): boolean => amount?.sign === '-';

/** What the file itself shows about the sign of spending. */
function shownSign(rows: readonly Evidence[]): SpendingSign | undefined {
  const vote = (voters: readonly Evidence[], isOut: (row: Evidence) => boolean): SpendingSign | undefined => {
    const forNegative = voters.filter((row) => isNegative(row) === isOut(row)).length;
    if (forNegative * 2 === voters.length) return undefined;
    return forNegative * 2 > voters.length ? 'negative' : 'positive';
  };
  const labelled = vote(
    rows.filter(({ direction }) => direction),
    ({ direction }) => direction === 'out',
  );
  if (labelled) return labelled;
  const negatives = rows.filter(isNegative).length;
  if (negatives === 0) return rows.every(({ text }) => MONEY_IN_TEXT.test(text)) ? 'negative' : undefined;
  if (negatives >= rows.length * 0.75) return 'negative';
  const byText = vote(
    rows.filter(({ text }) => MONEY_IN_TEXT.test(text)),
    () => false,
  );
  return byText ?? (negatives >= rows.length / 2 ? 'negative' : undefined);
}

/** Whether a column of labels gives the direction, both sides being unsigned. A minus then marks a reversal. */
export function followsLabels(rows: readonly Evidence[]): boolean {
  const labelled = rows.filter(({ amount, direction }) => direction && hasValue(amount));
  if (labelled.length === 0) return false;
  const negatives = rows.filter(isNegative);
  const isUnsigned = (side: Direction): boolean => {
    const ofSide = labelled.filter(({ direction }) => direction === side);
    return ofSide.filter(isNegative).length < ofSide.length / 2;
  };
  return (
    negatives.length === 0 ||
    (negatives.every(({ direction }) => direction) && isUnsigned('in') && isUnsigned('out'))
  );
}

export function spendingQuestion(row: number, text: string, figure: string): StatementQuestion {
  const hasMinus = figure.startsWith('-');
  return {
    choice: 'spending',
    message: `The file does not show which sign spending has. Is row ${row}, ${quoted(text)} for ${figure}, money out or money in?`,
    options: [
      { value: hasMinus ? 'negative' : 'positive', label: 'Money out' },
      { value: hasMinus ? 'positive' : 'negative', label: 'Money in' },
    ],
  };
}

/** The sign of spending, for amounts that nothing labels as debit or credit. */
export function findSpendingSign(all: readonly Evidence[], remembered?: SpendingSign): Finding<SpendingSign> {
  const priced = all.filter(({ amount }) => hasValue(amount));
  const rows = priced.filter(({ amount }) => !amount?.direction);
  const example = rows.find(({ amount }) => amount?.sign !== '-') ?? rows[0];
  if (!example || followsLabels(rows)) return {};
  // A card statement marks only its credits with "CR", and some banks only their debits.
  const marked = new Set(priced.map(({ amount }) => amount?.direction).filter(Boolean));
  if (marked.size === 1 && !rows.some(isNegative))
    return { value: marked.has('in') ? 'positive' : 'negative' };

  const shown = shownSign(rows);
  // Two banks can share their headings and not their signs, so a memory that the file contradicts is asked again.
  const value = shown && remembered && shown !== remembered ? undefined : (shown ?? remembered);
  if (value) return { value };
  const figure = `${example.amount?.sign}${example.amount?.figure}`;
  return { question: spendingQuestion(example.row, example.text, figure) };
}
