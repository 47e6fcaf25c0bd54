import { daysBetween, type CalendarDate, type DateRange } from '@cashflow/core/calendar/dates';
import { countOf } from '@cashflow/core/text/plural';
import type { Timeline } from '@cashflow/core/trends/buckets';
import { overspendOf, type RangeLimit } from '@cashflow/core/trends/limits';
import type { Progress } from '@cashflow/core/trends/overview';
import { averageOf, runningTotalOf, type Subject, type TrendPoint } from '@cashflow/core/trends/points';
import type { ChartModel, Series, Slot } from '@/lib/charts/model';
import { dateLabel, rangeLabel } from '@/lib/locale/dates';
import { moneyLabel } from '@/lib/locale/money';
import type { Colors } from '@/lib/theme/colors';
import { openFigure } from './links';
import { spanLabel } from './wording';

/** What a chart of one subject is drawn from, besides its points. */
export interface ChartSetting {
  label: string;
  subject: Subject;
  color: string;
  currency: string;
  timeline: Timeline;
  colors: Colors;
}

/** What one point of a trend stands for. */
export type PointUnit = 'day' | 'week' | 'month' | 'year' | 'period';

const PHASE_NOTES = { finished: '', clipped: 'Part period', unfinished: 'So far', upcoming: 'Dated ahead' };
/** From the first point to the last. Past the first, a month's name could mean either of two years. */
const LONGEST_SPAN = { withoutYears: 350, withMonths: 3 * 366 };

const joined = (...parts: (string | false)[]): string => parts.filter(Boolean).join(' · ');

export function ticksOf(ranges: readonly DateRange[], unit: PointUnit): (string | undefined)[] {
  const starts = ranges.map(({ start }) => start);
  const years = starts.map((start) => start.slice(0, 4));
  if (unit === 'year') return years;
  const days = daysBetween(starts[0] ?? '', starts.at(-1) ?? '');
  if (days > LONGEST_SPAN.withMonths) {
    return years.map((year, index) => (index > 0 && year !== years[index - 1] ? year : undefined));
  }
  if (days > LONGEST_SPAN.withoutYears) return starts.map((start) => dateLabel(start, 'shortMonthYear'));
  return starts.map((start) => dateLabel(start, unit === 'month' ? 'shortMonth' : 'day'));
}

export function slotsOf(points: readonly TrendPoint[], unit: PointUnit, today: CalendarDate): Slot[] {
  const ticks = ticksOf(
    points.map(({ range }) => range),
    unit,
  );
  return points.map(({ range, phase }, index) => ({
    title: spanLabel(range, today),
    tick: ticks[index],
    note: PHASE_NOTES[phase],
    provisional: phase !== 'finished',
  }));
}

/** A series whose every value opens its own transactions. */
export function seriesOf(
  points: readonly TrendPoint[],
  subject: Subject,
  look: Omit<Series, 'values' | 'onOpen'>,
): Series {
  return {
    ...look,
    values: points.map(({ amountMinor }) => amountMinor),
    onOpen(slot) {
      const point = points[slot];
      if (point) openFigure(point.range, subject);
    },
  };
}

function limitName(limits: readonly (RangeLimit | null)[]): string {
  if (limits.some((limit) => limit?.exact === false)) return 'Share of the limit';
  return limits.some((limit) => limit?.carriedMinor) ? 'Limit with rollover' : 'Limit';
}

function limitSeries(limits: readonly (RangeLimit | null)[], colors: Colors): Series[] {
  return [false, true].flatMap((isLookBack): Series[] => {
    const own = limits.map((limit) => (limit?.isLookBack === isLookBack ? limit : null));
    if (own.every((limit) => limit === null)) return [];
    const values = own.map((limit) => limit?.amountMinor ?? null);
    const look = isLookBack
      ? { name: 'Limit, looking back', color: colors.muted }
      : { name: limitName(own), color: colors.text };
    return [{ ...look, mark: 'limit', dashed: isLookBack, values }];
  });
}

