import type { CalendarDate } from '@cashflow/core/calendar/dates';
import type { Ledger } from '@cashflow/core/model/rows';
import { readOnlyReason } from '@cashflow/core/plans/access';
import { bucketAround, daysOf } from '@cashflow/core/trends/buckets';
import { dateLabel } from '@/lib/locale/dates';
import { periodPhrase } from '@/lib/locale/ledgerWords';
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

/** "in March", "since Feb 25" or "in all". A widget names the month, as it may be shown after that has ended. */
export function during({ ledger, today }: Figures): string {
  return periodPhrase(ledger, today, `in ${dateLabel(today, 'month')}`);
}

/** The same as a heading: "March", "Since Feb 25" or "In all". */
export function periodName({ ledger, today }: Figures): string {
  return periodPhrase(ledger, today, dateLabel(today, 'month')).replace(
    /^(since|in) /,
    (word) => word.charAt(0).toUpperCase() + word.slice(1),
  );
}

export function nothingSpent(figures: Figures): Face {
  const { ledger } = figures;
  const add = addLink(ledger);
  return notice(
    ledger.name,
    `Nothing spent ${during(figures)}`,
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
