import { anyOf } from './words';

// What banks and wallets put before the merchant, one pattern a line. A bank that is not here is learnt from
// its own lines: see `learnWording.ts`.

const OPENERS = anyOf(String.raw`
  (?:purchase|payment|return|transfer) authorized on|purchase (?:return|intl)|round-up credit from purchase
  purchase with cash back \$? ?[\d.]+ authorized on|recurring (?=payment)
  (?:visa |debit |credit |cheque |check(?:ing)? ?|chk |digital )*card(?= *(?:[\d#:/-]|purchase|payment|transaction|credit|adj|debit|refund|return))
  check ?card|chkcard|ckcd|(?:check|chk|debit|dbt) ?crd|dbcrd|dbt|debit|[aof]?posc?(?:\d\d[a-z]{3})?|pin(?= pos| pur| \()|dda|nnt|nst|return(?= \p{L}{3})|misc(?:ellaneous)? payments?
  ach(?: deposit| credit| hold)?|eft(?:pos)?|pur|recur(?:ring)?|pending|offer(?=:)|interac(?! e-?tr)
  (?:(?:c-)?idp|retail|interac|internet) (?:purchase|refund)|electronic funds transfer|(?:internet|online|mobile) banking
  (?:internet |online |cheque )?bill pay(?:ment)?(?: bpay)?|bpay|pay anyone|utility bill pmt|accounts? payable pmt|credit from
  (?:mobile|online|electronic|external|automatic|faster|descriptive|iat) (?:purchase|payment|withdrawal|pmt|debit)s?
  purchase(?: at)?|payment(?! by )|(?:now )?withdrawal|subscription|refund|transaction|pre-?auth(?:ori[sz]ed)?
  credit(?= -| 0000)|adjustment|claim adj|signature(?= \(| pur| deb)|\(credit\)|point of sale|business to business
  direct (?:debit|credit)|standing order|contactless|visa(?:\/dankort| check| direct)?|vis|mastercard|maestro|d\/d|dd(?= [a-z])|vd[pc](?=-)
  via(?= faster)|receipt ref.*? from|bank giro credit(?: ref)?|of [\d.,]+ [a-z]{3} issued by
  apple ?pay|aplpay|google ?pay|gpay|samsung pay|twint|blik|upi|payto|int'l
  karten(?:zahlung|umsatz|verf[uü]e?gung)|(?:sepa[ -]?)?(?:basis|folge|erst|einmal)?[ -]?lastschrift(?:einzug|verfahren)?(?: von)?
  girocard|debitk(?:arte)?\.?|bezahlung karte|danke,? ihre?|filial[ae]\.?(?: der)?|ec(?= 0000)|elv(?=\d| 0000)|buchungstext|abbuchung (?:einzugserm\S+|onlinebanking)
  (?:einkauf|belastung|zahlung)(?: vom)?|e-?banking (?:dauer)?auftrag(?: an)?
  (?:sepa[ -]?|online-|internet-|echtzeit)?(?:(?:ü|ue)berweisung|dauerauftrag|gutschrift)(?: an| von)?
  sepa(?: incasso(?: algemeen(?: doorlopend| eenmalig)?)?| ideal| overboeking)?|bea|ecom|betaalautomaat
  paiement(?: par)?(?: carte| facture)?|achat|facture carte(?: du)?|carte(?= x?\d)|cb|evi|prlv|pr[eé]l[eè]vement(?: de(?!:))?|psc|retrait direct
  vir(?:ement)?(?: sepa| inst)?(?: re[cç]u(?: de(?!:))?| [eé]mis| en votre faveur)?(?: vers)?|s\.?a\.?r\.?l\.?|sas(?= \p{L}{2})(?! air)|eurl|snc
  compras?(?: internet| con)?(?: tarj(?:eta)?\.?| (?:com |no )?(?:cart(?:[aã]o)?|d[eé]bito|elo|visa)(?: de| d[eé]bito| vista| elo)*)?(?: en)?
  pago(?: m[oó]vil)?(?: en)?|recibo(?: de)?(?: luz| gas| agua)?|adeudo(?: de| a su cargo)?|transacci[oó]n contactless(?: en)?|domiciliaci[oó]n|cargo compra(?: en)?
  pagamento (?:de )?conta(?: de)? \p{L}+(?= -)|pagamento(?! recebido| d?[ae]? ?fatura)(?: de boleto| de t[ií]tulo)?|pagto(?! cart)(?: eletron)?(?: cobran[cç]a)?
  rshop|elcss|pay(?= -)|int pag tit|da(?=  )|d[eé]b(?:ito)?\.? aut(?:om[aá]tico|or)?
  addebito(?: diretto)?|bonifico(?: instant\w*)?(?: in (?:uscita|entrata))?|pagobancomat|operazione|acquisto|disposizione di pagamento
  kortk(?:[oö]p|j[oø]p)|varekj[oø]p|(?:nettgiro|nettbank) (?:til|fra)|reservation|(?:auto|avtale)?giro(?! d)|efaktura|betal(?:ning|ing)(?:sservice| aan)?
  bankaxept|kontaktl[oø]s|dankort(?:-nota|-k[oø]b)?|(?:dk-)?nota(?= ?[a-z]?0000)(?: ?[a-z]?0000)?|vdk|bs(?= \p{L}{3})|korttiosto
  zakup(?: przy u[zż]yciu karty)?|p[lł]atno[sś][cć](?: kart[aą])?|transakcja kart[aą]|dop\.|p?phu|f\.?h\.?u\.?|platba kartou|n[aá]kup
  \d{1,2} ?(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?: ?\d+)?
  x?\d+(?:[/.:-]\d+)+(?:t[\d:]+)?\.?|[xv#*]*0000[\d*-]*|\/\d+
`);

