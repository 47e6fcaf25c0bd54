import type { JSZipObject } from 'jszip';
import { badInput, type ApiError } from './errors';

export const isZip = (bytes: Buffer): boolean => bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

/** Stops at `maxBytes`, whatever size the zip claims for the file. */
export function unpack(file: JSZipObject, maxBytes: number, tooLarge: ApiError): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    const pieces: Buffer[] = [];
    let size = 0;
    const stream = file.nodeStream();
    stream.on('data', (piece: Buffer) => {
      size += piece.length;
      if (size <= maxBytes) return void pieces.push(piece);
      stream.pause();
      reject(tooLarge);
    });
    stream.on('error', () => reject(badInput('This zip file is damaged. Export it again.')));
    stream.on('end', () => resolve(Buffer.concat(pieces)));
  });
}
