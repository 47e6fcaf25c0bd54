import { countOf } from '@cashflow/core/text/plural';
import type { TrendView } from '@cashflow/core/trends/categoryTrend';
import { limitOver } from '@cashflow/core/trends/limits';
import { trendOf } from '@cashflow/core/trends/points';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chart } from '@/components/charts/Chart';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Note } from '@/components/ui/Note';
import { Stepper } from '@/components/ui/Stepper';
import { barsModel } from '@/lib/trends/chartModels';
import { spanLabel } from '@/lib/trends/wording';
import type { TrendProps } from './CategoryTrendScreen';
import { useTrendSetting } from './useTrendSetting';

interface Props extends TrendProps {
  view: TrendView;
  onChange: (view: TrendView) => void;
}

export const TREND_SIZES = [12, 36, 180] as const;

export function TrendCard({ ledger, trend, view, onChange }: Props): ReactNode {
  const unit = trend.barGrain;
  const setting = useTrendSetting({ ledger, trend }, `by ${unit}`);
  const { model, spread } = useMemo(() => {
    const points = trendOf(trend.totals.trend, trend.subject, trend.timeline);
    const limits = points.map(({ range }) => limitOver(range, trend.budgetPeriods));
    return {
      model: {
        ...barsModel(points, unit, setting, limits),
        ...(trend.focus !== undefined && { focus: trend.focus }),
      },
      spread: limits.some((limit) => limit?.exact === false),
    };
  }, [trend, unit, setting]);
  const { earlier, later, periods } = trend;
  const sizes = TREND_SIZES.filter((_, index) => (TREND_SIZES[index - 1] ?? 0) < periods);
  const size = Math.min(view.size, sizes.at(-1) ?? view.size);
  return (
    <>
      <View style={styles.stepper}>
        <Stepper
          label={spanLabel(trend.range, trend.timeline.today)}
          unit={`${unit}s`}
          onPrevious={earlier ? () => onChange(earlier) : undefined}
          onNext={later ? () => onChange(later) : undefined}
        />
      </View>
      <Card>
        <Chart model={model} />
        {sizes.length > 1 && (
          <View role="radiogroup" aria-label="Periods shown" style={styles.sizes}>
            {sizes.map((each) => (
              <Chip
                key={each}
                label={each >= periods ? 'All' : countOf(each, unit)}
                selected={each === size}
                onPress={() => onChange({ ...view, size: each })}
              />
            ))}
          </View>
        )}
      </Card>
      {spread && (
        <Note>
          The budget has its own periods, so each {unit} shows its share of the limit. Choose Budget to see
          which went over.
        </Note>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { marginVertical: -6 },
  sizes: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 4, margin: -8 },
});
