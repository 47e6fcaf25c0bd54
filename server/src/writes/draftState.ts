import { and, eq } from 'drizzle-orm';
import { ledgers } from '../platform/access/ledgerTables';
import type { Db } from '../platform/db/database';
import { WaitAndRetry } from '../platform/db/turns';
import type { Services } from '../platform/services';
import { tables, type SyncedTable } from './kinds';

/** The kinds that a draft can add, referring ones first. Each of their tables has the `hideDrafts` policy. */
export const DRAFT_KINDS = ['transaction', 'category', 'tag', 'account'] as const;

const underWay = new WeakMap<Services, Map<string, Promise<unknown>>>();

/** By ledger, the end of each draft that this process is writing. */
export function draftsUnderWay(services: Services): Map<string, Promise<unknown>> {
  const drafts = underWay.get(services) ?? new Map<string, Promise<unknown>>();
  underWay.set(services, drafts);
  return drafts;
}

/** For a write that finds a draft under its own sequence number: waits for a live one, and deletes a dead one. */
export async function clearDraft(
  services: Services,
  tx: Db,
  ledger: { id: string; seq: number },
): Promise<void> {
  const end = draftsUnderWay(services).get(ledger.id);
  if (end) throw new WaitAndRetry(end);
  for (const kind of DRAFT_KINDS) {
    const table: SyncedTable = tables[kind];
    await tx.delete(table).where(and(eq(table.ledgerId, ledger.id), eq(table.seq, ledger.seq)));
  }
  await tx.update(ledgers).set({ hasDraft: false }).where(eq(ledgers.id, ledger.id));
}
