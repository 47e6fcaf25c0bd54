import { EARLIEST_DATE } from '@cashflow/core/calendar/dates';
import type { Transaction } from '@cashflow/core/model/rows';
import { fieldDefaults } from '@cashflow/core/model/writable';
import { and, eq } from 'drizzle-orm';
import { forbidden } from '../../platform/errors';
import { memberships } from '../ledgers/tables';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import type { Edit } from '../../writes/types';

const { deletedAt, ...emptyFields } = fieldDefaults.transaction;

const BLANK: Partial<Transaction> = {
  ...emptyFields,
  ...{ amountMinor: 1, type: 'expense', date: EARLIEST_DATE, status: 'posted' },
  ...{ externalId: null, recurringId: null, createdBy: null },
};

/**
 * SQL for a transaction's JSON as the acting user may read it. A deleted one keeps its contents, for an undo.
 * But what was deleted or moved away before a ledger was shared is not for its guests: they get it blank.
 */
export function blankedForLaterGuests(json: string): string {
  const joinedAt = `((select guest_since()) ->> transactions."ledgerId"::text)::timestamptz`;
  return `case when transactions."deletedAt" is not null and transactions."deletedAt" < ${joinedAt}
    then (${json}::jsonb || '${JSON.stringify(BLANK)}')::json else ${json} end`;
}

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