/** These are the bank's only after one of its words: an amount, a currency, a number, or the rest of a phrase. */
const FOLLOWERS = anyOf(String.raw`
  \d+[.,]\d\d(?: at(?= k\d))?|eur|usd|gbp|pln|chf|sek|nok|dkk|czk|huf|cad|aud|nzd|brl|k\d{1,3}|nr(?:[:.] ?| (?=\S*\d)| karty | transakcji )\S+
  (?![a-z]{4}0000 )[a-z\d*#/-]{0,4}0000(?:[\d*/-]+|[a-z]{1,4}\d+)*|pmt[\d/]+
  to|from|(?<=payment )(?:out|in)(?= -)|credit(?<=eft credit)|merchandise|(?:with )?pin|rtrn|w\/?d|df|(?<=-)international|betaalpas|europ[eé]en|acc|acc[eè]sd internet|via nupay|efetuado|vare|bg|pg(?= \d)
  tramite|effettuato|con carta|sdd|core
`);

const ENDS_WORD = String.raw`(?![\p{L}\d'])[\s:;,/#*-]*`;

export const BANK_PREFIX = new RegExp(
  `^(?:${OPENERS})${ENDS_WORD}(?:(?:${OPENERS}|${FOLLOWERS})${ENDS_WORD})*`,
  'iu',
);

/** A bank transfer to or from somebody who is named next. An account of one's own has no name to give. */
export const TRANSFER_PREFIX = new RegExp(
  String.raw`^(?:${anyOf(String.raw`
    (?:fast |online |internet |bank |osko |commbank app )?(?:transfer|tfr) (?:to|from)|(?:osko|payid) (?:payment|deposit|withdrawal)(?: to| from)?|(?:interac )?e-?tra?nsfe?r(?: sen[dt]| receive| received| recvd)?(?: to| from)?
    (?:transfe\w* )?pix(?: -| qr ?code| qrs| din| est\w*| transf| enviado| recebido| automatico)*(?: des:| rem:|:? "?cp ?:\d*)?
    transfer[eê]ncia(?: bizum)?(?: enviada| recebida| emitida| recibida)?(?: pelo pix)?(?: a favor de| de| a)?|(?:envio |abono )?bizum(?: enviado| recibido)?(?: a| de)?|wero|ted(?: transf\S*)?(?= -| \d)
    przelew(?: (?:zewn|wewn|wych|przych|kraj)\S+)*(?: do| od| na telefon)?|swish(?: betalning| till| fr[aå]n)?|vipps|mobilepay
  `)})(?:[\s:*-]|\d+(?:[/.:]\d+)*)+(?!(?:chk|checking|sav|savings|acct|account|share|x+|c\/c)\b)(?=\p{L} ?\p{L})`,
  'iu',
);
