import { cashflowWords, headlineOf } from '@/lib/locale/ledgerWords';
import { moneyLabel } from '@/lib/locale/money';
import type { Figures } from '../figures';
import { widgetLink } from '../links';
import { caption, figure, SPACE, strong, type Face, type Part } from '../parts';
import { addLink, during } from './shared';

export function monthSummary(figures: Figures): Face {
  const { ledger, period } = figures;
  const words = cashflowWords(ledger);
  const { word, field, signed } = headlineOf(ledger);
  const title = `${word} ${during(figures)} · ${ledger.name}`;
  const net = moneyLabel(period[field], ledger.currency, { signed });
  const income = moneyLabel(period.incomeMinor, ledger.currency);
  const expense = moneyLabel(period.expenseMinor, ledger.currency);
  const heading = [caption(title), figure(net)];
  const url = addLink(ledger);
  const top: Part[] = url
    ? [{ kind: 'spread', start: heading, end: { kind: 'addButton', url, spoken: 'Add transaction' } }]
    : heading;
  const columns = [
    [caption(words.income), strong(income, 'shrink', period.incomeMinor > 0 ? 'income' : 'text')],
    [caption(words.expense), strong(expense, 'shrink', period.expenseMinor > 0 ? 'expense' : 'text')],
  ];
  return {
    url: widgetLink(ledger.id, ''),
    spoken: `${title}: ${net}. ${words.income} ${income}, ${words.expense.toLowerCase()} ${expense}.`,
    parts: [...top, SPACE, { kind: 'columns', columns, fill: false }],
  };
}
