import { randomUUID } from 'node:crypto';
import { rangeContains, type CalendarDate } from '../../calendar/dates';
import type { Budget, BudgetRevision, Stamped } from '../../model/rows';
import { firstVersion, mergeFields } from '../../sync/merge';
import { operationSchema, type Change } from '../../sync/operations';
import { editBudgetChanges, newBudgetChanges, type BudgetEdit, type BudgetDraft } from '../edits';
import { budgetHistories, type SpendingReader, type SpendingSource } from '../history';
import { budgetTimelines } from '../timeline';

export const LEDGER = '00000000-0000-4000-8000-000000000001';
export const FOOD = '00000000-0000-4000-8000-00000000000f';
export const CAFE = '00000000-0000-4000-8000-00000000000c';

export const clockOn = (today: CalendarDate) => ({ today, now: `${today}T12:00:00.000Z` });

/** One ledger's budgets and spending in memory, written through the real merge rules. */
export class BudgetBook {
  private rows = { budget: new Map<string, Stamped>(), budgetRevision: new Map<string, Stamped>() };
  private spending: { categoryId: string; date: CalendarDate; amountMinor: number }[] = [];
  private tick = 0;
  private categories = [FOOD, CAFE].map((id) => ({
    id,
    deletedAt: null as string | null,
    replacedById: null as string | null,
  }));

  get budgets() {
    return budgetTimelines({
      budgets: this.rows.budget.values() as Iterable<Budget>,
      revisions: this.rows.budgetRevision.values() as Iterable<BudgetRevision>,
      categories: this.categories,
    });
  }

  get budget() {
    return this.budgets[0]!;
  }

  apply(changes: Change[], at = ++this.tick) {
    if (changes.length > 0) operationSchema.parse({ id: randomUUID(), at, changes });
    for (const { kind, ledgerId, rows } of changes) {
      if (kind !== 'budget' && kind !== 'budgetRevision') throw new Error(`Unexpected ${kind}`);
      for (const row of rows) {
        const held = this.rows[kind].get(row.id);
        const first = () => Object.assign(firstVersion(kind, row, at), { ledgerId });
        this.rows[kind].set(row.id, held ? mergeFields(held, row, at) : first());
      }
    }
    return this;
  }

  add(fields: Partial<BudgetDraft> = {}) {
    const monthly = { limitMinor: 100, period: 'monthly', anchorDate: '2025-01-01' } as const;
    const budget = { id: randomUUID(), ledgerId: LEDGER, categoryId: FOOD, ...monthly, ...fields };
    return this.apply(newBudgetChanges(budget, clockOn(budget.anchorDate)));
  }

  changesFor(today: CalendarDate, edit: BudgetEdit) {
    return editBudgetChanges(this.budget, edit, clockOn(today));
  }

  edit(today: CalendarDate, edit: BudgetEdit) {
    return this.apply(this.changesFor(today, edit));
  }

  spend(date: CalendarDate, amountMinor: number, categoryId = FOOD) {
    this.spending.push({ categoryId, date, amountMinor });
    return this;
  }

  deleteCategory(id: string, replacedById: string | null) {
    Object.assign(
      this.categories.find((category) => category.id === id)!,
      { deletedAt: 'yes', replacedById },
    );
    for (const transaction of this.spending)
      if (transaction.categoryId === id) transaction.categoryId = replacedById ?? '';
    return this;
  }

  get source(): SpendingSource {
    const read: SpendingReader = async (queries) =>
      queries.map(({ categoryId, ranges }) =>
        ranges.map((range) =>
          this.spending
            .filter(
              (transaction) =>
                (categoryId === null || transaction.categoryId === categoryId) &&
                rangeContains(range, transaction.date),
            )
            .reduce((sum, transaction) => sum + transaction.amountMinor, 0),
        ),
      );
    return { read, firstTransactionDate: this.spending.map(({ date }) => date).sort()[0] ?? null };
  }

  histories(end: CalendarDate, start = '1970-01-01') {
    return budgetHistories(this.budgets, { start, end }, this.source);
  }

  async history(end: CalendarDate, start?: CalendarDate) {
    return (await this.histories(end, start))[0]!.periods;
  }

  /** Each period as "start..end limit", which reads well in an assertion. */
  async outline(end: CalendarDate) {
    return (await this.history(end)).map((p) => `${p.start.slice(5)}..${p.end.slice(5)} ${p.limitMinor}`);
  }
}
