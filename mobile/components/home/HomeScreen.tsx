import { ledgerMonth } from '@cashflow/core/ledgers/rhythm';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { ReconnectBanner } from '@/components/banks/ReconnectBanner';
import { HomeBudgetCard, useBudgetBarsHeight } from '@/components/budgets/HomeBudgetCard';
import { WaitingInvites } from '@/components/invites/WaitingInvites';
import { LinkPrompt } from '@/components/ledger-transfers/LinkPrompt';
import { LedgerCarousel } from '@/components/ledgers/LedgerCarousel';
import { useSwitchableLedgers } from '@/components/ledgers/LedgerSwitcher';
import { ReadOnlyNotice } from '@/components/ledgers/ReadOnlyNotice';
import { OffersPrompt } from '@/components/offers/OffersPrompt';
import { ReviewBadge } from '@/components/review/ReviewBadge';
import { MovedOutNotice } from '@/components/sharing/MovedOutNotice';
import { SortingPrompt } from '@/components/sorting/SortingPrompt';
import { SyncBanners } from '@/components/sync/SyncBanners';
import { ADD_TRANSACTION, NoTransactionsYet } from '@/components/transactions/NoTransactionsYet';
import { Screen } from '@/components/ui/Screen';
import { NearbyLedgers } from '@/hooks/useLedgerQuery';
import { useCurrentLedger, useReadOnlyReason } from '@/hooks/useLedgers';
import { useToday } from '@/hooks/useToday';
import { dateLabel, rangeLabel } from '@/lib/locale/dates';
import { LedgerFigures } from './LedgerFigures';
import { LedgerStarters } from './LedgerStarters';
import { RecentTransactions } from './RecentTransactions';
import { useRecentTransactions } from './useRecentTransactions';

const SEARCH = {
  icon: 'magnify',
  label: 'Search transactions',
  onPress: () => router.navigate('/transactions'),
};
const SETTINGS = { icon: 'cog-outline', label: 'Settings', onPress: () => router.navigate('/settings') };

/** With the header and the carousel. */
const FIGURES_HEIGHT = 340;

export function HomeScreen(): ReactNode {
  const ledger = useCurrentLedger();
  const writable = useReadOnlyReason(ledger) === null;
  const today = useToday(ledger);
  const [onLastPage, setOnLastPage] = useState(false);
  useFocusEffect(useCallback(() => () => setOnLastPage(false), []));
  const isEmpty = useRecentTransactions(ledger).data?.transactions.length === 0;
  const budgetsHeight = useBudgetBarsHeight();
  const ids = useSwitchableLedgers().map(({ id }) => id);
  const neighbours = ids.filter((_, place) => [ids[place - 1], ids[place + 1]].includes(ledger.id));
  return (
    <Screen
      title={
        ledger.rhythm === 'whole'
          ? dateLabel(today, 'weekdayDay')
          : rangeLabel(ledgerMonth(ledger, today), today)
      }
      leading={SEARCH}
      actions={[SETTINGS]}
      add={writable && !onLastPage && !isEmpty && ADD_TRANSACTION}
    >
      <LedgerCarousel onLastPage={onLastPage} setOnLastPage={setOnLastPage} />
      {onLastPage ? (
        <LedgerStarters />
      ) : (
        <NearbyLedgers value={neighbours}>
          <LedgerFigures ledger={ledger} />
          <SyncBanners ledgerId={ledger.id} />
          <ReadOnlyNotice />
          <WaitingInvites />
          <MovedOutNotice ledger={ledger} />
          <ReconnectBanner />
          <ReviewBadge />
          <OffersPrompt ledger={ledger} />
          <LinkPrompt ledger={ledger} />
          <SortingPrompt ledger={ledger} above={1} />
          {isEmpty && <NoTransactionsYet ledger={ledger} />}
          <HomeBudgetCard />
          <RecentTransactions ledger={ledger} after={FIGURES_HEIGHT + budgetsHeight} />
        </NearbyLedgers>
      )}
    </Screen>
  );
}
