import { change } from '@cashflow/core/sync/operations';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { serverForFile } from '../../testing/serverForFile';

const server = await serverForFile();
beforeEach(() => server.setNow('2025-03-01T12:00:00Z'));

async function invited(role = 'viewer') {
  const [owner, guest] = [await server.signIn({ pro: true }), await server.signIn()];
  const ledger = await owner.createLedger();
  const invite = await owner.post(`/ledgers/${ledger.id}/invites`, {
    email: guest.email.toUpperCase(),
    role,
  });
  const accept = (user = guest, body = undefined) => user.send('POST', `/invites/${invite.id}/accept`, body);
  const write = (user) =>
    user.send('PUT', `/transactions/${randomUUID()}`, {
      ledgerId: ledger.id,
      amountMinor: 100,
      type: 'expense',
      date: '2025-03-01',
    });
  return { owner, guest, ledger, invite, accept, write, member: `/ledgers/${ledger.id}/members/${guest.id}` };
}

test('an invited viewer reads, and writes only once made an editor', async () => {
  const { owner, guest, ledger, invite, accept, write, member } = await invited();
  expect(invite).toMatchObject({ status: 'pending', expiresAt: '2025-03-08T12:00:00.000Z' });
  expect(server.mail.at(-1)).toMatchObject({ to: guest.email, text: expect.stringContaining(invite.link) });
  expect((await guest.get('/invites')).invites).toMatchObject([{ id: invite.id, ledgerName: 'Home' }]);

  expect((await Promise.all([accept(), accept()])).map(({ status }) => status)).toEqual([200, 200]);
  expect((await guest.get('/ledgers')).ledgers).toMatchObject([{ id: ledger.id, role: 'viewer' }]);
  expect((await write(guest)).status).toBe(403);
  expect((await guest.send('PUT', member, { role: 'editor' })).status).toBe(403);
  await owner.put(member, { role: 'editor' });
  expect((await write(guest)).status).toBe(200);
  expect(
    (await guest.send('POST', `/ledgers/${ledger.id}/invites`, { email: 'a@example.com', role: 'viewer' }))
      .status,
  ).toBe(403);

  await owner.delete(member);
  expect((await write(guest)).status).toBe(404);
  expect((await accept()).status).toBe(409);
  expect(await guest.get(`/invites/${invite.id}`)).toMatchObject({
    status: 'accepted',
    ledgerName: '',
    ownerName: '',
  });
});

