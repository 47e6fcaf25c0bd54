import type { Ledger } from '@cashflow/core/model/rows';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ADD_ENTRY } from '@/components/entries/NoEntriesYet';
import { LedgerPill } from '@/components/ledgers/LedgerPill';
import { Card } from '@/components/ui/Card';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Empty, Failure } from '@/components/ui/States';
import { useCurrentLedger, useReadOnlyReason } from '@/hooks/useLedgers';
import { useOverview } from '@/hooks/useOverview';
import { usePeriodChoice } from '@/hooks/usePeriodChoice';
import { LockedFlow, useHasFlow } from './FlowSection';
import { OverviewSections } from './OverviewSections';
import { PeriodChips, PeriodStepper } from './PeriodPicker';

export function InsightsScreen(): ReactNode {
  const ledger = useCurrentLedger();
  const [choice, setChoice] = usePeriodChoice();
  const { data: overview, error } = useOverview(ledger, choice);
  const isEmpty = overview?.timeline.entries === null;
  return (
    <Screen title="Insights" accessory={<LedgerPill />}>
      {!isEmpty && <PeriodChips choice={choice} shown={overview?.range} onChange={setChoice} />}
      {error ? (
        <Failure error={error} />
      ) : !overview ? (
        [44, 170, 44, 300].map((height, index) => <Skeleton key={index} height={height} />)
      ) : isEmpty ? (
        <NothingYet ledger={ledger} />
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

function NothingYet({ ledger }: { ledger: Ledger }): ReactNode {
  const readOnly = useReadOnlyReason(ledger);
  const hasFlow = useHasFlow(ledger);
  return (
    <>
      <Card>
        <Empty
          icon="chart-line"
          title="Nothing to chart yet"
          message="Trends appear with the first transaction in this ledger."
          action={readOnly ? undefined : ADD_ENTRY}
        />
      </Card>
      {!readOnly && (
        <Group>
          <Row
            icon="file-import-outline"
            title="Import a statement"
            subtitle="Start with the history from your bank"
            onPress={() => router.push('/import')}
          />
        </Group>
      )}
      {!hasFlow && <LockedFlow />}
    </>
  );
}
