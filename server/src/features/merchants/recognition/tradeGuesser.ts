import type { Purpose } from '@cashflow/core/purposes/purposes';
import { Lexicon } from './lexicon';
import type { Region } from './regions';
import { keysBeginning } from './sortedKeys';
import { looseTrades } from './trades';

/** A row of `trade-words.csv`. With no countries, its words mean the same everywhere. */
export interface WordList {
  countries: string[];
  purpose: Purpose;
  words: string;
}

/** Each trade word, or phrase run together, with how many of its letters are enough to know it by. */
export type Stumps = Record<string, [purpose: Purpose, enough: number]>;

export interface TradeKnowledge {
  lists: WordList[];
  stumps: Stumps;
  /** The trade of names that many unrelated places share, by key. */
  commonNames: Record<string, Purpose>;
}

/** A shorter name was not cut off by its bank. */
const SHORTEST_CUT_NAME = 12;
/** A trade this long is still itself at the end of a longer word, at its start, and inside it. */
const [SHORTEST_GLUED, SHORTEST_LEADING, SHORTEST_INNER] = [6, 7, 8];
/** Less than this before or after a trade makes another word of it. */
const SHORTEST_REST = 3;

const NOT_GLUED = /hospitali|marketi|marketp|dental|collection/;

/** Reads the trade from an unknown shop's name, where no word of it is sure. */
export class TradeGuesser {
  private readonly lexicons = new Map<string, Lexicon>();
  private readonly stumps: ReadonlyMap<string, Stumps[string]>;
  private readonly sortedWords: string[];
  private readonly commonNames: ReadonlyMap<string, Purpose>;
  private readonly lists: WordList[];

  constructor({ lists, stumps, commonNames }: TradeKnowledge) {
    this.lists = lists;
    this.stumps = new Map(Object.entries(stumps));
    this.sortedWords = Object.keys(stumps).sort();
    this.commonNames = new Map(Object.entries(commonNames));
  }

  /** The empty country has the words that hold everywhere. */
  private lexiconOf(country: string): Lexicon {
    let lexicon = this.lexicons.get(country);
    if (!lexicon) {
      const own = this.lists.filter(({ countries }) =>
        country ? countries.includes(country) : !countries[0],
      );
      this.lexicons.set(country, (lexicon = new Lexicon(own.map(({ purpose, words }) => [purpose, words]))));
    }
    return lexicon;
  }

  private ofStump(stump: string): Purpose | undefined {
    const word = keysBeginning(this.sortedWords, stump).find(
      (each) => this.stumps.get(each)![1] <= stump.length,
    );
    return word === undefined ? undefined : this.stumps.get(word)![0];
  }

  private ofGlued(word: string): Purpose | undefined {
    for (let start = 0; start <= word.length - SHORTEST_GLUED; start += start === 0 ? SHORTEST_REST : 1) {
      const last = start > 0 ? this.ofStump(word.slice(start)) : undefined;
      if (last) return last;
      const least = start + (start === 0 ? SHORTEST_LEADING : SHORTEST_INNER);
      for (let end = word.length - SHORTEST_REST; end >= least; end--) {
        const within = this.stumps.get(word.slice(start, end));
        if (within) return within[0];
      }
    }
    return undefined;
  }

  /** From a word that leaves little doubt, everywhere or in the language of the place. */
  ofWords(words: string[], { countries }: Region): Purpose | undefined {
    let found: Purpose | undefined;
    for (const country of ['', ...countries]) found ??= this.lexiconOf(country).ofName(words);
    return found;
  }

  /** From such a word, or from a name that many places have. */
  likely(name: string[], region: Region): Purpose | undefined {
    return this.commonNames.get(name.join('').replace(/^the/, '')) ?? this.ofWords(name, region);
  }

  /** From a trade that lost its last letters, a loose word, or a trade that was run into another word. */
  possible(name: string[], region: Region): Purpose | undefined {
    const isCut = name.length > 1 && name.join('').length >= SHORTEST_CUT_NAME;
    const cut = isCut ? (this.ofStump(name.slice(-2).join('')) ?? this.ofStump(name.at(-1)!)) : undefined;
    let found = cut ?? looseTrades.ofName(name) ?? (name[0] === 'dr' ? 'doctor' : undefined);
    for (const word of name)
      if (!found && !region.isTown(word) && !NOT_GLUED.test(word)) found = this.ofGlued(word);
    return found;
  }
}
