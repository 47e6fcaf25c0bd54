import { catalogueIdField, nameField } from '@cashflow/core/model/fields';
import { parse } from 'csv-parse/sync';
import * as z from 'zod';

const optional = <T extends z.ZodType>(field: T): z.ZodType<z.output<T> | null> =>
  z.preprocess((cell) => cell || null, field.nullable());

/** The columns that the built-in lists and an operator's list share. */
export const merchantColumns = z.object({
  id: catalogueIdField,
  name: optional(nameField(80)),
  category: optional(nameField(30)),
  aliases: z
    .string()
    .default('')
    .transform((cell) => cell.split(';').flatMap((alias) => alias.trim() || [])),
});

export interface Merchant {
  id: string;
  name: string;
  category: string | null;
  aliases: string[];
}

/** Throws an error that names the first bad row. */
export function parseMerchantList<T>(csv: string | Buffer, columns: z.ZodType<T>): T[] {
  const rows = parse(csv, { columns: true, bom: true, trim: true, skip_empty_lines: true });
  return rows.map((row, index) => {
    const { data, error } = columns.safeParse(row);
    if (!error) return data;
    const problems = error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
    throw new Error(`Row ${index + 2}, ${problems.join('; ')}`);
  });
}
