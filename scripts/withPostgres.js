// Runs a command with TEST_DATABASE_URL naming a throwaway PostgreSQL: node scripts/withPostgres.js COMMAND...
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { main, run, StepFailure } from './steps.js';

const DEBIAN = '/usr/lib/postgresql';
const PROGRAMS = ['initdb', 'pg_ctl', 'createuser'];

function findPrograms() {
  const versions = existsSync(DEBIAN) ? readdirSync(DEBIAN).sort((a, b) => b - a) : [];
  const folders = [
    ...process.env.PATH.split(delimiter),
    ...versions.map((name) => join(DEBIAN, name, 'bin')),
  ];
  const found = folders.find((folder) => PROGRAMS.every((name) => existsSync(join(folder, name))));
  if (!found) throw new StepFailure('Install PostgreSQL 14 or later, or set TEST_DATABASE_URL to a server.');
  return found;
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  const id = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  return process.getuid?.() === 0 ? { uid: id('-u'), gid: id('-g') } : undefined;
}

async function withCluster(work) {
  const programs = findPrograms();
  const user = unprivilegedUser();
  const port = String(await freePort());
  const folder = mkdtempSync(join(tmpdir(), 'cashflow-postgres-'));
  const data = join(folder, 'data');
  const call = (name, ...args) =>
    execFileSync(join(programs, name), args, { ...user, cwd: folder, stdio: 'pipe' });
  // Ctrl-C reaches the command too. This process stays to stop the cluster.
  process.on('SIGINT', () => {});
  try {
    if (user) chownSync(folder, user.uid, user.gid);
    call('initdb', '--no-sync', '--auth=trust', '--encoding=UTF8', '--username=postgres', data);
    const options = `-h 127.0.0.1 -p ${port} -k "${folder}" -c max_connections=400`;
    call('pg_ctl', 'start', '--wait', '-D', data, '-l', join(folder, 'log'), '-o', options);
    // Not a superuser, as on a hosted PostgreSQL.
    call('createuser', '-h', folder, '-p', port, '-U', 'postgres', '--createdb', 'cashflow');
    await work(`postgres://cashflow@127.0.0.1:${port}/postgres`);
  } finally {
    if (existsSync(join(data, 'postmaster.pid'))) call('pg_ctl', 'stop', '--mode=immediate', '-D', data);
    rmSync(folder, { recursive: true, force: true });
  }
}

const runOn = (url) => run(process.argv.slice(2).join(' '), { env: { TEST_DATABASE_URL: url }, live: true });

await main(() => (process.env.TEST_DATABASE_URL ? runOn(process.env.TEST_DATABASE_URL) : withCluster(runOn)));
