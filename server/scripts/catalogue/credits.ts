import type { ArtworkCredit, SourceCredit } from '@cashflow/core/merchants/catalogue';
import { licenceOf, type Mark } from './marks';

/** One credit for each icon set and licence, the largest first. */
export function creditsFor(logos: { name: string; mark: Mark }[]): ArtworkCredit[] {
  const credits = new Map<string, ArtworkCredit>();
  for (const { name, mark } of logos.toSorted((a, b) => a.name.localeCompare(b.name, 'en'))) {
    const source = `${mark.credit.title} ${mark.credit.licence}`;
    const credit = credits.get(source) ?? { ...mark.credit, merchantNames: [] };
    credit.merchantNames.push(name);
    credits.set(source, credit);
  }
  return [...credits.values()].sort((a, b) => b.merchantNames.length - a.merchantNames.length);
}

export const SOURCES: SourceCredit[] = [
  {
    title: 'Name Suggestion Index',
    author: 'name-suggestion-index contributors',
    url: 'https://github.com/osmlab/name-suggestion-index',
    ...licenceOf('BSD-3-Clause'),
    gives: 'Chains’ names, trades and countries',
  },
  {
    title: 'Food Hygiene Ratings',
    author: 'Food Standards Agency',
    url: 'https://ratings.food.gov.uk/open-data',
    ...licenceOf('OGL-UK-3.0'),
    gives: 'Words and names that many places to eat share',
  },
  {
    title: 'OpenStreetMap',
    author: 'OpenStreetMap contributors',
    url: 'https://www.openstreetmap.org/copyright',
    ...licenceOf('ODbL-1.0'),
    gives: 'Words and names that tell a shop’s trade',
  },
  {
    title: 'Overture Places',
    author: 'Overture Maps Foundation',
    url: 'https://overturemaps.org',
    ...licenceOf('CDLA-Permissive-2.0'),
    gives: 'Words that tell a shop’s trade',
  },
  {
    title: 'GeoNames',
    author: 'GeoNames',
    url: 'https://www.geonames.org',
    ...licenceOf('CC-BY-4.0'),
    gives: 'Names of towns',
  },
  {
    title: 'Faker',
    author: 'Faker contributors',
    url: 'https://fakerjs.dev',
    ...licenceOf('MIT'),
    gives: 'First names, which tell people from firms',
  },
  {
    title: 'Inter',
    author: 'The Inter Project Authors',
    url: 'https://github.com/rsms/inter',
    ...licenceOf('OFL-1.1'),
    gives: 'The letters of chains that have no logo here',
  },
];
