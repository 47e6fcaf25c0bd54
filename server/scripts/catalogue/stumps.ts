import type { Purpose } from '@cashflow/core/purposes/purposes';
import { sectorOf } from '../../src/features/merchants/recognition/sectors';
import { keysBeginning } from '../../src/features/merchants/recognition/sortedKeys';
import type { Stumps, WordList } from '../../src/features/merchants/recognition/tradeGuesser';
import { tradeOfWord } from '../../src/features/merchants/recognition/trades';
import { TRADE_WORDS } from '../../src/features/merchants/recognition/tradeWords';
import { GIVEN_NAMES } from '../../src/features/merchants/recognition/vocabulary';
import { wordSet } from '../../src/features/merchants/recognition/words';
import { ENGLISH, ENGLISH_DICTIONARY, EVERYDAY_ENGLISH } from './ordinaryWords';

const SHORTEST_STUMP = 5;
/** Places to eat and hotels are so common that less will do: "PIZ", "HOTE". */
const SHORTEST_FOR_COMMON = 3;
/** Of a phrase's last word, this much must be left. */
const SHORTEST_TAIL = 2;
/** No shop is named after "cleaned" or "cleanest", so they are no rivals of "cleaners". */
const INFLECTED = /(?:ed|est|ly)$/;

/** The loose words that still say their trade when cut off or glued. */
const OFTEN_CUT: Partial<Record<Purpose, string>> = {
  groceries: 'market',
  restaurant: 'chinese indian italian mexican japanese korean vietnamese lebanese mediterranean',
  lodging: 'hotel',
  education: 'university',
};

/** For each trade word, how much of it must be left for no other word, town or trade to begin alike. */
export function findStumps(lists: WordList[], cities: string[]): Stumps {
  const purposes = new Map<string, Purpose>();
  const everywhere = lists.filter(({ countries }) => countries.length === 0);
  for (const [purpose, words] of [
    ...Object.entries(OFTEN_CUT),
    ...everywhere.map(({ purpose, words }) => [purpose, words]),
    ...Object.entries(TRADE_WORDS),
  ] as [Purpose, string][]) {
    for (const entry of wordSet(words)) purposes.set(entry.replaceAll('-', ''), purpose);
  }
  const trades = new Map([...purposes].map(([entry, purpose]) => [entry.replaceAll('_', ''), purpose]));
  const ordinary = [...EVERYDAY_ENGLISH].filter((word) => !INFLECTED.test(word));
  const rivals = [...new Set([...trades.keys(), ...ordinary, ...cities, ...GIVEN_NAMES])].sort();

  return Object.fromEntries(
    [...purposes].map(([entry, purpose]) => {
      const word = entry.replaceAll('_', '');
      const isAlike = (rival: string): boolean =>
        rival.startsWith(word) || (trades.has(rival) && sectorOf(trades.get(rival)!) === sectorOf(purpose));
      const isEnough = (stump: string): boolean =>
        !ENGLISH_DICTIONARY.has(stump) && !ENGLISH.has(stump) && keysBeginning(rivals, stump).every(isAlike);
      const lastWordAt = word.length - entry.split('_').at(-1)!.length;
      const isCommon =
        word === 'hotel' || (sectorOf(purpose) === 'eating_out' && tradeOfWord(word) !== undefined);
      const least = Math.max(isCommon ? SHORTEST_FOR_COMMON : SHORTEST_STUMP, lastWordAt + SHORTEST_TAIL);
      let length = word.length;
      while (length > least && isEnough(word.slice(0, length - 1))) length--;
      return [word, [purpose, length]];
    }),
  );
}
