import { COLUMN_ROLES, type ColumnRole } from '@cashflow/core/statements/choices';
import { foldText } from '@cashflow/core/text/fold';
import type { Direction } from './amountCells';

// Words that banks and money apps use. Patterns are tried on text in lower case and without accents, unless they ignore case.
const list = (text: string): string[] => text.split(/,\s*/);

/** Whole headings, best first. */
const HEADINGS: Record<ColumnRole, string[]> = {
  date: list(`date, transaction date, trans date, datum, buchungstag, buchungsdatum, buchung,
    date operation, date de l operation, date d operation, fecha, fecha operacion, fecha de operacion, data,
    data operazione, data mov, data movimento, data operacji, data transakcji, transactiedatum, boekdatum,
    transaktionsdatum, bokforingsdag, dato, kirjauspaiva, paivamaara, booking date, completed date,
    posting date, posted date, post date, posted, started date, date de comptabilisation, data contabile,
    data ksiegowania, value date, wertstellung, valuta, valutadatum, date de valeur, fecha valor,
    data valuta, data valor, day, created, timestamp, time, datum provedeni, datum zauctovani, tarih,
    tanggal, 거래일시, 거래일자, дата операции, дата, 交易日期, 交易时间, 交易日, 日付, 取引日, 利用日, islem tarihi,
    tanggal transaksi, ngay giao dich, ngay, วันที่, التاريخ, تاريخ العملية, תאריך, תאריך עסקה, ημερομηνία,
    dagsetning, kuupaev, datums, datum transakce, 거래일, 이용일, 日期, 年月日, 月日, 取扱日, ご利用日`),
  description: list(`bank text, payee, payee name, merchant, merchant name, counter party, counterparty,
    beneficiary payer, payer beneficiary, payee payer, payer payee, partner name, target name, name,
    name of sender receiver, to, description, descriptor, transaction description, original description,
    narrative, details, transaction details, particulars, title, beguenstigter zahlungspflichtiger,
    begunstigter zahlungspflichtiger, begunstigter auftraggeber, name zahlungsbeteiligter,
    auftraggeber empfanger, auftraggeber begunstigter, zahlungsempfanger in, zahlungsempfanger, empfanger,
    auftraggeber empfaenger, empfaenger auftraggeber, empfanger auftraggeber, zahlungsempfaenger,
    beschreibung, libelle, libelle operation, texte comptable, intitule, concepto, descripcion, movimiento,
    descrizione completa, descrizione, descrizione operazione, descricao, descritivo, detalhes, historico,
    naam omschrijving, naam tegenpartij, naam, omschrijving, kontrahent, nadawca odbiorca, opis,
    opis operacji, opis transakcji, tytul, beskrivning, beskrivelse, rubrik, tekst, text, saaja maksaja,
    popis, nazev protiuctu, partner neve, beneficiary, handelaar, booking text, desc, narration, aciklama,
    keterangan, lancamento, forklaring, 적요, контрагент, наименование контрагента, описание, деталі операції,
    опис, 交易对方, 商户名称, 对方户名, 交易地点 附言, 对方账号与户名, 交易描述, 交易说明, 摘要, 内容, reason, label, item, transactions,
    transaction, partner, ellenoldali nev, gavejas, saaja, sanemejs, selite, uraian, deskripsi, noi dung,
    dien giai, mo ta, detalii, descriere, kozlemeny, περιγραφή, รายละเอียด, البيان, الوصف, التفاصيل,
    שם בית העסק, שם בית עסק, תיאור, הפעולה, назначение платежа, призначення платежу, основание, 가맹점명, 이용가맹점,
    내용, 거래내용, 利用店名・商品名, ご利用店名, お取引内容, 說明, estabelecimento, establecimiento, comercio, detalle, glosa,
    destino, action`),
  amount: list(`amount, net, net amount, netto, neto, billed amount, billing amount, buchungsbetrag, 入账金额,
    transaction amount, source amount, betrag, umsatz, montant, importe, importo, bedrag, montante, valor,
    kwota, kwota operacji, belopp, belop, belob, maara, castka, zauctovana castka, summa, suma, osszeg,
    tutar, сумма операции, сумма в валюте счета, сумма пересчитанная в валюту счета, сумма платежа, сумма,
    金额, 交易金额, 金額, monto, cantidad, value, sum, total, gross, brutto, price, debit credit, credit debit,
    soll haben, סכום חיוב, סכום, jumlah, nominal, so tien, iznos, znesek, ciastka, objem, upphæð, ποσό,
    จำนวนเงิน, المبلغ, сума, 금액, 거래금액, 이용금액, 利用金額, 利用額, 入金・利用額, ご利用金額`),
  moneyOut: list(`debit, debits, debit amount, amount debit, money out, paid out, out, outflow, withdrawal,
    withdrawals, withdrawal amount, expense, expenses, expense amount, spent, spending, cost, charges, soll,
    ausgang, ausgaben, belastung, debet, depenses, debe, cargo, cargos, gastos, uscite, addebiti, dare,
    debito, af, obciazenia, uttag, ut, utbetalt, haevet, saida, saidas, retiro, retiros, retrait, retraits,
    borc, terheles, wydatki, 출금, 출금액, 出金金額, дебет, დებეტი, списание, расход, 记账金额 支出, 支出, 出金, お支払金額, pengeluaran, ghi no,
    so tien ghi no, isplata, duguje, χρέωση, ถอน, ถอนเงิน, مدين, חובה, витрати, 출금금액, 찾으신금액, お引出し, お引出し金額,
    お支払い金額, 支払い金額, 支出金額, 支出金额, 借方, 借方金额, 借方发生额, 提款, egreso, egresos, debitos, ausgabe, auszahlung`),
  moneyIn: list(`credit, credits, credit amount, amount credit, money in, paid in, in, inflow, deposit,
    deposits, deposit amount, income, income amount, received, haben, eingang, einnahmen, gutschrift,
    recettes, haber, abono, abonos, ingresos, entrate, accrediti, avere, credito, bij, uznania, insattning,
    inn, innbetalt, indsat, entrada, entradas, deposito, depositos, depot, depots, kredit, alacak, jovairas,
    wplywy, 입금, 입금액, 入金金額, кредит, კრედიტი, зачисление, приход, 记账金额 收入, 收入, 存入, 入金, お預り金額, pemasukan, ghi co,
    so tien ghi co, uplata, potrazuje, πίστωση, ฝาก, ฝากเงิน, دائن, זכות, поступление, 입금금액, 맡기신금액, お預入れ,
    お預入れ金額, お預かり金額, 預かり金額, 存入金額, 收入金额, 贷方, 贷方金额, 贷方发生额, 存款, ingreso, creditos, einnahme, einzahlung`),
  direction: list(`debit credit, credit debit, dr cr, cr dr, d c, debit or credit, credit debit indicator,
    direction, balance impact, auswirkung auf guthaben, af bij, soll haben, s h, sens, income expense,
    in out, type, transaction type, typ, tipo, d k, credit debet, 收 支, 收支, 借贷`),
  fee: list(`fee, fees, source fee amount, fee amount, transaction fee, gebuhr, gebuhren, entgelt, frais, comision,
    comissao, oplata, комиссия`),
  balance: [],
  category: list(`category, category name, kategorie, categorie, categoria, kategoria, kategori,
    spending category, master category`),
  note: list(`note, notes, notiz, notizen, nota, notas, notitie, comment, comments, kommentar, commentaire,
    notes and tags, memo, verwendungszweck, payment reference, mededelingen, causale, observaciones,
    remarks, meddelande, viesti, buchungstext`),
  tags: list(`tags, tag, labels, schlagworter, etiquettes, etiquetas, etichette, tagi`),
  account: list(`account, accounts, account name, account label, wallet, konto, compte, cuenta, conto,
    conta, rekening, rachunek`),
  currency: list(`billed currency, billing currency, currency, currency code, account currency, ccy,
    wahrung, waehrung, devise, moneda, divisa, moeda, munt, waluta, valuta, mena, buchungswahrung, валюта,
    币种, 货币, para birimi, doviz cinsi, mata uang, devizanem, valiuta, valuutta, νόμισμα, العملة, מטבע חיוב,
    מטבע, 통화, 通貨, 幣別`),
  status: list(`status, state, statut, etat, estado, stato, balance impact, auswirkung auf guthaben,
    transaction status, pending, is pending, situacao, статус, 交易状态, 当前状态, 状态, durum, stav, allapot, stare,
    tila, stan, busena, olek, trang thai, κατάσταση, สถานะ, الحالة, סטטוס, стан, состояние, 상태, 승인상태, 状況,
    状態, ステータス, 狀態`),
};

