import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { plusDays } from '../calendar/dates';
import { dateInZone } from '../calendar/zones';
import { change } from '../sync/operations';
import type { BudgetEdit } from './edits';
import type { PeriodFigures } from './history';
import { revisionId, type Term } from './ids';
import { budgetState } from './overview';
import { countPeriodsIn, periodAt, periodsIn, periodToEdit, standingTerms } from './periods';
import { BudgetBook, LEDGER } from './testing/budgetBook';

describe('a budget as 0.1.0 stored it', () => {
  it('keeps the whole limit of a period that was cut short, and what it carried, through later edits', async () => {
    const book = new BudgetBook().add().spend('2025-01-10', 50);
    const stored = (term: Term, effectiveFrom: string, values: object) =>
      change('budgetRevision', LEDGER, {
        id: revisionId(book.budget.id, term, effectiveFrom),
        budgetId: book.budget.id,
        effectiveFrom,
        ...values,
      });
    book.apply([
      stored('rollover', '2025-02-01', { rollover: true }),
      stored('cycles', '2025-02-05', { period: 'monthly', anchorDate: '2025-02-05' }),
    ]);
    const finished = async () =>
      (await book.history('2025-02-04')).map((p) => [p.end, p.limitMinor, p.carriedMinor]);
    const expected = [
      ['2025-01-31', 100, 0],
      ['2025-02-04', 100, 0],
    ];
    expect(await finished()).toEqual(expected);
    book.edit('2025-02-10', { period: 'weekly', anchorDate: '2025-02-03' });
    expect(await finished()).toEqual(expected);
  });
});

describe('periods', () => {
  it('clamps a monthly anchor to a short month and returns to it afterwards', async () => {
    expect(await new BudgetBook().add({ anchorDate: '2025-01-29' }).outline('2025-04-01')).toEqual([
      '01-29..02-27 100',
      '02-28..03-28 100',
      '03-29..04-28 100',
    ]);
  });

  it('has none before the anchor', async () => {
    const book = new BudgetBook().add({ anchorDate: '2025-09-01' }).spend('2025-08-31', 500);
    expect(await book.history('2025-08-31')).toEqual([]);
    expect(budgetState(book.budget, '2025-08-31')).toBe('upcoming');
  });

  it('starts a week at local midnight after the clocks change', () => {
    const { budget } = new BudgetBook().add({ period: 'weekly', anchorDate: '2025-03-03' });
    const startAt = (time: string) => periodAt(budget, dateInZone(new Date(time), 'America/New_York'))?.start;
    expect(startAt('2025-03-10T03:59:00Z')).toBe('2025-03-03');
    expect(startAt('2025-03-10T04:00:00Z')).toBe('2025-03-10');
  });

  it('repeats a custom period across a leap day', async () => {
    const book = new BudgetBook().add({ period: 'custom', customDays: 10, anchorDate: '2024-02-15' });
    expect(await book.outline('2024-03-05')).toEqual(['02-15..02-24 100', '02-25..03-05 100']);
  });
});

const day = (offset: number) => plusDays('2023-12-01', offset);
const limitMinor = fc.integer({ min: 1, max: 1000 });
const cycle = fc.record({
  period: fc.constantFrom('monthly', 'weekly', 'custom'),
  customDays: fc.integer({ min: 1, max: 365 }),
  anchorDate: fc.nat(400).map(day),
});
const edit: fc.Arbitrary<BudgetEdit> = fc.oneof(
  fc.record({ limitMinor, scope: fc.constantFrom('onward', 'once') }),
  fc.record({ active: fc.boolean() }),
  fc.record({ rollover: fc.boolean() }),
  cycle,
  fc.tuple(cycle, limitMinor).map(([fields, limitMinor]) => ({ ...fields, limitMinor })),
);
const steps = fc.array(fc.record({ wait: fc.nat(60), edit }), { maxLength: 8 });

const figuresOf = ({ carriesIn, ...figures }: PeriodFigures) => figures;

describe('for any anchor and revisions', () => {
  it('periods tile time, even when stale devices wrote the revisions', () => {
    fc.assert(
      fc.property(cycle, steps, fc.array(fc.tuple(fc.nat(400), edit)), (first, steps, staleEdits) => {
        const book = new BudgetBook().add(first);
        const stale = staleEdits.map(([offset, edit]) => book.changesFor(day(offset), edit));
        let offset = 0;
        for (const { wait, edit } of steps) book.edit(day((offset += wait)), edit);
        for (const changes of stale) book.apply(changes);

        const { budget } = book;
        const periods = periodsIn(budget, { start: '1970-01-01', end: day(500) });
        const starts = [budget.start, ...periods.slice(0, -1).map(({ end }) => plusDays(end, 1))];
        expect(periods.map(({ start }) => start)).toEqual(starts);
        expect(countPeriodsIn(budget, { start: '1970-01-01', end: day(500) })).toBe(periods.length);
        expect(periods.every(({ start, end }) => start <= end)).toBe(true);
        expect(periods.at(-1)!.end >= day(500)).toBe(true);
        expect(periods.map(({ end }) => periodAt(budget, end))).toEqual(periods);
      }),
    );
  });

  it('an edit takes effect, and finished periods never change', async () => {
    await fc.assert(
      fc.asyncProperty(cycle, fc.boolean(), steps, async (first, rollover, steps) => {
        const book = new BudgetBook().add({ ...first, rollover });
        for (let offset = 0; offset < 500; offset += 37) book.spend(day(offset), offset + 1);
        let offset = 0;
        for (const { wait, edit } of steps) {
          const today = day((offset += wait));
          const before = await book.history(today);
          const finished = before.filter(({ end }) => end < today);
          const terms = standingTerms(book.budget, today);
          book.edit(today, edit);
          const after = await book.history(today);
          // A start that moves back puts further periods in front.
          const known = after.filter(({ start }) => start >= (finished[0]?.start ?? ''));
          expect(known.slice(0, finished.length).map(figuresOf)).toEqual(finished.map(figuresOf));
          // What is carried comes out the same when the earlier periods are not read one by one.
          expect(await book.history(today, today)).toEqual(after.filter(({ end }) => end >= today));

          const { scope, ...fields } = edit;
          if (scope === 'once') expect(periodToEdit(book.budget, today)).toMatchObject(fields);
          const expected = { ...terms, ...(scope === 'once' ? {} : fields) };
          if (expected.period !== 'custom') expected.customDays = null;
          expect(standingTerms(book.budget, today)).toEqual(expected);
        }
      }),
      { numRuns: 300 },
    );
  });
});
