import { monthEnd, type CalendarDate, type DateRange } from '@cashflow/core/calendar/dates';
import type { Direction } from '@cashflow/core/model/rows';
import { isCalendarMonths } from '@cashflow/core/trends/buckets';
import type { Change } from '@cashflow/core/trends/comparison';
import { aheadIn, changeBeside, type Progress } from '@cashflow/core/trends/overview';
import type { Subject } from '@cashflow/core/trends/points';
import { dateLabel, rangeLabel } from '@/lib/locale/dates';
import { moneyLabel } from '@/lib/locale/money';
import type { Tone } from '@/lib/theme/colors';

export const TYPE_NAMES: Record<Direction, string> = { expense: 'Expenses', income: 'Income' };

/** As `rangeLabel`, but a year reads "2025" and a run of months "Apr 2024 – Mar 2025". */
export function spanLabel(range: DateRange, today: CalendarDate): string {
  const { start, end } = range;
  const year = start.slice(0, 4);
  if (start.endsWith('-01-01') && end.endsWith('-12-31')) {
    return end.startsWith(year) ? year : `${year} – ${end.slice(0, 4)}`;
  }
  if (!isCalendarMonths(range) || end === monthEnd(start)) {
    return rangeLabel(range, today);
  }
  const first = dateLabel(start, end.startsWith(year) ? 'shortMonth' : 'shortMonthYear');
  return `${first} – ${dateLabel(end, 'shortMonthYear')}`;
}

/** "20%", or the amount where a percentage would mislead: from zero, or rounded to nothing. */
export function changeSize({ percent, differenceMinor }: Change, currency: string): string {
  return percent ? `${Math.abs(percent).toLocaleString()}%` : moneyLabel(Math.abs(differenceMinor), currency);
}

/** "−20%", "+€40.00" or "No change". */
export function changeLabel(change: Change, currency: string): string {
  if (change.differenceMinor === 0) return 'No change';
  return (change.differenceMinor > 0 ? '+' : '−') + changeSize(change, currency);
}

/** What stands under a period's figure: how much of it is dated ahead, or else its change. */
export function noteBeside(
  progress: Progress,
  subject: Subject,
  currency: string,
): { label: string; tone: Tone } | null {
  const aheadMinor = aheadIn(progress, subject);
  if (aheadMinor !== 0) return { label: `${moneyLabel(aheadMinor, currency)} ahead`, tone: 'muted' };
  const change = changeBeside(progress, subject);
  return change && { label: changeLabel(change, currency), tone: changeTone(change, subject.type) };
}

/** Green for less spending or more income, red for the opposite. */
export function changeTone(
  { differenceMinor }: Pick<Change, 'differenceMinor'>,
  type: Direction,
): Extract<Tone, 'muted' | Direction> {
  if (differenceMinor === 0) return 'muted';
  return differenceMinor > 0 === (type === 'income') ? 'income' : 'expense';
}

/** In letters: how narrow a name can wrap without breaking inside a word. */
export function longestWord(name: string): number {
  return Math.max(...name.split(' ').map(({ length }) => length));
}
