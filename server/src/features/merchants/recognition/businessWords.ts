import { anyOf } from './words';

// How banks word the lines that are no purchase. The patterns read a text's words, joined by single spaces,
// without case or accents.

const phrases = (patterns: string): RegExp => new RegExp(`(?:^| )(?:${anyOf(patterns)})(?= |$)`);

export const CASH = phrases(String.raw`
  atm(?! (?:milano|deposit|rebate|refund))|ab?m (?:withdrawal|w d)|withdrwl|^(?:cash )?lnk|^dda withdraw|^loyd|^vda|cash ?(?:machine|e?withdrawal|wdl|advance|disbursed)s?|cash(?:point|zone)
  ^cash(?= \d|$| (?:at|out|rb|barclay|hsbc|lloyds|natwest|nwide|halifax|tesco|sainsbury|asda|bnkm|notemac)\w*)|notemachine|cardtronics|euronet|yourcash|allpoint|^pai iso|moneypass
  (?:autobank|branch|teller|counter|customer|otc) (?:cash )?withdrawal|withdrawal (?:made in a branch|by cash|cash$|at handybank)|cardless cash|^withdrawal(?: \d\d \d\d)?$|^cpt|^atw|^nwd|ptb wd|(?:nab|anz|cba|redi|wbc|dc)atm|atmx|\w*bank atm\w+
  geldautomat\w*|bargeld\w*|barauszahlung|barabhebung|(?:sb|karte) auszahlung|auszahlung (?:girocard|gaa?|maestro)|gaa auszahlung|uhr ga \d+|ga nr \d+|ban[ck]omat\w*|bankomacie|planet cash|cash ?back wyplata|wyplata (?:gotowk\w+|blik)
  retrait(?: au)? (?:dab|gab|ga|distributeur|especes|carte|cb)|^retrait(?! direct)|ret dab|cajero|reintegro|retirada (?:de )?efectivo|saque|^sq c c|levantamento|(?:banco|bco|b) ?24 ?h(?:oras)?
  prelievo|prelevamento|^gea|geldmaat|geldopname|kontantuttag|minibank|uttag
`);

/** Some banks have one word for a card's payments and its withdrawals. */
export const PURCHASE = phrases('pos|purchase|kortkop');

const FEE = String.raw`fees?|charges?|chg|surcharge|\w*entgelte?|\w*gebue?hr(?:en)?|kosten|oplata|\w*avgift`;
const OF_A_BANK = anyOf(String.raw`
  overdra\w+|o d(?: p)?|od|nsf|insuff\w*|unpaid|returned|stop|late|monthly|annual|account|acct|maintenance|service|svc|bank\w*|card(?! \d)|\w*karte|karty
  atm|wire|tfr|passbook|statement|dishonou?r|excess|club lloyds|transfer|trans?|transaction|txn|withdrawal|advance|plan|usage|konto|rachunku|betaal\w+|\w+pakket
  non (?:gbp|sterling|stg)|foreign|intl|overseas|currency|conversion|fx|adj|isa|rewards?|courtesy|renewal|notified|paper|inactivity|overlimit|interac
`);
/** "School fees" are the school's, so a fee is the bank's only beside a bank's word, or first in the text. */
export const BANK_FEE = phrases(
  `(?:${OF_A_BANK})(?: [a-z]+)? (?:${FEE})|(?:${FEE})(?: [a-z]+){0,2} (?:${OF_A_BANK})|(?:atm|abm|withdrwl) .* fee`,
);
export const LEADING_FEE = phrases(String.raw`
  ^(?:fees?(?! dues)|charges?|\w*entgelt\w*|gebue?hr\w*|kontof\w+|(?:rechnungs)?abschluss|saldo der abschlussposten|balance of settlement|abrechnung(?: \d+)* (?:siehe|information)|siehe anlage|n 26 gebue?hr|rechnung entg|(?:karten|grund|jahres|monats)preis|jahresbeitrag \w*karte)
  ^(?:frais|(?:f )?cotis\w*(?! assur| club| annuelle asso)|comm?ission\w*|costo bonifico|solde prix prestations|canone (?:mensile|conto|carta)|imposta (?:di )?bollo)
  ^(?:membership fee$|(?:government )?stamp duty|sc (?:\w+ ){1,2}plan|interac sc|check or supply order|(?:visa )?int\w*l service assessment|foreign exchange rate adj\w*|safe deposit box|loan service fee|cash adv\w*(?: \w+){0,3} fee|wise charges|monzo (?:plus|premium|extra|perks|max))
  ^(?:comision\w*|cuota de (?:manejo|mantenimiento)|tarifas?|tar|anuidade|manut cta|(?:deb )?iof|cobranca de i o f|(?:de?b )?cesta?(?! basica)|(?:mensalidade |deb )?pacote (?:de )?servicos|multa (?:de|por) atraso)
  ^(?:pobranie oplaty|prowizj[ae]|prow|przewalutowanie|oplata (?:za (?:przewalut|kart|wyslan|uzytkow|prowadz|przelew|rachun|obslug|wyplat|pakiet|konto|sms|powiadom)\w*|miesieczna|roczna|przelew)|gebyr|neposchg\w*|\w+pakket|\w+savgift|kostnad pappersfaktura|aviavgift|arspris)
  fu?e?r auslandseinsatz|auslandseinsatzentgelt|wechselkursgebue?hr
`);
/** A short text that ends its name with the word, and names no trade: "LOW BALANCE FEE". */
export const PLAIN_FEE = phrases(String.raw`^(?:[a-z]+ ){1,3}fee|cobranca referente`);
/** A remark that makes the whole row the bank's charge or cash, whichever shop it names. */
export const WHOLE_ROW_CHARGED = phrases(
  String.raw`^fee|^prowizja za|^oplata za (?:przewalut|transakcj)\w+|^iof (?:de|sobre|s)|^entgelt (?:\w+ )?(?:ausland|fremdwa)\w+|uhr ga \d+|rahmenkredit|sollzinsen|^(?!.*kaufumsatz).*(?:wechselkursgebue?hr|auslandseinsatzentgelt)|bargeldauszahlung(?! \d+ \d+ eur)`,
);
/** A purchase abroad, with a note of the fee that is part of it. */
export const INCLUDES_FEE = phrases('inc o s|incl|includes|including|inkl|final gbp|^cash at');
export const ABROAD = phrases(String.raw`
  non (?:gbp|sterling|stg)|foreign|international|intn?l|overseas|currency|conversion|fx|cross border|ausland\w*|fremdwa\w+|wechselkurs\w+|internacional|exterior|iof de|przewalutowanie
`);
export const OVERDRAFT = phrases(String.raw`overdra\w+|o d|od fee|nsf|insuff\w*`);

