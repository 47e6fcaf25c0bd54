const babelJest = require('babel-jest');
const { transformSync } = require('esbuild');

const IN_FLOW = /@(no)?flow\b|^import type|^export type/m;
// The picker reads a constant before it is declared, which works only once Babel has made it a `var`.
const LIBRARY = /node_modules\/(?!@react-native-picker)/;

/** Babel compiles the app as Metro does, and libraries written in Flow. esbuild, far quicker, takes the rest. */
exports.createTransformer = (babelOptions) => {
  const babel = babelJest.createTransformer(babelOptions);
  return {
    getCacheKey: babel.getCacheKey,
    process(source, path, options) {
      const loader = /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx';
      if (!LIBRARY.test(path) || (loader === 'jsx' && IN_FLOW.test(source))) {
        return babel.process(source, path, options);
      }
      const { code } = transformSync(source, {
        loader,
        format: 'cjs',
        jsx: 'automatic',
        define: { 'process.env.EXPO_OS': JSON.stringify(babelOptions.caller.platform) },
        supported: { 'dynamic-import': false },
        tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
      });
      return { code };
    },
  };
};
