import type { Purpose } from '@cashflow/core/purposes/purposes';
import { SITES, STREETS } from './places';
import { LOCAL_MEANINGS, LOOSE_TRADE_WORDS, MEMO_WORDS, TRADE_WORDS } from './tradeWords';
import { isSign, wordSet } from './words';

const LONGEST_PHRASE = 3;
const SHORTEST_PART = 3;
/** A word that a bank cut off is known by this many letters: "RESTAU", "DRYCLE". */
const SHORTEST_STUMP = 6;
/** Fewer will do at the end of a name of this many letters, if little is missing: "THE INVERNESS HOTE". */
const SHORTEST_CUT_NAME = 12;
/** Four letters of a word may lack one more, and five may lack two. */
const isNearlyWhole = (kept: number, missing: number): boolean => kept >= Math.max(4, 3 + missing);
/** A trade this long is still itself inside a longer word: "BRICKHOUSERESTAURA". */
const SHORTEST_GLUED = 7;
/** Words of their own, though they begin a trade's. */
const NOT_STUMPS = wordSet(`
  amend backpack baker barb base bent bile brewer brood carve cater chick chill cider cloth coach compute dine done
  eater electric flora grin karat linger march mark mascot match metro metropolitan muffle muse optic organ parka
  past paste plum post power prime roster services smooth solicit spat spend student surge whisk
  india korea
`);
/** These decide wherever they stand in a name: "Pet insurance", "Cinema parking". */
const DECISIVE: ReadonlySet<Purpose> = new Set(['insurance', 'parking', 'vet', 'mortgage', 'car_hire']);

interface Part {
  letters: string;
  purpose: Purpose;
}

function noteStump(stumps: Map<string, Purpose | null>, stump: string, purpose: Purpose): void {
  stumps.set(stump, stumps.has(stump) && stumps.get(stump) !== purpose ? null : purpose);
}

class Lexicon {
  private readonly entries = new Map<string, Purpose>();
  /** By their first letters, and by their last. */
  private readonly stems = new Map<string, Part[]>();
  private readonly endings = new Map<string, Part[]>();
  private readonly phraseStarts = new Set<string>();
  /** Null where words of two purposes share the stump. */
  private readonly stumps = new Map<string, Purpose | null>();

  /** The words, and phrases run together, that the last two letters or so may be missing from. */
  private readonly nearlyWhole = new Map<string, Purpose | null>();

  constructor(lists: Partial<Record<Purpose, string>>) {
    for (const [purpose, list] of Object.entries(lists) as [Purpose, string][]) {
      for (const entry of wordSet(list)) this.add(entry, purpose);
    }
  }

  private add(entry: string, purpose: Purpose): void {
    const letters = entry.replaceAll('-', '');
    const file = (parts: Map<string, Part[]>, key: string): unknown =>
      parts.set(key, [...(parts.get(key) ?? []), { letters, purpose }]);
    if (entry.startsWith('-')) file(this.endings, letters.slice(-SHORTEST_PART));
    else if (entry.endsWith('-')) file(this.stems, letters.slice(0, SHORTEST_PART));
    else this.entries.set(entry, purpose);
    const run = letters.replaceAll('_', '');
    for (const missing of [0, 1, 2]) {
      const stump = run.slice(0, run.length - missing);
      if (isNearlyWhole(stump.length, missing) && !NOT_STUMPS.has(stump) && !SITES.has(stump))
        noteStump(this.nearlyWhole, stump, purpose);
    }
    if (entry.includes('_')) return void this.phraseStarts.add(entry.split('_')[0]!);
    for (let length = SHORTEST_STUMP; length < letters.length; length++)
      noteStump(this.stumps, letters.slice(0, length), purpose);
  }

  private whole(text: string): Purpose | undefined {
    return this.entries.get(text) ?? (text.endsWith('s') ? this.entries.get(text.slice(0, -1)) : undefined);
  }

