import { readFileSync } from 'node:fs';
import { shippedPath } from '../../src/paths';
import { keyOf } from './owners';

/** From the loosest to the strictest. */
const SIGNS = '~=?-';

const lines = readFileSync(shippedPath('server/catalogue/shared-names.txt'), 'utf8').matchAll(
  /^([=?-]) (.*)/gm,
);
const SIGN_OF = new Map([...lines].flatMap(([, sign, keys]) => keys!.split(' ').map((key) => [key, sign!])));

/** The alias, made stricter or left out if independent firms have that name too. */
export function guarded(alias: string): string | never[] {
  const sign = SIGN_OF.get(keyOf(alias));
  if (!sign || SIGNS.indexOf(sign) <= SIGNS.indexOf(alias.charAt(0))) return alias;
  return sign === '-' ? [] : sign + alias.replace(/^[~=]/, '');
}
