import { decimalsOf } from './currencies';

/** Twelve digits: a house in rupiah fits, and sums stay exact in a JavaScript number. */
export const MAX_AMOUNT_MINOR = 999_999_999_999;

/** The amount as plain decimal text with a point, such as "-12.50". */
export function toDecimalText(amountMinor: number, currency: string): string {
  const decimals = decimalsOf(currency);
  const digits = String(Math.abs(amountMinor)).padStart(decimals + 1, '0');
  const text = decimals === 0 ? digits : `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
  return amountMinor < 0 ? `-${text}` : text;
}

/** Reads plain decimal text such as "-12.5" exactly. Null when it is not one, or is finer than a minor unit. */
export function fromDecimalText(text: string, currency: string): number | null {
  const [, sign, whole = '', fraction = ''] = /^([+-]?)(\d*)(?:\.(\d*))?$/.exec(text) ?? [];
  const decimals = decimalsOf(currency);
  if (whole + fraction === '' || /[1-9]/.test(fraction.slice(decimals))) return null;
  const amountMinor = Number(whole + fraction.slice(0, decimals).padEnd(decimals, '0'));
  return sign === '-' ? 0 - amountMinor : amountMinor;
}

/** The same figure under another currency's name: 12.50 stays 12.50. Null when decimals would be lost. */
export function relabelAmount(amountMinor: number, from: string, to: string): number | null {
  return fromDecimalText(toDecimalText(amountMinor, from), to);
}
