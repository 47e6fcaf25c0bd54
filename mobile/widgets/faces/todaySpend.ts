import { countOf } from '@cashflow/core/text/plural';
import { dateLabel } from '@/lib/locale/dates';
import { moneyLabel } from '@/lib/locale/money';
import type { Figures } from '../figures';
import { caption, figure, SPACE, strong, type Face } from '../parts';
import { addLink, during, periodName, spendingLink } from './shared';

/** It names the date and never says "today": Android may be late in replacing it after midnight. */
export function todaySpend(figures: Figures): Face {
  const { ledger, today, spentToday, period } = figures;
  const { spentMinor = 0, count = 0 } = spentToday ?? {};
  const date = dateLabel(today, 'weekdayDay');
  const spent = moneyLabel(spentMinor, ledger.currency);
  const transactions = count > 0 ? countOf(count, 'expense') : 'Nothing spent';
  const spentInPeriod = moneyLabel(period.expenseMinor, ledger.currency);
  return {
    url: (count === 0 && addLink(ledger)) || spendingLink(ledger, today, today),
    spoken: `${ledger.name}: ${spent} spent on ${date}, and ${spentInPeriod} ${during(figures)}.`,
    parts: [
      caption(date),
      figure(spent),
      caption(transactions),
      SPACE,
      caption(`${periodName(figures)} · ${ledger.name}`),
      strong(spentInPeriod, 'shrink'),
    ],
  };
}
