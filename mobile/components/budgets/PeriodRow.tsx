import type { Forecast } from '@cashflow/core/budgets/forecast';
import type { PeriodFigures } from '@cashflow/core/budgets/history';
import type { BudgetProgress } from '@cashflow/core/budgets/overview';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCurrentLedger, useReadOnlyReason } from '@/hooks/useLedgers';
import { useToday } from '@/hooks/useToday';
import { balanceLabel, carriedLabel, isOver, spentLabel } from '@/lib/budgets/wording';
import { rangeLabel } from '@/lib/locale/dates';
import { moneyLabel } from '@/lib/locale/money';
import { SPACE } from '@/lib/theme/tokens';
import { BudgetBar } from './BudgetBar';
import { openBudgetForm, openPeriodTransactions } from './navigation';
import { Spread } from './Spread';

interface Props extends BudgetProgress {
  /** The nearest earlier period with the usual limit. */
  usualBefore?: PeriodFigures;
  forecast?: Forecast;
}

function limitNote({ period, usualBefore }: Props, currency: string): { label: string; icon: string } | null {
  if (period.isException) return { label: 'Limit for this period only', icon: 'pin-outline' };
  if (period.isCutShort) return { label: 'Cut short: its share of the limit', icon: 'content-cut' };
  if (!usualBefore || period.isLookBack || usualBefore.limitMinor === period.limitMinor) return null;
  const before = moneyLabel(usualBefore.limitMinor, currency);
  return period.limitMinor > usualBefore.limitMinor
    ? { label: `Limit raised from ${before}`, icon: 'arrow-up' }
    : { label: `Limit lowered from ${before}`, icon: 'arrow-down' };
}

export function PeriodRow(props: Props): ReactNode {
  const { budget, period, forecast } = props;
  const ledger = useCurrentLedger();
  const today = useToday(ledger);
  const editable = !useReadOnlyReason(ledger) && !period.isLookBack && !budget.retired;
  const running = period.end >= today;
  // A retired budget's transactions now lie among another category's.
  const Body = budget.retired ? View : Touchable;
  const dates = rangeLabel(period, today);
  const spent = `${spentLabel(period, ledger.currency)}${running ? ' so far' : period.isLookBack ? ', looking back' : ''}`;
  const balance = balanceLabel(period, ledger.currency, !running);
  const carried = carriedLabel(period, ledger.currency);
  const note = limitNote(props, ledger.currency);

  return (
    <View style={styles.row}>
      <Body
        feedback="shade"
        aria-label={[dates, balance, spent, carried, note?.label].filter(Boolean).join(', ')}
        onPress={() => openPeriodTransactions(budget, period)}
        style={[styles.body, editable && styles.besideButton]}
      >
        <Spread>
          <Text variant="strong">{dates}</Text>
          <Text tabular variant="label" weight="semibold" tone={isOver(period) ? 'expense' : 'text'}>
            {balance}
          </Text>
        </Spread>
        <BudgetBar
          label={dates}
          usage={period}
          forecast={forecast}
          alertPercent={running ? budget.alertPercent : null}
        />
        <View>
          <Text tabular variant="caption" tone="muted">
            {spent}
          </Text>
          {carried ? (
            <Text tabular variant="caption" tone="muted">
              {carried}
            </Text>
          ) : null}
        </View>
        {note ? (
          <View style={styles.note}>
            <Badge {...note} />
          </View>
        ) : null}
      </Body>
      {editable && (
        <View style={styles.button}>
          <IconButton
            icon="pencil-outline"
            tone="muted"
            label={`Change the limit for ${dates}`}
            onPress={() => openBudgetForm(budget, period)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  body: { paddingHorizontal: SPACE.card, paddingVertical: SPACE.rowY, gap: 6 },
  besideButton: { paddingRight: 52 },
  button: { position: 'absolute', top: 16, right: 2 },
  note: { flexDirection: 'row' },
});
