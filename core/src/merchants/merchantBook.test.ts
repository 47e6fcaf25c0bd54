import { expect, test } from 'vitest';
import { NO_CORRECTION } from './choices';
import { merchantBook } from './merchantBook';

const choice = (merchantKey: string, fields: object) => ({ ...NO_CORRECTION, merchantKey, ...fields });

test('a chain of merges ends at one merchant, whose name and settings apply to all', () => {
  const book = merchantBook([
    choice('~a', { mergedInto: '~b', name: 'B', categoryId: 'old' }),
    choice('~b', { mergedInto: 'tesco', name: 'Tesco', catalogueId: 'tesco' }),
    choice('tesco', { categoryId: 'food' }),
  ]);
  expect(book.keysOf('~a')).toEqual(['tesco', '~a', '~b']);
  expect(book.correctionOf('~a')).toMatchObject({ name: 'Tesco', catalogueId: 'tesco', categoryId: 'food' });
  expect(book.keysOf('~other')).toEqual(['~other']);
});

test('two merchants merged into each other are one, from whichever side it is read', () => {
  const book = merchantBook([choice('~b', { mergedInto: '~a' }), choice('~a', { mergedInto: '~b' })]);
  expect([book.keysOf('~a'), book.keysOf('~b')]).toEqual([
    ['~a', '~b'],
    ['~a', '~b'],
  ]);
});
