import { useQueries, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { createContext, use, useEffect, useEffectEvent } from 'react';
import { unlessSyncing, type LedgerScope } from '@/lib/db/scope';
import { afterMainQueries, ledgerQueryKey, queryCache, startLoading } from '@/lib/session/queryCache';
import type { Device } from '@/lib/sync/device';
import { useDevice } from './useDevice';
import { useHasFocus } from './useHasFocus';

/** A function gives each ledger a key of its own. */
type Key = readonly unknown[] | ((ledgerId: string) => readonly unknown[]);
type Load<T> = (scope: LedgerScope) => Promise<T>;
/** Null while the transactions that the result depends on are still on their way. */
type Loaded<T> = { value: T } | null;

export interface LedgerResult<T> {
  /** Undefined while it loads, and while the ledger is too incomplete for a true answer. */
  data: T | undefined;
  error: Error | null;
}

interface Options {
  enabled?: boolean;
  /** Shows the last result while a new key loads, but never one from another ledger. */
  keepPrevious?: boolean;
  /** Also loads the query for the `NearbyLedgers`. Its `load` must take the ledger from the scope alone. */
  ahead?: boolean;
  /** For a hint or a notice, which loads after the screen's main figures. */
  minor?: boolean;
}

/** The ids of the ledgers that are one tap away, so that a switch to one finds its figures ready. */
export const NearbyLedgers = createContext<readonly string[]>([]);

const NO_LEDGERS: readonly string[] = [];
/** By then the screen is drawn, and a page that was turned has come to rest. */
const AHEAD_AFTER_MS = 300;

function optionsFor<T>(
  device: Device,
  ledgerId: string,
  key: Key,
  load: Load<T>,
  minor = false,
): UseQueryOptions<Loaded<T>> {
  return {
    queryKey: ledgerQueryKey(ledgerId, typeof key === 'function' ? key(ledgerId) : key),
    meta: { minor },
    async queryFn({ signal }) {
      if (minor) await afterMainQueries();
      const loaded = async (): Promise<Loaded<T>> => ({ value: await load(device.scope(ledgerId, signal)) });
      return unlessSyncing(loaded());
    },
  };
}

/**
 * Reads from the device's copy, and again whenever the ledger changes while the screen has focus.
 * `key` names the query and holds every argument that `load` closes over.
 */
export function useLedgerQuery<T>(
  ledgerId: string,
  key: readonly unknown[],
  load: Load<T>,
  { enabled = true, keepPrevious = false, ahead = false, minor = false }: Options = {},
): LedgerResult<T> {
  const hasFocus = useHasFocus();
  const options = optionsFor(useDevice(), ledgerId, key, load, minor);
  if (enabled && hasFocus()) startLoading(options);
  const { data, error } = useQuery<Loaded<T>>({
    ...options,
    enabled: enabled && hasFocus,
    placeholderData: (previous, query) =>
      keepPrevious && query?.queryKey[1] === ledgerId ? previous : undefined,
  });
  useLoadAhead(ahead && data ? use(NearbyLedgers) : NO_LEDGERS, key, load);
  return { data: data?.value, error };
}

/** Loads a query for these ledgers once the screen is at rest, for a screen that is likely to come next. */
export function useLoadAhead<T>(ledgerIds: readonly string[], key: Key, load: Load<T>): void {
  const device = useDevice();
  const loadAll = useEffectEvent(() => {
    for (const id of ledgerIds) void queryCache.prefetchQuery(optionsFor(device, id, key, load));
  });
  const wanted = ledgerIds.join();
  useEffect(() => {
    if (!wanted) return;
    const timer = setTimeout(() => loadAll(), AHEAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [wanted]);
}

/** The same query for several ledgers, in their order. */
export function useEachLedgerQuery<T>(
  ledgerIds: readonly string[],
  key: Key,
  load: Load<T>,
  { minor }: Pick<Options, 'minor'> = {},
): (T | undefined)[] {
  const device = useDevice();
  const enabled = useHasFocus();
  const queries = ledgerIds.map((ledgerId) => ({
    ...optionsFor(device, ledgerId, key, load, minor),
    enabled,
  }));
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
