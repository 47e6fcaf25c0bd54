import { spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';

// Like npm, it has written its record of the packages by the time that it is interrupted.
const NPM = `#!/bin/sh
echo run >> runs
mkdir -p node_modules && cp package-lock.json node_modules/.package-lock.json
[ -z "$INTERRUPT" ] || kill -KILL "$(cat pid)"`;

test.skipIf(process.platform === 'win32')(
  'an interrupted install is done again, once',
  ({ onTestFinished }) => {
    const clone = mkdtempSync(join(tmpdir(), 'cashflow-install-'));
    onTestFinished(() => rmSync(clone, { recursive: true }));
    cpSync(fileURLToPath(new URL('../../scripts', import.meta.url)), join(clone, 'scripts'), {
      recursive: true,
    });
    writeFileSync(join(clone, 'package.json'), '{"type": "module"}');
    writeFileSync(join(clone, 'package-lock.json'), '{"packages": {}}');
    mkdirSync(join(clone, 'bin'));
    writeFileSync(join(clone, 'bin/npm'), NPM, { mode: 0o755 });

    const install = (INTERRUPT = '') =>
      spawnSync('sh', ['-c', `echo $$ > pid; exec "${process.execPath}" scripts/build.js`], {
        cwd: clone,
        env: { PATH: `${join(clone, 'bin')}:${process.env.PATH}`, INTERRUPT },
      }).status;
    expect([install('yes'), install(), install()]).toEqual([null, 0, 0]);
    expect(readFileSync(join(clone, 'runs'), 'utf8')).toBe('run\nrun\n');
  },
);
