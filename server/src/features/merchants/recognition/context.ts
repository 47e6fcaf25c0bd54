import type { Merchant } from '../merchantList';
import { CITIES, LANDMARKS, PLACE_ENDINGS, SITES } from './places';
import { COMPANY_FORMS, DIVISIONS, FILLER, FINANCE, GIVEN_NAMES, TRADE_OF } from './vocabulary';
import { isNumber } from './words';

// What the words from `end` on say about the name that comes before them.

const endsPlace = (word = ''): boolean => PLACE_ENDINGS.has(word) || SITES.has(word);

/** Only filler comes before a number, a city or the end of the text. */
export function nameStops(words: string[], end: number): boolean {
  let next = end;
  while (FILLER.has(words[next] ?? '')) next++;
  const word = words[next];
  if (word === undefined || word === '*' || isNumber(word) || CITIES.has(word)) return true;
  return word.length === 1 && isNumber(words[next + 1]);
}

/** The words that may still be part of the name: those up to the first store number. */
function restOfName(words: string[], end: number): string[] {
  const stop = words.findIndex(
    (word, at) => at >= end && (word === '*' || (isNumber(word) && word.length > 2)),
  );
  return words.slice(end, stop < 0 ? undefined : stop);
}

/** A trade that this merchant is not in. "Church Road" and "College Station" are places, not trades. */
export function isOtherTrade({ category }: Merchant, words: string[], at: number): boolean {
  const word = words[at] ?? '';
  const trade = TRADE_OF.get(word);
  if (trade === undefined || trade === (category ?? FINANCE)) return false;
  return !LANDMARKS.has(word) || !endsPlace(words[at + 1]);
}

export function namesOtherTrade(merchant: Merchant, words: string[], end: number): boolean {
  return restOfName(words, end).some((_, offset) => isOtherTrade(merchant, words, end + offset));
}

/** A company whose name only begins alike, such as "Uber Prints Ltd". */
export function namesOtherCompany({ category }: Merchant, words: string[], end: number): boolean {
  // Banks, insurers and utilities collect through subsidiaries with every kind of name.
  if (category === null || category === 'Bills') return false;
  const [next = '', ...rest] = restOfName(words, end);
  const isOwnWord = [FILLER, DIVISIONS, CITIES, TRADE_OF].some((known) => known.has(next));
  return !isOwnWord && rest.some((word) => COMPANY_FORMS.has(word));
}

/** A person written surname first, as in "Marriott Jane". */
export function namesPerson(words: string[], end: number): boolean {
  return GIVEN_NAMES.has(words[end] ?? '') && !restOfName(words, end).some(endsPlace);
}
