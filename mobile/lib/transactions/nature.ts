import type { Direction, Transaction } from '@cashflow/core/model/rows';
import { isRefund } from '@cashflow/core/transactions/counting';
import type { LedgerBook } from '@/lib/db/book';

/** What a transaction is to its user. It is stored as a direction, a category and `isTransfer`. */
export type Nature = 'expense' | 'income' | 'refund' | 'transfer';

export const NATURE_LABELS: Record<Nature, string> = {
  expense: 'Expense',
  income: 'Income',
  refund: 'Refund',
  transfer: 'Transfer',
};

export function natureOf(
  { type, categoryId, isTransfer }: Pick<Transaction, 'type' | 'categoryId' | 'isTransfer'>,
  book: LedgerBook,
): Nature {
  if (isTransfer) return 'transfer';
  return type === 'income' && isRefund(type, book.categoriesById.get(categoryId ?? '')?.kind)
    ? 'refund'
    : type;
}

/** The way the money goes. A transfer can go either way. */
export const DIRECTIONS: Partial<Record<Nature, Direction>> = {
  expense: 'expense',
  income: 'income',
  refund: 'income',
};

/** The kind of category that it is filed under. A transfer needs none. */
export const CATEGORY_KINDS: Partial<Record<Nature, Direction>> = {
  expense: 'expense',
  income: 'income',
  refund: 'expense',
};
