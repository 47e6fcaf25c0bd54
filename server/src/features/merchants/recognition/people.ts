import { hasKey } from './sortedKeys';
import { anyTradeOfWord } from './trades';
import { GIVEN_NAMES } from './vocabulary';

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
