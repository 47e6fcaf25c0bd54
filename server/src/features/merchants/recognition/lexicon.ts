import type { Purpose } from '@cashflow/core/purposes/purposes';
import { STREETS } from './places';
import { sectorOf } from './sectors';
import { isSign, wordSet } from './words';

const LONGEST_PHRASE = 3;
const SHORTEST_PART = 2;
/** These decide wherever they stand in a name: "Pet insurance", "Cinema parking". */
const DECISIVE: ReadonlySet<Purpose> = new Set(['insurance', 'parking', 'vet', 'mortgage', 'car_hire']);

const VENUES: ReadonlySet<Purpose> = new Set(['entertainment', 'fitness', 'education', 'lodging', 'books']);

interface Part {
  letters: string;
  purpose: Purpose;
}

/** Words that name trades. `a_b` is a phrase, `stem-` is any word that begins so, and `-ending` any that ends so. */
export class Lexicon {
  private readonly entries = new Map<string, Purpose>();
  /** By their first letters, and by their last. */
  private readonly stems = new Map<string, Part[]>();
  private readonly endings = new Map<string, Part[]>();
  private readonly phraseStarts = new Set<string>();

  constructor(lists: [purpose: string, words: string][]) {
    for (const [purpose, list] of lists)
      for (const entry of wordSet(list)) this.add(entry, purpose as Purpose);
  }

  private add(entry: string, purpose: Purpose): void {
    const letters = entry.replaceAll('-', '');
    const file = (parts: Map<string, Part[]>, key: string): unknown =>
      parts.set(key, [...(parts.get(key) ?? []), { letters, purpose }]);
    if (entry.startsWith('-')) file(this.endings, letters.slice(-SHORTEST_PART));
    else if (entry.endsWith('-')) file(this.stems, letters.slice(0, SHORTEST_PART));
    else this.entries.set(entry.replace('_and_', '_'), purpose);
    if (entry.includes('_')) this.phraseStarts.add(entry.split('_')[0]!);
  }

  private whole(text: string): Purpose | undefined {
    return this.entries.get(text) ?? (text.endsWith('s') ? this.entries.get(text.slice(0, -1)) : undefined);
  }

  private spelt(word: string): Purpose | undefined {
    return (
      this.whole(word) ??
      this.stems.get(word.slice(0, SHORTEST_PART))?.find(({ letters }) => word.startsWith(letters))
        ?.purpose ??
      this.endings.get(word.slice(-SHORTEST_PART))?.find(({ letters }) => word.endsWith(letters))?.purpose
    );
  }

  /** German banks write "ae" for "ä". */
  ofWord(word: string): Purpose | undefined {
    return (
      this.spelt(word) ?? (/[aou]e/.test(word) ? this.spelt(word.replace(/([aou])e/g, '$1')) : undefined)
    );
  }

  /** The first trade that the words name, taking the longest phrase at each place. */
  ofName(name: string[]): Purpose | undefined {
    const words = name.filter((word) => !isSign(word));
    let first: Purpose | undefined;
    for (let at = 0; at < words.length; at++) {
      const word = words[at]!;
      let length = this.phraseStarts.has(word) ? Math.min(LONGEST_PHRASE, words.length - at) : 1;
      while (length > 1 && !this.whole(words.slice(at, at + length).join('_'))) length--;
      const purpose = length > 1 ? this.whole(words.slice(at, at + length).join('_')) : this.ofWord(word);
      at += length - 1;
      // "Market Street" is an address, and "SP ZOO" a Polish company.
      if (!purpose || STREETS.has(words[at + 1] ?? '') || (word === 'zoo' && words[at - 1] === 'sp'))
        continue;
      if (DECISIVE.has(purpose)) return purpose;
      // A theatre's bar and a hotel's restaurant are places to eat.
      if (!first || (VENUES.has(first) && sectorOf(purpose) === 'eating_out')) first = purpose;
    }
    return first;
  }
}
