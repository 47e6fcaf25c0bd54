import { randomUUID } from 'node:crypto';
import { rangeContains } from '@cashflow/core/calendar/dates';
import { linesOf } from '@cashflow/core/transactions/counting';
import {
  anyDay,
  anyShape,
  categoryNamed,
  KINDS,
  withCategoryIds,
} from '@cashflow/core/transactions/testing/shapes';
import { cashflowOf, transactionCountOf } from '@cashflow/core/transactions/totals';
import { sql } from 'drizzle-orm';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { openOfflineLedger } from '@/lib/sync/testing/offlineLedger';
import { merchantLinesIn } from './merchantTotals';
import { totalsByRange } from './totalsQueries';
import { countMatching, sumMatching, transactionPage } from './transactionQueries';

const edits = fc.array(fc.tuple(fc.nat(11), anyShape), { maxLength: 30, size: 'max' });
const anyRange = fc.tuple(anyDay, anyDay).map((ends) => ({ start: ends.sort()[0], end: ends[1] }));

/** A ledger after some edits to twelve transactions, and the lines that they should then have. */
async function ledgerAfter(writes) {
  const ledger = await openOfflineLedger();
  const ids = Array.from({ length: 12 }, () => randomUUID());
  const latest = new Map();
  for (const [slot, shape] of writes) {
    latest.set(ids[slot], shape);
    await ledger.add({ ...withCategoryIds(shape, ledger.categoryId), id: ids[slot] });
    if (slot % 4 === 0) await ledger.device.tidy();
    if (slot % 4 !== 1) continue;
    // Taking a write back removes a new row, or restores an edited one.
    await ledger.add({ id: ids[slot], date: '2025-02-02', amountMinor: 99_999 }, {});
    await ledger.device.discard(ledger.device.store.getState().queue.at(-1));
  }
  const lines = [...latest].flatMap(([id, shape]) =>
    linesOf(shape, categoryNamed).map((line) => ({
      ...line,
      id,
      date: shape.date,
      merchantKey: shape.merchantKey,
      categoryId: line.categoryId && ledger.categoryId(line.categoryId),
    })),
  );
  return { ...ledger, lines };
}

test('totals equal a recount of transfers, refunds and splits, for any edits and any range', async () => {
  await fc.assert(
    fc.asyncProperty(edits, fc.array(anyRange, { minLength: 1, maxLength: 6 }), async (writes, ranges) => {
      const { scope, lines } = await ledgerAfter(writes);
      const answers = await totalsByRange(scope(), ranges);
      ranges.forEach((range, place) => {
        const recount = {};
        for (const line of lines.filter(({ date }) => rangeContains(range, date))) {
          const total = (recount[`${line.categoryId} ${line.type}`] ??= [0, 0]);
          total[0] += line.amountMinor;
          total[1] += 1;
        }
        const held = answers[place].map((total) => [
          `${total.categoryId} ${total.type}`,
          [total.amountMinor, total.count],
        ]);
        expect(held.sort()).toEqual(Object.entries(recount).sort());
        const ids = lines.flatMap(({ id, date }) => (rangeContains(range, date) ? id : []));
        expect(transactionCountOf(answers[place])).toBe(new Set(ids).size);
      });
    }),
    { numRuns: 25 },
  );
});

test('merchants’ sums equal a recount too, and tidying leaves one row for each month', async () => {
  await fc.assert(
    fc.asyncProperty(edits, anyRange, fc.constantFrom('income', 'expense'), async (writes, range, type) => {
      const { scope, lines, device } = await ledgerAfter(writes);
      const byMerchant = (own) => {
        const sums = {};
        for (const { merchantKey, categoryId, amountMinor, count = 1 } of own) {
          const sum = (sums[`${merchantKey ?? null} ${categoryId}`] ??= [0, 0]);
          sum[0] += amountMinor;
          sum[1] += count;
        }
        return sums;
      };
      const recount = byMerchant(
        lines.filter((line) => line.type === type && rangeContains(range, line.date)),
      );
      expect(byMerchant(await merchantLinesIn(scope(), range, { type }))).toEqual(recount);
      await device.tidy();
      expect(byMerchant(await merchantLinesIn(scope(), range, { type }))).toEqual(recount);
      const months = new Set(lines.map(({ date }) => date.slice(0, 7)));
      expect(await scope().db.get(sql`select count(*) from sums`)).toEqual([months.size]);
    }),
    { numRuns: 20 },
  );
});

test('a filtered list holds the transactions behind its total, and its days add up to it', async () => {
  const filters = fc.record(
    {
      categoryId: fc.constantFrom(null, ...Object.keys(KINDS)),
      type: fc.constantFrom('income', 'expense'),
      merchantKey: fc.constant('shell'),
    },
    { requiredKeys: [] },
  );
  await fc.assert(
    fc.asyncProperty(edits, fc.array(filters, { minLength: 6, maxLength: 6 }), async (writes, asked) => {
      const { scope, lines, categoryId } = await ledgerAfter(writes);
      for (const named of asked) {
        const wanted = { ...named, ...(named.categoryId && { categoryId: categoryId(named.categoryId) }) };
        const behind = lines.filter((line) => Object.keys(wanted).every((key) => line[key] === wanted[key]));
        const ids = [...new Set(behind.map(({ id }) => id))].sort();
        const filter = { ...wanted, status: 'posted' };

        expect(await sumMatching(scope(), filter)).toEqual({ ...cashflowOf(behind), count: ids.length });
        expect(await countMatching(scope(), filter)).toBe(ids.length);
        const { transactions, netByDay } = await transactionPage(scope(), filter, { limit: 20 });
        expect(transactions.map(({ id }) => id).sort()).toEqual(ids);
        expect(Object.values(netByDay).reduce((sum, net) => sum + net, 0)).toBe(cashflowOf(behind).netMinor);
      }
    }),
    { numRuns: 20 },
  );
});
