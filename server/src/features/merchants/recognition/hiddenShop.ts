import { BRANCH_BANK } from './businessWords';
import { namesShop, webShopIn } from './fields';
import { COLLECTOR } from './processors';
import { isKnownShop, sells, type Seller, type SellerReader } from './seller';
import { wordsOf } from './words';

// A row's first column may name whoever collected the money, and leave the shop to its remark.

/** What Polish gateways put before the order's own title: "/OPT/X///// PayU XX123XX". */
const GATEWAY_CODES = /^\/OP[TF]\/\w+\/+ ?(?:PayU \S+ |BPID:\S+ |P24\S+ )?/;

function shopBehind(collector: Seller, columns: string[], read: SellerReader): Seller | undefined {
  // Klarna's direct debits have nothing but the shop's name for a remark.
  const isBareName = (column: string, at: number): boolean =>
    at === 0 && collector.way === 'bill' && /^\D{3,30}$/.test(column) && !read(column).isNameless;
  const shops = columns.toReversed().map((column, at) => ({
    ...read(column.replace(GATEWAY_CODES, '')),
    isNamed: namesShop(column) || isBareName(column, at),
  }));
  return (
    shops.find((shop) => isKnownShop(shop) && shop.merchant !== collector.merchant) ??
    // Beside a card payment, a trade word may be part of the address.
    shops.find(
      ({ isNamed, merchant, purpose, way }) =>
        isNamed || (!merchant && sells(purpose) && (way === 'card' || collector.way !== 'card')),
    )
  );
}

/** Whoever stands before such a remark only collected the money, even a bank. */
const BLIK_ON_WEB = /\bBLIK .*transakcji \d+ \S+\.[a-z]{2}/i;
const SAYS_SHOP = /sklep|shop|store/i;
const SUBDOMAIN = /^(?:www|app|m|sklep|shop|store|panel|moje?)\.(?=.+\.)/i;

/** An address that says no more than "shop" is still one. */
function shopAt(address: string, read: SellerReader): Seller {
  const shop = read(address.replace(SUBDOMAIN, ''), 'card');
  return shop.purpose || !SAYS_SHOP.test(address) ? shop : { ...shop, purpose: 'shopping' };
}

function shopOfCollector(collector: Seller, columns: string[], read: SellerReader): Seller | undefined {
  const address = columns.map(webShopIn).find((each) => each && !COLLECTOR.test(each));
  const addressed = address && !isKnownShop(collector) ? shopAt(address, read) : undefined;
  const behind = shopBehind(collector, columns, read);
  const shop = behind?.merchant || !addressed?.purpose ? (behind ?? addressed) : addressed;
  // Whatever Klarna collects for was bought in a shop.
  return shop && !shop.purpose && sells(collector.purpose) ? { ...shop, purpose: collector.purpose } : shop;
}

/** The shop that a collector's or a card terminal's remark names. */
export function hiddenShop(
  first: Seller,
  text: string,
  columns: string[],
  read: SellerReader,
): Seller | undefined {
  const isOnWeb = !isKnownShop(first) && columns.some((column) => BLIK_ON_WEB.test(column));
  if (isOnWeb || COLLECTOR.test(text)) return shopOfCollector(first, columns, read);
  const shop = !isKnownShop(first) && columns.some(namesShop) ? shopBehind(first, columns, read) : undefined;
  // A shop's account may be in its owner's name, and the terminal then has the name over the door.
  if (shop?.purpose) return shop;
  // A cash machine's line has the name of its street.
  return first.purpose === 'own_account' && !BRANCH_BANK.test(wordsOf(text).join(' ')) ? shop : undefined;
}
