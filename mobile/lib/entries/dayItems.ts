import type { CalendarDate } from '@cashflow/core/calendar/dates';
import type { Transaction } from '@cashflow/core/model/rows';
import type { EntryPage } from '@/lib/db/entryQueries';

export type DayItem =
  | { kind: 'day'; key: string; date: CalendarDate; netMinor: number | undefined }
  | { kind: 'entry'; key: string; entry: Transaction; first: boolean; last: boolean };

/** Pages of entries as one flat list, with a heading before each day. */
export function dayItems(pages: readonly Pick<EntryPage, 'entries' | 'netByDay'>[]): DayItem[] {
  const entries = pages.flatMap((page) => page.entries);
  const netByDay: EntryPage['netByDay'] = Object.assign({}, ...pages.map((page) => page.netByDay));
  return entries.flatMap((entry, index): DayItem[] => {
    const { id, date } = entry;
    const first = entries[index - 1]?.date !== date;
    const row: DayItem = { kind: 'entry', key: id, entry, first, last: entries[index + 1]?.date !== date };
    return first ? [{ kind: 'day', key: date, date, netMinor: netByDay[date] }, row] : [row];
  });
}
