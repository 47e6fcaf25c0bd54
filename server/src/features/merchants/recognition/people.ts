import { hasKey } from './sortedKeys';
import { anyTradeOfWord } from './trades';
import { GIVEN_NAMES } from './vocabulary';
import { nameWords } from './words';

const LONGEST_NAME = 5;
/** Ways of paying that people use among themselves. */
const PEOPLES_SERVICE =
  /zel(?:le)?\b|venmo ?\*|cash ?app ?\*|payid|osko|fast transfer|\be-?t(?:ra?ns)?fe?r|\bpix\b|bizum|swish|vipps|mobilepay|na telefon|monzo-to-monzo|wero|tikkie/i;
/** A firm, or an account of one's own. */
const FIRM =
  /\b(?:ltda?|limited|llc|inc|plc|pty|corp|gmbh|ag|kg|e\.?v|[bn]\.?v|ab|as|aps|oy|s\.?a|s\.?l|srl|sarl|sas|eireli|sp\.? z|bank|group|services?|stop payment|cheque|banking|savings?|checking|\w*konto)\b/i;

/** Nothing in it names a firm, and the money went by a service for people. */
export const isSentByPerson = (text: string): boolean => PEOPLES_SERVICE.test(text) && !FIRM.test(text);

/** `name` has a title, an initial or a first name at either end, as in "J Korn" and "Korn, Klaus". */
export function isPersonsName(name: string[], text: string, firstNames: readonly string[]): boolean {
  if (name.length === 0 || name.length > LONGEST_NAME || FIRM.test(text)) return false;
  const isFirstName = (word: string): boolean =>
    (word.length === 1 && name.length > 1) || GIVEN_NAMES.has(word) || hasKey(firstNames, word);
  return (isFirstName(name[0]!) || isFirstName(name.at(-1)!)) && !name.some(anyTradeOfWord);
}

/** A mail address's domain is the provider's, and says nothing of who was paid. A bank may cut its end off. */
const MAIL_DOMAIN =
  /(?<=[\p{L}\d])@(?:[a-z\d-]+(?:\.[a-z]+)+|(?:icloud|gmail|yahoo|outlook|hotmail)\b\.?)/giu;

/** The gap that is left ends the name. */
export const withoutMailDomains = (text: string): string =>
  text.includes('@') ? text.replace(MAIL_DOMAIN, '   ') : text;

/** Whether a name has the holder's first and last names, in any order. One word alone is too many people's. */
export function holderTest(holder = ''): (name: string) => boolean {
  const words = nameWords(holder);
  if (words.length < 2) return () => false;
  return (name) => {
    const found = nameWords(name);
    return found.includes(words[0]!) && found.includes(words.at(-1)!);
  };
}
