import type { Change } from '@cashflow/core/sync/operations';
import { sql } from 'drizzle-orm';
import type { Db } from '../../platform/db/database';
import { isAnyOf, recordsOf } from '../../platform/db/sql';
import { conflict } from '../../platform/errors';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import type { Edit } from '../../writes/types';
import { transactions } from '../transactions/tables';

// A move leaves a tombstone whose `movedToId` names the copy. Of all the rows linked in this way, one may be live.

export const MAX_HOPS = 100;

/** By write: the earlier copy of each row that it brought back or moved again, with that row's id. */
const earlierMoves = new WeakMap<LedgerWrite, Map<string, string>>();

/** By database transaction: the copies whose originals it brought back. Nobody is said to have moved those out. */
const takenBack = new WeakMap<Db, Set<string>>();

/**
 * Names who moves a row out, and notes each row that stops pointing at its copy.
 * The check of those waits, as an undo deletes that copy afterwards.
 */
export function noteMoves(write: LedgerWrite, edits: Edit<'transaction'>[]): void {
  for (const { before, after } of edits) {
    if (!after.deletedAt) after.movedToId = null;
    if (!before || after.movedToId === before.movedToId) continue;
    after.movedBy = after.movedToId && !takenBack.get(write.tx)?.has(after.id) ? write.userId : null;
    if (!before.movedToId) continue;
    const noted = earlierMoves.get(write) ?? new Map<string, string>();
    earlierMoves.set(write, noted.set(before.movedToId, after.id));
    // A copy that comes back is a move made again, whose original must name who moved it.
    if (before.movedBy)
      takenBack.set(write.tx, (takenBack.get(write.tx) ?? new Set<string>()).add(before.movedToId));
  }
}

export async function refuseSecondPlace(write: LedgerWrite): Promise<void> {
  const noted = earlierMoves.get(write);
  if (noted) await supersede(write.tx, noted);
}

/** Lets these rows come back although their copies stay, which are from then on rows of their own. */
export function partFromCopies(write: LedgerWrite, originIds: ReadonlySet<string>): void {
  const noted = earlierMoves.get(write);
  for (const [copyId, originId] of noted ?? []) if (originIds.has(originId)) noted?.delete(copyId);
}

/** Follows each copy through its later moves. `origins` has, by copy, the row that takes its place. */
async function supersede(tx: Db, origins: ReadonlyMap<string, string>, hop = 0): Promise<void> {
  if (origins.size === 0 || hop === MAX_HOPS) return;
  const copies = await tx
    .select({ id: transactions.id, deletedAt: transactions.deletedAt, movedToId: transactions.movedToId })
    .from(transactions)
    .where(isAnyOf(transactions.id, [...origins.keys()]));
  if (copies.some(({ deletedAt }) => !deletedAt))
    throw conflict('This was moved to another ledger on another device, and is there now.');

  const further = new Map<string, string>();
  const ends = [];
  for (const { id, movedToId } of copies) {
    const origin = origins.get(id) as string;
    if (!movedToId) ends.push({ id, movedToId: origin });
    else if (movedToId !== origin) further.set(movedToId, origin);
  }
  // A copy that was deleted must not be restored beside the row that takes its place. Only the server reads this.
  if (ends.length > 0) {
    await tx.execute(sql`update ${transactions} set "movedToId" = given."movedToId"
      from ${recordsOf(transactions, ends, ['id', 'movedToId'])} given where ${transactions.id} = given.id`);
  }
  await supersede(tx, further, hop + 1);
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
    const latest = new Map(change.rows.flatMap(({ id, movedToId }) => (movedToId ? [[id, movedToId]] : [])));
    if (latest.size === 0) continue;
    const wanted = [...latest].map(([id, movedToId]) => ({ id, movedToId }));
    const { rows } = await tx.execute<(typeof wanted)[number]>(sql`
      select wanted.* from ${recordsOf(transactions, wanted, ['id', 'movedToId'])} wanted
      join ${transactions} origin on origin.id = wanted.id and origin."movedToId" is distinct from wanted."movedToId"
      join ${transactions} copy on copy.id = wanted."movedToId" and copy."deletedAt" is null`);
    if (rows.length > 0) outranked.push({ ledgerId: change.ledgerId, rows });
  }
  return outranked;
}
