import { useInfiniteQuery } from '@tanstack/react-query';
import { useDevice } from '@/hooks/useDevice';
import { useHasFocus } from '@/hooks/useHasFocus';
import type { TransactionFilter } from '@/lib/db/transactionFilter';
import { transactionPage, type TransactionPage, type PageRequest } from '@/lib/db/transactionQueries';
import { ledgerQueryKey, queryCache } from '@/lib/session/queryCache';

const PAGE_SIZE = 60;
// Pages beyond these are dropped from the far end, so memory stays flat however far the list scrolls.
export const PAGES_KEPT = 8;

export interface TransactionPages {
  /** Newest first; undefined while the first page loads. */
  pages: TransactionPage[] | undefined;
  error: Error | null;
  loadOlder(): void;
  loadNewer(): void;
}

export function useTransactionPages(ledgerId: string, filter: TransactionFilter): TransactionPages {
  const device = useDevice();
  const queryKey = ledgerQueryKey(ledgerId, ['transactionPages', filter]);
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => transactionPage(device.scope(ledgerId, signal), filter, pageParam),
    initialPageParam: { limit: PAGE_SIZE } as PageRequest,
    getNextPageParam: ({ hasOlder, transactions }) =>
      hasOlder ? { limit: PAGE_SIZE, olderThan: transactions.at(-1) } : null,
    getPreviousPageParam: ({ hasNewer, transactions }) =>
      hasNewer ? { limit: PAGE_SIZE, newerThan: transactions[0] } : null,
    maxPages: PAGES_KEPT,
    gcTime: 0,
    enabled: useHasFocus(),
    placeholderData: (previous, last) => (last?.queryKey[1] === ledgerId ? previous : undefined),
  });
  const { isFetching, hasNextPage, hasPreviousPage, fetchNextPage, fetchPreviousPage } = query;

  // A new page marks the whole list as up to date, though the other pages were not read again.
  async function addPage(fetchPage: () => Promise<unknown>): Promise<void> {
    const outdated = queryCache.getQueryState(queryKey)?.isInvalidated;
    await fetchPage();
    if (outdated) await queryCache.invalidateQueries({ queryKey, exact: true });
  }

  return {
    pages: query.data?.pages,
    error: query.error,
    loadOlder: () => void (hasNextPage && !isFetching && addPage(fetchNextPage)),
    loadNewer: () => void (hasPreviousPage && !isFetching && addPage(fetchPreviousPage)),
  };
}
