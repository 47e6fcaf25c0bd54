import { budgetState } from '@cashflow/core/budgets/overview';
import { standingTerms } from '@cashflow/core/budgets/periods';
import type { BudgetTimeline } from '@cashflow/core/budgets/timeline';
import type { ReactNode } from 'react';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useBudgets, useBudgetLook } from '@/hooks/useBudgets';
import { useCurrentLedger, useReadOnlyReason } from '@/hooks/useLedgers';
import { useToday } from '@/hooks/useToday';
import { cycleLabel } from '@/lib/budgets/wording';
import { dateLabel } from '@/lib/locale/dates';
import { moneyLabel } from '@/lib/locale/money';
import { openBudgetForm, openBudgetTrend } from './navigation';

/** The budgets that have not started, were stopped, or lost their category. */
export function IdleBudgets(): ReactNode {
  const today = useToday(useCurrentLedger());
  const idle = useBudgets().filter((budget) => budgetState(budget, today) !== 'running');
  if (idle.length === 0) return null;
  return (
    <>
      <SectionHeading title="Not running" />
      <Group>
        {idle.map((budget) => (
          <IdleBudgetRow key={budget.id} budget={budget} />
        ))}
      </Group>
    </>
  );
}

function IdleBudgetRow({ budget }: { budget: BudgetTimeline }): ReactNode {
  const ledger = useCurrentLedger();
  const today = useToday(ledger);
  const editable = !useReadOnlyReason(ledger);
  const category = useBudgetLook()(budget.categoryId);
  const row = { title: category.name, icon: category.icon, iconColor: category.color };

  if (budget.retired)
    return <Row {...row} subtitle="Its category was deleted" onPress={() => openBudgetForm(budget)} />;

  const terms = standingTerms(budget, today);
  const startStyle = budget.start.slice(0, 4) === today.slice(0, 4) ? 'day' : 'dayYear';
  const state = terms.active ? `Starts ${dateLabel(budget.start, startStyle)}` : 'Stopped';
  return (
    <Row
      {...row}
      subtitle={`${state} · ${moneyLabel(terms.limitMinor, ledger.currency)} ${cycleLabel(terms).toLowerCase()}`}
      onPress={() => (editable ? openBudgetForm(budget) : openBudgetTrend(budget))}
    />
  );
}
