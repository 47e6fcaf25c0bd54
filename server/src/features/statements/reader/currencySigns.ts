import { CURRENCIES, isCurrency } from '@cashflow/core/money/currencies';
import { ApiError } from '../../../platform/errors';

let bySign: Map<string, string[]> | undefined;

function signTable(): Map<string, string[]> {
  const table = new Map([
    ['FR', ['CHF']],
    ['EURO', ['EUR']],
    ['EUROS', ['EUR']],
    ['円', ['JPY']],
    // Japanese Windows shows this byte as ¥.
    ['\\', ['JPY', 'KRW']],
    ['RS', ['INR', 'PKR', 'LKR', 'NPR']],
    ['元', ['CNY', 'TWD']],
    ['人民币', ['CNY']],
    ['RMB', ['CNY']],
    ['РУБ', ['RUB']],
    ['RUR', ['RUB']],
    ['ГРН', ['UAH']],
    ['원', ['KRW']],
    ['TL', ['TRY']],
    ['دا', ['JOD']],
  ]);
  for (const { code } of CURRENCIES) {
    for (const [locale, currencyDisplay] of [
      ['en', 'narrowSymbol'],
      ['en-001', 'symbol'],
      ['ar', 'symbol'],
    ] as const) {
      const parts = new Intl.NumberFormat(locale, { style: 'currency', currency: code, currencyDisplay });
      const sign = keyOf(parts.formatToParts(0).find(({ type }) => type === 'currency')?.value ?? code);
      table.set(sign, [...(table.get(sign) ?? []), code]);
    }
  }
  return table;
}

const keyOf = (sign: string): string => sign.toUpperCase().replace(/[.\p{Cf}]/gu, '');

/** The currencies that a code or a sign such as "$" can stand for. Empty when it is neither. */
export function currenciesOf(sign: string): readonly string[] {
  if (sign === '') return [];
  const key = keyOf(sign);
  return isCurrency(key) ? [key] : ((bySign ??= signTable()).get(key) ?? []);
}

export function isForeign(sign: string, currency: string): boolean {
  const meanings = currenciesOf(sign);
  return meanings.length > 0 && !meanings.includes(currency);
}

/** "$", "£" and "¥" stand for many currencies, but for these far more often than for the rest. */
const USUAL_MEANINGS = ['USD', 'GBP', 'JPY'];

/** Undefined for a sign such as "kr", which does not say. */
export function likelyCurrency(sign: string): string | undefined {
  const meanings = [...new Set(currenciesOf(sign))];
  return meanings.length === 1 ? meanings[0] : USUAL_MEANINGS.find((code) => meanings.includes(code));
}

export class WrongCurrency extends ApiError {
  /** The file's, where its sign says. */
  readonly currency: string | undefined;

  constructor(sign: string, currency: string) {
    super(
      400,
      'wrong_currency',
      `This file is in ${sign}, and the ledger is in ${currency}. Import it into a ledger of its own currency.`,
    );
    this.currency = likelyCurrency(sign);
  }
}

export const wrongCurrency = (sign: string, currency: string): ApiError => new WrongCurrency(sign, currency);
