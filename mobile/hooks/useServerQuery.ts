import type { ServerConfig } from '@cashflow/core/api/replies';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryCache } from '@/lib/session/queryCache';
import { publicApi } from '@/lib/session/signIn';
import { useSession } from '@/lib/session/store';
import { useDevice } from './useDevice';

/** A GET of something that is not synced to the device. It loads afresh each time a screen opens. */
export function useServerQuery<T>(
  path: string,
  { enabled = true }: { enabled?: boolean } = {},
): UseQueryResult<T> {
  const { api } = useDevice();
  return useQuery({ queryKey: ['server', path], queryFn: () => api.get<T>(path), staleTime: 0, enabled });
}

export function refreshServerQueries(): Promise<void> {
  return queryCache.invalidateQueries({ queryKey: ['server'] });
}

/** Also works before sign-in. */
export function useServerConfig(): UseQueryResult<ServerConfig> {
  const serverUrl = useSession((session) => session.serverUrl);
  return useQuery({
    queryKey: ['config', serverUrl],
    queryFn: () => publicApi().get<ServerConfig>('/config'),
    staleTime: 60_000,
    enabled: serverUrl !== null,
  });
}
