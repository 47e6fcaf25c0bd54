import { MAX_STATEMENT_BYTES, STATEMENT_TOO_LARGE } from '@cashflow/core/statements/choices';
import JSZip from 'jszip';
import { decodeText } from '../../../platform/decodeText';
import { namedAccount } from './accounts';
import { readCsv } from './csv';
import { isOfx, readOfx } from './ofx';
import { tooLarge, unreadable, type ReadOptions, type Statement } from './types';

const OTHER_FORMAT =
  'Only CSV, OFX and QFX files can be imported. Download the statement as one of those, or save it as CSV.';
/** PDF, Excel's older format, PNG, JPEG, and JSON or a web page. */
const OTHER_SIGNATURES =
  /^(%PDF|\xd0\xcf\x11\xe0|\x89PNG|\xff\xd8\xff|\s*(\[\s*)?\{|\s*<(!doctype|html|table))/i;

export const isZip = (bytes: Buffer): boolean => bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

/** The transactions inside this app's zipped export. */
async function unzipExport(bytes: Buffer): Promise<Buffer> {
  const zip = await JSZip.loadAsync(bytes).catch(() => null);
  const [file] = zip?.file(/(^|\/)transactions\.csv$/) ?? [];
  if (!file) throw unreadable(OTHER_FORMAT);
  return new Promise((resolve, reject) => {
    const pieces: Buffer[] = [];
    let size = 0;
    const stream = file.nodeStream();
    stream.on('data', (piece: Buffer) => {
      size += piece.length;
      if (size <= MAX_STATEMENT_BYTES) return void pieces.push(piece);
      stream.pause();
      reject(tooLarge(STATEMENT_TOO_LARGE));
    });
    stream.on('error', () => reject(unreadable('This zip file is damaged. Export it again.')));
    stream.on('end', () => resolve(Buffer.concat(pieces)));
  });
}

/** Reads a CSV, OFX or QFX file, or this app's zipped export. */
export async function readStatement(bytes: Buffer, options: ReadOptions): Promise<Statement> {
  if (bytes.length === 0) throw unreadable('This file is empty.');
  if (OTHER_SIGNATURES.test(bytes.toString('latin1', 0, 64))) throw unreadable(OTHER_FORMAT);
  const file = isZip(bytes) ? await unzipExport(bytes) : bytes;
  const text = decodeText(file);
  const statement = await (isOfx(text) ? readOfx(text, options) : readCsv(Buffer.from(text), options));
  const account = namedAccount(options.choices?.accountName ?? '');
  for (const row of statement.rows) row.account ??= account;
  return statement;
}
