import { homedir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { readSettings } from './settings';

test.each([
  [{ CASHFLOW_DATA_DIR: '~/money' }, { dataDir: join(homedir(), 'money') }],
  [{ CASHFLOW_DATA_DIR: `${homedir()}\r` }, { dataDir: homedir() }],
  [{ PORT: ' ' }, { port: 4280 }],
  [{ PUBLIC_URL: 'HTTPS://Money.example.com/' }, { publicUrl: 'https://money.example.com' }],
  [{ TRUST_PROXY: '::1, 10.0.0.0/8' }, { trustedProxies: '::1, 10.0.0.0/8' }],
])('reads %j as it was meant', (env, settings) => {
  expect(readSettings(env)).toMatchObject(settings);
});

test.each([
  ['PUBLIC_URL', 'money.example.com'],
  ['PUBLIC_URL', 'https://money.example.com/app/'],
  ['SMTP_URL', 'smtp:mail.example.com'],
  ['SMTP_URL', 'smtps://ada:pass#word@mail.example.com'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '1'],
  ['TRUST_PROXY', '0.0.0.0/0'],
])('refuses %s=%s by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(`Check the settings. ${name}: must`);
});
