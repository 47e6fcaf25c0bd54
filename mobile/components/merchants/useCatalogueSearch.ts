import type { CatalogueReply } from '@cashflow/core/merchants/catalogue';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDevice } from '@/hooks/useDevice';
import { useCurrentLedger } from '@/hooks/useLedgers';

export function useCatalogueSearch(search: string, enabled = true): UseQueryResult<CatalogueReply> {
  const { api } = useDevice();
  const { currency, timeZone } = useCurrentLedger();
  // The currency and the zone put the chains of the user's own country first.
  const path = `/merchants?${new URLSearchParams({ q: search.trim().slice(0, 200), currency, timeZone })}`;
  return useQuery({
    queryKey: ['server', path],
    queryFn: () => api.get<CatalogueReply>(path),
    enabled,
    staleTime: 60_000,
    placeholderData: keepPreviousData,
  });
}
