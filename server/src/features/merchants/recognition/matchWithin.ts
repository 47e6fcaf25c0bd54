import { isListed } from '../merchantList';
import { namesOtherTrade, nameStops } from './context';
import { LONG_ENOUGH, merchantAtStart, SHORT_WORD } from './matchAtStart';
import { isBankWordAt } from './opening';
import { COUNTRY_CODES, COUNTRY_OF_STATE, PLACE_ENDINGS, STOPOVERS } from './places';
import { sectorOf, type Sector } from './sectors';
import {
  FULL_FIELD,
  isOrdinaryName,
  isWord,
  nearlyWholeAlias,
  sightingsAt,
  tradesIn,
  type Scene,
  type Sighting,
} from './sightings';
import { hasKey, someKeyBegins } from './sortedKeys';
import { anyTradeOfWord, tradeOfWord } from './trades';
import { ASIDES, FILLER, GIVEN_NAMES, HAS_BRANCHES, OUTLET_WORDS, sectorNamed } from './vocabulary';
import { ANY_NUMBER, isNumber, isSign, wordsOf } from './words';

// Whether a name further into a text is the merchant's, given what comes before it.

/** Their branches are often written town first, whatever the name: "DANVERS GULF". */
const ON_THE_WAY: ReadonlySet<Sector> = new Set(['fuel', 'transport']);
/** A processor's code. One with a vowel could be a word, such as "la". */
const CODE = /^[^aeiouy]{2,3}$/;
/** As in "ROB & TINA'S". */
const OWNERS_WORDS = 3;
const FRANCHISED: ReadonlySet<Sector> = new Set(['groceries', 'fuel']);

const isTownName = ({ region }: Scene, words: string[]): boolean =>
  region.isTown(words.join('').replace(/^st(?=...)/, 'saint'));

/** A branch named after its place. The more ordinary the name, the better known the place must be. */
function isBranch(scene: Scene, { alias, end }: Sighting, before: string[]): boolean {
  const { sector, strictness } = alias;
  const isDistinctive = strictness === 'distinctive';
  if (before.some((word) => STOPOVERS.has(word))) {
    const isFoundThere =
      strictness === 'leading'
        ? HAS_BRANCHES.has(sector)
        : sector === 'eating_out' && !alias.merchant.isIndexed;
    const stops = nameStops(scene, end) || scene.words.slice(end).join('').length <= SHORT_WORD;
    if (stops && (isDistinctive || isFoundThere)) return true;
  }
  const followsTown = scene.region.isTown(before.join('')) || scene.region.isTown(before.at(-1)!);
  const isNamed = isDistinctive || (strictness === 'leading' && !alias.merchant.isIndexed);
  if (sector === 'travel') return isNamed && followsTown;
  // Some French banks put the town first on every line.
  if (isNamed && isNumber(scene.words[end]) && isTownName(scene, before)) return true;
  const isOnlyTown = scene.region.isTown(before.join(''));
  if (isOnlyTown && ON_THE_WAY.has(sector) && strictness !== 'qualified') return nameStops(scene, end);
  // Franchised shops put their owner or their suburb first: "ASHLEY'S NO FRILLS", "LEICHHARDT IGA".
  const isFranchise = FRANCHISED.has(sector) && !alias.merchant.isIndexed && strictness !== 'qualified';
  const isPlaced = followsTown || scene.places.has(before.at(-1)!) || scene.words.includes(before[0]!, end);
  const isSited = (isDistinctive || strictness === 'leading') && end < scene.words.length;
  const isOwned = before.at(-1)!.endsWith('s') && !isOrdinaryName(scene, alias);
  if (
    isFranchise &&
    isOwned &&
    sector === 'groceries' &&
    before.length <= OWNERS_WORDS &&
    nameStops(scene, end)
  )
    return true;
  const isChain =
    isFranchise || (HAS_BRANCHES.has(sector) && isNamed && (isDistinctive || alias.wordCount > 1));
  if (isChain && (isPlaced || isSited) && alias.length >= SHORT_WORD && nameStops(scene, end)) return true;
  const isLikely = isDistinctive
    ? HAS_BRANCHES.has(sector) || followsTown
    : followsTown && alias.wordCount > 1;
  return isNamed && isLikely && alias.length > SHORT_WORD && nameStops(scene, end);
}

