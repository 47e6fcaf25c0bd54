import type { Purpose } from '@cashflow/core/purposes/purposes';
import { sectorOf } from '../../src/features/merchants/recognition/sectors';
import { keysBeginning } from '../../src/features/merchants/recognition/sortedKeys';
import type { Stumps } from '../../src/features/merchants/recognition/stumpReader';
import { tradeOfWord } from '../../src/features/merchants/recognition/trades';
import { EVERYWHERE, wordListsIn, type WordList } from '../../src/features/merchants/recognition/tradeWords';
import { GIVEN_NAMES } from '../../src/features/merchants/recognition/vocabulary';
import { ENGLISH, ENGLISH_DICTIONARY, EVERYDAY_ENGLISH, wordsSpokenIn } from './ordinaryWords';

const SHORTEST_STUMP = 5;
/** Places to eat and hotels are so common that less will do: "PIZ", "HOTE". */
const SHORTEST_FOR_COMMON = 3;
/** Of a phrase's last word, this much must be left. */
const SHORTEST_TAIL = 2;
/** No shop is named after "cleaned" or "cleanest", so they are no rivals of "cleaners". */
const INFLECTED = /(?:ed|est|ly)$/;

/** The loose words that still say their trade when cut off or glued. */
const OFTEN_CUT: Partial<Record<Purpose, string>> = {
  groceries: 'market mercado',
  restaurant: 'chinese indian italian mexican japanese korean vietnamese lebanese mediterranean',
  lodging: 'hotel',
  education: 'university',
};

const lettersOf = (entry: string): string => entry.replace(/[-_]/g, '');

/** `others` are the trade words that are in use beside `lists`, and `rivals` the words that name no trade. */
function stumpsOf(lists: WordList[], others: WordList[], rivals: string[], spoken: string[]): Stumps {
  const entriesOf = (some: WordList[]): [string, Purpose][] =>
    some.flatMap(({ purpose, words }) => words.map((entry): [string, Purpose] => [entry, purpose]));
  const trades = new Map(
    entriesOf([...others, ...lists]).map(([entry, purpose]) => [lettersOf(entry), purpose]),
  );
  const sorted = [...new Set([...trades.keys(), ...rivals, ...spoken])].sort();
  const isSpoken = new Set(spoken);

  const stumps: Partial<Record<Purpose, Set<string>>> = {};
  for (const [entry, purpose] of entriesOf(lists)) {
    const word = lettersOf(entry);
    const isAlike = (rival: string): boolean =>
      rival.startsWith(word) || (trades.has(rival) && sectorOf(trades.get(rival)!) === sectorOf(purpose));
    const isEnough = (stump: string): boolean =>
      ![ENGLISH_DICTIONARY, ENGLISH, isSpoken].some((words) => words.has(stump)) &&
      keysBeginning(sorted, stump).every(isAlike);
    const lastWordAt = word.length - lettersOf(entry.split('_').at(-1)!).length;
    const isCommon =
      word === 'hotel' || (sectorOf(purpose) === 'eating_out' && tradeOfWord(word) !== undefined);
    const least = Math.max(isCommon ? SHORTEST_FOR_COMMON : SHORTEST_STUMP, lastWordAt + SHORTEST_TAIL);
    let length = word.length;
    while (length > least && isEnough(word.slice(0, length - 1))) length--;
    if (word.length >= least)
      (stumps[purpose] ??= new Set()).add(`${word.slice(0, length)}|${word.slice(length)}`);
  }
  return Object.fromEntries(
    Object.entries(stumps).map(([purpose, words]) => [purpose, [...words].join(' ')]),
  );
}

/** For each trade word, how much of it must be left for no other word, town or trade to begin alike. */
export function findStumps(cities: string[]): Record<string, Stumps> {
  const oftenCut = (Object.entries(OFTEN_CUT) as [Purpose, string][]).map(([purpose, words]) => ({
    countries: [],
    purpose,
    words: words.split(' '),
  }));
  const lists = [...oftenCut, ...wordListsIn('likely'), ...wordListsIn('sure')];
  const listsOf = (group: string): WordList[] =>
    lists.filter(({ countries }) => countries.join(' ') === group);
  const rivals = [
    ...[...EVERYDAY_ENGLISH].filter((word) => !INFLECTED.test(word)),
    ...cities,
    ...GIVEN_NAMES,
  ];

  return Object.fromEntries(
    [...new Set(lists.map(({ countries }) => countries.join(' ')))].map((group) => [
      group,
      stumpsOf(listsOf(group), listsOf(EVERYWHERE), rivals, wordsSpokenIn(group.split(' ')[0]!)),
    ]),
  );
}
