import { decimalsOf } from './currencies';

export interface MoneyStyle {
  /** Puts "+" before a positive amount. */
  signed?: boolean;
  /** Rounds to whole units. */
  whole?: boolean;
}

const formats = new Map<string, Intl.NumberFormat>();

/** With no currency, a plain number with up to that many decimals. */
function formatFor(locale: string, currency: string | null, decimals: number): Intl.NumberFormat {
  const key = `${locale} ${currency} ${decimals}`;
  let format = formats.get(key);
  if (!format) {
    const money =
      currency !== null && ({ style: 'currency', currency, minimumFractionDigits: decimals } as const);
    format = new Intl.NumberFormat(locale, { ...money, maximumFractionDigits: decimals });
    formats.set(key, format);
  }
  return format;
}

export function formatMoney(
  amountMinor: number,
  currency: string,
  locale: string,
  style: MoneyStyle = {},
): string {
  const decimals = decimalsOf(currency);
  const figure = formatFor(locale, currency, style.whole ? 0 : decimals).format(
    Math.abs(amountMinor) / 10 ** decimals,
  );
  if (amountMinor < 0) return `−${figure}`;
  return style.signed && amountMinor > 0 ? `+${figure}` : figure;
}

const SCALES: readonly (readonly [number, string])[] = [
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'k'],
];

/** A short figure without a currency sign, for chart axes: "950", "1.2k", "3M". */
export function formatShortAmount(amountMinor: number, currency: string, locale: string): string {
  const units = Math.abs(amountMinor) / 10 ** decimalsOf(currency);
  const [scale, suffix] = SCALES.find(([size]) => units >= size) ?? [1, ''];
  const figure = formatFor(locale, null, units / scale < 10 ? 2 : 1).format(units / scale);
  return `${amountMinor < 0 ? '−' : ''}${figure}${suffix}`;
}
