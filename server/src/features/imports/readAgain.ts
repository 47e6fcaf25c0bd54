import { COLUMN_MARK } from '../merchants/recognition/labelledCells';
import type { IncomingRow } from './types';

type Line = Pick<IncomingRow, 'text' | 'details'>;

const withAsciiOnly = (text: string): string => text.replace(/[^ -~]/g, '?');

const hasColumn = ({ details }: Line, text: string): boolean => !!details?.split(COLUMN_MARK).includes(text);

/** One line of a file, read in another way: with its payee from another column, or in another code page. */
export function isReadAgain(row: Line, stored: Line): boolean {
  // Details leave out a bare reference, so only one reading may have the other's text.
  if (hasColumn(row, stored.text) || hasColumn(stored, row.text)) return true;
  return row.text.length === stored.text.length && withAsciiOnly(row.text) === withAsciiOnly(stored.text);
}
