import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { hostname, tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { lockFolder } from './folderLock';

test.runIf(process.platform === 'linux')(
  'a suspended server keeps its folder however old its lock is, and a killed one loses it at once',
  async ({ onTestFinished }) => {
    const folder = mkdtempSync(join(tmpdir(), 'cashflow-lock-'));
    const holder = spawn('sleep', ['600']);
    onTestFinished(() => (holder.kill('SIGKILL'), rmSync(folder, { recursive: true })));
    const lock = join(folder, 'lock');
    mkdirSync(lock);
    writeFileSync(join(folder, 'lock-holder'), `${holder.pid} ${hostname()}`);

    holder.kill('SIGSTOP');
    await expect
      .poll(() => readFileSync(`/proc/${holder.pid}/stat`, 'utf8'), { timeout: 30_000 })
      .toContain(') T ');
    utimesSync(lock, 0, 0);
    await expect(lockFolder(folder)).rejects.toThrow('Another Cashflow process');

    holder.kill('SIGKILL');
    await once(holder, 'exit');
    utimesSync(lock, new Date(), new Date());
    const unlock = await lockFolder(folder);
    await expect(lockFolder(folder)).rejects.toThrow('Another Cashflow process');
    await unlock();
  },
);
