import { foldText } from '@cashflow/core/text/fold';
import { CITIES, CITY_ENDS, CITY_STARTS, COUNTRIES, US_STATES } from './places';
import { wordSet } from './words';

const MAX_NAME_LENGTH = 60;

/** Where a name ends: a store or phone number, a date, a reference, or a gap between fixed-width fields. */
const END_OF_NAME =
  /(?<=\S)(?:\s*[#*;,|]|\s{3}|\/\/|\s\/\s|\s*\b\p{L}?\d{3}|0000|\s+\d+[/.:]\d|\s+(?:des:|ppd\b|ccd\b|web id|id:|ref(?:erence)?\b|conf|https?|on \d|card(?:#| purchase)|(?:cd|dd|dda|pos|pmt|pymt|ltd|llc|inc|plc|gmbh)\b))/iu;
const WEB_SUFFIX = /\.(?:com?|org|net|gov|io|de|fr|es|it|nl|ie|eu|uk)\b.*$/i;

const LEGAL_FORMS = wordSet(
  'ltd limited lt limite limit llc llp inc plc corp co gmbh kg ag bv sarl srl sl sa',
);
const SMALL_WORDS = wordSet(
  'of the and for on in at to by de la le du des del di da el en et und von van am im',
);
const SHORT_WORDS = wordSet('st dr mr mrs my go up no do oh us we me gym');

const plain = (word: string | undefined): string => foldText(word ?? '').replace(/[.()]/g, '');

function withoutPlace(words: string[]): string[] {
  const kept = [...words];
  const dropLast = (isPlace: (word: string) => boolean): boolean => {
    const drops = kept.length > 1 && isPlace(plain(kept.at(-1))) && !SMALL_WORDS.has(plain(kept.at(-2)));
    if (drops) kept.pop();
    return drops;
  };
  dropLast((word) => COUNTRIES.has(word));
  // A final "CO" is more often a company than Colorado.
  if (kept.length > 2 && dropLast((word) => US_STATES.has(word) && word !== 'co')) {
    const hasTwoWords = CITY_ENDS.has(plain(kept.at(-1))) || CITY_STARTS.has(plain(kept.at(-2)));
    return kept.slice(0, Math.max(1, kept.length - (hasTwoWords ? 2 : 1)));
  }
  dropLast((word) => CITIES.has(word));
  return kept;
}

function capitalise(word: string, position: number): string {
  const lower = word.toLowerCase();
  if (SMALL_WORDS.has(lower) && position > 0) return lower;
  const isInitials = /^(?:[a-z]{1,2}|[b-df-hj-np-tv-xz]{3,4}|[a-z]&[a-z]|atm)$/.test(lower);
  if (isInitials && !SMALL_WORDS.has(lower) && !SHORT_WORDS.has(lower)) return word.toUpperCase();
  return lower.replace(/(?:^|[-/(&.]|^[odl]['’])\p{L}/gu, (start) => start.toUpperCase());
}

/** A readable name from bank text that begins with the seller. Empty when the text has no letters. */
export function tidyName(seller: string): string {
  const named = seller.replace(/^[^\p{L}\d]+/u, '');
  const name = named.split(END_OF_NAME, 1)[0]!.replace(WEB_SUFFIX, '');
  const words = withoutPlace(name.split(/\s+/).filter((word) => /[\p{L}\d&]/u.test(word)));
  const isSurplus = (word: string): boolean => LEGAL_FORMS.has(word) || ['&', 'and', 'uk'].includes(word);
  while (words.length > 1 && isSurplus(plain(words.at(-1)))) words.pop();

  const joined = words.join(' ').replace(/[\s,.:/-]+$/, '');
  if (!/\p{L}/u.test(joined)) return '';
  const hasOwnCase = joined !== joined.toUpperCase() && joined !== joined.toLowerCase();
  const cased = hasOwnCase ? joined : joined.split(' ').map(capitalise).join(' ');
  return cased.slice(0, MAX_NAME_LENGTH).replace(/[\s\ud800-\udbff]+$/, '');
}
