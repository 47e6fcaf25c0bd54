import { describe, expect, it } from 'vitest';
import { EMPTY_BOOK } from '@/lib/db/book';
import {
  blankDraft,
  transactionChanges,
  transactionSchema,
  type TransactionValues,
} from './transactionDraft';

const before: TransactionValues = {
  amount: 1250,
  nature: 'expense',
  type: 'expense',
  parts: [],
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

  it('marks a transfer and unmarks it, and writes nothing for the name of a refund', () => {
    expect(rowsWritten({ nature: 'transfer' })).toStrictEqual([
      [{ id: 'transaction', isTransfer: true, reviewState: 'dismissed' }],
    ]);
    expect(
      transactionChanges(before, { ...target, before: { ...before, nature: 'transfer' } }),
    ).toMatchObject([{ rows: [{ isTransfer: false, reviewState: 'accepted' }] }]);
    expect(rowsWritten({ nature: 'refund', type: 'income' })).toStrictEqual([
      [{ id: 'transaction', type: 'income' }],
    ]);
  });

  it('creates a new tag before the transaction names it', () => {
    expect(rowsWritten({ tags: ['trip'] })).toStrictEqual([
      [{ id: 'tag', name: 'trip' }],
      [{ id: 'transaction', tagIds: ['tag'], seen: { tagIds: [] } }],
    ]);
  });
});

describe('the form refuses', () => {
  const problems = (fields: object) =>
    transactionSchema({ currency: 'EUR', locale: 'en' })
      .safeParse({ ...blankDraft('2025-04-30'), amount: '120', ...fields })
      .error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  const parts = (...amounts: string[]) => amounts.map((amount) => ({ categoryId: 'gifts', amount }));

  it('a part of 0, and parts past the amount', () => {
    expect(problems({ parts: parts('0') })).toEqual(['parts.0.amount: Enter an amount greater than 0']);
    expect(problems({ parts: parts('50', '70.01') })).toEqual([
      'parts.1.amount: The parts add up to more than the amount.',
    ]);
    expect(problems({ parts: parts('50', '70') })).toBeUndefined();
  });

  it('a refund without a category, which would be income', () => {
    expect(problems({ nature: 'refund', type: 'income' })).toEqual([
      'categoryId: Choose the category that the money comes back to',
    ]);
  });
});
