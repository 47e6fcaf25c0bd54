import { expect, it } from 'vitest';
import { serverAddressField } from './serverAddress';

it.each([
  ['money.example.com', 'https://money.example.com'],
  [' HTTPS://Money.Example.com/app/transactions?q=1 ', 'https://money.example.com'],
  ['192.168.1.20:4000', 'http://192.168.1.20:4000'],
  ['attic.local:4000/', 'http://attic.local:4000'],
  ['10.example.com', 'https://10.example.com'],
])('reads the server address %j as %s', (typed, origin) => {
  expect(serverAddressField.parse(typed)).toBe(origin);
});

it.each(['', 'two words', 'ftp://money.example.com'])('refuses the server address %j', (typed) => {
  expect(serverAddressField.safeParse(typed).success).toBe(false);
});
