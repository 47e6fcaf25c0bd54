import { useQueries, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { StillSyncing, type LedgerScope } from '@/lib/db/scope';
import { ledgerQueryKey, queryCache } from '@/lib/session/queryCache';
import type { Device } from '@/lib/sync/device';
import { useDevice } from './useDevice';
import { useHasFocus } from './useHasFocus';

type Load<T> = (scope: LedgerScope) => Promise<T>;
/** Null while the transactions that the result depends on are still on their way. */
type Loaded<T> = { value: T } | null;

export interface LedgerResult<T> {
  /** Undefined while it loads, and while the ledger is too incomplete for a true answer. */
  data: T | undefined;
  error: Error | null;
}

function optionsFor<T>(
  device: Device,
  ledgerId: string,
  key: readonly unknown[],
  load: Load<T>,
): UseQueryOptions<Loaded<T>> {
  return {
    queryKey: ledgerQueryKey(ledgerId, key),
    async queryFn({ signal }) {
      try {
        return { value: await load(device.scope(ledgerId, signal)) };
      } catch (error) {
        if (error instanceof StillSyncing) return null;
        throw error;
      }
    },
  };
}

/**
 * Reads from the device's copy, and again whenever the ledger changes while the screen has focus.
 * `key` names the query and holds every argument that `load` closes over.
 * `keepPrevious` shows the last result while a new key loads, but never one from another ledger.
 */
export function useLedgerQuery<T>(
  ledgerId: string,
  key: readonly unknown[],
  load: Load<T>,
  { enabled = true, keepPrevious = false }: { enabled?: boolean; keepPrevious?: boolean } = {},
): LedgerResult<T> {
  const hasFocus = useHasFocus();
  const { data, error } = useQuery<Loaded<T>>({
    ...optionsFor(useDevice(), ledgerId, key, load),
    enabled: enabled && hasFocus,
    placeholderData: (previous, query) =>
      keepPrevious && query?.queryKey[1] === ledgerId ? previous : undefined,
  });
  return { data: data?.value, error };
}

/** The same query for several ledgers, in their order. */
export function useEachLedgerQuery<T>(
  ledgerIds: readonly string[],
  key: readonly unknown[],
  load: Load<T>,
): (T | undefined)[] {
  const device = useDevice();
  const enabled = useHasFocus();
  const queries = ledgerIds.map((ledgerId) => ({ ...optionsFor(device, ledgerId, key, load), enabled }));
  // Those that load together cause one render, not one each. Meanwhile the rest show from the cache.
  const loaded = useQueries({
    queries,
    combine: (results) =>
      results.some(({ isLoading }) => isLoading) ? null : results.map(({ data }) => data),
  });
  return (loaded ?? queries.map(({ queryKey }) => queryCache.getQueryData<Loaded<T>>(queryKey))).map(
    (data) => data?.value,
  );
}