  private spelt(word: string): Purpose | undefined {
    const has = (parts: Part[] | undefined, test: (part: string) => boolean): Purpose | undefined =>
      parts?.find(({ letters }) => test(letters))?.purpose;
    return (
      this.whole(word) ??
      has(this.stems.get(word.slice(0, SHORTEST_PART)), (stem) => word.startsWith(stem)) ??
      has(this.endings.get(word.slice(-SHORTEST_PART)), (ending) => word.endsWith(ending))
    );
  }

  /** German banks write "ae" for "ä". */
  ofWord(word: string): Purpose | undefined {
    return (
      this.spelt(word) ?? (/[aou]e/.test(word) ? this.spelt(word.replace(/([aou])e/g, '$1')) : undefined)
    );
  }

  ofStump(word: string): Purpose | undefined {
    // "Station" is a word of its own, not the start of "stationery".
    return SITES.has(word) ? undefined : (this.stumps.get(word) ?? undefined);
  }

  /** The trade whose last letters were cut from the end of a name. */
  ofCutEnd(name: string[]): Purpose | undefined {
    if (name.length < 2 || name.join('').length < SHORTEST_CUT_NAME) return undefined;
    return this.nearlyWhole.get(name.slice(-2).join('')) ?? this.nearlyWhole.get(name.at(-1)!) ?? undefined;
  }

  /** The trade that a run of words ends with, as in a web address. */
  ofGlued(word: string): Purpose | undefined {
    for (let start = 0; start <= word.length - SHORTEST_GLUED; start += start === 0 ? SHORTEST_PART : 1) {
      const purpose = this.nearlyWhole.get(word.slice(start));
      if (purpose) return purpose;
    }
    return undefined;
  }

  /** The purposes that the words name, in order, taking the longest phrase at each place. */
  find(words: string[]): { word: string; purpose: Purpose }[] {
    const found = [];
    for (let at = 0; at < words.length; at++) {
      const word = words[at]!;
      let length = this.phraseStarts.has(word) ? Math.min(LONGEST_PHRASE, words.length - at) : 1;
      while (length > 1 && !this.whole(words.slice(at, at + length).join('_'))) length--;
      const purpose = length > 1 ? this.whole(words.slice(at, at + length).join('_')) : this.ofWord(word);
      at += length - 1;
      // "Market Street" is an address.
      if (purpose && !STREETS.has(words[at + 1] ?? '')) found.push({ word: length > 1 ? '' : word, purpose });
    }
    return found;
  }
}

const sure = new Lexicon(TRADE_WORDS);
const loose = new Lexicon(LOOSE_TRADE_WORDS);
const memos = new Lexicon(MEMO_WORDS);

/** The trade that this word leaves no doubt about. */
export const tradeOfWord = (word: string): Purpose | undefined => sure.ofWord(word);

export const anyTradeOfWord = (word: string): Purpose | undefined => sure.ofWord(word) ?? loose.ofWord(word);

function best(lexicon: Lexicon, words: string[], countries: readonly string[]): Purpose | undefined {
  const local = LOCAL_MEANINGS[countries[0] ?? ''] ?? {};
  const found = lexicon
    .find(words)
    .map(({ word, purpose }) => (Object.hasOwn(local, word) ? local[word]! : purpose));
  return found.find((purpose) => DECISIVE.has(purpose)) ?? found[0];
}

const unsigned = (words: string[]): string[] => words.filter((word) => !isSign(word));

export function sureTrade(words: string[], countries: readonly string[]): Purpose | undefined {
  return best(sure, unsigned(words), countries);
}

/** What a name hints at when no word of it is sure: a trade that was cut off, or a loose word. */
export function likelyTrade(name: string[], countries: readonly string[]): Purpose | undefined {
  return best(loose, unsigned(name), countries) ?? (name.length > 1 ? sure.ofStump(name.at(-1)!) : undefined);
}

/** The last resort: a trade that lost its last letters, or that was run into another word. */
export function mangledTrade(name: string[]): Purpose | undefined {
  return sure.ofCutEnd(name) ?? loose.ofCutEnd(name) ?? name.map((word) => sure.ofGlued(word)).find(Boolean);
}

export function purposeInMemo(words: string[]): Purpose | undefined {
  return best(memos, unsigned(words), []);
}
