import { isListed, type Merchant } from '../../src/features/merchants/merchantList';
import type { Regions } from '../../src/features/merchants/recognition/regions';
import { isNearSector, sectorOf } from '../../src/features/merchants/recognition/sectors';
import { signedAlias } from './brandAliases';
import type { RegionalRow } from './lists';
import { keyOf } from './owners';
import { idOf } from './withBrands';

/** Two firms in one trade may share a shorter name across a border. */
const TRAVELLING_NAME = 6;
const SHARED_START = 4;

/** The index also files a name under its former owner, or under a namesake in another trade. */
function canBe(merchant: Merchant, { name, purpose }: RegionalRow): boolean {
  if (keyOf(merchant.name) === keyOf(name)) return true;
  const isNear = merchant.purpose === null || isNearSector(sectorOf(merchant.purpose), sectorOf(purpose));
  return isNear && (isListed(merchant) || keyOf(merchant.name).includes(keyOf(name).slice(0, SHARED_START)));
}

/** Of the merchants that have the row's name, the one of its country, else one in its trade from next door. */
function sameFirm(namesakes: Merchant[], { name, purpose, countries }: RegionalRow): Merchant | undefined {
  const isAbroad = (merchant: Merchant): boolean => {
    const isNear = isNearSector(sectorOf(merchant.purpose), sectorOf(purpose));
    if (merchant.countries.length === 0) return isNear || isListed(merchant);
    return isNear && (isListed(merchant) || keyOf(name).length >= TRAVELLING_NAME);
  };
  const isHere = (merchant: Merchant): boolean => merchant.countries.some((each) => countries.includes(each));
  const isEverywhere = (merchant: Merchant): boolean => isListed(merchant) && merchant.countries.length === 0;
  return (
    namesakes.find((each) => isHere(each) || (isEverywhere(each) && each.purpose === purpose)) ??
    namesakes.find(isAbroad)
  );
}

/** A chain of the index that we know people to use. */
export function promote(merchant: Merchant): void {
  if (merchant.isIndexed) merchant.isRegional = true;
  delete merchant.isIndexed;
}

function addRow(
  merchant: Merchant,
  { name, purpose, countries, aliases }: RegionalRow,
  regions: Regions,
): void {
  if (merchant.isIndexed) {
    merchant.purpose = purpose;
    if (name.length < merchant.name.length) merchant.name = name;
  }
  if (merchant.countries.length > 0)
    merchant.countries = countries.length > 0 ? [...new Set([...merchant.countries, ...countries])] : [];

  const signed = (alias: string): string | never[] => signedAlias(alias, countries, regions) ?? [];
  const isNameSigned = aliases.some((alias) => /^[~=?]/.test(alias) && keyOf(alias) === keyOf(name));
  // What the main lists say of a spelling stands, and the regional ones outrank the index.
  const [kept, rest] = isListed(merchant)
    ? [merchant.aliases, aliases.flatMap(signed)]
    : [(isNameSigned ? aliases : [...aliases, name]).flatMap(signed), merchant.aliases];
  const keys = new Set(kept.map(keyOf));
  merchant.aliases = [...kept, ...rest.filter((alias) => !keys.has(keyOf(alias)))];
  promote(merchant);
}

/** Adds the regional lists. A row that names a merchant of the catalogue gives it more spellings. */
export function withRegional(known: Merchant[], rows: RegionalRow[], regions: Regions): Merchant[] {
  const merchants = new Map(known.map((merchant) => [merchant.id, merchant]));
  const byKey = new Map<string, Merchant[]>();
  const file = (merchant: Merchant, name: string): unknown =>
    byKey.set(keyOf(name), [...(byKey.get(keyOf(name)) ?? []), merchant]);
  for (const merchant of known) file(merchant, merchant.name);
  for (const merchant of known) for (const alias of merchant.aliases) file(merchant, alias);

  for (const row of rows) {
    const { name, purpose, countries } = row;
    const namesakes = byKey.get(keyOf(name)) ?? [];
    let merchant = sameFirm(
      namesakes.filter((each) => canBe(each, row)),
      row,
    );
    const isNew = !merchant;
    if (!merchant) {
      const id = merchants.has(idOf(name)) ? `${idOf(name)}-${countries[0] ?? 'intl'}` : idOf(name);
      if (merchants.has(id)) throw new Error(`${name} needs another name: the id ${id} is taken`);
      merchants.set(id, (merchant = { id, name, purpose, countries, aliases: [], isIndexed: true }));
      file(merchant, name);
    }
    // The index gives Total Wireless to TotalEnergies, and Ampol to a firm that runs some of its stations.
    const isRival = (other: Merchant): boolean =>
      other !== merchant &&
      keyOf(other.name) !== keyOf(name) &&
      (isListed(other) ? isNew : !!other.isIndexed);
    for (const other of namesakes.filter(isRival))
      other.aliases = other.aliases.filter((alias, at) => at === 0 || keyOf(alias) !== keyOf(name));
    addRow(merchant, row, regions);
  }
  return [...merchants.values()].filter(({ aliases }) => aliases.length > 0);
}
