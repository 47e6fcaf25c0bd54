import type { Direction } from '@cashflow/core/model/rows';
import { breakdownOf } from '@cashflow/core/trends/breakdown';
import { trendOf } from '@cashflow/core/trends/points';
import { useMemo, useState, type ReactNode } from 'react';
import { Chart } from '@/components/charts/Chart';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useCategoryLook } from '@/hooks/useCategoryLook';
import { distinctColors, SHAPES } from '@/lib/charts/lineLooks';
import type { ChartModel } from '@/lib/charts/model';
import { seriesOf, slotsOf } from '@/lib/trends/chartModels';
import { CompareSheet } from './CompareSheet';
import type { TypedSectionProps } from './OverviewSections';

const COMPARED_AT_FIRST = 3;

export function CompareSection({ ledger, overview, type }: TypedSectionProps): ReactNode {
  const lookOf = useCategoryLook(ledger.id);
  const [choosing, setChoosing] = useState(false);
  const [picks, setPicks] = useState<Partial<Record<Direction, (string | null)[]>>>({});

  const { ranked, compared, model } = useMemo(() => {
    const { totals, timeline, trendGrain } = overview;
    const ranked = breakdownOf(
      totals.trend.flatMap((bucket) => bucket.totals),
      type,
    ).map(({ categoryId }) => categoryId);
    const stillThere = picks[type]?.filter((id) => ranked.includes(id)) ?? [];
    const compared = stillThere.length > 0 ? stillThere : ranked.slice(0, COMPARED_AT_FIRST);
    const colors = distinctColors(compared.map((id) => lookOf(id).color));
    const model: ChartModel = {
      label: `Categories by ${trendGrain}`,
      currency: ledger.currency,
      slots: slotsOf(trendOf(totals.trend, { type }, timeline), trendGrain, timeline.today),
      series: compared.map((categoryId, index) => {
        const subject = { type, categoryId };
        const look = { name: lookOf(categoryId).name, color: colors[index] as string, shape: SHAPES[index] };
        return seriesOf(trendOf(totals.trend, subject, timeline), subject, { ...look, mark: 'line' });
      }),
    };
    return { ranked, compared, model };
  }, [overview, type, picks, lookOf, ledger.currency]);

  if (ranked.length === 0) return null;
  return (
    <>
      <SectionHeading
        title="Category trends"
        action={{ label: 'Compare', onPress: () => setChoosing(true) }}
      />
      <Card>
        <Chart model={model} />
      </Card>
      <CompareSheet
        open={choosing}
        onClose={() => setChoosing(false)}
        offered={ranked.map((id) => ({ id, look: lookOf(id) }))}
        chosen={compared}
        most={SHAPES.length}
        onChange={(ids) => setPicks({ ...picks, [type]: ids })}
      />
    </>
  );
}
