import type { Forecast } from '@cashflow/core/budgets/forecast';
import type { BudgetProgress } from '@cashflow/core/budgets/overview';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useBudgetLook, useRecentSpendingAhead } from '@/hooks/useBudgets';
import { useCurrentLedger, useReadOnlyReason } from '@/hooks/useLedgers';
import { useToday } from '@/hooks/useToday';
import {
  balanceLabel,
  carriedLabel,
  isOver,
  outOfLabel,
  percentLabel,
  perDayLabel,
  runsOutLabel,
  setAsideLabels,
  spentLabel,
} from '@/lib/budgets/wording';
import { rangeLabel } from '@/lib/locale/dates';
import { moneyLabel } from '@/lib/locale/money';
import { SPACE, TOUCH } from '@/lib/theme/tokens';
import { BudgetBar } from './BudgetBar';
import { BudgetName } from './BudgetName';
import { openBudgetForm, openBudgetTrend } from './navigation';
import { Spread } from './Spread';

interface Props extends BudgetProgress {
  /** Its period differs from the one that heads the list. */
  showDates: boolean;
  /** For the current period. */
  forecast?: Forecast;
}

export function BudgetCard({ budget, period, showDates, forecast }: Props): ReactNode {
  const ledger = useCurrentLedger();
  const today = useToday(ledger);
  const editable = !useReadOnlyReason(ledger);
  const category = useBudgetLook()(budget.categoryId);

  const { currency } = ledger;
  const running = period.end >= today;
  useRecentSpendingAhead(budget, editable && running);
  // A budget for all spending is the screen's answer.
  const leads = budget.categoryId === null;
  const over = isOver(period);
  const spent = spentLabel(period, currency);
  const balance = balanceLabel(period, currency, period.end < today);
  const runsOut = forecast && runsOutLabel(forecast, today);
  const perDay = forecast && perDayLabel(forecast, currency);
  const notes = [
    showDates && rangeLabel(period, today),
    carriedLabel(period, currency),
    ...(forecast ? setAsideLabels(forecast, currency) : []),
  ].filter(Boolean);
  const spoken = [category.name, spent, percentLabel(period), balance, perDay, runsOut, ...notes].filter(
    Boolean,
  );

  return (
    <Card flush alarming={over} wash={leads && !over ? ledger.color : undefined}>
      <Touchable
        aria-label={spoken.join(', ')}
        onPress={() => openBudgetTrend(budget, running ? undefined : period.end)}
        style={styles.body}
      >
        <View style={editable && styles.besideButton}>
          <BudgetName category={category} />
        </View>
        {leads && (
          <Text tabular variant="figure" tone={over ? 'expense' : 'text'}>
            {balance}
          </Text>
        )}
        <Spread>
          <Text tabular tone="muted" variant="caption">
            <Text tabular variant="strong" weight="bold">
              {moneyLabel(Math.abs(period.spentMinor), currency)}
            </Text>{' '}
            {period.spentMinor < 0 ? 'refunded' : outOfLabel(period, currency)}
          </Text>
          <Text tabular variant="label" weight="semibold" tone={over ? 'expense' : 'text'}>
            {percentLabel(period)}
          </Text>
        </Spread>
        <BudgetBar
          label={`${category.name} budget`}
          usage={period}
          forecast={forecast}
          alertPercent={running ? budget.alertPercent : null}
        />
        <Spread>
          <Text tabular variant="caption" tone="muted">
            <Text tabular variant="label" weight="semibold" tone={over ? 'expense' : 'text'}>
              {leads ? perDay : balance}
            </Text>
            {!leads && perDay ? ` · ${perDay}` : ''}
          </Text>
          {runsOut ? (
            <Text variant="label" weight="semibold" tone="warning">
              {runsOut}
            </Text>
          ) : null}
        </Spread>
        {notes.length > 0 && (
          <Text variant="caption" tone="muted">
            {notes.join(' · ')}
          </Text>
        )}
      </Touchable>
      {editable && (
        <View style={styles.button}>
          <IconButton
            icon="pencil-outline"
            tone="muted"
            label={running ? `Edit the ${category.name} budget` : `Correct the ${category.name} limit`}
            onPress={() => openBudgetForm(budget, running ? undefined : period)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: SPACE.card, paddingVertical: SPACE.rowX, gap: SPACE.tight },
  besideButton: { paddingRight: TOUCH - SPACE.tight },
  button: { position: 'absolute', top: 2, right: 2 },
});
