import type { Transaction } from '@cashflow/core/model/rows';
import { mayChangeSideIn } from '@cashflow/core/ledgers/transferSides';
import { change, type Change } from '@cashflow/core/sync/operations';
import { otherSideOf, rowForSide } from '@/lib/db/ledgerTransferQueries';
import { askToConfirm } from '@/lib/feedback/confirm';
import type { Device } from '@/lib/sync/device';
import { keepsLink, linkEditChanges, oppositeOf } from '@/lib/transactions/linkDraft';
import type { TransactionValues } from '@/lib/transactions/transactionDraft';

/** A side that was only typed is of no use once its transfer is taken apart. A bank's row really happened. */
async function leftBehind(device: Device, side: Transaction): Promise<Change[]> {
  const ledger = device.store.getState().ledgers.find(({ id }) => id === side.ledgerId);
  if (!mayChangeSideIn(ledger) || side.source === 'import' || side.bankText || side.deletedAt) return [];
  const removes = await askToConfirm({
    title: `Remove its side in ${ledger?.name}?`,
    message: 'Otherwise that stays there as a transaction of its own.',
    confirmLabel: 'Remove',
    cancelLabel: 'Keep',
  });
  return removes
    ? [change('transaction', side.ledgerId, { id: side.id, deletedAt: new Date().toISOString() })]
    : [];
}

/** What saving the form does to a transfer between ledgers. It goes after the row's own changes. */
export async function linkedChanges(
  device: Device,
  { id, ledgerId }: Pick<Transaction, 'id' | 'ledgerId'>,
  { nature, link, type, amount: amountMinor, date, note }: TransactionValues,
  stored: Transaction | undefined,
): Promise<Change[]> {
  const edit = {
    own: { id, ledgerId, type, amountMinor, date, note },
    isTransfer: nature === 'transfer',
    link,
    stored,
  };
  const side = stored?.otherLedgerId
    ? await otherSideOf(device.scope(stored.otherLedgerId), stored)
    : undefined;
  if (keepsLink(stored, type, link.ledgerId)) return linkEditChanges({ ...edit, other: side });
  const wanted = { type: oppositeOf(type), amountMinor: link.otherAmountMinor ?? amountMinor, date };
  const other =
    link.ledgerId && !link.addsRow ? await rowForSide(device.scope(link.ledgerId), wanted) : undefined;
  return [...linkEditChanges({ ...edit, other }), ...(side ? await leftBehind(device, side) : [])];
}
