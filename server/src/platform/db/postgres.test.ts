import { spawn, spawnSync } from 'node:child_process';
import { chmodSync, existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createPostgresDatabase, postgresUrl } from '../../testing/databases';
import { openPostgres } from './postgres';

test.runIf(postgresUrl)('refuses a server whose dates it would misread', async ({ onTestFinished }) => {
  const { url, drop } = await createPostgresDatabase();
  onTestFinished(drop);
  const dayFirst = new URL(url);
  dayFirst.searchParams.set('options', '-c DateStyle=SQL,DMY');
  await expect(openPostgres(dayFirst.href)).rejects.toThrow('SET DateStyle = ISO');
});

const hasPooler = spawnSync('pgbouncer', ['--version']).status === 0;

test.runIf(postgresUrl && hasPooler)(
  'refuses a pooler in transaction mode, and takes one in session mode',
  async ({ onTestFinished }) => {
    const { url, drop } = await createPostgresDatabase();
    const { hostname, port, username, pathname } = new URL(url);
    const folder = mkdtempSync(join(tmpdir(), 'cashflow-pooler-'));
    chmodSync(folder, 0o777);
    const target = `host=${hostname} port=${port} user=${username} dbname=${pathname.slice(1)}`;
    const modes = ['session', 'transaction'].map((mode) => `by_${mode} = ${target} pool_mode=${mode}`);
    const own = [
      'auth_type = any',
      `unix_socket_dir = ${folder}`,
      process.getuid?.() === 0 ? 'user = nobody' : '',
    ];
    writeFileSync(join(folder, 'pooler.ini'), ['[databases]', ...modes, '[pgbouncer]', ...own].join('\n'));
    const pooler = spawn('pgbouncer', [join(folder, 'pooler.ini')], { stdio: 'ignore' });
    onTestFinished(async () => {
      pooler.kill('SIGKILL');
      await drop();
      rmSync(folder, { recursive: true });
    });
    await expect.poll(() => existsSync(join(folder, '.s.PGSQL.6432')), { timeout: 30_000 }).toBe(true);

    const through = (name: string) => `postgres://${username}@localhost:6432/${name}?host=${folder}`;
    await expect(openPostgres(through('by_transaction'))).rejects.toThrow('pooler in transaction mode');
    await (await openPostgres(through('by_session'))).close();
  },
);
