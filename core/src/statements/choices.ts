import * as z from 'zod';
import { nameField, textField } from '../model/fields';

export const MAX_STATEMENT_MEGABYTES = 50;
export const MAX_STATEMENT_BYTES = MAX_STATEMENT_MEGABYTES * 1024 * 1024;
export const MAX_STATEMENT_ROWS = 200_000;
export const STATEMENT_TOO_LARGE = `A statement can be at most ${MAX_STATEMENT_MEGABYTES} MB. Split it by year and import each part.`;

/** What a column of a CSV file can hold, with the name that users see. */
export const COLUMN_LABELS = {
  date: 'Date',
  description: 'Description',
  amount: 'Amount',
  moneyOut: 'Money out',
  moneyIn: 'Money in',
  direction: 'Debit or credit',
  fee: 'Fee',
  category: 'Category',
  note: 'Note',
  tags: 'Tags',
  account: 'Account',
  currency: 'Currency',
  status: 'Status',
} as const;

export type ColumnRole = keyof typeof COLUMN_LABELS;
export const COLUMN_ROLES = Object.keys(COLUMN_LABELS) as ColumnRole[];
export const NO_COLUMN = 'none';

const columnField = textField(200)
  .min(1)
  .describe(`A column's heading, its number counted from 1, or "${NO_COLUMN}"`);
const columnFields = Object.fromEntries(COLUMN_ROLES.map((role) => [role, columnField]));

/** How to read a file. Whatever is left out is worked out from the file, or asked. */
export const statementChoicesSchema = z
  .object({
    ...(columnFields as Record<ColumnRole, typeof columnField>),
    dateOrder: z.enum(['dmy', 'mdy', 'ymd']),
    decimalMark: z.enum(['point', 'comma']),
    spending: z.enum(['negative', 'positive']),
    fromLedger: textField(200).describe('Which ledger to take from an export that holds several'),
    accountName: nameField(60).describe('The account of rows that name none'),
  })
  .partial();

export type StatementChoices = z.infer<typeof statementChoicesSchema>;
export type DateOrder = NonNullable<StatementChoices['dateOrder']>;
export type DecimalMark = NonNullable<StatementChoices['decimalMark']>;
export type SpendingSign = NonNullable<StatementChoices['spending']>;
