import { isListed } from '../merchantList';
import { abbreviationAtStart } from './abbreviations';
import {
  endsPlace,
  isOtherTrade,
  namesFormat,
  namesOtherCompany,
  namesOtherTrade,
  namesOwnTrade,
  namesPerson,
  nameStops,
  townBeginsAt,
} from './context';
import { COUNTRY_OF_STATE, PLACE_ENDINGS } from './places';
import type { Sector } from './sectors';
import { FULL_FIELD, sightingsAt, tradesIn, type Scene, type Sighting } from './sightings';
import { hasKey } from './sortedKeys';
import { anyTradeOfWord, memos, sureTrades } from './trades';
import { FILLING_STATIONS, FUEL_WORDS, GIVEN_NAMES, sectorNamed } from './vocabulary';
import { isNumber, nameWords, withHumpsApart, wordsOf } from './words';

// Whether a name that a text begins with is the merchant's, given what follows it.

/** Up to this length, a word may be a stump or somebody's initials. */
export const SHORT_WORD = 3;
/** A name this long is seldom part of another word. */
export const LONG_ENOUGH = 7;
const PAID_BY_TRANSFER: ReadonlySet<Sector> = new Set(['finance', 'bills', 'transport', 'subscriptions']);

/**
 * "Waterstone Financial" is not a shortened Waterstones, but a ticket number cuts "AMERICAN AI" short. Whole
 * ordinary words, such as "ROCKY MOUNTAIN", begin too many names unless they fill the bank's field.
 */
function partHolds(scene: Scene, { alias, end }: Sighting): boolean {
  const name = scene.words.slice(0, end);
  const isCommon = (word: string): boolean => hasKey(scene.commonWords, word);
  const isStump = name.join('').length < alias.length - 1;
  if (isStump && isCommon(name.at(-1)!) && name.at(-1)!.length > SHORT_WORD)
    return (
      nameStops(scene, end) &&
      (isListed(alias.merchant) || !name.every(isCommon) || name.join(' ').length >= FULL_FIELD)
    );
  if (isStump && /^(?:of|the|de)$/.test(name.at(-1)!)) return false;
  const isRunTogether = end === 1 && !isListed(alias.merchant);
  if (alias.wordCount === 1 || alias.merchant.isIndexed || isRunTogether) return nameStops(scene, end);
  return name.at(-1)!.length >= SHORT_WORD || nameStops(scene, end);
}

/** "Corner Shop" is not Cornershop. Outside the main lists, a name that is written apart needs its branch after it. */
function isSpacedOut(scene: Scene, { alias, end }: Sighting): boolean {
  const name = scene.words.slice(0, end);
  const isOwnSpelling = nameWords(withHumpsApart(alias.merchant.name)).join() === name.join();
  if (isListed(alias.merchant) || (isOwnSpelling && !memos.ofName(name))) return false;
  if (name.filter((word) => word.length >= SHORT_WORD).length <= alias.wordCount) return false;
  return end === scene.words.length || !nameStops(scene, end) || sureTrades.ofName(name) !== undefined;
}

function holdsAtStart(scene: Scene, sighting: Sighting): boolean {
  const { words } = scene;
  const { alias, end, isPartial } = sighting;
  const next = words[end] ?? '';
  if (isPartial && !partHolds(scene, sighting)) return false;
  // "H M" and "HM" begin many names besides H&M, the number 11 is not 1&1, and California is not C&A.
  const isSplit = alias.length <= SHORT_WORD && end !== alias.wordCount;
  const isState = COUNTRY_OF_STATE.get(words[0]!)?.includes(scene.region.countries[0]!);
  const isAbroad = !words.includes('&') && !tradesIn(scene.region, alias.merchant);
  if (isSplit && (isNumber(words[0]) || isState || isAbroad)) return false;
  const hasOwnSign =
    words.slice(0, end).includes('&') && alias.wordCount === 1 && !alias.merchant.name.includes('&');
  if (hasOwnSign || isSpacedOut(scene, sighting)) return false;
  // "POINTS" is not Point S.
  if (end === 1 && alias.wordCount > 1 && !isListed(alias.merchant) && hasKey(scene.commonWords, words[0]!))
    return false;
  if (alias.sector === 'fuel' && words.some((word) => FILLING_STATIONS.has(word))) return true;
  if (alias.sector === 'groceries' && !alias.merchant.isIndexed && FUEL_WORDS.has(next)) return true;

  // The "EB" of "EB TO SAVINGS" is a bank's code.
  const isInitials = isSplit || (alias.length <= SHORT_WORD && (next === 'to' || next === 'from'));
  const strictness = isInitials && alias.strictness !== 'qualified' ? 'alone' : alias.strictness;
  if (strictness === 'distinctive' && !isPartial) {
    const trade = sectorNamed(next);
    const isSuspect = trade === 'none' || trade === 'finance' || !isListed(alias.merchant);
    return !isSuspect || !isOtherTrade(scene, alias, end);
  }
  if ((next === '&' && alias.wordCount === 1) || namesOtherTrade(scene, alias, end)) return false;
  if (namesOwnTrade(scene, alias, end)) return true;
  if (strictness === 'qualified') {
    const isNumbered = /^\d{3}$/.test(next) && nameStops(scene, end + 1);
    return isNumbered && !alias.merchant.isIndexed && tradesIn(scene.region, alias.merchant);
  }
  if (strictness === 'alone') {
    if (nameStops(scene, end) || namesFormat(scene, end)) return true;
    // Where somebody shops at Kiwi, "KIWI STORGATEN" is another branch.
    if (
      isInitials ||
      (alias.length < SHORT_WORD && alias.sector !== 'transport') ||
      GIVEN_NAMES.has(words[0]!) ||
      !scene.regulars.has(alias.merchant) ||
      anyTradeOfWord(next)
    )
      return false;
  }
  // Shell Beach is a place, but Lane Cove is where the Ampol is, and AMC River East is a cinema.
  const isPlaceLike = alias.wordCount === 1 || alias.words.every((word) => hasKey(scene.commonWords, word));
  if (PLACE_ENDINGS.has(next) && alias.length > SHORT_WORD && isPlaceLike && !townBeginsAt(scene, end))
    return false;
  return alias.wordCount > 1 || !(namesPerson(words, end) || namesOtherCompany(scene, alias, end));
}

