import { byLedger } from '@cashflow/core/ledgers/ledgerTransfers';
import {
  changesFigures,
  endsTransfer,
  followingFields,
  mayChangeSideIn,
  sharedChanges,
  STANDING_ALONE,
  UNLINKED,
} from '@cashflow/core/ledgers/transferSides';
import type { Ledger, Transaction } from '@cashflow/core/model/rows';
import { mergeFields } from '@cashflow/core/sync/merge';
import { change, type Change } from '@cashflow/core/sync/operations';
import { keyOf, type AnyRow, type EditedRow } from './edits';
import type { Replica } from './replica';

/** A new edit outranks whatever the row holds. */
const asEdited = (row: Transaction, edited?: EditedRow): Transaction =>
  (edited?.edits ?? []).reduce((held, { fields }) => mergeFields(held, fields, Infinity, 0), { ...row });

/** What must be added to a user's changes to keep both sides of each transfer between ledgers in step. */
export async function otherSideChanges(
  edited: readonly EditedRow[],
  shown: ReadonlyMap<string, AnyRow>,
  replica: Replica,
): Promise<Change[]> {
  const sides = edited.flatMap((row) => {
    const before = shown.get(keyOf(row)) as Transaction | undefined;
    return row.kind === 'transaction' && before?.otherLedgerId
      ? { before, after: asEdited(before, row) }
      : [];
  });
  if (sides.length === 0) return [];
  const editsOf = new Map(edited.map((row) => [row.id, row]));
  const ledgerOf = (id: string | null): Ledger | undefined => replica.cache.one('ledger', id ?? '');
  const addressOf = ({ otherSideId, otherLedgerId }: Transaction) =>
    ({ kind: 'transaction', id: otherSideId ?? '', ledgerId: otherLedgerId ?? '' }) as const;
  const others = await replica.shown(sides.map(({ before }) => addressOf(before)));

  const changes: Change[] = [];
  const set = ({ id, ledgerId }: Transaction, fields: object): void => {
    if (Object.keys(fields).length > 0) changes.push(change('transaction', ledgerId, { id, ...fields }));
  };
  for (const { before, after } of sides) {
    if (endsTransfer(before, after)) set(Object.assign(after, UNLINKED), UNLINKED);
    const otherLedger = ledgerOf(before.otherLedgerId);
    const other = others.get(keyOf(addressOf(before))) as Transaction | undefined;
    if (!mayChangeSideIn(otherLedger)) {
      const isInStep = after.otherSideId !== null && after.otherSideId === before.otherSideId;
      if (isInStep && changesFigures(sharedChanges(before, after, true))) set(after, STANDING_ALONE);
    } else if (other) {
      const sameCurrency = otherLedger?.currency === ledgerOf(before.ledgerId)?.currency;
      set(other, followingFields({ before, after }, asEdited(other, editsOf.get(other.id)), sameCurrency));
    }
  }
  return byLedger(changes);
}
