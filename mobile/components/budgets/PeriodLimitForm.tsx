import { editBudgetChanges } from '@cashflow/core/budgets/edits';
import type { BudgetPeriod } from '@cashflow/core/budgets/periods';
import type { BudgetTimeline } from '@cashflow/core/budgets/timeline';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { LedgerPicker } from '@/components/ledgers/LedgerPill';
import { FormPage } from '@/components/forms/FormPage';
import { AmountField } from '@/components/forms/TextField';
import { useZodForm } from '@/components/forms/useZodForm';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { useBudgetLook, useBudgetWrite } from '@/hooks/useBudgets';
import { useCurrentLedger } from '@/hooks/useLedgers';
import { useToday } from '@/hooks/useToday';
import { rangeLabel } from '@/lib/locale/dates';
import { amountRule, amountText } from '@/lib/locale/money';

export function PeriodLimitForm({
  budget,
  period,
}: {
  budget: BudgetTimeline;
  period: BudgetPeriod;
}): ReactNode {
  const ledger = useCurrentLedger();
  const { currency } = ledger;
  const today = useToday(ledger);
  const category = useBudgetLook()(budget.categoryId);
  const write = useBudgetWrite();
  const form = useZodForm(z.object({ limitMinor: amountRule(currency) }), {
    limitMinor: amountText(period.limitMinor, currency),
  });
  const save = ({ limitMinor }: { limitMinor: number }): Promise<void> =>
    write((clock) =>
      editBudgetChanges(budget, { limitMinor, scope: 'once', effectiveFrom: period.start }, clock),
    );

  return (
    <FormPage form={form} title="Period limit" accessory={<LedgerPicker ledger={ledger} />} onSubmit={save}>
      <Group>
        <Row
          title={rangeLabel(period, today)}
          subtitle={category.name}
          icon={category.icon}
          iconColor={category.color}
        />
        <AmountField
          control={form.control}
          name="limitMinor"
          label="Limit"
          currency={currency}
          autoFocus
          hint={`Other periods keep their limits${period.rollover ? ', but what is carried into later ones changes' : ''}.`}
        />
      </Group>
    </FormPage>
  );
}
