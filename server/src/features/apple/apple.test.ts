import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { readSettings } from '../../platform/settings';
import { TestUser } from '../../testing/client';
import { serverForFile } from '../../testing/serverForFile';
import { appleSettings } from './settings';
import { startAppleStandIn } from './testing/standIn';

const apple = await startAppleStandIn();
const server = await serverForFile({ env: apple.env });
afterAll(() => apple.close());

const nonce = 'a secret that only the app knows';
const hashed = createHash('sha256').update(nonce).digest('hex');
const signIn = (body) => server.anonymous.send('POST', '/auth/apple', { nonce, ...body });
const withClaims = async (claims, key) =>
  signIn({ identityToken: await apple.identityToken({ sub: randomUUID(), nonce: hashed, ...claims }, key) });

test.each([
  ['audience', { aud: 'another.app' }],
  ['issuer', { iss: 'https://example.com' }],
  ['nonce', { nonce: 'other' }],
  ['nonce, sent in the clear', { nonce }],
  ['expiry', { exp: 1_000_000 }],
  ['signature', {}, generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey],
])('a token with the wrong %s is refused', async (_fault, claims, key = undefined) => {
  expect(await withClaims(claims, key)).toMatchObject({
    status: 400,
    body: { error: { code: 'apple_refused' } },
  });
});

test('a user is known by subject, and joins an account only through a verified address', async () => {
  const existing = await server.signIn();
  const unverified = await withClaims({ email: existing.email, email_verified: 'false' });
  expect(unverified.body.user).toMatchObject({ email: null });
  expect(unverified.body.user.id).not.toBe(existing.id);

  expect((await withClaims({ sub: 'same', email: existing.email, email_verified: true })).body.user.id).toBe(
    existing.id,
  );
  expect(
    (await withClaims({ sub: 'same', email: 'new@example.com', email_verified: true })).body.user.id,
  ).toBe(existing.id);
});

test('a code works once, and deleting the account revokes its token', async () => {
  const authorizationCode = apple.grant(
    { sub: 'leaver', nonce: hashed },
    `${server.url}/auth/apple/callback`,
  );
  const { body: session } = await signIn({ authorizationCode, name: 'Test User' });
  expect(session.user.displayName).toBe('Test User');
  expect((await signIn({ authorizationCode })).status).toBe(400);

  await new TestUser(server.url, session).post('/account/deletion', { confirm: 'delete my account' });
  await server.drainJobs();
  expect(apple.revoked).toEqual(['refresh-leaver']);
});

test('the callback returns only to the app', async () => {
  const post = (fields) =>
    server.anonymous.fetch('/auth/apple/callback', {
      method: 'POST',
      body: new URLSearchParams(fields),
      redirect: 'manual',
    });
  expect((await post({ state: 'phone:abcdefgh', code: 'c&d' })).headers.get('location')).toBe(
    'cashflow://sign-in?code=c%26d&name=&state=abcdefgh',
  );
  expect((await post({ state: 'https://example.com:abcdefgh', code: 'c' })).status).toBe(400);
});

test('half of the credentials is an error that names the rest', () => {
  expect(appleSettings(readSettings({}))).toBeNull();
  expect(() => appleSettings(readSettings({ APPLE_CLIENT_ID: 'x' }))).toThrow('APPLE_TEAM_ID: is needed');
});
