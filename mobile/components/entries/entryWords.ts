import { statusOf } from '@cashflow/core/entries/status';
import type { Category, Transaction } from '@cashflow/core/model/rows';
import { tagNamesOf } from '@/lib/entries/entryDraft';
import type { LedgerBook } from '@/lib/sync/book';

export const UNCATEGORISED = 'Uncategorised';
const STATE_LABELS = { posted: null, pending: 'Pending', needs_review: 'To review', dismissed: 'Dismissed' };

export function categoryOf(
  { categoryId }: Pick<Transaction, 'categoryId'>,
  book: LedgerBook,
): Category | undefined {
  return book.categoriesById.get(categoryId ?? '');
}

/** A row's two lines: the most telling name first, then what is left to say. */
export function entryWords(entry: Transaction, book: LedgerBook): { title: string; detail: string } {
  const category = categoryOf(entry, book)?.name ?? UNCATEGORISED;
  const title = entry.merchantName || entry.note || category;
  const tags = tagNamesOf(entry, book).map((name) => `#${name}`);
  return {
    title,
    detail: [category, entry.note, tags.join(' ')].filter((part) => part && part !== title).join(' · '),
  };
}

/** Why an entry is left out of totals; null when it counts. */
export function stateLabel(entry: Transaction): string | null {
  const status = statusOf(entry);
  return status === 'dismissed' && entry.isTransfer ? 'Transfer' : STATE_LABELS[status];
}
