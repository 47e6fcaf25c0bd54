import { foldText } from '@cashflow/core/text/fold';

/** Whole words or phrases. `others` is for scripts that `\b` does not know. */
function anyOf(words: string, others?: string): RegExp {
  const phrases = words.trim().split(/,\s+/);
  return new RegExp([`\\b(?:${phrases.join('|')})\\b`, others].filter(Boolean).join('|'), 'g');
}

/** What a bank's text can say about the kind of payment. An earlier cue takes its words from the later ones. */
const CUES = {
  pay: anyOf(
    `payroll, salary, wages?, paycheck, bonus, pension, gehalt, lohn, rente, salaire, nomina, salario, sueldo,
     stipendio, salaris, wynagrodzenie, direct dep, dir dep`,
    'зарплат|給与|工资',
  ),
  /** What a bank gives or takes on its own account. */
  bankItem: anyOf(
    `interest, int paid, dividends?, div, distribution, cash ?back, cash rewards?, rewards?, points, redemption,
     rebate, prizes?, statement credit, courtesy credit, provisional credit, goodwill, dispute, adjustment,
     fees?, charges?, commission, \\w*zinsen, \\w*zins, \\w*gebuh?e?r\\w*, entgelt, interets?, frais, intereses,
     comision, interessi, juros, odsetki, ranta`,
    'процент|кешб|кэшб|利息|手数料',
  ),
  refund: anyOf(
    `refund\\w*, reversal, reversed, return, returned, chargeback, credit voucher, \\w*erstattung, retoure, storno,
     rucklastschrift, avoir, devolucion, reembolso, estorno, rimborso, terugbetaling, retour, zwrot, aterbetalning`,
    'возврат|返金|返品|退款',
  ),
  ownAccount: anyOf(
    `own accounts?, (my|between) accounts?, internal (transfer|xfer), (to|from) (checking|chequing|chk|current),
     umbuchung, eigen\\w* konto, kontoubertrag, virement interne, compte a compte, traspaso, cuenta propia,
     entre (mis )?c[ou]e?ntas, giroconto, eigen rekening, przelew (wewnetrzny )?wlasny, eg(en|et) konto`,
    'между (своими )?счетами',
  ),
  savings: anyOf(
    `savings?, sav, \\w*saver, (cash|shares|lifetime|junior|to|from) isa(?! [a-z]), isa$, premium bonds, round.?ups?, brokerage,
     (to|from) (pot|pocket|vault|space), (pot|pocket|vault) (transfer|withdrawal|deposit), (to|from) .* (pot|vault)$,
     sparkonto, sparbuch, sparplan, sparrate, sparen, tagesgeld\\w*, festgeld\\w*, epargne, livret, ahorros?,
     poupanca, risparmio, conto deposito, \\w*spaarrekening, oszczednosci\\w*, lokata, sparekonto`,
    'накопительн|вклад|定期預金',
  ),
  topUp: anyOf(
    `top.?up, topped up, add(ed)? (money|funds), (money|funds) added, aufladung, recharge, recarga, ricarica,
     doladowanie, opwaardering`,
    'пополнение',
  ),
  creditCard: anyOf(
    `credit ?ca?rd, cr(edit)? crd, crd, cc, c/card, ccard, card ?(member )?se?rv\\w*, card (repayment|bill|ending),
     (visa|mastercard|amex|card) (bill|pmt|pymt|autopay), payment to .*card, [a-z]{3,}(?<!master|check|debit|gift|oyster|rail|travel)card,
     kreditkarte\\w*, kartenabrechnung, carte de credit, debit differe, tarjeta de credito, liquidacion (de )?tarjeta,
     carta di credito, cartao de credito, fatura (do )?cartao, kart[ay] kredytow\\w+, kreditkort\\w*, kredittkort\\w*`,
    'кредитн\\S+ карт|信用卡',
  ),
  thanks: anyOf(
    `thank ?you, thanks?, tesekkur\\w*, dank\\w*, merci, gracias, grazie, obrigad[oa], bedankt, dziekujemy, tack, takk`,
  ),
  transfer: anyOf(
    `transfers?, xfer, tfr, trf, trnsfr, transferencia, ue?berweisung, ue?bertrag, virement, vir, bonifico,
     overboeking, overschrijving, przelew, overforing, overforsel, prevod, havale`,
    'перевод|振替|振込|转账',
  ),
  payment: anyOf(
    `(e-?|re)?payments?, e?pa?ym?n?ts?, pmts?, auto ?pay, bill ?pay, direct debit, dd, d/d, zahlung\\w*, einzahlung, lastschrift\\w*,
     ausgleich, paiement, prelevement, prlv, reglement, remboursement, pago, abono, pagamento, addebito, betaling, incasso,
     splata, wplata, i?n?betal(n)?ing, platba, odeme`,
    'платеж|оплата|погашение|支払|还款',
  ),
  bank: anyOf(
    `bank, banking, banque, banco, banca, \\w+bank, financial, finance, credit union, fcu, building society, b/s`,
  ),
  /** Owed to someone else, however it was sent. */
  bill: anyOf(
    `rent, rental, landlord, lettings?, invoice, inv, miete, rechnung, loyer, facture, alquiler, factura, affitto,
     fattura, aluguel, huur, factuur, czynsz, faktura`,
  ),
  /** The other party is a firm or a card, and not a person. */
  company: anyOf(
    `ltd, limited, plc, inc, llc, gmbh, s\\.?p?\\.?a, money, services?, cards, visa, mastercard, kart[aeiy]\\w*(?<!zahlung), tarjeta,
     cartao, fatura, kort, kredi\\w*, sdd, autogiro, recibo, preauth`,
  ),
  cardPurchase: anyOf(`pos, deb, purchase, contactless, atm, cpt, kartenzahlung, achat, compra`),
};

export type Cue = keyof typeof CUES;

/** Words that say how money went, and not to whom. */
const FILLER = new Set(
  `a acc account acct ach an and app at auto automatic automatico automatique bacs bgc bill bp by card carte cb
   ch chaps conf confirmation credit cr da de debit del deposit der des di direct du e eft electronic en ending
   eur external faster for fpi fpo fps from funds gbp id ihre in incoming instant internet konto la
   mobile no nr on online order out outgoing par para per por received recibido recu ref reference recurring
   scheduled sent sepa so standing su the to transaction usd van via vom von votre web wire with withdrawal xx xxxx xxxxxx your zu`.split(
    /\s+/,
  ),
);

export interface Wording {
  says: ReadonlySet<Cue>;
  /** The words that are left, which name the other party. */
  names: string[];
}

function takeCues(text: string, says: Set<Cue>): string {
  let rest = foldText(text).replaceAll('_', ' ');
  for (const [cue, words] of Object.entries(CUES) as [Cue, RegExp][]) {
    const without = rest.replace(words, ' ');
    if (without !== rest) says.add(cue);
    rest = without;
  }
  return rest;
}

/** `remarks` are the row's further text and its type code. They add cues, but name nobody. */
export function wordingOf(text: string, remarks = ''): Wording {
  const says = new Set<Cue>();
  const words = takeCues(text, says).match(/[\p{L}\p{N}]+/gu) ?? [];
  if (remarks) takeCues(remarks, says);
  return { says, names: words.filter((word) => !/\d/.test(word) && !FILLER.has(word)) };
}
