import { expect, test } from 'vitest';
import { inferPurpose } from './inferPurpose';

test.each([
  ['Food', 'food'],
  ['🛒 Groceries', 'groceries'],
  ['🛒', 'groceries'],
  ['✈️ Someday', 'travel'],
  ['Lebensmittel', 'groceries'],
  ['Santé', 'health'],
  ['Продукты', 'groceries'],
  ['Food & Dining', 'food'],
  ['Restaurants', 'eating_out'],
  ['Gas', 'fuel'],
  ['Gas & Electric', 'energy'],
  ['Car insurance', 'insurance'],
  ['Home insurance', 'insurance'],
  ['Phone bill', 'phone'],
  ['School fees', 'education'],
  ['Gifts & Donations', 'gifts'],
  ['Bills: Water', 'water'],
  ['Pet food', 'pets'],
  ['Grandma', null],
])('an expense category called %s is for %s', (name, purpose) => {
  expect(inferPurpose({ name, kind: 'expense', icon: 'tag' })).toBe(purpose);
});

test('the name outranks the icon, and the icon serves where the name says nothing', () => {
  expect(inferPurpose({ name: 'Pets', kind: 'expense', icon: 'cart' })).toBe('pets');
  expect(inferPurpose({ name: 'The big shop', kind: 'expense', icon: 'cart' })).toBe('groceries');
});

test('one word means different things for money in and money out', () => {
  expect(inferPurpose({ name: 'Interest', kind: 'income' })).toBe('interest');
  expect(inferPurpose({ name: 'Interest', kind: 'expense' })).toBe('interest_charged');
});
