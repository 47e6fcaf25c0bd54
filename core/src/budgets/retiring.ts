import type { CalendarDate, DateRange } from '../calendar/dates';
import { changeAll, type Change } from '../sync/operations';
import type { EditClock } from './edits';
import type { BudgetHistory } from './history';
import { startOfLast } from './periods';
import { RevisionWriter } from './revisionWriter';
import type { BudgetTimeline } from './timeline';

/** Over nineteen years of weeks. */
const MOST_PERIODS_KEPT = 1_000;

/** The history to read for `retireBudgetChanges`. */
export function rangeToKeep(budget: BudgetTimeline, today: CalendarDate): DateRange {
  return { start: startOfLast(budget, MOST_PERIODS_KEPT, today) ?? budget.start, end: today };
}

/** Records what the finished periods cost, before their transactions join another category's. */
export function retireBudgetChanges({ budget, periods }: BudgetHistory, { today, now }: EditClock): Change[] {
  const writer = new RevisionWriter(budget, now);
  writer.remove('finalSpending', () => true);
  for (const { start, end, spentMinor } of periods)
    if (end < today) writer.setFinalSpending(start, spentMinor);
  const { revisions } = writer;
  return revisions.length > 0 ? [changeAll('budgetRevision', budget.ledgerId, revisions)] : [];
}
