import { notifyManager, QueryClient } from '@tanstack/react-query';

// The results that arrive within one frame then share one render.
notifyManager.setScheduler((notify) => requestAnimationFrame(notify));

/** Holds the results of SQLite queries, which stay true until their ledger changes, and of online-only requests. */
export const queryCache = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: Infinity, refetchOnWindowFocus: false },
    mutations: { networkMode: 'always' },
  },
});

export const ledgerQueryKey = (ledgerId: string, key: readonly unknown[] = []): unknown[] => [
  'ledger',
  ledgerId,
  ...key,
];

export function refreshLedgerQueries(ledgerId: string): void {
  const queryKey = ledgerQueryKey(ledgerId);
  // What no screen holds is dropped, so that a form never opens on an outdated row.
  queryCache.removeQueries({ queryKey, predicate: (query) => query.getObserversCount() === 0 });
  // Invalidating alone would let a first load that began before the change stand.
  void queryCache.cancelQueries({ queryKey });
  void queryCache.invalidateQueries({ queryKey });
}
