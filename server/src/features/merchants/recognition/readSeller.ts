import { writtenKeyOf } from '@cashflow/core/merchants/keys';
import { PURPOSES, type Purpose } from '@cashflow/core/purposes/purposes';
import { isListed, type Merchant } from '../merchantList';
import type { AliasIndex } from './aliasIndex';
import type { Wording } from './learnWording';
import {
  isBiller,
  isUnmistakable,
  merchantAfterCode,
  merchantAfterNumber,
  merchantAtAddress,
  merchantAtStart,
  merchantWithin,
} from './matching';
import type { Regions } from './regions';
import { isNearSector, sectorOf } from './sectors';
import type { Scene, Sighting } from './sightings';
import type { Written } from './spellings';
import { tidyName } from './tidyName';
import { tradeOfTill } from './tills';
import type { TradeGuesser } from './tradeGuesser';
import { memos, notes, sureTrades } from './trades';
import { FUEL_WORDS } from './vocabulary';
import { nameWords, wordsOf } from './words';
import { namesShop, unwrap, type Unwrapped } from './wrapping';

/** What is the same for every ledger. */
export interface Knowledge {
  index: AliasIndex;
  regions: Regions;
  trades: TradeGuesser;
}

/** What is known of one ledger's bank. */
export interface Home {
  countries: readonly string[];
  wording: Wording;
  places: Scene['places'];
  regulars: Scene['regulars'];
}

/** Who a text names, and what they sell. */
export interface Seller {
  merchant: Merchant | null;
  written: Written | null;
  purpose: Purpose | null;
  /** The purpose comes from a loose word, so a merchant category code is better. */
  isGuess: boolean;
  /** The money went by a service that people use among themselves. */
  isPerson: boolean;
}

const TOP_UP = /\b(?:transfer|top ?up|cash ?out|add cash)\b/i;
/** Firms that collect card payments and debits in their own name, and leave the shop's to the details. */
const COLLECTOR =
  /paypal|klarna|adyen|mollie|buckaroo|stripe|payone|concardis|telecash|first data|ingenico|worldline|nexi|unzer|payu|paypro|landesbank|derdengelden|pay\.nl|worldpay|heidelpay|omnikassa|multisafepay|globalcollect|cardprocess|intercard|easycash|hobex|ppro|computop|novalnet|przelewy24|tpay|dotpay|blue media|cashbill|checkout\.com|^issuer$|^(?:lastschrift aus )?kartenzahlung$/i;
/** A friend's request to be paid back comes in the name of their bank. */
const PAYMENT_REQUEST = /betaalverzoek|payment request/;
const PEOPLES_SERVICE =
  /zel(?:le)?\b|venmo|cash ?app|payid|osko|fast transfer|\be-?tra?nsfe?r|\bpix\b|bizum|swish|vipps|mobilepay|na telefon/i;
const FIRM = /\b(?:ltda?|limited|llc|inc|pty|corp|s\.?a|eireli)\b/i;
const BANK_PRODUCTS: ReadonlySet<Purpose | undefined> = new Set(['mortgage', 'loan', 'insurance']);

function merchantPaid(scene: Scene, { seller: text, processor, payee }: Unwrapped): Sighting | undefined {
  if (payee === 'person') return undefined;
  if (payee === 'seldom a chain') return merchantAtStart(scene, isUnmistakable);
  if (payee === 'often a person')
    return merchantAtStart(scene, (each) => isUnmistakable(each) || isBiller(scene, each));
  // "GOOGLE *Some App" is a purchase from Google, but "PAYPAL *Some Shop" is not one from PayPal, nor is
  // "MS* Some Shop" one from M&S.
  const isPlatform = ({ alias, end }: Sighting): boolean =>
    alias.sector !== 'finance' && !alias.merchant.isIndexed && (end >= alias.wordCount || alias.length > 2);
  const platform =
    processor === null ? undefined : merchantAtStart({ ...scene, words: wordsOf(processor) }, isPlatform);
  const seller = merchantAtStart(scene, ({ alias }) => !platform || !alias.merchant.isIndexed);
  return (
    seller ??
    platform ??
    merchantAfterCode(scene) ??
    merchantAfterNumber(scene) ??
    merchantWithin(scene) ??
    merchantAtAddress(scene, text)
  );
}

/** A supermarket also sells fuel and medicine, and a bank also lends and insures. */
function purposeAt({ alias: { merchant, sector }, end }: Sighting, { words }: Scene): Purpose | null {
  const rest = words.slice(end);
  if (sector === 'groceries' && words.some((word) => FUEL_WORDS.has(word))) return 'fuel';
  const product = sureTrades.ofName(rest.slice(0, 3));
  if (sector === 'groceries' && product === 'pharmacy') return product;
  if (sector !== 'finance') return merchant.purpose;
  if (BANK_PRODUCTS.has(product)) return product!;
  if (PAYMENT_REQUEST.test(rest.join(' '))) return null;
  if (/^(?:credit )?(?:card|crd|cc|visa|mastercard)\b/.test(rest.join(' '))) return 'card_issuer';
  return merchant.purpose ?? (TOP_UP.test(rest.join(' ')) ? 'own_account' : null);
}

/** "Lakeland Windscreens" only shares a word with a chain. The main lists say for themselves where that can be. */
function isNamesake({ alias, end }: Sighting, { words, region }: Scene, trades: TradeGuesser): boolean {
  if (isListed(alias.merchant) || alias.wordCount > 1 || alias.sector === 'finance') return false;
  const trade = trades.ofWords(words.slice(end, end + 2), region);
  return trade !== undefined && !isNearSector(sectorOf(trade), alias.sector);
}

export function readSeller({ index, regions, trades }: Knowledge, home: Home, text: string): Seller {
  const unwrapped = unwrap(home.wording.strip(text));
  const words = wordsOf(unwrapped.seller);
  const region = regions.around(words, home.countries);
  const scene: Scene = {
    index,
    words,
    region,
    endings: home.wording.endings,
    places: home.places,
    regulars: home.regulars,
  };
  const name = tidyName(unwrapped.seller, scene);
  const written = name ? { name, key: writtenKeyOf(name) } : null;

  const sighting = merchantPaid(scene, unwrapped);
  if (sighting && !isNamesake(sighting, scene, trades)) {
    return {
      merchant: sighting.alias.merchant,
      written,
      purpose: purposeAt(sighting, scene),
      isGuess: false,
      isPerson: false,
    };
  }
  const named = unwrapped.payee === 'person' ? [] : nameWords(name);
  const isSent = unwrapped.payee === 'person' || unwrapped.payee === 'often a person';
  const all = wordsOf(text);
  const sure = sureTrades.ofName(named) ?? memos.ofName(all);
  const till = tradeOfTill(unwrapped.processor);
  // The names of people are full of loose words: Baker, Rice, Church.
  const guess = isSent
    ? (sure ?? notes.ofName(all))
    : (sure ??
      (till === 'restaurant' ? till : undefined) ??
      trades.likely(named, region) ??
      trades.possible(named, region) ??
      (named.length > 0 ? sureTrades.ofName(words) : undefined) ??
      till);
  const isPerson = isSent && PEOPLES_SERVICE.test(text) && !sureTrades.ofName(named) && !FIRM.test(text);
  return { merchant: null, written, purpose: guess ?? null, isGuess: sure === undefined, isPerson };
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
  const words = wordsOf(details);
  return { ...seller, purpose: memos.ofName(words) ?? seller.purpose ?? notes.ofName(words) ?? null };
}
