import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

// These scripts run before anything is installed, so they use nothing but Node.

export const root = fileURLToPath(new URL('..', import.meta.url));
export const fromRoot = (path) => join(root, path);

export class StepFailure extends Error {}

/** Runs a shell command with the project's tools on its path. Its output is shown if it fails, or if `live`. */
export function run(command, { cwd = '.', env = {}, live = false } = {}) {
  const path = `${fromRoot('node_modules/.bin')}${delimiter}${process.env.PATH}`;
  const child = spawn(command, {
    cwd: fromRoot(cwd),
    env: { ...process.env, PATH: path, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    shell: true,
    stdio: live ? 'inherit' : ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk) => (output += chunk));
  return new Promise((resolve, reject) => {
    child.on('error', reject);
    child.on('close', (code) =>
      code === 0 ? resolve() : reject(new StepFailure(`${output}\nFailed: ${command}`)),
    );
  });
}

/** Progress goes to stderr, which leaves stdout to the program. */
export async function step(title, work) {
  console.error(`${title}...`);
  const started = Date.now();
  await work();
  console.error(`${title}: done in ${Math.round((Date.now() - started) / 1000)} s`);
}

const NOT_SOURCE = /^(node_modules|dist|ios|android|testing|\..*|.*\.test\.tsx?|expo-env\.d\.ts)$/;

function addToHash(hash, path) {
  if (!existsSync(fromRoot(path))) return;
  if (!statSync(fromRoot(path)).isDirectory())
    return void hash.update(path).update(readFileSync(fromRoot(path)));
  for (const name of readdirSync(fromRoot(path)).sort()) {
    if (!NOT_SOURCE.test(name)) addToHash(hash, `${path}/${name}`);
  }
}

/** Runs the step unless `stamp` shows that it last ran on these same inputs. */
export async function stepIfStale(title, { inputs, stamp }, work) {
  const hash = createHash('sha256');
  for (const path of inputs) addToHash(hash, path);
  const wanted = hash.digest('hex');
  const file = fromRoot(stamp);
  if (existsSync(file) && readFileSync(file, 'utf8') === wanted) return;
  rmSync(file, { force: true });
  await step(title, work);
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, wanted);
}

/** A script's body. A failed step ends it with that step's output, and no stack trace. */
export async function main(work) {
  try {
    await work();
  } catch (error) {
    if (!(error instanceof StepFailure)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
