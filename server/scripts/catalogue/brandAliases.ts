import type { Regions } from '../../src/features/merchants/recognition/regions';
import { isNearSector, sectorOf } from '../../src/features/merchants/recognition/sectors';
import { anyTradeOfWord } from '../../src/features/merchants/recognition/trades';
import { FILLER, GIVEN_NAMES } from '../../src/features/merchants/recognition/vocabulary';
import { isNumber, nameWords, wordSet } from '../../src/features/merchants/recognition/words';
import type { Brand } from './brandIndex';
import { isOrdinary } from './ordinaryWords';
import { isPersonalName } from './personalNames';

// Nobody has read the index's names against bank texts, so each alias gets its strictness by rule. The more a
// name looks like ordinary words, and the fewer branches bear it, the less else a text may say.

/** From the loosest to the strictest. An alias that would be stricter still is left out. */
const SIGNS = ['', '~', '=', '?'];
const [DISTINCTIVE, LEADING, ALONE, QUALIFIED, UNUSABLE] = [0, 1, 2, 3, 4];

const SHORT = 4;
const LONG = 7;
const SMALL_WORDS = wordSet('the of de la le el les du des do da di der die das und y e s n co company');

const isGeneric = (word: string): boolean =>
  SMALL_WORDS.has(word) || FILLER.has(word) || anyTradeOfWord(word) !== undefined;

type Spread = Pick<Brand, 'countries' | 'branches'>;

function strictnessOf(words: string[], { countries, branches }: Spread, regions: Regions): number {
  const key = words.join('');
  const isCommon = branches > 0;
  const isTown = regions.of(countries).isTown(key);
  const isPlain = (word: string): boolean => isGeneric(word) || isOrdinary(word, countries);
  if (key.length < 3 || words.every(isNumber)) return UNUSABLE;
  if (words.every(isGeneric)) return words.length > 1 && isCommon ? ALONE : UNUSABLE;
  if (isTown || GIVEN_NAMES.has(key)) return isCommon ? QUALIFIED : UNUSABLE;
  if (key.length < SHORT) return isCommon && !isPlain(key) ? ALONE : QUALIFIED;
  if (words.length === 1 || (words.length === 2 && SMALL_WORDS.has(words[0]!))) {
    if (isPlain(words.at(-1)!) || isPersonalName(key))
      return isCommon || words.length === 2 ? ALONE : QUALIFIED;
    if (key.length >= LONG) return isCommon ? DISTINCTIVE : LEADING;
    return isCommon ? LEADING : ALONE;
  }
  if (key.length < LONG) return isCommon && !words.every(isPlain) ? LEADING : ALONE;
  if (words.every(isPlain)) return isCommon || words.length > 2 ? LEADING : ALONE;
  return GIVEN_NAMES.has(words[0]!) ? LEADING : DISTINCTIVE;
}

/** A well-known firm's spelling, with the sign that it came with or else the one that the rule gives it. */
export function signedAlias(alias: string, countries: string[], regions: Regions): string | undefined {
  if (/^[~=?]/.test(alias)) return alias;
  const words = nameWords(alias);
  const strictness = strictnessOf(words, { countries, branches: 1 }, regions);
  // "Fatburger" only reads like a trade, and "T2" is too short for the index.
  if (strictness === UNUSABLE && words.length <= 2 && !isOrdinary(words.join(''), countries))
    return SIGNS[words.join('').length >= LONG ? LEADING : ALONE] + alias;
  const isPhrase = words.length > 1 && !SMALL_WORDS.has(words[0]!) && words.join('').length >= LONG - 1;
  const sign = SIGNS[strictness === ALONE && isPhrase ? LEADING : strictness];
  return sign === undefined ? undefined : sign + alias;
}

/** "Chipotle" for Chipotle Mexican Grill, and "Pacheco" for Drogarias Pacheco. */
function withoutTrade(words: string[], { purpose }: Brand): string[] {
  // The Hamburger Sparkasse is named after a city.
  const isKept = (word: string): boolean =>
    !isGeneric(word) || !isNearSector(sectorOf(anyTradeOfWord(word) ?? purpose), sectorOf(purpose));
  return words.slice(words.findIndex(isKept), words.findLastIndex(isKept) + 1);
}

/** The spellings that a statement may have for a brand, each with the sign of its strictness. */
export function aliasesOf(brand: Brand, regions: Regions): string[] {
  const aliases = new Map<string, string>();
  function add(name: string, atLeast: number, penalty = 0): void {
    const words = nameWords(name);
    const key = words.join('');
    const sign = SIGNS[Math.max(atLeast, strictnessOf(words, brand, regions) + penalty)];
    if (sign !== undefined && !aliases.has(key)) aliases.set(key, sign + name.replace(/^[~=?]/, ''));
  }

  const own = nameWords(brand.name);
  add(brand.name, DISTINCTIVE);
  const stem = withoutTrade(own, brand);
  const isPlainStem = stem.every((word) => isNumber(word) || isOrdinary(word, brand.countries));
  if (!isPlainStem) add(stem.join(' '), LEADING, brand.branches ? 0 : 1);
  for (const name of brand.otherNames) add(name, LEADING, nameWords(name).length === 1 ? 1 : 0);
  if (stem[0] && brand.domain?.includes(stem[0]) && brand.domain.length >= LONG) add(brand.domain, LEADING);
  return [...aliases.values()];
}
