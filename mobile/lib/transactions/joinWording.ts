import type { CalendarDate } from '@cashflow/core/calendar/dates';
import { dateLabel } from '@/lib/locale/dates';

/** What a bank's row would be joined with. `name` is the typed row's note or category. */
export function joinSentence(name: string, date: CalendarDate, isUnsure: boolean): string {
  const typed = `your “${name}” of ${dateLabel(date, 'day')}`;
  return isUnsure ? `Is this ${typed}?` : `Joins ${typed}, and counts once.`;
}
