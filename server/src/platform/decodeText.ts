import type { TextEncoding } from '@cashflow/core/statements/choices';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import { isUtf8 } from 'node:buffer';

/** The library takes a quarter of a second for each megabyte, and cannot pause. */
const MAX_BYTES_JUDGED = 128 * 1024;

/** The library's names for what we read. It calls a Windows code page by its ISO relative unless a rare byte occurs. */
const LIBRARY_NAMES: Partial<Record<TextEncoding, string[]>> = {
  'utf-8': ['UTF-8'],
  'utf-16-le': ['UTF-16LE'],
  'utf-16-be': ['UTF-16BE'],
  'windows-1250': ['windows-1250', 'ISO-8859-2'],
  'windows-1251': ['windows-1251'],
  'windows-1252': ['windows-1252', 'ISO-8859-1', 'ASCII'],
  'windows-1253': ['windows-1253', 'ISO-8859-7'],
  'windows-1254': ['windows-1254', 'ISO-8859-9'],
  'windows-1255': ['windows-1255', 'ISO-8859-8'],
  'windows-1256': ['windows-1256'],
  'windows-1257': ['windows-1257'],
  cp874: ['windows-874'],
  cp932: ['Shift_JIS'],
  cp949: ['EUC-KR'],
  gb18030: ['GB18030'],
  big5: ['Big5'],
};
const ENCODINGS = new Map(
  Object.entries(LIBRARY_NAMES).flatMap(([ours, names]) => names.map((name) => [name, ours as TextEncoding])),
);

export function encodingOf(bytes: Buffer): TextEncoding {
  // The library can rank a code page above UTF-8 for a text with few accents, even where it is valid UTF-8.
  if (isUtf8(bytes) && !bytes.includes(0)) return 'utf-8';
  const likeliestFirst = chardet.analyse(bytes.subarray(0, MAX_BYTES_JUDGED));
  return likeliestFirst.map(({ name }) => ENCODINGS.get(name)).find(Boolean) ?? 'utf-8';
}

export const decodeText = (bytes: Buffer, encoding = encodingOf(bytes)): string =>
  iconv.decode(bytes, encoding);
