import type { Cycle } from '@cashflow/core/budgets/cycles';
import type { Commitment } from '@cashflow/core/budgets/commitments';
import type { Forecast } from '@cashflow/core/budgets/forecast';
import {
  percentUsed,
  type BudgetRecord,
  type PeriodFigures,
  type Usage,
} from '@cashflow/core/budgets/history';
import type { CalendarDate } from '@cashflow/core/calendar/dates';
import { dateLabel } from '@/lib/locale/dates';
import { moneyLabel } from '@/lib/locale/money';

export function cycleLabel({ period, customDays }: Cycle): string {
  if (period !== 'custom') return period === 'weekly' ? 'Weekly' : 'Monthly';
  return customDays === 1 ? 'Daily' : `Every ${customDays} days`;
}

export function periodNoun({ period }: Cycle): string {
  return { weekly: 'week', monthly: 'month', custom: 'period' }[period];
}

export function isOver({ spentMinor, availableMinor }: Usage): boolean {
  return spentMinor > availableMinor;
}

/** "of €100.00", or "spent" when rollover has left no limit to measure against. */
export function outOfLabel({ availableMinor }: Usage, currency: string): string {
  return availableMinor > 0 ? `of ${moneyLabel(availableMinor, currency)}` : 'spent';
}

export function spentLabel(usage: Usage, currency: string): string {
  if (usage.spentMinor < 0) return `${moneyLabel(-usage.spentMinor, currency)} refunded`;
  return `${moneyLabel(usage.spentMinor, currency)} ${outOfLabel(usage, currency)}`;
}

/** "€15.00 left" while a period runs, "€15.00 under" after it, or "€20.00 over". */
export function balanceLabel(usage: Usage, currency: string, finished: boolean): string {
  const amount = moneyLabel(Math.abs(usage.availableMinor - usage.spentMinor), currency);
  if (isOver(usage)) return `${amount} over`;
  if (!finished) return `${amount} left`;
  return usage.spentMinor === usage.availableMinor ? 'On the limit' : `${amount} under`;
}

export function percentLabel(usage: Usage): string {
  const percent = percentUsed(usage);
  if (percent === null) return '';
  return percent > 999 ? '999%+' : `${percent}%`;
}

export function carriedLabel(
  { limitMinor, carriedMinor, isLookBack }: PeriodFigures,
  currency: string,
): string | null {
  if (carriedMinor === 0) return null;
  const limit = moneyLabel(limitMinor, currency);
  const carried = moneyLabel(Math.abs(carriedMinor), currency);
  if (isLookBack)
    return `${limit} limit ${carriedMinor > 0 ? `+ ${carried} put by earlier` : `− ${carried} put by`}`;
  return carriedMinor > 0
    ? `${limit} limit + ${carried} carried over`
    : `${limit} limit − ${carried} overspent earlier`;
}

export function runsOutLabel({ runsOutOn }: Pick<Forecast, 'runsOutOn'>, today: CalendarDate): string | null {
  if (runsOutOn === null) return null;
  return runsOutOn === today ? 'Runs out today' : `Runs out by ${dateLabel(runsOutOn, 'day')}`;
}

export function perDayLabel({ perDayMinor }: Pick<Forecast, 'perDayMinor'>, currency: string): string | null {
  return perDayMinor > 0 ? `${moneyLabel(perDayMinor, currency)} a day` : null;
}

/** "Admiral in November", or "2 bills". */
export function billsLabel(bills: readonly Commitment[]): string {
  const [only] = bills;
  return only && bills.length === 1
    ? `${only.name} in ${dateLabel(only.schedule.nextRun, 'month')}`
    : `${bills.length} bills`;
}

/** The parts of what is left that are spoken for. */
export function setAsideLabels(
  { dueMinor, putByMinor, bills }: Pick<Forecast, 'dueMinor' | 'putByMinor' | 'bills'>,
  currency: string,
): string[] {
  return [
    dueMinor > 0 && `${moneyLabel(dueMinor, currency)} still due`,
    putByMinor > 0 && `${moneyLabel(putByMinor, currency)} put by for ${billsLabel(bills)}`,
  ].filter((label) => label !== false);
}

/** "Kept 9 of 12", or what the look back says until a period has finished. */
export function recordLabel({ periods, kept, lookBack, held }: BudgetRecord): string {
  if (periods.length > 0) return `Kept ${kept} of ${periods.length}`;
  return lookBack.length > 0 ? `Would have held ${held} of ${lookBack.length}` : 'First period';
}
