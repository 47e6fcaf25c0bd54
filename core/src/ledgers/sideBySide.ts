import type { CalendarDate, DateRange } from '../calendar/dates';
import type { Cashflow } from '../transactions/totals';

/** From the first day of any of these to the last. Null when there is none. */
export function spanOfAll(spans: readonly (DateRange | null)[]): DateRange | null {
  const days = spans.flatMap((span) => (span ? [span.start, span.end] : [])).sort();
  return days.length === 0 ? null : { start: days[0] as CalendarDate, end: days.at(-1) as CalendarDate };
}

/**
 * One figure of a ledger for each bucket, or its running total.
 * It is blank after today, as far as nothing is dated ahead.
 */
export function courseOf(
  buckets: readonly DateRange[],
  cashflows: readonly Cashflow[],
  { figure, running, today }: { figure: keyof Cashflow; running: boolean; today: CalendarDate },
): (number | null)[] {
  const amounts = cashflows.map((cashflow) => cashflow[figure]);
  const lastUsed = amounts.findLastIndex((amount) => amount !== 0);
  let sum = 0;
  return buckets.map(({ start }, place) => {
    const amount = amounts[place] ?? 0;
    sum += amount;
    if (start > today && place > lastUsed) return null;
    return running ? sum : amount;
  });
}
