import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { firstVersion, mergeFields, missingFields } from './merge';

const transaction = firstVersion(
  'transaction',
  { id: 'a', amountMinor: 100, type: 'expense', date: '2025-01-01' },
  1000,
);

test('edits give the same row in any order, and when repeated', () => {
  const fields = fc.record(
    { note: fc.string(), amountMinor: fc.nat(), date: fc.constantFrom('2025-02-01', '2025-03-01') },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(fc.array(fc.tuple(fields, fc.nat())), (drawn) => {
      const edits = drawn.map(([patch, arrival], place) => ({ patch, arrival, at: 2000 + place }));
      const apply = (list) => list.reduce((row, { patch, at }) => mergeFields(row, patch, at), transaction);
      const shuffled = [...edits].sort((a, b) => a.arrival - b.arrival);
      expect(apply([...shuffled, ...shuffled.slice(0, 2)])).toEqual(apply(edits));
    }),
  );
});

test('a stamp from the future is capped, so a later edit still wins', () => {
  const fromFastClock = mergeFields(transaction, { note: 'A' }, 3_600_000, 5000);
  expect(fromFastClock.stamps.note).toBe(5000);
  expect(mergeFields(fromFastClock, { note: 'B' }, 5001, 5000).note).toBe('B');
});

test('a first write must name the fields that have no default', () => {
  expect(missingFields('transaction', { note: 'x', type: 'expense' })).toEqual(['amountMinor', 'date']);
});
