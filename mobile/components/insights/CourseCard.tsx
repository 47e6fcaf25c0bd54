import { trendOf } from '@cashflow/core/trends/points';
import { useMemo, type ReactNode } from 'react';
import { Chart } from '@/components/charts/Chart';
import { Card } from '@/components/ui/Card';
import { isEmpty } from '@/lib/charts/model';
import { useColors } from '@/lib/theme/useColors';
import { barsModel, runningModel } from '@/lib/trends/chartModels';
import { TYPE_NAMES } from '@/lib/trends/wording';
import type { TypedSectionProps } from './OverviewSections';

/** A short period as a running total against the last one; a long one as bars. */
export function CourseCard({ ledger: { currency }, overview, type }: TypedSectionProps): ReactNode {
  const colors = useColors();
  const model = useMemo(() => {
    const { courseGrain, totals, timeline } = overview;
    const subject = { type };
    const setting = { subject, color: colors[`${type}Bar`], currency, timeline, colors };
    if (courseGrain === 'day') {
      return runningModel(totals, { ...setting, label: `${TYPE_NAMES[type]}, running total` });
    }
    const points = trendOf(totals.course, subject, timeline);
    return barsModel(points, courseGrain, { ...setting, label: `${TYPE_NAMES[type]} by ${courseGrain}` });
  }, [overview, type, currency, colors]);
  // The breakdown below says that there is nothing.
  if (isEmpty(model)) return null;
  return (
    <Card>
      <Chart model={model} />
    </Card>
  );
}
