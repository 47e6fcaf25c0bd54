import { change } from '@cashflow/core/sync/operations';
import { randomUUID as uuid } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import type { TestUser } from '../../testing/client';
import { dumpTables, seedEveryKind } from '../../testing/everyKind';
import { serverForFile } from '../../testing/serverForFile';
import { purgeLedgers } from './purge';

const server = await serverForFile();
beforeEach(() => server.setNow('2025-03-01T12:00:00Z'));

const statusOf = async (...call: [TestUser, string, string, unknown?]) =>
  (await call[0].send(call[1], call[2], call[3])).status;
const tryTransaction = (user: TestUser, ledgerId: string) =>
  statusOf(user, 'PUT', `/transactions/${uuid()}`, {
    ledgerId,
    amountMinor: 1,
    type: 'income',
    date: '2025-03-01',
  });

describe('the free plan', () => {
  test('has one ledger, against racing requests and on restoring one', async () => {
    const user = await server.signIn();
    const create = () => statusOf(user, 'PUT', `/ledgers/${uuid()}`, { name: 'Home', currency: 'EUR' });
    expect((await Promise.all([create(), create(), create(), create()])).sort()).toEqual([
      200, 402, 402, 402,
    ]);

    const [{ id }] = (await user.get('/ledgers')).ledgers;
    await user.delete(`/ledgers/${id}`);
    expect(await create()).toBe(200);
    expect(await statusOf(user, 'POST', `/ledgers/${id}/restore`)).toBe(402);
  });

  test('has three budgets, against racing requests and on restoring one', async () => {
    const user = await server.signIn();
    const ledger = await user.createLedger();
    const send = (row: { id: string; categoryId?: string; deletedAt?: string | null }) =>
      statusOf(user, 'POST', '/operations', user.operation(change('budget', ledger.id, row)));
    const create = (place: number) => send({ id: uuid(), categoryId: ledger.categories[place]!.id });
    expect((await Promise.all([0, 1, 2, 3, 4].map(create))).sort()).toEqual([200, 200, 200, 402, 402]);

    const { id } = (await user.rows(ledger.id, 'budget'))[0]!;
    await send({ id, deletedAt: '2025-03-01T12:00:00Z' });
    expect(await create(5)).toBe(200);
    expect(await send({ id, deletedAt: null })).toBe(402);
  });
});

test('when Pro runs out, only the default ledger stays writable, and members lose access until renewal', async () => {
  const owner = await server.signIn();
  const bought = await owner.post('/billing/purchase', { productId: 'pro.monthly' });
  expect(bought).toMatchObject({ user: { isPro: true }, entitlement: { productId: 'pro.monthly' } });
  const home = await owner.createLedger();
  // One is made in the same instant, and one on a device whose clock is slow. The first is still the default.
  const work = await owner.createLedger();
  const slowClock = { name: 'Trip', currency: 'EUR', updatedAt: '2025-02-01T12:00:00Z' };
  const trip = await owner.put(`/ledgers/${uuid()}`, slowClock);
  const editor = await server.addMember(home.id, 'editor');

  server.setNow(bought.entitlement.expiresAt);
  expect(await owner.post('/billing/restore')).toMatchObject({ entitlement: null, user: { isPro: false } });
  expect((await owner.get('/ledgers')).ledgers).toMatchObject([
    { id: home.id, locked: false },
    { id: work.id, locked: true },
    { id: trip.id, locked: true },
  ]);
  expect([await tryTransaction(owner, home.id), await tryTransaction(owner, work.id)]).toEqual([200, 402]);
  expect(await statusOf(owner, 'PUT', `/ledgers/${work.id}`, { name: 'Other' })).toBe(402);
  expect(await owner.rows(work.id, 'category')).toHaveLength(18);
  expect(await statusOf(owner, 'DELETE', `/ledgers/${trip.id}`)).toBe(200);
  expect((await editor.get('/ledgers')).ledgers).toEqual([]);
  expect(await tryTransaction(editor, home.id)).toBe(404);

  await owner.write(change('user', null, { id: owner.id, defaultLedgerId: work.id }));
  expect([await tryTransaction(owner, home.id), await tryTransaction(owner, work.id)]).toEqual([402, 200]);

  await owner.post('/billing/purchase', { productId: 'pro.yearly' });
  expect(await tryTransaction(editor, home.id)).toBe(200);
  expect(await owner.delete('/billing/entitlement')).toMatchObject({ user: { isPro: false } });
});

test('without local billing nobody can give themselves Pro', async ({ onTestFinished }) => {
  server.services.settings.localBilling = false;
  onTestFinished(() => void (server.services.settings.localBilling = true));
  const user = await server.signIn();
  expect(await statusOf(user, 'POST', '/billing/purchase', { productId: 'pro.yearly' })).toBe(403);
  const forged = { id: user.id, isPro: true, proExpiresAt: '2099-01-01T00:00:00Z' };
  expect((await user.write(change('user', null, forged))).user).toMatchObject([{ isPro: false }]);
});

test("editors write transactions, viewers nothing, and only the owner the ledger's own fields", async () => {
  const owner = await server.signIn({ pro: true });
  const { id } = await owner.createLedger({ archivedAt: '2025-02-01T00:00:00Z' });
  const [editor, viewer] = [await server.addMember(id, 'editor'), await server.addMember(id, 'viewer')];
  expect([await tryTransaction(editor, id), await tryTransaction(viewer, id)]).toEqual([200, 403]);
  expect(await viewer.rows(id, 'transaction')).toMatchObject([{ createdBy: editor.id }]);
  expect(await statusOf(editor, 'PUT', `/ledgers/${id}`, { name: 'Mine' })).toBe(403);
  expect(await statusOf(editor, 'DELETE', `/ledgers/${id}`)).toBe(403);
  const renameOwner = editor.operation(change('user', null, { id: owner.id, displayName: 'Eve' }));
  expect(await statusOf(editor, 'POST', '/operations', renameOwner)).toBe(404);
});

test("a deleted ledger can be restored for 30 days by the server's clock, and is then purged", async () => {
  const owner = await server.signIn({ pro: true });
  const { ledger } = await seedEveryKind(server, owner, 'Old');
  const path = `/ledgers/${ledger.id}`;
  await owner.write(change('ledger', ledger.id, { id: ledger.id, deletedAt: '1999-01-01T00:00:00Z' }));
  expect([await statusOf(owner, 'GET', `${path}/changes`), await tryTransaction(owner, ledger.id)]).toEqual([
    404, 404,
  ]);

  server.setNow('2025-03-31T11:00:00Z');
  await server.runJob(purgeLedgers);
  expect((await owner.get('/ledgers/deleted')).ledgers).toMatchObject([{ id: ledger.id }]);
  await owner.post(`${path}/restore`);
  expect(await owner.rows(ledger.id, 'transaction')).toHaveLength(1);

  await owner.delete(path);
  server.setNow('2025-04-30T11:00:01Z');
  expect(await statusOf(owner, 'POST', `${path}/restore`)).toBe(404);
  // The clock has leapt, and is believed a week later.
  for (const day of ['04-30', '05-07']) {
    server.setNow(`2025-${day}T11:00:01Z`);
    await server.runJob(purgeLedgers);
  }
  expect(Object.values(await dumpTables(server.db, ledger.id)).flat()).toEqual([]);
});
