import { toUtcDate } from '@cashflow/core/calendar/dates';
import { dateLabel } from '@/lib/locale/dates';
import { moneyLabel } from '@/lib/locale/money';
import type { Figures } from '../figures';
import { widgetLink } from '../links';
import { barsOf, caption, notice, strong, type Face } from '../parts';
import { weekAround, weekdayInitials } from './shared';

export function weekPattern({ ledger, today, weekdayAverages }: Figures): Face {
  const url = widgetLink(ledger.id, 'insights');
  const week = weekAround(today);
  const averages = week.map((date) => weekdayAverages[toUtcDate(date).getDay()] ?? 0);
  const highest = Math.max(...averages);
  if (highest <= 0) return notice(ledger.name, 'No pattern yet', 'It starts the day after you spend', url);
  const place = averages.indexOf(highest);
  const weekday = dateLabel(week[place] ?? today, 'weekdayName');
  const average = `${moneyLabel(highest, ledger.currency)} on average`;
  return {
    url,
    spoken: `${ledger.name}: ${weekday} costs the most, ${average}.`,
    parts: [
      caption('Costliest day'),
      strong(weekday),
      caption(average, 'shrink'),
      { kind: 'bars', bars: barsOf(averages, place), gap: 5, height: 48 },
      { kind: 'tiles', rows: [weekdayInitials(today)], fill: false },
    ],
  };
}
