import type { CatalogueReply } from '@cashflow/core/merchants/catalogue';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDevice } from '@/hooks/useDevice';

export function useCatalogueSearch(search: string, enabled = true): UseQueryResult<CatalogueReply> {
  const { api } = useDevice();
  const path = `/merchants?q=${encodeURIComponent(search.trim())}`;
  return useQuery({
    queryKey: ['server', path],
    queryFn: () => api.get<CatalogueReply>(path),
    enabled,
    staleTime: 60_000,
    placeholderData: keepPreviousData,
  });
}
