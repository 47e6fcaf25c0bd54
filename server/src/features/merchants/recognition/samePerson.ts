import { writtenKeyOf } from '@cashflow/core/merchants/keys';
import type { FirstNames } from './people';
import type { Written } from './spellings';
import { nameWords, wordSet } from './words';

/** People here have several surnames, so two who share the first one are still two. */
const SEVERAL_SURNAMES = wordSet('br pt es mx ar cl co pe');

export const hasSeveralSurnames = (country = ''): boolean => SEVERAL_SURNAMES.has(country);

const inAnyOrder = (name: string): string => nameWords(name).sort().join(' ');

/** Gives one name to a person whom the ledger has surname first and last, or with different memos after the name. */
export function joinPeople(
  people: Written[],
  firstNames: FirstNames,
  country = '',
): (written: Written) => Written {
  const stemOf = (name: string): string =>
    hasSeveralSurnames(country) ? name : firstNames.upToSurname(name.split(' ')).join(' ');
  const groups = new Map<string, Map<string, Written>>();
  for (const written of people) {
    const group = inAnyOrder(stemOf(written.name));
    groups.set(group, (groups.get(group) ?? new Map()).set(written.key, written));
  }

  const names = new Map<string, Written>();
  for (const [group, spellings] of groups) {
    if (spellings.size < 2) continue;
    const stems = [...spellings.values()].map(({ name }) => stemOf(name)).sort();
    const name = stems.find((stem) => firstNames.has(stem.split(' ')[0])) ?? stems[0]!;
    names.set(group, { name, key: writtenKeyOf(name) });
  }
  return (written) => names.get(inAnyOrder(stemOf(written.name))) ?? written;
}
