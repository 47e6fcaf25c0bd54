import fc from 'fast-check';
import { expect, test } from 'vitest';
import { typedRateField } from '../model/typedAmount';
import { MAX_AMOUNT_MINOR } from './amounts';
import { convertAmount } from './exchange';

test.each([
  [100, 'EUR', 'USD', '1.005', 101],
  [1250, 'EUR', 'USD', '1.0849', 1356],
  [1250, 'EUR', 'JPY', '162.35', 2029],
  [1500, 'JPY', 'EUR', '.00616', 924],
  [1234, 'JOD', 'EUR', '1.3', 160],
  [1, 'EUR', 'USD', '0.49', 0],
  [MAX_AMOUNT_MINOR, 'EUR', 'USD', '0.999999999999', MAX_AMOUNT_MINOR - 1],
])('%i %s in %s at %s is %i', (amountMinor, from, to, rate, expected) => {
  expect(convertAmount(amountMinor, from, to, rate)).toBe(expected);
});

test('a conversion is never more than half a minor unit off', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1e8 }),
      fc.integer({ min: 1, max: 1e7 }),
      (amount, tenThousandths) => {
        const converted = convertAmount(amount, 'EUR', 'USD', (tenThousandths / 1e4).toFixed(4));
        expect(Math.abs(converted * 1e4 - amount * tenThousandths)).toBeLessThanOrEqual(5000);
      },
    ),
  );
});

test.each([
  ['en-US', '1.085', '1.085'],
  ['de-DE', '1,085', '1.085'],
  ['de-DE', '1.0850', '1.0850'],
  ['en-US', '0,925', '0.925'],
  ['en-US', ' 17,250.5 ', '17250.5'],
  ['fr-FR', '17 250', '17250.'],
])('in %s the rate "%s" is %s', (locale, typed, rate) => {
  expect(typedRateField(locale).parse(typed)).toBe(rate);
});

test.each([
  ['1,085', 'That could be 1085 or 1.085'],
  ...['', '0', '0.00', '-1.1', '1.1x', '1.2.3', '1e3'].map((typed) => [typed, 'Enter a rate greater than 0']),
])('the rate "%s" is refused', (typed, message) => {
  expect(typedRateField('en-US').safeParse(typed).error?.issues[0]?.message).toContain(message);
});
