import type { Merchant } from '../merchantList';
import type { Alias, AliasIndex } from './aliasIndex';
import {
  ASIDES,
  CITIES,
  FILLER,
  FINANCE,
  HAS_BRANCHES,
  NO_CHAIN,
  PLACE_ENDINGS,
  TRADE_OF,
} from './vocabulary';
import { isNumber, isSign } from './words';

interface Sighting {
  alias: Alias;
  /** The position of the first word after the alias. */
  end: number;
  /** The alias was cut off or ran into other letters. */
  isPartial: boolean;
}

/** A name this long is still itself with anything glued to it, as in "WATERSTONESGIFTCAR". */
const MIN_GLUED_LENGTH = 9;
const MIN_INNER_LENGTH = 4;
const MIN_CODED_LENGTH = 7;

function gluedAlias(index: AliasIndex, key: string, from: number): Alias | undefined {
  let found: Alias | undefined;
  for (let length = from + 1; index.beginnings.has(key.slice(0, length)); length++) {
    const alias = index.whole.get(key.slice(0, length));
    if (!alias || alias.strictness === 'alone' || length < 5) continue;
    const glued = key.slice(length);
    const isLongName = alias.strictness === 'distinctive' && length >= MIN_GLUED_LENGTH;
    if (FILLER.has(glued) || (isLongName && !TRADE_OF.has(glued))) found = alias;
  }
  return found;
}

/** Every alias that begins at `start`, longest first. */
function sightingsAt(index: AliasIndex, words: string[], start: number): Sighting[] {
  const sightings: Sighting[] = [];
  let key = '';
  for (let end = start + 1; end <= words.length; end++) {
    const word = words[end - 1]!;
    if (isSign(word)) continue;
    const lengthBefore = key.length;
    key += word;
    const canGrow = index.beginnings.has(key);
    const whole = index.whole.get(key);
    const alias = whole ?? (canGrow ? index.stumps.get(key) : gluedAlias(index, key, lengthBefore));
    if (alias) sightings.unshift({ alias, end, isPartial: !whole });
    if (!canGrow) break;
  }
  return sightings;
}

/** Whether the name stops at `end`: only filler comes before a number, a city or the end of the text. */
function nameStops(words: string[], end: number): boolean {
  let next = end;
  while (FILLER.has(words[next] ?? '')) next++;
  const word = words[next];
  if (word === undefined || word === '*' || isNumber(word) || CITIES.has(word)) return true;
  return word.length === 1 && isNumber(words[next + 1]);
}

/** Whether the words up to the first store number name a trade that this merchant is not in. */
function namesOtherTrade(merchant: Merchant, words: string[], from: number): boolean {
  for (const word of words.slice(from)) {
    if (word === '*' || (isNumber(word) && word.length > 2)) return false;
    const trade = TRADE_OF.get(word);
    if (trade && trade !== (merchant.category ?? FINANCE)) return true;
  }
  return false;
}

function holdsAtStart({ alias, end, isPartial }: Sighting, words: string[]): boolean {
  const next = words[end] ?? '';
  // "Waterstone Financial" is not a shortened Waterstones.
  if (isPartial && alias.wordCount === 1 && !nameStops(words, end)) return false;
  if (alias.strictness === 'distinctive' && !isPartial) {
    const trade = TRADE_OF.get(next);
    return trade !== NO_CHAIN && (trade !== FINANCE || alias.merchant.category === null);
  }
  if (next === '&' || namesOtherTrade(alias.merchant, words, end)) return false;
  return alias.strictness === 'alone' ? nameStops(words, end) : !PLACE_ENDINGS.has(next);
}

/** The merchant whose name the words begin with. */
export function merchantAtStart(
  index: AliasIndex,
  words: string[],
  distinctiveOnly = false,
): Merchant | null {
  const sighting = sightingsAt(index, words, 0).find(
    (candidate) =>
      (!distinctiveOnly || candidate.alias.strictness === 'distinctive') && holdsAtStart(candidate, words),
  );
  return sighting?.alias.merchant ?? null;
}

/** A merchant glued to a processor's code whose `*` the bank dropped, as in "DNHGODADDY.COM". */
export function merchantAfterCode(index: AliasIndex, words: string[]): Merchant | null {
  for (const codeLength of [2, 3]) {
    const name = words[0]?.slice(codeLength) ?? '';
    const alias = name.length >= MIN_CODED_LENGTH ? index.whole.get(name) : undefined;
    if (alias?.strictness === 'distinctive' && nameStops(words, 1)) return alias.merchant;
  }
  return null;
}

/** A merchant named further in: after a place ("READING S/W GREGGS") or after wording that we do not know. */
export function merchantWithin(index: AliasIndex, words: string[]): Merchant | null {
  for (let start = 1; start < words.length; start++) {
    const before = words[start - 1]!;
    if (ASIDES.has(before) || TRADE_OF.has(before)) return null;
    if (isSign(words[start])) continue;
    for (const { alias, end, isPartial } of sightingsAt(index, words, start)) {
      const isPlain = !isPartial && end - start <= alias.wordCount && alias.strictness === 'distinctive';
      if (!isPlain || words.slice(start, end).join('').length < MIN_INNER_LENGTH) continue;
      // A bank or payment service named here only carried the payment.
      if (alias.merchant.category === null || namesOtherTrade(alias.merchant, words, end)) continue;
      const startsName = (isNumber(before) || before === '*') && !PLACE_ENDINGS.has(words[end] ?? '');
      const isBranch = HAS_BRANCHES.has(alias.merchant.category) && nameStops(words, end);
      if (startsName || isBranch) return alias.merchant;
    }
  }
  return null;
}
