import { rateField } from '../model/rateField';
import { isCurrency } from '../money/currencies';

/** In place of a rate: the rows in that currency are left out. */
export const LEAVE_OUT = 'skip';

/** Reads "GBP:1.17,USD:skip" into answers by currency. Null when it is not of that form. */
export function parseRates(text = ''): Map<string, string> | null {
  const answers = text
    .split(',')
    .filter(Boolean)
    .map((answer) => answer.trim().split(':'));
  const isAnswer = ([currency = '', rate, more]: string[]): boolean =>
    isCurrency(currency.toUpperCase()) &&
    more === undefined &&
    (rate === LEAVE_OUT || rateField.safeParse(rate).success);
  return answers.every(isAnswer)
    ? new Map(answers.map(([currency = '', rate = '']) => [currency.toUpperCase(), rate]))
    : null;
}

export function withRate(earlier: string | undefined, currency: string, rate: string): string {
  return [earlier, `${currency}:${rate}`].filter(Boolean).join();
}
