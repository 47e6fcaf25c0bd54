import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_AMOUNT_MINOR } from '../money/amounts';
import { formatMoney } from '../money/format';
import { toTypedAmount, typedAmountField } from './typedAmount';

const read = (text: string, currency: string, locale: string) => {
  const result = typedAmountField(currency, locale).safeParse(text);
  return result.data ?? result.error?.issues[0]?.message;
};

describe('typed amounts', () => {
  it.each([
    ['1.234', 'JOD', 'en-US', 1234],
    ['1500', 'JPY', 'ja-JP', 1500],
    ['１，５００', 'JPY', 'ja-JP', 1500],
    ['86,40', 'EUR', 'de-DE', 8640],
    ['86.40', 'EUR', 'de-DE', 8640],
    ['4,444', 'EUR', 'en-US', 444400],
    ['12,5', 'EUR', 'en-US', 1250],
    ['.5', 'EUR', 'en-US', 50],
    ['12.', 'EUR', 'en-US', 1200],
    ['1.234,56 €', 'EUR', 'en-US', 123456],
    [' eur 1 234,56\n', 'EUR', 'fr-FR', 123456],
    ['1’234.50', 'CHF', 'de-CH', 123450],
    ['₹12,34,567', 'INR', 'en-IN', 123456700],
    ['+$20', 'CAD', 'en-US', 2000],
    ['١٢٫٥', 'EGP', 'ar-EG', 1250],
  ])('reads %j in %s for %s', (text, currency, locale, amountMinor) => {
    expect(read(text, currency, locale)).toBe(amountMinor);
  });

  it.each([
    ['', 'EUR', 'Enter an amount'],
    ['0.00', 'EUR', 'Enter an amount greater than 0'],
    ['-5', 'EUR', 'Enter the amount without a minus sign'],
    ['12abc', 'EUR', 'Enter an amount in EUR, such as 12.50'],
    ['1e3', 'EUR', 'Enter an amount in EUR, such as 12.50'],
    ['1.2.3', 'EUR', 'Enter an amount in EUR, such as 12.50'],
    ['12 50', 'EUR', 'Enter an amount in EUR, such as 12.50'],
    ['£12', 'EUR', 'Enter an amount in EUR, such as 12.50'],
    ['12.345', 'EUR', 'EUR has at most 2 decimals'],
    ['1.500', 'EUR', 'EUR has at most 2 decimals'],
    ['12.5', 'JPY', 'JPY has no decimals'],
    ['1,234', 'JOD', 'That could be 1234 or 1.234. Type the one you mean'],
    ['99999999999', 'EUR', 'That amount is too large'],
  ])('refuses %j in %s', (text, currency, message) => {
    expect(read(text, currency, 'en-US')).toBe(message);
  });

  it('reads back whatever the app shows or fills in', () => {
    const amounts = fc.integer({ min: 1, max: MAX_AMOUNT_MINOR });
    const currencies = fc.constantFrom('EUR', 'USD', 'JPY', 'JOD', 'PLN', 'DKK', 'BRL', 'HUF');
    const locales = fc.constantFrom(
      'en-US',
      'de-DE',
      'fr-FR',
      'de-CH',
      'en-IN',
      'pl-PL',
      'da-DK',
      'pt-BR',
      'ar-EG',
    );
    fc.assert(
      fc.property(amounts, currencies, locales, (amountMinor, currency, locale) => {
        expect(read(toTypedAmount(amountMinor, currency, locale), currency, locale)).toBe(amountMinor);
        expect(read(formatMoney(amountMinor, currency, locale), currency, locale)).toBe(amountMinor);
      }),
      { numRuns: 500 },
    );
  });
});
