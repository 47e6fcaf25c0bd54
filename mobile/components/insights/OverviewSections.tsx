import type { Direction, Ledger } from '@cashflow/core/model/rows';
import { totalsOf } from '@cashflow/core/trends/overview';
import { tallyOf } from '@cashflow/core/trends/points';
import { useState, type ReactNode } from 'react';
import { TopMerchants } from '@/components/merchants/TopMerchants';
import { InViewFirst } from '@/components/ui/InViewFirst';
import { Segmented } from '@/components/ui/Segmented';
import { TAB_BAR_HEIGHT } from '@/lib/theme/tokens';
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

/** With the header, the period and the choice of type. */
const SUMMARY_HEIGHT = 490;
const COURSE_HEIGHT = 340;

export function OverviewSections({ ledger, overview }: SectionProps): ReactNode {
  const [type, setType] = useState<Direction>('expense');
  const typed = { ledger, overview, type };
  const hasCourse = tallyOf(totalsOf(overview.totals.course), { type }).amountMinor > 0;
  return (
    <>
      <SummaryCard ledger={ledger} overview={overview} />
      <Segmented label="Kind of transaction" options={TYPES} value={type} onChange={setType} />
      <CourseCard {...typed} />
      <InViewFirst after={SUMMARY_HEIGHT + (hasCourse ? COURSE_HEIGHT : 0)} footer={TAB_BAR_HEIGHT}>
        <WhySection
          ledger={ledger}
          subject={{ type }}
          comparisons={overview.comparisons}
          today={overview.timeline.today}
        />
        <BreakdownSection {...typed} />
        <MoversSection {...typed} />
        <TopMerchants ledger={ledger} range={overview.range} type={type} />
        <CompareSection {...typed} />
        <BudgetRecordSection {...typed} />
        <FlowSection ledger={ledger} overview={overview} />
      </InViewFirst>
    </>
  );
}
