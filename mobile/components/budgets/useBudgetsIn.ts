import { progressOn, type BudgetProgress } from '@cashflow/core/budgets/overview';
import type { CalendarDate, DateRange } from '@cashflow/core/calendar/dates';
import type { CategoryTotal } from '@cashflow/core/transactions/totals';
import { useLedgerQuery, type LedgerResult } from '@/hooks/useLedgerQuery';
import { loadBudgetHistories } from '@/lib/db/budgetHistory';
import { totalsIn } from '@/lib/db/totalsQueries';

export interface BudgetsInPeriod {
  range: DateRange;
  /** Every budget that was running on the day asked for, whatever its cycle. */
  progress: BudgetProgress[];
  /** All of the period's expenses, by category. */
  spending: CategoryTotal[];
}

/** The figures carry their own period, since the last ones stay while the next load. */
export function useBudgetsIn(
  ledgerId: string,
  { start, end }: DateRange,
  date: CalendarDate,
): LedgerResult<BudgetsInPeriod> {
  const range = { start, end };
  return useLedgerQuery(
    ledgerId,
    ['budgetsIn', range, date],
    async (scope) => ({
      range,
      progress: progressOn(await loadBudgetHistories(scope, { start: date, end: date }), date).filter(
        ({ budget }) => !budget.retired,
      ),
      spending: await totalsIn(scope, range, { type: 'expense' }),
    }),
    { keepPrevious: true },
  );
}
