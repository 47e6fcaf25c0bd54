import { COUNTRY_CODES, COUNTRY_OF_STATE } from './places';
import type { Region } from './regions';
import { hasKey } from './sortedKeys';

// A card's text has a field each for the name, the town and the state or country. One that is full runs into the next.

/** The last words before a state's or a country's code. */
const BEFORE_CODE = /(?<!\p{L})(\p{L}+(?: \p{L}+){0,2}) +([A-Z]{2,3})(?=$|,| \d| [A-Z]{3}\b)/gu;
const CODE_LENGTHS = [3, 2];
/** Card networks cut a town off at one of these widths. */
const TOWN_FIELDS = [13, 12];
const SHORTEST_TOWN = 6;
const LONGEST_TOWN = 22;

function isCodeIn({ countries: [home = ''] }: Region, code: string): boolean {
  const key = code.toLowerCase();
  return COUNTRY_CODES.get(key) === home || !!COUNTRY_OF_STATE.get(key)?.includes(home);
}

const keyOf = (words: string): string => words.toLowerCase().replaceAll(' ', '');

/** Whether a text ends in a town, or in as much of one as fills its field. */
function endsInTown(text: string, region: Region, mayBeShort: boolean): boolean {
  if (TOWN_FIELDS.some((width) => text.length > width && region.beginsTown(keyOf(text.slice(-width)))))
    return true;
  const letters = mayBeShort ? keyOf(text).slice(-LONGEST_TOWN) : '';
  return [...letters.slice(0, 1 - SHORTEST_TOWN)].some((_, at) => region.beginsTown(letters.slice(at)));
}

function withCodeApart(text: string, region: Region): string {
  for (const length of CODE_LENGTHS) {
    const [before, code] = [text.slice(0, -length), text.slice(-length)];
    if (!/\p{L}$/u.test(before) || !isCodeIn(region, code)) continue;
    // The "PA" of TAMPA is no state.
    if (region.isTown(keyOf(text.slice(text.lastIndexOf(' '))))) break;
    const changesCase = /\p{Ll}{3}[A-Z]+$/u.test(text.slice(-length - 3)) && code === code.toUpperCase();
    if (changesCase || endsInTown(before, region, length > 2)) return `${before} ${code}`;
  }
  return text;
}

/** Where the longest town that the words end with begins. */
function startOfTown(words: string, region: Region): number | undefined {
  for (let at = 0; words.length - at >= SHORTEST_TOWN; at++) {
    const key = keyOf(words.slice(at));
    const mayBeCut = at === 0 || words[at - 1] === ' ' || TOWN_FIELDS.includes(words.length - at);
    const hasFirstWord = /^\S{3}/.test(words.slice(at, at + 3)) || words[at - 1] === ' ';
    if (hasFirstWord && (mayBeCut ? region.beginsTown(key) : region.isTown(key))) return at;
  }
  return undefined;
}

/** Puts back the spaces in "NATURAL MARFAIRFAX VA", "DELI VIRGINIA BEACVA" and "CASA E CIASAO PAULOBRA". */
export function withPlaceApart(text: string, region: Region, commonWords: readonly string[]): string {
  return withCodeApart(text, region).replace(BEFORE_CODE, (whole, words: string, code: string) => {
    const at = isCodeIn(region, code) ? startOfTown(words, region) : undefined;
    if (!at || words[at - 1] === ' ') return whole;
    // "SPORT MELBOURNE" is not in Port Melbourne.
    const [word] = words.slice(words.lastIndexOf(' ', at) + 1).split(' ', 1);
    return hasKey(commonWords, keyOf(word!)) ? whole : `${whole.slice(0, at)} ${whole.slice(at)}`;
  });
}
