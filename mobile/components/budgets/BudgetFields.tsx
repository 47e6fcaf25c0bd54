import { convertLimit, sameLength } from '@cashflow/core/budgets/cycles';
import { isBlank } from '@cashflow/core/budgets/history';
import { budgetState } from '@cashflow/core/budgets/overview';
import { hasFinishedPeriod, periodToEdit, standingTerms } from '@cashflow/core/budgets/periods';
import { standingDate, type BudgetTimeline } from '@cashflow/core/budgets/timeline';
import { plusDays } from '@cashflow/core/calendar/dates';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { OptionField } from '@/components/forms/OptionField';
import { categoryOptions } from '@/components/forms/options';
import { SwitchField } from '@/components/forms/SwitchField';
import { AmountField, TextField } from '@/components/forms/TextField';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { useBudgetable, useBudgetHistories, useBudgetLook } from '@/hooks/useBudgets';
import { useCurrentLedger, useUser } from '@/hooks/useLedgers';
import { usePushPermission } from '@/hooks/usePushPermission';
import { useToday } from '@/hooks/useToday';
import { balanceLabel, cycleLabel } from '@/lib/budgets/wording';
import { dateLabel, rangeLabel } from '@/lib/locale/dates';
import { amountRule, amountText, moneyLabel } from '@/lib/locale/money';
import { ALL_SPENDING_PARAM } from '@/lib/trends/links';
import { CycleFields } from './CycleFields';
import { alertRule, coveredBy, typedCycle, type BudgetControl, type TypedBudget } from './formRules';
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
  const lookOf = useBudgetLook();
  const choices = useBudgetable(budget).map((id) => ({ ...lookOf(id), id: id ?? ALL_SPENDING_PARAM }));
  const typed = useWatch({ control }) as TypedBudget;
  const { field: limit } = useController({ control, name: 'limit' });
  const category = typed.categoryId ? lookOf(coveredBy(typed.categoryId)) : null;
  const cycle = typedCycle(typed);
  const limitMinor = amountRule(currency).safeParse(typed.limit).data ?? null;
  const alertHint = useAlertHint(alertRule.safeParse(typed.alert).data ?? null, limitMinor, typed.rollover);
  const rolloverHint = useRolloverHint(budget, typed.rollover);
  const standing = budget && standingTerms(budget, today);
  const isConverted =
    standing &&
    cycle &&
    !sameLength(standing, cycle) &&
    limitMinor === convertLimit(standing.limitMinor, standing, cycle);
  const hasScope =
    standing &&
    cycle &&
    sameLength(cycle, standing) &&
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
            options={categoryOptions(choices)}
          />
        )}
        <View>
          <AmountField
            control={control}
            name="limit"
            label="Limit"
            currency={currency}
            hint={
              isConverted
                ? `As much a year as ${moneyLabel(standing.limitMinor, currency)} ${cycleLabel(standing).toLowerCase()}.`
                : undefined
            }
          />
          {category && cycle ? (
            <LimitAdvice
              categoryId={coveredBy(typed.categoryId)}
              cycle={cycle}
              limitMinor={limitMinor}
              onUse={(amountMinor) => limit.onChange(amountText(amountMinor, currency))}
            />
          ) : null}
        </View>
      </Group>
      {hasScope ? (
        <ScopeChoice control={control} budget={budget} isRecut={cycle.anchorDate !== standing.anchorDate} />
      ) : null}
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
        <SwitchField control={control} name="rollover" label="Rollover" hint={rolloverHint} />
      </Group>
    </>
  );
}

function useRolloverHint(budget: BudgetTimeline | undefined, rollover: boolean): string {
  const ledger = useCurrentLedger();
  const today = useToday(ledger);
  const current = budget && periodToEdit(budget, today);
  const eve = plusDays(current?.start ?? today, -1);
  const { data } = useBudgetHistories(budget && rollover && !current?.rollover ? [budget] : [], {
    start: eve,
    end: eve,
  });
  const last = data?.histories[0]?.periods[0];
  const hint = 'Carry what is left, or overspent, into the next period';
  if (!last || last.isLookBack || last.leftMinor === 0 || isBlank(last, data.firstTransactionDate))
    return hint;
  return `${hint}. It starts now, with ${rangeLabel(last, today)}: ${balanceLabel(last, ledger.currency, false)}`;
}

function ScopeChoice({ control, budget, isRecut }: Required<Props> & { isRecut: boolean }): ReactNode {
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
          subtitle={`Back to ${usual} ${isRecut ? 'after it' : `on ${next}`}`}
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
