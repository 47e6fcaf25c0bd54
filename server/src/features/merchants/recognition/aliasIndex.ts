import type { Merchant } from '../merchantList';
import { isSign, levelText, wordsOf } from './words';

/**
 * How much else a text may say and still name the merchant.
 * - `distinctive` (no sign): nobody else has this name.
 * - `leading` (`~`): also a surname or a phrase, so it must come first, with no other trade named.
 * - `alone` (`=`): an ordinary word, so only numbers, a city or filler may follow.
 */
type Strictness = 'distinctive' | 'leading' | 'alone';

export interface Alias {
  merchant: Merchant;
  strictness: Strictness;
  /** Of the key. */
  length: number;
  /** An `&` counts as a word. */
  wordCount: number;
  /** An alias that differs only in its spacing, as Co-op does from Coop. */
  namesake: Alias | undefined;
}

/** Keys have no spaces, so "WAL MART", "Wal-Mart" and "WALMART" are one. */
export interface AliasIndex {
  whole: Map<string, Alias>;
  /** Every beginning of every key, so that a search stops early. */
  beginnings: Set<string>;
  /** Aliases cut off inside their last word. Null where two merchants share the stump. */
  stumps: Map<string, Alias | null>;
}

const STRICTNESS_SIGNS: Record<string, Strictness> = { '~': 'leading', '=': 'alone' };
const MIN_STUMP_LENGTH = 9;
const MIN_LAST_WORD_LENGTH = 2;

function addAlias(index: AliasIndex, merchant: Merchant, spelling: string[], strictness: Strictness): void {
  const words = spelling.filter((word) => !isSign(word));
  const key = words.join('');
  const wordCount = spelling.length;
  const earlier = index.whole.get(key);
  const namesake = earlier?.wordCount === wordCount ? earlier.namesake : earlier;
  const alias = { merchant, strictness, length: key.length, wordCount, namesake };
  index.whole.set(key, alias);
  for (let length = 1; length <= key.length; length++) index.beginnings.add(key.slice(0, length));
  if (strictness === 'alone') return;

  const shortest = Math.max(MIN_STUMP_LENGTH, words.slice(0, -1).join('').length + MIN_LAST_WORD_LENGTH);
  for (let length = shortest; length < key.length; length++) {
    const stump = key.slice(0, length);
    const isShared = index.stumps.has(stump) && index.stumps.get(stump)?.merchant !== merchant;
    index.stumps.set(stump, isShared ? null : alias);
  }
  if (words[0] === 'the') addAlias(index, merchant, spelling.slice(1), strictness);
}

/** Where two merchants have the same alias, the later one keeps it. */
export function indexAliases(merchants: readonly Merchant[]): AliasIndex {
  const index: AliasIndex = { whole: new Map(), beginnings: new Set(), stumps: new Map() };
  for (const merchant of merchants) {
    for (const alias of merchant.aliases) {
      addAlias(
        index,
        merchant,
        wordsOf(levelText(alias)),
        STRICTNESS_SIGNS[alias.charAt(0)] ?? 'distinctive',
      );
    }
  }
  return index;
}