/** Whether the words before a name introduce it, rather than make it part of a longer one. */
function isIntroduced(scene: Scene, sighting: Sighting, start: number): boolean {
  const { words } = scene;
  const { alias, end } = sighting;
  const { sector, strictness, merchant } = alias;
  const before = words.slice(0, start);
  const previous = words[start - 1]!;
  const isInitial = start === 1 && previous.length === 1;
  const isOutletWord = (word: string): boolean =>
    OUTLET_WORDS.get(sector)?.has(word) ||
    (sector !== 'eating_out' && tradeOfWord(word) === merchant.purpose);
  if (!isInitial && before.every(isOutletWord))
    return (
      strictness === 'distinctive' ||
      strictness === 'leading' ||
      (strictness === 'alone' && sector === 'fuel')
    );
  const isOwnName = strictness === 'distinctive' && !merchant.isIndexed;
  if (start === 1 && isOwnName && sectorNamed(previous) === sector) return true;
  if (start === 1 && previous === 'the' && merchant.isRegional && strictness === 'leading') return true;
  if (GIVEN_NAMES.has(previous) && !(alias.wordCount > 1 && FRANCHISED.has(sector))) return false;
  const isWellKnown = !merchant.isIndexed && (strictness === 'distinctive' || strictness === 'leading');
  const trade = anyTradeOfWord(previous);
  if (
    isWellKnown &&
    start <= 2 &&
    trade &&
    sector !== 'eating_out' &&
    sector !== 'travel' &&
    sectorOf(trade) === sector &&
    nameStops(scene, end)
  )
    return true;
  // An airport, a campus or a card network puts its initials first: "OSU PANDA EXPRESS", "ADBL*AUDIBLE".
  const isInitials = start === 1 && previous.length === SHORT_WORD && !isWord(scene, previous) && !trade;
  const followsCode = isInitials || (start === 2 && previous === '*');
  const isLongName = sector !== 'bills' && alias.length >= LONG_ENOUGH && nameStops(scene, end);
  if (followsCode && isWellKnown && isListed(merchant) && (sector === 'eating_out' || isLongName))
    return true;
  // A chain's company may be named after its country: "PL KFC".
  const followsCountry = start === 1 && scene.region.countries.includes(COUNTRY_CODES.get(previous) ?? '');
  if (followsCountry && strictness === 'distinctive') return true;
  if (before.some((word) => sectorNamed(word) && !STOPOVERS.has(word))) return false;
  if (isBranch(scene, sighting, before)) return true;

  if (isWellKnown && scene.regulars.has(merchant) && alias.length > SHORT_WORD && nameStops(scene, end))
    return true;

  if (strictness !== 'distinctive' || alias.length <= SHORT_WORD) return false;
  // An unmistakable name is itself after any wording. After a person's name, it is a memo.
  const followsPerson =
    (start > 1 && previous.length === 1) || before.some((word) => scene.firstNames.has(word));
  const isAtHome = scene.region.countries.length === 0 || tradesIn(scene.region, merchant);
  if (isOwnName && isAtHome && !followsPerson && (alias.length >= LONG_ENOUGH || nameStops(scene, end)))
    return true;
  if (words[end] === 'com' && isOwnName) return true;
  if (isNumber(previous) || previous === '*' || (start === 1 && previous === 'the')) return true;
  if (start === 1 && CODE.test(previous)) return true;
  // A franchise is itself after any owner's name: "SMITHS ACE HARDWARE", "CANOPY BY HILTON".
  const saysTrade =
    sectorNamed(words[end - 1]!) === sector && (sector !== 'eating_out' || isListed(merchant));
  return alias.wordCount > 1 && (saysTrade || words[start] === 'by');
}

