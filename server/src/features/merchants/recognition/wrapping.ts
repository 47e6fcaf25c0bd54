const anyOf = (patterns: string): string =>
  patterns
    .trim()
    .split(/\s*\n\s*/)
    .join('|');

/** What banks and wallets put before the merchant, one pattern a line. */
const BANK_WORDING = anyOf(String.raw`
  (?:purchase|payment|return) authorized on|purchase (?:return|intl)|round-up credit from purchase
  (?:visa |debit |credit |check(?:ing)? ?|chk )*card(?= *(?:[\d#:-]|purchase|payment|transaction|credit|adj|debit))
  check ?card|chkcard|ckcd|dbt(?: crd)?|debit|pos|pin(?= pos| pur| \()|dda|nnt|ach|eft(?:pos)?|pur|recur(?:ring)?|pending
  (?:mobile|online|electronic|external|bill|automatic|faster) (?:purchase|payment|withdrawal|pmt)s?(?: to)?
  purchase(?: at| from)?|payment(?: to| from)?|(?:now )?withdrawal|subscription|refund(?: from)?|transaction|pre-?auth(?:orized)?
  credit(?= -)|adjustment|claim adj|signature(?= \(| pur| deb)|\(credit\)|point of sale|business to business
  direct debit(?: to)?|standing order(?: to)?|contactless|visa(?: check)?|vis|mastercard|maestro|d\/d
  via(?= faster)|receipt ref.*? from|bank giro credit(?: ref)?|of [\d.,]+ [a-z]{3} issued by
  apple ?pay|aplpay|google ?pay|gpay|samsung pay
  kartenzahlung(?: girocard)?|(?:sepa[ -]?)?(?:basis|folge)?lastschrift|girocard|sepa(?: incasso| ideal)?
  paiement(?: par)?(?: carte)?|achat|facture carte(?: du)?|carte(?= x?\d)|cb|prlv|prelevement|psc
  compra(?: tarj(?:eta)?\.?)?(?: en)?|pago(?: movil)?(?: en)?|recibo|pagamento(?: presso)?|addebito
  vir(?:ement)?(?: sepa| inst)?(?: re[cç]u(?: de)?| [eé]mis)?(?: vers)?|bonifico(?: sepa)?|transferencia
  (?:sepa[ -]?)?(?:(?:ü|ue)berweisung|dauerauftrag|gutschrift)|buchungstext
  bea(?:, betaalpas)?|betaalautomaat|kortk[oö]p|zakup
  \d{1,2} ?(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?: ?\d+)?
  x?\d+(?:[/.:]\d+)+|[x#*]*0000[\d-]*|\/\d+
`);
const BANK_PREFIX = new RegExp(String.raw`^(?:(?:${BANK_WORDING})(?![\p{L}\d'])[\s:;,/#*-]*)+`, 'iu');

/** The start of a web address, or a bank's code for the kind of payment, as in "[PR]". */
const GLUED_PREFIX = /^(?:(?:https?:?\/*)?www\.?|\[[a-z]{2}\]\s*)/i;

/** Some banks write a row of labelled fields, of which one holds the other party. */
const NAME_FIELD =
  /(?:\/NAME\/|\b(?:naam|auftraggeber|empf(?:ä|ae)nger|orig co name): ?)(.+?)(?=\/[a-z]{3,4}\/| (?:co entry descr|orig id|[\p{L}/]+):|$)/iu;

/** A card's repayment has no seller, so "Payment" is part of its name. */
const THANKS = /^(?:received\W+)?thank\b/i;

/** Money sent to or from a person, who is named after the service or after its confirmation code. */
const PERSON_PAID =
  /^(?:(?:quickpay with )?zel(?:le)?\b(?:[^;]*?\b(?:to|from)\b|[^;]*;| ?[:*])|(?:venmo|cash ?app) ?\*(?! ?(?:cash ?out|add cash)))[\s:-]*(\p{L}.*?)(?= (?:for|on|ref|conf)\b| \S*\d|;|$)/iu;

/** Card readers of small businesses. No chain is paid through one. */
const READER =
  /^(?:(?:sq|tst|iz|izettle|zettle_?|ztl|clv|cke|py|in|intuit) ?\*|(?:sq|tst|sp|iz|sumup|zettle_?) )[\s*]*/i;

/** Services that pass on the seller's name. */
const PROCESSOR = new RegExp(
  String.raw`^(?:${anyOf(String.raw`
    paypal(?: \(?europe\)?.*?cie,? s\.?c\.?a(?:[\s./]|0000|pp\b)*| +(?:des:)?inst xfer(?: +0000)?(?: +id:)?|(?=[ *]))
    (?:google|klarna|clearpay|afterpay|stripe|adyen|mollie|sumup|curve|paddle\.net) ?(?=\*)
    dri(?=[ *])|wp-
  `)})[\s*]*`,
  'i',
);
/** The short code that other processors and card programmes put first, as in "CRV*". */
const SHORT_CODE = /^[a-z\d]{2,3} ?\*[\s*]*/i;
/** What follows a processor's name when no seller does. */
const NO_SELLER =
  /^(?:\W*$|[#,]|0000|\d+\b(?! *[a-z]{3})|(?:transfer|payment|credit|des:|inst|echeck|cashout|add to|\.com)\b)/i;

export interface Unwrapped {
  /** The text from the seller's name on. */
  seller: string;
  /** The text from the processor's name on, when one came before the seller. */
  processor: string | null;
  /** What the way of paying says about who was paid. */
  payee: 'anyone' | 'small business' | 'person';
}

/** Takes off what the bank, the wallet and the payment processor put before the seller's name. */
export function unwrap(text: string): Unwrapped {
  const field = text.includes(':') || text.startsWith('/') ? NAME_FIELD.exec(text)?.[1] : undefined;
  const bare = (field ?? text).replace(BANK_PREFIX, '').replace(GLUED_PREFIX, '');
  const named = bare === '' || THANKS.test(bare) ? text : bare;
  const person = PERSON_PAID.exec(named)?.[1];
  if (person) return { seller: person, processor: null, payee: 'person' };

  const reader = READER.exec(named);
  const prefix = reader ?? PROCESSOR.exec(named) ?? SHORT_CODE.exec(named);
  const rest = named.slice(prefix?.[0].length);
  if (!prefix || NO_SELLER.test(rest)) return { seller: named, processor: null, payee: 'anyone' };
  const { seller, payee } = unwrap(rest);
  return reader ? { seller, processor: null, payee: 'small business' } : { seller, processor: named, payee };
}
