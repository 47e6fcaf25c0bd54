import { build } from 'esbuild';
import { copyFileSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fromRoot, root } from './steps.js';

const output = fromRoot('dist/server');

// What the CommonJS packages in the bundle expect to find.
const PRELUDE = `#!/usr/bin/env node
import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`;

export async function bundleProgram() {
  rmSync(output, { recursive: true, force: true });
  const { metafile } = await build({
    absWorkingDir: root,
    entryPoints: {
      cashflow: 'server/src/cli/main.ts',
      statementWorker: 'server/src/features/statements/reader/statementWorker.js',
    },
    outdir: output,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    banner: { js: PRELUDE },
    external: ['pg-native'],
    legalComments: 'none',
    metafile: true,
  });
  const pglite = dirname(createRequire(fromRoot('server/')).resolve('@electric-sql/pglite'));
  for (const name of ['pglite.wasm', 'pglite.data', 'initdb.wasm']) {
    copyFileSync(join(pglite, name), join(output, name));
  }
  writeFileSync(join(output, 'THIRD_PARTY_LICENCES.txt'), licencesOf(Object.keys(metafile.inputs)));
}

function licencesOf(files) {
  const folders = new Set(files.flatMap((file) => /^.*node_modules\/(?:@[^/]+\/)?[^/]+/.exec(file) ?? []));
  const notices = [...folders].sort().map((folder) => {
    const read = (name) => readFileSync(fromRoot(`${folder}/${name}`), 'utf8');
    const { name, version, license } = JSON.parse(read('package.json'));
    const texts = readdirSync(fromRoot(folder)).filter((file) => /^(licen[cs]e|notice)/i.test(file));
    return [`${name} ${version} (${license})`, ...texts.map(read)].join('\n\n');
  });
  return notices.join(`\n${'-'.repeat(80)}\n`);
}
