import { randomUUID } from 'node:crypto';
import { plusDays } from '@cashflow/core/calendar/dates';
import { change } from '@cashflow/core/sync/operations';
import { expect, test } from 'vitest';
import { openOfflineLedger } from '@/lib/sync/testing/offlineLedger';
import { countedSpan, totalsIn } from './totalsQueries';
import {
  transactionsWithIds,
  transactionPage,
  findTransactions,
  matchingIds,
  sumMatching,
} from './transactionQueries';

const DELETED_AT = '2025-04-01T00:00:00.000Z';
const MARCH = { start: '2025-03-01', end: '2025-03-31' };

test('a deleted category counts under its replacement at once', async () => {
  const { device, ledgerId, add, scope, categoryId } = await openOfflineLedger();
  const [cafe, food] = [categoryId('Eating out'), categoryId('Groceries')];
  await add({ categoryId: cafe, amountMinor: 3000 }, { categoryId: food, amountMinor: 7000 });
  await device.write([change('category', ledgerId, { id: cafe, deletedAt: DELETED_AT, replacedById: food })]);

  expect(await totalsIn(scope(), MARCH, { categoryIds: [food] })).toEqual([
    { categoryId: food, type: 'expense', amountMinor: 10_000, count: 2 },
  ]);
  const transactions = await findTransactions(scope(), { categoryId: food }, { limit: 10 });
  expect(transactions.map((transaction) => transaction.categoryId)).toEqual([food, food]);
});

test('search ignores case and accents, and takes wildcards as text', async () => {
  const { add, scope } = await openOfflineLedger();
  const [cafe, greek, percent, shop] = await add(
    { note: 'Café Müller' },
    { note: 'Καφές ☕' },
    { note: '100% wool' },
    { merchantName: 'Straße', bankText: 'POS 4411' },
  );
  const found = (search) => matchingIds(scope(), { search }, 10);
  expect(await found('MULLER  cafe')).toEqual([cafe]);
  expect(await found('ΚΑΦΕΣ')).toEqual([greek]);
  expect(await found('%')).toEqual([percent]);
  expect(await found('strasse 4411')).toEqual([shop]);
  expect(await found("' or 1=1 --")).toEqual([]);
});

test('each filter narrows the list, and only posted transactions add to its sum', async () => {
  const { device, ledgerId, add, scope, categoryId } = await openOfflineLedger();
  const [trip, holiday, account] = [randomUUID(), randomUUID(), randomUUID()];
  await device.write([change('tag', ledgerId, { id: trip, name: 'trip' }, { id: holiday, name: 'holiday' })]);
  const [tagged, pending, waiting, transfer, salary] = await add(
    { tagIds: [holiday], amountMinor: 250, categoryId: categoryId('Fuel') },
    { bankState: 'pending', accountId: account, merchantKey: 'shell', tagIds: [trip] },
    { reviewState: 'needs_review' },
    { reviewState: 'dismissed', isTransfer: true },
    { type: 'income', date: '2025-04-02', amountMinor: 900 },
  );
  await device.write([change('tag', ledgerId, { id: holiday, deletedAt: DELETED_AT, replacedById: trip })]);
  const found = async (filter) => (await matchingIds(scope(), filter, 10)).sort();

  expect(await found({})).toEqual([tagged, pending, transfer, salary].sort());
  expect(await found({ tagId: trip })).toEqual([tagged, pending].sort());
  expect(await found({ categoryId: null, status: 'posted' })).toEqual([salary]);
  expect(await found({ accountId: account })).toEqual([pending]);
  expect(await found({ merchantKey: 'shell' })).toEqual([pending]);
  expect(await found({ status: 'needs_review' })).toEqual([waiting]);
  expect(await found({ status: 'transfer' })).toEqual([transfer]);
  expect(await found({ from: '2025-04-01', type: 'income' })).toEqual([salary]);
  expect(await sumMatching(scope(), {})).toEqual({
    incomeMinor: 900,
    expenseMinor: 250,
    netMinor: 650,
    count: 2,
  });
  expect(await sumMatching(scope(), { tagId: trip })).toMatchObject({ expenseMinor: 250, count: 1 });
  expect((await transactionPage(scope(), { tagId: trip }, { limit: 5 })).netByDay).toEqual({
    '2025-03-10': -250,
  });
  expect((await transactionsWithIds(scope(), [tagged]))[0].tagIds).toEqual([trip]);
  expect(await countedSpan(scope())).toEqual({ start: '2025-03-10', end: '2025-04-02' });
});

test('pages cover every transaction once in both directions, with whole-day totals', async () => {
  const { add, scope } = await openOfflineLedger();
  const ids = await add(...Array.from({ length: 23 }, (_, n) => ({ date: plusDays('2025-03-01', n % 3) })));
  const pages = [await transactionPage(scope(), {}, { limit: 5 })];
  while (pages.at(-1).hasOlder)
    pages.push(await transactionPage(scope(), {}, { limit: 5, olderThan: pages.at(-1).transactions.at(-1) }));

  expect(pages.flatMap(({ transactions }) => transactions.map(({ id }) => id)).sort()).toEqual(ids.sort());
  expect(pages[0].netByDay).toEqual({ '2025-03-03': -700 });
  expect(await transactionPage(scope(), {}, { limit: 5, newerThan: pages[2].transactions[0] })).toEqual(
    pages[1],
  );
  expect(await transactionPage(scope(), {}, { limit: 5, newerThan: pages[1].transactions[0] })).toEqual(
    pages[0],
  );
});

test('a read that is no longer needed is skipped, and the next one is answered', async () => {
  const { device, ledgerId, scope, add } = await openOfflineLedger();
  await add({});
  const typing = new AbortController();
  const outdated = findTransactions(device.scope(ledgerId, typing.signal), {}, { limit: 1 });
  typing.abort();
  await expect(outdated).rejects.toThrow();
  expect(await findTransactions(scope(), {}, { limit: 1 })).toHaveLength(1);
});
