import { shareUsed, type PeriodFigures } from '@cashflow/core/budgets/history';
import {
  daysBetween,
  earlierOf,
  laterOf,
  plusDays,
  type CalendarDate,
  type DateRange,
} from '@cashflow/core/calendar/dates';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { isOver } from '@/lib/budgets/wording';
import { SPACE } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/useColors';

interface Props {
  periods: readonly PeriodFigures[];
  width: number;
  /** The dates from edge to edge, so that strips line up whatever their cycles. By default, the periods' own. */
  span?: DateRange;
  /** Marks the period that is still running. */
  today?: CalendarDate;
}

/** What a card's outline and a row's padding take from its width. */
export const STRIP_INSET = 2 * SPACE.rowX + 2;
const HEIGHT = 24;
const WIDEST_CELL = 44;
const NARROWEST_MARKED_CELL = 10;
const CROSS = 3;

function box(left: number, width: number, top: number, radius: number): string {
  const bottom = HEIGHT - 1;
  const r = Math.min(radius, (bottom - top) / 2);
  const across = width - 2 * r;
  return `M${left} ${top + r}q0 ${-r} ${r} ${-r}h${across}q${r} 0 ${r} ${r}V${bottom - r}q0 ${r} ${-r} ${r}h${-across}q${-r} 0 ${-r} ${-r}z`;
}

/**
 * A cell for each period, filled as far as its limit was used, and red with a cross where it was passed.
 * Cells that look alike share one path. The text beside the strip says the same.
 */
export function PeriodStrip({ periods, width, span, today }: Props): ReactNode {
  const colors = useColors();
  const [first, last] = [periods[0], periods.at(-1)];
  if (width <= 0 || !first || !last) return <View style={{ height: HEIGHT }} />;
  const { start, end } = span ?? { start: first.start, end: last.end };
  const drawn = span ? width : Math.min(width, periods.length * WIDEST_CELL);
  const xOf = (date: CalendarDate): number =>
    (daysBetween(start, date) / (daysBetween(start, end) + 1)) * drawn;

  const paths = {
    track: '',
    kept: '',
    over: '',
    held: '',
    missed: '',
    cross: '',
    lookBackCross: '',
    dashed: '',
    current: '',
  };
  for (const period of periods) {
    const [from, to] = [xOf(laterOf(period.start, start)), xOf(plusDays(earlierOf(period.end, end), 1))];
    const gap = Math.min(3, (to - from) / 5);
    const [left, size] = [from + gap / 2, to - from - gap];
    const radius = Math.min(5, size / 3);
    const cell = box(left, size, 1, radius);
    const isMarked = size >= NARROWEST_MARKED_CELL;
    if (period.isLookBack && isMarked) paths.dashed += cell;
    else paths.track += cell;
    if (today && period.end >= today) paths.current += cell;
    if (isOver(period)) {
      paths[period.isLookBack ? 'missed' : 'over'] += cell;
      const corner = `M${left + size / 2 - CROSS} ${HEIGHT / 2 - CROSS}`;
      if (isMarked)
        paths[period.isLookBack ? 'lookBackCross' : 'cross'] +=
          `${corner}l${2 * CROSS} ${2 * CROSS}m0 ${-2 * CROSS}l${-2 * CROSS} ${2 * CROSS}`;
    } else if (period.spentMinor > 0) {
      const top = 1 + (HEIGHT - 2) * Math.min(0.85, 1 - shareUsed(period));
      paths[period.isLookBack ? 'held' : 'kept'] += box(left, size, top, radius);
    }
  }

  const line = { fill: 'none', strokeLinecap: 'round', strokeWidth: 1.75 } as const;
  const looks = {
    track: { fill: colors.fill },
    kept: { fill: colors.incomeBar },
    over: { fill: colors.expenseBar },
    held: { fill: colors.incomeBar, fillOpacity: 0.35 },
    missed: { fill: colors.expenseBar, fillOpacity: 0.3 },
    cross: { ...line, stroke: colors.card },
    lookBackCross: { ...line, stroke: colors.expense },
    dashed: { fill: 'none', stroke: colors.muted, strokeOpacity: 0.6, strokeDasharray: '2 2' },
    current: { ...line, stroke: colors.text, strokeWidth: 1.25 },
  };
  return (
    <Svg aria-hidden width={width} height={HEIGHT}>
      {(Object.keys(looks) as (keyof typeof looks)[]).map(
        (name) => paths[name] !== '' && <Path key={name} d={paths[name]} {...looks[name]} />,
      )}
    </Svg>
  );
}
