import { relabelRow } from '@cashflow/core/sync/relabel';
import type { Change } from '@cashflow/core/sync/operations';
import { and, eq } from 'drizzle-orm';
import { ledgers, memberships } from '../platform/access/ledgerTables';
import { users } from '../platform/access/userTables';
import type { Db } from '../platform/db/database';
import { isAnyOf } from '../platform/db/sql';
import { badInput, conflict } from '../platform/errors';
import type { Services } from '../platform/services';
import { beginWrite, type LedgerWrite } from './ledgerWrite';
import { forwardSeenTags } from './references';
import type { Author } from './types';

/** A user's changes, in order, inside the caller's transaction. */
export async function applyChanges(
  services: Services,
  tx: Db,
  { userId, at = Infinity }: Author,
  changes: readonly Change[],
): Promise<void> {
  await takeLocks(tx, userId, changes);
  const open = new Map<string, LedgerWrite>();
  const finishOpen = async (): Promise<void> => {
    for (const write of open.values()) await write.finish();
    open.clear();
  };

  for (const change of changes) {
    if (change.kind === 'user' || change.kind === 'ledger') {
      // These can alter what the user may do, so later changes check their access afresh.
      await finishOpen();
      for (const row of change.rows) {
        if (change.kind === 'ledger' && row.id !== change.ledgerId)
          throw badInput("A ledger's change must have that ledger's id as its ledgerId.");
        for (const { rowWriters } of services.features)
          await rowWriters?.[change.kind]?.(services, tx, { userId, at }, row, change.currency);
      }
      continue;
    }
    const ledgerId = change.ledgerId as string;
    const write = open.get(ledgerId) ?? (await beginWrite(services, tx, { ledgerId, userId }));
    open.set(ledgerId, write);
    const rows = await forwardSeenTags(write, change.kind, inCurrency(change, write.ledger.currency));
    await write.put(change.kind, rows, { at });
  }
  await finishOpen();
}

/** Makes changes to a user's set of ledgers take turns. Take it before any ledger's lock. */
export async function lockUser(tx: Db, userId: string): Promise<void> {
  await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
}

/** Always the user first, then ledgers by id, so that two operations cannot deadlock. */
async function takeLocks(tx: Db, userId: string, changes: readonly Change[]): Promise<void> {
  if (changes.some(({ kind }) => kind === 'user' || kind === 'ledger')) await lockUser(tx, userId);
  const ledgerIds = [...new Set(changes.flatMap(({ ledgerId }) => ledgerId ?? []))];
  if (ledgerIds.length < 2) return;
  await tx
    .select({ id: ledgers.id })
    .from(ledgers)
    .innerJoin(memberships, eq(memberships.ledgerId, ledgers.id))
    .where(and(isAnyOf(ledgers.id, ledgerIds), eq(memberships.userId, userId)))
    .orderBy(ledgers.id)
    .for('no key update', { of: ledgers });
}

/** The change's rows, relabelled if the ledger's currency has changed since they were queued. */
function inCurrency({ kind, rows, currency: queuedIn }: Change, currency: string): Change['rows'][number][] {
  return rows.map((row) => {
    const relabelled = relabelRow(kind, row, queuedIn, currency);
    if ('refusal' in relabelled) throw conflict(relabelled.refusal);
    return relabelled.row;
  });
}
