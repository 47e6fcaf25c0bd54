import { budgetOfCategory } from '@cashflow/core/budgets/overview';
import type { BudgetTimeline } from '@cashflow/core/budgets/timeline';
import { dayOfMonth } from '@cashflow/core/calendar/dates';
import { dateField, directionField } from '@cashflow/core/model/fields';
import { followForwarding } from '@cashflow/core/model/forwarding';
import type { TrendView } from '@cashflow/core/trends/categoryTrend';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { useBudgets } from '@/hooks/useBudgets';
import { useBook, useCurrentLedger } from '@/hooks/useLedgers';
import { useToday } from '@/hooks/useToday';
import { NO_CATEGORY_PARAM } from '@/lib/transactions/filterParams';
import { CategoryTrendScreen } from './CategoryTrendScreen';
import { TREND_SIZES } from './TrendCard';

type Params = { id: string } & Partial<Record<'type' | 'budgetId' | 'by' | 'date', string>>;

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

  if (!category && params.id !== NO_CATEGORY_PARAM) {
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
    category && type === 'expense' ? budgetOfCategory(budgets, category.id, today, params.budgetId) : null;
  const byBudget = params.budgetId && budget && !followsCalendarMonths(budget);
  const initialView: TrendView = {
    grain: byBudget ? 'budget' : params.by === 'week' || params.by === 'year' ? params.by : 'month',
    size: TREND_SIZES[0],
    date: dateField.safeParse(params.date).data ?? null,
  };
  return (
    <CategoryTrendScreen
      key={`${ledger.id} ${category?.id} ${type}`}
      ledger={ledger}
      subject={{ type, categoryId: category?.id ?? null }}
      budget={budget}
      initialView={initialView}
    />
  );
}
