import { foldText } from '@cashflow/core/text/fold';
import { hasKey } from './sortedKeys';
import { readable } from './tidyName';
import { GIVEN_NAMES } from './vocabulary';
import { anyOf, nameWords, wordSet } from './words';

// Tells people from firms, and reads a person's name out of the memo and the references that follow it.

const LONGEST_NAME = 6;
const TITLES = wordSet(
  'mr mrs ms miss master herr frau mme mlle madame monsieur hr mw dhr mevr sr sra pan pani',
);
/** These join the parts of a name. */
const PARTICLES = wordSet(
  'de da do dos das del della di du la le van von der den ten al el bin binti md st e y',
);

const MONEY_WORDS = anyOf(String.raw`
  \w*bank|banco|sparkasse|securities|capital|financ\w+|funds?|trust|invest\w*|stop payment|cheque|savings?|checking|account|loan|pot|\w*konto
`);
/** A bank, a broker or an account, from which money may be one's own. */
export const KEEPS_MONEY = new RegExp(String.raw`^.{0,40}\b(?:${MONEY_WORDS})\b`, 'i');

/** A legal form, a word that only firms and offices have, a Brazilian company number, or an account of one's own. */
const FIRM = new RegExp(
  String.raw`\b(?:${anyOf(String.raw`
    ltda?|limited|ll[cp]|inc|plc|pty|corp|co|company|\w*mbh|ag|kg|ug|gbr|e\.? ?v|[bn]\.?v|ab|as|aps|oy|s[./]?a|s\.?l|srl|sarl|sas|eireli|sp\.? ?[zjk]|sp[oó][lł]ka
    group|servi[cç]\w+|holdings?|partners|solutions|systems|technolog\w+|consult\w*|international
    universi\w+|college|council|society|club|association|dept|department|government|stadt(?:werke)?|\w+kasse|\w*verein|\w+amt|urz[aą]d|comercio|pagamentos
    companhia|institui[cç]\w+|associa[cç]\w+|empresa|fundacja|stowarzyszenie|towarzystwo|sp[oó][lł]dzielnia|wsp[oó]lnota|stiftung|\w*gesellschaft
    ${MONEY_WORDS}
  `)})\b|\d\/0000-\d\d`,
  'iu',
);
/** What follows these is a memo, or the other party's bank. */
const AFTER_PARTY = / - (?!\d\d\.)|\s{3}|\b(?:ref(?:erence)?|conf|for|payid|commbank|netbank|credit to)\b/i;

export const namesFirm = (seller: string): boolean => FIRM.test(seller.split(AFTER_PARTY, 1)[0]!);

/** The words of a memo that is marked as one. */
export const memoAfter = (seller: string): string[] =>
  nameWords(/\b(?:ref(?:erence)?|for|commbank app|netbank|concepto|motif)\b(.*)/i.exec(seller)?.[1] ?? '');

/** Ways of paying that people use among themselves. */
export const PEOPLES_SERVICE =
  /zelle|osko|\be.?t(?:ra?ns)?fe?r|\bpix\b|bizum|swish|vipps|mobilepay|na telefon|p2p/i;

const plain = (word = ''): string => foldText(word).replace(/[^a-z]/g, '');

export class FirstNames {
  constructor(private readonly sorted: readonly string[]) {}

  has(word: string | undefined): boolean {
    const key = plain(word?.split('-')[0]);
    return GIVEN_NAMES.has(key) || TITLES.has(key) || hasKey(this.sorted, key);
  }

  /** The words have a title, an initial or a first name at either end, as in "J Korn" and "Korn Klaus". */
  areIn(words: string[]): boolean {
    const isFirst = (word: string | undefined): boolean =>
      this.has(word) || (words.length > 1 && /^\p{L}\.?$/u.test(word ?? ''));
    return isFirst(words[0]) || (words.length <= LONGEST_NAME && isFirst(words.at(-1)));
  }

  /** "KORN, KLAUS" becomes "KLAUS KORN". */
  turnedRound(seller: string): string {
    const [whole, last, first] = /^(\p{L}[\p{L}' -]+), ?(\p{L}+)(?![\p{L}\d])/u.exec(seller) ?? [];
    const isName =
      whole &&
      !FIRM.test(whole) &&
      last!.split(' ').length <= 2 &&
      this.has(first) &&
      !this.has(last!.split(' ')[0]);
    return isName ? `${first} ${last}   ${seller.slice(whole.length)}` : seller;
  }

  /** The words up to the first that can be a surname. Whatever follows may be a memo. */
  upToSurname(words: string[]): string[] {
    const isSurname = (word: string, at: number): boolean =>
      at > 0 && plain(word).length > 1 && !PARTICLES.has(plain(word)) && !this.has(word);
    return words.slice(0, words.findIndex(isSurname) + 1 || undefined);
  }
}

/** Two capitals that are a name and not initials: Jo, Li, Ed. */
const SHORT_NAME = /(?<!\S)(?:[B-DF-HJ-NP-Z][AEIOU]|ED|AL)(?!\S)/g;

const isUpper = (word: string): boolean => word === word.toUpperCase();

/** A person's name without its title, and without a reference or a memo that is written differently. */
export function personsName(words: string[]): string {
  const isTitle = (word: string): boolean => TITLES.has(plain(word)) || /^(?:ou|et|and|&)$/i.test(word);
  const start = words.findIndex((word) => !isTitle(word));
  const named = words.length - start > 1 ? words.slice(start) : words;
  const isShouted = named.length > 2 && isUpper(named[0]!) && isUpper(named[1]!) && named[1]!.length > 1;
  const end = named.findIndex(
    (word, at) => at > 0 && (/\d|^(?:for|per)$/i.test(word) || (isShouted && !isUpper(word))),
  );
  return readable(end < 0 ? named : named.slice(0, end)).replace(
    SHORT_NAME,
    (name) => name[0] + name[1]!.toLowerCase(),
  );
}

/** A mail address's domain is the provider's, and says nothing of who was paid. A bank may cut its end off. */
const MAIL_DOMAIN =
  /(?<=[\p{L}\d])@(?:[a-z\d-]+(?:\.[a-z]+)+|(?:icloud|gmail|yahoo|outlook|hotmail)\b\.?)/giu;

/** The gap that is left ends the name. */
export const withoutMailDomains = (text: string): string =>
  text.includes('@') ? text.replace(MAIL_DOMAIN, '   ') : text;
