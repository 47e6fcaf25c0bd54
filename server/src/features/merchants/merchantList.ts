import type { Purpose } from '@cashflow/core/purposes/purposes';
import { parse, type Info } from 'csv-parse/sync';
import * as z from 'zod';

export const optional = <T extends z.ZodType>(field: T): z.ZodType<z.output<T> | null> =>
  z.preprocess((cell) => cell || null, field.nullable());

export const aliasesColumn = z
  .string()
  .default('')
  .transform((cell) => cell.split(';').flatMap((alias) => alias.trim() || []));

export interface Merchant {
  id: string;
  name: string;
  /** Null for a service that only carries money. */
  purpose: Purpose | null;
  /** Where it trades. Empty means anywhere. */
  countries: string[];
  aliases: string[];
  /** It comes from the Name Suggestion Index alone, so its aliases were made by rule. */
  isIndexed?: true;
  /** A well-known firm whose aliases were made by rule, for its own countries. */
  isRegional?: true;
  /** Its built-in image's file, without the ending. */
  image?: string;
  /** The category that an operator's list names for it. */
  categoryName?: string;
}

/** Its aliases were written for it, and hold in any country. */
export const isListed = ({ isIndexed, isRegional }: Merchant): boolean => !isIndexed && !isRegional;

/** The first line with a cell that reads "id". */
const HEADER = /^(?:.*[,;\t])?[ "]*id[ "]*(?:[,;\t].*)?$/i;

/** Reads a list as a spreadsheet saves it. Throws an error that names the first bad row. */
export function parseMerchantList<T>(csv: string, columns: z.ZodType<T>): T[] {
  const lines = csv.split(/\r\n?|\n/);
  const header = lines.findIndex((line) => HEADER.test(line));
  if (header < 0 && csv.trim() !== '') throw new Error('It needs a header row: id,name,category,aliases');
  const rows = parse<{ record: unknown; info: Info }>(lines.join('\n'), {
    delimiter: /[,;\t]/.exec(lines[header] ?? '')?.[0] ?? ',',
    from_line: Math.max(header, 0) + 1,
    columns: (headings: string[]) => headings.map((heading) => heading.toLowerCase()),
    info: true,
    trim: true,
    relax_column_count_less: true,
    skip_records_with_empty_values: true,
  });
  return rows.map(({ record, info }) => {
    const { data, error } = columns.safeParse(record);
    if (!error) return data;
    const problems = error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
    throw new Error(`Row ${info.lines}, ${problems.join('; ')}`);
  });
}
