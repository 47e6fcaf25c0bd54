import { daysBetween, plusDays, type CalendarDate, type DateRange } from '../calendar/dates';
import {
  billsAmong,
  dueIn,
  paidIn,
  savedForBills,
  shareOfBills,
  sumOfAmounts,
  type Commitment,
  type DatedAmount,
} from './commitments';
import type { BudgetProgress } from './overview';
import { cycleOn } from './timeline';

/** Where a budget's current period is heading. */
export interface Forecast {
  /** Scheduled and regular payments that are still to come in this period. */
  dueMinor: number;
  /** The part of what is left that is being saved for `bills`. */
  putByMinor: number;
  /** Those that fall in a later period. */
  bills: Commitment[];
  /** What can be spent on each remaining day, today included, once those two are set aside. */
  perDayMinor: number;
  /** The share that would be used by tonight, with the payments made so far and the rest spent evenly. */
  evenShare: number;
  /** Null when it should last, and when it is overspent already. */
  runsOutOn: CalendarDate | null;
}

/** What one category has cost in the period, up to today. */
export interface SpentSoFar {
  categoryId: string | null;
  amountMinor: number;
  count: number;
}

const FEWEST_FOR_A_PACE = 3;
/** Fewer purchases than that in a category, each over this share of the limit, may be bills that nobody has scheduled. */
const LARGE_SHARE = 0.15;
/** The pace starts from the budget's own, as if that had been kept for this share of a period. */
const STEADYING_SHARE = 1 / 6;
/** A pace is a guess, so a narrow miss is not announced. */
const TOLERATED_SHARE = 0.03;

/** For a period that holds today. `commitments` and `soFar` are those that the budget counts. */
export function forecastOf(
  { budget, period }: BudgetProgress,
  today: CalendarDate,
  commitments: readonly Commitment[],
  soFar: readonly SpentSoFar[],
): Forecast {
  const days = daysBetween(period.start, period.end) + 1;
  const daysPassed = daysBetween(period.start, today) + 1;
  const passed = { start: period.start, end: today };
  const due = dueIn(commitments, period);
  const dueMinor = sumOfAmounts(due);

  const cycle = cycleOn(budget, today);
  const bills = billsAmong(commitments, cycle).filter(({ schedule }) => schedule.nextRun > period.end);
  const wantedMinor = period.rollover ? savedForBills(bills, cycle, period.end) : shareOfBills(bills, cycle);
  const putByMinor = Math.max(0, Math.min(wantedMinor, period.leftMinor - dueMinor));
  const freeMinor = period.leftMinor - dueMinor - putByMinor;

  const everydayMinor = everydaySpending(soFar, commitments, passed, period.limitMinor);
  const steadyingDays = days * STEADYING_SHARE;
  const plannedPace = Math.max(0, freeMinor + everydayMinor) / days;
  const pace =
    everydayMinor > 0 ? (everydayMinor + plannedPace * steadyingDays) / (daysPassed + steadyingDays) : 0;
  const shortMinor = dueMinor + pace * (days - daysPassed) - period.leftMinor;
  const runsOut =
    period.leftMinor >= 0 &&
    (dueMinor > period.leftMinor || shortMinor > period.availableMinor * TOLERATED_SHARE);

  const paidMinor = sumOfAmounts(paidIn(commitments, passed));
  const evenMinor =
    (Math.max(0, period.availableMinor - paidMinor - dueMinor - putByMinor) * daysPassed) / days;
  return {
    dueMinor,
    putByMinor,
    bills,
    perDayMinor: Math.floor(Math.max(0, freeMinor) / (days - daysPassed + 1)),
    evenShare: period.availableMinor > 0 ? Math.min(1, (paidMinor + evenMinor) / period.availableMinor) : 0,
    runsOutOn: runsOut ? firstDayShort(period.leftMinor, pace, due, today, period.end) : null,
  };
}

/** The spending that sets a pace, because more like it will follow. */
function everydaySpending(
  soFar: readonly SpentSoFar[],
  commitments: readonly Commitment[],
  passed: DateRange,
  limitMinor: number,
): number {
  const everyday = soFar
    .map(({ categoryId, amountMinor, count }) => {
      const paid = paidIn(
        commitments.filter((each) => each.categoryId === categoryId),
        passed,
      );
      return { amountMinor: amountMinor - sumOfAmounts(paid), count: count - paid.length };
    })
    .filter(
      ({ amountMinor, count }) =>
        amountMinor > 0 && (count >= FEWEST_FOR_A_PACE || amountMinor <= count * limitMinor * LARGE_SHARE),
    );
  return everyday.reduce((sum, { count }) => sum + count, 0) >= FEWEST_FOR_A_PACE
    ? sumOfAmounts(everyday)
    : 0;
}

function firstDayShort(
  leftMinor: number,
  pace: number,
  due: readonly DatedAmount[],
  today: CalendarDate,
  end: CalendarDate,
): CalendarDate {
  for (let day = 0, date = today; date < end; date = plusDays(today, ++day)) {
    const dueByThen = sumOfAmounts(due.filter((payment) => payment.date <= date));
    if (pace * day + dueByThen > leftMinor) return date;
  }
  return end;
}
