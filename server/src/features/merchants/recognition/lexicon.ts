import type { Purpose } from '@cashflow/core/purposes/purposes';
import { STREETS } from './places';
import { sectorOf } from './sectors';
import { EVERYWHERE, wordListsFor, type WordFile } from './tradeWords';
import { isNumber, isSign } from './words';

const LONGEST_PHRASE = 4;
const SHORTEST_PART = 2;
/** These decide wherever they stand in a name: "Pet insurance", "Cinema parking". */
const DECISIVE: ReadonlySet<Purpose> = new Set(['insurance', 'parking', 'vet', 'mortgage', 'car_hire']);

const VENUES: ReadonlySet<Purpose> = new Set(['entertainment', 'fitness', 'education', 'lodging']);

/** What a word or phrase stands for, and the file that says so. */
export interface Meaning {
  purpose: Purpose;
  file: WordFile;
  /** The entry without its dashes. */
  letters: string;
}

interface Entries {
  whole: Map<string, Meaning>;
  /** By their first letters, and by their last. */
  stems: Map<string, Meaning[]>;
  endings: Map<string, Meaning[]>;
  phraseStarts: Set<string>;
}

/** Keeps the longest first, so that `-eiscafe` is tried before `-cafe`. */
function addPart(parts: Map<string, Meaning[]>, key: string, part: Meaning): void {
  const alike = parts.get(key) ?? [];
  const at = alike.findIndex(({ letters }) => letters.length < part.letters.length);
  alike.splice(at < 0 ? alike.length : at, 0, part);
  parts.set(key, alike);
}

function readEntries(files: readonly WordFile[], country: string): Entries {
  const entries: Entries = {
    whole: new Map(),
    stems: new Map(),
    endings: new Map(),
    phraseStarts: new Set(),
  };
  for (const file of files)
    for (const { purpose, words } of wordListsFor(file, country)) {
      for (const entry of words) {
        const letters = entry.replaceAll('-', '').replaceAll('_and_', '_');
        const meaning = { purpose, file, letters };
        if (entry.startsWith('-')) addPart(entries.endings, letters.slice(-SHORTEST_PART), meaning);
        else if (entry.endsWith('-')) addPart(entries.stems, letters.slice(0, SHORTEST_PART), meaning);
        else if (!entries.whole.has(letters)) entries.whole.set(letters, meaning);
        if (entry.includes('_')) entries.phraseStarts.add(entry.slice(0, entry.indexOf('_')));
      }
    }
  return entries;
}

/** Words that name trades. `a_b` is a phrase, `stem-` is any word that begins so, and `-ending` any that ends so. */
export class Lexicon {
  private read: Entries | undefined;

  /** The files are read at the first question. */
  constructor(
    private readonly files: readonly WordFile[],
    private readonly country = EVERYWHERE,
  ) {}

  private get entries(): Entries {
    return (this.read ??= readEntries(this.files, this.country));
  }

  /** Reads the files now, so that the first question need not wait. */
  prepare(): void {
    void this.entries;
  }

  /** The word is an entry of its own, and not only one with a listed start or ending. */
  has(word: string): boolean {
    return this.entries.whole.has(word);
  }

  /** A plural in -s needs no entry. */
  private listed(text: string): Meaning | undefined {
    const { whole } = this.entries;
    return whole.get(text) ?? (text.endsWith('s') ? whole.get(text.slice(0, -1)) : undefined);
  }

  private spelt(word: string): Meaning | undefined {
    const { stems, endings } = this.entries;
    return (
      this.listed(word) ??
      stems.get(word.slice(0, SHORTEST_PART))?.find(({ letters }) => word.startsWith(letters)) ??
      endings.get(word.slice(-SHORTEST_PART))?.find(({ letters }) => word.endsWith(letters))
    );
  }

  /** German banks write "ae" for "ä". */
  private meaningOf(word: string): Meaning | undefined {
    if (word.length < SHORTEST_PART || isNumber(word)) return undefined;
    return (
      this.spelt(word) ?? (/[aou]e/.test(word) ? this.spelt(word.replace(/([aou])e/g, '$1')) : undefined)
    );
  }

  /** The longest phrase that begins at this word, or else the word alone. */
  private longestAt(words: string[], at: number): [Meaning | undefined, length: number] {
    const most = this.entries.phraseStarts.has(words[at]!) ? Math.min(LONGEST_PHRASE, words.length - at) : 1;
    for (let length = most; length > 1; length--) {
      const phrase = this.listed(words.slice(at, at + length).join('_'));
      if (phrase) return [phrase, length];
    }
    return [this.meaningOf(words[at]!), 1];
  }

  /** Every trade in a name, in order. Of two lexicons' entries the longer is believed, and else the earlier. */
  static meaningsIn(name: string[], lexicons: readonly Lexicon[]): Meaning[] {
    const words = name.filter((word) => !isSign(word));
    const meanings: Meaning[] = [];
    for (let at = 0; at < words.length;) {
      let [meaning, length]: [Meaning | undefined, number] = [undefined, 1];
      for (const lexicon of lexicons) {
        const [found, foundLength] = lexicon.longestAt(words, at);
        if (found && (!meaning || found.letters.length > meaning.letters.length))
          [meaning, length] = [found, foundLength];
      }
      if (meaning && isMeant(meaning, words[at - 1], words[at + length])) meanings.push(meaning);
      at += length;
    }
    return meanings;
  }

  ofWord(word: string): Purpose | undefined {
    return this.meaningOf(word)?.purpose;
  }

  ofName(name: string[]): Purpose | undefined {
    return mainOf(Lexicon.meaningsIn(name, [this]))?.purpose;
  }
}

/** "Market Street" is an address, "SP ZOO" a Polish company, and "Concrete Jungle" no builder. */
function isMeant({ file, letters }: Meaning, before: string | undefined, after: string | undefined): boolean {
  if (file === 'heads') return after === undefined;
  return !STREETS.has(after ?? '') && !(letters === 'zoo' && before === 'sp');
}

/**
 * Of several trades in one name, the one that the shop is. An English name ends with it ("Orchard Dental"), and
 * others begin with it ("Farmacia del Mercado").
 */
export function mainOf(meanings: Meaning[], isEnglish = false): Meaning | undefined {
  const decisive = meanings.find(({ purpose, file }) => file === 'sure' && DECISIVE.has(purpose));
  const main = isEnglish ? meanings.at(-1) : meanings[0];
  if (decisive || !main) return decisive;
  // A theatre's bar and a hotel's restaurant are places to eat.
  const eating = meanings.find(({ purpose }) => sectorOf(purpose) === 'eating_out');
  return VENUES.has(main.purpose) ? (eating ?? main) : main;
}
