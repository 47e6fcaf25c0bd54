import { markTransfers, type UndoableEdit } from '../ledgers/transactionEdits';
import { correctionChange, isChosenCategory, isException, type Correction } from '../merchants/choices';
import type { Placer } from '../merchants/placing';
import type { Category, Direction, Transaction } from '../model/rows';
import { change, changeAll, type RowPatch } from '../sync/operations';
import type { CategorySeed } from '../ledgers/categorySets';

/** One merchant of a ledger, with its stored transactions. */
export interface MerchantRows {
  ledgerId: string;
  /** Its main key. */
  key: string;
  correction: Correction;
  transactions: readonly Transaction[];
  place: Placer;
}

type Target = Pick<Category, 'id' | 'kind'>;

/** Several edits as one action. They are taken back in the opposite order. */
export function joinEdits(...edits: (UndoableEdit | false)[]): UndoableEdit {
  const given = edits.filter((edit) => edit !== false);
  return {
    changes: given.flatMap(({ changes }) => changes),
    undo: [...given].reverse().flatMap(({ undo }) => undo),
    count: given.reduce((sum, { count }) => sum + count, 0),
  };
}

export function correctionEdit(
  { ledgerId, key, correction }: Pick<MerchantRows, 'ledgerId' | 'key' | 'correction'>,
  fields: Partial<Correction>,
): UndoableEdit {
  const before = Object.fromEntries(
    Object.keys(fields).map((field) => [field, correction[field as keyof Correction]]),
  );
  return {
    changes: [correctionChange(ledgerId, key, fields)],
    undo: [correctionChange(ledgerId, key, before)],
    count: 0,
  };
}

export function newCategoryEdit(
  ledgerId: string,
  category: CategorySeed & Pick<Category, 'id' | 'position'>,
  now: string,
): UndoableEdit {
  return {
    changes: [change('category', ledgerId, category)],
    undo: [change('category', ledgerId, { id: category.id, deletedAt: now })],
    count: 0,
  };
}

export function fileUnder(
  ledgerId: string,
  transactions: readonly Transaction[],
  categoryId: string,
): UndoableEdit {
  const moving = transactions.filter((transaction) => transaction.categoryId !== categoryId);
  const rows = (idOf: (transaction: Transaction) => string | null): RowPatch<'transaction'>[] =>
    moving.map((transaction) => ({ id: transaction.id, categoryId: idOf(transaction) }));
  return {
    changes: [
      changeAll(
        'transaction',
        ledgerId,
        rows(() => categoryId),
      ),
    ],
    undo: [
      changeAll(
        'transaction',
        ledgerId,
        rows((transaction) => transaction.categoryId),
      ),
    ],
    count: moving.length,
  };
}

/** The parts of splits that have no category. */
function fileLooseParts(ledgerId: string, transactions: readonly Transaction[], id: string): UndoableEdit {
  const splits = transactions.filter(({ parts }) => parts.some((part) => part.categoryId === null));
  const filled = splits.map((split) => ({
    id: split.id,
    parts: split.parts.map((part) => ({ ...part, categoryId: part.categoryId ?? id })),
  }));
  return {
    changes: [changeAll('transaction', ledgerId, filled)],
    undo: [
      changeAll(
        'transaction',
        ledgerId,
        splits.map((split) => ({ id: split.id, parts: split.parts })),
      ),
    ],
    count: splits.filter(({ categoryId }) => categoryId !== null).length,
  };
}

const going = ({ transactions }: MerchantRows, type: Direction): Transaction[] =>
  transactions.filter((transaction) => transaction.type === type && !transaction.isTransfer);

/**
 * Files a merchant's uncategorised transactions of one type, and moves no others. The category becomes its usual
 * one, unless some are filed elsewhere: its later imports then follow the user's habit.
 */
export function sortMerchant(merchant: MerchantRows, type: Direction, category: Target): UndoableEdit {
  const rows = going(merchant, type);
  const loose = rows.filter(({ categoryId }) => categoryId === null);
  const isUsual =
    category.kind === type &&
    merchant.correction.categoryId === null &&
    rows.every(({ categoryId }) => categoryId === null || categoryId === category.id);
  return joinEdits(
    fileUnder(merchant.ledgerId, loose, category.id),
    fileLooseParts(merchant.ledgerId, rows, category.id),
    isUsual && correctionEdit(merchant, { categoryId: category.id }),
  );
}

/** The same for transfers, which go both ways. */
export function sortMerchantAsTransfer(merchant: MerchantRows): UndoableEdit {
  const counting = merchant.transactions.filter(({ isTransfer }) => !isTransfer);
  // An import guesses that money from a person or a till is income, and the user now says otherwise.
  const loose = counting.filter((row) =>
    row.type === 'income' ? !isException(row, merchant.place) : row.categoryId === null,
  );
  return joinEdits(
    markTransfers(merchant.ledgerId, loose, true),
    loose.length === counting.length && correctionEdit(merchant, { isTransfer: true }),
  );
}

/**
 * Gives a merchant a usual category, for past and future transactions. One that the user filed elsewhere stays,
 * unless it is under the old usual category or under `replacing`.
 */
export function setUsualCategory(
  merchant: MerchantRows,
  category: Target,
  replacing: string | null = null,
): UndoableEdit {
  const left = [null, merchant.correction.categoryId, replacing];
  const isUsersOwn = (transaction: Transaction): boolean =>
    merchant.correction.categoryId === null
      ? isException(transaction, merchant.place)
      : isChosenCategory(transaction);
  const all = going(merchant, category.kind);
  // Cash from a shop's machine is not spent at the shop.
  const bought = all.filter(({ purpose }) => purpose !== 'cash');
  const rows = (bought.length > 0 ? bought : all).filter(
    (transaction) => left.includes(transaction.categoryId) || !isUsersOwn(transaction),
  );
  return joinEdits(
    fileUnder(merchant.ledgerId, rows, category.id),
    correctionEdit(merchant, { categoryId: category.id }),
  );
}