/** What a heading can say beside a column's role. `ownNote` is the user's note, and not the bank's remark. */
type Meaning =
  | ColumnRole
  | 'foreignAmount'
  | 'foreignUnit'
  | 'payee'
  | 'payer'
  | 'type'
  | 'mcc'
  | 'noName'
  | 'aside'
  | 'charged'
  | 'ownAccount'
  | 'ownNote';

/** How well a heading names each meaning: lower is better. */
export type Ranks = Partial<Record<Meaning, number>>;

/** Words that give away a longer heading. They rank below every whole heading. */
const KEYWORDS: Partial<Record<Meaning, RegExp>> = {
  date: /\b(date|fecha|data|dato|tarihi?|tanggal)\b|datum\b|日付|日期/,
  status: /status\b|\b(statut|stato|estado|state type)\b/,
  moneyOut:
    /^(net )?(debits?|withdrawals?|money out|paid out|ut (fra|av))\b(?! (card|credit))|^(dr (amount|amt)|(amount|amt) (dr|out|withdrawn|debited))\b|^дебет/,
  moneyIn:
    /^(net )?(credits?|deposits?|money in|paid in|inn pa)\b(?! (card|debit|limit))|^(cr (amount|amt)|(amount|amt) (cr|deposited|credited))\b|^кредит(?!н)/,
  fee: /^(?!.*\b(after|incl\w*|currency|rate|type)\b).*\b(fees?|commission[ie]?|comision(es)?|tarifa|gebuhr(en)?|frais|avgift|gebyr|prowizja|poplat(ek|ky)|komisyon|biaya)\b|комис|коміс|手[续續]费|手数料/,
  amount: /\b(amount|amt|montant|importe|importo|kwota|belopp|tutari)\b|(betrag|bedrag)\b|^сумм?а /,
  description:
    /^(?!.*\b(id|no|number|code|iban|bic|address|adres|account|city|state|country)\b).*\b(description|payee|merchant|libelle|concepto|descrizione|omschrijving|empfae?nger)\d?\b/,
  payee: /^(to|payee( name)?|target name|nazwa odbiorcy|odbiorca|destino|zahlungsempfanger( in)?|empfanger)$/,
  payer:
    /^(from|payer( name)?|source name|nazwa nadawcy|nadawca|origem|zahlungspflichtige( r)?|auftraggeber)$/,
  type: /^((transaction )?type?|transaktionstyp|umsatzart|buchungsart|vorgang|mutatiesoort|typ (operacji|transakcji|transakce)|type d operation)$/,
  noName:
    /\b(id|sector|secteur|settore|branche|industry|(card ?)?holder|titulaire|titular|karteninhaber|account)\b|zone|[ck]ategor|категор/,
  aside:
    /\b(name|naam|nom|nombre|nome|member|holder|from|to|destination|source|method|mode|channel|branch|bank|institution|city|town|zip|post ?code|country|land|region|card|account|acct|partner|other party|payee|che(ck|que)|invoice|foreign|local|exchange|rate|tax|vat|mcc|symbol|blz|iban|bic|swift|particulars|analysis|narrative|details?|subject|cash ?back|bonus|points|rewards?|round ?up|info|tags?|text|type|tipo|typ)\b|currency|addr|adres|zone|wahrung|valuta|валют|[ck]ategor|konto|rekening|mandat|glaubiger|kurs|cotac|cambio|кэшб|бонус|original|ursprunglich|abgerechnet|备注|方式|渠道|类型|利用者/,
  charged: /\b(net|billed|billing|after fees)\b|buchungsbetrag|zauctovana|入账|валют. (счета|карт)/,
  mcc: /^(mcc( code)?|merchant category code|sic)$/,
  ownAccount:
    /^(iban( bban)?|account( number| no)?|(auftrags)?konto(nummer)?|rekeningnummer|numero de (compte|cuenta))$/,
  foreignUnit: /^(?=.*\b(original|foreign|local)\b).*\bcurrency\b/,
  ownNote: /^(not|comment|kommentar)/,
};
export const KEYWORD_RANK = 1000;

