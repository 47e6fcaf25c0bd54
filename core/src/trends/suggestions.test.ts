import { describe, expect, it } from 'vitest';
import { recentRecord } from '../budgets/history';
import { BudgetBook, FOOD } from '../budgets/testing/budgetBook';
import { commitment } from '../budgets/testing/commitments';
import { monthsCovering } from '../calendar/dates';
import { lookBackOver, lookBackRanges } from './lookBack';
import { suggestBudgets } from './suggestions';
import { recountAll, spend, timelineOf } from './testing/recount';

const cycle = { period: 'monthly', customDays: null, anchorDate: '2025-01-01' } as const;
const months = monthsCovering({ start: '2024-01-01', end: '2024-12-31' });
const insurance = commitment('yearly', 68_400, '2025-11-14', '2024-11-14');
const transactions = [
  ...months.flatMap(({ start }, index) => [
    spend(start, index < 10 ? 115_000 : 125_000, 'rent'),
    spend(start, 30_000 + ((index * 5) % 12) * 2_010, 'groceries'),
    spend(start, 300, 'stamps'),
  ]),
  spend('2024-08-04', 148_000, 'travel'),
  spend('2024-11-14', 68_400, FOOD),
];
const { history } = recountAll(transactions, { history: months });
const basis = { cycle, today: '2025-01-10', currency: 'EUR', history, commitments: [insurance] };
const suggestions = suggestBudgets(['rent', 'stamps', 'travel', 'groceries', FOOD, null], basis);

describe('suggested budgets', () => {
  it('cover the main categories, those that a limit can change first, at today’s rent', () => {
    expect(suggestions.map(({ categoryId, limitMinor }) => [categoryId, limitMinor])).toEqual([
      ['groceries', 47_000],
      ['rent', 125_000],
      [FOOD, 5_700],
      [null, 170_000],
    ]);
  });

  it('have a yearly bill saved in full by its date', async () => {
    const { limitMinor, openingMinor } = suggestions[2]!;
    const book = new BudgetBook()
      .add({ limitMinor, openingMinor, rollover: true })
      .spend('2024-11-14', 68_400)
      .spend('2025-11-14', 68_400);
    expect((await book.history('2025-11-14')).at(-1)?.leftMinor).toBe(0);
  });

  it('need more than one period', () => {
    expect(suggestBudgets(['rent'], { ...basis, history: history.slice(-1) })).toEqual([]);
  });
});

describe('a look back', () => {
  it('fills a young budget’s record up to twelve periods that the ledger covers', () => {
    const { budget } = new BudgetBook().add();
    const count = (today: string, from = transactions) =>
      lookBackRanges(budget, timelineOf(from, today)).length;
    expect(['2024-12-31', '2025-01-10', '2025-04-10', '2026-01-10'].map((today) => count(today))).toEqual([
      0, 12, 9, 0,
    ]);
    expect(count('2025-01-10', [spend('2024-11-28', 1), spend('2024-11-29', 1)])).toBe(1);
  });

  it('pays a yearly bill from what was put by, and stays out of the kept count', () => {
    const periods = lookBackOver(months, suggestions[2]!.spending, {
      cycle,
      limitMinor: 5_700,
      bills: [insurance],
    });
    expect(recentRecord(periods, '2025-01-10', '2024-01-01')).toMatchObject({
      held: 12,
      kept: 0,
      periods: [],
    });
  });
});
