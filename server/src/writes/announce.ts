import { sql } from 'drizzle-orm';
import { setTimeout as delay } from 'node:timers/promises';
import { ledgers } from '../platform/access/ledgerTables';
import { afterCommit } from '../platform/db/afterCommit';
import type { Db } from '../platform/db/database';
import { planned } from '../platform/db/planned';
import type { Services } from '../platform/services';

/** On a busy server, the writes of this long are announced together. */
const GATHER_MS = 10;

const notify = planned<{ ids: string[] }>(
  ({ ids }) => sql`select pg_notify('ledger_moved', concat_ws(' ', id, epoch, seq))
    from ${ledgers} where id = any(${ids}::uuid[])`,
);

/** By server that is sending announcements, the ledgers that wait for the next. */
const unannounced = new WeakMap<Services, Set<string>>();

async function announce(services: Services, ledgerId: string): Promise<void> {
  if (unannounced.get(services)?.add(ledgerId)) return;
  const waiting = new Set([ledgerId]);
  unannounced.set(services, waiting);
  while (waiting.size > 0) {
    const ids = [...waiting];
    waiting.clear();
    // Event streams also look for themselves every few seconds, so an announcement that fails is only late.
    await notify(services.db, { ids }).catch(() => {});
    await delay(GATHER_MS);
  }
  unannounced.delete(services);
}

/**
 * Tells the event streams of every instance that a ledger has moved. This comes after the commit, because
 * PostgreSQL lets only one transaction that notifies commit at a time, and each of those waits for the disk.
 */
export function announceOnCommit(services: Services, tx: Db, ledgerId: string): void {
  afterCommit(tx, () => void announce(services, ledgerId));
}
