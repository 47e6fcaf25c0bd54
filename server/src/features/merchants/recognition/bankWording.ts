import { anyOf } from './words';

// What banks and wallets put before the merchant, one pattern a line. A bank that is not here is learnt from
// its own lines: see `learnWording.ts`.

const OPENERS = anyOf(String.raw`
  (?:purchase|payment|return|transfer) authorized on|purchase (?:return|intl)|round-up credit from purchase
  purchase with cash back \$? ?[\d.]+ authorized on|recurring (?=payment)
  (?:visa |debit |credit |cheque |check(?:ing)? ?|chk )*card(?= *(?:[\d#:-]|purchase|payment|transaction|credit|adj|debit))
  check ?card|chkcard|(?:check|chk|debit) crd(?: pur(?:chase)?)?(?: rtrn)?|pur rtrn|pmt[\d/]+|international(?<=purchase-international)|visa (?:dda|deb(?:it)?)|db debit|dbcrd|pos (?:wd|w\/d|deb)|offer(?=:)|e-?banking (?:dauer)?auftrag(?: an)?|lastschriftverfahren
  (?:pre-?authori[sz]ed|electronic|preauth) (?:debit|payment|withdrawal)|pay anyone|bill payment(?: bpay)? to|(?:card|visa) (?:refund|return)|automatic debit|(?:descriptive|ach|iat) withdrawal|ckcd|dbt(?: crd)?|debit|[aof]?pos(?:\d\d[a-z]{3})?|pin(?= pos| pur| \()|dda|nnt|ach(?: deposit| credit| hold)?
  eft(?:pos)?|pur|recur(?:ring)?|pending|(?:idp|retail|interac|internet) (?:purchase|refund)|interac(?! e-?tr)
  electronic funds transfer|(?:internet|online|mobile) banking|(?:internet |online )?bill pay(?:ment)?(?: to)?|bpay|misc payment
  (?:mobile|online|electronic|external|automatic|faster) (?:purchase|payment|withdrawal|pmt)s?(?: to)?
  purchase(?: at| from)?|payment(?! by )(?: to| from)?|(?:now )?withdrawal|subscription|refund(?: from)?|transaction|pre-?auth(?:ori[sz]ed)?
  credit(?= -)|adjustment|claim adj|signature(?= \(| pur| deb)|\(credit\)|point of sale|business to business
  direct (?:debit|credit)(?: to| from)?|standing order(?: to)?|contactless|visa(?: check| direct)?|vis|mastercard|maestro|d\/d|dd(?= [a-z])|vd[pc](?=-)
  via(?= faster)|receipt ref.*? from|bank giro credit(?: ref)?|of [\d.,]+ [a-z]{3} issued by
  apple ?pay|aplpay|google ?pay|gpay|samsung pay|twint|blik|upi|payto|int'l|return(?= paypal| \w+ ?\*)
  karten(?:zahlung|umsatz|verf[uü]e?gung)|(?:sepa[ -]?)?(?:basis|folge|erst|einmal)?[ -]?lastschrift|girocard|debitk(?:arte)?\.?|bezahlung karte|filiala?e?\.?(?: der)?|danke,? ihre?|ec(?= 0000)|elv(?=\d| 0000)
  sepa(?: incasso(?: algemeen(?: doorlopend| eenmalig)?)?| ideal| overboeking)?|(?:einkauf|belastung|zahlung)(?: vom)?
  paiement(?: par)?(?: carte)?|achat|facture carte(?: du)?|carte(?= x?\d)|cb|evi|prlv|pr[eé]l[eè]vement|psc
  compra(?: tarj(?:eta)?\.?| (?:com |no )?(?:cart[aã]o|d[eé]bito|elo|visa)(?: de| d[eé]bito| vista)*)?(?: en)?|pago(?: m[oó]vil)?(?: en)?|recibo|adeudo(?: de)?
  pagamento(?! recebido| d?[ae]? ?fatura)(?: presso| de boleto(?: efetuado)?| efetuado)?|pagto(?: eletron)?(?: cobran[cç]a)?|rshop|int pag tit|d[eé]bito autom[aá]tico|pagamento (?:de )?conta(?: de)? \p{L}+(?= -)|deb(?:ito)?\.? aut\w*|pagamento pos|operazione(?: carta)?|acquisto(?: presso)?|disposizione(?: di pagamento)?|transacci[oó]n contactless(?: en)?|domiciliaci[oó]n|cargo(?: por)? compra(?: en)?|addebito(?: diretto| sdd)?
  vir(?:ement)?(?: sepa| inst)?(?: re[cç]u(?: de)?| [eé]mis)?(?: vers)?|bonifico(?: sepa)?
  (?:sepa[ -]?|online-)?(?:(?:ü|ue)berweisung|dauerauftrag|gutschrift)|buchungstext
  bea(?:, betaalpas)?|betaalautomaat|kortk[oö]p|kortkj[oø]p|reservation|autogiro|avtalegiro|efaktura|betalingsservice|visa(?: vare|\/dankort|-varekj[oø]p)|bankaxept|betaling (?:met|via) \p{L}+|varekj[oø]p|(?:nettgiro|nettbank) (?:til|fra)|dankort(?:-nota|-k[oø]b)?|korttiosto
  zakup(?: przy u[zż]yciu karty)?|p[lł]atno[sś][cć](?: kart[aą])?|transakcja kart[aą]|dop\.|platba kartou|n[aá]kup
  \d{1,2} ?(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?: ?\d+)?
  x?\d+(?:[/.:-]\d+)+(?:t[\d:]+)?\.?|[xv#*]*0000[\d*-]*|\/\d+
`);

/** These are the bank's only after one of its words: an amount, a currency, a terminal's or a card's number. */
const FOLLOWERS = anyOf(String.raw`
  \d+[.,]\d\d(?: at(?= k\d))?|eur|usd|gbp|pln|chf|sek|nok|dkk|czk|huf|cad|aud|nzd|brl|k\d{1,3}|nr[:.] ?\S+
  [a-z\d*#/-]{0,4}0000(?:[\d*/-]+|[a-z]{1,4}\d+)*
`);

const ENDS_WORD = String.raw`(?![\p{L}\d'])[\s:;,/#*-]*`;

export const BANK_PREFIX = new RegExp(
  `^(?:${OPENERS})${ENDS_WORD}(?:(?:${OPENERS}|${FOLLOWERS})${ENDS_WORD})*`,
  'iu',
);

/** A bank transfer to or from somebody who is named next. An account of one's own has no name to give. */
export const TRANSFER_PREFIX = new RegExp(
  String.raw`^(?:${anyOf(String.raw`
    (?:fast |online |internet |bank |osko |commbank app )?(?:transfer|tfr) (?:to|from)|(?:osko|payid) (?:payment|deposit|withdrawal)(?: to| from)?|(?:interac )?e-?tra?nsfe?r(?: sent| received| recvd)?(?: to| from)?
    (?:transfe\w* )?pix(?: -| qr ?code| qrs| din| est\w*| transf| enviado| recebido| automatico)*(?: des:| rem:)?
    transfer[eê]ncia(?: enviada| recebida)?(?: pelo pix)?(?: a favor de| de| a)?|bizum(?: a| de)?
    przelew(?: (?:zewn|wewn|wych|przych|kraj)\S+)*(?: do| od| na telefon)?|swish|vipps|mobilepay
  `)})(?:[\s:*-]|0000|\d+(?:[/.:]\d+)+)+(?!(?:chk|checking|sav|savings|acct|account|share|x+|c\/c)\b)(?=\p{L}{2})`,
  'iu',
);
