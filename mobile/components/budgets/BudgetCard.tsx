import type { BudgetProgress } from '@cashflow/core/budgets/overview';
import { paceOf } from '@cashflow/core/budgets/pace';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useBudgetLook } from '@/hooks/useBudgets';
import { useCurrentLedger, useReadOnlyReason } from '@/hooks/useLedgers';
import { useToday } from '@/hooks/useToday';
import {
  balanceLabel,
  carriedLabel,
  isOver,
  outOfLabel,
  percentLabel,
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
}

export function BudgetCard({ budget, period, showDates }: Props): ReactNode {
  const ledger = useCurrentLedger();
  const today = useToday(ledger);
  const editable = !useReadOnlyReason(ledger);
  const category = useBudgetLook()(budget.categoryId);

  const { currency } = ledger;
  const pace = paceOf(period, today);
  const over = isOver(period);
  const spent = spentLabel(period, currency);
  const balance = balanceLabel(period, currency, period.end < today);
  const perDay = pace && period.leftMinor > 0 ? `${moneyLabel(pace.perDayMinor, currency)} a day` : null;
  const notes = [showDates && rangeLabel(period, today), carriedLabel(period, currency)].filter(Boolean);
  const spoken = [category.name, spent, percentLabel(period), balance, perDay, ...notes].filter(Boolean);

  return (
    <Card flush alarming={over}>
      <Touchable
        aria-label={spoken.join(', ')}
        onPress={() => openBudgetTrend(budget, pace ? undefined : period.end)}
        style={styles.body}
      >
        <View style={editable && styles.besideButton}>
          <BudgetName category={category} />
        </View>
        <Spread>
          <Text tabular tone="muted" variant="caption">
            <Text tabular variant="strong" weight="bold">
              {moneyLabel(period.spentMinor, currency)}
            </Text>{' '}
            {outOfLabel(period, currency)}
          </Text>
          <Text tabular variant="label" weight="semibold" tone={over ? 'expense' : 'text'}>
            {percentLabel(period)}
          </Text>
        </Spread>
        <BudgetBar
          label={`${category.name} budget`}
          usage={period}
          pace={pace}
          alertPercent={budget.alertPercent}
        />
        <Spread>
          <Text tabular variant="label" weight="semibold" tone={over ? 'expense' : 'text'}>
            {balance}
          </Text>
          {perDay ? (
            <Text tabular variant="caption" tone="muted">
              {perDay}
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
            label={pace ? `Edit the ${category.name} budget` : `Correct the ${category.name} limit`}
            onPress={() => openBudgetForm(budget, pace ? undefined : period)}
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
