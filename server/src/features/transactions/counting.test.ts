import { newBudgetChanges } from '@cashflow/core/budgets/edits';
import type { DateRange } from '@cashflow/core/calendar/dates';
import { change } from '@cashflow/core/sync/operations';
import { linesOf, type Line } from '@cashflow/core/transactions/counting';
import { anyShape, categoryNamed, withCategoryIds } from '@cashflow/core/transactions/testing/shapes';
import { cashflowOf } from '@cashflow/core/transactions/totals';
import { sql } from 'drizzle-orm';
import * as fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { serverForFile } from '../../testing/serverForFile';
import { countedLines } from './linesSql';

const NOW = '2025-03-20T12:00:00.000Z';
const MARCH = { start: '2025-03-01', end: '2025-03-31' };
const server = await serverForFile({ now: NOW });

async function setUp() {
  const user = await server.signIn({ pro: true });
  const { id: ledgerId, category } = await user.createLedger();
  const path = `/transactions/${randomUUID()}`;
  const create = (fields: object) =>
    user.send('PUT', path, { ledgerId, type: 'expense', date: '2025-03-10', amountMinor: 12_000, ...fields });
  async function lines(range: DateRange = MARCH, categoryIds?: string[]) {
    const { rows } = await server.db.execute<Line & Record<string, unknown>>(sql`
      select "categoryId", type, sum("amountMinor")::float8 as "amountMinor"
      from ${countedLines(ledgerId, range, categoryIds)} lines group by 1, 2`);
    return rows;
  }
  const spentOn = async (name: string) => cashflowOf(await lines(MARCH, [category(name)])).expenseMinor;
  return { user, ledgerId, category, path, create, lines, spentOn };
}

function summed(lines: Line[]) {
  const sums: Record<string, number> = {};
  for (const { categoryId, type, amountMinor } of lines)
    sums[`${categoryId} ${type}`] = (sums[`${categoryId} ${type}`] ?? 0) + amountMinor;
  return sums;
}

test('the lines in SQL equal a recount of transfers, refunds and splits', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyShape, { minLength: 20, maxLength: 40 }), async (shapes) => {
      const { user, ledgerId, category, lines } = await setUp();
      await user.addTransactions(
        ledgerId,
        shapes.map((shape) => withCategoryIds(shape, category)),
      );
      const range = { start: '2025-01-01', end: '2025-04-10' };
      const recount = shapes
        .filter(({ date }) => date >= range.start && date <= range.end)
        .flatMap((shape) => linesOf(shape, categoryNamed))
        .map((line) => ({ ...line, categoryId: line.categoryId && category(line.categoryId) }));

      expect(summed(await lines(range))).toEqual(summed(recount));
      const fuel = category('Fuel');
      expect(summed(await lines(range, [fuel]))).toEqual(
        summed(recount.filter(({ categoryId }) => categoryId === fuel)),
      );
    }),
    { numRuns: 8 },
  );
});

describe('a refund', () => {
  test('of 189 leaves 64.29 spent of 253.29, and the net as it would be', async () => {
    const { user, ledgerId, category, lines } = await setUp();
    const [id, categoryId] = [randomUUID(), category('Shopping')];
    const terms = {
      id,
      ledgerId,
      categoryId,
      limitMinor: 25_000,
      period: 'monthly',
      anchorDate: MARCH.start,
    } as const;
    await user.write(...newBudgetChanges(terms, { today: '2025-03-20', now: NOW }));
    await user.addTransactions(ledgerId, [
      { categoryId, amountMinor: 25_329 },
      { categoryId, amountMinor: 18_900, type: 'income' },
    ]);
    expect((await user.get(`/budgets/${id}/history`)).periods).toMatchObject([
      { limitMinor: 25_000, spentMinor: 6429 },
    ]);
    expect(cashflowOf(await lines())).toEqual({ incomeMinor: 0, expenseMinor: 6429, netMinor: -6429 });
  });

  test('from friends leaves 45 of a dinner of 180, and no income', async () => {
    const { user, ledgerId, category, lines, spentOn } = await setUp();
    const categoryId = category('Eating out');
    await user.addTransactions(ledgerId, [
      { categoryId, amountMinor: 18_000 },
      { categoryId, amountMinor: 13_500, type: 'income' },
    ]);
    expect(await spentOn('Eating out')).toBe(4500);
    expect(cashflowOf(await lines()).incomeMinor).toBe(0);
  });
});

