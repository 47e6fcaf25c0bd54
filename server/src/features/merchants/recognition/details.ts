import type { Purpose } from '@cashflow/core/purposes/purposes';
import { purposeOfEmoji } from './emoji';
import { namesShop, webShopIn } from './fields';
import { COLUMN_MARK } from './labelledCells';
import { readOpening, type Way } from './opening';
import { KEEPS_MONEY, namesFirm } from './people';
import { COLLECTOR } from './processors';
import { sells, type Seller, type SellerReader } from './seller';
import { memos, notes, sureTrades } from './trades';
import { anyOf, wordsOf } from './words';

// What the further columns of a row add to its first.

const SHARED_START = 4;
/** How many letters a till or a wallet may put before the name. */
const LONGEST_PREFIX = 11;
/** A first column this long may have been cut off. */
const FULL_COLUMN = 30;
/** As Polish banks write it. */
const PARTY_WITH_ADDRESS = /^\p{L}[\p{L} .-]{4,40} (?:ul\. ?\p{L}|s\.a\.|sp\.? ?z ?o)/iu;

/** A text that begins like this is what a payment was for. */
const REFERENCE = new RegExp(
  String.raw`^(?:\S{0,4}0000|(?:${anyOf(String.raw`
    nr|ref|kd|kdnr|kn|rg|re|az|vers|(?:kunden|rechnungs?|vertrags?|beitrags?|versicherungs|bestell|beleg)-?(?:nr|nummer|konto)?|abschlag|miete
    faktura|fv|za|op[lł]ata|zam[oó]wienie|invoice|inv
  `)})\b)`,
  'i',
);

/** What German banks put in a card payment's remark. They may still call it a direct debit. */
const BY_CARD = /\bdebitk|kartenzahlung|kaufumsatz|folgenr|verfalld|\b(?:[EO]LV|EC) ?0000/i;

/** How the money went, where a column begins by saying so. */
export function wayInDetails(details: string): Way | null {
  const ways = details.split(COLUMN_MARK).map((column) => readOpening(column).way);
  return BY_CARD.test(details) ? 'card' : (ways.find(Boolean) ?? null);
}

/** A bank that tidies the name may give the shop's own text too: "Monop", and "MONOP PARIS 1 FRA". */
function isFullerText(column: string, { written }: Seller): boolean {
  const start = written?.key.slice(1, 1 + SHARED_START);
  return (
    !!start &&
    wordsOf(readOpening(column).rest)
      .join('')
      .slice(0, LONGEST_PREFIX + SHARED_START)
      .includes(start)
  );
}

const isKnownShop = ({ merchant, purpose }: Seller): boolean => merchant !== null && sells(purpose);

/** The shop behind a firm that only collected the money. */
function shopBehind(collector: Seller, columns: string[], read: SellerReader): Seller | undefined {
  // Klarna's direct debits have nothing but the shop's name for a remark.
  const isBareName = (column: string, at: number): boolean =>
    at === 0 && collector.way === 'bill' && /^\D{3,30}$/.test(column) && !read(column).isNameless;
  const shops = columns
    .toReversed()
    .map((column, at) => ({ ...read(column), isNamed: namesShop(column) || isBareName(column, at) }));
  return (
    shops.find((shop) => isKnownShop(shop) && shop.merchant !== collector.merchant) ??
    shops.find(
      ({ isNamed, merchant, purpose }) =>
        isNamed || (!merchant && sells(purpose) && collector.way !== 'card'),
    )
  );
}

/** The other party of a row whose first column only says how the money went. */
function partyIn({ way }: Seller, columns: string[], read: SellerReader): Seller | undefined {
  const parties = columns
    .map((column) => read(column, way))
    .filter((each) => each.written && !each.isNameless);
  return parties.find(({ merchant, isNamedPerson }) => merchant || isNamedPerson) ?? parties[0];
}

