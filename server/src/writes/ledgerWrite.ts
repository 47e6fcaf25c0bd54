import { dateInZone } from '@cashflow/core/calendar/zones';
import type { CalendarDate } from '@cashflow/core/calendar/dates';
import { countsTowardTotals } from '@cashflow/core/transactions/status';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { isWritable } from '@cashflow/core/model/writable';
import type { LedgerKind } from '@cashflow/core/model/rows';
import { isProAt } from '../platform/access/entitlements';
import { accessOf, checkAccess, type Need, type OpenLedger } from '../platform/access/ledgerAccess';
import { ledgers } from '../platform/access/ledgerTables';
import { jsonRowReader } from '../platform/db/columns';
import type { Db } from '../platform/db/database';
import { planned } from '../platform/db/planned';
import { actAsServer, actAsUser } from '../platform/db/security';
import { notFound } from '../platform/errors';
import type { Services } from '../platform/services';
import { announceOnCommit } from './announce';
import { clearDraft } from './draftState';
import { planEdits } from './edits';
import { tables, type Stored, type SyncedTable } from './kinds';
import { dateDeletions, keepHiddenFromGuest } from './laterGuests';
import { forwardReferences } from './references';
import { loadRows, storeEdits } from './store';
import type { Edit, Patch, WriteHooks, WriteOptions } from './types';
import { logLock, logRows } from './writeLog';

export type LedgerRecord = typeof ledgers.$inferSelect & { ownerIsPro: boolean };

/** A write in progress. It holds the ledger's lock, and gives every row that it stores one sequence number. */
export class LedgerWrite {
  readonly now: Date;
  /** The kinds written so far. */
  readonly kinds = new Set<LedgerKind>();
  /** A transaction that counts toward totals, or did, has been written. */
  countedTransactionsChanged = false;

  constructor(
    readonly services: Services,
    readonly tx: Db,
    readonly ledger: LedgerRecord,
    /** Null when the server writes on its own account. */
    readonly userId: string | null,
  ) {
    this.now = services.now();
  }

  get today(): CalendarDate {
    return dateInZone(this.now, this.ledger.timeZone);
  }

  /** Creates the rows that do not exist, and merges the named fields into those that do. */
  async put<K extends LedgerKind>(
    kind: K,
    patches: readonly Patch<K>[],
    options: WriteOptions = {},
  ): Promise<Stored<K>[]> {
    const ids = patches.map(({ id }) => id);
    const existing = await loadRows(this.tx, kind, this.ledger.id, ids);
    return this.apply(kind, planEdits(this, kind, patches, existing, options), options);
  }

  /** Like `put`, without the look-up, for rows that are known to be new. */
  add<K extends LedgerKind>(
    kind: K,
    patches: readonly Patch<K>[],
    options: WriteOptions = {},
  ): Promise<Stored<K>[]> {
    return this.apply(kind, planEdits(this, kind, patches, new Map(), options), options);
  }

  /** One UPDATE over the ledger's matching rows. It leaves stamps alone and runs no per-kind hooks. */
  async update<K extends LedgerKind>(
    kind: K,
    values: PgUpdateSetSource<(typeof tables)[K]>,
    where?: SQL,
  ): Promise<void> {
    const table: SyncedTable = tables[kind];
    await this.tx
      .update(table)
      .set({ ...values, seq: this.ledger.seq })
      .where(and(eq(table.ledgerId, this.ledger.id), where));
    logRows(this);
    this.kinds.add(kind);
    if (kind === 'transaction') this.countedTransactionsChanged = true;
  }

  /** Changes that a bulk write must keep for its final transaction. Any other write makes them at once. */
  async last(work: (write: LedgerWrite) => Promise<unknown>): Promise<void> {
    await work(this);
  }

  /** Records that `other` was a step of this write, so that the `finish` hooks learn which kinds it changed. */
  takeOver(other: LedgerWrite): void {
    other.kinds.forEach((kind) => this.kinds.add(kind));
    this.countedTransactionsChanged ||= other.countedTransactionsChanged;
  }

