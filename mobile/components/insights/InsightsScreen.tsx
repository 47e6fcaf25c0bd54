import type { ReactNode } from 'react';
import { LedgerPill } from '@/components/ledgers/LedgerPill';
import { SyncStoppedBanner } from '@/components/sync/SyncBanners';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Failure } from '@/components/ui/States';
import { useCurrentLedger } from '@/hooks/useLedgers';
import { LockedFlow, useHasFlow } from './FlowSection';
import { NothingToChart } from './NothingToChart';
import { OverviewSections } from './OverviewSections';
import { PeriodChips, PeriodStepper } from './PeriodPicker';
import { useOverview } from './useOverview';
import { usePeriodChoice } from './usePeriodChoice';

export function InsightsScreen(): ReactNode {
  const ledger = useCurrentLedger();
  const [choice, setChoice] = usePeriodChoice(ledger);
  const { data: overview, error } = useOverview(ledger, choice);
  const hasFlow = useHasFlow(ledger);
  const isEmpty = overview?.timeline.transactions === null;
  return (
    <Screen title="Insights" accessory={<LedgerPill />}>
      <SyncStoppedBanner ledgerId={ledger.id} />
      {!isEmpty && <PeriodChips choice={choice} shown={overview?.range} onChange={setChoice} />}
      {error ? (
        <Failure error={error} />
      ) : !overview ? (
        [44, 170, 44, 300].map((height, index) => <Skeleton key={index} height={height} />)
      ) : isEmpty ? (
        <>
          <NothingToChart ledger={ledger} />
          {!hasFlow && <LockedFlow />}
        </>
      ) : (
        <>
          <PeriodStepper
            overview={overview}
            onStep={(by) => setChoice({ ...choice, steps: choice.steps + by })}
          />
          <OverviewSections key={ledger.id} ledger={ledger} overview={overview} />
        </>
      )}
    </Screen>
  );
}