export const INTEREST = phrases(String.raw`
  interest|(?:gross|net|credit|debit|od|excess) int(?! visa)|finance charges?|apy earned|\w*zinsenz?|zins(?:zahlung|gutschrift|ertrag)|interets?|agios|intereses|interessi|verzinsung|renter|(?:credit|debet)rente|odsetki|odsetek|ranta
  juros|encargos|rendimentos?|rend pago|rent inv|rem basica|remuneracao (?:aplicacao|basica)|^in$
`);
export const DIVIDEND = phrases(
  String.raw`dividend\w*|(?:cash|qualified|ord) div|div on \d+|dywidend\w*|ertragsgutschrift|\w*ausschue?tt\w*|\w*ertrae?gnis\w*|jscp|jcp|^cor (?:rend|divid)\w*`,
);
export const PAY = phrases(String.raw`
  payroll|payrll|payrl|salary|salaries|wages?|paycheck|paycheque|net pay|(?<!(?:apple|google|samsung|bill|auto|and) )pay$|pay (?:\d+|for \d+|ppd|pay)|pr payment|dir ?dep|direct dep(?:osit)?|reg salary|quickbooks|fed sal
  gehalt\w*|lohn\w*|bezu?e?ge|besoldung|verdienst\w*|(?<!erstattung )entgelt(?:abrechnung)?|\w*vergu?e?tung|salaire|paie
  nomina|sueldo|salari(?:o|al)|folha|proventos|remuneracao(?! aplic| basica)|liquido de vencimento|trans sal|c ?sal|ferias|pro labore|adiantamento quinzenal|plr|rescisao|decimo terceiro|stipendio|emolumenti|salaris|loon
  wynagrodz\w*|wynagr|pensja|pobory|uposazenie|lista plac|umow[ay] (?:zlecen\w+|o dzielo|o prace)|wyplata(?: za)? \d+|premia|mzda|lon|palkka
`);
export const BENEFITS = phrases(String.raw`
  pension|child (?:tax )?ben(?:efit)?|universal credit|dwp|slc|student (?:loans? co\w*|finance)|saas|soc sec|ssa|treas \d+|unemployment|ui (?:dd|deposit|benefit\w*)|maintenance (?:loan|grant)|\w*ta?x ?re?fu?n?d|tax ref
  centrelink|ctrlink|aus gov|medicare benefit|mcare|winz|^gst|tps gst|canada (?:gsl|fed|pro|ccb|cai|gst|rit|fpt|carbon|workers)|(?:ei|cpp|oas|ccb) canada|cdacarbonrebate|(?:federal|provincial|gvt) payment|gouv (?:du )?(?:quebec|canada)|province of \w+|trillium
  kindergeld|familienkasse|elterngeld|wohngeld|bafoe?g|renten? ?service|rv rente|bundesagentur|jobcenter|est veranl|steuererstattung
  c ?p ?a ?m|caf|retraite|pole emploi|france travail|inps|\w*toeslag\w*|kinderbijslag|studiefinanciering|barnetrygd|barnbidrag|forsakringskassan
  bolsa familia|nota fiscal paulista|abono salarial|pis pasep|inss|fgts|restituicao (?:de )?ir(?:pf)?|seguro desemprego|auxilio (?:brasil|emergencial)|emerytura|zus|swiadczenie|zasilek|stypendium|zwrot (?:podatku|nadplaty)
`);
export const REFUND = phrases(String.raw`
  gutschrift (?:\w+ ){0,2}(?:bestellung|auftrag)|rue?ckzahlung (?:\w+ )?(?:bestellung|auftrag)|(?:jahres|schluss|nebenkosten|betriebskosten)abrechnung|reklamacj\w+
  refund|reversal|return|rebate|reimburse\w*|cash ?back|\w*erstattung|retoure|rue?ck(?:buchung|lastschrift)|guthaben|fahrgastrechte|nadplat[ay]|amzn mktp|saveback|devolvid[oa]|iof de volta|^dev pix|^credito de(?! salario| atraso| rotativo)|remboursement|avoir|devolucion|devolucao|reembolso|estorno|rimborso|storno|terugbetaling|zwrot|aterkop
  rewards?|(?:referral|cash|welcome|promotional) bonus|^points for|redemption|statement credit|^offer|(?:final|provisional) credit|rfnd|rtrn|moneyback|rev \d+|ajuste a credito|desconto antecipacao|e transfer cancel\w*
  (?:travel|entertainment|dining|hotel|airline|promo\w*|courtesy|payyourselfback) credit|daily cash|waived|dispute
`);
/** Cash or a cheque that was paid in. */
export const PAID_IN = phrases(String.raw`
  (?:atm|abm|image|mobile|cash|che(?:ck|que)|chq|branch|counter|remote(?: online)?|teller)(?: \d+)* (?:dep|deposit)|e ?deposit|^gc \d+ deposit|deposit (?:atm|mobile)|(?:deposito|dinheiro) recebido|^cred te[dv]$|deposit (?:\w+ )?che(?:ck|que)s?|^deposit(?= \d|$| made| id)|^counter credit$|atm|abm|mb dep|paid in(?: at|$)|^cash in at|rdc deposit
  \w*einzahlung(?! vielen)|remise (?:de )?(?:cheques?|chq)|(?:versement|depot) (?:d )?especes|ingreso (?:en )?efectivo|versamento contanti
  dep(?:osito)? (?:em )?(?:dinheiro|cheque|online|atm)|wplata (?:gotowk\w+|we wplatomacie)|wplatomat\w*
`);
export const PAYOUT = phrases(
  'payouts?|stripe|^(?:sumup|square|zettle|shopify|vendas|liberacao de dinheiro)',
);
export const INVOICE = phrases(
  String.raw`inv \d+|invoice|rechnung(?:snr)?(?: nr)? \d+|faktur[ay]|fv \d+|facture \d+`,
);

