import { change } from '@cashflow/core/sync/operations';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import type { TestUser } from '../../testing/client';
import { serverForFile } from '../../testing/serverForFile';

const server = await serverForFile({ now: '2025-03-10T12:00:00Z' });

async function twoLedgers(homeCurrency = 'EUR') {
  const owner = await server.signIn();
  await owner.post('/billing/purchase', { productId: 'pro.yearly' });
  const studio = await owner.createLedger({ name: 'Secret studio' });
  const home = await owner.createLedger({ name: 'Home', currency: homeCurrency });
  const id = randomUUID();
  const draw = { fromLedgerId: studio.id, toLedgerId: home.id, amountMinor: 80_000, date: '2025-03-05' };
  const both = async () => [
    ...(await owner.rows(studio.id, 'transaction')),
    ...(await owner.rows(home.id, 'transaction')),
  ];
  return { owner, studio, home, id, path: `/ledger-transfers/${id}`, draw, both };
}

async function editorOf(owner: TestUser, ledgerId: string) {
  const editor = await server.signIn();
  const invite = await owner.post(`/ledgers/${ledgerId}/invites`, { email: editor.email, role: 'editor' });
  await editor.post(`/invites/${invite.id}/accept`);
  return editor;
}

test('a transfer is a row in each ledger that does not count, and is edited and deleted as one', async () => {
  const { owner, path, draw, both } = await twoLedgers();
  await owner.put(path, draw);
  await owner.put(path, draw);
  const side = { amountMinor: 80_000, date: '2025-03-05', isTransfer: true, status: 'dismissed' };
  expect(await both()).toMatchObject([
    { ...side, type: 'expense' },
    { ...side, type: 'income' },
  ]);

  const edit = { amountMinor: 90_000, date: '2025-03-06', note: 'March' };
  await owner.put(path, edit);
  expect(await both()).toMatchObject([edit, edit]);
  await owner.delete(path);
  expect((await both()).map(({ deletedAt }) => deletedAt !== null)).toEqual([true, true]);
});

test('the receiving side can count it as income, and the sending side never counts', async () => {
  const { owner, home, id, path, draw, both } = await twoLedgers();
  await owner.put(path, { ...draw, countsAsIncome: true, toCategoryId: home.category('Salary') });
  expect(await both()).toMatchObject([
    { status: 'dismissed' },
    { status: 'posted', categoryId: home.category('Salary') },
  ]);

  await owner.put(`/transactions/${id}`, { isTransfer: false });
  const ordinary = { status: 'posted', otherLedgerId: null, otherSideId: null };
  expect(await both()).toMatchObject([ordinary, ordinary]);
});

test('an edit of one side as a plain transaction reaches the other', async () => {
  const { owner, path, draw, both } = await twoLedgers();
  const { from, to } = await owner.put(path, draw);
  await owner.put(`/transactions/${to.id}`, { amountMinor: 500, date: '2025-02-01' });
  await owner.delete(`/transactions/${from.id}`);
  const gone = { amountMinor: 500, date: '2025-02-01', deletedAt: expect.any(String) };
  expect(await both()).toMatchObject([gone, gone]);
  await owner.put(`/transactions/${to.id}`, { deletedAt: null });
  expect(await both()).toMatchObject([{ deletedAt: null }, { deletedAt: null }]);
});

test('across currencies both amounts are needed, and each side keeps its own', async () => {
  const { owner, id, path, draw, both } = await twoLedgers('JPY');
  expect(await owner.send('PUT', path, draw)).toMatchObject({
    status: 400,
    body: { error: { message: /JPY/ } },
  });
  await owner.put(path, { ...draw, toAmountMinor: 130_000 });
  await owner.put(`/transactions/${id}`, { amountMinor: 81_000 });
  expect(await both()).toMatchObject([{ amountMinor: 81_000 }, { amountMinor: 130_000 }]);
});

test('rows that both ledgers hold are linked, and keep their dates', async () => {
  const { owner, studio, home, both } = await twoLedgers();
  const sent = await owner.addTransaction(studio.id, { date: '2025-03-01' });
  const received = await owner.addTransaction(home.id, { type: 'income', date: '2025-03-03' });
  await owner.put(`/ledger-transfers/${sent.id}`, { toTransactionId: received.id });
  expect(await both()).toMatchObject([
    { date: '2025-03-01', otherSideId: received.id, isTransfer: true },
    { date: '2025-03-03', otherSideId: sent.id, isTransfer: true },
  ]);
});

