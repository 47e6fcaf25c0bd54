import { logAs } from '@/lib/feedback/errorLog';

// Later than the first sync's first pages, which someone is waiting for.
const KEEP_FILES_AFTER_MS = 3_000;

// The development server has no service worker, and a browser may forbid one. The app then needs its server to open.
if (!__DEV__) {
  setTimeout(
    () =>
      navigator.serviceWorker
        ?.register('/app/serviceWorker.js', { scope: '/' })
        .catch(logAs('Keep the app for offline use')),
    KEEP_FILES_AFTER_MS,
  );
}

export {};
