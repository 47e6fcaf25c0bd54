import { isListed, type Merchant } from '../merchantList';
import type { Alias, AliasIndex } from './aliasIndex';
import type { FirstNames } from './people';
import type { Region } from './regions';
import { hasKey, keysBeginning, someKeyBegins } from './sortedKeys';
import { anyTradeOfWord } from './trades';
import {
  DIVISIONS,
  FILLER,
  FORMATS,
  HAS_BRANCHES,
  isCutFiller,
  OUTLET_WORDS,
  sectorNamed,
  SMALL_WORDS,
} from './vocabulary';
import { isSign } from './words';

/** A text that is being searched for a merchant. */
export interface Scene {
  index: AliasIndex;
  firstNames: FirstNames;
  /** Sorted. */
  commonWords: readonly string[];
  words: string[];
  /** PayPal wrote the name, so it is a company's whole name without spaces, and cut off. */
  isRunTogether?: boolean;
  region: Region;
  /** Words that are no part of any name in this ledger's texts. */
  endings: ReadonlySet<string>;
  /** Words that follow the names of several chains in this ledger's texts. */
  places: ReadonlySet<string>;
  /** The chains that this ledger's other texts name beyond doubt. */
  regulars: ReadonlySet<Merchant>;
}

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
/** A name that is cut off is known by this much of it, with some of its last word. */
const SHORTEST_STUMP = 8;
/** This much needs none of its last word. */
const LONG_STUMP = 11;
/** A text of this length may have filled its bank's field. */
export const FULL_FIELD = 15;

/** PayPal runs a company's whole name together and cuts it off: "TARGETCORPO". */
const COMPANY_GLUED =
  /^(?:com?)?(?:inc(?![aeilor])|corp|ltd|llc|us[am]|gmbh|pty|limite)|^com(?:l|lt|i|in|au|us|uk\w*)?$|^couk/;
/** What its 11 letters leave of a legal form. */
const COMPANY_CUT = /^(?:in?|l[ilt]?|co?|pt?|gm?)$/;

export const tradesIn = (region: Region, { countries }: Merchant): boolean =>
  countries.length === 0 || countries.some((each) => region.countries.includes(each));

/** An ordinary word or a first name, and so no code and no made-up name. */
export const isWord = ({ commonWords, firstNames }: Scene, word: string): boolean =>
  hasKey(commonWords, word) || firstNames.has(word);

export const isOrdinaryName = (scene: Scene, { words }: Alias): boolean => isWord(scene, words.join(''));

/** The first of the aliases, if they are all one merchant's. */
export const soleAlias = (aliases: Alias[]): Alias | undefined =>
  aliases.every(({ merchant }) => merchant === aliases[0]!.merchant) ? aliases[0] : undefined;

/** A merchant that does not trade where the text is from is held to a stricter rule, or left out. */
function seenFrom(scene: Scene, alias: Alias): Alias | undefined {
  const { region } = scene;
  const { merchant, strictness, length } = alias;
  if (tradesIn(region, merchant)) {
    // Metro is a Canadian supermarket only for those who live in Canada.
    const isVisited =
      !region.isStated && merchant.countries.length > 0 && !merchant.countries.includes(region.countries[0]!);
    return isVisited && strictness === 'alone' && isOrdinaryName(scene, alias)
      ? { ...alias, strictness: 'qualified' }
      : alias;
  }
  if (region.isStated && !isListed(merchant)) return undefined;
  if (merchant.isIndexed) {
    return strictness === 'distinctive' && length >= LONG_NAME
      ? { ...alias, strictness: 'alone' }
      : undefined;
  }
  if (merchant.isRegional) {
    // Travellers pay no insurer or utility.
    const isNamed =
      strictness === 'distinctive' &&
      length >= MIDDLING_NAME &&
      (alias.sector !== 'bills' || alias.wordCount > 1);
    return isNamed ? { ...alias, strictness: alias.wordCount > 1 ? 'leading' : 'alone' } : undefined;
  }
  if (region.countries.length === 0) return alias;
  if (strictness === 'distinctive')
    return length >= MIDDLING_NAME ? alias : { ...alias, strictness: 'leading' };
  return { ...alias, strictness: strictness === 'leading' ? 'alone' : 'qualified' };
}

