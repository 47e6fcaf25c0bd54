import type { Purpose } from '@cashflow/core/purposes/purposes';
import { keysBeginning } from './sortedKeys';

/** By purpose, trade words and phrases run together. A `|` follows the letters that are enough to know one by. */
export type Stumps = Partial<Record<Purpose, string>>;

/** A trade this long is still itself at the end of a longer word, at its start, and inside it. */
const [SHORTEST_GLUED, SHORTEST_LEADING, SHORTEST_INNER] = [6, 7, 8];
/** Less than this before or after a trade makes another word of it. */
const SHORTEST_REST = 3;

/** Finds trade words that a bank has cut off, or run into other words. */
export class StumpReader {
  private readonly trades = new Map<string, [purpose: Purpose, enough: number]>();
  private readonly sortedWords: string[];

  constructor(stumps: Stumps) {
    for (const [purpose, words] of Object.entries(stumps) as [Purpose, string][])
      for (const word of words.split(' '))
        this.trades.set(word.replace('|', ''), [purpose, word.indexOf('|')]);
    this.sortedWords = [...this.trades.keys()].sort();
  }

  ofStump(stump: string): Purpose | undefined {
    const word = keysBeginning(this.sortedWords, stump).find(
      (each) => this.trades.get(each)![1] <= stump.length,
    );
    return word === undefined ? undefined : this.trades.get(word)![0];
  }

  ofGlued(word: string): Purpose | undefined {
    for (let start = 0; start <= word.length - SHORTEST_GLUED; start += start === 0 ? SHORTEST_REST : 1) {
      const last = start > 0 ? this.ofStump(word.slice(start)) : undefined;
      if (last) return last;
      const least = start + (start === 0 ? SHORTEST_LEADING : SHORTEST_INNER);
      for (let end = word.length - SHORTEST_REST; end >= least; end--) {
        const within = this.trades.get(word.slice(start, end));
        if (within) return within[0];
      }
    }
    return undefined;
  }
}
