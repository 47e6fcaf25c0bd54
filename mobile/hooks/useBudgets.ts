import type { Cycle } from '@cashflow/core/budgets/cycles';
import type { EditClock } from '@cashflow/core/budgets/edits';
import type { Forecast } from '@cashflow/core/budgets/forecast';
import { rangeOfLast, type BudgetHistory } from '@cashflow/core/budgets/history';
import type { BudgetProgress } from '@cashflow/core/budgets/overview';
import { standingTerms } from '@cashflow/core/budgets/periods';
import type { BudgetTimeline } from '@cashflow/core/budgets/timeline';
import type { CalendarDate, DateRange } from '@cashflow/core/calendar/dates';
import { dateInZone } from '@cashflow/core/calendar/zones';
import type { Change } from '@cashflow/core/sync/operations';
import { suggestedAnchor } from '@cashflow/core/trends/limitAdvice';
import { budgetLook } from '@/lib/budgets/look';
import { budgetsOf, loadCurrentProgress, loadRecentSpending, loadWithLookBack } from '@/lib/db/budgetHistory';
import { loadForecasts } from '@/lib/db/budgetOutlook';
import type { LedgerScope } from '@/lib/db/scope';
import { countedSpan } from '@/lib/db/totalsQueries';
import { FIRST_WEEKDAY } from '@/lib/locale/week';
import type { CategoryLook } from './useCategoryLook';
import { useDevice } from './useDevice';
import { useLedgerQuery, useLoadAhead, type LedgerResult } from './useLedgerQuery';
import { useBook, useCurrentLedger, useRecords } from './useLedgers';
import { useToday } from './useToday';

export interface BudgetFigures {
  histories: BudgetHistory[];
  firstTransactionDate: CalendarDate | null;
}

/** The current ledger's budgets, oldest first. */
export function useBudgets(): BudgetTimeline[] {
  return budgetsOf(useBook(useCurrentLedger().id));
}

/** The name, icon and colour of what a budget covers; null is all spending. */
export function useBudgetLook(): (categoryId: string | null) => CategoryLook {
  const book = useBook(useCurrentLedger().id);
  return (categoryId) => budgetLook(book, categoryId);
}

/** Some budgets' periods, with the look back: those in a range, or each one's last few. */
export function useBudgetHistories<Span extends DateRange | { last: number }>(
  budgets: readonly BudgetTimeline[],
  span: Span,
): LedgerResult<BudgetFigures & { span: Span }> {
  const ledger = useCurrentLedger();
  const today = useToday(ledger);
  const ids = budgets.map(({ id }) => id);
  const rangeOf = (budget: BudgetTimeline): DateRange =>
    'last' in span ? rangeOfLast(budget, span.last, today) : span;
  return useLedgerQuery(
    ledger.id,
    ['budgetHistories', ids, span, today],
    async (scope) => {
      const [histories, counted] = await Promise.all([
        loadWithLookBack(scope, today, rangeOf, ids),
        countedSpan(scope),
      ]);
      return { span, histories, firstTransactionDate: counted?.start ?? null };
    },
    { keepPrevious: true },
  );
}

/** By the id of each running budget. These look for regular payments, so they load after the figures. */
export function useForecasts(enabled: boolean): Partial<Record<string, Forecast>> {
  const ledger = useCurrentLedger();
  const today = useToday(ledger);
  const load = (scope: LedgerScope): Promise<Record<string, Forecast>> => loadForecasts(scope, today);
  return (
    useLedgerQuery(ledger.id, ['forecasts', today], load, { enabled, ahead: true, minor: true }).data ?? {}
  );
}

/** The cycle that a new budget starts with, whether it is typed or suggested. */
export function useDefaultCycle(): Cycle {
  const ledger = useCurrentLedger();
  const today = useToday(ledger);
  return {
    period: 'monthly',
    customDays: null,
    anchorDate: suggestedAnchor('monthly', useBudgets(), today, FIRST_WEEKDAY, ledger),
  };
}

/** The running budgets in their current periods, fullest first. */
export function useCurrentProgress(): LedgerResult<BudgetProgress[]> {
  const ledger = useCurrentLedger();
  const today = useToday(ledger);
  return useLedgerQuery(ledger.id, ['currentBudgets', today], (scope) => loadCurrentProgress(scope, today), {
    ahead: true,
  });
}

/** The expense categories that have no budget, and that of the budget being edited. Null is all spending. */
export function useBudgetable(editing?: BudgetTimeline): (string | null)[] {
  const taken = new Set(useBudgets().map(({ categoryId }) => categoryId));
  const categories = useRecords(useCurrentLedger().id, 'category').filter(
    ({ id, kind, archived }) => id === editing?.categoryId || (kind === 'expense' && !archived),
  );
  return [null, ...categories.map(({ id }) => id)].filter(
    (id) => id === editing?.categoryId || !taken.has(id),
  );
}

function recentSpendingQuery(
  categoryId: string | null,
  { period, customDays, anchorDate }: Cycle,
  today: CalendarDate,
): [key: unknown[], load: (scope: LedgerScope) => Promise<number[]>] {
  const cycle = { period, customDays, anchorDate };
  return [
    ['recentSpending', categoryId, cycle, today],
    (scope) => loadRecentSpending(scope, categoryId, cycle, today),
  ];
}

export function useRecentSpending(categoryId: string | null, cycle: Cycle): LedgerResult<number[]> {
  const ledger = useCurrentLedger();
  return useLedgerQuery(ledger.id, ...recentSpendingQuery(categoryId, cycle, useToday(ledger)));
}

/** Loads what a budget's form shows under its limit, so that the form opens whole and its fields do not jump. */
export function useRecentSpendingAhead(budget: BudgetTimeline, isWanted: boolean): void {
  const ledger = useCurrentLedger();
  const today = useToday(ledger);
  const query = recentSpendingQuery(budget.categoryId, standingTerms(budget, today), today);
  useLoadAhead(isWanted ? [ledger.id] : [], ...query);
}

/** Saves the changes that one of core's budget edits makes at this moment. */
export function useBudgetWrite(): (changesAt: (clock: EditClock) => Change[]) => Promise<void> {
  const device = useDevice();
  const { timeZone } = useCurrentLedger();
  return async (changesAt) => {
    const now = new Date();
    await device.write(changesAt({ today: dateInZone(now, timeZone), now: now.toISOString() }));
  };
}
