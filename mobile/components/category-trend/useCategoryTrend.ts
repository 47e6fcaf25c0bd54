import type { PeriodFigures } from '@cashflow/core/budgets/history';
import type { BudgetTimeline } from '@cashflow/core/budgets/timeline';
import { laterOf, type DateRange } from '@cashflow/core/calendar/dates';
import type { Ledger } from '@cashflow/core/model/rows';
import type { Timeline } from '@cashflow/core/trends/buckets';
import { planCategoryTrend, type CategoryPlan, type TrendView } from '@cashflow/core/trends/categoryTrend';
import type { WithTotals } from '@cashflow/core/trends/overview';
import type { Subject } from '@cashflow/core/trends/points';
import { useLedgerQuery, type LedgerResult } from '@/hooks/useLedgerQuery';
import { useToday } from '@/hooks/useToday';
import { loadBudgetHistories } from '@/lib/db/budgetHistory';
import { topMerchants, type MerchantTally } from '@/lib/db/merchantTotals';
import { topTags, totalsForEach, wholeSpan, type TagTally } from '@/lib/db/trendQueries';
import { FIRST_WEEKDAY } from '@/lib/locale/week';

export interface CategoryTrend extends Omit<CategoryPlan, 'ranges'> {
  subject: Required<Subject>;
  timeline: Timeline;
  totals: WithTotals<CategoryPlan['ranges']>;
  /** From the budget's first period to today's, or to the last one shown. */
  budgetPeriods: PeriodFigures[];
}

const TOP_ROWS = 5;

export function useCategoryTrend(
  ledger: Ledger,
  subject: Required<Subject>,
  view: TrendView,
  budget: BudgetTimeline | null,
): LedgerResult<CategoryTrend> {
  const today = useToday(ledger);
  return useLedgerQuery(
    ledger.id,
    ['categoryTrend', subject, view, budget, today],
    async (scope) => {
      const timeline = { today, transactions: await wholeSpan(scope), weekStartsOn: FIRST_WEEKDAY };
      const { ranges, ...plan } = planCategoryTrend(view, budget, timeline);
      const [totals, histories] = await Promise.all([
        totalsForEach(scope, ranges, { type: subject.type, categoryIds: [subject.categoryId] }),
        budget
          ? loadBudgetHistories(scope, { start: budget.start, end: laterOf(plan.range.end, today) }, [
              budget.id,
            ])
          : [],
      ]);
      return { ...plan, subject, timeline, totals, budgetPeriods: histories[0]?.periods ?? [] };
    },
    { keepPrevious: true },
  );
}

/** These read the transactions themselves, so they load apart from the chart. */
export function useTopSources(
  ledgerId: string,
  subject: Subject,
  range: DateRange,
): LedgerResult<{ range: DateRange; merchants: MerchantTally[]; tags: TagTally[] }> {
  const filter = { ...subject, from: range.start, to: range.end };
  return useLedgerQuery(
    ledgerId,
    ['topSources', filter],
    async (scope) => ({
      range,
      merchants: await topMerchants(scope, range, subject, TOP_ROWS),
      tags: await topTags(scope, filter, TOP_ROWS),
    }),
    { keepPrevious: true },
  );
}
