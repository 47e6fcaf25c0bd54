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

/** A row's two lines: the most telling name first, then what is left to say. */
export function transactionWords(
  transaction: Transaction,
  book: LedgerBook,
): { title: string; detail: string } {
  const category = categoryOf(transaction, book)?.name ?? UNCATEGORISED;
  const title = transaction.merchantName || transaction.note || category;
  const tags = tagNamesOf(transaction, book).map((name) => `#${name}`);
  return {
    title,
    detail: [category, transaction.note, tags.join(' ')].filter((part) => part && part !== title).join(' · '),
  };
}

/** Why a transaction is left out of totals; null when it counts. */
export function stateLabel(transaction: Transaction): string | null {
  const status = statusOf(transaction);
  return status === 'dismissed' && transaction.isTransfer ? 'Transfer' : STATE_LABELS[status];
}
