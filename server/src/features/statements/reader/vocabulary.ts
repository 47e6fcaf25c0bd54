import type { ColumnRole } from '@cashflow/core/statements/choices';
import { foldText } from '@cashflow/core/text/fold';
import type { Direction } from './amountCells';

// Words that banks and money apps use, in lower case and without accents.
const list = (text: string): string[] => text.split(/,\s*/);

/** Whole headings, best first. */
const HEADINGS: Record<ColumnRole, string[]> = {
  date: list(`date, transaction date, trans date, datum, buchungstag, buchungsdatum, buchung, date operation,
    date de l operation, date d operation, fecha, fecha operacion, fecha de operacion, data, data operazione, data mov, data movimento,
    data operacji, data transakcji, transactiedatum, boekdatum, transaktionsdatum, bokforingsdag, dato,
    kirjauspaiva, paivamaara, booking date, completed date, posting date, posted date, post date, posted,
    started date, date de comptabilisation, data contabile, data ksiegowania, value date, wertstellung, valuta,
    valutadatum, date de valeur, fecha valor, data valuta, data valor, day, created, timestamp, time`),
  description: list(`bank text, payee, payee name, merchant, merchant name, counter party, counterparty,
    partner name, target name, name, name of sender receiver, to, description, descriptor, transaction description, original description, narrative,
    details, transaction details, particulars, title, beguenstigter zahlungspflichtiger,
    begunstigter zahlungspflichtiger, begunstigter auftraggeber, name zahlungsbeteiligter, auftraggeber empfanger, zahlungsempfanger in,
    zahlungsempfanger, empfanger, beschreibung, libelle, libelle operation, intitule, concepto, descripcion,
    movimiento, descrizione completa, descrizione, descrizione operazione, descricao, descritivo, historico, naam omschrijving,
    naam tegenpartij, omschrijving, kontrahent, opis, opis operacji, opis transakcji, tytul, beskrivning,
    beskrivelse, rubrik, tekst, text, saaja maksaja, popis, label, item, transactions, transaction`),
  amount: list(`amount, net, net amount, billed amount, billing amount, transaction amount, source amount,
    betrag, umsatz,
    montant, importe, importo, bedrag, montante, valor, kwota, kwota operacji, belopp, belop, belob, maara,
    castka, monto, cantidad, value, sum, total, gross, brutto, price, debit credit, credit debit`),
  moneyOut: list(`debit, debits, debit amount, amount debit, money out, paid out, out, outflow, withdrawal,
    withdrawals, withdrawal amount, expense, expenses, expense amount, spent, spending, cost, charges, soll,
    ausgang, ausgaben, belastung, debet, depenses, debe, cargo, cargos, gastos, uscite, addebiti, dare, debito,
    af, obciazenia, uttag, ut`),
  moneyIn: list(`credit, credits, credit amount, amount credit, money in, paid in, in, inflow, deposit,
    deposits, deposit amount, income, income amount, received, haben, eingang, einnahmen, gutschrift, recettes,
    haber, abono, abonos, ingresos, entrate, accrediti, avere, credito, bij, uznania, insattning, inn`),
  direction: list(`debit credit, credit debit, dr cr, cr dr, d c, debit or credit, credit debit indicator,
    direction, af bij, soll haben, s h, sens, income expense, in out, type, transaction type, typ, tipo`),
  fee: list('fee, fees, source fee amount, gebuhr'),
  category: list(`category, category name, kategorie, categorie, categoria, kategoria, kategori,
    spending category, master category`),
  note: list(`note, notes, notiz, notizen, nota, notas, notitie, comment, comments, kommentar, commentaire,
    notes and tags, memo, verwendungszweck, payment reference, mededelingen, causale, observaciones, remarks,
    meddelande, viesti, buchungstext`),
  tags: list('tags, tag, labels, schlagworter, etiquettes, etiquetas, etichette, tagi'),
  account: list(
    'account, account name, account label, wallet, konto, compte, cuenta, conto, conta, rekening, rachunek',
  ),
  currency:
    list(`billed currency, billing currency, currency, currency code, account currency, ccy, wahrung, waehrung, devise,
    moneda, divisa, moeda, munt, waluta, valuta, mena`),
  status: list('status, state, statut, etat, estado, stato, balance impact, auswirkung auf guthaben, info'),
};

/** Words that give away a longer heading. They rank below every whole heading. */
const KEYWORDS: Partial<Record<ColumnRole, RegExp>> = {
  date: /\b(date|fecha|data|dato)\b|datum\b/,
  moneyOut: /^(debit|withdrawals?|money out|paid out)\b/,
  moneyIn: /^(credit|deposits?|money in|paid in)\b/,
  amount: /\b(amount|montant|importe|importo|kwota|belopp)\b|(betrag|bedrag)\b/,
  description: /\b(description|payee|merchant|libelle|concepto|descrizione|omschrijving|empfanger)\d?\b/,
};
const KEYWORD_RANK = 1000;