/** Such a column is a better name than any description, in whatever words its heading goes on. */
const OTHER_PARTY =
  /^(?!.*(\b(id|no|nr|number|code|iban|bic|inn|account|type)\b|adres|address|bank|konto|rachun|ucet|uctu|nummer|ссылк|счет|инн|账号|口座)).*(counter ?party|beneficiar|recipient|begue?nstigter|zahlungsbeteiligt|tegenrekeninghouder|tegenpartij|contrepartie|contraparte|controparte|kontrahen|odbiorc|protistran|favorecido|контрагент|получатель|отримувач|对方|对手|相手|取引先|^名前$|店[名舗])/;

const OTHER_CURRENCY =
  /\b(original|foreign|local|ursprunglich\w*|fremdwahrung|utl|utlandsk\w*|origine|originale|extranjera)\b/;

function plainWords(text: string): string {
  return foldText(text.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'))
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();
}

const PLAIN_HEADINGS = COLUMN_ROLES.map((role) => [role, HEADINGS[role].map(plainWords)] as const);

const BALANCE =
  list(`balance, saldo, solde, kontostand, egyenleg, zustatek, zostatok, likutis, atlikums, bakiye, so du,
  остаток, залишок, баланс, υπόλοιπο, יתרה, رصيد, คงเหลือ, 잔액, 余额, 餘額, 残高, 残額`)
    .map(plainWords)
    .join('|');
const BALANCE_HEADING = new RegExp(`(${BALANCE})(?! (impact|currency))`);

export function ranksOf(heading: string): Ranks {
  // A file that was once saved in the wrong encoding has lost its accented letters for good.
  if (heading.includes('\ufffd') && heading.length <= 80)
    return Object.assign({}, ...[...'aceou'].map((letter) => ranksOf(heading.replaceAll('\ufffd', letter))));
  const words = heading.length > 80 ? '' : plainWords(heading);
  if (BALANCE_HEADING.test(words)) return { balance: KEYWORD_RANK };
  const ranks: Ranks = {};
  if (words === '') return ranks;
  for (const [meaning, pattern] of Object.entries(KEYWORDS))
    if (pattern.test(words)) ranks[meaning as Meaning] = KEYWORD_RANK;
  const withoutUnit = plainWords(heading.replace(/[([（].*[)\]）]|\s(in |en )?(?!BIC|BLZ)[A-Z]{3}$/, ''));
  for (const [role, headings] of PLAIN_HEADINGS) {
    const rank = headings.findIndex((known) => known === withoutUnit || known === words);
    if (rank >= 0) ranks[role] = rank;
  }
  // A heading can say the same twice, as in two languages: "Ghi nợ/Debit".
  if (heading.includes('/') && !COLUMN_ROLES.some((role) => role in ranks)) {
    const parts: Ranks = Object.assign({}, ...heading.split('/').map(ranksOf));
    const [role, other] = COLUMN_ROLES.filter((one) => one in parts);
    if (role && !other) ranks[role] = KEYWORD_RANK + 1;
  }
  if (OTHER_PARTY.test(words))
    ranks.description = Math.min(ranks.description ?? Infinity, HEADINGS.description.indexOf('name'));
  const { amount, moneyOut, moneyIn, currency, ...others } = ranks;
  return OTHER_CURRENCY.test(words) ? { ...others, foreignAmount: amount } : ranks;
}

/** What heads a side can also label a row as that side. */
const DIRECTIONS = new Map<string, Direction>([
  ...[
    ...HEADINGS.moneyOut,
    ...list(`-, dr, db, d, dbit, exp, debit card, purchase, installment, s, depense, gasto, uscita, despesa,
    wydatek, lastschrift, obciazenie, gider, keluar, 지출, 借, 借 dr`),
  ].map((word) => [foldText(word), 'out'] as const),
  ...[
    ...HEADINGS.moneyIn,
    ...list(`+, cr, c, crdt, refund, return, h, revenu, recette, entrata, receita, przychod, k, uznanie,
    доход, gelir, masuk, 수입, 収入, 贷, 贷 cr`),
  ].map((word) => [foldText(word), 'in'] as const),
]);

/** Also for a kind that ends in its side, as "ACH Credit" does. */
export const directionOf = (cell: string): Direction | undefined =>
  DIRECTIONS.get(foldText(cell).replace(/^\p{L}+[ _-](?=(debit|credit|in|out)$)|\.$/gu, ''));

/** Text that is money in on any statement, and so shows which sign money in has. */
export const MONEY_IN_TEXT =
  /\b(salary|payroll|wages|gehalt|lohn|salaire|nomina|stipendio|salaris|salario|wynagrodzenie|direct dep(osit)?|payment received)\b/i;
/** Text that is money in more often than not. */
const MAY_BE_MONEY_IN =
  /\b(deposit|income|paycheck|bonus|dividend|cashback|received|interest (earned|paid|credit)|^interest$|credit(?! ?card)|transfer (in|from)|freelance|top.?up)\b/i;
/** How a card's own statement words its repayment. A bank account's would name who was paid. */
export const CARD_REPAYMENT_TEXT =
  /\b(payment|pymt|autopay|debit)\b.{0,20}\bthank ?you\b|^((internet |online )?payment received|payment by direct debit|direct debit payment|(auto|automatic |autopay )payment|pagamento (recebido|ricevuto)|pago recibido|betaling ontvangen|(ihre )?zahlung.{0,12}dank(e)?)$|\bpaiement\b.{0,12}\bmerci\b|\b(pago|pagamento)\b.{0,12}\b(gracias|grazie|obrigado)\b|\bgracias por su pago\b/i;

const OPENING =
  'opening|open|starting|beginning|previous|initial|brought forward|b f|forward|anfangs|alter|ancien|precedente?|anterior|inicial|iniziale|begin|vorig|poczatkowe|pocatecni|ingaende|nyito|входящии|期初|上期';
const CLOSING =
  'closing|close|ending|final|carried forward|c f|end|schluss|neuer|nouveau|actual|atual|finale|eind|nieuw|koncowe|konecny|utgaende|zaro|исходящии|期末';
const OTHER =
  'do dia|del dia|total|available|ledger|current|disponivel|disponible|contabile|vortrag|daily|account|statement';
const balanceLine = (kinds: string): string => `((${kinds}) ?(${BALANCE})|(${BALANCE}) ?(${kinds}))( .*)?`;
const OPENING_LINE = new RegExp(`^${balanceLine(OPENING)}$`);
const CLOSING_LINE = new RegExp(`^${balanceLine(CLOSING)}$`);
const BARE_LINE = `(${BALANCE})( (as )?(at|of|on|am|per|au|al|em|na)\\b)?[\\d ]*|s a l d o|turnover|apyvarta`;
const BALANCE_LINE = new RegExp(`^(${balanceLine(`${OPENING}|${CLOSING}|${OTHER}`)}|${BARE_LINE})$`);
const MAY_BE_BALANCE =
  /bal|sald|s a l|sold|stand|egyen|statek|likut|bakiye|turnov|apyv|остат|залиш|יתר|رصيد|잔액|[余餘][额額]|残高/i;

export function balanceEndOf(text: string): 'opening' | 'closing' | undefined {
  const words = MAY_BE_BALANCE.test(text) ? plainWords(text) : '';
  return OPENING_LINE.test(words) ? 'opening' : CLOSING_LINE.test(words) ? 'closing' : undefined;
}

const BALANCE_WORD = new RegExp(`(?<![a-z])(${BALANCE}|s a l d o|turnover|apyvarta)|(saldo|kontostand)\\b`);
const PAYMENT_WORD =
  /\b(fees?|payment|transfers?|interest|charge|purchase|card|carta|carte|cartao|tarjeta|kreditkarte|ausgleich|pago|pos|inquiry|rebate|new balance|soldes|prix|frais|fattura|pagamento|bonifico|juros|zinsen|rente)\b/;

/** "Saldo anterior" does, while "Balance transfer" and "New Balance" are payments. */
export function mentionsBalance(text: string): boolean {
  const words = plainWords(text);
  return BALANCE_WORD.test(words) && !PAYMENT_WORD.test(words);
}

/** At either end of a table it is enough that the text starts with the word, or is little else. */
export function suggestsBalance(text: string): boolean {
  const words = plainWords(text).split(' ');
  return mentionsBalance(text) && (words.length <= 3 || BALANCE_WORD.test(words[0] ?? ''));
}

/** The text can only be a balance's, wherever its row stands. */
export const isBalanceText = (text: string): boolean =>
  text.length <= 60 &&
  MAY_BE_BALANCE.test(text) &&
  mentionsBalance(text) &&
  BALANCE_LINE.test(plainWords(text));

/** A text that names nobody: only how it was paid, as in "POS Card purchase", or a card's number. */
const NAMELESS =
  /^([^\p{L}\d]*((ach|pos|electronic|external) withdrawal|card|purchase|pos|debit|credit|payment|bill|ach|deposit|direct|signature|pin|visa|mastercard|contactless|online|recurring|eftpos|paiement|achat|carte|cb|kartenzahlung|lastschrift|sepa|compra|pago|pagamento|tarjeta|carta|con|com|met|mit|par|betaling|bankkaart|płatność|kartą|cartão|débito|kortköp|varekjøp|no description|\d+)(?![\p{L}\d])){1,8}[^\p{L}\d]*$|^[\d -]*(\p{L}\p{L})?[\d -]*\*{4}[\d *-]*(\p{L}\p{L}?)?$/iu;
export const namesNobody = (text: string): boolean => text.length < 50 && NAMELESS.test(text);

export const REFUND_TEXT =
  /\b(refund|devoluci[oó]n|estorno|terugbetaling|zwrot|reembolso|rimborso|remboursement)\b|erstattung|退款|返金/i;
export const saysMoneyIn = (cells: readonly string[]): boolean =>
  [MONEY_IN_TEXT, MAY_BE_MONEY_IN, REFUND_TEXT, CARD_REPAYMENT_TEXT].some((words) =>
    cells.some((cell) => words.test(cell)),
  );

/** A total or a balance wherever it stands, which the bare word "Total" is not. */
export const SUMMARY_TEXT =
  /^(sub-? ?total|zwischensumme|totals? (for |(of )?(debits?|credits?|withdrawals|deposits|purchases|payments|spent|amount|due)( due)?:?$)|(daily|weekly|monthly|page) total|(brought|carried) (forward|fwd)|[bc]\/f(wd)?$|report à nouveau|sold (initial|inițial|final|anterior)|(početno|prethodno|novo|začetno|končno) stanje|(входящее|исходящее|начално|крайно) саль?до|devreden|ยอดยก|前?[月頁]?繰越|전?월?이월)/i;
const PENDING_MARK =
  'pending|vorgemerkt|en attente|pendiente|pendente|in sospeso|in behandeling|reserverat|reservert|reserveret|prelimin[äa]r[ty]?|agendad[oa]';
/** The word is set apart, or is followed by a bank's words, so "Pending Records" and "Prelude" are shops. */
export const PENDING_TEXT = new RegExp(
  `^[(*]?(${PENDING_MARK})\\)? ?[-:*]|[([](${PENDING_MARK})[)\\]]|^prel\\.? |` +
    `^(${PENDING_MARK}) (debit|credit|(check ?)?card|pos|visa|purchase|trans(action|aksjon)|auth\\w*|belopp|beløp|(kort)?köp)\\b|` +
    '^(authori[sz]ation (only|hold)|temp(orary)? (auth\\w*|hold))\\b|^(on )?hold$',
  'i',
);
/** As in "Hotel (declined)", and not "Declined item fee". */
export const FAILED_MARK =
  /(^|[([*]|[-·:] )(declined|failed|cancell?ed|rejected|void(ed)?|pending|processing|scheduled)( (payment|transaction))?([)\]:*]| [-·]|$)/i;
export const TOTAL_TEXT = /^((sub|grand )?totals?|summe|totale|totaal|razem|итого|合计|合計):?$/i;
export const TRANSFER_TEXT =
  /^(transfers?|(credit card )?payments?(\/credit| and credits)?|umbuchung|virement interne|traspaso|(to|from) '.+')$/i;
/** Revolut names the account in a "Product" column. */
export const BANK_PRODUCT = /^(current|savings|deposit|pocket)$/i;
export const NO_CATEGORY = /^(uncategori[sz]ed|non catégorisé|ready to assign|none|-)$/i;
export const PENDING_STATUS =
  /^(pending|offen|(umsatz )?vorgemerkt|ausstehend|en attente|pendiente|in sospeso|autorizzato|authori[sz](ed|ation$)|processing|reserved|uncleared|unposted|\p{L}+ hold$|in progress|in bearbeitung|en cours|non contabilizzat[oa]|reserverat|reservert|gereserveerd|in behandeling|pendente|oczekując[ae]|blokada|в обработке|处理中)(?!\p{L})/iu;
/** A whole status that says that the bank has booked the row. "Approved" can be a card's hold. */
export const BOOKED_STATUS =
  /^((transaction|umsatz) )?(posted|booked|completed?|cleared|settled|executed|success(ful)?|succeeded|gebucht|abgeschlossen|ausgefuhrt|(comptabilise|termine|effectue|execute)e?|(completad|contabilizad|realizad|concluid|efetivad|liquidad)[oa]|(contabilizzat|completat|eseguit)[oa]|voltooid|geboekt|bokford|bokfort|bogfort|utford|udfort|zaksiegowan[ae]|zakonczon[aeo]|выполнен[ао]?|проведен[ао]?|исполнен[ао]?|交易成功)( transaction)?$/;
/** Other words of a status whose money has moved. A refund has its own row, and reconciling is the user's work. */
export const MOVED_WORD =
  /\b(paid|sent|received|charged|issued|deposited|credited|debited|processed|posted|cleared|settled|completed?|done|ok|bezahlt|erhalten|pagad[oa]|pagat[oa])\b|refund|erstattet|ruckgezahlt|rembours|reembols|rimbors|reconcil|review|billed|pointe|abgerechnet|成功|已|[收发]货|^[cxr]$/;
/** In a status, one of these outweighs any other word. */
export const UNBOOKED_WORD =
  /^(not|non|no|nicht|niet|nao|nie|ej|ikke|не) (?!reconcil|review|billed|pointe|abgerechnet)|\b(pending|await|waiting|to be|schedul|upcoming|planned|prelim|declin|denied|fail|cancel|reject|expir|unpaid|unsuccess|incomplete|geplant|terminiert|vorgemerkt|storn|abgelehnt|abgelaufen|annul|refus|rejet|a venir|rechaz|denegad|programad|agendad|recusad|rifiutat|scadut|geannuleerd|mislukt|avvis|afvis|nekad)|отклон|отмен|ошибк|失败|关闭|取消|撤销|待付款|待支付/;
export const BOOKING_HEADING =
  /\b(post(ed|ing)?|book(ed|ing)|completed)\b|buchung|reskontra|bokf|bogf|boekdatum|comptab|contab|ksiegow|kirjaus|zauctov|入账|记账/;
/** The title above a part of a file. */
export const PENDING_SECTION =
  /^(pending|uncleared|scheduled|upcoming|(authori[sz]ed|future|reserved)( \w+)? (trans|pay|entr|charg)|vorgemerkt|nicht gebucht|offene ums|reserver|\p{L}+ (futur[oa]s|agendad|pendientes|pendentes|retenid|programad|en attente|à venir|non contabilizzat|oczekując|в обработке))[\p{L} :]{0,25}$/iu;
/** PayPal lists these, as completed, beside the payment itself. */
export const HOLD_TYPE =
  /^((general|void of) authori[sz]ation|(reversal of general )?account hold\b.*|einbehaltung für offene autorisierung|rückbuchung allgemeiner einbehaltung)$/i;
/** "Memo" is PayPal's word for a row that moved no money. */
export const FAILED_STATUS =
  /^(declined|denied|failed|reverted|reversed|cancell?ed|void(ed)?|rejected|expired|storniert|abgelehnt|fehlgeschlagen|annul[ée]e?|refus[ée]e?|rechazad[oa]|cancelad[oa]|rifiutat[oa]|geweigerd|odrzucon[ae]|交易关闭|memo)$/i;
