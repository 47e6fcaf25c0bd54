import type { Direction, Ledger } from '@cashflow/core/model/rows';
import { sortingProgress } from '@cashflow/core/sorting/progress';
import { countOf } from '@cashflow/core/text/plural';
import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { EditGate } from '@/components/ledgers/EditGate';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { Skeleton } from '@/components/ui/Skeleton';
import { Empty, Failure } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useCurrentLedger } from '@/hooks/useLedgers';
import type { SortingQueue } from '@/lib/db/sortingQueries';
import { goBack } from '@/lib/navigation/goBack';
import { SPACE } from '@/lib/theme/tokens';
import { transactionsHref } from '@/lib/transactions/filterParams';
import { Destinations } from './Destinations';
import { SortingFooter } from './SortingFooter';
import { UnsortedCard } from './UnsortedCard';
import { useSorting, type Sorting } from './useSorting';
import { SIDE_NAMES } from './wording';

const TITLE = 'Sort';
const SIDES = [
  { value: 'expense', label: 'Spending' },
  { value: 'income', label: 'Money in' },
] as const;

export function SortScreen(): ReactNode {
  const ledger = useCurrentLedger();
  return (
    <EditGate key={ledger.id} title={TITLE} subject={ledger.id}>
      {() => <Sorter ledger={ledger} />}
    </EditGate>
  );
}

function Sorter({ ledger }: { ledger: Ledger }): ReactNode {
  const sorting = useSorting(ledger.id);
  const { queue, error } = sorting;
  // Settled once, so that nothing moves under the thumb when one side runs out.
  const [sides, setSides] = useState<Direction[]>();
  const [chosen, setChosen] = useState<Direction>();
  if (queue && !sides)
    setSides(SIDES.map(({ value }) => value).filter((one) => queue.merchants[one].count > 0));
  const type = chosen ?? sides?.[0] ?? 'expense';
  const [merchant] = sorting.waiting(type);
  const other = type === 'expense' ? 'income' : 'expense';
  // On a small screen the grid is below the fold, and the next merchant must be seen before it is filed.
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0 });
  }, [merchant?.key]);

  function undo(): void {
    setChosen(sorting.last?.merchant.type);
    sorting.undo();
  }
  const footer = (merchant ?? sorting.last) && (
    <SortingFooter
      ledgerId={ledger.id}
      last={sorting.last}
      onUndo={undo}
      onSkip={merchant && (() => sorting.skip(merchant))}
    />
  );

  return (
    <Screen title={TITLE} scrollRef={scroller} footer={footer}>
      {error ? <Failure error={error} /> : null}
      {!error && !queue && [36, 110, 96, 280].map((height) => <Skeleton key={height} height={height} />)}
      {sides?.length === 2 && (
        <Segmented label="What to sort" options={SIDES} value={type} onChange={setChosen} />
      )}
      {queue && sides?.length !== 0 && <Progress queue={queue} type={type} />}
      {queue && merchant && (
        <>
          <UnsortedCard ledger={ledger} merchant={merchant} />
          <Destinations ledgerId={ledger.id} merchant={merchant} totals={queue.totals} sorting={sorting} />
        </>
      )}
      {queue && !merchant && (
        <Finished
          queue={queue}
          type={type}
          sorting={sorting}
          onOtherSide={sorting.waiting(other).length > 0 ? () => setChosen(other) : undefined}
        />
      )}
    </Screen>
  );
}

function Progress({ queue, type }: { queue: SortingQueue; type: Direction }): ReactNode {
  const percent = 100 - sortingProgress(queue.totals, type).uncategorisedPercent;
  const label = `${percent}% of ${SIDE_NAMES[type]} sorted`;
  return (
    <View style={styles.progress}>
      <View style={styles.line}>
        <Text variant="label" weight="semibold" tabular>
          {label}
        </Text>
        <Text variant="label" tone="muted" tabular>
          {queue.merchants[type].count.toLocaleString()} to go
        </Text>
      </View>
      <ProgressBar label={label} fraction={percent / 100} />
    </View>
  );
}

interface FinishedProps {
  queue: SortingQueue;
  type: Direction;
  sorting: Sorting;
  onOtherSide?: () => void;
}

function Finished({ queue, type, sorting, onOtherSide }: FinishedProps): ReactNode {
  const skipped = sorting.skipped(type);
  const { count } = sortingProgress(queue.totals, type);
  const next = onOtherSide
    ? { label: type === 'expense' ? 'Sort money in' : 'Sort spending', onPress: onOtherSide }
    : { label: 'Done', onPress: goBack };
  if (skipped > 0) {
    return (
      <Card>
        <Empty
          icon="debug-step-over"
          title={`${countOf(skipped, 'merchant')} skipped`}
          message="They will be here whenever you come back."
          action={next}
          secondary={{ label: 'Go through them again', onPress: sorting.revisitSkipped }}
        />
      </Card>
    );
  }
  const hasNameless = count > 0 && queue.merchants[type].count === 0;
  const openNameless = (): void => router.push(transactionsHref({ categoryId: null, type }));
  return (
    <Card>
      <Empty
        icon="check"
        title={hasNameless ? 'Every merchant is sorted' : 'All sorted'}
        message={
          hasNameless
            ? `Still uncategorised, with no merchant: ${countOf(count, 'transaction')}.`
            : sorting.last
              ? 'New imports will follow what you chose.'
              : 'Nothing here is uncategorised.'
        }
        action={next}
        secondary={hasNameless ? { label: 'See what is left', onPress: openNameless } : undefined}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6, paddingHorizontal: 4 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.between },
});
