import {
  MutationCache,
  QueryCache,
  QueryClient,
  type FetchQueryOptions,
  type Query,
} from '@tanstack/react-query';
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

/** A query would start once its screen is drawn. Started while rendering, it is answered meanwhile. */
export function startLoading<T>(options: FetchQueryOptions<T>): void {
  if (!queryCache.getQueryState(options.queryKey)) void queryCache.prefetchQuery(options);
}

/** Whether a screen is waiting for its main figures from the device's copy. */
function areMainQueriesLoading(): boolean {
  const isAwaited = (query: Query): boolean =>
    query.state.fetchStatus === 'fetching' &&
    query.queryKey[0] === 'ledger' &&
    !query.meta?.minor &&
    query.getObserversCount() > 0;
  return queryCache.getQueryCache().getAll().some(isAwaited);
}

showResultsTogether(areMainQueriesLoading, queryCache.getQueryCache());

const MINOR_PAUSE_MS = 50;
/** During a first sync the main queries hardly rest. */
const MOST_MINOR_PAUSES = 10;

/** The database answers one statement at a time, so a minor query waits here for the main ones. */
export async function afterMainQueries(): Promise<void> {
  for (let pauses = 0; pauses < MOST_MINOR_PAUSES; pauses++) {
    await new Promise((resume) => setTimeout(resume, MINOR_PAUSE_MS));
    if (!areMainQueriesLoading()) return;
  }
}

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
