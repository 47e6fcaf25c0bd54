import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { refuseNewer } from '../../platform/db/migrate';
import { SetupError } from '../../platform/errors';

// A backup is gzipped text. Its first line is the header. Each line after that is a table's name, a tab,
// and a JSON array of some of its rows.

export const FORMAT = 'cashflow-backup';

export interface Header {
  format: typeof FORMAT;
  schemaVersion: number;
  createdAt: string;
  tables: Record<string, { columns: string[]; rows: number }>;
}

export type RowCounts = Record<string, number>;

export const rowCountsOf = ({ tables }: Header): RowCounts =>
  Object.fromEntries(Object.entries(tables).map(([name, { rows }]) => [name, rows]));

export const damaged = (path: string): SetupError =>
  new SetupError(`${path} is damaged or is not a Cashflow backup. Nothing was changed.`);

export async function* readLines(path: string): AsyncGenerator<string> {
  // The pipeline hands its errors to the last stream, and so to the loop.
  const input = pipeline(createReadStream(path), createGunzip(), () => {});
  try {
    yield* createInterface({ input });
  } catch (error) {
    const { code = '' } = error as NodeJS.ErrnoException;
    throw code.startsWith('Z_') ? damaged(path) : new SetupError(`Cannot read ${path} (${code}).`);
  } finally {
    input.destroy();
  }
}

function headerOf(firstLine = ''): Header | undefined {
  return firstLine.startsWith(`{"format":"${FORMAT}"`) ? (JSON.parse(firstLine) as Header) : undefined;
}

export async function readHeader(path: string): Promise<Header | undefined> {
  for await (const line of readLines(path)) return headerOf(line);
  return undefined;
}

/** Reads the whole file, since gzip's checksum is at its end. */
export async function checkBackup(path: string): Promise<Header> {
  let firstLine: string | undefined;
  for await (const line of readLines(path)) firstLine ??= line;
  const header = headerOf(firstLine);
  if (!header) throw damaged(path);
  refuseNewer(header.schemaVersion, path);
  return header;
}

/** A time for a file's name, such as 2025-03-01T120000. */
export const timeInName = (time: Date): string => time.toISOString().slice(0, 19).replaceAll(':', '');
