import { COLUMN_MARK } from './labelledCells';
import { isSentByPerson } from './people';
import { sells, type Seller } from './readSeller';
import { memos, notes, sureTrades } from './trades';
import { anyOf, wordsOf } from './words';
import { namesShop } from './wrapping';

/** Firms that collect card payments and debits in their own name, and leave the shop's to the details. */
const COLLECTOR = new RegExp(
  anyOf(String.raw`
    paypal|klarna|clearpay|afterpay|adyen|mollie|buckaroo|stripe|payone|concardis|telecash|first data|ingenico|worldline
    nexi|unzer|payu|paypro|landesbank|derdengelden|pay\.nl|worldpay|heidelpay|omnikassa|multisafepay|globalcollect
    cardprocess|intercard|easycash|hobex|ppro|computop|novalnet|przelewy24|tpay|dotpay|blue media|cashbill|checkout\.com
    ^issuer$|^(?:lastschrift aus )?kartenzahlung$|^(?:ach |pos )?(?:withdrawal|debit|purchase)$
  `),
  'i',
);
const BY_CARD = /\bcard (?:payment|purchase|refund)|kartenzahlung|debitk|p[lł]atno[sś][cć]i? kart/i;
const SHARED_START = 4;

/** A bank that tidies the name may give the shop's own text too: "Monop", and "MONOP PARIS 1 FRA". */
function isFullerText(column: string, { written }: Seller): boolean {
  const start = written?.key.slice(1, 1 + SHARED_START);
  return !!start && wordsOf(column).join('').includes(start);
}

/** What the details of a line add: the shop behind a collector or a tidied name, or what a payment was for. */
export function withDetails(
  seller: Seller,
  text: string,
  details: string,
  read: (text: string) => Seller,
): Seller {
  const columns = details.split(COLUMN_MARK).reverse();
  if (COLLECTOR.test(text)) {
    const shops = columns.map((column) => ({ ...read(column), isNamed: namesShop(column) }));
    const shop =
      shops.find(({ merchant, purpose }) => merchant && merchant !== seller.merchant && sells(purpose)) ??
      shops.find(
        ({ isNamed, merchant, purpose }) =>
          isNamed || (!merchant && sells(purpose) && !BY_CARD.test(details)),
      );
    if (shop) return shop;
  }
  if (!seller.isGuess) return seller;

  const words = wordsOf(details);
  if (!BY_CARD.test(details)) {
    // A word or two may be the bank's name for the trade.
    const named = words.length <= 2 ? sureTrades.ofName(words) : undefined;
    const isPerson = seller.isPerson || (!seller.purpose && isSentByPerson(`${text} ${details}`));
    return {
      ...seller,
      isPerson,
      purpose: memos.ofName(words) ?? seller.purpose ?? notes.ofName(words) ?? named ?? null,
    };
  }
  const fuller = columns.filter((column) => isFullerText(column, seller)).map(read);
  const purpose = seller.purpose ?? fuller.find((each) => each.purpose)?.purpose ?? null;
  return fuller.find(({ merchant }) => merchant) ?? { ...seller, purpose, isPerson: false, isByCard: true };
}
