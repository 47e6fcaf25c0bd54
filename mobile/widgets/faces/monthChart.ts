import { daysBetween } from '@cashflow/core/calendar/dates';
import { dateLabel } from '@/lib/locale/dates';
import { moneyLabel } from '@/lib/locale/money';
import type { Figures } from '../figures';
import { widgetLink } from '../links';
import { barsOf, caption, figure, type Face } from '../parts';
import { costliestDay, during, nothingSpent, spendLabel } from './shared';

export function monthChart(figures: Figures): Face {
  const { ledger, today, days, period, charted } = figures;
  if (period.expenseMinor === 0) return nothingSpent(figures);
  const title = `Spent ${during(figures)} · ${ledger.name}`;
  const spent = moneyLabel(period.expenseMinor, ledger.currency);
  const most = `Most: ${spendLabel(costliestDay(figures), ledger)}`;
  const amounts = days.map(({ spentMinor }) => spentMinor);
  const { start, end } = charted;
  return {
    url: widgetLink(ledger.id, 'insights'),
    spoken: `${title}: ${spent}. ${most}.`,
    parts: [
      caption(title),
      { kind: 'spread', start: [figure(spent)], end: caption(most) },
      { kind: 'bars', bars: barsOf(amounts, daysBetween(start, today)), gap: 3, height: 50 },
      { kind: 'spread', start: [caption(dateLabel(start, 'day'))], end: caption(dateLabel(end, 'day')) },
    ],
  };
}
