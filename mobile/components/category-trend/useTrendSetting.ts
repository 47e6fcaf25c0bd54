import type { Subject } from '@cashflow/core/trends/points';
import { useMemo } from 'react';
import { useBudgetLook } from '@/hooks/useBudgets';
import { useCategoryLook, type CategoryLook } from '@/hooks/useCategoryLook';
import { useColors } from '@/lib/theme/useColors';
import type { ChartSetting, PointUnit } from '@/lib/trends/chartModels';
import type { TrendProps } from './CategoryTrendScreen';
import type { CategoryTrend } from './useCategoryTrend';

export function unitOf({ grain }: CategoryTrend): PointUnit {
  return grain === 'budget' || grain === 'custom' ? 'period' : grain;
}

/** A subject without a category is all spending. */
export function useSubjectLook(ledgerId: string, { categoryId }: Subject): CategoryLook {
  const lookOf = useCategoryLook(ledgerId);
  const overall = useBudgetLook()(null);
  return categoryId === undefined ? overall : lookOf(categoryId);
}

/** `what` follows the category's name in the chart's label. */
export function useTrendSetting(
  { ledger, trend: { subject, timeline } }: TrendProps,
  what: string,
): ChartSetting {
  const colors = useColors();
  const { name, color } = useSubjectLook(ledger.id, subject);
  const { currency } = ledger;
  const label = `${name} ${what}`;
  return useMemo(
    () => ({ label, subject, color, currency, timeline, colors }),
    [label, subject, color, currency, timeline, colors],
  );
}
