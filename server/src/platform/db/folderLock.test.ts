import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, utimesSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { lockFolder } from './folderLock';

const BUSY_HOLDER = `import(${JSON.stringify(new URL('folderLock.ts', import.meta.url).href)})
  .then(({ lockFolder }) => lockFolder(process.argv[1]))
  .then(() => process.stdout.write('held', () => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0)))`;

test.for(['data', 'a very long name '.repeat(8)])(
  'a busy or suspended holder keeps its folder however old its lock is, and a killed one loses it at once',
  async (name, { onTestFinished }) => {
    const parent = mkdtempSync(join(tmpdir(), 'cashflow-lock-'));
    const folder = join(parent, name);
    const holder = spawn(process.execPath, ['--import', 'tsx', '-e', BUSY_HOLDER, folder]);
    onTestFinished(() => (holder.kill('SIGKILL'), rmSync(parent, { recursive: true })));
    await once(holder.stdout, 'data');

    utimesSync(join(folder, 'lock'), 0, 0);
    await expect(lockFolder(folder)).rejects.toThrow('Another Cashflow process');
    holder.kill('SIGSTOP');
    await expect(lockFolder(folder)).rejects.toThrow('Another Cashflow process');

    holder.kill('SIGKILL');
    await once(holder, 'exit');
    utimesSync(join(folder, 'lock'), new Date(), new Date());
    const lock = await lockFolder(folder);
    await expect(lockFolder(folder)).rejects.toThrow('Another Cashflow process');
    await lock.release();
    await (await lockFolder(folder)).release();
  },
);
