import { writtenKeyOf } from '@cashflow/core/merchants/keys';
import { PURPOSES, type Purpose } from '@cashflow/core/purposes/purposes';
import { isListed, type Merchant } from '../merchantList';
import type { AliasIndex } from './aliasIndex';
import type { Wording } from './learnWording';
import {
  isBiller,
  isUnmistakable,
  merchantAbbreviated,
  merchantAfterCode,
  merchantAfterNumber,
  merchantAtAddress,
  merchantAtStart,
  merchantWithin,
} from './matching';
import { isPersonsName, isSentByPerson } from './people';
import { readTrade } from './readTrade';
import type { Regions } from './regions';
import { isNearSector, sectorOf } from './sectors';
import type { Scene, Sighting } from './sightings';
import type { Written } from './spellings';
import { tidyName } from './tidyName';
import type { TradeGuesser } from './tradeGuesser';
import { sureTrades } from './trades';
import { FUEL_WORDS } from './vocabulary';
import { nameWords, wordsOf } from './words';
import { unwrap, type Unwrapped } from './wrapping';

/** What is the same for every ledger. */
export interface Knowledge {
  index: AliasIndex;
  regions: Regions;
  trades: TradeGuesser;
  /** Sorted. */
  firstNames: readonly string[];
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
  isPerson?: boolean;
  /** That person is the account's holder, moving their own money. */
  isHolder?: boolean;
  /** It was paid by card or through a processor, so money from it is a refund. */
  isByCard?: boolean;
}

const TOP_UP = /\b(?:transfer|top ?up|cash ?out|add cash)\b/i;
/** A friend's request to be paid back comes in the name of their bank. */
const PAYMENT_REQUEST = /betaalverzoek|payment request/;
const BANK_PRODUCTS: ReadonlySet<Purpose | undefined> = new Set(['mortgage', 'loan', 'insurance']);

function merchantPaid(scene: Scene, { seller: text, processor, payee }: Unwrapped): Sighting | undefined {
  if (payee === 'person') return undefined;
  if (payee === 'seldom a chain')
    return merchantAtStart(
      scene,
      (each) => isUnmistakable(each) && each.alias.merchant.purpose !== 'insurance',
    );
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
    merchantAtAddress(scene, text) ??
    merchantAbbreviated(scene)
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

export function readSeller(knowledge: Knowledge, home: Home, text: string): Seller {
  const { index, regions, trades, firstNames } = knowledge;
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
    };
  }
  const named = unwrapped.payee === 'person' ? [] : nameWords(name);
  const { purpose, isGuess } = readTrade(trades, { text, unwrapped, name: named, words, region });
  const isByCard =
    unwrapped.processor !== null && !/^(?:paypal|vipps|swish|mobilepay)/i.test(unwrapped.processor);
  const isPerson =
    !isByCard &&
    !sureTrades.ofName(named) &&
    (isSentByPerson(text) || isPersonsName(named, text, firstNames));
  return { merchant: null, written, purpose, isGuess, isPerson, isByCard };
}

export const sells = (purpose: Purpose | null): boolean =>
  purpose !== null && PURPOSES[purpose].kind === 'expense';
