import { sql } from 'drizzle-orm';
import * as z from 'zod';
import { checkAccess, ledgersOf, type Need, type OpenLedger } from '../../platform/access/ledgerAccess';
import { ledgers } from '../../platform/access/ledgerTables';
import { notFound } from '../../platform/errors';
import { idParams } from '../../platform/http/schemas';
import type { Api, Feature, Services } from '../../platform/services';
import { writeLedger } from '../../writes/ledgerWrite';
import { addListRoute } from '../../writes/rowRoutes';
import { connections } from '../accounts/tables';
import { disconnect, refuseIfPaused } from './connections';
import { queueBankSyncs, syncBank } from './jobs';
import { linkRoutes } from './link/routes';
import { snapshotNetWorth } from './netWorth';
import { providersOf } from './providers';
import { bankSettings } from './settings';
import { syncConnection } from './sync';

async function ledgerOfConnection(
  services: Services,
  userId: string,
  id: string,
  need: Need,
): Promise<OpenLedger> {
  const holdsIt = sql`${ledgers.id} = (select "ledgerId" from ${connections} held where held.id = ${id})`;
  const [ledger] = await ledgersOf(services, services.db, userId, holdsIt);
  if (!ledger) throw notFound('bank connection');
  return checkAccess(ledger, need);
}

function connectionRoutes(api: Api, services: Services): void {
  addListRoute(api, services, { kind: 'connection', plural: 'connections', orderBy: sql`"institutionName"` });
  addListRoute(api, services, { kind: 'account', plural: 'accounts', orderBy: sql`name` });
  addListRoute(api, services, { kind: 'netWorthSnapshot', plural: 'snapshots', orderBy: sql`date` });

  api.post(
    '/connections/:id/sync',
    {
      config: { rateLimit: { max: 120, timeWindow: 60_000 } },
      schema: { summary: 'Sync a bank connection now', params: idParams },
    },
    async ({ userId, params }) => {
      const ledger = await ledgerOfConnection(services, userId, params.id, 'write');
      refuseIfPaused(ledger);
      return syncConnection(services, ledger, params.id);
    },
  );

  const querystring = z.object({ removeTransactions: z.stringbool().default(false) });
  api.delete(
    '/connections/:id',
    { schema: { summary: 'Disconnect a bank', params: idParams, querystring } },
    async ({ userId, params, query }) => {
      const { id: ledgerId } = await ledgerOfConnection(services, userId, params.id, 'own');
      await writeLedger(services, { ledgerId }, (write) =>
        disconnect(write, params.id, query.removeTransactions),
      );
      return { status: 'disconnected' };
    },
  );
}

export const banks: Feature = {
  async routes(api, services) {
    // Wrong settings stop the server now, and not at its first sync.
    bankSettings(services.settings);
    connectionRoutes(api, services);
    await linkRoutes(api, services);
  },
  jobs: [queueBankSyncs, syncBank, snapshotNetWorth],
  offers: (services) => ({ bankProviders: providersOf(services).map(({ id }) => id) }),
};
