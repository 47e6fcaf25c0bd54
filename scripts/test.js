import { buildProduct } from './builds.js';
import { findChromium } from './chromium.js';
import { buildSqlite, install } from './install.js';
import { main, run, step, StepFailure } from './steps.js';

const failures = [];

/** A failed check does not stop the others, so one run shows everything that is wrong. */
const check = (title, command, options) =>
  step(title, () => run(command, options)).catch((error) => {
    console.error(error.message);
    failures.push(title);
  });

async function ensureChromium() {
  if (findChromium()) return;
  await step('Fetching Chromium', () => run('playwright install chromium')).catch(() => {
    throw new StepFailure('The browser tests need Chromium. Put it on PATH, or set CHROMIUM_PATH.');
  });
}

async function buildAndLint() {
  await buildProduct();
  await check('Lint', 'eslint --max-warnings 0 .');
}

async function compileAndCheckTypes() {
  await buildSqlite();
  await check('Types', 'tsc -p core && tsc -p server && tsc -p mobile && tsc -p bench');
}

await main(async () => {
  await install();
  await ensureChromium();
  await Promise.all([
    buildAndLint(),
    compileAndCheckTypes(),
    check('Phone build', 'node scripts/testPhone.js'),
  ]);
  await Promise.all([
    check('Unit and server tests', 'vitest run', { live: true }),
    check('Phone screens', 'jest --config e2e/phone/jest.config.js'),
  ]);
  await check('Browser tests', 'playwright test', { live: true });
  if (failures.length > 0) throw new StepFailure(`Failed: ${failures.join(', ')}`);
  console.error('All checks passed.');
});
