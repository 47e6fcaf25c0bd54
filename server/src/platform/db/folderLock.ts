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
    // The library goes by a lock's age alone. It would wait for a killed process's, and take a suspended one's.
    const holder = existsSync(lockfilePath) && stateOfHolder(folder, holderFile);
    if (holder === 'suspended') throw Object.assign(new Error(), { code: 'ELOCKED' });
    if (holder === 'dead') {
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

/** Undefined when it is running, or there is no telling. */
function stateOfHolder(folder: string, holderFile: string): 'dead' | 'suspended' | undefined {
  const [pid, host] = existsSync(holderFile) ? readFileSync(holderFile, 'utf8').split(' ') : [];
  if (host !== hostname()) return undefined;
  // In a container, a restart gets the same process id.
  if (Number(pid) === process.pid) return held.has(folder) ? undefined : 'dead';
  try {
    process.kill(Number(pid), 0);
    const status = process.platform === 'linux' ? readFileSync(`/proc/${pid}/stat`, 'utf8') : '';
    // A killed process lingers as a zombie until its parent collects it.
    if (/\) Z /.test(status)) return 'dead';
    return /\) T /.test(status) ? 'suspended' : undefined;
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'ESRCH' ? 'dead' : undefined;
  }
}
