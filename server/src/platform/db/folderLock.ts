import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import type { Server } from 'node:net';
import { hostname } from 'node:os';
import { join } from 'node:path';
import lockfile from 'proper-lockfile';
import { SetupError } from '../errors';
import { callHolder, listenAsHolder } from './folderSocket';

export interface FolderLock {
  /** Where commands reach this process. Undefined on a file system that has no sockets. */
  socket?: Server;
  release: () => Promise<void>;
}

/** Two processes on one embedded database would lose each other's commits. */
export async function lockFolder(folder: string): Promise<FolderLock> {
  const lockfilePath = join(folder, 'lock');
  const holderFile = join(folder, 'lock-holder');
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    // The library goes by a lock's age alone. It would take a busy holder's, and wait for a killed one's.
    if ((await callHolder(folder))?.destroy()) throw Object.assign(new Error(), { code: 'ELOCKED' });
    if (existsSync(holderFile) && readFileSync(holderFile, 'utf8') === hostname()) {
      // Of two processes that find the same dead holder, the second fails here.
      rmSync(holderFile);
      rmSync(lockfilePath, { recursive: true, force: true });
    }
    const unlock = await lockfile.lock(folder, { lockfilePath, stale: 60_000, update: 2_000 });
    const socket = await listenAsHolder(folder).catch(() => undefined);
    if (socket) writeFileSync(holderFile, hostname());
    return {
      socket,
      async release() {
        rmSync(holderFile, { force: true });
        socket?.close();
        await unlock();
      },
    };
  } catch (error) {
    const { code = '' } = error as NodeJS.ErrnoException;
    throw new SetupError(
      // EAGAIN is a living holder with a full queue of callers.
      ['ELOCKED', 'EAGAIN'].includes(code)
        ? `Another Cashflow process is using ${folder}. Stop it, or set CASHFLOW_DATA_DIR to another folder.`
        : `Cannot write to the data folder ${folder} (${code}). Check CASHFLOW_DATA_DIR and the disk's free space.`,
    );
  }
}
