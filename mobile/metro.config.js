const { getDefaultConfig } = require('expo/metro-config');
const { version } = require('../package.json');

const config = getDefaultConfig(module.path);
// The web build has the app's version written into a cached module, which an upgrade would otherwise reuse.
config.cacheVersion = version;
// In a browser, SQLite is a WebAssembly file.
config.resolver.assetExts.push('wasm');
// A module runs when it is first used, so Home does not wait for the code of other screens.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
