import type { Merchant } from '../../src/features/merchants/merchantList';
import type { Regions } from '../../src/features/merchants/recognition/regions';
import { wordsOf } from '../../src/features/merchants/recognition/words';
import { aliasesOf } from './brandAliases';
import type { Brand } from './brandIndex';
import { keyOf, Owners } from './owners';

const MAX_ID_LENGTH = 56;

export function idOf(name: string): string {
  const words = wordsOf(name.replaceAll('+', ' plus ')).map((word) => (word === '&' ? 'and' : word));
  return words
    .filter((word) => word !== '*')
    .join('-')
    .slice(0, MAX_ID_LENGTH);
}

const latinNameOf = ({ name, otherNames }: Brand): string | undefined =>
  [name, ...otherNames].find((each) => /^[a-z\d]+$/.test(keyOf(each)));

function freeId(brand: Brand, taken: Map<string, Merchant>): string | undefined {
  const latin = latinNameOf(brand);
  const id = latin ? idOf(latin) : brand.wikidata?.toLowerCase();
  return id ? [id, `${id}-${brand.countries[0] ?? 'intl'}`].find((each) => !taken.has(each)) : undefined;
}

/** Short names come first, so that a parent is there before its formats, and other scripts come last. */
function inTakingOrder(brands: Brand[]): Brand[] {
  const turnOf = (brand: Brand): number =>
    latinNameOf(brand) === brand.name ? brand.name.split(' ').length : Number.MAX_SAFE_INTEGER;
  return brands
    .map((brand) => ({ brand, turn: turnOf(brand) }))
    .sort((a, b) => a.turn - b.turn || b.brand.branches - a.brand.branches)
    .map(({ brand }) => brand);
}

/** The aliases that the brands add. The index lists former owners' names too, and those stay with their owners. */
function newAliases(merchant: Merchant, brands: Brand[], owners: Owners, regions: Regions): string[] {
  const known = new Set(merchant.aliases.map(keyOf));
  const ownNames = new Set(brands.map(({ name }) => keyOf(name)));
  return brands
    .flatMap((brand) => aliasesOf(brand, regions))
    .filter((alias) => {
      const key = keyOf(alias);
      const isWanted = !known.has(key) && (ownNames.has(key) || !owners.isNameOfAnother(alias, merchant));
      known.add(key);
      return isWanted;
    });
}

/**
 * The listed merchants, followed by the index's other brands, the most widespread first. A listed merchant
 * with no countries of its own takes those that the index gives it.
 */
export function withBrands(listed: Merchant[], brands: Brand[], regions: Regions): Merchant[] {
  const merchants = new Map(listed.map((merchant) => [merchant.id, { ...merchant }]));
  const owners = new Owners();
  for (const merchant of merchants.values()) owners.add(merchant);

  for (const brand of inTakingOrder(brands)) {
    let owner = owners.of({ ...brand, name: latinNameOf(brand) ?? brand.name });
    if (!owner) {
      const id = freeId(brand, merchants);
      if (!id) continue;
      const { name, purpose, countries } = brand;
      merchants.set(id, (owner = { id, name, purpose, countries, aliases: [], isIndexed: true }));
      owners.add(owner);
    }
    owners.give(owner, brand);
  }

  for (const [merchant, own] of owners.brandsOf) {
    // A carrier delivers in more countries than it has shops in.
    const isWide = own[0]!.countries.length === 0 || (!merchant.isIndexed && merchant.purpose === 'postage');
    if (merchant.isIndexed || merchant.countries.length === 0) {
      merchant.countries = isWide ? [] : [...new Set(own.flatMap(({ countries }) => countries))];
    }
    merchant.aliases = [...merchant.aliases, ...newAliases(merchant, own, owners, regions)];
  }

  const all = [...merchants.values()].filter(({ aliases }) => aliases.length > 0);
  const branchesOf = (merchant: Merchant): number => owners.brandsOf.get(merchant)![0]!.branches;
  return [
    ...all.filter(({ isIndexed }) => !isIndexed),
    ...all.filter(({ isIndexed }) => isIndexed).sort((a, b) => branchesOf(b) - branchesOf(a)),
  ];
}
