import type { BudgetTimeline } from '@cashflow/core/budgets/timeline';
import type { Ledger } from '@cashflow/core/model/rows';
import type { TrendGrain, TrendView } from '@cashflow/core/trends/categoryTrend';
import type { Subject } from '@cashflow/core/trends/points';
import { useState, type ReactNode } from 'react';
import { BudgetHistorySection } from '@/components/budgets/BudgetHistorySection';
import { NothingToChart } from '@/components/insights/NothingToChart';
import { WhySection } from '@/components/insights/WhySection';
import { SyncStoppedBanner } from '@/components/sync/SyncBanners';
import { InViewFirst } from '@/components/ui/InViewFirst';
import { Screen } from '@/components/ui/Screen';
import { Segmented, type Choice } from '@/components/ui/Segmented';
import { Skeleton } from '@/components/ui/Skeleton';
import { Failure } from '@/components/ui/States';
import { useToday } from '@/hooks/useToday';
import { Breadcrumb } from './Breadcrumb';
import { RunningTotalSection } from './RunningTotalSection';
import { TopSources } from './TopSources';
import { TrendCard } from './TrendCard';
import { useCategoryTrend, type CategoryTrend } from './useCategoryTrend';
import { useSubjectLook } from './useTrendSetting';
import { Verdict } from './Verdict';

interface Props {
  ledger: Ledger;
  subject: Subject;
  budget: BudgetTimeline | null;
  initialView: TrendView;
}

export interface TrendProps {
  ledger: Ledger;
  trend: CategoryTrend;
}

const GRAINS: Choice<TrendGrain>[] = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
  { value: 'budget', label: 'Budget' },
  { value: 'custom', label: 'Custom' },
];

/** The header, the verdict and the chart. */
const TREND_HEIGHT = 820;

export function CategoryTrendScreen({ ledger, subject, budget, initialView }: Props): ReactNode {
  const today = useToday(ledger);
  const { name } = useSubjectLook(ledger.id, subject);
  const [view, setView] = useState(initialView);
  const { data: trend, error } = useCategoryTrend(ledger, subject, view, budget);
  const lacking = [!(budget && budget.start <= today) && 'budget', !view.custom && 'custom'];
  const grains = GRAINS.filter(({ value }) => !lacking.includes(value));
  return (
    <Screen title={name} accessory={<Breadcrumb ledger={ledger} type={subject.type} />}>
      <SyncStoppedBanner ledgerId={ledger.id} />
      {error ? (
        <Failure error={error} />
      ) : !trend ? (
        [76, 44, 400].map((height) => <Skeleton key={height} height={height} />)
      ) : trend.timeline.transactions === null ? (
        <>
          <NothingToChart ledger={ledger} />
          <BudgetHistory subject={subject} budgetId={budget?.id} />
        </>
      ) : (
        <>
          <Verdict ledger={ledger} trend={trend} onChange={setView} />
          <Segmented
            label="Length of a period"
            options={grains}
            value={trend.grain}
            onChange={(grain) => setView({ ...view, grain })}
          />
          <TrendCard ledger={ledger} trend={trend} view={view} onChange={setView} />
          <InViewFirst after={TREND_HEIGHT}>
            <WhySection
              ledger={ledger}
              subject={trend.subject}
              comparisons={trend.comparisons}
              today={trend.timeline.today}
            />
            <RunningTotalSection ledger={ledger} trend={trend} />
            <BudgetHistory subject={subject} budgetId={budget?.id} />
            <TopSources ledger={ledger} trend={trend} />
          </InViewFirst>
        </>
      )}
    </Screen>
  );
}

function BudgetHistory({
  subject: { type, categoryId },
  budgetId,
}: Pick<Props, 'subject'> & { budgetId?: string }): ReactNode {
  return (
    type === 'expense' &&
    categoryId !== null && <BudgetHistorySection categoryId={categoryId ?? null} budgetId={budgetId} />
  );
}
