// One tab at a time can open the database. The others wait for its lock, and can ask for it.
const NAME = 'cashflow-database';
// On a reload the page before may hold the lock a moment longer.
const BUSY_AFTER_MS = 500;
const RETRY_AFTER_MS = 500;
const MAX_RETRIES = 10;

export async function claimDatabase<T>(open: () => Promise<T>, onBusy: () => void): Promise<T> {
  if (!window.isSecureContext)
    throw new Error('The browser stores data only for an https:// address, or for localhost.');
  await holdLock(onBusy);
  const retries = Number(sessionStorage.getItem(NAME));
  sessionStorage.removeItem(NAME);
  return open().catch((error: unknown) => {
    if (!String(error).includes('NoModificationAllowedError') || retries >= MAX_RETRIES) throw error;
    // A busy worker outlives its page, and keeps the files. Ours cannot try twice, so the page starts over.
    sessionStorage.setItem(NAME, String(retries + 1));
    return new Promise<never>(() => setTimeout(restartApp, RETRY_AFTER_MS));
  });
}

function holdLock(onBusy: () => void): Promise<void> {
  const busy = setTimeout(onBusy, BUSY_AFTER_MS);
  return new Promise((claimed) => {
    void navigator.locks.request(NAME, () => {
      clearTimeout(busy);
      // Only unloading the page ends the worker that holds the files.
      new BroadcastChannel(NAME).onmessage = restartApp;
      claimed();
      return new Promise<never>(() => undefined);
    });
  });
}

export function takeOverDatabase(): void {
  new BroadcastChannel(NAME).postMessage('release');
}

export function restartApp(): void {
  window.location.reload();
}
