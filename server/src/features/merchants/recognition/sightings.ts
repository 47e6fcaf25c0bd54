import type { Alias, AliasIndex } from './aliasIndex';
import { DIVISIONS, FILLER, TRADE_OF } from './vocabulary';
import { isSign } from './words';

export interface Sighting {
  alias: Alias;
  /** The position of the first word after the alias. */
  end: number;
  /** The alias was cut off or ran into other letters. */
  isPartial: boolean;
}

/** A name this long is still itself with anything glued to it, as in "WATERSTONESGIFTCAR". */
const LONG_NAME = 9;
/** One this long may carry a whole word, but not an ending that makes another word of it. */
const MIDDLING_NAME = 7;
/** One this long may carry only a whole word that we know. */
const SHORT_NAME = 4;
const WHOLE_WORD = 6;

function survivesGlue({ merchant, strictness, wordCount }: Alias, length: number, glued: string): boolean {
  if (strictness === 'alone' || (length === SHORT_NAME && glued.length < WHOLE_WORD)) return false;
  if (FILLER.has(glued) || DIVISIONS.has(glued)) return true;
  if (TRADE_OF.has(glued)) return TRADE_OF.get(glued) === merchant.category;
  if (strictness !== 'distinctive') return false;
  return length >= (wordCount === 1 && glued.length >= WHOLE_WORD ? MIDDLING_NAME : LONG_NAME);
}

function gluedAlias(index: AliasIndex, key: string, from: number): Alias | undefined {
  let found: Alias | undefined;
  for (let length = Math.max(from + 1, SHORT_NAME); length < key.length; length++) {
    const name = key.slice(0, length);
    if (!index.beginnings.has(name)) break;
    const alias = index.whole.get(name);
    if (alias && survivesGlue(alias, length, key.slice(length))) found = alias;
  }
  return found;
}

/** "DAYS INNS" is Days Inn. A single word is not safe: Eurostars is a hotel chain. */
function pluralAlias(index: AliasIndex, key: string): Alias | undefined {
  const alias =
    key.length > MIDDLING_NAME && key.endsWith('s') ? index.whole.get(key.slice(0, -1)) : undefined;
  return alias?.strictness === 'distinctive' && alias.wordCount > 1 ? alias : undefined;
}

/** Every alias that begins at `start`, longest first. */
export function sightingsAt(index: AliasIndex, words: string[], start: number): Sighting[] {
  const sightings: Sighting[] = [];
  let key = '';
  for (let end = start + 1; end <= words.length; end++) {
    const word = words[end - 1]!;
    if (isSign(word)) continue;
    const lengthBefore = key.length;
    key += word;
    const canGrow = index.beginnings.has(key);
    let whole = canGrow ? index.whole.get(key) : pluralAlias(index, key);
    if (whole?.namesake?.wordCount === end - start) whole = whole.namesake;
    const alias = whole ?? (canGrow ? index.stumps.get(key) : gluedAlias(index, key, lengthBefore));
    if (alias) sightings.unshift({ alias, end, isPartial: !whole });
    if (!canGrow) break;
  }
  return sightings;
}
