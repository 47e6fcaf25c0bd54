import { netWorthOf } from '@cashflow/core/banks/netWorth';
import { dateInZone } from '@cashflow/core/calendar/zones';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { ledgers } from '../../platform/access/ledgerTables';
import type { Job } from '../../platform/services';
import { writeLedger, type LedgerWrite } from '../../writes/ledgerWrite';
import { accounts, connections } from '../accounts/tables';
import { isSyncing } from './schedule';
import { feeds, netWorthSnapshots } from './tables';

/** Sets today's snapshot from the balances as they stand. */
export async function recordNetWorth(write: LedgerWrite): Promise<void> {
  const { tx, ledger, today } = write;
  const held = await tx
    .select()
    .from(accounts)
    .where(and(eq(accounts.ledgerId, ledger.id), isNull(accounts.deletedAt)));
  const [existing] = await tx
    .select({ id: netWorthSnapshots.id })
    .from(netWorthSnapshots)
    .where(and(eq(netWorthSnapshots.ledgerId, ledger.id), eq(netWorthSnapshots.date, today)));
  const snapshot = { id: existing?.id ?? randomUUID(), date: today, deletedAt: null };
  await write.put('netWorthSnapshot', [{ ...snapshot, ...netWorthOf(held, ledger.currency) }]);
}

/** Hourly, since each ledger's day begins in its own zone. Every sync then corrects the day's figure. */
export const snapshotNetWorth: Job = {
  name: 'snapshot-net-worth',
  cron: '7 * * * *',
  async run(services) {
    const latest = sql<string | null>`(select max(date)::text from ${netWorthSnapshots} taken
      where taken."ledgerId" = ${ledgers.id} and taken."deletedAt" is null)`;
    const connected = await services.db
      .selectDistinct({ id: ledgers.id, timeZone: ledgers.timeZone, latest })
      .from(feeds)
      .innerJoin(connections, eq(connections.id, feeds.connectionId))
      .innerJoin(ledgers, eq(ledgers.id, connections.ledgerId))
      .where(isSyncing(services.now()));
    for (const ledger of connected) {
      // The first snapshot is the first successful sync's to take.
      const isDue = ledger.latest !== null && ledger.latest < dateInZone(services.now(), ledger.timeZone);
      if (isDue) await writeLedger(services, { ledgerId: ledger.id }, recordNetWorth);
    }
  },
};
