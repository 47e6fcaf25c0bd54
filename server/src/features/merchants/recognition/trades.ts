import type { Purpose } from '@cashflow/core/purposes/purposes';
import { Lexicon } from './lexicon';

export const sureTrades = new Lexicon(['sure']);
const looseTrades = new Lexicon(['loose']);
export const memos = new Lexicon(['memos']);
export const notes = new Lexicon(['notes']);

/** The trade that this word leaves no doubt about. */
export const tradeOfWord = (word: string): Purpose | undefined => sureTrades.ofWord(word);

export const anyTradeOfWord = (word: string): Purpose | undefined =>
  sureTrades.ofWord(word) ?? looseTrades.ofWord(word);
