import {
  arrivalStates,
  linkChanges,
  newSideId,
  type SideDraft,
} from '@cashflow/core/ledgers/ledgerTransfers';
import { UNLINKED } from '@cashflow/core/ledgers/transferSides';
import type { Direction, Transaction } from '@cashflow/core/model/rows';
import { typedAmountField } from '@cashflow/core/model/typedAmount';
import { change, type Change } from '@cashflow/core/sync/operations';
import { TRANSFER_STATES } from '@cashflow/core/transactions/status';
import * as z from 'zod';

/** What the form holds of a transfer with another ledger. A part that is null stays as it is stored. */
export interface LinkDraft {
  ledgerId: string | null;
  /** The other side's amount, where its currency is another. */
  other: { amount: string; currency: string } | null;
  /** How the receiving side counts. */
  income: { counts: boolean; categoryId: string | null } | null;
  /** A new row is wanted in the other ledger, although one there matches. */
  addsRow: boolean;
}

export type LinkValues = Omit<LinkDraft, 'other'> & { otherAmountMinor: number | null };

export const NO_LINK: LinkDraft = { ledgerId: null, other: null, income: null, addsRow: false };

export const oppositeOf = (type: Direction): Direction => (type === 'income' ? 'expense' : 'income');

export function linkValuesOf({ otherLedgerId }: Transaction): LinkValues {
  return { ledgerId: otherLedgerId, otherAmountMinor: null, income: null, addsRow: false };
}

export function readLink(
  { other, ...link }: LinkDraft,
  locale: string,
  context: z.RefinementCtx,
): LinkValues {
  const amount = other && typedAmountField(other.currency, locale).safeParse(other.amount);
  if (amount?.error)
    context.addIssue({ code: 'custom', message: amount.error.issues[0]?.message, path: ['link'] });
  return { ...link, otherAmountMinor: amount?.data ?? null };
}

/** Whether the form still describes the transfer that the row is a side of. */
export function keepsLink(
  stored: Transaction | undefined,
  type: Direction,
  ledgerId: string | null,
): boolean {
  return ledgerId !== null && stored?.otherLedgerId === ledgerId && stored.type === type;
}

export interface LinkEdit {
  /** The row that the form saves. */
  own: Pick<Transaction, 'id' | 'ledgerId' | 'type' | 'amountMinor' | 'date' | 'note'>;
  isTransfer: boolean;
  link: LinkValues;
  stored: Transaction | undefined;
  /** The row in the other ledger: the other side if the link is kept, and else one that matches. */
  other: Transaction | undefined;
}

/** What the form changes about the link. The device itself carries the amount, date and note to the other side. */
export function linkEditChanges({ own, isTransfer, link, stored, other }: LinkEdit): Change[] {
  const { ledgerId, otherAmountMinor, income } = link;
  const set = (row: SideDraft | undefined, fields: object): Change[] =>
    row ? [change('transaction', row.ledgerId, { id: row.id, ...fields })] : [];
  const filing = income?.counts ? { categoryId: income.categoryId } : {};

  if (ledgerId === null)
    return stored?.otherLedgerId ? set(own, { ...UNLINKED, ...(isTransfer && TRANSFER_STATES) }) : [];
  if (keepsLink(stored, own.type, ledgerId)) {
    return [
      ...(otherAmountMinor ? set(other, { amountMinor: otherAmountMinor }) : []),
      ...(income
        ? set(own.type === 'income' ? own : other, { ...arrivalStates(income.counts), ...filing })
        : []),
    ];
  }
  const there: SideDraft = other ?? {
    id: newSideId({ ...own, stamps: stored?.stamps }, ledgerId),
    ledgerId,
    fields: { amountMinor: otherAmountMinor ?? own.amountMinor, date: own.date, note: own.note },
  };
  const [from, to]: [SideDraft, SideDraft] = own.type === 'expense' ? [own, there] : [there, own];
  return linkChanges(from, { ...to, fields: { ...to.fields, ...filing } }, income?.counts ?? false);
}
