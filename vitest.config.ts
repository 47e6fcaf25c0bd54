import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./mobile', import.meta.url)) } },
  test: {
    include: ['{core,server,mobile,e2e}/**/*.test.ts'],
    globalSetup: './scripts/testSetup.js',
    setupFiles: ['./core/src/testing/seedProperties.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
