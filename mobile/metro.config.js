const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);
// In a browser, SQLite is a WebAssembly file.
config.resolver.assetExts.push('wasm');
// A module runs when it is first used, so Home does not wait for the code of other screens.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
