import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import type { Requests, Seeded } from './backend';

export const NOW = '2026-03-18T12:00:00.000Z';

// It starts as this file loads, so it is ready by the time that the app's own files have compiled.
const backend = fork(join(__dirname, 'backend.ts'), [NOW], { execArgv: ['--import', 'tsx'] });
const stopped = once(backend, 'exit');

async function nextReply() {
  const [message] = await Promise.race([once(backend, 'message'), stopped]);
  if (backend.exitCode !== null) throw new Error('The test server stopped.');
  return message.reply;
}

export function askServer<Name extends keyof Requests>(name: Name, ...args: Parameters<Requests[Name]>) {
  backend.send([name, ...args]);
  return nextReply() as ReturnType<Requests[Name]>;
}

/** Filled before the first test. */
export const seeded = {} as Seeded;

const ready = nextReply();
beforeAll(async () => void Object.assign(seeded, await ready));
afterAll(async () => {
  backend.disconnect();
  await stopped;
});
