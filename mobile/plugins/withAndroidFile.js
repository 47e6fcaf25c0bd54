const { mkdirSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** Writes a file under android/app/src/main. */
module.exports = function withAndroidFile(config, { path, contents }) {
  return withDangerousMod(config, [
    'android',
    (mod) => {
      const file = join(mod.modRequest.platformProjectRoot, 'app/src/main', path);
      mkdirSync(dirname(file), { recursive: true });
      writeFileSync(file, contents);
      return mod;
    },
  ]);
};
