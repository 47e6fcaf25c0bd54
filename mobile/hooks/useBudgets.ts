import type { Cycle } from '@cashflow/core/budgets/cycles';
import type { EditClock } from '@cashflow/core/budgets/edits';
import type { BudgetHistory } from '@cashflow/core/budgets/history';
import type { BudgetProgress } from '@cashflow/core/budgets/overview';
import type { BudgetTimeline } from '@cashflow/core/budgets/timeline';
import type { CalendarDate, DateRange } from '@cashflow/core/calendar/dates';
import { dateInZone } from '@cashflow/core/calendar/zones';
import type { Category } from '@cashflow/core/model/rows';
import type { Change } from '@cashflow/core/sync/operations';
import { budgetLook } from '@/lib/budgets/look';
import {
  budgetsOf,
  loadBudgetHistories,
  loadCurrentProgress,
  loadRecentSpending,
} from '@/lib/db/budgetHistory';
import { countedSpan } from '@/lib/db/totalsQueries';
import type { CategoryLook } from './useCategoryLook';
import { useDevice } from './useDevice';
import { useLedgerQuery, type LedgerResult } from './useLedgerQuery';
import { useBook, useCurrentLedger, useRecords } from './useLedgers';
import { useToday } from './useToday';

export interface BudgetFigures {
  /** The range that these figures are for; while another loads, the last ones stay on screen. */
  range: DateRange;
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

export function useBudgetHistories(
  budgets: readonly BudgetTimeline[],
  range: DateRange,
): LedgerResult<BudgetFigures> {
  const ids = budgets.map(({ id }) => id);
  return useLedgerQuery(
    useCurrentLedger().id,
    ['budgetHistories', ids, range.start, range.end],
    async (scope) => ({
      range,
      histories: await loadBudgetHistories(scope, range, ids),
      firstTransactionDate: (await countedSpan(scope))?.start ?? null,
    }),
    { keepPrevious: true },
  );
}

/** The running budgets in their current periods, fullest first. */
export function useCurrentProgress(): LedgerResult<BudgetProgress[]> {
  const ledger = useCurrentLedger();
  const today = useToday(ledger);
  return useLedgerQuery(ledger.id, ['currentBudgets', today], (scope) => loadCurrentProgress(scope, today));
}

/** The expense categories that have no budget, and that of the budget being edited. */
export function useBudgetableCategories(editing?: BudgetTimeline): Category[] {
  const taken = new Set(useBudgets().map(({ categoryId }) => categoryId));
  return useRecords(useCurrentLedger().id, 'category').filter(
    ({ id, kind, archived }) =>
      id === editing?.categoryId || (kind === 'expense' && !archived && !taken.has(id)),
  );
}

export function useRecentSpending(categoryId: string | null, cycle: Cycle): LedgerResult<number[]> {
  const ledger = useCurrentLedger();
  const today = useToday(ledger);
  return useLedgerQuery(ledger.id, ['recentSpending', categoryId, cycle, today], (scope) =>
    loadRecentSpending(scope, categoryId, cycle, today),
  );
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
