import { convertAmount, impliedRate } from '@cashflow/core/money/exchange';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertedText, foreignField, rateTextFor } from './foreignDraft';

const EUROS = { currency: 'EUR', locale: 'de' };

test('either the rate or the amount that it comes to gives the other', () => {
  const flight = { currency: 'GBP', amount: '184', rate: '1,17' };
  expect(convertedText(flight, EUROS)).toBe('215,28');
  expect(rateTextFor({ ...flight, rate: '' }, '215,28', EUROS)).toBe('1,17');
  expect(convertedText({ currency: 'JPY', amount: '1500', rate: ',0062' }, EUROS)).toBe('9,30');
});

test('a payment in another currency cannot be saved without a rate', () => {
  const { error } = foreignField('en').safeParse({ currency: 'GBP', amount: '184', rate: '' });
  expect(error?.issues).toMatchObject([{ path: ['rate'] }]);
});

test('the rate that two amounts imply gives back the very same amount', () => {
  const [amount, currency] = [fc.integer({ min: 1, max: 999_999_999 }), fc.constantFrom('EUR', 'JPY', 'JOD')];
  fc.assert(
    fc.property(amount, currency, amount, currency, (fromMinor, from, toMinor, to) => {
      expect(convertAmount(fromMinor, from, to, impliedRate(fromMinor, from, toMinor, to))).toBe(toMinor);
    }),
  );
});
