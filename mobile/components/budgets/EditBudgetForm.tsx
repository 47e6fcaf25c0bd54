import { deleteBudgetChanges, editBudgetChanges } from '@cashflow/core/budgets/edits';
import { budgetFields } from '@cashflow/core/budgets/fields';
import { periodToEdit, standingTerms } from '@cashflow/core/budgets/periods';
import { standingDate, type BudgetTimeline } from '@cashflow/core/budgets/timeline';
import type { CalendarDate } from '@cashflow/core/calendar/dates';
import { useState, type ReactNode } from 'react';
import { LedgerPicker } from '@/components/ledgers/LedgerPill';
import { BUTTONS_HEIGHT, FormPage } from '@/components/forms/FormPage';
import { SwitchField } from '@/components/forms/SwitchField';
import { useZodForm } from '@/components/forms/useZodForm';
import { Group } from '@/components/ui/Group';
import { InViewFirst } from '@/components/ui/InViewFirst';
import { useBudgetWrite } from '@/hooks/useBudgets';
import { useCurrentLedger } from '@/hooks/useLedgers';
import { askForPushPermission } from '@/hooks/usePushPermission';
import { useToday } from '@/hooks/useToday';
import { askToConfirm } from '@/lib/feedback/confirm';
import { showError } from '@/lib/feedback/toast';
import { amountText } from '@/lib/locale/money';
import { ALL_SPENDING_PARAM } from '@/lib/trends/links';
import { BudgetFields } from './BudgetFields';
import { budgetFormRule, editBetween, type ParsedBudget } from './formRules';
import { useLimitForCycle } from './useLimitForCycle';

/** The limit on show is the one in force, also when it was set for this period only. */
function valuesOf(budget: BudgetTimeline, today: CalendarDate): ParsedBudget {
  const { limitMinor, isException } = periodToEdit(budget, standingDate(budget, today));
  const fields = budgetFields(budget, today);
  return isException ? { ...fields, limitMinor, scope: 'once' } : { ...fields, scope: 'onward' };
}

const BELOW_FIELDS = { after: 730, footer: BUTTONS_HEIGHT };

interface Props {
  budget: BudgetTimeline;
  /** Called just before the budget goes. */
  onDelete: () => void;
}

export function EditBudgetForm({ budget, onDelete }: Props): ReactNode {
  const ledger = useCurrentLedger();
  const today = useToday(ledger);
  const write = useBudgetWrite();
  const [before] = useState(() => valuesOf(budget, today));
  const { limitMinor, customDays, alertPercent, ...asTyped } = before;
  const form = useZodForm(budgetFormRule(ledger.currency), {
    ...asTyped,
    categoryId: before.categoryId ?? ALL_SPENDING_PARAM,
    limit: amountText(limitMinor, ledger.currency),
    days: String(customDays ?? 14),
    alert: alertPercent?.toString() ?? '',
  });

  useLimitForCycle(form, before, standingTerms(budget, today).limitMinor, ledger.currency);

  function save(values: ParsedBudget): Promise<void> {
    if (values.alertPercent !== null) askForPushPermission().catch(showError);
    return write((clock) => editBudgetChanges(budget, editBetween(before, values), clock));
  }

  async function remove(): Promise<boolean> {
    const confirmed = await askToConfirm({
      title: 'Delete this budget?',
      message:
        'Its history of limits goes too; transactions stay. To keep the history, stop the budget instead.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!confirmed) return false;
    onDelete();
    await write((clock) => deleteBudgetChanges(budget, clock));
    return true;
  }

  return (
    <FormPage
      form={form}
      title="Edit budget"
      accessory={<LedgerPicker ledger={ledger} />}
      onSubmit={save}
      remove={{ label: 'Delete budget', onPress: remove }}
    >
      <BudgetFields control={form.control} budget={budget} />
      <InViewFirst {...BELOW_FIELDS}>
        <Group>
          <SwitchField
            control={form.control}
            name="active"
            label="Running"
            hint="Turn off to stop from this period on. Finished periods stay in its history."
          />
        </Group>
      </InViewFirst>
    </FormPage>
  );
}
