import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

const UNICODE = ['ascii', 'utf-8', 'utf-16', 'utf-16-le', 'utf-16-be'];

/** Which of the Unicode encodings a text is in, or else `legacy`: the code page that its readers' Windows uses. */
export function encodingOf(bytes: Buffer, legacy = 'windows-1252'): string {
  const options = { includeEncodings: [...UNICODE, legacy], noMatchEncoding: legacy, compatNames: false };
  return chardet.detect(bytes, { ...options, maxBytes: bytes.length || 1 }).encoding ?? 'utf-8';
}

export const decodeText = (bytes: Buffer, encoding = encodingOf(bytes)): string =>
  iconv.decode(bytes, encoding);
