import type { CalendarDate, DateRange } from '../calendar/dates';
import { cycleRangesBefore, type Cycle } from './cycles';
import { isBlank } from './history';

const RECENT_PERIODS = 6;

export interface LimitAdvice {
  averageMinor: number;
  /** How many of the periods the limit would have covered; null without a limit. */
  held: number | null;
}

/** The last finished periods that a cycle would have cut, as far back as the ledger has entries. */
export function recentRanges(
  cycle: Cycle,
  today: CalendarDate,
  firstEntryDate: CalendarDate | null,
): DateRange[] {
  return cycleRangesBefore(cycle, today, RECENT_PERIODS).filter((range) => !isBlank(range, firstEntryDate));
}

/** Null when nothing was spent, and so there is nothing to learn from. */
export function limitAdvice(spending: readonly number[], limitMinor: number | null): LimitAdvice | null {
  const totalMinor = spending.reduce((sum, spentMinor) => sum + spentMinor, 0);
  if (totalMinor === 0) return null;
  return {
    averageMinor: Math.round(totalMinor / spending.length),
    held: limitMinor === null ? null : spending.filter((spentMinor) => spentMinor <= limitMinor).length,
  };
}
