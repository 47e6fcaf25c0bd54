import { KEEPS_MONEY, namesFirm } from './people';
import type { Seller, SellerReader } from './seller';
import { ANY_NUMBER, anyOf } from './words';

// A row's first column may say only how the money went, or what it was for.

/** Polish banks give the other party with an address or a legal form, and Brazilian ones say that it is. */
const PARTY =
  /^\p{L}[\p{L} .-]{4,40} (?:ul\. ?\p{L}|s\.a\.|sp\.? ?z ?o)|^pix (?:enviado para|recebido de) /iu;

/** A text that begins like this is what a payment was for. */
const REFERENCE = new RegExp(
  String.raw`^(?:[a-z]\S{0,3}0000|(?:${anyOf(String.raw`
    nr|ref|kd|kdnr|kn|rg|re|az|vers|(?:kunden|rechnungs?|vertrags?|beitrags?|versicherungs|bestell|beleg)-?(?:nr|nummer|konto)?|abschlag|miete
    faktura|fv|za|op[lł]ata|zam[oó]wienie|invoice|inv
  `)})\b)`,
  'i',
);

/** The other party of a row whose first column only says how the money went. */
function partyIn({ way }: Seller, columns: string[], read: SellerReader): Seller | undefined {
  const parties = columns
    .map((column) => read(column, way))
    .filter((each) => each.written && !each.isNameless);
  return parties.find(({ merchant, isNamedPerson }) => merchant || isNamedPerson) ?? parties[0];
}

/** Where a transfer's title comes first, the other party is in a later column. */
function partyBesideTitle(title: Seller, columns: string[], read: SellerReader): Seller | undefined {
  if (title.way === 'card' || title.isNamedPerson || namesFirm(title.written?.name ?? '')) return undefined;
  const column = columns.find((each) => PARTY.test(each) && !KEEPS_MONEY.test(each));
  const party = column === undefined ? undefined : read(column, 'transfer');
  if (party?.merchant || party?.purpose) return party;
  return party?.isNamedPerson || party?.isFirm ? { ...party, purpose: title.purpose } : undefined;
}

/** A known firm, or one with a legal form, says more than a reference does. */
function partyBesideReference({ way }: Seller, columns: string[], read: SellerReader): Seller | undefined {
  const column = columns.find(
    (each) => read(each, way).merchant ?? (read(each, way).isFirm && namesFirm(each)),
  );
  return column === undefined ? undefined : read(column, way);
}

export function otherParty(
  first: Seller,
  text: string,
  columns: string[],
  read: SellerReader,
): Seller | undefined {
  if (first.isNameless) return partyIn(first, columns, read);
  // On a card, a number at the start is a branch's.
  const isNumbered = text.startsWith(ANY_NUMBER) && (first.way === 'bill' || first.way === 'transfer');
  const isReference = (isNumbered || REFERENCE.test(text)) && !first.isNamedPerson && !namesFirm(text);
  return (
    (isReference ? partyBesideReference(first, columns, read) : undefined) ??
    partyBesideTitle(first, columns, read)
  );
}