  async finish(): Promise<void> {
    for (const { hooks } of this.services.features) await hooks?.finish?.(this);
  }

  private async apply<K extends LedgerKind>(
    kind: K,
    edits: Edit<K>[],
    options: WriteOptions,
  ): Promise<Stored<K>[]> {
    if (edits.length === 0) return [];
    const features = options.hooks === false ? [] : this.services.features;
    const hooks = features.map(({ hooks }) => hooks?.[kind] as WriteHooks['tag']);
    const hookEdits = edits as unknown as Edit<'tag'>[];

    for (const hook of hooks) await hook?.before?.(this, hookEdits);
    if (isWritable(kind)) {
      dateDeletions(this, hookEdits);
      await keepHiddenFromGuest(this, kind, hookEdits);
    }
    await forwardReferences(this, kind, edits);
    const actingUser = isWritable(kind) ? this.userId : null;
    if (actingUser) await actAsUser(this.tx, actingUser, this.now);
    await storeEdits(this.tx, kind, edits);
    if (actingUser) await actAsServer(this.tx);

    const rows = edits.map(({ after }) => after);
    logRows(this, rows);
    this.kinds.add(kind);
    if (kind === 'transaction') {
      this.countedTransactionsChanged ||= (edits as Edit<'transaction'>[]).some(
        ({ before, after }) => countsTowardTotals(after) || (before !== null && countsTowardTotals(before)),
      );
    }
    for (const hook of hooks) await hook?.after?.(this, hookEdits);
    return rows;
  }
}

export interface WriteTarget {
  ledgerId: string;
  /** With a user, their access is checked and the database enforces it. Without, the server writes. */
  userId?: string;
  /** What the user must be allowed. By default, to write. */
  need?: Need;
  /** A transaction to join. */
  tx?: Db;
}

/** Runs `work` under the ledger's lock, all or nothing. Devices get its rows at their next sync. */
export async function writeLedger<T>(
  services: Services,
  target: WriteTarget,
  work: (write: LedgerWrite) => Promise<T>,
): Promise<T> {
  if (!target.tx) return services.db.transaction((tx) => writeLedger(services, { ...target, tx }, work));
  const write = await beginWrite(services, target.tx, target);
  const result = await work(write);
  await write.finish();
  return result;
}

export async function beginWrite(services: Services, tx: Db, target: WriteTarget): Promise<LedgerWrite> {
  const write = await lockLedger(services, tx, target);
  logLock(write);
  announceOnCommit(services, tx, write.ledger.id);
  if (write.ledger.hasDraft) await clearDraft(services, tx, write.ledger);
  return write;
}

const readLedger = jsonRowReader(ledgers);

const lockForUser = planned<
  { ledgerId: string; userId: string; now: string },
  { stored: object } & Pick<OpenLedger, 'role' | 'ownerIsPro' | 'locked'>
>(({ ledgerId, userId, now }) => {
  const { source, isOfLedger, fields } = accessOf(userId, now);
  return sql`update ${ledgers} set seq = seq + 1 from ${source} where id = ${ledgerId} and ${isOfLedger}
    returning to_json(${ledgers}) as stored, ${sql.join(Object.values(fields), sql`, `)}`;
});

async function lockLedger(
  services: Services,
  tx: Db,
  { ledgerId, userId, need = 'write' }: WriteTarget,
): Promise<LedgerWrite> {
  const now = services.now();
  if (!userId) {
    const [ledger] = await tx
      .update(ledgers)
      .set({ seq: sql`${ledgers.seq} + 1` })
      .where(eq(ledgers.id, ledgerId))
      .returning({ ...getTableColumns(ledgers), ownerIsPro: isProAt(ledgers.ownerId, now) });
    if (!ledger) throw notFound('ledger');
    return new LedgerWrite(services, tx, ledger, null);
  }
  const found = await lockForUser(tx, { ledgerId, userId, now: now.toISOString() });
  const [ledger] = found.map(({ stored, ...access }) => Object.assign(readLedger(stored), access));
  return new LedgerWrite(services, tx, checkAccess(ledger, need), userId);
}
