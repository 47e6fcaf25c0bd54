import type { Ledger } from '@cashflow/core/model/rows';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DayItemView } from '@/components/entries/DayItemView';
import { NoEntriesYet } from '@/components/entries/NoEntriesYet';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Skeleton } from '@/components/ui/Skeleton';
import { Failure } from '@/components/ui/States';
import { useDeviceState } from '@/hooks/useDevice';
import { useLedgerQuery } from '@/hooks/useLedgerQuery';
import { entryPage } from '@/lib/db/entryQueries';
import { dayItems } from '@/lib/entries/dayItems';
import { refreshLedgerQueries } from '@/lib/session/queryCache';

const RECENT_COUNT = 8;

export function RecentEntries({ ledger }: { ledger: Ledger }): ReactNode {
  const { data: page, error } = useLedgerQuery(ledger.id, ['recentEntries'], (scope) =>
    entryPage(scope, {}, { limit: RECENT_COUNT }),
  );
  const arriving = useDeviceState(({ progress }) => progress[ledger.id]?.hasMore === true);

  if (error) return <Failure error={error} onRetry={() => refreshLedgerQueries(ledger.id)} />;
  if (!page || (arriving && page.entries.length === 0)) return <Skeleton height={196} />;
  if (page.entries.length === 0) return <NoEntriesYet ledger={ledger} />;
  return (
    <>
      <SectionHeading
        title="Recent"
        action={{ label: 'View all', onPress: () => router.navigate('/transactions') }}
      />
      <View>
        {dayItems([page]).map((item) => (
          <DayItemView key={item.key} item={item} ledger={ledger} />
        ))}
      </View>
    </>
  );
}
