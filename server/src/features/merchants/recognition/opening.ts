import { foldText } from '@cashflow/core/text/fold';
import { BANK_WORDS, CLOSING_WORDS, type BankWords } from './bankWords';
import { anyOf, isNumber, wordSet } from './words';

// Reads the run of a bank's words, dates and numbers that a text opens with.

/** How the money went. */
export type Way = 'card' | 'bill' | 'transfer' | 'person';

export interface Opening {
  /** The text after it. */
  rest: string;
  way: Way | null;
}

/** A phrase's role in each language that has it. */
type Uses = { role: keyof BankWords; language: BankWords }[];

const USES = new Map<string, Uses>();
for (const language of BANK_WORDS) {
  for (const [role, words] of Object.entries(language) as [keyof BankWords, string][])
    for (const phrase of wordSet(words)) USES.set(phrase, [...(USES.get(phrase) ?? []), { role, language }]);
}
const CLOSERS = wordSet(CLOSING_WORDS);
const PHRASE_STARTS = new Set(
  [...USES.keys(), ...CLOSERS].flatMap((phrase) =>
    [...phrase.matchAll(/_/g)].map(({ index }) => phrase.slice(0, index)),
  ),
);

const NUMBER = '#';
const CURRENCY = 'eur|usd|gbp|cad|aud|nzd|brl|pln|chf|sek|nok|dkk|czk|huf';
const TOKEN = new RegExp(
  String.raw`([^\p{L}\d&]*)(?:(${anyOf(String.raw`
    \d{1,2} ?(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?![a-z])(?: ?\d+(?::\d\d)?)?
    (?:[a-z]?|[a-z\d]{0,3}\d|(?<=\d[/-])[a-z]{2})0000(?:[\d*-]|[/.:]\d)*(?:[a-z]{1,4}\d[a-z\d]*|[a-z]{1,2}(?!\p{L}))?
    (?:x|(?:${CURRENCY}) ?)?\d+(?:[/.:,-]\d+)+(?:t[\d:.]+|[ap]m?\b|-?x\b| (?:${CURRENCY})\b(?! ?\d+[.,]))?|(?:at )?k\d{1,3}(?= \d)|1 (?:${CURRENCY})(?==)
    (?<=\*{3})\w{1,3}\b|(?<=#|^ted - )\d+|(?<=nr:|bea nr |ref #)\w+
  `)})|p2p|[\p{L}']+|\d+)`,
  'iuy',
);
/** A reference of letters and digits, or a short number. After a card's words, it could be a shop such as 7-Eleven. */
const CODE = /[^\p{L}\d&]*(?:\p{L}{0,3}\d|\p{L}+\d+\p{L})[\p{L}\d]*/uy;
/** A processor's code, as in "DD *DOORDASH". */
const STARRED = /[a-z]{1,3} ?\* ?\p{L}/iuy;

interface Token {
  /** Folded. Every long number, date and amount is `#`. */
  word: string;
  /** What stands between it and the token before. */
  gap: string;
  end: number;
}

function tokenAt(text: string, at: number): Token | undefined {
  TOKEN.lastIndex = at;
  const [all, gap = '', number] = TOKEN.exec(text) ?? [];
  if (all === undefined) return undefined;
  const word = number ? NUMBER : foldText(all.slice(gap.length)).replaceAll("'", '');
  return { word, gap, end: at + all.length };
}

/** The longest known phrase that begins with this token, as one token. */
function phraseFrom(text: string, first: Token): Token {
  let [longest, next]: [Token, Token | undefined] = [first, first];
  for (let phrase = first.word; PHRASE_STARTS.has(phrase) && (next = tokenAt(text, next!.end));) {
    phrase += `_${next.word}`;
    if (USES.has(phrase) || CLOSERS.has(phrase)) longest = { ...first, word: phrase, end: next.end };
  }
  return longest;
}

function matchEnd(pattern: RegExp, text: string, at: number): number | undefined {
  pattern.lastIndex = at;
  return pattern.test(text) ? pattern.lastIndex : undefined;
}

const isSure = ({ role }: Uses[number]): boolean => role !== 'before' && role !== 'after' && role !== 'links';

export function readOpening(text: string): Opening {
  const languages = new Set<BankWords>();
  let way: Way | null = null;
  /** Words between `end` and `at` are the bank's only if more of its words follow. */
  let [end, at] = [0, 0];
  let [isLinked, followsNumber] = [false, false];

  for (let first; (first = tokenAt(text, at)) && !matchEnd(STARRED, text, at + first.gap.length);) {
    const token = phraseFrom(text, first);
    const uses = USES.get(token.word) ?? [];
    const has = (role: keyof BankWords): boolean =>
      uses.some((use) => use.role === role && languages.has(use.language));
    const sure = uses.filter(isSure);
    // "De" and "A" begin names too, so they link only straight after a word.
    const isLink =
      has('links') &&
      text[token.end] !== '&' &&
      (/^(?:to|from)$/.test(token.word) || (token.gap.length < 3 && !followsNumber));
    const code = way === 'transfer' || way === 'person' ? matchEnd(CODE, text, at) : undefined;

    if (sure.length > 0) {
      for (const { role, language } of sure) {
        languages.add(language);
        if (role !== 'any' && way !== 'person') way = role as Way;
      }
      [end, isLinked] = [token.end, false];
    } else if (token.word === NUMBER) {
      if (languages.size > 0 || end === at) end = token.end;
    } else if (!isLinked && (isLink || has('after'))) [end, isLinked] = [token.end, isLink];
    else if (code !== undefined) end = token.end = code;
    else if (isLinked || !uses.some(({ role }) => role === 'before')) break;
    [at, followsNumber] = [token.end, token.word === NUMBER];
  }
  return { rest: end === 0 ? text : text.slice(end).replace(/^[^\p{L}\d]+/u, ''), way };
}

const endsName = (phrase: string): boolean => CLOSERS.has(phrase) || !!USES.get(phrase)?.some(isSure);

/** Whether the rest of a text, after a name, begins with a word of the bank's. */
export function beginsWithBankWord(rest: string): boolean {
  const first = tokenAt(rest, 0);
  return !!first && endsName(phraseFrom(rest, first).word);
}

/** The same, for a text that is already split into words. */
export function isBankWordAt(words: string[], at: number): boolean {
  let phrase = words[at] ?? '';
  for (let next = at + 1; !endsName(phrase); next++) {
    if (next >= words.length || !PHRASE_STARTS.has(phrase)) return false;
    phrase += `_${isNumber(words[next]) ? NUMBER : words[next]}`;
  }
  return true;
}
