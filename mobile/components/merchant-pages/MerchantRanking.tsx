import { rhythmOf } from '@cashflow/core/ledgers/rhythm';
import type { Direction } from '@cashflow/core/model/rows';
import { merchantsMatching } from '@cashflow/core/merchants/suggestions';
import { countOf } from '@cashflow/core/text/plural';
import { rangeOfChoice } from '@cashflow/core/trends/periods';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { PeriodChips, PeriodStepper } from '@/components/insights/PeriodPicker';
import { usePeriodChoice } from '@/components/insights/usePeriodChoice';
import { MerchantTotalRow } from '@/components/merchants/MerchantTotalRow';
import { SortingPrompt } from '@/components/sorting/SortingPrompt';
import { GroupSlice } from '@/components/ui/Group';
import { ListScreen } from '@/components/ui/ListScreen';
import { SearchBox } from '@/components/ui/SearchBox';
import { Skeleton } from '@/components/ui/Skeleton';
import { Empty, Failure } from '@/components/ui/States';
import { useLedgerQuery } from '@/hooks/useLedgerQuery';
import { useReadOnlyReason } from '@/hooks/useLedgers';
import { useToday } from '@/hooks/useToday';
import { rankedMerchants } from '@/lib/db/merchantQueries';
import { wholeSpan } from '@/lib/db/trendQueries';
import { FIRST_WEEKDAY } from '@/lib/locale/week';
import type { MerchantsViewProps } from './viewProps';

const SEARCH_FROM = 15;

/** Every merchant of a period, largest sum first. */
export function MerchantRanking({
  ledger,
  type,
  frame,
  children,
}: MerchantsViewProps & { type: Direction }): ReactNode {
  const today = useToday(ledger);
  const writable = useReadOnlyReason(ledger) === null;
  const [choice, setChoice] = usePeriodChoice(ledger);
  const rhythm = rhythmOf(ledger);
  const [search, setSearch] = useState('');
  const { data, error } = useLedgerQuery(
    ledger.id,
    ['merchantRanking', choice, type, today, rhythm],
    async (scope) => {
      const timeline = { today, transactions: await wholeSpan(scope), weekStartsOn: FIRST_WEEKDAY, rhythm };
      const range = rangeOfChoice(choice, timeline);
      return { choice, timeline, range, merchants: await rankedMerchants(scope, range, type) };
    },
    { keepPrevious: true },
  );
  const all = data?.merchants ?? [];
  const shown = search ? merchantsMatching(all, search) : all;

  function whenEmpty(): ReactNode {
    if (error) return <Failure error={error} />;
    if (!data) return <Skeleton height={320} />;
    if (all.length > 0) return <Empty icon="magnify" title="Nothing matches" message="Try fewer letters." />;
    return (
      <Empty
        icon="storefront-outline"
        title="No merchants in this period"
        message="Import a statement, or name the merchant when you add a transaction."
        action={writable ? { label: 'Import a statement', onPress: () => router.push('/import') } : undefined}
      />
    );
  }

  return (
    <ListScreen
      {...frame}
      list={{
        data: shown,
        keyExtractor: ({ merchantKey }) => merchantKey,
        ListEmptyComponent: <>{whenEmpty()}</>,
        renderItem: ({ item, index }) => (
          <GroupSlice first={index === 0} last={index === shown.length - 1}>
            <MerchantTotalRow merchant={item} type={type} currency={ledger.currency} />
          </GroupSlice>
        ),
      }}
    >
      {children}
      <PeriodChips choice={choice} shown={data?.range} onChange={setChoice} />
      {data && (
        <PeriodStepper overview={data} onStep={(by) => setChoice({ ...choice, steps: choice.steps + by })} />
      )}
      <SortingPrompt ledger={ledger} />
      {(all.length >= SEARCH_FROM || search !== '') && (
        <SearchBox label={`Search ${countOf(all.length, 'merchant')}`} value={search} onChange={setSearch} />
      )}
    </ListScreen>
  );
}
