import { MutationCache, QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import { logAs } from '@/lib/feedback/errorLog';
import { showResultsTogether } from './resultBatches';

/** Holds the results of SQLite queries, which stay true until their ledger changes, and of online-only requests. */
export const queryCache = new QueryClient({
  queryCache: new QueryCache({ onError: logAs('Load data') }),
  mutationCache: new MutationCache({ onError: logAs('Ask the server') }),
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: Infinity, refetchOnWindowFocus: false },
    mutations: { networkMode: 'always' },
  },
});

showResultsTogether(queryCache.getQueryCache(), ({ queryKey }) => queryKey[0] === 'ledger');

export const ledgerQueryKey = (ledgerId: string, key: readonly unknown[] = []): unknown[] => [
  'ledger',
  ledgerId,
  ...key,
];

// An outdated result goes as soon as no screen holds it, so that a form never opens on an outdated row.
queryCache.getQueryCache().subscribe(({ type, query }) => {
  if (type !== 'updated' && type !== 'observerRemoved') return;
  if (query.queryKey[0] === 'ledger' && query.state.isInvalidated && query.getObserversCount() === 0)
    queryCache.getQueryCache().remove(query);
});

export function refreshLedgerQueries(ledgerId: string): void {
  const queryKey = ledgerQueryKey(ledgerId);
  queryCache.removeQueries({ queryKey, predicate: (query) => query.getObserversCount() === 0 });
  for (const query of queryCache.getQueryCache().findAll({ queryKey })) void refresh(query);
}

async function refresh(query: Query): Promise<void> {
  const { state, promise } = query;
  const only = { predicate: (other: Query) => other === query };
  // Invalidating alone would let a first load that began before the change stand.
  if (state.data === undefined) void queryCache.cancelQueries(only);
  // A refresh under way may finish, so that a save is shown without waiting for the sync that follows it.
  else if (state.fetchStatus === 'fetching') await promise?.catch(() => undefined);
  await queryCache.invalidateQueries(only);
}

/** Loads what the screen that has come into view missed while it was covered. */
export function resumeLedgerQueries(): void {
  void queryCache.refetchQueries({
    queryKey: ['ledger'],
    type: 'active',
    fetchStatus: 'idle',
    predicate: ({ state }) => state.isInvalidated || state.data === undefined,
  });
}
