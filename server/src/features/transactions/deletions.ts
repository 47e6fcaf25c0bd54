import { and, eq } from 'drizzle-orm';
import { memberships } from '../../platform/access/ledgerTables';
import { forbidden } from '../../platform/errors';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import type { Edit } from '../../writes/types';

/** Dates each deletion by the server's clock, and keeps guests from restoring what is blank for them. */
export async function guardDeletions(write: LedgerWrite, edits: Edit<'transaction'>[]): Promise<void> {
  const { tx, ledger, userId } = write;
  const now = write.now.toISOString();
  for (const { before, after } of edits) {
    if (after.deletedAt === before?.deletedAt) continue;
    after.deletedAt &&= before?.deletedAt ?? now;
    after.deletedByBank = null;
  }

  const deletions = edits.flatMap(({ before }) => before?.deletedAt ?? []);
  if (!userId || userId === ledger.ownerId || deletions.length === 0) return;
  const [{ joinedAt } = { joinedAt: now }] = await tx
    .select({ joinedAt: memberships.joinedAt })
    .from(memberships)
    .where(and(eq(memberships.ledgerId, ledger.id), eq(memberships.userId, userId)));
  if (deletions.some((deletedAt) => deletedAt < joinedAt))
    throw forbidden('That transaction was deleted before you joined this ledger.');
}
