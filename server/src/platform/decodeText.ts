import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { isAscii } from 'node:buffer';

const UNICODE = ['ascii', 'utf-8', 'utf-16', 'utf-16-le', 'utf-16-be'];

const PIECE_BYTES = 64 * 1024;

/** The library reads only the start of what it is given, and a file's first accent can come much later. */
function sampleOf(bytes: Buffer): Buffer {
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    if (!isAscii(bytes.subarray(start, start + PIECE_BYTES))) return bytes.subarray(start);
  }
  return bytes;
}

/** Which of the Unicode encodings a text is in, or else `legacy`: the code page that its readers' Windows uses. */
export function encodingOf(bytes: Buffer, legacy = 'windows-1252'): string {
  const options = { includeEncodings: [...UNICODE, legacy], noMatchEncoding: legacy, compatNames: false };
  return chardet.detect(sampleOf(bytes), options).encoding ?? 'utf-8';
}

export const decodeText = (bytes: Buffer, encoding = encodingOf(bytes)): string =>
  iconv.decode(bytes, encoding);
