import { dayOfMonth, daysBetween, laterOf, plusDays, plusMonths, type CalendarDate } from '../calendar/dates';
import { purposeChain, type Purpose } from '../purposes/purposes';
import { dueRuns, type Schedule } from '../recurrence/schedule';

export interface Payment {
  date: CalendarDate;
  amountMinor: number;
}

export type Cadence = Pick<Schedule, 'frequency' | 'interval'>;

export interface RegularPayment {
  cadence: Cadence;
  /** What the next one should cost: the present price, or the recent average of a bill that varies. */
  amountMinor: number;
  varies: boolean;
  yearlyMinor: number;
  /** The one after the last payment. It is in the past while a statement is still to be imported. */
  nextDate: CalendarDate;
  /** The latest change of price, if it was a rise within the last year. */
  rise: { fromMinor: number; since: CalendarDate } | null;
  /** Oldest first. */
  payments: Payment[];
}

interface Rhythm {
  cadence: Cadence;
  days: number;
  /** How many days early or late a payment may be. Weekends and short months move them. */
  slack: number;
  perYear: number;
  /** The fewest payments that show the rhythm. */
  needs: number;
}

const RHYTHMS: readonly Rhythm[] = [
  { cadence: { frequency: 'weekly', interval: 1 }, days: 7, slack: 1, perYear: 52, needs: 5 },
  { cadence: { frequency: 'weekly', interval: 2 }, days: 14, slack: 1, perYear: 26, needs: 4 },
  { cadence: { frequency: 'weekly', interval: 4 }, days: 28, slack: 0, perYear: 13, needs: 4 },
  { cadence: { frequency: 'monthly', interval: 1 }, days: 30.5, slack: 4.5, perYear: 12, needs: 3 },
  { cadence: { frequency: 'monthly', interval: 3 }, days: 91, slack: 8, perYear: 4, needs: 3 },
  { cadence: { frequency: 'monthly', interval: 6 }, days: 182.5, slack: 8, perYear: 2, needs: 3 },
  { cadence: { frequency: 'yearly', interval: 1 }, days: 365, slack: 10, perYear: 1, needs: 2 },
];

/** How far back payments are worth reading: enough for two yearly ones, the second almost due again. */
export const LOOK_BACK_DAYS = 2 * 365 + 30;
/** Only the latest payments decide, so that a bill whose rhythm changed is read by its new one. */
const TELLING_PAYMENTS = 13;
/** How far behind today a ledger may be before its silence means that a payment has stopped. */
const IMPORT_LAG_DAYS = 45;

/** A price that moves by more than this is another product's. */
const LARGEST_PRICE_STEP = 1.35;
/** These can keep a rhythm, such as a holiday each July or a card's repayment, without being a cost to come. */
const NO_COMMITMENT = new Set<Purpose | null>([
  'cash',
  'lodging',
  'flights',
  'travel',
  'fuel',
  'card_issuer',
]);
/** The same pizza three months running is chance. A café's subscription shows after this many payments. */
const MEAL_PLAN_PAYMENTS = 6;

const share = <T>(items: readonly T[], test: (item: T) => boolean): number =>
  items.filter(test).length / items.length;
const steps = (payments: readonly Payment[]): [Payment, Payment][] =>
  payments.slice(1).map((payment, place) => [payments[place] as Payment, payment]);
