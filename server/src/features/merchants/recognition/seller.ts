import { PURPOSES, type Purpose } from '@cashflow/core/purposes/purposes';
import type { Merchant } from '../merchantList';
import type { AliasIndex } from './aliasIndex';
import type { Wording } from './learnWording';
import type { Way } from './opening';
import type { FirstNames } from './people';
import type { Regions } from './regions';
import type { Scene } from './sightings';
import type { Written } from './spellings';
import type { TradeGuesser } from './tradeGuesser';

/** What is the same for every ledger. */
export interface Knowledge {
  index: AliasIndex;
  regions: Regions;
  trades: TradeGuesser;
  firstNames: FirstNames;
  /** Sorted. */
  commonWords: readonly string[];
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
  way: Way | null;
  /** The name goes on after a brand's one word. */
  goesOn?: boolean;
  isPerson?: boolean;
  /** A first name or an initial shows it, and not only the way of paying. */
  isNamedPerson?: boolean;
  /** Its legal form, its trade or the way of paying shows a firm, and not one that looks after money. */
  isFirm?: boolean;
  /** The text has nothing but the bank's words. */
  isNameless?: boolean;
}

/** `way` is how the row's other columns say that the money went. */
export type SellerReader = (text: string, way?: Way | null) => Seller;

export const sells = (purpose: Purpose | null): boolean =>
  purpose !== null && PURPOSES[purpose].kind === 'expense';

export const isKnownShop = ({ merchant, purpose }: Seller): boolean => merchant !== null && sells(purpose);
