import type { TextEncoding } from '@cashflow/core/statements/choices';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

/** Left to choose among all that it knows, the library takes a short French or German file for Thai or Big5. */
const CANDIDATES: (TextEncoding | 'ascii')[] = [
  'ascii',
  'utf-8',
  'utf-16-le',
  'utf-16-be',
  'windows-1250',
  'windows-1251',
  'windows-1252',
  'windows-1253',
  'windows-1254',
  'windows-1255',
  'windows-1257',
  'cp932',
  'cp949',
  'gb18030',
];

type Encoding = (typeof CANDIDATES)[number];

/** Undefined for bytes that are not text. */
export const encodingOf = (bytes: Buffer): Encoding | undefined =>
  chardet
    .detect(bytes, { includeEncodings: CANDIDATES, maxBytes: Number.MAX_SAFE_INTEGER })
    .encoding?.toLowerCase() as Encoding | undefined;

export function decodeText(bytes: Buffer, encoding = encodingOf(bytes)): string {
  if (!encoding) throw new Error('The file is not text.');
  return iconv.decode(bytes, encoding);
}
