import { describe, expect, it } from 'vitest';
import { LEDGER_TEMPLATES } from '../ledgers/templates';
import { categoryPlacer } from '../merchants/placing';
import { defaultsOf } from '../model/derived';
import type { Category } from '../model/rows';
import { initialsOf } from '../text/initials';
import { likelyFor, type Unsorted } from './likely';
import { purposeAfterRenaming } from './newCategory';
import { sortingProgress } from './progress';

const stored = (seeds: readonly object[]) =>
  seeds.map((seed: Partial<Category>, position) => ({
    ...defaultsOf('category'),
    kind: 'expense',
    ...seed,
    position,
    id: seed.name,
  })) as Category[];
const everyday = stored(LEDGER_TEMPLATES.everyday.categories);

describe('a purpose', () => {
  it.each([
    ['household', 'marketplace', 'Shopping'],
    ['household', 'pharmacy', 'Health'],
    ['household', 'fuel', 'Transport'],
    ['business', 'software', 'Software'],
    ['business', 'rent', 'Workspace'],
    ['business', 'cafe', 'Meals'],
    ['trip', 'entertainment', 'Activities'],
    ['everyday', 'insurance', 'Insurance'],
    ['everyday', 'charity', 'Other'],
    ['everyday', 'services', 'Bills'],
    ['everyday', 'other', null],
    ['trip', 'doctor', null],
  ] as const)('in a %s ledger, %s goes under %s', (template, purpose, name) => {
    expect(categoryPlacer(stored(LEDGER_TEMPLATES[template].categories))(purpose)).toBe(name);
  });

  it('reaches categories that were made without one, the narrowest first', () => {
    const place = categoryPlacer(stored([{ name: 'Food' }, { name: '🛒 Groceries' }]));
    expect([place('groceries'), place('cafe')]).toEqual(['🛒 Groceries', 'Food']);
  });

  it('falls back on a category named Other, and not on any that wants no suggestions', () => {
    const placeIn = (name: string) => categoryPlacer(stored([{ name, purpose: 'other' }]))('charity');
    expect(['Miscellaneous', 'Wedding'].map(placeIn)).toEqual(['Miscellaneous', null]);
  });

  it('survives a new name, unless that means something else', () => {
    const renamed = (name: string) => purposeAfterRenaming(everyday[0]!, name);
    expect(['The big shop', 'Food', 'Pets'].map(renamed)).toEqual(['groceries', 'groceries', 'pets']);
    expect(['Pets & groceries', 'Pets and toys'].map(renamed)).toEqual(['groceries', 'pets']);
  });
});

describe('what is likely for a merchant', () => {
  const totals = [
    { categoryId: 'Groceries', type: 'expense', amountMinor: 400_000, count: 100 },
    { categoryId: 'Eating out', type: 'expense', amountMinor: 60_000, count: 100 },
  ] as const;
  const likely = (merchant: Partial<Unsorted>, categories = everyday) =>
    likelyFor(
      {
        key: '~someone',
        type: 'expense',
        amountMinor: 500,
        count: 1,
        distinctAmounts: 1,
        dates: { start: '2026-01-01', end: '2026-12-01' },
        purpose: null,
        ownCategoryIds: [],
        ...merchant,
      },
      { categories, choices: [{ merchantKey: '~climbingworks', categoryId: 'Leisure' }], totals },
    );
  const first = (merchant: Partial<Unsorted>) => likely(merchant).categories[0]?.name;

  it('follows its other transactions, a similar name, its rhythm or its size', () => {
    expect(first({ ownCategoryIds: ['Health'] })).toBe('Health');
    expect(first({ key: '~climbinglab' })).toBe('Leisure');
    expect(first({ count: 12, amountMinor: 12 * 95_000 })).toBe('Housing');
    expect(first({ count: 12, amountMinor: 12 * 599 })).toBe('Subscriptions');
    expect([first({ amountMinor: 450 }), first({ amountMinor: 5200 })]).toEqual(['Eating out', 'Groceries']);
  });

  it.each([
    ['SQ *OLLERTON', 'Eating out'],
    ['THE OLLERTON', 'Eating out'],
    ['PAYPAL *OLLERTON', 'Shopping'],
    ['OLLERTON.IO', 'Subscriptions'],
    ['DIRECT DEBIT OLLERTON', 'Bills'],
  ])('follows the way that %s was paid', (bankText, name) => {
    expect(first({ amountMinor: 5200, sample: { bankText } })).toBe(name);
  });

  it('may be a new category, or a transfer', () => {
    const withoutOther = everyday.filter(({ name }) => name !== 'Other');
    expect(likely({ purpose: 'charity' }, withoutOther)).toMatchObject({
      missing: 'charity',
      isTransfer: false,
    });
    expect(likely({ purpose: 'broker' })).toMatchObject({ missing: null, isTransfer: true });
  });
});

it('never reads as all sorted while anything is left', () => {
  const totals = [
    { categoryId: 'a', type: 'expense', amountMinor: 1_000_000, count: 9 },
    { categoryId: null, type: 'expense', amountMinor: 1, count: 1 },
  ] as const;
  expect(sortingProgress(totals, 'expense').uncategorisedPercent).toBe(1);
  expect(sortingProgress([], 'expense').uncategorisedPercent).toBe(0);
});

it('gives the nearest percentage of what is uncategorised', () => {
  const totals = [
    { categoryId: 'a', type: 'expense', amountMinor: 9_790, count: 9 },
    { categoryId: null, type: 'expense', amountMinor: 210, count: 1 },
  ] as const;
  expect(sortingProgress(totals, 'expense').uncategorisedPercent).toBe(2);
});

it('takes initials from the words that matter', () => {
  expect(['The Corner Deli Ltd', "Żabka's", '🍕'].map(initialsOf)).toEqual(['CD', 'Ż', '🍕']);
});
