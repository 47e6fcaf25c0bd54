import type { Direction } from '@cashflow/core/model/rows';
import type { Purpose } from '@cashflow/core/purposes/purposes';
import { anyOf } from './words';

// Lines that are not a purchase: cash, the bank's own charges, pay. The patterns read a text's words, joined by
// single spaces, without case or accents.

const phrases = (patterns: string): RegExp => new RegExp(`(?:^| )(?:${anyOf(patterns)})(?= |$)`);

const CASH = phrases(String.raw`
  atm(?! (?:milano|deposit|rebate|refund))|abm (?:withdrawal|w d)|withdrwl|^lnk|^loyd|^vda|cash (?:machine|e?withdrawal|wdl|advance|point)s?|cash(?:point|zone)
  ^cash(?= \d|$| (?:at|rb|barclay|hsbc|lloyds|natwest|nwide|halifax|tesco|sainsbury|asda|bnkm|notemac)\w*)|notemachine|cardtronics|euronet
  (?:autobank|branch|teller|counter) (?:cash )?withdrawal|withdrawal made in a branch|cardless cash|^withdrawal$|^atw|^nwd
  geldautomat\w*|bargeld\w*|barauszahlung|barabhebung|auszahlung (?:girocard|ga|maestro)|^ga nr|ban[ck]omat\w*|bankomacie
  retrait(?: au)? (?:dab|gab|ga|distributeur|especes|carte|cb)|^retrait(?! direct)|ret dab|cajero|reintegro|retirada (?:de )?efectivo|saque|levantamento
  prelievo|prelevamento|^gea|geldmaat|geldopname|wyplata gotowki|kontantuttag|minibank|uttag
`);

/** Some banks have one word for a card's payments and its withdrawals. */
const PURCHASE = phrases('pos|purchase|kortkop');

const FEE = String.raw`fees?|charges?|chg|surcharge|\w*entgelte?|\w*gebue?hr(?:en)?|kosten|oplata|\w*avgift`;
const OF_A_BANK = anyOf(String.raw`
  overdra\w+|o d|nsf|insuff\w*|unpaid|returned|stop|late|monthly|annual|account|acct|maintenance|service|bank\w*|card(?! \d)|karty
  atm|wire|tfr|passbook|statement|dishonou?r|excess|club lloyds|transfer|trans|transaction|txn|withdrawal|advance|plan|usage|konto|rachunku|betaal\w+|\w+pakket
  non (?:gbp|sterling|stg)|foreign|intl|overseas|currency|conversion|fx
`);
/** "School fees" are the school's, so a fee is the bank's only beside a bank's word, or first in the text. */
const BANK_FEE = phrases(
  `(?:${OF_A_BANK})(?: [a-z]+)? (?:${FEE})|(?:${FEE})(?: [a-z]+){0,2} (?:${OF_A_BANK})`,
);
const LEADING_FEE = phrases(String.raw`
  ^(?:fees?|charges?|\w*entgelt\w*|gebue?hr\w*|kontof\w+|(?:rechnungs)?abschluss|frais|(?:f )?cotis\w*(?! assur| club| annuelle asso)|comm?ission\w*|costo bonifico|solde prix prestations)
  ^(?:membership fee$|comision\w*|tarifa|tar|anuidade|iof|cobranca de i o f|cuota de (?:manejo|mantenimiento)|canone (?:mensile|conto|carta)|imposta (?:di )?bollo|prowizja|prow|oplata za|gebyr|neposchg\w*|government stamp duty|\w+pakket|\w+savgift|kostnad pappersfaktura|aviavgift|arspris)
`);
/** A purchase abroad, with a note of the fee that is part of it. */
const INCLUDES_FEE = phrases('incl|includes|including|inkl|final gbp');
const ABROAD = phrases(String.raw`
  non (?:gbp|sterling|stg)|foreign|international|intl|overseas|currency|conversion|fx|cross border|ausland\w*|fremdwa\w+|iof|przewalutowanie
`);
const OVERDRAFT = phrases(String.raw`overdra\w+|o d|od fee|nsf|insuff\w*`);

