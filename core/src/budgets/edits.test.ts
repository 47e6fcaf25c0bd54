import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { convertLimit } from './cycles';
import { copyBudgetChanges, deleteBudgetChanges } from './edits';
import { budgetFields } from './fields';
import { percentUsed } from './history';
import { budgetState } from './overview';
import { BudgetBook, CAFE, clockOn, FOOD, LEDGER } from './testing/budgetBook';

const limits = async (book: BudgetBook, end: string) => (await book.history(end)).map((p) => p.limitMinor);

describe('changing the limit', () => {
  it('leaves an overspent past period overspent', async () => {
    const book = new BudgetBook().add().spend('2025-01-20', 120).edit('2025-02-10', { limitMinor: 150 });
    const [january, february] = await book.history('2025-02-10');
    expect([percentUsed(january!), january!.leftMinor, february!.limitMinor]).toEqual([120, -20, 150]);
  });

  it('can apply to this period only, or correct a past one', async () => {
    const book = new BudgetBook()
      .add()
      .edit('2025-03-10', { limitMinor: 300, scope: 'once' })
      .edit('2025-03-10', { limitMinor: 80, scope: 'once', effectiveFrom: '2025-01-31' });
    expect(await limits(book, '2025-04-01')).toEqual([80, 100, 300, 100]);
  });

  it.each([{}, { effectiveFrom: '2025-02-11' }])(
    'replaces this period’s exception, given %o',
    async (when) => {
      const book = new BudgetBook()
        .add()
        .edit('2025-02-10', { limitMinor: 300, scope: 'once' })
        .edit('2025-02-11', { limitMinor: 100, ...when });
      expect(await limits(book, '2025-03-01')).toEqual([100, 100, 100]);
    },
  );

  it('refuses to correct a period from before the start', () => {
    const edit = { limitMinor: 1, scope: 'once', effectiveFrom: '2024-12-31' } as const;
    expect(() => new BudgetBook().add().edit('2025-02-10', edit)).toThrow('starts on 2025-01-01');
  });

  it('writes nothing when a budget is sent again unchanged', () => {
    const book = new BudgetBook().add().edit('2025-02-10', { limitMinor: 300, scope: 'once' });
    expect(book.changesFor('2025-02-11', budgetFields(book.budget, '2025-02-11'))).toEqual([]);
  });
});

describe('changing the cycle', () => {
  it('ends the current period on the eve of a later payday', async () => {
    const book = new BudgetBook().add().edit('2025-02-10', { anchorDate: '2025-02-25', limitMinor: 150 });
    expect(await book.outline('2025-03-01')).toEqual([
      '01-01..01-31 100',
      '02-01..02-24 86',
      '02-25..03-24 150',
    ]);
  });

  it('does not reach into finished periods for an earlier anchor', async () => {
    const book = new BudgetBook().add().edit('2025-02-10', { period: 'weekly', anchorDate: '2025-01-06' });
    expect(await book.outline('2025-02-03')).toEqual([
      '01-01..01-31 100',
      '02-01..02-02 29',
      '02-03..02-09 100',
    ]);
  });

  it('replaces a change that has not begun', async () => {
    const book = new BudgetBook()
      .add()
      .edit('2025-02-10', { period: 'weekly', anchorDate: '2025-02-17', limitMinor: 25 })
      .edit('2025-02-11', { anchorDate: '2025-02-24' });
    expect(await book.outline('2025-02-24')).toEqual([
      '01-01..01-31 100',
      '02-01..02-23 82',
      '02-24..03-02 25',
    ]);
  });

  it('moves the start of a budget that has no finished period', async () => {
    const book = new BudgetBook().add().edit('2025-01-10', { anchorDate: '2024-12-25' });
    expect(await book.outline('2025-01-10')).toEqual(['12-25..01-24 100']);
  });

  it('keeps a new budget running until a payday that is still to come', async () => {
    const book = new BudgetBook().add().edit('2025-01-10', { anchorDate: '2025-01-25' });
    expect(budgetState(book.budget, '2025-01-10')).toBe('running');
    expect(await book.outline('2025-01-25')).toEqual(['01-01..01-24 77', '01-25..02-24 100']);
  });

  it('adds periods in front when the start moves back, and leaves the finished ones', async () => {
    const book = new BudgetBook()
      .add({ rollover: true })
      .spend('2024-11-05', 10)
      .edit('2025-02-10', { limitMinor: 150 });
    const before = await book.history('2025-03-01');
    book.edit('2025-02-10', { anchorDate: '2024-11-01' });
    expect((await book.outline('2025-01-01')).slice(0, 2)).toEqual(['11-01..11-30 100', '12-01..12-31 100']);
    expect((await book.history('2025-03-01')).map((p) => p.availableMinor).slice(2)).toEqual(
      before.map((p) => p.availableMinor),
    );
  });

  it.each([
    ['2025-02-05', ['02-01..02-04 14', '02-05..03-04 300', '03-05..04-04 100']],
    ['2025-02-25', ['02-01..02-24 300', '02-25..03-24 100']],
  ])(
    'keeps a limit for this period only to one period when the start moves to %s',
    async (anchorDate, periods) => {
      const once = { limitMinor: 300, scope: 'once' } as const;
      const inTwoEdits = new BudgetBook().add().edit('2025-02-10', once).edit('2025-02-10', { anchorDate });
      const inOne = new BudgetBook().add().edit('2025-02-10', { ...once, anchorDate });
      for (const book of [inTwoEdits, inOne])
        expect((await book.outline('2025-03-10')).slice(1)).toEqual(periods);
    },
  );

  it('finds the limit that allows as much a year', () => {
    const monthly = { period: 'monthly', customDays: null, anchorDate: '2025-01-01' } as const;
    expect(convertLimit(10_000, monthly, { ...monthly, period: 'weekly' })).toBe(2_300);
  });

  it('refuses what has no meaning', () => {
    const book = new BudgetBook().add();
    expect(() => book.edit('2025-02-10', { period: 'custom' })).toThrow('customDays');
    expect(() => book.edit('2025-02-10', { period: 'weekly', scope: 'once' })).toThrow('Only the limit');
    expect(() => book.edit('2025-02-10', { active: false, scope: 'once' })).toThrow('Only the limit');
    expect(() => book.edit('2025-02-10', { categoryId: CAFE })).toThrow('keeps its category');
  });
});

