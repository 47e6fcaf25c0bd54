import type { Purpose } from '@cashflow/core/purposes/purposes';
import { keysBeginning } from './sortedKeys';
import { wordListsFor } from './tradeWords';

/** The list has no shorter name. */
export const SHORTEST_LANDMARK = 7;
/** Less than this of a longer name is as likely the whole name of another place. */
const SHORTEST_CUT = 11;

/** One country's well-known sights, venues and local shops, whose names do not say their trade. */
export class Landmarks {
  private readonly purposes = new Map<string, Purpose>();
  private readonly sortedKeys: string[];

  constructor(country: string) {
    for (const { purpose, words } of wordListsFor('landmarks', country))
      for (const name of words) this.purposes.set(name.replaceAll('_', ''), purpose);
    this.sortedKeys = [...this.purposes.keys()].sort();
  }

  /** `key` is a name without its spaces. A branch may follow the landmark, or the bank may have cut it off. */
  ofKey(key: string): Purpose | undefined {
    for (let length = key.length; length >= SHORTEST_LANDMARK; length--) {
      const purpose = this.purposes.get(key.slice(0, length));
      if (purpose) return purpose;
    }
    if (key.length < SHORTEST_CUT) return undefined;
    const [first, ...others] = keysBeginning(this.sortedKeys, key).map((each) => this.purposes.get(each));
    return others.every((purpose) => purpose === first) ? first : undefined;
  }
}
