import { correctionChange } from '@cashflow/core/merchants/choices';
import JSZip from 'jszip';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ledgers } from '../../platform/access/ledgerTables';
import type { TestUser } from '../../testing/client';
import { seedEveryKind } from '../../testing/everyKind';
import { serverForFile } from '../../testing/serverForFile';

const server = await serverForFile({ now: '2025-03-10T12:00:00Z' });
const owner = await server.signIn({ pro: true });
const { ledger, ids } = await seedEveryKind(server, owner, '=Καφές ☕');
await owner.createLedger({ name: 'Other' });
const parts = [{ categoryId: ledger.category('Groceries'), amountMinor: 500 }];
await owner.addTransactions(ledger.id, [
  { categoryId: ids.category, amountMinor: 1_200, parts, accountId: ids.account, note: 'a, "b"' },
  { categoryId: ids.category, type: 'income', amountMinor: 300, tagIds: [ids.tag] },
  { isTransfer: true },
  ...Array.from({ length: 1_200 }, (_, place) => ({ amountMinor: place + 1 })),
]);
server.setNow('2025-05-10T12:00:00Z');
await owner.put(`/budgets/${ids.budget}`, { limitMinor: 20_000, rollover: true });

const download = async (user: TestUser, query: string) =>
  Buffer.from(await (await user.fetch(`/export?${query}`)).arrayBuffer());

async function upload(user: TestUser, body: Buffer | string) {
  const reply = await user.fetch('/ledgers/import', { method: 'POST', body });
  return { status: reply.status, body: await reply.json() };
}

/** Everything in the ledger's export, with each id reduced to whether it is set. */
async function contentsOf(user: TestUser, ledgerId: string) {
  const {
    exportedAt,
    user: _,
    members,
    connections,
    ...lists
  } = await user.get(`/export?ledgerId=${ledgerId}`);
  const comparable = (row: object) =>
    JSON.stringify({
      ...row,
      updatedAt: 0,
      connectionId: 0,
      ...('ownerId' in row && { createdAt: 0, ownerIsPro: 0, memberNames: 0 }),
    }).replace(/[0-9a-f-]{36}/g, 'ID');
  return Object.fromEntries(
    Object.entries<object[]>(lists).map(([name, rows]) => [name, rows.map(comparable).sort()]),
  );
}

test.each(['json', 'csv'])('a ledger comes back whole from its %s export, for anyone', async (format) => {
  const user = await server.signIn();
  const { body } = await upload(user, await download(owner, `format=${format}&ledgerId=${ledger.id}`));
  expect(body.ledgers).toMatchObject([{ name: ledger.name, role: 'owner' }]);
  const [{ id }] = body.ledgers;
  expect(await contentsOf(user, id)).toEqual(await contentsOf(owner, ledger.id));

  const [budget] = await user.rows(id, 'budget');
  expect(await user.get(`/budgets/${budget!.id}/history`)).toEqual(
    await owner.get(`/budgets/${ids.budget}/history`),
  );

  // Later edits land on the imported rows, and not beside them.
  const revisions = await user.rows(id, 'budgetRevision');
  await user.put(`/budgets/${budget!.id}`, { limitMinor: 25_000 });
  await user.write(correctionChange(id, ledger.name, { name: 'Renamed' }));
  expect(await user.rows(id, 'budgetRevision')).toHaveLength(revisions.length);
  expect(await user.rows(id, 'merchantChoice')).toMatchObject([{ name: 'Renamed' }]);
});

test("several ledgers need Pro, and someone else's cannot be exported", async () => {
  const [user, all] = [await server.signIn(), await download(owner, '')];
  expect((await upload(user, all)).status).toBe(402);
  await server.makePro(user);
  expect((await upload(user, all)).body.ledgers.map(({ name }) => name)).toEqual([ledger.name, 'Other']);
  expect((await user.send('GET', `/export?ledgerId=${ledger.id}`)).status).toBe(404);
});

test('a file that is wrong says why, and leaves nothing behind', async () => {
  const text = (await download(owner, '')).toString();
  const edited = (edit: (lists) => void) => {
    const lists = JSON.parse(text);
    edit(lists);
    return JSON.stringify(lists);
  };
  const bomb = await new JSZip()
    .file('ledgers.csv', Buffer.alloc(130 * 1024 * 1024))
    .generateAsync({ type: 'nodebuffer', compression: 'DEFLATE', compressionOptions: { level: 1 } });
  const cases: [Buffer | string, number, string][] = [
    ['', 400, 'not a Cashflow export'],
    ['Date,Amount\n2025-01-01,5\n', 400, 'not a Cashflow export'],
    [text.slice(0, -500), 400, 'cut short'],
    [edited(({ transactions }) => (transactions[3].amountMinor = 0)), 400, 'transaction 4, amountMinor'],
    [edited(({ transactions }) => transactions.push(transactions[0])), 400, 'twice'],
    [edited(({ tags }) => (tags[0].ledgerId = randomUUID())), 400, 'does not list'],
    // This one is found only by the database, once the transactions are in.
    [edited((lists) => (lists.budgets = [])), 400, 'missing'],
    [bomb, 413, '128 MB'],
  ];
  const user = await server.signIn({ pro: true });
  const before = await server.db.$count(ledgers);
  for (const [file, status, words] of cases)
    expect(await upload(user, file)).toMatchObject({
      status,
      body: { error: { message: expect.stringContaining(words) } },
    });
  expect(await server.db.$count(ledgers)).toBe(before);
});
