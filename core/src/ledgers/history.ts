import { earlierOf, laterOf, plusDays, type CalendarDate, type DateRange } from '../calendar/dates';
import type { Ledger } from '../model/rows';
import { cashflowOf, transactionCountOf, type Cashflow, type CategoryTotal } from '../transactions/totals';
import { ledgerMonth, ledgerYear, yearName, type Rhythm } from './rhythm';

export type HistoryLedger = Rhythm & Pick<Ledger, 'isBusiness'>;

/** One of the ledger's months, or a day of a trip. */
export interface HistoryMonth extends Cashflow, DateRange {
  count: number;
}

export interface HistoryYear extends Cashflow {
  year: string;
  /** Newest first. */
  months: HistoryMonth[];
}

export function sumCashflows(cashflows: readonly Cashflow[]): Cashflow {
  return cashflowOf(
    cashflows.flatMap(({ incomeMinor, expenseMinor }) => [
      { type: 'income', amountMinor: incomeMinor },
      { type: 'expense', amountMinor: expenseMinor },
    ]),
  );
}

/**
 * Every month of the ledger from the first transaction to this one, or to the last transaction when the ledger is
 * finished (no `today`). A month that a business's year starts in is cut there, so that each year adds up exactly.
 */
export function lifeMonths(ledger: HistoryLedger, span: DateRange, today: CalendarDate | null): DateRange[] {
  const last = laterOf(span.end, today ?? span.end);
  const months: DateRange[] = [];
  for (let date = earlierOf(span.start, today ?? span.start); date <= last;) {
    const [month, year] = [ledgerMonth(ledger, date), ledgerYear(ledger, date)];
    const piece = ledger.isBusiness
      ? { start: laterOf(month.start, year.start), end: earlierOf(month.end, year.end) }
      : month;
    months.push(piece);
    date = plusDays(piece.end, 1);
  }
  return months;
}

/** Newest first. A year without transactions is left out, so that one mistyped date does not add decades. */
export function historyYears(
  ledger: Rhythm,
  months: readonly DateRange[],
  totals: readonly (readonly CategoryTotal[])[],
): HistoryYear[] {
  const byYear = new Map<string, HistoryMonth[]>();
  months.forEach((range, place) => {
    const own = totals[place] ?? [];
    const count = transactionCountOf(own);
    const year = yearName(ledgerYear(ledger, range.start));
    byYear.set(year, [{ ...range, ...cashflowOf(own), count }, ...(byYear.get(year) ?? [])]);
  });
  return [...byYear]
    .filter(([, own]) => own.some(({ count }) => count > 0))
    .map(([year, own]) => ({ year, months: own, ...sumCashflows(own) }))
    .reverse();
}