describe('a split', () => {
  test('gives 50 of 120 to another category, and counts 40 in all once the amount is 40', async () => {
    const { user, category, path, create, spentOn } = await setUp();
    await create({
      categoryId: category('Groceries'),
      parts: [{ categoryId: category('Health'), amountMinor: 5000 }],
    });
    expect([await spentOn('Groceries'), await spentOn('Health')]).toEqual([7000, 5000]);
    await user.put(path, { amountMinor: 4000 });
    expect([await spentOn('Groceries'), await spentOn('Health')]).toEqual([0, 4000]);
  });

  test('that was queued before the amount fell is taken, and cut to fit', async () => {
    const { user, ledgerId, category, create, lines } = await setUp();
    const { id } = (await create({ amountMinor: 4000 })).body;
    await user.write(
      change('transaction', ledgerId, { id, parts: [{ categoryId: category('Health'), amountMinor: 5000 }] }),
    );
    expect(cashflowOf(await lines()).expenseMinor).toBe(4000);
  });

  test('with a bad part is refused, and changes nothing', async () => {
    const { user, category, path, create } = await setUp();
    const other = await user.createLedger({ name: 'Work' });
    const { body: saved } = await create({ parts: [{ categoryId: category('Fuel'), amountMinor: 100 }] });
    for (const [categoryId, amountMinor, status, message] of [
      [category('Health'), 0, 400, /greater than 0/],
      [category('Health'), 12_001, 400, /more than the amount/],
      [other.category('Health'), 100, 404, /category/],
    ] as const) {
      const reply = await user.send('PUT', path, { note: 'Changed', parts: [{ categoryId, amountMinor }] });
      expect([reply.status, reply.body.error.message]).toEqual([status, expect.stringMatching(message)]);
    }
    expect(await user.rows(saved.ledgerId, 'transaction')).toEqual([saved]);
  });

  test('keeps its part’s category in use, and hands it on to a replacement', async () => {
    const { user, ledgerId, category, create } = await setUp();
    const parts = (first: string) =>
      [first, 'Travel'].map((name, place) => ({ categoryId: category(name), amountMinor: place + 1 }));
    await create({ parts: parts('Health') });
    const health = `/categories/${category('Health')}`;
    expect((await user.send('DELETE', health)).status).toBe(409);
    expect((await user.send('PUT', health, { kind: 'income' })).status).toBe(409);
    await user.delete(`${health}?replacedById=${category('Fuel')}`);
    expect(await user.rows(ledgerId, 'transaction')).toMatchObject([{ parts: parts('Fuel') }]);
  });
});

describe('a transfer', () => {
  test('is made and unmade by isTransfer alone', async () => {
    const { user, path, create, lines } = await setUp();
    await create({});
    expect(await user.put(path, { isTransfer: true })).toMatchObject({
      isTransfer: true,
      status: 'dismissed',
    });
    expect(await user.put(path, { note: 'Savings' })).toMatchObject({
      isTransfer: true,
      status: 'dismissed',
    });
    expect(await lines()).toEqual([]);
    expect(await user.put(path, { isTransfer: false })).toMatchObject({
      isTransfer: false,
      status: 'posted',
    });
  });

  test('stops being one when it is given the status posted', async () => {
    const { user, path, create } = await setUp();
    expect((await create({ isTransfer: true })).body.status).toBe('dismissed');
    expect(await user.put(path, { status: 'posted' })).toMatchObject({ isTransfer: false, status: 'posted' });
  });
});
