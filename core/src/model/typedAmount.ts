import * as z from 'zod';
import { fromDecimalText, toDecimalText } from '../money/amounts';
import { decimalsOf } from '../money/currencies';
import { formatMoney } from '../money/format';
import { amountField } from './fields';

type Reading = { amountMinor: number } | { problem: string };

/** In threes, or as in India: "12,34,567". */
const GROUPED = /^[1-9]\d{0,2}(?:([., ])\d{3}(?:\1\d{3})*|(?:,\d{2})+,\d{3})$/;
/** The zeros of the Arabic, Persian, Devanagari and Bengali digits. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6];

function plainText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef]/g, (digit) => {
      const code = digit.charCodeAt(0);
      return String(code - Math.max(...ZEROS.filter((zero) => zero <= code)));
    })
    .replace(/[\u200e\u200f\u061c]/g, '')
    .replace(/\u066b/g, '.')
    .replace(/[\s'’\u066c]+/g, ' ')
    .trim();
}

export function decimalMarkOf(locale: string): '.' | ',' {
  return (1.5).toLocaleString(locale).includes(',') ? ',' : '.';
}

/** How a locale writes a currency: "€", "CA$", "zł". */
export function currencySignOf(currency: string, locale: string): string {
  return plainText(formatMoney(0, currency, locale, { whole: true }))
    .replace('0', '')
    .trim();
}

function withoutCurrency(text: string, currency: string, locale: string): string {
  const signs = [currency, currencySignOf(currency, locale), currencySignOf(currency, 'en').slice(-1)];
  const [, before = '', figure = '', after = ''] =
    /^(.*?) ?([.,]?\d[\d., ]*?) ?([^\d., ].*)?$/.exec(text) ?? [];
  const isSign = (part: string): boolean =>
    part === '' || signs.some((sign) => !/^[A-Z]$/.test(sign) && sign.toUpperCase() === part.toUpperCase());
  return isSign(before.replace(/^\+ ?/, '')) && isSign(after) ? figure : '';
}

/** Splits a figure at its decimal mark. One mark before three digits is read as the locale reads it. */
function splitFigure(figure: string, locale: string): [whole: string, fraction: string] {
  const [, whole, mark, fraction = ''] = /^(.*)([.,])(\d*)$/.exec(figure) ?? [];
  if (whole === undefined || mark === undefined || whole.includes(mark)) return [figure, ''];
  return mark !== decimalMarkOf(locale) && GROUPED.test(figure) ? [figure, ''] : [whole, fraction];
}

function readAmount(typed: string, currency: string, locale: string): Reading {
  const text = plainText(typed);
  if (text === '') return { problem: 'Enter an amount' };
  if (/^\D*[-−–]|[-−–]$/.test(text)) return { problem: 'Enter the amount without a minus sign' };

  const decimals = decimalsOf(currency);
  const figure = text.length > 40 ? '' : withoutCurrency(text, currency, locale);
  const [whole, fraction] = splitFigure(figure, locale);
  if (figure === '' || !(/^\d*$/.test(whole) || GROUPED.test(whole))) {
    const example = toTypedAmount(12.5 * 10 ** (decimals || 2), currency, locale);
    return { problem: `Enter an amount in ${currency}, such as ${example}` };
  }

  const digits = whole.replace(/\D/g, '');
  const couldBeEither = GROUPED.test(figure) && /^\d+[.,]\d{3}$/.test(figure);
  if (couldBeEither && fraction === '' && decimals >= 3) {
    const asFraction = figure.replace(/[.,]/, decimalMarkOf(locale));
    return { problem: `That could be ${digits} or ${asFraction}. Type the one you mean` };
  }
  // "1.500" may be meant as fifteen hundred, so its last zero is not dropped.
  const tooFine = couldBeEither && fraction.length > decimals;
  const amountMinor = tooFine ? null : fromDecimalText(`${digits}.${fraction}`, currency);
  if (amountMinor !== null) return { amountMinor };
  return {
    problem: decimals === 0 ? `${currency} has no decimals` : `${currency} has at most ${decimals} decimals`,
  };
}

/** Reads an amount as people type or paste it into minor units, or says what is wrong with it. */
export function typedAmountField(currency: string, locale: string): z.ZodType<number, string> {
  return z
    .string()
    .transform((text, context) => {
      const reading = readAmount(text, currency, locale);
      if ('amountMinor' in reading) return reading.amountMinor;
      context.addIssue(reading.problem);
      return z.NEVER;
    })
    .pipe(amountField);
}

/** An amount as the user would type it: the locale's decimal mark, and no grouping. */
export function toTypedAmount(amountMinor: number, currency: string, locale: string): string {
  return toDecimalText(amountMinor, currency).replace('.', decimalMarkOf(locale));
}

/** Reads an exchange rate as people type it into plain decimal text, such as "1.085". */
export function typedRateField(locale: string): z.ZodType<string, string> {
  return z.string().transform((typed, context) => {
    const figure = plainText(typed);
    const [whole, fraction] = splitFigure(figure, locale);
    const digits = whole.replace(/\D/g, '');
    const mark = decimalMarkOf(locale);
    if (figure.length > 30 || !(/^\d*$/.test(whole) || GROUPED.test(whole)) || !/[1-9]/.test(figure)) {
      context.addIssue(`Enter a rate greater than 0, such as 1${mark}08`);
    } else if (fraction === '' && /^\d+[.,]\d{3}$/.test(figure)) {
      context.addIssue(`That could be ${digits} or ${figure.replace(/[.,]/, mark)}. Type the one you mean`);
    }
    return `${digits}.${fraction}`;
  });
}
