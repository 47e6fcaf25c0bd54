import { QueryObserver } from '@tanstack/react-query';
import { expect, test, vi } from 'vitest';
import { ledgerQueryKey, queryCache, refreshLedgerQueries } from './queryCache';

vi.stubGlobal('requestAnimationFrame', setImmediate);

test.each([
  { screen: 'covered', enabled: false },
  { screen: 'reading again', enabled: true },
])('an outdated result goes with a screen that closes while $screen', async ({ screen, enabled }) => {
  const queryKey = ledgerQueryKey('home', [screen]);
  queryCache.setQueryData(queryKey, 'before the edit');
  const queryFn = (): Promise<string> => new Promise(() => undefined);
  const close = new QueryObserver(queryCache, { queryKey, queryFn, enabled }).subscribe(() => undefined);

  refreshLedgerQueries('home');
  expect(queryCache.getQueryData(queryKey)).toBe('before the edit');
  close();
  expect(queryCache.getQueryData(queryKey)).toBeUndefined();
});
