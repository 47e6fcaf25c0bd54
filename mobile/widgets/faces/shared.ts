import type { CalendarDate } from '@cashflow/core/calendar/dates';
import type { Ledger } from '@cashflow/core/model/rows';
import { readOnlyReason } from '@cashflow/core/plans/access';
import { bucketAround, daysOf } from '@cashflow/core/trends/buckets';
import { dateLabel } from '@/lib/locale/dates';
import { moneyLabel } from '@/lib/locale/money';
import { FIRST_WEEKDAY } from '@/lib/locale/week';
import type { DaySpend, Figures } from '../figures';
import { widgetLink } from '../links';
import { bareTile, notice, type Face, type Tile } from '../parts';

/** Null when the user may not add to the ledger. */
export function addLink(ledger: Ledger): string | null {
  return readOnlyReason(ledger) ? null : widgetLink(ledger.id, 'transaction/new');
}

/** The transactions that add up to what was spent between two dates. */
export function spendingLink({ id }: Ledger, from: CalendarDate, to: CalendarDate): string {
  return widgetLink(id, 'transactions', { from, to, type: 'expense', status: 'posted' });
}

export function nothingSpent({ ledger, today }: Figures): Face {
  const add = addLink(ledger);
  return notice(
    ledger.name,
    `Nothing spent in ${dateLabel(today, 'month')}`,
    add ? 'Tap to add a transaction' : 'Tap to open the ledger',
    add ?? widgetLink(ledger.id, ''),
  );
}

export function costliestDay({ days }: Figures): DaySpend {
  return days.reduce((most, day) => (day.spentMinor > most.spentMinor ? day : most));
}

export function spendLabel({ date, spentMinor }: DaySpend, { currency }: Ledger): string {
  return `${moneyLabel(spentMinor, currency)} on ${dateLabel(date, 'day')}`;
}

/** The seven dates around one, from the day on which the user's week starts. */
export function weekAround(date: CalendarDate): CalendarDate[] {
  return daysOf(bucketAround('week', date, FIRST_WEEKDAY)).map(({ start }) => start);
}

export function weekdayInitials(today: CalendarDate): Tile[] {
  return weekAround(today).map((date) => bareTile(dateLabel(date, 'weekdayInitial')));
}
