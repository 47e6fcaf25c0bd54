import { DATA_VERSION, DATA_VERSION_HEADER } from '@cashflow/core/api/versions';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../errors';
import type { Api } from '../services';

const LISTING = '/ledgers';
const CHANGES = '/ledgers/:id/changes';

/**
 * Cashflow 0.1.0 names no version, and neither does a script, so the app is known by what its platform sends.
 * Scripts use Android's HTTP library too, which is why it is refused only the route that copies a whole ledger.
 */
function isFirstRelease({ headers, routeOptions: { url } }: FastifyRequest): boolean {
  const agent = headers['user-agent'] ?? '';
  const isWebOrIos = headers['sec-fetch-site'] === 'same-origin' || /^Cashflow\/.* CFNetwork\//.test(agent);
  return isWebOrIos || (url === CHANGES && agent.startsWith('okhttp/'));
}

/**
 * Keeps rows from an app that would count them wrongly. Its writes are still taken, so that nothing waits on it.
 * Every version shows this message, and keeps its copy and its queue.
 */
export function refuseOlderApps(api: Api): void {
  api.addHook('onRequest', async (request) => {
    if (request.routeOptions.url !== LISTING && request.routeOptions.url !== CHANGES) return;
    const named = request.headers[DATA_VERSION_HEADER];
    if (named === undefined ? isFirstRelease(request) : Number(named) < DATA_VERSION) {
      throw new ApiError(
        426,
        'app_outdated',
        'Update Cashflow on this device, or reload the page. The server is newer, so these figures are not kept up to date.',
      );
    }
  });
}
