import { dateLabel } from '@/lib/locale/dates';
import { moneyLabel } from '@/lib/locale/money';
import type { Figures } from '../figures';
import { widgetLink } from '../links';
import { caption, figure, SPACE, strong, type Face, type Part } from '../parts';
import { addLink } from './shared';

export function monthSummary({ ledger, today, month }: Figures): Face {
  const title = `Net in ${dateLabel(today, 'month')} · ${ledger.name}`;
  const net = moneyLabel(month.netMinor, ledger.currency, { signed: true });
  const income = moneyLabel(month.incomeMinor, ledger.currency);
  const expense = moneyLabel(month.expenseMinor, ledger.currency);
  const heading = [caption(title), figure(net)];
  const url = addLink(ledger);
  const top: Part[] = url
    ? [{ kind: 'spread', start: heading, end: { kind: 'addButton', url, spoken: 'Add transaction' } }]
    : heading;
  const columns = [
    [caption('Income'), strong(income, 'shrink', month.incomeMinor > 0 ? 'income' : 'text')],
    [caption('Expense'), strong(expense, 'shrink', month.expenseMinor > 0 ? 'expense' : 'text')],
  ];
  return {
    url: widgetLink(ledger.id, ''),
    spoken: `${title}: ${net}. Income ${income}, expense ${expense}.`,
    parts: [...top, SPACE, { kind: 'columns', columns, fill: false }],
  };
}
