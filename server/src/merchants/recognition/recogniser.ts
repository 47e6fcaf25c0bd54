import QuickLRU from 'quick-lru';
import type { Merchant } from '../merchantList';
import { indexAliases, type AliasIndex } from './aliasIndex';
import { merchantAfterCode, merchantAtStart, merchantWithin } from './matching';
import { tidyName } from './tidyName';
import { FUEL_WORDS } from './vocabulary';
import { levelText, nameWords, wordsOf } from './words';
import { unwrap } from './wrapping';

/** Raise this when a change to these files should reach the transactions that are already stored. */
export const RECOGNISER_VERSION = 2;

const MEMO_SIZE = 50_000;
/** The merchant comes early in a text; what follows is references. */
const READ_LENGTH = 200;
const MAX_KEY_LENGTH = 60;

export interface Recognition {
  merchant: Merchant | null;
  /** The name of the suggested category. */
  category: string | null;
  /** The seller as the text names it, tidied. Null when the text names nobody. */
  written: { name: string; key: string } | null;
}

export type Recogniser = (bankText: string) => Recognition;

function writtenSeller(seller: string): Recognition['written'] {
  const name = tidyName(seller);
  // No catalogue id begins with a tilde.
  return name ? { name, key: `~${nameWords(name).join('').slice(0, MAX_KEY_LENGTH)}` } : null;
}

function recognise(index: AliasIndex, text: string): Recognition {
  const { seller, processor, viaCardReader } = unwrap(text);
  const words = wordsOf(seller);
  let merchant = merchantAtStart(index, words, viaCardReader);
  if (!merchant && processor) {
    // "GOOGLE *Some App" is a purchase from Google, but "PAYPAL *Some Shop" is not one from PayPal.
    const platform = merchantAtStart(index, wordsOf(processor));
    if (platform?.category) merchant = platform;
  }
  if (!merchant && !viaCardReader) merchant = merchantAfterCode(index, words) ?? merchantWithin(index, words);

  const isForecourt = merchant?.category === 'Groceries' && words.some((word) => FUEL_WORDS.has(word));
  return {
    merchant,
    category: isForecourt ? 'Fuel' : (merchant?.category ?? null),
    written: writtenSeller(seller),
  };
}

export function createRecogniser(merchants: readonly Merchant[]): Recogniser {
  const index = indexAliases(merchants);
  const memo = new QuickLRU<string, Recognition>({ maxSize: MEMO_SIZE });
  return (bankText) => {
    const text = levelText(bankText.slice(0, READ_LENGTH));
    let recognition = memo.get(text);
    if (!recognition) memo.set(text, (recognition = recognise(index, text)));
    return recognition;
  };
}
