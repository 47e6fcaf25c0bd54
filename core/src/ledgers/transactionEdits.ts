import { correctionChange } from '../merchants/choices';
import { MAX_TAGS_PER_TRANSACTION } from '../model/fields';
import type { Category, MerchantChoice, Transaction } from '../model/rows';
import { changeAll, type Change, type RowPatch } from '../sync/operations';
import { NOT_TRANSFER_STATES, TRANSFER_STATES } from '../transactions/status';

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

/**
 * Money that runs against the category's kind would become a refund. That is meant when all of it does, or
 * for a refund that only changes category. Otherwise it is left alone, like a salary among selected expenses.
 */
export function recategoriseTransactions(
  transactions: readonly Transaction[],
  { id, ledgerId, kind }: Pick<Category, 'id' | 'ledgerId' | 'kind'>,
  categories: readonly Pick<Category, 'id' | 'kind'>[] = [],
): UndoableEdit {
  const ofSameKind = new Set(categories.flatMap((other) => (other.kind === kind ? other.id : [])));
  const areAllRefunds = transactions.every(({ type }) => type !== kind);
  return setField(ledgerId, transactions, 'categoryId', ({ type, categoryId }) =>
    type === kind || areAllRefunds || ofSameKind.has(categoryId ?? '') ? id : categoryId,
  );
}

/** Marks the transactions as transfers, or makes them count again. They keep their categories either way. */
export function markTransfers(
  ledgerId: string,
  transactions: readonly Pick<Transaction, 'id' | 'isTransfer' | 'reviewState'>[],
  isTransfer: boolean,
): UndoableEdit {
  const changing = transactions.filter((transaction) => transaction.isTransfer !== isTransfer);
  const states = isTransfer ? TRANSFER_STATES : NOT_TRANSFER_STATES;
  const rows = changing.map(({ id }) => ({ id, ...states }));
  const before = changing.map(({ id, reviewState }) => ({ id, reviewState, isTransfer: !isTransfer }));
  return {
    changes: [changeAll('transaction', ledgerId, rows)],
    undo: [changeAll('transaction', ledgerId, before)],
    count: rows.length,
  };
}

/** The same for a merchant: its stored transactions, and the choice that its future imports follow. */
export function markMerchantTransfers(
  ledgerId: string,
  { merchantKey, isTransfer: before }: Pick<MerchantChoice, 'merchantKey' | 'isTransfer'>,
  transactions: readonly Transaction[],
  isTransfer: boolean,
): UndoableEdit {
  const past = markTransfers(ledgerId, transactions, isTransfer);
  return {
    changes: [...past.changes, correctionChange(ledgerId, merchantKey, { isTransfer })],
    undo: [...past.undo, correctionChange(ledgerId, merchantKey, { isTransfer: before })],
    count: past.count,
  };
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
