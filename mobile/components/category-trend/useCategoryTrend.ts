import {
  MAX_HISTORY_PERIODS,
  rangeOfLast,
  RECORD_PERIODS,
  type PeriodFigures,
} from '@cashflow/core/budgets/history';
import { countPeriodsIn } from '@cashflow/core/budgets/periods';
import type { BudgetTimeline } from '@cashflow/core/budgets/timeline';
import { earlierOf, type CalendarDate, type DateRange } from '@cashflow/core/calendar/dates';
import type { Ledger } from '@cashflow/core/model/rows';
import type { Timeline } from '@cashflow/core/trends/buckets';
import { planCategoryTrend, type CategoryPlan, type TrendView } from '@cashflow/core/trends/categoryTrend';
import type { WithTotals } from '@cashflow/core/trends/overview';
import type { Subject } from '@cashflow/core/trends/points';
import { useLedgerQuery, type LedgerResult } from '@/hooks/useLedgerQuery';
import { useToday } from '@/hooks/useToday';
import { loadWithLookBack } from '@/lib/db/budgetHistory';
import { topMerchants, type MerchantTally } from '@/lib/db/merchantTotals';
import { topTags, totalsForEach, wholeSpan, type TagTally } from '@/lib/db/trendQueries';
import { FIRST_WEEKDAY } from '@/lib/locale/week';

export interface CategoryTrend extends Omit<CategoryPlan, 'ranges'> {
  subject: Subject;
  timeline: Timeline;
  totals: WithTotals<CategoryPlan['ranges']>;
  /** Those shown, and enough before them for a record. */
  budgetPeriods: PeriodFigures[];
}

const TOP_ROWS = 5;

/** A chart over more periods than can be read at once has its limit drawn for the last few only. */
function rangeToRead(budget: BudgetTimeline, shown: DateRange, today: CalendarDate): DateRange {
  const from = countPeriodsIn(budget, shown) > MAX_HISTORY_PERIODS ? shown.end : shown.start;
  return {
    start: earlierOf(from, rangeOfLast(budget, RECORD_PERIODS, earlierOf(from, today)).start),
    end: shown.end,
  };
}

export function useCategoryTrend(
  ledger: Ledger,
  subject: Subject,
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
      const { type, categoryId } = subject;
      const [totals, histories] = await Promise.all([
        totalsForEach(scope, ranges, {
          type,
          categoryIds: categoryId === undefined ? undefined : [categoryId],
        }),
        budget
          ? loadWithLookBack(scope, today, () => rangeToRead(budget, plan.range, today), [budget.id])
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
    async (scope) => {
      const [merchants, tags] = await Promise.all([
        topMerchants(scope, range, subject, TOP_ROWS),
        topTags(scope, filter, TOP_ROWS),
      ]);
      return { range, merchants, tags };
    },
    { keepPrevious: true },
  );
}