describe('stopping', () => {
  it('keeps the history, and resumes on the same cycle', async () => {
    const book = new BudgetBook().add().edit('2025-02-10', { active: false });
    expect(budgetState(book.budget, '2025-02-10')).toBe('stopped');
    book.edit('2025-04-20', { active: true });
    expect(await book.outline('2025-04-20')).toEqual(['01-01..01-31 100', '04-01..04-30 100']);
  });

  it('is undone by resuming in the same period', async () => {
    const book = new BudgetBook()
      .add()
      .edit('2025-02-10', { active: false })
      .edit('2025-02-11', { active: true });
    expect(await limits(book, '2025-02-11')).toEqual([100, 100]);
  });

  it('is not deleting, which removes the budget', () => {
    const book = new BudgetBook().add();
    expect(book.apply(deleteBudgetChanges(book.budget, clockOn('2025-02-10'))).budgets).toEqual([]);
  });
});

describe.each(['in order', 'in reverse'])('edits from two devices that arrive %s', (order) => {
  const merge = (...edits: Parameters<BudgetBook['changesFor']>[]) => {
    const book = new BudgetBook().add();
    const writes = edits.map((edit, index) => [book.changesFor(...edit), 100 + index] as const);
    for (const [changes, at] of order === 'in order' ? writes : writes.reverse()) book.apply(changes, at);
    return book;
  };

  it('give the period the later limit', async () => {
    const book = merge(['2025-02-20', { limitMinor: 150 }], ['2025-02-05', { limitMinor: 170 }]);
    expect(await limits(book, '2025-02-20')).toEqual([100, 170]);
  });

  it('both survive when they change different terms', () => {
    const book = merge(
      ['2025-02-10', { limitMinor: 150 }],
      ['2025-02-10', { anchorDate: '2025-02-25', rollover: true, alertPercent: 80 }],
    );
    expect(budgetFields(book.budget, '2025-02-10')).toMatchObject({
      limitMinor: 150,
      anchorDate: '2025-02-25',
      rollover: true,
      alertPercent: 80,
    });
  });
});

it('copies running budgets with their anchor day and without their history', async () => {
  const source = new BudgetBook()
    .add({ anchorDate: '2024-10-31', alertPercent: 80 })
    .edit('2025-01-05', { limitMinor: 150 })
    .add({ categoryId: CAFE, active: false });
  const target = {
    ledgerId: LEDGER,
    categoryIds: new Map([FOOD, CAFE].map((id) => [id, CAFE])),
    newId: randomUUID,
    limitFor: (limitMinor: number) => limitMinor * 10,
  };
  const copy = new BudgetBook().apply(copyBudgetChanges(source.budgets, target, clockOn('2025-03-05')));
  expect(copy.budgets).toMatchObject([{ categoryId: CAFE, alertPercent: 80 }]);
  expect(await copy.outline('2025-03-31')).toEqual(['02-28..03-30 1500', '03-31..04-29 1500']);
});
