import { DAY_MS } from '@cashflow/core/calendar/dates';
import { and, eq, lt, notBetween, type SQL } from 'drizzle-orm';
import { ledgers } from '../../platform/access/ledgerTables';
import { ApiError } from '../../platform/errors';
import type { Job, Services } from '../../platform/services';
import { connections } from '../accounts/tables';
import { isSyncing, nextSyncAfter } from './schedule';
import { syncConnection, type SyncedLedger } from './sync';
import { feeds, linkSessions } from './tables';

/** A sync that is further off than this was planned while the clock ran ahead, and is due. */
const LONGEST_WAIT_MS = 2 * DAY_MS;

function dueConnections({ db, now }: Services, where?: SQL): Promise<{ id: string; ledger: SyncedLedger }[]> {
  return db
    .select({
      id: connections.id,
      ledger: { id: ledgers.id, currency: ledgers.currency, timeZone: ledgers.timeZone },
    })
    .from(feeds)
    .innerJoin(connections, eq(connections.id, feeds.connectionId))
    .innerJoin(ledgers, eq(ledgers.id, connections.ledgerId))
    .where(
      and(
        notBetween(
          feeds.nextSyncAt,
          new Date(now().getTime() + 1).toISOString(),
          new Date(now().getTime() + LONGEST_WAIT_MS).toISOString(),
        ),
        isSyncing(now()),
        where,
      ),
    );
}

export const syncBank: Job<{ id: string }> = {
  name: 'sync-bank',
  async run(services, { id }) {
    const [due] = await dueConnections(services, eq(connections.id, id));
    if (!due) return;
    try {
      await syncConnection(services, due.ledger, id);
    } catch (error) {
      // The day's requests are spent, or the connection was paused or removed meanwhile.
      if (!(error instanceof ApiError)) throw error;
      const nextSyncAt = nextSyncAfter(services.now(), 0);
      await services.db.update(feeds).set({ nextSyncAt }).where(eq(feeds.connectionId, id));
    }
  },
};

export const queueBankSyncs: Job = {
  name: 'queue-bank-syncs',
  cron: '*/5 * * * *',
  async run(services) {
    await services.db.delete(linkSessions).where(lt(linkSessions.expiresAt, services.now().toISOString()));
    for (const { id } of await dueConnections(services)) await services.jobs.enqueue(syncBank, { id });
  },
};
