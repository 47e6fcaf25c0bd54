import { plusDays, rangeContains, type CalendarDate, type DateRange } from '../calendar/dates';
import { dueRuns, hasEnded, type Schedule } from '../recurrence/schedule';
import { countCycleRanges, DAYS_A_YEAR, meanDaysOf, type Cycle } from './cycles';

export interface DatedAmount {
  date: CalendarDate;
  amountMinor: number;
}

/** A payment that comes round by itself: a recurring schedule, or one noticed among the transactions. */
export interface Commitment {
  name: string;
  categoryId: string | null;
  amountMinor: number;
  schedule: Schedule;
  /** Those already made. */
  payments: readonly DatedAmount[];
}

const DAYS_IN = { daily: 1, weekly: 7, monthly: DAYS_A_YEAR / 12, yearly: DAYS_A_YEAR };
/** Rent on a weekly budget is simply due in some weeks. Only what comes less often is saved for. */
const SHORTEST_SAVING_DAYS = 80;
const SAME_PAYMENT_TOLERANCE = 0.1;

const daysApart = ({ schedule }: Commitment): number => DAYS_IN[schedule.frequency] * schedule.interval;

export function sumOfAmounts(rows: readonly { amountMinor: number }[]): number {
  return rows.reduce((sum, { amountMinor }) => sum + amountMinor, 0);
}

/** A payment that is scheduled is often noticed as well, and must count once. */
export function mergeCommitments(
  scheduled: readonly Commitment[],
  noticed: readonly Commitment[],
): Commitment[] {
  const unmatched = [...noticed];
  for (const rule of scheduled) {
    const twin = unmatched.findIndex(
      (other) =>
        other.categoryId === rule.categoryId &&
        daysApart(other) === daysApart(rule) &&
        Math.abs(other.amountMinor - rule.amountMinor) <= rule.amountMinor * SAME_PAYMENT_TOLERANCE,
    );
    if (twin >= 0) unmatched.splice(twin, 1);
  }
  return [...scheduled, ...unmatched];
}

/** Those that a budget counts; null is all spending. */
export function commitmentsOf(all: readonly Commitment[], categoryId: string | null): Commitment[] {
  return all.filter((commitment) => categoryId === null || commitment.categoryId === categoryId);
}

export function paidIn(commitments: readonly Commitment[], range: DateRange): DatedAmount[] {
  return commitments.flatMap(({ payments }) => payments.filter(({ date }) => rangeContains(range, date)));
}

/** The payments of a range that have not been made. One that is late still counts. */
export function dueIn(commitments: readonly Commitment[], range: DateRange): DatedAmount[] {
  return commitments.flatMap(({ schedule, amountMinor }) =>
    dueRuns(schedule, range.end).dates.flatMap((date) => (date >= range.start ? { date, amountMinor } : [])),
  );
}

/** The commitments that come so seldom, such as once a year, that several periods must save for each. */
export function billsAmong(commitments: readonly Commitment[], cycle: Cycle): Commitment[] {
  const shortest = Math.max(SHORTEST_SAVING_DAYS, meanDaysOf(cycle) * 1.5);
  return commitments.filter((each) => daysApart(each) >= shortest && !hasEnded(each.schedule));
}

/** What each period must put by for some bills. */
export function shareOfBills(bills: readonly Commitment[], cycle: Cycle): number {
  return bills.reduce(
    (sum, bill) => sum + Math.ceil((bill.amountMinor * meanDaysOf(cycle)) / daysApart(bill)),
    0,
  );
}

/** What must have been put by at the end of a period, for the later periods' shares to complete the bills. */
export function savedForBills(bills: readonly Commitment[], cycle: Cycle, periodEnd: CalendarDate): number {
  return bills.reduce((sum, bill) => {
    const { nextRun } = bill.schedule;
    if (nextRun <= periodEnd) return sum;
    const periodsLeft = countCycleRanges(cycle, { start: plusDays(periodEnd, 1), end: nextRun });
    return sum + Math.max(0, bill.amountMinor - periodsLeft * shareOfBills([bill], cycle));
  }, 0);
}
