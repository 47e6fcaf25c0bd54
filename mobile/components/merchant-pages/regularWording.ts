import type { CalendarDate } from '@cashflow/core/calendar/dates';
import type { RegularPayment } from '@cashflow/core/merchants/regularPayments';
import { cadenceLabel } from '@cashflow/core/recurrence/schedule';
import { dateLabel, rangeLabel } from '@/lib/locale/dates';
import { moneyLabel } from '@/lib/locale/money';

/** "£12.99 every month", or "About £84 every month" for a bill that varies. */
export function priceLabel({ amountMinor, varies, cadence }: RegularPayment, currency: string): string {
  const price = moneyLabel(amountMinor, currency, { whole: varies });
  return `${varies ? 'About ' : ''}${price} ${cadenceLabel(cadence).toLowerCase()}`;
}

export function nextLabel({ nextDate }: RegularPayment, today: CalendarDate): string {
  if (nextDate === today) return 'Expected today';
  return `${nextDate < today ? 'Was expected' : 'Next'} ${rangeLabel({ start: nextDate, end: nextDate }, today)}`;
}

export function riseLabel({ amountMinor, rise }: RegularPayment, currency: string): string | null {
  if (!rise) return null;
  return `Up ${moneyLabel(amountMinor - rise.fromMinor, currency)} since ${dateLabel(rise.since, 'shortMonthYear')}`;
}
