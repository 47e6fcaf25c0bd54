// A bundle of its own, which keeps the app's files so that it opens with no connection, and shows its
// notifications. It never sees a reply of the API.
import { addRoute, precache, PrecacheFallbackPlugin, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

/** Filled in by the build. */
declare const APP_FILES: PrecacheEntry[];
declare function skipWaiting(): Promise<void>;

// The parts of a service worker's scope that are used here. The project's types describe a page.
interface AppWindow {
  focus(): Promise<unknown>;
  postMessage(message: unknown): void;
}
declare const clients: {
  matchAll(options: { type: 'window'; includeUncontrolled: boolean }): Promise<AppWindow[]>;
  claim(): Promise<void>;
  openWindow(url: string): Promise<AppWindow | null>;
};
type NotificationTap = Event & { notification: Notification; waitUntil(work: Promise<unknown>): void };

const PATIENCE_SECONDS = 2;
// The root is the address that the server prints, and only the server can redirect it to the app.
const APP_PAGES = /^\/(app(\/.*)?)?(\?|$)/;

/** A proxy answers for a server that is down. */
async function failOnServerError({ response }: { response: Response }): Promise<Response> {
  if (response.status >= 500) throw new Error('The server is away.');
  return response;
}

/** Brings the app forward, or opens it, and tells it which ledger's budget alert was tapped. */
async function openAlert({ ledgerId }: { ledgerId: string }): Promise<void> {
  const [open] = await clients.matchAll({ type: 'window', includeUncontrolled: true });
  (open ?? (await clients.openWindow('/app/budgets')))?.postMessage({ alertLedgerId: ledgerId });
  await open?.focus();
}

addEventListener('notificationclick', (event) => {
  const tap = event as NotificationTap;
  tap.notification.close();
  tap.waitUntil(openAlert(tap.notification.data as { ledgerId: string }));
});

precache(APP_FILES);
// The server is asked for the page first, so that an upgrade shows at the next load.
registerRoute(
  new NavigationRoute(
    new NetworkOnly({
      networkTimeoutSeconds: PATIENCE_SECONDS,
      plugins: [
        { fetchDidSucceed: failOnServerError },
        new PrecacheFallbackPlugin({ fallbackURL: 'index.html' }),
      ],
    }),
    { allowlist: [APP_PAGES] },
  ),
);
addRoute();
void skipWaiting();
// The first visit's page can then load the parts that it has not needed yet, such as reports, with no connection.
addEventListener('activate', () => void clients.claim());
