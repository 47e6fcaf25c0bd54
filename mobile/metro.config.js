const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);
// In a browser, SQLite is a WebAssembly file.
config.resolver.assetExts.push('wasm');

module.exports = config;
