import { dayOfMonth, type CalendarDate } from '@cashflow/core/calendar/dates';
import { currentPeriod } from '@cashflow/core/ledgers/rhythm';
import { bucketsCovering } from '@cashflow/core/trends/buckets';
import { moneyLabel } from '@/lib/locale/money';
import { FIRST_WEEKDAY } from '@/lib/locale/week';
import type { Figures } from '../figures';
import { bareTile, caption, figure, SPACE, strong, type Face, type Tile } from '../parts';
import {
  costliestDay,
  nothingSpent,
  periodName,
  spendingLink,
  spendLabel,
  weekAround,
  weekdayInitials,
} from './shared';

/** Each keeps a contrast of 4.5 with its text, in both themes. */
const SHADES = [0.15, 0.35, 0.58, 1];

export function calendarHeatmap(figures: Figures): Face {
  const { ledger, today, period, charted } = figures;
  if (period.expenseMinor === 0) return nothingSpent(figures);
  const range = currentPeriod(ledger, today);
  const title = `${periodName(figures)} · ${ledger.name}`;
  const spent = moneyLabel(period.expenseMinor, ledger.currency);
  const most = spendLabel(costliestDay(figures), ledger);
  const weeks = bucketsCovering(charted, 'week', FIRST_WEEKDAY).map(({ start }) =>
    weekAround(start).map((date) => tileOf(date, figures)),
  );
  return {
    url: spendingLink(ledger, range.start, range.end),
    spoken: `${title}: ${spent} spent. Costliest day: ${most}.`,
    parts: [
      {
        kind: 'columns',
        fill: true,
        columns: [
          [
            caption(title),
            figure(spent),
            caption('spent'),
            SPACE,
            caption('Costliest day'),
            strong(most, 'shrink'),
          ],
          [{ kind: 'tiles', rows: [weekdayInitials(today), ...weeks], fill: true }],
        ],
      },
    ],
  };
}

function tileOf(date: CalendarDate, { days, today }: Figures): Tile {
  const day = days.find((each) => each.date === date);
  if (!day) return bareTile('');
  const text = String(dayOfMonth(date));
  if (day.spentMinor <= 0) return { ...bareTile(text), opacity: date > today ? 0 : 1 };
  // By rank, since on a scale of amounts the rent would leave every other day pale.
  const amounts = days.map(({ spentMinor }) => spentMinor).filter((amount) => amount > 0);
  const rank = amounts.filter((amount) => amount <= day.spentMinor).length / amounts.length;
  const opacity = SHADES[Math.ceil(rank * SHADES.length) - 1] ?? 1;
  return { text, tone: opacity === 1 ? 'onAccent' : 'text', fill: 'expenseBar', opacity };
}
