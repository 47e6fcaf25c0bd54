import type { Direction } from '@cashflow/core/model/rows';
import type { Purpose } from '@cashflow/core/purposes/purposes';
import QuickLRU from 'quick-lru';
import type { Merchant } from '../merchantList';
import { indexAliases, type AliasIndex } from './aliasIndex';
import { merchantAfterCode, merchantAtStart, merchantWithin } from './matching';
import { tidyName } from './tidyName';
import { FUEL_WORDS } from './vocabulary';
import { levelText, nameWords, wordsOf } from './words';
import { unwrap, type Unwrapped } from './wrapping';

/** Raise this when a change to these files should reach the transactions that are already stored. */
export const RECOGNISER_VERSION = 3;

const MEMO_SIZE = 50_000;
/** The merchant comes early in a text; what follows is references. */
const READ_LENGTH = 200;
const MAX_KEY_LENGTH = 60;

export interface Recognition {
  merchant: Merchant | null;
  /** The name of the suggested category. */
  category: string | null;
  /** What the money was for, also when the merchant is unknown. */
  purpose: Purpose | null;
  /** The seller as the text names it, tidied. Null when the text names nobody. */
  written: { name: string; key: string } | null;
}

export interface BankLine {
  bankText: string;
  type: Direction;
  /** The merchant category code, else the bank's word or code for the kind of payment. */
  bankCode?: string | null;
}

export type Recogniser = (line: BankLine) => Recognition;

function writtenSeller(seller: string): Recognition['written'] {
  const name = tidyName(seller);
  // No catalogue id begins with a tilde.
  return name ? { name, key: `~${nameWords(name).join('').slice(0, MAX_KEY_LENGTH)}` } : null;
}

function merchantPaid(index: AliasIndex, words: string[], { processor, payee }: Unwrapped): Merchant | null {
  if (payee === 'person') return null;
  const seller = merchantAtStart(index, words, payee === 'small business');
  if (seller || payee === 'small business') return seller;
  // "GOOGLE *Some App" is a purchase from Google, but "PAYPAL *Some Shop" is not one from PayPal.
  const platform = processor === null ? null : merchantAtStart(index, wordsOf(processor));
  return platform?.category ? platform : (merchantAfterCode(index, words) ?? merchantWithin(index, words));
}

function recognise(index: AliasIndex, text: string): Recognition {
  const unwrapped = unwrap(text);
  const words = wordsOf(unwrapped.seller);
  const merchant = merchantPaid(index, words, unwrapped);
  const isForecourt = merchant?.category === 'Groceries' && words.some((word) => FUEL_WORDS.has(word));
  return {
    merchant,
    category: isForecourt ? 'Fuel' : (merchant?.category ?? null),
    purpose: isForecourt ? 'fuel' : (merchant?.purpose ?? null),
    written: writtenSeller(unwrapped.seller),
  };
}

export function createRecogniser(merchants: readonly Merchant[]): (bankText: string) => Recognition {
  const index = indexAliases(merchants);
  const memo = new QuickLRU<string, Recognition>({ maxSize: MEMO_SIZE });
  return (bankText) => {
    const text = levelText(bankText.slice(0, READ_LENGTH));
    let recognition = memo.get(text);
    if (!recognition) memo.set(text, (recognition = recognise(index, text)));
    return recognition;
  };
}
