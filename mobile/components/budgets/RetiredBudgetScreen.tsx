import { deleteBudgetChanges } from '@cashflow/core/budgets/edits';
import type { BudgetTimeline } from '@cashflow/core/budgets/timeline';
import { followForwarding } from '@cashflow/core/model/forwarding';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { useBudgetLook, useBudgetWrite } from '@/hooks/useBudgets';
import { useBook, useCurrentLedger, useReadOnlyReason } from '@/hooks/useLedgers';
import { askToConfirm } from '@/lib/feedback/confirm';
import { showError } from '@/lib/feedback/toast';
import { goBack } from '@/lib/navigation/goBack';
import { BudgetPeriods } from './BudgetPeriods';

/** The finished periods of a budget whose category was deleted. */
export function RetiredBudgetScreen({
  budget,
  onDelete,
}: {
  budget: BudgetTimeline;
  onDelete: () => void;
}): ReactNode {
  const ledger = useCurrentLedger();
  const editable = !useReadOnlyReason(ledger);
  const write = useBudgetWrite();
  const { name } = useBudgetLook()(budget.categoryId);
  const heir = followForwarding(useBook(ledger.id).categoriesById, budget.categoryId);

  async function remove(): Promise<void> {
    const question = {
      title: 'Delete this budget?',
      message: 'Its finished periods go too.',
      confirmLabel: 'Delete',
    };
    if (!(await askToConfirm({ ...question, destructive: true }))) return;
    onDelete();
    await write((clock) => deleteBudgetChanges(budget, clock));
    goBack();
  }

  const kept = budget.finalSpending.length > 0 ? ' These periods had finished by then.' : '';
  return (
    <Screen
      title={`${name} budget`}
      actions={[
        editable && {
          icon: 'trash-can-outline',
          label: 'Delete budget',
          onPress: () => void remove().catch(showError),
        },
      ]}
    >
      <Banner
        message={`${name} was ${heir ? `merged into ${heir.name}` : 'deleted'}, and its budget ended.${kept}`}
      />
      <BudgetPeriods budget={budget} />
    </Screen>
  );
}
