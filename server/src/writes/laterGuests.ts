import { nounOf } from '@cashflow/core/model/allKinds';
import { blankValues } from '@cashflow/core/model/derived';
import type { LedgerKind, Stamped } from '@cashflow/core/model/rows';
import { stampOf } from '@cashflow/core/sync/merge';
import { and, eq } from 'drizzle-orm';
import { memberships } from '../platform/access/ledgerTables';
import { forbidden } from '../platform/errors';
import type { LedgerWrite } from './ledgerWrite';

// What was deleted before a guest joined is blank for them (see `rowJson`). These keep a write from undoing that.

type Row = Stamped & { deletedAt: string | null };
type Edits = { before: Row | null; after: Row }[];

/** Deletions are compared with the times that guests joined, so they are dated by the server's clock. */
export function dateDeletions({ now }: LedgerWrite, edits: Edits): void {
  const time = now.toISOString();
  for (const { before, after } of edits) after.deletedAt &&= before?.deletedAt ?? time;
}

export async function keepHiddenFromGuest(write: LedgerWrite, kind: LedgerKind, edits: Edits): Promise<void> {
  const { tx, ledger, userId, now } = write;
  if (!userId || userId === ledger.ownerId || !edits.some(({ before }) => before?.deletedAt)) return;
  const [{ joinedAt } = { joinedAt: now.toISOString() }] = await tx
    .select({ joinedAt: memberships.joinedAt })
    .from(memberships)
    .where(and(eq(memberships.ledgerId, ledger.id), eq(memberships.userId, userId)));

  for (const { before, after } of edits) {
    if (!before?.deletedAt || before.deletedAt >= joinedAt) continue;
    // A blank transaction would count, and a budget would bring back its limits.
    if (kind === 'transaction' || kind === 'budget')
      throw forbidden(`That ${nounOf(kind)} was deleted before you joined this ledger.`);
    if (after.deletedAt) continue;
    // Some ids follow from a name or a date, so a guest can honestly make the same row anew. It starts blank.
    for (const [field, blank] of Object.entries(blankValues(kind))) {
      if (stampOf(after.stamps, field) === stampOf(before.stamps, field))
        Object.assign(after, { [field]: blank });
    }
  }
}
