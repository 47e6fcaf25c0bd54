import { isListed } from '../merchantList';
import {
  endsPlace,
  isOtherTrade,
  namesFormat,
  namesOtherCompany,
  namesOtherTrade,
  namesOwnTrade,
  namesPerson,
  nameStops,
} from './context';
import { beginsWithBankWord } from './opening';
import { COUNTRY_CODES, PLACE_ENDINGS, STOPOVERS } from './places';
import { sectorOf, type Sector } from './sectors';
import {
  abbreviationAtStart,
  nearlyWholeAlias,
  sightingsAt,
  tradesIn,
  type Scene,
  type Sighting,
} from './sightings';
import { hasKey } from './sortedKeys';
import { anyTradeOfWord, memos, sureTrades, tradeOfWord } from './trades';
import {
  ASIDES,
  FILLER,
  FILLING_STATIONS,
  FUEL_WORDS,
  GIVEN_NAMES,
  HAS_BRANCHES,
  OUTLET_WORDS,
  sectorNamed,
} from './vocabulary';
import { isNumber, isSign, nameWords, withHumpsApart, wordsOf } from './words';

/** Up to this length, a word may be a stump or somebody's initials. */
const SHORT_WORD = 3;
const MIN_CODED_LENGTH = 7;
const SHORTEST_FIELD = 15;
/** A processor's code. One with a vowel could be a word, such as "la". */
const CODE = /^[^aeiouy]{2,3}$/;

/** Their branches are often written town first, whatever the name: "DANVERS GULF". */
const ON_THE_WAY: ReadonlySet<Sector> = new Set(['fuel', 'transport']);

const PAID_BY_TRANSFER: ReadonlySet<Sector> = new Set(['finance', 'bills', 'transport', 'subscriptions']);
const FRANCHISED: ReadonlySet<Sector> = new Set(['groceries', 'fuel']);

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
      (isListed(alias.merchant) || !name.every(isCommon) || name.join(' ').length >= SHORTEST_FIELD)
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
  // "H M" and "HM" begin many names besides H&M, and the number 11 is not 1&1.
  const isSplit = alias.length <= SHORT_WORD && end !== alias.wordCount;
  if (isSplit && isNumber(words[0])) return false;
  if (isSpacedOut(scene, sighting)) return false;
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
    return !isSuspect || !isOtherTrade(alias, words, end);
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
  if (PLACE_ENDINGS.has(next)) return false;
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
  return merchantAtStart({ ...scene, words }, isChain);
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
    const alias = name.length >= MIN_CODED_LENGTH ? scene.index.withKey(name)[0] : undefined;
    const isSure = alias?.strictness === 'distinctive' && !alias.merchant.isIndexed;
    if (isSure && nameStops(scene, 1)) return { alias, end: 1, isPartial: true };
  }
  return undefined;
}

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
  if (isOwnName && !followsPerson && (alias.length >= MIN_CODED_LENGTH || nameStops(scene, end))) return true;
  if (words[end] === 'com' && isOwnName) return true;
  if (isNumber(previous) || previous === '*' || (start === 1 && previous === 'the')) return true;
  if (start === 1 && CODE.test(previous)) return true;
  // A franchise is itself after any owner's name: "SMITHS ACE HARDWARE", "CANOPY BY HILTON".
  return alias.wordCount > 1 && (sectorNamed(words[end - 1]!) === sector || words[start] === 'by');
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
  // A bank or payment service named here only carried the payment.
  if (alias.sector === 'finance' || namesOtherTrade(scene, alias, end)) return false;
  return isIntroduced(scene, sighting, start);
}

/** A merchant named further in: after a place ("READING S/W GREGGS") or after wording that we do not know. */
export function merchantWithin(scene: Scene): Sighting | undefined {
  const { words } = scene;
  for (let start = 1; start < words.length && !ASIDES.has(words[start - 1]!); start++) {
    // The "GOOGLE PAY" after a name is the wallet.
    if (isSign(words[start]) || beginsWithBankWord(words.slice(start, start + 2).join(' '))) continue;
    const sighting = sightingsAt(scene, start).find((candidate) => holdsWithin(scene, candidate, start));
    if (sighting) return sighting;
  }
  return undefined;
}

/** A well-known name that was cut off at the end of a field that other words had nearly filled. */
export function merchantCutOff(scene: Scene): Sighting | undefined {
  const { words } = scene;
  for (
    let start = 0;
    start < words.length && !ASIDES.has(words[start - 1]!) && !isNumber(words[start]);
    start++
  ) {
    for (const end of [start + 1, start + 2]) {
      const isFull =
        end <= words.length &&
        words.slice(0, end).join(' ').length >= (start > 0 ? SHORTEST_FIELD : MIN_CODED_LENGTH);
      const alias =
        isFull && !hasKey(scene.commonWords, words[end - 1]!)
          ? nearlyWholeAlias(scene, words.slice(start, end).join(''))
          : undefined;
      const sighting = alias && { alias, end, isPartial: false };
      if (
        sighting &&
        !FILLER.has(words[end] ?? '') &&
        nameStops(scene, end) &&
        (start === 0 || holdsWithin(scene, sighting, start))
      )
        return sighting;
    }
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
