import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  schema: './src/**/*{t,T}ables.ts',
  out: './migrations',
});
