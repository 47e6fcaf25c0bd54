import { shareUsed } from '@cashflow/core/budgets/history';
import { reachesAlert } from '@cashflow/core/budgets/threshold';
import { readOnlyReason } from '@cashflow/core/plans/access';
import { balanceLabel, isOver, spentLabel } from '@/lib/budgets/wording';
import type { Figures } from '../figures';
import { widgetLink } from '../links';
import { caption, notice, SPACE, strong, type Face, type Part } from '../parts';

const BARS = 3;

export function budgetProgress({ ledger, budgets }: Figures): Face {
  const url = widgetLink(ledger.id, 'budgets');
  if (budgets.length === 0) {
    const advice = readOnlyReason(ledger) ? 'Tap to open the ledger' : 'Tap to set one';
    return notice(ledger.name, 'No running budgets', advice, url);
  }
  const title = `Budgets · ${ledger.name}`;
  const shown = budgets
    .slice(0, BARS)
    .map((each) => ({ ...each, balance: balanceLabel(each.period, ledger.currency, false) }));
  const rows = shown.flatMap(({ name, budget, period, balance }): Part[] => {
    const over = isOver(period);
    const withinLimit = reachesAlert(period, budget.alertPercent) ? 'warningBar' : 'incomeBar';
    return [
      SPACE,
      { kind: 'spread', start: [strong(name)], end: caption(balance, 'cut', over ? 'expense' : 'muted') },
      { kind: 'meter', share: Math.min(1, shareUsed(period)), tone: over ? 'expenseBar' : withinLimit },
      ...(shown.length < BARS ? [caption(spentLabel(period, ledger.currency), 'shrink')] : []),
    ];
  });
  return {
    url,
    spoken: `${title}. ${shown.map(({ name, balance }) => `${name}, ${balance}.`).join(' ')}`,
    parts: [caption(title), ...rows],
  };
}
