import { laterOf, type CalendarDate } from '../calendar/dates';
import { change, changeAll, type Change } from '../sync/operations';
import { changeCycle } from './cycleChange';
import { cycleRangeAt, sameCycle, type Cycle } from './cycles';
import type { BudgetFields } from './fields';
import { hasFinishedPeriod, periodToEdit, standingTerms, usualLimitOn } from './periods';
import { RevisionWriter } from './revisionWriter';
import { standingDate, type BudgetTerms, type BudgetTimeline } from './timeline';

export interface EditClock {
  /** In the ledger's time zone. */
  today: CalendarDate;
  /** ISO 8601. */
  now: string;
}

export type BudgetDraft = { id: string; ledgerId: string } & {
  /** Added to the first period's limit alone, such as what should already have been put by for a bill. */
  openingMinor?: number;
} & Partial<BudgetFields> &
  Pick<BudgetFields, 'categoryId' | 'limitMinor' | 'period' | 'anchorDate'>;

export interface BudgetEdit extends Partial<BudgetFields> {
  /** A date in the first period that the edit applies to. Without one it applies from the current period. */
  effectiveFrom?: CalendarDate;
  /** `once` gives the limit to that period only. */
  scope?: 'onward' | 'once';
}

/** An edit that cannot be made. The message is for the user. */
export class BudgetEditError extends Error {}

const NO_REVISIONS = {
  cycles: [],
  limits: [],
  exceptions: [],
  active: [],
  rollover: [],
  prorated: [],
  finalSpending: [],
};

/** The first period begins on the anchor, unless `start` names another day. */
export function newBudgetChanges(budget: BudgetDraft, clock: EditClock, start = budget.anchorDate): Change[] {
  const { id, ledgerId, categoryId, alertPercent = null } = budget;
  const writer = new RevisionWriter({ id, ...NO_REVISIONS }, clock.now);
  writer.setCycle(start, cycleFrom(budget));
  writer.setLimit(start, budget.limitMinor);
  if (budget.openingMinor)
    writer.setException({ start, end: start }, budget.limitMinor + budget.openingMinor);
  writer.setActive(start, budget.active ?? true);
  writer.setRollover(start, budget.rollover ?? false);
  return [
    change('budget', ledgerId, { id, categoryId, alertPercent }),
    changeAll('budgetRevision', ledgerId, writer.revisions),
  ];
}

/** Changes just the fields that the edit names; `active` stops and resumes. Empty when nothing differs. */
export function editBudgetChanges(budget: BudgetTimeline, edit: BudgetEdit, clock: EditClock): Change[] {
  const { revisions } = revise(budget, edit, clock);
  return [
    ...rowChanges(budget, edit, clock),
    ...(revisions.length > 0 ? [changeAll('budgetRevision', budget.ledgerId, revisions)] : []),
  ];
}

export function deleteBudgetChanges({ id, ledgerId }: BudgetTimeline, { now }: EditClock): Change[] {
  return [change('budget', ledgerId, { id, deletedAt: now })];
}

export interface CopyTarget {
  ledgerId: string;
  /** From each copied category's id to its id in the new ledger. */
  categoryIds: ReadonlyMap<string, string>;
  newId: () => string;
  /** The limit in the new ledger's currency; null leaves the budget out. */
  limitFor: (limitMinor: number) => number | null;
  /** The most budgets that the owner's plan allows. */
  atMost?: number;
}

/** Copies the running budgets without their history: each starts with its current period. */
export function copyBudgetChanges(
  budgets: readonly BudgetTimeline[],
  { ledgerId, categoryIds, newId, limitFor, atMost }: CopyTarget,
  clock: EditClock,
): Change[] {
  const copies = budgets.flatMap((budget) => {
    const terms = standingTerms(budget, clock.today);
    const categoryId = budget.categoryId && categoryIds.get(budget.categoryId);
    const limitMinor = limitFor(terms.limitMinor);
    if (budget.retired || !terms.active || categoryId === undefined || !limitMinor) return [];
    const copy = {
      ...terms,
      id: newId(),
      ledgerId,
      categoryId,
      limitMinor,
      alertPercent: budget.alertPercent,
    };
    const start = laterOf(cycleRangeAt(terms, clock.today).start, terms.anchorDate);
    return [newBudgetChanges(copy, clock, start)];
  });
  return joinBudgetChanges(ledgerId, copies.slice(0, atMost).flat());
}

