import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const resolve = { alias: { '@': fileURLToPath(new URL('./mobile', import.meta.url)) } };
const common = {
  setupFiles: ['./core/src/testing/seedProperties.ts'],
  testTimeout: 120_000,
  hookTimeout: 120_000,
};

export default defineConfig({
  test: {
    globalSetup: './scripts/testSetup.js',
    projects: [
      // Files share a worker's modules, since loading the server and compiling its database take longer than
      // most files' tests. So none of them may mock a module, a global or the timers.
      {
        resolve,
        test: { ...common, name: 'shared', include: ['{core,server,e2e}/**/*.test.ts'], isolate: false },
      },
      { resolve, test: { ...common, name: 'mobile', include: ['mobile/**/*.test.ts'] } },
    ],
  },
});
