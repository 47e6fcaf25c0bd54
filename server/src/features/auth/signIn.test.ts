import { beforeEach, expect, test } from 'vitest';
import { sessions } from '../../platform/access/userTables';
import { createMailer } from '../../platform/mail/mailer';
import { readSettings } from '../../platform/settings';
import { TestUser } from '../../testing/client';
import { dumpTables } from '../../testing/everyKind';
import { serverForFile } from '../../testing/serverForFile';
import { forgetExpired } from '../upkeep/feature';

const server = await serverForFile();
beforeEach(() => server.setNow('2025-03-01T12:00:00Z'));

const start = (email: string) => server.anonymous.send('POST', '/auth/email/start', { email });
const verify = (email: string, code: string) =>
  server.anonymous.send('POST', '/auth/email/verify', { email, code });
const refused = { status: 400, body: { error: { message: 'Code invalid or expired' } } };

async function codeFor(email: string) {
  await start(email);
  return server.codeFor(email);
}

test('a mailed code opens a session once, and neither is stored or sent back as it is', async () => {
  const started = await start(' Ada@Example.com ');
  const code = server.codeFor('ada@example.com');
  expect(started.body).toEqual({});
  expect(JSON.stringify((await dumpTables(server.db)).sign_in_codes)).not.toContain(code);

  const { body: session } = await verify('ADA@example.com', `${code.slice(0, 3)} ${code.slice(3)}`);
  expect(session.user).toMatchObject({ email: 'ada@example.com', displayName: 'ada', isPro: false });
  expect(session.user).not.toHaveProperty('authSubject');
  expect(JSON.stringify(await dumpTables(server.db))).not.toContain(session.token);
  expect(await new TestUser(server.url, session).get('/ledgers')).toMatchObject({ ledgers: [] });
  expect(await verify('ada@example.com', code)).toMatchObject(refused);

  const again = await verify('ada@example.com', await codeFor('ada@example.com'));
  expect(again.body.user.id).toBe(session.user.id);
});

test("a code is refused after ten minutes, after five wrong tries, and for another's address", async () => {
  const guessed = await codeFor('guess@example.com');
  await Promise.all([1, 2, 3, 4, 5].map((attempt) => verify('guess@example.com', `wrong${attempt}`)));
  expect(await verify('guess@example.com', guessed)).toMatchObject(refused);

  const late = await codeFor('late@example.com');
  expect(await verify('other@example.com', late)).toMatchObject(refused);
  server.setNow('2025-03-01T12:10:01Z');
  expect(await verify('late@example.com', late)).toMatchObject(refused);
});

test('one address gets ten codes an hour', async () => {
  const replies = await Promise.all(Array.from({ length: 11 }, () => start('flood@example.com')));
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
  expect(server.mail.filter(({ to }) => to === 'flood@example.com')).toHaveLength(10);
  server.setNow('2025-03-01T13:00:00Z');
  expect((await start('flood@example.com')).status).toBe(200);
});

test('signing out ends one session, or all of them', async () => {
  const email = 'three@example.com';
  const [phone, laptop, tablet] = await Promise.all([1, 2, 3].map(() => server.signIn({ email })));
  await phone!.post('/auth/sign-out');
  expect((await phone!.send('GET', '/ledgers')).status).toBe(401);
  expect((await laptop!.send('GET', '/ledgers')).status).toBe(200);
  await laptop!.post('/auth/sign-out', { everywhere: true });
  expect((await tablet!.send('GET', '/ledgers')).status).toBe(401);
});

test('a session lasts 90 days from its last use', async () => {
  const [used, idle] = [await server.signIn(), await server.signIn()];
  server.setNow('2025-05-01T12:00:00Z');
  expect((await used.get('/ledgers')).sessionExpiresAt).toBe('2025-07-30T12:00:00.000Z');
  server.setNow('2025-06-01T12:00:00Z');
  expect((await idle.send('GET', '/ledgers')).status).toBe(401);
  await server.runJob(forgetExpired);
  expect(await server.db.select({ userId: sessions.userId }).from(sessions)).toEqual([{ userId: used.id }]);
});

test('hosted mode needs SMTP, and has no local billing', () => {
  const hosted = readSettings({ PUBLIC_URL: 'https://money.example.com/' });
  expect(hosted).toMatchObject({ publicUrl: 'https://money.example.com', localBilling: false });
  expect(() => createMailer(hosted)).toThrow('SMTP_URL');
});
