import { foldText } from '@cashflow/core/text/fold';
import { CITY_STARTS, PLACE_ENDINGS, SITES } from './places';
import { anyTradeOfWord } from './trades';
import { DIVISIONS, FILLER, FORMATS, GIVEN_NAMES } from './vocabulary';
import { wordSet, wordsOf } from './words';
import { withoutBankWording } from './wrapping';

// What repeats over the lines of many different shops is the bank talking, in whatever language.

/** The seller that a text begins with, if the catalogue knows it, and how many words its name has. */
export type SellerAtStart = (text: string) => { id: string; wordCount: number } | undefined;

const NUMBER = '#';
const LONGEST_OPENING = 12;
/** A bank may put one phrase after another, as in "VISA 1234" and then "PURCHASE" or "REFUND". */
const MOST_OPENINGS = 3;
/** How many different words must follow an opening. */
const FEW = 3;
const MANY = 10;
/** The share of texts that an ending is in. */
const COMMON = 0.08;
const ARTICLES = wordSet('the and a la le les el il o de der die das st mr mrs');

/** Dates, amounts and card numbers differ from line to line, so they all look alike here. A name may run into one. */
const shapeOf = (token: string): string =>
  /^\P{L}*$|^(?!\p{L}{4}).*\d/u.test(token) ? NUMBER : foldText(token).replace(/\d.*/, '');

/** Each way to split a text into an opening, as its shape, and the rest. A run of numbers is not split. */
function* splits(text: string): Generator<{ opening: string; rest: string }> {
  const tokens = [...text.matchAll(/\S+?(?:(?<=\p{L}{3})\/(?=\p{L})|(?!\S))/gu)].slice(
    0,
    LONGEST_OPENING + 1,
  );
  const shapes = tokens.map(([token]) => shapeOf(token));
  let opening = '';
  for (let at = 0; at < tokens.length - 1; at++) {
    if (shapes[at] === NUMBER && shapes[at + 1] === NUMBER) continue;
    opening += `${shapes[at]} `;
    yield { opening, rest: text.slice(tokens[at + 1]!.index) };
  }
}

function canBeOpening(opening: string, sellerAtStart: SellerAtStart): boolean {
  const words = wordsOf(opening);
  const isOfAName = (word: string): boolean => GIVEN_NAMES.has(word) || anyTradeOfWord(word) !== undefined;
  if (words.length === 0 || words.some(isOfAName) || ARTICLES.has(words.at(-1)!)) return false;
  return words.every((_, at) => !sellerAtStart(words.slice(at).join(' ')));
}

function openingsOf(texts: string[], sellerAtStart: SellerAtStart): Set<string> {
  const restsOf = new Map<string, string[]>();
  for (const text of texts) {
    for (const { opening, rest } of splits(text)) {
      const rests = restsOf.get(opening);
      if (rests) rests.push(rest);
      else restsOf.set(opening, [rest]);
    }
  }

  const openings = new Set<string>();
  for (const [opening, rests] of restsOf) {
    if (rests.length < FEW) continue;
    const different = [...new Map(rests.map((rest) => [shapeOf(rest.split(' ', 1)[0]!), rest])).values()];
    if (different.length < FEW || !canBeOpening(opening, sellerAtStart)) continue;
    const sellers = new Set(different.flatMap((rest) => sellerAtStart(rest)?.id ?? [])).size;
    const isOnMost = rests.length * 2 > texts.length;
    // A friend's name comes before Netflix and Spotify too, so a rarer opening needs more sellers after it.
    const isWording = isOnMost ? sellers > 0 || different.length >= MANY : sellers >= FEW;
    if (isWording) openings.add(opening);
  }
  return openings;
}

function withoutOpening(text: string, openings: ReadonlySet<string>): string {
  for (const { opening, rest } of splits(text)) if (openings.has(opening)) return withoutBankWording(rest);
  return text;
}

/** Words that follow the names of many sellers: the bank's remark on each line, or the town where one lives. */
function endingsOf(texts: string[], sellerAtStart: SellerAtStart): Set<string> {
  const seen = new Map<string, { count: number; firstWords: Set<string>; sellers: Set<string> }>();
  for (const text of texts) {
    const words = wordsOf(text);
    const seller = sellerAtStart(text);
    for (const word of new Set(words.slice(seller?.wordCount ?? 1))) {
      const facts = seen.get(word) ?? { count: 0, firstWords: new Set(), sellers: new Set() };
      facts.count++;
      facts.firstWords.add(words[0]!);
      if (seller) facts.sellers.add(seller.id);
      seen.set(word, facts);
    }
  }
  const canEndName = (word: string): boolean =>
    [FILLER, DIVISIONS, FORMATS, PLACE_ENDINGS, SITES, CITY_STARTS, ARTICLES].some((known) =>
      known.has(word),
    ) || !!anyTradeOfWord(word);
  const endings = [...seen].filter(([word, { count, firstWords, sellers }]) => {
    const isOnMost = count * 2 > texts.length && firstWords.size >= MANY;
    const isCommon = count >= texts.length * COMMON && sellers.size >= FEW;
    return (isOnMost || isCommon) && /^\p{L}{3}/u.test(word) && !canEndName(word);
  });
  return new Set(endings.map(([word]) => word));
}

export interface Wording {
  /** Takes it off a text that has lost the wording that we list. */
  strip(named: string): string;
  endings: ReadonlySet<string>;
}

export function learnWording(sample: Iterable<string>, sellerAtStart: SellerAtStart): Wording {
  const distinct = (texts: string[]): string[] => [
    ...new Map(texts.map((text) => [text.replace(/\d+/g, NUMBER), text])).values(),
  ];
  let texts = distinct([...sample]).map(withoutBankWording);
  const rounds: Set<string>[] = [];
  while (rounds.length < MOST_OPENINGS) {
    const openings = openingsOf(texts, sellerAtStart);
    if (openings.size === 0) break;
    rounds.push(openings);
    texts = texts.map((text) => withoutOpening(text, openings));
  }
  return {
    strip: (named) => rounds.reduce(withoutOpening, named),
    endings: endingsOf(texts, sellerAtStart),
  };
}