const OWN = String.raw`(?:(?:acct )?(?:chk|ck|ch|sv|dda)|checking|chequing|shares?|spending|everyday|current|deposit account|main account|self)`;
/** Says so outright, which outweighs a memo such as "rent" or "loan". */
export const BETWEEN_OWN_ACCOUNTS = phrases(String.raw`
  own accounts?|between (?:my |your )?accounts|(?:self(?: service)?|internal|inter account|mb) transfer|^customer transfer|linked acc|overdraft (?:protection|transfer)(?: xfer)? (?:from|to)|^exchanged? (?:[a-z]{3} )?(?:to|from) (?:[a-z]{3}|fx)|^converted(?: \d+)* [a-z]{3} to|entre folios|linked account
  (?:transfer|tfr|xfer)(?: \d+)* (?:to|from) (?:${OWN}|(?:\w+ ){1,3}checking|\d+ (?:netbank|commbank))|^(?:eb )?(?:to|from) ${OWN}
  (?:deposit from|withdrawal to) (?:\w+ ){0,2}che(?:ck|qu)ing|transfer ${OWN} x?(?: ?\d+) to|^pts (?:to|frm)|^sweep (?:into|from)
  (?:online|mobile) banking transfer(?: withdrawal| deposit)?(?: \d+)?$|internet transfer \d+$|www (?:trf|tfr)|tfr (?:to|fr) \d+$|^br to br|^cw tf|funds tfer transfer \d+ (?:to|from) \d+|\d+ tfr westpac|usaa funds transfer|mobile xfer|mobile channel
  eigene[sn]? kont(?:o|en)|umbuchung|(?:konto)?ue?bertrag(?! ue?berweisung)|kontoausgleich|(?:von|nach) hauptkonto|compte a compte|virement interne|virement accesd|cuentas? propias?|entre mis cuentas|traspaso|giroconto|eigen rekening
  mesma titularidade|mesmo titular|entre (?:minhas )?contas|valor adicionado na conta|przelew (?:wewnetrzny )?wlasny|miedzy (?:rachunkami|kontami|swoimi)|eget konto|egne kontoer
`);
/** An account that is known only by its number may be somebody else's. */
export const OWN_ACCOUNT = phrases(String.raw`
  drawings|(?:transfer|tfr|withdrawal \d+ \w+(?: \d+)*) (?:to|from) \d+|^(?:to|from) a c|\d+ internet transfer|^overforing \d+|transfer \d+ to \d+|banking transfer \d+|^tbi \d+|via open (?:banking|finance)|abbuchung vom paypal|ricarica carta|zasilenie (?:konta|rachunku|o|przez)|tfr (?:to|fr)$
  ^transf (?:to|from) x \d+|^online transfer tf|^(?:cover from|forward to|(?:quick save|auto) transfer (?:to|from))|(?:to|from) (?:brokerage|investment account)|^from account \d+|transfer (?:deposit|credit) from \d+|a 2 a transfer|^account transfer|deposit to pp account|^general card deposit|funds transfer (?:paid|received)
  (?:f?cu|credit union)(?: \w+){0,2} (?:xfer|transfer)|ext(?:ernal)? (?:trnsfr|xfer)|dda to dda|acctverify|verifybank|trial ?(?:credit|debit|deposit)
`);
/** A German bank that is paid by card has given out cash. */
export const BRANCH_BANK = phrases(String.raw`
  \w*sparkasse|spk|ksk|haspa|\w*(?:volks|raiffeisen|commerz|post|targo|hypovereins|geno)bank|raiffbk|(?:vr|sparda|deutsche|psd) bank|bbbank
`);
export const TOP_UP = phrases(
  '^(?:(?:apple|google) pay |auto )?top ?up(?: by|$)|^(?:money added via|add money from|topped up|open banking top up|instant transfer from (?:visa )?debit)',
);

