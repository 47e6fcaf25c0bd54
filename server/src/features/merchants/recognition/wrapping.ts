import { afterMemo, namedField, shopIn } from './fields';
import { readOpening, type Way } from './opening';
import { afterProcessor } from './processors';
import { anyOf } from './words';

/** The start of a web address, or a code that only its punctuation shows to be the bank's, as in "[PR]". */
const GLUED_PREFIX = new RegExp(
  `^(?:${anyOf(String.raw`
    (?:https?:?\/*)?www(?:\.|(?=[a-z]{4}))|https?:\/\/
    debit card purchase-pin \S+ .*? 0000 |chkcard(?!pos)(?=[a-z])|(?:sig|pin|hold|sale|offline) ?[:-] +|card \d\d, |gc c1 |ach \S+ bill #\w+ |bgc (?=[a-z])
    [a-z]{2}\d{3} (?=tfr)|\[[a-z]{2}\]\s*|\*(?:inet|mobi) |offer: *|[a-z]+ (?=(?:m-|(?:mobile|internet|phone) )banking )|0000-[\d*-]+ [di]f |mb-(?!bill|transfer|credit)|0000 \d\d[a-z]{3}\d\d (?:c|d|cd) ?, *|(?:pay|credit) +- *|(?:da|int)  +
  `)})`,
  'i',
);

/** A card's repayment has no seller, so "Payment" is part of its name. */
const THANKS = /^thank\b/i;

/** A wallet's payment to a person. */
const WALLET_TO_PERSON = /^(?:venmo|cash ?app) ?\*(?! ?(?:cash ?out|add cash|visa direct))[\s*]*(?=\p{L})/iu;
/** Some apps write no more than this before a person's name. */
const TO_OR_FROM = /^(?:to|from) (?=\p{L})/iu;

/** How the money went, where no word says so. The codes are Barclays' and the Bank of Montreal's. */
const WAYS_BY_MARK: [RegExp, Way][] = [
  [/^(?:To|From) | (?:BGC|STO|FT)$/, 'transfer'],
  [/^\[(?:PR|OP)\]/, 'card'],
  [/^\[(?:CW|DS|DN)\]/, 'bill'],
];

export interface Unwrapped {
  /** The text from the seller's name on. */
  seller: string;
  /** The text from the processor's name on, when one came before the seller. */
  processor: string | null;
  way: Way | null;
  /** What the way of paying says about who was paid. */
  payee: 'anyone' | 'seldom a chain' | 'often a person' | 'person' | 'nobody';
}

/** What follows the bank's and the wallet's words. It is empty when the text has nothing else. */
export function afterBankWording(text: string): { named: string; way: Way | null } {
  const opening = readOpening(text.replace(GLUED_PREFIX, ''));
  const inner = namedField(text) ?? afterMemo(text);
  const { rest, way } = inner ? readOpening(inner) : opening;
  const named = /\p{L}/u.test(rest) && !THANKS.test(rest) ? rest.replace(GLUED_PREFIX, '') : '';
  return { named, way: opening.way ?? way };
}

export const withoutBankWording = (text: string): string => afterBankWording(text).named || text;

const payeeBy = (way: Way | null): Unwrapped['payee'] =>
  way === 'person' ? way : way === 'transfer' ? 'often a person' : 'anyone';

/** The money was sent to an account, and not paid at a till or taken by a biller. */
export const isSent = ({ payee }: Unwrapped): boolean => payee === 'person' || payee === 'often a person';

interface Hints {
  /** Takes off the wording that was learnt from the ledger. */
  strip?: (named: string) => string;
  /** How the row's other columns say that the money went. */
  way?: Way | null;
}

/** Takes off what the bank, the wallet and the payment processor put before the other party's name. */
export function unwrap(text: string, hints: Hints = {}): Unwrapped {
  const opening = afterBankWording(shopIn(text) ?? text);
  const way = opening.way ?? hints.way ?? WAYS_BY_MARK.find(([mark]) => mark.test(text))?.[1] ?? null;
  if (!opening.named) return { seller: text, processor: null, way, payee: 'nobody' };
  let named = hints.strip?.(opening.named) ?? opening.named;
  if (way === 'transfer') named = named.replace(TO_OR_FROM, '');

  const person = named.replace(WALLET_TO_PERSON, '');
  if (person !== named) return { seller: person, processor: null, way: 'person', payee: 'person' };
  const processed = way === 'person' ? undefined : afterProcessor(named);
  if (!processed) return { seller: named, processor: null, way, payee: payeeBy(way) };
  const { seller, payee } = unwrap(processed.rest);
  return { seller, processor: named, way, payee: processed.isReader ? 'seldom a chain' : payee };
}