const OTHER_CURRENCY = /\b(original|foreign|local|ursprunglich\w*|fremdwahrung)\b/;
const MONEY_ROLES: readonly ColumnRole[] = ['amount', 'moneyOut', 'moneyIn', 'currency'];

function plainWords(text: string): string {
  return foldText(text.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'))
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();
}

export const isBalance = (heading: string): boolean =>
  /balance(?! impact)|saldo|solde|kontostand/i.test(heading);

/** How well a heading names a role: lower is better, and undefined is not at all. */
export function headingRank(heading: string, role: ColumnRole): number | undefined {
  if (heading === '' || heading.length > 80) return undefined;
  const words = plainWords(heading);
  if (isBalance(heading) || (MONEY_ROLES.includes(role) && OTHER_CURRENCY.test(words))) return undefined;
  const withoutUnit = plainWords(heading.replace(/[([].*[)\]]|\s(in |en )?[A-Z]{3}$/, ''));
  const rank = HEADINGS[role].indexOf(withoutUnit);
  if (rank >= 0) return rank;
  return KEYWORDS[role]?.test(words) ? KEYWORD_RANK : undefined;
}

export const isPersonalNote = (heading: string): boolean =>
  /^(not|comment|kommentar)/.test(plainWords(heading));

export const isPayee = (heading: string): boolean =>
  /^(to|payee( name)?|target name|zahlungsempfanger( in)?|empfanger)$/.test(plainWords(heading));

export const isPayer = (heading: string): boolean =>
  /^(from|payer( name)?|source name|zahlungspflichtige( r)?|auftraggeber)$/.test(plainWords(heading));

export const isType = (heading: string): boolean => /^type?$/i.test(heading);

/** "Source currency" belongs to "Source amount", whatever other currency columns there are. */
export const isCurrencyOf = (heading: string, amountHeading: string): boolean =>
  plainWords(heading) === plainWords(amountHeading).replace(/ amount\b.*|$/, ' currency');

const DIRECTIONS = new Map<string, Direction>([
  ...list(`-, debit, dr, db, d, dbit, expense, expenses, exp, out, outflow, withdrawal, sale, purchase, installment, s, soll,
    ausgabe, ausgang, af, debet, depense, gasto, cargo, debito, uscita, despesa, wydatek`).map(
    (word) => [word, 'out'] as const,
  ),
  ...list(`+, credit, cr, c, crdt, income, in, inflow, deposit, refund, return, h, haben, einnahme, eingang, bij,
    revenu, recette, ingreso, abono, credito, entrata, receita, przychod`).map(
    (word) => [word, 'in'] as const,
  ),
]);

export const directionOf = (cell: string): Direction | undefined =>
  DIRECTIONS.get(foldText(cell).replace(/\.$/, ''));

/** Text that is money in on any statement, and so shows which sign money in has. */
export const MONEY_IN_TEXT =
  /\b(salary|payroll|wages|refund|gehalt|lohn|salaire|nomina|stipendio|salaris|thank you|payment received)\b/i;
export const BALANCE_TEXT =
  /^((opening|closing|starting|ending|beginning) balance\b.*|balance (brought|carried) forward|(anfangs|end)saldo|(alter |neuer )?kontostand|(ancien|nouveau) solde)$/i;
export const TOTAL_TEXT = /^(sub|grand )?total:?$/i;
export const TRANSFER_TEXT =
  /^(transfers?|(credit card )?payments?(\/credit| and credits)?|umbuchung|virement interne|traspaso|(to|from) '.+')$/i;
/** Revolut names the account in a "Product" column. */
export const BANK_PRODUCT = /^(current|savings|deposit|pocket)$/i;
export const NO_CATEGORY = /^(uncategori[sz]ed|non catégorisé|ready to assign|none|-)$/i;
export const PENDING_STATUS =
  /^(pending|offen|(umsatz )?vorgemerkt|ausstehend|en attente|pendiente|in sospeso|reserverat)\b/i;
/** PayPal lists these, as completed, beside the payment itself. */
export const HOLD_TYPE = /^((general|void of) authori[sz]ation|(reversal of general )?account hold\b.*)$/i;
/** "Memo" is PayPal's word for a row that moved no money. */
export const FAILED_STATUS =
  /^(declined|denied|failed|reverted|cancell?ed|void(ed)?|rejected|storniert|memo)$/i;
