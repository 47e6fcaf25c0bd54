import type { Ledger } from '@cashflow/core/model/rows';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo, useRef, type ReactElement } from 'react';
import type { ListProps } from '@/components/ui/ListScreen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Failure } from '@/components/ui/States';
import { useDeviceState } from '@/hooks/useDevice';
import { useEntryPages } from '@/hooks/useEntryPages';
import type { EntrySelection } from '@/hooks/useEntrySelection';
import type { EntryFilter } from '@/lib/db/entryFilter';
import { dayItems, type DayItem } from '@/lib/entries/dayItems';
import { refreshLedgerQueries } from '@/lib/session/queryCache';
import { DayItemView } from './DayItemView';

const SETTLE_MS = 250;
const NEAR_START = 20;

/** The `list` of a `ListScreen` that shows the matching entries by day, a few pages at a time. */
export function useEntryList(
  ledger: Ledger,
  filter: EntryFilter,
  { empty, selection }: { empty: ReactElement; selection?: EntrySelection },
): ListProps<DayItem> {
  const { pages, error, loadOlder, loadNewer } = useEntryPages(ledger.id, filter);
  const arriving = useDeviceState(({ progress }) => progress[ledger.id]?.hasMore === true);
  const data = useMemo(() => dayItems(pages ?? []), [pages]);
  const placeholder = pages && !arriving ? empty : <Skeleton height={196} />;

  // The list reports reaching its start only once, even when a fast scroll is there again as a page arrives.
  const ref = useRef<FlashListRef<DayItem>>(null);
  const loadIfNearStart = useEffectEvent(() => {
    if (ref.current && ref.current.getFirstVisibleIndex() < NEAR_START) loadNewer();
  });
  useEffect(() => {
    if (!pages?.[0]?.hasNewer) return;
    const timer = setInterval(() => loadIfNearStart(), SETTLE_MS);
    return () => clearInterval(timer);
  }, [pages]);

  return {
    ref,
    data,
    keyExtractor: ({ key }) => key,
    getItemType: ({ kind }) => kind,
    renderItem: ({ item }) => <DayItemView item={item} ledger={ledger} selection={selection} />,
    onEndReached: loadOlder,
    onEndReachedThreshold: 2,
    onStartReached: loadNewer,
    onStartReachedThreshold: 2,
    // Pages come and go above the reader only once there are several. Until then a new entry should show at the top.
    maintainVisibleContentPosition: { disabled: (pages?.length ?? 0) < 2 },
    ListEmptyComponent: error ? (
      <Failure error={error} onRetry={() => refreshLedgerQueries(ledger.id)} />
    ) : (
      placeholder
    ),
  };
}
