import type { Alias } from './aliasIndex';
import { aliasesWithKey, isWord, soleAlias, tradesIn, type Scene, type Sighting } from './sightings';
import { keysBeginning, keysWithVowelsAdded } from './sortedKeys';
import { anyTradeOfWord } from './trades';
import { FILLER } from './vocabulary';

const SHORT_WORD = 4;
const FEWEST_LETTERS = 8;
const FEWEST_CONSONANTS = 5;
const LONGEST_ABBREVIATION = 3;
/** The share of a name's letters that an abbreviation keeps. */
const LEAST_KEPT = 0.55;
/** A word that cannot be said as it stands. */
const CLIPPED = /^[^aeiouy\d]{3,}$|^[^aeiouy\d]{4}|[^aeiouy\d]{5}|[^aeiouy\d]{2}[^aeiouy\dsht]$/;

const isWellKnown = ({ strictness, merchant }: Alias): boolean =>
  !merchant.isIndexed && (strictness === 'distinctive' || strictness === 'leading');

/** The one well-known name that gives these letters when vowels are left out: "SHPRTE", "BUFFALO WILD WNGS". */
function abbreviatedAlias(scene: Scene, letters: string): Alias | undefined {
  if (letters.replace(/[aeiou]/g, '').length < FEWEST_CONSONANTS) return undefined;
  const aliases = keysWithVowelsAdded(scene.index.sortedKeys, letters)
    .filter((key) => key.length > letters.length)
    .flatMap((key) => aliasesWithKey(scene, key))
    .filter(isWellKnown);
  return soleAlias(aliases);
}

/** Whether a word is the other with letters left out after its first: "WAREHS", "BRO". */
function shortens(short = '', whole: string): boolean {
  let at = 0;
  return short[0] === whole[0] && [...short].every((letter) => (at = whole.indexOf(letter, at) + 1) > 0);
}

/** The one well-known name whose words were each shortened: "CHEM WAREHS", "PATEL BRO". */
function shortenedAtStart(scene: Scene): Sighting | undefined {
  const { words, region } = scene;
  const [first = '', second = ''] = words;
  if (first.length < SHORT_WORD || !/^\p{L}{2}/u.test(second)) return undefined;
  const isNoWord = (word: string): boolean =>
    /^...|^[^aeiou]{2}/.test(word) && !isWord(scene, word) && !anyTradeOfWord(word);
  const isShortened = ({ words: wholes, length, merchant }: Alias): boolean =>
    tradesIn(region, merchant) &&
    wholes.length > 1 &&
    // A longer first word is one of its own: Stadt is not short for Stadtwerke.
    (first === wholes[0] || first.length === SHORT_WORD) &&
    wholes.every((whole, at) => shortens(words[at], whole)) &&
    wholes.some((whole, at) => words[at] !== whole && isNoWord(words[at]!)) &&
    words.slice(0, wholes.length).join('').length >= Math.max(FEWEST_LETTERS, length * LEAST_KEPT);
  const aliases = keysBeginning(scene.index.sortedKeys, first)
    .filter((key) => shortens(first + second, key))
    .flatMap((key) => aliasesWithKey(scene, key))
    .filter((alias) => isWellKnown(alias) && isShortened(alias));
  const alias = soleAlias(aliases);
  return alias && { alias, end: alias.words.length, isPartial: true };
}

export function abbreviationAtStart(scene: Scene): Sighting | undefined {
  const first = scene.words.slice(0, LONGEST_ABBREVIATION);
  const clipped = first.findIndex((word) => CLIPPED.test(word) && !FILLER.has(word));
  for (let end = first.length; clipped >= 0 && end > clipped; end--) {
    const alias = abbreviatedAlias(scene, first.slice(0, end).join('').replace(/[*&]/g, ''));
    if (alias) return { alias, end, isPartial: true };
  }
  return shortenedAtStart(scene);
}
