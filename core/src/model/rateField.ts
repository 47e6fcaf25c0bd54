import * as z from 'zod';
import { decimalMarkOf, typedRateField } from './typedAmount';

/** What one unit of a currency buys in another, as plain decimal text, so that it is exact. */
export const rateField = z
  .string()
  .regex(/^(?=.*[1-9])\d{1,30}(\.\d{1,30})?$/, 'Must be a rate greater than 0, such as "1.17"');

/** Reads a rate as people type it into the form that is stored. */
export function typedRate(locale: string): z.ZodType<string, string> {
  return typedRateField(locale)
    .transform((rate) => rate.replace(/^\./, '0.').replace(/\.$/, ''))
    .pipe(rateField);
}

export function toTypedRate(rate: string, locale: string): string {
  return rate.replace('.', decimalMarkOf(locale));
}
