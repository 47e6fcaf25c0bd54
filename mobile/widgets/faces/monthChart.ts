import { dayOfMonth, monthOf } from '@cashflow/core/calendar/dates';
import { dateLabel } from '@/lib/locale/dates';
import { moneyLabel } from '@/lib/locale/money';
import type { Figures } from '../figures';
import { widgetLink } from '../links';
import { barsOf, caption, figure, type Face } from '../parts';
import { costliestDay, nothingSpent, spendLabel } from './shared';

export function monthChart(figures: Figures): Face {
  const { ledger, today, days, month } = figures;
  if (month.expenseMinor === 0) return nothingSpent(figures);
  const title = `Spent in ${dateLabel(today, 'month')} · ${ledger.name}`;
  const spent = moneyLabel(month.expenseMinor, ledger.currency);
  const most = `Most: ${spendLabel(costliestDay(figures), ledger)}`;
  const amounts = days.map(({ spentMinor }) => spentMinor);
  const { start, end } = monthOf(today);
  return {
    url: widgetLink(ledger.id, 'insights'),
    spoken: `${title}: ${spent}. ${most}.`,
    parts: [
      caption(title),
      { kind: 'spread', start: [figure(spent)], end: caption(most) },
      { kind: 'bars', bars: barsOf(amounts, dayOfMonth(today) - 1), gap: 3, height: 50 },
      { kind: 'spread', start: [caption(dateLabel(start, 'day'))], end: caption(dateLabel(end, 'day')) },
    ],
  };
}