const INTEREST = phrases(String.raw`
  interest|(?:gross|net|credit|debit|od) int|\w*zinsen|interets?|agios|intereses|juros|rendimentos?|interessi|verzinsung|renter|excess int|(?:credit|debet)rente|odsetki|odsetek|ranta
`);
const DIVIDEND = phrases(String.raw`dividend\w*`);
const PAY = phrases(String.raw`
  payroll|salary|salaries|wages?|paycheck|net pay|pay$|dir dep|direct dep(?:osit)?|reg salary|gehalt\w*|lohn\w*|bezuge|bezuege|besoldung|salaire|paie
  nomina|sueldo|salario|folha|stipendio|emolumenti|salaris|loon|wynagrodzenie|pensja|mzda|lon|palkka
`);
const BENEFITS = phrases(String.raw`
  pension|child benefit|universal credit|dwp|soc sec|ssa|unemployment|centrelink|^gst|canada (?:fed|pro|ccb|cai|gst|rit)|cdacarbonrebate|\w*ta?x ?re?fu?n?d|tax ref|medicare benefit|mcare|winz|c ?p ?a ?m|barnetrygd|barnbidrag|forsakringskassan|bolsa familia|kindergeld|familienkasse|elterngeld|bafog|bafoeg|renten? ?service
  rv rente|bundesagentur|caf|retraite|pole emploi|france travail|inss|inps|\w*toeslag\w*|kinderbijslag|studiefinanciering|emerytura|zus
`);
const REFUND = phrases(String.raw`
  refund|reversal|return|rebate|cash ?back|\w*erstattung|retoure|remboursement|avoir|devolucion|reembolso|estorno|rimborso|storno|terugbetaling|zwrot
`);
const REWARD = phrases(
  'rewards?|(?:referral|cash|welcome) bonus|redemption|statement credit|^offer|(?:final|provisional) credit|rfnd|rtrn',
);
/** Cash or a cheque that was paid in. */
const PAID_IN = phrases(String.raw`
  (?:atm|abm|image|mobile|cash|che(?:ck|que)|chq|branch|counter|remote|teller) (?:dep|deposit)|e ?deposit|^deposit(?= \d|$| made)|counter credit|paid in at
  \w*einzahlung|remise (?:de )?(?:cheques?|chq)|(?:versement|depot) (?:d )?especes|ingreso (?:en )?efectivo|deposito (?:em )?dinheiro|versamento contanti|wplata gotowki|wplatomat\w*
`);
const PAYOUT = phrases('payouts?|^(?:stripe|sumup|square|zettle|shopify)');
const INVOICE = phrases(String.raw`inv \d+|invoice`);
/** Says so outright, which outweighs a memo such as "rent" or "loan". */
const BETWEEN_OWN_ACCOUNTS = phrases(String.raw`
  own accounts?|between (?:my |your )?accounts|(?:transfer|tfr) (?:to|from) (?:self|\d+ (?:netbank|commbank))|self transfer
  eigene[sn]? kont(?:o|en)|compte a compte|cuentas? propias?|entre mis cuentas|mesma titularidade|eigen rekening|przelew wlasny|eget konto|egne kontoer
`);
const OWN_ACCOUNT = phrases(String.raw`
  drawings|^top ?up(?: by|$)|umbuchung|giroconto|traspaso|kontoubertrag|(?:transfer|tfr) (?:to|from) (?:chk |checking |xx)?\d+(?= |$)|virement interne|^overforing \d+|www (?:trf|tfr)|^mb transfer|ricarica carta|tfr (?:to|fr)(?: \d+)?$|transfer (?:to|from) (?:\w+ ){1,3}checking|transfer (?:to|from) share
`);
const CARD_REPAYMENT = phrases(String.raw`
  (?:payment|pymt|autopay)(?: received)? thank\w*|thank you for your payment|paiement merci|pagamento recebido|(?:pagamento|pagto)(?: de| da)? (?:fatura|cartao credito)
  (?:credit card|credit crd|(?<!debit )crd|cc) (?:bill|payment|pmt|pymt|autopay|epay|auto pay)|mc payment|(?:payment|transfer|tfr) to (?:\w+ ){0,4}(?:credit card|platinum card|visa signature|crd|c c)
  kreditkartenabrechnung|kreditkarten abr\w*|splata karty|liquidacion (?:de )?tarjeta|tarj crdto
`);
/** On a card, money in that names nobody is the repayment. */
const NAMELESS_PAYMENT = /^(?:payment(?: received)?(?: by)? direct debit|direct debit payment)$/;
const SAVINGS = phrases(String.raw`
  (?:to|from) (?:\w+ ){0,3}(?:way 2 save|savings?|sav|saver|isa(?! [a-z])|pot|pocket|vault)|pot transfer|^ssv (?:to|fr\w*)|keep the change|save the change|save as you go|round ?up
  ^(?:inet|mobi) savings?|tagesgeld\w*|sparkonto|sparplan|livret|spaarrekening|poupanca|sparen|\w*sparrate|^aplicacao|^apl invest|^resg(?:ate)?|epargne|sparekonto|sparing
`);

