import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { explainChange, visitsAndPrices, type Purchase, type SourceTally } from './explanation';
import { sumOf } from './testing/recount';

const at = (merchantKey: string | null, amountMinor: number, count = 1): SourceTally => ({
  source: merchantKey ? { merchantKey } : { merchantKey: null, categoryId: 'food' },
  amountMinor,
  count,
});

describe('an explanation', () => {
  it('names the few sources that moved, in either direction, and leaves the small ones to the rest', () => {
    const { causes, restMinor, change } = explainChange(
      [at('rent', 900), at('toys', 400, 4), at('shop', 310, 5)],
      [[at('rent', 900), at('insurer', 200), at('shop', 300, 5)]],
    );
    expect(causes.map(({ source, differenceMinor }) => [source.merchantKey, differenceMinor])).toEqual([
      ['toys', 400],
      ['insurer', -200],
    ]);
    expect([restMinor, change.differenceMinor]).toEqual([10, 210]);
  });

  it('names a typed purchase that stands out, and not one like all the others', () => {
    const bought = (amountMinor: number): Purchase[] => [
      { id: 'x', date: '2025-01-05', note: '', categoryId: 'food', side: 'now', amountMinor },
    ];
    const feast = explainChange([at(null, 520, 11)], [[at(null, 200, 10)]], bought(300));
    expect(feast).toMatchObject({ causes: [{ purchase: { id: 'x' }, differenceMinor: 300 }], restMinor: 20 });
    expect(
      explainChange([at(null, 220, 11)], [[at(null, 200, 10)]], bought(20)).causes[0]?.purchase,
    ).toBeUndefined();
  });

  it('does not take one holiday for the usual', () => {
    const usual = [at('shop', 300)];
    expect(explainChange(usual, [usual, [...usual, at('airline', 900)], usual])).toMatchObject({
      causes: [],
      restMinor: 0,
    });
  });

  it('tells more visits from dearer ones', () => {
    const against = (now: SourceTally) => visitsAndPrices(explainChange([now], [[at('cafe', 40, 4)]]));
    expect(against(at('cafe', 88, 8))).toEqual({ visitsMinor: 40, pricesMinor: 8, leading: 'visits' });
    expect(against(at('cafe', 60, 3))).toEqual({ visitsMinor: -10, pricesMinor: 30, leading: 'prices' });
    expect(against(at('cafe', -5, 0))).toBeNull();
  });

  it('adds up to its change, and each cause is its source’s own difference', () => {
    const period = fc.array(
      fc
        .tuple(fc.constantFrom(null, ...'abcdefgh'), fc.integer({ min: -500, max: 90_000 }))
        .map(([key, amount]) => at(key, amount)),
      { maxLength: 30 },
    );
    fc.assert(
      fc.property(period, period, (now, before) => {
        const purchases = (['now', 'before'] as const).flatMap((side) =>
          ({ now, before })[side]
            .filter(({ source }) => !source.merchantKey)
            .map(({ amountMinor }) => ({
              id: '',
              date: '',
              note: '',
              categoryId: 'food',
              side,
              amountMinor,
            })),
        );
        const { causes, restMinor, change } = explainChange(now, [before], purchases);
        expect(change.differenceMinor).toBe(sumOf(now) - sumOf(before));
        expect(causes.reduce((sum, cause) => sum + cause.differenceMinor, restMinor)).toBe(
          change.differenceMinor,
        );
        for (const cause of causes.filter(({ purchase }) => !purchase)) {
          const own = (tallies: SourceTally[]) =>
            sumOf(tallies.filter(({ source }) => source.merchantKey === cause.source.merchantKey));
          expect(cause.differenceMinor).toBe(own(now) - own(before));
        }
      }),
    );
  });
});
