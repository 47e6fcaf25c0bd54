import type { Direction, Ledger } from '@cashflow/core/model/rows';
import { memo, useDeferredValue, useState, type ReactNode } from 'react';
import { TopMerchants } from '@/components/merchants/TopMerchants';
import { Segmented } from '@/components/ui/Segmented';
import { TYPE_NAMES } from '@/lib/trends/wording';
import { BreakdownSection } from './BreakdownSection';
import { BudgetRecordSection } from './BudgetRecordSection';
import { CompareSection } from './CompareSection';
import { CourseCard } from './CourseCard';
import { FlowSection } from './FlowSection';
import { MoversSection } from './MoversSection';
import { SummaryCard } from './SummaryCard';
import type { Overview } from './useOverview';
import { WhySection } from './WhySection';

export interface SectionProps {
  ledger: Ledger;
  overview: Overview;
}

export interface TypedSectionProps extends SectionProps {
  type: Direction;
}

const TYPES = (['expense', 'income'] as const).map((value) => ({ value, label: TYPE_NAMES[value] }));

export const OverviewSections = memo(function OverviewSections({
  ledger,
  overview,
}: SectionProps): ReactNode {
  const [type, setType] = useState<Direction>('expense');
  // What is below the first screenful is drawn after it, so that a tap is answered at once.
  const laterOverview = useDeferredValue<Overview | null>(overview, null);
  const laterType = useDeferredValue(type);
  return (
    <>
      <UpperSections ledger={ledger} overview={overview} type={type} onType={setType} />
      {laterOverview && <LowerSections ledger={ledger} overview={laterOverview} type={laterType} />}
    </>
  );
});

const UpperSections = memo(function UpperSections({
  type,
  onType,
  ...props
}: TypedSectionProps & { onType: (type: Direction) => void }): ReactNode {
  return (
    <>
      <SummaryCard {...props} />
      <Segmented label="Kind of transaction" options={TYPES} value={type} onChange={onType} />
      <CourseCard {...props} type={type} />
    </>
  );
});

const LowerSections = memo(function LowerSections({ type, ...props }: TypedSectionProps): ReactNode {
  return (
    <>
      <WhySection
        ledger={props.ledger}
        subject={{ type }}
        comparisons={props.overview.comparisons}
        today={props.overview.timeline.today}
      />
      <BreakdownSection {...props} type={type} />
      <MoversSection {...props} type={type} />
      <TopMerchants ledger={props.ledger} range={props.overview.range} type={type} />
      <CompareSection {...props} type={type} />
      <BudgetRecordSection {...props} type={type} />
      <FlowSection {...props} />
    </>
  );
});