function noteOn(point: TrendPoint, limit: RangeLimit | null, currency: string, lead = ''): Partial<Slot> {
  if (point.amountMinor === null) {
    return { note: point.phase === 'upcoming' ? 'Still to come' : 'Before your first transaction' };
  }
  const overMinor = overspendOf(point.amountMinor, limit);
  const overspend =
    overMinor > 0 && `${moneyLabel(overMinor, currency)} over${limit?.isLookBack ? ', looking back' : ''}`;
  return { note: joined(overspend, lead, countOf(point.count, 'transaction')), over: overMinor > 0 };
}

function unfinishedIn(points: readonly TrendPoint[]): number | undefined {
  const index = points.findIndex(({ phase }) => phase === 'unfinished');
  return index < 0 ? undefined : index;
}

const leadName = ({ type }: Subject): string => (type === 'income' ? 'Received' : 'Spent');

/** A bar for each period, with the average and the limits that applied. */
export function barsModel(
  points: readonly TrendPoint[],
  unit: PointUnit,
  { label, subject, color, currency, timeline, colors }: ChartSetting,
  limits: readonly (RangeLimit | null)[] = [],
): ChartModel {
  const average = averageOf(points);
  const slots = slotsOf(points, unit, timeline.today);
  return {
    label,
    currency,
    slots: points.map((point, index) => {
      const slot = slots[index] as Slot;
      return { ...slot, ...noteOn(point, limits[index] ?? null, currency, slot.note) };
    }),
    series: [
      seriesOf(points, subject, { name: leadName(subject), color, mark: 'bars' }),
      ...limitSeries(limits, colors),
    ],
    guide: average
      ? { name: `Average of ${countOf(average.periods, unit)}`, value: average.amountMinor }
      : undefined,
    focus: unfinishedIn(points),
    whenEmpty: `Nothing ${leadName(subject).toLowerCase()} in these ${unit}s.`,
  };
}

function dayTick(date: CalendarDate, index: number, days: number): string | undefined {
  if (days <= 7) return dateLabel(date, 'weekday');
  if (days > 93) return date.endsWith('-01') ? dateLabel(date, 'shortMonth') : undefined;
  return index % 7 === 0 ? dateLabel(date, 'day') : undefined;
}

/** A period's total, day by day, against the previous period's and the limit. */
export function runningModel(
  { course, previousCourse, earlier }: Progress,
  { label, subject, color, currency, timeline, colors }: ChartSetting,
  limit: RangeLimit | null = null,
): ChartModel {
  const { today } = timeline;
  const current = runningTotalOf(course, subject, timeline);
  // Days before the ledger's first transaction are unknown, not zero.
  const previous = runningTotalOf(earlier.length > 0 ? previousCourse : [], subject, timeline);
  const last = previous.at(-1);
  // A shorter previous period holds its total, so that the last day has something to compare with.
  while (last && previous.length < current.length) previous.push(last);
  const backdrop =
    last && last.amountMinor !== null
      ? [
          seriesOf(previous, subject, {
            name: spanLabel(last.range, today),
            nameAt: (slot) => previous[slot] && rangeLabel(previous[slot].range, today),
            color: colors.muted,
            mark: 'backdrop',
          }),
        ]
      : [];
  // The previous period may be the longer one.
  const days = backdrop.length > 0 && previous.length > current.length ? previous : current;
  const slots = days.map((_, index): Slot => {
    const point = current[index];
    if (!point) return { title: `Day ${index + 1}`, note: 'After the end of this period' };

    return {
      title: rangeLabel(point.range, today),
      tick: dayTick(point.range.end, index, current.length),
      ...noteOn(point, limit, currency),
    };
  });
  return {
    label,
    currency,
    slots,
    series: [
      seriesOf(current, subject, { name: leadName(subject), color, mark: 'area' }),
      ...backdrop,
      ...limitSeries(
        days.map(() => limit),
        colors,
      ),
    ],
    focus: unfinishedIn(current),
  };
}
