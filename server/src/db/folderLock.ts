import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { hostname } from 'node:os';
import { join } from 'node:path';
import lockfile from 'proper-lockfile';
import { SetupError } from '../errors';

const held = new Set<string>();

/** Two processes on one embedded database would lose each other's commits. Returns the way to unlock. */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  const lockfilePath = join(folder, 'lock');
  const holderFile = join(folder, 'lock-holder');
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    // The library alone would wait for a killed process's lock to go stale.
    if (existsSync(lockfilePath) && holderHasDied(folder, holderFile)) {
      rmSync(holderFile);
      rmSync(lockfilePath, { recursive: true });
    }
    const release = await lockfile.lock(folder, { lockfilePath, stale: 60_000, update: 2_000 });
    writeFileSync(holderFile, `${process.pid} ${hostname()}`);
    held.add(folder);
    return async () => {
      held.delete(folder);
      rmSync(holderFile, { force: true });
      await release();
    };
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      code === 'ELOCKED'
        ? `Another Cashflow process is using ${folder}. Stop it, or set CASHFLOW_DATA_DIR to another folder.`
        : `Cannot write to the data folder ${folder} (${code}). Check CASHFLOW_DATA_DIR and the disk's free space.`,
    );
  }
}

function holderHasDied(folder: string, holderFile: string): boolean {
  const [pid, host] = existsSync(holderFile) ? readFileSync(holderFile, 'utf8').split(' ') : [];
  if (host !== hostname()) return false;
  // In a container, a restart gets the same process id.
  if (Number(pid) === process.pid) return !held.has(folder);
  try {
    process.kill(Number(pid), 0);
    // A killed process lingers as a zombie until its parent collects it.
    return process.platform === 'linux' && /\) Z /.test(readFileSync(`/proc/${pid}/stat`, 'utf8'));
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'ESRCH';
  }
}
