import { anyOf } from './words';

// Card readers and payment services, which put their own name or code before the seller's.

/** Card readers of small businesses. A chain is seldom paid through one. */
const READER = new RegExp(
  String.raw`^(?:${anyOf(String.raw`
    (?:sq|tst|iz|izettle|zettle_?|ztl|clv|clr|cke|py|in|intuit|smp|zlr|lsp?|pag|pg|mp|dojo|uep|spo|nyx|ppoint_?|frogpay|valori|pagbem|pinbank|pagveloz|zigpay) ?\*(?: ?ton )?
    (?:sq|tst|sp(?! aff)|iz|ls|sumup|zettle_?) |(?:sq|sumup|zettle|iz)\.\.|tst-|sc[-.]
  `)})[\s*]*`,
  'i',
);

const PROCESSOR = new RegExp(
  String.raw`^(?:${anyOf(String.raw`
    paypal(?: \(?europe\)?.*?cie\.?,? s\.? ?c\.?a(?:[\s./]|0000|pp\b)*| +(?:des:)?(?:inst xfer|echeck|purchase|retry pymt)(?: +0000)?(?: +id:)?|(?=[ *]))
    (?:google|klarna|clearpay|afterpay|stripe|adyen|mollie|sumup|curve|paddle\.net|zip|paytm|yoco|icepay|ctlp|avangate|fsprg|lemsqzy|sunday|menufy|snack|toast|glossgenius|fbpay|pypl|epoch|ccbill\.com|pay\.nl|mypos|viva|square|wix|gocardless|nayax|2co\.com|satispay|trustly|nets|weixin|alipay) ?(?=[*|])
    (?:mercadopago|mercpago|merpago|mercadop|pagseguro|picpay|yapay|stelo s\.a\.?|iugu|asaas|stone|cielo|getnet|appmax|dlocal|jim\.com|cappta|vindi|ppro|pagarme|pagbank|moip|zoop|infinitepay|safrapay|pagali|paygo|nuvem(?:pago)?|infinitypay|gerencianet|juno|mercpag|paghiper) ?(?=\*)
    (?:tpay|dotpay|autopay|przelewy24|paynow|imoje|payone|unzer|nexi|worldpay|worldline|pinpay|ezidebit|windcave|wodify pay|hubbl|nochex|shopify|bolt\.eu\/o|global-e|xsolla\.com) ?(?=\*)
    (?:dri|payu|ccv|ebanx|fsprg\.com)(?=[ *])(?! s\.?a\b| sp[oó])|wp-|nochex[-.]|hubbl - |gocardless (?=[a-z]{4})(?!ltd|limited)|smile&p ?(?=\*)
  `)})[\s*|]*`,
  'i',
);
/** The short code that other processors and card programmes put first, as in "CRV*". */
const SHORT_CODE = /^(?!e\*trade)(?:[a-z\d]{1,3}|[a-z] [a-z])(?:[+ ]aff)? ?\*[\s*]*/i;
/** What follows a processor's name when no seller does. */
const NO_SELLER =
  /^(?:\W*$|[#,]|0000|\d+\b(?![ -]*[a-z]{3})|(?:transfer|payment|pay (?:g\.co|visa)|credit(?! one)|australia|\(?europe|inc|des:|inst|msp|cashout|add to|\.com|s\.?a(?=\.?$))\b)/i;

/** Firms that collect card payments and debits in their own name, and leave the shop's to the rest of the row. */
export const COLLECTOR = new RegExp(
  anyOf(String.raw`
    paypal|klarna|clearpay|afterpay|^(?:zip|affirm|sezzle|zilch)\b|adyen|mollie|buckaroo|stripe|payone|concardis|telecash|first data|ingenico|worldline
    nexi|unzer|payu|paypro|landesbank|dz bank|derdengelden|pay\.nl|worldpay|heidelpay|omnikassa|multisafepay|globalcollect
    cardprocess|intercard|easycash|hobex|ppro|computop|novalnet|przelewy2|platnosci\.pl|tpay|dotpay|blue ?media|autopay s|cashbill|^kip\b|idopay|^iai s|espago|paylane|hotpay|paybylink|online payments? (?:found|plat)
    checkout\.com|krajowy integrator|ecard s|elavon|gocardless|ratepay|riverty|vr payment|secupay|payback pay|eservice|polskie ep[lł]atno|imoje|melements|paynow|^issuer$
  `),
  'i',
);

/** The text after the processor that it begins with, if a seller follows. */
export function afterProcessor(text: string): { rest: string; isReader: boolean } | undefined {
  const reader = READER.exec(text);
  const prefix = reader ?? PROCESSOR.exec(text) ?? SHORT_CODE.exec(text);
  const rest = text.slice(prefix?.[0].length);
  return prefix && !NO_SELLER.test(rest) ? { rest, isReader: reader !== null } : undefined;
}
