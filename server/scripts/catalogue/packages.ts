import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

export const require = createRequire(import.meta.url);

export const readPackageFile = (file: string): Buffer => readFileSync(require.resolve(file));
