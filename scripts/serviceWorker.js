import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { root } from './steps.js';

const NEEDED_OFFLINE = /\.(html|js|wasm|ttf|png|ico)$/;
const HAS_CONTENT_HASH = /[0-9a-f]{32}/;

/** Adds the service worker to the web build in `folder`, with the list of that build's files. */
export async function bundleServiceWorker(folder) {
  const hashOf = (name) =>
    createHash('sha256')
      .update(readFileSync(join(folder, name)))
      .digest('hex');
  const files = readdirSync(folder, { recursive: true })
    .filter((name) => NEEDED_OFFLINE.test(name))
    // With no revision, Workbox takes the file from the browser's cache instead of fetching it again.
    .map((name) => ({
      url: name.replaceAll(sep, '/'),
      revision: HAS_CONTENT_HASH.test(name) ? null : hashOf(name),
    }));
  await build({
    absWorkingDir: root,
    entryPoints: ['mobile/lib/platform/serviceWorker.web.ts'],
    outfile: join(folder, 'serviceWorker.js'),
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(files) },
  });
}
