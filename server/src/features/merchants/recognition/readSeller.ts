import { writtenKeyOf } from '@cashflow/core/merchants/keys';
import { PURPOSES, type Purpose } from '@cashflow/core/purposes/purposes';
import type { Merchant } from '../merchantList';
import type { AliasIndex } from './aliasIndex';
import type { Wording } from './learnWording';
import {
  isUnmistakable,
  merchantAfterCode,
  merchantAfterNumber,
  merchantAtStart,
  merchantWithin,
} from './matching';
import type { Regions } from './regions';
import type { Scene, Sighting } from './sightings';
import type { Written } from './spellings';
import { tidyName } from './tidyName';
import { likelyTrade, mangledTrade, purposeInMemo, sureTrade } from './trades';
import { FUEL_WORDS } from './vocabulary';
import { nameWords, wordsOf } from './words';
import { namesShop, unwrap, type Unwrapped } from './wrapping';

/** What is the same for every ledger. */
export interface Knowledge {
  index: AliasIndex;
  regions: Regions;
  /** The trade of names that many unrelated places share, by key. */
  commonNames: ReadonlyMap<string, Purpose>;
}

/** What is known of one ledger's bank. */
export interface Home {
  countries: readonly string[];
  wording: Wording;
  regulars: Scene['regulars'];
}

/** Who a text names, and what they sell. */
export interface Seller {
  merchant: Merchant | null;
  written: Written | null;
  purpose: Purpose | null;
  /** The purpose comes from a loose word, so a merchant category code is better. */
  isGuess: boolean;
}

/** The tills of Toast, SpotOn, PAR and Cake stand only in places to eat. */
const RESTAURANT_TILL = /^(?:tst\b|(?:spo|par|cke) ?\*)/i;
/** Shopify's sellers mostly send goods. */
const WEB_SHOP = /^sp(?:\+aff)?[ *]/i;
const TOP_UP = /\b(?:transfer|top ?up|cash ?out|add cash)\b/i;
/** Firms that collect card payments and debits in their own name, and leave the shop's to the details. */
const COLLECTOR =
  /paypal|klarna|adyen|mollie|buckaroo|stripe|payone|concardis|telecash|first data|ingenico|worldline|nexi|unzer|payu|paypro|landesbank|derdengelden|pay\.nl/i;
/** A friend's request to be paid back comes in the name of their bank. */
const PAYMENT_REQUEST = /betaalverzoek|payment request/;
const BANK_PRODUCTS: ReadonlySet<Purpose | undefined> = new Set(['mortgage', 'loan', 'insurance']);

function merchantPaid(scene: Scene, { processor, payee }: Unwrapped): Sighting | undefined {
  if (payee === 'person') return undefined;
  if (payee === 'seldom a chain') return merchantAtStart(scene, isUnmistakable);
  // "GOOGLE *Some App" is a purchase from Google, but "PAYPAL *Some Shop" is not one from PayPal, nor is
  // "MS* Some Shop" one from M&S.
  const isPlatform = ({ alias, end }: Sighting): boolean =>
    alias.sector !== 'finance' && !alias.merchant.isIndexed && (end >= alias.wordCount || alias.length > 2);
  const platform =
    processor === null ? undefined : merchantAtStart({ ...scene, words: wordsOf(processor) }, isPlatform);
  const seller = merchantAtStart(scene, ({ alias }) => !platform || !alias.merchant.isIndexed);
  return (
    seller ?? platform ?? merchantAfterCode(scene) ?? merchantAfterNumber(scene) ?? merchantWithin(scene)
  );
}

/** A supermarket also sells fuel and medicine, and a bank also lends and insures. */
function purposeAt({ alias: { merchant, sector }, end }: Sighting, { words }: Scene): Purpose | null {
  const rest = words.slice(end);
  if (sector === 'groceries' && words.some((word) => FUEL_WORDS.has(word))) return 'fuel';
  const product = sureTrade(rest.slice(0, 3), []);
  if (sector === 'groceries' && product === 'pharmacy') return product;
  if (sector !== 'finance') return merchant.purpose;
  if (BANK_PRODUCTS.has(product)) return product!;
  if (PAYMENT_REQUEST.test(rest.join(' '))) return null;
  if (/^(?:credit )?(?:card|crd|cc|visa|mastercard)\b/.test(rest.join(' '))) return 'card_issuer';
  return merchant.purpose ?? (TOP_UP.test(rest.join(' ')) ? 'own_account' : null);
}

export function readSeller({ index, regions, commonNames }: Knowledge, home: Home, text: string): Seller {
  const unwrapped = unwrap(home.wording.strip(text));
  const words = wordsOf(unwrapped.seller);
  const region = regions.around(words, home.countries);
  const scene: Scene = { index, words, region, endings: home.wording.endings, regulars: home.regulars };
  const name = tidyName(unwrapped.seller, scene);
  const written = name ? { name, key: writtenKeyOf(name) } : null;

  const sighting = merchantPaid(scene, unwrapped);
  if (sighting) {
    return {
      merchant: sighting.alias.merchant,
      written,
      purpose: purposeAt(sighting, scene),
      isGuess: false,
    };
  }
  const named = unwrapped.payee === 'person' ? [] : nameWords(name);
  const sure = sureTrade(named, region.countries) ?? purposeInMemo(wordsOf(text));
  const guess =
    sure ??
    commonNames.get(named.join('').replace(/^the/, '')) ??
    (RESTAURANT_TILL.test(unwrapped.processor ?? '') ? 'restaurant' : undefined) ??
    likelyTrade(named, region.countries) ??
    (named.length > 0 ? sureTrade(words, region.countries) : undefined) ??
    mangledTrade(named) ??
    (WEB_SHOP.test(unwrapped.processor ?? '') ? 'shopping' : undefined);
  return { merchant: null, written, purpose: guess ?? null, isGuess: sure === undefined };
}

export const sells = (purpose: Purpose | null): boolean =>
  purpose !== null && PURPOSES[purpose].kind === 'expense';

/** What the details of a line add: the shop behind a collector, or what a payment to a person was for. */
export function withDetails(
  seller: Seller,
  text: string,
  details: string,
  read: (text: string) => Seller,
): Seller {
  if (COLLECTOR.test(text)) {
    const shop = read(details);
    if (sells(shop.purpose) || namesShop(details)) return shop;
  }
  if (!seller.isGuess) return seller;
  return { ...seller, purpose: purposeInMemo(wordsOf(details)) ?? seller.purpose };
}
