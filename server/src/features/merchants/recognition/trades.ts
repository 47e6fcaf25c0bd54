import type { Purpose } from '@cashflow/core/purposes/purposes';
import { Lexicon } from './lexicon';
import { LOOSE_TRADE_WORDS, MEMO_WORDS, NOTE_WORDS, TRADE_WORDS } from './tradeWords';

export const sureTrades = new Lexicon(Object.entries(TRADE_WORDS));
export const looseTrades = new Lexicon(Object.entries(LOOSE_TRADE_WORDS));
export const memos = new Lexicon(Object.entries(MEMO_WORDS));
export const notes = new Lexicon(Object.entries(NOTE_WORDS));

/** The trade that this word leaves no doubt about. */
export const tradeOfWord = (word: string): Purpose | undefined => sureTrades.ofWord(word);

export const anyTradeOfWord = (word: string): Purpose | undefined =>
  sureTrades.ofWord(word) ?? looseTrades.ofWord(word);
