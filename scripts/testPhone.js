// Checks all of a phone build that needs no native SDK: both bundles, and the generated native projects.
import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { HAS_HERMES_COMPILER } from './hermes.js';
import { install } from './install.js';
import { fromRoot, main, run, step } from './steps.js';

const SCRATCH = '.cache/phone';
// Prebuild writes beside the app's config and edits its package.json, so it gets a copy of what it reads.
const PREBUILD_INPUTS = [
  'package.json',
  'mobile/package.json',
  'mobile/app.config.ts',
  'mobile/assets',
  'mobile/plugins',
  'mobile/widgets/catalogue.json',
];

/** As Hermes bytecode, which is what a phone runs. Its compiler refuses syntax that the bundler lets through. */
function exportBundles() {
  const flags = HAS_HERMES_COMPILER ? '' : '--no-bytecode';
  return run(`expo export --platform ios --platform android ${flags} --output-dir ../${SCRATCH}/bundles`, {
    cwd: 'mobile',
  });
}

function prebuild() {
  for (const path of PREBUILD_INPUTS)
    cpSync(fromRoot(path), fromRoot(join(SCRATCH, path)), { recursive: true });
  return run('expo prebuild --no-install', { cwd: `${SCRATCH}/mobile`, env: { CI: '1' } });
}

await main(async () => {
  await install();
  rmSync(fromRoot(SCRATCH), { recursive: true, force: true });
  await Promise.all([
    step('Exporting the iOS and Android bundles', exportBundles),
    step('Generating the native projects', prebuild),
  ]);
  await step('Checking the phone build', () =>
    run('node --test scripts/phoneChecks.js', { env: { PHONE_BUILD: fromRoot(SCRATCH) } }),
  );
});
