import { EARLIEST_DATE } from '@cashflow/core/calendar/dates';
import type { Transaction } from '@cashflow/core/model/rows';
import { fieldDefaults } from '@cashflow/core/model/writable';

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
