import { notifyManager, QueryObserver } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { afterMainQueries, ledgerQueryKey, queryCache } from './queryCache';

beforeEach(() => void vi.useFakeTimers());
afterEach(async () => {
  await vi.runOnlyPendingTimersAsync();
  queryCache.clear();
  vi.useRealTimers();
});

/** Watches a query that takes this long, as a screen does, and gives what the screen has been told. */
function watch(name: string, takesMs: number, minor = false): { shown?: string } {
  const screen: { shown?: string } = {};
  new QueryObserver(queryCache, {
    queryKey: ledgerQueryKey('home', [name]),
    meta: { minor },
    queryFn: () => new Promise<string>((answer) => setTimeout(answer, takesMs, name)),
  }).subscribe(notifyManager.batchCalls(({ data }) => (screen.shown = data)));
  return screen;
}

test('results that load together are shown together, as soon as the last is there', async () => {
  const [first, second] = [watch('first', 5), watch('second', 20)];
  await vi.advanceTimersByTimeAsync(19);
  expect(first.shown).toBeUndefined();
  await vi.advanceTimersByTimeAsync(1);
  expect([first.shown, second.shown]).toEqual(['first', 'second']);
});

test('a slow query holds the others back only briefly, and a minor one not at all', async () => {
  const [quick] = [watch('quick', 5), watch('hint', 1_000, true)];
  await vi.advanceTimersByTimeAsync(5);
  expect(quick.shown).toBe('quick');

  const [other, slow] = [watch('other', 5), watch('slow', 1_000)];
  await vi.advanceTimersByTimeAsync(90);
  expect([other.shown, slow.shown]).toEqual(['other', undefined]);
});

test.each([
  ['ends', 120, 150],
  ['hangs', 60_000, 500],
])('a minor query waits for a main one that %s, but not for ever', async (_, takesMs, startsAtMs) => {
  const start = vi.fn();
  watch('main', takesMs);
  void afterMainQueries().then(start);
  await vi.advanceTimersByTimeAsync(startsAtMs - 1);
  expect(start).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(start).toHaveBeenCalled();
});
