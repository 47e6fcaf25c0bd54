import { decimalsOf } from './currencies';

export interface MoneyStyle {
  /** Puts "+" before a positive amount. */
  signed?: boolean;
  /** Rounds to whole units. */
  whole?: boolean;
}

const formats = new Map<string, Intl.NumberFormat>();

function formatFor(locale: string, currency: string, decimals: number): Intl.NumberFormat {
  const key = `${locale} ${currency} ${decimals}`;
  let format = formats.get(key);
  if (!format) {
    const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
    format = new Intl.NumberFormat(locale, { style: 'currency', currency, ...digits });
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
  const figure = (units / scale).toLocaleString(locale, {
    maximumFractionDigits: units / scale < 10 ? 2 : 1,
  });
  return `${amountMinor < 0 ? '−' : ''}${figure}${suffix}`;
}
