import type { Ledger } from '@cashflow/core/model/rows';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react';
import type { ListProps } from '@/components/ui/ListScreen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Failure } from '@/components/ui/States';
import { useDeviceState } from '@/hooks/useDevice';
import type { TransactionSelection } from '@/hooks/useTransactionSelection';
import type { TransactionFilter } from '@/lib/db/transactionFilter';
import { refreshLedgerQueries } from '@/lib/session/queryCache';
import { dayItems, type DayItem } from '@/lib/transactions/dayItems';
import { DayItemView } from './DayItemView';
import { PAGES_KEPT, useTransactionPages } from './useTransactionPages';

interface Options {
  empty: ReactElement;
  selection?: TransactionSelection;
  /** In place of the usual headings and rows. */
  renderItem?: (item: DayItem) => ReactElement;
}

const SETTLE_MS = 250;
const NEAR_START = 20;

const FILLER = { kind: 'filler', key: 'filler' } as const;
type Item = DayItem | typeof FILLER;

/** FlashList holds the reader's place only when the length changes, and a page can replace one just as long. */
function useChangingLength(items: DayItem[], needed: boolean): Item[] {
  const [last, setLast] = useState<{ items: DayItem[]; shown: Item[] }>({ items, shown: items });
  if (last.items !== items)
    setLast({ items, shown: needed && items.length === last.shown.length ? [...items, FILLER] : items });
  return last.shown;
}

/** The `list` of a `ListScreen` that shows the matching transactions by day, a few pages at a time. */
export function useTransactionList(
  ledger: Ledger,
  filter: TransactionFilter,
  { empty, selection, renderItem }: Options,
): ListProps<Item> {
  const { pages, error, loadOlder, loadNewer } = useTransactionPages(ledger.id, filter);
  const arriving = useDeviceState(({ progress }) => progress[ledger.id]?.hasMore === true);
  const sliding = pages?.length === PAGES_KEPT;
  const items = useMemo(() => dayItems(pages ?? []), [pages]);
  const data = useChangingLength(items, sliding);
  const placeholder = pages && !arriving ? empty : <Skeleton height={196} />;

  // The list reports reaching its start only once, even when a fast scroll is there again as a page arrives.
  const ref = useRef<FlashListRef<Item>>(null);
  const loadIfNearStart = useEffectEvent(() => {
    if (ref.current && ref.current.getFirstVisibleIndex() < NEAR_START) loadNewer();
  });
  useEffect(() => {
    if (!pages?.[0]?.hasNewer) return;
    const timer = setInterval(() => loadIfNearStart(), SETTLE_MS);
    return () => clearInterval(timer);
  }, [pages]);

  // Stable, or the list would render each of its cells for every key typed above it.
  const { ids = null, toggle } = selection ?? {};
  const drawItem = useCallback(
    ({ item }: { item: Item }) => {
      if (item.kind === 'filler') return null;
      return (
        renderItem?.(item) ?? (
          <DayItemView
            item={item}
            ledger={ledger}
            selection={toggle && { ids, toggle }}
            shareOf={filter.categoryId}
          />
        )
      );
    },
    [renderItem, ledger, ids, toggle, filter.categoryId],
  );

  return {
    ref,
    data,
    keyExtractor: ({ key }) => key,
    getItemType: ({ kind }) => kind,
    renderItem: drawItem,
    onEndReached: loadOlder,
    onEndReachedThreshold: 2,
    onStartReached: loadNewer,
    onStartReachedThreshold: 2,
    // Until pages come and go above the reader, a new transaction should simply show at the top.
    maintainVisibleContentPosition: { disabled: !sliding },
    ListEmptyComponent: error ? (
      <Failure error={error} onRetry={() => refreshLedgerQueries(ledger.id)} />
    ) : (
      placeholder
    ),
  };
}
