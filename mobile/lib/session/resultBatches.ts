import { notifyManager, type QueryCache } from '@tanstack/react-query';

/** The longest that a result waits for the others. */
const PATIENCE_MS = 80;

/**
 * Holds results back while a screen's other queries are still running, and then hands them all to React at once.
 * A screen then renders once and not once for each query, with each render holding up the next answer.
 */
export function showResultsTogether(areLoading: () => boolean, cache: QueryCache): void {
  const waiting: (() => void)[] = [];
  let deadline: ReturnType<typeof setTimeout> | undefined;
  let isChecking = false;

  function show(): void {
    clearTimeout(deadline);
    deadline = undefined;
    for (const notify of waiting.splice(0)) notify();
  }
  async function showIfAllLoaded(): Promise<void> {
    if (isChecking || waiting.length === 0) return;
    isChecking = true;
    // One change to the cache sends many notices in a row.
    await Promise.resolve();
    isChecking = false;
    if (!areLoading()) show();
  }

  notifyManager.setScheduler((notify) => {
    waiting.push(notify);
    deadline ??= setTimeout(show, PATIENCE_MS);
    void showIfAllLoaded();
  });
  cache.subscribe(() => void showIfAllLoaded());
}
