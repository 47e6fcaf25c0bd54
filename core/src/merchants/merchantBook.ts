import type { MerchantChoice } from '../model/rows';
import { correctionIn, NO_CORRECTION, type Correction } from './choices';

type Choice = Correction & Pick<MerchantChoice, 'merchantKey'>;

/**
 * A ledger's corrections, with its merges followed. Transactions keep their own keys through a merge, which
 * makes it instant on a device and lets it be taken apart at any time.
 */
export interface MerchantBook {
  /** The merchant that this one counts as: itself, or the one it was merged into. */
  mainKey(key: string): string;
  /** Every key that counts as the same merchant, the main one first. */
  keysOf(key: string): string[];
  /** What applies to the transactions that have this key. */
  correctionOf(key: string | null): Correction;
}

export function merchantBook(choices: readonly Choice[]): MerchantBook {
  const byKey = new Map(choices.map((choice) => [choice.merchantKey, correctionIn(choice)]));

  /** The keys from this one to its main one. */
  function pathOf(key: string): string[] {
    const path = [key];
    for (let next = byKey.get(key)?.mergedInto; next; next = byKey.get(next)?.mergedInto) {
      // Two devices can each merge one merchant into the other. Every reader must then pick the same one.
      if (path.includes(next)) {
        const [main = key] = path.slice(path.indexOf(next)).sort();
        return path.slice(0, path.indexOf(main) + 1);
      }
      path.push(next);
    }
    return path;
  }

  const mainKeys = new Map<string, string>();
  const mergedKeys = new Map<string, string[]>();
  const corrections = new Map<string | null, Correction>(byKey);
  for (const { merchantKey: key, mergedInto } of choices) {
    const [main = key, lastMerged] = mergedInto ? pathOf(key).reverse() : [];
    if (lastMerged === undefined) continue;
    mainKeys.set(key, main);
    mergedKeys.set(main, [...(mergedKeys.get(main) ?? []), key]);
    // A merge notes the main merchant's name and logo, which may come from the catalogue and have no choice.
    const [own = NO_CORRECTION, noted = NO_CORRECTION] = [byKey.get(main), byKey.get(lastMerged)];
    corrections.set(key, {
      ...own,
      name: own.name ?? noted.name,
      catalogueId: own.catalogueId ?? noted.catalogueId,
      mergedInto: main,
    });
  }

  const mainKey = (key: string): string => mainKeys.get(key) ?? key;
  return {
    mainKey,
    keysOf: (key) => [mainKey(key), ...(mergedKeys.get(mainKey(key)) ?? [])],
    correctionOf: (key) => corrections.get(key) ?? NO_CORRECTION,
  };
}
