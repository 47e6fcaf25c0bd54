import { COUNTRY_CODES, COUNTRY_OF_STATE } from './places';
import type { Region } from './regions';

// A card's text has a field each for the name, the town and the state or country. One that is full runs into the next.

/** The last word of a name, perhaps with the town's other words, and then the code. */
const BEFORE_CODE = /(?<!\p{L})(\p{L}{7,})((?: \p{L}+){0,2}) +([A-Z]{2,3})(?=$|,| \d| [A-Z]{3}\b)/gu;
const GLUED_CODE = /(?<=\p{Ll}{3})[A-Z]{2,3}$|(?<=\p{L}{4})(?:BRA|GBR|DEU|POL|AUS|USA|IRL)$/u;
const SHORTEST_TOWN = 6;
const LONGEST_TOWN = 22;

function isCodeIn({ countries: [home = ''] }: Region, code: string): boolean {
  const key = code.toLowerCase();
  return COUNTRY_CODES.get(key) === home || !!COUNTRY_OF_STATE.get(key)?.includes(home);
}

const keyOf = (words: string): string => words.toLowerCase().replaceAll(' ', '');

function withCodeApart(text: string, region: Region): string {
  const code = GLUED_CODE.exec(text);
  if (!code || !isCodeIn(region, code[0])) return text;
  const before = text.slice(0, code.index);
  const letters = keyOf(before).slice(-LONGEST_TOWN);
  const endsInTown = [...letters.slice(0, 1 - SHORTEST_TOWN)].some((_, at) =>
    region.beginsTown(letters.slice(at)),
  );
  return endsInTown || /\p{Ll}$/u.test(before) ? `${before} ${code[0]}` : text;
}

/** Puts back the spaces in "NATURAL MARFAIRFAX VA" and "CASA E CIASAO PAULOBRA". */
export function withPlaceApart(text: string, region: Region): string {
  return withCodeApart(text, region).replace(
    BEFORE_CODE,
    (whole, word: string, more: string, code: string) => {
      const key = keyOf(word + more);
      if (!isCodeIn(region, code) || region.beginsTown(key)) return whole;
      for (let at = 2; at < word.length - 2 && key.length - at >= SHORTEST_TOWN; at++)
        if (region.isTown(key.slice(at))) return `${whole.slice(0, at)} ${whole.slice(at)}`;
      return whole;
    },
  );
}
