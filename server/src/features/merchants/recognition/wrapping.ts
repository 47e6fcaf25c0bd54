import { BANK_PREFIX, TRANSFER_PREFIX } from './bankWording';
import { anyOf } from './words';

/** The start of a web address, or a bank's code for the kind of payment, as in "[PR]". */
const GLUED_PREFIX = /^(?:(?:https?:?\/*)?www\.?|https?:\/\/|[a-z]{2}\d{3} (?=tfr)|\[[a-z]{2}\]\s*)/i;

/** Some banks write a row of labelled fields, of which one holds the other party. */
const NAME_FIELD =
  /(?:\/NAME\/|\b(?:naam|auftraggeber|empf(?:ä|ae)nger|orig co name|adres|lokalizacja|nome|de|til|forretning): ?|\b(?:presso|c\/o(?<=^pagament.*)|a favore di|no estabelecimento) )(?!adres:)(.+?)(?=\/[a-z]{3,4}\/| mandato\b| (?:co entry descr|orig id|[\p{L}/]+):|$)/iu;
const HAS_FIELDS = /:|^\/|presso|favore|c\/o/i;
/** PayPal's and Klarna's German debits name the shop at the end. */
const BOUGHT_AT = /\b(?:ihr ?einkauf ?bei|purchase at) ?(\p{L}.+)/iu;

export const namesShop = (text: string): boolean => BOUGHT_AT.test(text);

/** A card's repayment has no seller, so "Payment" is part of its name. */
const THANKS = /^(?:received\W+)?thank\b/i;

/** Money sent to or from a person, who is named after the service or after its confirmation code. */
const PERSON_PAID =
  /^(?:(?:quickpay with )?zel(?:le)?\b(?:[^;]*?\b(?:to|from)\b|[^;]*;| ?[:*])|(?:venmo|cash ?app) ?\*(?! ?(?:cash ?out|add cash|visa direct)))[\s:-]*(\p{L}.*?)(?= (?:for|on|ref|conf)\b| \S*\d|;|$)/iu;

/** Card readers of small businesses. A chain is seldom paid through one. */
const READER =
  /^(?:(?:sq|tst|iz|izettle|zettle_?|ztl|clv|cke|py|in|intuit|smp|zlr|lsp?|pag|pg|mp|dojo|uep|spo) ?\*|(?:sq|tst|sp(?! aff)|iz|ls|sumup|zettle_?) |tst-|sc[-.])[\s*]*/i;

/** Services that pass on the seller's name. */
const PROCESSOR = new RegExp(
  String.raw`^(?:${anyOf(String.raw`
    paypal(?: \(?europe\)?.*?cie,? s\.?c\.?a(?:[\s./]|0000|pp\b)*| +(?:des:)?inst xfer(?: +0000)?(?: +id:)?|(?=[ *]))
    (?:google|klarna|clearpay|afterpay|stripe|adyen|mollie|sumup|curve|paddle\.net|mercadopago|mercpago|pagseguro|ebanx|picpay|payu|zip|paytm|yoco|merpago|yapay|icepay|ctlp|avangate|fsprg|lemsqzy|sunday|menufy|snack|toast|glossgenius|fbpay|pypl|epoch|ccbill\.com|pay\.nl|mypos|viva|square|wix|gocardless|nayax|2co\.com|stelo s\.a\.?|iugu|asaas|stone|cielo|getnet|appmax|dlocal|htm|vipps|swish|mobilepay|satispay|trustly|tpay|dotpay|nets|weixin|alipay) ?(?=\*)
    (?:dri|payu|ccv|ebanx|fsprg\.com)(?=[ *])|wp-|smile&p ?(?=\*)
  `)})[\s*]*`,
  'i',
);
/** The short code that other processors and card programmes put first, as in "CRV*". */
const SHORT_CODE = /^(?!e\*trade)[a-z\d]{1,3}(?:[+ ]aff)? ?\*[\s*]*/i;
/** What follows a processor's name when no seller does. */
const NO_SELLER =
  /^(?:\W*$|[#,]|0000|\d+\b(?! *[a-z]{3})|(?:transfer|payment|credit|australia|des:|inst|echeck|cashout|add to|\.com|s\.?a(?=\.?$))\b)/i;

export interface Unwrapped {
  /** The text from the seller's name on. */
  seller: string;
  /** The text from the processor's name on, when one came before the seller. */
  processor: string | null;
  /** What the way of paying says about who was paid. */
  payee: 'anyone' | 'seldom a chain' | 'often a person' | 'person';
}

/** Takes off what the bank and the wallet put before the other party. */
export function withoutBankWording(text: string): string {
  const field = HAS_FIELDS.test(text) ? NAME_FIELD.exec(text)?.[1] : undefined;
  const bare = (field ?? text).replace(BANK_PREFIX, '').replace(GLUED_PREFIX, '');
  return !/\p{L}/u.test(bare) || THANKS.test(bare) ? text : bare;
}

/** Takes off that, and what a payment processor put before the seller's name. */
export function unwrap(text: string): Unwrapped {
  const named = BOUGHT_AT.exec(text)?.[1] ?? withoutBankWording(text);
  const person = PERSON_PAID.exec(named)?.[1];
  if (person) return { seller: person, processor: null, payee: 'person' };

  const reader = READER.exec(named);
  const transfer = TRANSFER_PREFIX.exec(named);
  const prefix = reader ?? transfer ?? PROCESSOR.exec(named) ?? SHORT_CODE.exec(named);
  const rest = named.slice(prefix?.[0].length);
  if (!prefix || NO_SELLER.test(rest)) return { seller: named, processor: null, payee: 'anyone' };
  const { seller, payee } = unwrap(rest);
  if (transfer) return { seller, processor: null, payee: 'often a person' };
  return { seller, processor: named, payee: reader ? 'seldom a chain' : payee };
}
