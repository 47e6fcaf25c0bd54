import { randomUUID } from 'node:crypto';
import { change, changeAll } from '@cashflow/core/sync/operations';
import * as fc from 'fast-check';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { openOfflineLedger } from '@/lib/sync/testing/offlineLedger';
import { searchCandidates } from './searchSql';
import { planned } from './transactionFilter';
import { matchingIds, sumMatching, transactionPage } from './transactionQueries';

/** Enough for the index to take them. */
const FILLERS = Array.from({ length: 300 }, (_, place) => ({
  note: `filler ref${place}`,
  amountMinor: 90_000,
}));

describe.each([false, true])('with the rows indexed: %s', (indexed) => {
  test('search finds what a row shows', async () => {
    const { device, ledgerId, add, scope, categoryId } = await openOfflineLedger();
    const trip = randomUUID();
    await device.write([change('tag', ledgerId, { id: trip, name: 'Road trip' })]);
    const groceries = categoryId('Groceries');
    const [shop, split, tagged, noted, , abroad] = await add(
      { categoryId: groceries, amountMinor: 1575, merchantKey: 'aldi', merchantName: 'Aldi' },
      {
        categoryId: categoryId('Fuel'),
        amountMinor: 6000,
        parts: [{ categoryId: groceries, amountMinor: 500 }],
      },
      { tagIds: [trip], amountMinor: 1520, date: '2025-03-11' },
      { note: 'Invoice "A-15.75"\nfor Müller' },
      { categoryId: groceries, isTransfer: true, reviewState: 'dismissed' },
      { amountMinor: 21_500, foreignAmountMinor: 18_400, foreignCurrency: 'GBP' },
      ...FILLERS,
    );
    await device.write([
      change('merchantChoice', ledgerId, { id: randomUUID(), merchantKey: 'aldi', name: 'Corner shop' }),
    ]);
    if (indexed) await device.tidy();

    const expected = {
      Groceries: [shop, split],
      grocer: [shop, split],
      '#road': [tagged],
      '#trip': [tagged],
      trip: [tagged],
      '15.75': [shop, noted],
      '15,75 €': [shop],
      '15.2': [tagged],
      '184.00': [abroad],
      'groceries 15.75': [shop],
      'corner shop': [shop],
      uller: [noted],
      '"a-15': [noted],
      'fuel aldi': [],
    };
    for (const [search, ids] of Object.entries(expected)) {
      for (const filter of [{ search }, await planned(scope(), { search })])
        expect((await matchingIds(scope(), filter, 10)).sort(), search).toEqual(ids.sort());
    }
    expect(await sumMatching(scope(), { search: 'groceries' })).toMatchObject({
      count: 2,
      expenseMinor: 7575,
    });
    expect((await transactionPage(scope(), { search: '#road' }, { limit: 5 })).netByDay).toEqual({
      '2025-03-11': -1520,
    });
  });
});

test('an indexed search looks only at rows that have the word', async () => {
  const { device, add, scope } = await openOfflineLedger();
  await add({ note: 'Quinridge' }, ...FILLERS);
  const lookedAt = async () =>
    (await scope().db.values(sql`${searchCandidates(scope(), 'uinridge')}`)).length;
  expect(await lookedAt()).toBe(301);
  await device.tidy();
  expect(await lookedAt()).toBe(1);
  const planFor = async (search) => (await planned(scope(), { search })).searchPlan;
  expect(await planFor('uinridge')).toBe(0);
  expect(await planFor('filler')).toBe('walk');
  expect(await planFor('filler qu')).toBe(1);
});

test('rows that are edited, taken back or added after indexing are found as they are now', async () => {
  const word = fc.stringMatching(/^[qz19"\\]{3,5}$/);
  const step = fc.tuple(fc.constantFrom('add', 'edit', 'discard', 'tidy'), word);
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 8 }), async (steps) => {
      const { device, ledgerId, add, scope } = await openOfflineLedger();
      const [first] = await add({ note: 'qqq' }, ...FILLERS);
      await device.tidy();
      for (const [action, note] of steps) {
        const { queue } = device.store.getState();
        if (action === 'add') await add(...FILLERS, { note: `x ${note}` });
        if (action === 'edit')
          await device.write([changeAll('transaction', ledgerId, [{ id: first, note }])]);
        if (action === 'discard' && queue.length > 2) await device.discard(queue.at(-1));
        if (action === 'tidy') await device.tidy();
      }
      for (const [, search] of steps) {
        // A single day is searched without the index.
        const scanned = await matchingIds(scope(), { search, from: '2025-03-10', to: '2025-03-10' }, 5_000);
        expect((await matchingIds(scope(), { search }, 5_000)).sort()).toEqual(scanned.sort());
      }
    }),
    { numRuns: 12 },
  );
});