/** Of merchants that share a key, those of the likeliest country come first, then those spaced like the text. */
export function aliasesWithKey(scene: Scene, key: string, wordCount?: number): Alias[] {
  const { index, region } = scene;
  const all = index.withKey(key);
  if (all.length === 0) return [];
  const aliases = all.flatMap((alias) => seenFrom(scene, alias) ?? []);
  if (aliases.length < 2) return aliases;
  const far = region.countries.length + 1;
  // A firm of the text's own country comes before a worldwide one, unless only the index knows it.
  const distance = ({ merchant }: Alias): number => {
    const nearest = region.countries.findIndex((country) => merchant.countries.includes(country));
    if (merchant.countries.length === 0) return merchant.isIndexed ? far : 0.5;
    return nearest < 0 ? far : nearest + (merchant.isIndexed ? 0.75 : 0);
  };
  const spacing = (alias: Alias): number => Number(alias.wordCount !== wordCount);
  const nearest = Math.min(...aliases.map(distance));
  const isForeign = (alias: Alias): boolean => distance(alias) > nearest && distance(alias) === far;
  return aliases
    .filter((alias) => !isForeign(alias))
    .sort((a, b) => distance(a) - distance(b) || spacing(a) - spacing(b));
}

/** Letters that can follow a name: a code, or an ordinary word that may be cut off or run on. */
function isWordOrCode({ commonWords }: Scene, glued: string): boolean {
  if (glued.length <= 2) return false;
  if (!/[aeiouy]/.test(glued.slice(0, SHORT_NAME))) return true;
  return glued.length >= SHORT_NAME && someKeyBegins(commonWords, glued.slice(0, SHORT_NAME));
}

/** "GRUBHUBFOOD" is Grubhub, since nothing else begins with a name that is made up. */
function isCoinedName(scene: Scene, alias: Alias): boolean {
  const { words, strictness, length, merchant } = alias;
  const { isRunTogether } = scene;
  if (merchant.isIndexed || words.at(-1)!.length < 2 || isOrdinaryName(scene, alias)) return false;
  if (strictness === 'distinctive') return length >= (isRunTogether ? SHORT_NAME : WHOLE_WORD);
  return !!isRunTogether && length > (isListed(merchant) ? SHORT_NAME : MIDDLING_NAME);
}

function survivesGlue(scene: Scene, alias: Alias, glued: string): boolean {
  const { region } = scene;
  const { sector, strictness, wordCount, length, merchant } = alias;
  if (strictness === 'qualified') return false;
  if (!merchant.isIndexed && COMPANY_GLUED.test(glued) && (length >= SHORT_NAME || isListed(merchant)))
    return true;
  if (length < SHORT_NAME) return false;
  if (scene.isRunTogether && !merchant.isIndexed && length >= LONG_NAME && COMPANY_CUT.test(glued))
    return true;
  const trade = sectorNamed(glued);
  if (trade) return trade === sector;
  if (strictness === 'alone') return false;
  if (isCoinedName(scene, alias) && isWordOrCode(scene, glued)) return true;
  if (!merchant.isIndexed && (length > SHORT_NAME ? isCutFiller(glued) : glued === 'pos')) return true;
  if (length === SHORT_NAME && glued.length < WHOLE_WORD) return false;
  // "MOBILES" is a word of its own.
  if (glued.length <= 2 && strictness !== 'distinctive' && glued.endsWith('s') && glued !== 'us')
    return false;
  if (FILLER.has(glued) || DIVISIONS.has(glued)) return glued.length > 2 || !merchant.isIndexed;
  if (glued.length > SHORT_NAME && (FORMATS.has(glued) || region.isTown(glued))) return true;
  if (strictness !== 'distinctive') return wordCount > 1 && length >= LONG_STUMP && !merchant.isIndexed;
  if (!merchant.isIndexed && length >= LONG_NAME - 1 && glued.length > 1) return true;
  return length >= (wordCount === 1 && glued.length >= WHOLE_WORD ? MIDDLING_NAME : LONG_NAME);
}

function gluedAlias(scene: Scene, key: string, from: number): Alias | undefined {
  // Redditch is not Reddit.
  if (scene.region.isTown(key)) return undefined;
  let found: Alias | undefined;
  for (let length = Math.max(from + 1, SHORT_NAME - 1); length < key.length; length++) {
    const name = key.slice(0, length);
    if (!someKeyBegins(scene.index.sortedKeys, name)) break;
    found =
      aliasesWithKey(scene, name).find((alias) => survivesGlue(scene, alias, key.slice(length))) ?? found;
  }
  return found;
}

/** "DAYS INNS" is Days Inn, and "TESCOS" is Tesco. Other single words are not safe: Eurostars is a hotel chain. */
function pluralAliases(scene: Scene, key: string): Alias[] {
  if (key.length <= SHORT_NAME + 1 || !key.endsWith('s')) return [];
  return aliasesWithKey(scene, key.slice(0, -1)).filter(({ strictness, wordCount, sector, merchant }) =>
    HAS_BRANCHES.has(sector) && !merchant.isIndexed
      ? strictness === 'distinctive' || (strictness === 'leading' && wordCount > 1)
      : strictness === 'distinctive' && wordCount > 1,
  );
}

