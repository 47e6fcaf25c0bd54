import { useMemo } from 'react';
import { useCategoryLook } from '@/hooks/useCategoryLook';
import { useColors } from '@/lib/theme/useColors';
import type { ChartSetting, PointUnit } from '@/lib/trends/chartModels';
import type { TrendProps } from './CategoryTrendScreen';
import type { CategoryTrend } from './useCategoryTrend';

export function unitOf({ grain }: CategoryTrend): PointUnit {
  return grain === 'budget' ? 'period' : grain;
}

/** `what` follows the category's name in the chart's label. */
export function useTrendSetting(
  { ledger, trend: { subject, timeline } }: TrendProps,
  what: string,
): ChartSetting {
  const colors = useColors();
  const { name, color } = useCategoryLook(ledger.id)(subject.categoryId);
  const { currency } = ledger;
  const label = `${name} ${what}`;
  return useMemo(
    () => ({ label, subject, color, currency, timeline, colors }),
    [label, subject, color, currency, timeline, colors],
  );
}