const CARD = String.raw`(?:(?:credit|platinum|visa|cash|signature|rewards) ?ca?rd|visa (?:signature|\d+)|crd|c c)`;
export const CARD_REPAYMENT = phrases(String.raw`
  (?:payment|pymt|autopay)(?: received)? thank\w*|thank you for your payment|paiement merci|directpay (?:full|minimum)
  (?:(?:credit|crd?) ca?rd|(?<!debit )crd|cc) (?:bill|payment|pmt|pymt|autopay|epay|auto pay|loc pay)|mc payment|^visa payment$|^paiement visa|(?:payment|transfer|tfr)(?: \d+)* to (?:card \d+|(?:\w+ ){0,5}${CARD})
  (?:^cw|bill pay\w*|banking payment|www payment|bpay|misc payment)(?: \w+){0,3} (?:visa|mastercard|mastercd|m ?c|amex|credit card)|^(?:\w+ ){1,2}(?:mastercard|credit ?card)(?: \d+)?$
  syf pay\w*|^(?:best buy|home depot|macys|nordstrom|kohls|sears)(?: \w+){0,3} (?:payment|pymt|pmt)(?= web| ppd| \d+$|$)|^can tire mc|to credit builder
  (?:kredit|visa )karten ?abr\w*|(?:visa|mastercard) monatsabrechnung|monatsabrechnung (?:visa|mastercard)|ausgleich kreditkarte|splata (?:\w+ ){0,2}karty|liquidacion (?:de )?tarjeta|tarj crdto
  ^fatura (?:d[eo] )?cartao|(?:pagamento|pagto|pgto|pag)(?: de| da)? (?:fat(?:ura)?(?! de (?:gas|agua|luz|energia|tele))|cartao(?: de)? credito)|gasto c credito|^(?:int )?(?:itau|pers) (?:black|mc|visa|platinum|click|uniclass|infinit)|fatura paga|fat cartao|deb cta fatura|(?:credito|saldo) (?:de|em) (?:rotativo|atraso)
`);
/** On a card, money in that names nobody is the repayment. */
export const REPAYMENT_ARRIVING = phrases(String.raw`
  ^(?:payment(?: received)?(?: by)? direct debit|direct debit payment|pre ?authori[sz]ed payment)$|^(?:online )?payment from (?:chk|sav)|^trsf from de acct|^internet payment linked
  ^(?:bill pay|ba electronic) payment$|^payment web$|^autopay|transfer from account ending|^from(?: \d+)+$|^scotiabank transit
  ^zahlung (?:ue?berweisung )?erhalten|^einzahlung vielen dank|^ihre zahlung|^(?:gutschrift )?(?:manuelle )?lastschrift\w*(?: kreditkarte)?$
  ^pagamento (?:recebido|efetuado|em)|^inclusao de pagamento|^pa?gto(?: por)? deb\w*
`);
/** A pot that is named for what is being saved for, and so reads as a purchase of that. */
export const NAMED_POT = phrases(String.raw`
  ^(?:transfer )?(?:to|from) (?:my )?(?:holidays?|hols|vacation|travel(?:ling)?|rainy day|emergenc(?:y|ies)|wedding|christmas|xmas|new (?:car|house|home|phone)|house deposit)(?: funds?)?$
`);
export const SAVINGS = phrases(String.raw`
  (?:in)?to space|(?:to|from) (?:\w+ ){0,3}(?:way 2 save|savings?|sav|saver|isa(?! [a-z])|tfsa|rrsp|fhsa|pot|pocket|vault|money market|mma|find save)|pot transfer|^ssv (?:to|fr\w*)|keep the change|save ?the ?change|save as you go|round ?ups?|autosave|spare change|529 .*contrib\w*
  ^(?:inet|mobi) savings?|savings maximiser|smart saver|(?:tfsa|rr?sp|resp|fhsa|ira|hsa) contrib\w*
  tagesgeld\w*|sparkonto|sparplan|sparen|\w*sparrate|extra konto|rue?cklagen?|livret|epargne|spaarrekening|sparekonto|sparing
  poupanca|^aplic(?:acao)?|^apl (?:invest|aplic)|^res aplic|^resg(?:ate)?|rende facil|dinheiro (?:guardado|reservado|retirado|resgatado)|cofrinho|caixinha|porquinho|^reserva (?:por|programada)|twoje cele|\w*oszczed\w+|lokat[ay]
`);
export const INVESTING = phrases(String.raw`
  mutual funds?|wertpapier\w*|wp abrechnung|isin|(?:compra|venda) de (?:acoes|criptomoedas?|fii|etf|bdr)|tesouro direto|cdb|lc[ia] (?:liq|di|pos|pre)|^bb (?:rf|cp|acoes)|integr capital|tes direto|contrb [pv]gbl|sparplanausfue?hrung
`);

