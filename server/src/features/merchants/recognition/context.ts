import type { Alias } from './aliasIndex';
import { isBankWordAt } from './opening';
import {
  COUNTRY_CODES,
  COUNTRY_OF_STATE,
  LANDMARKS,
  MALLS,
  PLACE_ENDINGS,
  SITES,
  STREET_WORD,
  STREETS,
} from './places';
import { isNearSector, sectorOf } from './sectors';
import { isOrdinaryName, type Scene } from './sightings';
import { hasKey } from './sortedKeys';
import { anyTradeOfWord, tradeOfWord } from './trades';
import {
  COMPANY_FORMS,
  CORPORATE,
  DIVISIONS,
  FILLER,
  FORMATS,
  GIVEN_NAMES,
  isCutFiller,
  sectorNamed,
} from './vocabulary';
import { isNumber } from './words';

// What the words from `end` on say about the name that comes before them.

const LONGEST_TOWN = 3;
const SHORTEST_PLACE = 4;
const LONGEST_CODE = 3;
/** The letters of a hexadecimal reference, or any without a vowel. */
const UNSPEAKABLE = /^(?:[a-f]+|[^aeiouy]+)$/;

export const endsPlace = (word = ''): boolean => PLACE_ENDINGS.has(word) || SITES.has(word);

export function townBeginsAt({ words, region, commonWords }: Scene, at: number): boolean {
  for (let length = 1; length <= LONGEST_TOWN && at + length <= words.length; length++) {
    const name = words.slice(at, at + length).join('');
    // CHRISTIAN is a word, and not Christiansburg cut off.
    const isTown = hasKey(commonWords, name) ? region.isTown(name) : region.beginsTown(name);
    if (isTown || (length > 1 && region.isTown(name.replace(/^st/, 'saint')))) return true;
  }
  return false;
}

/** A suburb that the text names twice, a street, a shopping centre, or a place where the ledger's other chains have shops. */
function namesBranch({ words, places }: Scene, at: number): boolean {
  const word = words[at]!;
  if (STREET_WORD.test(word)) return true;
  if (word.length < SHORTEST_PLACE || anyTradeOfWord(word)) return false;
  return (
    places.has(word) ||
    MALLS.has(word) ||
    STREETS.has(words[at + 1] ?? '') ||
    words.some((later, place) => place > at && later.startsWith(word))
  );
}

/** Only filler comes before a number, a town or the end of the text. */
export function nameStops(scene: Scene, end: number): boolean {
  const { words } = scene;
  // A web address is the whole name.
  if (words[end] === 'com' || words[end] === 'gov') return true;
  if (words[end] === 's' && words[end + 1] === 'a') return true;
  if (COMPANY_FORMS.has(words[DIVISIONS.has(words[end] ?? '') ? end + 1 : end] ?? '')) return true;
  let next = end;
  while (FILLER.has(words[next] ?? '') || isCutFiller(words[next] ?? '')) next++;
  const word = words[next];
  if (word === undefined || word === '*' || isNumber(word) || scene.endings.has(word)) return true;
  const place = (word === 'of' || word === 'at') && next + 1 < words.length ? next + 1 : next;
  if (townBeginsAt(scene, place) || namesBranch(scene, place)) return true;
  if (scene.region.countries.includes(COUNTRY_CODES.get(word) ?? '')) return true;
  if (isBankWordAt(words, next)) return true;
  if (next === words.length - 1 && (COUNTRY_CODES.has(word) || COUNTRY_OF_STATE.has(word))) return true;
  // A branch's code may have letters: "TOTAL NB005631".
  const isCode = word.length <= LONGEST_CODE && (words[next + 1]?.length ?? 0) > 2 && !anyTradeOfWord(word);
  if (isNumber(words[next + 1])) return word.length === 1 || isCode || UNSPEAKABLE.test(word);
  return word.length === 1 && next === words.length - 1;
}

