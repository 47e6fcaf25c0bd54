import type { BudgetProgress } from '@cashflow/core/budgets/overview';
import {
  earlierOf,
  plusDays,
  toUtcDate,
  type CalendarDate,
  type DateRange,
} from '@cashflow/core/calendar/dates';
import { currentPeriod, ledgerMonth } from '@cashflow/core/ledgers/rhythm';
import { transactionCountOf, cashflowOf, type Cashflow } from '@cashflow/core/transactions/totals';
import type { Ledger } from '@cashflow/core/model/rows';
import { daysOf } from '@cashflow/core/trends/buckets';
import { budgetLook } from '@/lib/budgets/look';
import { loadCurrentProgress } from '@/lib/db/budgetHistory';
import type { LedgerScope } from '@/lib/db/scope';
import { countedSpan, totalsByRange, totalsIn } from '@/lib/db/totalsQueries';

const PATTERN_DAYS = 8 * 7;
const TRIP_DAYS = 4 * 7;

export interface DaySpend {
  date: CalendarDate;
  spentMinor: number;
  count: number;
}

/** All that the widgets know of a ledger on one day. */
export interface Figures {
  ledger: Ledger;
  today: CalendarDate;
  /** Of the ledger's current period. */
  period: Cashflow;
  spentToday: DaySpend | undefined;
  /** What the charts show: the ledger's month, or the last weeks of a trip. */
  charted: DateRange;
  days: DaySpend[];
  /** From Sunday. */
  weekdayAverages: number[];
  budgets: (BudgetProgress & { name: string })[];
}

/** Reads the totals that Home reads, and throws `StillSyncing` as they do. */
export async function loadFigures(scope: LedgerScope, ledger: Ledger, today: CalendarDate): Promise<Figures> {
  const progress = await loadCurrentProgress(scope, today);
  const charted = await chartedDays(scope, ledger, today);
  return {
    ledger,
    today,
    period: cashflowOf(await totalsIn(scope, currentPeriod(ledger, today))),
    spentToday: (await spendingByDay(scope, today, today))[0],
    charted,
    days: await spendingByDay(scope, charted.start, charted.end),
    weekdayAverages: await averageByWeekday(scope, today),
    budgets: progress.map((each) => ({ ...each, name: budgetLook(scope.book, each.budget.categoryId).name })),
  };
}

async function chartedDays(scope: LedgerScope, ledger: Ledger, today: CalendarDate): Promise<DateRange> {
  if (ledger.rhythm !== 'whole') return ledgerMonth(ledger, today);
  const end = earlierOf(today, (await countedSpan(scope))?.end ?? today);
  return { start: plusDays(end, 1 - TRIP_DAYS), end };
}

async function spendingByDay(
  scope: LedgerScope,
  start: CalendarDate,
  end: CalendarDate,
): Promise<DaySpend[]> {
  const days = daysOf({ start, end });
  const totals = await totalsByRange(scope, days, { type: 'expense' });
  return days.map(({ start: date }, place) => {
    const ofDay = totals[place] ?? [];
    const count = transactionCountOf(ofDay);
    return { date, spentMinor: cashflowOf(ofDay).expenseMinor, count };
  });
}

// Today is not over, and nothing is known of the days before the first transaction. Either would lower an average.
async function averageByWeekday(scope: LedgerScope, today: CalendarDate): Promise<number[]> {
  const recent = await spendingByDay(scope, plusDays(today, -PATTERN_DAYS), plusDays(today, -1));
  const firstTransactionDate = (await countedSpan(scope))?.start ?? today;
  const known = recent
    .filter(({ date }) => date >= firstTransactionDate)
    .map(({ date, spentMinor }) => ({ weekday: toUtcDate(date).getDay(), spentMinor }));
  return Array.from({ length: 7 }, (_, weekday) => {
    const days = known.filter((day) => day.weekday === weekday);
    const totalMinor = days.reduce((sum, { spentMinor }) => sum + spentMinor, 0);
    return totalMinor && Math.round(totalMinor / days.length);
  });
}
