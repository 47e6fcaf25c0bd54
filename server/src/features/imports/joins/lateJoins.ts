import { bookingDays } from '@cashflow/core/transactions/joins';
import { sql } from 'drizzle-orm';
import { planned } from '../../../platform/db/planned';
import type { LedgerWrite } from '../../../writes/ledgerWrite';
import { becameLive, type Edit } from '../../../writes/types';
import { merchantDescriber } from '../../merchants/describer';
import { transactions } from '../../transactions/tables';
import { readTransactions } from '../history';
import { spanOf } from '../matching';
import { storedPayment } from '../plan';
import type { TransactionPatch } from '../transactions';
import { findJoins } from './findJoins';
import { typedRowsOf } from './typedRows';

/** SQL for a posted row whose deletion would lose nothing of the user's. */
export const IS_UNTOUCHED = sql`("bankState" = 'posted' and ("reviewState" <> 'dismissed' or "isTransfer")
  and "pairedWith" is null and "otherLedgerId" is null
  and "fromApp" is null and not jsonb_exists_any(stamps::jsonb, '{note,tagIds,parts}'))`;

const findBankRows = planned<
  { ledgerId: string; start: string; end: string; amounts: number[] },
  { id: string }
>(
  ({ ledgerId, start, end, amounts }) => sql`select id from ${transactions}
    where "ledgerId" = ${ledgerId} and date between ${start} and ${end} and "amountMinor" = any(${amounts}::bigint[])
      and "bankDate" is not null and "deletedAt" is null and ${IS_UNTOUCHED}`,
);

/** Rows that were typed, or that a schedule made, after the bank had brought the same payment. */
export async function lateJoins(
  write: LedgerWrite,
  edits: Edit<'transaction'>[],
): Promise<TransactionPatch[]> {
  const typed = typedRowsOf(
    edits
      .filter((edit) => edit.after.source !== 'import' && becameLive(edit))
      .map(({ after }) => after)
      .filter(({ bankText, joinedWith }) => bankText === null && joinedWith === null),
  );
  const span = spanOf(typed);
  if (!span) return [];
  const amounts = [...new Set(typed.map(({ amountMinor }) => Math.abs(amountMinor)))];
  const days = { start: bookingDays(span.start).start, end: bookingDays(span.end).end };
  const ids = (await findBankRows(write.tx, { ledgerId: write.ledger.id, ...days, amounts })).map(
    ({ id }) => id,
  );
  const stored = (await readTransactions(write.tx, write.ledger, ids)).filter(({ mayJoin }) => !mayJoin);
  if (stored.length === 0) return [];

  const describe = await merchantDescriber(write);
  const banks = stored.map((row) => ({ ...storedPayment(row, describe), partedFrom: row.partedFrom }));
  return (await findJoins(banks, typed, describe)).flatMap(
    ({ bank, typed, isUnsure }): TransactionPatch | [] => {
      if (!isUnsure) return { id: typed.id, joinedWith: bank.id };
      // Whoever types a row is warned in the form. Nobody sees a schedule run, so the tray asks.
      const asks = typed.isScheduled && !bank.isTransfer;
      return asks ? { id: bank.id, mayJoin: typed.id, joinIsUnsure: true, reviewState: 'needs_review' } : [];
    },
  );
}
