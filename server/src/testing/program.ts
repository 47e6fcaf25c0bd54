import type { SessionReply } from '@cashflow/core/api/replies';
import { spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { shippedPath } from '../paths';
import type { Environment } from '../platform/settings';
import { TestClient, TestUser } from './client';

/** The built `cashflow` program in a process of its own, with only the settings given. */
function launch(args: string[], env: Environment) {
  const child = spawn(process.execPath, [shippedPath('dist/server/cashflow.js'), ...args], {
    env: { PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const printed = new EventEmitter();
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => ((output += chunk), printed.emit('more')));
  }
  const killWithUs = () => child.kill('SIGKILL');
  process.on('exit', killWithUs);
  const ended = once(child, 'close').then(([code]) => {
    process.off('exit', killWithUs);
    return { code: code as number | null, output };
  });

  /** The pattern's first group, once the program has printed it. */
  async function waitFor(pattern: RegExp): Promise<string> {
    for (;;) {
      const found = pattern.exec(output)?.[1];
      if (found) return found;
      const outcome = await Promise.race([once(printed, 'more'), ended]);
      if ('code' in outcome && !pattern.test(output)) throw new Error(`The program ended:\n${output}`);
    }
  }
  return { child, ended, waitFor };
}

export const runProgram = (args: string[], env: Environment) => launch(args, env).ended;

export type ServingProgram = Awaited<ReturnType<typeof serveProgram>>;

export async function serveProgram(env: Environment) {
  const { child, ended, waitFor } = launch(['serve'], env);
  const url = await waitFor(/running at (\S+)\n/);
  const anonymous = new TestClient(url);
  /** As a person would, with the code from the terminal. Each address can do so once. */
  async function verify(email: string) {
    const code = await waitFor(new RegExp(`Sign-in code for ${email}: (\\d{6})`));
    return new TestUser(url, await anonymous.post<SessionReply>('/auth/email/verify', { email, code }));
  }
  return {
    url,
    anonymous,
    ended,
    verify,
    async signIn(email = `${crypto.randomUUID()}@example.com`) {
      await anonymous.post('/auth/email/start', { email });
      return verify(email);
    },
    /** The session of an earlier run, or of another instance. */
    resume: ({ session }: TestUser) => new TestUser(url, session),
    stop: (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), ended),
  };
}
