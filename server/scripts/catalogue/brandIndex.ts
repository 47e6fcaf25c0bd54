import type { Purpose } from '@cashflow/core/purposes/purposes';
import { nameWords } from '../../src/features/merchants/recognition/words';
import { require } from './packages';
import { purposeOfTag } from './shopTypes';

// Reads the Name Suggestion Index, OpenStreetMap's list of brands.

interface Item {
  locationSet: { include: unknown[] };
  matchNames?: string[];
  tags: Record<string, string | undefined>;
}

/** One brand in one trade. */
export interface Brand {
  name: string;
  purpose: Purpose;
  /** Empty for a brand that trades in many lands. */
  countries: string[];
  otherNames: string[];
  /** Its web address without the ending, which is what online shops put on a statement. */
  domain: string | undefined;
  /** How many places have its name in OpenStreetMap. The index gives no count under 50. */
  branches: number;
  wikidata: string | undefined;
}

/** Who sends bills, of those that the index lists as running something. */
const OPERATORS =
  /^(?:operators\/.*\/(?:energy_supplier|substation|water_utility|water_works|parking|toll_gantry|car_sharing)|transit\/route\/)/;
const PUBLIC_BODY =
  /^(?:city|town|ville|stadt|gemeente|gemeinde|comune|mairie|ayuntamiento|prefeitura) |council|county|univers/i;
const NAME_TAGS = ['brand', 'name', 'short_name', 'official_name', 'alt_name', 'name:en', 'network:short'];

/** Each of the index's files holds one table, by name. */
function indexTable<T>(file: string, table: string): Record<string, T> {
  return require(`name-suggestion-index/dist/${file}.min.json`)[table];
}

function countriesOf({ locationSet }: Item): string[] {
  const codes = locationSet.include.map((place) => /^([a-z]{2})(?:$|[-.])/.exec(String(place))?.[1]);
  const isWide = locationSet.include.some((place) => /^\d{3}$/.test(String(place)));
  // The index calls mainland France "fx".
  return isWide ? [] : [...new Set(codes.flatMap((code) => code?.replace('fx', 'fr') ?? []))];
}

function domainOf(site: string | undefined): string | undefined {
  return /^https?:\/\/(?:www\.)?([a-z\d-]+)\.(?:com?\.)?[a-z]+\/?$/.exec(site ?? '')?.[1];
}

export function readBrands(): Brand[] {
  const categories = indexTable<{ items: Item[] }>('json/nsi', 'nsi');
  const counts = indexTable<number>('json/filtered/brands_keep', 'keep');
  const facts = indexTable<{ officialWebsites?: string[] }>('wikidata/wikidata', 'wikidata');

  return Object.entries(categories).flatMap(([category, { items }]) => {
    const isBrand = category.startsWith('brands/');
    const tag = category.slice(category.indexOf('/') + 1);
    const purpose = purposeOfTag(tag);
    if (!purpose || !(isBrand || OPERATORS.test(category))) return [];
    return items.flatMap((item): Brand[] => {
      const { tags } = item;
      const name = isBrand ? (tags.name ?? tags.brand) : (tags.network ?? tags.operator);
      const countries = countriesOf(item);
      const isPlaced = countries.length > 0 || /^\d{3}$/.test(String(item.locationSet.include[0]));
      if (!name || !isPlaced || name.length > 60 || (!isBrand && PUBLIC_BODY.test(name))) return [];
      const wikidata = tags['brand:wikidata'] ?? tags['operator:wikidata'] ?? tags['network:wikidata'];
      const tagged = NAME_TAGS.flatMap((key) => tags[key]?.split(';') ?? []);
      return [
        {
          name,
          purpose,
          countries,
          otherNames: [...new Set([...tagged, ...(item.matchNames ?? [])])].filter((other) => other !== name),
          domain: domainOf(facts[wikidata ?? '']?.officialWebsites?.[0]),
          branches: counts[`${tag}|${name}`] ?? 0,
          wikidata,
        },
      ];
    });
  });
}

const NAMED_ALIKE: ReadonlySet<Purpose> = new Set(['restaurant', 'takeaway', 'cafe', 'bar', 'personal_care']);
const SHORTEST_COMMON_NAME = 5;

/** Names that many unrelated places of one trade share: the Red Lion, Zur Linde, Great Wall. */
export function readCommonNames(): Record<string, Purpose> {
  const counts = indexTable<number>('json/filtered/brands_discard', 'discard');
  const commonest = new Map<string, Purpose | undefined>();
  for (const [entry] of Object.entries(counts).sort((a, b) => a[1] - b[1])) {
    const [tag = '', name = ''] = entry.split('|');
    commonest.set(nameWords(name.replace(/^The /, '')).join(''), purposeOfTag(tag));
  }
  return Object.fromEntries(
    [...commonest].flatMap(([key, purpose]) =>
      purpose && NAMED_ALIKE.has(purpose) && key.length >= SHORTEST_COMMON_NAME ? [[key, purpose]] : [],
    ),
  );
}
