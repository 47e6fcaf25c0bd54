import type { Ledger } from '@cashflow/core/model/rows';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DayItemView } from '@/components/transactions/DayItemView';
import { InViewFirst } from '@/components/ui/InViewFirst';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Skeleton } from '@/components/ui/Skeleton';
import { Failure } from '@/components/ui/States';
import { refreshLedgerQueries } from '@/lib/session/queryCache';
import { TAB_BAR_HEIGHT } from '@/lib/theme/tokens';
import { dayItems } from '@/lib/transactions/dayItems';
import { useRecentTransactions } from './useRecentTransactions';

const HEADING_HEIGHT = 56;
/** The mean of a day's heading and its one row. */
const ITEM_HEIGHT = 50;

/** `after` is the least height of what is above. */
export function RecentTransactions({ ledger, after }: { ledger: Ledger; after: number }): ReactNode {
  const { data: page, error } = useRecentTransactions(ledger);
  if (error) return <Failure error={error} onRetry={() => refreshLedgerQueries(ledger.id)} />;
  if (!page) return <Skeleton height={196} />;
  if (page.transactions.length === 0) return null;
  return (
    <>
      <SectionHeading
        title="Recent"
        action={{ label: 'View all', onPress: () => router.navigate('/transactions') }}
      />
      <View>
        <InViewFirst
          key={ledger.id}
          after={after + HEADING_HEIGHT}
          each={ITEM_HEIGHT}
          footer={TAB_BAR_HEIGHT}
        >
          {dayItems([page]).map((item) => (
            <DayItemView key={item.key} item={item} ledger={ledger} />
          ))}
        </InViewFirst>
      </View>
    </>
  );
}
