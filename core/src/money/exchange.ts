import { decimalsOf } from './currencies';

/**
 * Converts at `rate`, which is plain decimal text: what one unit of `from` buys in `to`.
 * The product is exact and rounds half up, where floating point would turn 1.005 into 1.00.
 */
export function convertAmount(amountMinor: number, from: string, to: string, rate: string): number {
  const [whole = '', fraction = ''] = rate.split('.');
  const powerOfTen = (zeros: number): bigint => BigInt(`1${'0'.repeat(zeros)}`);
  const product = BigInt(amountMinor) * BigInt(whole + fraction) * powerOfTen(decimalsOf(to));
  const divisor = powerOfTen(fraction.length + decimalsOf(from));
  return Number((2n * product + divisor) / (2n * divisor));
}

/** The shortest rate that turns one amount into the other: 184.00 and 215.28 give "1.17". */
export function impliedRate(fromMinor: number, from: string, toMinor: number, to: string): string {
  const ratio = (toMinor / fromMinor) * 10 ** (decimalsOf(from) - decimalsOf(to));
  let rate = '';
  for (let decimals = 0; decimals <= 20; decimals++) {
    rate = ratio.toFixed(decimals);
    if (convertAmount(fromMinor, from, to, rate) === toMinor) break;
  }
  return rate;
}
