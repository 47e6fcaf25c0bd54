import { budgetOfCategory } from '@cashflow/core/budgets/overview';
import type { BudgetTimeline } from '@cashflow/core/budgets/timeline';
import { dayOfMonth } from '@cashflow/core/calendar/dates';
import { dateField, directionField } from '@cashflow/core/model/fields';
import { followForwarding } from '@cashflow/core/model/forwarding';
import type { TrendView } from '@cashflow/core/trends/categoryTrend';
import { customRangeSchema } from '@cashflow/core/trends/periods';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { useBudgets } from '@/hooks/useBudgets';
import { useBook, useCurrentLedger } from '@/hooks/useLedgers';
import { useToday } from '@/hooks/useToday';
import { NO_CATEGORY_PARAM } from '@/lib/transactions/filterParams';
import { ALL_SPENDING_PARAM } from '@/lib/trends/links';
import { CategoryTrendScreen } from './CategoryTrendScreen';
import { TREND_SIZES } from './TrendCard';

type Params = { id: string } & Partial<Record<'type' | 'budgetId' | 'by' | 'date' | 'from' | 'to', string>>;

/** By month, such a budget shows the same periods, and the spending from before it as well. */
function followsCalendarMonths({ cycles }: BudgetTimeline): boolean {
  return cycles.every(({ value }) => value.period === 'monthly' && dayOfMonth(value.anchorDate) === 1);
}

export function CategoryScreen(): ReactNode {
  const params = useLocalSearchParams<Params>();
  const ledger = useCurrentLedger();
  const today = useToday(ledger);
  const budgets = useBudgets();
  const category = followForwarding(useBook(ledger.id).categoriesById, params.id);

  const isAll = params.id === ALL_SPENDING_PARAM;

  if (!category && !isAll && params.id !== NO_CATEGORY_PARAM) {
    return (
      <Screen title="Category">
        <Empty
          icon="tag-off-outline"
          title={`This category is not in ${ledger.name}`}
          message="It was deleted, or belongs to another ledger."
          action={{ label: 'Open Insights', onPress: () => router.dismissTo('/insights') }}
        />
      </Screen>
    );
  }

  const type = directionField.safeParse(params.type).data ?? category?.kind ?? 'expense';
  const budget =
    (category || isAll) && type === 'expense'
      ? budgetOfCategory(budgets, category?.id ?? null, today, params.budgetId)
      : null;
  const byBudget = params.budgetId && budget && !followsCalendarMonths(budget);
  const custom = customRangeSchema.safeParse({ start: params.from, end: params.to }).data;
  const byCalendar = params.by === 'week' || params.by === 'year' ? params.by : 'month';
  const initialView: TrendView = {
    grain: byBudget ? 'budget' : custom ? 'custom' : byCalendar,
    custom,
    size: TREND_SIZES[0],
    date: dateField.safeParse(params.date).data ?? null,
  };
  return (
    <CategoryTrendScreen
      key={`${ledger.id} ${category?.id ?? params.id} ${type}`}
      ledger={ledger}
      subject={isAll ? { type } : { type, categoryId: category?.id ?? null }}
      budget={budget}
      initialView={initialView}
    />
  );
}