/** How much of a name must be left when none of its last word is. The longer a stump, the fewer names it begins. */
function leastShare(written: string[], { merchant }: Alias): number {
  if (written.length > 1 && written.join(' ').length >= FULL_FIELD && !merchant.isIndexed) return 1 / 2;
  return merchant.isRegional ? 3 / 4 : 2 / 3;
}

/** The one merchant whose name was cut off to leave this. Those that we list come before the index's. */
function stumpAlias(scene: Scene, written: string[]): Alias | undefined {
  const stump = written.filter((word) => !isSign(word)).join('');
  if (stump.length < SHORTEST_STUMP || hasKey(scene.commonWords, stump)) return undefined;
  const aliases = [...new Set(keysBeginning(scene.index.sortedKeys, stump))]
    .flatMap((key) => aliasesWithKey(scene, key))
    .filter(({ strictness, length, merchant }) =>
      strictness === 'alone'
        ? !merchant.isIndexed && length > LONG_STUMP && length <= stump.length + 2
        : strictness !== 'qualified',
    );
  const reaches = (alias: Alias): boolean =>
    stump.length >= alias.length - alias.words.at(-1)!.length + 2 ||
    (stump.length >= LONG_STUMP &&
      !scene.region.isTown(stump) &&
      stump.length / alias.length >= leastShare(written, alias));
  // "SUPERMERCADO" and "FARMACIA MI" begin many names, and are none.
  const isGeneric = (word: string): boolean =>
    !!anyTradeOfWord(word) || SMALL_WORDS.has(word) || OUTLET_WORDS.get('fuel')!.has(word);
  const ownLetters = written.filter((word) => !isGeneric(word)).join('');
  if (ownLetters.length < SHORT_NAME && aliases.some(({ wordCount }) => wordCount > 1)) return undefined;
  // The start of one word is often another word, unless it is long.
  if (stump.length === SHORTEST_STUMP && aliases.some(({ wordCount }) => wordCount === 1)) return undefined;
  const listed = aliases.filter((alias) => !alias.merchant.isIndexed && reaches(alias));
  // A firm comes before the stadium that is named after it.
  const first = written.length > 1 || scene.isRunTogether ? listed[0]?.words.join('') : undefined;
  if (first && listed.every(({ words }) => words.join('').startsWith(first))) return listed[0];
  const rivals = listed.length > 0 ? listed : aliases;
  return soleAlias(rivals) && rivals.find(reaches);
}

/** The one well-known name that lost only its last letters where the bank's field ended: "MOSES LAKE CONOC". */
export function nearlyWholeAlias(scene: Scene, stump: string): Alias | undefined {
  if (stump.length <= SHORT_NAME || !someKeyBegins(scene.index.sortedKeys, stump)) return undefined;
  // "PRIMAR" is more often a primary school than Primark.
  if (anyTradeOfWord(stump) || scene.region.isTown(stump) || someKeyBegins(scene.commonWords, stump))
    return undefined;
  const aliases = keysBeginning(scene.index.sortedKeys, stump)
    .filter(
      (key) => key.length > stump.length && key.length <= stump.length + (stump.length > WHOLE_WORD ? 3 : 1),
    )
    .filter((key) => !key.endsWith('s') || key.length > MIDDLING_NAME + 1 || key.length > stump.length + 1)
    .flatMap((key) => aliasesWithKey(scene, key))
    .filter(
      ({ strictness, merchant }) =>
        !merchant.isIndexed && (strictness === 'distinctive' || scene.regulars.has(merchant)),
    );
  return soleAlias(aliases);
}

/** Every alias that begins at `start`, longest first. */
export function sightingsAt(scene: Scene, start: number): Sighting[] {
  const sightings: Sighting[] = [];
  let key = '';
  for (let end = start + 1; end <= scene.words.length; end++) {
    const word = scene.words[end - 1]!;
    if (isSign(word)) continue;
    const lengthBefore = key.length;
    key += word;
    const canGrow = someKeyBegins(scene.index.sortedKeys, key);
    const wholes = canGrow ? aliasesWithKey(scene, key, end - start) : pluralAliases(scene, key);
    sightings.unshift(...wholes.map((alias) => ({ alias, end, isPartial: false })));
    if (wholes.length === 0) {
      const part =
        (canGrow ? stumpAlias(scene, scene.words.slice(start, end)) : undefined) ??
        gluedAlias(scene, key, lengthBefore);
      if (part) sightings.unshift({ alias: part, end, isPartial: true });
    }
    if (!canGrow) break;
  }
  return sightings;
}
