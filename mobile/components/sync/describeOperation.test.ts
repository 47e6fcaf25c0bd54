import type { Ledger } from '@cashflow/core/model/rows';
import { change, type Change } from '@cashflow/core/sync/operations';
import { expect, test, vi } from 'vitest';
import { describeOperation } from './describeOperation';

vi.mock('@/lib/locale/device', () => ({ DEVICE_LOCALE: 'en-GB' }));

const ledgers = [
  { id: 'home', name: 'Home' },
  { id: 'work', name: 'Work' },
] as Ledger[];
const then = '2025-03-01T00:00:00.000Z';
const arrival = { ...change('transaction', 'work', { id: 'b', amountMinor: 1250 }), currency: 'EUR' };
const removal = change('transaction', 'home', { id: 'a', deletedAt: then });

test.each<[Change[], string, string]>([
  [[arrival], 'Save transaction', '€12.50 · in Work'],
  [[removal], 'Delete transaction', 'in Home'],
  [[arrival, removal], 'Move transaction', '€12.50 · from Home · to Work'],
  [[change('ledger', 'home', { id: 'home', archivedAt: then })], 'Archive ledger', 'Home'],
  [[change('ledger', 'home', { id: 'home', archivedAt: null })], 'Bring back ledger', 'Home'],
])('a queued action is named for what it does (%#)', (changes, title, detail) => {
  expect(describeOperation({ id: '', at: 0, changes }, { ledgers, books: {} })).toEqual({ title, detail });
});
