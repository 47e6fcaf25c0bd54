import type { CalendarDate } from '@cashflow/core/calendar/dates';
import { ledgerMonth, monthStartDay, type Rhythm } from '@cashflow/core/ledgers/rhythm';
import type { Ledger } from '@cashflow/core/model/rows';
import type { Cashflow } from '@cashflow/core/transactions/totals';
import { dateLabel } from './dates';

type Reading = Pick<Ledger, 'rhythm' | 'isBusiness'>;

const EVERYDAY = { income: 'Income', expense: 'Expense', net: 'Net' };
const BUSINESS = { income: 'Revenue', expense: 'Costs', net: 'Profit' };

export function cashflowWords({ isBusiness }: Pick<Ledger, 'isBusiness'>): typeof EVERYDAY {
  return isBusiness ? BUSINESS : EVERYDAY;
}

/** A trip or a private project, which is judged by what it costs. */
export function leadsWithCost({ rhythm, isBusiness }: Reading): boolean {
  return rhythm === 'whole' && !isBusiness;
}

/** The one figure that heads a ledger. */
export function headlineOf(ledger: Reading): { word: string; field: keyof Cashflow; signed: boolean } {
  return leadsWithCost(ledger)
    ? { word: 'Spent', field: 'expenseMinor', signed: false }
    : { word: cashflowWords(ledger).net, field: 'netMinor', signed: true };
}

/** Ends a phrase about the current period: "this month", "since Dec 25" or "in all". */
export function periodPhrase(ledger: Rhythm, today: CalendarDate, forCalendarMonth = 'this month'): string {
  if (ledger.rhythm === 'whole') return 'in all';
  return monthStartDay(ledger) === 1
    ? forCalendarMonth
    : `since ${dateLabel(ledgerMonth(ledger, today).start, 'day')}`;
}
