import type { Cycle } from '@cashflow/core/budgets/cycles';
import { percentUsed, type PeriodFigures, type Usage } from '@cashflow/core/budgets/history';
import type { Pace } from '@cashflow/core/budgets/pace';
import { moneyLabel } from '@/lib/locale/money';

export function cycleLabel({ period, customDays }: Cycle): string {
  if (period !== 'custom') return period === 'weekly' ? 'Weekly' : 'Monthly';
  return customDays === 1 ? 'Daily' : `Every ${customDays} days`;
}

export function periodNoun({ period }: Cycle): string {
  return { weekly: 'week', monthly: 'month', custom: 'period' }[period];
}

export function paceLabel({ aheadMinor }: Pace, currency: string): string {
  if (aheadMinor === 0) return 'At an even pace';
  return `${moneyLabel(Math.abs(aheadMinor), currency)} ${aheadMinor > 0 ? 'above' : 'below'} an even pace`;
}

export function isOver({ spentMinor, availableMinor }: Usage): boolean {
  return spentMinor > availableMinor;
}

/** "of €100.00", or "spent" when rollover has left no limit to measure against. */
export function outOfLabel({ availableMinor }: Usage, currency: string): string {
  return availableMinor > 0 ? `of ${moneyLabel(availableMinor, currency)}` : 'spent';
}

export function spentLabel(usage: Usage, currency: string): string {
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

export function carriedLabel({ limitMinor, carriedMinor }: PeriodFigures, currency: string): string | null {
  if (carriedMinor === 0) return null;
  const limit = moneyLabel(limitMinor, currency);
  const carried = moneyLabel(Math.abs(carriedMinor), currency);
  return carriedMinor > 0
    ? `${limit} limit + ${carried} carried over`
    : `${limit} limit − ${carried} overspent earlier`;
}
