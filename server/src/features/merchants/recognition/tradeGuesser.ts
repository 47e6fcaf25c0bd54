import type { Purpose } from '@cashflow/core/purposes/purposes';
import { Landmarks } from './landmarks';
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
  cuts: Lexicon;
  stumps: StumpReader[];
  names: ReadonlyMap<string, Purpose>;
  landmarks: Landmarks;
}

/** A shorter name was not cut off by its bank. */
const SHORTEST_CUT_NAME = 12;
const NOT_GLUED = /hospitali|marketi|marketp|dental|collection/;
/** Where English is spoken, it is restaurants that begin so: El Faro, Il Molo. */
const FOREIGN_NAME = /^(?:el|los|il|chez) \p{L}{3}/u;
const SPEAKS_ENGLISH = /^(?:gb|ie|us|ca|au|nz|za|sg|in)$/;

const speaksEnglish = ({ countries }: Region): boolean => SPEAKS_ENGLISH.test(countries[0] ?? '');

const from = (meanings: Meaning[], ...files: WordFile[]): Meaning[] =>
  meanings.filter(({ file }) => files.includes(file));

function firstOf<T>(items: readonly T[], read: (item: T) => Purpose | undefined): Purpose | undefined {
  for (const item of items) {
    const purpose = read(item);
    if (purpose) return purpose;
  }
  return undefined;
}

function ofLandmark(name: string[], vocabularies: Vocabulary[], { isTown }: Region): Purpose | undefined {
  const key = name.slice(name[0] === 'the' ? 1 : 0).join('');
  return isTown(key) ? undefined : firstOf(vocabularies, ({ landmarks }) => landmarks.ofKey(key));
}

/** A trade that lost its last letters when the bank cut the name off. */
function ofCutEnd(name: string[], vocabularies: Vocabulary[]): Purpose | undefined {
  if (name.length < 2 || name.join('').length < SHORTEST_CUT_NAME) return undefined;
  const stumps = vocabularies.flatMap((each) => each.stumps);
  const last = name.at(-1)!;
  return (
    firstOf([name.slice(-2).join(''), last], (end) => firstOf(stumps, (each) => each.ofStump(end))) ??
    firstOf(vocabularies, ({ cuts }) => cuts.ofWord(last))
  );
}

/** A trade that was run into another word. */
function ofGluedWord(name: string[], vocabularies: Vocabulary[]): Purpose | undefined {
  const stumps = vocabularies.flatMap((each) => each.stumps);
  const words = name.filter((word) => !NOT_GLUED.test(word));
  return firstOf(words, (word) => firstOf(stumps, (each) => each.ofGlued(word)));
}

/** Reads the trade from an unknown shop's name. */
export class TradeGuesser {
  private readonly vocabularies = new Map<string, Vocabulary>();
  private readonly commonNames: ReadonlyMap<string, Purpose>;

  constructor(private readonly knowledge: TradeKnowledge) {
    this.commonNames = new Map(Object.entries(knowledge.commonNames));
    this.vocabularyOf(EVERYWHERE).lexicon.prepare();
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
        lexicon: new Lexicon(['sure', 'likely', 'heads', 'loose', 'hints'], country),
        cuts: new Lexicon(['cuts'], country),
        stumps: stumps.map(([, each]) => new StumpReader(each)),
        names: new Map(names),
        landmarks: new Landmarks(country),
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

  /** A town says nothing of the shops in it: Lübeck, Market Drayton, or Breakfast Poi cut off. Sandwich may. */
  withoutTowns(words: string[], region: Region): string[] {
    const isTownAt = (key: string, at: number): boolean =>
      at === words.length - 1 ? region.beginsTown(key) : region.isTown(key);
    const endsPair = words.map((word, at) => at > 0 && isTownAt(words[at - 1] + word, at));
    const isTrade = (word: string): boolean =>
      this.vocabulariesIn(region).some(({ lexicon }) => lexicon.has(word));
    return words.filter(
      (word, at) => !endsPair[at] && !endsPair[at + 1] && (!region.isTown(word) || isTrade(word)),
    );
  }

  /** From a word that leaves little doubt, everywhere or in the language of the place. */
  ofWords(words: string[], region: Region): Purpose | undefined {
    const meanings = this.meaningsIn(this.withoutTowns(words, region), region);
    return mainOf(from(meanings, 'sure', 'likely').filter(({ letters }) => !region.isTown(letters)))?.purpose;
  }

  /** The trade by the best sign that the name gives, and whether that leaves no doubt. */
  ofName(name: string[], region: Region): { purpose: Purpose; isSure: boolean } | undefined {
    const vocabularies = this.vocabulariesIn(region);
    const own = this.withoutTowns(name, region);
    const meanings = this.meaningsIn(own, region);
    const isEnglish = speaksEnglish(region);
    const common = this.ofCommonName(name, vocabularies);
    const strong =
      mainOf(from(meanings, 'sure'), isEnglish) ?? mainOf(from(meanings, 'likely', 'heads'), isEnglish);
    // The Railway is a pub, whatever its one word says.
    if (strong && (!common || sectorOf(common) === sectorOf(strong.purpose)))
      return { purpose: strong.purpose, isSure: strong.file === 'sure' };

    const purpose =
      common ??
      ofLandmark(name, vocabularies, region) ??
      (own.at(-1) === name.at(-1) ? ofCutEnd(name, vocabularies) : undefined) ??
      mainOf(from(meanings, 'loose'), isEnglish)?.purpose ??
      (name[0] === 'dr' ? 'doctor' : undefined) ??
      ofGluedWord(own, vocabularies) ??
      this.ofHints(own, region);
    return purpose && { purpose, isSure: false };
  }

  /** "The" may be left off a name of two words, but the Swan is a pub where Swan is anything. */
  private ofCommonName(name: string[], vocabularies: Vocabulary[]): Purpose | undefined {
    const key = name.join('');
    const bare = name[0] === 'the' ? name.slice(1).join('') : key;
    const keys = name.length > 1 ? [key, bare, `the${bare}`] : [key];
    return (
      firstOf(keys, (each) => firstOf(vocabularies, ({ names }) => names.get(each))) ??
      this.commonNames.get(bare)
    );
  }

  /**
   * Hints count only when they agree, and a common name with a branch after it is one more. Those of the ledger's
   * country do not travel: "Mumbai" names a restaurant in Leeds, but any shop in Mumbai.
   */
  private ofHints(name: string[], region: Region): Purpose | undefined {
    const there = { ...region, countries: region.countries.slice(0, 1) };
    const vocabularies = this.vocabulariesIn(there);
    const hints = from(this.meaningsIn(name, there), 'hints');
    const beginnings = [3, 2].filter((length) => length < name.length).map((length) => name.slice(0, length));
    const common = firstOf(beginnings, (words) => this.ofCommonName(words, vocabularies));
    const foreign = speaksEnglish(region) && FOREIGN_NAME.test(name.join(' '));
    const [first, ...others] = [
      common ?? (foreign ? ('restaurant' as const) : []),
      hints.map(({ purpose }) => purpose),
    ].flat();
    const isAgreed = first && others.every((purpose) => sectorOf(purpose) === sectorOf(first));
    return isAgreed && first !== 'other' ? first : undefined;
  }
}
