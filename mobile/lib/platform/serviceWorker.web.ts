// A bundle of its own, which keeps the app's files so that it opens with no connection. It never sees a reply of the API.
import { addRoute, precache, PrecacheFallbackPlugin, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

/** Filled in by the build. */
declare const APP_FILES: PrecacheEntry[];
declare function skipWaiting(): Promise<void>;

const PATIENCE_SECONDS = 2;
// The root is the address that the server prints, and only the server can redirect it to the app.
const APP_PAGES = /^\/(app(\/.*)?)?(\?|$)/;

/** A proxy answers for a server that is down. */
async function failOnServerError({ response }: { response: Response }): Promise<Response> {
  if (response.status >= 500) throw new Error('The server is away.');
  return response;
}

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
