import { rangeContains, type CalendarDate, type DateRange } from '../calendar/dates';
import type { RowPatch } from '../sync/operations';
import type { Cycle } from './cycles';
import { revisionId, type Term } from './ids';
import { datedOn, valueOn, type BudgetTimeline, type Dated } from './timeline';

type Revision = RowPatch<'budgetRevision'>;
type Values = Omit<Revision, 'id'>;
export type RevisedBudget = { id: string } & { [T in Term]: readonly BudgetTimeline[T][number][] };

/** Collects the revisions that one edit writes. A term set from a date replaces whatever was set after it. */
export class RevisionWriter {
  private readonly rows = new Map<string, Revision>();

  constructor(
    private readonly budget: RevisedBudget,
    private readonly now: string,
  ) {}

  get revisions(): Revision[] {
    return [...this.rows.values()];
  }

  setCycle(from: CalendarDate, { period, customDays, anchorDate }: Cycle): void {
    this.write('cycles', from, { period, customDays, anchorDate });
  }

  setLimit(from: CalendarDate, limitMinor: number): void {
    this.setOnward('limits', from, limitMinor, null, { limitMinor });
  }

  setActive(from: CalendarDate, active: boolean): void {
    this.setOnward('active', from, active, true, { active });
  }

  setRollover(from: CalendarDate, rollover: boolean): void {
    this.setOnward('rollover', from, rollover, false, { rollover, carriesIn: rollover });
  }

  prorateFrom(from: CalendarDate): void {
    this.setOnward('prorated', from, true, false, { prorated: true });
  }

  /** Adds periods before the first, and leaves all that follow as they are. */
  prepend(cycle: Cycle, limitMinor: number, oldStart: CalendarDate): void {
    const from = cycle.anchorDate;
    this.setCycle(from, cycle);
    this.write('limits', from, { limitMinor });
    this.write('prorated', from, { prorated: true });
    this.write('prorated', oldStart, { prorated: valueOn(this.budget.prorated, oldStart, false) });
    // The old first period had nothing to take over, and keeps the figures that it had.
    const rollover = datedOn(this.budget.rollover, oldStart);
    if (rollover?.value) {
      this.remove('rollover', (date) => date < oldStart);
      this.write('rollover', oldStart, { rollover: true, carriesIn: false });
    }
  }

  setFinalSpending(from: CalendarDate, spentMinor: number): void {
    this.write('finalSpending', from, { spentMinor });
  }

  setException(period: DateRange, limitMinor: number): void {
    this.clearException(period);
    this.write('exceptions', period.start, { limitMinor });
  }

  clearException(period: DateRange): void {
    this.remove('exceptions', (from) => rangeContains(period, from));
  }

  remove(term: Term, matches: (from: CalendarDate) => boolean): void {
    for (const { revisionId: id, from } of this.budget[term]) {
      if (matches(from)) this.rows.set(id, { id, deletedAt: this.now });
    }
  }

  // A value that already holds is not written again, so it cannot undo another device's edit.
  private setOnward(term: Term, from: CalendarDate, value: unknown, unset: unknown, values: Values): void {
    this.remove(term, (date) => date > from);
    const list: readonly Dated<unknown>[] = this.budget[term];
    const remaining = list.filter((dated) => !this.rows.has(dated.revisionId));
    if (valueOn(remaining, from, unset) !== value) this.write(term, from, values);
  }

  private write(term: Term, effectiveFrom: CalendarDate, values: Values): void {
    const budgetId = this.budget.id;
    const id = revisionId(budgetId, term, effectiveFrom);
    const scope = term === 'exceptions' ? 'once' : 'onward';
    this.rows.set(id, { id, budgetId, effectiveFrom, scope, ...values, deletedAt: null });
  }
}
