import { writtenKeyOf } from '@cashflow/core/merchants/keys';
import { PURPOSES, type Purpose } from '@cashflow/core/purposes/purposes';
import type { Merchant } from '../merchantList';
import type { AliasIndex } from './aliasIndex';
import { withPlaceApart } from './gluedPlaces';
import { knownMerchant } from './knownMerchant';
import type { Wording } from './learnWording';
import type { Way } from './opening';
import { KEEPS_MONEY, memoAfter, namesFirm, PEOPLES_SERVICE, personsName, type FirstNames } from './people';
import { readTrade } from './readTrade';
import type { Regions } from './regions';
import type { Scene } from './sightings';
import type { Written } from './spellings';
import { leadingWords, tidyName } from './tidyName';
import type { TradeGuesser } from './tradeGuesser';
import { anyTradeOfWord, sureTrades } from './trades';
import { nameWords, withHumpsApart, wordsOf } from './words';
import { isSent, unwrap, type Unwrapped } from './wrapping';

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

/** Whether an unknown payee is a person. Money that was sent, and not paid by card, is unless its name says otherwise. */
function isPersonIn(
  { trades, firstNames }: Knowledge,
  unwrapped: Unwrapped,
  { region }: Scene,
  written: string[],
): boolean {
  const { seller, way, payee } = unwrapped;
  if (payee === 'nobody') return PEOPLES_SERVICE.test(seller);
  if (way === 'card' || way === 'bill' || written.length === 0 || namesFirm(seller)) return false;
  const name = nameWords(personsName(written));
  if (!isSent(unwrapped)) return firstNames.areIn(written) && !name.some(anyTradeOfWord);
  // Jessica Lawn is a person, and Duke Law Office is not.
  if (firstNames.has(written[0])) return name.length <= 2 || !sureTrades.ofName(name.slice(1));
  if (written[0]!.length === 1 && written[1]?.length !== 1)
    return !sureTrades.ofName(nameWords(firstNames.upToSurname(written).join(' ')));
  return !sureTrades.ofName(name) && (firstNames.areIn(written) || !trades.ofWords(name, region));
}

export function readSeller(
  knowledge: Knowledge,
  home: Home,
  text: string,
  hinted: Way | null = null,
): Seller {
  const { index, regions, trades, firstNames, commonWords } = knowledge;
  const unwrapped = unwrap(withPlaceApart(text, regions.of(home.countries)), {
    strip: home.wording.strip,
    way: hinted,
  });
  const { processor, payee } = unwrapped;
  const isTill = processor !== null && !/^(?:paypal|vipps|swish|mobilepay)/i.test(processor);
  const way = isTill ? 'card' : unwrapped.way;
  const words = wordsOf(unwrapped.seller);
  const region = regions.around(words, home.countries);
  const { places, regulars, wording } = home;
  const scene: Scene = {
    index,
    firstNames,
    commonWords,
    words,
    region,
    endings: wording.endings,
    places,
    regulars,
  };
  const leading = leadingWords(
    way === 'card' ? unwrapped.seller : firstNames.turnedRound(unwrapped.seller),
    payee === 'nobody',
  );
  const isNamedPerson = leading.length > 1 && firstNames.areIn(leading);
  const writtenAs = (name: string): Written | null => (name ? { name, key: writtenKeyOf(name) } : null);

  const known = knownMerchant(scene, { text, unwrapped }, trades);
  if (known) return { ...known, written: writtenAs(tidyName(leading, scene)), isGuess: false, way };

  const isPerson = isPersonIn(knowledge, { ...unwrapped, way }, scene, leading);
  const isSentToPerson = isPerson && isSent(unwrapped);
  const name =
    isSentToPerson || (isPerson && leading.length <= 2) ? personsName(leading) : tidyName(leading, scene);
  const trade = readTrade(trades, {
    // A person's name says nothing of a trade, but their memo may.
    text: isSentToPerson
      ? words.slice(isNamedPerson ? firstNames.upToSurname(leading).length : 0).join(' ')
      : text,
    unwrapped: { ...unwrapped, payee: isSentToPerson ? 'person' : 'anyone' },
    name:
      payee === 'nobody'
        ? []
        : isSentToPerson
          ? memoAfter(unwrapped.seller)
          : nameWords(withHumpsApart(name)),
    words,
    region,
  });
  return {
    merchant: null,
    written: writtenAs(name),
    ...trade,
    way,
    isPerson,
    isNamedPerson: isPerson && isNamedPerson,
    isFirm:
      !isPerson &&
      payee !== 'nobody' &&
      (namesFirm(unwrapped.seller) || way === 'bill' || (way === 'transfer' && !!trade.purpose)) &&
      !KEEPS_MONEY.test(unwrapped.seller),
    isNameless: payee === 'nobody',
  };
}

export const sells = (purpose: Purpose | null): boolean =>
  purpose !== null && PURPOSES[purpose].kind === 'expense';
