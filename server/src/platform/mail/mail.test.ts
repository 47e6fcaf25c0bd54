import { change } from '@cashflow/core/sync/operations';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { createTransport } from 'nodemailer';
import PostalMime, { type Email } from 'postal-mime';
import { afterAll, expect, test } from 'vitest';
import { TestUser } from '../../testing/client';
import { serverForFile } from '../../testing/serverForFile';
import { connectionRules } from './mailer';

const UNDELIVERABLE = 'nobody@example.com';
const delivered: (Email & { recipients: string[] })[] = [];

const { SMTPServer } = createRequire(import.meta.url)('smtp-server');
const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, done) => done(address === UNDELIVERABLE && new Error('No such mailbox')),
  async onData(stream, { envelope }, done) {
    const recipients = envelope.rcptTo.map(({ address }) => address);
    delivered.push({ ...(await PostalMime.parse(await buffer(stream))), recipients });
    done();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
afterAll(() => smtp.close());

const server = await serverForFile({
  env: {
    PUBLIC_URL: 'https://money.example.com',
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
  },
});

async function signInByMail(email: string) {
  await server.anonymous.post('/auth/email/start', { email });
  expect(delivered.at(-1)).toMatchObject({
    recipients: [email],
    from: { address: 'cashflow@money.example.com' },
  });
  const [code] = /\d{6}/.exec(delivered.at(-1)!.text!)!;
  return new TestUser(server.url, await server.anonymous.post('/auth/email/verify', { email, code }));
}

test('an invite reaches just its address, its names stay text, and its link lets the reader join', async () => {
  const owner = await server.signIn({ pro: true });
  const displayName = 'Ada\r\nBcc: eve@example.com\r\n.\r\n=?utf-8?Q?Bank?=';
  await owner.write(change('user', null, { id: owner.id, displayName }));
  const ledger = await owner.createLedger({ name: '<a href="//x">Καφές ☕</a>\u2028\u202eTo: x' });
  await owner.post(`/ledgers/${ledger.id}/invites`, { email: 'guest@example.com', role: 'viewer' });

  const { recipients, subject, text, html, attachments, headers } = delivered.at(-1)!;
  const headline =
    'Ada Bcc: eve@example.com . =?utf-8?Q?Bank?= invited you to “<a href="//x">Καφές ☕</a> To: x” on Cashflow';
  expect({ recipients, subject, html, attachments }).toEqual({
    recipients: ['guest@example.com'],
    subject: headline,
    html: undefined,
    attachments: [],
  });
  expect(headers.filter(({ key }) => ['to', 'cc', 'bcc'].includes(key))).toMatchObject([
    { value: 'guest@example.com' },
  ]);
  expect(text!.split('\n')[0]).toContain(headline);

  const [, id, secret] = /https:\/\/money\.example\.com\/app\/invite\/([^_]+)_(\S+)/.exec(text!)!;
  const reader = await signInByMail('another-address@example.com');
  await reader.post(`/invites/${id}/accept`, { secret });
  expect((await reader.get('/ledgers')).ledgers).toMatchObject([{ id: ledger.id, role: 'viewer' }]);
});

test('mail that cannot be sent is reported, and leaves no invite behind', async () => {
  const failure = { status: 503, body: { error: { code: 'mail_failed' } } };
  const email = UNDELIVERABLE;
  expect(await server.anonymous.send('POST', '/auth/email/start', { email })).toMatchObject(failure);

  const owner = await server.signIn({ pro: true });
  const path = `/ledgers/${(await owner.createLedger()).id}`;
  expect(await owner.send('POST', `${path}/invites`, { email, role: 'editor' })).toMatchObject(failure);
  expect((await owner.get(`${path}/members`)).invites).toEqual([]);
});

test('a mail server on another machine gets nothing unless it offers TLS', async () => {
  const { port } = smtp.server.address();
  const send = (name: string) =>
    createTransport({ host: '127.0.0.1', port, ...connectionRules(`smtp://ada:secret@${name}`) }).sendMail({
      ...{ from: 'a@example.com', to: 'b@example.com', text: 'code' },
    });
  for (const name of ['mail.example.com', '192.168.1.5', 'localhost.example.com', '127.0.0.1.example.com'])
    await expect(send(name), name).rejects.toMatchObject({ code: 'ETLS' });
  for (const name of ['localhost', '[::1]']) expect((await send(name)).accepted).toHaveLength(1);
});
