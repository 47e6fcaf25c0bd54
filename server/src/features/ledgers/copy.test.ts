import { newBudgetChanges } from '@cashflow/core/budgets/edits';
import { budgetFields } from '@cashflow/core/budgets/fields';
import { budgetTimelines } from '@cashflow/core/budgets/timeline';
import { change } from '@cashflow/core/sync/operations';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import type { TestUser } from '../../testing/client';
import { serverForFile } from '../../testing/serverForFile';

const clock = { today: '2025-03-10', now: '2025-03-10T12:00:00.000Z' };
const server = await serverForFile({ now: clock.now });

async function sourceLedger(budgeted = ['Fuel']) {
  const user = await server.signIn({ pro: true });
  const home = await user.createLedger();
  const budget = {
    ledgerId: home.id,
    limitMinor: 9000,
    period: 'monthly',
    anchorDate: '2024-01-25',
    alertPercent: 80,
  } as const;
  await user.write(
    change(
      'tag',
      home.id,
      { id: randomUUID(), name: 'trip' },
      { id: randomUUID(), name: 'gone', deletedAt: clock.now },
    ),
    ...budgeted.flatMap((name) =>
      newBudgetChanges({ ...budget, id: randomUUID(), categoryId: home.category(name) }, clock),
    ),
  );
  await user.addTransaction(home.id, { categoryId: home.category('Fuel') });
  await user.delete(`/categories/${home.category('Fuel')}?replacedById=${home.category('Transport')}`);
  return { user, home };
}

async function copy(user: TestUser, copyFrom: string, currency = 'EUR') {
  const { id } = await user.put(`/ledgers/${randomUUID()}`, { name: 'Copy', currency, copyFrom });
  const categories = await user.rows(id, 'category');
  const [budgets, revisions] = [await user.rows(id, 'budget'), await user.rows(id, 'budgetRevision')];
  return { id, categories, budgets: budgetTimelines({ categories, budgets, revisions }) };
}

test('a copy has the live categories, tags and budgets under new ids, and no history', async () => {
  const { user, home } = await sourceLedger();
  const { id, categories, budgets } = await copy(user, home.id);

  expect(categories.sort((a, b) => a.position - b.position).map(({ name }) => name)).toEqual(
    home.categories.map(({ name }) => name).filter((name) => name !== 'Fuel'),
  );
  expect(categories.filter((own) => home.categories.some((theirs) => theirs.id === own.id))).toEqual([]);
  expect((await user.rows(id, 'tag')).map(({ name }) => name)).toEqual(['trip']);
  expect(await user.rows(id, 'transaction')).toEqual([]);
  expect(
    budgets.map((budget) => ({ start: budget.start, ...budgetFields(budget, clock.today) })),
  ).toMatchObject([
    {
      start: '2025-02-25',
      limitMinor: 9000,
      alertPercent: 80,
      categoryId: categories.find(({ name }) => name === 'Transport')!.id,
    },
  ]);
});

test('limits are not copied into another currency', async () => {
  const { user, home } = await sourceLedger();
  const { categories, budgets } = await copy(user, home.id, 'JPY');
  expect([categories.length, budgets]).toEqual([home.categories.length - 1, []]);
});

test('a member on the free plan can copy a shared ledger, up to their own budget limit', async () => {
  const { home } = await sourceLedger(['Groceries', 'Bills', 'Health', 'Travel']);
  const viewer = await server.addMember(home.id, 'viewer');
  expect((await copy(viewer, home.id)).budgets).toHaveLength(3);
});

test("a stranger's ledger cannot be copied", async () => {
  const { home } = await sourceLedger();
  const stranger = await server.signIn();
  const reply = await stranger.send('PUT', `/ledgers/${randomUUID()}`, {
    name: 'Mine',
    currency: 'EUR',
    copyFrom: home.id,
  });
  expect(reply.status).toBe(404);
  expect((await stranger.get('/ledgers')).ledgers).toEqual([]);
});
