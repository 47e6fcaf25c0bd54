import { expect, it } from 'vitest';
import { DEFAULT_CATEGORIES } from '../ledgers/categorySets';
import { matchCategories } from './categoryMatches';

const categories = DEFAULT_CATEGORIES.map((seed) => ({ ...seed, id: seed.name, archived: false }));
const use = (name: string, spent: number[], received: number[] = []) => {
  const side = (amounts: number[]) => ({
    count: amounts.length,
    totalMinor: amounts.reduce((a, b) => a + b, 0),
  });
  return { name, expense: side(spent), income: side(received) };
};
const targetsOf = (uses: ReturnType<typeof use>[], corrections = {}) =>
  Object.fromEntries(
    matchCategories(uses, categories, corrections).matches.map(({ key, target }) => [key, target]),
  );

it.each([
  ['🛒 Groceries', 'Groceries'],
  ['EATING OUT', 'Eating out'],
  ['Restaurants & Bars', 'Eating out'],
  ['Lebensmittel', 'Groceries'],
  ['Public Transit', 'Transport'],
  ['🏠 Rent', 'Housing'],
  ['Pets', 'new'],
  ['Transfers', 'none'],
])('puts %s in %s', (name, target) =>
  expect(targetsOf([use(name, [1])])).toEqual({ [`expense:${name}`]: target }),
);

it('gives a new category an icon that fits, and keeps an emoji only where the words say nothing', () => {
  const { matches } = matchCategories([use('🎁 Gifts', [1]), use('🐶 Rex', [1])], categories);
  expect(matches.map(({ asNew }) => asNew)).toEqual([
    { name: 'Gifts', icon: 'gift' },
    { name: '🐶 Rex', icon: 'paw' },
  ]);
});

it("merges two of a file's categories only when told to", () => {
  const uses = [use('Car insurance', [1]), use('Home insurance', [1, 1])];
  expect(targetsOf(uses)).toEqual({ 'expense:Car insurance': 'new', 'expense:Home insurance': 'Insurance' });
  expect(targetsOf(uses, { 'expense:Car insurance': 'Insurance' })['expense:Car insurance']).toBe(
    'Insurance',
  );
});

it('tells refunds from income', () => {
  expect(
    targetsOf([
      use('Shopping', [90], [30]),
      use('Paychecks', [5], [900]),
      use('General', [90], [50]),
      use('Rent', [], [700]),
    ]),
  ).toEqual({
    'expense:Shopping': 'Shopping',
    'income:Paychecks': 'Salary',
    'expense:General': 'Other',
    'income:General': 'new',
    'income:Rent': 'new',
  });
});
