import { expect, test } from 'vitest';
import { startTestServer } from '../../testing/server';
import { serverForFile } from '../../testing/serverForFile';

const server = await serverForFile({
  env: { PUBLIC_URL: 'https://money.example.com', CASHFLOW_SIGN_UP: 'Ada@example.com, @example.org' },
});

async function statusOfSignIn(email: string) {
  await server.anonymous.post('/auth/email/start', { email });
  const code = server.codeFor(email);
  return (await server.anonymous.send('POST', '/auth/email/verify', { email, code })).status;
}

test('only listed, invited and existing addresses get an account', async () => {
  const owner = await server.signIn({ pro: true });
  const { id } = await owner.createLedger();
  await owner.post(`/ledgers/${id}/invites`, { email: 'guest@example.com', role: 'viewer' });
  for (const email of ['ada@example.com', 'bo@example.org', 'guest@example.com', owner.email])
    expect(await statusOfSignIn(email), email).toBe(200);
  for (const email of ['eve@example.com', 'eve@notexample.org'])
    expect(await statusOfSignIn(email), email).toBe(403);
});

test('a mistyped list stops the start', async () => {
  await expect(startTestServer({ env: { CASHFLOW_SIGN_UP: 'example.org' } })).rejects.toThrow(
    'CASHFLOW_SIGN_UP: must',
  );
});

test('behind a local proxy each visitor has their own sign-in limit, and cannot claim another', async () => {
  const guess = async (forwardedFor: string) => {
    const reply = await fetch(`${server.url}/auth/email/verify`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor },
      body: JSON.stringify({ email: 'eve@example.com', code: '0' }),
    });
    return reply.status;
  };
  for (let tries = 0; tries < 300; tries++) await guess('192.0.2.1');
  expect(await guess('192.0.2.1')).toBe(429);
  expect(await guess('192.0.2.9, 192.0.2.1')).toBe(429);
  expect(await guess('192.0.2.2')).toBe(400);
});
