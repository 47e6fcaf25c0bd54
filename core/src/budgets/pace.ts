import { daysBetween, rangeContains, type CalendarDate, type DateRange } from '../calendar/dates';
import type { Usage } from './history';

export interface Pace {
  /** Today is one of them. */
  daysLeft: number;
  /** What can be spent on each of those days without going over. */
  perDayMinor: number;
  /** The share that even spending would have used by the end of today. */
  evenShare: number;
  /** How much more than that share is spent; negative when less is. */
  aheadMinor: number;
}

/** Null unless the period holds today. */
export function paceOf(period: DateRange & Usage, today: CalendarDate): Pace | null {
  if (!rangeContains(period, today)) return null;
  const daysLeft = daysBetween(today, period.end) + 1;
  const evenShare = (daysBetween(period.start, today) + 1) / (daysBetween(period.start, period.end) + 1);
  return {
    daysLeft,
    perDayMinor: Math.floor(Math.max(0, period.availableMinor - period.spentMinor) / daysLeft),
    evenShare,
    aheadMinor: period.spentMinor - Math.round(period.availableMinor * evenShare),
  };
}