test('a statement that brings the typed side adds no second row', async () => {
  const { owner, home, path, draw } = await twoLedgers();
  const { to } = await owner.put(path, draw);
  const body = 'Date,Description,Amount\n2025-03-06,FERN DESIGN DRAWINGS,800.00\n2025-03-06,TESCO,-12.00\n';
  await owner.fetch(`/ledgers/${home.id}/statements`, {
    method: 'POST',
    body,
    headers: { 'content-type': 'text/csv' },
  });
  const live = (await owner.rows(home.id, 'transaction')).filter(
    (row) => !row.deletedAt && row.type === 'income',
  );
  expect(live).toMatchObject([{ id: to.id, isTransfer: true, bankText: 'FERN DESIGN DRAWINGS' }]);
});

test.each([
  ['the same ledger twice', (draw) => ({ ...draw, toLedgerId: draw.fromLedgerId })],
  ['two amounts in one currency', (draw) => ({ ...draw, toAmountMinor: 1 })],
  ['no date', (draw) => ({ ...draw, date: undefined })],
])('%s is refused, and nothing is stored', async (_name, spoil) => {
  const { owner, path, draw, both } = await twoLedgers();
  expect((await owner.send('PUT', path, spoil(draw))).status).toBe(400);
  expect(await both()).toEqual([]);
});

test('a member of one ledger sees that side alone, and cannot change the other', async () => {
  const { owner, studio, home, path, draw, both } = await twoLedgers();
  const editor = await editorOf(owner, home.id);
  const { from, to } = await owner.put(path, draw);
  const seen = JSON.stringify([
    await editor.get(`/ledgers/${home.id}/transactions`),
    await editor.get('/export?format=json'),
  ]);
  expect(seen).toContain(to.id);
  expect(seen).not.toContain(studio.name);

  expect((await editor.send('PUT', path, draw)).status).toBe(404);
  expect((await editor.send('DELETE', `/ledger-transfers/${to.id}`)).status).toBe(403);
  expect((await editor.send('PUT', `/transactions/${to.id}`, { amountMinor: 1 })).status).toBe(403);
  expect((await editor.send('DELETE', `/transactions/${to.id}`)).status).toBe(403);
  await editor.put(`/transactions/${to.id}`, { note: 'Thanks' });
  await editor.put(`/transactions/${to.id}`, { amountMinor: 1, otherSideId: null });
  expect(await both()).toMatchObject([from, { amountMinor: 1, note: 'Thanks', otherLedgerId: studio.id }]);
});

test('naming a row of another ledger does not link with it', async () => {
  const { owner, studio, home, path, draw } = await twoLedgers();
  const editor = await editorOf(owner, home.id);
  const { from } = await owner.put(path, draw);
  const pointer = { otherLedgerId: studio.id, otherSideId: from.id };
  const { id } = await editor.addTransaction(home.id, { type: 'income', ...pointer });
  await editor.write(
    change('transaction', home.id, { id, amountMinor: 7, deletedAt: '2025-03-10T12:00:00Z' }),
  );
  expect(await owner.rows(studio.id, 'transaction')).toEqual([from]);
});

test('deleting a ledger leaves the other side standing, and free to edit', async () => {
  const { owner, studio, home, path, draw } = await twoLedgers();
  const { to } = await owner.put(path, draw);
  await owner.delete(`/ledgers/${studio.id}`);
  expect(await owner.rows(home.id, 'transaction')).toEqual([to]);
  await owner.put(`/transactions/${to.id}`, { amountMinor: 5 });
  expect(await owner.rows(home.id, 'transaction')).toMatchObject([
    { amountMinor: 5, isTransfer: true, deletedAt: null },
  ]);
});

test.each(['json', 'csv'])(
  'an export as %s comes back linked, and never with the original',
  async (format) => {
    const { owner, home, id, path, draw, both } = await twoLedgers();
    await owner.put(path, draw);
    const paid = { foreignCurrency: 'GBP', foreignAmountMinor: 68_376, exchangeRate: '1.17' };
    await owner.put(`/transactions/${id}`, paid);
    const before = await both();
    async function copy(query = '') {
      const body = await (await owner.fetch(`/export?format=${format}${query}`)).arrayBuffer();
      const reply = await owner.fetch('/ledgers/import', {
        method: 'POST',
        body,
        headers: { 'content-type': 'application/octet-stream' },
      });
      const { ledgers } = await reply.json();
      return (await Promise.all(ledgers.map((ledger) => owner.rows(ledger.id, 'transaction')))).flat();
    }

    const [from, to] = await copy();
    expect(from).toMatchObject({ ...paid, otherLedgerId: to.ledgerId, otherSideId: to.id });
    expect(await owner.put(`/ledger-transfers/${to.id}`, { amountMinor: 5 })).toMatchObject({
      from: { id: from.id, amountMinor: 5 },
    });
    expect(await copy(`&ledgerId=${home.id}`)).toMatchObject([{ isTransfer: true, otherSideId: null }]);
    expect(await both()).toEqual(before);
  },
);
