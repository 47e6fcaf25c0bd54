import { MAX_AMOUNT_MINOR } from '@cashflow/core/money/amounts';

const MAX_DIGITS = String(MAX_AMOUNT_MINOR).length;

/** The amount's text after a digit or the decimal mark. A key that would make it invalid changes nothing. */
export function withKey(text: string, key: string, decimals: number): string {
  const next = (text + key).replace(/^0+(?=\d)/, '').replace(/^(?=[.,])/, '0');
  const valid = new RegExp(`^\\d{1,${MAX_DIGITS - decimals}}([.,]\\d{0,${decimals}})?$`);
  return valid.test(next) ? next : text;
}
