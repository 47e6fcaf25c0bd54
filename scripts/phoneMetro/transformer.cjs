// Metro transforms every file once for each platform, though most come out the same. This does those once.
const { createHash } = require('node:crypto');
const { existsSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { deserialize, serialize } = require('node:v8');
const worker = require(require('expo/metro-config').unstable_transformerPath);

// All that Expo's transforms read the platform for.
const DEPENDS_ON_PLATFORM = /\bPlatform\b|EXPO_OS|use dom/;

exports.getCacheKey = worker.getCacheKey;

exports.transform = async (config, projectRoot, filename, data, options) => {
  const transform = () => worker.transform(config, projectRoot, filename, data, options);
  if (options.type === 'asset' || DEPENDS_ON_PLATFORM.test(data.toString())) return transform();

  const inputs = JSON.stringify([filename, { ...options, platform: null }]);
  const file = join(
    process.env.SHARED_TRANSFORMS,
    createHash('sha1').update(inputs).update(data).digest('hex'),
  );
  if (existsSync(file)) return deserialize(readFileSync(file));
  const result = await transform();
  writeFileSync(file, serialize(result));
  return result;
};
