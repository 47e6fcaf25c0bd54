import { periodAt } from '@cashflow/core/budgets/periods';
import { dateField } from '@cashflow/core/model/fields';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { useBudgets } from '@/hooks/useBudgets';
import { useCurrentLedger, useReadOnlyReason } from '@/hooks/useLedgers';
import { goBack } from '@/lib/navigation/goBack';
import { EditBudgetForm } from './EditBudgetForm';
import { PeriodLimitForm } from './PeriodLimitForm';
import { RetiredBudgetScreen } from './RetiredBudgetScreen';

export function EditBudgetScreen(): ReactNode {
  const params = useLocalSearchParams<{ id: string; period?: string }>();
  const readOnly = useReadOnlyReason(useCurrentLedger());
  const live = useBudgets().find(({ id }) => id === params.id);
  // The form stays while it closes after deleting its budget.
  const [deletedHere, setDeletedHere] = useState<typeof live>();
  const budget = live ?? deletedHere;

  if (budget?.retired) return <RetiredBudgetScreen budget={budget} onDelete={() => setDeletedHere(budget)} />;
  if (readOnly) return <Redirect href="/budgets" />;
  if (!budget) {
    return (
      <Screen title="Edit budget">
        <Empty
          icon="target"
          title="This budget is not here"
          message="It was deleted, or belongs to another ledger."
          action={{ label: 'Go back', onPress: goBack }}
        />
      </Screen>
    );
  }
  const date = dateField.safeParse(params.period).data;
  const period = date && periodAt(budget, date);
  return period ? (
    <PeriodLimitForm budget={budget} period={period} />
  ) : (
    <EditBudgetForm budget={budget} onDelete={() => setDeletedHere(budget)} />
  );
}