export const MORTGAGE = phrases(String.raw`
  mtge?s?|mtgpmt|home loan|prest hab|caixa habitacao|(?:financiamento|fin(?:anc)?|cred(?:ito)?) (?:habitacional|imob(?:iliario)?)|baufinanzierung|kredyt\w* (?:hipoteczn|mieszkaniow)\w+
`);
export const LOAN = phrases(String.raw`
  loan (?:re)?pa?y?m\w+|heloc|^(?:principal|loc) payment|ln repay|auto (?:draft|loan|finance)|darl(?:ehen)? leistung|tilgung|(?:echeance|ech) pret|omsattning lan
  (?:platnosc|rata) kredytu|(?:to|from) (?:\w+ ){0,3}loan \d+|splata (?:kredytu|kapitalu|raty|pozyczki)|rata (?:kredytu|pozyczki|kapitalowa)|emprestimo|parcelamen\w* (?:de )?fatura|lns pre|(?:parc|mora) cred pess\w*|cdc
  financ(?:iamento)? (?:de )?veic\w*|consignado|crediario|bb credito|prest de emprest|kapital(?: \d+)+ odsetki|darlehens(?:tilgung|rate)|finanzierungs(?:nr|rate)|consumer bank|kreditrate|ratenkredit
`);
export const TAX = phrases(String.raw`
  dept? of rev\w*|^cra rev|tax (?:pmt|pymt|paymn?t)|\w*taxpy?mt|ccra|withholding tax|kapitalertrags?steuer|vorabpauschale|^steuern$|solidaritae?tszuschlag|kest|podatek od odset\w*|tax tax|darf|irrf|de impostos?|tributos?|arrecadacao|przelew podatkowy
`);
