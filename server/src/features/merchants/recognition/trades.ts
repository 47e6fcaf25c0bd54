import type { Purpose } from '@cashflow/core/purposes/purposes';
import { SITES, STREETS } from './places';
import { LOCAL_MEANINGS, LOOSE_TRADE_WORDS, MEMO_WORDS, TRADE_WORDS } from './tradeWords';
import { isSign, wordSet } from './words';

const LONGEST_PHRASE = 3;
const SHORTEST_PART = 3;
/** A word that a bank cut off is known by this many letters: "RESTAU", "DRYCLE". */
const SHORTEST_STUMP = 6;
/** These decide wherever they stand in a name: "Pet insurance", "Cinema parking". */
const DECISIVE: ReadonlySet<Purpose> = new Set(['insurance', 'parking', 'vet', 'mortgage', 'car_hire']);

interface Part {
  letters: string;
  purpose: Purpose;
}

class Lexicon {
  private readonly entries = new Map<string, Purpose>();
  /** By their first letters, and by their last. */
  private readonly stems = new Map<string, Part[]>();
  private readonly endings = new Map<string, Part[]>();
  private readonly phraseStarts = new Set<string>();
  /** Null where words of two purposes share the stump. */
  private readonly stumps = new Map<string, Purpose | null>();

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
    if (entry.includes('_')) return void this.phraseStarts.add(entry.split('_')[0]!);
    for (let length = SHORTEST_STUMP; length < letters.length; length++) {
      const stump = letters.slice(0, length);
      this.stumps.set(stump, this.stumps.has(stump) && this.stumps.get(stump) !== purpose ? null : purpose);
    }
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

export function purposeInMemo(words: string[]): Purpose | undefined {
  return best(memos, unsigned(words), []);
}
