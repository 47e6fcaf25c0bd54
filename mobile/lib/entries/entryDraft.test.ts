import { describe, expect, it } from 'vitest';
import { EMPTY_BOOK } from '@/lib/sync/book';
import { entryChanges, type EntryValues } from './entryDraft';

const before: EntryValues = {
  amount: 1250,
  type: 'expense',
  categoryId: 'food',
  date: '2025-04-30',
  note: 'Lunch',
  accountId: null,
  tags: [],
};
const target = { id: 'entry', ledgerId: 'ledger', book: EMPTY_BOOK, newId: () => 'tag', before };
const rowsWritten = (edit: Partial<EntryValues>) =>
  entryChanges({ ...before, ...edit }, target).map(({ rows }) => rows);

describe('editing an entry', () => {
  it('writes nothing when nothing changed', () => {
    expect(rowsWritten({})).toEqual([]);
  });

  it('writes only the fields that changed, emptied ones too', () => {
    expect(rowsWritten({ amount: 900 })).toStrictEqual([[{ id: 'entry', amountMinor: 900 }]]);
    expect(rowsWritten({ note: '', categoryId: null })).toStrictEqual([
      [{ id: 'entry', note: '', categoryId: null }],
    ]);
  });

  it('creates a new tag before the entry names it', () => {
    expect(rowsWritten({ tags: ['trip'] })).toStrictEqual([
      [{ id: 'tag', name: 'trip' }],
      [{ id: 'entry', tagIds: ['tag'] }],
    ]);
  });
});
