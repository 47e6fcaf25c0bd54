import type { IncomingRow } from './types';

const withAsciiOnly = (text: string): string => text.replace(/[^ -~]/g, '?');

/** One line of a file, read in another way: with its payee from another column, or in another code page. */
export function isReadAgain(row: Pick<IncomingRow, 'text' | 'details'>, storedText: string): boolean {
  if (row.details?.split(' · ').includes(storedText)) return true;
  return row.text.length === storedText.length && withAsciiOnly(row.text) === withAsciiOnly(storedText);
}
