import type { Merchant } from '../merchantList';
import { sectorOf, type Sector } from './sectors';
import { isSign, levelText, wordsOf } from './words';

/**
 * How much else a text may say and still name the merchant.
 * - `distinctive` (no sign): nobody else has this name.
 * - `leading` (`~`): also a surname or a phrase, so it must come first, with no other trade named.
 * - `alone` (`=`): an ordinary word, so only numbers, a town or filler may follow.
 * - `qualified` (`?`): a very common word, so the merchant's own trade or a branch's number must follow.
 */
export type Strictness = 'distinctive' | 'leading' | 'alone' | 'qualified';

export interface Alias {
  merchant: Merchant;
  sector: Sector;
  strictness: Strictness;
  /** Of the key. */
  length: number;
  /** Where in the key its last word begins. */
  lastWordAt: number;
  /** An `&` counts as a word. */
  wordCount: number;
}

/** Keys have no spaces, so "WAL MART", "Wal-Mart" and "WALMART" are one. */
export interface AliasIndex {
  /** The aliases that share a key, in the catalogue's order. */
  whole: Map<string, Alias[]>;
  sortedKeys: string[];
  /** The keys of well-known merchants, by what is left of them without vowels. */
  byConsonants: Map<string, string[]>;
}

export const withoutVowels = (key: string): string => key.replace(/(?<!^)[aeiou]/g, '');

const STRICTNESS_SIGNS: Record<string, Strictness> = { '~': 'leading', '=': 'alone', '?': 'qualified' };

export function indexAliases(merchants: readonly Merchant[]): AliasIndex {
  const whole = new Map<string, Alias[]>();
  function add(merchant: Merchant, spelling: string[], strictness: Strictness): void {
    const words = spelling.filter((word) => !isSign(word));
    const key = words.join('');
    const alias: Alias = {
      merchant,
      sector: sectorOf(merchant.purpose),
      strictness,
      length: key.length,
      lastWordAt: key.length - (words.at(-1)?.length ?? 0),
      wordCount: spelling.length,
    };
    whole.set(key, [...(whole.get(key) ?? []), alias]);
    const keepsMeaning = strictness === 'distinctive' || (strictness === 'leading' && words.length > 2);
    if (words[0] === 'the' && keepsMeaning) add(merchant, spelling.slice(1), strictness);
  }

  for (const merchant of merchants) {
    for (const alias of merchant.aliases) {
      add(merchant, wordsOf(levelText(alias)), STRICTNESS_SIGNS[alias.charAt(0)] ?? 'distinctive');
    }
  }
  const byConsonants = new Map<string, string[]>();
  for (const [key, [alias]] of whole) {
    if (alias!.merchant.isIndexed) continue;
    const consonants = withoutVowels(key);
    byConsonants.set(consonants, [...(byConsonants.get(consonants) ?? []), key]);
  }
  return { whole, sortedKeys: [...whole.keys()].sort(), byConsonants };
}
