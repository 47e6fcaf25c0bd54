import { DEFAULT_CATEGORIES } from '@cashflow/core/ledgers/categorySets';
import type { CatalogueMerchant } from '@cashflow/core/merchants/catalogue';
import { purposeChain, type Purpose } from '@cashflow/core/purposes/purposes';
import type { Catalogue } from './catalogue';
import type { Merchant } from './merchantList';
import { nameWords } from './recognition/words';

const MAX_RESULTS = 30;

interface Searchable {
  merchant: Merchant;
  key: string;
  /** Each after a space. */
  aliasKeys: string;
}

const keyOf = (text: string): string => nameWords(text.replace(/^[~=?]?the (?=\S)/i, '')).join('');

const searchables = new WeakMap<Catalogue, Searchable[]>();

function searchablesOf(catalogue: Catalogue): Searchable[] {
  const list =
    searchables.get(catalogue) ??
    [...catalogue.merchants.values()].map((merchant) => ({
      merchant,
      key: keyOf(merchant.name),
      aliasKeys: merchant.aliases.map((alias) => ` ${keyOf(alias)}`).join(''),
    }));
  searchables.set(catalogue, list);
  return list;
}

/** Lower is better; -1 is no match. */
function closeness({ key, aliasKeys }: Searchable, wanted: string): number {
  if (key.startsWith(wanted)) return key === wanted ? 0 : 1;
  if (aliasKeys.includes(` ${wanted}`)) return `${aliasKeys} `.includes(` ${wanted} `) ? 0.5 : 2;
  return key.includes(wanted) ? 3 : -1;
}

/** The index has a small chain for nearly every word, so those of other countries come after everything else. */
function remoteness({ isIndexed, countries }: Merchant, home: readonly string[]): number {
  if (countries.length === 0 || countries.some((country) => home.includes(country)))
    return isIndexed ? 1.5 : 0;
  return isIndexed ? 6 : Number(home.length > 0) * 4;
}

function defaultCategoryName(purpose: Purpose | null): string | null {
  const chain = purpose ? purposeChain(purpose) : [];
  return (
    chain.flatMap((each) => DEFAULT_CATEGORIES.find((seed) => seed.purpose === each) ?? [])[0]?.name ?? null
  );
}

/** By name or alias, whatever the case, accents and spacing. Merchants of the `home` countries come first. */
export function searchCatalogue(
  catalogue: Catalogue,
  search: string,
  home: readonly string[],
): CatalogueMerchant[] {
  const wanted = keyOf(search);
  const matches: { merchant: Merchant; rank: number }[] = [];
  for (const searchable of searchablesOf(catalogue)) {
    const { merchant } = searchable;
    const rank = closeness(searchable, wanted);
    if (rank >= 0) matches.push({ merchant, rank: rank + remoteness(merchant, home) });
  }
  return matches
    .sort((a, b) => a.rank - b.rank)
    .slice(0, MAX_RESULTS)
    .map(({ merchant: { id, name, purpose } }) => ({
      id,
      name,
      category: defaultCategoryName(purpose),
      purpose,
      logoUrl: catalogue.logoUrlOf(id),
    }));
}
