import type { Merchant } from '../merchantList';
import type { AliasIndex } from './aliasIndex';
import { isOtherTrade, namesOtherCompany, namesOtherTrade, namesPerson, nameStops } from './context';
import { CITIES, PLACE_ENDINGS, STOPOVERS } from './places';
import { sightingsAt, type Sighting } from './sightings';
import {
  ASIDES,
  FILLING_STATIONS,
  FINANCE,
  GIVEN_NAMES,
  HAS_BRANCHES,
  NO_CHAIN,
  OUTLET_WORDS,
  TRADE_OF,
} from './vocabulary';
import { isNumber, isSign } from './words';

/** Up to this length, a word may be a stump or somebody's initials. */
const SHORT_WORD = 3;
const MIN_CODED_LENGTH = 7;
/** A processor's code. One with a vowel could be a word, such as "la". */
const CODE = /^[^aeiouy]{2,3}$/;

/** "Waterstone Financial" is not a shortened Waterstones, but a ticket number cuts "AMERICAN AI" short. */
function partHolds({ alias, end }: Sighting, words: string[]): boolean {
  if (alias.wordCount === 1) return nameStops(words, end);
  return words[end - 1]!.length >= SHORT_WORD || isNumber(words[end]);
}

function holdsAtStart(sighting: Sighting, words: string[]): boolean {
  const { alias, end, isPartial } = sighting;
  const { merchant } = alias;
  const next = words[end] ?? '';
  if (isPartial && !partHolds(sighting, words)) return false;
  if (merchant.category === 'Fuel' && words.some((word) => FILLING_STATIONS.has(word))) return true;

  // "H M" and "HM" begin many names besides H&M, and the "EB" of "EB TO SAVINGS" is a bank's code.
  const isInitials =
    alias.length <= SHORT_WORD && (end !== alias.wordCount || next === 'to' || next === 'from');
  const strictness = isInitials ? 'alone' : alias.strictness;
  if (strictness === 'distinctive' && !isPartial) {
    const trade = TRADE_OF.get(next);
    const isSuspect = trade === NO_CHAIN || trade === FINANCE;
    return !isSuspect || !isOtherTrade(merchant, words, end);
  }
  if (next === '&' || namesOtherTrade(merchant, words, end)) return false;
  if (strictness === 'alone') return nameStops(words, end);
  if (PLACE_ENDINGS.has(next)) return false;
  return alias.wordCount > 1 || !(namesPerson(words, end) || namesOtherCompany(merchant, words, end));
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

/** A branch named after its place. The more ordinary the name, the better known the place must be. */
function isBranch({ alias, end }: Sighting, words: string[], before: string[]): boolean {
  const { category } = alias.merchant;
  const isDistinctive = alias.strictness === 'distinctive';
  if (before.some((word) => STOPOVERS.has(word))) {
    const isFoundThere =
      alias.strictness === 'alone' ? category === 'Eating out' : HAS_BRANCHES.has(category);
    const stops = nameStops(words, end) || words.slice(end).join('').length <= SHORT_WORD;
    if (stops && (isDistinctive || isFoundThere)) return true;
  }
  if (category === 'Travel') return alias.strictness !== 'alone' && CITIES.has(before.at(-1)!);
  return isDistinctive && alias.length > SHORT_WORD && HAS_BRANCHES.has(category) && nameStops(words, end);
}

/** Whether the words before a name introduce it, rather than make it part of a longer one. */
function isIntroduced(sighting: Sighting, words: string[], start: number): boolean {
  const { alias, end } = sighting;
  const { category } = alias.merchant;
  const before = words.slice(0, start);
  const previous = words[start - 1]!;
  const isInitial = start === 1 && previous.length === 1;
  const isOutlet = !isInitial && before.every((word) => OUTLET_WORDS.get(category)?.has(word));
  if (isOutlet) return alias.strictness !== 'alone';
  if (GIVEN_NAMES.has(previous)) return false;
  if (before.some((word) => TRADE_OF.has(word) && !STOPOVERS.has(word))) return false;
  if (isBranch(sighting, words, before)) return true;

  if (alias.strictness !== 'distinctive' || alias.length <= SHORT_WORD) return false;
  if (isNumber(previous) || previous === '*' || (start === 1 && previous === 'the')) return true;
  if (alias.wordCount === 1) return start === 1 && CODE.test(previous);
  // A franchise is itself after any owner's name: "SMITHS ACE HARDWARE", "CANOPY BY HILTON".
  return TRADE_OF.get(words[end - 1]!) === category || words[start] === 'by';
}

function holdsWithin(sighting: Sighting, words: string[], start: number): boolean {
  const { alias, end, isPartial } = sighting;
  if (isPartial || end - start > alias.wordCount || PLACE_ENDINGS.has(words[end] ?? '')) return false;
  // A bank or payment service named here only carried the payment.
  if (alias.merchant.category === null || namesOtherTrade(alias.merchant, words, end)) return false;
  return isIntroduced(sighting, words, start);
}

/** A merchant named further in: after a place ("READING S/W GREGGS") or after wording that we do not know. */
export function merchantWithin(index: AliasIndex, words: string[]): Merchant | null {
  for (let start = 1; start < words.length && !ASIDES.has(words[start - 1]!); start++) {
    if (isSign(words[start])) continue;
    const sighting = sightingsAt(index, words, start).find((candidate) =>
      holdsWithin(candidate, words, start),
    );
    if (sighting) return sighting.alias.merchant;
  }
  return null;
}
