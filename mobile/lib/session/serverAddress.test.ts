import { expect, it, vi } from 'vitest';
import { createApi } from '@/lib/api/client';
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

it.each([
  'localhost:4000',
  'attic',
  'attic.local',
  '10.0.2.2',
  '172.31.0.9',
  '100.101.1.2',
  '[::1]',
  '[fd12::1]:4000',
])('allows http:// to %s', (host) =>
  expect(serverAddressField.parse(`http://${host}`)).toBe(`http://${host}`),
);

it.each([
  'money.example.com',
  '8.8.8.8',
  '134744072',
  '172.32.0.1',
  '192.168.1.1.example.com',
  'attic.local.example.com',
  'localhost@example.com',
  '[2001:db8::1]',
])('refuses http:// to %s, also when it was saved earlier', async (host) => {
  const serverUrl = `http://${host}`;
  expect(serverAddressField.safeParse(serverUrl).error?.issues[0].message).toContain('https://');
  const fetch = vi.fn();
  await expect(createApi({ serverUrl, token: 'secret', fetch }).get('/ledgers')).rejects.toThrow('https://');
  expect(fetch).not.toHaveBeenCalled();
});