/** The next word names the merchant's own trade, as in "COLES SUPERMARKET". */
export function namesOwnTrade(scene: Scene, { merchant, sector, length }: Alias, end: number): boolean {
  const { words, commonWords, firstNames } = scene;
  const name = words.slice(0, end).join('');
  // Every town has a Sonic Cafe of its own, but no Lagunitas Brewing.
  const isRare =
    length > SHORTEST_PLACE &&
    !merchant.isIndexed &&
    !hasKey(commonWords, name) &&
    !firstNames.has(name.replace(/s$/, ''));
  const tradeOf = isRare || sector === 'fuel' || sector === 'travel' ? anyTradeOfWord : tradeOfWord;
  const trade = tradeOf(words[end] ?? '') ?? tradeOf(words.slice(end, end + 2).join('_'));
  if (trade === undefined) return false;
  if (sector === 'eating_out') return isRare && trade === merchant.purpose;
  return trade === merchant.purpose || (sector === 'groceries' && sectorOf(trade) === sector);
}

/** A kind of branch, with no more of a name after it: "COLES EXPRESS 1234". */
export function namesFormat(scene: Scene, end: number): boolean {
  const word = scene.words[end] ?? '';
  return (FORMATS.has(word) || DIVISIONS.has(word)) && isNumber(scene.words[end + 1]);
}

/** The words that may still be part of the name: those up to the first store number. */
function restOfName(words: string[], end: number): string[] {
  const stop = words.findIndex(
    (word, at) => at >= end && (word === '*' || (isNumber(word) && word.length > 2)),
  );
  return words.slice(end, stop < 0 ? undefined : stop);
}

/** The word is a town's name, or one of its two words: "PETROLIA", "FALLS CHURCH", "COFFS HARBOU". */
export function isOfTown({ words, region, commonWords }: Scene, at: number, from: number): boolean {
  const beginsPair = (start: number): boolean =>
    start >= from && start + 1 < words.length && region.beginsTown(words[start]! + words[start + 1]!);
  return (
    beginsPair(at - 1) || beginsPair(at) || (region.isTown(words[at]!) && !hasKey(commonWords, words[at]!))
  );
}

/** A trade that this merchant is not in. "Church Road" and "College Station" are places, not trades. */
export function isOtherTrade(scene: Scene, { merchant, sector }: Alias, end: number, at = end): boolean {
  const { words } = scene;
  const word = words[at] ?? '';
  const named = sectorNamed(word);
  if (named === undefined || named === sector || anyTradeOfWord(word) === merchant.purpose) return false;
  if (
    words[at + 1] === 'pay' ||
    (sector === 'travel' && named === 'eating_out' && merchant.purpose === 'lodging')
  )
    return false;
  const isForecourt = [named, sector].includes('fuel') && named !== 'other' && isNearSector(named, sector);
  return !isForecourt && !isOfTown(scene, at, end) && (!LANDMARKS.has(word) || !endsPlace(words[at + 1]));
}

/** A made-up name is still the brand's before a word like "Labs". */
export const namesOwnCompany = (scene: Scene, alias: Alias, end: number): boolean =>
  CORPORATE.has(scene.words[end] ?? '') &&
  !alias.merchant.isIndexed &&
  alias.length >= SHORTEST_PLACE &&
  !isOrdinaryName(scene, alias);

export function namesOtherTrade(scene: Scene, alias: Alias, end: number): boolean {
  if (namesOwnCompany(scene, alias, end)) return false;
  return restOfName(scene.words, end).some((_, offset) => isOtherTrade(scene, alias, end, end + offset));
}

/** A company whose name only begins alike, such as "Uber Prints Ltd". */
export function namesOtherCompany(scene: Scene, { sector }: Alias, end: number): boolean {
  // Banks, insurers and utilities collect through subsidiaries with every kind of name, as do franchises.
  if (sector === 'finance' || sector === 'bills' || sector === 'fuel' || sector === 'eating_out')
    return false;
  const [next = '', ...rest] = restOfName(scene.words, end);
  const isOwnWord =
    FILLER.has(next) ||
    DIVISIONS.has(next) ||
    scene.region.isTown(next) ||
    sectorNamed(next) ||
    CORPORATE.has(next);
  return !isOwnWord && rest.some((word) => COMPANY_FORMS.has(word));
}

/** A person written surname first, as in "Marriott Jane". */
export function namesPerson(words: string[], end: number): boolean {
  return GIVEN_NAMES.has(words[end] ?? '') && !restOfName(words, end).some(endsPlace);
}
