import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { moversOf, breakdownOf } from './breakdown';
import { flowGraphOf } from './flow';
import { anyTransactions, recount, spend, sumOf } from './testing/recount';

const spent = (amounts: Record<string, number>) =>
  recount(Object.entries(amounts).map(([id, amount]) => spend('2025-01-01', amount, id)));

describe('shares', () => {
  it('rank the categories, Uncategorised included', () => {
    const totals = [...spent({ food: 100 }), ...recount([spend('2025-01-01', 200, null)])];
    expect(breakdownOf(totals, 'expense')).toMatchObject([
      { categoryId: null, percent: 67 },
      { categoryId: 'food', percent: 33 },
    ]);
  });

  it('list a category that refunds took below zero last, without a percentage', () => {
    expect(breakdownOf(spent({ shoes: -189, food: 300 }), 'expense')).toMatchObject([
      { categoryId: 'food', percent: 100 },
      { categoryId: 'shoes', amountMinor: -189, percent: null },
    ]);
  });

  it('add up to 100, each within a point of its true share', () => {
    fc.assert(
      fc.property(anyTransactions, (transactions) => {
        const shares = breakdownOf(recount(transactions), 'expense');
        expect(sumOf(shares)).toBe(sumOf(transactions.filter(({ type }) => type === 'expense')));
        expect(shares.reduce((sum, { percent }) => sum + percent, 0)).toBe(shares.length > 0 ? 100 : 0);
        for (const { percent, amountMinor } of shares) {
          expect(Math.abs(percent - (amountMinor / sumOf(shares)) * 100)).toBeLessThan(1);
        }
      }),
    );
  });
});

describe('movers', () => {
  const usual = { rent: 1000, food: 300, gym: 50, tea: 2 };

  it('are the large changes, in either direction', () => {
    const movers = moversOf(
      spent({ rent: 1050, food: 450, tea: 8 }),
      [spent(usual), spent(usual)],
      'expense',
    );
    expect(movers?.map(({ categoryId, change }) => [categoryId, change.differenceMinor])).toEqual([
      ['food', 150],
      ['gym', -50],
    ]);
  });

  it('do not take one holiday for the usual', () => {
    const earlier = [spent(usual), spent({ ...usual, travel: 3000 }), spent(usual)];
    expect(moversOf(spent(usual), earlier, 'expense')).toEqual([]);
  });

  it('need more than one earlier period', () => {
    expect(moversOf(spent({ food: 900 }), [spent(usual)], 'expense')).toBeNull();
  });
});

describe('the flow graph', () => {
  const salary = { categoryId: 'salary', type: 'income', amountMinor: 1000, count: 1 } as const;

  it('shows what was saved or overspent as a flow of its own', () => {
    const saved = flowGraphOf([salary, ...spent({ food: 300 })], 8);
    expect(saved.outflows.at(-1)).toEqual({ kind: 'saved', amountMinor: 700 });
    const overspent = flowGraphOf([salary, ...spent({ food: 1300 })], 8);
    expect(overspent.inflows.at(-1)).toEqual({ kind: 'overspent', amountMinor: 300 });
  });

  it('takes a category below zero as money coming in', () => {
    const { inflows, outflows, totalMinor } = flowGraphOf([salary, ...spent({ food: 300, shoes: -189 })], 8);
    expect(inflows.at(-1)).toEqual({
      kind: 'refunded',
      type: 'expense',
      categoryId: 'shoes',
      amountMinor: 189,
    });
    expect([sumOf(inflows), sumOf(outflows), totalMinor]).toEqual([1189, 1189, 1189]);
  });

  it('balances, however many categories are folded', () => {
    fc.assert(
      fc.property(anyTransactions, fc.integer({ min: 2, max: 12 }), (transactions, most) => {
        const { inflows, outflows, totalMinor } = flowGraphOf(recount(transactions), most);
        expect([sumOf(inflows), sumOf(outflows)]).toEqual([totalMinor, totalMinor]);
        expect(Math.max(inflows.length, outflows.length)).toBeLessThanOrEqual(most + 1);
        expect([...inflows, ...outflows].every(({ amountMinor }) => amountMinor > 0)).toBe(true);
      }),
    );
  });
});
