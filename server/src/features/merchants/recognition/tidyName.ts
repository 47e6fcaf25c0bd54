import { foldText } from '@cashflow/core/text/fold';
import { beginsWithBankWord, type Way } from './opening';
import { CITY_ENDS, CITY_STARTS, COUNTRY_CODES, COUNTRY_OF_STATE } from './places';
import type { Scene } from './sightings';
import { anyTradeOfWord } from './trades';
import { GIVEN_NAMES, SMALL_WORDS } from './vocabulary';
import { anyOf, nameWords, withHumpsApart, wordSet } from './words';

const MAX_NAME_LENGTH = 60;

/** Where a name ends: a store or phone number, a date, a reference, an address, or a gap between fixed-width fields. */
const END_OF_NAME = new RegExp(
  String.raw`(?<=\S)(?:${anyOf(String.raw`
    \s*[#*;,|>\\•{]|\s*[£$€@] ?\d+[.,:]\d|\s{3}|\/\/|(?:\/[^/]+){1,2}\/[A-Z]{2}\b|\s+s\.a\. |\s\/|[\s/]+\p{L}+ ?:|\s*_[a-z]$|\s+rev(?= \d)|\s[a-z]{3}\/[a-z]{3}$|\s*\b\p{L}?\d{3}|0000|\s*\d\d\p{L}{5}|[\s/-]+\d+[/.:-]\d
    \s+(?:on )?\d\d ?(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)|\s+on \d|\s+\((?:via |[^)]*(?:,|$))|\s+https?|\s+%%|\s+united (?:kingdom|states)\b|\s+(?:ul|al|os)\. ?\p{L}
    \s+(?:ltda?|llc|inc|plc|pty|gmbh|[bn]\.v|sp\.? ?z\.? ?o\.? ?o?|sp\. ?[jk]|sp[oó][lł]ka)\b
    \s*-ct\b|qps\b|(?<=payroll)\s|\s+rent\b(?![ -]a\b)|\s+\p{L}*\d+\p{L}+\d|\s+\p{L}{1,2}\d\d\b|\s+[a-z]{4}de[a-z\d]{2}(?:0000)? de0000
  `)})`,
  'iu',
);
/** The bank may have cut it off: "VEXLEY.OR". */
const WEB_SUFFIX =
  /\.(?:com?|org|net|gov|edu|io|de|fr|es|it|nl|ie|eu|uk|ca|pl)\b.*$|(?<=\p{L}{6})\.(?:c|or?|ne?)\b.*$/iu;

const LEGAL_FORMS = wordSet(
  'pl ltd limited lt limite limit llc llp inc plc corp co gmbh kg ag bv sarl srl sl sa pt ug ohg gbr eireli oy aps kft sro',
);
/** A name shorter than this fits every bank's field, so it was not cut off. */
export const SHORTEST_FIELD = 13;
const LONGEST_TOWN = 4;
const NEEDS_TOWN = wordSet(
  'stadt hansestadt gemeinde landkreis gmina miasto mairie gemeente comune sparkasse volksbank metro aeroport aeropuerto flughafen',
);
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
  if (words.length === 1 && last.length < 3) return false;
  return words.length > 1 || !(anyTradeOfWord(last) || GIVEN_NAMES.has(last) || NEEDS_TOWN.has(last));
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

/** Some banks join the town to the name: "MERCADO SOL-MADRID", "BUCHLADEN/Kassel". */
function withTownApart(words: string[], { region }: Setting): string[] {
  const [, name, town] = /^(.{3,})[/-](\p{L}{4,})$/u.exec(words.at(-1) ?? '') ?? [];
  return town && region.isTown(plain(town)) ? [...words.slice(0, -1), name!, town] : words;
}

function withoutPlace(words: string[], setting: Setting): string[] {
  const kept = withStateApart(withTownApart(words, setting), setting);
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
  if (isState(plain(kept.at(-2))) && plain(kept.at(-1)).length > 2)
    dropLast((word) => COUNTRY_CODES.has(word));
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
  return at < 0 || words.slice(at + 1).some((word) => anyTradeOfWord(plain(word)))
    ? words
    : words.slice(0, at);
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
  // Georgian has capitals, but does not begin a word with one.
  if (/\p{Script=Georgian}/u.test(word)) return lower;
  if (SMALL_WORDS.has(lower) && position > 0 && position < words.length - 1) return lower;
  const isInitials = /^(?:[a-z]{1,2}|[b-df-hj-np-tv-xz]{3,4}|[a-z]&[a-z]|atm|mot|diy|usa|ymca|rsl)$/.test(
    lower,
  );
  if (isInitials && !SMALL_WORDS.has(lower) && !SHORT_WORDS.has(lower)) return word.toUpperCase();
  return lower.replace(/(?:^|[-/(&.]|^[odl]['’])\p{L}/gu, (start) => start.toUpperCase());
}

/** Some banks write full stops for the spaces, and Brazilian card readers leave them out: "CasaDeCarnes". */
function spacedOut(name: string): string {
  if (/^(?:\p{L}{2,}\.){2,}\p{L}{4,}|^\p{L}{4,}\.\p{L}{5,}/u.test(name) && !name.includes(' '))
    return name.replaceAll('.', ' ');
  return /^(?:\p{Lu}\p{Ll}+){3,}\p{Lu}?$/u.test(name) ? withHumpsApart(name) : name;
}

/** The words of the name that a text begins with, as they are written, and any place after it. */
export function leadingWords(seller: string, isNameless: boolean): string[] {
  const named = seller.replace(/^[^\p{L}\d]+/u, '').replaceAll('`', "'");
  const name = named.split(END_OF_NAME, 1)[0]!.replace(WEB_SUFFIX, '');
  const words = [...name.matchAll(/\S+/g)];
  const end = isNameless
    ? undefined
    : words.find(({ index }) => index > 0 && beginsWithBankWord(named.slice(index)))?.index;
  return spacedOut(name.slice(0, end).trim())
    .split(/\s+/)
    .filter((word) => /[\p{L}\d&]/u.test(word));
}

/** Empty when the words have no letters. */
export function readable(words: string[]): string {
  const joined = words.join(' ').replace(/[\s,.:/"_-]+$/, '');
  if (!/\p{L}/u.test(joined) || /^(?:0000|\d+h\d+$)/.test(joined)) return '';
  const hasOwnCase = joined !== joined.toUpperCase() && joined !== joined.toLowerCase();
  const cased = hasOwnCase ? joined : joined.split(' ').map(capitalise).join(' ');
  return cased.slice(0, MAX_NAME_LENGTH).replace(/[\s\ud800-\udbff]+$/, '');
}

/** A firm's name, without its legal form and its place. A debit or a transfer gives no place after the name. */
export function tidyName(written: string[], setting: Setting, way: Way | null): string {
  const isPlaced = way !== 'bill' && way !== 'transfer';
  const words = mended(beforeEnding(isPlaced ? withoutPlace(written, setting) : [...written], setting));
  const isSurplus = (word: string): boolean =>
    LEGAL_FORMS.has(word) || ['&', 'and', 'uk', 'no', 'nr'].includes(word);
  while (words.length > 1 && isSurplus(plain(words.at(-1)))) words.pop();
  return readable(words);
}