test('another address needs the link, and only one of those who race with it joins', async () => {
  const { invite, accept } = await invited();
  const others = [await server.signIn(), await server.signIn()];
  expect((await accept(others[0])).status).toBe(404);
  expect((await accept(others[0], { secret: 'guess' })).status).toBe(404);
  const secret = invite.link.split(`${invite.id}_`)[1];
  const replies = await Promise.all(others.map((user) => accept(user, { secret })));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('an invite ends when it expires, is revoked or is replaced', async () => {
  const [late, revoked, replaced] = [await invited(), await invited(), await invited('editor')];
  await revoked.owner.delete(`/invites/${revoked.invite.id}`);
  await replaced.owner.post(`/ledgers/${replaced.ledger.id}/invites`, {
    email: replaced.guest.email,
    role: 'viewer',
  });
  expect((await revoked.accept()).body.error.message).toContain('withdrawn');
  expect((await replaced.accept()).body.error.message).toContain('withdrawn');
  server.setNow('2025-03-08T12:00:00Z');
  expect((await late.accept()).body.error.message).toContain('expired');
  expect((await late.owner.get(`/ledgers/${late.ledger.id}/members`)).invites).toEqual([]);
});

test('sharing needs the owner’s Pro, and comes back with it', async () => {
  const { owner, guest, ledger, accept } = await invited();
  await server.endPro(owner);
  expect(
    (await owner.send('POST', `/ledgers/${ledger.id}/invites`, { email: 'a@example.com', role: 'viewer' }))
      .status,
  ).toBe(402);
  expect((await accept()).status).toBe(402);
  await server.makePro(owner);
  await accept();
  await server.endPro(owner);
  expect((await guest.get('/ledgers')).ledgers).toEqual([]);
  await server.makePro(owner);
  expect((await guest.get('/ledgers')).ledgers).toHaveLength(1);
});

test('a guest cannot read what was deleted before they joined, while the owner can still bring it back', async () => {
  const { owner, guest, ledger, accept } = await invited();
  const [earlier, later] = await owner.addTransactions(ledger.id, [
    { note: 'Divorce lawyer', amountMinor: 424_242, merchantName: 'Divorce & Co', date: '2025-02-14' },
    { note: 'Bread' },
  ]);
  await owner.delete(`/transactions/${earlier.id}`);
  server.setNow('2025-03-01T12:01:00Z');
  await accept();
  await owner.delete(`/transactions/${later.id}`);

  // A replayed operation answers with whichever rows it names.
  const applied = guest.operation(change('user', null, { id: guest.id, displayName: 'Guest' }));
  await guest.post('/operations', applied);
  const replay = { ...applied, changes: [change('transaction', ledger.id, { id: earlier.id })] };
  const seen = await guest.rows(ledger.id, 'transaction');
  expect(JSON.stringify([seen, await guest.post('/operations', replay)])).not.toMatch(
    /Divorce|:424242|2025-02-14/,
  );
  expect(seen.find(({ id }) => id === earlier.id)).toMatchObject({ deletedAt: '2025-03-01T12:00:00.000Z' });
  expect(seen.find(({ id }) => id === later.id)).toMatchObject({ note: 'Bread' });
  expect(JSON.stringify(await owner.rows(ledger.id, 'transaction'))).toContain('Divorce lawyer');

  await owner.put(`/transactions/${earlier.id}`, { deletedAt: null });
  expect(await guest.rows(ledger.id, 'transaction')).toContainEqual(
    expect.objectContaining({ note: 'Divorce lawyer', amountMinor: 424_242 }),
  );
});

test("an editor can restore only what was deleted since they joined, whatever the devices' clocks say", async () => {
  const { owner, guest, ledger, accept } = await invited('editor');
  const [earlier, later] = await owner.addTransactions(ledger.id, [
    { note: 'Divorce lawyer' },
    { note: 'Bread' },
  ]);
  await owner.put(`/transactions/${earlier.id}`, { deletedAt: '2025-03-01T13:00:00Z' });
  server.setNow('2025-03-01T12:01:00Z');
  await accept();
  await guest.put(`/transactions/${later.id}`, { deletedAt: '2025-03-01T11:00:00Z' });
  await owner.put(`/transactions/${earlier.id}`, { deletedAt: '2025-03-01T14:00:00Z' });

  for (const deletedAt of [null, '2025-03-02T00:00:00Z'])
    expect((await guest.send('PUT', `/transactions/${earlier.id}`, { deletedAt })).status).toBe(403);
  expect(JSON.stringify(await guest.rows(ledger.id, 'transaction'))).not.toContain('Divorce');
  await guest.put(`/transactions/${later.id}`, { deletedAt: null });
  expect(await owner.rows(ledger.id, 'transaction')).toContainEqual(
    expect.objectContaining({ note: 'Bread', deletedAt: null }),
  );
});

test('a member can leave, and the owner cannot', async () => {
  const { owner, guest, ledger, accept, member } = await invited();
  await accept();
  expect((await owner.send('DELETE', `/ledgers/${ledger.id}/members/${owner.id}`)).status).toBe(409);
  expect((await guest.send('DELETE', `/ledgers/${ledger.id}/members/${owner.id}`)).status).toBe(403);
  await guest.delete(member);
  expect((await owner.get(`/ledgers/${ledger.id}/members`)).members).toMatchObject([{ role: 'owner' }]);
});

test('deleting an account erases what it owns, and leaves its transactions elsewhere without a name', async () => {
  const { owner, guest, ledger, accept, write } = await invited('editor');
  await accept();
  await write(guest);
  await server.makePro(guest);
  const own = await guest.createLedger({ name: 'Own' });
  const tagId = randomUUID();
  await guest.write(change('tag', own.id, { id: tagId, name: 'trip' }));
  await guest.addTransaction(own.id, { categoryId: own.category('Groceries'), tagIds: [tagId] });
  const member = await server.addMember(own.id, 'viewer');
  expect(await guest.get('/account/deletion')).toEqual({
    ledgers: [{ name: 'Own', otherMembers: [member.session.user.displayName] }],
  });

  expect((await guest.send('POST', '/account/deletion', {})).status).toBe(400);
  await guest.post('/account/deletion', { confirm: 'delete my account' });
  expect((await guest.send('GET', '/ledgers')).status).toBe(401);
  expect((await member.get('/ledgers')).ledgers).toEqual([]);
  expect(await owner.rows(ledger.id, 'transaction')).toMatchObject([
    { amountMinor: 100, createdBy: null, deletedAt: null },
  ]);
  expect((await (await server.signIn({ email: guest.email })).get('/ledgers')).ledgers).toEqual([]);
});
