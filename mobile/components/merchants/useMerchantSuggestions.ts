import { writtenKeyOf } from '@cashflow/core/merchants/keys';
import { categoryPlacer } from '@cashflow/core/merchants/placing';
import { merchantsMatching } from '@cashflow/core/merchants/suggestions';
import { useBook } from '@/hooks/useLedgers';
import { useOwnMerchants } from '@/hooks/useMerchants';
import type { KnownMerchant } from '@/lib/db/merchantQueries';
import { useCatalogueSearch } from './useCatalogueSearch';

const SHOWN = 4;
const FEWEST_LETTERS_TO_SEARCH = 2;

interface Suggestions {
  /** The ledger's own first. Offline, or while the server is slow, there are only those. */
  suggestions: KnownMerchant[];
  /** The ledger's own merchant of exactly this name. */
  ownCalled(name: string): KnownMerchant | undefined;
}

export function useMerchantSuggestions(ledgerId: string, text: string, enabled: boolean): Suggestions {
  const { categoriesById, merchants } = useBook(ledgerId);
  const own = useOwnMerchants(ledgerId, enabled).data ?? [];
  const matching = merchantsMatching(own, text);
  const searches = enabled && matching.length < SHOWN && text.trim().length >= FEWEST_LETTERS_TO_SEARCH;
  const { data, isPlaceholderData } = useCatalogueSearch(text, searches);

  const offered = (searches && data?.merchants) || [];
  // Placing reads every category's name, which would delay a form that has nothing to suggest yet.
  const place = categoryPlacer(offered.length > 0 ? [...categoriesById.values()] : []);
  const listed = offered.map(({ id, name, logoUrl, purpose }) => ({
    ledgerId,
    merchantKey: id,
    merchantName: name,
    merchantLogoUrl: logoUrl,
    purpose,
    categoryId: place(purpose),
  }));
  // The last search's answer stays while the next loads, so it is matched against the text again.
  const found = isPlaceholderData ? merchantsMatching(listed, text) : listed;
  const ownAs = ({ merchantKey: key }: KnownMerchant): KnownMerchant | undefined =>
    own.find(({ merchantKey }) => merchantKey === merchants.mainKey(key));
  // The catalogue also finds the ledger's own merchants by their other names, such as "M&S".
  const ownFirst = new Set([...matching, ...found.flatMap((merchant) => ownAs(merchant) ?? [])]);
  return {
    suggestions: [...ownFirst, ...found.filter((merchant) => !ownAs(merchant))].slice(0, SHOWN),
    ownCalled: (name) => own.find(({ merchantName }) => writtenKeyOf(merchantName) === writtenKeyOf(name)),
  };
}
