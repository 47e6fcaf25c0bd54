import { isRefund } from '@cashflow/core/transactions/counting';
import { sharesOf } from '@cashflow/core/transactions/parts';
import { statusOf } from '@cashflow/core/transactions/status';
import type { Category, Transaction } from '@cashflow/core/model/rows';
import type { LedgerBook } from '@/lib/db/book';
import { tagNamesOf } from './transactionDraft';

export const UNCATEGORISED = 'Uncategorised';
const STATE_LABELS = { posted: null, pending: 'Pending', needs_review: 'To review', dismissed: 'Dismissed' };

export function categoryOf(
  { categoryId }: Pick<Transaction, 'categoryId'>,
  book: LedgerBook,
): Category | undefined {
  return book.categoriesById.get(categoryId ?? '');
}

/** For one side of a transfer between ledgers. Only the other ledger's members know its name. */
export function routeLabel({ type }: Pick<Transaction, 'type'>, otherLedgerName = 'another ledger'): string {
  return `${type === 'income' ? 'From' : 'To'} ${otherLedgerName}`;
}

/** Where a transaction is filed: its categories, or for a transfer the way that the money went. */
function filingOf(transaction: Transaction, book: LedgerBook): string {
  if (transaction.isTransfer) return transaction.type === 'income' ? 'Moved in' : 'Moved out';
  return sharesOf(transaction)
    .map((share) => categoryOf(share, book)?.name ?? UNCATEGORISED)
    .join(' + ');
}

/** A row's two lines: the most telling name first, then what is left to say. */
export function transactionWords(
  transaction: Transaction,
  book: LedgerBook,
  otherLedgerName?: string,
): { title: string; detail: string } {
  const filing = filingOf(transaction, book);
  const route = transaction.otherLedgerId && routeLabel(transaction, otherLedgerName);
  const title = transaction.merchantName || transaction.note || route || filing;
  const details = [
    route,
    isRefund(transaction.type, categoryOf(transaction, book)?.kind) && !transaction.isTransfer && 'Refund',
    !transaction.isTransfer && filing,
    transaction.note,
    tagNamesOf(transaction, book)
      .map((name) => `#${name}`)
      .join(' '),
  ];
  return { title, detail: details.filter((part) => part && part !== title).join(' · ') };
}

/** Why a transaction is left out of totals; null when it counts. */
export function stateLabel(transaction: Transaction): string | null {
  const status = statusOf(transaction);
  return status === 'dismissed' && transaction.isTransfer ? 'Transfer' : STATE_LABELS[status];
}
