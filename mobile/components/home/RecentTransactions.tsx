import type { Ledger } from '@cashflow/core/model/rows';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DayItemView } from '@/components/transactions/DayItemView';
import { NoTransactionsYet } from '@/components/transactions/NoTransactionsYet';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Skeleton } from '@/components/ui/Skeleton';
import { Failure } from '@/components/ui/States';
import { useDeviceState } from '@/hooks/useDevice';
import { useLedgerQuery } from '@/hooks/useLedgerQuery';
import { useToday } from '@/hooks/useToday';
import { recentPage } from '@/lib/db/listQueries';
import { refreshLedgerQueries } from '@/lib/session/queryCache';
import { dayItems } from '@/lib/transactions/dayItems';

const RECENT_COUNT = 8;

export function RecentTransactions({ ledger }: { ledger: Ledger }): ReactNode {
  const today = useToday(ledger);
  const { data: page, error } = useLedgerQuery(
    ledger.id,
    ['recentTransactions', today],
    (scope) => recentPage(scope, today, RECENT_COUNT),
    { ahead: true },
  );
  const arriving = useDeviceState(({ progress }) => progress[ledger.id]?.hasMore === true);

  if (error) return <Failure error={error} onRetry={() => refreshLedgerQueries(ledger.id)} />;
  if (!page || (arriving && page.transactions.length === 0)) return <Skeleton height={196} />;
  if (page.transactions.length === 0) return <NoTransactionsYet ledger={ledger} />;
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
