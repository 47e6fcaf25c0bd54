import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromDecimalText, MAX_AMOUNT_MINOR, relabelAmount, toDecimalText } from './amounts';
import { formatMoney } from './format';

test('decimal text round-trips exactly in every number of decimals', () => {
  const amounts = fc.integer({ min: -MAX_AMOUNT_MINOR, max: MAX_AMOUNT_MINOR });
  fc.assert(
    fc.property(amounts, fc.constantFrom('JPY', 'EUR', 'JOD'), (amountMinor, currency) => {
      expect(fromDecimalText(toDecimalText(amountMinor, currency), currency)).toBe(amountMinor);
    }),
  );
});

test('text that is no amount, or is finer than a minor unit, is refused', () => {
  expect(['', '.', '12abc', '1e3', '12.345'].map((text) => fromDecimalText(text, 'EUR'))).toEqual([
    null,
    null,
    null,
    null,
    null,
  ]);
  expect(fromDecimalText('19.990', 'EUR')).toBe(1999);
});

test('relabelling keeps the figure, and refuses to lose decimals', () => {
  expect(relabelAmount(1250, 'EUR', 'JOD')).toBe(12_500);
  expect(relabelAmount(1200, 'EUR', 'JPY')).toBe(12);
  expect(relabelAmount(1250, 'EUR', 'JPY')).toBeNull();
});

test('money shows in the locale, with the decimals of ISO 4217', () => {
  expect(formatMoney(123_450, 'EUR', 'de-DE')).toBe('1.234,50\u00a0€');
  expect(formatMoney(-1500, 'JPY', 'en-US')).toBe('−¥1,500');
  expect(formatMoney(1050, 'HUF', 'en-US', { signed: true })).toBe('+HUF\u00a010.50');
});
