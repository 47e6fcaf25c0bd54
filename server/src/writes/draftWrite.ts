import { eq, sql } from 'drizzle-orm';
import type { LedgerKind } from '@cashflow/core/model/rows';
import { ledgers } from '../platform/access/ledgerTables';
import type { Services } from '../platform/services';
import { DRAFT_KINDS, draftsUnderWay } from './draftState';
import { tables, type Stored } from './kinds';
import { beginWrite, LedgerWrite, writeLedger } from './ledgerWrite';
import type { Patch, WriteOptions } from './types';

type Work<T> = (write: LedgerWrite) => Promise<T>;

/** Adds rows in short transactions, under the ledger's next sequence number, which no user can see yet. */
class DraftWrite extends LedgerWrite {
  readonly postponed: Work<unknown>[] = [];

  override add<K extends LedgerKind>(
    kind: K,
    patches: readonly Patch<K>[],
    options?: WriteOptions,
  ): Promise<Stored<K>[]> {
    if (!DRAFT_KINDS.some((allowed) => allowed === kind)) throw new Error(`A draft cannot add a ${kind}`);
    return this.services.db.transaction(async (tx) => {
      // Foreign keys are checked row by row, which doubles the time. `add` checks the same a batch at a
      // time, and nothing that a row names can change, as the ledger's other writes are waiting.
      await tx.execute(sql`set local session_replication_role = replica`);
      // The commit that publishes the draft waits for the disk, and that covers all before it.
      await tx.execute(sql`set local synchronous_commit = off`);
      const step = new LedgerWrite(this.services, tx, this.ledger, this.userId);
      const rows = await step.add(kind, patches, options);
      this.takeOver(step);
      return rows;
    });
  }

  override put(): never {
    throw new Error('A draft can only add rows. Change others in `last`.');
  }

  override update(): never {
    return this.put();
  }

  override async last(work: Work<unknown>): Promise<void> {
    this.postponed.push(work);
  }
}

/**
 * Like `writeLedger`, for work that adds very many rows. On the embedded database one long transaction would
 * hold up every user, so the rows go in as a hidden draft, and one short transaction then publishes them.
 * Meanwhile the ledger can be read, and its other writes wait, as they do for its lock on a PostgreSQL server.
 */
export async function writeLedgerInBulk<T>(
  services: Services,
  target: { ledgerId: string; userId: string },
  work: Work<T>,
): Promise<T> {
  const { db, database } = services;
  if (!database.embedded) return writeLedger(services, target, work);
  const isLedger = eq(ledgers.id, target.ledgerId);
  const drafts = draftsUnderWay(services);
  let release: (() => void) | undefined;
  try {
    const ledger = await db.transaction(async (tx) => {
      const write = await beginWrite(services, tx, target);
      await tx.update(ledgers).set({ hasDraft: true }).where(isLedger);
      drafts.set(
        write.ledger.id,
        new Promise<void>((resolve) => {
          release = () => {
            drafts.delete(write.ledger.id);
            resolve();
          };
        }),
      );
      return write.ledger;
    });
    const draft = new DraftWrite(services, db, { ...ledger, seq: ledger.seq + 1 }, target.userId);
    const result = await work(draft);
    await db.transaction(async (tx) => {
      await tx.update(ledgers).set({ hasDraft: false }).where(isLedger);
      await writeLedger(services, { ...target, tx }, async (write) => {
        write.takeOver(draft);
        for (const postponed of draft.postponed) await postponed(write);
      });
    });
    release?.();
    // Nothing else would tell the planner of so many rows in time, and it would sort them all for a few.
    await db.execute(sql`analyze ${tables.transaction}`);
    return result;
  } catch (error) {
    release?.();
    await discardDeadDrafts(services);
    throw error;
  }
}

/** Deletes what a failed or killed bulk write left behind. */
export async function discardDeadDrafts(services: Services): Promise<void> {
  const marked = await services.db.select({ id: ledgers.id }).from(ledgers).where(eq(ledgers.hasDraft, true));
  for (const { id } of marked) {
    if (!draftsUnderWay(services).has(id)) await writeLedger(services, { ledgerId: id }, async () => {});
  }
}
