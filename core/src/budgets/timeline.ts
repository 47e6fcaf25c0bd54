import { laterOf, type CalendarDate } from '../calendar/dates';
import { followForwarding } from '../model/forwarding';
import type { Budget, BudgetRevision, Category } from '../model/rows';
import type { Cycle } from './cycles';
import type { Term } from './ids';

export const MAX_BUDGETS_PER_LEDGER = 500;
/** Enough for 200 budgets whose limits change every month for twenty years. */
export const MAX_REVISIONS_PER_LEDGER = 50_000;

/** A term's value from one date on, and the revision that set it. */
export interface Dated<T> {
  revisionId: string;
  from: CalendarDate;
  value: T;
}

/** A budget with its revisions sorted by term, each list oldest first. */
export interface BudgetTimeline extends Pick<Budget, 'id' | 'ledgerId' | 'alertPercent' | 'createdAt'> {
  /** The category whose spending counts: its own, or the one that replaced it. Null is all spending. */
  categoryId: string | null;
  /** Its category was deleted, and the replacement is missing or has a budget of its own. It has only the periods
   * that had finished by then. */
  retired: boolean;
  /** The first day of its first period. */
  start: CalendarDate;
  cycles: [Dated<Cycle>, ...Dated<Cycle>[]];
  limits: [Dated<number>, ...Dated<number>[]];
  /** Limits for one period only. */
  exceptions: Dated<number>[];
  active: Dated<boolean>[];
  rollover: (Dated<boolean> & { carriesIn: boolean })[];
  prorated: Dated<boolean>[];
  /** What each finished period had cost when the category was deleted. Only a retired budget reads it. */
  finalSpending: Dated<number>[];
}

export interface BudgetTerms extends Cycle {
  limitMinor: number;
  active: boolean;
  rollover: boolean;
}

type Forwardable = Pick<Category, 'id' | 'deletedAt' | 'replacedById'>;

/** A ledger's rows. Deleted categories must be among them, since they forward to their replacements. */
export interface BudgetRecords {
  budgets: Iterable<Budget>;
  revisions: Iterable<BudgetRevision>;
  categories: Iterable<Forwardable>;
}

/** The budgets that are not deleted, oldest first. */
export function budgetTimelines({ budgets, revisions, categories }: BudgetRecords): BudgetTimeline[] {
  const categoriesById = new Map([...categories].map((category) => [category.id, category]));
  const held = [...budgets]
    .filter(({ deletedAt }) => !deletedAt)
    .sort((a, b) => compare(a.createdAt, b.createdAt) || compare(a.id, b.id));
  const byBudget = new Map<string, BudgetRevision[]>(held.map(({ id }) => [id, []]));
  for (const revision of revisions) {
    if (!revision.deletedAt) byBudget.get(revision.budgetId)?.push(revision);
  }

  const budgeted = new Set(held.map(({ categoryId }) => categoryId));
  return held.flatMap(({ id, ledgerId, alertPercent, createdAt, categoryId: ownId }) => {
    const terms = sortByTerm(byBudget.get(id) ?? []);
    if (!terms) return [];
    const row = { id, ledgerId, alertPercent, createdAt, ...terms };
    if (ownId === null) return { ...row, categoryId: null, retired: false };
    const category = followForwarding(categoriesById, ownId);
    const retired = !category || (category.id !== ownId && budgeted.has(category.id));
    const categoryId = retired ? ownId : category.id;
    budgeted.add(categoryId);
    return { ...row, categoryId, retired };
  });
}

const revisionsOfTimeline = new WeakMap<BudgetTimeline, Dated<unknown>[]>();

/** The revisions of every term that shapes a period, oldest first. */
export function revisionsOf(budget: BudgetTimeline): readonly Dated<unknown>[] {
  let revisions = revisionsOfTimeline.get(budget);
  if (!revisions) {
    const { cycles, limits, exceptions, active, rollover, prorated } = budget;
    revisions = [...cycles, ...limits, ...exceptions, ...active, ...rollover, ...prorated];
    revisionsOfTimeline.set(
      budget,
      revisions.sort((a, b) => compare(a.from, b.from)),
    );
  }
  return revisions;
}

/** The last of a list that is dated on or before a day. */
export function datedOn<D extends { from: CalendarDate }>(
  list: readonly D[],
  date: CalendarDate,
): D | undefined {
  let low = 0;
  let high = list.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((list[middle] as D).from > date) high = middle;
    else low = middle + 1;
  }
  return list[low - 1];
}

export function valueOn<T>(list: readonly Dated<T>[], date: CalendarDate, before: T): T {
  return datedOn(list, date)?.value ?? before;
}

export function cycleOn({ cycles }: BudgetTimeline, date: CalendarDate): Cycle {
  return valueOn(cycles, date, cycles[0].value);
}

/** Today, or the day when a budget or its new cycle begins if that is still to come. */
export function standingDate({ cycles }: BudgetTimeline, today: CalendarDate): CalendarDate {
  return cycles.reduce((date, { from }) => laterOf(date, from), today);
}

type Terms = Pick<BudgetTimeline, 'start' | Term>;

/** Null until a budget has both a cycle and a limit. */
function sortByTerm(revisions: BudgetRevision[]): Terms | null {
  revisions.sort((a, b) => compare(a.effectiveFrom, b.effectiveFrom) || compare(a.id, b.id));
  const list = <T>(read: (revision: BudgetRevision) => T | null): Dated<T>[] =>
    revisions.flatMap((revision) => {
      const value = read(revision);
      return value === null ? [] : { revisionId: revision.id, from: revision.effectiveFrom, value };
    });
  const [firstCycle, ...laterCycles] = list(cycleOf);
  const [firstLimit, ...laterLimits] = list((row) => (row.scope === 'onward' ? row.limitMinor : null));
  if (!firstCycle || !firstLimit) return null;
  return {
    start: firstCycle.from,
    cycles: [firstCycle, ...laterCycles],
    limits: [firstLimit, ...laterLimits],
    exceptions: list((row) => (row.scope === 'once' ? row.limitMinor : null)),
    active: list((row) => row.active),
    rollover: list((row) => (row.rollover === null ? null : row)).map(({ value: row, ...dated }) => ({
      ...dated,
      value: row.rollover === true,
      carriesIn: row.carriesIn === true,
    })),
    prorated: list((row) => row.prorated),
    finalSpending: list((row) => row.spentMinor),
  };
}

function cycleOf({ period, customDays, anchorDate }: BudgetRevision): Cycle | null {
  if (period === null || anchorDate === null || (period === 'custom' && customDays === null)) return null;
  return { period, customDays: period === 'custom' ? customDays : null, anchorDate };
}

// Not localeCompare: every device and the server must agree on the order.
function compare(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}
