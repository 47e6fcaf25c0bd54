import { describe, expect, it } from 'vitest';
import { builtInCatalogue, recogniserOf } from '../testing/builtInCatalogue';
import { WORD_FILES, wordListsIn } from './tradeWords';

const catalogue = builtInCatalogue();
const recognisers = {
  gb: recogniserOf(catalogue, 'GBP'),
  us: recogniserOf(catalogue, 'USD'),
  au: recogniserOf(catalogue, 'AUD'),
  br: recogniserOf(catalogue, 'BRL'),
  pl: recogniserOf(catalogue, 'PLN'),
  de: recogniserOf(catalogue, 'EUR', [], 'Europe/Berlin'),
};

function expectPurposes(cases: [country: keyof typeof recognisers, text: string, purpose: string | null][]) {
  it.each(cases)('in %s, %j is for %s', (country, text, purpose) =>
    expect(recognisers[country](text)).toMatchObject({ merchant: null, purpose }),
  );
}

describe('a trade word of the country', () =>
  expectPurposes([
    ['br', 'PAMONHARIA OLLERTON', 'restaurant'],
    ['br', 'OLLERTON IMOVEIS LTDA', 'rent'],
    ['pl', 'WULKANIZACJA OLLERTON', 'car'],
    ['de', 'BLUMENLADEN OLLERTON', 'gifts'],
    ['de', 'OLLERTON ALLG. VERS', 'insurance'],
    ['au', 'OLLERTON IMPERIAL HOTEL', 'bar'],
    ['gb', 'OLLERTON ROVERS', null],
    ['gb', 'OLLERTON PHOTOLAND', null],
  ]));

describe('a trade word that is cut off or run together', () =>
  expectPurposes([
    ['br', 'OLLERTONSORVETES', 'cafe'],
    ['br', 'OLLERTON COMERCIO DE ALIM', 'groceries'],
    ['br', 'PAG*ZqLavagem', 'car'],
    ['pl', 'OLLERTON I SYN KWIACIAR', 'gifts'],
    ['us', 'OLLERTON MAIL ORDER PHA', 'pharmacy'],
    ['us', 'ZQ PHA', null],
    ['au', 'OLLERTONFOODS', 'groceries'],
  ]));

describe('a name with two trades', () =>
  expectPurposes([
    ['us', 'OLLERTON THAI MASSAGE', 'personal_care'],
    ['us', 'OLLERTON PANCAKE PHARMACY', 'pharmacy'],
    ['us', 'OLLERTON BURGER TOWING', 'car'],
    ['br', 'LIVRARIA TAVERNA OLLERTON', 'books'],
    ['gb', 'OLLERTON TREE SURGERY', 'repairs'],
    ['us', 'OLLERTON DAILY NEWS', 'news'],
  ]));

describe('an ordinary word', () =>
  expectPurposes([
    ['us', 'OLLERTON CONCRETE', 'repairs'],
    ['us', 'CONCRETE OLLERTON', null],
    ['us', 'OLLERTON SUBS', 'takeaway'],
    ['gb', 'OLLERTON SUBS', null],
    ['gb', 'OLLERTON MARKET DRAYTON', null],
  ]));

describe('a hint', () =>
  expectPurposes([
    ['gb', 'OLLERTON MUMBAI HOUSE LEEDS', 'restaurant'],
    ['gb', 'OLLERTON MUMBAI IND', null],
    ['gb', 'OLLERTON TOKYO JPN', null],
    ['us', 'OLLERTON SPICE', 'restaurant'],
    ['us', 'OLLERTON SPICE CONSULTING', null],
    ['us', 'EL OLLERTON', 'restaurant'],
    ['us', 'EL PASO OLLERTON', null],
    ['us', "OLLERTON'S", 'restaurant'],
    ['us', "OLLERTON'S WIDGETRY", null],
  ]));

describe('a name that many places share', () =>
  expectPurposes([
    ['gb', 'THE RAILWAY', 'bar'],
    ['gb', 'THE BARLEY MOW OLLERT', 'bar'],
    ['gb', 'OLLERTON RAILWAY', 'public_transport'],
  ]));

it('knows a till that serves one trade', () => {
  expect(recognisers.us('BOPPLE*OLLERTON').purpose).toBe('restaurant');
  expect(recognisers.us('TST* OLLERTON THE TAILOR').purpose).toBe('restaurant');
  expect(recognisers.us('SQ *OLLERTON').purpose).toBeNull();
});

it.each(WORD_FILES)('%s.csv has plain entries, each with one meaning in a country', (file) => {
  const lists = wordListsIn(file);
  const entries = lists.flatMap(({ countries, words }) => words.map((word) => `${countries} ${word}`));
  const isPlain = (word: string): boolean => /^(?:-?[a-z]+|[a-z]+-|[a-z]+(?:_[a-z]+)+)$/.test(word);
  expect(lists.flatMap(({ words }) => words).filter((word) => !isPlain(word))).toEqual([]);
  expect(entries.toSorted().filter((entry, at, all) => entry === all[at + 1])).toEqual([]);
});
