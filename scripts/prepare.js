// npm runs this after `npm install`, and before it packs the program or installs it from a git URL.
import { existsSync, lstatSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';
import { buildProduct } from './builds.js';
import { install } from './install.js';
import { main, root } from './steps.js';

/**
 * For `npm install --global GIT_URL`, npm runs an inner install in a temporary clone. That inherits
 * `--global`, and so links the clone to where the package should go, just before the clone is deleted.
 * Once the inner install is over, this puts an empty folder back in the link's place.
 */
function unlinkTemporaryClone() {
  const { npm_config_global_prefix: prefix, _PACOTE_NO_PREPARE_: isInnerInstall } = process.env;
  if (!prefix || isInnerInstall || !/_cacache[\\/]tmp[\\/]git-clone/.test(root)) return;
  const target = join(prefix, process.platform === 'win32' ? '' : 'lib', 'node_modules', 'cashflow');
  if (
    existsSync(target) &&
    lstatSync(target).isSymbolicLink() &&
    realpathSync(target) === realpathSync(root)
  ) {
    unlinkSync(target);
    mkdirSync(target);
  }
}

await main(async () => {
  await install();
  await buildProduct();
  unlinkTemporaryClone();
});
