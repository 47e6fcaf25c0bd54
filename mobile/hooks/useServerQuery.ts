import type { ServerConfig } from '@cashflow/core/api/replies';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryCache, startLoading } from '@/lib/session/queryCache';
import { publicApi } from '@/lib/session/signIn';
import { useSession } from '@/lib/session/store';
import { useDevice } from './useDevice';

/** A GET of something that is not synced to the device. It loads afresh each time a screen opens. */
export function useServerQuery<T>(
  path: string,
  { enabled = true }: { enabled?: boolean } = {},
): UseQueryResult<T> {
  const { api } = useDevice();
  const options = { queryKey: ['server', path], queryFn: () => api.get<T>(path), staleTime: 0 };
  if (enabled) startLoading(options);
  return useQuery({ ...options, enabled });
}

export function refreshServerQueries(): Promise<void> {
  return queryCache.invalidateQueries({ queryKey: ['server'] });
}

/** Also works before sign-in. */
export function useServerConfig(): UseQueryResult<ServerConfig> {
  const serverUrl = useSession((session) => session.serverUrl);
  const options = {
    queryKey: ['config', serverUrl],
    queryFn: () => publicApi().get<ServerConfig>('/config'),
    staleTime: 60_000,
  };
  if (serverUrl !== null) startLoading(options);
  return useQuery({ ...options, enabled: serverUrl !== null });
}
