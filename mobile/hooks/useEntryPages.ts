import { useInfiniteQuery } from '@tanstack/react-query';
import type { EntryFilter } from '@/lib/db/entryFilter';
import { entryPage, type EntryPage, type PageRequest } from '@/lib/db/entryQueries';
import { ledgerQueryKey, queryCache } from '@/lib/session/queryCache';
import { useDevice } from './useDevice';
import { useHasFocus } from './useHasFocus';

const PAGE_SIZE = 60;
// Pages beyond these are dropped from the far end, so memory stays flat however far the list scrolls.
export const PAGES_KEPT = 8;

export interface EntryPages {
  /** Newest first; undefined while the first page loads. */
  pages: EntryPage[] | undefined;
  error: Error | null;
  loadOlder(): void;
  loadNewer(): void;
}

export function useEntryPages(ledgerId: string, filter: EntryFilter): EntryPages {
  const device = useDevice();
  const queryKey = ledgerQueryKey(ledgerId, ['entryPages', filter]);
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => entryPage(device.scope(ledgerId, signal), filter, pageParam),
    initialPageParam: { limit: PAGE_SIZE } as PageRequest,
    getNextPageParam: ({ hasOlder, entries }) =>
      hasOlder ? { limit: PAGE_SIZE, olderThan: entries.at(-1) } : null,
    getPreviousPageParam: ({ hasNewer, entries }) =>
      hasNewer ? { limit: PAGE_SIZE, newerThan: entries[0] } : null,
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
