import type { Change } from '@cashflow/core/sync/operations';
import { and, isNull } from 'drizzle-orm';
import type { Db } from '../../platform/db/database';
import { isAnyOf } from '../../platform/db/sql';
import { conflict } from '../../platform/errors';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import type { Edit } from '../../writes/types';
import { transactions } from '../transactions/tables';

// A move leaves a tombstone whose `movedToId` names the copy. Of all the rows linked in this way, one may be live.

const MAX_HOPS = 100;

/** By write, the rows that it brought back or moved again, each with where it had been moved to before. */
const earlierMoves = new WeakMap<LedgerWrite, Map<string, string>>();

/** Notes each row that stops pointing at its copy. The check waits, as an undo deletes that copy afterwards. */
export function noteRevivals(write: LedgerWrite, edits: Edit<'transaction'>[]): void {
  for (const { before, after } of edits) {
    if (!after.deletedAt) after.movedToId = null;
    if (!before?.movedToId || after.movedToId === before.movedToId) continue;
    const noted = earlierMoves.get(write) ?? new Map<string, string>();
    earlierMoves.set(write, noted.set(after.id, before.movedToId));
  }
}

export async function refuseSecondPlace(write: LedgerWrite): Promise<void> {
  const noted = earlierMoves.get(write);
  if (noted) await refuseLiveCopies(write.tx, [...noted.values()], new Set(noted.keys()));
}

/** For a write that puts back one ledger of several: the other end of a move may not have been put back yet. */
export function trustMoves(write: LedgerWrite): void {
  earlierMoves.delete(write);
}

/** Follows each copy through its later moves, but not back to where it started. */
async function refuseLiveCopies(tx: Db, copyIds: string[], origins: ReadonlySet<string>): Promise<void> {
  for (let hop = 0, ids = copyIds; ids.length > 0 && hop < MAX_HOPS; hop++) {
    const copies = await tx
      .select({ deletedAt: transactions.deletedAt, movedToId: transactions.movedToId })
      .from(transactions)
      .where(isAnyOf(transactions.id, ids));
    if (copies.some(({ deletedAt }) => !deletedAt))
      throw conflict('This was moved to another ledger on another device, and is there now.');
    ids = copies.flatMap(({ movedToId }) => (movedToId && !origins.has(movedToId) ? movedToId : []));
  }
}

/**
 * A move that was queued offline can lose to a later edit of its origin, while its copy is stored all the same.
 * This runs after an operation's changes, and gives the moves that are still to be made for that reason.
 */
export async function outrankedMoves(
  tx: Db,
  changes: readonly Change[],
): Promise<{ ledgerId: string; rows: { id: string; movedToId: string }[] }[]> {
  const outranked = [];
  for (const change of changes) {
    if (change.kind !== 'transaction' || !change.ledgerId) continue;
    const wanted = new Map(change.rows.flatMap(({ id, movedToId }) => (movedToId ? [[id, movedToId]] : [])));
    if (wanted.size === 0) continue;
    const origins = await tx
      .select({ id: transactions.id, movedToId: transactions.movedToId })
      .from(transactions)
      .where(isAnyOf(transactions.id, [...wanted.keys()]));
    const missed = origins.flatMap(({ id, movedToId }) =>
      movedToId === wanted.get(id) ? [] : { id, movedToId: wanted.get(id) as string },
    );
    if (missed.length === 0) continue;
    const stored = await tx
      .select({ id: transactions.id })
      .from(transactions)
      .where(
        and(
          isAnyOf(
            transactions.id,
            missed.map(({ movedToId }) => movedToId),
          ),
          isNull(transactions.deletedAt),
        ),
      );
    const live = new Set(stored.map(({ id }) => id));
    const rows = missed.filter(({ movedToId }) => live.has(movedToId));
    if (rows.length > 0) outranked.push({ ledgerId: change.ledgerId, rows });
  }
  return outranked;
}