const median = (values: readonly number[]): number =>
  [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;
const isWithin = (a: number, b: number, ratio: number): boolean => Math.max(a, b) <= Math.min(a, b) * ratio;

function rhythmOf(payments: readonly Payment[]): Rhythm | undefined {
  const gaps = steps(payments).map(([before, after]) => daysBetween(before.date, after.date));
  return RHYTHMS.find(
    ({ days, slack, needs }) =>
      payments.length >= needs && share(gaps, (gap) => Math.abs(gap - days) <= slack) >= 0.75,
  );
}

/** `varies` for a bill such as energy, and null for amounts that are too scattered to be one payment. */
function pricingOf(payments: readonly Payment[], { cadence }: Rhythm): 'fixed' | 'varies' | null {
  const pairs = steps(payments);
  const isFixed = share(pairs, ([a, b]) => a.amountMinor === b.amountMinor) >= 0.5;
  if (isFixed) return 'fixed';
  // A yearly price usually moves at each renewal, so the date must be all the more exact.
  if (cadence.frequency === 'yearly') {
    const isRenewal = ([a, b]: [Payment, Payment]): boolean =>
      isWithin(a.amountMinor, b.amountMinor, 1.25) && Math.abs(daysBetween(a.date, b.date) - 365) <= 4;
    return pairs.every(isRenewal) ? 'fixed' : null;
  }
  // A weekly shop is a habit, and no commitment.
  if (cadence.frequency === 'weekly' || payments.length < 4) return null;
  return share(pairs, ([a, b]) => isWithin(a.amountMinor, b.amountMinor, 1.5)) >= 0.75 ? 'varies' : null;
}

/** A past sum that is far from those on either side, such as a first part month, was never the price. */
function withoutOddSums(payments: readonly Payment[]): Payment[] {
  const isNear = (payment: Payment, other?: Payment): boolean =>
    other !== undefined && isWithin(payment.amountMinor, other.amountMinor, 1.5);
  return payments.filter(
    (payment, place) =>
      place === payments.length - 1 ||
      isNear(payment, payments[place - 1]) ||
      isNear(payment, payments[place + 1]),
  );
}

function riseIn(payments: readonly Payment[], asOf: CalendarDate): RegularPayment['rise'] {
  const changes = steps(withoutOddSums(payments)).filter(([a, b]) => a.amountMinor !== b.amountMinor);
  const [before, after] = changes.at(-1) ?? [];
  if (!before || !after || after.amountMinor < before.amountMinor || daysBetween(after.date, asOf) > 365)
    return null;
  // After one discounted month, the old price coming back is no rise.
  const isBack = changes.at(-2)?.[0].amountMinor === after.amountMinor;
  return isBack ? null : { fromMinor: before.amountMinor, since: after.date };
}

/** The day of the month that most payments fall on, since a weekend delays some of them. */
function usualDay(payments: readonly Payment[]): number {
  const days = payments.map(({ date }) => dayOfMonth(date));
  const uses = (day: number): number => days.filter((other) => other === day).length;
  return days.reduce((best, day) => (uses(day) >= uses(best) ? day : best));
}

function dateAfter(payments: readonly Payment[], { cadence, days, slack, perYear }: Rhythm): CalendarDate {
  const { date: last } = payments.at(-1) as Payment;
  if (cadence.frequency === 'weekly') return plusDays(last, days);
  // A payment due on the 31st can fall on the 2nd, so the nearest usual day may be in a neighbouring month.
  const miss = (date: CalendarDate): number => Math.abs(daysBetween(last, date) - days);
  const usual = [-1, 0, 1]
    .map((shift) => plusMonths(last, 12 / perYear + shift, usualDay(payments)))
    .find((date) => miss(date) <= slack);
  // Where none is near, the payment has moved to another day.
  return usual ?? plusMonths(last, 12 / perYear);
}

function asRegular(payments: Payment[], asOf: CalendarDate): RegularPayment | null {
  const telling = payments.slice(-TELLING_PAYMENTS);
  const rhythm = rhythmOf(telling);
  const pricing = rhythm && pricingOf(telling, rhythm);
  if (!rhythm || !pricing) return null;
  const nextDate = dateAfter(telling, rhythm);
  const hasStopped = daysBetween(nextDate, asOf) > Math.max(7, Math.min(rhythm.days / 2, 31));
  if (hasStopped) return null;
  const varies = pricing === 'varies';
  const priced = withoutOddSums(telling).slice(varies ? -rhythm.perYear : -1);
  const amountMinor = Math.round(
    priced.reduce((sum, payment) => sum + payment.amountMinor, 0) / priced.length,
  );
  return {
    cadence: rhythm.cadence,
    amountMinor,
    varies,
    yearlyMinor: amountMinor * rhythm.perYear,
    nextDate,
    rise: varies ? null : riseIn(payments, asOf),
    payments,
  };
}

/** The runs of one price. A run that starts as another ends, at a price not far off, continues it. */
function priceRuns(payments: readonly Payment[]): Payment[][] {
  const byPrice = new Map<number, Payment[]>();
  for (const payment of payments) {
    const run = byPrice.get(payment.amountMinor);
    if (run) run.push(payment);
    else byPrice.set(payment.amountMinor, [payment]);
  }
  const runs: Payment[][] = [];
  for (const run of byPrice.values()) {
    const [first] = run as [Payment];
    const isAlike = ({ amountMinor }: Payment): boolean =>
      isWithin(amountMinor, first.amountMinor, LARGEST_PRICE_STEP);
    const continued = runs.find((earlier) => {
      const last = earlier.at(-1) as Payment;
      const usualGap = median(steps(earlier).map(([a, b]) => daysBetween(a.date, b.date)));
      const isOnTime = Math.abs(daysBetween(last.date, first.date) - usualGap) <= 4;
      return isOnTime && isAlike(last) && rhythmOf(earlier);
    });
    // One purchase on the right day may be chance, unless it is the merchant's newest of that size.
    if (continued && (run.length > 1 || first === payments.findLast(isAlike))) continued.push(...run);
    else if (run.length >= 3) runs.push(run);
  }
  return runs;
}

/**
 * The payments to one merchant that come round by themselves and have not stopped. There can be several, such
 * as two subscriptions, or a membership among purchases. `payments` are oldest first, and `latest` is the date
 * of the ledger's newest transaction.
 */
export function noticeRegularPayments(
  payments: Payment[],
  { today, latest }: { today: CalendarDate; latest: CalendarDate },
): RegularPayment[] {
  const asOf = laterOf(latest, plusDays(today, -IMPORT_LAG_DAYS));
  const whole = asRegular(payments, asOf);
  return whole ? [whole] : priceRuns(payments).flatMap((run) => asRegular(run, asOf) ?? []);
}

/** Whether a payment that keeps a rhythm is a commitment, given what it is for. */
export function isCommitment({ varies, payments }: RegularPayment, purpose: Purpose | null): boolean {
  const isMeal = purpose !== null && purposeChain(purpose).includes('eating_out');
  return isMeal ? !varies && payments.length >= MEAL_PLAN_PAYMENTS : !NO_COMMITMENT.has(purpose);
}

/** The dates on which it is expected, from the next one up to `until`. */
export function expectedDates(
  { cadence, nextDate }: Pick<RegularPayment, 'cadence' | 'nextDate'>,
  until: CalendarDate,
): CalendarDate[] {
  return dueRuns({ ...cadence, nextRun: nextDate, anchorDay: dayOfMonth(nextDate), endDate: null }, until)
    .dates;
}

/** What several cost together, and how much of that comes from their rises. */
export function yearlyCostOf(payments: readonly RegularPayment[]): {
  yearlyMinor: number;
  monthlyMinor: number;
  risenMinor: number;
} {
  let [yearlyMinor, risenMinor] = [0, 0];
  for (const payment of payments) {
    const timesAYear = payment.yearlyMinor / payment.amountMinor;
    yearlyMinor += payment.yearlyMinor;
    if (payment.rise) risenMinor += (payment.amountMinor - payment.rise.fromMinor) * timesAYear;
  }
  return { yearlyMinor, monthlyMinor: Math.round(yearlyMinor / 12), risenMinor };
}
