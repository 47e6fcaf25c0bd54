import { dayOfMonth } from '@cashflow/core/calendar/dates';
import { countOf } from '@cashflow/core/text/plural';
import { dateLabel } from '@/lib/locale/dates';
import { moneyLabel } from '@/lib/locale/money';
import type { Figures } from '../figures';
import { caption, figure, SPACE, strong, type Face } from '../parts';
import { addLink, spendingLink } from './shared';

/** It names the date and never says "today": Android may be late in replacing it after midnight. */
export function todaySpend({ ledger, today, days, month }: Figures): Face {
  const { spentMinor = 0, count = 0 } = days[dayOfMonth(today) - 1] ?? {};
  const date = dateLabel(today, 'weekdayDay');
  const spent = moneyLabel(spentMinor, ledger.currency);
  const transactions = count > 0 ? countOf(count, 'expense') : 'Nothing spent';
  const spentInMonth = moneyLabel(month.expenseMinor, ledger.currency);
  const monthName = dateLabel(today, 'month');
  return {
    url: (count === 0 && addLink(ledger)) || spendingLink(ledger, today, today),
    spoken: `${ledger.name}: ${spent} spent on ${date}, and ${spentInMonth} in ${monthName}.`,
    parts: [
      caption(date),
      figure(spent),
      caption(transactions),
      SPACE,
      caption(`${monthName} · ${ledger.name}`),
      strong(spentInMonth, 'shrink'),
    ],
  };
}