/** One change for each kind, since an operation holds only so many. */
export function joinBudgetChanges(ledgerId: string, changes: readonly Change[]): Change[] {
  return (['budget', 'budgetRevision'] as const).flatMap((kind) => {
    const rows = changes.flatMap((each): { id: string }[] => (each.kind === kind ? each.rows : []));
    return rows.length > 0 ? changeAll(kind, ledgerId, rows) : [];
  });
}

function cycleFrom(fields: Pick<BudgetFields, 'period' | 'anchorDate'> & Partial<BudgetFields>): Cycle {
  const { period, anchorDate, customDays = null } = fields;
  if (period !== 'custom') return { period, anchorDate, customDays: null };
  if (customDays === null) throw new BudgetEditError('A custom period needs customDays, from 1 to 365');
  return { period, anchorDate, customDays };
}

function rowChanges(budget: BudgetTimeline, edit: BudgetEdit, { today }: EditClock): Change[] {
  const { categoryId = budget.categoryId, alertPercent = budget.alertPercent } = edit;
  const moved = categoryId !== budget.categoryId;
  if (moved && hasFinishedPeriod(budget, today)) {
    throw new BudgetEditError('A budget with finished periods keeps its category. Stop it and add another.');
  }
  const fields = {
    ...(moved && { categoryId }),
    ...(alertPercent !== budget.alertPercent && { alertPercent }),
  };
  return Object.keys(fields).length > 0
    ? [change('budget', budget.ledgerId, { id: budget.id, ...fields })]
    : [];
}

function revise(budget: BudgetTimeline, edit: BudgetEdit, { today, now }: EditClock): RevisionWriter {
  const writer = new RevisionWriter(budget, now);
  const standing = standingTerms(budget, today);
  const { scope = 'onward', effectiveFrom } = edit;
  const period = periodToEdit(budget, effectiveFrom ?? today);
  const cycle = cycleFrom({
    period: edit.period ?? standing.period,
    anchorDate: edit.anchorDate ?? standing.anchorDate,
    customDays: edit.customDays ?? standing.customDays,
  });
  // A script often sends the whole budget again, and then only what differs is meant.
  const resent = edit.period !== undefined && !effectiveFrom && !edit.scope;
  const meant = <K extends keyof BudgetTerms>(term: K): BudgetEdit[K] | undefined =>
    resent && edit[term] === standing[term] ? undefined : edit[term];

  let from = period.start;
  let active = meant('active');
  let rollover = meant('rollover');
  const limitMinor = meant('limitMinor');

  const newCycle = !sameCycle(cycle, standing);
  if (scope === 'once' && (limitMinor === undefined || (newCycle && effectiveFrom))) {
    throw new BudgetEditError('Only the limit can change for a single period');
  }
  if (newCycle) {
    const limits = scope === 'once' ? { onceMinor: limitMinor } : { usualMinor: edit.limitMinor };
    const newStart = changeCycle(writer, budget, { cycle, date: effectiveFrom ?? today, today, ...limits });
    if (newStart) {
      from = newStart;
      active ??= standing.active;
      rollover ??= standing.rollover;
    }
  } else if (scope === 'once' && limitMinor !== undefined) {
    if (effectiveFrom && effectiveFrom < budget.start) {
      throw new BudgetEditError(`No period holds ${effectiveFrom}. The budget starts on ${budget.start}.`);
    }
    const isUsual = !period.isCutShort && limitMinor === usualLimitOn(budget, period.end);
    if (isUsual) writer.clearException(period);
    else writer.setException(period, limitMinor);
  } else if (limitMinor !== undefined) {
    const first = periodToEdit(budget, effectiveFrom ?? standingDate(budget, today));
    writer.clearException(first);
    writer.setLimit(first.start, limitMinor);
  }

  if (active !== undefined) writer.setActive(from, active);
  if (rollover !== undefined) writer.setRollover(from, rollover);
  return writer;
}
