import { fileURLToPath } from 'node:url';

/** A file that ships with the program. This module and the bundle both sit two folders below the root. */
export function shippedPath(fromRoot: string): string {
  return fileURLToPath(new URL(`../../${fromRoot}`, import.meta.url));
}
