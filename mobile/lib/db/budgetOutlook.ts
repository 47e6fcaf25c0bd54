import { commitmentsOf } from '@cashflow/core/budgets/commitments';
import type { Cycle } from '@cashflow/core/budgets/cycles';
import { forecastOf, type Forecast } from '@cashflow/core/budgets/forecast';
import { RECORD_PERIODS } from '@cashflow/core/budgets/history';
import type { CalendarDate, DateRange } from '@cashflow/core/calendar/dates';
import { recentRanges } from '@cashflow/core/trends/limitAdvice';
import { suggestBudgets, type Suggestion } from '@cashflow/core/trends/suggestions';
import { loadCurrentProgress } from './budgetHistory';
import { loadCommitments } from './commitmentQueries';
import type { LedgerScope } from './scope';
import { totalsForEach, wholeSpan } from './trendQueries';

/** By the id of each running budget. */
export async function loadForecasts(
  scope: LedgerScope,
  today: CalendarDate,
): Promise<Record<string, Forecast>> {
  const progress = await loadCurrentProgress(scope, today);
  if (progress.length === 0) return {};
  const passed = progress.map(({ period }) => ({ start: period.start, end: today }));
  const covered = progress.map(({ budget }) => budget.categoryId);
  const [commitments, totals] = await Promise.all([
    loadCommitments(scope, today, covered),
    totalsForEach(scope, { passed }, { type: 'expense' }),
  ]);
  return Object.fromEntries(
    progress.map((each, place) => {
      const { id, categoryId } = each.budget;
      const soFar = totals.passed[place]?.totals.filter(
        (total) => categoryId === null || total.categoryId === categoryId,
      );
      return [id, forecastOf(each, today, commitmentsOf(commitments, categoryId), soFar ?? [])];
    }),
  );
}

export interface SuggestedBudgets {
  /** The periods that they were learnt from, oldest first. */
  ranges: DateRange[];
  suggestions: Suggestion[];
}

/** `candidates` have no budget yet; null among them is all spending. */
export async function loadSuggestions(
  scope: LedgerScope,
  candidates: readonly (string | null)[],
  basis: { cycle: Cycle; today: CalendarDate; currency: string },
): Promise<SuggestedBudgets> {
  const { cycle, today } = basis;
  const ranges = recentRanges(cycle, { today, transactions: await wholeSpan(scope) }, RECORD_PERIODS);
  const [{ history }, commitments] = await Promise.all([
    totalsForEach(scope, { history: ranges }, { type: 'expense' }),
    loadCommitments(scope, today, [null]),
  ]);
  return { ranges, suggestions: suggestBudgets(candidates, { ...basis, history, commitments }) };
}