export interface BankBusiness {
  purpose: Purpose;
  /** The one name for all such lines, which then belong to no merchant. */
  name?: string;
}

function feeName(text: string): string {
  if (OVERDRAFT.test(text)) return 'Overdraft fee';
  if (ABROAD.test(text)) return 'Foreign transaction fee';
  return CASH.test(text) ? 'Cash machine fee' : 'Bank fee';
}

function moneyIn(text: string, coded: Purpose | undefined, namesSeller: boolean): BankBusiness | undefined {
  if (coded === 'pay' || PAY.test(text)) return { purpose: 'pay' };
  if (DIVIDEND.test(text)) return { purpose: 'interest' };
  if (coded === 'interest' || INTEREST.test(text)) return { purpose: 'interest', name: 'Interest' };
  if (coded === 'benefits' || BENEFITS.test(text)) return { purpose: 'benefits' };
  if (REFUND.test(text) || REWARD.test(text)) return { purpose: 'refund' };
  if (PAID_IN.test(text)) return { purpose: 'other_income', name: 'Deposit' };
  if (PAYOUT.test(text)) return { purpose: 'sales' };
  return !namesSeller && INVOICE.test(text) ? { purpose: 'client_work' } : undefined;
}

/** `namesSeller`: the text begins with a seller, whose own fees these then are ("DELTA SEAT FEE"). */
function moneyOut(text: string, coded: Purpose | undefined, namesSeller: boolean): BankBusiness | undefined {
  const isNamedFee = BANK_FEE.test(text) || (CASH.test(text) && / fee(?: |$)/.test(text));
  const isCharge = LEADING_FEE.test(text) || (!namesSeller && isNamedFee && !INCLUDES_FEE.test(text));
  if (coded === 'fees' || isCharge) return { purpose: 'fees', name: feeName(text) };
  if (coded === 'cash' || (CASH.test(text) && !PURCHASE.test(text)))
    return { purpose: 'cash', name: 'Cash withdrawal' };
  const isInterest = coded === 'interest' || (!namesSeller && INTEREST.test(text));
  return isInterest ? { purpose: 'interest_charged', name: 'Interest' } : undefined;
}

interface Clues {
  type: Direction;
  /** What the bank's code for the line says. */
  coded: Purpose | undefined;
  namesSeller: boolean;
  /** The catalogue knows the other party. */
  namesFirm: boolean;
}

/** What a line is when it is no purchase. */
export function bankBusinessOf(
  text: string,
  { type, coded, namesSeller, namesFirm }: Clues,
): BankBusiness | undefined {
  const business = type === 'income' ? moneyIn(text, coded, namesSeller) : moneyOut(text, coded, namesSeller);
  if (business) return business;
  const isRepayment = CARD_REPAYMENT.test(text) || (type === 'income' && NAMELESS_PAYMENT.test(text));
  // The paying side keeps its own words, which say which card it was.
  const isUnnamed = type === 'income' && !namesFirm;
  if (isRepayment) return { purpose: 'card_issuer', name: isUnnamed ? 'Card repayment' : undefined };
  if (!(namesSeller && namesFirm) && BETWEEN_OWN_ACCOUNTS.test(text)) return { purpose: 'own_account' };
  if (namesSeller) return undefined;
  if (OWN_ACCOUNT.test(text))
    return { purpose: 'own_account', name: /^top ?up/.test(text) ? 'Top-up' : undefined };
  return SAVINGS.test(text) ? { purpose: 'savings' } : undefined;
}
