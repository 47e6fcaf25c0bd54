import { newBudgetChanges } from '@cashflow/core/budgets/edits';
import { change } from '@cashflow/core/sync/operations';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import JSZip from 'jszip';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import type { TestUser } from '../../testing/client';
import { serverForFile } from '../../testing/serverForFile';
import { joinNames, splitNames } from './csvText';

const NOW = '2025-03-10T12:00:00Z';
const server = await serverForFile({ now: NOW });

async function csvFiles(user: TestUser) {
  const zip = await JSZip.loadAsync(await (await user.fetch('/export?format=csv')).arrayBuffer());
  const text = async (name: string) => (await zip.file(name)?.async('string')) ?? '';
  const rows = async (name: string) =>
    parse<Record<string, string>>(await text(name), { bom: true, columns: true });
  return { names: Object.keys(zip.files), text, rows };
}

it('holds ledgers, transactions with their tags, budgets and rules, and nothing deleted', async () => {
  const user = await server.signIn();
  const home = await user.createLedger();
  const [tagId, categoryId] = [randomUUID(), home.category('Groceries')];
  const budget = {
    id: randomUUID(),
    ledgerId: home.id,
    categoryId,
    limitMinor: 10_000,
    period: 'monthly',
    anchorDate: '2025-03-01',
  } as const;
  await user.write(
    change('tag', home.id, { id: tagId, name: 'trip' }),
    ...newBudgetChanges(budget, { today: '2025-03-10', now: Date.parse(NOW) }),
  );
  const template = { amountMinor: 900, type: 'expense' };
  await user.put(`/rules/${randomUUID()}`, {
    ledgerId: home.id,
    template,
    frequency: 'weekly',
    nextRun: '2025-04-01',
  });
  await user.addTransactions(home.id, [
    { amountMinor: 1250, categoryId, tagIds: [tagId] },
    { deletedAt: NOW },
  ]);

  expect(await user.get('/export?format=json')).toMatchObject({
    user: { email: user.email },
    ledgers: [{ name: 'Home', currency: 'EUR' }],
    tags: [{ name: 'trip' }],
    transactions: [
      { amountMinor: 1250, status: 'posted', category: 'Groceries', tagIds: [tagId], tags: ['trip'] },
    ],
    budgets: [budget],
    rules: [{ template, frequency: 'weekly' }],
  });
  const { names, rows } = await csvFiles(user);
  expect(names).toEqual(
    expect.arrayContaining(['ledgers.csv', 'categories.csv', 'tags.csv', 'accounts.csv']),
  );
  expect(await rows('transactions.csv')).toMatchObject([
    {
      date: '2025-03-10',
      ledger: 'Home',
      amount: '-12.50',
      currency: 'EUR',
      category: 'Groceries',
      tags: 'trip',
    },
  ]);
  expect(await rows('budgets.csv')).toMatchObject([{ limitMinor: '10000', period: 'monthly' }]);
  expect(await rows('rules.csv')).toMatchObject([{ amountMinor: '900', nextRun: '2025-04-01' }]);
});

it('keeps notes as text in a spreadsheet, and unchanged in JSON', async () => {
  const user = await server.signIn();
  const { id } = await user.createLedger({ name: '@Home' });
  const notes = ['=1+1', 'Καφές ☕', 'a;=2+2', 'two\n"lines"'];
  await user.addTransactions(
    id,
    notes.map((note, day) => ({ note, date: `2025-03-0${day + 1}` })),
  );

  const { text, rows } = await csvFiles(user);
  expect(await text('transactions.csv')).toMatch(/^\ufeffdate,[^]*,"a;=2\+2",/);
  expect((await rows('transactions.csv')).map(({ note }) => note)).toEqual(["'=1+1", ...notes.slice(1)]);
  expect(await rows('ledgers.csv')).toMatchObject([{ name: "'@Home" }]);
  expect((await user.get('/export')).transactions).toMatchObject(notes.map((note) => ({ note })));
});

it('has every transaction once when there are more than a page holds', async () => {
  const user = await server.signIn();
  const { id } = await user.createLedger();
  const ids = (await user.addTransactions(id, Array(5_200).fill({})))
    .map((transaction) => transaction.id)
    .sort();
  expect(
    (await user.get('/export')).transactions.map((transaction: { id: string }) => transaction.id),
  ).toEqual(ids);
  expect((await (await csvFiles(user)).rows('transactions.csv')).map((row) => row.id)).toEqual(ids);
});

it("covers locked, archived and shared ledgers, and no one else's or any token", async () => {
  const [owner, stranger] = [await server.signIn({ pro: true }), await server.signIn()];
  const [home, work, old] = [
    await owner.createLedger(),
    await owner.createLedger({ name: 'Work' }),
    await owner.createLedger({ name: 'Old' }),
  ];
  for (const { id } of [home, work, old]) await owner.addTransaction(id);
  await owner.put(`/ledgers/${old.id}`, { archivedAt: NOW });
  await owner.post(`/ledgers/${work.id}/invites`, { email: 'guest@example.com', role: 'editor' });
  const viewer = await server.addMember(work.id, 'viewer');
  expect(await viewer.get('/export')).toMatchObject({
    ledgers: [{ name: 'Work' }],
    invites: [],
    transactions: [{ ledgerId: work.id }],
  });
  expect(await stranger.get('/export')).toMatchObject({
    ledgers: [],
    members: [],
    categories: [],
    transactions: [],
  });

  await server.endPro(owner);
  const exported = await owner.get('/export');
  expect([exported.ledgers.length, exported.transactions.length]).toEqual([3, 3]);
  expect(exported.invites).toMatchObject([{ email: 'guest@example.com', status: 'pending' }]);
  expect(JSON.stringify(exported)).not.toMatch(
    new RegExp(`${owner.token}|${viewer.email}|authSubject|secret`),
  );
});

it('writes lists of names that read back exactly', () => {
  const text = fc.string({ unit: fc.constantFrom(...`'=-+@",;|# aé\n`) });
  const names = fc.array(text.map((name) => name.trim()).filter(Boolean));
  fc.assert(fc.property(names, (tags) => void expect(splitNames(joinNames(tags))).toEqual(tags)));
});
