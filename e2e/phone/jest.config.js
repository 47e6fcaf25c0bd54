import { fileURLToPath } from 'node:url';
import android from 'jest-expo/android/jest-preset.js';
import ios from 'jest-expo/ios/jest-preset.js';

const inRepository = (path) => fileURLToPath(new URL(`../../${path}`, import.meta.url));
const SOURCES = '\\.[jt]sx?$';

function project(preset) {
  // Jest warns of this option inside a project.
  delete preset.watchPlugins;
  const [, { caller }] = preset.transform[SOURCES];
  const babelOptions = {
    caller: { ...caller, engine: 'hermes', supportsReactCompiler: true },
    configFile: inRepository('mobile/babel.config.js'),
    plugins: ['@babel/plugin-transform-dynamic-import'],
  };
  return {
    ...preset,
    rootDir: inRepository(''),
    roots: ['<rootDir>/e2e/phone'],
    // One file a platform: each file loads the whole app anew.
    testMatch: ['<rootDir>/e2e/phone/app.test.tsx'],
    cacheDirectory: '<rootDir>/node_modules/.cache/jest',
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/mobile/$1' },
    transform: {
      ...preset.transform,
      [SOURCES]: ['<rootDir>/e2e/phone/transformer.cjs', babelOptions],
    },
    transformIgnorePatterns: [
      preset.transformIgnorePatterns[0].replace(
        '(?!(',
        '(?!(victory-(?!vendor)|@shopify|d3-|internmap|country-to-currency|uuid|',
      ),
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: [...preset.setupFiles, '<rootDir>/e2e/phone/system/install.ts'],
  };
}

// The app keeps timers and connections for as long as it runs, which would keep Jest running too.
export default {
  forceExit: true,
  projects: [ios, android].map(project),
  maxWorkers: 2,
  testTimeout: 120_000,
};
