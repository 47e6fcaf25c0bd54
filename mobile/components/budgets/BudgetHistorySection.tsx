import { editBudgetChanges } from '@cashflow/core/budgets/edits';
import { budgetOfCategory, budgetState } from '@cashflow/core/budgets/overview';
import { standingTerms } from '@cashflow/core/budgets/periods';
import { standingDate, type BudgetTimeline } from '@cashflow/core/budgets/timeline';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useBudgetable, useBudgetLook, useBudgets, useBudgetWrite } from '@/hooks/useBudgets';
import { useCurrentLedger, useReadOnlyReason } from '@/hooks/useLedgers';
import { useToday } from '@/hooks/useToday';
import { cycleLabel } from '@/lib/budgets/wording';
import { showError } from '@/lib/feedback/toast';
import { dateLabel } from '@/lib/locale/dates';
import { moneyLabel } from '@/lib/locale/money';
import { ALL_SPENDING_PARAM } from '@/lib/trends/links';
import { BudgetPeriods } from './BudgetPeriods';
import { openBudgetForm, openNewBudget } from './navigation';

/** For a category's screen, or that of all spending. Without a budget, it offers to set one. */
export function BudgetHistorySection(props: { categoryId: string | null; budgetId?: string }): ReactNode {
  const ledger = useCurrentLedger();
  const today = useToday(ledger);
  const editable = !useReadOnlyReason(ledger);
  const { name } = useBudgetLook()(props.categoryId);
  const mayHaveOne = useBudgetable().includes(props.categoryId);
  const budget = budgetOfCategory(useBudgets(), props.categoryId, today, props.budgetId);

  if (budget) {
    const edit = { label: 'Edit budget', onPress: () => openBudgetForm(budget) };
    return (
      <>
        <SectionHeading title="Budget history" action={editable ? edit : undefined} />
        <StateNotice budget={budget} />
        <BudgetPeriods key={budget.id} budget={budget} />
      </>
    );
  }
  if (!editable || !mayHaveOne) return null;
  return (
    <Group>
      <Row
        icon="target"
        title="Set a budget"
        subtitle={`Track ${name} against a limit`}
        onPress={() => openNewBudget(props.categoryId ?? ALL_SPENDING_PARAM)}
      />
    </Group>
  );
}

function StateNotice({ budget }: { budget: BudgetTimeline }): ReactNode {
  const ledger = useCurrentLedger();
  const today = useToday(ledger);
  const editable = !useReadOnlyReason(ledger);
  const write = useBudgetWrite();
  const state = budgetState(budget, today);

  if (state === 'stopped') {
    const resume = (): void =>
      void write((clock) => editBudgetChanges(budget, { active: true }, clock)).catch(showError);
    return (
      <Banner
        icon="pause-circle-outline"
        message="This budget is stopped."
        action={editable ? { label: 'Resume', onPress: resume } : undefined}
      />
    );
  }
  const from = standingDate(budget, today);
  if (from === today) return null;
  const terms = standingTerms(budget, today);
  const coming = `${moneyLabel(terms.limitMinor, ledger.currency)} ${cycleLabel(terms).toLowerCase()}`;
  const when = `${state === 'upcoming' ? 'Starts' : 'A new cycle starts'} ${dateLabel(from)}`;
  return <Banner icon="calendar-arrow-right" message={`${when}: ${coming}.`} />;
}
