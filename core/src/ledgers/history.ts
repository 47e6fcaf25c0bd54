import { earlierOf, laterOf, monthsCovering, type CalendarDate, type DateRange } from '../calendar/dates';
import { cashflowOf, transactionCountOf, type Cashflow, type CategoryTotal } from '../transactions/totals';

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

/** Every month from the first transaction to this one, or to the last transaction when the ledger is finished (no `today`). */
export function lifeMonths(span: DateRange, today: CalendarDate | null): DateRange[] {
  return monthsCovering(
    today ? { start: earlierOf(span.start, today), end: laterOf(span.end, today) } : span,
  );
}

/** Newest first. A year without transactions is left out, so that one mistyped date does not add decades. */
export function historyYears(
  months: readonly DateRange[],
  totals: readonly (readonly CategoryTotal[])[],
): HistoryYear[] {
  const byYear = new Map<string, HistoryMonth[]>();
  months.forEach((range, place) => {
    const own = totals[place] ?? [];
    const count = transactionCountOf(own);
    const year = range.start.slice(0, 4);
    byYear.set(year, [{ ...range, ...cashflowOf(own), count }, ...(byYear.get(year) ?? [])]);
  });
  return [...byYear]
    .filter(([, own]) => own.some(({ count }) => count > 0))
    .map(([year, own]) => ({ year, months: own, ...sumCashflows(own) }))
    .reverse();
}
