import { newBudgetChanges } from '@cashflow/core/budgets/edits';
import { mayAddBudget } from '@cashflow/core/plans/limits';
import { randomUUID } from 'expo-crypto';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { LedgerPicker } from '@/components/ledgers/LedgerPill';
import { FormPage } from '@/components/forms/FormPage';
import { useZodForm } from '@/components/forms/useZodForm';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { useBudgetable, useBudgets, useBudgetWrite, useDefaultCycle } from '@/hooks/useBudgets';
import { useCurrentLedger, useReadOnlyReason } from '@/hooks/useLedgers';
import { askForPushPermission } from '@/hooks/usePushPermission';
import { showError } from '@/lib/feedback/toast';
import { paywallHref } from '@/lib/navigation/paywall';
import { BudgetFields } from './BudgetFields';
import { budgetFormRule, coveredBy, type ParsedBudget } from './formRules';

const TITLE = 'New budget';

export function NewBudgetScreen(): ReactNode {
  const ledger = useCurrentLedger();
  const readOnly = useReadOnlyReason(ledger);
  const categories = useBudgetable();
  const held = useBudgets().length;
  // Judged on opening: the budget that this form saves may be the last one allowed.
  const [atOpening] = useState({ held, free: categories.length });

  if (readOnly) return <Redirect href="/budgets" />;
  if (!mayAddBudget(ledger.ownerIsPro, atOpening.held)) return <Redirect href={paywallHref('budgets')} />;
  if (atOpening.free + categories.length > 0) return <NewBudgetForm key={ledger.id} />;
  return (
    <Screen title={TITLE}>
      <Empty
        icon="shape-outline"
        title="No category left to budget"
        message="Each budget needs an expense category of its own."
        action={{ label: 'Edit categories', onPress: () => router.push('/ledger/categories') }}
      />
    </Screen>
  );
}

function NewBudgetForm(): ReactNode {
  const { categoryId = '' } = useLocalSearchParams<{ categoryId?: string }>();
  const ledger = useCurrentLedger();
  const { period, customDays, anchorDate } = useDefaultCycle();
  const write = useBudgetWrite();
  const form = useZodForm(budgetFormRule(ledger.currency), {
    categoryId: useBudgetable().includes(coveredBy(categoryId)) ? categoryId : '',
    limit: '',
    scope: 'onward',
    period,
    days: String(customDays ?? 14),
    anchorDate,
    alert: '',
    rollover: false,
    active: true,
  });

  function save(values: ParsedBudget): Promise<void> {
    if (values.alertPercent !== null) askForPushPermission().catch(showError);
    return write((clock) => newBudgetChanges({ ...values, id: randomUUID(), ledgerId: ledger.id }, clock));
  }

  return (
    <FormPage form={form} title={TITLE} accessory={<LedgerPicker ledger={ledger} />} onSubmit={save}>
      <BudgetFields control={form.control} />
    </FormPage>
  );
}
