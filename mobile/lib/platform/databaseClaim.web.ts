// One tab at a time can open the database. The others wait for its lock, and can ask for it.
const NAME = 'cashflow-database';
// On a reload the page before may hold the lock a moment longer.
const BUSY_AFTER_MS = 500;

export function claimDatabase(onBusy: () => void): Promise<void> {
  if (!window.isSecureContext) {
    return Promise.reject(
      new Error('The browser stores data only for an https:// address, or for localhost.'),
    );
  }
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