/** A name that no person and no market stall has. */
export function isUnmistakable({ alias: { strictness, wordCount, merchant } }: Sighting): boolean {
  return (
    strictness === 'distinctive' || (strictness === 'leading' && wordCount > (merchant.isIndexed ? 2 : 1))
  );
}

/** A firm that people pay by transfer. One with an ordinary name must be all that the text names. */
export function isBiller(scene: Scene, { alias: { strictness, sector, merchant }, end }: Sighting): boolean {
  if (merchant.isIndexed || !PAID_BY_TRANSFER.has(sector)) return false;
  return strictness === 'leading' || nameStops(scene, end);
}

/** The merchant whose name the words begin with. */
export function merchantAtStart(
  scene: Scene,
  isAllowed: (sighting: Sighting) => boolean = () => true,
): Sighting | undefined {
  return sightingsAt(scene, 0).find((sighting) => isAllowed(sighting) && holdsAtStart(scene, sighting));
}

/** A firm with an ordinary name that collects direct debits, before whatever reference it gives them. */
export function billerAtStart(scene: Scene): Sighting | undefined {
  return sightingsAt(scene, 0).find(
    ({ alias, end, isPartial }) =>
      !isPartial &&
      !alias.merchant.isIndexed &&
      alias.strictness !== 'qualified' &&
      tradesIn(scene.region, alias.merchant) &&
      PAID_BY_TRANSFER.has(alias.sector) &&
      alias.sector !== 'subscriptions' &&
      !namesOtherTrade(scene, alias, end) &&
      !namesPerson(scene.words, end),
  );
}

/** A chain with an ordinary name, which a dash sets apart from its branch: "76 - BAY AREA OIL". */
export function merchantBeforeDash(scene: Scene, text: string): Sighting | undefined {
  if (!text.includes(' - ')) return undefined;
  const words = wordsOf(text.slice(0, text.indexOf(' - ')));
  const isChain = ({ alias, end, isPartial }: Sighting): boolean =>
    end === words.length &&
    !isPartial &&
    !alias.merchant.isIndexed &&
    tradesIn(scene.region, alias.merchant) &&
    !namesOtherTrade(scene, alias, end);
  // Filling stations are written so often that even a number will do.
  const station = sightingsAt({ ...scene, words }, 0).find(
    (each) => each.alias.sector === 'fuel' && isChain(each),
  );
  return station ?? merchantAtStart({ ...scene, words }, isChain);
}

/** A merchant whose name lost its vowels. This search is the slowest, so it comes last. */
export function merchantAbbreviated(scene: Scene): Sighting | undefined {
  const sighting = abbreviationAtStart(scene);
  return sighting && holdsAtStart(scene, sighting) ? sighting : undefined;
}

/** A merchant after its branch's number, as in "171 BOOTS APOTEK". "12 Shell Street" is an address. */
export function merchantAfterNumber(scene: Scene): Sighting | undefined {
  if (!isNumber(scene.words[0])) return undefined;
  const rest = { ...scene, words: scene.words.slice(1) };
  const isBranchOf = ({ alias, end }: Sighting): boolean =>
    namesOwnTrade(rest, alias, end) ||
    (alias.strictness === 'leading' && !alias.merchant.isIndexed && !endsPlace(rest.words[end]));
  const sighting = merchantAtStart(rest, isBranchOf);
  return sighting && { ...sighting, end: sighting.end + 1 };
}

/** A merchant glued to a processor's code whose `*` the bank dropped, as in "DNHGODADDY.COM". */
export function merchantAfterCode(scene: Scene): Sighting | undefined {
  for (const codeLength of [2, 3]) {
    const name = scene.words[0]?.slice(codeLength) ?? '';
    const alias = name.length >= LONG_ENOUGH ? scene.index.withKey(name)[0] : undefined;
    const isSure = alias?.strictness === 'distinctive' && !alias.merchant.isIndexed;
    // "PHO" is a word, and PHOLICIOUS is not Licious.
    const isCode = !/[aeiou]/.test(scene.words[0]!.slice(1, codeLength));
    if (isSure && (isCode || isListed(alias.merchant)) && nameStops(scene, 1))
      return { alias, end: 1, isPartial: true };
  }
  return undefined;
}
