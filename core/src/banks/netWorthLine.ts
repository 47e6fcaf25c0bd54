import { daysBetween, plusDays, type CalendarDate } from '../calendar/dates';
import type { NetWorthSnapshot } from '../model/rows';
import { netOf } from './netWorth';

const MAX_POINTS = 120;

interface NetWorthPoint {
  date: CalendarDate;
  netMinor: number;
}

/**
 * Evenly spaced points from the first snapshot to the last, which is always one of them.
 * A day without a snapshot has the figure of the one before it.
 */
export function netWorthLine(
  snapshots: readonly Pick<NetWorthSnapshot, 'date' | 'assetsMinor' | 'liabilitiesMinor'>[],
): NetWorthPoint[] {
  const sorted = [...snapshots].sort((a, b) => a.date.localeCompare(b.date));
  const [first, last] = [sorted[0], sorted.at(-1)];
  if (!first || !last) return [];
  const days = daysBetween(first.date, last.date);
  const step = Math.ceil((days + 1) / MAX_POINTS);
  const points: NetWorthPoint[] = [];
  let inForce = first;
  let index = 0;
  for (let offset = days % step; offset <= days; offset += step) {
    const date = plusDays(first.date, offset);
    for (let next = sorted[index]; next && next.date <= date; next = sorted[++index]) inForce = next;
    points.push({ date, netMinor: netOf(inForce) });
  }
  return points;
}
