import * as z from 'zod';
import { currencyField, nameField, textField } from '../model/fields';
import { parseCorrections } from './categoryMatches';
import { ODD_ROWS_PATTERN } from './oddRows';
import { parseRates } from './rates';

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
  balance: 'Balance',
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

/** The text encodings that a user can pick, with the names that they see. */
export const ENCODING_LABELS = {
  'utf-8': 'Unicode (UTF-8)',
  'utf-16-le': 'Unicode (UTF-16)',
  'utf-16-be': 'Unicode (UTF-16, big-endian)',
  'windows-1252': 'Western European',
  macroman: 'Western European (Mac)',
  cp850: 'Western European (DOS)',
  'windows-1250': 'Central European',
  'iso-8859-2': 'Central European (ISO)',
  'windows-1257': 'Baltic',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  'windows-1254': 'Turkish',
  'windows-1255': 'Hebrew',
  'windows-1256': 'Arabic',
  cp874: 'Thai',
  cp932: 'Japanese',
  gb18030: 'Chinese (simplified)',
  big5: 'Chinese (traditional)',
  cp949: 'Korean',
} as const;

export type TextEncoding = keyof typeof ENCODING_LABELS;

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
    spending: textField(200)
      .regex(/^(negative|positive|balance|debt|labels|words|\d+!?=.*)$/)
      .describe(
        'How money out is told: its sign is "negative" or "positive", it lowers the "balance" or raises the "debt", the "labels" alone say, the "words" of pay and refunds mark money in, or C in column 3 marks money in ("3=C") or money out ("3!=C")',
      ),
    oddRows: textField(1000)
      .regex(ODD_ROWS_PATTERN)
      .describe(
        'Whether to "import" or "skip" rows that are unlike the rest, or an answer from their question',
      ),
    year: z
      .string()
      .regex(/^(19[7-9]|20\d)\d$/)
      .describe('The year of the last row, for a file whose dates have none'),
    encoding: z.enum(Object.keys(ENCODING_LABELS) as TextEncoding[]),
    categories: z
      .string()
      .refine((text) => parseCorrections(text) !== null, 'Give the categories as a JSON object of texts')
      .describe(
        'Corrects where the categories of a file go: {"expense:Dining": a category id, "new" or "none"}',
      ),
    rates: z
      .string()
      .max(1000)
      .refine((text) => parseRates(text) !== null, 'Give rates such as GBP:1.17,USD:skip')
      .describe(
        'For rows in other currencies, what one unit cost in the ledger\'s, or "skip": GBP:1.17,USD:skip',
      ),
    signCurrency: currencyField.describe('The currency that a sign such as "kr" stands for'),
    sheet: textField(200).describe('Which sheet to take from a workbook in which several hold transactions'),
    fromLedger: textField(200).describe('Which ledger to take from an export that holds several'),
    accountName: nameField(60).describe('The account of rows that name none'),
  })
  .partial();

export type StatementChoices = z.infer<typeof statementChoicesSchema>;
export type DateOrder = NonNullable<StatementChoices['dateOrder']>;
export type DecimalMark = NonNullable<StatementChoices['decimalMark']>;
