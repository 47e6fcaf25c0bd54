import { foldText } from '@cashflow/core/text/fold';
import { CITY_ENDS, CITY_STARTS, COUNTRY_CODES, COUNTRY_OF_STATE } from './places';
import type { Scene } from './sightings';
import { anyTradeOfWord } from './trades';
import { GIVEN_NAMES } from './vocabulary';
import { anyOf, nameWords, wordSet } from './words';

const MAX_NAME_LENGTH = 60;

/** Where a name ends: a store or phone number, a date, a reference, or a gap between fixed-width fields. */
const END_OF_NAME = new RegExp(
  String.raw`(?<=\S)(?:${anyOf(String.raw`
    \s*[#*;,|>\\]|\s{3}|\/\/|\s\/\s|\s*\b\p{L}?\d{3}|0000|\s*\d\d\p{L}{5}|\s+\d+[/.:-]\d|\s+\d\d ?(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)
    \s+(?:des:|ppd\b|ccd\b|web id|id:|ref(?:erence)?\b|conf|https?|on \d|card(?:#| purchase| 0000| \d)|iat paypal|value date|tap and pay|payid|sagt danke|sp\.? ?z ?oo?|sp[oó][lł]ka|betalingskenm)
    \s+(?:cd|dd|dda|pos|pmt|pymt|purchase|ltda?|llc|inc|plc|pty|gmbh|b\.v|iban|datum|via (?:mollie|adyen|stripe|multisafepay))\b
    \s*-ct\b|qps\b|(?<=payroll)\s|\s+kurs:|\s+- parcela|\s+(?:from )?commbank|\s+rent\b(?![ -]a\b)|\s+to payid|\s+\p{L}*\d+\p{L}+\d|\s+\p{L}{1,2}\d\d\b
  `)})`,
  'iu',
);
const WEB_SUFFIX = /\.(?:com?|org|net|gov|io|de|fr|es|it|nl|ie|eu|uk|ca|pl)\b.*$/i;

const LEGAL_FORMS = wordSet(
  'pl ltd limited lt limite limit llc llp inc plc corp co gmbh kg ag bv sarl srl sl sa pt ug ohg gbr eireli oy aps kft sro',
);
const SMALL_WORDS = wordSet(
  'of the and for on in at to by de la le du des del di da el en et und von van am im',
);
/** A name shorter than this fits every bank's field, so it was not cut off. */
export const SHORTEST_FIELD = 13;
const LONGEST_TOWN = 3;
const TOWN_PREFIXES = wordSet('new north south east west');
/** The first half of a British postcode. */
const POSTCODE = /^[a-z]{1,2}\d[a-z\d]?$/;
/** Words that banks often cut off, each with a bar after the letters that it is known by. */
const LONG_WORDS = [
  ...wordSet(`
    Restau|rant Superm|arket Conven|ience Univer|sity Intern|ational Kitc|hen Compan|y Marke|t Massa|ge Insura|nce
    Pharmac|y Coff|ee Taver|n Boulang|erie Espres|so Pizzer|ia Hardwa|re Cleane|rs Sandwi|ch Enterp|rises
  `),
].map((word) => ({ whole: word.replace('|', '').toLowerCase(), least: word.indexOf('|') }));
const SHORT_WORDS = wordSet('st dr mr mrs my go up no do oh us we me gym');

const plain = (word: string | undefined): string => foldText(word ?? '').replace(/[.()]/g, '');

type Setting = Pick<Scene, 'region' | 'endings'>;

/** Whether these words can stand as a name. "Bank of" and "Hotel" need the town that follows them. */
function canStand(words: string[]): boolean {
  const last = plain(words.at(-1));
  if (words.length === 0 || SMALL_WORDS.has(last)) return false;
  return words.length > 1 || !(anyTradeOfWord(last) || GIVEN_NAMES.has(last));
}

function withoutTown(words: string[], { region }: Setting): string[] | undefined {
  for (let length = LONGEST_TOWN; length > 0; length--) {
    const rest = words.slice(0, -length);
    const isTown = canStand(rest) && region.beginsTown(nameWords(words.slice(-length).join(' ')).join(''));
    if (isTown) return rest;
  }
  return undefined;
}

/** A town that fills its field runs into the state: "San FranciscoCA", "campbelltownnsw". */
function withStateApart(words: string[], { region }: Setting): string[] {
  const [, town, state] = /^(.{4,}?)(nsw|vic|qld|[a-z]{2})$/i.exec(words.at(-1) ?? '') ?? [];
  if (!town || !COUNTRY_OF_STATE.get(plain(state))?.includes(region.countries[0]!)) return [...words];
  const isTown = region.isTown(plain(town)) || region.isTown(plain(words.at(-2)) + plain(town));
  return isTown && !region.isTown(plain(town + state)) && words.length > 1
    ? [...words.slice(0, -1), town, state!]
    : [...words];
}

function withoutPlace(words: string[], setting: Setting): string[] {
  const kept = withStateApart(words, setting);
  const dropLast = (isPlace: (word: string) => boolean): boolean => {
    const drops = kept.length > 1 && isPlace(plain(kept.at(-1))) && !SMALL_WORDS.has(plain(kept.at(-2)));
    if (drops) kept.pop();
    return drops;
  };
  const { countries } = setting.region;
  // A final "CO" is a company, unless it follows a town.
  const isState = (word: string): boolean =>
    (COUNTRY_OF_STATE.get(word) ?? []).some((country) => countries.includes(country)) &&
    (word !== 'co' || (!anyTradeOfWord(plain(kept.at(-2))) && !!withoutTown(kept.slice(0, -1), setting)));
  const hasState = kept.length > 2 && dropLast(isState);
  if (!hasState) dropLast((word) => COUNTRY_CODES.has(word));
  const isPlaced =
    hasState || (kept.length < words.length && dropLast((word) => isState(word) || word === 'au'));
  if (countries.includes('gb')) dropLast((word) => POSTCODE.test(word));

  const named = withoutTown(kept, setting);
  // A branch may have its town twice: "SUSHI HUB SYDNEY SYDNEY".
  if (named) {
    const last = plain(named.at(-1));
    // The list of towns has York and Eastham, but not New York or North Eastham.
    const isOfTown = last === plain(kept.at(-1)) || (hasState && TOWN_PREFIXES.has(last));
    return isOfTown && named.length > 1 ? named.slice(0, -1) : named;
  }
  if (!isPlaced) return kept;
  const hasTwoWords = CITY_ENDS.has(plain(kept.at(-1))) || CITY_STARTS.has(plain(kept.at(-2)));
  return kept.slice(0, Math.max(1, kept.length - (hasTwoWords ? 2 : 1)));
}

function beforeEnding(words: string[], { endings }: Setting): string[] {
  const at = words.findIndex(
    (word, position) => endings.has(plain(word)) && canStand(words.slice(0, position)),
  );
  // In "The Leeds Coffee House", the town is part of the name.
  return at < 0 || anyTradeOfWord(plain(words[at + 1])) ? words : words.slice(0, at);
}

/** Mends the end of a name that the bank cut off: "GOLDEN RESTAU", "ANTICO WOODFIRED P". */
function mended(words: string[]): string[] {
  const last = plain(words.at(-1));
  if (words.length < 2 || words.join(' ').length < SHORTEST_FIELD) return words;
  const word = LONG_WORDS.find(({ whole, least }) => last.length >= least && whole.startsWith(last));
  if (word) {
    const rest = word.whole.slice(last.length);
    return words.with(-1, words.at(-1) + (words.at(-1) === last.toUpperCase() ? rest.toUpperCase() : rest));
  }
  const isStub =
    words.length > 2 &&
    /^(?:[a-z]{1,2}|\d+)$/.test(last) &&
    !SHORT_WORDS.has(last) &&
    words.at(-2)!.length > 2;
  return isStub ? words.slice(0, -1) : words;
}

function capitalise(word: string, position: number, words: string[]): string {
  const lower = word.toLowerCase();
  if (SMALL_WORDS.has(lower) && position > 0 && position < words.length - 1) return lower;
  const isInitials = /^(?:[a-z]{1,2}|[b-df-hj-np-tv-xz]{3,4}|[a-z]&[a-z]|atm)$/.test(lower);
  if (isInitials && !SMALL_WORDS.has(lower) && !SHORT_WORDS.has(lower)) return word.toUpperCase();
  return lower.replace(/(?:^|[-/(&.]|^[odl]['’])\p{L}/gu, (start) => start.toUpperCase());
}

/** Brazilian card readers leave out the spaces: "CasaDeCarnes". */
function spacedOut(name: string): string {
  return /^(?:\p{Lu}\p{Ll}+){3,}\p{Lu}?$/u.test(name) ? name.replace(/(?<=\p{Ll})(?=\p{Lu})/gu, ' ') : name;
}

/** A readable name from bank text that begins with the seller. Empty when the text has no letters. */
export function tidyName(seller: string, setting: Setting): string {
  const named = seller.replace(/^[^\p{L}\d]+/u, '').replaceAll('`', "'");
  const name = named.split(END_OF_NAME, 1)[0]!.replace(WEB_SUFFIX, '');
  const written = spacedOut(name)
    .split(/\s+/)
    .filter((word) => /[\p{L}\d&]/u.test(word));
  const words = mended(beforeEnding(withoutPlace(written, setting), setting));
  const isSurplus = (word: string): boolean =>
    LEGAL_FORMS.has(word) || ['&', 'and', 'uk', 'no', 'nr'].includes(word);
  while (words.length > 1 && isSurplus(plain(words.at(-1)))) words.pop();

  const joined = words.join(' ').replace(/[\s,.:/"-]+$/, '');
  if (!/\p{L}/u.test(joined) || /^(?:0000|\d+h\d+$)/.test(joined)) return '';
  const hasOwnCase = joined !== joined.toUpperCase() && joined !== joined.toLowerCase();
  const cased = hasOwnCase ? joined : joined.split(' ').map(capitalise).join(' ');
  return cased.slice(0, MAX_NAME_LENGTH).replace(/[\s\ud800-\udbff]+$/, '');
}
