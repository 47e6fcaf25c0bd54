import {
  dayOfMonth,
  monthEnd,
  monthStart,
  plusDays,
  plusMonths,
  type CalendarDate,
  type DateRange,
} from './dates';

export type Piece = [grain: 'day' | 'month', from: CalendarDate, to: CalendarDate];

/** Whole months come from the month totals, and only the days at either end from the day totals. */
export function piecesOf({ start, end }: DateRange): Piece[] {
  const firstWhole = dayOfMonth(start) === 1 ? start : plusMonths(start, 1, 1);
  const lastWhole = end === monthEnd(end) ? end : plusDays(monthStart(end), -1);
  if (firstWhole > lastWhole) return [['day', start, end]];
  const pieces: Piece[] = [['month', firstWhole, lastWhole]];
  if (start < firstWhole) pieces.push(['day', start, monthEnd(start)]);
  if (lastWhole < end) pieces.push(['day', monthStart(end), end]);
  return pieces;
}