/** Where a transfer's title comes first, the other party is the column with an address or a legal form. */
function partyBesideTitle(title: Seller, columns: string[], read: SellerReader): Seller | undefined {
  if (title.way === 'card' || title.isNamedPerson || namesFirm(title.written?.name ?? '')) return undefined;
  const column = columns.find((each) => PARTY_WITH_ADDRESS.test(each) && !KEEPS_MONEY.test(each));
  const party = column === undefined ? undefined : read(column, 'transfer');
  if (party?.merchant || party?.purpose) return party;
  return party?.isNamedPerson || party?.isFirm ? { ...party, purpose: title.purpose } : undefined;
}

/** A word or two may be the bank's name for the trade. */
function tradeNamed(column: string): Purpose | undefined {
  const words = wordsOf(column);
  return words.length <= 2 ? sureTrades.ofName(words) : undefined;
}

/** A known firm, or one with a legal form, says more than a reference does. */
function partyBesideReference({ way }: Seller, columns: string[], read: SellerReader): Seller | undefined {
  return columns.map((column) => read(column, way)).find(({ merchant, isFirm }) => merchant ?? isFirm);
}

function withMemo(seller: Seller, columns: string[]): Seller {
  const words = wordsOf(columns.filter((column) => readOpening(column).rest !== '').join(' '));
  const purpose = memos.ofName(words) ?? seller.purpose ?? notes.ofName(words) ?? sureTrades.ofName(words);
  return { ...seller, purpose: purpose ?? purposeOfEmoji(columns.join('')) ?? null };
}

/** The shop that a collector's or a card terminal's remark names. */
function hiddenShop(first: Seller, text: string, columns: string[], read: SellerReader): Seller | undefined {
  if (COLLECTOR.test(text)) {
    const address = columns.map(webShopIn).find((each) => each && !COLLECTOR.test(each));
    return (
      shopBehind(first, columns, read) ?? (address && !first.merchant ? read(address, 'card') : undefined)
    );
  }
  const shop = !isKnownShop(first) && columns.some(namesShop) ? shopBehind(first, columns, read) : undefined;
  // A shop's account may be in its owner's name, and the terminal then has the name over the door.
  return shop?.purpose || first.purpose === 'own_account' ? shop : undefined;
}

function otherParty(first: Seller, text: string, columns: string[], read: SellerReader): Seller | undefined {
  if (first.isNameless) return partyIn(first, columns, read);
  const isReference = REFERENCE.test(text) && !first.isNamedPerson && !namesFirm(text);
  return (
    (isReference ? partyBesideReference(first, columns, read) : undefined) ??
    partyBesideTitle(first, columns, read)
  );
}

/** The first column is the bank's tidied name for the shop, or is cut off, and `column` is the shop's own text. */
function withFullerText(seller: Seller, text: string, column: string, read: SellerReader): Seller {
  const fuller = read(column, seller.way);
  // Uber may turn out to be Uber Eats.
  if (seller.merchant) return fuller.merchant?.id.startsWith(seller.merchant.id) ? fuller : seller;
  const isCut = text.length >= FULL_COLUMN && fuller.written?.key.startsWith(seller.written!.key);
  if (fuller.merchant || isCut) return fuller;
  const saysMore = fuller.purpose && (!seller.purpose || (seller.isGuess && !fuller.isGuess));
  return saysMore ? { ...fuller, written: seller.written } : seller;
}

/** Adds the shop behind a collector, a bank's label or a tidied name, or what a payment was for. */
export function withDetails(first: Seller, text: string, details: string, read: SellerReader): Seller {
  const columns = details.split(COLUMN_MARK);
  const shop = hiddenShop(first, text, columns, read);
  // Whatever is paid for in instalments was bought in a shop.
  if (shop) return shop.purpose || !sells(first.purpose) ? shop : { ...shop, purpose: first.purpose };
  const party = first.merchant ? undefined : otherParty(first, text, columns, read);
  const isAtTill = !party && (first.way ?? 'card') === 'card';
  const fuller = isAtTill ? columns.findLast((column) => isFullerText(column, first)) : undefined;
  const seller = party ?? (fuller ? withFullerText(first, text, fuller, read) : first);
  if (!seller.isGuess) return seller;
  if (seller.way !== 'card')
    return withMemo(
      seller,
      columns.filter((column) => column !== fuller || seller.isPerson),
    );
  return { ...seller, purpose: seller.purpose ?? tradeNamed(columns.at(-1)!) ?? null };
}
