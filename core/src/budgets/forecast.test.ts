import { describe, expect, it } from 'vitest';
import { mergeCommitments, sumOfAmounts, type Commitment } from './commitments';
import type { BudgetDraft } from './edits';
import { forecastOf } from './forecast';
import { BudgetBook, FOOD } from './testing/budgetBook';
import { commitment } from './testing/commitments';

/** For April 2025. Each amount is spent on a day of its own, from the 1st. */
async function forecast(
  today: string,
  fields: Partial<BudgetDraft>,
  amounts: number[],
  commitments: Commitment[] = [],
) {
  const book = new BudgetBook().add({ anchorDate: '2025-04-01', ...fields }).spend('2025-01-01', 0);
  amounts.forEach((amount, index) => book.spend(`2025-04-0${index + 1}`, amount));
  const period = (await book.history(today)).at(-1)!;
  const amountMinor = sumOfAmounts(amounts.map((amountMinor) => ({ amountMinor })));
  return forecastOf({ budget: book.budget, period }, today, commitments, [
    { categoryId: FOOD, amountMinor, count: amounts.length },
  ]);
}

describe('a forecast', () => {
  it('spreads what is left over the remaining days, today included', async () => {
    expect(await forecast('2025-04-15', { limitMinor: 30_000 }, [5_000, 5_000, 4_000])).toMatchObject({
      perDayMinor: 1_000,
      evenShare: 0.5,
      runsOutOn: null,
    });
  });

  it('says when a fast pace runs out', async () => {
    expect((await forecast('2025-04-10', { limitMinor: 30_000 }, [7_000, 7_000, 6_000])).runsOutOn).toBe(
      '2025-04-17',
    );
  });

  it('takes rent on the 1st calmly, whether or not it is known to be regular', async () => {
    const rent = commitment('monthly', 90_000, '2025-05-01', '2025-04-01');
    const known = await forecast(
      '2025-04-04',
      { limitMinor: 120_000 },
      [90_000, 1_000, 1_000, 1_000],
      [rent],
    );
    expect(known.runsOutOn).toBeNull();
    expect(known.evenShare).toBeCloseTo(94_000 / 120_000);
    expect((await forecast('2025-04-02', { limitMinor: 95_000 }, [90_000])).runsOutOn).toBeNull();
  });

  it('takes the pace of all spending from small purchases in any category, and not from the rent', async () => {
    const book = new BudgetBook()
      .add({ categoryId: null, limitMinor: 100_000, anchorDate: '2025-04-01' })
      .spend('2025-04-01', 96_000);
    const period = (await book.history('2025-04-05'))[0]!;
    const runsOutOn = (...amounts: number[]) =>
      forecastOf(
        { budget: book.budget, period },
        '2025-04-05',
        [],
        amounts.map((amountMinor, index) => ({ categoryId: `${index}`, amountMinor, count: 1 })),
      ).runsOutOn;
    expect([runsOutOn(90_000, 2_000, 2_000, 2_000), runsOutOn(95_700, 100, 100, 100)]).toEqual([
      '2025-04-11',
      null,
    ]);
  });

  it('sets aside a payment that is still to come, and runs out on its day if it cannot be met', async () => {
    const rent = commitment('monthly', 90_000, '2025-04-28');
    expect(await forecast('2025-04-21', { limitMinor: 100_000 }, [5_000], [rent])).toMatchObject({
      dueMinor: 90_000,
      perDayMinor: 500,
      runsOutOn: null,
    });
    expect((await forecast('2025-04-21', { limitMinor: 100_000 }, [10_001], [rent])).runsOutOn).toBe(
      '2025-04-28',
    );
  });

  it.each([
    [false, 5_700],
    [true, 22_800],
  ])('does not offer what is put by for a yearly bill, with rollover %s', async (rollover, putByMinor) => {
    const fields = { limitMinor: 5_700, anchorDate: '2025-01-01', rollover };
    const insurance = commitment('yearly', 68_400, '2025-11-14');
    expect(await forecast('2025-04-20', fields, [], [insurance])).toMatchObject({
      putByMinor,
      perDayMinor: 0,
    });
  });
});

it('counts a payment once when it is both scheduled and noticed', () => {
  const [rule, noticed, other] = [90_000, 92_000, 1_000].map((amount) =>
    commitment('monthly', amount, '2025-05-01'),
  );
  expect(mergeCommitments([rule!], [noticed!, other!])).toEqual([rule, other]);
});
