import { writtenKeyOf } from '@cashflow/core/merchants/keys';
import { keysBeginning } from './sortedKeys';
import { SHORTEST_FIELD } from './tidyName';

export interface Written {
  name: string;
  key: string;
}

export const writtenAs = (name: string): Written | null => (name ? { name, key: writtenKeyOf(name) } : null);

/** A name that was read from a text, and the key that the ledger already has for that text. */
export interface Spelling extends Written {
  storedKey?: string | null;
}

/** "Harbour Fish Compa" stops inside a word of "Harbour Fish Company". "Harbour Fish" may be another shop. */
function isCutFrom(short: Written, long: Written): boolean {
  const words = long.name.split(' ');
  const endsWithWord = words.some((_, at) => writtenKeyOf(words.slice(0, at + 1).join(' ')) === short.key);
  return short.name.length >= SHORTEST_FIELD && long.key.startsWith(short.key) && !endsWithWord;
}

/** For each key that was cut off, the fullest spelling. A stump that two names share belongs to neither. */
function fullSpellings(byKey: ReadonlyMap<string, Written>): Map<string, Written> {
  const keys = [...byKey.keys()].sort();
  const fullest = new Map<string, Written>();
  for (const key of keys.toReversed()) {
    const short = byKey.get(key)!;
    const longer = keysBeginning(keys, key).slice(1);
    const fulls = new Set(longer.map((each) => fullest.get(each) ?? byKey.get(each)!));
    const [full] = fulls;
    if (fulls.size === 1 && isCutFrom(short, full!)) fullest.set(key, full!);
  }
  return fullest;
}

/**
 * Gives one name and one key to the spellings of an unknown merchant. A key that the ledger has for it stays,
 * where it is the new one with more or less at the end, so that later imports join the earlier ones.
 */
export function joinSpellings(spellings: Spelling[]): (written: Written) => Written {
  const fullest = fullSpellings(new Map(spellings.map(({ name, key }) => [key, { name, key }])));
  const fullOf = (written: Written): Written => fullest.get(written.key) ?? written;

  const ownersOf = new Map<string, Set<string>>();
  for (const { storedKey, ...written } of spellings) {
    if (storedKey) ownersOf.set(storedKey, (ownersOf.get(storedKey) ?? new Set()).add(fullOf(written).key));
  }
  const keptKeys = new Map<string, string>();
  for (const [storedKey, [key, ...others]] of [...ownersOf].sort(([a], [b]) => b.length - a.length)) {
    const isAlike = storedKey.startsWith(key!) || key!.startsWith(storedKey);
    if (isAlike && others.length === 0) keptKeys.set(key!, storedKey);
  }

  return (written) => {
    const { name, key } = fullOf(written);
    return { name, key: keptKeys.get(key) ?? key };
  };
}
