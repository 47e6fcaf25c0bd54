import { expect, test } from 'vitest';
import { searchTerms } from './searchTerms';

test.each([
  ['15.75', 'EUR', [[1575, 1575]]],
  ['15,75', 'EUR', [[1575, 1575]]],
  ['−€15.75', 'EUR', [[1575, 1575]]],
  ['15,75 €', 'EUR', [[1575, 1575]]],
  ['EUR 15.75', 'EUR', [[1575, 1575]]],
  ['1 234,56', 'EUR', [[123456, 123456]]],
  ['1,234.56', 'EUR', [[123456, 123456]]],
  ['15', 'EUR', [[1500, 1599]]],
  ['15.00', 'EUR', [[1500, 1500]]],
  ['1,500', 'JPY', [[1500, 1500]]],
  ['2025-03', 'EUR', []],
  ['b12', 'EUR', []],
])('"%s" in %s is one term', (search, currency, amounts) => {
  expect(searchTerms(search, currency).map((term) => term.amounts)).toEqual([amounts]);
});

test('other words stay apart', () => {
  expect(searchTerms(' Café  12.50 #Trip', 'EUR').map(({ text }) => text)).toEqual([
    'cafe',
    '12.50',
    '#trip',
  ]);
});
