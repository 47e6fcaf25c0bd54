import type { CatalogueMerchant } from '@cashflow/core/merchants/catalogue';
import type { Catalogue } from './catalogue';
import type { Merchant } from './merchantList';
import { nameWords } from './recognition/words';

const MAX_RESULTS = 30;

const keyOf = (text: string): string => nameWords(text).join('');

/** Lower is better; -1 is no match. */
function rankOf({ name, aliases }: Merchant, wanted: string): number {
  const key = keyOf(name);
  return [
    key === wanted,
    key.startsWith(wanted),
    aliases.some((alias) => keyOf(alias).startsWith(wanted)),
    key.includes(wanted),
  ].indexOf(true);
}

/** By name or alias, whatever the case, accents and spacing. */
export function searchCatalogue(catalogue: Catalogue, search: string): CatalogueMerchant[] {
  const wanted = keyOf(search);
  return [...catalogue.merchants.values()]
    .map((merchant) => ({ merchant, rank: rankOf(merchant, wanted) }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank || a.merchant.id.localeCompare(b.merchant.id))
    .slice(0, MAX_RESULTS)
    .map(({ merchant: { id, name, category, purpose } }) => ({
      id,
      name,
      category,
      purpose,
      logoUrl: catalogue.logoUrlOf(id),
    }));
}
