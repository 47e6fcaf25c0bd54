import { v5 } from 'uuid';
import type { CalendarDate } from '../calendar/dates';

const NAMESPACE = '6f1d0c0e-5b7a-4c39-9a53-1f0b8de2a471';

export const TERMS = [
  'cycles',
  'limits',
  'exceptions',
  'active',
  'rollover',
  'prorated',
  'finalSpending',
] as const;
export type Term = (typeof TERMS)[number];

/** Two devices that edit the same term of the same period write the same row, and the later edit wins. */
export function revisionId(budgetId: string, term: Term, from: CalendarDate): string {
  return v5(`${budgetId} ${term} ${from}`, NAMESPACE);
}

/** A budget's period can have only one alert, because there is only one id for it. */
export function alertId(budgetId: string, periodStart: CalendarDate): string {
  return v5(`${budgetId} alert ${periodStart}`, NAMESPACE);
}
