import type { Merchant } from '../merchantList';
import { sectorOf, type Sector } from './sectors';
import { firstFrom } from './sortedKeys';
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
  /** The words that the key is made of. */
  words: string[];
  /** An `&` counts as a word. */
  wordCount: number;
}

const STRICTNESS_SIGNS: Record<string, Strictness> = { '~': 'leading', '=': 'alone', '?': 'qualified' };

const TWO_LETTERS: Record<string, string> = { ä: 'ae', ö: 'oe', ø: 'oe', ü: 'ue', å: 'aa' };

/** Card terminals write Mömax as MOMAX or as MOEMAX. */
export function withTwoLetterVowels(alias: string): string[] {
  return [...new Set([alias, alias.replace(/[äöøüå]/gi, (vowel) => TWO_LETTERS[vowel.toLowerCase()]!)])];
}

/** Keys have no spaces, so "WAL MART", "Wal-Mart" and "WALMART" are one. */
function aliasesOf(merchant: Merchant): [key: string, alias: Alias][] {
  return merchant.aliases.flatMap(withTwoLetterVowels).flatMap((written) => {
    const strictness = STRICTNESS_SIGNS[written.charAt(0)] ?? 'distinctive';
    const whole = wordsOf(levelText(written));
    const keepsMeaning = strictness === 'distinctive' || (strictness === 'leading' && whole.length > 2);
    const spellings = whole[0] === 'the' && keepsMeaning ? [whole, whole.slice(1)] : [whole];
    return spellings.map((spelling): [string, Alias] => {
      const words = spelling.filter((word) => !isSign(word));
      const key = words.join('');
      const sector = sectorOf(merchant.purpose);
      return [key, { merchant, sector, strictness, length: key.length, words, wordCount: spelling.length }];
    });
  });
}

/** The build works this out, which spares the server from reading 40,000 aliases at its start. */
export interface AliasTable {
  /** Sorted. A key that several merchants have is there once for each. */
  keys: string[];
  /** For each key, its merchant's position in the catalogue. */
  owners: number[];
}

export function aliasTableOf(merchants: readonly Merchant[]): AliasTable {
  const rows = merchants
    .flatMap((merchant, owner) => [...new Map(aliasesOf(merchant)).keys()].map((key) => ({ key, owner })))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key));
  return { keys: rows.map(({ key }) => key), owners: rows.map(({ owner }) => owner) };
}

const NONE: readonly Alias[] = [];

export class AliasIndex {
  readonly sortedKeys: readonly string[];
  private readonly owners: readonly number[];
  private readonly found = new Map<string, Alias[]>();

  constructor(
    private readonly merchants: readonly Merchant[],
    { keys, owners }: AliasTable,
  ) {
    this.sortedKeys = keys;
    this.owners = owners;
  }

  /** The aliases that share a key, in the catalogue's order. */
  withKey(key: string): readonly Alias[] {
    let aliases = this.found.get(key);
    if (aliases) return aliases;
    let at = firstFrom(this.sortedKeys, key);
    if (this.sortedKeys[at] !== key) return NONE;
    this.found.set(key, (aliases = []));
    for (; this.sortedKeys[at] === key; at++) {
      for (const [own, alias] of aliasesOf(this.merchants[this.owners[at]!]!))
        if (own === key) aliases.push(alias);
    }
    return aliases;
  }
}
