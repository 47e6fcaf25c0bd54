import { foldText } from '@cashflow/core/text/fold';
import { namedField } from './fields';
import { anyOf } from './words';

// Some banks spread a row's details over cells that each begin with a label. A label is never a name.

/** The importer puts this between the columns that it joins. */
export const COLUMN_MARK = ' · ';

const labels = (patterns: string): RegExp => new RegExp(`^(?:${anyOf(patterns)})$`);

const PARTY = labels(String.raw`
  (?:recipient|sender|payee|payer|beneficiary|merchant|counterparty)(?: name)?|name
  nazwa (?:odbiorcy|nadawcy|kontrahenta)|odbiorca|nadawca|kontrahent|(?:zahlungs)?empfanger|auftraggeber|handler
  beneficiaire|emetteur|commercant|beneficiario|ordenante|ordinante|comercio|esercente|favorecido|estabelecimento|naam
`);
/** Where a card was used. The shop is given as its address: "Country: PL Town: Kielce Address: LIDL 12". */
const PLACE = labels('lokalizacja|adres|location|address');
const MEMO = labels(String.raw`
  tytul|opis|title|memo|description|message|verwendungszweck|motif|libelle|concepto|causale|descricao|omschrijving
`);
const OTHER = labels(String.raw`
  (?:rachunek|adres|referencje|numer|nr)(?: \S+){1,2}|(?:recipient|sender|payee|payer|beneficiary) (?:account|address)
  account(?: number)?|reference|iban
`);

/** Other banks write the remark after the party, in the same cell. */
const INLINE_REMARK = / (?:Buchungstext|Verwendungszweck|Omschrijving|Tytu[lł]) ?: /;

const LABELLED = /^(\p{L}[\p{L} ./]{1,40}): ?(.*)$/u;

interface Cell {
  /** Empty for a cell without one. */
  label: string;
  value: string;
}

function cellOf(text: string): Cell {
  const [, label = '', value = text] = LABELLED.exec(text) ?? [];
  return { label: foldText(label).trim(), value };
}

/** What follows the last label of a cell. */
export const lastValueOf = (cell: string): string => cell.replace(/^.*\p{L}: /u, '');

/** The other party and the remarks of a row of labelled cells. Any other row comes back as it is. */
export function withoutLabels(text: string, details: string): [text: string, details: string] {
  if (!text.includes(':')) return [text, details];
  const [party, remark] = text.split(INLINE_REMARK, 2);
  if (remark && namedField(party!)) return [party!, details ? remark + COLUMN_MARK + details : remark];
  const first = cellOf(text);
  const isKnown = [PARTY, PLACE, MEMO, OTHER].some((kind) => kind.test(first.label));
  // Several fields in one text are read by `withoutBankWording`.
  if (!isKnown || (!PLACE.test(first.label) && !details && first.value.includes(': ')))
    return [text, details];

  const cells = [first, ...details.split(COLUMN_MARK).map(cellOf)];
  const valuesOf = (kind: RegExp): string[] =>
    cells.filter(({ label, value }) => kind.test(label) && /\p{L}/u.test(value)).map(({ value }) => value);
  const remarks = [...valuesOf(MEMO), ...valuesOf(/^$/)];
  const named =
    valuesOf(PARTY)[0] ??
    valuesOf(PLACE).map((place) => namedField(place) ?? place.replace(/ Data \p{L}+:.*/u, ''))[0] ??
    remarks.shift() ??
    '';
  return [named, remarks.join(COLUMN_MARK)];
}
