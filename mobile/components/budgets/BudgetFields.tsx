import { sameCycle } from '@cashflow/core/budgets/cycles';
import { budgetState } from '@cashflow/core/budgets/overview';
import { hasFinishedPeriod, periodToEdit, standingTerms } from '@cashflow/core/budgets/periods';
import { standingDate, type BudgetTimeline } from '@cashflow/core/budgets/timeline';
import { plusDays } from '@cashflow/core/calendar/dates';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { OptionField } from '@/components/ui/form/OptionField';
import { categoryOptions } from '@/components/ui/form/options';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { AmountField, TextField } from '@/components/ui/form/TextField';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { useBudgetableCategories } from '@/hooks/useBudgets';
import { useBook, useCurrentLedger, useUser } from '@/hooks/useLedgers';
import { usePushPermission } from '@/hooks/usePushPermission';
import { useToday } from '@/hooks/useToday';
import { dateLabel } from '@/lib/locale/dates';
import { amountRule, amountText, moneyLabel } from '@/lib/locale/money';
import { CycleFields } from './CycleFields';
import { alertRule, typedCycle, type BudgetControl, type TypedBudget } from './formRules';
import { LimitAdvice } from './LimitAdvice';

interface Props {
  control: BudgetControl;
  /** Left out for a new budget. */
  budget?: BudgetTimeline;
}

export function BudgetFields({ control, budget }: Props): ReactNode {
  const ledger = useCurrentLedger();
  const { currency } = ledger;
  const today = useToday(ledger);
  const categories = useBudgetableCategories(budget);
  const typed = useWatch({ control }) as TypedBudget;
  const { field: limit } = useController({ control, name: 'limit' });
  const category = useBook(ledger.id).categoriesById.get(typed.categoryId);
  const cycle = typedCycle(typed);
  const limitMinor = amountRule(currency).safeParse(typed.limit).data ?? null;
  const alertHint = useAlertHint(alertRule.safeParse(typed.alert).data ?? null, limitMinor, typed.rollover);
  const inSameCycle =
    budget &&
    cycle &&
    sameCycle(cycle, standingTerms(budget, today)) &&
    standingDate(budget, today) === today &&
    budgetState(budget, today) === 'running';

  return (
    <>
      <Group>
        {budget && category && hasFinishedPeriod(budget, today) ? (
          <Row title={category.name} icon={category.icon} iconColor={category.color} />
        ) : (
          <OptionField
            control={control}
            name="categoryId"
            label="Category"
            options={categoryOptions(categories)}
          />
        )}
        <View>
          <AmountField control={control} name="limit" label="Limit" currency={currency} />
          {category && cycle ? (
            <LimitAdvice
              categoryId={category.id}
              cycle={cycle}
              limitMinor={limitMinor}
              onUse={(amountMinor) => limit.onChange(amountText(amountMinor, currency))}
            />
          ) : null}
        </View>
      </Group>
      {inSameCycle ? <ScopeChoice control={control} budget={budget} /> : null}
      <CycleFields control={control} budget={budget} />
      <Group>
        <TextField
          control={control}
          name="alert"
          label="Alert at (% of the limit)"
          placeholder="No alert"
          inputMode="numeric"
          hint={alertHint}
        />
        <SwitchField
          control={control}
          name="rollover"
          label="Rollover"
          hint="Carry what is left, or overspent, into the next period"
        />
      </Group>
    </>
  );
}

function ScopeChoice({ control, budget }: Required<Props>): ReactNode {
  const ledger = useCurrentLedger();
  const today = useToday(ledger);
  const { field } = useController({ control, name: 'scope' });
  const usual = moneyLabel(standingTerms(budget, today).limitMinor, ledger.currency);
  const next = dateLabel(plusDays(periodToEdit(budget, today).end, 1), 'day');
  return (
    <View role="radiogroup" aria-label="The limit applies">
      <Group>
        <Row
          title="From this period on"
          subtitle="Finished periods keep their limits"
          selected={field.value === 'onward'}
          onPress={() => field.onChange('onward')}
        />
        <Row
          title="Only this period"
          subtitle={`Back to ${usual} on ${next}`}
          selected={field.value === 'once'}
          onPress={() => field.onChange('once')}
        />
      </Group>
    </View>
  );
}

function useAlertHint(
  percent: number | null,
  limitMinor: number | null,
  rollover: boolean,
): string | undefined {
  const { currency } = useCurrentLedger();
  const { notificationsEnabled } = useUser();
  const denied = usePushPermission() === 'denied';
  if (percent === null) return undefined;
  if (!notificationsEnabled) return 'You will not get it while notifications are off in Settings.';
  const level = rollover
    ? `${percent}% of the limit with rollover`
    : limitMinor && moneyLabel(Math.ceil((limitMinor * percent) / 100), currency);
  const when = level ? `, when spending reaches ${level}` : '';
  return `Once a period${when}.${denied ? ' It shows in the app only; see Settings.' : ''}`;
}
