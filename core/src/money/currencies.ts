import { data } from 'currency-codes';

export interface Currency {
  code: string;
  name: string;
  /** From ISO 4217. `Intl` disagrees for HUF, IDR, COP and IQD, so it is never asked. */
  decimals: number;
}

const METALS_AND_TEST_CODES = /^X(AG|AU|B[A-D]|DR|PD|PT|SU|TS|UA|XX)$/;

export const CURRENCIES: readonly Currency[] = data
  .filter(({ code }) => !METALS_AND_TEST_CODES.test(code))
  .map(({ code, currency, digits }) => ({ code, name: currency, decimals: digits }));

const byCode = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export function isCurrency(code: string): boolean {
  return byCode.has(code);
}

export function decimalsOf(currency: string): number {
  return byCode.get(currency)?.decimals ?? 2;
}
