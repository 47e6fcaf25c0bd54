import { createWriteStream, lstatSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import type { Db } from '../../platform/db/database';
import { syncPath } from '../../platform/db/durableFiles';
import { SetupError } from '../../platform/errors';
import { readHeader, rowCountsOf, type Header, type RowCounts } from './file';
import { withSnapshot, type SnapshotSource } from './snapshot';

export const writeBackup = (db: Db, path: string): Promise<RowCounts> => saveSnapshot(withSnapshot(db), path);

/** The file appears under its name only once it is whole and on disk. */
export async function saveSnapshot(source: SnapshotSource, path: string): Promise<RowCounts> {
  const draft = `${path}.partial`;
  try {
    await source((text) =>
      pipeline(text, createGzip({ level: 3 }), createWriteStream(draft, { mode: 0o600, flush: true })),
    );
    const header = (await readHeader(draft)) as Header;
    await refuseLoss(path, header);
    await rename(draft, path);
    await syncPath(dirname(path));
    return rowCountsOf(header);
  } catch (error) {
    // Where the draft could not be made, looking for it can fail too.
    await rm(draft).catch(() => {});
    const { syscall, code } = error as NodeJS.ErrnoException;
    if (code === 'ECONNRESET') throw new SetupError('The server stopped answering. No backup was made.');
    throw syscall ? new SetupError(`Cannot write ${path} (${code}). No backup was made.`) : error;
  }
}

/** An earlier backup may be replaced, but not by an empty one: that is `backup` typed for `restore`. */
async function refuseLoss(path: string, header: Header): Promise<void> {
  const found = lstatSync(path, { throwIfNoEntry: false });
  if (!found || (found.isFile() && found.size === 0)) return;
  const earlier = found.isFile() && (await readHeader(path).catch(() => undefined));
  if (!earlier) throw new SetupError(`${path} exists and is not a backup file. No backup was made.`);
  if (rowCountsOf(earlier).users && !rowCountsOf(header).users) {
    throw new SetupError(`${path} has accounts and the database has none. No backup was made.`);
  }
}
