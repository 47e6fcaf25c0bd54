import { describe, expect, it } from 'vitest';
import { EMPTY_BOOK } from '@/lib/db/book';
import { transactionChanges, type TransactionValues } from './transactionDraft';

const before: TransactionValues = {
  amount: 1250,
  type: 'expense',
  categoryId: 'food',
  date: '2025-04-30',
  note: 'Lunch',
  accountId: null,
  tags: [],
};
const target = { id: 'transaction', ledgerId: 'ledger', book: EMPTY_BOOK, newId: () => 'tag', before };
const rowsWritten = (edit: Partial<TransactionValues>) =>
  transactionChanges({ ...before, ...edit }, target).map(({ rows }) => rows);

describe('editing a transaction', () => {
  it('writes nothing when nothing changed', () => {
    expect(rowsWritten({})).toEqual([]);
  });

  it('writes only the fields that changed, emptied ones too', () => {
    expect(rowsWritten({ amount: 900 })).toStrictEqual([[{ id: 'transaction', amountMinor: 900 }]]);
    expect(rowsWritten({ note: '', categoryId: null })).toStrictEqual([
      [{ id: 'transaction', note: '', categoryId: null }],
    ]);
  });

  it('creates a new tag before the transaction names it', () => {
    expect(rowsWritten({ tags: ['trip'] })).toStrictEqual([
      [{ id: 'tag', name: 'trip' }],
      [{ id: 'transaction', tagIds: ['tag'] }],
    ]);
  });
});
