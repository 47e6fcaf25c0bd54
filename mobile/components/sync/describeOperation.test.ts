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

const about = {
  names: { gone: 'Trip', food: 'Food' },
  transactions: { a: { note: 'Lunch', amountMinor: 900, categoryId: 'food' } },
};
const edit = (ledgerId, fields) => ({
  ...change('transaction', ledgerId, { id: 'a', ...fields }),
  currency: 'EUR',
});
const many = { ...arrival, rows: Array(12).fill(arrival.rows[0]) } as Change;

test.each<[Change[], string, string[], string]>([
  [[arrival], 'Save transaction', ['€12.50'], 'in Work'],
  [[edit('home', { tagIds: [] })], 'Save transaction', ['Lunch · €9.00 · Food'], 'in Home'],
  [[edit('gone', { amountMinor: 950 })], 'Save transaction', ['Lunch · €9.50 · Food'], 'in Trip'],
  [[edit('home', { deletedAt: then })], 'Delete transaction', ['Lunch · €9.00 · Food'], 'in Home'],
  [[edit('home', { deletedAt: null })], 'Restore transaction', ['Lunch · €9.00 · Food'], 'in Home'],
  [[arrival, removal], 'Move transaction', ['€12.50'], 'from Home to Work'],
  [[many], 'Save 12 transactions', [...Array(10).fill('€12.50'), 'and 2 more'], 'in Work'],
  [[change('ledger', 'home', { id: 'home', archivedAt: then })], 'Archive ledger', ['Home'], ''],
  [[change('ledger', 'home', { id: 'home', archivedAt: null })], 'Bring back ledger', ['Home'], ''],
])('a queued action is named for what it does (%#)', (changes, title, lines, place) => {
  const queued = { operation: { id: '', at: 0, changes }, about };
  expect(describeOperation(queued, { ledgers, books: {} })).toEqual({ title, lines, place });
});
