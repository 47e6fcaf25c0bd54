import * as z from 'zod';
import { EARLIEST_DATE, LATEST_DATE } from '../calendar/dates';
import { isTimeZone } from '../calendar/zones';
import { MAX_AMOUNT_MINOR } from '../money/amounts';
import { isCurrency } from '../money/currencies';

// The field rules that forms and the server share. Their messages are shown to users.

export const idField = z.guid('Must be a UUID').toLowerCase();

export const instantField = z.iso
  .datetime({ offset: true, error: 'Must be an ISO 8601 time' })
  .refine((text) => text >= EARLIEST_DATE, 'Must be in 1970 or later');

export const dateField = z.iso
  .date('Enter a real date, as YYYY-MM-DD')
  .refine((date) => date >= EARLIEST_DATE && date <= LATEST_DATE, 'Enter a date from 1970 to 2099');

export const amountField = z
  .number('Enter an amount')
  .gt(0, 'Enter an amount greater than 0')
  .max(MAX_AMOUNT_MINOR, 'That amount is too large')
  .int('Must be a whole number of minor units');

export const currencyField = z.string().toUpperCase().refine(isCurrency, 'Choose an ISO 4217 currency');
export const timeZoneField = z.string().max(64).refine(isTimeZone, 'Choose an IANA time zone');
export const colorField = z.string().regex(/^#[0-9a-fA-F]{6}$/, 'Must be a colour such as #6366F1');
export const iconField = z.string().regex(/^[a-z0-9-]{1,60}$/, 'Must be an icon name');
export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter a valid email address'));
export const directionField = z.enum(['income', 'expense']);
export const catalogueIdField = z.string().regex(/^[a-z0-9-]{1,64}$/, 'Must be a merchant id');

export const MAX_TAGS_PER_TRANSACTION = 20;
export const tagIdsField = z
  .array(idField)
  .max(MAX_TAGS_PER_TRANSACTION, `Use at most ${MAX_TAGS_PER_TRANSACTION} tags`);

export const MAX_PARTS = 20;
export const partsField = z
  .array(z.strictObject({ categoryId: idField.nullable(), amountMinor: amountField }))
  .max(MAX_PARTS, `Split a transaction into at most ${MAX_PARTS} parts`);

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const isStorable = (text: string): boolean => !/[\0\ud800-\udfff]/u.test(text);

export function textField(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine(isStorable, 'Contains a character that cannot be stored');
}

export function nameField(maxLength: number): z.ZodString {
  return textField(maxLength).min(1, 'Enter a name');
}

export function wholeField(min: number, max: number): z.ZodNumber {
  const message = `Enter a whole number from ${min} to ${max}`;
  return z.number(message).int(message).min(min, message).max(max, message);
}

export const noteField = textField(200);
export const merchantKeyField = textField(120).min(1);
export const logoPathField = z.string().regex(/^\/logos\/[a-z0-9-]{1,64}$/, 'Must be a /logos/ path');
