import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createContext, runInContext } from 'node:vm';
import { build, transformSync, type Plugin } from 'esbuild';

const load = createRequire(import.meta.url);
const library = dirname(load.resolve('expo-widgets/package.json'));
const stub = (name: string) => join(library, `bundle/${name}-stub.ts`);

export interface IosNode {
  type: string;
  props: {
    text?: string;
    destination?: string;
    children?: IosNode | IosNode[];
    modifiers?: ({ $type: string } & Record<string, unknown>)[];
  };
}

/** The text that a release build makes of the layout function. */
function compileLayout(): string {
  const { code } = load('@babel/core').transformFileSync(
    fileURLToPath(new URL('../iosLayout.tsx', import.meta.url)),
    {
      cwd: fileURLToPath(new URL('../..', import.meta.url)),
      envName: 'production',
      caller: { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes', isDev: false },
    },
  );
  const exports = {} as { drawOnIos: string };
  new Function('exports', 'require', code)(exports, () => ({}));
  return exports.drawOnIos;
}

// The stubs lack most of what is imported from them, which only CommonJS allows. Other native code is left out.
const asLenientAsMetro: Plugin = {
  name: 'as-lenient-as-metro',
  setup({ onResolve, onLoad }) {
    onResolve({ filter: /^react-native[/-]/ }, () => ({ external: true }));
    onLoad({ filter: /-stub\.ts$/ }, ({ path }) => ({
      contents: transformSync(readFileSync(path), { loader: 'ts', format: 'cjs' }).code,
    }));
  },
};

/** The widget process's JavaScript, with the stubs that the library's own Metro config gives it. */
async function bundleRuntime(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [join(library, 'bundle/index.ts')],
    bundle: true,
    write: false,
    jsx: 'automatic',
    tsconfigRaw: {},
    logLevel: 'error',
    define: { __DEV__: 'false' },
    alias: {
      expo: stub('expo'),
      'expo-modules-core': stub('expo-modules-core'),
      react: stub('react'),
      'react/jsx-runtime': stub('jsx-runtime'),
      'react-native': stub('react-native'),
    },
    plugins: [asLenientAsMetro],
  });
  return outputFiles[0]!.text;
}

/** Draws as the widget's process does, in a context that has nothing of the app's. */
export async function openIosRuntime(): Promise<(props: object, environment: object) => IosNode> {
  const context = createContext({ require: () => ({}) });
  runInContext(await bundleRuntime(), context);
  runInContext(`__expoWidgetLayout = (${compileLayout()})`, context);
  return (props, environment) => context.__expoWidgetRender(props, environment);
}
