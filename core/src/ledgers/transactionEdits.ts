import { MAX_TAGS_PER_TRANSACTION } from '../model/fields';
import type { Category, Transaction } from '../model/rows';
import { changeAll, type Change, type RowPatch } from '../sync/operations';

/** One action on several transactions, with the action that takes it back. */
export interface UndoableEdit {
  changes: Change[];
  undo: Change[];
  /** How many transactions it changes. */
  count: number;
}

type Editable = 'categoryId' | 'tagIds' | 'deletedAt';

/** Writes one field of the transactions where it differs, so that other edits to them still merge. */
function setField<F extends Editable>(
  ledgerId: string,
  transactions: readonly Transaction[],
  field: F,
  valueFor: (transaction: Transaction) => Transaction[F],
): UndoableEdit {
  const rows: RowPatch<'transaction'>[] = [];
  const before: RowPatch<'transaction'>[] = [];
  for (const transaction of transactions) {
    const value = valueFor(transaction);
    if (String(value) === String(transaction[field])) continue;
    rows.push({ id: transaction.id, [field]: value });
    before.push({ id: transaction.id, [field]: transaction[field] });
  }
  return {
    changes: [changeAll('transaction', ledgerId, rows)],
    undo: [changeAll('transaction', ledgerId, before)],
    count: rows.length,
  };
}

/** Income never takes an expense category, nor the reverse: those transactions are left as they are. */
export function recategoriseTransactions(
  transactions: readonly Transaction[],
  { id, ledgerId, kind }: Pick<Category, 'id' | 'ledgerId' | 'kind'>,
): UndoableEdit {
  return setField(ledgerId, transactions, 'categoryId', (transaction) =>
    transaction.type === kind ? id : transaction.categoryId,
  );
}

export function retagTransactions(
  ledgerId: string,
  transactions: readonly Transaction[],
  { add, remove }: { add: readonly string[]; remove: readonly string[] },
): UndoableEdit {
  return setField(ledgerId, transactions, 'tagIds', (transaction) => {
    const tagIds = [...new Set([...transaction.tagIds.filter((id) => !remove.includes(id)), ...add])];
    if (tagIds.length > MAX_TAGS_PER_TRANSACTION) {
      throw new Error(
        `The transaction of ${transaction.date} would have more than ${MAX_TAGS_PER_TRANSACTION} tags.`,
      );
    }
    return tagIds;
  });
}

export function deleteTransactions(
  ledgerId: string,
  transactions: readonly Transaction[],
  now: string,
): UndoableEdit {
  return setField(ledgerId, transactions, 'deletedAt', () => now);
}
