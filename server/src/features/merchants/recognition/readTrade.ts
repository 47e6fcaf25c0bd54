import type { Purpose } from '@cashflow/core/purposes/purposes';
import type { Region } from './regions';
import { tradeOfTill } from './tills';
import type { TradeGuesser } from './tradeGuesser';
import { memos, notes, sureTrades } from './trades';
import { wordsOf } from './words';
import type { Unwrapped } from './wrapping';

/** A trade that is named after this many words is part of an address. */
const LONGEST_NAME = 5;

/** A text that names no merchant of the catalogue. */
export interface UnknownPayee {
  text: string;
  unwrapped: Unwrapped;
  /** The words of the tidied name. */
  name: string[];
  /** The words from the name to the end of the text. */
  words: string[];
  region: Region;
}

export interface Trade {
  purpose: Purpose | null;
  isGuess: boolean;
}

/** What a payment to an unknown shop or a person was for. */
export function readTrade(trades: TradeGuesser, payee: UnknownPayee): Trade {
  const { text, unwrapped, name, words, region } = payee;
  const isSent = unwrapped.payee === 'person' || unwrapped.payee === 'often a person';
  const all = wordsOf(text);
  const sure = sureTrades.ofName(name) ?? memos.ofName(all);
  const till = tradeOfTill(unwrapped.processor);
  // The names of people are full of loose words: Baker, Rice, Church.
  const guess = isSent
    ? (sure ?? notes.ofName(all))
    : (sure ??
      (till === 'restaurant' ? till : undefined) ??
      trades.likely(name, region) ??
      trades.possible(name, region) ??
      (name.length > 0 ? sureTrades.ofName(words.slice(0, LONGEST_NAME)) : undefined) ??
      till);
  return { purpose: guess ?? null, isGuess: sure === undefined };
}
