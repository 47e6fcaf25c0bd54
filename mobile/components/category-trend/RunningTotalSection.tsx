import { limitOver } from '@cashflow/core/trends/limits';
import { useMemo, type ReactNode } from 'react';
import { Chart } from '@/components/charts/Chart';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { isEmpty } from '@/lib/charts/model';
import { runningModel } from '@/lib/trends/chartModels';
import type { TrendProps } from './CategoryTrendScreen';
import { useTrendSetting } from './useTrendSetting';

export function RunningTotalSection(props: TrendProps): ReactNode {
  const { totals, budgetPeriods } = props.trend;
  const setting = useTrendSetting(props, 'running total');
  const model = useMemo(() => {
    const [period] = totals.whole;
    return runningModel(totals, setting, period && limitOver(period.range, budgetPeriods));
  }, [totals, budgetPeriods, setting]);
  // A period of several years is not cut into days.
  if (isEmpty(model) || totals.course[0]?.range.start !== totals.course[0]?.range.end) return null;
  return (
    <>
      <SectionHeading title="Running total" />
      <Card>
        <Chart model={model} />
      </Card>
    </>
  );
}
