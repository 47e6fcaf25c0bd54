import type { Purpose } from '@cashflow/core/purposes/purposes';
import { Lexicon, mainOf, type Meaning } from './lexicon';
import type { Region } from './regions';
import { sectorOf } from './sectors';
import { StumpReader, type Stumps } from './stumpReader';
import { EVERYWHERE, wordListsFor, type WordFile } from './tradeWords';

/** What the build works out from the trade words and the index. */
export interface TradeKnowledge {
  /** Changes with any trade word, and so changes the catalogue's version. */
  digest: string;
  /** For each group of countries that has words of its own, joined by spaces. */
  stumps: Record<string, Stumps>;
  /** The trade of names that many unrelated places share, by key. */
  commonNames: Record<string, Purpose>;
}

/** The words of one country, or those that hold everywhere. */
interface Vocabulary {
  lexicon: Lexicon;
  stumps: StumpReader[];
  names: ReadonlyMap<string, Purpose>;
}

/** A shorter name was not cut off by its bank. */
const SHORTEST_CUT_NAME = 12;
const NOT_GLUED = /hospitali|marketi|marketp|dental|collection/;
const SPEAKS_ENGLISH = /^(?:gb|ie|us|ca|au|nz|za|sg|in)$/;

const from = (meanings: Meaning[], ...files: WordFile[]): Meaning[] =>
  meanings.filter(({ file }) => files.includes(file));

function firstOf<T>(items: readonly T[], read: (item: T) => Purpose | undefined): Purpose | undefined {
  for (const item of items) {
    const purpose = read(item);
    if (purpose) return purpose;
  }
  return undefined;
}

/** Reads the trade from an unknown shop's name. */
export class TradeGuesser {
  private readonly vocabularies = new Map<string, Vocabulary>();
  private readonly commonNames: ReadonlyMap<string, Purpose>;

  constructor(private readonly knowledge: TradeKnowledge) {
    this.commonNames = new Map(Object.entries(knowledge.commonNames));
  }

  private vocabularyOf(country: string): Vocabulary {
    let vocabulary = this.vocabularies.get(country);
    if (!vocabulary) {
      const stumps = Object.entries(this.knowledge.stumps).filter(([group]) =>
        group.split(' ').includes(country),
      );
      const names = wordListsFor('names', country).flatMap(({ purpose, words }) =>
        words.map((name) => [name.replaceAll('_', ''), purpose] as const),
      );
      vocabulary = {
        lexicon: new Lexicon(['sure', 'likely', 'loose', 'hints'], country),
        stumps: stumps.map(([, each]) => new StumpReader(each)),
        names: new Map(names),
      };
      this.vocabularies.set(country, vocabulary);
    }
    return vocabulary;
  }

  private vocabulariesIn({ countries }: Region): Vocabulary[] {
    return [...countries, EVERYWHERE].map((country) => this.vocabularyOf(country));
  }

  private meaningsIn(words: string[], region: Region): Meaning[] {
    return Lexicon.meaningsIn(
      words,
      this.vocabulariesIn(region).map(({ lexicon }) => lexicon),
    );
  }

  /** From a word that leaves little doubt, everywhere or in the language of the place. */
  ofWords(words: string[], region: Region): Purpose | undefined {
    return mainOf(from(this.meaningsIn(words, region), 'sure', 'likely'))?.purpose;
  }

  /** The trade by the best sign that the name gives, and whether that leaves no doubt. */
  ofName(name: string[], region: Region): { purpose: Purpose; isSure: boolean } | undefined {
    const vocabularies = this.vocabulariesIn(region);
    const meanings = this.meaningsIn(name, region);
    const isEnglish = SPEAKS_ENGLISH.test(region.countries[0] ?? '');
    const key = name.join('').replace(/^the/, '');
    const common = firstOf(vocabularies, ({ names }) => names.get(key)) ?? this.commonNames.get(key);
    const strong = mainOf(from(meanings, 'sure', 'likely'), isEnglish);
    // The Railway is a pub, whatever its one word says.
    if (strong && (!common || sectorOf(common) === sectorOf(strong.purpose)))
      return { purpose: strong.purpose, isSure: strong.file === 'sure' };

    const stumps = vocabularies.flatMap((each) => each.stumps);
    const isCut = name.length > 1 && key.length >= SHORTEST_CUT_NAME;
    const ends = isCut ? [name.slice(-2).join(''), name.at(-1)!] : [];
    const glued = name.filter((word) => !region.isTown(word) && !NOT_GLUED.test(word));
    const purpose =
      common ??
      firstOf(ends, (end) => firstOf(stumps, (each) => each.ofStump(end))) ??
      mainOf(from(meanings, 'loose'), isEnglish)?.purpose ??
      (name[0] === 'dr' ? 'doctor' : undefined) ??
      firstOf(glued, (word) => firstOf(stumps, (each) => each.ofGlued(word))) ??
      agreed(from(meanings, 'hints'));
    return purpose && { purpose, isSure: false };
  }
}

/** Hints count only when none of them says otherwise. */
function agreed([first, ...others]: Meaning[]): Purpose | undefined {
  return first && others.every(({ purpose }) => sectorOf(purpose) === sectorOf(first.purpose))
    ? first.purpose
    : undefined;
}
