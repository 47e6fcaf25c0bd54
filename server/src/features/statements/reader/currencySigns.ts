import { isCurrency } from '@cashflow/core/money/currencies';
import { ApiError } from '../../../platform/errors';

/**
 * Each sign in capitals, and then the currencies that it can stand for.
 * Japanese Windows shows a backslash as ¥, and Central European Windows shows £ as Ł.
 */
const SIGNS = `$ USD ARS AUD BBD BMD BND BSD BZD CAD CLP COP CUP DOP FJD GYD HKD JMD KYD LRD MXN NAD NZD SBD SGD SRD TTD TWD UYU XCD,
  US$ USD, A$ AUD, AU$ AUD, CA$ CAD, C$ CAD NIO, EC$ XCD, HK$ HKD, MX$ MXN, NT$ TWD, NZ$ NZD, R$ BRL, S$ SGD, T$ TOP,
  Ł GBP, £ GBP EGP FKP GIP SHP SSP SYP, UK£ GBP, E£ EGP, L£ LBP, € EUR, EURO EUR, EUROS EUR, FR CHF, KR SEK NOK DKK ISK,
  ¥ JPY CNY, JP¥ JPY, CN¥ CNY, 円 JPY, \\ JPY KRW, 元 CNY TWD, 人民币 CNY, RMB CNY, ₩ KRW, 원 KRW, ZŁ PLN, KČ CZK, FT HUF,
  LEI RON, KM BAM, ₽ RUB, РУБ RUB, RUR RUB, ₴ UAH, ГРН UAH, ₺ TRY, TL TRY, ₹ INR, RS INR PKR LKR NPR MUR, RP IDR, RM MYR,
  ₱ PHP, ฿ THB, ₫ VND, Đ VND, VNĐ VND, ЛВ BGN, DIN RSD, ДИН RSD, บาท THB, ש״ח ILS, ש"ח ILS, 美元 USD, 港币 HKD, 欧元 EUR, Р RUB,
  DÓLARES USD, DOLARES USD, SOLES PEN, U$S USD, $U UYU, RD$ DOP, GS PYG, СУМ UZS, ТГ KZT, ₪ ILS, ₦ NGN, R ZAR, KSH KES, GH₵ GHS, ZK ZMW, P BWP, Q GTQ, L HNL, K MMK, BS BOB, S/ PEN, KZ AOA,
  AR MGA, FCFA XAF XOF, CFPF XPF, ؋ AFN, ֏ AMD, ₼ AZN, ৳ BDT, ₡ CRC, ₾ GEL, ៛ KHR, ₸ KZT, ₭ LAK, ₮ MNT, ₲ PYG,
  دإ AED, دب BHD, دج DZD, جم EGP, دع IQD, دأ JOD, دا JOD, دك KWD, لل LBP, دل LYD, دم MAD, رع OMR, رق QAR, رس SAR, دت TND`;
const BY_SIGN = new Map(SIGNS.split(/,\s*/).map((line) => [line.split(' ')[0], line.split(' ').slice(1)]));

const keyOf = (sign: string): string =>
  sign
    .toUpperCase()
    .replace('DOLLARS', '$')
    .replace(/[.\p{Cf}]/gu, '');

/** The currencies that a code or a sign such as "$" can stand for. Empty when it is neither. */
export function currenciesOf(sign: string): readonly string[] {
  if (sign === '' || sign.length > 8) return [];
  const key = keyOf(sign);
  return isCurrency(key) ? [key] : (BY_SIGN.get(key) ?? []);
}

export function isForeign(sign: string, currency: string): boolean {
  const meanings = currenciesOf(sign);
  return meanings.length > 0 && !meanings.includes(currency);
}

/** The codes and signs in a heading such as "Amount (USD)" or "Crédito (R$)". */
export const currencySignsIn = (heading: string): string[] =>
  (heading.match(/\b[A-Z]{3}\b|(\b[A-Z]{1,2})?\p{Sc}|\b([Dd]([oó]lares|ollars)|[Ss]oles)\b/gu) ?? []).filter(
    (sign) => currenciesOf(sign).length > 0,
  );

/**
 * A currency's code, or the sign itself where that does not say which it is, as "kr" does not. "$", "£" and "¥" stand
 * for their first currency far more often than for the rest.
 */
export function likelyCurrency(sign: string): string {
  const [first = '', second] = currenciesOf(sign);
  return !second || /\p{Sc}/u.test(sign) ? first : keyOf(sign).toLowerCase();
}

export class WrongCurrency extends ApiError {
  /** The file's, as `likelyCurrency` gives it. */
  readonly currency: string;

  constructor(sign: string, currency: string) {
    super(
      400,
      'wrong_currency',
      `This file is in ${sign}, and the ledger is in ${currency}. Import it into a ledger of its own currency.`,
    );
    this.currency = likelyCurrency(sign);
  }
}