function holdsWithin(scene: Scene, sighting: Sighting, start: number): boolean {
  const { words } = scene;
  const { alias, end, isPartial } = sighting;
  const isCut =
    isPartial &&
    (isListed(alias.merchant) || words.slice(start, end).join('').length < alias.length) &&
    !hasKey(scene.commonWords, words[end - 1]!) &&
    alias.strictness === 'distinctive' &&
    !alias.merchant.isIndexed &&
    nameStops(scene, end);
  if ((isPartial && !isCut) || end - start > alias.wordCount || PLACE_ENDINGS.has(words[end] ?? ''))
    return false;
  // ASSOCIA is the start of "associates" more often than it is the firm.
  const word = words.slice(start, end).join(' ');
  if (
    word.length >= LONG_ENOUGH &&
    someKeyBegins(scene.commonWords, word) &&
    !hasKey(scene.commonWords, word)
  )
    return false;
  // Every shop in Hollister has that name before its state.
  const isLast = COUNTRY_OF_STATE.has(words[end] ?? '') || COUNTRY_CODES.has(words[end] ?? '');
  if (isLast && !HAS_BRANCHES.has(alias.sector) && isTownName(scene, words.slice(start, end))) return false;
  // A bank or payment service named here only carried the payment.
  if (alias.sector === 'finance' || namesOtherTrade(scene, alias, end)) return false;
  return isIntroduced(scene, sighting, start);
}

/**
 * A merchant named further in: after a place ("READING S/W GREGGS") or after wording that we do not know. In a
 * card's text, the bank's next word or long number ends the name.
 */
export function merchantWithin(scene: Scene, isByCard: boolean): Sighting | undefined {
  const { words } = scene;
  for (let start = 1; start < words.length && !ASIDES.has(words[start - 1]!); start++) {
    // The "GOOGLE PAY" after a name is the wallet.
    const isBanks = words[start] === ANY_NUMBER || isBankWordAt(words, start);
    if (isBanks && isByCard && start > 1) break;
    if (isBanks || isSign(words[start])) continue;
    const sighting = sightingsAt(scene, start).find((candidate) => holdsWithin(scene, candidate, start));
    if (sighting) return sighting;
  }
  return undefined;
}

function cutOffAt(scene: Scene, start: number, end: number): Sighting | undefined {
  const { words, commonWords } = scene;
  const alias = end <= words.length ? nearlyWholeAlias(scene, words.slice(start, end).join('')) : undefined;
  if (!alias || hasKey(commonWords, words[end - 1]!) || FILLER.has(words[end] ?? '')) return undefined;
  const isFull = words.slice(0, end).join(' ').length >= (start > 0 ? FULL_FIELD : LONG_ENOUGH);
  const sighting = { alias, end, isPartial: false };
  return isFull &&
    nameStops(scene, end) &&
    (start === 0 || (isListed(alias.merchant) && holdsWithin(scene, sighting, start)))
    ? sighting
    : undefined;
}

/** A well-known name that was cut off at the end of a field that other words had nearly filled. */
export function merchantCutOff(scene: Scene): Sighting | undefined {
  const { words } = scene;
  for (let start = 0; start < words.length && !isNumber(words[start]); start++) {
    if (ASIDES.has(words[start - 1] ?? '')) break;
    const sighting = cutOffAt(scene, start, start + 1) ?? cutOffAt(scene, start, start + 2);
    if (sighting) return sighting;
  }
  return undefined;
}

const WEB_ADDRESS =
  /([a-z\d-]{3,})\.(?:com|co|net|org|io|de|at|ch|nl|be|fr|es|it|pl|se|no|dk|fi|ie|ca|eu)\b(?!\.[a-z]{4})/i;

/** The well-known merchant whose web address a text gives: "EBOK.ENERGA.PL", "HELP.UBER.COM". */
export function merchantAtAddress(scene: Scene, text: string): Sighting | undefined {
  const label = text.includes('.') ? WEB_ADDRESS.exec(text)?.[1] : undefined;
  const words = wordsOf(label ?? '');
  const isOwner = ({ alias, end, isPartial }: Sighting): boolean =>
    end === words.length && !isPartial && !alias.merchant.isIndexed && alias.sector !== 'finance';
  const sighting = merchantAtStart({ ...scene, words }, isOwner);
  return sighting && { ...sighting, end: scene.words.length };
}
