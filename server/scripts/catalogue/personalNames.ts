import { readFileSync } from 'node:fs';
import { allLocales } from '@faker-js/faker';
import { nameWords, wordSet } from '../../src/features/merchants/recognition/words';
import { shippedPath } from '../../src/paths';
import { ENGLISH_DICTIONARY } from './ordinaryWords';

const LOCALES = [
  ...['en', 'en_AU', 'en_IN', 'en_NG', 'en_ZA', 'yo_NG', 'de', 'de_CH', 'nl', 'fr', 'es', 'es_MX', 'it'],
  ...['pl', 'pt_BR', 'pt_PT', 'sv', 'nb_NO', 'da', 'fi', 'tr'],
] as (keyof typeof allLocales)[];

/** Those that are also English words, such as Bill and Baker, are left out. */
function namesOf(kind: 'first_name' | 'last_name'): Set<string> {
  const names = LOCALES.flatMap((locale) => Object.values(allLocales[locale].person?.[kind] ?? {}).flat());
  const keys = names.map((name) => nameWords(name ?? '').join(' '));
  return new Set(keys.filter((key) => /^[a-z]{3,}$/.test(key) && !ENGLISH_DICTIONARY.has(key)));
}

const listed = readFileSync(shippedPath('server/catalogue/first-names.txt'), 'utf8').replace(/^#.*/gm, '');

export const FIRST_NAMES = new Set([...namesOf('first_name'), ...wordSet(listed)]);
const LAST_NAMES = namesOf('last_name');

export function isPersonalName(name: string): boolean {
  const key = nameWords(name).join(' ');
  return FIRST_NAMES.has(key) || LAST_NAMES.has(key);
}
