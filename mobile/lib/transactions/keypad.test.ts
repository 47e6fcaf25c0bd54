import { expect, it } from 'vitest';
import { withKey } from './keypad';

it.each([
  ['1 2 . 5 0', 2, '12.50'],
  ['1 2 , 5 0 9', 2, '12,50'],
  ['1 . 2 3 4 5', 3, '1.234'],
  ['. 5', 2, '0.5'],
  ['0 0 7', 2, '7'],
  ['1 . . 5', 2, '1.5'],
  ['00 1 5 00', 0, '1500'],
  ['1 2 3 4 5 6 7 8 9 0 1 . 5', 2, '1234567890.5'],
])('turns the keys %s, with %i decimals, into %s', (keys, decimals, text) => {
  expect(keys.split(' ').reduce((typed, key) => withKey(typed, key, decimals), '')).toBe(text);
});
