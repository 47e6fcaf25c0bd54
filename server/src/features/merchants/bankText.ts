import { foldText } from '@cashflow/core/text/fold';

const WORD = /[\p{L}\p{N}]+/gu;

/** Words that banks put on every line, and so say nothing about who was paid. */
const BOILERPLATE = new Set(
  `ach and atm auth authorized card carte checkcard com contactless credit debit direct gmbh inc
   kartenzahlung lastschrift limited llc ltd mastercard online paiement pay payment paypal pending
   pos purchase ref sepa store stores sumup the tst visa www zettle`.split(/\s+/),
);

function wordsOf(text: string): string[] {
  return foldText(text).match(WORD) ?? [];
}

/** The text without case, accents, spacing or punctuation. */
export function textKey(text: string): string {
  return wordsOf(text).join(' ');
}

/** One text is the other, cut short or with a memo added, as two formats of one statement are. */
export function isSameLine(a: string, b: string): boolean {
  const [shorter = '', longer = ''] = [textKey(a), textKey(b)].sort((x, y) => x.length - y.length);
  const cutInWord = shorter.length >= 16 && longer.startsWith(shorter) && !/\d$/.test(shorter);
  return cutInWord || ` ${longer} `.includes(` ${shorter} `);
}

function namesIn(text: string): string[] {
  return wordsOf(text).filter((word) => word.length >= 3 && !/\d/.test(word) && !BOILERPLATE.has(word));
}

/** "POS DEBIT" and the like. */
export const isOnlyBoilerplate = (text: string): boolean =>
  wordsOf(text).every((word) => BOILERPLATE.has(word) || word === 'withdrawal' || word === 'deposit');

/** Either text has the other's first name in it. Later words are often a town that many payees share. */
export function isSamePayee(a: string, b: string): boolean {
  const [first, second] = [namesIn(a), namesIn(b)];
  const leads = ([name]: string[], others: string[]): boolean =>
    name !== undefined &&
    others.some((other) => other === name || (name.length >= 5 && other.startsWith(name)));
  return leads(first, second) || leads(second, first) || isSameLine(a, b);
}
